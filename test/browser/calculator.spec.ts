import traverseCases from '../reference/cases/traverse.json';
import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  expectSaved,
  expectText,
  fillFields,
  getField,
  getResult,
  leaveScreen,
  openCalculator,
  pasteRows,
  selectMenuItem,
  selectOption,
  toggleSwitch,
} from '../support/browser/app';
import { exportCsvRecords } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';

const KEY_NAMES = { '.': 'Decimal point', ' ': 'Next' };

function buildLegs(legCount) {
  return Array.from({ length: legCount }, (_, index) => [index, 100 + index]);
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Road A');
  await openCalculator(page, 'Traverse');
});

test('the published traverse geoeasy-link is typed, survives a reload and exports', async ({
  page,
}) => {
  const { input, expected } = traverseCases.find(({ id }) => id === 'geoeasy-link');
  await toggleSwitch(page, 'Closed on start');
  await fillFields(page, { 'Closing point E': input.closeE, 'Closing point N': input.closeN });
  await getField(page, 'Start E').focus();
  const legTexts = input.legs.flatMap(({ bearing, distance }) => [bearing, distance]);
  await page.keyboard.type([input.startE, input.startN, ...legTexts].join('\n'));
  await calculateResult(page);
  await expectSaved(page);
  await page.reload();
  const records = await exportCsvRecords(page);
  expected.stations.forEach(({ adjE, adjN }, index) => {
    expect(Math.abs(records[index].adjusted_e_m - adjE)).toBeLessThan(0.002);
    expect(Math.abs(records[index].adjusted_n_m - adjN)).toBeLessThan(0.002);
  });
});

test('a 5-leg traverse is entered on the keypad alone', async ({ page }) => {
  await getField(page, 'Start E').tap();
  const keypad = page.getByRole('group', { name: 'Keypad' });
  // A rectangle of 40 by 30 with its north side in two legs, which closes 0.02 too far west.
  for (const character of '0 0 0 30 90 15 90 25 180 30 270 40.02') {
    await keypad
      .getByRole('button', { name: KEY_NAMES[character] ?? character, exact: true })
      .tap();
  }
  await expect(getField(page, 'Leg 5 Distance')).toBeInViewport({ ratio: 1 });
  await expect(await calculateResult(page)).toContainText('1:7001, within 1:5000');
});

test('a digit typed at once in a filled field is kept', async ({ page }) => {
  await fillFields(page, { 'Start E': '1000', 'Start N': '2000' });
  await getField(page, 'Start E').evaluate((input) => {
    input.focus();
    document.execCommand('insertText', false, '8');
    return new Promise((resolve) => setTimeout(resolve, 10));
  });
  await page.keyboard.press('9');
  await expect(getField(page, 'Start E')).toHaveValue('89');
});

test('a name or number that its field clips is repeated whole under it', async ({ page }) => {
  const isClipped = (name) =>
    getField(page, name).evaluate((input) => input.scrollWidth > input.clientWidth);
  await fillFields(page, {
    'Start Name': 'CH1460-LEFT-OFFSET-PEG-NORTH',
    'Start E': '334368.634',
    'Start N': '13906250.948123456789',
  });
  expect(await Promise.all(['Start Name', 'Start E', 'Start N'].map(isClipped))).toEqual([
    true,
    false,
    true,
  ]);
  await expectText(page, 'CH1460-LEFT-OFFSET-PEG-NORTH');
  await expectText(page, '13906250.948123456789');
  await expect(page.getByText('334368.634')).toHaveCount(0);
});

test('a half-typed 13th leg comes back after a reload', async ({ page }) => {
  await pasteRows(page, 'Leg 1 Bearing', buildLegs(12));
  await getField(page, 'Leg 12 Distance').press('Enter');
  await page.keyboard.type('45°3');
  await expectSaved(page);
  await page.reload();
  await expect(getField(page, 'Leg 13 Bearing')).toHaveValue('45°3');
});

test('row 201 is refused, and Calculate turns to the first error', async ({ page }) => {
  await fillFields(page, { 'Start E': 0, 'Start N': 0 });
  await pasteRows(page, 'Leg 1 Bearing', [...buildLegs(199), ['10.75', '5']]);
  await clickButton(page, 'Add leg');
  await expect(page.getByText('This table holds at most 200 legs')).toBeInViewport();
  await clickButton(page, 'Calculate');
  await expect(page.getByText('Minutes must be below 60')).toBeInViewport();
});

test('legs are converted, reordered, deleted and restored', async ({ page }) => {
  await pasteRows(page, 'Leg 1 Bearing', [
    ['45.3', '134,164'],
    ['90', '20'],
  ]);
  await page.getByRole('checkbox', { name: /^134\.164/ }).click();
  await clickButton(page, 'Paste 2 rows');
  await clickButton(page, 'Angle format: DMS');
  await page.getByRole('checkbox', { name: /^Decimal/ }).click();
  await selectMenuItem(page, 'Actions for Leg 1', 'Move down');
  await expect(getField(page, 'Leg 2 Bearing')).toHaveValue('45.5');
  await selectMenuItem(page, 'Actions for Leg 2', 'Delete');
  await expect(getField(page, 'Leg 2 Bearing')).toHaveCount(0);
  await clickButton(page, 'Undo');
  await expect(getField(page, 'Leg 2 Distance')).toHaveValue('134.164');
});

test('a calculation is duplicated, deleted and restored', async ({ page }) => {
  await fillFields(page, { Title: 'Loop', 'Start E': '12.5' });
  await selectMenuItem(page, 'Calculation menu', 'Duplicate');
  await expect(getField(page, 'Title')).toHaveValue('Loop (copy)');
  await selectMenuItem(page, 'Calculation menu', 'Delete');
  await expect(page.getByText('Calculation deleted')).toBeVisible();
  await expect(page.getByText('Loop (copy)')).toHaveCount(0);
  await clickButton(page, 'Undo');
  await clickRow(page, 'Loop (copy)');
  await expect(getField(page, 'Start E')).toHaveValue('12.5');
});

test('a new tolerance makes a result stale, and a new unit does not move it', async ({ page }) => {
  await fillFields(page, { 'Start E': '304.8', 'Start N': '0' });
  await pasteRows(page, 'Leg 1 Bearing', [
    [90, 100],
    [270, 100.02],
  ]);
  await calculateResult(page);
  await leaveScreen(page);
  await selectMenuItem(page, 'Project menu', 'Units and tolerances');
  await fillFields(page, { 'Closure, 1 in': 20000 });
  await selectOption(page, 'Int. foot');
  await leaveScreen(page);
  await clickRow(page, 'Traverse 1');
  await expect(getResult(page).getByText('Stale', { exact: true })).toBeVisible();
  await expect(await calculateResult(page)).toContainText('1:10001, outside 1:20000');
  expect((await exportCsvRecords(page))[0].adjusted_e_ft).toBe('1000.0000');
});

test('settings apply to new calculations only, and can bring back the system keyboard', async ({
  page,
}) => {
  await fillFields(page, { 'Leg 1 Bearing': '45.3' });
  await leaveScreen(page);
  await expect(page.getByRole('tablist')).toBeVisible();
  await leaveScreen(page);
  await clickButton(page, 'Settings');
  await selectOption(page, 'Decimal');
  await toggleSwitch(page, 'Use the system keyboard');
  await leaveScreen(page);
  await clickRow(page, 'Road A');
  await clickRow(page, 'Traverse 1');
  await expect(page.getByText('45°30\'00"')).toBeVisible();
  await leaveScreen(page);
  await openCalculator(page, 'Traverse');
  await expect(page.getByRole('button', { name: 'Angle format: Decimal' })).toBeVisible();
  await getField(page, 'Start E').tap();
  await expect(page.getByRole('group', { name: 'Keypad' })).toHaveCount(0);
});

test('a row of the level book fits on one line of a 360 dp phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 800 });
  await leaveScreen(page);
  await openCalculator(page, 'Level book');
  const [first, last] = await Promise.all(
    ['Point', 'Foresight'].map((label) => getField(page, `Reading 1 ${label}`).boundingBox()),
  );
  expect(last.y).toBe(first.y);
});

test('the keypad stops at the code of a shot, and Enter goes on to the next angle', async ({
  page,
}) => {
  await page.goto(page.url().replace(/calculation\/.*/, 'calculation/new?type=radiation'));
  await page.getByRole('button', { name: /^Options/ }).click();
  await toggleSwitch(page, 'A code for each shot');
  await getField(page, 'Shot 1 Distance').tap();
  await page
    .getByRole('group', { name: 'Keypad' })
    .getByRole('button', { name: KEY_NAMES[' '], exact: true })
    .tap();
  await page.keyboard.type('KB1\n');
  await expect(getField(page, 'Shot 1 Code')).toHaveValue('KB1');
  await expect(getField(page, 'Shot 2 Angle')).toBeFocused();
});
