import { msg } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import { type HeightReference, isFromExternalReceiver } from '@/model/observation';

import { createNumberCell } from '../csv/exportNumber';
import { type CsvCell, writeCsvRecords } from '../csv/writeCsv';
import { FULL_CSV_HEADER } from '../points/ownColumns';
import { createPointRowBuilder } from '../points/writePointsCsv';
import { describeCoordinateSystem } from '../referenceNames';
import { assignAttributeNames, listAttributeValues } from './attributeNames';
import type { ExportJob, ExportPoint, ExportRequest } from './exportRequest';
import { describeLimitation, joinWarnings } from './limitations';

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
  const { heightReference } = observation;
  return heightReference === 'projectDatum' || grid.calibrationFit.vertical[heightReference]
    ? HEIGHT_REFERENCE_NAMES.projectDatum
    : grid.getHeightDatumName(heightReference);
}

/** The columns of the points CSV, how each point was measured, then its attributes. Lengths are in the project's unit. */
export function* writeFullCsv({ points, grid, project: { units } }: ExportRequest): ExportJob {
  const buildPointRow = createPointRowBuilder(grid, units);
  const systemName = describeCoordinateSystem(grid);
  const createLengthCell = (metres?: number | null): CsvCell =>
    createNumberCell(metres ?? null, 'length', units);
  const latitudeIndex = FULL_CSV_HEADER.indexOf('latitude');
  const unlocatedPoints: ExportPoint[] = [];
  const columnNames = assignAttributeNames(points, FULL_CSV_HEADER);
  const attributeNames = [...columnNames.keys()];
  const header = [...FULL_CSV_HEADER, ...columnNames.values()];
  const text = yield* writeCsvRecords(header, points, (point) => {
    const { observation } = point;
    const accuracy = observation && grid.getAccuracy(observation);
    const solution = observation?.solution;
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
      createLengthCell(accuracy?.horizontal),
      createLengthCell(accuracy?.vertical),
      createNumberCell(observation?.sampleCount ?? null, 'count', units),
      createLengthCell(observation?.spread),
      observation && (isFromExternalReceiver(observation) ? 'yes' : 'no'),
      joinWarnings(point) ?? null,
      createLengthCell(observation?.horizontalAccuracy),
      createLengthCell(observation?.verticalAccuracy),
      createLengthCell(observation?.antennaOffset),
      solution?.fixType ?? null,
      createNumberCell(solution?.satelliteCount ?? null, 'count', units),
      createNumberCell(solution?.pdop ?? null, 'number', units),
      createNumberCell(solution?.correctionAge ?? null, 'number', units),
      ...listAttributeValues(point, attributeNames),
    ];
  });
  return createSuccess(
    text,
    describeLimitation(
      'noLatitude',
      msg('on local or assumed coordinates, so latitude and longitude are empty'),
      unlocatedPoints,
    ),
  );
}
