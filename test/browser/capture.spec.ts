import { expectAccessible } from '../support/browser/accessibility';
import {
  clickButton,
  clickRow,
  createProject,
  expectText,
  fillFields,
  getDialog,
  getResult,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { exportCsvRecords } from '../support/browser/exportSteps';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import {
  advanceAveraging,
  getGuidance,
  getReadout,
  moveToPosition,
  setPosition,
  SYDNEY,
} from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import { buildSite, getSiteCoords } from '../support/site';

async function openCapture(page) {
  await page.goto('/');
  await createProject(page, 'Road A');
  await selectTab(page, 'Points');
  await clickButton(page, 'Measure');
}

async function openSite(page, path, coords) {
  await setPosition(page, coords);
  await openProject(page, `/${path}`, buildSite());
}

test('acceptance check 8: GPS denied', async ({ page, context }) => {
  await context.grantPermissions([]);
  await openCapture(page);
  await expect(page.getByRole('alert')).toContainText('Location permission denied');
  await clickButton(page, 'Open Settings');
  await expect(page.getByRole('alert')).toContainText('tap the icon beside the address');
  await moveToPosition(page, SYDNEY);
  await expect(page.getByRole('alert')).toBeHidden();
});

test('acceptance check 9: GPS capture', async ({ page }) => {
  await setPosition(page, SYDNEY);
  await openCapture(page);
  await expect(getReadout(page)).toContainText('UTM zone 56SE334368.634 mN6250948.345 m');
  await clickButton(page, 'Capture');
  await clickButton(page, 'Save');
  await expectText(page, 'Captured P1');
  await clickButton(page, 'Dismiss');
  const marker = await page.getByTestId('map-position').locator('path').last().boundingBox();
  await page.touchscreen.tap(marker.x + marker.width / 2, marker.y + marker.height / 2);
  await expect(page.getByText(/P1\sE.334368\.634\s+N.6250948\.345/)).toBeVisible();
  await expectAccessible(page);
  await setPosition(page, {});
  await expectText(page, 'GPS signal lost');
});

test('acceptance check 10: points export', async ({ page }) => {
  await setPosition(page, SYDNEY);
  await openCapture(page);
  const positions = [
    SYDNEY,
    { latitude: -33.8689, longitude: 151.2095, accuracy: 4, altitude: 80 },
  ];
  for (const [index, coords] of positions.entries()) {
    await moveToPosition(page, coords);
    await clickButton(page, 'Capture');
    await clickButton(page, 'Save');
    await expectText(page, `Captured P${index + 1}`);
  }
  await page.reload();
  const commonFields = { code: '', zone: '56S', timestamp: expect.stringMatching(/^\d{4}-.+Z$/) };
  expect(await exportCsvRecords(page)).toEqual([
    {
      ...commonFields,
      name: 'P1',
      easting: '334368.6336',
      northing: '6250948.3454',
      elevation: '',
      latitude: '-33.8688000000',
      longitude: '151.2093000000',
    },
    {
      ...commonFields,
      name: 'P2',
      easting: '334387.3282',
      northing: '6250937.5781',
      // The geoid is 22.42 m above the ellipsoid here; macOS has already applied it.
      elevation: expect.stringMatching(process.platform === 'darwin' ? /^80\.0/ : /^57\.5[78]/),
      latitude: '-33.8689000000',
      longitude: '151.2095000000',
    },
  ]);
});

test('a check shot compares the fix with the nearest point', async ({ page }) => {
  await openSite(page, 'capture', getSiteCoords(0.012, -0.009, 52.021));
  await expectText(page, 'GPS ±0.014 m');
  await selectMenuItem(page, 'Capture menu', 'Check shot');
  await expect(getDialog(page)).toContainText(
    'Check shot on A1Off by0.015 mGPS is higher by0.021 m',
  );
  await clickButton(page, 'Save as note');
  await expectText(page, 'Check shot saved in Notes');
});

test('averaging stores the mean after the chosen time and keeps the accuracy', async ({ page }) => {
  await page.clock.install();
  await openSite(page, 'capture', { ...getSiteCoords(0, 0, 52), accuracy: 3 });
  await clickButton(page, 'Pole 2 m, GPS settings');
  await selectOption(page, '1 min');
  await clickButton(page, 'Save');
  await clickButton(page, 'Capture');
  await expect(getDialog(page).getByRole('progressbar')).toBeVisible();
  await setPosition(page, { ...getSiteCoords(2, 0, 53), accuracy: 3 });
  await expect(getDialog(page)).toContainText(
    'Fixes2Spread (RMS)1.000 mAccuracy of the average±3.0 m',
  );
  await advanceAveraging(page, 60_000);
  await expectText(page, 'UTM zone 56S · ±3.0 m · average of 2 fixes');
  await clickButton(page, 'Save');
  await expectText(page, 'Captured P1');
  expect((await exportCsvRecords(page))[3]).toMatchObject({
    easting: '334401.0000',
    elevation: '50.5000',
  });
});

test('stakeout guides to a point and exports the as-staked report', async ({ page }) => {
  await openSite(page, 'stakeout', getSiteCoords(-9, -12, 52.4));
  await clickRow(page, 'Point');
  await clickRow(page, 'A1 · SLAB');
  await expect(getGuidance(page)).toHaveText('Distance15.000 mCut0.400 mNorth12.000 mEast9.000 m');
  await setPosition(page, getSiteCoords(-5, -12));
  await expect(getGuidance(page)).toContainText('Forward5.000 mLeft12.000 m');
  await expect(page.getByRole('img', { name: "Arrow to 10 o'clock" })).toBeVisible();
  await expectText(page, 'Walking direction');
  await selectMenuItem(page, 'Direction: Walking direction', 'North up');
  await setPosition(page, getSiteCoords(0.012, 0.016, 51.838));
  await expect(getGuidance(page)).toContainText('South0.016 mWest0.012 m');
  await expectText(page, 'Within tolerance');
  await expectAccessible(page);
  await clickButton(page, 'Store as staked');
  await clickButton(page, 'Store and next');
  await expectText(page, 'Stake out A2');
  await setPosition(page, getSiteCoords(1, 8));
  await expect(getGuidance(page)).toContainText('East19.000 m');
  await clickButton(page, 'Nearest');
  await expectText(page, 'Stake out B2');

  await page.reload();
  await selectMenuItem(page, 'Stakeout menu', 'As-staked report');
  await expect(getResult(page)).toContainText('1 of 1 within 0.050 m');
  expect(await exportCsvRecords(page)).toMatchObject([
    { design_point: 'A1', staked_point: 'A1-STK', difference_m: '0.0200', fill_m: '0.1620' },
  ]);
  const pdf = await captureDownload(page, () => selectMenuItem(page, 'Report menu', 'Export PDF'));
  expect(pdf.text).toMatch(/^%PDF-/);
});

test('stakeout gives chainage, offset and cut or fill to an alignment and a surface', async ({
  page,
}) => {
  await openSite(page, 'stakeout', getSiteCoords(3.3, 13.6, 52.1));
  await clickRow(page, 'Road A');
  await expect(getGuidance(page)).toContainText(
    /Fill0\.172 m.*Chainage459\.600 mOffset right3\.300 m/,
  );
  await clickButton(page, 'Any chainage, change chainage and offset');
  await fillFields(page, { Chainage: '600', Offset: '3' });
  await clickButton(page, 'Apply');
  await expectText(page, 'This chainage is not on the line');
  await fillFields(page, { Chainage: '450' });
  await clickButton(page, 'Apply');
  await clickButton(page, 'Next peg');
  await expect(getGuidance(page)).toContainText('Distance0.500 mFill0.180 m');
  await clickButton(page, 'Store as staked');
  await expectText(page, 'Position outside the 0.050 m tolerance');
  await clickButton(page, 'Store and next');
  await expectText(page, 'Staked Road A 460 R3');
  await expectText(page, 'Ch 470 R3');
  await page.reload();
  await expectText(page, 'Ch 470 R3');

  await selectMenuItem(page, 'Stakeout menu', 'Change target');
  await clickRow(page, 'Pad');
  await expect(getGuidance(page)).toHaveText('Fill1.425 mDesign level51.525 mGround level50.100 m');
  await clickButton(page, 'At design level, change depth');
  await fillFields(page, { 'Depth below design': '1.5' });
  await clickButton(page, 'Apply');
  await expect(getGuidance(page)).toContainText('Cut0.075 m');
  await setPosition(page, getSiteCoords(-1, 0));
  await expectText(page, 'Outside the surface');
});
