import {
  calculateResult,
  clickButton,
  createProject,
  fillFields,
  getDialog,
  getField,
  openCalculator,
  pasteRows,
  selectOption,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Control');
});

test('a mistyped distance in a two-face traverse is found and corrected', async ({ page }) => {
  await openCalculator(page, 'Angle traverse');
  await fillFields(page, {
    'Start E': 1000,
    'Start N': 1000,
    'Backsight E': 1000,
    'Backsight N': 1500,
  });
  await clickButton(page, 'Two faces, slope distances and heights');
  await page.getByRole('switch', { name: 'Two faces' }).click();
  await page.getByRole('switch', { name: 'Slope distances' }).click();
  await pasteRows(page, 'Setup 1 Angle', [
    ['63.2604', '243.2608', '85', '275', '134.676'],
    ['234.5155', '54.5159', '90', '270', '174.648'],
    ['263.3000', '83.3004', '90', '270', '161.555'],
    ['255.1923', '75.1927', '90', '270', '161.245'],
    ['250.4647', '70.4651', '90', '270', '143.178'],
    ['192.0539', '12.0543'],
  ]);
  const result = await calculateResult(page);
  await expect(result.getByText('Closure: fail', { exact: true })).toBeVisible();
  await expect(result.getByText('Angular closure: pass')).toBeVisible();
  await clickButton(result, 'Apply: Leg 2 distance: 147.648 m instead of 174.648 m');
  await expect(getField(page, 'Setup 2 Distance')).toHaveValue('147.648');
});

test('a pasted description is closed and fitted to monuments', async ({ page }) => {
  await openCalculator(page, 'Deed check');
  await clickButton(page, 'Paste a description');
  await fillFields(getDialog(page), {
    Text: `Beginning at an iron pin; thence North 150.00 metres; thence along a curve to the right having a radius of 50.00 metres, an arc length of 78.54 metres; thence East 100.00 metres; thence South 200.00 metres; thence West 150.00 metres to the point of beginning.`,
  });
  await clickButton(getDialog(page), 'Add 5 calls');
  await selectOption(page, 'Monuments');
  await pasteRows(page, 'Monument 1 Corner', [
    [1, 'IP1', 5000, 8000],
    [4, 'IP4', 5200.08, 7849.94],
  ]);
  const result = await calculateResult(page);
  await expect(result).toContainText('29463.5');
  await expect(result).toContainText('250.100');
});

test('reduced levels appear while the readings are typed', async ({ page }) => {
  await openCalculator(page, 'Level book');
  await fillFields(page, {
    'Benchmark level': '50.000',
    'Reading 1 Backsight': '1.500',
    'Reading 2 Intermediate': '-2.100',
  });
  await expect(page.getByText('Reduced level 53.600 m')).toBeVisible();
});
