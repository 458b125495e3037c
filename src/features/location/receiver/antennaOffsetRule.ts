import { t } from '@/core/message';

/** Metres. Above that of any antenna, so a pole height or a value in millimetres is refused. */
const MAX_ANTENNA_OFFSET = 0.5;

export const ANTENNA_OFFSET_RULE = {
  kind: 'length',
  sign: 'nonNegative',
  validateValue: (offset: number) =>
    offset > MAX_ANTENNA_OFFSET ? t('Too large for an antenna. Check the unit.') : null,
} as const;
