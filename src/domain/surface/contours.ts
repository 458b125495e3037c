import { type Job, scaleProgress } from '@/core/job';
import type { Surface } from '@/model/datasets/surface';
import type { PlanePoint } from '@/model/geometry';

import { isSamePosition } from '../geometry/coincidence';
import { chooseContourInterval } from './contourInterval';
import { EdgeTable } from './edgeTable';
import { measureSurface } from './measureSurface';
import { trimSurface } from './trimSurface';

export interface Contour {
  /** Metres. */
  level: number;
  isMajor: boolean;
  /** A closed contour does not repeat its first vertex. */
  vertices: PlanePoint[];
  isClosed: boolean;
}

/** The crossing of one edge by one level, linked to its neighbours along the contour. */
interface ContourNode {
  point: PlanePoint;
  /** The level divided by the interval. */
  multiple: number;
  firstLink: ContourNode | null;
  secondLink: ContourNode | null;
  isVisited: boolean;
}

/** Every fifth contour is a major one. */
const MAJOR_CONTOUR_RATIO = 5;

/** Fraction of the interval. It puts a height of 0.3 on the contour 3 × 0.1 in spite of rounding. */
const LEVEL_TOLERANCE = 1e-9;
const OPERATIONS_PER_STEP = 4000;

function linkNodes(first: ContourNode, second: ContourNode): void {
  if (first.firstLink) first.secondLink = second;
  else first.firstLink = second;
  if (second.firstLink) second.secondLink = first;
  else second.firstLink = first;
}

/** One pass over the triangles serves all levels. A vertex on a level counts as above it. */
function* createNodes({ coordinates, triangles }: Surface, interval: number): Job<ContourNode[]> {
  const vertexCount = coordinates.length / 3;
  const baseMultiple = Math.floor(coordinates[3 * triangles[0] + 2] / interval);
  const bands = new Int32Array(vertexCount);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    bands[vertex] =
      Math.floor(coordinates[3 * vertex + 2] / interval + LEVEL_TOLERANCE) - baseMultiple;
  }

  const nodes: ContourNode[] = [];
  const edges = new EdgeTable(vertexCount, triangles.length);
  const nodeOffsets: number[] = [];
  /** The edge's node for a band is at the returned offset plus that band. */
  const addEdgeNodes = (low: number, high: number): number => {
    const edge = edges.addEdge(low, high);
    if (edge < nodeOffsets.length) return nodeOffsets[edge];
    nodeOffsets.push(nodes.length - bands[low] - 1);
    const highE = coordinates[3 * high];
    const highN = coordinates[3 * high + 1];
    const highZ = coordinates[3 * high + 2];
    for (let band = bands[low] + 1; band <= bands[high]; band++) {
      const multiple = baseMultiple + band;
      const drop = highZ - multiple * interval;
      const fraction =
        drop < LEVEL_TOLERANCE * interval ? 0 : drop / (highZ - coordinates[3 * low + 2]);
      const point = {
        e: highE + (coordinates[3 * low] - highE) * fraction,
        n: highN + (coordinates[3 * low + 1] - highN) * fraction,
      };
      nodes.push({ point, multiple, firstLink: null, secondLink: null, isVisited: false });
    }
    return nodeOffsets[edge];
  };

  let operationCount = 0;
  for (let index = 0; index < triangles.length; index += 3) {
    if (++operationCount > OPERATIONS_PER_STEP) {
      operationCount = 0;
      yield index / triangles.length;
    }
    const first = triangles[index];
    const second = triangles[index + 1];
    const third = triangles[index + 2];
    const firstBand = bands[first];
    if (firstBand === bands[second] && firstBand === bands[third]) continue;
    let low = firstBand <= bands[second] ? first : second;
    let high = first + second - low;
    if (bands[third] < bands[low]) low = third;
    else if (bands[third] > bands[high]) high = third;
    const middle = first + second + third - low - high;
    const middleBand = bands[middle];
    const longOffset = addEdgeNodes(low, high);
    const lowerOffset = bands[low] < middleBand ? addEdgeNodes(low, middle) : 0;
    const upperOffset = middleBand < bands[high] ? addEdgeNodes(middle, high) : 0;
    for (let band = bands[low] + 1; band <= bands[high]; band++, operationCount++) {
      const shortOffset = band <= middleBand ? lowerOffset : upperOffset;
      linkNodes(nodes[longOffset + band], nodes[shortOffset + band]);
    }
  }
  return nodes;
}

/** Nodes coincide where a contour passes through a vertex; only one of them is kept. */
function followContour(start: ContourNode, interval: number): Contour {
  const vertices = [start.point];
  let node = start;
  for (;;) {
    node.isVisited = true;
    const next = node.firstLink?.isVisited ? node.secondLink : node.firstLink;
    if (!next || next.isVisited) break;
    if (!isSamePosition(next.point, node.point)) vertices.push(next.point);
    node = next;
  }
  const isLoop = start.secondLink === node;
  if (isLoop && isSamePosition(start.point, node.point)) vertices.pop();
  return {
    level: start.multiple * interval,
    isMajor: start.multiple % MAJOR_CONTOUR_RATIO === 0,
    vertices,
    isClosed: isLoop && vertices.length > 2,
  };
}

/** Contours at every multiple of `interval` metres, in ascending order. Faces can have either winding. */
export function* traceContours(surface: Surface, interval: number): Job<Contour[]> {
  const nodes = yield* scaleProgress(createNodes(surface, interval), 0, 0.8);
  const contours: Contour[] = [];
  // The first pass starts from the ends of open contours, which leaves only loops for the second.
  for (let pass = 0; pass < 2; pass++) {
    for (let index = 0; index < nodes.length; index++) {
      if (index % OPERATIONS_PER_STEP === 0) yield 0.8 + 0.1 * (pass + index / nodes.length);
      const node = nodes[index];
      if (node.isVisited || (pass === 0 && node.secondLink)) continue;
      const contour = followContour(node, interval);
      if (contour.vertices.length > 1) contours.push(contour);
    }
  }
  return contours.sort((first, second) => first.level - second.level);
}

/**
 * Contours at the surface's stored interval, or else at a round one in a unit of `unitLength` metres.
 * With `isTrimmed`, they cover only what `trimSurface` keeps.
 */
export function* traceDefaultContours(
  surface: Surface,
  unitLength: number,
  isTrimmed = false,
): Job<Contour[]> {
  const interval =
    surface.contourInterval ??
    chooseContourInterval(yield* scaleProgress(measureSurface(surface), 0, 0.3), unitLength);
  const tracedSurface = isTrimmed ? yield* scaleProgress(trimSurface(surface), 0.3, 0.6) : surface;
  return yield* scaleProgress(traceContours(tracedSurface, interval), 0.6, 1);
}
