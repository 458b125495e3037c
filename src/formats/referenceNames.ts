import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { LengthUnit } from '@/quantities/units';

export const LENGTH_UNIT_NAMES: Record<LengthUnit, string> = {
  m: 'Metres',
  ft: 'International feet',
  'us-ft': 'US survey feet',
};

/** How an exported file or sheet states the project's grid. */
export function describeCoordinateSystem({
  name,
  code,
  isCalibrated,
}: Pick<ProjectGrid, 'name' | 'code' | 'isCalibrated'>): string {
  if (code === '') return 'Not set; coordinates as entered';
  const fullName = code.startsWith('EPSG') ? `${name} (${code})` : name;
  return isCalibrated ? `${fullName}, calibrated to site` : fullName;
}
