import type { ReactElement } from 'react';

import { isSystemSet } from '@/application/import/importSettings';
import { t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { formatRichText } from '@/quantities/formatQuantity';
import { Column, Row } from '@/ui/layout';
import { Badge, Notice } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';
import { Text } from '@/ui/Text';

import { listOpenQuestions, listPlanCounts } from './planSummary';
import type { PlanProps } from './questionProps';
import { getUnitLabel } from './settingOptions';

const MAX_NOTE_COUNT = 20;
const FULL_WIDTH_STYLE = { width: '100%' } as const;

/** What would be stored, and whether anything needs the user's attention further down. */
export function PlanReadout({ contents, plan, answers }: PlanProps): ReactElement {
  const { isGeographic, system, metresPerUnit, openQuestions } = plan.converter.settings;
  const counts = listPlanCounts(plan);
  const values = counts.map(({ label, count }) => ({ label, value: String(count) }));
  const summaryLabels = [
    contents.format,
    isGeographic ? t('Latitude and longitude') : isSystemSet(system) && getSystemName(system),
    !isGeographic && !openQuestions.includes('unit') && getUnitLabel(metresPerUnit),
  ];
  const questionCount = listOpenQuestions(plan, answers).length;
  const warningCount = openQuestions.length > 0 ? 0 : plan.warnings.length;
  const flags = [
    questionCount > 0 &&
      t('{count, plural, one {# question} other {# questions}} to answer', {
        count: questionCount,
      }),
    warningCount > 0 &&
      t('{count, plural, one {# warning} other {# warnings}}', { count: warningCount }),
    plan.unreadItems.length > 0 &&
      t('{unreadItemCount} left out', { unreadItemCount: plan.unreadItems.length }),
  ].filter((flag) => flag !== false);
  return (
    <Readout values={counts.length > 0 ? values : [{ label: t('Points'), value: '0' }]}>
      <Column gap="sm" style={FULL_WIDTH_STYLE}>
        <Text color="onReadout">{summaryLabels.filter(Boolean).join(' · ')}</Text>
        <Row isWrapping>
          {counts.length === 0 && <Badge status="danger" label={t('Nothing to import')} />}
          {counts.length > 0 && flags.length === 0 && (
            <Badge status="success" label={t('Ready to import')} />
          )}
          {flags.map((label) => (
            <Badge key={label} status="warning" label={label} />
          ))}
        </Row>
      </Column>
    </Readout>
  );
}

/** Hidden while a question is open, because they would describe a provisional reading. */
export function PlanNotices({ plan }: PlanProps): ReactElement | null {
  const format = useDisplayFormat();
  if (plan.converter.settings.openQuestions.length > 0) return null;
  const notes = plan.notes
    .slice(0, MAX_NOTE_COUNT)
    .map((note) => `${formatRichText(note, format)}.`);
  if (plan.notes.length > notes.length)
    notes.push(t('And {noteCount} more.', { noteCount: plan.notes.length - notes.length }));
  return (
    <>
      {plan.warnings.map(({ code, message }) => (
        <Notice key={code} status="warning" message={`${formatRichText(message, format)}.`} />
      ))}
      {notes.length > 0 && <Notice status="info" message={notes.join('\n\n')} />}
    </>
  );
}
