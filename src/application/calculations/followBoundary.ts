import {
  computeRadiusFactor,
  findSide,
  getSideCurve,
  hasSideCurve,
  setSideCurves,
} from '@/calculators/core/boundarySides';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { createLinkedPoint, createRow, createTypedPoint } from '@/calculators/core/draft';
import { getRows, setRows } from '@/calculators/core/editDraft';
import type { TableField } from '@/calculators/core/fields';
import { mapDraft } from '@/calculators/core/mapDraft';
import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import type { Curve } from '@/domain/geometry/arc';
import { computeDistance } from '@/domain/geometry/plane';
import { computeBulge } from '@/domain/geometry/polyline';
import type { Draft, DraftRow, PointValue } from '@/model/draft';
import type { PlanePoint, Polyline } from '@/model/geometry';
import { createSnapshot, getFollowedId, isPlotted } from '@/model/point';

import type { ProjectInputs } from '../dependencies/projectInputs';
import { traceCorners } from '../geometry/createPickDraft';
import { RETYPED_DISTANCE } from '../geometry/revisePathDraft';
import { readPointPosition } from '../georeference/transformDraft';

interface BoundaryRevision {
  calculationId: string;
  before: Polyline;
  after: Polyline;
}

interface Corner {
  row: DraftRow;
  value: PointValue;
  position: PlanePoint;
}

function isAt(first: PlanePoint, second: PlanePoint): boolean {
  return computeDistance(first, second) < RETYPED_DISTANCE;
}

/** With `points`, a linked corner has the current position of its point. */
function listCorners(draft: Draft, points?: ProjectInputs['points']): Corner[] {
  return getRows(draft, 'points').flatMap((row) => {
    const value = row.cells.point as PointValue;
    const point =
      points && value.link && !value.isDetached && findPlottedPoint(points, value.link.pointId);
    const position = point || readPointPosition(value, draft.format);
    return position ? { row, value, position } : [];
  });
}

/** `boundary` as it is, and with its large arcs divided as a map pick divides them. */
function listTracings(boundary: Polyline): Polyline[] {
  const picks = boundary.vertices.map(({ e, n }) => ({ e, n, z: null, name: '', point: null }));
  const { corners, isClosed } = traceCorners(boundary, '', picks);
  const vertices = corners.map(({ pick: { e, n }, curve }) => ({
    e,
    n,
    bulge: curve && computeBulge(curve.sweep),
  }));
  return [boundary, { vertices, isClosed }];
}

/**
 * Gives each corner and side that `draft` still has from `before` its value in `after`. The links of
 * `draft` must not have been read again yet, because their snapshots locate it on `before`.
 */
export function followBoundary(
  definition: CalculatorDefinition,
  draft: Draft,
  { calculationId, before, after }: BoundaryRevision,
  { points, context }: Pick<ProjectInputs, 'points' | 'context'>,
): Draft {
  const [oldLines, newLines] = [before, after].map(listTracings);
  const keepsIndices = (lineIndex: number): boolean =>
    oldLines[lineIndex].vertices.length === newLines[lineIndex].vertices.length;
  const hasSides = 'hasArcs' in definition.fields;
  const corners = hasSides ? listCorners(draft) : [];
  const curves = new Map<string, Curve | null>();
  const radiusFactor = computeRadiusFactor(definition, draft, context);
  const createTypedCorner = (name: string, { e, n }: PlanePoint): PointValue =>
    createTypedPoint({ name, e, n, z: null }, draft.format);

  const wholeIndex = oldLines.findIndex(
    ({ vertices }) =>
      vertices.length === corners.length &&
      vertices.every((vertex, index) => isAt(vertex, corners[index].position)),
  );
  if (wholeIndex >= 0 && !keepsIndices(wholeIndex)) {
    const currentCorners = listCorners(draft, points);
    const storedPoints = points.all
      .filter(isPlotted)
      .filter(({ positionOrigin }) => getFollowedId(positionOrigin) === calculationId);
    const rows = newLines[wholeIndex].vertices.map((vertex, vertexIndex) => {
      const point = storedPoints.find((candidate) => isAt(candidate, vertex));
      const row =
        currentCorners.find(({ position }) => isAt(position, vertex))?.row ??
        createRow(definition.fields.points as TableField, { point: createTypedCorner('', vertex) });
      const side = { lineIndex: wholeIndex, vertexIndex, isReversed: false };
      curves.set(row.rowId, getSideCurve(newLines, side));
      const value = point && createLinkedPoint(createSnapshot(point), draft.format);
      return value ? { ...row, cells: { ...row.cells, point: value } } : row;
    });
    return setSideCurves(setRows(draft, 'points', rows), curves, radiusFactor);
  }

  const movedDraft = mapDraft(definition.fields, draft, (value) => {
    if (typeof value !== 'object' || value.type !== 'point' || value.link) return value;
    const position = readPointPosition(value, draft.format);
    const [vertex] = oldLines.flatMap(({ vertices }, lineIndex) => {
      const index = vertices.findIndex((candidate) => position && isAt(candidate, position));
      return index >= 0 && keepsIndices(lineIndex) ? newLines[lineIndex].vertices[index] : [];
    });
    return vertex ? { ...createTypedCorner(value.name, vertex), z: value.z } : value;
  });
  if (!hasSides) return movedDraft;
  const movedCorners = listCorners(movedDraft, points);
  corners.forEach(({ row, position }, index) => {
    const nextIndex = (index + 1) % corners.length;
    const oldSide = findSide(oldLines, position, corners[nextIndex].position);
    const oldCurve = oldSide && getSideCurve(oldLines, oldSide);
    if (!oldSide || !hasSideCurve(draft, row, oldCurve)) return;
    const side =
      findSide(newLines, movedCorners[index].position, movedCorners[nextIndex].position) ??
      // The stored corners of `after` have not moved yet while their update is postponed.
      (keepsIndices(oldSide.lineIndex) ? oldSide : null);
    const curve = side && getSideCurve(newLines, side);
    if (side && (curve ?? oldCurve)) curves.set(row.rowId, curve);
  });
  return setSideCurves(movedDraft, curves, radiusFactor);
}
