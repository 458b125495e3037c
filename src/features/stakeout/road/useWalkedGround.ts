import { dequal } from 'dequal/lite';
import { useState } from 'react';

import type { StakeSolution } from '@/domain/stakeout/design';
import { addGroundSample, type GroundSample } from '@/domain/stakeout/walkedGround';

/** The ground that the pole has crossed in its current cross-section. Empty unless a road is staked. */
export function useWalkedGround(solution: StakeSolution | null): readonly GroundSample[] {
  const [state, setState] = useState<{ sample?: GroundSample; ground: readonly GroundSample[] }>({
    ground: [],
  });
  const { linePosition, poleLevel } = solution ?? {};
  if (linePosition && poleLevel != null) {
    const sample = {
      distance: linePosition.station.distance,
      offset: linePosition.offset,
      level: poleLevel,
    };
    if (!dequal(sample, state.sample))
      setState({ sample, ground: addGroundSample(state.ground, sample) });
  }
  return state.ground;
}
