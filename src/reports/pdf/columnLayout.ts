import { computeSum } from '@/core/statistics';

/** The widths that a column needs, including its padding, at a font size of 1. */
export interface ColumnMetrics {
  /** With its heading and any text wrapped. */
  minWidth: number;
  /** With nothing wrapped. */
  maxWidth: number;
  /** Stays in the same part as the previous column. */
  isPaired: boolean;
}

/** The columns that are printed side by side. */
export interface TablePart {
  columnIndices: number[];
  /** In points. */
  widths: number[];
  /** The space between columns, in points. */
  gap: number;
}

/** In descending order. A table that does not fit at the last is split at the middle one. */
const FONT_SIZES = [8.5, 8, 7.25];
/** In points. More space than this between columns makes a row hard to follow. */
const MAX_GAP = 60;

function distributeWidth(
  metrics: ColumnMetrics[],
  fontSize: number,
  width: number,
): Omit<TablePart, 'columnIndices'> {
  const widths = metrics.map(({ minWidth }) => minWidth * fontSize);
  const deficits = metrics.map(({ minWidth, maxWidth }) => (maxWidth - minWidth) * fontSize);
  // Small deficits are met first, so that one long text does not make every heading wrap.
  const indices = metrics.map((_, index) => index).sort((a, b) => deficits[a] - deficits[b]);
  let freeWidth = width - computeSum(widths, (columnWidth) => columnWidth);
  indices.forEach((index, rank) => {
    const share = Math.min(deficits[index], freeWidth / (indices.length - rank));
    widths[index] += share;
    freeWidth -= share;
  });
  return { widths, gap: Math.min(freeWidth / Math.max(widths.length - 1, 1), MAX_GAP) };
}

/** Groups the columns after the first, which every group repeats, into runs of at most `capacity`. */
function groupColumns(metrics: ColumnMetrics[], capacity: number): number[][] {
  const groups = [[0]];
  let usedWidth = metrics[0].minWidth;
  for (let index = 1; index < metrics.length; index++) {
    const next = metrics[index + 1];
    const neededWidth = metrics[index].minWidth + (next?.isPaired ? next.minWidth : 0);
    const canBreak = !metrics[index].isPaired && groups[groups.length - 1].length > 1;
    if (canBreak && usedWidth + neededWidth > capacity) {
      groups.push([0]);
      usedWidth = metrics[0].minWidth;
    }
    groups[groups.length - 1].push(index);
    usedWidth += metrics[index].minWidth;
  }
  return groups;
}

/** Fits every column into `width` points: by wrapping, then smaller type, then several parts. */
export function layoutColumns(
  metrics: ColumnMetrics[],
  width: number,
): { fontSize: number; parts: TablePart[] } {
  const minWidth = computeSum(metrics, (column) => column.minWidth);
  const fontSize = FONT_SIZES.find((size) => minWidth * size <= width) ?? FONT_SIZES[1];
  let capacity = width / fontSize;
  const partCount = groupColumns(metrics, capacity).length;
  // The smallest capacity that needs no further part balances the parts.
  while (
    capacity > minWidth / partCount &&
    groupColumns(metrics, capacity - 1).length === partCount
  )
    capacity--;
  const parts = groupColumns(metrics, capacity).map((columnIndices) => ({
    columnIndices,
    ...distributeWidth(
      columnIndices.map((index) => metrics[index]),
      fontSize,
      width,
    ),
  }));
  return { fontSize, parts };
}
