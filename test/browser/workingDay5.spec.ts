import { expectAccessible } from '../support/browser/accessibility';
import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getDialog,
  getResult,
  leaveScreen,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { exportFormat } from '../support/browser/exportSteps';
import { captureDownload } from '../support/browser/files';
import { expect, test } from '../support/browser/fixtures';
import {
  advanceAveraging,
  getReadout,
  moveToPosition,
  setPosition,
} from '../support/browser/location';
import { chooseBackupFile } from '../support/browser/restoreProjects';

const BEACON = [-1.2921, 36.8219];
/** Latitude and longitude. GeographicLib's Planimeter gives 449.9 m² on the ellipsoid. */
const CORNERS = [
  [-1.292, 36.822],
  [-1.292, 36.82226954],
  [-1.29186437, 36.82226954],
  [-1.29186437, 36.822],
];
/** In degrees: the phone reads 2.2 m north all day, which the calibration removes. */
const LATITUDE_BIAS = 0.00002;
/** In degrees: the two fixes of an average are 1.1 m either side of the corner. */
const LONGITUDE_NOISE = 0.00001;
const EXPECTED_AREA = '450 ± 100 m² (1σ)';
const EXPECTED_BEACON = 'E257537.460 mN9857379.230 m';

function buildFix([latitude, longitude], longitudeError = 0) {
  return {
    latitude: latitude + LATITUDE_BIAS,
    longitude: longitude + longitudeError,
    accuracy: 3,
    altitude: 1680,
    altitudeAccuracy: 5,
  };
}

async function exportPoints(page) {
  await selectTab(page, 'Points');
  return (await captureDownload(page, () => clickButton(page, 'Export CSV'))).text;
}

test('working day 5: a plot on a local datum with only a phone', async ({
  page,
  browser,
  guard,
}) => {
  await test.step('identify the grid and calibrate on the beacon', async () => {
    await page.clock.install();
    await setPosition(page, buildFix(BEACON));
    await page.goto('/');
    await createProject(page, 'Plot 5');
    await selectMenuItem(page, 'Project menu', 'Coordinate system');
    await clickRow(page, 'Identify the grid');
    await fillFields(page, { E: '257,537.46', N: '9,857,379.23' });
    await clickButton(page, 'Identify');
    await expect(page.getByRole('checkbox', { checked: true })).toContainText(
      'Arc 1960 / UTM zone 37S',
    );
    // 315 m less the bias.
    await expect(page.getByRole('checkbox', { name: 'WGS 84 / UTM zone 37S' })).toContainText(
      '313 m away',
    );
    await expectAccessible(page);
    await fillFields(page, { 'Name of the mark': 'Beacon' });
    await clickButton(page, 'Use and calibrate');
    await expect(page.getByText('Arc 1960 to WGS 84 (2), stated accuracy 6 m')).toBeVisible();
    await expectAccessible(page);
    await leaveScreen(page);
  });

  await test.step('average the corners', async () => {
    await clickButton(page, 'Measure');
    await expect(getReadout(page)).toContainText(EXPECTED_BEACON);
    await clickButton(page, 'Pole 0 m, GPS settings');
    await selectOption(page, '1 min');
    await clickButton(page, 'Save');
    for (const [index, corner] of CORNERS.entries()) {
      await moveToPosition(page, buildFix(corner, -LONGITUDE_NOISE));
      await clickButton(page, 'Capture');
      await expect(getDialog(page)).toContainText('Fixes1');
      await setPosition(page, buildFix(corner, LONGITUDE_NOISE));
      await expect(getDialog(page)).toContainText(
        /Fixes2.*Accuracy of the average±4\.2 m.*Receiver ±3\.0 m/,
      );
      if (index > 0) await clickButton(page, 'Finish now');
      else await advanceAveraging(page, 60_000);
      await expect(page.getByText('average of 2 fixes')).toBeVisible();
      await clickButton(page, 'Save');
      await expect(page.getByText(`Captured P${index + 1}`)).toBeVisible();
    }
    await leaveScreen(page);
  });

  const expectedPoints = await exportPoints(page);
  // From cs2cs, with the 2 mm by which the beacon's plan coordinates differ from it.
  expect(expectedPoints).toMatch(/P1,,257548\.583\d,9857390\.300\d,/);

  await test.step('send them to Area with nothing typed, and deliver a KML', async () => {
    await clickButton(page, 'Select');
    await clickButton(page, 'Select all');
    await page.getByRole('checkbox', { name: /^Beacon/ }).click();
    await selectMenuItem(page, 'Calculate with 4 points', 'Area');
    await expect(await calculateResult(page)).toContainText(EXPECTED_AREA);
    await selectMenuItem(page, 'Calculation menu', 'Export for CAD or GIS');
    const { text } = await exportFormat(page, 'KML');
    const ringText = await page.evaluate(
      (xml) =>
        new DOMParser().parseFromString(xml, 'text/xml').querySelector('LinearRing').textContent,
      text,
    );
    const vertices = ringText
      .trim()
      .split(/\s+/)
      .map((tuple) => tuple.split(',', 2).map(Number));
    expect(vertices).toEqual(
      [...CORNERS, CORNERS[0]].map(([latitude, longitude]) => [
        expect.closeTo(longitude, 7),
        expect.closeTo(latitude + LATITUDE_BIAS, 7),
      ]),
    );
    expect(text).toContain('450 +/- 100 m2');
    await leaveScreen(page);
    await leaveScreen(page);
  });

  await test.step('restore a backup on another device', async () => {
    const { name, bytes } = await captureDownload(page, () =>
      selectMenuItem(page, 'Project menu', 'Back up'),
    );
    const otherContext = await browser.newContext();
    guard.watchContext(otherContext);
    const otherPage = await otherContext.newPage();
    await setPosition(otherPage, buildFix(BEACON));
    await otherPage.goto('/');
    await clickButton(otherPage, 'Restore a backup');
    await chooseBackupFile(otherPage, { name, content: bytes });
    await clickButton(otherPage, 'Restore 1 project');
    await clickButton(otherPage, 'Open project');
    await selectTab(otherPage, 'Calculations');
    await clickRow(otherPage, 'Area 1');
    await expect(getResult(otherPage)).toContainText('Computed');
    await expect(getResult(otherPage)).toContainText(EXPECTED_AREA);
    await leaveScreen(otherPage);
    expect(await exportPoints(otherPage)).toBe(expectedPoints);
    await clickButton(otherPage, 'Measure');
    await expect(getReadout(otherPage)).toContainText(EXPECTED_BEACON);
    await otherContext.close();
  });
});
