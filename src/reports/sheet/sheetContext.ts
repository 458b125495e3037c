import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Project } from '@/model/project';
import { formatDateTime } from '@/quantities/formatText';
import type { AngleFormat, DisplayFormat, LengthUnit } from '@/quantities/units';

import type { LabelledText } from './sheet';

export interface SheetContext {
  project: Project;
  grid: Pick<ProjectGrid, 'name' | 'code' | 'heightDatumName' | 'isCalibrated'>;
  format: DisplayFormat;
}

const LENGTH_UNIT_NAMES: Record<LengthUnit, string> = {
  m: 'Metres',
  ft: 'International feet',
  'us-ft': 'US survey feet',
};

const ANGLE_FORMAT_NAMES: Record<AngleFormat, string> = {
  dms: 'degrees, minutes, seconds',
  decimal: 'decimal degrees',
  gon: 'gon',
  quadrant: 'quadrant bearings',
};

function describeCoordinateSystem({ name, code, isCalibrated }: SheetContext['grid']): string {
  if (code === '') return 'Not set; coordinates as entered';
  const fullName = code.startsWith('EPSG') ? `${name} (${code})` : name;
  return isCalibrated ? `${fullName}, calibrated to site` : fullName;
}

/** `time` is when the content was computed or compiled. */
export function buildTitleBlock(
  { project, grid, format }: SheetContext,
  time: number,
): LabelledText[][] {
  const units = `${LENGTH_UNIT_NAMES[format.lengthUnit]}; ${ANGLE_FORMAT_NAMES[format.angleFormat]}`;
  return [
    [
      { label: 'Project', text: project.name },
      { label: 'Date', text: formatDateTime(time) },
    ],
    [
      { label: 'Coordinate system', text: describeCoordinateSystem(grid) },
      { label: 'Units', text: units },
    ],
  ];
}
