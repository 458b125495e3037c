import { formatLabel, type Label, msg, t } from '@/core/message';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import type { DatumShift } from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import { formatTrimmed } from '@/quantities/formatNumber';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat, LengthUnit } from '@/quantities/units';

export const LENGTH_UNIT_NAMES: Record<LengthUnit, Label> = {
  m: msg('metres'),
  ft: msg('international feet'),
  'us-ft': msg('US survey feet'),
};

export function describeUnit(metresPerUnit: number): string {
  const unit = findLengthUnit(metresPerUnit);
  return unit
    ? formatLabel(LENGTH_UNIT_NAMES[unit])
    : t('units of {metresPerUnit} m', { metresPerUnit: formatTrimmed(metresPerUnit, 8) });
}

/** In metres whatever the project's unit, as EPSG publishes it. */
export function describeShiftAccuracy({ accuracy }: Pick<DatumShift, 'accuracy'>): string {
  return accuracy === null
    ? t('accuracy not stated')
    : t('stated accuracy {accuracy} m', { accuracy });
}

/** For example "GPS ±0.012 m · pole 2.000 m". */
export function describeObservation(observation: GnssObservation, format: DisplayFormat): string {
  const { horizontalAccuracy, rawHeight, poleHeight } = observation;
  const accuracy =
    horizontalAccuracy === null
      ? t('accuracy unknown')
      : formatAccuracy(horizontalAccuracy, format);
  const pole = formatQuantity({ kind: 'length', value: poleHeight }, format);
  return rawHeight === null
    ? t('GPS {accuracy} · no height', { accuracy })
    : t('GPS {accuracy} · pole {pole}', { accuracy, pole });
}
