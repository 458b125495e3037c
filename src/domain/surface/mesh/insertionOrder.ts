import type { Job } from '@/core/job';

/** A sort key holds a 30-bit Morton code and a 23-bit vertex index, which a double keeps exactly. */
const MAX_CELL = 2 ** 15 - 1;
const INDEX_RANGE = 2 ** 23;
const STRIDE_RATIO = 8;
const VERTICES_PER_STEP = 8000;

/** Moves bit i of a 15-bit integer to bit 2i. */
function spreadBits(value: number): number {
  let bits = (value | (value << 8)) & 0x00ff00ff;
  bits = (bits | (bits << 4)) & 0x0f0f0f0f;
  bits = (bits | (bits << 2)) & 0x33333333;
  return (bits | (bits << 1)) & 0x15555555;
}

/**
 * Vertex indices in rounds of increasing density, each along a Morton curve. Consecutive vertices
 * are close, which keeps point location short, and the rounds keep the number of flips low.
 */
export function* sortForInsertion(
  eastings: readonly number[],
  northings: readonly number[],
): Job<number[]> {
  const vertexCount = eastings.length;
  let [minE, minN, maxE, maxN] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    const e = eastings[vertex];
    const n = northings[vertex];
    if (e < minE) minE = e;
    if (e > maxE) maxE = e;
    if (n < minN) minN = n;
    if (n > maxN) maxN = n;
  }
  const cellsPerMetre = MAX_CELL / Math.max(maxE - minE, maxN - minN);
  const keys = new Float64Array(vertexCount);
  for (let vertex = 0; vertex < vertexCount; vertex++) {
    if (vertex % VERTICES_PER_STEP === 0) yield vertex / vertexCount;
    const columnBits = spreadBits(((eastings[vertex] - minE) * cellsPerMetre) | 0);
    const rowBits = spreadBits(((northings[vertex] - minN) * cellsPerMetre) | 0);
    keys[vertex] = (columnBits | (rowBits << 1)) * INDEX_RANGE + vertex;
  }
  keys.sort();
  yield 1;

  const order = [keys[0] & (INDEX_RANGE - 1)];
  let stride = 1;
  while (stride * STRIDE_RATIO < vertexCount) stride *= STRIDE_RATIO;
  for (; stride >= 1; stride /= STRIDE_RATIO) {
    for (let rank = stride; rank < vertexCount; rank += stride) {
      if (rank % (stride * STRIDE_RATIO) !== 0) order.push(keys[rank] & (INDEX_RANGE - 1));
    }
  }
  return order;
}
