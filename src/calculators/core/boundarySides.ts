import type { Curve } from '@/domain/geometry/arc';
import { computeDistance } from '@/domain/geometry/plane';
import { computeArc } from '@/domain/geometry/polyline';
import type { Draft, DraftRow } from '@/model/draft';
import type { PlanePoint, Polyline } from '@/model/geometry';
import { formatEntry } from '@/quantities/formatEntry';
import { parseEntry } from '@/quantities/parseEntry';

import type { CalculatorDefinition } from './definition';
import { getRows, setRows, setValue } from './editDraft';
import { parseInput } from './parseInput';
import { type ProjectContext, resolveScale } from './usedContext';

interface Side {
  lineIndex: number;
  vertexIndex: number;
  isReversed: boolean;
}

/** In metres. The last call of a deed ends this far from its first corner when it closes well. */
const CORNER_TOLERANCE = 0.05;
/** A radius that differs by a smaller share is the same one, rounded or on the other distance basis. */
const RADIUS_TOLERANCE = 0.001;

export function findSide(
  lines: readonly Polyline[],
  from: PlanePoint,
  to: PlanePoint,
): Side | null {
  const isAt = (vertex: PlanePoint, corner: PlanePoint): boolean =>
    computeDistance(vertex, corner) < CORNER_TOLERANCE;
  for (const [lineIndex, { vertices }] of lines.entries()) {
    for (const [vertexIndex, start] of vertices.entries()) {
      const end = vertices[(vertexIndex + 1) % vertices.length];
      const isReversed = isAt(start, to) && isAt(end, from);
      if (isReversed || (isAt(start, from) && isAt(end, to)))
        return { lineIndex, vertexIndex, isReversed };
    }
  }
  return null;
}

/** Null for a straight side. */
export function getSideCurve(
  lines: readonly Polyline[],
  { lineIndex, vertexIndex, isReversed }: Side,
): Curve | null {
  const { vertices } = lines[lineIndex];
  const [start, end] = [vertices[vertexIndex], vertices[(vertexIndex + 1) % vertices.length]];
  if (!start.bulge) return null;
  return isReversed ? computeArc(end, start, -start.bulge) : computeArc(start, end, start.bulge);
}

/** `curve` is null for a straight side. */
export function hasSideCurve(
  { values, format }: Draft,
  { cells }: DraftRow,
  curve: Curve | null,
): boolean {
  const turn = values.hasArcs ? cells.turn : 'straight';
  if (!curve) return turn === 'straight';
  const radius = parseEntry(cells.radius as string, 'length', format);
  return (
    turn === (curve.sweep > 0 ? 'right' : 'left') &&
    radius.ok &&
    Math.abs(radius.value / curve.radius - 1) < RADIUS_TOLERANCE
  );
}

/** A radius on the grid ÷ that radius as it is typed in `draft`. */
export function computeRadiusFactor(
  definition: CalculatorDefinition,
  draft: Draft,
  context: ProjectContext,
): number {
  if (draft.values.basis !== 'ground') return 1;
  const { input } = parseInput(definition.fields, draft);
  return resolveScale(definition, input, null, context).scale?.combinedFactor ?? 1;
}

/** Writes grid curves into the `ARC_SIDE_COLUMNS` of the table `points`. Null makes a side straight. */
export function setSideCurves(
  draft: Draft,
  curvesByRowId: ReadonlyMap<string, Curve | null>,
  radiusFactor: number,
): Draft {
  if (curvesByRowId.size === 0) return draft;
  const rows = getRows(draft, 'points').map((row) => {
    const curve = curvesByRowId.get(row.rowId);
    // Turning arcs on must not bring back those that the user had turned off.
    if (curve === undefined && draft.values.hasArcs) return row;
    if (!curve) return { ...row, cells: { ...row.cells, turn: 'straight' } };
    return {
      ...row,
      cells: {
        ...row.cells,
        turn: curve.sweep > 0 ? 'right' : 'left',
        radius: formatEntry(curve.radius / radiusFactor, 'length', draft.format),
        isMajor: Math.abs(curve.sweep) > 180,
      },
    };
  });
  return setValue(setRows(draft, 'points', rows), ['hasArcs'], true);
}
