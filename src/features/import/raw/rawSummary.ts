import type { ImportAnswers } from '@/application/import/importSettings';
import type { RawImportPlan } from '@/application/import/raw/planRawImport';
import { t } from '@/core/message';
import { computeSum } from '@/core/statistics';

import type { AnswerProps } from '../questionProps';

export interface RawPlanProps extends AnswerProps {
  plan: RawImportPlan;
}

function countPointings({ book }: RawImportPlan): number {
  return computeSum(book, ({ pointings }) => pointings.length);
}

/** What the plan stores, without the kinds of which it has none. */
export function listRawCounts(plan: RawImportPlan): { label: string; count: number }[] {
  return [
    { label: t('Pointings'), count: countPointings(plan) },
    { label: t('Setups'), count: plan.changes.records?.setups?.put?.length ?? 0 },
    { label: t('Points'), count: plan.points.length },
    { label: t('Level books'), count: plan.levelBooks.length },
  ].filter(({ count }) => count > 0);
}

export function describeRawImported(plan: RawImportPlan): string {
  if (plan.book.length > 0)
    return t('Imported {count, plural, one {# pointing} other {# pointings}}', {
      count: countPointings(plan),
    });
  return plan.levelBooks.length > 0
    ? t('Imported {count, plural, one {# level book} other {# level books}}', {
        count: plan.levelBooks.length,
      })
    : t('Imported {count, plural, one {# point} other {# points}}', { count: plan.points.length });
}

export function isRecoveryUndecided(plan: RawImportPlan, answers: ImportAnswers): boolean {
  return plan.recoverableSetups.length > 0 && answers.shouldRecoverSetups === undefined;
}

/** For each unanswered question, the reason why it blocks the import. */
export function listOpenRawQuestions(plan: RawImportPlan, answers: ImportAnswers): string[] {
  const isUndecided = isRecoveryUndecided(plan, answers);
  return [
    isUndecided && t('First choose what to do with the unrecorded setups'),
    plan.conflicts.differences.length > 0 &&
      !answers.controlAction &&
      t('First choose which coordinates to use'),
    !isUndecided &&
      plan.missingStations.some(({ answer }) => !answer) &&
      t('First say where the instrument stood'),
  ].filter((reason) => reason !== false);
}
