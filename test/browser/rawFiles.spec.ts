import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  expectText,
  fillFields,
  getDialog,
  leaveScreen,
} from '../support/browser/app';
import { exportFormat } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { chooseImportFile, getAnswer } from '../support/browser/importSteps';
import { openProject } from '../support/browser/restoreProjects';
import { SQUARE_TRAVERSE } from '../support/rawFiles/rawSamples';
import { buildProject } from '../support/records';

function openImport(page) {
  return openProject(page, '/import', {
    project: buildProject({ id: 'site', georeference: { system: { kind: 'local' } } }),
  });
}

test('a raw file becomes an adjusted traverse, a DXF and a plan sheet, and is not imported twice', async ({
  page,
}) => {
  await openImport(page);
  await chooseImportFile(page, 'site.rw5', SQUARE_TRAVERSE);
  await expectText(page, 'Ready to import');
  await leaveScreen(page, 'Import');
  await clickButton(page, 'Undo');
  await expectText(page, 'No setups yet');

  await page.goto('/project/site/import');
  await chooseImportFile(page, 'site.rw5', SQUARE_TRAVERSE);
  await leaveScreen(page, 'Import');
  await clickButton(page, 'Close traverse');
  await clickButton(page, 'Adjust');
  await clickButton(getDialog(page), 'Move points');
  await expectText(page, 'Adjusted: stations and side shots follow it');

  await page.goto('/project/site/export');
  expect((await exportFormat(page, 'DXF')).text).toMatch(/POLYLINE[^]{0,200}FENCE/);
  expect((await exportFormat(page, 'RW5')).text).toContain(
    'SS,OPB,FP1,AR300.000000,ZE90.000000,SD40.0000,--FENCE',
  );

  await clickRow(page, 'Plan sheet');
  await expect(page.getByTestId('plan-sheet')).toContainText(/fence/i);

  await page.goto('/project/site/import');
  await chooseImportFile(page, 'copy.txt', SQUARE_TRAVERSE);
  await expectText(page, 'Nothing to import');
  await expect(page.getByText('8 pointings are already in the field book')).toBeVisible();
});

test('the preview asks for a missing unit and station', async ({ page }) => {
  await openImport(page);
  await chooseImportFile(
    page,
    'site.dat',
    'JOB     SITE\nSTN     S1,1.500\nSS      1,1.500,TREE\nSD      0.0000,100.0000,10.000',
  );
  await getAnswer(page, 'Metres').click();
  await getAnswer(page, 'Gon').click();
  await clickRow(page, 'S1: 1 pointing from line 4');
  await expectAccessible(page);
  await fillFields(getDialog(page), {
    Easting: '500',
    Northing: '600',
    Elevation: '7',
    'Bearing to 1': '90',
  });
  await clickButton(getDialog(page), 'Use this station');
  await expectText(page, 'Ready to import');
  await leaveScreen(page, 'Import');

  await page.goto('/project/site/export');
  expect((await exportFormat(page, 'GTS-7')).text).toContain('1,510.0000,600.0000,7.0000,TREE');
});
