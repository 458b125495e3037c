import type { ReactElement } from 'react';

import { formatLabel, msg, t } from '@/core/message';
import { NAME_CONFLICT_OPTIONS } from '@/features/forms/options';
import { DuplicateTable } from '@/features/points/DuplicateTable';
import { Question } from '@/features/tables/Question';
import { formatNameList } from '@/quantities/formatText';
import { Notice } from '@/ui/Notice';

import type { PlanProps } from './questionProps';

export function DuplicatesQuestion({ plan, answers, onChange }: PlanProps): ReactElement {
  const { duplicates, repeatedNames } = plan.names;
  const questions = [
    {
      answerKey: 'sameMarkAction',
      rows: duplicates.sameMark,
      title: t('{count, plural, one {# mark} other {# marks}} observed twice', {
        count: duplicates.sameMark.length,
      }),
    },
    {
      answerKey: 'duplicateAction',
      rows: duplicates.different,
      title: t('{count, plural, one {# duplicate name} other {# duplicate names}}', {
        count: duplicates.different.length,
      }),
    },
  ] as const;
  return (
    <>
      {duplicates.identical.length > 0 && (
        <Notice
          status="info"
          message={t(
            '{count, plural, one {# identical point is} other {# identical points are}} left out.',
            { count: duplicates.identical.length },
          )}
        />
      )}
      {repeatedNames.length > 0 && (
        <Notice
          status="info"
          message={t('Repeated in the file: {repeatedNames}.', {
            repeatedNames: formatNameList(repeatedNames),
          })}
        />
      )}
      {questions
        .filter(({ rows }) => rows.length > 0)
        .map(({ answerKey, rows, title }) => (
          <Question
            key={answerKey}
            title={title}
            options={NAME_CONFLICT_OPTIONS.map(({ value, label, detail }) => ({
              label,
              detail,
              isSelected: value === answers[answerKey],
              onSelect: () => onChange({ [answerKey]: value }),
            }))}
          >
            <DuplicateTable label={title} rows={rows} />
          </Question>
        ))}
    </>
  );
}

const LAYER_OPTIONS = [
  {
    value: 'replace',
    label: msg('Replace the layer'),
    detail: msg('This file is a newer revision'),
  },
  { value: 'rename', label: msg('Keep both layers'), detail: msg('Add _2 to the new name') },
  { value: 'skip', label: msg('Keep the old layer'), detail: msg('Leave the new one out') },
] as const;

export function DuplicateLayersQuestion({
  plan,
  answers,
  onChange,
}: PlanProps): ReactElement | null {
  const { existingNames } = plan.layers;
  if (existingNames.length === 0) return null;
  return (
    <Question
      title={t('{count, plural, one {# layer was} other {# layers were}} imported before', {
        count: existingNames.length,
      })}
      hint={t('The file differs from what the project has under the same name: {names}.', {
        names: formatNameList(existingNames),
      })}
      options={LAYER_OPTIONS.map(({ value, label, detail }) => ({
        label: formatLabel(label),
        detail: formatLabel(detail),
        isSelected: value === answers.duplicateLayerAction,
        onSelect: () => onChange({ duplicateLayerAction: value }),
      }))}
    />
  );
}
