import ArrowDown from 'lucide-react-native/icons/arrow-down';
import type { ReactElement } from 'react';

import { t } from '@/core/message';
import { formatReportValues } from '@/features/report/formatReport';
import type { Report } from '@/model/report';
import type { DisplayFormat } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { formatLabelledValue } from '@/ui/labelledValue';

interface ResultLinkProps {
  report: Report;
  format: DisplayFormat;
  isStale: boolean;
  onPress: () => void;
}

/** Gives the answer above the inputs of a reopened calculation, and leads to the whole result. */
export function ResultLink({ report, format, isStale, onPress }: ResultLinkProps): ReactElement {
  const [answer] = formatReportValues(report.headline, format);
  // An answer is not shown apart from a failed check or a warning.
  const isClean =
    !isStale && report.warnings.length === 0 && report.checks.every(({ isPassed }) => isPassed);
  const label = answer && isClean ? formatLabelledValue(answer) : t('View the result');
  // A no-break space keeps a unit on the line of its number.
  return <Button label={label.replace(/(\d) /g, '$1\u00a0')} icon={ArrowDown} onPress={onPress} />;
}
