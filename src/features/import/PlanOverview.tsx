import type { ReactElement } from 'react';

import { isSystemSet } from '@/application/import/importSettings';
import type { ImportPlan } from '@/application/import/planImport';
import { includeIf } from '@/core/lists';
import { type RichText, t } from '@/core/message';
import { getSystemName } from '@/domain/geodesy/systemNames';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import type { FileContents } from '@/formats/import/fileContents';
import { formatRichText } from '@/quantities/formatQuantity';
import { Column, Row } from '@/ui/layout';
import { Badge, Notice } from '@/ui/Notice';
import { Readout } from '@/ui/Readout';
import { Text } from '@/ui/Text';

import { listOpenQuestions, listPlanCounts } from './planSummary';
import type { PlanProps } from './questionProps';
import { listOpenRawQuestions, listRawCounts, type RawPlanProps } from './raw/rawSummary';
import { getUnitLabel } from './settingOptions';

const MAX_NOTE_COUNT = 20;
const FULL_WIDTH_STYLE = { width: '100%' } as const;

interface ImportReadoutProps {
  counts: { label: string; count: number }[];
  summaryLabels: (string | false)[];
  questionCount: number;
  warningCount: number;
  unreadItemCount: number;
}

/** What would be stored, and whether anything needs the user's attention further down. */
function ImportReadout({
  counts,
  summaryLabels,
  questionCount,
  warningCount,
  unreadItemCount,
}: ImportReadoutProps): ReactElement {
  const values = counts.map(({ label, count }) => ({ label, value: String(count) }));
  const flags = [
    questionCount > 0 &&
      t('{count, plural, one {# question} other {# questions}} to answer', {
        count: questionCount,
      }),
    warningCount > 0 &&
      t('{count, plural, one {# warning} other {# warnings}}', { count: warningCount }),
    unreadItemCount > 0 && t('{unreadItemCount} left out', { unreadItemCount }),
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

export function PlanReadout({ contents, plan, answers }: PlanProps): ReactElement {
  const { isGeographic, system, metresPerUnit, openQuestions } = plan.converter.settings;
  return (
    <ImportReadout
      counts={listPlanCounts(plan)}
      summaryLabels={[
        contents.format,
        isGeographic ? t('Latitude and longitude') : isSystemSet(system) && getSystemName(system),
        !isGeographic && !openQuestions.includes('unit') && getUnitLabel(metresPerUnit),
      ]}
      questionCount={listOpenQuestions(plan, answers).length}
      warningCount={openQuestions.length > 0 ? 0 : plan.warnings.length}
      unreadItemCount={plan.unreadItems.length}
    />
  );
}

export function RawReadout({
  contents,
  plan,
  answers,
}: RawPlanProps & { contents: FileContents }): ReactElement {
  return (
    <ImportReadout
      counts={listRawCounts(plan)}
      summaryLabels={[contents.format, getUnitLabel(contents.metresPerUnit ?? 1)]}
      questionCount={listOpenRawQuestions(plan, answers).length}
      warningCount={plan.warnings.length + Math.min(1, plan.comparison.differences.length)}
      unreadItemCount={plan.unreadItems.length}
    />
  );
}

export function NoticeList({
  warnings,
  notes,
}: Pick<ImportPlan, 'warnings' | 'notes'>): ReactElement {
  const format = useDisplayFormat();
  const formatSentences = (texts: RichText[]): string[] => [
    ...texts.slice(0, MAX_NOTE_COUNT).map((text) => `${formatRichText(text, format)}.`),
    ...includeIf(
      texts.length > MAX_NOTE_COUNT,
      t('And {noteCount} more.', { noteCount: texts.length - MAX_NOTE_COUNT }),
    ),
  ];
  return (
    <>
      {formatSentences(warnings.map(({ message }) => message)).map((message, index) => (
        <Notice key={index} status="warning" message={message} />
      ))}
      {notes.length > 0 && <Notice status="info" message={formatSentences(notes).join('\n\n')} />}
    </>
  );
}

/** Hidden while a question is open, because they would describe a provisional reading. */
export function PlanNotices({ plan }: PlanProps): ReactElement | null {
  if (plan.converter.settings.openQuestions.length > 0) return null;
  return <NoticeList warnings={plan.warnings} notes={plan.notes} />;
}
