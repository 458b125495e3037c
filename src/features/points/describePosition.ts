import { t } from '@/core/message';
import type { SurveyPoint } from '@/model/point';
import { formatQuantity, formatValue } from '@/quantities/formatQuantity';
import { type DisplayFormat, LENGTH_UNIT_SYMBOLS, orderAxes } from '@/quantities/units';

/** "E 334368.634  N 6250948.345  Elev 35.580 m", or latitude and longitude off the grid. */
export function describePosition(
  point: Pick<SurveyPoint, 'e' | 'n' | 'z' | 'observation'>,
  format: DisplayFormat,
): string {
  const { e, n, z, observation } = point;
  const formatCoordinate = (label: string, value: number): string =>
    `${label}\u00a0${formatValue({ kind: 'length', value }, { ...format, footFormat: 'decimal' })}`;
  if (e === null || n === null) {
    const degrees = observation ? [observation.latitude, observation.longitude] : [];
    return degrees.map((value) => formatQuantity({ kind: 'degrees', value }, format)).join(', ');
  }
  const parts: string[] = orderAxes(
    format.axisOrder,
    formatCoordinate('E', e),
    formatCoordinate('N', n),
  );
  if (z !== null) parts.push(formatCoordinate(t('Elev'), z));
  return `${parts.join('  ')}\u00a0${LENGTH_UNIT_SYMBOLS[format.lengthUnit].replace(' ', '\u00a0')}`;
}
