import { expect } from '@playwright/test';

import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  expectSaved,
  expectText,
  fillFields,
  getDialog,
  getField,
  getResult,
  leaveScreen,
  selectOption,
  storePoints,
} from '../support/browser/app';
import { test } from '../support/browser/fixtures';

async function tapButtons(page, names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).tap();
}

test('a first curve takes 9 taps, survives a restart and can be saved into a project', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.tapCount = 0;
    addEventListener('touchstart', () => window.tapCount++, true);
  });
  await page.goto('/');
  await tapButtons(page, ['Quick calculation', 'Curve', ...'30', 'Next', ...'200', 'Calculate']);
  // T = 200 tan 15° and L = 200π/6.
  await expect(getResult(page).getByText('53.590').first()).toBeInViewport();
  await expect(getResult(page)).toContainText('104.720');
  expect(await page.evaluate(() => window.tapCount)).toBe(9);
  await expectSaved(page);

  await page.goto('/');
  await expectText(page, 'No projects yet');
  await clickButton(page, 'Quick calculation');
  await clickRow(page, 'Curve 1');
  await clickButton(page, 'Save to project');
  await fillFields(page, { 'Project name': 'Bypass' });
  await clickButton(getDialog(page), 'Create');
  await expectText(page, 'Saved in Bypass');
  await expectText(page, 'Save');
  await expect(getResult(page)).toContainText('53.590');
  await leaveScreen(page);
  await expect(page.getByText('1 calculation ·')).toBeVisible();
  await clickButton(page, 'Quick calculation');
  await expectText(page, 'Quick sums');
  await expect(page.getByText('Earlier calculations')).toBeHidden();
});

test('the keypad adds feet and inches, and 24-6 offers both readings', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Settings');
  await selectOption(page, 'Int. foot');
  await selectOption(page, 'Feet and inches');
  await leaveScreen(page);
  await clickButton(page, 'Quick calculation');
  await clickRow(page, 'Quick sums');
  await clickRow(page, 'Triangle');
  await tapButtons(page, [...'18', 'ft in', '1', 'ft in', '1', '½"']);
  await tapButtons(page, ['2', 'Show arithmetic keys', 'Add', '1', 'Divide', '4']);
  await expect(getField(page, 'Side a')).toHaveValue(`18' 1 1/2" + 1 ÷ 4`);
  await expect(page.getByRole('group', { name: 'Keypad' })).toContainText('18.375 ft');
  await fillFields(page, { 'Side b': '24-6', 'Angle C': '90' });
  await expectText(page, `Is this 24' 6" or 18?`);
  await clickButton(page, `24' 6"`);
  // A 3-4-5 triangle, scaled by 6.125 ft.
  await expect(await calculateResult(page)).toContainText(`30' 7 1/2"`);
});

test('New finds tools by trade name and saved calculations, and lists recent tools', async ({
  page,
}) => {
  await page.goto('/');
  await createProject(page, 'Depot');
  await clickButton(page, 'New');
  await fillFields(page, { 'Search tools and calculations': 'gradient' });
  await clickRow(getDialog(page), 'Slope and grade');
  await clickButton(page, 'Try an example');
  await expect(getResult(page)).toContainText('34.900');
  await leaveScreen(page);
  await clickButton(page, 'New');
  await expect(getDialog(page)).toContainText('VolumeRecent toolsSlope and grade');
  await fillFields(page, { 'Search tools and calculations': 'DRAIN' });
  await clickRow(getDialog(page), 'Drain at 1 in 80');
  await expect(getResult(page)).toContainText('34.900');
});

test('a quick traverse is saved into an existing project, and stores its points there', async ({
  page,
}) => {
  await page.goto('/');
  await createProject(page, 'Depot');
  await leaveScreen(page);
  await tapButtons(page, ['Quick calculation', 'Traverse', 'Try an example', 'Show the working']);
  await expect(page.getByRole('group', { name: 'Traverse table' })).toContainText('747.791');
  await clickButton(page, 'Save to project');
  await clickRow(getDialog(page), 'Depot');
  await storePoints(page, 5);
  await leaveScreen(page);
  await expectText(page, '1 calculation · 0 notes · 5 points');
});
