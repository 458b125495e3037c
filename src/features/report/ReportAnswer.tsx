import type { ReactElement } from 'react';

import { t } from '@/core/message';
import type { Report } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Notice } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';

import { formatReportValues } from './formatReport';

/** The headline of a report with its checks and warnings, muted while it is stale. */
export function ReportAnswer({
  report,
  format,
  isStale,
}: {
  report: Report;
  format: DisplayFormat;
  isStale: boolean;
}): ReactElement {
  return (
    <>
      <Readout values={formatReportValues(report.headline, format)} isMuted={isStale} />
      {report.checks.map(({ key, label, isPassed, detail }) => (
        <Notice
          key={key}
          status={isStale ? 'info' : isPassed ? 'success' : 'danger'}
          title={t('{label}: {text}', { label, text: isPassed ? t('pass') : t('fail') })}
          message={formatRichText(detail, format)}
        />
      ))}
      {report.warnings.map(({ message }, index) => (
        <Notice key={index} status="warning" message={formatRichText(message, format)} />
      ))}
    </>
  );
}
