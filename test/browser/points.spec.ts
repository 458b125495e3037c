import {
  calculateResult,
  clickButton,
  createProject,
  fillFields,
  getDialog,
  getField,
  leaveScreen,
  openCalculator,
  pasteRows,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { exportCsvRecords } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import { buildPoints, buildProject } from '../support/records';

async function openNewPoint(page) {
  await page.goto('/');
  await createProject(page, 'Road A');
  await selectTab(page, 'Points');
  await selectMenuItem(page, 'Add', 'Type a point');
}

test('points are typed by latitude and longitude or on the grid', async ({ page }) => {
  await openNewPoint(page);
  await selectOption(page, 'Latitude, longitude');
  await fillFields(page, { Name: 'CP9', Latitude: '33 52 07.68 S', Longitude: '151.2093' });
  await clickButton(page, 'Save and next');
  await expect(getField(page, 'Name')).toHaveValue('CP10');
  await selectOption(page, 'Grid');
  await fillFields(page, { Name: ' cp9', E: '334400', N: '6251000', Elevation: '0' });
  await clickButton(page, 'Back');
  await clickButton(getDialog(page), 'Cancel');
  const unloadDialog = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await unloadDialog).dismiss();
  await clickButton(page, 'Save');
  await clickButton(page, 'Name it cp9_2');
  await leaveScreen(page, 'Save');
  const [observedRecord, typedRecord] = await exportCsvRecords(page);
  expect(Number(observedRecord.easting)).toBeCloseTo(334368.634, 2);
  expect(observedRecord).toMatchObject({
    name: 'CP9',
    northing: '6250948.3454',
    zone: '56S',
    elevation: '',
  });
  expect(typedRecord).toMatchObject({ name: 'cp9_2', easting: '334400.0000', elevation: '0.0000' });
});

test('points are searched, filtered, deleted together and restored', async ({ page }) => {
  await openProject(page, '?tab=points', {
    project: buildProject({ id: 'site' }),
    points: buildPoints('site', 20),
  });
  await fillFields(page, { 'Search points': 'p1' });
  await clickButton(page, 'Sort and filter');
  await page.getByRole('checkbox', { name: /^GND/ }).click();
  await clickButton(page, 'Select');
  await clickButton(page, 'Select all');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText([/P1 /, /P11 /, /P16 /]);
  await selectMenuItem(page, 'More', 'Delete');
  expect(await exportCsvRecords(page)).toHaveLength(17);
  await clickButton(page, 'Undo');
  await expect(page.getByText('P11 · GND')).toBeVisible();
});

test('the stations of a failing traverse are stored only after confirmation', async ({ page }) => {
  await openNewPoint(page);
  await fillFields(page, { Name: 'T1', E: '500', N: '500' });
  await leaveScreen(page, 'Save');
  await selectTab(page, 'Calculations');
  await openCalculator(page, 'Traverse');
  await clickButton(page, 'Options');
  await expect(getField(page, 'Station names start with')).toHaveValue('TB');
  await fillFields(page, { 'Station names start with': 'T' });
  await fillFields(page, { 'Start Name': 'A', 'Start E': '0', 'Start N': '0' });
  await pasteRows(page, 'Leg 1 Bearing', [
    [90, 101],
    [270, 99],
  ]);
  await calculateResult(page);
  await clickButton(page, 'Store 2 points');
  await expect(getDialog(page)).toContainText('Closure fails: 1:100, outside 1:5000');
  await selectOption(page, 'Replace');
  await clickButton(page, 'Store anyway');
  await expect(page.getByText('2 points stored')).toBeVisible();
  await leaveScreen(page);
  await selectTab(page, 'Points');
  // Bowditch: 101 − 2 × 101 / 200.
  expect(await exportCsvRecords(page)).toContainEqual(
    expect.objectContaining({ name: 'T1', easting: '99.9900' }),
  );
});
