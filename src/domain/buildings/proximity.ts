import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';
import type { PlanePoint } from '@/model/geometry';

import { computeDistance } from '../geometry/plane';
import { PointIndex } from '../geometry/pointIndex';

export type NeighbourFinder = PointIndex['findNeighbours'];

/** Bounds the work where many points share a position. */
const MAX_CANDIDATE_COUNT = 8;

export function createNeighbourFinder(points: readonly PlanePoint[]): NeighbourFinder {
  const index = new PointIndex(points);
  return index.findNeighbours.bind(index);
}

/** For each of `targets`, its candidate within `radius`. The closest pairs match first, one to one. */
export function* matchByProximity<Candidate extends PlanePoint>(
  targets: readonly PlanePoint[],
  candidates: readonly Candidate[],
  radius: number,
): Job<(Candidate | null)[]> {
  const findNeighbours = createNeighbourFinder(candidates);
  const pairs: { targetIndex: number; candidate: Candidate; distance: number }[] = [];
  yield* repeatInSlices(targets.length, (targetIndex) => {
    const target = targets[targetIndex];
    for (const index of findNeighbours(target, MAX_CANDIDATE_COUNT, radius)) {
      const candidate = candidates[index];
      pairs.push({ targetIndex, candidate, distance: computeDistance(target, candidate) });
    }
  });
  const matches = targets.map((): Candidate | null => null);
  const matchedCandidates = new Set<Candidate>();
  for (const { targetIndex, candidate } of sortByKey(pairs, ({ distance }) => distance)) {
    if (matches[targetIndex] || matchedCandidates.has(candidate)) continue;
    matches[targetIndex] = candidate;
    matchedCandidates.add(candidate);
  }
  return matches;
}
