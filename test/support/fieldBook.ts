import { planPointing } from '@/application/fieldBook/planPointing';
import { planSetupBatch } from '@/application/fieldBook/planSetupBatch';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';

import { ProjectDriver } from './projectDriver';
import { createRandom } from './random';

/** With a flat earth, expected values follow from plain trigonometry. */
export const NO_CORRECTIONS = {
  prismConstant: 0,
  ppm: 0,
  refractionCoefficient: null,
  scaleFactor: null,
};

export function unwrapOutcome(outcome) {
  if (!outcome.ok) throw new Error(`The command failed with ${JSON.stringify(outcome.errors)}`);
  return outcome.value;
}

/** Face-left readings between two `[e, n, z]` marks, with both heights 1.5 and the circle's zero on `zeroBearing`. */
export function simulateSight(from, to, zeroBearing = 0) {
  const [east, north, up] = to.map((value, index) => value - from[index]);
  const distance = Math.hypot(east, north, up);
  return {
    direction: ((Math.atan2(east, north) * 180) / Math.PI - zeroBearing + 720) % 360,
    zenith: (Math.acos(up / distance) * 180) / Math.PI,
    distance,
    targetHeight: 1.5,
  };
}

export function buildPointing(role, name, values) {
  return {
    role,
    name,
    code: null,
    direction: 0,
    zenith: null,
    distance: null,
    targetHeight: 1.5,
    ...values,
  };
}

export function buildSetup(stationName, pointings, values) {
  return {
    method: 'backsights',
    stationName,
    instrumentHeight: 1.5,
    corrections: NO_CORRECTIONS,
    pointings,
    ...values,
  };
}

/** `marks` maps the names of known points to `[e, n, z]`. */
export async function createControlSite(marks, projectValues) {
  const driver = await ProjectDriver.create(projectValues);
  for (const [name, position] of Object.entries(marks)) await driver.addPoint(name, ...position);
  return driver;
}

/** Resolves to the records of the new setups. */
export async function addSetups(driver, setups) {
  const { changes, book } = unwrapOutcome(
    await planSetupBatch(driver.store, driver.projectId, setups),
  );
  await driver.writeChanges(changes);
  return book;
}

export async function planNextPointing({ store, projectId }, pointing) {
  const { setup } = (await readFieldBook(store, projectId)).at(-1);
  return planPointing(store, projectId, { ...pointing, setupId: setup.id });
}

export async function bookPointing(driver, role, name, values) {
  return driver.saveCorrection(
    unwrapOutcome(await planNextPointing(driver, buildPointing(role, name, values))),
  );
}

/** Saves `planCommand(store, projectId, request)` with its consequences. Resolves to the review. */
export async function runCommand(driver, planCommand, request) {
  const result = await planCommand(driver.store, driver.projectId, request);
  return driver.saveCorrection('ok' in result ? unwrapOutcome(result) : result);
}

/** A chain of setups 200 m apart, each with 250 pointings, that starts on assumed coordinates. */
export function buildDetailSurvey(pointingCount, seed) {
  const random = createRandom(seed);
  return Array.from({ length: pointingCount / 250 }, (_, setupIndex) => {
    const shots = Array.from({ length: 248 }, (_item, index) =>
      buildPointing('shot', String(setupIndex * 248 + index + 1), {
        code: 'GND',
        direction: random.nextUniform(0, 360),
        zenith: random.nextUniform(89.5, 90.5),
        distance: random.nextUniform(5, 100),
      }),
    );
    const foresight = buildPointing('foresight', `S${setupIndex + 1}`, {
      direction: 181,
      zenith: 90,
      distance: 200,
    });
    const start = setupIndex === 0 && {
      method: 'bearing',
      stationPosition: { e: 1000, n: 50_000, z: 100 },
    };
    return buildSetup(
      `S${setupIndex}`,
      [buildPointing('backsight', `S${setupIndex - 1}`), ...shots, foresight],
      start,
    );
  });
}
