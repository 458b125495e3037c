import type { Sketch } from '@/model/sketch';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import type { DrawnPath, Graphics, ScreenPoint } from './drawing';
import { traceLine, traceMarker, traceRectangle } from './pathData';
import { ANNOTATION_TEXT, getShadeStyle, LINE_STYLES, MARKER_STYLES } from './styles';
import { drawLines, measureLine, wrapText } from './text';

type LegendEntry = NonNullable<Sketch['legend']>[number];

const SWATCH_WIDTH = 18;
const SWATCH_GAP = 6;
const ENTRY_GAP = 16;
const ROW_HEIGHT = 18;

/** The swatch takes the form in which the sketch uses the role: shade, line or marker. */
function drawSwatch(entry: LegendEntry, sketch: Sketch, { x, y }: ScreenPoint): DrawnPath {
  const { role } = entry;
  const shapes = sketch.shapes.filter((shape) => shape.role === role);
  const path = shapes.find((shape) => shape.type === 'path');
  const shade = entry.shade ?? (role === 'cut' || role === 'fill' ? path?.shade : undefined);
  if (shade) {
    const data = traceRectangle({ x, y: y - 6, width: SWATCH_WIDTH, height: 12 });
    return { ...getShadeStyle(role, shade), stroke: role, strokeWidth: 0.75, data };
  }
  if (!path && shapes.some((shape) => shape.type === 'marker')) {
    return { ...MARKER_STYLES[role], data: traceMarker(role, { x: x + SWATCH_WIDTH / 2, y }, 3.5) };
  }
  return { ...LINE_STYLES[role], data: traceLine(x, y, x + SWATCH_WIDTH, y) };
}

/** Flows the legend entries into rows of `width`, downwards from `origin`. */
export function drawLegend(
  sketch: Sketch,
  origin: ScreenPoint,
  width: number,
  format: DisplayFormat,
): Graphics & { height: number } {
  const graphics: Graphics = { paths: [], texts: [] };
  const measureWidth = (text: string): number => measureLine(text, ANNOTATION_TEXT.fontSize);
  const textOffset = SWATCH_WIDTH + SWATCH_GAP;
  let rowCount = 0;
  let offset = Infinity;
  for (const entry of sketch.legend ?? []) {
    const label = formatRichText(entry.label, format);
    const entryWidth = textOffset + measureWidth(label);
    if (offset + entryWidth > width) [rowCount, offset] = [rowCount + 1, 0];
    const x = origin.x + offset;
    const y = origin.y + (rowCount - 0.5) * ROW_HEIGHT;
    graphics.paths.push(drawSwatch(entry, sketch, { x, y }));
    const lines = wrapText(label, width - textOffset, measureWidth);
    lines.forEach((line, index) => {
      const centre = { x: x + textOffset + measureWidth(line) / 2, y: y + index * ROW_HEIGHT };
      graphics.texts.push(...drawLines([line], centre, ANNOTATION_TEXT));
    });
    rowCount += lines.length - 1;
    offset += entryWidth + ENTRY_GAP;
  }
  return { ...graphics, height: rowCount * ROW_HEIGHT };
}
