import { readLinkedDatasets } from '@/application/readRecords';
import { type Computation, computeCalculation } from '@/calculators/core/computeCalculation';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { createLinkTargets, refreshLinks } from '@/calculators/core/refreshLinks';
import { type JobOptions, runJob } from '@/core/job';
import type { Failure } from '@/core/outcome';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { Draft } from '@/model/draft';
import type { Project } from '@/model/project';
import type { Store } from '@/storage/store';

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
