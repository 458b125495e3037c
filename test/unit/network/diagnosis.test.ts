import { planNetworkFix } from '@/application/network/planNetworkFix';
import { planExclusion } from '@/application/network/planNetworkSettings';
import { readNetworkAnalysis } from '@/application/network/readNetworkAnalysis';
import { renderText } from '@/core/message';

import { addSetups, createControlSite, runCommand } from '../../support/fieldBook';
import { buildNetworkSetups, CONTROL_MARKS } from '../../support/networkJob';
import { createRandom } from '../../support/random';

async function createJob(plantMistake, random) {
  const [setups, control] = [buildNetworkSetups(random), { ...CONTROL_MARKS, E: [1012, 1009, 50] }];
  plantMistake(setups, control);
  const driver = await createControlSite(control);
  await addSetups(driver, setups);
  return driver;
}

async function listFindings({ store, projectId }) {
  return (await readNetworkAnalysis(store, projectId)).findings;
}

function addToDistances(setups, error) {
  for (const pointing of setups.flatMap(({ pointings }) => pointings)) pointing.distance += error;
}

const MISTAKES = [
  ['Distance S2 to S3 looks wrong', (setups) => (setups[2].pointings[1].distance += 0.1)],
  ['Distance S1 to S4 looks wrong', (setups) => (setups[1].pointings[2].distance += 100)],
  [
    'Horizontal reading S3 to C looks wrong',
    (setups) => (setups[3].pointings[2].direction += 0.05),
  ],
  [
    'Horizontal reading S2 to S3 looks wrong',
    (setups) => (setups[2].pointings[1].direction -= 100),
  ],
  ['Zenith angle S1 to S2 looks wrong', (setups) => (setups[1].pointings[1].zenith += 3)],
  ['Target height S4 to D looks wrong', (setups) => (setups[4].pointings[2].targetHeight = 1.8)],
  ['Instrument height on S1 looks wrong', (setups) => (setups[1].instrumentHeight = 1.05)],
  [
    'The readings from S2 to S3 disagree',
    ([, , { pointings }]) =>
      pointings.push(pointings[1], { ...pointings[1], distance: pointings[1].distance + 0.237 }),
  ],
  [
    'Instrument height on S4 looks wrong',
    (setups) => {
      const setup = { ...setups[4], instrumentHeight: 1.05 };
      setups.splice(4, 1, setup, setup);
    },
  ],
  ['Prism constant on S4 looks wrong', (setups) => addToDistances([setups[4]], 0.03)],
  ['Prism constant looks wrong in every setup', (setups) => addToDistances(setups, -0.0344)],
  ['From S4, the mark booked as B looks like D', (setups) => (setups[4].pointings[2].name = 'B')],
  ['From A, the mark booked as D looks like B', (setups) => (setups[0].pointings[0].name = 'D')],
  ['The station booked as E looks like A', (setups) => (setups[0].stationName = 'E')],
  ['Control point C disagrees by 0.1', (_, control) => (control.C = [1420.08, 1090.06, 41])],
  ['Control point C disagrees by 0.5', (_, control) => (control.C = [1420, 1090, 41.5])],
  ['Control point C disagrees by 18.0', (_, control) => (control.C = [1402, 1090, 41])],
];

test.each(MISTAKES)(
  'the first finding is "%s", and its remedy leaves none',
  async (expectedTitle, plantMistake) => {
    const driver = await createJob(plantMistake, createRandom(1));
    const [{ title, fix, observationKeys }] = await listFindings(driver);
    expect(renderText(title, ({ value }) => value.toFixed(1))).toBe(expectedTitle);
    if (fix) await runCommand(driver, planNetworkFix, fix);
    else
      await driver.writeChanges(
        await planExclusion(driver.store, driver.projectId, observationKeys, true),
      );
    expect(await listFindings(driver)).toEqual([]);
  },
);

test('transposed digits are corrected to the value that was read', async () => {
  let expectedDistance;
  const driver = await createJob((setups) => {
    expectedDistance = setups[2].pointings[1].distance;
    // 125.5 becomes 152.5.
    setups[2].pointings[1].distance += 27;
  }, createRandom(2));
  const [{ detail, fix }] = await listFindings(driver);
  expect(renderText(detail, () => '')).toMatch(/^Two digits transposed/);
  expect(fix.pointings[0].values.distance).toBeCloseTo(expectedDistance, 9);
});

test('jobs without a mistake have no finding', async () => {
  for (let seed = 1; seed <= 10; seed++)
    expect(await listFindings(await createJob(() => {}, createRandom(seed)))).toEqual([]);
});
