import { type Label, msg, t } from '@/core/message';
import { type FixType, type GnssSolution } from '@/model/observation';
import { formatFixed } from '@/quantities/formatNumber';

export const FIX_TYPE_LABELS: Record<FixType, Label> = {
  single: msg('Single'),
  differential: msg('DGPS'),
  float: msg('RTK float'),
  fixed: msg('RTK fix'),
};

/** For example "24 satellites", "PDOP 1.3", "Corrections 1.0 s". */
export function listSolutionDetails({
  satelliteCount,
  pdop,
  correctionAge,
}: GnssSolution): string[] {
  return [
    satelliteCount !== null &&
      t('{count, plural, one {# satellite} other {# satellites}}', { count: satelliteCount }),
    pdop !== null && t('PDOP {pdop}', { pdop: formatFixed(pdop, 1) }),
    correctionAge !== null && t('Corrections {age} s', { age: formatFixed(correctionAge, 1) }),
  ].filter((text) => text !== false);
}
