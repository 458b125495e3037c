import { type Job, scaleProgress } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { interpolatePoint } from '@/domain/geometry/plane';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { computeTextRotation } from '@/domain/labels/labelPositions';
import { traceDefaultContours } from '@/domain/surface/contours';
import { readVertex } from '@/domain/surface/outline';
import type { Surface } from '@/model/datasets/surface';
import type { Vertex } from '@/model/geometry';
import { formatTrimmed } from '@/quantities/formatNumber';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { ExportFigure, ExportLine, ExportRequest } from '../exportRequest';
import { CHORD_TOLERANCE, hasAllElevations, hasArcs, listPlanLines } from '../figureLines';
import type { DxfDrawing } from './DxfDrawing';

const LABEL_DECIMALS = 3;
const LAYER_STYLES = {
  minorContour: { colorIndex: 253 },
  majorContour: { colorIndex: 43 },
  face: { colorIndex: 8 },
};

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
    drawing.addSpatialPolyline(drawing.getLayer(layer, '-3D', { isFrozen: true }), {
      vertices,
      isClosed: false,
    });
  }
}

function* drawContours(
  drawing: DxfDrawing,
  surface: Surface,
  { name, trimsContours }: ExportFigure,
  unitLength: number,
): Job<void> {
  const contours = yield* scaleProgress(
    traceDefaultContours(surface, unitLength, trimsContours),
    0,
    0.5,
  );
  for (const [index, contour] of contours.entries()) {
    yield 0.5 + index / contours.length / 2;
    const { level, isMajor, vertices } = contour;
    const layer = isMajor
      ? drawing.getLayer(name, '-CONTOUR-MAJOR', LAYER_STYLES.majorContour)
      : drawing.getLayer(name, '-CONTOUR-MINOR', LAYER_STYLES.minorContour);
    drawing.addPlanPolyline(layer, contour, level);
    if (!isMajor || vertices.length < 2) continue;
    const [start, end] = vertices.slice(Math.floor(vertices.length / 2) - 1);
    const rotation = -computeTextRotation({ x: start.e, y: -start.n }, { x: end.e, y: -end.n });
    drawing.addText(
      drawing.getLayer(name, '-CONTOUR-LABEL', LAYER_STYLES.majorContour),
      { ...interpolatePoint(start, end, 0.5), z: level },
      formatTrimmed(level / unitLength, LABEL_DECIMALS),
      { rotation, align: 'centre' },
    );
  }
}

function drawFaces(
  drawing: DxfDrawing,
  { coordinates, triangles }: Surface,
  name: string,
): Job<void> {
  const layer = drawing.getLayer(name, '-FACES', LAYER_STYLES.face);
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
  const { name, surface } = figure;
  for (const circle of figure.codedFeatures?.circles ?? [])
    drawing.addCircle(drawing.getLayer(circle.layer ?? name), circle, circle.radius);
  const lines = listPlanLines(figure);
  for (const [index, line] of lines.entries()) {
    yield index / lines.length;
    const layer = line.layer || name;
    if (request.dxfOptions.hasSpatialLines) drawLine(drawing, line, layer);
    else drawing.addPlanPolyline(drawing.getLayer(layer), line, 0);
  }
  if (!surface) return;
  const unitLength = METRES_PER_UNIT[request.project.units.lengthUnit];
  yield* scaleProgress(drawContours(drawing, surface, figure, unitLength), 0, 0.5);
  if (request.dxfOptions.hasFaces) yield* scaleProgress(drawFaces(drawing, surface, name), 0.5, 1);
}
