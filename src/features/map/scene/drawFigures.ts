import { drawRelief, drawStation } from '@/calculators/core/drawGeometry';
import { createMarker } from '@/calculators/core/sketchParts';
import { computeExtent } from '@/domain/geometry/plane';
import type { FigurePart } from '@/model/figure';
import { type Geometry, type LineKind } from '@/model/geometry';
import type { Layer } from '@/model/layer';
import { formatRichText } from '@/quantities/formatQuantity';
import {
  containsPoint,
  type DrawnPath,
  type DrawnText,
  type PathStyle,
  type ScreenPoint,
} from '@/reports/drawing/drawing';
import type { LabelRequest } from '@/reports/drawing/drawLabels';
import { drawScaledText } from '@/reports/drawing/drawScaledText';
import { type DrawingContext, type DrawnShapes, drawShapes } from '@/reports/drawing/drawShapes';
import { drawPointSymbols } from '@/reports/drawing/pointSymbols';
import { DASH_PATTERNS } from '@/reports/drawing/styles';
import { tracePolyline } from '@/reports/drawing/tracePolyline';
import { projectPoint } from '@/reports/drawing/viewport';

import { listChainageMarks } from './chainageMarks';
import { type LineGroup, listLineGroups, traceGroup } from './lineGroups';
import { findVisibleLayer, type MapScene } from './mapScene';

const LINE_WIDTHS: Record<LineKind, number> = {
  boundary: 2.25,
  division: 1.5,
  traverse: 1.5,
  centreline: 2.25,
  offset: 1.5,
  computed: 1.5,
  reference: 1,
  sight: 0.75,
  feature: 1.4,
};
/** With more lines than this, no label finds room between them, and their names are omitted. */
const MAX_LABELLED_LINE_COUNT = 300;
const MAX_LINE_NAME_COUNT = 40;
const MAX_STATION_COUNT = 150;
/** In dp. The stations of a smaller figure would cover its lines. */
const MIN_MARKED_FIGURE_SIZE = 32;
const MAX_TEXT_COUNT = 150;
const OMITTED_DOT_RADIUS = 0.9;
const NOTE_FONT_SIZE = 11.5;

export interface DrawnFigures extends DrawnShapes {
  texts: DrawnText[];
  /** Whether a stale figure is in view. */
  hasStaleFigure: boolean;
}

function getLineStyle(group: LineGroup, layer: Layer, isStale: boolean): PathStyle {
  const isDashed = isStale || group.kind === 'sight';
  return {
    stroke: isStale ? 'stale' : (group.color ?? layer.color),
    strokeWidth: LINE_WIDTHS[group.kind],
    dashPattern: DASH_PATTERNS[isDashed ? 'dashed' : layer.lineType],
  };
}

/** One path for each style, however many parts there are. */
function drawFigureLines(
  scene: MapScene,
  context: DrawingContext,
): Omit<DrawnShapes, 'markerPaths'> {
  const paths = new Map<string, DrawnPath>();
  const addPath = (style: PathStyle, data: string): void => {
    const key = Object.values(style).join();
    if (data !== '') paths.set(key, { ...style, data: (paths.get(key)?.data ?? '') + data });
  };
  const labels: LabelRequest[] = [];
  const obstacles: ScreenPoint[][][] = [];
  for (const { figure, geometry } of scene.parts) {
    for (const group of listLineGroups(geometry)) {
      const layer = findVisibleLayer(figure, group);
      if (!layer || (group.kind === 'sight' && !scene.visibleNames.has('sights'))) continue;
      const { strokeData, lines } = traceGroup(group, context);
      const style = getLineStyle(group, layer, figure.isStale);
      addPath(style, strokeData);
      for (const { name, parts } of lines) {
        obstacles.push(parts);
        if (name && !figure.isStale) {
          const textStyle = { fontSize: NOTE_FONT_SIZE, color: layer.color };
          labels.push({ text: name, style: textStyle, target: { type: 'line', parts } });
        }
      }
    }
    const [layer] = figure.layers;
    for (const edge of geometry.relief?.edges ?? []) {
      const style = getLineStyle({ kind: 'reference', items: [] }, layer, figure.isStale);
      addPath(style, tracePolyline(edge, context.viewport, context.area).strokeData);
    }
  }
  const isSparse = obstacles.length <= MAX_LABELLED_LINE_COUNT;
  if (!isSparse || scene.omittedPositions.length > 0) context.grid.coverWithLines();
  else for (const part of obstacles.flat()) context.grid.addLine(part);
  return {
    linePaths: [...paths.values()],
    labels: isSparse && labels.length <= MAX_LINE_NAME_COUNT ? labels : [],
  };
}

/** The stations that are not project points. */
export function listUnstoredStations({ figure, geometry }: FigurePart): Geometry['stations'] {
  return figure.isStale ? [] : geometry.stations.filter(({ pointId }) => pointId === null);
}

function drawTexts(
  parts: readonly FigurePart[],
  context: DrawingContext,
): Pick<DrawnFigures, 'texts' | 'labels'> {
  const texts: DrawnText[] = [];
  const labels: LabelRequest[] = [];
  for (const { figure, geometry } of parts) {
    for (const item of geometry.texts ?? []) {
      const anchor = projectPoint(context.viewport, item);
      const layer = containsPoint(context.area, anchor) && findVisibleLayer(figure, item);
      if (!layer) continue;
      const color = item.color ?? layer.color;
      if (item.height !== undefined) {
        if (texts.length < MAX_TEXT_COUNT) texts.push(...drawScaledText(item, color, context));
      } else if (labels.length <= MAX_TEXT_COUNT) {
        labels.push({
          text: formatRichText(item.text, context.format),
          style: { fontSize: NOTE_FONT_SIZE, color },
          target: { type: 'marker', anchor, clearance: 8 },
        });
      }
    }
  }
  return { texts, labels: labels.length > MAX_TEXT_COUNT ? [] : labels };
}

/** A stale figure is only a dashed outline. */
export function drawFigures(scene: MapScene, context: DrawingContext): DrawnFigures {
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
  );
  const lines = drawFigureLines(scene, context);
  const omittedDots = drawPointSymbols(
    scene.omittedPositions.map((position) => projectPoint(viewport, position)),
    'dot',
    'grey',
    OMITTED_DOT_RADIUS,
  );
  const notes = drawTexts(currentParts, context);
  return {
    linePaths: [omittedDots, ...shapes.linePaths, ...lines.linePaths],
    markerPaths: shapes.markerPaths,
    labels: [...notes.labels, ...shapes.labels, ...lines.labels],
    texts: notes.texts,
    hasStaleFigure: lines.linePaths.some(({ stroke }) => stroke === 'stale'),
  };
}
