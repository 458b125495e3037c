import { type ImportAnswers, type Question } from '@/application/import/importSettings';
import type { ImportPlan } from '@/application/import/planImport';
import { formatLabel, type Label, msg, t } from '@/core/message';
import type { DatasetKind } from '@/model/dataset';

import { hasOpenInstrumentQuestion, type Preview } from './preparePreview';
import { listOpenRawQuestions, listRawCounts } from './raw/rawSummary';

const OPEN_QUESTION_REASONS: Record<Question, Label> = {
  sheet: msg('First choose the sheet'),
  columns: msg('First say which columns to use'),
  decimalSeparator: msg('First say how the numbers are written'),
  coordinateOrder: msg('First say which coordinate comes first'),
  system: msg('First say which coordinate system the file is on'),
  unit: msg('First say which unit the file is in'),
  heightReference: msg('First say what the heights are measured from'),
};

/** What the plan stores, without the kinds of which it has none. */
export function listPlanCounts({
  names,
  layers: { datasets },
}: ImportPlan): { label: string; count: number }[] {
  const countKind = (kind: DatasetKind): number =>
    datasets.filter((dataset) => dataset.kind === kind).length;
  const linework = datasets.find((dataset) => dataset.kind === 'linework');
  return [
    { label: t('Points'), count: names.points.length },
    { label: t('Lines'), count: linework?.content.lines.length ?? 0 },
    { label: t('Symbols'), count: linework?.content.instances?.length ?? 0 },
    { label: t('Texts'), count: linework?.content.texts?.length ?? 0 },
    { label: t('Alignments'), count: countKind('alignment') },
    { label: t('Surfaces'), count: countKind('surface') },
  ].filter(({ count }) => count > 0);
}

export function describeImported({ names: { points }, layers: { datasets } }: ImportPlan): string {
  const pointText = t('{count, plural, one {# point} other {# points}}', { count: points.length });
  const layerText = t('{count, plural, one {# layer} other {# layers}}', {
    count: datasets.length,
  });
  return points.length > 0 && datasets.length > 0
    ? t('Imported {pointText} and {layerText}', { pointText, layerText })
    : t('Imported {items}', { items: points.length > 0 ? pointText : layerText });
}

/** For each unanswered question, the reason why it blocks the import. */
export function listOpenQuestions(plan: ImportPlan, answers: ImportAnswers): string[] {
  return [
    ...plan.converter.settings.openQuestions.map((question) =>
      formatLabel(OPEN_QUESTION_REASONS[question]),
    ),
    plan.names.duplicates.sameMark.length > 0 &&
      !answers.sameMarkAction &&
      t('First choose what to do with the marks observed twice'),
    plan.names.duplicates.different.length > 0 &&
      !answers.duplicateAction &&
      t('First choose what to do with the duplicate names'),
    plan.layers.existingNames.length > 0 &&
      !answers.duplicateLayerAction &&
      t('First choose what to do with the layers that were imported before'),
  ].filter((reason) => reason !== false);
}

/** Why the preview cannot be imported yet; null when it can. */
export function findBlockingReason(preview: Preview): string | null {
  const { request, reading, plan, rawPlan } = preview;
  if (reading.undecodableExcerpt) return t('First choose the text encoding');
  if (hasOpenInstrumentQuestion(preview)) return t('First answer the questions about the file');
  const [reason] = plan
    ? listOpenQuestions(plan, request.answers)
    : rawPlan
      ? listOpenRawQuestions(rawPlan, request.answers)
      : [];
  if (reason) return reason;
  const counts = plan ? listPlanCounts(plan) : rawPlan && listRawCounts(rawPlan);
  return counts?.length ? null : t('There is nothing to import');
}
