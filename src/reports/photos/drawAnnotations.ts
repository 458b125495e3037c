import { clampValue } from '@/core/numbers';
import { type ScreenPoint, type Size } from '@/domain/labels/screenPlane';
import { type Annotation, type Photo } from '@/model/photo';
import { formatQuantity } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';

import {
  type Drawing,
  type DrawnPath,
  type Graphics,
  mergeGraphics,
  type TextStyle,
} from '../drawing/drawing';
import { formatCoordinates, traceCircle, traceLine, traceRectangle } from '../drawing/pathData';
import { drawLines, measureLine, measureLines, wrapText } from '../drawing/text';

/** The longer side of a picture, in drawing units. */
const PICTURE_SIZE = 400;
const LABEL_STYLE: TextStyle = { fontSize: 13, color: 'text', isBold: true };
const LABEL_PADDING = 3;
const STROKE_WIDTH = 2.5;
const HEAD_LENGTH = 12;
/** Radians between the shaft and each side of an arrowhead. */
const HEAD_ANGLE = 0.45;

function traceArrowhead(from: ScreenPoint, tip: ScreenPoint): string {
  const direction = Math.atan2(from.y - tip.y, from.x - tip.x);
  return [direction - HEAD_ANGLE, direction + HEAD_ANGLE]
    .map((angle) =>
      traceLine(
        tip.x,
        tip.y,
        tip.x + HEAD_LENGTH * Math.cos(angle),
        tip.y + HEAD_LENGTH * Math.sin(angle),
      ),
    )
    .join('');
}

function traceAnnotation({ kind, vertices }: Annotation): string {
  if (kind === 'text') return '';
  const [start, end] = vertices;
  if (!end) return traceCircle(start, STROKE_WIDTH * 2);
  const shaft = `M${vertices.map(({ x, y }) => formatCoordinates(x, y)).join('L')}`;
  if (kind === 'line') return shaft;
  return shaft + traceArrowhead(start, end) + (kind === 'tie' ? traceArrowhead(end, start) : '');
}

export function formatAnnotation({ distance, text }: Annotation, format: DisplayFormat): string[] {
  const distanceText =
    distance === null ? '' : formatQuantity({ kind: 'length', value: distance }, format);
  return [distanceText, text].filter(Boolean);
}

/** The label is centred on its annotation, and moved as far as it takes to stay inside the picture. */
function drawAnnotationLabel(
  annotation: Annotation,
  size: Size,
  format: DisplayFormat,
): Partial<Graphics> {
  const { fontSize } = LABEL_STYLE;
  const lines = formatAnnotation(annotation, format).flatMap((text) =>
    wrapText(text, PICTURE_SIZE / 3, (line) => measureLine(line, fontSize)),
  );
  if (lines.length === 0) return {};
  const textSize = measureLines(lines, fontSize);
  const [width, height] = [textSize.width, textSize.height].map((side) => side + 2 * LABEL_PADDING);
  const [start, end = start] = annotation.vertices;
  const x = clampValue((start.x + end.x - width) / 2, 0, size.width - width);
  const y = clampValue((start.y + end.y - height) / 2, 0, size.height - height);
  return {
    paths: [{ data: traceRectangle({ x, y, width, height }), fill: 'background' }],
    texts: drawLines(lines, { x: x + width / 2, y: y + height / 2 }, LABEL_STYLE),
  };
}

/** The same drawing for the screen, PDF and SVG. Paint it with `PRINT_PALETTE`. */
export function drawAnnotations(
  { aspectRatio, annotations }: Pick<Photo, 'aspectRatio' | 'annotations'>,
  format: DisplayFormat,
): Drawing {
  const width = PICTURE_SIZE * Math.min(1, aspectRatio);
  const size = { width, height: width / aspectRatio };
  const scaledAnnotations = annotations.map((annotation) => ({
    ...annotation,
    vertices: annotation.vertices.map(({ x, y }) => ({ x: x * size.width, y: y * size.height })),
  }));
  const data = scaledAnnotations.map(traceAnnotation).join('');
  // The white outline keeps a line visible on any photo.
  const paths: DrawnPath[] = [
    { data, stroke: 'background', strokeWidth: STROKE_WIDTH * 2 },
    { data, stroke: 'red', strokeWidth: STROKE_WIDTH },
  ];
  const labels = scaledAnnotations.map((annotation) =>
    drawAnnotationLabel(annotation, size, format),
  );
  return { x: 0, y: 0, ...size, ...mergeGraphics({ paths }, ...labels) };
}
