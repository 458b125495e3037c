import {
  computeRadiusFactor,
  findSide,
  getSideCurve,
  hasSideCurve,
  setSideCurves,
} from '@/calculators/core/boundarySides';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { createLinkedPoint, createRow, createTypedPoint } from '@/calculators/core/draft';
import { getRows } from '@/calculators/core/editDraft';
import type { TableField } from '@/calculators/core/fields';
import { mapDraft } from '@/calculators/core/mapDraft';
import { findPlottedPoint } from '@/calculators/core/refreshLinks';
import type { Curve } from '@/domain/geometry/arc';
import { computeDistance } from '@/domain/geometry/plane';
import { computeBulge } from '@/domain/geometry/polyline';
import type { Draft, DraftRow, PointValue, SharedBoundary } from '@/model/draft';
import type { PlanePoint, Polyline, Vertex } from '@/model/geometry';
import { createSnapshot, getFollowedId, isPlotted } from '@/model/point';

import type { ProjectInputs } from '../dependencies/projectInputs';
import { traceCorners } from '../geometry/createPickDraft';
import { divideSides, matchCorners, moveBoundary } from '../geometry/moveBoundary';
import { hasTypedElevation, replaceCorners, RETYPED_DISTANCE } from '../geometry/replaceCorners';
import { readPointPosition } from '../georeference/transformDraft';

interface BoundaryRevision {
  calculationId: string;
  before: SharedBoundary;
  after: SharedBoundary;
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
  const picks = boundary.vertices.map(({ e, n, z = null }) => ({ e, n, z, name: '', point: null }));
  const { corners, isClosed } = traceCorners(boundary, '', picks);
  const vertices = corners.map(({ pick: { e, n, z }, curve }) => ({
    e,
    n,
    z,
    bulge: curve && computeBulge(curve.sweep),
  }));
  return [boundary, { vertices, isClosed }];
}

/** That of the part cut off, when `draft` has more of its corners than of the whole parcel. */
function selectRevision(
  { fields }: CalculatorDefinition,
  draft: Draft,
  revision: BoundaryRevision,
): BoundaryRevision {
  const [before, after] = [revision.before.cutOffPart, revision.after.cutOffPart];
  if (!before || !after) return revision;
  const positions: PlanePoint[] = [];
  mapDraft(fields, draft, (value, { kind }) => {
    const position = kind === 'point' && readPointPosition(value as PointValue, draft.format);
    if (position) positions.push(position);
    return value;
  });
  const countCorners = ({ vertices }: Polyline): number =>
    positions.filter((position) => vertices.some((vertex) => isAt(vertex, position))).length;
  return countCorners(before) > countCorners(revision.before)
    ? { ...revision, before, after }
    : revision;
}

/**
 * Gives each corner and side that `draft` still has from `before` its value in `after`. The links of
 * `draft` must not have been read again yet, because their snapshots locate it on `before`.
 */
export function followBoundary(
  definition: CalculatorDefinition,
  draft: Draft,
  revision: BoundaryRevision,
  { points, context }: Pick<ProjectInputs, 'points' | 'context'>,
): Draft {
  const { calculationId, before, after } = selectRevision(definition, draft, revision);
  const [oldLines, newLines] = [before, after].map(listTracings);
  // The vertices of these correspond by index, whatever corners `after` has gained or lost.
  const [sourceLines, movedLines] = [before, moveBoundary(before, after)].map((line) => [
    line,
    divideSides(line, before),
  ]);
  const hasSides = 'hasArcs' in definition.fields;
  const corners = hasSides ? listCorners(draft) : [];
  const curves = new Map<string, Curve | null>();
  const radiusFactor = computeRadiusFactor(definition, draft, context);
  const createTypedCorner = (name: string, { e, n, z = null }: Vertex): PointValue =>
    createTypedPoint({ name, e, n, z }, draft.format);

  const [sourceVertices, movedVertices] = [sourceLines, movedLines].map((lines) =>
    lines.flatMap(({ vertices }) => vertices),
  );
  const movedDraft = mapDraft(definition.fields, draft, (value) => {
    if (typeof value !== 'object' || value.type !== 'point' || value.link) return value;
    const position = readPointPosition(value, draft.format);
    const index = sourceVertices.findIndex((vertex) => position && isAt(vertex, position));
    if (index < 0) return value;
    const corner = createTypedCorner(value.name, movedVertices[index]);
    return hasTypedElevation(value, sourceVertices[index].z ?? null, draft.format)
      ? { ...corner, z: value.z }
      : corner;
  });
  if (!hasSides) return movedDraft;
  const movedCorners = listCorners(movedDraft, points);

  const wholeIndex = oldLines.findIndex(
    ({ vertices }) =>
      vertices.length === corners.length &&
      vertices.every((vertex, index) => isAt(vertex, corners[index].position)),
  );
  const hasSameCorners = (lineIndex: number): boolean =>
    before.isClosed === after.isClosed &&
    newLines[lineIndex].vertices.length === corners.length &&
    matchCorners(before, after).every((newIndex, index) => newIndex === index);
  if (wholeIndex >= 0 && !hasSameCorners(wholeIndex)) {
    const unusedCorners = new Set(movedCorners);
    const storedPoints = points.all
      .filter(isPlotted)
      .filter(({ positionOrigin }) => getFollowedId(positionOrigin) === calculationId);
    const rows = newLines[wholeIndex].vertices.map((vertex, vertexIndex) => {
      const point = storedPoints.find((candidate) => isAt(candidate, vertex));
      const corner = [...unusedCorners].find(({ position }) => isAt(position, vertex));
      if (corner) unusedCorners.delete(corner);
      const row =
        corner?.row ??
        createRow(definition.fields.points as TableField, { point: createTypedCorner('', vertex) });
      const side = { lineIndex: wholeIndex, vertexIndex, isReversed: false };
      curves.set(row.rowId, getSideCurve(newLines, side));
      const value = point && createLinkedPoint(createSnapshot(point), draft.format);
      return value ? { ...row, cells: { ...row.cells, point: value } } : row;
    });
    const newDraft = replaceCorners(movedDraft, rows, oldLines[wholeIndex], newLines[wholeIndex]);
    return setSideCurves(newDraft, curves, radiusFactor);
  }

  corners.forEach(({ row, position }, index) => {
    const nextIndex = (index + 1) % corners.length;
    const oldSide = findSide(sourceLines, position, corners[nextIndex].position);
    const oldCurve = oldSide && getSideCurve(sourceLines, oldSide);
    if (!oldSide || !hasSideCurve(draft, row, oldCurve)) return;
    const side = findSide(newLines, movedCorners[index].position, movedCorners[nextIndex].position);
    // The stored corners of `after` have not moved yet while their update is postponed.
    const curve = side ? getSideCurve(newLines, side) : getSideCurve(movedLines, oldSide);
    if (curve ?? oldCurve) curves.set(row.rowId, curve);
  });
  return setSideCurves(movedDraft, curves, radiusFactor);
}
