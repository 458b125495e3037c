import type { ReactElement } from 'react';

import { type ValueCorrection } from '@/application/jobCheck/finding';
import { formatLabel, type Label, msg, t } from '@/core/message';
import { createLength } from '@/core/quantity';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { useNumberForm } from '@/features/forms/useNumberForm';
import { POLE_HEIGHT_RULE } from '@/features/measurement/heightOptions';
import { formatQuantity } from '@/quantities/formatQuantity';
import { Button } from '@/ui/Button';
import { NumberField } from '@/ui/NumberField';
import { Sheet } from '@/ui/Sheet';

const FIELD_LABELS: Record<ValueCorrection['kind'], Label> = {
  targetHeight: msg('Target height'),
  poleHeight: msg('Pole height'),
  instrumentHeight: msg('Instrument height'),
  prismConstant: msg('Prism constant'),
};

interface ValueCorrectionSheetProps {
  title: string;
  correction: ValueCorrection;
  /** Resolves to whether it was saved. */
  onSave: (correction: ValueCorrection) => Promise<boolean>;
  onClose: () => void;
}

/** Lets the user replace an estimated height or constant with the known one before it is applied. */
export function ValueCorrectionSheet({
  title,
  correction,
  onSave,
  onClose,
}: ValueCorrectionSheetProps): ReactElement {
  const format = useDisplayFormat();
  const rule = correction.kind === 'poleHeight' ? POLE_HEIGHT_RULE : ({ kind: 'length' } as const);
  const form = useNumberForm(
    { value: { ...rule, initialValue: correction.value } },
    async ({ value }) => {
      if (await onSave({ ...correction, value })) onClose();
    },
  );
  return (
    <Sheet
      title={title}
      actions={
        <Button label={t('Review')} variant="primary" isExpanded onPress={form.submitForm} />
      }
      onClose={onClose}
    >
      <NumberField
        {...form.getFieldProps('value')}
        label={formatLabel(FIELD_LABELS[correction.kind])}
        hint={t(
          'Booked as {bookedValue}. This value is an estimate: type the true one if you know it.',
          { bookedValue: formatQuantity(createLength(correction.bookedValue), format) },
        )}
      />
    </Sheet>
  );
}
