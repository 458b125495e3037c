import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import { formatAccuracy } from '@/features/location/formatAccuracy';
import type { DatumShift } from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import { formatTrimmed } from '@/quantities/formatNumber';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat, LengthUnit } from '@/quantities/units';

export const LENGTH_UNIT_NAMES: Record<LengthUnit, string> = {
  m: 'metres',
  ft: 'international feet',
  'us-ft': 'US survey feet',
};

export function describeUnit(metresPerUnit: number): string {
  const unit = findLengthUnit(metresPerUnit);
  return unit ? LENGTH_UNIT_NAMES[unit] : `units of ${formatTrimmed(metresPerUnit, 8)} m`;
}

/** In metres whatever the project's unit, as EPSG publishes it. */
export function describeShiftAccuracy({ accuracy }: DatumShift): string {
  return accuracy === null ? 'accuracy not stated' : `stated accuracy ${accuracy}\u00a0m`;
}

/** For example "GPS ±0.012 m · pole 2.000 m". */
export function describeObservation(observation: GnssObservation, format: DisplayFormat): string {
  const { horizontalAccuracy, rawHeight, poleHeight } = observation;
  const accuracy =
    horizontalAccuracy === null ? 'accuracy unknown' : formatAccuracy(horizontalAccuracy, format);
  const pole = formatQuantity({ kind: 'length', value: poleHeight }, format);
  return `GPS ${accuracy} · ${rawHeight === null ? 'no height' : `pole ${pole}`}`;
}
