import { useMemo } from 'react';

import { solveDesign, type StakeSolution } from '@/domain/stakeout/design';
import { computeDeviation, type Deviation } from '@/domain/stakeout/deviation';
import { type FixQuality, getFixQuality } from '@/domain/stakeout/fixQuality';
import { computeGuidance, type Guidance } from '@/domain/stakeout/guidance';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { type LivePosition, useLivePosition } from '@/features/location/useLivePosition';

import { type Direction, useDirection } from './useDirection';

/** Each value is null while what it derives from is: the fix, its grid position or the design there. */
export interface StakeState {
  position: LivePosition | null;
  quality: FixQuality | null;
  direction: Direction;
  solution: StakeSolution | null;
  guidance: Guidance | null;
  /** `deltaZ` is null unless `comparesLevel`. */
  deviation: Deviation | null;
  /** The live height and the design levels share a datum. */
  comparesLevel: boolean;
}

/** Re-renders on every fix and compass reading. */
export function useStakeState({ design, hasGnssLevels }: StakeTarget): StakeState {
  const position = useLivePosition();
  const direction = useDirection(position, useCurrentProject().capture.stakeDirection);
  const point = position?.point ?? null;
  const comparesLevel = Boolean(hasGnssLevels || position?.isHeightOnDatum);
  const solution = useMemo(
    () => point && solveDesign(design, comparesLevel ? point : { ...point, z: null }),
    [design, point, comparesLevel],
  );
  const quality = position && getFixQuality(position.grid, position.observation);
  const state = { position, quality, direction, solution, comparesLevel };
  if (!point || !solution?.target) return { ...state, guidance: null, deviation: null };
  return {
    ...state,
    guidance: computeGuidance(point, solution.target, direction.heading ?? 0),
    deviation: computeDeviation(solution.target, comparesLevel ? point : { ...point, z: null }),
  };
}
