import { planUnitChange } from '@/application/codes/planUnitChange';
import { planSetupCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { readFieldBook } from '@/application/fieldBook/readFieldBook';
import { planUnitReinterpretation } from '@/application/georeference/planUnitReinterpretation';
import { planRawImport } from '@/application/import/raw/planRawImport';

import { runCommand } from '../../support/fieldBook';
import { readContents } from '../../support/importFile';
import { ProjectDriver } from '../../support/projectDriver';
import { RAW_SAMPLES } from '../../support/rawFiles/rawSamples';
import { RECORD_TIME } from '../../support/records';

/** A level sight of 30 m towards the backsight, from S1 (1000, 2000, 50) with heights 1.5 and 1.8. */
const NEW_SHOT = 'SS,OPS1,FP102,AR10.0000,ZE90.0000,SD30.000\n';
const EXPECTED_POSITION = [1030, 2000, 49.7];

let driver;
let time = RECORD_TIME;

/** Resolves to the inverse changes. */
async function importJob(addedText) {
  const { changes } = await planRawImport(driver.store, {
    projectId: driver.projectId,
    contents: readContents(RAW_SAMPLES.RW5 + addedText),
    answers: { readOptions: {} },
    time: ++time,
  });
  return driver.writeChanges(changes);
}

const readBook = () => readFieldBook(driver.store, driver.projectId);
const listTargetNames = async () =>
  (await readBook()).map(({ pointings }) => pointings.map(({ name }) => name));

beforeEach(async () => {
  driver = await ProjectDriver.create();
  await importJob('');
});

test('a corrected instrument height moves the shots of both imports', async () => {
  await importJob(NEW_SHOT);
  const [{ setup }] = await readBook();
  await runCommand(driver, planSetupCorrection, { setupId: setup.id, instrumentHeight: 1.6 });
  const positions = await driver.listPositions();
  expect([positions[101][2], positions[102][2]]).toEqual([59.8, 49.8]);
  expect(await listTargetNames()).toEqual([['B1', '101', '102']]);
});

test('undo removes only the new pointings', async () => {
  await driver.writeChanges(await importJob(NEW_SHOT));
  expect(await listTargetNames()).toEqual([['B1', '101']]);
  expect(await driver.getPoint('102')).toBeUndefined();
});

test('further readings to the backsight and to a stored shot move no point', async () => {
  const oldPositions = await driver.listPositions();
  await importJob(
    `${NEW_SHOT}SS,OPS1,FP101,AR100.3000,ZE60,SD20.02\nBD,OPS1,FPB1,AR10.0020,ZE90,SD100\n`,
  );
  expect(await driver.listStaleNames()).toEqual([]);
  expect(await driver.listPositions()).toEqual({ ...oldPositions, 102: EXPECTED_POSITION });
  expect(await listTargetNames()).toEqual([['B1', '101', '102', '101', 'B1']]);
});

test('new shots form another setup when the stored one has lost its backsight point', async () => {
  await driver.deletePoint('B1');
  await importJob(NEW_SHOT);
  expect((await driver.listPositions())[102]).toEqual(EXPECTED_POSITION);
  expect(await readBook()).toHaveLength(2);
});

test("the points of the second import keep the file's unit in a reinterpretation", async () => {
  await importJob(`${NEW_SHOT}SP,PNB2,N 2100.000,E 1000.000,EL50.000\n`);
  await runCommand(driver, planUnitChange, { lengthUnit: 'ft' });
  await runCommand(driver, planUnitReinterpretation, { enteredUnit: 'm', includesImports: true });
  expect(await driver.listPositions()).toMatchObject({
    102: EXPECTED_POSITION,
    B2: [1000, 2100, 50],
  });
});
