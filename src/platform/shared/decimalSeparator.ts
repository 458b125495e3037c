import type { DecimalSeparator } from '@/quantities/units';

/** The separator of the device's default locale. */
export function getDecimalSeparator(): DecimalSeparator {
  return new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';
}
