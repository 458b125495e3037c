import { t } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import type { HeightReference } from '@/model/observation';

import { createNumberCell } from '../csv/exportNumber';
import { type CsvCell, writeCsvRecords } from '../csv/writeCsv';
import { createPointRowBuilder, POINTS_CSV_HEADER } from '../points/writePointsCsv';
import { describeCoordinateSystem } from '../referenceNames';
import type { ExportJob, ExportPoint, ExportRequest } from './exportRequest';
import { describeLimitation, joinWarnings } from './limitations';

const HEADER = [
  ...POINTS_CSV_HEADER,
  'unit',
  'coordinate_system',
  'height_datum',
  'source',
  'raw_height',
  'raw_height_reference',
  'pole_height',
  'horizontal_accuracy',
  'vertical_accuracy',
  'fix_count',
  'fix_spread',
  'external_receiver',
  'warnings',
];

const HEIGHT_REFERENCE_NAMES: Record<HeightReference, string> = {
  ellipsoid: 'ellipsoid',
  /* eslint-disable text/no-literal-text -- The importer reads these values back. */
  seaLevel: 'sea level',
  projectDatum: 'project datum',
  /* eslint-enable text/no-literal-text */
};

/** Only a height that the app reduced has a datum that the app can name. */
function getHeightDatum(
  { z, observation, levelOrigin }: ExportPoint,
  grid: ExportRequest['grid'],
): string | null {
  if (z === null) return null;
  if (!observation || levelOrigin) return HEIGHT_REFERENCE_NAMES.projectDatum;
  return grid.isHeightOnDatum(observation.heightReference)
    ? HEIGHT_REFERENCE_NAMES.projectDatum
    : 'EGM96';
}

/** The columns of the points CSV, then how each point was measured. Lengths are in the project's unit. */
export function* writeFullCsv({ points, grid, project: { units } }: ExportRequest): ExportJob {
  const buildPointRow = createPointRowBuilder(grid, units);
  const systemName = describeCoordinateSystem(grid);
  const createLengthCell = (metres?: number | null): CsvCell =>
    createNumberCell(metres ?? null, 'length', units);
  const latitudeIndex = HEADER.indexOf('latitude');
  const unlocatedPoints: ExportPoint[] = [];
  const text = yield* writeCsvRecords(HEADER, points, (point) => {
    const { observation } = point;
    const cells = buildPointRow(point);
    if (cells[latitudeIndex] === null) unlocatedPoints.push(point);
    return [
      ...cells,
      units.lengthUnit,
      systemName,
      getHeightDatum(point, grid),
      point.source,
      createLengthCell(observation?.rawHeight),
      observation && HEIGHT_REFERENCE_NAMES[observation.heightReference],
      createLengthCell(observation?.poleHeight),
      createLengthCell(observation?.horizontalAccuracy),
      createLengthCell(observation?.verticalAccuracy),
      createNumberCell(observation?.sampleCount ?? null, 'count', units),
      createLengthCell(observation?.spread),
      observation && (observation.mocked ? 'yes' : 'no'),
      joinWarnings(point) ?? null,
    ];
  });
  return createSuccess(
    text,
    describeLimitation(
      'noLatitude',
      t('on local or assumed coordinates, so latitude and longitude are empty'),
      unlocatedPoints,
    ),
  );
}
