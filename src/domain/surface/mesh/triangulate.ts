import { type Job, scaleProgress } from '@/core/job';

import { sortForInsertion } from './insertionOrder';
import {
  computeOrientation,
  flipEdge,
  getNextEdge,
  getPreviousEdge,
  INFINITE_VERTEX,
  isInCircle,
  type Mesh,
} from './mesh';

interface Location {
  /** An edge of the triangle that holds the vertex. Outside the hull it is a visible hull edge. */
  edge: number;
  isOnEdge: boolean;
}

const VERTICES_PER_STEP = 400;
const SORT_PROGRESS = 0.1;

/** Visibility walk from the finite triangle of `startEdge`. */
function locateVertex(mesh: Mesh, startEdge: number, vertex: number): Location {
  const { starts, twins } = mesh;
  let edge = startEdge;
  let collinearEdge = -1;
  for (let untestedCount = 3; untestedCount > 0; untestedCount--) {
    const next = edge % 3 === 2 ? edge - 2 : edge + 1;
    const orientation = computeOrientation(mesh, starts[edge], starts[next], vertex);
    if (orientation >= 0) {
      if (orientation === 0) collinearEdge = edge;
      edge = next;
      continue;
    }
    const twin = twins[edge];
    if (starts[twin % 3 === 0 ? twin + 2 : twin - 1] === INFINITE_VERTEX)
      return { edge: twin, isOnEdge: false };
    edge = twin % 3 === 2 ? twin - 2 : twin + 1;
    collinearEdge = -1;
    // The edge that was crossed counts as the first test of the next triangle.
    untestedCount = 3;
  }
  return collinearEdge < 0 ? { edge, isOnEdge: false } : { edge: collinearEdge, isOnEdge: true };
}

/** Splits abc into abv, bcv and cav, where `edge` is ab. The last two start at `freeEdge`. */
function splitTriangle(
  { starts, twins }: Mesh,
  edge: number,
  vertex: number,
  freeEdge: number,
): void {
  const next = getNextEdge(edge);
  const previous = getPreviousEdge(edge);
  const second = freeEdge;
  const third = freeEdge + 3;
  starts[second] = starts[next];
  starts[second + 1] = starts[third] = starts[previous];
  starts[third + 1] = starts[edge];
  starts[previous] = starts[second + 2] = starts[third + 2] = vertex;
  twins[second] = twins[next];
  twins[twins[next]] = second;
  twins[third] = twins[previous];
  twins[twins[previous]] = third;
  twins[next] = second + 2;
  twins[second + 2] = next;
  twins[second + 1] = third + 2;
  twins[third + 2] = second + 1;
  twins[third + 1] = previous;
  twins[previous] = third + 1;
}

/**
 * Lawson's flips, from the edges opposite `vertex` in the first `edgeCount` entries of `stack`.
 * Returns an edge of a finite triangle at the vertex.
 */
function legalizeEdges(mesh: Mesh, vertex: number, stack: number[], edgeCount: number): number {
  const { starts, twins } = mesh;
  let finiteEdge = 0;
  for (let top = edgeCount - 1; top >= 0;) {
    const edge = stack[top];
    const twin = twins[edge];
    const twinPrevious = twin % 3 === 0 ? twin + 2 : twin - 1;
    const start = starts[edge];
    const end = starts[twin];
    const opposite = starts[twinPrevious];
    let isIllegal: boolean;
    if (start === INFINITE_VERTEX) isIllegal = computeOrientation(mesh, opposite, end, vertex) > 0;
    else if (end === INFINITE_VERTEX)
      isIllegal = computeOrientation(mesh, start, opposite, vertex) > 0;
    else {
      isIllegal = opposite !== INFINITE_VERTEX && isInCircle(mesh, start, end, vertex, opposite);
      finiteEdge = edge;
    }
    if (isIllegal) {
      flipEdge(mesh, edge);
      stack[++top] = twinPrevious;
    } else top--;
  }
  return finiteEdge;
}

/**
 * Delaunay triangulation by incremental insertion. `coordinates` holds the easting, northing and
 * elevation of distinct plan positions. Returns null when they are collinear.
 */
export function* triangulateVertices(coordinates: readonly number[]): Job<Mesh | null> {
  const vertexCount = coordinates.length / 3;
  if (vertexCount < 3) return null;
  const eastings: number[] = [];
  const northings: number[] = [];
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    eastings[vertex] = coordinates[3 * vertex];
    northings[vertex] = coordinates[3 * vertex + 1];
  }
  const starts = new Int32Array(6 * vertexCount - 6);
  const twins = new Int32Array(starts.length);
  const mesh = { eastings, northings, starts, twins };
  const order = yield* scaleProgress(sortForInsertion(eastings, northings), 0, SORT_PROGRESS);

  const apexRank = order.findIndex(
    (vertex) => computeOrientation(mesh, order[0], order[1], vertex) !== 0,
  );
  if (apexRank < 0) return null;
  [order[2], order[apexRank]] = [order[apexRank], order[2]];
  if (computeOrientation(mesh, order[0], order[1], order[2]) < 0)
    [order[0], order[1]] = [order[1], order[0]];
  const [first, second, third] = order;
  starts.fill(INFINITE_VERTEX, 0, 12);
  starts.set([first, second, third]);
  starts.set([second, first], 3);
  starts.set([third, second], 6);
  starts.set([first, third], 9);
  twins.set([3, 6, 9, 0, 11, 7, 1, 5, 10, 2, 8, 4]);

  const stack = [0, 0, 0, 0];
  let nearbyEdge = 0;
  for (let rank = 3; rank < vertexCount; rank++) {
    if (rank % VERTICES_PER_STEP === 0)
      yield SORT_PROGRESS + ((1 - SORT_PROGRESS) * rank) / vertexCount;
    const vertex = order[rank];
    const { edge, isOnEdge } = locateVertex(mesh, nearbyEdge, vertex);
    const freeEdge = 6 * rank - 6;
    splitTriangle(mesh, edge, vertex, freeEdge);
    stack[0] = edge;
    stack[1] = freeEdge;
    stack[2] = freeEdge + 3;
    if (isOnEdge) {
      // The flip removes the triangle of zero area between the edge and the vertex.
      stack[3] = getPreviousEdge(twins[edge]);
      flipEdge(mesh, edge);
    }
    nearbyEdge = legalizeEdges(mesh, vertex, stack, isOnEdge ? 4 : 3);
  }
  return mesh;
}
