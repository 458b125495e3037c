import { orient2d } from 'robust-predicates';

/**
 * Counter-clockwise triangles as half-edges: triangle t has the edges 3t, 3t + 1 and 3t + 2. Each
 * hull edge also forms a triangle with `INFINITE_VERTEX`, so that every half-edge has a twin.
 */
export interface Mesh {
  eastings: number[];
  northings: number[];
  /** The vertex at which each half-edge starts. */
  starts: Int32Array;
  twins: Int32Array;
}

export const INFINITE_VERTEX = -1;

/** Shewchuk (1997), "Adaptive precision floating-point arithmetic": (10 + 96ε)ε, rounded up. */
const IN_CIRCLE_ERROR_BOUND = 1.2e-15;

export function getNextEdge(edge: number): number {
  return edge % 3 === 2 ? edge - 2 : edge + 1;
}

export function getPreviousEdge(edge: number): number {
  return edge % 3 === 0 ? edge + 2 : edge - 1;
}

/** Twice the triangle's area, positive when `vertex` is left of `start` to `end`. The sign is exact. */
export function computeOrientation(
  { eastings, northings }: Mesh,
  start: number,
  end: number,
  vertex: number,
): number {
  return orient2d(
    northings[start],
    eastings[start],
    northings[end],
    eastings[end],
    northings[vertex],
    eastings[vertex],
  );
}

/**
 * True when `vertex` is inside the circumcircle of a counter-clockwise triangle by more than the
 * rounding error. Either diagonal of four cocircular points is valid, so no exact stage is needed.
 */
export function isInCircle(
  { eastings, northings }: Mesh,
  first: number,
  second: number,
  third: number,
  vertex: number,
): boolean {
  const e = eastings[vertex];
  const n = northings[vertex];
  const firstE = eastings[first] - e;
  const firstN = northings[first] - n;
  const secondE = eastings[second] - e;
  const secondN = northings[second] - n;
  const thirdE = eastings[third] - e;
  const thirdN = northings[third] - n;
  const firstSquare = firstE * firstE + firstN * firstN;
  const secondSquare = secondE * secondE + secondN * secondN;
  const thirdSquare = thirdE * thirdE + thirdN * thirdN;
  const determinant =
    firstSquare * (secondE * thirdN - thirdE * secondN) +
    secondSquare * (thirdE * firstN - firstE * thirdN) +
    thirdSquare * (firstE * secondN - secondE * firstN);
  if (determinant <= 0) return false;
  const magnitude = firstSquare * (secondSquare + thirdSquare) + secondSquare * thirdSquare;
  return determinant > IN_CIRCLE_ERROR_BOUND * magnitude;
}

/**
 * Replaces the diagonal ab of the triangles abp and baq by pq. `edge` goes from ab to aq and its
 * twin from ba to bp; the edge after each is the new diagonal, and the edge before is unchanged.
 */
export function flipEdge({ starts, twins }: Mesh, edge: number): void {
  const twin = twins[edge];
  const next = edge % 3 === 2 ? edge - 2 : edge + 1;
  const twinNext = twin % 3 === 2 ? twin - 2 : twin + 1;
  starts[next] = starts[twin % 3 === 0 ? twin + 2 : twin - 1];
  starts[twinNext] = starts[edge % 3 === 0 ? edge + 2 : edge - 1];
  const outer = twins[twinNext];
  const twinOuter = twins[next];
  twins[edge] = outer;
  twins[outer] = edge;
  twins[twin] = twinOuter;
  twins[twinOuter] = twin;
  twins[next] = twinNext;
  twins[twinNext] = next;
}
