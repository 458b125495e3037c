import type { Rectangle } from '@/domain/labels/screenPlane';

import { type Graphics, mergeGraphics, type PathStyle, type TextStyle } from '../drawing/drawing';
import { measureLine, wrapText } from '../drawing/text';

/** Graphics that start at a given top left corner, and the height that they take. */
export interface PanelBlock extends Graphics {
  height: number;
}

export type PanelColumn = Omit<Rectangle, 'height'>;

export const PANEL_TEXT = {
  title: { fontSize: 21, color: 'text', isBold: true },
  firm: { fontSize: 18, color: 'result', isBold: true },
  value: { fontSize: 14, color: 'text', isBold: true },
  body: { fontSize: 12, color: 'text' },
  label: { fontSize: 10, color: 'mutedText' },
} satisfies Record<string, TextStyle>;
export const PANEL_PADDING = 12;
export const PANEL_RULE: PathStyle = { stroke: 'text', strokeWidth: 0.9 };
export const PANEL_HEADING_HEIGHT = 24;
const LINE_HEIGHT_EM = 1.25;

/** Left-aligned text, wrapped to `column`. */
export function drawParagraph(
  text: string,
  style: TextStyle,
  { x, y, width }: PanelColumn,
): PanelBlock {
  const { fontSize } = style;
  const lines = wrapText(text, width, (line) => measureLine(line, fontSize));
  return {
    paths: [],
    texts: lines.map((line, index) => ({
      ...style,
      text: line,
      x,
      y: y + (1 + index * LINE_HEIGHT_EM) * fontSize,
      rotation: 0,
      alignment: 'left',
    })),
    height: lines.length * fontSize * LINE_HEIGHT_EM,
  };
}

/** Draws each item under the last, `gap` apart. */
export function stackBlocks<Item>(
  items: readonly Item[],
  column: PanelColumn,
  gap: number,
  drawItem: (item: Item, column: PanelColumn, index: number) => PanelBlock,
): PanelBlock {
  let { y } = column;
  const blocks = items.map((item, index) => {
    const block = drawItem(item, { ...column, y }, index);
    y += block.height + gap;
    return block;
  });
  return { ...mergeGraphics(...blocks), height: y - column.y };
}
