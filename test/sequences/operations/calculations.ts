import {
  planCalculation,
  planCalculationSave,
  planDuplicate,
} from '@/application/calculations/planCalculationSave';
import { matchLevels, planLevelStorage } from '@/application/calculations/planLevelStorage';
import { planPointStorage } from '@/application/calculations/planPointStorage';
import { planStoredPoints, readStoreSource } from '@/application/calculations/planStoredPoints';
import { PendingProject } from '@/application/pendingProject';
import { setValue } from '@/calculators/core/editDraft';
import { CALCULATORS, findCalculator } from '@/calculators/registry';
import { completeJob } from '@/core/job';
import { createId } from '@/model/id';

import { createLinkedDraft, editValues } from '../drafts';

/** Calculate, which leaves the draft saved when it fails. */
async function planAttempt(reader, calculation) {
  const outcome = await planCalculation(reader, {
    calculation,
    definition: findCalculator(calculation.type),
  });
  return outcome.ok ? outcome.value : planCalculationSave(reader, calculation);
}

function pickCurrentResult({ snapshot, pickItem }, listKey) {
  return pickItem(
    snapshot.calculations.filter(
      ({ id, result }) =>
        result?.report[listKey].length && !snapshot.staleness.calculationIds.has(id),
    ),
  );
}

async function planNewCalculation(context, definition) {
  const { store, projectId, createName } = context;
  const { draft, newPoints } = createLinkedDraft(definition, context);
  const project = new PendingProject(store).addChanges({ points: { put: newPoints } });
  const { type, inputVersion } = definition;
  const calculation = {
    id: createId(),
    projectId,
    type,
    title: createName(type),
    status: 'draft',
    inputVersion,
    draft,
    result: null,
    createdAt: 1,
    updatedAt: 1,
  };
  return {
    changes: project.addChanges(await planAttempt(project, calculation)).getChanges(),
    isUnreviewed: true,
  };
}

export function addCalculation(context, definition = context.pickItem(CALCULATORS)) {
  return planNewCalculation(context, definition);
}

export function addLevelRun(context) {
  return planNewCalculation(context, findCalculator('level-book'));
}

export async function editCalculation(context) {
  const { store, snapshot, pickItem, random } = context;
  const original = pickItem(snapshot.calculations);
  if (!original) return null;
  const draft = JSON.parse(JSON.stringify(original.draft));
  editValues(findCalculator(original.type).fields, draft.values, context);
  const calculation = { ...original, draft, status: original.result ? 'stale' : 'draft' };
  const planEdit = random.nextUniform() < 0.75 ? planAttempt : planCalculationSave;
  return { changes: await planEdit(store, calculation), isUnreviewed: true };
}

export async function duplicateCalculation({ store, snapshot, pickItem }) {
  const original = pickItem(snapshot.calculations);
  return (
    original && { changes: await planDuplicate(store, original.id, createId()), isUnreviewed: true }
  );
}

export async function storePoints(context) {
  const { store, snapshot, pickItem, createName } = context;
  const calculation = pickCurrentResult(context, 'points');
  if (!calculation) return null;
  const source = await readStoreSource(store, calculation.id);
  const keys = source.outputs.map(({ key }) => key);
  const nameText = pickItem(['', '', createName('N'), pickItem(snapshot.points)?.name ?? '']);
  const choice = {
    nameText,
    omittedKeys: pickItem([[], [], keys.slice(1)]),
    code: pickItem(['', 'GND']),
    conflictPolicy: pickItem(['rename', 'replace', 'skip']),
    updatesEarlierPoints: !nameText && pickItem([true, true, false]),
  };
  const { rows } = completeJob(planStoredPoints(source, choice));
  const canMovePoints = choice.updatesEarlierPoints || choice.conflictPolicy === 'replace';
  return {
    changes: await planPointStorage(store, calculation.id, choice),
    targetIds: canMovePoints ? rows.flatMap(({ before }) => before?.id ?? []) : [],
    previewedPoints: rows.map(({ after }) => after),
  };
}

export async function writeLevels(context) {
  const calculation = pickCurrentResult(context, 'levels');
  if (!calculation) return null;
  const { matches, withdrawals } = await matchLevels(context.store, calculation.id);
  return {
    changes: await planLevelStorage(context.store, calculation.id, []),
    targetIds: [
      ...matches.map(({ point }) => point.id),
      ...withdrawals.map(({ before }) => before.id),
    ],
    previewedPoints: matches.map(({ point, level }) => ({ ...point, z: level.z })),
  };
}

export async function renameLevelledRow({ store, snapshot, pickItem }) {
  const link = pickItem(snapshot.points.filter(({ levelOrigin }) => levelOrigin))?.levelOrigin;
  const original = snapshot.calculations.find(({ id }) => id === link?.calculationId);
  if (!original) return null;
  const draft = setValue(
    original.draft,
    ['readings', link.key, 'name'],
    pickItem(snapshot.points).name,
  );
  return {
    changes: await planAttempt(store, { ...original, draft, status: 'stale' }),
    isUnreviewed: true,
  };
}
