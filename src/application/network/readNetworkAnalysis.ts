import { type Job, type JobOptions, runJob, scaleProgress } from '@/core/job';
import type { Outcome } from '@/core/outcome';
import { type Adjustment, adjustNetwork } from '@/domain/network/adjustNetwork';
import {
  listUndeterminedPoints,
  type UndeterminedPoint,
} from '@/domain/network/undeterminedPoints';
import type { EntryFormat } from '@/quantities/units';

import { readDependencies } from '../dependencies/readDependencies';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { buildProjectModel } from './buildProjectModel';
import { diagnoseBlunder } from './diagnosis/diagnoseBlunder';
import type { NetworkFinding } from './diagnosis/finding';
import { listUndeterminedFindings } from './diagnosis/undeterminedFindings';
import { createModelInput, type ProjectModelInput } from './modelInput';
import type { NetworkModel } from './networkModel';
import { readNetworkSources } from './networkSources';

export interface NetworkAnalysis {
  model: NetworkModel;
  outcome: Outcome<Adjustment>;
  undetermined: UndeterminedPoint[];
  /** The most probable mistake, its alternatives, then the undetermined points. */
  findings: NetworkFinding[];
}

/** Adjusts a network and says what is wrong with it. `format` is that in which readings were typed. */
export function* analyzeNetwork(model: NetworkModel, format: EntryFormat): Job<NetworkAnalysis> {
  const outcome = yield* scaleProgress(adjustNetwork(model.network), 0, 0.7);
  const blunders = yield* scaleProgress(
    diagnoseBlunder(model, outcome.ok ? outcome.value : null, format),
    0.7,
    1,
  );
  if (!outcome.ok) return { model, outcome, undetermined: [], findings: blunders };
  const { points } = outcome.value;
  // Zenith angles are read in a survey without levels too, to reduce its distances.
  const isPlanSurvey =
    points.every(({ z }) => z === null) &&
    model.sources.every(({ calculationId }) => !calculationId) &&
    model.projectPoints.length > 0;
  const undetermined = listUndeterminedPoints(model.network, points).filter(
    ({ dimension, pointIndex }) =>
      dimension === 'horizontal' || !(isPlanSurvey || model.changePointIndices.has(pointIndex)),
  );
  return {
    model,
    outcome,
    undetermined,
    findings: [...blunders, ...listUndeterminedFindings(model, undetermined, points)],
  };
}

export function* analyzeProjectNetwork(
  input: ProjectModelInput,
  format: EntryFormat,
): Job<NetworkAnalysis> {
  const model = yield* scaleProgress(buildProjectModel(input), 0, 0.2);
  return yield* scaleProgress(analyzeNetwork(model, format), 0.2, 1);
}

export async function readModelInput(
  reader: ProjectReader,
  projectId: string,
): Promise<ProjectModelInput> {
  return createModelInput(
    await readNetworkSources(reader, projectId),
    await readDependencies(reader, projectId),
  );
}

/** Analyzes everything that the project holds now, whether or not an adjustment has been accepted. */
export async function readNetworkAnalysis(
  reader: ProjectReader,
  projectId: string,
  options?: JobOptions,
): Promise<NetworkAnalysis> {
  const { angleFormat, lengthUnit } = (await readProject(reader, projectId)).units;
  const input = await readModelInput(reader, projectId);
  return runJob(
    analyzeProjectNetwork(input, { angleFormat, lengthUnit, decimalSeparator: '.' }),
    options,
  );
}
