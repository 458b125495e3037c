import { asBuiltCalculator } from '@/calculators/buildings/asBuiltCalculator';
import { listLinkedDatasetIds } from '@/calculators/core/datasetChanges';
import { createDraft, createLinkedDataset } from '@/calculators/core/draft';
import { type JobOptions, runJob } from '@/core/job';
import { formatLabel } from '@/core/message';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import { findNumberedName } from '@/model/findNumberedName';
import { isPlotted } from '@/model/point';
import type { EntryFormat } from '@/quantities/units';

import { readOpenedCalculation } from '../calculations/calculationDerivation';
import { createCalculation } from '../calculations/createCalculation';
import { planCalculation } from '../calculations/planCalculationSave';
import type { ProjectReader } from '../projectReader';
import { findAsBuiltSets } from './findAsBuiltSets';

/** The id of the latest as-built check of the dataset `buildingId`, or of no building if that is undefined. */
export async function findAsBuiltCheck(
  reader: ProjectReader,
  projectId: string,
  buildingId: string | undefined,
): Promise<string | null> {
  for (const { id, type } of await reader.listCalculations(projectId)) {
    if (type !== asBuiltCalculator.type) continue;
    const draft = (await readOpenedCalculation(reader, id))?.calculation.draft;
    if (draft && listLinkedDatasetIds(draft).at(0) === buildingId) return id;
  }
  return null;
}

/**
 * A new as-built check with its points chosen. `changes` saves its result, and is null when the user
 * has to complete `draft`.
 */
export async function planAsBuiltCheck(
  reader: ProjectReader,
  identity: Pick<Calculation, 'id' | 'projectId'>,
  building: DatasetSummary | undefined,
  format: EntryFormat,
  jobOptions?: JobOptions,
): Promise<{ draft: Draft; changes: ChangeSet | null }> {
  const { label, fields } = asBuiltCalculator;
  const entries = await reader.listDependencies(identity.projectId);
  const sources = entries.find(({ id }) => id === building?.calculationId)?.pointSources;
  // The points that place the building are beside its marks, but are not its as-built survey.
  const controlIds = new Set(sources?.flatMap(({ pointIds }) => pointIds));
  const points = (await reader.getPoints(identity.projectId)).all.filter(isPlotted);
  const draft = createDraft(fields, format);
  Object.assign(
    draft.values,
    await runJob(findAsBuiltSets(points, building?.calculationId ?? null, controlIds), jobOptions),
    building && { axes: 'building', building: createLinkedDataset(building) },
  );
  const titles = (await reader.listCalculations(identity.projectId)).map(({ title }) => title);
  const title = findNumberedName(formatLabel(label), titles);
  const calculation = createCalculation(asBuiltCalculator, { ...identity, title, draft });
  const outcome = await planCalculation(
    reader,
    { calculation, definition: asBuiltCalculator },
    jobOptions,
  );
  return { draft, changes: outcome.ok ? outcome.value : null };
}
