import assert from 'node:assert/strict';

import { readDependencies } from '@/application/dependencies/readDependencies';
import { completeJob } from '@/core/job';
import { copyProject } from '@/formats/backup/copyProject';
import { isEmptyChangeSet } from '@/model/changeSet';
import { linkPhotos } from '@/model/photoLinks';

import { TestDatabase } from '../fakes/storage';
import { ProjectDriver } from '../support/projectDriver';
import { createRandom } from '../support/random';
import { assertDrawingIsFollowed } from './drawingModel';
import {
  assertFreshOrStale,
  assertNoOtherPointMoved,
  assertNothingStaleIsExported,
  assertSame,
  assertWriteEqualsReview,
  diffPoints,
  getPointValues,
} from './invariants';
import { assertNetworkIsFresh } from './networkModel';
import { OPERATIONS } from './operations';
import { assertRoadStakesAreFresh } from './roadModel';
import { createUtmSystem, readSnapshot } from './site';

const UNDO_PROBABILITY = 0.25;
const RESTART_PROBABILITY = 0.05;

export function createContext({ store, projectId }, snapshot, seed, stepIndex) {
  const random = createRandom(seed);
  let nameCount = 0;
  return {
    store,
    projectId,
    snapshot,
    random,
    pickItem: (items) => items[random.nextInteger(0, items.length - 1)],
    createName: (prefix) => `${prefix}${stepIndex}-${++nameCount}x`,
  };
}

async function writePlan(driver, plan, { pickItem }) {
  if (plan.isUnreviewed) return { inverse: await driver.writeChanges(plan.changes) };
  const pickRarely = () => pickItem([false, false, false, true]);
  const isPostponed = plan.changes !== null && pickRarely();
  const choices = {
    keepsOrphans: pickRarely(),
    omitsNewPoints: pickRarely(),
    keepsElevations: pickRarely(),
  };
  const { inverse, ...review } = await driver.saveCorrection(plan.changes, {
    isPostponed,
    ...choices,
  });
  return { inverse, review: isPostponed ? undefined : review };
}

function assertPreviewIsWritten({ previewedPoints = [], changes }) {
  for (const point of previewedPoints) {
    assertSame(
      getPointValues(changes.points.put.findLast(({ name }) => name === point.name)),
      getPointValues(point),
      'A listed point',
    );
  }
}

/** Resolves to the snapshot after the step. */
async function runStep(driver, plan, context) {
  const { snapshot: before, random, pickItem } = context;
  assertPreviewIsWritten(plan);
  const { inverse, review } = await writePlan(driver, plan, context);
  const after = await readSnapshot(driver);
  const differences = diffPoints(before, after);
  assertFreshOrStale(after);
  assertDrawingIsFollowed(after);
  await assertNetworkIsFresh(driver, after);
  await assertRoadStakesAreFresh(driver, after);
  await assertNothingStaleIsExported(driver, after);
  assertNoOtherPointMoved(differences, plan.targetIds ?? [], Boolean(review), before);
  if (review) assertWriteEqualsReview(differences, review);
  if (plan.changes === null && review.blocked.length === 0)
    assert.equal(after.staleness.pendingIds.size, 0, 'Update all left stale values');

  if (random.nextUniform() < RESTART_PROBABILITY) {
    await driver.restartApp();
    const reopenedSnapshot = await readSnapshot(driver);
    assertSame(reopenedSnapshot, after, 'The project after a restart');
    return reopenedSnapshot;
  }
  if (isEmptyChangeSet(inverse) || random.nextUniform() >= UNDO_PROBABILITY) return after;
  const redo = await driver.writeChanges(inverse);
  assertSame(await readSnapshot(driver), before, 'The project after undo');
  if (pickItem([true, true, false])) await driver.writeChanges(redo);
  return readSnapshot(driver);
}

/** For each point: whether it is stale, and whether the entries that it follows exist. */
async function listLinkStates({ store, projectId }) {
  const { state, getIndex } = await readDependencies(store, projectId);
  const index = getIndex();
  return state.points.all.map(({ id, name, positionOrigin, levelOrigin }) => ({
    [name]: [
      index.getStaleness().pointIds.has(id),
      ...[positionOrigin, levelOrigin].map((link) => Boolean(index.findEntry(link?.calculationId))),
    ],
  }));
}

async function listPhotoOwners({ store, projectId }) {
  const photos = linkPhotos(
    await store.listRecords(projectId, 'photos'),
    await store.getPoints(projectId),
    await store.listNotes(projectId),
  );
  return photos.map(({ photo, point, note }) => [photo.caption, point?.name, note?.title]);
}

async function assertCopyKeepsLinks(driver) {
  const { database, store, projectId } = driver;
  const copy = completeJob(copyProject(await store.getProjectContents(projectId), 'Copy'));
  await store.addProjectContents([copy]);
  const copyDriver = new ProjectDriver(database, store, copy.project.id);
  assertSame(
    await listLinkStates(copyDriver),
    await listLinkStates(driver),
    'The links of a restored copy',
  );
  assertSame(
    await listPhotoOwners(copyDriver),
    await listPhotoOwners(driver),
    'The photos of a restored copy',
  );
}

/** WatermelonDB cannot close a database, so all sequences share one for each device. */
const DATABASES = [new TestDatabase(), new TestDatabase()];

export async function resetDatabase(deviceIndex) {
  const store = await DATABASES[deviceIndex].openStore();
  for (const { id } of await store.listProjects()) await store.deleteProject(id);
  return DATABASES[deviceIndex];
}

export async function createSequenceDriver() {
  const georeference = { system: createUtmSystem(56) };
  return ProjectDriver.create({ georeference }, await resetDatabase(0));
}

/** Each of `steps` is `[operationName, seed]`. `coverage` receives what was reached. */
export async function runSteps(driver, steps, { coverage = new Set(), firstIndex = 0 } = {}) {
  let snapshot = await readSnapshot(driver);
  for (const [stepIndex, [name, seed]] of steps.entries()) {
    const context = createContext(driver, snapshot, seed, firstIndex + stepIndex);
    const plan = await OPERATIONS[name](context);
    if (!plan) continue;
    snapshot = await runStep(driver, plan, context);
    coverage.add(name);
    for (const { type, result } of snapshot.calculations) if (result) coverage.add(type);
  }
}

export async function runSequence(steps, coverage) {
  const driver = await createSequenceDriver();
  await runSteps(driver, steps, { coverage });
  await assertCopyKeepsLinks(driver);
}
