import { t } from '@/core/message';
import { isUnchecked, type SightCheck } from '@/domain/fieldBook/sightChecks';
import type { SightReadings } from '@/model/fieldBook';
import { formatQuantity, formatValue } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import type { Status } from '@/ui/Notice';

const SEPARATOR = ' · ';

export function describeReadings(
  { direction, zenith, distance }: SightReadings,
  format: DisplayFormat,
): string {
  const quantities = [
    ['angle', direction],
    ['angle', zenith],
    ['length', distance],
  ] as const;
  return quantities
    .flatMap(([kind, value]) => (value === null ? [] : formatQuantity({ kind, value }, format)))
    .join(SEPARATOR);
}

export function describeCheck(
  check: SightCheck,
  format: DisplayFormat,
): { status: Status; label: string } {
  const {
    name,
    definesOrientation,
    directionDifference,
    distanceDifference,
    heightDifference,
    isPassed,
  } = check;
  if (isUnchecked(check))
    return {
      status: 'warning',
      label: t('Backsight {name} is not checked: no distance', { name }),
    };
  const formatLength = (value: number): string => formatValue({ kind: 'length', value }, format);
  const differences = [
    !definesOrientation &&
      t('ΔHz {value}', {
        value: formatQuantity({ kind: 'smallAngle', value: directionDifference }, format),
      }),
    distanceDifference !== null && t('Δdist {value}', { value: formatLength(distanceDifference) }),
    heightDifference !== null && t('Δheight {value}', { value: formatLength(heightDifference) }),
  ]
    .filter(Boolean)
    .join(SEPARATOR);
  return isPassed
    ? { status: 'success', label: t('{name}: {differences}', { name, differences }) }
    : { status: 'danger', label: t('{name} is out: {differences}', { name, differences }) };
}
