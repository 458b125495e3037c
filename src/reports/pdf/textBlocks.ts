import { formatLabel, type Label, msg } from '@/core/message';

import type { LabelledText, StatusBlock } from '../document/reportDocument';
import type { ColorName } from '../drawing/drawing';
import { traceRectangle } from '../drawing/pathData';
import { BLOCK_GAP, DOCUMENT_TEXT, getLineHeight, type PageFlow } from './pageFlow';

const COLUMN_GAP = 22;
const ROW_PADDING = 2;
const STAMP = { minWidth: 68, height: 15, textInset: 19 };

/** The word and the symbol carry the status, so that it survives a monochrome printer. */
const STAMPS: Record<StatusBlock['status'], { word: Label; color: ColorName; symbol: string }> = {
  pass: { word: msg('PASS'), color: 'text', symbol: 'M6 7.8L8.6 10.4L13.5 4.6' },
  fail: { word: msg('FAIL'), color: 'error', symbol: 'M7 4.5L13 10.5M13 4.5L7 10.5' },
  warning: { word: msg('WARNING'), color: 'text', symbol: 'M10 3.8L10 8.2M10 11L10 11.1' },
};

export function writeParagraph(flow: PageFlow, title: string | undefined, text: string): void {
  if (title) {
    flow.reserveHeight(3 * getLineHeight(DOCUMENT_TEXT.body));
    flow.writeText(title, DOCUMENT_TEXT.strong);
  }
  flow.writeText(text, DOCUMENT_TEXT.body);
  flow.y += BLOCK_GAP;
}

export function writeHeadline(flow: PageFlow, values: LabelledText[]): void {
  const columnWidth = flow.width / values.length;
  flow.reserveHeight(3 * getLineHeight(DOCUMENT_TEXT.answer));
  const bottoms = values.map(({ label, text }, index) => {
    let y = flow.y;
    for (const [content, style] of [
      [label, DOCUMENT_TEXT.muted],
      [text, DOCUMENT_TEXT.answer],
    ] as const) {
      const lines = flow.wrapText(content, style, columnWidth - BLOCK_GAP);
      y += flow.drawLines(lines, style, flow.left + index * columnWidth, y);
    }
    return y;
  });
  flow.y = Math.max(flow.y, ...bottoms) + BLOCK_GAP / 2;
}

export function writeStatus(flow: PageFlow, { status, label, text }: StatusBlock): void {
  const { word, color, symbol } = STAMPS[status];
  const isFilled = status !== 'pass';
  const contentColor = isFilled ? 'background' : color;
  flow.reserveHeight(STAMP.height + ROW_PADDING);
  const origin = { x: flow.left, y: flow.y };
  const stampText = formatLabel(word);
  const width = Math.max(
    STAMP.minWidth,
    STAMP.textInset + flow.measureText(stampText, DOCUMENT_TEXT.strong) + 6,
  );
  const data = traceRectangle({ ...origin, width, height: STAMP.height });
  flow.page.drawPath({ data, stroke: color, strokeWidth: 0.9, fill: isFilled ? color : undefined });
  flow.page.drawPath({ data: symbol, stroke: contentColor, strokeWidth: 1.5 }, origin);
  flow.y += 1.6;
  flow.drawLines(
    [stampText],
    { ...DOCUMENT_TEXT.strong, color: contentColor },
    origin.x + STAMP.textInset,
    flow.y,
  );
  flow.writeText(label ? `${label}: ${text}` : text, DOCUMENT_TEXT.strong, width + BLOCK_GAP);
  flow.y += 6;
}

/** Two ruled columns, read across. A value too long for its column takes the whole row. */
export function writeValues(flow: PageFlow, values: LabelledText[]): void {
  const { muted, strong } = DOCUMENT_TEXT;
  const columnWidth = (flow.width - COLUMN_GAP) / 2;
  const rowHeight = getLineHeight(strong) + 2 * ROW_PADDING;
  let isSecondColumnFree = false;
  for (const { label, text } of values) {
    const labelWidth = flow.measureText(label, muted) + BLOCK_GAP;
    const isWide = labelWidth + flow.measureText(text, strong) > columnWidth;
    const width = isWide ? flow.width : columnWidth;
    const lines = isWide ? flow.wrapText(text, strong, width - labelWidth) : [text];
    const height = rowHeight + (lines.length - 1) * getLineHeight(strong);
    const isSecondColumn: boolean = isSecondColumnFree && !isWide;
    if (isSecondColumn) flow.y -= rowHeight;
    else flow.reserveHeight(height);
    const x = flow.left + (isSecondColumn ? columnWidth + COLUMN_GAP : 0);
    flow.drawLines([label], muted, x, flow.y + ROW_PADDING);
    flow.drawLines(lines, strong, x + width, flow.y + ROW_PADDING, 'right');
    flow.y += height;
    flow.drawRule(flow.y, 'grid', x, width);
    isSecondColumnFree = !isWide && !isSecondColumn;
  }
  if (values.length > 0) flow.y += BLOCK_GAP;
}
