import type { Job } from '@/core/job';
import { formatLabel, msg, t } from '@/core/message';
import { MIN_CHANGE_METRES } from '@/domain/geodesy/change/recomputePoints';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { findLengthUnit } from '@/domain/geodesy/systemUnit';
import type { FilePoint, UnreadItem } from '@/formats/import/fileContents';
import type { PlanePoint, SpatialPoint } from '@/model/geometry';
import { createTypedObservation, type GnssObservation } from '@/model/observation';
import { createPoint, type SurveyPoint } from '@/model/point';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { Converter } from './loadConverter';

type Coordinates = Pick<SurveyPoint, 'e' | 'n' | 'z' | 'observation'>;

const POINTS_PER_STEP = 100;

export const UNCONVERTIBLE_POSITION = msg("It cannot be converted to the project's grid");
const UNCONVERTIBLE_HEIGHT = msg(
  'Its ellipsoidal height cannot be converted, because its latitude and longitude are not known',
);

/** `point` is on the file's grid, in the file's unit. */
export function convertPlanePoint(converter: Converter, point: PlanePoint): PlanePoint | null {
  const { metresPerUnit } = converter.settings;
  const scaledPosition = { e: point.e * metresPerUnit, n: point.n * metresPerUnit };
  return converter.convertGrid ? converter.convertGrid(scaledPosition) : scaledPosition;
}

/** Like `convertPlanePoint`, with the height. Returns the reason when it cannot be converted. */
export function convertGridPoint(
  converter: Converter,
  source: SpatialPoint,
  statedPosition: GeographicPosition | null = null,
): SpatialPoint | string {
  const { grid, settings } = converter;
  const point = convertPlanePoint(converter, source);
  if (!point) return formatLabel(UNCONVERTIBLE_POSITION);
  const { e, n } = point;
  const height = source.z === null ? null : source.z * settings.metresPerHeightUnit;
  if (height === null || settings.heightReference !== 'ellipsoid') return { e, n, z: height };
  const position = statedPosition ?? grid.convertToGeographic(point);
  const observation = position && createTypedObservation(position, height);
  const z =
    observation && grid.reduceObservation({ ...observation, heightReference: 'ellipsoid' }).z;
  return z === null ? formatLabel(UNCONVERTIBLE_HEIGHT) : { e, n, z };
}

export function buildObservation(
  { settings: { metresPerUnit, heightReference } }: Converter,
  { latitude, longitude }: GeographicPosition,
  { height, measurement }: Pick<FilePoint, 'height' | 'measurement'>,
): GnssObservation {
  const toMetres = (value: number | null = null): number | null =>
    value === null ? null : value * metresPerUnit;
  return {
    latitude,
    longitude,
    rawHeight: toMetres(measurement?.rawHeight === undefined ? height : measurement.rawHeight),
    heightReference: measurement?.heightReference ?? heightReference,
    poleHeight: toMetres(measurement?.poleHeight) ?? 0,
    horizontalAccuracy: toMetres(measurement?.horizontalAccuracy),
    verticalAccuracy: toMetres(measurement?.verticalAccuracy),
    mocked: measurement?.mocked ?? false,
    fixTime: measurement?.fixTime ?? null,
    sampleCount: measurement?.sampleCount ?? 1,
    spread: toMetres(measurement?.spread),
    ...(measurement?.solution && { solution: measurement.solution }),
    ...(measurement?.antennaOffset !== undefined && {
      antennaOffset: measurement.antennaOffset * metresPerUnit,
    }),
  };
}

function isSameValue(first: number | null, second: number | null): boolean {
  if (first === null || second === null) return first === second;
  return Math.abs(first - second) < MIN_CHANGE_METRES;
}

/**
 * To the drawing's unit. A drawing in millimetres or inches labels its levels in metres or feet,
 * unless the number is a whole one that is too large for that.
 */
function convertLevelText({ settings: { metresPerUnit } }: Converter, level: number): number {
  if (findLengthUnit(metresPerUnit) || (Number.isInteger(level) && Math.abs(level) >= 1000))
    return level;
  return metresPerUnit === METRES_PER_UNIT.ft / 12 ? level * 12 : level / metresPerUnit;
}

function convertFilePoint(converter: Converter, source: FilePoint): Coordinates | string {
  const { e, n, latitude, longitude, height, measurement } = source;
  const position = latitude === null || longitude === null ? null : { latitude, longitude };
  const reducePosition = (knownPosition: GeographicPosition): Coordinates => {
    const observation = buildObservation(converter, knownPosition, source);
    return { ...converter.grid.reduceObservation(observation), observation };
  };
  if (converter.settings.isGeographic || e === null || n === null) {
    return position ? reducePosition(position) : t('It has no latitude and longitude');
  }
  const z = source.isHeightFromText && height ? convertLevelText(converter, height) : height;
  const point = convertGridPoint(converter, { e, n, z }, position);
  if (typeof point === 'string') return point;
  // A stated observation is kept only where this project reduces it to the stated coordinates.
  const observedPoint = position && measurement?.heightReference && reducePosition(position);
  const isReproduced =
    observedPoint &&
    (['e', 'n', 'z'] as const).every((axis) => isSameValue(observedPoint[axis], point[axis]));
  return {
    e: point.e,
    n: point.n,
    z: point.z,
    observation: isReproduced ? observedPoint.observation : null,
  };
}

/** Names are still as the file has them. A point that cannot be converted joins `unreadItems`. */
export function* convertPoints(
  converter: Converter,
  sources: readonly FilePoint[],
  { projectId, createdAt }: Pick<SurveyPoint, 'projectId' | 'createdAt'>,
  unreadItems: UnreadItem[],
): Job<SurveyPoint[]> {
  const points: SurveyPoint[] = [];
  for (let index = 0; index < sources.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield index / sources.length;
    const { name, code, attributes, lineNumber } = sources[index];
    const result = convertFilePoint(converter, sources[index]);
    if (typeof result === 'string') {
      unreadItems.push({ lineNumber, subject: t('Point {name}', { name }), reason: result });
      continue;
    }
    const { e, n, z, observation } = result;
    points.push(
      createPoint({
        projectId,
        createdAt,
        source: 'imported',
        name,
        code,
        e,
        n,
        z,
        observation,
        attributes,
      }),
    );
  }
  return points;
}
