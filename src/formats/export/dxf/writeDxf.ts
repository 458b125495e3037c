import { scaleProgress } from '@/core/job';
import { msg, t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import type { Warning } from '@/core/outcome';
import { mapWithJobs } from '@/core/slices';
import { computeMaximum } from '@/core/statistics';
import {
  type Bounds,
  computeBounds,
  computeDistance,
  computeExtent,
  EMPTY_BOUNDS,
} from '@/domain/geometry/plane';
import { roundUpStep } from '@/domain/surface/contourInterval';
import type { PlanePoint } from '@/model/geometry';
import { isPlotted } from '@/model/point';
import { METRES_PER_UNIT } from '@/quantities/units';

import { describeCoordinateSystem, LENGTH_UNIT_NAMES } from '../../referenceNames';
import type { ExportFigure, ExportJob, ExportRequest } from '../exportRequest';
import { hasArcs, hasPartialElevations, listPlanLines } from '../figureLines';
import { createGridOutcome, describeLimitation, describeProfiles } from '../limitations';
import { drawDxfLabels } from './drawDxfLabels';
import {
  COLOR_INDICES,
  drawDxfPoints,
  type DxfMark,
  listDxfLabels,
  listDxfMarks,
} from './drawDxfPoints';
import { drawFigure, isSloping } from './drawEntities';
import { drawImportedDrawing } from './drawImportedDrawing';
import { DxfDrawing } from './DxfDrawing';
import { encodeExtendedData, sanitizeLayerName } from './dxfText';

/** In metres: 2 mm on paper at 1:25 and at 1:1000. */
const MIN_TEXT_HEIGHT = 0.05;
const MAX_TEXT_HEIGHT = 2;
const NOTE_LINE_SPACING = 1.7;
const NOTE_LINE_PATTERN = /\S.{0,99}(?=\s|$)|\S{100}/gsu;
const SITE_RADIUS_METRES = 2000;
/** Successive shots are then about this many text heights apart. */
const SHOT_SPACING_RATIO = 12;

function listCorners(bounds: Bounds | null): PlanePoint[] {
  if (!bounds) return [];
  return [
    { e: bounds.minE, n: bounds.minN },
    { e: bounds.maxE, n: bounds.maxN },
  ];
}

function computeFigureBounds(figure: ExportFigure): Bounds | null {
  const coordinates = figure.surface?.coordinates ?? [];
  const positions: PlanePoint[] = [
    ...figure.stations.filter(isPlotted),
    ...(figure.drawing?.instances ?? []),
    ...(figure.drawing?.texts ?? []),
    ...listPlanLines(figure).flatMap(({ vertices }) => listCorners(computeBounds(vertices))),
  ];
  for (let index = 0; index < coordinates.length; index += 3) {
    positions.push({ e: coordinates[index], n: coordinates[index + 1] });
  }
  return computeBounds(positions);
}

/** The bounds of `subject` and the parts near it. */
function computeSiteBounds(subject: Bounds, parts: (Bounds | null)[]): Bounds {
  const nearParts = parts.filter(
    (part) =>
      part && Math.hypot(part.minE - subject.minE, part.minN - subject.minN) < SITE_RADIUS_METRES,
  );
  return computeBounds(nearParts.flatMap(listCorners)) ?? subject;
}

/** Sized for the largest part, since parts on assumed coordinates can be far from the rest. */
function chooseTextHeight(parts: (Bounds | null)[], { points, project }: ExportRequest): number {
  const size = computeMaximum(parts, (part) => (part ? computeExtent(part) : 0));
  // Evenly spread points are then about 15 text heights apart.
  const evenHeight = size / Math.max(120, 15 * Math.sqrt(points.length));
  // The shots of a road or a pipeline are far closer together than its extent suggests.
  const plottedPoints = points.filter(isPlotted);
  const steps = Float64Array.from(plottedPoints.slice(1), (point, index) =>
    computeDistance(plottedPoints[index], point),
  ).sort();
  const height = Math.min(evenHeight, (steps[steps.length >> 1] ?? Infinity) / SHOT_SPACING_RATIO);
  return roundUpStep(
    clampValue(height, MIN_TEXT_HEIGHT, MAX_TEXT_HEIGHT),
    METRES_PER_UNIT[project.units.lengthUnit],
  );
}

function listLimitations({ figures, dxfOptions }: ExportRequest, marks: DxfMark[]): Warning[] {
  const drawnPoints = marks.map(({ point }) => point);
  const codes = [
    ...new Set(marks.flatMap(({ point, layer }) => (point.code === null ? [] : layer))),
  ];
  return [
    ...describeLimitation(
      'noElevation',
      msg('no elevation, so drawn at Z = 0'),
      drawnPoints.filter(({ z }) => z === null),
    ),
    ...describeLimitation(
      'layerName',
      msg('in the layer name, _ replaces the characters that CAD forbids'),
      codes.filter((code) => sanitizeLayerName(code) !== code).map((name) => ({ name })),
    ),
    ...describeLimitation(
      'partialElevations',
      msg('lines that lack some elevations are drawn at Z = 0'),
      figures.filter(({ lines }) => lines.some(hasPartialElevations)),
    ),
    ...describeLimitation(
      'slopingArcs',
      msg('sloping arcs are drawn twice, as true arcs at Z = 0 and as chords on a -3D layer'),
      figures.filter(
        ({ lines }) =>
          dxfOptions.hasSpatialLines && lines.some((line) => hasArcs(line) && isSloping(line)),
      ),
    ),
    ...describeProfiles(figures),
  ];
}

/** An AutoCAD 2007 drawing, whose text is UTF-8, in the project's grid and unit. */
export function* writeDxf(request: ExportRequest): ExportJob {
  const { points, figures, project, grid } = request;
  const { lengthUnit } = project.units;
  const figureBounds = figures.map(computeFigureBounds);
  const parts = [computeBounds(points.filter(isPlotted)), ...figureBounds];
  const firstBounds = parts.find((part) => part) ?? EMPTY_BOUNDS;
  const drawing = new DxfDrawing(lengthUnit, chooseTextHeight(parts, request));

  const pointShare = figures.length > 0 ? 0.4 : 1;
  for (const { name, color, lineType } of figures.flatMap(
    ({ codedFeatures }) => codedFeatures?.layers ?? [],
  ))
    drawing.getLayer(name, '', { colorIndex: COLOR_INDICES[color], lineType });
  const marks = listDxfMarks(request);
  yield* scaleProgress(
    drawDxfPoints(drawing, marks, METRES_PER_UNIT[lengthUnit]),
    0,
    pointShare / 4,
  );
  if (request.dxfOptions.hasLabels) {
    const labelJob = drawDxfLabels(
      drawing,
      listDxfLabels(marks, request),
      marks.map(({ point }) => point),
      figures.flatMap(({ codedFeatures, lines }) => (codedFeatures ? lines : [])),
    );
    yield* scaleProgress(labelJob, pointShare / 4, pointShare);
  }
  const figureJob = mapWithJobs(figures, function* (figure) {
    yield* scaleProgress(drawImportedDrawing(drawing, figure), 0, 0);
    yield* drawFigure(drawing, figure, request);
  });
  yield* scaleProgress(figureJob, pointShare, 1);

  // The count continues across figures, so that the notes of coincident figures do not overlap.
  let lineCount = 2;
  const drawNote = (layer: string, subject: Bounds, text: string): void => {
    const { minE, minN } = computeSiteBounds(subject, parts);
    for (const line of text.match(NOTE_LINE_PATTERN) ?? []) {
      const n = minN - ++lineCount * NOTE_LINE_SPACING * drawing.textHeight;
      drawing.addText(layer, { e: minE, n }, line);
    }
  };
  drawNote(
    drawing.getLayer('NOTES', '', { colorIndex: COLOR_INDICES.black }),
    firstBounds,
    t('{name}. Coordinate system: {coordinateSystem}. {lengthUnitName}.', {
      name: project.name,
      coordinateSystem: describeCoordinateSystem(grid),
      lengthUnitName: LENGTH_UNIT_NAMES[lengthUnit],
    }),
  );
  // Import cannot rebuild a custom system from its code.
  if (grid.code !== 'custom') drawing.addExtendedData(encodeExtendedData('system', grid.code));
  figures.forEach(({ name, warnings }, index) => {
    for (const warning of warnings) {
      const layer = drawing.getLayer('WARNINGS', '', { colorIndex: COLOR_INDICES.red });
      drawNote(layer, figureBounds[index] ?? firstBounds, `${name}: ${warning}`);
    }
  });

  // Joining the text is the longest step, so it shares no step with the scan for limitations.
  const text = drawing.serialize(computeSiteBounds(firstBounds, parts));
  yield 1;
  return createGridOutcome(request, text, listLimitations(request, marks));
}
