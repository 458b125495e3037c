import { type FigurePart, type FigureSummary, findVisibleLayer } from '@/model/figure';
import { type Geometry, type LineKind } from '@/model/geometry';
import type { Layer } from '@/model/layer';
import { formatRichText } from '@/quantities/formatQuantity';

import { containsPoint, type DrawnPath, type DrawnText, type PathStyle } from '../drawing/drawing';
import type { LabelRequest } from '../drawing/drawLabels';
import { drawScaledText } from '../drawing/drawScaledText';
import { type DrawingContext } from '../drawing/drawShapes';
import { DASH_PATTERNS } from '../drawing/styles';
import { tracePolyline } from '../drawing/tracePolyline';
import { projectPoint } from '../drawing/viewport';
import { type LineGroup, listLineGroups, type TracedGroup, traceGroup } from './lineGroups';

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
export const NOTE_FONT_SIZE = 11.5;

/** The lines of one style, as they were drawn. */
export interface DrawnLineGroup extends Pick<TracedGroup, 'lines'> {
  figure: FigureSummary;
  layer: Layer;
  group: LineGroup;
  style: PathStyle;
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
export function drawFigureLines(
  parts: readonly FigurePart[],
  hasSights: boolean,
  context: DrawingContext,
): { paths: DrawnPath[]; groups: DrawnLineGroup[] } {
  const paths = new Map<string, DrawnPath>();
  const addPath = (style: PathStyle, data: string): void => {
    const key = Object.values(style).join();
    if (data !== '') paths.set(key, { ...style, data: (paths.get(key)?.data ?? '') + data });
  };
  const groups: DrawnLineGroup[] = [];
  for (const { figure, geometry } of parts) {
    for (const group of listLineGroups(geometry)) {
      const layer = findVisibleLayer(figure, group);
      if (!layer || (group.kind === 'sight' && !hasSights)) continue;
      const { strokeData, lines } = traceGroup(group, context);
      const style = getLineStyle(group, layer, figure.isStale);
      addPath(style, strokeData);
      if (strokeData !== '') groups.push({ figure, layer, group, style, lines });
    }
    const [layer] = figure.layers;
    for (const edge of geometry.relief?.edges ?? []) {
      const style = getLineStyle({ kind: 'reference', items: [] }, layer, figure.isStale);
      addPath(style, tracePolyline(edge, context.viewport, context.area).strokeData);
    }
  }
  return { paths: [...paths.values()], groups };
}

/** The stations that are not project points. */
export function listUnstoredStations({ figure, geometry }: FigurePart): Geometry['stations'] {
  return figure.isStale ? [] : geometry.stations.filter(({ pointId }) => pointId === null);
}

/** Text to scale, up to `maxCount`, and the notes to place, unless they exceed it. */
export function drawFigureTexts(
  parts: readonly FigurePart[],
  context: DrawingContext,
  maxCount = Infinity,
): { texts: DrawnText[]; labels: LabelRequest[] } {
  const texts: DrawnText[] = [];
  const labels: LabelRequest[] = [];
  for (const { figure, geometry } of parts) {
    for (const item of geometry.texts ?? []) {
      const anchor = projectPoint(context.viewport, item);
      const layer = containsPoint(context.area, anchor) && findVisibleLayer(figure, item);
      if (!layer) continue;
      const color = item.color ?? layer.color;
      if (item.height !== undefined) {
        if (texts.length < maxCount) texts.push(...drawScaledText(item, color, context));
      } else if (labels.length <= maxCount) {
        labels.push({
          text: formatRichText(item.text, context.format),
          style: { fontSize: NOTE_FONT_SIZE, color },
          target: { type: 'marker', anchor, clearance: 8 },
        });
      }
    }
  }
  return { texts, labels: labels.length > maxCount ? [] : labels };
}
