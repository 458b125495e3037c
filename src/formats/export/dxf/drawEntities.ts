import { type Job, scaleProgress } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { traceDefaultContours } from '@/domain/surface/contours';
import { readVertex } from '@/domain/surface/outline';
import type { Surface } from '@/model/datasets/surface';
import type { Vertex } from '@/model/geometry';
import { isPlotted } from '@/model/point';
import { formatFixed, formatTrimmed } from '@/quantities/formatNumber';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { ExportFigure, ExportLine, ExportPoint, ExportRequest } from '../exportRequest';
import { CHORD_TOLERANCE, hasAllElevations, hasArcs, listPlanLines } from '../figureLines';
import type { DxfDrawing } from './DxfDrawing';
import { encodeExtendedData } from './dxfText';

const LABEL_DECIMALS = 3;
const COLORS = { minorContour: 43, majorContour: 32, face: 8 };

/** A point is on the layer of its code, or else on `defaultLayer`. */
export function drawPoints(
  drawing: DxfDrawing,
  points: readonly ExportPoint[],
  defaultLayer: string,
  { dxfOptions, project }: ExportRequest,
): Job<void> {
  const { textHeight } = drawing;
  const unitLength = METRES_PER_UNIT[project.units.lengthUnit];
  return repeatInSlices(points.length, (index) => {
    const point = points[index];
    if (!isPlotted(point)) return;
    const { name, code, n, z } = point;
    const layer = code ?? defaultLayer;
    drawing.addPoint(drawing.getLayer(layer), point, [
      ...encodeExtendedData('name', name),
      ...encodeExtendedData('code', code),
      ...encodeExtendedData('elevation', z === null ? 'none' : null),
    ]);
    if (!dxfOptions.hasLabels) return;
    const e = point.e + 0.7 * textHeight;
    drawing.addText(drawing.getLayer(layer, '-NAME'), { e, n: n + 0.2 * textHeight, z }, name);
    if (z === null) return;
    const elevation = formatFixed(z / unitLength, LABEL_DECIMALS);
    drawing.addText(drawing.getLayer(layer, '-ELEV'), { e, n: n - 1.2 * textHeight, z }, elevation);
  });
}

export function isSloping(line: ExportLine): boolean {
  return hasAllElevations(line) && line.vertices.some(({ z }) => z !== line.vertices[0].z);
}

/** No DXF polyline has both arcs and a varying elevation, so a line with both is drawn twice. */
export function drawLine(drawing: DxfDrawing, line: ExportLine, layer: string): void {
  if (!isSloping(line)) {
    const elevation = hasAllElevations(line) ? line.vertices[0].z : null;
    drawing.addPlanPolyline(drawing.getLayer(layer), line, elevation ?? 0);
  } else if (!hasArcs(line)) {
    drawing.addSpatialPolyline(drawing.getLayer(layer), line);
  } else {
    drawing.addPlanPolyline(drawing.getLayer(layer), line, 0);
    const vertices = flattenPolyline(line, CHORD_TOLERANCE);
    drawing.addSpatialPolyline(drawing.getLayer(layer, '-3D'), { vertices, isClosed: false });
  }
}

function* drawContours(
  drawing: DxfDrawing,
  surface: Surface,
  name: string,
  unitLength: number,
): Job<void> {
  const contours = yield* scaleProgress(traceDefaultContours(surface, unitLength), 0, 0.5);
  for (const [index, contour] of contours.entries()) {
    yield 0.5 + index / contours.length / 2;
    const { level, isMajor, vertices } = contour;
    const layer = isMajor
      ? drawing.getLayer(name, '-CONTOUR-MAJOR', COLORS.majorContour)
      : drawing.getLayer(name, '-CONTOUR-MINOR', COLORS.minorContour);
    drawing.addPlanPolyline(layer, contour, level);
    if (!isMajor) continue;
    drawing.addText(
      drawing.getLayer(name, '-CONTOUR-LABEL', COLORS.majorContour),
      { ...vertices[Math.floor(vertices.length / 2)], z: level },
      formatTrimmed(level / unitLength, LABEL_DECIMALS),
    );
  }
}

function drawFaces(
  drawing: DxfDrawing,
  { coordinates, triangles }: Surface,
  name: string,
): Job<void> {
  const layer = drawing.getLayer(name, '-FACES', COLORS.face);
  const getVertex = (index: number): Vertex => readVertex(coordinates, index);
  return repeatInSlices(triangles.length / 3, (index) =>
    drawing.addTriangle(layer, triangles.slice(3 * index, 3 * index + 3).map(getVertex)),
  );
}

export function* drawFigure(
  drawing: DxfDrawing,
  figure: ExportFigure,
  request: ExportRequest,
): Job<void> {
  const { name, stations, surface } = figure;
  yield* scaleProgress(drawPoints(drawing, stations, name, request), 0, 0);
  const lines = listPlanLines(figure);
  for (const [index, line] of lines.entries()) {
    yield index / lines.length;
    drawLine(drawing, line, line.layer || name);
  }
  if (!surface) return;
  const unitLength = METRES_PER_UNIT[request.project.units.lengthUnit];
  yield* scaleProgress(drawContours(drawing, surface, name, unitLength), 0, 0.5);
  if (request.dxfOptions.hasFaces) yield* scaleProgress(drawFaces(drawing, surface, name), 0.5, 1);
}
