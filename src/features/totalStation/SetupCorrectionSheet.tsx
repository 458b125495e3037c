import { type ReactElement, useState } from 'react';

import { planSetupCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { t } from '@/core/message';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { useNumberForm } from '@/features/forms/useNumberForm';
import type { SetupRecords } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { Sheet } from '@/ui/Sheet';

import { CorrectionFields, useCorrectionsForm } from './CorrectionFields';
import { PointChoice } from './PointChoice';
import { useFieldBookWriter } from './useFieldBookWriter';
import { HEIGHT_RULE } from './useReadings';

interface SetupCorrectionSheetProps {
  records: SetupRecords;
  points: PointList;
  onClose: () => void;
}

export function SetupCorrectionSheet({
  records: { setup, pointings },
  points,
  onClose,
}: SetupCorrectionSheetProps): ReactElement {
  const { error, nameError, writeCommand } = useFieldBookWriter();
  const [replacementIds, setReplacementIds] = useState(new Map<string, string>());
  const correctionsForm = useCorrectionsForm(setup.corrections);
  const form = useNumberForm(
    {
      instrumentHeight: { ...HEIGHT_RULE, initialValue: setup.instrumentHeight },
      bearing: { kind: 'bearing', initialValue: setup.bearing },
    },
    async (values) => {
      const corrections = correctionsForm.validateCorrections();
      if (!corrections) return;
      const correction = { ...values, setupId: setup.id, corrections, replacementIds };
      const isSaved = await writeCommand(
        (reader, projectId) => planSetupCorrection(reader, projectId, correction),
        {
          undoMessage: t('Setup corrected'),
        },
      );
      if (isSaved) onClose();
    },
  );
  const renderChoice = (label: string, pointId: string, bookedName: string): ReactElement => (
    <PointChoice
      key={pointId}
      label={label}
      name={points.findById(replacementIds.get(pointId) ?? pointId)?.name ?? bookedName}
      onPick={({ id }) => setReplacementIds(new Map(replacementIds).set(pointId, id))}
    />
  );
  const backsightNames = new Map(
    pointings.filter(isBacksight).map(({ pointId, name }) => [pointId, name]),
  );
  const message = error ?? nameError;
  return (
    <Sheet
      title={t('Correct setup')}
      actions={<Button label={t('Save')} variant="primary" isExpanded onPress={form.submitForm} />}
      onClose={onClose}
    >
      {message && <Notice status="danger" message={message} />}
      <Pair>
        {setup.method !== 'freeStation' &&
          renderChoice(t('Station'), setup.stationPointId, setup.stationName)}
        <NumberField label={t('Instrument height')} {...form.getFieldProps('instrumentHeight')} />
      </Pair>
      {setup.method !== 'bearing' &&
        [...backsightNames].map(([pointId, name]) => renderChoice(t('Backsight'), pointId, name))}
      {setup.method === 'bearing' && (
        <NumberField label={t('Bearing to the backsight')} {...form.getFieldProps('bearing')} />
      )}
      {setup.method === 'circle' && (
        <NumberField label={t('Bearing of Hz 0')} {...form.getFieldProps('bearing')} />
      )}
      <CorrectionFields corrections={correctionsForm} />
    </Sheet>
  );
}
