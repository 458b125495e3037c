import type { ReactElement } from 'react';

import { formatLabel, msg, t } from '@/core/message';
import { MIN_CHANGE_METRES } from '@/domain/geodesy/change/recomputePoints';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { NAME_CONFLICT_OPTIONS } from '@/features/forms/options';
import { Question } from '@/features/tables/Question';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatNameList } from '@/quantities/formatText';

import { countDuplicates } from './planSummary';
import type { PlanProps } from './questionProps';

export function DuplicatesQuestion({ plan, answers, onChange }: PlanProps): ReactElement | null {
  const format = useDisplayFormat();
  const duplicateCount = countDuplicates(plan);
  if (duplicateCount === 0) return null;
  const { existingNames, repeatedNames, maxDistance, maxHeightDifference } = plan.names;
  const formatLength = (value: number): string => formatQuantity({ kind: 'length', value }, format);
  const sentences = [
    existingNames.length > 0 &&
      t('Already in the project: {existingNames}.', {
        existingNames: formatNameList(existingNames),
      }),
    repeatedNames.length > 0 &&
      t('Repeated in the file: {repeatedNames}.', { repeatedNames: formatNameList(repeatedNames) }),
    Math.max(maxDistance, maxHeightDifference) >= MIN_CHANGE_METRES &&
      t('They differ by up to {distance} in plan and {heightDifference} in elevation.', {
        distance: formatLength(maxDistance),
        heightDifference: formatLength(maxHeightDifference),
      }),
  ];
  return (
    <Question
      title={t('{count, plural, one {# duplicate name} other {# duplicate names}}', {
        count: duplicateCount,
      })}
      hint={sentences.filter(Boolean).join(' ')}
      options={NAME_CONFLICT_OPTIONS.map(({ value: duplicateAction, label, detail }) => ({
        label,
        detail,
        isSelected: duplicateAction === answers.duplicateAction,
        onSelect: () => onChange({ duplicateAction }),
      }))}
    />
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
