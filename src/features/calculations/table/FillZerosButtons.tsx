import type { ReactElement } from 'react';

import { findAppendIndex, isCellOmitted } from '@/calculators/core/editDraft';
import { t } from '@/core/message';
import type { DraftRow } from '@/model/draft';
import { Button } from '@/ui/Button';

import type { TableLayout } from './useTableLayout';

interface FillZerosButtonsProps {
  layout: TableLayout;
  rows: DraftRow[];
  hasErrors: boolean;
  onFill: (columnKey: string) => void;
}

/** One button for each column in which cells that could be 0 were passed over. */
export function FillZerosButtons({
  layout: { table, columns },
  rows,
  hasErrors,
  onFill,
}: FillZerosButtonsProps): ReactElement[] {
  // Until Calculate, the last row can still be in the middle of being typed.
  const finishedCount = hasErrors ? rows.length : findAppendIndex(table, rows) - 1;
  return columns
    .filter(
      ([key, column]) =>
        'canFillZeros' in column &&
        rows.some((row, index) => index < finishedCount && isCellOmitted(table, row, key)),
    )
    .map(([key, { label }]) => (
      <Button
        key={key}
        label={t('Set blank {label} cells to 0', { label })}
        onPress={() => onFill(key)}
      />
    ));
}
