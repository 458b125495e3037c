import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  createProject,
  expectText,
  getDialog,
  getResult,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { captureDownload, chooseFile } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import { openProject } from '../support/browser/restoreProjects';
import { addSetups, createControlSite } from '../support/fieldBook';
import { buildNetworkSetups, CONTROL_MARKS } from '../support/networkJob';
import { readPdfText } from '../support/pdfText';
import { createRandom } from '../support/random';

const GAMA_FILE = `<gama-local><network><points-observations distance-stdev="3">
<point id="A" x="0" y="0" fix="xy"/><point id="B" x="0" y="60" fix="xy"/>
<point id="C" x="80" y="0" fix="xy"/><point id="P" adj="xy"/>
<obs from="P"><distance to="A" val="50"/><distance to="B" val="50.002"/><distance to="C" val="50.002"/></obs>
</points-observations></network></gama-local>`;

test('a wrong target height is named and corrected, and the network is accepted and printed', async ({
  page,
}) => {
  const setups = buildNetworkSetups(createRandom(1));
  setups[2].pointings[1].targetHeight = 1.8;
  const driver = await createControlSite(CONTROL_MARKS);
  await addSetups(driver, setups);
  await openProject(
    page,
    '/total-station',
    await driver.store.getProjectContents(driver.projectId),
  );
  await selectMenuItem(page, 'Total station menu', 'Adjust network');
  await expectText(page, 'Target height S2 to S3 looks wrong');
  await expectAccessible(page);

  await selectTab(page, 'Residuals');
  for (const expectedStatus of ['pass', 'fail']) {
    await selectTab(page, 'Residuals');
    await page.getByRole('checkbox', { name: /^Height difference S2 to S3/ }).click();
    await selectTab(page, 'Result');
    await expectText(page, `Global test: ${expectedStatus}`);
  }

  await clickButton(page, 'Use 1.500 m');
  await clickButton(getDialog(page), 'Save and update');
  await expectText(page, 'Global test: pass');
  await clickButton(page, 'Weights');
  await selectOption(getDialog(page), '10″');
  await clickButton(getDialog(page), 'Apply');
  await expect(getResult(page)).toContainText('better than the stated accuracy');
  await clickButton(page, 'Accept');
  await clickButton(getDialog(page), 'Move points');
  await expectText(page, 'Adjustment accepted');
  await page.reload();
  await expectText(page, 'Accepted: stations and side shots follow it');
  const { bytes } = await captureDownload(page, () =>
    selectMenuItem(page, 'Network menu', 'Export PDF'),
  );
  expect(JSON.stringify(await readPdfText(bytes))).toContain('Direction S2 to S3');
});

test('a Gama file is adjusted, and its points are stored', async ({ page }) => {
  await page.goto('/');
  await createProject(page, 'Office');
  await clickButton(page, 'New');
  await clickRow(getDialog(page), 'Total station');
  await selectMenuItem(page, 'Total station menu', 'Adjust network');
  await chooseFile(page, () => clickButton(page, 'Open GNU Gama file'), {
    name: 'net.gkf',
    content: GAMA_FILE,
  });
  await expect(getResult(page)).toContainText('40.000');
  await clickButton(page, 'Store points');
  await clickButton(getDialog(page), 'Store');
  await expectText(page, 'Points stored');
  const { text } = await captureDownload(page, () =>
    selectMenuItem(page, 'Network menu', 'Export GNU Gama XML'),
  );
  expect(text).toContain('<distance from="P" to="B" val="50.002" stdev="3"/>');
});
