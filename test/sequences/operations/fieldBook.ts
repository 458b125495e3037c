import {
  listFieldTraverses,
  planTraverseAdjustment,
  planTraverseRemoval,
} from '@/application/fieldBook/fieldTraverses';
import {
  planPointingCorrection,
  planSetupCorrection,
} from '@/application/fieldBook/planFieldBookCorrection';
import { planFieldBookDeletion } from '@/application/fieldBook/planFieldBookDeletion';
import { planPointing } from '@/application/fieldBook/planPointing';
import { planSetupBatch } from '@/application/fieldBook/planSetupBatch';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { planTaping } from '@/application/fieldBook/tapings';
import { planRawImport } from '@/application/import/raw/planRawImport';
import { PendingProject } from '@/application/pendingProject';
import { isPlotted } from '@/model/point';

import { readContents } from '../../support/importFile';

function createShot({ random, createName }) {
  return {
    role: 'shot',
    name: createName('T'),
    code: 'GND',
    direction: random.nextUniform(0, 360),
    zenith: random.nextUniform(87, 93),
    distance: random.nextUniform(10, 150),
    targetHeight: 1.8,
  };
}

function pickCurrentPoints({ snapshot: { points, staleness }, pickItem }) {
  const candidates = points.filter(
    (point) => isPlotted(point) && !staleness.pointIds.has(point.id),
  );
  return [pickItem(candidates), pickItem(candidates)];
}

async function pickSetup({ store, projectId, pickItem }) {
  const records = pickItem(await readFieldBook(store, projectId));
  return {
    ...records,
    shot: pickItem(records?.pointings.filter(({ role }) => role === 'shot') ?? []),
  };
}

function createPlan(outcome, values) {
  return outcome.ok ? { changes: outcome.value.changes ?? outcome.value, ...values } : null;
}

export async function addSetup(context) {
  const [station, backsight] = pickCurrentPoints(context);
  if (!station) return null;
  const pointings = [
    {
      ...createShot(context),
      role: 'backsight',
      name: backsight.name,
      zenith: null,
      distance: null,
    },
    createShot(context),
    createShot(context),
  ];
  const setup = {
    method: 'backsights',
    stationName: station.name,
    instrumentHeight: 1.5,
    pointings,
  };
  return createPlan(await planSetupBatch(context.store, context.projectId, [setup]), {
    isUnreviewed: true,
  });
}

/** Two setups: one on a project point, and one on its foresight. */
export async function importRawFile(context) {
  const [station, backsight] = pickCurrentPoints(context);
  // The model of these tests needs a backsight that orients the setup.
  if (!station || Math.hypot(station.e - backsight.e, station.n - backsight.n) < 1) return null;
  const [foresight, shot] = [createShot(context), createShot(context)];
  const lines = [
    [station, backsight, foresight],
    [foresight, station, shot],
  ].flatMap(([from, back, to]) => [
    `BK,OP${from.name},BP${back.name},BS,BC0`,
    `SS,OP${from.name},FP${to.name},AR${to.direction},ZE${to.zenith / 0.9},SD${to.distance},--GND`,
  ]);
  const contents = readContents(['MO,AD0,UN1,AU1', ...lines].join('\n'));
  const { store, projectId } = context;
  const { changes } = await planRawImport(store, {
    projectId,
    contents,
    answers: { readOptions: {} },
    time: Date.now(),
  });
  return { changes, isUnreviewed: true };
}

export async function bookShot(context) {
  const { setup } = await pickSetup(context);
  if (!setup || context.snapshot.staleness.calculationIds.has(setup.id)) return null;
  const request = { ...createShot(context), setupId: setup.id };
  return createPlan(await planPointing(context.store, context.projectId, request), {
    isUnreviewed: true,
  });
}

export async function correctTargetHeight(context) {
  const { shot } = await pickSetup(context);
  if (!shot) return null;
  const correction = {
    setupId: shot.setupId,
    pointingIds: [shot.id],
    values: { targetHeight: context.random.nextUniform(1, 3) },
  };
  return createPlan(await planPointingCorrection(context.store, context.projectId, correction));
}

export async function correctSetup(context) {
  const { setup } = await pickSetup(context);
  const [point] = pickCurrentPoints(context);
  if (!setup || !point) return null;
  const correction = {
    setupId: setup.id,
    instrumentHeight: context.random.nextUniform(1, 2),
    replacementIds: new Map([[context.pickItem(setup.control).pointId, point.id]]),
  };
  return createPlan(await planSetupCorrection(context.store, context.projectId, correction));
}

export async function deleteFromFieldBook(context) {
  const { setup, shot } = await pickSetup(context);
  if (!setup) return null;
  const request = {
    setupId: setup.id,
    ...(shot && context.pickItem([{ pointingIds: [shot.id] }, {}])),
  };
  return { changes: await planFieldBookDeletion(context.store, context.projectId, request) };
}

export async function tapeFace(context) {
  const [first, second] = pickCurrentPoints(context);
  if (!first) return null;
  const request = {
    pointIds: [first.id, second.id],
    firstName: context.createName('F'),
    code: null,
    measurement: {
      kind: 'faces',
      faces: [{ turn: 'left', distance: context.random.nextUniform(2, 20) }],
    },
  };
  return createPlan(await planTaping(context.store, context.projectId, request));
}

/** Books and adjusts a triangle with a side shot at each corner, or removes an earlier adjustment. */
export async function adjustTraverse(context) {
  const { store, projectId, snapshot, random, pickItem, createName } = context;
  const storedTraverse = pickItem([undefined, ...(snapshot.records.traverses ?? [])]);
  if (storedTraverse)
    return { changes: await planTraverseRemoval(store, projectId, storedTraverse.id) };
  const [start, reference] = pickCurrentPoints(context);
  if (!start) return null;
  const names = [reference.name, start.name, createName('S'), createName('S'), start.name];
  const setups = [1, 2, 3].map((index) => ({
    method: 'backsights',
    stationName: names[index],
    instrumentHeight: 1.8,
    pointings: [
      {
        ...createShot(context),
        role: 'backsight',
        name: names[index - 1],
        direction: 0,
        zenith: null,
        distance: null,
      },
      {
        ...createShot(context),
        role: 'foresight',
        name: names[index + 1],
        direction: 60,
        zenith: 90,
        distance: random.nextUniform(80, 80.05),
      },
      createShot(context),
    ],
  }));
  const batch = await planSetupBatch(store, projectId, setups);
  if (!batch.ok) return null;
  const project = new PendingProject(store).addChanges(batch.value.changes);
  const loop = (await listFieldTraverses(project, projectId)).find(
    ({ traverse, stationNames }) => traverse.route.closingId && stationNames.includes(names[2]),
  );
  if (loop)
    project.addChanges((await planTraverseAdjustment(project, projectId, loop.traverse)).value);
  return { changes: project.getChanges() };
}
