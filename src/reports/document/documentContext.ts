import { formatLabel, type Label, msg, t } from '@/core/message';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { describeCoordinateSystem, LENGTH_UNIT_NAMES } from '@/formats/referenceNames';
import type { Project } from '@/model/project';
import { formatDateTime } from '@/quantities/formatText';
import type { AngleFormat, DisplayFormat } from '@/quantities/units';

import type { LabelledText } from './reportDocument';

export interface DocumentContext {
  project: Project;
  grid: ProjectGrid;
  format: DisplayFormat;
}

const ANGLE_FORMAT_NAMES: Record<AngleFormat, Label> = {
  dms: msg('degrees, minutes, seconds'),
  decimal: msg('decimal degrees'),
  gon: 'gon',
  quadrant: msg('quadrant bearings'),
};

/** `time` is when the content was computed or compiled. */
export function buildTitleBlock(
  { project, grid, format }: DocumentContext,
  time: number,
): LabelledText[][] {
  const units = `${formatLabel(LENGTH_UNIT_NAMES[format.lengthUnit])}; ${formatLabel(ANGLE_FORMAT_NAMES[format.angleFormat])}`;
  return [
    [
      { label: t('Project'), text: project.name },
      { label: t('Date'), text: formatDateTime(time) },
    ],
    [
      { label: t('Coordinate system'), text: describeCoordinateSystem(grid) },
      { label: t('Units'), text: units },
    ],
  ];
}
