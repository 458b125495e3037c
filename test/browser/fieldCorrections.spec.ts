import { DEFAULT_GEOREFERENCE } from '@/model/georeference';

import {
  clickButton,
  clickRow,
  expectSaved,
  expectText,
  fillFields,
  getDialog,
  getResult,
  leaveScreen,
  openCalculator,
  selectMenuItem,
  selectOption,
} from '../support/browser/app';
import { exportCsvRecords } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { getGuidance, setPosition } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { buildPoint } from '../support/records';
import { buildSite, getSiteCoords } from '../support/site';

function buildUnlocatedSite(points) {
  const { project, ...contents } = buildSite();
  return {
    ...contents,
    project: { ...project, georeference: DEFAULT_GEOREFERENCE },
    points,
    datasets: [],
  };
}

test('a restaked peg replaces the first, and follows a correction of the control', async ({
  page,
}) => {
  const site = buildSite();
  const [design, control] = site.points;
  await setPosition(page, getSiteCoords(20, 0, 53));
  await openProject(page, '/calibration', site);
  await clickButton(page, 'Add mark');
  await clickButton(page, 'Choose a point');
  await clickRow(page, 'A2 · SLAB');
  await clickButton(page, 'Measure here');
  await clickButton(page, 'Apply');
  await expectText(page, 'In use');

  await page.goto(`/project/site/stakeout?pointId=${design.id}`);
  for (const east of [0.2, 0.01]) {
    await setPosition(page, getSiteCoords(east, 0, 52.1));
    await expect(getGuidance(page)).toContainText(`Distance${east.toFixed(3)}`);
    await clickButton(page, 'Store as staked');
    if (east === 0.01) await expect(getDialog(page)).toContainText('It was 0.200 m off');
    await clickButton(page, 'Store');
    await expect(getDialog(page)).toBeHidden();
  }
  await selectMenuItem(page, 'Stakeout menu', 'As-staked report');
  await expect(getResult(page)).toContainText('1 of 1 within 0.050 m');

  await page.goto(`/project/site/point/${control.id}`);
  await fillFields(page, { E: '334420.9' });
  await clickButton(page, 'Save');
  await expect(getDialog(page)).toContainText('A1-STK');
  await leaveScreen(page, 'Save and update');
  await page.goto('/project/site');
  await clickRow(page, 'As-staked report');
  expect(await exportCsvRecords(page)).toMatchObject([
    { difference_m: '0.9100', result: 'fail' },
    { difference_m: '1.1000', result: 'replaced' },
  ]);
});

test('a check shot fails on its height', async ({ page }) => {
  await setPosition(page, getSiteCoords(0.01, 0, 53.5));
  await openProject(page, '/capture', buildSite());
  await expectText(page, 'GPS ±0.014 m');
  await selectMenuItem(page, 'Capture menu', 'Check shot');
  await expectText(page, 'Height outside the 0.050 m tolerance');
  await expect(getDialog(page)).not.toContainText('within');
});

test('the grid is asked for when typed UTM coordinates are first calculated', async ({ page }) => {
  await openProject(page, '', buildUnlocatedSite([]));
  await openCalculator(page, 'Inverse');
  await fillFields(page, {
    'From E': '334400',
    'From N': '6251000',
    'To E': '334900',
    'To N': '6251000',
  });
  await clickButton(page, 'Calculate');
  await expect(getDialog(page)).toContainText('Which grid are your coordinates on?');
  await expectSaved(page);
  await clickRow(page, 'Choose a UTM zone');
  await fillFields(page, { Zone: '56' });
  await selectOption(page, 'South');
  await clickButton(page, 'Use this zone');
  await clickButton(page, 'Save and update');
  // 500 m on the grid, at a combined factor of 0.99993.
  await expect(getResult(page)).toContainText(/Computed.*500\.03\d/);
});

test('swapped numbers from a plan in feet are put right with the change of system', async ({
  page,
}) => {
  const point = buildPoint('site', 'CP1', { e: 211939.279, n: 988212.237 });
  await openProject(page, '/coordinate-system', buildUnlocatedSite([point]));
  await clickButton(page, 'Change system');
  await getDialog(page).getByRole('textbox').fill('2263');
  await clickRow(page, 'NAD83 / New York Long Island (ftUS)');
  await expect(getDialog(page)).toContainText(/Swap E and N.*E.988212\.237\s+N.211939\.279/);
  await clickButton(page, 'Apply');
  await expectText(page, 'Coordinate system changed');
  await page.goto('/project/site/capture');
  expect(await exportCsvRecords(page)).toMatchObject([
    { easting: '988212.2370', zone: 'EPSG:2263 us-ft' },
  ]);
});
