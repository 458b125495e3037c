import { appendToGroup } from '@/core/lists';

import type { NetworkObservation } from './network';

/** `startIndices`, and every point that `observations` join to one of them. */
export function findConnectedPoints(
  startIndices: readonly number[],
  observations: readonly Pick<NetworkObservation, 'from' | 'to'>[],
): Set<number> {
  const neighbours = new Map<number, number[]>();
  for (const { from, to } of observations) {
    appendToGroup(neighbours, from, to);
    appendToGroup(neighbours, to, from);
  }
  const indices = new Set(startIndices);
  // Iteration also visits the indices that are added during it.
  for (const index of indices)
    for (const neighbour of neighbours.get(index) ?? []) indices.add(neighbour);
  return indices;
}
