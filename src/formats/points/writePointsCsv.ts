import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { Job } from '@/domain/job';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { LengthUnit, Units } from '@/quantities/units';

import { createNumberCell } from '../csv/exportNumber';
import { writeCsvRecords } from '../csv/writeCsv';

export const POINTS_CSV_HEADER = [
  'name',
  'code',
  'easting',
  'northing',
  'elevation',
  'latitude',
  'longitude',
  'zone',
  'timestamp',
] as const;

/** `56S` for UTM in metres; otherwise the grid and the unit, such as `EPSG:6428 us-ft`. */
export function formatZoneCell(gridCode: string, lengthUnit: LengthUnit): string {
  const isMetricUtm = lengthUnit === 'm' && /^\d+[NS]$/.test(gridCode);
  return isMetricUtm ? gridCode : `${gridCode || 'local'} ${lengthUnit}`;
}

/** A browser's fix can be much older than its capture; an imported point keeps its file's time. */
function getRecordTime({ source, observation, createdAt }: SurveyPoint): number {
  return source === 'gnss' ? createdAt : (observation?.fixTime ?? createdAt);
}

/** The nine columns, in the project's unit. Their order does not follow the axis order setting. */
export function writePointsCsv(
  points: readonly SurveyPoint[],
  grid: Pick<ProjectGrid, 'code' | 'convertToGeographic'>,
  units: Units,
): Job<string> {
  const zone = formatZoneCell(grid.code, units.lengthUnit);
  return writeCsvRecords(POINTS_CSV_HEADER, points, (point) => {
    const position =
      point.observation ?? (isPlotted(point) ? grid.convertToGeographic(point) : null);
    return [
      point.name,
      point.code,
      createNumberCell(point.e, 'easting', units),
      createNumberCell(point.n, 'northing', units),
      createNumberCell(point.z, 'length', units),
      createNumberCell(position?.latitude ?? null, 'degrees', units),
      createNumberCell(position?.longitude ?? null, 'degrees', units),
      isPlotted(point) ? zone : null,
      new Date(getRecordTime(point)).toISOString(),
    ];
  });
}
