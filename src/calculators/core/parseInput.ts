import { type Label, msg } from '@/core/message';
import type { FieldPath, InputError } from '@/core/outcome';
import type { Dataset } from '@/model/dataset';
import {
  type DatasetValue,
  type Draft,
  type DraftValue,
  listSetMembers,
  type PointSetValue,
  type PointValue,
  type TableValue,
} from '@/model/draft';
import { parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { isBlankRow, isFieldVisible, type Scope } from './draft';
import type {
  DatasetField,
  Field,
  Fields,
  InputPoint,
  NumberField,
  PartialInputOf,
  PointField,
  TableField,
} from './fields';

interface ParseState {
  format: EntryFormat;
  datasets: ReadonlyMap<string, Dataset>;
  errors: InputError[];
}

function parseNumberValue(
  text: string,
  field: Pick<NumberField, 'kind' | 'sign'> & { isOptional?: boolean },
  path: FieldPath,
  state: ParseState,
): number | null {
  const parseResult = parseEntry(text, field.kind, state.format, field.sign);
  if (parseResult.ok) return parseResult.value;
  if (parseResult.code !== 'blank' || !field.isOptional) {
    state.errors.push({ code: parseResult.code, path, message: parseResult.message });
  }
  return null;
}

function parsePoint(
  value: PointValue,
  field: PointField,
  path: FieldPath,
  state: ParseState,
): InputPoint | null {
  const parseCoordinate = (key: 'e' | 'n' | 'z', isOptional: boolean): number | null =>
    parseNumberValue(value[key], { kind: 'length', isOptional }, [...path, key], state);
  const parseElevation = (): number | null =>
    field.elevation ? parseCoordinate('z', field.elevation === 'optional') : null;
  if (value.link) {
    const isElevationLinked = value.link.z !== null && !value.hasOwnElevation;
    return isElevationLinked
      ? value.link
      : { ...value.link, z: parseElevation(), isDesign: undefined };
  }
  const name = value.name.trim();
  const hasCoordinates = (value.e + value.n + value.z).trim() !== '';
  if (!hasCoordinates && name === '' && field.isOptional) return null;
  if (!hasCoordinates && name !== '') {
    const message = msg('{name} has no coordinates. Check the name, or enter E and N.', { name });
    state.errors.push({ code: 'blank', path, message });
    return null;
  }
  const e = parseCoordinate('e', false);
  const n = parseCoordinate('n', false);
  const z = parseElevation();
  if (e === null || n === null) return null;
  return { name, code: null, e, n, z, pointId: null, sigma: null };
}

function parseDataset(
  { link }: DatasetValue,
  field: DatasetField,
  path: FieldPath,
  state: ParseState,
): Dataset | null {
  const dataset = (link && state.datasets.get(link.datasetId)) ?? null;
  if (link && !dataset) {
    const message = msg('{name} is no longer in the project. Choose another.', { name: link.name });
    state.errors.push({ code: 'missingDataset', path, message });
  } else if (!link && !field.isOptional) {
    state.errors.push({
      code: 'blank',
      path,
      message: msg(
        'Choose the {datasetKind, select, alignment {alignment} surface {surface} other {linework}}',
        { datasetKind: field.datasetKind },
      ),
    });
  }
  return dataset;
}

function parseTable(
  { rows }: TableValue,
  table: TableField,
  path: FieldPath,
  parent: Scope,
  state: ParseState,
): unknown[] {
  const parsedRows: unknown[] = [];
  rows.forEach((row, index) => {
    if (isBlankRow(table, row)) return;
    const scope = { fields: table.columns, values: row.cells, parent };
    const parsedRow = parseScope(scope, [...path, index], state);
    parsedRow.rowId = row.rowId;
    if (row.excerpt?.status === 'assumed') parsedRow.isAssumed = true;
    parsedRows.push(parsedRow);
  });
  if (parsedRows.length < table.minRows) {
    const message = msg('Enter at least {count} {rows}', {
      count: table.minRows,
      rows: table.getRowNoun(table.minRows),
    });
    state.errors.push({ code: 'tooFewRows', path, message });
  } else if (parsedRows.length > table.maxRows) {
    state.errors.push({ code: 'tooManyRows', path, message: describeRowLimit(table) });
  }
  return parsedRows;
}

export function describeRowLimit(table: TableField): Label {
  return msg('This table holds at most {count} {rows}', {
    count: table.maxRows,
    rows: table.getRowNoun(table.maxRows),
  });
}

function parseValue(
  value: DraftValue,
  field: Field,
  path: FieldPath,
  scope: Scope,
  state: ParseState,
): unknown {
  switch (field.kind) {
    case 'text':
      return (value as string).trim();
    case 'choice':
    case 'toggle':
      return value;
    case 'point':
      return parsePoint(value as PointValue, field, path, state);
    case 'pointSet': {
      const points = listSetMembers(value as PointSetValue);
      if (points.length < field.minCount) {
        const message = msg('Choose at least {count, plural, one {# point} other {# points}}', {
          count: field.minCount,
        });
        state.errors.push({ code: 'tooFewPoints', path, message });
      }
      return points;
    }
    case 'dataset':
      return parseDataset(value as DatasetValue, field, path, state);
    case 'table':
      return parseTable(value as TableValue, field, path, scope, state);
    default:
      return parseNumberValue(value as string, field, path, state);
  }
}

function parseScope(scope: Scope, path: FieldPath, state: ParseState): Record<string, unknown> {
  const input: Record<string, unknown> = {};
  for (const key in scope.fields) {
    const field = scope.fields[key];
    input[key] = isFieldVisible(field, scope)
      ? parseValue(scope.values[key], field, [...path, key], scope, state)
      : null;
  }
  return input;
}

/** Reads a draft. `input` is complete when `errors` is empty. Error paths index the draft's rows. */
export function parseInput<Schema extends Fields>(
  fields: Schema,
  draft: Draft,
  datasets: ReadonlyMap<string, Dataset> = new Map(),
): { input: PartialInputOf<Schema>; errors: InputError[] } {
  const state: ParseState = { format: draft.format, datasets, errors: [] };
  const input = parseScope({ fields, values: draft.values }, [], state);
  return { input: input as PartialInputOf<Schema>, errors: state.errors };
}
