import type { ReactElement } from 'react';

import { isSameValue } from '@/application/dependencies/storedOutputs';
import type { ResultChange } from '@/application/review/describeChanges';
import { includeIf } from '@/core/lists';
import { t } from '@/core/message';
import { getCalculatorIcon } from '@/features/report/calculatorIcons';
import { formatReportValues } from '@/features/report/formatReport';
import { formatQuantity, formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { ListRow } from '@/ui/ListRow';
import { Badge } from '@/ui/Notice';

function describeResultChange(change: ResultChange, format: DisplayFormat): string {
  const { previousReport, report, largestChange, joinedPointCount, removedPointCount } = change;
  const answerLines = report.headline.flatMap((answer) => {
    const previousAnswer = previousReport.headline.filter(({ key }) => key === answer.key);
    const [[before], [after]] = [previousAnswer, [answer]].map((values) =>
      formatReportValues(values, format),
    );
    if (!after || before?.value === after.value) return [];
    return t('{label}: {before} → {after} {unit}', {
      label: after.label,
      before: before?.value ?? t('none'),
      after: after.value,
      unit: after.unit ?? '',
    });
  });
  const length = formatQuantity({ kind: 'length', value: largestChange }, format);
  return [
    ...includeIf(change.wasEdited, t('Its inputs were edited after it was last calculated')),
    ...answerLines,
    ...includeIf(!isSameValue(largestChange, 0), t('Largest change {length}', { length })),
    ...includeIf(
      joinedPointCount > 0,
      t('{count, plural, one {# point joins} other {# points join}}', { count: joinedPointCount }),
    ),
    ...includeIf(
      removedPointCount > 0,
      t('{count, plural, one {# point leaves} other {# points leave}}', {
        count: removedPointCount,
      }),
    ),
  ].join('\n');
}

export function ResultChangeRow({
  change,
  format,
}: {
  change: ResultChange;
  format: DisplayFormat;
}): ReactElement {
  const { title, type } = change.calculation;
  return (
    <ListRow
      title={title}
      icon={getCalculatorIcon(type)}
      detail={describeResultChange(change, format)}
    >
      {change.report.checks
        .filter(({ isPassed }) => !isPassed)
        .map(({ key, label, detail }) => (
          <Badge
            key={key}
            status="danger"
            label={t('{label} fails: {detail}', { label, detail: formatRichText(detail, format) })}
          />
        ))}
    </ListRow>
  );
}
