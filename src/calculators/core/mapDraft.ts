import type { Draft, DraftRow, DraftValue, TableValue } from '@/model/draft';

import type { Field, Fields, TableField } from './fields';

type ValueMapper = (value: DraftValue, field: Exclude<Field, TableField>) => DraftValue;

/** Like `Array.prototype.map`, but returns `items` itself when no item changes. */
function mapPreserving<Item>(items: Item[], mapItem: (item: Item) => Item): Item[] {
  const mappedItems = items.map(mapItem);
  return mappedItems.every((item, index) => item === items[index]) ? items : mappedItems;
}

function mapTable(table: TableValue, field: TableField, mapValue: ValueMapper): TableValue {
  const rows = mapPreserving(table.rows, (row) => {
    const cells = mapValues(field.columns, row.cells, mapValue) as DraftRow['cells'];
    return cells === row.cells ? row : { ...row, cells };
  });
  return rows === table.rows ? table : { ...table, rows };
}

function mapValues(
  fields: Fields,
  values: Draft['values'],
  mapValue: ValueMapper,
): Draft['values'] {
  let mappedValues = values;
  for (const key in fields) {
    const field = fields[key];
    const value =
      field.kind === 'table'
        ? mapTable(values[key] as TableValue, field, mapValue)
        : mapValue(values[key], field);
    if (value !== values[key]) mappedValues = { ...mappedValues, [key]: value };
  }
  return mappedValues;
}

/** Maps every top-level value and table cell, visible or not. Unchanged parts keep their identity. */
export function mapDraft(fields: Fields, draft: Draft, mapValue: ValueMapper): Draft {
  const values = mapValues(fields, draft.values, mapValue);
  return values === draft.values ? draft : { ...draft, values };
}
