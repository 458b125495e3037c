import { type Job, scaleProgress } from '@/core/job';
import { mapInSlices, mapWithJobs } from '@/core/slices';
import { computeSignedArea } from '@/domain/area/ring';
import type { GeographicPosition, ProjectGrid } from '@/domain/geodesy/projectGrid';
import { flattenPolyline } from '@/domain/geometry/polyline';
import type { Polyline } from '@/model/geometry';
import type { PointAttribute } from '@/model/point';
import { formatFixed } from '@/quantities/formatNumber';

import { EXPORT_DECIMALS } from '../../csv/exportNumber';
import { getRecordTime, locatePoint } from '../../points/writePointsCsv';
import { assignAttributeNames } from '../attributeNames';
import type { ExportFigure, ExportLine, ExportPoint, MapRequest } from '../exportRequest';
import {
  CHORD_TOLERANCE,
  enclosesParcel,
  hasAllElevations,
  listContourLines,
  listPlanLines,
} from '../figureLines';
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
  /** Their names differ from those of the properties above. */
  attributes?: PointAttribute[];
}

export interface FeatureGroup {
  /** Null for the project's points. */
  figure: ExportFigure | null;
  features: MapFeature[];
  /** What has no latitude and longitude. */
  omitted: { name: string }[];
}

const RESERVED_LINE_NAMES = ['name', 'layer', 'warnings', 'figure', 'height_reference'];
const RESERVED_POINT_NAMES = [...RESERVED_LINE_NAMES, 'code', 'timestamp'];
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

function renameAttributes(
  attributes: readonly PointAttribute[] | undefined,
  names: ReadonlyMap<string, string>,
): PointAttribute[] | undefined {
  return attributes?.map(([name, value]) => [names.get(name) ?? name, value]);
}

function locatePoints(
  points: readonly ExportPoint[],
  grid: ProjectGrid,
): Job<(MapFeature | null)[]> {
  const attributeNames = assignAttributeNames(points, RESERVED_POINT_NAMES);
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
      attributes: renameAttributes(point.attributes, attributeNames),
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
  attributeNames: ReadonlyMap<string, string>,
): Job<MapFeature | null> {
  const positions = yield* locateVertices(line, grid);
  if (!positions) return null;
  const isPolygon = enclosesParcel(line, positions.length, figure);
  if (isPolygon && computeSignedArea(line.vertices) < 0) positions.reverse();
  return {
    geometryType: isPolygon ? 'Polygon' : 'LineString',
    positions,
    name: line.name,
    layer: line.layer || undefined,
    warnings: joinWarnings(figure),
    attributes: renameAttributes(line.attributes, attributeNames),
  };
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

function* locateFigure(figure: ExportFigure, request: MapRequest): Job<FeatureGroup> {
  const { grid } = request;
  const stationFeatures = yield* scaleProgress(locatePoints(figure.stations, grid), 0, 0);
  const contours = yield* scaleProgress(listContourLines(figure, request, 1), 0, 0.2);
  const lines = [...listPlanLines(figure), ...contours];
  const attributeNames = assignAttributeNames(lines, RESERVED_LINE_NAMES);
  const lineJob = mapWithJobs(lines, (line) => locateLine(line, figure, grid, attributeNames));
  const lineFeatures = yield* scaleProgress(lineJob, 0.2, 1);
  return createGroup(figure, [...figure.stations, ...lines], [...stationFeatures, ...lineFeatures]);
}

/** The group of the project's points, then one for each figure. */
export function* locateFeatures(request: MapRequest): Job<FeatureGroup[]> {
  const { points, figures, grid } = request;
  const pointShare = figures.length > 0 ? 0.5 : 1;
  const pointFeatures = yield* scaleProgress(locatePoints(points, grid), 0, pointShare);
  const figureJob = mapWithJobs(figures, (figure) => locateFigure(figure, request));
  return [
    createGroup(null, points, pointFeatures),
    ...(yield* scaleProgress(figureJob, pointShare, 1)),
  ];
}
