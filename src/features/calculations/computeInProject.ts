import { computeCalculation, type Computation } from '@/calculators/core/computeCalculation';
import { listLinkedDatasetIds } from '@/calculators/core/datasetChanges';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { createLinkTargets, refreshLinks } from '@/calculators/core/refreshLinks';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { runJob, type JobOptions } from '@/domain/job';
import type { Failure } from '@/domain/outcome';
import type { Dataset } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import type { Project } from '@/model/project';
import type { Store } from '@/storage/store';

export async function readLinkedDatasets(
  store: Store,
  drafts: Draft[],
): Promise<Map<string, Dataset>> {
  const datasets = new Map<string, Dataset>();
  for (const datasetId of new Set(drafts.flatMap(listLinkedDatasetIds))) {
    const dataset = await store.getDataset(datasetId);
    if (dataset) datasets.set(datasetId, dataset);
  }
  return datasets;
}

/** Computes a draft with the project's current points, datasets and settings. */
export async function computeInProject(
  store: Store,
  project: Project,
  definition: CalculatorDefinition,
  typedDraft: Draft,
  options: JobOptions,
): Promise<{ draft: Draft; outcome: Computation | Failure }> {
  const [points, summaries, grid] = await Promise.all([
    store.getPoints(project.id),
    store.listDatasets(project.id),
    loadProjectGrid(project.georeference),
  ]);
  const draft = refreshLinks(definition.fields, typedDraft, createLinkTargets(points, summaries));
  const datasets = await readLinkedDatasets(store, [draft]);
  const context = { tolerances: project.tolerances, getCombinedFactor: grid.getCombinedFactor };
  const outcome = await runJob(computeCalculation(definition, draft, context, datasets), options);
  return { draft, outcome };
}
