import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getField,
  leaveScreen,
  openCalculator,
  pasteRows,
  selectOption,
  selectTab,
  storePoints,
  toggleSwitch,
} from '../support/browser/app';
import { exportPdfText } from '../support/browser/exportSteps';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { parseCsvRecords } from '../support/csvRecords';

/** Angle and zenith on both faces, slope distance, instrument and target heights. */
const SETUPS = [
  ['63.2604', '243.2608', '85.0003', '275.0003', '134.676', 1.55, 1.8],
  ['234.5155', '54.5159', '90.0003', '270.0003', '174.648', 1.5, 1.5],
  ['263.3000', '83.3004', '90.0003', '270.0003', '161.555', 1.5, 1.5],
  ['255.1923', '75.1927', '90.0003', '270.0003', '161.245', 1.5, 1.5],
  ['250.4647', '70.4651', '94.4126', '265.1840', '143.659', 1.55, 1.3],
  ['192.0539', '12.0543'],
];
/** Easting, northing and elevation from NumPy, before the start is corrected. */
const EXPECTED_POINTS = {
  CP1: [1000, 1000, 50],
  T1: [1119.9996, 1059.9998, 61.489],
  T2: [1249.9994, 989.9998, 61.4905],
  T3: [1189.9996, 839.9999, 61.4923],
  T4: [1029.9998, 860, 61.4941],
  S1: [1053.1729, 1193.6533, 74.3139],
  S2: [1139.8685, 1062.2864, 61.2391],
};

async function expectPoints(page, shift) {
  const { text } = await captureDownload(page, () => clickButton(page, 'Export CSV'));
  const points = parseCsvRecords(text).map(({ name, easting, northing, elevation }) => [
    name,
    [easting, northing, elevation].map(Number),
  ]);
  const expected = Object.entries(EXPECTED_POINTS).map(([name, values]) => [
    name,
    values.map((value, axis) => expect.closeTo(value + shift[axis], 3)),
  ]);
  expect(Object.fromEntries(points)).toEqual(Object.fromEntries(expected));
}

test('working day 3: a control traverse with a total station', async ({ page }) => {
  await test.step('book the loop', async () => {
    await page.goto('/');
    await createProject(page, 'Control');
    await openCalculator(page, 'Angle traverse');
    await fillFields(page, {
      'Start Name': 'CP1',
      'Start E': 1000,
      'Start N': 1000,
      'Start Elevation': 50,
    });
    await selectOption(page, 'Backsight bearing');
    await fillFields(page, { 'Bearing to the backsight': 0 });
    await clickButton(page, 'Two faces, slope distances and heights');
    for (const name of ['Two faces', 'Slope distances', 'Carry heights'])
      await toggleSwitch(page, name);
    await pasteRows(page, 'Setup 1 Angle', SETUPS);
  });

  await test.step('correct the mistyped leg and store the stations', async () => {
    const result = await calculateResult(page);
    await expect(result).toContainText(/Misclosure27\.000 m.*Closure: fail.*Angular closure: pass/);
    await clickButton(result, 'Apply: Leg 2 distance: 147.648 m instead of 174.648 m');
    await expect(getField(page, 'Setup 2 Distance')).toHaveValue('147.648');
    await expect(result).toContainText(/Misclosure0\.001 m.*Closure: pass.*Height closure: pass/);
    await storePoints(page, 5);
    // The start is now read from its point.
    await expect(page.getByRole('button', { name: 'Store 4 points' })).toBeVisible();
  });

  await test.step('deliver the computation sheet', async () => {
    const text = await exportPdfText(page);
    expect(text).toMatch(
      /63°26'06" 134\.164.*118°18'03" 147\.648.*201°48'05" 161\.555.*277°07'30" 161\.245.*347°54'19" 143\.178/,
    );
    expect(text).not.toMatch(/174\.648|FAIL/);
    await leaveScreen(page);
  });

  await test.step('radiate side shots', async () => {
    await openCalculator(page, 'Total station', 'Radiation');
    await fillFields(page, { 'Station Name': 'T1', 'Backsight point Name': 'CP1' });
    await clickButton(page, 'Heights and circle reading');
    await toggleSwitch(page, 'Zenith angles and heights');
    await fillFields(page, {
      'Instrument height': 1.55,
      'Shot 1 Angle': 90,
      'Shot 1 Zenith': 85,
      'Shot 1 Distance': 150,
      'Shot 1 Target height': 1.8,
    });
    await clickButton(page, 'Add shot');
    await fillFields(page, {
      'Shot 2 Angle': 200,
      'Shot 2 Zenith': 90,
      'Shot 2 Distance': 20,
      'Shot 2 Target height': 1.8,
    });
    await expect(await calculateResult(page)).toContainText('149.429');
    await storePoints(page, 2);
    await leaveScreen(page);
  });

  await test.step('correct the start and update its dependents', async () => {
    await selectTab(page, 'Points');
    await expectPoints(page, [0, 0, 0]);
    await clickRow(page, 'CP1');
    await fillFields(page, { E: 1000.5, Elevation: 50.25 });
    await clickButton(page, 'Save');
    await leaveScreen(page, 'Save and update');
    await expectPoints(page, [0.5, 0, 0.25]);
    await expect(page.getByRole('button', { name: 'Review update' })).toBeHidden();
  });
});
