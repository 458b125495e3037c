import { createProject, fillFields, openCalculator } from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';

test('reduced levels appear while the readings are typed', async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Control');
  await openCalculator(page, 'Level book');
  await fillFields(page, {
    'Benchmark level': '50.000',
    'Reading 1 Backsight': '1.500',
    'Reading 2 Inter': '-2.100',
  });
  await expect(page.getByText('Reduced level 53.600 m')).toBeVisible();
});
