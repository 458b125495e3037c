import { type ReactElement, useMemo } from 'react';

import { renderText, type RichText, t } from '@/core/message';
import type { Quantity } from '@/core/quantity';
import type { Working } from '@/model/report';
import { formatQuantity, formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Disclosure } from '@/ui/Disclosure';
import { Column } from '@/ui/layout';
import { Pager } from '@/ui/Pager';
import { Text } from '@/ui/Text';
import { usePage } from '@/ui/usePage';

import { ReportTableView } from './ReportTableView';

const STEPS_PER_PAGE = 12;

export function WorkingView({
  working,
  format,
}: {
  working: Working;
  format: DisplayFormat;
}): ReactElement {
  const page = usePage(working.steps, STEPS_PER_PAGE);
  // Formulas take decimal feet.
  const decimalFormat = useMemo(
    (): DisplayFormat => ({ ...format, footFormat: 'decimal' }),
    [format],
  );
  // No-break spaces keep a unit on the line of its number.
  const formatTerms = (text: RichText | Quantity): string =>
    `= ${renderText(text, (quantity) => formatQuantity(quantity, decimalFormat).replaceAll(' ', '\u00a0'))}`;
  return (
    <Disclosure title={t('Show the working')}>
      {working.tables.map((table) => (
        <ReportTableView key={table.key} table={table} format={decimalFormat} />
      ))}
      {page.items.map(({ title, formula, substitution, result }, index) => (
        <Column key={index} gap="none">
          <Text variant="label">{formatRichText(title, decimalFormat)}</Text>
          <Text>{formatRichText(formula, decimalFormat)}</Text>
          <Text selectable>{formatTerms(substitution)}</Text>
          <Text variant="strong" color="accent" selectable>
            {formatTerms(result)}
          </Text>
        </Column>
      ))}
      <Pager label={t('steps')} {...page.pagerProps} />
      <Text variant="label">
        {t('Each step uses unrounded values, so a result from the rounded ones can differ.')}
      </Text>
    </Disclosure>
  );
}
