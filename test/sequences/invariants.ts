import assert from 'node:assert/strict';

import { CALIBRATION_ID } from '@/application/dependencies/staleness';
import { listProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { computeCalculation } from '@/calculators/core/computeCalculation';
import { mapDraft } from '@/calculators/core/mapDraft';
import { findCalculator } from '@/calculators/registry';
import { completeJob } from '@/core/job';
import { createSnapshot, isPlotted } from '@/model/point';

import { drawProject } from '../support/fieldCodes';
import { assertTraverseControlIsFresh, computeShotPosition } from './fieldBookModel';

// The model reads links and compares values by itself: it shares no code with the dependency index.

/** A stored point ignores a movement of up to 1 µm, which an area or a ratio can magnify. */
function isClose(first, second) {
  return Math.abs(first - second) <= 1e-5 + 1e-11 * Math.abs(first);
}

/** The path and values of the first difference, or null. An undefined property counts as absent. */
export function findDifference(actual, expected) {
  if (actual === expected) return null;
  if (typeof actual === 'number' && typeof expected === 'number' && isClose(actual, expected))
    return null;
  if (actual instanceof Set) return findDifference([...actual].sort(), [...expected].sort());
  if (typeof actual !== 'object' || typeof expected !== 'object' || !actual || !expected) {
    return `: ${JSON.stringify(actual)?.slice(0, 200)}, expected ${JSON.stringify(expected)?.slice(0, 200)}`;
  }
  for (const key in { ...actual, ...expected }) {
    const difference = findDifference(actual[key], expected[key]);
    if (difference) return `.${key}${difference}`;
  }
  return null;
}

export function assertSame(actual, expected, subject) {
  const difference = findDifference(actual, expected);
  assert(!difference, subject + difference);
}

function listMembers(
  { query, points: members, absentIds = [] },
  calculationId,
  points,
  pointsById,
) {
  if (!query)
    return [...members.map(({ pointId }) => pointId), ...absentIds].flatMap(
      (id) => pointsById.get(id) ?? [],
    );
  return points.filter(
    ({ code, positionOrigin, levelOrigin }) =>
      (query.codes.length === 0 ||
        code
          ?.toUpperCase()
          .split(' ')
          .some((word) => query.codes.includes(word))) &&
      ![positionOrigin?.calculationId, levelOrigin?.calculationId].includes(calculationId),
  );
}

/** A link to a missing point becomes text that cannot be parsed. */
function relinkDraft({ id, type, draft }, points, pointsById) {
  // A peg's measured level is not its design level.
  const createDesignSnapshot = (point) => ({
    ...createSnapshot(point),
    ...(point.positionOrigin?.isDesign && point.levelOrigin && { z: null }),
  });
  const designPoints = type === 'level-book' && draft.values.designPoints;
  return mapDraft(findCalculator(type).fields, draft, (value) => {
    if (value.type === 'pointSet')
      return {
        ...value,
        points: listMembers(value, id, points, pointsById)
          .filter(isPlotted)
          .map(value === designPoints ? createDesignSnapshot : createSnapshot),
      };
    if (value.type !== 'point' || !value.link || value.isDetached) return value;
    const point = pointsById.get(value.link.pointId);
    if (!point || !isPlotted(point)) return { ...value, e: 'missing', link: null };
    return { ...value, link: createSnapshot(point), z: value.hasOwnElevation ? value.z : '' };
  });
}

/** The inputs with which each stored result was last verified. */
const verifiedInputs = new WeakMap();

function assertResultIsFresh(calculation, snapshot, pointsById) {
  const { project, points, datasets, records, grid } = snapshot;
  const { id, type, title, status, result } = calculation;
  assert.equal(status, 'computed', `${title} is edited but not stale`);
  const draft = relinkDraft(calculation, points, pointsById);
  const codeSources = draft.values.usesCodeLibrary && { points, records, units: project.units };
  const inputKey = JSON.stringify([
    codeSources,
    id,
    draft,
    project.tolerances,
    project.georeference,
    datasets.map(({ revision }) => revision),
  ]);
  if (verifiedInputs.get(result) === inputKey) return;
  const context = {
    tolerances: project.tolerances,
    getCombinedFactor: grid.getCombinedFactor,
    transformationAccuracy: grid.getTransformationAccuracy('ellipsoid').horizontal,
  };
  const outcome = completeJob(
    computeCalculation(
      findCalculator(type),
      draft,
      context,
      new Map(datasets.map((dataset) => [dataset.id, dataset])),
      codeSources ? drawProject(codeSources).chunks : [],
    ),
  );
  assert(
    outcome.ok,
    `${title} is current but cannot be computed: ${JSON.stringify(outcome.errors)}`,
  );
  // A scale factor counts as unchanged within 1e-9, which an area or a closure ratio magnifies.
  const [storedFactor, factor] = [result, outcome.result].map(
    ({ context: { scale } }) => scale?.combinedFactor ?? 0,
  );
  if (Math.abs(factor - storedFactor) < 1e-9 && Math.abs(factor - storedFactor) > 1e-15) {
    return assertResultIsFresh(
      calculation,
      { ...snapshot, grid: { ...grid, getCombinedFactor: () => storedFactor } },
      pointsById,
    );
  }
  assertSame(result.report, outcome.result.report, `The report of ${title}`);
  assertSame(result.geometry?.lines, outcome.result.geometry?.lines, `The geometry of ${title}`);
  assertSame(
    datasets.find(({ calculationId }) => calculationId === id)?.content,
    outcome.dataset?.content,
    `The dataset of ${title}`,
  );
  verifiedInputs.set(result, inputKey);
}

function assertPointIsFresh(point, snapshot) {
  const { calculations, staleness, grid } = snapshot;
  assertTraverseControlIsFresh(point, snapshot);
  const { name, e, n, z, observation, positionOrigin, levelOrigin } = point;
  const findOutput = (link, listKey) => {
    const origin =
      link && !link.isDetached && calculations.find(({ id }) => id === link.calculationId);
    if (!origin) return null;
    assert(
      !staleness.calculationIds.has(origin.id),
      `${name} is current but ${origin.title} is stale`,
    );
    const output = origin.result.report[listKey].find(({ key }) => key === link.key);
    assert(output, `${name} is current but ${origin.title} no longer gives it`);
    return output;
  };
  const position =
    observation && !positionOrigin
      ? grid.reduceObservation(observation)
      : (computeShotPosition(point, snapshot) ?? findOutput(positionOrigin, 'points'));
  const level = findOutput(levelOrigin, 'levels');
  if (position) assertSame([e, n], [position.e, position.n], `The position of ${name}`);
  if (level) assertSame([z, levelOrigin.name], [level.z, level.name], `The level of ${name}`);
  if (position && !levelOrigin && !positionOrigin?.hasOwnLevel)
    assertSame(z, position.z, `The elevation of ${name}`);
}

/** Every derived value equals a fresh computation from its sources, or is marked stale. */
export function assertFreshOrStale(snapshot) {
  const { calculations, points, datasets, staleness } = snapshot;
  const pointsById = new Map(points.map((point) => [point.id, point]));
  for (const calculation of calculations) {
    if (calculation.result && !staleness.calculationIds.has(calculation.id))
      assertResultIsFresh(calculation, snapshot, pointsById);
  }
  for (const point of points)
    if (!staleness.pointIds.has(point.id)) assertPointIsFresh(point, snapshot);
  for (const { name, e, n, controlPointId } of snapshot.project.georeference.calibration?.pairs ??
    []) {
    const control = pointsById.get(controlPointId);
    if (control && !control.observation && !staleness.calculationIds.has(CALIBRATION_ID))
      assertSame([e, n], [control.e, control.n], `The calibration mark ${name}`);
  }
  for (const { id, name, calculationId } of datasets) {
    assert.equal(
      staleness.datasetIds.has(id),
      staleness.calculationIds.has(calculationId),
      `The staleness of dataset ${name}`,
    );
  }
}

export function getPointValues(point) {
  return point ? [point.name, point.code, point.e, point.n, point.z] : null;
}

/** The points that differ between two snapshots, as `{ before, after }` by id. */
export function diffPoints(before, after) {
  const pairs = {};
  for (const point of before.points) pairs[point.id] = { before: point };
  for (const point of after.points) pairs[point.id] = { ...pairs[point.id], after: point };
  return Object.fromEntries(
    Object.entries(pairs).filter(([, pair]) =>
      findDifference(getPointValues(pair.before), getPointValues(pair.after)),
    ),
  );
}

/** The write changes exactly the points that its review lists. */
export function assertWriteEqualsReview(differences, { pointChanges }) {
  const listedDifferences = diffPoints(
    { points: pointChanges.flatMap(({ before }) => before ?? []) },
    { points: pointChanges.flatMap(({ after }) => after ?? []) },
  );
  assertSame(differences, listedDifferences, 'The write differs from its review');
}

/** Besides `targetIds`, only derived points change, and a location that moves leaves its level behind. */
export function assertNoOtherPointMoved(differences, targetIds, isUpdate, { calculations }) {
  for (const [id, { before, after }] of Object.entries(differences)) {
    if (!before || targetIds.includes(id)) continue;
    const isDerived =
      before.observation ||
      [before.positionOrigin, before.levelOrigin].some((link) => link && !link.isDetached) ||
      after?.positionOrigin?.givenPosition ||
      after?.levelOrigin?.replacesGivenLevel;
    assert(
      isDerived && (isUpdate || !after),
      `${before.name} changed although the user did not ask for it`,
    );
    const origin = calculations.find(
      (calculation) => calculation.id === before.positionOrigin?.calculationId,
    );
    const isRelocated =
      after &&
      origin &&
      findCalculator(origin.type).outputKind !== 'marks' &&
      Math.hypot(after.e - before.e, after.n - before.n) > 0.05;
    assert(
      !(isRelocated && after.levelOrigin),
      `${before.name} took its level to another location`,
    );
  }
}

/** The geometry that feeds every export marks exactly the stale values, and holds no deleted point. */
export async function assertNothingStaleIsExported({ store, projectId }, { points, staleness }) {
  const { figures, stalePointIds, readFigure } = await listProjectGeometry(store, projectId);
  assertSame(stalePointIds, staleness.pointIds, 'The stale points of the geometry');
  for (const figure of figures.filter(({ calculationType }) => calculationType)) {
    assert.equal(
      figure.isStale,
      staleness.calculationIds.has(figure.id),
      `The staleness of figure ${figure.name}`,
    );
    for (const { name, pointId, e, n } of figure.isStale
      ? []
      : (await readFigure(figure)).geometry.stations) {
      const point = points.find(({ id }) => id === pointId);
      assert(
        !pointId || (point && Math.hypot(point.e - e, point.n - n) < 0.001),
        `Station ${name} of ${figure.name} differs from its point`,
      );
    }
  }
}
