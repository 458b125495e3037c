import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { SectionPoint } from '@/domain/earthworks/crossSection';
import { isRoadDesign, type StakeDesign, type StakeSolution } from '@/domain/stakeout/design';
import { listStakeLines } from '@/domain/stakeout/stakeText';
import { findSlopeFault } from '@/domain/stakeout/walkedGround';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';

interface SlopeStakeNoticeProps {
  design: StakeDesign;
  solution: StakeSolution | null;
  ground: readonly SectionPoint[];
}

/** The text for a slope stake at the pole, or why walking on will not find the catch point. */
export function SlopeStakeNotice({
  design,
  solution,
  ground,
}: SlopeStakeNoticeProps): ReactElement | null {
  const { units } = useCurrentProject();
  if (!solution?.slopeStake || !isRoadDesign(design)) return null;
  const { slopeStake } = solution;
  const fault = slopeStake.isOffsetStake
    ? null
    : findSlopeFault(ground, slopeStake, design.road.link.side);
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
