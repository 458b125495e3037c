import { computeSinCos } from '@/core/angles';
import type { GeometryText } from '@/model/geometry';
import { formatRichText } from '@/quantities/formatQuantity';

import type { DrawnText } from './drawing';
import type { DrawingContext } from './drawShapes';
import { CAP_HEIGHT_EM, drawLines, measureLines } from './text';
import { projectPoint } from './viewport';

/** In drawing units. Smaller text is illegible, and larger text covers the drawing. */
const FONT_SIZE_RANGE = { min: 6, max: 120 };
const ALIGN_FRACTIONS = { left: 0.5, centre: 0, right: -0.5 };

/** Text at its true height and rotation. Labels that are placed afterwards avoid it. */
export function drawScaledText(
  item: GeometryText,
  color: DrawnText['color'],
  { viewport, grid, format }: DrawingContext,
): DrawnText[] {
  const capHeight = (item.height ?? 0) * viewport.scaleX;
  const fontSize = capHeight / CAP_HEIGHT_EM;
  if (fontSize < FONT_SIZE_RANGE.min || fontSize > FONT_SIZE_RANGE.max) return [];
  const lines = formatRichText(item.text, format).split('\n');
  const size = measureLines(lines, fontSize);
  const inkHeight = size.height * (1 - 1 / lines.length) + capHeight;
  const along = size.width * ALIGN_FRACTIONS[item.align ?? 'left'];
  const down =
    inkHeight * { baseline: -0.5, middle: 0, top: 0.5 }[item.verticalAlign ?? 'baseline'];
  const rotation = 0 - (item.rotation ?? 0) - (viewport.orientation?.bearing ?? 0);
  const { sin, cos } = computeSinCos(rotation);
  const { x, y } = projectPoint(viewport, item);
  const centre = { x: x + along * cos - down * sin, y: y + along * sin + down * cos };
  grid.reserveBox({ ...size, centre, rotation });
  return drawLines(lines, centre, { fontSize, color }, rotation);
}
