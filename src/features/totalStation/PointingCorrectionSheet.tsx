import { type ReactElement, useState } from 'react';

import {
  planPointingCorrection,
  type PointingCorrection,
} from '@/application/fieldBook/planFieldBookCorrection';
import { formatLabel, msg, t } from '@/core/message';
import { isShotOrForesight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { useNumberForm } from '@/features/forms/useNumberForm';
import type { Pointing } from '@/model/fieldBook';
import { MAX_POINT_CODE_LENGTH, MAX_POINT_NAME_LENGTH } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import { OffsetKindKey, useOffsetForm } from './OffsetFields';
import { ReadingFields } from './ReadingFields';
import { useFieldBookWriter } from './useFieldBookWriter';
import { HEIGHT_RULE, useReadings } from './useReadings';

export const CORRECTED_FIELD_LABELS = {
  targetHeight: msg('Target height'),
  code: msg('Code'),
  name: msg('Name'),
  readings: msg('Readings'),
};

export type CorrectedField = keyof typeof CORRECTED_FIELD_LABELS;

interface PointingCorrectionSheetProps {
  field: CorrectedField;
  /** In order of observation. Readings are corrected one pointing at a time. */
  pointings: readonly Pointing[];
  /** Names them: "P4 to P9". */
  subject: string;
  points: PointList;
  onSave: () => void;
  onClose: () => void;
}

export function PointingCorrectionSheet({
  field,
  pointings,
  subject,
  points,
  onSave,
  onClose,
}: PointingCorrectionSheetProps): ReactElement {
  const [first] = pointings;
  const isRange = pointings.some(({ pointId }) => pointId !== first.pointId);
  const { error, nameError, writeCommand } = useFieldBookWriter();
  const [text, setText] = useState(() => {
    const shot = pointings.find(isShotOrForesight) ?? first;
    return (points.findById(shot.pointId) ?? shot)[field === 'name' ? 'name' : 'code'] ?? '';
  });
  const heightForm = useNumberForm({
    targetHeight: { ...HEIGHT_RULE, initialValue: first.targetHeight },
  });
  const readings = useReadings(first);
  const offset = useOffsetForm(first.offset);

  function validateCorrection(): Partial<PointingCorrection> | null {
    if (field === 'code') return { code: text.trim() || null };
    if (field === 'name') return { firstName: text };
    if (field === 'targetHeight') {
      const { targetHeight } = heightForm.values;
      return heightForm.validateFields(['targetHeight']) && targetHeight !== null
        ? { values: { targetHeight } }
        : null;
    }
    const [sight, offsetValues] = [readings.validateReadings(), offset.validateOffset()];
    return sight && offsetValues && { values: { ...sight, offset: offsetValues.offset } };
  }

  async function saveCorrection(): Promise<void> {
    const values = validateCorrection();
    if (!values) return;
    const correction = {
      ...values,
      setupId: first.setupId,
      pointingIds: pointings.map(({ id }) => id),
    };
    const isSaved = await writeCommand(
      (reader, projectId) => planPointingCorrection(reader, projectId, correction),
      {
        title: t('Correct {subject}?', { subject }),
        undoMessage: t('{subject} corrected', { subject }),
        isAlwaysReviewed: isRange,
      },
    );
    if (isSaved) onSave();
  }

  const rangeHint =
    field === 'name'
      ? t('The others count up from this one.')
      : t('Replaces the first word of each code. Line commands stay.');
  return (
    <Sheet
      title={t('Correct {subject}', { subject })}
      actions={<Button label={t('Save')} variant="primary" isExpanded onPress={saveCorrection} />}
      onClose={onClose}
    >
      {error && <Notice status="danger" message={error} />}
      {field === 'targetHeight' && (
        <NumberField
          label={t('Target height')}
          autoFocus
          {...heightForm.getFieldProps('targetHeight')}
        />
      )}
      {(field === 'code' || field === 'name') && (
        <TextField
          label={formatLabel(CORRECTED_FIELD_LABELS[field])}
          hint={isRange ? rangeHint : undefined}
          value={text}
          error={nameError}
          maxLength={field === 'name' ? MAX_POINT_NAME_LENGTH : MAX_POINT_CODE_LENGTH}
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          selectTextOnFocus
          onChangeText={setText}
          onSubmitEditing={saveCorrection}
        />
      )}
      {field === 'readings' && (
        <ReadingFields readings={readings} offset={offset} instrumentUse="never">
          {first.role === 'shot' && <OffsetKindKey offset={offset} />}
        </ReadingFields>
      )}
      <Text variant="label">{t('The field book keeps the values as first recorded.')}</Text>
    </Sheet>
  );
}
