import { type Job, scaleProgress } from '@/core/job';
import { mapInSlices, mapWithJobs } from '@/core/slices';
import { computeSignedArea } from '@/domain/area/ring';
import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { traceDefaultContours } from '@/domain/surface/contours';
import type { Polyline } from '@/model/geometry';
import { formatFixed, formatTrimmed } from '@/quantities/formatNumber';
import { LENGTH_UNIT_SYMBOLS, METRES_PER_UNIT } from '@/quantities/units';

import { EXPORT_DECIMALS } from '../../csv/exportNumber';
import { getRecordTime, locatePoint } from '../../points/writePointsCsv';
import type { ExportFigure, ExportLine, ExportPoint, ExportRequest } from '../exportRequest';
import { CHORD_TOLERANCE, hasAllElevations, listPlanLines } from '../figureLines';
import { joinWarnings } from '../limitations';

/** Longitude and latitude in degrees, then the elevation in metres if it is known, as text. */
export type Position = string[];

export interface MapFeature {
  /** A polygon runs counter-clockwise. It and a closed line repeat their first position. */
  geometryType: 'Point' | 'LineString' | 'Polygon';
  positions: Position[];
  name: string;
  code?: string;
  layer?: string;
  /** ISO 8601. */
  timestamp?: string;
  warnings?: string;
}

export interface FeatureGroup {
  /** Null for the project's points. */
  figure: ExportFigure | null;
  features: MapFeature[];
  /** What has no latitude and longitude. */
  omitted: { name: string }[];
}

const DEGREE_DECIMALS = EXPORT_DECIMALS.degrees;
const ELEVATION_DECIMALS = EXPORT_DECIMALS.length;

/** After a vertical calibration, elevations can be any distance from sea level. */
export function describeHeightReference(grid: ProjectGrid): string {
  const isCalibrated = grid.isHeightOnDatum('seaLevel') || grid.isHeightOnDatum('ellipsoid');
  // eslint-disable-next-line text/no-literal-text -- The importer reads these values back.
  return isCalibrated ? 'project datum' : 'sea level';
}

function formatPosition({ latitude, longitude }: GeographicPosition, z?: number | null): Position {
  const position = [
    formatFixed(longitude, DEGREE_DECIMALS),
    formatFixed(latitude, DEGREE_DECIMALS),
  ];
  if (typeof z === 'number') position.push(formatFixed(z, ELEVATION_DECIMALS));
  return position;
}

function locatePoints(
  points: readonly ExportPoint[],
  grid: ProjectGrid,
): Job<(MapFeature | null)[]> {
  return mapInSlices(points, (point): MapFeature | null => {
    const position = locatePoint(point, grid);
    if (!position) return null;
    return {
      geometryType: 'Point',
      positions: [formatPosition(position, point.z)],
      name: point.name,
      code: point.code ?? undefined,
      timestamp: new Date(getRecordTime(point)).toISOString(),
      warnings: joinWarnings(point),
    };
  });
}

/** Null unless every vertex has a position. Elevations are kept only if every vertex has one. */
function* locateVertices(line: Polyline, grid: ProjectGrid): Job<Position[] | null> {
  const hasElevations = hasAllElevations(line);
  const positions = yield* mapInSlices(flattenPolyline(line, CHORD_TOLERANCE), (vertex) => {
    const position = grid.convertToGeographic(vertex);
    return position && formatPosition(position, hasElevations ? vertex.z : null);
  });
  return positions.every((position) => position !== null) ? positions : null;
}

function* locateLine(
  line: ExportLine,
  figure: ExportFigure,
  grid: ProjectGrid,
): Job<MapFeature | null> {
  const positions = yield* locateVertices(line, grid);
  if (!positions) return null;
  // A closed contour encloses no parcel.
  const isPolygon = line.isClosed && positions.length > 3 && !figure.surface;
  if (isPolygon && computeSignedArea(line.vertices) < 0) positions.reverse();
  return {
    geometryType: isPolygon ? 'Polygon' : 'LineString',
    positions,
    name: line.name,
    layer: line.layer || undefined,
    warnings: joinWarnings(figure),
  };
}

function* listContourLines(
  { name, surface }: ExportFigure,
  { project }: ExportRequest,
): Job<ExportLine[]> {
  if (!surface) return [];
  const { lengthUnit } = project.units;
  const unitLength = METRES_PER_UNIT[lengthUnit];
  const contours = yield* traceDefaultContours(surface, unitLength);
  return contours.map(({ level, isMajor, vertices, isClosed }) => ({
    name: `${formatTrimmed(level / unitLength, ELEVATION_DECIMALS)} ${LENGTH_UNIT_SYMBOLS[lengthUnit]}`,
    layer: `${name}-CONTOUR-${isMajor ? 'MAJOR' : 'MINOR'}`,
    vertices: vertices.map(({ e, n }) => ({ e, n, z: level })),
    isClosed,
  }));
}

function createGroup(
  figure: ExportFigure | null,
  subjects: readonly { name: string }[],
  features: (MapFeature | null)[],
): FeatureGroup {
  return {
    figure,
    features: features.filter((feature) => feature !== null),
    omitted: subjects.filter((_, index) => !features[index]),
  };
}

function* locateFigure(figure: ExportFigure, request: ExportRequest): Job<FeatureGroup> {
  const { grid } = request;
  const stationFeatures = yield* scaleProgress(locatePoints(figure.stations, grid), 0, 0);
  const contours = yield* scaleProgress(listContourLines(figure, request), 0, 0.2);
  const lines = [...listPlanLines(figure), ...contours];
  const lineJob = mapWithJobs(lines, (line) => locateLine(line, figure, grid));
  const lineFeatures = yield* scaleProgress(lineJob, 0.2, 1);
  return createGroup(figure, [...figure.stations, ...lines], [...stationFeatures, ...lineFeatures]);
}

/** The group of the project's points, then one for each figure. */
export function* locateFeatures(request: ExportRequest): Job<FeatureGroup[]> {
  const { points, figures, grid } = request;
  const pointShare = figures.length > 0 ? 0.5 : 1;
  const pointFeatures = yield* scaleProgress(locatePoints(points, grid), 0, pointShare);
  const figureJob = mapWithJobs(figures, (figure) => locateFigure(figure, request));
  return [
    createGroup(null, points, pointFeatures),
    ...(yield* scaleProgress(figureJob, pointShare, 1)),
  ];
}
