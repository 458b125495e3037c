import { expectAccessible } from '../support/browser/accessibility';
import { clickButton, leaveScreen } from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { chooseImportFile, getAnswer } from '../support/browser/importSteps';
import { openProject } from '../support/browser/restoreProjects';
import { SITE_DRAWING } from '../support/dxfSamples';
import { buildProject } from '../support/records';

test('the layers of a drawing are chosen before it is imported', async ({ page }) => {
  const project = buildProject({ id: 'site', georeference: { system: { kind: 'local' } } });
  await openProject(page, '/import', { project });
  await chooseImportFile(page, 'site.dxf', SITE_DRAWING);
  await expect(page.getByText('Not imported: DEFPOINTS')).toBeVisible();
  await expect(page.getByText(/HATCH on layer Wall/)).toBeVisible();
  await clickButton(page, 'Choose layers');
  await getAnswer(page, 'LEVELS').click();
  await getAnswer(page, 'Wall').click();
  await expectAccessible(page);
  await clickButton(page, 'Use 4 layers');
  await expect(page.getByText('4 of 7 layers')).toBeVisible();
  await expect(page.getByText('Ready to import')).toBeVisible();
  await leaveScreen(page, 'Import');
  await expect(page.getByText('Imported 1 layer')).toBeVisible();
});
