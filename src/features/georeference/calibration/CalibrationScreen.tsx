import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo, useState } from 'react';

import { planCalibrationEdit } from '@/application/georeference/planCalibrationEdit';
import { t } from '@/core/message';
import { checkCalibration } from '@/domain/geodesy/calibration/checkCalibration';
import { getEditedCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import { isCalibrationApplied, replaceCalibration } from '@/domain/geodesy/change/editGeoreference';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useProjectGrid } from '@/features/currentProject/useProjectGrid';
import { usePoints } from '@/features/data';
import { GridErrorNotice } from '@/features/liveView/GridNotices';
import type { CalibrationPair } from '@/model/georeference';
import { Button } from '@/ui/Button';
import { ConfirmSheet } from '@/ui/ConfirmSheet';
import { EmptyState } from '@/ui/EmptyState';
import { Section } from '@/ui/layout';
import { Badge, Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';

import { useChangeReview } from '../review/useChangeReview';
import { useGeoreferenceWriter } from '../useGeoreferenceWriter';
import { CalibrationModels } from './CalibrationModels';
import { CalibrationSummary } from './CalibrationSummary';
import { PairRow } from './PairRow';
import { PairSheet } from './PairSheet';

/** Asks before the screen closes with a calibration that is not applied. */
function UnappliedGuard({ isApplied }: { isApplied: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(!isApplied, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('Leave without applying?')}
      message={t(
        'Your marks are saved, but GPS positions do not use these changes until you apply them.',
      )}
      confirmLabel={t('Leave')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

export function CalibrationScreen(): ReactElement {
  const { id: projectId, georeference } = useCurrentProject();
  const points = usePoints(projectId).data;
  const writeEdit = useGeoreferenceWriter(planCalibrationEdit);
  const review = useChangeReview();
  const [openPair, setOpenPair] = useState<CalibrationPair | 'new' | null>(null);
  const calibration = useMemo(
    () => getEditedCalibration(georeference, points),
    [georeference, points],
  );
  const preview = useMemo(
    () => replaceCalibration(georeference, calibration),
    [georeference, calibration],
  );
  const grid = useProjectGrid(preview);
  const check = useMemo(() => grid && checkCalibration(preview, grid), [preview, grid]);
  const isApplied = isCalibrationApplied(georeference, calibration);
  const gridErrors = grid?.listGridErrors() ?? [];
  const hasPairs = calibration.pairs.length > 0;

  const removePair = ({ id, name }: CalibrationPair): void =>
    void writeEdit({ kind: 'removeMark', pairId: id }, t('Removed {name}', { name }));
  const discardDraft = (): void => void writeEdit({ kind: 'discard' }, t('Changes discarded'));
  const applyDraft = (): void =>
    void review.reviewChange({
      title: hasPairs ? t('Apply the calibration?') : t('Remove the calibration?'),
      undoMessage: hasPairs ? t('Calibration applied') : t('Calibration removed'),
      edit: { kind: 'calibration' },
    });

  const actions = (
    <>
      <Button
        label={t('Add mark')}
        icon={Plus}
        variant={isApplied ? 'primary' : 'secondary'}
        isExpanded
        onPress={() => setOpenPair('new')}
      />
      {!isApplied && (
        <Button label={t('Apply')} variant="primary" isExpanded onPress={applyDraft} />
      )}
    </>
  );
  return (
    <Screen
      title={t('Site calibration')}
      subtitle={getSystemName(preview.system)}
      actions={actions}
    >
      {!hasPairs && isApplied && (
        <EmptyState
          icon={Crosshair}
          title={t('Not calibrated')}
          message={t(
            'Measure a mark whose coordinates or level you know. One mark shifts GPS onto it, a second checks it, and a benchmark alone corrects heights.',
          )}
        />
      )}
      {!hasPairs && !isApplied && (
        <Notice
          status="warning"
          message={t('No marks are left. Apply to remove the calibration.')}
        />
      )}
      {hasPairs && !check && <Spinner />}
      <GridErrorNotice errors={gridErrors} />
      {hasPairs && check && gridErrors.length === 0 && (
        <>
          <CalibrationSummary check={check} isLocalGrid={preview.system.kind === 'local'}>
            <Badge
              status={isApplied ? 'success' : 'warning'}
              label={isApplied ? t('In use') : t('Not applied yet')}
            />
          </CalibrationSummary>
          <Section title={t('Marks')}>
            <Text variant="label">
              {t(
                'Residuals are calibrated GPS minus known. A mark that is switched off is a check.',
              )}
            </Text>
            {check.residuals.map((residual) => (
              <PairRow
                key={residual.pair.id}
                residual={residual}
                onChange={(values) =>
                  writeEdit({ kind: 'useMark', pairId: residual.pair.id, values })
                }
                onEdit={() => setOpenPair(residual.pair)}
                onRemove={() => removePair(residual.pair)}
              />
            ))}
          </Section>
          {calibration.pairs.length > 1 && (
            <CalibrationModels
              calibration={calibration}
              onChange={(values) => writeEdit({ kind: 'setModels', values })}
            />
          )}
        </>
      )}
      {!isApplied && georeference.calibrationDraft && (
        <Button label={t('Discard changes')} variant="plain" onPress={discardDraft} />
      )}
      {openPair && (
        <PairSheet
          pair={openPair === 'new' ? null : openPair}
          defaultName={t('Mark {number}', { number: calibration.pairs.length + 1 })}
          onSave={writeEdit}
          onClose={() => setOpenPair(null)}
        />
      )}
      {review.sheet}
      <UnappliedGuard isApplied={isApplied} />
    </Screen>
  );
}
