import { sortByKey } from '@/core/lists';
import { computeMedian } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { interpolatePoint } from '../geometry/plane';
import { POSITION_TOLERANCE } from '../surface/tolerance';

export interface ChainagePosition extends PlanePoint {
  chainage: number;
}

const MIN_PEG_COUNT = 4;
/** A longer gap is a stretch that was left out on purpose. */
const MAX_SKIPPED_COUNT = 3;

/** The multiples of the usual interval that `pegs` skip, each on the chord between its neighbours. */
export function findSkippedChainages(pegs: readonly ChainagePosition[]): ChainagePosition[] {
  const row = sortByKey(
    [...new Map(pegs.map((peg) => [peg.chainage, peg])).values()],
    ({ chainage }) => chainage,
  );
  if (row.length < MIN_PEG_COUNT) return [];
  const gaps = row.slice(1).map(({ chainage }, index) => chainage - row[index].chainage);
  const interval = computeMedian(gaps);
  return gaps.flatMap((gap, index) => {
    const intervalCount = Math.round(gap / interval);
    if (
      intervalCount > MAX_SKIPPED_COUNT + 1 ||
      Math.abs(gap - intervalCount * interval) > POSITION_TOLERANCE
    )
      return [];
    return Array.from({ length: intervalCount - 1 }, (_, rank) => ({
      ...interpolatePoint(row[index], row[index + 1], (rank + 1) / intervalCount),
      chainage: row[index].chainage + (rank + 1) * interval,
    }));
  });
}
