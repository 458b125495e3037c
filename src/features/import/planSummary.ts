import { type ImportAnswers, type Question } from '@/application/import/importSettings';
import type { ImportPlan } from '@/application/import/planImport';
import { t } from '@/core/message';
import type { DatasetKind } from '@/model/dataset';
import { formatCount } from '@/quantities/formatText';

import type { Preview } from './preparePreview';

const OPEN_QUESTION_REASONS: Record<Question, string> = {
  decimalSeparator: 'First say how the numbers are written',
  coordinateOrder: 'First say which coordinate comes first',
  system: 'First say which coordinate system the file is on',
  unit: 'First say which unit the file is in',
  heightReference: 'First say what the heights are measured from',
};

export function countDuplicates({ names }: ImportPlan): number {
  return names.existingNames.length + names.repeatedNames.length;
}

/** What the plan stores, without the kinds of which it has none. */
export function listPlanCounts({
  names,
  layers: { datasets },
}: ImportPlan): { noun: string; count: number }[] {
  const countKind = (kind: DatasetKind): number =>
    datasets.filter((dataset) => dataset.kind === kind).length;
  const linework = datasets.find((dataset) => dataset.kind === 'linework');
  return [
    { noun: 'point', count: names.points.length },
    { noun: 'line', count: linework?.content.lines.length ?? 0 },
    { noun: 'symbol', count: linework?.content.instances?.length ?? 0 },
    { noun: 'text', count: linework?.content.texts?.length ?? 0 },
    { noun: 'alignment', count: countKind('alignment') },
    { noun: 'surface', count: countKind('surface') },
  ].filter(({ count }) => count > 0);
}

export function describeImported({ names: { points }, layers: { datasets } }: ImportPlan): string {
  const counts = [
    points.length > 0 && formatCount(points.length, 'point'),
    datasets.length > 0 && formatCount(datasets.length, 'layer'),
  ];
  return `Imported ${counts.filter(Boolean).join(' and ')}`;
}

/** For each unanswered question, the reason why it blocks the import. */
export function listOpenQuestions(plan: ImportPlan, answers: ImportAnswers): string[] {
  return [
    ...plan.converter.settings.openQuestions.map((question) => OPEN_QUESTION_REASONS[question]),
    countDuplicates(plan) > 0 &&
      !answers.duplicateAction &&
      t('First choose what to do with the duplicate names'),
    plan.layers.existingNames.length > 0 &&
      !answers.duplicateLayerAction &&
      t('First choose what to do with the layers that were imported before'),
  ].filter((reason) => reason !== false);
}

/** Why the preview cannot be imported yet; null when it can. */
export function findBlockingReason({ request, reading, plan }: Preview): string | null {
  if (!plan) {
    return reading.undecodableExcerpt
      ? 'First choose the text encoding'
      : 'There is nothing to import';
  }
  const [reason] = listOpenQuestions(plan, request.answers);
  if (reason) return reason;
  return listPlanCounts(plan).length === 0 ? 'There is nothing to import' : null;
}
