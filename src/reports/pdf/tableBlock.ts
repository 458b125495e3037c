import { type Job, scaleProgress } from '@/core/job';
import { t } from '@/core/message';

import type { DocumentColumn, TableBlock } from '../document/reportDocument';
import { type Alignment, type TextStyle } from '../drawing/drawing';
import { type ColumnMetrics, layoutColumns } from './columnLayout';
import type { TextRun } from './documentPage';
import { BLOCK_GAP, DOCUMENT_TEXT, getLineHeight, type PageFlow } from './pageFlow';

interface PlacedColumn extends DocumentColumn {
  cellIndex: number;
  /** The edge that the text is aligned to. */
  x: number;
  alignment: Alignment;
  textWidth: number;
  /** False when every cell fits. */
  canWrap: boolean;
}

/** In ems. */
const CELL_PADDING = 0.55;
const WRAPPED_TEXT_WIDTH = 10;
const MAX_NUMBER_WIDTH = 16;
/** In points. */
const ROW_PADDING = 1.6;
const WIDTH_TOLERANCE = 0.01;
/** A row of more lines than this can be split between pages. */
const MAX_UNBROKEN_LINE_COUNT = 12;
/** A table starts where this many rows fit, so a short one is never split. */
const MIN_ROWS_UNDER_HEADER = 8;
const ROWS_PER_STEP = 25;
/** The fraction of the job that formats and measures the cells. */
const FORMATTING_SHARE = 0.3;

function measureColumn(
  flow: PageFlow,
  column: DocumentColumn,
  contentWidth: number,
): ColumnMetrics {
  const measureHeading = (text: string): number =>
    flow.measureText(text, { ...DOCUMENT_TEXT.strong, fontSize: 1 });
  const minWidth = Math.max(
    Math.min(contentWidth, column.isText ? WRAPPED_TEXT_WIDTH : MAX_NUMBER_WIDTH),
    ...[...column.label.split(' '), column.unit].map(measureHeading),
  );
  const maxWidth = Math.max(minWidth, contentWidth, measureHeading(column.label));
  return {
    minWidth: minWidth + 2 * CELL_PADDING,
    maxWidth: maxWidth + 2 * CELL_PADDING,
    isPaired: column.isPaired ?? false,
  };
}

function writeHeader(
  flow: PageFlow,
  title: string,
  columns: PlacedColumn[],
  style: TextStyle,
  rowCount: number,
): void {
  const labelStyle = { ...style, isBold: true };
  const unitStyle: TextStyle = { ...style, color: 'mutedText' };
  const lineHeight = getLineHeight(style);
  const labels = columns.map(({ label, textWidth }) => flow.wrapText(label, labelStyle, textWidth));
  const labelHeight = Math.max(...labels.map((lines) => lines.length)) * lineHeight;
  const height = labelHeight + (columns.some(({ unit }) => unit) ? lineHeight : 0) + ROW_PADDING;
  const titleHeight = title ? getLineHeight(DOCUMENT_TEXT.subheading) + 4 : 0;
  const rowsHeight = Math.min(rowCount, MIN_ROWS_UNDER_HEADER) * (lineHeight + 2 * ROW_PADDING);
  flow.reserveHeight(titleHeight + height + rowsHeight);
  if (title) flow.drawLines([title], DOCUMENT_TEXT.subheading, flow.left, flow.y);
  const unitTop = flow.y + titleHeight + labelHeight;
  columns.forEach(({ unit, x, alignment }, index) => {
    flow.drawLines(
      labels[index],
      labelStyle,
      x,
      unitTop - labels[index].length * lineHeight,
      alignment,
    );
    flow.drawLines([unit], unitStyle, x, unitTop, alignment);
  });
  flow.y += titleHeight + height;
  flow.drawRule(flow.y, 'text');
}

/** The cells and rules of a page are drawn together, which keeps its content stream short. */
function* writeRows(
  flow: PageFlow,
  title: string,
  columns: PlacedColumn[],
  style: TextStyle,
  rows: string[][],
): Job<void> {
  const lineHeight = getLineHeight(style);
  let runs: TextRun[] = [];
  let ruleYs: number[] = [];
  const flushPage = (): void => {
    flow.page.drawText(style, runs);
    flow.page.drawRules({ stroke: 'grid', strokeWidth: 0.5 }, flow.left, flow.width, ruleYs);
    [runs, ruleYs] = [[], []];
  };
  const reserveLines = (lineCount: number): void => {
    if (lineCount * lineHeight <= flow.freeHeight) return;
    flushPage();
    // 50,000 rows would otherwise be held as text until the last page.
    flow.page.flushContent();
    flow.addPage();
    writeHeader(flow, title && t('{title}, continued', { title }), columns, style, 0);
  };

  writeHeader(flow, title, columns, style, rows.length);
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
    if (rowIndex % ROWS_PER_STEP === 0) yield rowIndex / rows.length;
    const cells = columns.map(({ cellIndex, textWidth, canWrap }) => {
      const text = rows[rowIndex][cellIndex];
      return canWrap || text.includes('\n') ? flow.wrapText(text, style, textWidth) : [text];
    });
    const lineCount = Math.max(...cells.map((lines) => lines.length));
    reserveLines(Math.min(lineCount, MAX_UNBROKEN_LINE_COUNT));
    for (let lineIndex = 0; lineIndex < lineCount; lineIndex++) {
      if (lineIndex >= MAX_UNBROKEN_LINE_COUNT) reserveLines(1);
      const y = flow.y + ROW_PADDING + style.fontSize;
      columns.forEach(({ x, alignment }, index) =>
        runs.push({ text: cells[index][lineIndex] ?? '', x, y, alignment }),
      );
      flow.y += lineHeight;
    }
    flow.y += 2 * ROW_PADDING;
    ruleYs.push(flow.y);
  }
  flushPage();
  flow.y += BLOCK_GAP;
}

/** Writes a table with its header on every page. Columns that hold no value are omitted. */
export function* writeTable(flow: PageFlow, table: TableBlock): Job<void> {
  const unitStyle = { ...DOCUMENT_TEXT.body, fontSize: 1 };
  const contentWidths = table.columns.map(() => 0);
  const rows: string[][] = [];
  for (let rowIndex = 0; rowIndex < table.rowCount; rowIndex++) {
    if (rowIndex % ROWS_PER_STEP === 0) yield (FORMATTING_SHARE * rowIndex) / table.rowCount;
    rows.push(table.formatRow(rowIndex));
    rows[rowIndex].forEach((text, index) => {
      contentWidths[index] = Math.max(contentWidths[index], flow.measureText(text, unitStyle));
    });
  }
  const cellIndices = contentWidths.flatMap((width, index) =>
    width > 0 || index === 0 ? [index] : [],
  );
  const metrics = cellIndices.map((index) =>
    measureColumn(flow, table.columns[index], contentWidths[index]),
  );
  const { fontSize, parts } = layoutColumns(metrics, flow.width);
  const padding = CELL_PADDING * fontSize;
  const getProgress = (partIndex: number): number =>
    FORMATTING_SHARE + ((1 - FORMATTING_SHARE) * partIndex) / parts.length;

  for (const [partIndex, { columnIndices, widths, gap }] of parts.entries()) {
    let right = flow.left - gap;
    const columns = widths.map((width, index): PlacedColumn => {
      const cellIndex = cellIndices[columnIndices[index]];
      const column = table.columns[cellIndex];
      right += gap + width;
      const textWidth = width - 2 * padding + WIDTH_TOLERANCE;
      return {
        ...column,
        cellIndex,
        x: column.isText ? right - width + padding : right - padding,
        alignment: column.isText ? 'left' : 'right',
        textWidth,
        canWrap: contentWidths[cellIndex] * fontSize > textWidth,
      };
    });
    const title =
      parts.length > 1
        ? t('{title} (part {partNumber} of {partCount})', {
            title: table.title,
            partNumber: partIndex + 1,
            partCount: parts.length,
          })
        : table.title;
    const job = writeRows(flow, title.trim(), columns, { ...DOCUMENT_TEXT.body, fontSize }, rows);
    yield* scaleProgress(job, getProgress(partIndex), getProgress(partIndex + 1));
  }
}
