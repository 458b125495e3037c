import type { ReactElement, ReactNode } from 'react';

import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import type { Report } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Notice } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';

import { formatReportValues } from './formatReport';

/** The headline of a report with its checks, failed ones first, and its warnings. It is muted while it is stale. */
export function ReportAnswer({
  report,
  format,
  isStale,
  children,
}: {
  report: Report;
  format: DisplayFormat;
  isStale: boolean;
  /** Suggested corrections, which come before the checks. */
  children?: ReactNode;
}): ReactElement {
  return (
    <>
      <Readout values={formatReportValues(report.headline, format)} isMuted={isStale} />
      {children}
      {sortByKey(report.checks, ({ isPassed }) => Number(isPassed)).map(
        ({ key, label, isPassed, detail }) => (
          <Notice
            key={key}
            status={isStale ? 'info' : isPassed ? 'success' : 'danger'}
            title={t('{label}: {text}', { label, text: isPassed ? t('pass') : t('fail') })}
            message={formatRichText(detail, format)}
          />
        ),
      )}
      {report.warnings.map(({ message }, index) => (
        <Notice key={index} status="warning" message={formatRichText(message, format)} />
      ))}
    </>
  );
}
