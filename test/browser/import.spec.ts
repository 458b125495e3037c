import { buildWorkbook, SITE_SHEETS } from '../support/archiveSamples';
import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getDialog,
  leaveScreen,
  selectMenuItem,
} from '../support/browser/app';
import { exportCsvRecords, exportFormat } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { chooseImportFile, getAnswer } from '../support/browser/importSteps';
import { openProject } from '../support/browser/restoreProjects';
import { buildPointFile, SAMPLE_FILES } from '../support/importSamples';
import { buildPoint, buildProject } from '../support/records';

async function openImport(page) {
  const georeference = { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } };
  const points = [buildPoint('site', 'CP1', { e: 334368, n: 6250948, z: 10 })];
  await openProject(page, '/import', {
    project: buildProject({ id: 'site', georeference }),
    points,
  });
}

async function openImportInNewProject(page) {
  await page.goto('/');
  await createProject(page, 'Road A');
  await selectMenuItem(page, 'Project menu', 'Import');
}

async function exportPoints(page) {
  await page.goto(new URL(page.url()).pathname.replace(/(\/project\/\w+).*/, '$1/capture'));
  return exportCsvRecords(page);
}

test('a clean file takes two taps, and Undo also restores the coordinate system', async ({
  page,
}) => {
  await openImportInNewProject(page);
  await expectAccessible(page);
  await chooseImportFile(page, 'marks.csv', SAMPLE_FILES['CSV with a header']);
  await leaveScreen(page, 'Import');
  await expect(page.getByText('Imported 2 points')).toBeVisible();
  await expect(page.getByText('UTM zone 56S · m')).toBeVisible();
  await expect(page.getByText('8 · 5/8" IR')).toBeVisible();
  await clickButton(page, 'Undo');
  await expect(page.getByText('No points yet')).toBeVisible();
  await expect(page.getByText('Automatic UTM · m')).toBeVisible();
});

test('the encoding, axis order and duplicates are asked, and the last order is only suggested', async ({
  page,
}) => {
  await openImport(page);
  const text = 'CP1;6250948,345;334368,634;12,5;Clôture\n007;6250990,25;334400,1;13;Ø300\n8;x;1;2';
  await chooseImportFile(page, 'levé.txt', Buffer.from(text, 'latin1'));
  await getAnswer(page, 'Windows-1252').click();
  await expect(
    page.getByRole('button', { name: /^Import\. First say which coordinate/ }),
  ).toBeVisible();
  await expect(getAnswer(page, 'Northing first')).toContainText('Latitude -33.8688°');
  await getAnswer(page, 'Easting first').click();
  await expect(page.getByText('Easting and northing look swapped')).toBeVisible();
  await getAnswer(page, 'Northing first').click();
  await expect(page.getByText('Line 3: 8;x;1;2')).toBeVisible();
  await getAnswer(page, 'Replace').click();
  await expectAccessible(page);
  await clickButton(page, 'Import');
  await expect(getDialog(page).getByText('CP1').first()).toBeVisible();
  await leaveScreen(page, 'Import and update');
  await expect(page.getByText('Imported 2 points')).toBeVisible();

  await selectMenuItem(page, 'Project menu', 'Import');
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() => navigator.clipboard.writeText('9\t20508500.0\t1097000.0\t100'));
  await clickButton(page, 'Paste');
  await expect(getAnswer(page, 'Northing first')).toContainText('As in your last import');
  await expect(getAnswer(page, 'Northing first')).not.toBeChecked();
  await getAnswer(page, 'Northing first').click();
  await clickButton(page, 'Change Unit');
  await getAnswer(page, 'International feet').click();
  await expect(page.getByText('Ready to import')).toBeVisible();
  await leaveScreen(page, 'Import');
  await expect(page.getByText('Imported 1 point')).toBeVisible();
  expect(await exportPoints(page)).toMatchObject([
    { name: 'CP1', code: 'Clôture', easting: '334368.6340', northing: '6250948.3450' },
    { name: '007', code: 'Ø300' },
    { name: '9', easting: '334365.6000', northing: '6250990.8000', elevation: '30.4800' },
  ]);
});

test('layers open on the map, and can be renamed, deleted and restored', async ({ page }) => {
  await openImportInNewProject(page);
  await chooseImportFile(page, 'estate.xml', SAMPLE_FILES.LandXML);
  await getAnswer(page, 'Local grid').click();
  await leaveScreen(page, 'Import');
  await expect(page.getByLabel('Map of 2 points and 4 figures')).toBeVisible();
  await selectMenuItem(page, 'Project menu', 'Import');
  await clickButton(page, 'Imported layers');
  await selectMenuItem(page, 'Actions for Ground', 'Rename');
  await fillFields(page, { 'Layer name': 'Formation' });
  await clickButton(getDialog(page), 'Rename');
  await selectMenuItem(page, 'Actions for Formation', 'Delete');
  await expect(page.getByText('Formation deleted')).toBeVisible();
  await expect(page.getByText('Formation', { exact: true })).toBeHidden();
  await clickButton(page, 'Undo');
  await expect(page.getByText('Formation', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test("a workbook's other columns become attributes, which can be edited and exported", async ({
  page,
}) => {
  await openImport(page);
  await chooseImportFile(page, 'drainage.xlsx', Buffer.from(buildWorkbook(SITE_SHEETS)));
  await getAnswer(page, 'Manholes').click();
  await getAnswer(page, 'Cover level').click();
  await expect(page.getByRole('button', { name: 'Use of Invert level: Attribute' })).toBeVisible();
  await expect(page.getByText('Ready to import')).toBeVisible();
  await expectAccessible(page);
  await leaveScreen(page, 'Import');

  await clickRow(page, 'MH1');
  await fillFields(page, { 'Attribute Invert level': '22.40', 'Attribute Pipe': '' });
  await leaveScreen(page, 'Save');
  await page.goto('/project/site/export');
  const lines = (await exportFormat(page, 'Full CSV')).text.trim().split('\r\n');
  expect(lines.map((line) => line.split(',').slice(-2))).toEqual([
    ['Invert level', 'Pipe'],
    ['', ''],
    ['22.40', ''],
    ['22.96', '225 PVC'],
  ]);
});

/** Runs in the page, so that the click lands between two slices of the job at any CPU speed. */
function clickOnProgress(button) {
  const progressBar = document.querySelector('[role=progressbar]');
  new MutationObserver(() => button.click()).observe(progressBar, {
    attributeFilter: ['aria-valuenow'],
  });
}

test('a cancelled file and a damaged one store nothing', async ({ page }) => {
  await openImport(page);
  // The job cannot start until its chunk has loaded, which waits until Cancel is on screen.
  await page.route('**/readImportFile-*.js', async (route) => {
    await page.getByRole('button', { name: 'Cancel' }).evaluate(clickOnProgress);
    await route.continue();
  });
  const chunkResponse = page.waitForResponse('**/readImportFile-*.js');
  await chooseImportFile(page, 'large.csv', buildPointFile(100_000, 1));
  await chunkResponse;
  await expect(page.getByRole('progressbar')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();

  await chooseImportFile(page, 'site.kmz', SAMPLE_FILES.KMZ.slice(0, 100));
  await expect(page.getByRole('alert')).toContainText('damaged or incomplete');
  await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
  expect(await exportPoints(page)).toHaveLength(1);
});
