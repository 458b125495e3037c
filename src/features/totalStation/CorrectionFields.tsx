import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { type NumberForm, useNumberForm } from '@/features/forms/useNumberForm';
import type { SightCorrections } from '@/model/fieldBook';
import { Disclosure } from '@/ui/Disclosure';
import { NumberField } from '@/ui/NumberField';
import { Pair } from '@/ui/Pair';
import { Text } from '@/ui/Text';

/** Metres. A larger constant was typed in millimetres. */
const MAX_PRISM_CONSTANT = 0.2;
const MAX_PPM = 1000;
const MAX_SCALE_DIFFERENCE = 0.01;

interface CorrectionsForm {
  form: NumberForm<keyof SightCorrections>;
  /** Null, with the errors shown, unless the fields are valid. */
  validateCorrections(): SightCorrections | null;
}

const CORRECTION_KEYS = ['prismConstant', 'ppm', 'refractionCoefficient', 'scaleFactor'] as const;

export function useCorrectionsForm(initial: SightCorrections): CorrectionsForm {
  const form = useNumberForm({
    prismConstant: {
      kind: 'length',
      isOptional: true,
      initialValue: initial.prismConstant || null,
      validateValue: (value) =>
        Math.abs(value) > MAX_PRISM_CONSTANT ? t('Too large. −30 mm is −0.030 m.') : null,
    },
    ppm: {
      kind: 'number',
      isOptional: true,
      initialValue: initial.ppm || null,
      validateValue: (value) =>
        Math.abs(value) > MAX_PPM ? t('Enter at most {limit} ppm', { limit: MAX_PPM }) : null,
    },
    refractionCoefficient: {
      kind: 'number',
      isOptional: true,
      initialValue: initial.refractionCoefficient,
      validateValue: (value) => (Math.abs(value) > 1 ? t('Enter a value from −1 to 1') : null),
    },
    scaleFactor: {
      kind: 'number',
      isOptional: true,
      initialValue: initial.scaleFactor,
      validateValue: (value) =>
        Math.abs(value - 1) > MAX_SCALE_DIFFERENCE ? t('Enter a value from 0.99 to 1.01') : null,
    },
  });
  const { prismConstant, ppm } = form.values;
  return {
    form,
    validateCorrections: () =>
      form.validateFields(CORRECTION_KEYS)
        ? { ...form.values, prismConstant: prismConstant ?? 0, ppm: ppm ?? 0 }
        : null,
  };
}

export function CorrectionFields({
  corrections: { form },
}: {
  corrections: CorrectionsForm;
}): ReactElement {
  return (
    <Disclosure
      title={t('Corrections')}
      shouldOpen={
        !form.isBlank('prismConstant') || !form.isBlank('ppm') || !form.isBlank('scaleFactor')
      }
      isForcedOpen={CORRECTION_KEYS.some((key) => form.getFieldProps(key).error)}
    >
      <Text color="mutedText">
        {t('Enter only what the instrument has not already applied to SD.')}
      </Text>
      <Pair>
        <NumberField label={t('Prism constant')} {...form.getFieldProps('prismConstant')} />
        <NumberField label={t('Atmosphere (ppm)')} {...form.getFieldProps('ppm')} />
      </Pair>
      <Pair>
        <NumberField
          label={t('Refraction k')}
          hint={t('Blank omits curvature and refraction.')}
          {...form.getFieldProps('refractionCoefficient')}
        />
        <NumberField
          label={t('Scale factor')}
          hint={t("Blank takes that of the project's grid.")}
          {...form.getFieldProps('scaleFactor')}
        />
      </Pair>
    </Disclosure>
  );
}
