import type { DatasetSummary } from '@/model/dataset';
import {
  type CellValue,
  type DatasetValue,
  type Draft,
  type DraftRow,
  type DraftValue,
  listSetMembers,
  type PointSnapshot,
  type PointValue,
} from '@/model/draft';
import type { SpatialPoint } from '@/model/geometry';
import { createId } from '@/model/id';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

import type { CalculatorDefinition, DraftTexts, PointTexts, RowTexts } from './definition';
import {
  type ColumnField,
  type Field,
  type Fields,
  type ProseSegment,
  type TableField,
} from './fields';

export const BLANK_POINT: PointValue = { type: 'point', name: '', e: '', n: '', z: '', link: null };

function createCell(field: ColumnField, text?: RowTexts[string]): CellValue {
  if (field.kind === 'point') return { ...BLANK_POINT, ...(text as PointTexts | undefined) };
  if (text !== undefined) return text as string | boolean;
  if (field.kind === 'choice') return field.options[0].value;
  return field.kind === 'toggle' ? (field.defaultValue ?? false) : (field.defaultText ?? '');
}

export function createRow(table: TableField, texts: RowTexts = {}): DraftRow {
  const cells: DraftRow['cells'] = {};
  for (const key in table.columns) cells[key] = createCell(table.columns[key], texts[key]);
  return { rowId: createId(), cells };
}

export function createDraftValue(field: Field, text?: DraftTexts[string]): DraftValue {
  switch (field.kind) {
    case 'pointSet':
      return { type: 'pointSet', points: [] };
    case 'dataset':
      return { type: 'dataset', link: null };
    case 'table': {
      const rowTexts = (text as RowTexts[] | undefined) ?? Array(field.minRows || 1).fill({});
      return { type: 'table', rows: rowTexts.map((texts) => createRow(field, texts)) };
    }
    default:
      return createCell(field, text as RowTexts[string] | undefined);
  }
}

export function createDraft(fields: Fields, format: EntryFormat, texts: DraftTexts = {}): Draft {
  const values: Draft['values'] = {};
  for (const key in fields) values[key] = createDraftValue(fields[key], texts[key]);
  return { format, distanceBasis: null, values };
}

/** An input migration that gives the fields that a draft lacks their `texts`, or their defaults. */
export function addMissingValues(fields: Fields, draft: Draft, texts?: DraftTexts): Draft {
  return {
    ...draft,
    values: { ...createDraft(fields, draft.format, texts).values, ...draft.values },
  };
}

export function createExampleDraft({ fields, example }: CalculatorDefinition): Draft {
  return createDraft(
    fields,
    { angleFormat: 'dms', lengthUnit: 'm', decimalSeparator: '.' },
    example.texts,
  );
}

export function createTypedPoint(
  point: SpatialPoint & { name: string },
  format: EntryFormat,
  decimals = 4,
): PointValue {
  const formatCoordinate = (metres: number | null): string =>
    metres === null ? '' : formatTrimmed(metres / METRES_PER_UNIT[format.lengthUnit], decimals);
  const [e, n, z] = [point.e, point.n, point.z].map(formatCoordinate);
  return { type: 'point', name: point.name, e, n, z, link: null };
}

export function createLinkedPoint(link: PointSnapshot, format: EntryFormat): PointValue {
  return { ...createTypedPoint(link, format, 3), link };
}

export function createLinkedDataset({ id, name, revision }: DatasetSummary): DatasetValue {
  return { type: 'dataset', link: { datasetId: id, name, revision } };
}

/** Choices, toggles and name prefixes do not count as typed. */
function isBlankValue(field: Field, value: DraftValue): boolean {
  if (typeof value !== 'object') {
    if (field.kind === 'choice' || typeof value === 'boolean') return true;
    if (field.kind === 'text' && field.isNamePrefix) return true;
    return value.trim() === '' || ('defaultText' in field && value === field.defaultText);
  }
  switch (value.type) {
    case 'point':
      return (value.name + value.e + value.n + value.z).trim() === '';
    case 'pointSet':
      return listSetMembers(value).length === 0;
    case 'dataset':
      return value.link === null;
    case 'table':
      return value.rows.every((row) => isBlankRow(field as TableField, row));
  }
}

export function isDefaultValue(field: Field, value: DraftValue): boolean {
  const isSwitch = field.kind === 'choice' || field.kind === 'toggle';
  return isSwitch ? value === createDraftValue(field) : isBlankValue(field, value);
}

function areValuesBlank(fields: Fields, values: Draft['values']): boolean {
  for (const key in fields) if (!isBlankValue(fields[key], values[key])) return false;
  return true;
}

export function isBlankRow(table: TableField, row: DraftRow): boolean {
  return !row.excerpt && areValuesBlank(table.columns, row.cells);
}

export function isBlankDraft(fields: Fields, draft: Draft): boolean {
  return areValuesBlank(fields, draft.values);
}

/** Fields with their values. A table row's scope has the draft's scope as its parent. */
export interface Scope {
  fields: Fields;
  values: Readonly<Record<string, DraftValue>>;
  parent?: Scope;
}

export function isFieldVisible(field: Field, scope: Scope): boolean {
  for (const key in field.visibleWhen) {
    const owner = key in scope.fields ? scope : scope.parent;
    if (!owner || !(key in owner.fields)) throw new Error(`visibleWhen names unknown field ${key}`);
    const isMatched = field.visibleWhen[key].includes(owner.values[key] as string | boolean);
    if (!isMatched || !isFieldVisible(owner.fields[key], owner)) return false;
  }
  return true;
}

/** The columns that top-level fields do not hide. A row can still hide some of its own. */
export function listVisibleColumns(table: TableField, scope: Scope): [string, ColumnField][] {
  return Object.entries(table.columns).filter(([, column]) => {
    const conditions = Object.entries(column.visibleWhen ?? {}).filter(
      ([key]) => !(key in table.columns),
    );
    return isFieldVisible({ ...column, visibleWhen: Object.fromEntries(conditions) }, scope);
  });
}

/** Whether `field` is an angle or a bearing, or a table with such a column visible in `scope`. */
export function hasAngleInput(field: Field, scope: Scope): boolean {
  return field.kind === 'table'
    ? listVisibleColumns(field, scope).some(([, column]) => hasAngleInput(column, scope))
    : field.kind === 'bearing' || field.kind === 'angle';
}

/** An unread or assumed row keeps its words. */
export function createProseRows(table: TableField, segments: readonly ProseSegment[]): DraftRow[] {
  return segments.flatMap(({ cells, status, text }) => {
    if (!cells) return [];
    const row = createRow(table, cells);
    if (status !== 'assumed' && status !== 'unread') return row;
    return { ...row, excerpt: { status, text: text.replace(/\s+/g, ' ').trim() } };
  });
}
