import { strToU8 } from 'fflate';

import { scaleProgress } from '@/core/job';
import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { mapInSlices, mapWithJobs } from '@/core/slices';
import { computeSignedArea } from '@/domain/area/ring';
import { flattenPolyline } from '@/domain/geometry/polyline';
import type { PlanePoint } from '@/model/geometry';
import { isPlotted } from '@/model/point';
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
  cells: string[];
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
  return { kind: isPolygon ? 'polygon' : 'polyline', hasZ, vertices, cells };
}

/** A zip with one shapefile for each kind of shape. Features without elevations get files of their own. */
export function* writeShapefiles(request: ExportRequest): ExportJob<Uint8Array> {
  const { figures, grid, time } = request;
  const { wkt, metresPerUnit } = requireValue(request.prj, 'request.prj');
  const points = [...request.points, ...figures.flatMap(({ stations }) => stations)].filter(
    isPlotted,
  );
  const allNames = [...assignAttributeNames(points, []).keys()];
  const attributeNames = allNames.slice(0, MAX_FIELD_COUNT - POINT_FIELDS.length);
  const pointFields = listFieldNames([...POINT_FIELDS, ...attributeNames]);

  const featuresByStem = new Map<string, ShapeFeature[]>();
  const truncatedFeatures: { name: string }[] = [];
  function addFeature(feature: ShapeFeature): void {
    const stem = FILE_STEMS[feature.kind] + (feature.hasZ ? '' : '_2d');
    if (!featuresByStem.get(stem)?.push(feature)) featuresByStem.set(stem, [feature]);
    if (feature.cells.some((text) => getByteLength(text) > MAX_FIELD_SIZE))
      truncatedFeatures.push({ name: feature.cells[0] });
  }
  const pointJob = mapInSlices(points, (point: ExportPoint & PlanePoint) => {
    const { name, code, e, n, z } = point;
    const elevation = z === null ? '' : formatFixed(z / metresPerUnit, EXPORT_DECIMALS.length);
    const values = [
      name,
      code,
      joinWarnings(point),
      elevation,
      ...listAttributeValues(point, attributeNames),
    ];
    addFeature({
      kind: 'point',
      hasZ: z !== null,
      vertices: [[e / metresPerUnit, n / metresPerUnit, (z ?? 0) / metresPerUnit]],
      cells: values.map((value) => value ?? ''),
    });
  });
  yield* scaleProgress(pointJob, 0, 0.15);
  const lineJob = mapWithJobs(figures, function* (figure) {
    const contours = yield* scaleProgress(listContourLines(figure, request), 0, 0.5);
    const job = mapInSlices([...listPlanLines(figure), ...contours], (line) =>
      addFeature(createLineFeature(line, figure, metresPerUnit)),
    );
    yield* scaleProgress(job, 0.5, 1);
  });
  yield* scaleProgress(lineJob, 0.15, 0.3);

  const fileJob = mapWithJobs([...featuresByStem], function* ([stem, features]) {
    const shapes = yield* scaleProgress(
      writeShapes(
        features[0],
        features.map(({ vertices }) => vertices),
      ),
      0,
      0.3,
    );
    const fieldNames = features[0].kind === 'point' ? pointFields : LINE_FIELDS;
    const dbf = yield* scaleProgress(
      writeDbf(
        fieldNames,
        features.map(({ cells }) => cells),
        TEXT_FIELD_COUNT,
        time,
      ),
      0.3,
      1,
    );
    const parts = {
      ...shapes,
      dbf,
      cpg: strToU8('UTF-8'),
      ...(wkt !== null && { prj: strToU8(wkt) }),
    };
    return Object.entries(parts).map(
      ([extension, bytes]) => [`${stem}.${extension}`, bytes] as const,
    );
  });
  const files = (yield* scaleProgress(fileJob, 0.3, 0.6)).flat();
  const renamedAttributes = attributeNames.filter(
    (name, index) => name !== pointFields[POINT_FIELDS.length + index],
  );
  const toSubjects = (names: string[]): { name: string }[] => names.map((name) => ({ name }));
  return createGridOutcome(request, yield* scaleProgress(zipFiles(files, time), 0.6, 1), [
    ...describeLimitation(
      'noPrj',
      msg('no .prj file can be written. Set the coordinate system in the GIS'),
      includeIf(wkt === null, grid),
    ),
    ...describeLimitation(
      'fieldNames',
      msg('field names are cut to 10 letters, without spaces'),
      toSubjects(renamedAttributes),
    ),
    ...describeLimitation(
      'fieldCount',
      msg('left out, because a shapefile holds 255 fields'),
      toSubjects(allNames.slice(attributeNames.length)),
    ),
    ...describeLimitation('longText', msg('text is cut to 254 letters'), truncatedFeatures),
    ...describeFlattenedFigures(figures),
  ]);
}
