import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import type { StakeSolution } from '@/domain/stakeout/design';
import { listStakeLines } from '@/domain/stakeout/stakeText';
import { findSlopeFault } from '@/domain/stakeout/walkedGround';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import type { RoadSide } from '@/model/datasets/road';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';

interface SlopeStakeNoticeProps {
  side: RoadSide;
  solution: StakeSolution;
  ground: readonly SectionPoint[];
}

/** The text for a slope stake at the pole, or why walking on will not find the catch point. */
export function SlopeStakeNotice({
  side,
  solution,
  ground,
}: SlopeStakeNoticeProps): ReactElement | null {
  const { units } = useCurrentProject();
  const { slopeStake } = solution;
  if (!slopeStake) return null;
  const fault = slopeStake.isOffsetStake ? null : findSlopeFault(ground, slopeStake, side);
  if (fault === 'diverging')
    return (
      <Badge
        status="warning"
        label={t('The batter does not meet the ground: the ground here is steeper')}
      />
    );
  if (fault === 'wrongBatter') {
    const label = slopeStake.isCut
      ? t('The hinge is in fill, so the catch point is nearer to the road')
      : t('The hinge is in cut, so the catch point is nearer to the road');
    return <Badge status="warning" label={label} />;
  }
  return (
    <Text variant="strong" align="center">
      {listStakeLines(solution, units)?.[0]}
    </Text>
  );
}
