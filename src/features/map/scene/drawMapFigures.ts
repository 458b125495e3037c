import { drawRelief, drawStation } from '@/calculators/core/drawGeometry';
import { createMarker } from '@/calculators/core/sketchParts';
import { t } from '@/core/message';
import { computeExtent } from '@/domain/geometry/plane';
import { OccupancyGrid } from '@/domain/labels/occupancyGrid';
import { containsPoint } from '@/domain/labels/screenPlane';
import type { FigurePart } from '@/model/figure';
import type { DrawnText } from '@/reports/drawing/drawing';
import type { LabelRequest } from '@/reports/drawing/drawLabels';
import { type DrawingContext, type DrawnShapes, drawShapes } from '@/reports/drawing/drawShapes';
import { drawPointSymbols } from '@/reports/drawing/pointSymbols';
import { projectPoint } from '@/reports/drawing/viewport';
import { drawPlanErrors } from '@/reports/plan/drawPlanErrors';
import { listChainageMarks } from '@/reports/site/chainageMarks';
import {
  drawFigureLines,
  drawFigureTexts,
  type DrawnLineGroup,
  listUnstoredStations,
  NOTE_FONT_SIZE,
} from '@/reports/site/drawFigures';
import { traceOnce } from '@/reports/site/lineGroups';

import type { LayeredScene } from './mapScene';

/** With more lines than this, no label finds room between them, and their names are omitted. */
const MAX_LABELLED_LINE_COUNT = 300;
/** The same limit for their total length, in dp. */
const MAX_LABELLED_LENGTH = 60_000;
const MAX_LINE_NAME_COUNT = 40;
const MAX_STATION_COUNT = 150;
/** In dp. The stations of a smaller figure would cover its lines. */
const MIN_MARKED_FIGURE_SIZE = 32;
const MIN_ELLIPSE_FIGURE_SIZE = 150;
const MAX_ELLIPSE_RADIUS = 24;
const MAX_TEXT_COUNT = 150;
const OMITTED_DOT_RADIUS = 0.9;

export interface DrawnFigures extends DrawnShapes {
  texts: DrawnText[];
  /** Whether a stale figure is in view. */
  hasStaleFigure: boolean;
}

function isCrowded(groups: readonly DrawnLineGroup[]): boolean {
  const lines = groups.flatMap((group) => group.lines);
  if (lines.length > MAX_LABELLED_LINE_COUNT) return true;
  let length = 0;
  for (const part of lines.flatMap(({ parts }) => parts)) {
    for (let index = 1; index < part.length; index++)
      length += Math.hypot(part[index].x - part[index - 1].x, part[index].y - part[index - 1].y);
    if (length > MAX_LABELLED_LENGTH) return true;
  }
  return false;
}

/** Also adds the lines to `grid`, for labels to avoid. */
function listLineNames(groups: readonly DrawnLineGroup[], grid: OccupancyGrid): LabelRequest[] {
  if (isCrowded(groups)) {
    grid.coverWithLines();
    return [];
  }
  const labels: LabelRequest[] = [];
  for (const { figure, layer, lines } of groups) {
    const style = { fontSize: NOTE_FONT_SIZE, color: layer.color };
    for (const { name, parts } of lines) {
      for (const part of parts) grid.addLine(part);
      if (name && !figure.isStale)
        labels.push({ text: name, style, target: { type: 'line', parts } });
    }
  }
  return labels.length <= MAX_LINE_NAME_COUNT ? labels : [];
}

/** The error ellipses of `part`, with a note of their enlargement beside the first one in view. */
function drawEllipses(
  part: FigurePart,
  context: DrawingContext,
): Pick<DrawnShapes, 'linePaths' | 'labels'>[] {
  const { viewport, area } = context;
  const anchor = part.geometry.ellipses
    ?.map((ellipse) => projectPoint(viewport, ellipse))
    .find((point) => containsPoint(area, point));
  if (!anchor || computeExtent(part.figure.bounds) * viewport.scaleX < MIN_ELLIPSE_FIGURE_SIZE)
    return [];
  const { paths, enlargement } = drawPlanErrors(part, context, MAX_ELLIPSE_RADIUS);
  const style = { fontSize: NOTE_FONT_SIZE, color: 'error' } as const;
  const target = { type: 'marker', anchor, clearance: MAX_ELLIPSE_RADIUS } as const;
  return [
    {
      linePaths: paths,
      labels: [{ text: t('95% × {enlargement}', { enlargement }), style, target }],
    },
  ];
}

/** A stale figure is only a dashed outline. */
export function drawMapFigures(scene: LayeredScene, context: DrawingContext): DrawnFigures {
  const { viewport, area, format } = context;
  const currentParts = scene.parts.filter(({ figure }) => !figure.isStale);
  const stations = currentParts
    .filter(
      ({ figure, geometry }) =>
        geometry.lines.length === 0 ||
        computeExtent(figure.bounds) * viewport.scaleX >= MIN_MARKED_FIGURE_SIZE,
    )
    .flatMap(listUnstoredStations)
    .filter((station) => containsPoint(area, projectPoint(viewport, station)));
  const chainageMarks = currentParts.flatMap(({ alignment }) =>
    alignment ? listChainageMarks(alignment, viewport.scaleX, format) : [],
  );
  const shapes = drawShapes(
    [
      ...(stations.length <= MAX_STATION_COUNT ? stations.map(drawStation) : []),
      ...currentParts.flatMap(({ geometry: { relief } }) => (relief ? drawRelief(relief) : [])),
      ...chainageMarks.map((mark) => createMarker('construction', mark, mark.label)),
    ],
    context,
    (polyline) => traceOnce(polyline, context),
  );
  const lines = drawFigureLines(scene.parts, scene.visibleNames.has('sights'), context);
  if (scene.omittedPositions.length > 0) context.grid.coverWithLines();
  const omittedDots = drawPointSymbols(
    scene.omittedPositions.map((position) => projectPoint(viewport, position)),
    'dot',
    'grey',
    OMITTED_DOT_RADIUS,
  );
  const ellipses = currentParts.flatMap((part) => drawEllipses(part, context));
  const notes = drawFigureTexts(currentParts, context, MAX_TEXT_COUNT);
  return {
    linePaths: [
      omittedDots,
      ...shapes.linePaths,
      ...lines.paths,
      ...ellipses.flatMap(({ linePaths }) => linePaths),
    ],
    markerPaths: shapes.markerPaths,
    labels: [
      ...ellipses.flatMap(({ labels }) => labels),
      ...notes.labels,
      ...shapes.labels,
      ...listLineNames(lines.groups, context.grid),
    ],
    texts: notes.texts,
    hasStaleFigure: lines.paths.some(({ stroke }) => stroke === 'stale'),
  };
}
