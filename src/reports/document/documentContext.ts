import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { describeCoordinateSystem, LENGTH_UNIT_NAMES } from '@/formats/referenceNames';
import type { Project } from '@/model/project';
import { formatDateTime } from '@/quantities/formatText';
import type { AngleFormat, DisplayFormat } from '@/quantities/units';

import type { LabelledText } from './reportDocument';

export interface DocumentContext {
  project: Project;
  grid: Pick<ProjectGrid, 'name' | 'code' | 'heightDatumName' | 'isCalibrated'>;
  format: DisplayFormat;
}

const ANGLE_FORMAT_NAMES: Record<AngleFormat, string> = {
  dms: 'degrees, minutes, seconds',
  decimal: 'decimal degrees',
  gon: 'gon',
  quadrant: 'quadrant bearings',
};

/** `time` is when the content was computed or compiled. */
export function buildTitleBlock(
  { project, grid, format }: DocumentContext,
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
