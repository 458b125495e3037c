import { strToU8 } from 'fflate';

import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup, includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { mapInSlices, mapInSteps, mapWithJobs } from '@/core/slices';
import { computeSignedArea } from '@/domain/area/ring';
import { flattenPolyline } from '@/domain/geometry/polyline';
import type { PlanePoint } from '@/model/geometry';
import { isPlotted, type PointAttribute } from '@/model/point';
import { formatFixed } from '@/quantities/formatNumber';

import { EXPORT_DECIMALS } from '../../csv/exportNumber';
import { assignAttributeNames, listAttributeValues } from '../attributeNames';
import {
  type ExportFigure,
  type ExportJob,
  type ExportLine,
  type ExportPoint,
  type ExportRequest,
} from '../exportRequest';
import {
  CHORD_TOLERANCE,
  enclosesParcel,
  hasAllElevations,
  listContourLines,
  listPlanLines,
} from '../figureLines';
import {
  createGridOutcome,
  describeFlattenedFigures,
  describeLimitation,
  joinWarnings,
} from '../limitations';
import { zipFiles } from '../zipFiles';
import {
  getByteLength,
  listFieldNames,
  MAX_FIELD_COUNT,
  MAX_FIELD_SIZE,
  writeDbf,
} from './writeDbf';
import { type ShapeCoordinates, type ShapeType, writeShapes } from './writeShapes';

interface ShapeFeature extends ShapeType {
  vertices: ShapeCoordinates;
  /** The values of `POINT_FIELDS` or `LINE_FIELDS`. */
  cells: string[];
  attributes: PointAttribute[] | undefined;
}

const POINT_FIELDS = ['name', 'code', 'warnings', 'elevation'];
const LINE_FIELDS = ['name', 'layer', 'warnings', 'figure'];
const TEXT_FIELD_COUNT = 3;
const FILE_STEMS = { point: 'points', polyline: 'lines', polygon: 'polygons' };

function createLineFeature(
  line: ExportLine,
  figure: ExportFigure,
  metresPerUnit: number,
): ShapeFeature {
  const hasZ = hasAllElevations(line);
  const vertices: ShapeCoordinates = flattenPolyline(line, CHORD_TOLERANCE).map(({ e, n, z }) => [
    e / metresPerUnit,
    n / metresPerUnit,
    hasZ ? (z ?? 0) / metresPerUnit : 0,
  ]);
  const isPolygon = enclosesParcel(line, vertices.length, figure);
  // An outer ring runs clockwise.
  if (isPolygon && computeSignedArea(line.vertices) > 0) vertices.reverse();
  const cells = [line.name, line.layer, joinWarnings(figure) ?? '', figure.name];
  return {
    kind: isPolygon ? 'polygon' : 'polyline',
    hasZ,
    vertices,
    cells,
    attributes: line.attributes,
  };
}

function createPointFeature(point: ExportPoint & PlanePoint, metresPerUnit: number): ShapeFeature {
  const { name, code, e, n, z, attributes } = point;
  const elevation = z === null ? '' : formatFixed(z / metresPerUnit, EXPORT_DECIMALS.length);
  return {
    kind: 'point',
    hasZ: z !== null,
    vertices: [[e / metresPerUnit, n / metresPerUnit, (z ?? 0) / metresPerUnit]],
    cells: [name, code ?? '', joinWarnings(point) ?? '', elevation],
    attributes,
  };
}

/** What the attribute tables could not hold. */
type TableLosses = Record<
  'renamedAttributes' | 'omittedAttributes' | 'truncatedFeatures',
  Set<string>
>;

/** The `.dbf` of `features`, which are of one kind. */
function* writeAttributeTable(
  features: ShapeFeature[],
  time: number,
  losses: TableLosses,
): Job<Uint8Array> {
  const ownFields = features[0].kind === 'point' ? POINT_FIELDS : LINE_FIELDS;
  const attributeNames = [...assignAttributeNames(features, []).keys()];
  for (const name of attributeNames.splice(MAX_FIELD_COUNT - ownFields.length))
    losses.omittedAttributes.add(name);
  const fieldNames = listFieldNames([...ownFields, ...attributeNames]);
  attributeNames.forEach((name, index) => {
    if (name !== fieldNames[ownFields.length + index]) losses.renamedAttributes.add(name);
  });
  const rowJob = mapInSlices(features, (feature) => {
    const cells = feature.cells.concat(
      listAttributeValues(feature, attributeNames).map((value) => value ?? ''),
    );
    if (cells.some((text) => getByteLength(text) > MAX_FIELD_SIZE))
      losses.truncatedFeatures.add(cells[0]);
    return cells;
  });
  const rows = yield* scaleProgress(rowJob, 0, 0.3);
  return yield* scaleProgress(writeDbf(fieldNames, rows, TEXT_FIELD_COUNT, time), 0.3, 1);
}

/** A zip with one shapefile for each kind of shape. Features without elevations get files of their own. */
export function* writeShapefiles(request: ExportRequest): ExportJob<Uint8Array> {
  const { figures, grid, time } = request;
  const { wkt, metresPerUnit } = requireValue(request.prj, 'request.prj');
  const points = [...request.points, ...figures.flatMap(({ stations }) => stations)].filter(
    isPlotted,
  );
  const featuresByStem = new Map<string, ShapeFeature[]>();
  const addFeature = (feature: ShapeFeature): void =>
    appendToGroup(featuresByStem, FILE_STEMS[feature.kind] + (feature.hasZ ? '' : '_2d'), feature);
  const pointJob = mapInSlices(points, (point) =>
    addFeature(createPointFeature(point, metresPerUnit)),
  );
  yield* scaleProgress(pointJob, 0, 0.15);
  const lineJob = mapWithJobs(figures, function* (figure) {
    const contours = yield* scaleProgress(listContourLines(figure, request, metresPerUnit), 0, 0.5);
    const job = mapInSteps([...listPlanLines(figure), ...contours], (line) =>
      addFeature(createLineFeature(line, figure, metresPerUnit)),
    );
    yield* scaleProgress(job, 0.5, 1);
  });
  yield* scaleProgress(lineJob, 0.15, 0.3);

  const losses: TableLosses = {
    renamedAttributes: new Set(),
    omittedAttributes: new Set(),
    truncatedFeatures: new Set(),
  };
  const fileJob = mapWithJobs([...featuresByStem], function* ([stem, features]) {
    const shapeJob = writeShapes(
      features[0],
      features.map(({ vertices }) => vertices),
    );
    const parts = {
      ...(yield* scaleProgress(shapeJob, 0, 0.3)),
      dbf: yield* scaleProgress(writeAttributeTable(features, time, losses), 0.3, 1),
      cpg: strToU8('UTF-8'),
      ...(wkt !== null && { prj: strToU8(wkt) }),
    };
    return Object.entries(parts).map(
      ([extension, bytes]) => [`${stem}.${extension}`, bytes] as const,
    );
  });
  const files = (yield* scaleProgress(fileJob, 0.3, 0.6)).flat();
  const listSubjects = (names: Set<string>): { name: string }[] =>
    Array.from(names, (name) => ({ name }));
  return createGridOutcome(request, yield* scaleProgress(zipFiles(files, time), 0.6, 1), [
    ...describeLimitation(
      'noPrj',
      msg('no .prj file can be written. Set the coordinate system in the GIS'),
      includeIf(wkt === null, grid),
    ),
    ...describeLimitation(
      'fieldNames',
      msg('field names are cut to 10 letters, without spaces'),
      listSubjects(losses.renamedAttributes),
    ),
    ...describeLimitation(
      'fieldCount',
      msg('left out, because a shapefile holds 255 fields'),
      listSubjects(losses.omittedAttributes),
    ),
    ...describeLimitation(
      'longText',
      msg('text is cut to 254 letters'),
      listSubjects(losses.truncatedFeatures),
    ),
    ...describeFlattenedFigures(figures),
  ]);
}
