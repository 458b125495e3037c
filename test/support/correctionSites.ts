import { createRow } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';

import { ProjectDriver } from './projectDriver';

/** Level sights from CP1 (1000, 1000, 50), with equal instrument and target heights. */
const SHOTS = [
  { name: 'S1', bearing: '0', distance: '30' },
  { name: 'S2', bearing: '90', distance: '40' },
  { name: 'S3', bearing: '180', distance: '20' },
];
const LEVEL_SIGHT = { zenith: '90', targetHeight: '1.5' };

export function createShotRow(texts) {
  return createRow(findCalculator('radiation').fields.shots, { ...LEVEL_SIGHT, ...texts });
}

/** S1 (1000, 1030), S2 (1040, 1000) and S3 (1000, 980) at elevation 50, which enclose 1,000 m². */
export async function buildShotSite(projectValues) {
  const driver = await ProjectDriver.create(projectValues);
  await driver.addPoint('CP1', 1000, 1000, 50);
  const radiationId = await driver.addCalculation('radiation', {
    station: await driver.linkPoint('CP1'),
    orientation: 'none',
    hasHeights: true,
    hasCodes: true,
    instrumentHeight: '1.5',
    shots: SHOTS.map((shot) => ({ ...LEVEL_SIGHT, ...shot })),
  });
  await driver.storePoints(radiationId);
  const corners = await Promise.all(
    SHOTS.map(async ({ name }) => ({ point: await driver.linkPoint(name) })),
  );
  return { driver, radiationId, areaId: await driver.addCalculation('area', { points: corners }) };
}

/** A straight road east from (0, 0) to IP1 (200, 0), rising from 40 at 1%, with pegs every 40 m. */
export async function buildRoadSite(pegTexts = {}) {
  const driver = await ProjectDriver.create();
  await driver.addPoint('IP1', 200, 0);
  const alignmentId = await driver.addCalculation('alignment', {
    pis: [{ point: { name: 'A', e: '0', n: '0' } }, { point: await driver.linkPoint('IP1') }],
    profile: [
      { chainage: '10', level: '40.1' },
      { chainage: '200', level: '42' },
    ],
  });
  const alignment = await driver.linkDataset(alignmentId);
  const pegsId = await driver.addCalculation(
    'alignment-pegs',
    { interval: '40', hasKeyPoints: false, ...pegTexts },
    { alignment },
  );
  await driver.storePoints(pegsId);
  return { driver, alignmentId, pegsId };
}

/** An open run from a benchmark at `startLevel`, with one intermediate sight for each entry of `levels`. */
export function addLevelRun(driver, startLevel, levels, texts = {}) {
  const readings = levels.map(([name, level]) => ({
    name,
    intermediate: (startLevel + 2 - level).toFixed(3),
  }));
  return driver.addCalculation('level-book', {
    startLevel: String(startLevel),
    readings: [{ name: 'BM1', backsight: '2' }, ...readings, { foresight: '2' }],
    ...texts,
  });
}

/** An open traverse of one leg from the point `startName`, with its end stored as the point `name`. */
export async function addLink(driver, startName, name, bearing = '90', distance = '100') {
  const texts = {
    start: await driver.linkPoint(startName),
    legs: [{ bearing, distance }],
    closeOnStart: false,
  };
  const id = await driver.addCalculation('traverse', texts, {}, `To ${name}`);
  await driver.storePoints(id, { nameText: name, conflictPolicy: 'replace' });
  return id;
}

export function summarizePointChanges({ pointChanges }) {
  return pointChanges
    .map(({ before, after }) =>
      before ? `${after ? 'changed' : 'removed'} ${before.name}` : `added ${after.name}`,
    )
    .sort();
}
