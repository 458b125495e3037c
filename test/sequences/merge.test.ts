import fc from 'fast-check';

import { listSourcePointIds } from '@/application/geometry/mapPick';
import { listMergeChoices } from '@/application/merge/groupDifferences';
import { listCodedLines } from '@/domain/fieldCodes/drawingQueries';
import { getOriginalId } from '@/model/id';

import { drawProject } from '../support/fieldCodes';
import { forkProject, mergeContents, readBackupContents } from '../support/merge';
import { assertDrawingIsFollowed } from './drawingModel';
import { assertFreshOrStale, assertSame, findDifference, getPointValues } from './invariants';
import { assertNetworkIsFresh } from './networkModel';
import { createSequenceDriver, resetDatabase, runSteps } from './runSequence';
import { createSequenceArbitrary, RUN_COUNT, SEED, TIMEOUT_PER_RUN_MS } from './sequenceArbitrary';
import { readSnapshot } from './site';

const MERGE_RUN_COUNT = Math.ceil(RUN_COUNT / 5);
const MAX_STEP_COUNT = 15;
/** A merge returns a traverse, which the update of the network then replaces again. */
const REPLACED_TRAVERSE_EXAMPLE = [
  [
    [
      ['stakeRoad', 1030642440],
      ['adjustTraverse', 454103560],
    ],
    [],
    [
      ['acceptNetwork', 1647123535],
      ['deleteRecord', 2041295229],
    ],
    [],
  ],
  false,
];

function listMeasurements({
  points,
  notes,
  records: { pointings = [], tapings = [], stakedPegs = [] } = {},
}) {
  return [
    ...points
      .filter(({ observation }) => observation)
      .map(({ observation }) => `fix ${observation.latitude} ${observation.longitude}`),
    ...points.filter(({ positionOrigin }) => !positionOrigin).map(({ id }) => `point ${id}`),
    ...[...pointings, ...tapings, ...stakedPegs].map(({ id }) => `record ${getOriginalId(id)}`),
    ...notes.map(({ body }) => `note ${body}`),
  ];
}

function getKeepingChoice(difference) {
  if (listMergeChoices(difference).includes('both')) return 'both';
  return difference.local ? 'local' : 'incoming';
}

/** A crew can itself have overwritten one of `sharedMeasurements`, which a merge then does not bring back. */
async function assertMergeKeepsMeasurements(driver, contents, sharedMeasurements) {
  const before = await readSnapshot(driver);
  const options = { getChoice: getKeepingChoice, gridChoice: 'convert' };
  const { inverse } = await mergeContents(driver, contents, options);
  const after = await readSnapshot(driver);

  const measurements = new Set([
    ...listMeasurements(after),
    ...after.points.map(({ id }) => `point ${id}`),
  ]);
  // A typed point that adds nothing to one of the project's is kept once, under the project's id.
  const isConverted = findDifference(
    ...[before, contents].map(({ project }) => project.georeference.system),
  );
  const formatPoint = ({ name, e, n, z }) => [name, !isConverted && [e, n], z].join();
  const localPoints = new Set(
    before.points.flatMap((point) => [point, { ...point, z: null }]).map(formatPoint),
  );
  const points = contents.points.filter(
    (point) => point.observation || !localPoints.has(formatPoint(point)),
  );
  const expectedMeasurements = listMeasurements({ ...contents, points })
    .filter((item) => !sharedMeasurements.includes(item))
    .concat(listMeasurements(before));
  expect(expectedMeasurements.filter((item) => !measurements.has(item))).toEqual([]);
  assertFreshOrStale(after);
  expect((await mergeContents(driver, contents, options)).changes).toEqual({});
  await driver.writeChanges(inverse);
  assertSame(await readSnapshot(driver), before, 'The project after undoing a merge');
}

async function mergeAndVerify(target, source, getChoice) {
  await source.updateAll();
  const options = { getChoice, gridChoice: 'convert' };
  const merge = await mergeContents(target, await readBackupContents(source), options);
  const snapshot = await readSnapshot(target);
  assertFreshOrStale(snapshot);
  assertDrawingIsFollowed(snapshot);
  await assertNetworkIsFresh(target, snapshot);
  return merge;
}

/** Both projects have the same points, apart from the values of stale ones. */
async function assertSamePoints(...drivers) {
  const snapshots = [await readSnapshot(drivers[0]), await readSnapshot(drivers[1])];
  // Each project keeps its own site height, which scales distances.
  if (findDifference(...snapshots.map(({ project }) => project.georeference.siteHeight))) return;
  // Where both crews continued a line, each project joins it to its own part.
  const usesLines = ({ draft, result }) =>
    draft.codedLine !== undefined || result?.context.codedGroundHash !== undefined;
  const listLines = ({ points, records, project: { units } }) =>
    listCodedLines(drawProject({ points, records, units }))
      .map((line) => listSourcePointIds(line).join())
      .sort();
  if (snapshots[0].calculations.some(usesLines) && findDifference(...snapshots.map(listLines)))
    return;
  const isStale = ({ id }) => snapshots.some(({ staleness }) => staleness.pointIds.has(id));
  const [expected, actual] = snapshots.map(({ points }) =>
    Object.fromEntries(
      points.filter((point) => !isStale(point)).map((point) => [point.name, getPointValues(point)]),
    ),
  );
  assertSame(actual, expected, 'The points of the second crew');
}

/** Runs `verifyCrews` on two crews that have worked apart, with steps for a further day. */
async function assertForCrews(verifyCrews) {
  const steps = createSequenceArbitrary(MAX_STEP_COUNT);
  const property = fc.asyncProperty(
    fc.tuple(steps, steps, steps, steps),
    fc.boolean(),
    async ([sharedSteps, firstSteps, secondSteps, laterSteps], isCopy) => {
      const first = await createSequenceDriver();
      await runSteps(first, sharedSteps);
      const sharedContents = await readBackupContents(first);
      const second = await forkProject(first, isCopy, await resetDatabase(1));
      // Equal step indices give both crews the same names.
      await runSteps(first, firstSteps, { firstIndex: MAX_STEP_COUNT });
      await runSteps(second, secondSteps, { firstIndex: MAX_STEP_COUNT });
      await verifyCrews({ first, second, sharedContents, laterSteps });
    },
  );
  await fc.assert(property, {
    seed: SEED,
    numRuns: MERGE_RUN_COUNT + 1,
    examples: [REPLACED_TRAVERSE_EXAMPLE],
    includeErrorInReport: true,
  });
}

test(
  'merges lose no measurement, are idempotent and undoable, and ask nothing twice',
  () =>
    assertForCrews(async ({ first, second, sharedContents, laterSteps }) => {
      const sharedMeasurements = listMeasurements(sharedContents);
      const backups = [await readBackupContents(first), await readBackupContents(second)];
      await assertMergeKeepsMeasurements(first, backups[1], sharedMeasurements);
      await assertMergeKeepsMeasurements(second, backups[0], sharedMeasurements);

      let choiceIndex = laterSteps.length;
      await mergeAndVerify(first, second, (difference) => {
        const choices = listMergeChoices(difference);
        return choices[choiceIndex++ % choices.length];
      });
      const { gridDifference } = await mergeAndVerify(second, first, () => 'incoming');
      if (!gridDifference) await assertSamePoints(first, second);

      await runSteps(first, laterSteps, { firstIndex: 2 * MAX_STEP_COUNT });
      const laterMerge = await mergeAndVerify(second, first, () => 'incoming');
      if (gridDifference || laterMerge.gridDifference) return;
      // Replacing a GNSS fix always needs a choice.
      const conflicts = laterMerge.differences.filter(
        ({ status, local }) => status === 'changedByBoth' && !local.record.observation,
      );
      expect(conflicts.map(({ kind }) => kind)).toEqual([]);
      await assertSamePoints(first, second);
    }),
  RUN_COUNT * TIMEOUT_PER_RUN_MS,
);
