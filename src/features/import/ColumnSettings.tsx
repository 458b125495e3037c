import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLabel, type Label, msg, t } from '@/core/message';
import {
  type Delimiter,
  DELIMITERS,
  MAIN_ROLES,
  type MainRole,
  reassignColumn,
  type TableLayout,
} from '@/formats/points/tableLayout';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { Section } from '@/ui/layout';

import { listColumnNames, ROLE_LABELS, SampleRows } from './PreviewTables';
import { SettingRow } from './Question';
import type { AnswerProps, Option } from './questionProps';

const DELIMITER_LABELS: Record<Delimiter, Label> = {
  ',': msg('Comma'),
  ';': msg('Semicolon'),
  '\t': msg('Tab'),
  '|': msg('Vertical bar'),
  ' ': msg('Spaces'),
};

/** The first rows of a point file under the meaning of each column, and the means to change it. */
export function ColumnSettings({
  layout,
  answers: { readOptions },
  onChange,
}: AnswerProps & { layout: TableLayout }): ReactElement {
  const { columns, sampleRows } = layout;
  const { encoding } = readOptions;
  const names = listColumnNames(layout);
  const listColumnOptions = (role: MainRole): Option[] =>
    [...names.keys(), undefined].map((index) => ({
      label: index === undefined ? t('None') : names[index],
      detail: index === undefined ? undefined : sampleRows[0][index],
      isSelected: columns[role] === index,
      onSelect: () =>
        onChange({
          readOptions: { ...readOptions, ...reassignColumn(layout, role, index) },
          isGeographic: undefined,
        }),
    }));
  const delimiterOptions = DELIMITERS.map((delimiter) => ({
    label: DELIMITER_LABELS[delimiter],
    isSelected: delimiter === layout.delimiter,
    onSelect: () => onChange({ readOptions: { encoding, delimiter } }),
  }));
  const isChanged = readOptions.columns ?? readOptions.delimiter ?? readOptions.coordinateOrder;
  const resetButton = (
    <Button
      label={t('Reset')}
      accessibilityLabel={t('Reset columns')}
      variant="plain"
      onPress={() => onChange({ readOptions: { encoding } })}
    />
  );
  return (
    <Section title={t('Columns')} accessory={isChanged ? resetButton : null}>
      <SampleRows layout={layout} showsRoles />
      <Disclosure title={t('Change columns')}>
        <View>
          {MAIN_ROLES.map((role) => (
            <SettingRow
              key={role}
              title={formatLabel(ROLE_LABELS[role])}
              options={listColumnOptions(role)}
            />
          ))}
          <SettingRow title={t('Separator')} options={delimiterOptions} />
        </View>
      </Disclosure>
    </Section>
  );
}
