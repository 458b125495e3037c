import type { Job } from '@/core/job';
import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { LengthUnit, Units } from '@/quantities/units';

import { createNumberCell } from '../csv/exportNumber';
import { type CsvCell, writeCsvRecords } from '../csv/writeCsv';
import { POINTS_CSV_HEADER } from './ownColumns';

type PointGrid = Pick<ProjectGrid, 'code' | 'isCalibrated' | 'convertToGeographic'>;

/** `56S` for UTM in metres; otherwise the grid and the unit, such as `EPSG:6428 us-ft`. */
export function formatZoneCell(gridCode: string, lengthUnit: LengthUnit): string {
  const isMetricUtm = lengthUnit === 'm' && /^\d+[NS]$/.test(gridCode);
  return isMetricUtm ? gridCode : `${gridCode || 'local'} ${lengthUnit}`;
}

/** A browser's fix can be much older than its capture; an imported point keeps its file's time. */
export function getRecordTime({ source, observation, createdAt }: SurveyPoint): number {
  return source === 'gnss' ? createdAt : (observation?.fixTime ?? createdAt);
}

/** An observed position is authoritative, so it is not recomputed from the grid. */
export function locatePoint(point: SurveyPoint, grid: PointGrid): GeographicPosition | null {
  return point.observation ?? (isPlotted(point) ? grid.convertToGeographic(point) : null);
}

/** Returns the function that gives the cells under `POINTS_CSV_HEADER`. */
export function createPointRowBuilder(
  grid: PointGrid,
  units: Units,
): (point: SurveyPoint) => CsvCell[] {
  // Calibrated coordinates are no longer those of the system that `grid.code` names.
  const zone = formatZoneCell(grid.isCalibrated ? 'local' : grid.code, units.lengthUnit);
  return (point) => {
    const position = locatePoint(point, grid);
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
  };
}

/** The nine columns, in the project's unit. Their order does not follow the axis order setting. */
export function writePointsCsv(
  points: readonly SurveyPoint[],
  grid: PointGrid,
  units: Units,
): Job<string> {
  return writeCsvRecords(POINTS_CSV_HEADER, points, createPointRowBuilder(grid, units));
}
