import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { formatLabel, type Message, msg, t } from '@/core/message';
import { describeColumnUse, getColumnName } from '@/features/tables/columnLabels';
import { OptionSheet, SettingRow } from '@/features/tables/Question';
import {
  assignColumn,
  type Delimiter,
  DELIMITERS,
  MAIN_ROLES,
  type TableLayout,
} from '@/formats/table/tableLayout';
import { Button } from '@/ui/Button';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { Toggle } from '@/ui/Toggle';
import { usePage } from '@/ui/usePage';

import type { AnswerProps } from './questionProps';

const DELIMITER_LABELS: Record<Delimiter, Message> = {
  ',': msg('Comma'),
  ';': msg('Semicolon'),
  '\t': msg('Tab'),
  '|': msg('Vertical bar'),
  ' ': msg('Spaces'),
};
const LABEL_ROLES = ['name', 'height', 'code'] as const;
const PAGE_SIZE = 12;
const MAX_EXAMPLE_LENGTH = 40;

/** Every column with its first value and its use, and the means to change that use. */
export function ColumnSettings({
  layout,
  answers: { readOptions },
  onChange,
}: AnswerProps & { layout: TableLayout }): ReactElement {
  const { encoding, sheetName } = readOptions;
  const columns = layout.summaries.map((summary, index) => ({
    ...summary,
    index,
    name: getColumnName(layout, index),
  }));
  const page = usePage(columns, PAGE_SIZE);
  const [editedColumn, setEditedColumn] = useState<(typeof columns)[number] | null>(null);
  const uses = [
    ...(layout.hasOwnGeometry ? LABEL_ROLES : MAIN_ROLES),
    'attribute',
    'unused',
  ] as const;

  const isChanged = readOptions.assignments ?? readOptions.delimiter ?? readOptions.coordinateOrder;
  const resetButton = (
    <Button
      label={t('Reset')}
      accessibilityLabel={t('Reset columns')}
      variant="plain"
      onPress={() => onChange({ readOptions: { encoding, sheetName } })}
    />
  );
  return (
    <Section title={t('Columns')} accessory={isChanged ? resetButton : null}>
      {columns.some(({ use }) => use === 'attribute') && (
        <Text color="mutedText">
          {t('An attribute is kept with its point, and exported with it.')}
        </Text>
      )}
      <View>
        {page.items.map((column) => (
          <ListRow
            key={column.index}
            title={column.name}
            detail={column.example.slice(0, MAX_EXAMPLE_LENGTH) || t('Empty')}
            accessory={
              <Button
                label={describeColumnUse(column.use)}
                accessibilityLabel={t('Use of {name}: {use}', {
                  name: column.name,
                  use: describeColumnUse(column.use),
                })}
                icon={ChevronDown}
                variant={
                  column.use === 'attribute' || column.use === 'unused' ? 'plain' : undefined
                }
                onPress={() => setEditedColumn(column)}
              />
            }
          />
        ))}
      </View>
      <Pager label={t('Columns')} {...page.pagerProps} />
      {layout.delimiter && (
        <SettingRow
          title={t('Separator')}
          options={DELIMITERS.map((delimiter) => ({
            label: formatLabel(DELIMITER_LABELS[delimiter]),
            isSelected: delimiter === layout.delimiter,
            onSelect: () => onChange({ readOptions: { encoding, delimiter } }),
          }))}
        />
      )}
      {(layout.hasSkippedRows || readOptions.keepsAllRows) && (
        <Toggle
          label={t('Keep total and comment rows')}
          hint={t('For points with a name such as Total or #5')}
          value={readOptions.keepsAllRows ?? false}
          onChange={(keepsAllRows) => onChange({ readOptions: { ...readOptions, keepsAllRows } })}
        />
      )}
      {editedColumn && (
        <OptionSheet
          title={editedColumn.name}
          options={uses.map((use) => ({
            label: describeColumnUse(use),
            isSelected: use === editedColumn.use,
            onSelect: () =>
              onChange({
                readOptions: {
                  ...readOptions,
                  ...assignColumn(layout, readOptions, editedColumn.index, use),
                },
                isGeographic: undefined,
              }),
          }))}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Section>
  );
}
