import { type Computation, computeCalculation } from '@/calculators/core/computeCalculation';
import type { CalculatorDefinition } from '@/calculators/core/definition';
import { listBrokenLinks, refreshLinks } from '@/calculators/core/refreshLinks';
import { ROAD_TYPE } from '@/calculators/roads/roadViews';
import { followCutCorner } from '@/calculators/traverses/area/cutCorner';
import { type JobOptions, runJob } from '@/core/job';
import type { Failure } from '@/core/outcome';
import type { Calculation } from '@/model/calculation';
import type { Draft } from '@/model/draft';

import { readCodedDrawing } from '../codes/readCodedDrawing';
import { readProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';
import { readLinkedDatasets } from '../readRecords';
import { keepRoadPartIds } from '../roads/keepRoadPartIds';
import { refreshPegRows } from '../stakeout/refreshPegRows';
import { omitMeasuredPegLevels } from './omitMeasuredPegLevels';
import { refreshCodedLine } from './refreshCodedLine';
import { refreshCopies } from './refreshCopies';

export interface DraftComputation {
  /** With its links read again. */
  draft: Draft;
  outcome: Computation | Failure;
}

/** Computes a draft with the project's current points, datasets and settings. */
export async function computeDraft(
  reader: ProjectReader,
  { id, projectId, draft: typedDraft }: Pick<Calculation, 'id' | 'projectId' | 'draft'>,
  definition: CalculatorDefinition,
  options: JobOptions = {},
): Promise<DraftComputation> {
  const { fields } = definition;
  const { points, datasets, context } = await readProjectInputs(reader, projectId);
  const lineDraft = (
    await refreshCodedLine(reader, { id, projectId, draft: typedDraft }, definition)
  ).draft;
  const copiedDraft = await refreshCopies(reader, definition, lineDraft, { points, context });
  const linkedDraft = followCutCorner(
    typedDraft,
    refreshLinks(fields, copiedDraft, { calculationId: id, points, datasets }),
  );
  const hasMovedPegs = definition.type === 'as-staked' && linkedDraft !== typedDraft;
  const draft = hasMovedPegs ? await refreshPegRows(reader, projectId, linkedDraft) : linkedDraft;
  const errors = listBrokenLinks({ fields, values: draft.values }, points);
  if (errors.length > 0) return { draft, outcome: { ok: false, errors } };
  const usesCodes = Object.values(fields).some(
    (field) => field.kind === 'pointSet' && field.usesCode,
  );
  const codedChunks = usesCodes ? (await readCodedDrawing(reader, projectId)).chunks : [];
  const linkedDatasets = await readLinkedDatasets(reader, [draft]);
  const computeOutcome = (inputDraft: Draft): Promise<Computation | Failure> =>
    runJob(
      computeCalculation(definition, inputDraft, context, linkedDatasets, codedChunks),
      options,
    );
  const outcome = await computeOutcome(
    definition.type === 'level-book' ? omitMeasuredPegLevels(draft, points) : draft,
  );
  if (!outcome.ok || definition.type !== ROAD_TYPE) return { draft, outcome };
  const roadDraft = await keepRoadPartIds(reader, { id, projectId, draft }, outcome.dataset);
  return {
    draft: roadDraft,
    outcome: roadDraft === draft ? outcome : await computeOutcome(roadDraft),
  };
}
