import { completeJob } from '@/core/job';
import { createCheckpoint } from '@/core/progress';
import {
  type Calculation,
  type CalculationResult,
  type CalculationSummary,
} from '@/model/calculation';
import type { RecordChanges } from '@/model/changeSet';
import type { Draft, PointSetValue } from '@/model/draft';
import type { Geometry } from '@/model/geometry';

import { skipUnreadable } from '../errors';
import { validateRecord } from '../records/recordCodec';
import type { RecordAddress, WritePlan } from '../records/writePlan';
import {
  compareByUpdate,
  indexChanges,
  invertUpdates,
  type PlannedChanges,
  type ReadContext,
} from './repository';

// The summary, the draft, each point set of the draft and the result are separate rows. An
// autosave rewrites only the parts whose object identity has changed.

function getPointSetId(calculationId: string, fieldKey: string): string {
  return `${calculationId}/${fieldKey}`;
}

function findPointSets(draft: Draft | undefined): Map<string, PointSetValue> {
  const pointSets = new Map<string, PointSetValue>();
  for (const [fieldKey, value] of Object.entries(draft?.values ?? {})) {
    if (typeof value === 'object' && value.type === 'pointSet') pointSets.set(fieldKey, value);
  }
  return pointSets;
}

export function listCalculations(
  { cache, reader }: ReadContext,
  projectId: string,
): Promise<CalculationSummary[]> {
  return cache.readValue(['calculations', projectId], async () =>
    (await reader.listRecords('calculations', projectId)).sort(compareByUpdate),
  );
}

/** A calculation whose result alone is unreadable is returned as a draft, to be computed again. */
export function readCalculation(
  { cache, reader }: ReadContext,
  id: string,
): Promise<Calculation | null> {
  return cache.readValue<Calculation | null>(['calculation', id], async () => {
    const summary = await reader.findRecord('calculations', id);
    if (!summary) return null;
    const { projectId } = summary;
    const { inputVersion, draft } = await reader.requireRecord('drafts', id, projectId);
    for (const [fieldKey, pointSet] of findPointSets(draft)) {
      const pointSetId = getPointSetId(id, fieldKey);
      pointSet.points = await reader.requireRecord('point_sets', pointSetId, projectId);
    }
    const input = { ...summary, inputVersion, draft };
    const readResult = async (): Promise<Calculation> => {
      const result = await reader.findRecord('results', id);
      const geometry = result && (await reader.findRecord('geometries', id));
      return { ...input, result: result && { ...result, ...(geometry && { geometry }) } };
    };
    const calculation = await skipUnreadable(readResult());
    return calculation ?? { ...input, status: 'draft', result: null };
  });
}

export function readGeometry({ cache, reader }: ReadContext, id: string): Promise<Geometry | null> {
  return cache.readValue(['geometry', id], () => reader.findRecord('geometries', id));
}

function planResultWrite(
  plan: WritePlan,
  address: RecordAddress,
  result: CalculationResult | null,
): void {
  if (result) plan.putRecord('results', address, { ...result, geometry: undefined });
  else plan.deleteRecord('results', address);
  if (result?.geometry) plan.putRecord('geometries', address, result.geometry);
  else plan.deleteRecord('geometries', address);
  plan.setReadResult(['geometry', address.id], result?.geometry ?? null);
}

function planDraftWrite(plan: WritePlan, calculation: Calculation, previousDraft?: Draft): void {
  const { id, projectId, inputVersion, draft } = calculation;
  const pointSets = findPointSets(draft);
  const previousPointSets = findPointSets(previousDraft);
  const values = { ...draft.values };
  for (const [fieldKey, pointSet] of pointSets) {
    values[fieldKey] = { ...pointSet, points: [] };
    if (pointSet.points === previousPointSets.get(fieldKey)?.points) continue;
    plan.putRecord('point_sets', { id: getPointSetId(id, fieldKey), projectId }, pointSet.points);
  }
  for (const fieldKey of previousPointSets.keys()) {
    if (pointSets.has(fieldKey)) continue;
    plan.deleteRecord('point_sets', { id: getPointSetId(id, fieldKey), projectId });
  }
  plan.putRecord('drafts', calculation, { inputVersion, draft: { ...draft, values } });
}

function planPartWrites(
  plan: WritePlan,
  calculation: Calculation,
  previous: Calculation | null,
): void {
  const { inputVersion, draft, result } = calculation;
  if (draft !== previous?.draft || inputVersion !== previous.inputVersion) {
    planDraftWrite(plan, calculation, previous?.draft);
  }
  if (result !== (previous?.result ?? null)) planResultWrite(plan, calculation, result);
}

/** Finds the point sets by their rows, because the draft may be unreadable. */
async function planDeletion(
  { reader }: ReadContext,
  plan: WritePlan,
  address: RecordAddress,
): Promise<void> {
  const { projectId } = address;
  plan.deleteRecord('calculations', address);
  plan.deleteRecord('drafts', address);
  planResultWrite(plan, address, null);
  for (const { id } of await reader.listChildRows('point_sets', address))
    plan.deleteRecord('point_sets', { id, projectId });
}

/** An unreadable calculation can be deleted, with no inverse, but cannot be replaced. */
export async function planCalculationChanges(
  context: ReadContext,
  plan: WritePlan,
  projectId: string,
  changes: RecordChanges<Calculation>,
): Promise<PlannedChanges<Calculation>> {
  const updates = indexChanges(projectId, changes);
  const previousSummaries = await listCalculations(context, projectId);
  const summaries = previousSummaries.filter(({ id }) => !updates.has(id));
  const replacedCalculations: Calculation[] = [];
  const passCheckpoint = createCheckpoint();
  for (const [id, calculation] of updates) {
    await passCheckpoint();
    const readPromise = readCalculation(context, id);
    const previous = await (calculation ? readPromise : skipUnreadable(readPromise));
    if (previous) replacedCalculations.push(previous);
    if (calculation) {
      const summary = completeJob(validateRecord('calculations', calculation));
      summaries.push(summary);
      plan.putRecord('calculations', summary, summary);
      planPartWrites(plan, calculation, previous);
    } else {
      await planDeletion(context, plan, { id, projectId });
    }
    plan.setReadResult(['calculation', id], calculation);
  }
  plan.setReadResult(['calculations', projectId], summaries.sort(compareByUpdate));
  return { inverse: invertUpdates(updates, replacedCalculations), recordCount: summaries.length };
}
