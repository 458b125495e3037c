import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { mapInSlices, mapInSteps, mapWithJobs, repeatInSlices } from '@/core/slices';
import { getUtmEpsgCode } from '@/domain/geodesy/utmZone';
import { computeDistance } from '@/domain/geometry/plane';
import { computeArc } from '@/domain/geometry/polyline';
import { getTemplatedRoad } from '@/domain/roads/roadSection';
import { readVertex } from '@/domain/surface/outline';
import type { Surface } from '@/model/datasets/surface';
import type { Vertex } from '@/model/geometry';
import type { CoordinateSystem } from '@/model/georeference';
import { isPlotted } from '@/model/point';
import type { LengthUnit } from '@/quantities/units';

import { describeCoordinateSystem } from '../../referenceNames';
import { createElement, type XmlElement } from '../../xml/element';
import type {
  ExportFigure,
  ExportJob,
  ExportLine,
  ExportPoint,
  ExportRequest,
} from '../exportRequest';
import {
  createGridOutcome,
  describeControlCharacters,
  describeLimitation,
  joinWarnings,
} from '../limitations';
import { createNameRegistry } from '../nameRegistry';
import { buildAlignmentContent, listAlignmentExportWarnings } from './alignmentWriter';
import { formatLength, formatPoint, writeLandXml } from './writeDocument';

interface DocumentContext {
  unit: LengthUnit;
  /** Readers look points and parcels up by name across the whole document. */
  reservePointName: (name: string) => string;
  reserveLineName: (name: string) => string;
}

function getEpsgCode(system: CoordinateSystem): number | null {
  if (system.kind === 'projected') return system.epsgCode;
  return system.kind === 'utm' && system.zone ? getUtmEpsgCode(system.zone) : null;
}

/** A calibrated grid differs from its EPSG system, so it has no code. */
function buildCoordinateSystem({ grid, project }: ExportRequest): XmlElement[] {
  if (grid.code === '') return [];
  const epsgCode = grid.isCalibrated ? null : getEpsgCode(project.georeference.system);
  const attributes = { desc: describeCoordinateSystem(grid), epsgCode: epsgCode?.toString() };
  return [createElement('CoordinateSystem', attributes)];
}

function buildPoints(
  points: readonly ExportPoint[],
  { unit, reservePointName }: DocumentContext,
): Job<XmlElement[]> {
  return mapInSlices(points.filter(isPlotted), (point) => {
    // Some programs read `code` and others `desc`.
    const code = point.code ?? undefined;
    const attributes = { name: reservePointName(point.name), code, desc: code };
    return createElement('CgPoint', attributes, formatPoint(point, unit));
  });
}

function buildSegments({ vertices, isClosed }: ExportLine, unit: LengthUnit): XmlElement[] {
  const buildPosition = (name: string, position: Vertex): XmlElement =>
    createElement(name, {}, formatPoint(position, unit));
  return (isClosed ? vertices : vertices.slice(0, -1)).map((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    const [start, end] = [buildPosition('Start', from), buildPosition('End', to)];
    if (!from.bulge || computeDistance(from, to) === 0)
      return createElement('Line', {}, [start, end]);
    const { centre, radius, sweep } = computeArc(from, to, from.bulge);
    const attributes = {
      crvType: 'arc',
      rot: sweep > 0 ? 'cw' : 'ccw',
      radius: formatLength(radius, unit),
    };
    return createElement('Curve', attributes, [start, buildPosition('Center', centre), end]);
  });
}

/** A `Parcels` or `PlanFeatures` element, or nothing when `lines` is empty. */
function* buildLineGroup(
  elementName: 'Parcel' | 'PlanFeature',
  lines: ExportLine[],
  figure: ExportFigure,
  { unit, reserveLineName }: DocumentContext,
): Job<XmlElement[]> {
  if (lines.length === 0) return [];
  const children = yield* mapInSteps(lines, (line) => {
    const attributes = {
      name: reserveLineName(line.name || line.layer || figure.name),
      desc: joinWarnings(figure),
    };
    return createElement(elementName, attributes, [
      createElement('CoordGeom', {}, buildSegments(line, unit)),
    ]);
  });
  return [createElement(`${elementName}s`, { name: figure.name }, children)];
}

function* buildSurface(
  { coordinates, triangles }: Surface,
  figure: ExportFigure,
  unit: LengthUnit,
): Job<XmlElement> {
  const vertices: XmlElement[] = [];
  const vertexJob = repeatInSlices(coordinates.length / 3, (index) => {
    const text = formatPoint(readVertex(coordinates, index), unit);
    vertices.push(createElement('P', { id: String(index + 1) }, text));
  });
  const faces: XmlElement[] = [];
  const faceJob = repeatInSlices(triangles.length / 3, (index) => {
    const ids = triangles.slice(3 * index, 3 * index + 3).map((vertexIndex) => vertexIndex + 1);
    faces.push(createElement('F', {}, ids.join(' ')));
  });
  yield* scaleProgress(vertexJob, 0, 0.6);
  yield* scaleProgress(faceJob, 0.6, 1);
  const definition = createElement('Definition', { surfType: 'TIN' }, [
    createElement('Pnts', {}, vertices),
    createElement('Faces', {}, faces),
  ]);
  const attributes = { name: figure.name, desc: joinWarnings(figure) };
  return createElement('Surfaces', {}, [createElement('Surface', attributes, [definition])]);
}

function* buildFigure(figure: ExportFigure, context: DocumentContext): Job<XmlElement[]> {
  const { name, lines, stations, surface, warnings } = figure;
  const stationElements = yield* scaleProgress(buildPoints(stations, context), 0, 0);
  const closedLines = lines.filter((line) => line.isClosed);
  const openLines = lines.filter((line) => !line.isClosed);
  return [
    ...(stations.length > 0 || warnings.length > 0
      ? [createElement('CgPoints', { name, desc: joinWarnings(figure) }, stationElements)]
      : []),
    ...(yield* scaleProgress(buildLineGroup('Parcel', closedLines, figure, context), 0, 0.5)),
    ...(yield* scaleProgress(buildLineGroup('PlanFeature', openLines, figure, context), 0.5, 1)),
    ...(surface ? [yield* buildSurface(surface, figure, context.unit)] : []),
  ];
}

/** A cross-section has absolute elevations. */
function hasTemplateWithoutProfile({ alignment }: ExportFigure): boolean {
  return alignment?.profile.length === 0 && getTemplatedRoad(alignment) !== null;
}

/** LandXML 1.2 in the project's grid and unit. A closed line is a parcel. */
export function* writeProjectLandXml(request: ExportRequest): ExportJob {
  const { points, figures, project, time } = request;
  const { lengthUnit } = project.units;
  const context = {
    unit: lengthUnit,
    reservePointName: createNameRegistry(),
    reserveLineName: createNameRegistry(),
  };
  const pointElements = yield* scaleProgress(buildPoints(points, context), 0, 0.3);
  const figureJob = mapWithJobs(figures, (figure) => buildFigure(figure, context));
  const figureElements = yield* scaleProgress(figureJob, 0.3, 0.5);
  const alignments = figures.flatMap((figure) =>
    figure.alignment
      ? { name: figure.name, content: figure.alignment, description: joinWarnings(figure) }
      : [],
  );
  const documentJob = writeLandXml({ projectName: project.name, lengthUnit, time }, [
    ...buildCoordinateSystem(request),
    ...(pointElements.length > 0 ? [createElement('CgPoints', {}, pointElements)] : []),
    ...figureElements.flat(),
    ...(yield* scaleProgress(buildAlignmentContent(alignments, lengthUnit), 0.5, 0.6)),
  ]);
  return createGridOutcome(request, yield* scaleProgress(documentJob, 0.6, 1), [
    ...describeLimitation(
      'noElevation',
      msg('no elevation, which some software reads as 0'),
      points.filter((point) => isPlotted(point) && point.z === null),
    ),
    ...describeLimitation(
      'roadSections',
      msg('centreline only. Give it a profile to export its cross-sections'),
      figures.filter(hasTemplateWithoutProfile),
    ),
    ...describeControlCharacters(request),
    ...listAlignmentExportWarnings(alignments),
  ]);
}
