import Flatbush from 'flatbush';

import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import type { Linework } from '@/model/datasets/linework';
import { type PlanePoint, type Polyline } from '@/model/geometry';
import { getNameSortKey } from '@/model/pointNames';

import { computeCrossProduct, computeSignedArea } from '../area/ring';
import { listAllLines, listInstanceLines } from '../geometry/blocks';
import { computePolylineBounds } from '../geometry/bounds';
import { areCoincident, LENGTH_TOLERANCE } from '../geometry/coincidence';
import { flattenPolyline } from '../geometry/polyline';
import { findCircle, intersectSegments, listSegments } from '../geometry/segment';
import { VertexSet } from '../surface/vertexSet';

export const LAYER_POSITION_KINDS = ['centre', 'intersection', 'corner'] as const;
export type LayerPositionKind = (typeof LAYER_POSITION_KINDS)[number];

export const MAX_LAYER_POSITION_COUNT = 5000;
/** In metres. Ends that a drawing leaves this far apart are one position. */
const MERGE_DISTANCE = 0.002;

/** The centre of a circle, or the centroid of the area of any other closed line. */
export function findShapeCentre(line: Polyline): PlanePoint | null {
  const circle = findCircle(listSegments(line));
  if (circle) return circle.centre;
  const path = flattenPolyline(line, LENGTH_TOLERANCE);
  if (path.length < 4 || !areCoincident(path[0], path[path.length - 1])) return null;
  const ring = path.slice(0, -1);
  const area = computeSignedArea(ring);
  if (Math.abs(area) < MERGE_DISTANCE ** 2) return null;
  const [e, n] = (['e', 'n'] as const).map((axis) => {
    const origin = ring[0][axis];
    const moment = computeSum(
      ring,
      (vertex, index) =>
        (vertex[axis] + path[index + 1][axis] - 2 * origin) * computeCrossProduct(ring, index),
    );
    return origin + moment / (6 * area);
  });
  return { e, n };
}

/** Where two different lines cross or touch. Lazy, so that a caller can stop at its limit. */
export function* iterateLineCrossings<Item extends Polyline>(
  lines: readonly Item[],
): Generator<PlanePoint & { lines: [Item, Item] }> {
  const parts = lines.flatMap((line) =>
    listSegments(line).map((segment) => {
      const bounds = computePolylineBounds({
        vertices: [segment.start, segment.end],
        isClosed: false,
      });
      return { line, segment, bounds: requireValue(bounds, 'bounds') };
    }),
  );
  if (parts.length === 0) return;
  const index = new Flatbush(parts.length);
  const margin = LENGTH_TOLERANCE;
  for (const { bounds } of parts)
    index.add(
      bounds.minE - margin,
      bounds.minN - margin,
      bounds.maxE + margin,
      bounds.maxN + margin,
    );
  index.finish();
  for (const [partIndex, { line, segment, bounds }] of parts.entries()) {
    const isCandidate = (other: number): boolean => other > partIndex && parts[other].line !== line;
    for (const other of index.search(
      bounds.minE,
      bounds.minN,
      bounds.maxE,
      bounds.maxN,
      isCandidate,
    )) {
      for (const { e, n } of intersectSegments(segment, parts[other].segment))
        yield { e, n, lines: [line, parts[other].line] };
    }
  }
}

function iteratePositions(
  linework: Linework,
  layer: string,
  kind: LayerPositionKind,
): Iterable<PlanePoint> {
  const lines = listAllLines(linework).filter((line) => line.layer === layer);
  if (kind === 'intersection') return iterateLineCrossings(lines);
  if (kind === 'corner')
    return lines.flatMap((line) => (findCircle(listSegments(line)) ? [] : line.vertices));
  // A symbol with no closed shape, such as a cross, is at its insertion point.
  const symbols = (linework.instances ?? []).filter(
    (instance) =>
      instance.layer === layer &&
      !listInstanceLines(linework, instance).some(
        (line) => line.layer === layer && findShapeCentre(line),
      ),
  );
  return [...lines.flatMap((line) => findShapeCentre(line) ?? []), ...symbols];
}

/** Returns a predicate that is true only the first time that it is given a position. */
export function createDistinctPositionFilter(): (position: PlanePoint) => boolean {
  const vertices = new VertexSet(MAX_LAYER_POSITION_COUNT, MERGE_DISTANCE);
  return ({ e, n }) => {
    const vertexCount = vertices.coordinates.length / 3;
    return vertices.addVertex(e, n, 0) === vertexCount;
  };
}

/** The distinct positions of one kind on `layer`; null for over `MAX_LAYER_POSITION_COUNT`. */
export function* listLayerPositions(
  linework: Linework,
  layer: string,
  kind: LayerPositionKind,
): Job<PlanePoint[] | null> {
  const isDistinct = createDistinctPositionFilter();
  const positions: PlanePoint[] = [];
  let visitedCount = 0;
  for (const { e, n } of iteratePositions(linework, layer, kind)) {
    if (++visitedCount % 200 === 0) yield positions.length / MAX_LAYER_POSITION_COUNT;
    if (isDistinct({ e, n }) && positions.push({ e, n }) > MAX_LAYER_POSITION_COUNT) return null;
  }
  return positions;
}

/** The names of the layers that hold shapes, or that hold text, in natural order. */
export function listDrawingLayers(linework: Linework, content: 'lines' | 'texts'): string[] {
  const { blocks = [], instances = [] } = linework;
  const items: { layer: string }[] = [
    ...(linework[content] ?? []),
    ...blocks.flatMap((block): { layer: string }[] => block[content]),
    ...instances.filter(({ blockIndex }) => blocks[blockIndex]?.[content].length),
  ];
  return sortByKey([...new Set(items.map(({ layer }) => layer))].filter(Boolean), getNameSortKey);
}
