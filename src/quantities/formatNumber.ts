import { type ChainageFormat, INCHES_PER_FOOT } from './units';

/** `value` with `decimals` places, never as negative zero. */
export function formatFixed(value: number, decimals: number): string {
  const text = value.toFixed(decimals);
  return value < 0 && Number(text) === 0 ? text.slice(1) : text;
}

/** `value` with at most `maxDecimals` places and no trailing zeros. */
export function formatTrimmed(value: number, maxDecimals: number): string {
  return formatFixed(value, maxDecimals).replace(/\.0*$|(\.\d*[1-9])0+$/, '$1');
}

/** Formats a chainage that is already in the display unit. It is rounded before it is split. */
export function formatChainage(value: number, format: ChainageFormat, decimals: number): string {
  const text = formatFixed(value, decimals);
  if (format === 'plain') return text;
  const remainderLength = format === 'kilometre' ? 3 : 2;
  return text.replace(/\d+/, (integerDigits) => {
    const digits = integerDigits.padStart(remainderLength + 1, '0');
    return `${digits.slice(0, -remainderLength)}+${digits.slice(-remainderLength)}`;
  });
}

/** Formats `feet` as `24' 6 1/2"`, to the nearest 1/`denominator` inch, which is a power of 2. */
export function formatFeetAndInches(feet: number, denominator: number): string {
  const incrementCount = Math.round(Math.abs(feet) * INCHES_PER_FOOT * denominator);
  const inchCount = Math.floor(incrementCount / denominator);
  const numerator = incrementCount % denominator;
  // The lowest set bit is the greatest common divisor with a power of 2.
  const divisor = numerator & -numerator;
  const fraction = numerator > 0 ? ` ${numerator / divisor}/${denominator / divisor}` : '';
  const sign = feet < 0 && incrementCount > 0 ? '-' : '';
  return `${sign}${Math.floor(inchCount / INCHES_PER_FOOT)}' ${inchCount % INCHES_PER_FOOT}${fraction}"`;
}
