import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { getProjectRoute } from '@/features/currentProject/projectRoute';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Badge, Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import type { StakeState } from './useStakeState';

/** Metres. Nobody walks this far to a peg; the design is probably on another grid. */
const MAX_PLAUSIBLE_DISTANCE = 50_000;

/** Says why the guidance or the cut or fill is missing or doubtful. */
export function StakeNotice({ state }: { state: StakeState }): ReactElement | null {
  const { id: projectId } = useCurrentProject();
  const { position, solution, guidance, comparesLevel } = state;
  if (!position || !solution) return null;
  if (!solution.target || !guidance)
    return <Badge status="warning" label={t('Outside the surface')} />;

  const calibrateButton = (
    <Button
      label={t('Calibrate')}
      onPress={() => router.navigate(getProjectRoute(projectId, 'calibration'))}
    />
  );
  if (guidance.distance > MAX_PLAUSIBLE_DISTANCE) {
    return (
      <Notice
        status="warning"
        title={t('The target is far away')}
        message={t('Its coordinates may not be on {name}.', { name: position.grid.name })}
      >
        <Button
          label={t('Change grid')}
          onPress={() => router.navigate(getProjectRoute(projectId, 'coordinate-system'))}
        />
        {calibrateButton}
      </Notice>
    );
  }
  if (solution.target.z === null) return null;
  if (position.fix.rawHeight === null)
    return <Text variant="label">{t('No cut or fill: this fix has no height.')}</Text>;
  if (comparesLevel || position.elevation === null) return null;
  return (
    <Row>
      <Column isExpanded>
        <Text variant="label">{t('Cut or fill needs GPS heights calibrated to your levels.')}</Text>
      </Column>
      {calibrateButton}
    </Row>
  );
}
