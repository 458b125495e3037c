import { createDraftValue, isBlankRow, isFieldVisible, type Scope } from '@/calculators/core/draft';
import {
  type ColumnField,
  type Fields,
  isNumberField,
  type PointField,
  type TableField,
} from '@/calculators/core/fields';
import { formatLabel, getLabelId, t } from '@/core/message';
import type {
  CellValue,
  DatasetValue,
  Draft,
  DraftRow,
  PointSetValue,
  PointSnapshot,
  PointValue,
  TableValue,
} from '@/model/draft';
import { describeEntry, getEntryUnit } from '@/quantities/formatEntry';
import { formatFixed } from '@/quantities/formatNumber';
import { describeTableTitle } from '@/quantities/formatText';
import { parseEntry } from '@/quantities/parseEntry';
import { type AxisOrder, type EntryFormat, METRES_PER_UNIT, orderAxes } from '@/quantities/units';

import {
  type Block,
  createTextColumn,
  type DocumentColumn,
  type LabelledText,
  type TableBlock,
} from './reportDocument';

type InputFormat = EntryFormat & { axisOrder: AxisOrder };
type SingleField = Exclude<ColumnField, PointField>;

const LINKED_COORDINATE_DECIMALS = 4;
/** About 11 pages. All 50,000 points of a large surface would take over 1,000. */
const MAX_LISTED_POINT_COUNT = 500;

function listPointColumns(label: string, format: InputFormat): DocumentColumn[] {
  const unit = getEntryUnit('length', format);
  const labels = [...orderAxes(format.axisOrder, 'E', 'N'), t('Elevation')];
  return [createTextColumn(label), ...labels.map((axis) => ({ label: axis, unit, isText: false }))];
}

function formatSnapshot(
  { name, e, n, z }: PointSnapshot,
  format: InputFormat,
  typedElevation = '',
): string[] {
  const unitLength = METRES_PER_UNIT[format.lengthUnit];
  const coordinates = [...orderAxes(format.axisOrder, e, n), z].map((value) =>
    value === null ? typedElevation : formatFixed(value / unitLength, LINKED_COORDINATE_DECIMALS),
  );
  return [name, ...coordinates];
}

function formatPoint({ name, e, n, z, link }: PointValue, format: InputFormat): string[] {
  if (!link) return [name, ...orderAxes(format.axisOrder, e, n), z];
  // A linked point without an elevation accepts a typed one.
  return formatSnapshot(link, format, z);
}

function formatTypedValue(field: SingleField, value: CellValue): string {
  if (field.kind === 'toggle') return value ? t('Yes') : t('No');
  const text = (value as string).trim();
  if (field.kind !== 'choice') return text;
  return formatLabel(field.options.find((option) => option.value === text)?.label ?? text);
}

/** Adds the unit to a plain number, and to anything else the way in which it was read. */
function describeTypedValue(field: SingleField, value: CellValue, format: InputFormat): string {
  const text = formatTypedValue(field, value);
  if (!isNumberField(field)) return text;
  const parseResult = parseEntry(text, field.kind, format);
  if (!parseResult.ok) return text;
  const description = describeEntry(parseResult.value, field.kind, format);
  const unit = getEntryUnit(field.kind, format);
  if (description === `${Number(text)} ${unit}`.trim()) return `${text} ${unit}`.trim();
  return description === text ? text : `${text} = ${description}`;
}

function buildTableBlock(
  table: TableField,
  value: TableValue,
  parent: Scope,
  format: InputFormat,
): TableBlock {
  const rows = value.rows.filter((row) => !isBlankRow(table, row));
  const columns = Object.entries(table.columns);
  const listColumns = (column: ColumnField): DocumentColumn[] => {
    const { label } = column;
    if (column.kind === 'point') return listPointColumns(formatLabel(label), format);
    if (!isNumberField(column)) return [createTextColumn(formatLabel(label))];
    return [{ label: formatLabel(label), unit: getEntryUnit(column.kind, format), isText: false }];
  };
  const formatCells = ({ cells }: DraftRow): string[] =>
    columns.flatMap(([key, column]) => {
      const texts =
        column.kind === 'point'
          ? formatPoint(cells[key] as PointValue, format)
          : [formatTypedValue(column, cells[key])];
      const isVisible = isFieldVisible(column, { fields: table.columns, values: cells, parent });
      return isVisible ? texts : texts.map(() => '');
    });
  return {
    type: 'table',
    title: formatLabel(table.label),
    columns: [createTextColumn(t('No.')), ...columns.flatMap(([, column]) => listColumns(column))],
    rowCount: rows.length,
    formatRow: (index) => [String(index + 1), ...formatCells(rows[index])],
  };
}

/** The collapsed sections that hold a number or a changed option. The others are not printed. */
function findUsedSections({ fields, values }: Scope): Set<string> {
  const sections = new Set<string>();
  for (const [key, field] of Object.entries(fields)) {
    const value = values[key];
    if (value === undefined || !isFieldVisible(field, { fields, values })) continue;
    const isUsed =
      field.kind === 'table'
        ? (value as TableValue).rows.some((row) => !isBlankRow(field, row))
        : 'defaultText' in field ||
          JSON.stringify(value) !== JSON.stringify(createDraftValue(field));
    if (isUsed && field.section) sections.add(getLabelId(field.section));
  }
  return sections;
}

/** The visible inputs of a draft as they were typed: single values, then points, then tables. */
export function buildInputBlocks(fields: Fields, draft: Draft, axisOrder: AxisOrder): Block[] {
  const format = { ...draft.format, axisOrder };
  const scope = { fields, values: draft.values };
  const usedSections = findUsedSections(scope);
  const values: LabelledText[] = [];
  const pointRows: string[][] = [];
  const tables: TableBlock[] = [];
  for (const [key, field] of Object.entries(fields)) {
    const { label } = field;
    const value = draft.values[key];
    if (value === undefined || !isFieldVisible(field, scope)) continue;
    if (field.section && !usedSections.has(getLabelId(field.section))) continue;
    if (field.kind === 'table') {
      tables.push(buildTableBlock(field, value as TableValue, scope, format));
    } else if (field.kind === 'pointSet') {
      const { points } = value as PointSetValue;
      const rowCount = Math.min(points.length, MAX_LISTED_POINT_COUNT);
      tables.push({
        type: 'table',
        title: formatLabel(describeTableTitle(label, points.length, MAX_LISTED_POINT_COUNT)),
        columns: listPointColumns(t('Name'), format),
        rowCount,
        formatRow: (index) => formatSnapshot(points[index], format),
      });
    } else if (field.kind === 'point') {
      const point = value as PointValue;
      const texts = formatPoint(point, format);
      if (texts.join('').trim() === '') continue;
      pointRows.push([formatLabel(label), ...texts, point.link ? t('Project point') : t('Typed')]);
    } else if (field.kind === 'dataset') {
      values.push({ label: formatLabel(label), text: (value as DatasetValue).link?.name ?? '' });
    } else {
      values.push({
        label: formatLabel(label),
        text: describeTypedValue(field, value as CellValue, format),
      });
    }
  }
  const pointTable: TableBlock = {
    type: 'table',
    title: '',
    columns: [
      createTextColumn(t('Point')),
      ...listPointColumns(t('Name'), format),
      createTextColumn(t('Source')),
    ],
    rowCount: pointRows.length,
    formatRow: (index) => pointRows[index],
  };
  return [
    { type: 'values', values: values.filter(({ text }) => text !== '') },
    ...[pointTable, ...tables].filter(({ rowCount }) => rowCount > 0),
  ];
}
