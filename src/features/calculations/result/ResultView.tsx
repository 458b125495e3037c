import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { t } from '@/core/message';
import { ReportAnswer } from '@/features/report/ReportAnswer';
import { ReportDetails } from '@/features/report/ReportDetails';
import type { Report, Suggestion } from '@/model/report';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { Button } from '@/ui/Button';
import { Column, Section } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useRevealView } from '@/ui/ScrollArea';

import { StatusBadge } from '../StatusBadge';

interface ResultViewProps {
  report: Report;
  format: DisplayFormat;
  staleReason: string | null;
  /** The view scrolls to the result whenever this count increases. */
  revealCount: number;
  onApplySuggestion: (suggestion: Suggestion) => void;
  /** What the user can do with the result; shown under its checks. */
  children: ReactNode;
}

export function ResultView({
  report,
  format,
  staleReason,
  revealCount,
  onApplySuggestion,
  children,
}: ResultViewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const revealView = useRevealView();
  const { view } = useLocalSearchParams<{ view?: 'result' }>();
  useEffect(() => {
    if (revealCount > 0 || view === 'result') revealView(viewRef.current, 'start');
  }, [revealCount, view, revealView]);
  const isAnswerPainted = useDeferredValue<Report | null>(report, null) === report;
  const isStale = staleReason !== null;
  return (
    <Column ref={viewRef} collapsable={false} role="region" aria-label={t('Result')} gap="xl">
      <Section
        title={t('Result')}
        accessory={<StatusBadge status={isStale ? 'stale' : 'computed'} />}
      >
        {isStale && <Notice status="warning" message={staleReason} />}
        <ReportAnswer report={report} format={format} isStale={isStale}>
          {!isStale &&
            report.suggestions.map((suggestion, index) => {
              const title = formatRichText(suggestion.title, format);
              return (
                <Notice
                  key={index}
                  status="info"
                  title={title}
                  message={formatRichText(suggestion.detail, format)}
                >
                  {suggestion.edits.length > 0 && (
                    <Button
                      label={t('Apply')}
                      accessibilityLabel={t('Apply: {title}', { title })}
                      onPress={() => onApplySuggestion(suggestion)}
                    />
                  )}
                </Notice>
              );
            })}
        </ReportAnswer>
        {isAnswerPainted && children}
      </Section>
      <ReportDetails report={report} format={format} />
    </Column>
  );
}
