import { computeDistance } from '@/domain/geometry/plane';
import { computeArc } from '@/domain/geometry/polyline';
import type { Draft } from '@/model/draft';
import { type PlanePoint, type Polyline, type Vertex } from '@/model/geometry';
import { formatEntry } from '@/quantities/formatEntry';

import { getAppliedFactor } from '../../core/distanceScale';
import { getRows, setRows, setValue } from '../../core/editDraft';
import { parseInput } from '../../core/parseInput';
import { type ProjectContext, resolveScale } from '../../core/usedContext';
import { areaCalculator } from './areaCalculator';
import { AREA_FIELDS } from './areaFields';

/** A side of an Area that is entered as straight, although another result has an arc between its corners. */
export interface KnownArc {
  rowId: string;
  fromName: string;
  toName: string;
  /** On the grid, in metres. */
  radius: number;
  /** In degrees, positive to the right. */
  sweep: number;
}

/** In metres. The last call of a deed ends this far from its first corner when it closes well. */
const CORNER_TOLERANCE = 0.05;

function findBulge(lines: readonly Polyline[], from: PlanePoint, to: PlanePoint): number | null {
  const isAt = (vertex: Vertex, corner: PlanePoint): boolean =>
    computeDistance(vertex, corner) < CORNER_TOLERANCE;
  for (const { vertices } of lines) {
    for (const [index, start] of vertices.entries()) {
      if (!start.bulge) continue;
      const end = vertices[(index + 1) % vertices.length];
      if (isAt(start, from) && isAt(end, to)) return start.bulge;
      if (isAt(start, to) && isAt(end, from)) return -start.bulge;
    }
  }
  return null;
}

export function listKnownArcs(draft: Draft, lines: readonly Polyline[]): KnownArc[] {
  const rows = parseInput(AREA_FIELDS, draft).input.points;
  return rows.flatMap(({ rowId, point: from, turn }, index) => {
    const nextIndex = (index + 1) % rows.length;
    const to = rows[nextIndex].point;
    const bulge = from && to && (turn ?? 'straight') === 'straight' && findBulge(lines, from, to);
    if (!bulge) return [];
    const { radius, sweep } = computeArc(from, to, bulge);
    return {
      rowId,
      fromName: from.name || String(index + 1),
      toName: to.name || String(nextIndex + 1),
      radius,
      sweep,
    };
  });
}

export function applyKnownArcs(
  draft: Draft,
  arcs: readonly KnownArc[],
  context: ProjectContext,
): Draft {
  if (arcs.length === 0) return draft;
  const { input } = parseInput(AREA_FIELDS, draft);
  const combinedFactor =
    resolveScale(areaCalculator, input, null, context).scale?.combinedFactor ?? null;
  const scaleFactor = getAppliedFactor({ basis: input.basis ?? 'grid', combinedFactor });
  const rows = getRows(draft, 'points').map((row) => {
    const arc = arcs.find(({ rowId }) => rowId === row.rowId);
    // Turning arcs on must not bring back those that the user had turned off.
    if (!arc) return input.hasArcs ? row : { ...row, cells: { ...row.cells, turn: 'straight' } };
    const radius = formatEntry(arc.radius / scaleFactor, 'length', draft.format);
    return {
      ...row,
      cells: {
        ...row.cells,
        turn: arc.sweep > 0 ? 'right' : 'left',
        radius,
        isMajor: Math.abs(arc.sweep) > 180,
      },
    };
  });
  return setValue(setRows(draft, 'points', rows), ['hasArcs'], true);
}
