import { type Label, msg, t } from '@/core/message';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { GRID_KINDS, type GridReference } from '@/model/georeference';
import type { LengthUnit } from '@/quantities/units';

export const LENGTH_UNIT_NAMES: Record<LengthUnit, Label> = {
  m: msg('Metres'),
  ft: msg('International feet'),
  'us-ft': msg('US survey feet'),
};

function describeGridFile({ name, frameName }: GridReference): string {
  return frameName ? t('{name} from {frameName}', { name, frameName }) : name;
}

/** How an exported file or sheet states the project's grid, its grid files and the frame that they need. */
export function describeCoordinateSystem({
  name,
  code,
  isCalibrated,
  gridFiles,
}: Pick<ProjectGrid, 'name' | 'code' | 'isCalibrated' | 'gridFiles'>): string {
  if (code === '') return t('Not set; coordinates as entered');
  const fullName = code.startsWith('EPSG') ? `${name} (${code})` : name;
  return [
    isCalibrated ? t('{fullName}, calibrated to site', { fullName }) : fullName,
    ...GRID_KINDS.flatMap((kind) => gridFiles[kind] ?? []).map(describeGridFile),
  ].join('; ');
}
