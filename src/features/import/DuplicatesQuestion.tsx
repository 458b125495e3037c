import type { ReactElement } from 'react';

import { MIN_CHANGE_METRES } from '@/domain/geodesy/change/planGeoreferenceChange';
import { useDisplayFormat } from '@/features/currentProject/currentProject';
import { NAME_CLASH_OPTIONS } from '@/features/forms/options';
import { formatQuantity } from '@/quantities/formatQuantity';
import { formatCount, formatNameList } from '@/quantities/formatText';

import { countDuplicates } from './planSummary';
import { Question } from './Question';
import type { PlanProps } from './questionProps';

export function DuplicatesQuestion({ plan, answers, onChange }: PlanProps): ReactElement | null {
  const format = useDisplayFormat();
  const duplicateCount = countDuplicates(plan);
  if (duplicateCount === 0) return null;
  const { existingNames, repeatedNames, maxDistance, maxHeightDifference } = plan.names;
  const formatLength = (value: number): string => formatQuantity({ kind: 'length', value }, format);
  const sentences = [
    existingNames.length > 0 && `Already in the project: ${formatNameList(existingNames)}.`,
    repeatedNames.length > 0 && `Repeated in the file: ${formatNameList(repeatedNames)}.`,
    Math.max(maxDistance, maxHeightDifference) >= MIN_CHANGE_METRES &&
      `They differ by up to ${formatLength(maxDistance)} in plan and ${formatLength(maxHeightDifference)} in elevation.`,
  ];
  return (
    <Question
      title={formatCount(duplicateCount, 'duplicate name')}
      hint={sentences.filter(Boolean).join(' ')}
      options={NAME_CLASH_OPTIONS.map(({ value: duplicateAction, label, detail }) => ({
        label,
        detail,
        isSelected: duplicateAction === answers.duplicateAction,
        onSelect: () => onChange({ duplicateAction }),
      }))}
    />
  );
}
