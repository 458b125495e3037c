import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDefaultValue, isFieldVisible } from '@/calculators/core/draft';
import { getRows, setRows } from '@/calculators/core/editDraft';
import type { TableField } from '@/calculators/core/fields';
import { t } from '@/core/message';
import type { DraftRow } from '@/model/draft';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { SPACING } from '@/ui/theme';

import { useInputEnvironment } from '../inputs/inputContext';

interface RowExcerptProps {
  tableKey: string;
  table: TableField;
  row: DraftRow;
}

/** The pasted words of a row that is to be filled in, or whose value is assumed. */
export function RowExcerpt({ tableKey, table, row }: RowExcerptProps): ReactElement | null {
  const { updateDraft } = useInputEnvironment();
  const { excerpt, ...plainRow } = row;
  if (!excerpt) return null;
  const removeExcerpt = (): void =>
    updateDraft(
      (draft) => {
        const rows = getRows(draft, tableKey).map((other) =>
          other.rowId === row.rowId ? plainRow : other,
        );
        return setRows(draft, tableKey, rows);
      },
      [tableKey, ''],
    );
  // The cells of a partly read row stay hidden until the user makes the choice that it lacks.
  const scope = { fields: table.columns, values: row.cells };
  const isBlank = Object.entries(table.columns).every(
    ([key, column]) => isDefaultValue(column, row.cells[key]) || !isFieldVisible(column, scope),
  );
  return (
    <View style={styles.excerpt}>
      {excerpt.status === 'assumed' ? (
        <Notice status="warning" title={t('Assumed bearing')} message={excerpt.text}>
          <Button label={t('No longer assumed')} onPress={removeExcerpt} />
        </Notice>
      ) : (
        <Notice
          status={isBlank ? 'warning' : 'info'}
          title={isBlank ? t('Not read. Fill it in below') : t('Filled in from')}
          message={excerpt.text}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ excerpt: { marginBottom: SPACING.sm } });
