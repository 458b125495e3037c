import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';

import { startSiteServer } from '../../scripts/site/siteServer';
import { TRAVERSE_CHECK } from '../support/acceptanceInputs';
import { parseCsvRecords } from '../support/csvRecords';
import { readPdfText } from '../support/pdfText';
import { launchFirefox } from './firefox';
import { createSteps } from './steps';
import { launchWebKit } from './webkit';

const SCREENSHOT_DIRECTORY = 'test-results/engines';
const TEST_TIMEOUT_MS = 600_000;
const POINT_FILE =
  'name,easting,northing,elevation,code\nBM1,1000,1000,50.125,Ø300\nBM2,1100,900,51,\n';

async function runWorkingDay(page) {
  await page.createProject('Road A');
  await page.clickControls('Road A', 'New', 'Traverse');
  await page.typeIntoField(
    'Start E',
    [1000, 1000, 90, 100, 180, 100, 270, 100, 0, 100.02].join('\n'),
  );
  await page.clickControls('Calculate');
  for (const text of TRAVERSE_CHECK.expectedTexts) await page.waitForText(text);
  const records = parseCsvRecords(String(await page.downloadFile('Export CSV')));
  assert.equal(records.length, TRAVERSE_CHECK.expectedRowCount);
  assert.equal(records.at(-1).adjusted_n_m, TRAVERSE_CHECK.expectedLastRow.adjusted_n_m);
  assert.match(
    await readPdfText(await page.downloadFile('Calculation menu', 'Export PDF')),
    /1:20001/,
  );
  await page.leaveScreen();

  await page.clickControls('Project menu', 'Import');
  await page.chooseFile('Choose file', 'control.csv', POINT_FILE);
  await page.clickControls('Local grid');
  await page.leaveScreen('Import');
  await page.waitForText('Imported 2 points');

  await page.openPath('/backup');
  const backup = await page.downloadFile('Back up all');
  await page.reloadPage();
  await page.chooseFile('Restore from a file', 'backup', backup);
  await page.clickControls('Restore 1 project', 'Open project');
  await page.waitForText('Road A (restored)');
  await page.clickControls('Calculations', 'Traverse 1');
  await page.waitForText('1:20001');
  await page.leaveScreen();
  await page.clickControls('Points');
  await page.waitForText('Ø300');
  await page.waitForText('50.125');
  await page.clickControls('Map');
  await page.waitForScript('BM2 on the map', () =>
    document.querySelector('[data-testid=map-drawing]')?.textContent.includes('BM2'),
  );
}

async function runOfflineReload(page, site) {
  await page.createProject('Road A');
  await page.waitForScript(
    'the service worker',
    () => navigator.serviceWorker.controller?.state === 'activated',
  );
  await site.stop();
  await page.reloadPage();
  await page.clickControls('Road A', 'New', 'Curve');
  await page.typeIntoField('Deflection angle Δ', '30');
  await page.typeIntoField('Radius R', '200');
  await page.clickControls('Calculate');
  await page.waitForText('53.590 m');
  await page.waitForText('Saved');
  await page.reloadPage();
  await page.waitForText('53.590 m');
}

/** WebKit restores a page from its back/forward cache without the page's Web Lock. */
async function runBackNavigation(page) {
  await page.createProject('Site A');
  await page.openPath('/icons/favicon.png');
  await page.openTab();
  await page.openPath('/');
  await page.waitForText('Site A');
  await page.createProject('Site B');
  await page.closeTab();
  await page.runScript(() => history.back());
  await page.waitForText('Site B');
  await page.createProject('Site C');
  await page.reloadPage();
  await page.waitForText('Site C');
  const text = await page.runScript(() => document.body.innerText);
  assert.deepEqual(text.match(/Site [A-C]/g).sort(), ['Site A', 'Site B', 'Site C']);
}

const SCENARIOS = {
  'a traverse and imported points are exported, backed up and restored': runWorkingDay,
  'the app reloads and saves with its server stopped': runOfflineReload,
  "a page restored by Back keeps another tab's project": runBackNavigation,
};

for (const [engineName, launchBrowser] of Object.entries({
  Firefox: launchFirefox,
  WebKitGTK: launchWebKit,
})) {
  for (const [title, runScenario] of Object.entries(SCENARIOS)) {
    test(`${engineName}: ${title}`, { timeout: TEST_TIMEOUT_MS }, async (context) => {
      const site = await startSiteServer('dist');
      context.after(site.stop);
      const browser = await launchBrowser();
      context.after(browser.quitBrowser);
      const openPath = (path) => browser.openUrl(site.origin + path);
      try {
        await openPath('/');
        await runScenario({ ...createSteps(browser), openPath }, site);
      } catch (error) {
        const screenshotPath = `${SCREENSHOT_DIRECTORY}/${engineName}-${runScenario.name}.png`;
        context.diagnostic(`${error.message}; see ${screenshotPath}`);
        mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
        writeFileSync(screenshotPath, await browser.takeScreenshot());
        throw error;
      }
    });
  }
}
