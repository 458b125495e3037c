import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatLabel, type Label, msg, t } from '@/core/message';
import type { StakeSolution } from '@/domain/stakeout/design';
import { findInconclusiveReason } from '@/domain/stakeout/fixQuality';
import type { MissingTargetReason } from '@/domain/stakeout/roadTarget';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Badge, Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import type { StakeState } from './useStakeState';

/** Metres. Nobody walks this far to a peg; the design is probably on another grid. */
const MAX_PLAUSIBLE_DISTANCE = 50_000;

const MISSING_TARGET_REASONS: Record<MissingTargetReason, Label> = {
  noSection: msg('The road has no cross-section here'),
  noString: msg('This side has no such string here'),
  noBatter: msg('The template has no batter here. Enter a slope.'),
  noProfile: msg('The road has no levels here'),
  noPoleLevel: msg('Slope staking needs heights that are tied to your levels'),
};

export function describeMissingTarget({ missingReason }: StakeSolution): string {
  return missingReason
    ? formatLabel(MISSING_TARGET_REASONS[missingReason])
    : t('Outside the surface');
}

/** Says why the guidance or the cut or fill is missing or doubtful. */
export function StakeNotice({ state }: { state: StakeState }): ReactElement | null {
  const { id: projectId, capture, units } = useCurrentProject();
  const { position, quality, solution, guidance, comparesLevel } = state;
  if (!position || !quality || !solution) return null;

  const openCoordinateSystem = (): void =>
    router.navigate(getProjectRoute(projectId, 'coordinate-system'));
  const calibrateButton = (
    <Button
      label={t('Calibrate')}
      onPress={() => router.navigate(getProjectRoute(projectId, 'calibration'))}
    />
  );
  if (!solution.target || !guidance) {
    const message = describeMissingTarget(solution);
    if (solution.missingReason !== 'noPoleLevel' || comparesLevel)
      return <Badge status="warning" label={message} />;
    return (
      <Notice status="warning" message={message}>
        {calibrateButton}
      </Notice>
    );
  }
  if (guidance.distance > MAX_PLAUSIBLE_DISTANCE) {
    return (
      <Notice
        status="warning"
        title={t('The target is far away')}
        message={t('Its coordinates may not be on {name}.', { name: position.grid.name })}
      >
        <Button label={t('Change grid')} onPress={openCoordinateSystem} />
        {calibrateButton}
      </Notice>
    );
  }
  if (solution.target.z === null) return null;
  if (position.fix.rawHeight === null)
    return <Text variant="label">{t('No cut or fill: this fix has no height.')}</Text>;
  if (position.elevation === null) return null;
  if (comparesLevel) {
    const tolerance = capture.levelTolerance ?? capture.stakeTolerance;
    const reason = findInconclusiveReason(quality, { subject: 'level', tolerance });
    if (reason !== 'poorAccuracy' || quality.vertical === null) return null;
    const accuracy = formatAccuracy(quality.vertical, units);
    return <Badge status="warning" label={t('Cut or fill {accuracy}', { accuracy })} />;
  }
  return (
    <Row>
      <Column isExpanded>
        <Text variant="label">{t('Cut or fill needs a height datum or a benchmark.')}</Text>
      </Column>
      <Button label={t('Add one')} onPress={openCoordinateSystem} />
    </Row>
  );
}
