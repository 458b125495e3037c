import {
  isIntegerCell,
  isMarkedAngle,
  isMissingValue,
  isNumericCell,
  parseCellAngle,
} from './cellValues';
import { type HeaderCell, parseHeaderCell } from './parseHeaderCell';
import { type ColumnMap, type ColumnRole, type ColumnSummary, type Rows } from './tableLayout';

/** What a column's header says, and what its values are. */
export interface ColumnProfile {
  index: number;
  header: string;
  cell: HeaderCell | null;
  /** The values of the sample that are not missing. */
  texts: string[];
  type: 'empty' | 'text' | 'integer' | 'decimal';
}

const SAMPLE_SIZE = 200;
/** Deleted rows leave gaps in a row number, and a title can interrupt it. */
const MIN_CONSECUTIVE_SHARE = 0.8;

/** The first items, and others from the whole length of the list. */
export function sampleRows<Row>(rows: readonly Row[]): Row[] {
  const stride = Math.ceil(rows.length / SAMPLE_SIZE);
  return rows.filter((_, index) => index < SAMPLE_SIZE || index % stride === 0);
}

export function countColumns(rows: Rows): number {
  return rows.reduce((count, cells) => Math.max(count, cells.length), 0);
}

function classifyValues(texts: readonly string[], isFirst: boolean): ColumnProfile['type'] {
  if (texts.length === 0) return 'empty';
  const numbers = texts.filter(isNumericCell);
  // One name such as `BS` or `12.1` among numbered points does not change the first column's type.
  if (numbers.length * 2 < texts.length + Number(isFirst)) return 'text';
  const decimalCount = numbers.filter((text) => !isIntegerCell(text)).length;
  return decimalCount > (isFirst ? numbers.length / 4 : 0) ? 'decimal' : 'integer';
}

/** A leading N is the point's number when it has no E, or when another column is the northing. */
function isNumberFirst([first, ...otherTexts]: readonly string[]): boolean {
  if (!/^n\.?$/i.test(first)) return false;
  const meanings = otherTexts.map(parseHeaderCell).map((cell) => cell?.isExact && cell.meaning);
  return meanings.includes('northing') || !meanings.includes('easting');
}

export function profileColumns(header: readonly string[] | null, rows: Rows): ColumnProfile[] {
  return Array.from({ length: countColumns([header ?? [], ...rows]) }, (_, index) => {
    const texts = rows.map((cells) => cells[index] ?? '').filter((text) => !isMissingValue(text));
    const text = header?.[index] ?? '';
    return {
      index,
      header: text,
      cell: parseHeaderCell(index === 0 && isNumberFirst(header ?? []) ? 'No' : text),
      texts,
      type: classifyValues(texts, index === 0),
    };
  });
}

export function isNumericColumn(column: ColumnProfile | undefined): boolean {
  return column?.type === 'integer' || column?.type === 'decimal';
}

/** Whether the values count up from 0 or 1. */
export function isRowNumber({ type, texts }: ColumnProfile): boolean {
  if (type !== 'integer' || !/^[01]$/.test(texts[0])) return false;
  const values = texts.slice(0, SAMPLE_SIZE).map(Number);
  const stepCount = values.filter((value, index) => value === values[index - 1] + 1).length;
  return stepCount >= MIN_CONSECUTIVE_SHARE * (values.length - 1);
}

/** Omits each item whose columns repeat the values of an earlier item's. */
export function omitRepeats<Item>(
  items: readonly Item[],
  listColumns: (item: Item) => ColumnProfile[],
): Item[] {
  const keys = items.map((item) =>
    listColumns(item)
      .map(({ texts }) => texts.map((text) => Number(text) || text))
      .join('\n'),
  );
  return items.filter((_, index) => keys.indexOf(keys[index]) === index);
}

/** Whether the values of `columns` are within ±180 and are precise enough to be degrees. */
export function canHoldDegrees(columns: readonly ColumnProfile[]): boolean {
  const texts = columns.flatMap((column) => column.texts).filter(isNumericCell);
  return (
    texts.every((text) => isMarkedAngle(text) || parseCellAngle(text, 'longitude') !== null) &&
    texts.some((text) => isMarkedAngle(text) || /[.,]\d{4}/.test(text))
  );
}

/** `sampleRows` and each column's first filled row, so that a sparse column does not pass for an empty one. */
export function sampleTable(rows: Rows): Rows {
  const exampleRows: (readonly string[])[] = [];
  for (const cells of rows) {
    for (let index = 0; index < cells.length; index++) {
      if (!exampleRows[index] && !isMissingValue(cells[index])) exampleRows[index] = cells;
    }
  }
  return [...new Set([...sampleRows(rows), ...exampleRows.filter(Boolean)])];
}

/** A column with values and no role is an attribute, unless it is among `ignoredIndices`. */
export function summarizeColumns(
  profiles: readonly ColumnProfile[],
  columns: ColumnMap,
  ignoredIndices: readonly number[] = [],
): ColumnSummary[] {
  const rolesByIndex = new Map(
    Object.entries(columns).map(([role, index]) => [index, role as ColumnRole]),
  );
  return profiles.map(({ index, texts: [example = ''] }) => ({
    example,
    use:
      rolesByIndex.get(index) ??
      (example === '' || ignoredIndices.includes(index) ? 'unused' : 'attribute'),
  }));
}
