import { type Label, msg, t } from '@/core/message';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { LengthUnit } from '@/quantities/units';

export const LENGTH_UNIT_NAMES: Record<LengthUnit, Label> = {
  m: 'Metres',
  ft: msg('International feet'),
  'us-ft': msg('US survey feet'),
};

/** How an exported file or sheet states the project's grid. */
export function describeCoordinateSystem({
  name,
  code,
  isCalibrated,
}: Pick<ProjectGrid, 'name' | 'code' | 'isCalibrated'>): string {
  if (code === '') return t('Not set; coordinates as entered');
  const fullName = code.startsWith('EPSG') ? `${name} (${code})` : name;
  return isCalibrated ? t('{fullName}, calibrated to site', { fullName }) : fullName;
}
