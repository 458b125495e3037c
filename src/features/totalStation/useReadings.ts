import { useState } from 'react';

import { t } from '@/core/message';
import { type NumberForm, useNumberForm } from '@/features/forms/useNumberForm';
import type { Pointing, SightReadings } from '@/model/fieldBook';

/** Metres. No distance meter reaches this far, so a longer distance lacks its decimal point. */
const MAX_SIGHT_LENGTH = 12_000;
/** Metres. The same for the longest staff. */
const MAX_TARGET_HEIGHT = 15;
/** Metres. A field rounds the distance that fills it by less. */
const MAX_FIELD_ROUNDING = 0.001;

export const DIRECTION_RULE = {
  kind: 'angle',
  sign: 'nonNegative',
  validateValue: (value: number) => (value > 360 ? t('This is more than a full circle') : null),
} as const;

export const ZENITH_RULE = {
  kind: 'angle',
  sign: 'positive',
  validateValue: (value: number) =>
    value >= 360 || value === 180
      ? t('Enter a zenith angle: a level sight is 90° (100 gon)')
      : null,
} as const;

export const DISTANCE_RULE = {
  kind: 'length',
  sign: 'positive',
  validateValue: (value: number) =>
    value > MAX_SIGHT_LENGTH ? t('Too long. Check the decimal point.') : null,
} as const;

/** For an instrument or a target. A negative height is that of an inverted pole. */
export const HEIGHT_RULE = {
  kind: 'length',
  validateValue: (value: number) =>
    Math.abs(value) > MAX_TARGET_HEIGHT ? t('Too high. Check the decimal point.') : null,
} as const;

export interface ReadingsForm {
  form: NumberForm<keyof SightReadings>;
  /** Replaces all three fields with a connected instrument's readings. Null clears them. */
  fillReadings(readings: SightReadings | null): void;
  /** Null, with the errors shown, unless the fields are valid. */
  validateReadings(): (SightReadings & Pick<Pointing, 'hasStatedUnit'>) | null;
}

/** The Hz, V and SD of one pointing, wherever they are entered. */
export function useReadings(initialReadings?: Partial<SightReadings>): ReadingsForm {
  const form = useNumberForm({
    direction: { ...DIRECTION_RULE, initialValue: initialReadings?.direction },
    zenith: { ...ZENITH_RULE, isOptional: true, initialValue: initialReadings?.zenith },
    distance: { ...DISTANCE_RULE, isOptional: true, initialValue: initialReadings?.distance },
  });
  const { direction, zenith, distance } = form.values;
  const [measuredDistance, setMeasuredDistance] = useState<number | null>(null);
  const hasStatedUnit =
    distance !== null &&
    measuredDistance !== null &&
    Math.abs(distance - measuredDistance) < MAX_FIELD_ROUNDING;
  return {
    form,
    fillReadings: (readings) => {
      setMeasuredDistance(readings?.distance ?? null);
      form.fillFields(readings ?? {});
    },
    validateReadings: () =>
      form.validateFields(['direction', 'zenith', 'distance']) && direction !== null
        ? { direction, zenith, distance, ...(hasStatedUnit && { hasStatedUnit }) }
        : null,
  };
}
