import {
  CALCULATOR_CHECKS,
  CURVE_CHECK,
  TRAVERSE_CHECK,
  VOLUME_CHECK,
} from '../support/acceptanceInputs';
import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getField,
  getResult,
  leaveScreen,
  openCalculator,
  pasteRows,
  selectOption,
} from '../support/browser/app';
import { exportCsvRecords } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { SYDNEY } from '../support/browser/location';
import { waitForPrecache } from '../support/browser/offline';

async function enterCheck(page, { calculator, options = [], fields = {}, firstCell, rows }) {
  await openCalculator(page, calculator);
  for (const option of options) await selectOption(page, option);
  await fillFields(page, fields);
  if (rows) await pasteRows(page, firstCell, rows);
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 1: empty start', async ({ page }) => {
  await expect(page.getByText('No projects yet')).toBeVisible();
  await createProject(page, 'Road A');
  await leaveScreen(page);
  await expect(page.getByRole('button', { name: /^Road A/ })).toContainText(
    '0 calculations · 0 notes · 0 points',
  );
});

for (const check of CALCULATOR_CHECKS) {
  test(check.name, async ({ page }) => {
    await createProject(page, 'Road A');
    await enterCheck(page, check);
    const result = await calculateResult(page);
    for (const text of check.expectedTexts) await expect(result).toContainText(text);
    const records = await exportCsvRecords(page);
    expect(records).toHaveLength(check.expectedRowCount);
    expect(records.at(-1)).toMatchObject(check.expectedLastRow);
  });
}

test('acceptance check 7: invalid input', async ({ page }) => {
  const expectFieldError = async (name, message) => {
    await clickButton(page, 'Calculate');
    await expect(getField(page, name)).toHaveAccessibleDescription(message);
    const field = await getField(page, name).boundingBox();
    const alert = await page.getByRole('alert').boundingBox();
    expect(Math.abs(alert.y - field.y - field.height)).toBeLessThan(8);
    await expect(getResult(page)).toHaveCount(0);
  };
  await createProject(page, 'Road A');
  await enterCheck(page, { ...TRAVERSE_CHECK, rows: [['361', '100']] });
  await expectFieldError('Leg 1 Bearing', 'Bearing must be from 0° to below 360°');
  await leaveScreen(page);
  await enterCheck(page, { ...VOLUME_CHECK, rows: [VOLUME_CHECK.rows[1], VOLUME_CHECK.rows[0]] });
  await expectFieldError('Section 2 Chainage', /^Chainage must/);
});

test('acceptance check 11: editing a saved calculation', async ({ page }) => {
  await page.clock.setSystemTime('2030-01-15T09:05:00Z');
  await createProject(page, 'Road A');
  await enterCheck(page, CURVE_CHECK);
  await calculateResult(page);
  await leaveScreen(page);
  await expect(page.getByText(/^Curve · Jan\s15,\s9:0/)).toBeVisible();

  await page.clock.setSystemTime('2030-01-15T11:40:00Z');
  await clickRow(page, 'Curve 1');
  await fillFields(page, { Title: 'Bend 1' });
  await expect(getResult(page).getByText('Computed', { exact: true })).toBeVisible();
  await fillFields(page, { 'Radius R': '400' });
  await expect(getResult(page).getByText('Stale', { exact: true })).toBeVisible();
  await expect(await calculateResult(page)).toContainText('107.180 m');
  await clickButton(page, 'Save');
  await leaveScreen(page);
  await expect(page.getByText(/^Curve · Jan\s15,\s11:4/)).toBeVisible();
});

test.describe(() => {
  test.use({
    serviceWorkers: 'allow',
    permissions: ['geolocation'],
    geolocation: SYDNEY,
  });

  test('acceptance check 12: offline', async ({ page, context }) => {
    await waitForPrecache(page);
    await context.setOffline(true);
    await page.reload();
    await createProject(page, 'Road A');
    for (const check of CALCULATOR_CHECKS) {
      await enterCheck(page, check);
      await expect(await calculateResult(page)).toContainText(check.expectedTexts[0]);
      await leaveScreen(page);
    }
    await clickButton(page, 'Measure');
    await expect(page.getByText('334368.634')).toBeVisible();
    await clickButton(page, 'Capture');
    await clickButton(page, 'Save');
    await expect(page.getByRole('status').filter({ hasText: 'P1' })).toBeVisible();
    await expect(page.getByTestId('map-drawing')).toContainText(/E 334360.*P1/);
    await expect(page.getByText('Map unavailable')).toHaveCount(0);
  });
});
