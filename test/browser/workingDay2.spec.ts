import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getDialog,
  getResult,
  leaveScreen,
  openCalculator,
  pasteRows,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { exportCsvRecords, exportPdfText } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { chooseImportFile, getAnswer } from '../support/browser/importSteps';

// Coordinates, areas and volumes are from NumPy, with the grid scale factor from PROJ.
const CONTROL_FILE = `Name,Easting,Northing,Level
IP0,451000.000,206000.000,
IP1,451300.000,206400.000,
BM1,451250.000,206380.000,49.850
`;
/** Point, backsight, intermediate and foresight. The ground falls 2% to the right. */
const STAFF_READINGS = [
  ['BM1', 1.2, '', ''],
  ['CH460-L', '', 1.575, ''],
  ['CH460', '', 1.675, ''],
  ['CH460-R', '', 1.775, ''],
  ['CH480-L', '', 1.475, ''],
  ['CH480', '', 1.575, ''],
  ['CH480-R', '', 1.675, ''],
  ['CP1', 0.9, '', 1.65],
  ['CH500-L', '', 1.225, ''],
  ['CH500', '', 1.325, ''],
  ['CH500-R', '', 1.425, ''],
  ['BM1', '', '', 0.446],
];

const expectRow = (page, name) =>
  expect(getResult(page).getByRole('listitem', { name })).toBeVisible();

test('working day 2: road set-out and levels on the British National Grid', async ({ page }) => {
  await test.step('import the control', async () => {
    await page.goto('/');
    await createProject(page, 'Mill Lane');
    await selectMenuItem(page, 'Project menu', 'Import');
    await chooseImportFile(page, 'control.csv', CONTROL_FILE);
    await getAnswer(page, 'Choose a system').click();
    await fillFields(page, { 'Name, EPSG code or country': 'british national' });
    await clickRow(getDialog(page), 'OSGB36 / British National Grid');
    await leaveScreen(page, 'Import');
    await expect(page.getByText('Imported 3 points')).toBeVisible();
  });

  await test.step('set out the curve, with and without transitions', async () => {
    await selectTab(page, 'Calculations');
    await openCalculator(page, 'Curve');
    await fillFields(page, { 'Deflection angle Δ': 30, 'Radius R': 200, 'PI chainage': 500 });
    await clickButton(page, 'Transitions');
    await fillFields(page, { 'Transition length': 40 });
    await expect(await calculateResult(page)).toContainText('73.672 m');
    await fillFields(page, { 'Transition length': '' });
    await clickButton(page, 'Set-out table');
    await fillFields(page, { 'Peg interval': 20 });
    await clickButton(page, 'Peg coordinates');
    await selectMenuItem(page, 'Choose PI', 'IP1');
    await selectMenuItem(page, 'Choose Back point', 'IP0');
    await calculateResult(page);
    await expectRow(page, `Chainage 460.000 m, Deflection 1°56'48", Chord 13.587 m`);
    await expectRow(page, `Chainage 480.000 m, Deflection 4°48'41", Chord 33.550 m`);
    await expectRow(page, `Chainage 500.000 m, Deflection 7°40'34", Chord 53.430 m`);
  });

  await test.step('add the vertical curve', async () => {
    await selectMenuItem(page, 'Next step', 'Vertical curve');
    await fillFields(page, {
      'PVI chainage': 500,
      'PVI level': 50,
      'Grade in': 3,
      'Grade out': -2,
      'Curve length': 100,
      Title: 'Mill Lane centreline',
    });
    await expect(await calculateResult(page)).toContainText(
      'High point level49.400 mHigh point chainage510.000 mCurve level at the PVI49.375 m',
    );
  });

  await test.step('store centreline and offset pegs', async () => {
    await selectMenuItem(page, 'Next step', 'Alignment pegs');
    await fillFields(page, { 'Peg interval': 20, 'Left offset': 5, 'Right offset': 5 });
    await calculateResult(page);
    const row = (await exportCsvRecords(page)).find(({ peg }) => peg === 'CH500');
    for (const [column, expected] of Object.entries({
      easting_m: 451305.3241,
      northing_m: 206395.2085,
      level_m: 49.375,
      left_easting_m: 451302.2622,
      left_northing_m: 206399.159,
      right_easting_m: 451308.3859,
      right_northing_m: 206391.258,
    }))
      expect(Number(row[column]), column).toBeCloseTo(expected, 3);
    await clickButton(page, 'Store 30 points');
    await clickButton(getDialog(page), 'Store');
    await expect(page.getByText('30 points stored')).toBeVisible();
  });

  await test.step('level three sections and close on the benchmark', async () => {
    await selectMenuItem(page, 'Next step', 'Level book');
    await selectOption(page, 'A project point');
    await selectMenuItem(page, 'Choose Benchmark', 'BM1');
    await pasteRows(page, 'Reading 1 Point', STAFF_READINGS);
    await expect(page.getByText('Reduced level 49.854 m')).toBeVisible();
    await expect(await calculateResult(page)).toContainText('Closure: pass0.004 m, within 0.007 m');
    await clickButton(page, 'Write levels to points');
    await clickButton(page, 'Write levels');
  });

  await test.step('deliver the cut sheet', async () => {
    await selectMenuItem(page, 'Next step', 'Cut sheet');
    await selectMenuItem(page, 'Choose Alignment', 'Mill Lane centreline');
    await clickButton(page, 'Design levels');
    await fillFields(page, { Crossfall: -2.5, 'Edge offset': 3 });
    await calculateResult(page);
    const rows = await exportCsvRecords(page);
    expect(rows.map((row) => [row.peg, row.offset_m, row.cut_m, row.fill_m])).toEqual([
      ['CH460-L', '-5.0000', '0.7730', ''],
      ['CH460', '0.0000', '0.5980', ''],
      ['CH460-R', '5.0000', '0.5730', ''],
      ['CH480-L', '-5.0000', '0.4730', ''],
      ['CH480', '0.0000', '0.2980', ''],
      ['CH480-R', '5.0000', '0.2730', ''],
      ['CH500-L', '-5.0000', '', '0.2290'],
      ['CH500', '0.0000', '', '0.4040'],
      ['CH500-R', '5.0000', '', '0.4290'],
    ]);
    expect(await exportPdfText(page)).toContain('CH460-L 0.773 49.473 48.700 460.000 -5.000');
  });

  await test.step('deliver the section volumes', async () => {
    await selectMenuItem(page, 'Next step', 'Cross-sections');
    await clickButton(page, 'Choose Ground points');
    await fillFields(page, { 'Search points': 'CH520' });
    await page.getByRole('checkbox', { name: 'CH520 · CL' }).click();
    await clickButton(page, 'Use 10 points');
    await fillFields(page, { 'Formation width': 6, 'Cut slope, 1 in': 2, 'Fill slope, 1 in': 2 });
    await expect(await calculateResult(page)).toContainText(
      'Total cut93.390 m³Total fill24.262 m³',
    );
    await expect(getResult(page)).toContainText('Left out, with no measured level: CH520');
    await clickButton(page, 'Apply: Add a zero section at 489.738 m');
    await expect(getResult(page)).toContainText('Total cut81.576 m³Total fill12.448 m³');
    expect(await exportPdfText(page)).toMatch(
      /81\.576 m³.*12\.448 m³.*460\.000 4\.734 0\.000.*Section at 500/,
    );
  });

  await test.step('stake a levelled peg to its design level', async () => {
    await leaveScreen(page);
    await expect(page.getByText('Stale', { exact: true })).toHaveCount(0);
    await clickButton(page, 'Stake out');
    await clickRow(page, 'Point');
    await clickRow(getDialog(page), 'CH460 · CL');
    await expect(page.getByText('Level 48.775 m · CL')).toBeVisible();
  });
});
