import type { ReactElement } from 'react';

import { includeIf } from '@/core/lists';
import { formatLabel, type Message, msg, t } from '@/core/message';
import { getCell, parseCellNumber } from '@/formats/table/cellValues';
import { countColumns } from '@/formats/table/profileColumns';
import {
  type ColumnChoice,
  type CoordinateOrder,
  type TableAmbiguities,
  type TableOptions,
} from '@/formats/table/tableLayout';
import { type AxisOrder, orderAxes } from '@/quantities/units';
import { DataTable } from '@/ui/DataTable';

import { getColumnName } from './columnLabels';
import { type Option, Question } from './Question';

interface TableQuestionsProps {
  table: TableAmbiguities;
  answers: TableOptions;
  onChange: (change: TableOptions) => void;
}

interface OrderProps {
  /** The answer for an earlier table, which is marked but not selected. */
  lastOrder?: AxisOrder | null;
  /** Further lines that say where a row with these cells lands. */
  describeLocation?: (eastingText: string, northingText: string) => string[];
}

const MAX_SHOWN_COLUMN_COUNT = 12;
const MAX_SHOWN_CELL_LENGTH = 30;

const CHOICE_TITLES: Record<ColumnChoice['subject'], Message> = {
  position: msg('Which columns are the coordinates?'),
  height: msg('Which column is the elevation?'),
  name: msg('Which column is the name?'),
  code: msg('Which column is the code?'),
};
const ORDER_LABELS: Record<CoordinateOrder, Message> = {
  en: msg('Easting first'),
  ne: msg('Northing first'),
  latLon: msg('Latitude first'),
  lonLat: msg('Longitude first'),
};

function SampleRows({ table }: Pick<TableQuestionsProps, 'table'>): ReactElement {
  const length = Math.min(countColumns(table.sampleRows), MAX_SHOWN_COLUMN_COUNT);
  const columns = Array.from({ length }, (_, index) => ({
    label: getColumnName(table, index),
    isText: true,
    formatCell: (cells: readonly string[]) => getCell(cells, index).slice(0, MAX_SHOWN_CELL_LENGTH),
  }));
  return <DataTable label={t('First rows')} columns={columns} items={[...table.sampleRows]} />;
}

function listChoiceOptions(
  choice: ColumnChoice,
  { table, answers, onChange }: TableQuestionsProps,
): Option[] {
  if (choice.subject === 'position') {
    return choice.candidates.map((positionIndices) => {
      const [first, second] = positionIndices.map((index) => getColumnName(table, index));
      return {
        label: t('{first} and {second}', { first, second }),
        detail: positionIndices.map((index) => getCell(table.sampleRows[0], index)).join(' · '),
        isSelected: answers.positionIndices?.[0] === positionIndices[0],
        onSelect: () => onChange({ positionIndices, assignments: undefined }),
      };
    });
  }
  const listValues = (index: number): string =>
    table.sampleRows
      .map((cells) => getCell(cells, index).slice(0, MAX_SHOWN_CELL_LENGTH))
      .filter(Boolean)
      .join(' · ');
  return [...choice.candidates, null].map((index) => ({
    label: index === null ? t('None of these') : getColumnName(table, index),
    detail: index === null ? undefined : listValues(index),
    isSelected: answers.assignments?.[choice.subject] === index,
    onSelect: () => onChange({ assignments: { ...answers.assignments, [choice.subject]: index } }),
  }));
}

function SeparatorQuestion({
  table: { ambiguousNumber },
  answers,
  onChange,
}: TableQuestionsProps): ReactElement | null {
  if (ambiguousNumber === null) return null;
  return (
    <Question
      title={t('What does {ambiguousNumber} mean?', { ambiguousNumber })}
      options={([',', '.'] as const).map((decimalSeparator) => ({
        label: String(parseCellNumber(ambiguousNumber, decimalSeparator)),
        detail:
          decimalSeparator === ','
            ? t('The numbers have decimal commas')
            : t('The numbers have decimal points'),
        isSelected: decimalSeparator === answers.decimalSeparator,
        onSelect: () => onChange({ decimalSeparator }),
      }))}
    />
  );
}

function OrderQuestion({
  table,
  answers,
  onChange,
  lastOrder,
  describeLocation,
}: TableQuestionsProps & OrderProps): ReactElement | null {
  const pair = table.unlabelledPair;
  if (!pair) return null;
  const [first, second] = pair.indices.map((index) => getCell(table.sampleRows[0], index));
  function describeOrder(order: CoordinateOrder): string {
    if (order === 'latLon' || order === 'lonLat') {
      const [latitude, longitude] = order === 'latLon' ? [first, second] : [second, first];
      return t('Latitude {latitude}, longitude {longitude}', { latitude, longitude });
    }
    const [e, n] = orderAxes(order, first, second);
    return [
      t('E {e}, N {n}', { e, n }),
      ...(describeLocation?.(e, n) ?? []),
      ...includeIf(order === lastOrder, t('As in your last import')),
    ].join('\n');
  }
  const orders: CoordinateOrder[] = [
    'en',
    'ne',
    ...includeIf<CoordinateOrder>(pair.canBeDegrees, 'latLon', 'lonLat'),
  ];
  return (
    <Question
      title={t('Which coordinate comes first?')}
      hint={
        pair.order && !answers.coordinateOrder
          ? t('The order in the name of the file is selected.')
          : t('The columns do not say.')
      }
      options={orders.map((coordinateOrder) => ({
        label: formatLabel(ORDER_LABELS[coordinateOrder]),
        detail: describeOrder(coordinateOrder),
        isSelected: coordinateOrder === (answers.coordinateOrder ?? pair.order),
        onSelect: () => onChange({ coordinateOrder }),
      }))}
    >
      <SampleRows table={table} />
    </Question>
  );
}

/** What an imported or pasted table leaves open. */
export function TableQuestions(props: TableQuestionsProps & OrderProps): ReactElement {
  return (
    <>
      {props.table.choices.map((choice) => (
        <Question
          key={choice.subject}
          title={formatLabel(CHOICE_TITLES[choice.subject])}
          options={listChoiceOptions(choice, props)}
        />
      ))}
      <SeparatorQuestion {...props} />
      <OrderQuestion {...props} />
    </>
  );
}
