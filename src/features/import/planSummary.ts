import type { Question } from '@/formats/import/importSettings';
import type { ImportPlan } from '@/formats/import/planImport';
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
export function listPlanCounts({ names, datasets }: ImportPlan): { noun: string; count: number }[] {
  const countKind = (kind: DatasetKind): number =>
    datasets.filter((dataset) => dataset.kind === kind).length;
  const linework = datasets.find((dataset) => dataset.kind === 'linework');
  return [
    { noun: 'point', count: names.points.length },
    { noun: 'line', count: linework?.content.lines.length ?? 0 },
    { noun: 'alignment', count: countKind('alignment') },
    { noun: 'surface', count: countKind('surface') },
  ].filter(({ count }) => count > 0);
}

export function describeImported({ names: { points }, datasets }: ImportPlan): string {
  const counts = [
    points.length > 0 && formatCount(points.length, 'point'),
    datasets.length > 0 && formatCount(datasets.length, 'layer'),
  ];
  return `Imported ${counts.filter(Boolean).join(' and ')}`;
}

/** Why the preview cannot be imported yet; null when it can. */
export function findBlockingReason({ request, reading, plan }: Preview): string | null {
  if (!plan) {
    return reading.undecodableExcerpt
      ? 'First choose the text encoding'
      : 'There is nothing to import';
  }
  const [question] = plan.converter.settings.openQuestions;
  if (question) return OPEN_QUESTION_REASONS[question];
  if (countDuplicates(plan) > 0 && !request.answers.duplicateAction) {
    return 'First choose what to do with the duplicate names';
  }
  return listPlanCounts(plan).length === 0 ? 'There is nothing to import' : null;
}
