import { createLinkedPoint } from '@/calculators/core/draft';
import { setValue } from '@/calculators/core/editDraft';
import type { Fields } from '@/calculators/core/fields';
import { mapDraft } from '@/calculators/core/mapDraft';
import { runJob } from '@/core/job';
import type { Calculation } from '@/model/calculation';
import { type ChangeSet, type RecordChanges } from '@/model/changeSet';
import { type Draft, type PointSetValue } from '@/model/draft';
import { createId } from '@/model/id';
import type { OutputSet } from '@/model/outputSet';
import { createSnapshot, isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import { parseEntry } from '@/quantities/parseEntry';

import { isSameValue } from '../dependencies/storedOutputs';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { planCalculation } from './planCalculationSave';
import {
  getNamingMode,
  planStoredPoints,
  readStoreSource,
  type StoreChoice,
  type StoredRow,
  type StoreSource,
} from './planStoredPoints';

function isTypedInput(draft: Draft, key: string, point: PlottedPoint): boolean {
  const value = draft.values[key];
  if (typeof value !== 'object' || value.type !== 'point' || value.link) return false;
  return (['e', 'n'] as const).every((axis) => {
    const parseResult = parseEntry(value[axis], 'length', draft.format);
    return parseResult.ok && isSameValue(parseResult.value, point[axis]);
  });
}

/**
 * An output with the key and position of a typed point field, such as a traverse's start, is that
 * input. The draft reads it from the stored point, so that a correction to the point propagates.
 */
function linkStoredInputs(
  draft: Draft,
  rows: readonly StoredRow[],
): { draft: Draft; points: SurveyPoint[] } {
  let linkedDraft = draft;
  const points = rows.map(({ output: { key }, after }): SurveyPoint => {
    if (!isPlotted(after) || !isTypedInput(draft, key, after)) return after;
    const point: PlottedPoint = { ...after, source: 'typed', positionOrigin: null };
    linkedDraft = setValue(
      linkedDraft,
      [key],
      createLinkedPoint(createSnapshot(point), draft.format),
    );
    return point;
  });
  return { draft: linkedDraft, points };
}

/** A query ends here, because later points are already in the new coordinates. */
function detachMembers(value: PointSetValue, pointIds: ReadonlySet<string>): PointSetValue {
  const { type, points, detachedPoints = [] } = value;
  const replacedPoints = points.filter(({ pointId }) => pointIds.has(pointId));
  if (replacedPoints.length === 0) return value;
  return {
    type,
    points: points.filter(({ pointId }) => !pointIds.has(pointId)),
    detachedPoints: detachedPoints.concat(replacedPoints),
  };
}

/** An input that the output replaces keeps its old coordinates in the draft, so that nothing feeds back. */
export function detachInputs(fields: Fields, draft: Draft, pointIds: ReadonlySet<string>): Draft {
  return mapDraft(fields, draft, (value) => {
    if (typeof value === 'object' && value.type === 'pointSet')
      return detachMembers(value, pointIds);
    const isReplaced =
      typeof value === 'object' &&
      value.type === 'point' &&
      value.link &&
      !value.isDetached &&
      pointIds.has(value.link.pointId);
    return isReplaced ? { ...value, isDetached: true } : value;
  });
}

function planOutputSet(source: StoreSource, choice: StoreChoice): RecordChanges<OutputSet> {
  const { calculation, outputSet: previous } = source;
  const knownKeys = source.outputs.map(({ key }) => key);
  if (previous && choice.updatesEarlierPoints) return { put: [{ ...previous, knownKeys }] };
  if (choice.omittedKeys.length > 0 || source.definition.outputKind === 'unnamed')
    return { removeIds: previous ? [previous.id] : [] };
  const prefix = getNamingMode(source, choice) === 'prefix' ? choice.nameText.trimStart() : '';
  return {
    put: [
      {
        id: previous?.id ?? createId(),
        calculationId: calculation.id,
        prefix,
        code: choice.code.trim() || null,
        knownKeys,
      },
    ],
  };
}

function clearAuxiliaryFlag(point: SurveyPoint): SurveyPoint {
  if (!point.positionOrigin) return point;
  const { isAuxiliary, ...positionOrigin } = point.positionOrigin;
  return isAuxiliary ? { ...point, positionOrigin } : point;
}

/** Stores the points of a computed calculation. */
export async function planPointStorage(
  reader: ProjectReader,
  calculationId: string,
  choice: StoreChoice,
): Promise<ChangeSet> {
  const source = await readStoreSource(reader, calculationId);
  const { calculation, definition } = source;
  const { rows, detachedPoints } = await runJob(planStoredPoints(source, choice));
  const replacedIds = new Set(rows.flatMap(({ before }) => before?.id ?? []));
  const { draft, points } = linkStoredInputs(
    detachInputs(definition.fields, calculation.draft, replacedIds),
    rows,
  );
  const project = new PendingProject(reader).addChanges({
    points: { put: points.map(clearAuxiliaryFlag).concat(detachedPoints) },
    records: { outputSets: planOutputSet(source, choice) },
  });
  if (draft === calculation.draft) return project.getChanges();
  const editedCalculation: Calculation = { ...calculation, draft, status: 'stale' };
  const outcome = await planCalculation(project, { calculation: editedCalculation, definition });
  return project
    .addChanges(outcome.ok ? outcome.value : { calculations: { put: [editedCalculation] } })
    .getChanges();
}
