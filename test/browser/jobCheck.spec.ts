import { expectAccessible } from '../support/browser/accessibility';
import { clickButton, fillFields, getDialog, getField } from '../support/browser/app';
import { exportFormat } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import { buildLevelSurvey } from '../support/levelSurvey';
import { readPdfText } from '../support/pdfText';

test('a wrong pole height is corrected, and an accepted spike is printed in the report', async ({
  page,
}) => {
  const getRise = (number) => (number >= 34 && number <= 47 ? 0.35 : Number(number === 78));
  await openProject(
    page,
    '',
    buildLevelSurvey((number) => ({ rise: getRise(number) })),
  );
  await clickButton(page, 'Check job');
  const stepRow = page.getByRole('button', { name: /^34 to 47 are 0.350 m too high/ });
  await stepRow.click();
  await page.getByTestId('map-drawing').waitFor();
  await expectAccessible(page);
  await clickButton(page, 'Correct pole height');
  await expect(getField(page, 'Pole height')).toHaveValue('2.35');
  await clickButton(page, 'Review');
  await clickButton(page, 'Save and update');

  const spikeRow = page.getByRole('button', { name: /^78 is 1.000 m above/ });
  await expect(spikeRow).toBeVisible();
  await expect(stepRow).toBeHidden();
  await clickButton(page, 'Undo');
  await expect(stepRow).toBeVisible();

  await spikeRow.click();
  await clickButton(page, 'Accept');
  await clickButton(page, 'Accept finding');
  await expect(getDialog(page)).toContainText('Enter a reason');
  await fillFields(page, { 'Reason, for the project report': 'Top of a boulder' });
  await clickButton(page, 'Accept finding');
  await page.getByRole('button', { name: 'Reopen' }).waitFor();

  await page.goto('/project/site/export');
  const text = await readPdfText((await exportFormat(page, 'PDF')).bytes);
  expect(text).toContain('78 is 1.000 m above the ground around it');
  expect(text).toContain('Top of a boulder');
});
