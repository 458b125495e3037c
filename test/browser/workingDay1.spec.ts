import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  fillFields,
  getDialog,
  leaveScreen,
  openCalculator,
  selectMenuItem,
  selectOption,
  selectTab,
} from '../support/browser/app';
import { exportFormat, exportPdfText } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { getGuidance, moveToPosition, setPosition } from '../support/browser/location';
import { parseDxfEntities } from '../support/dxfEntities';

// Expected values are from NumPy and PROJ. The lot is turned 1°30′ on EPSG:6428, at 1,583 m of
// ellipsoidal height, and its monuments are 0.04 ft further apart on the ground than the record.
const RTK_FIX = { accuracy: 0.02, altitude: 1583, altitudeAccuracy: 0.03 };
const MONUMENTS = {
  IP1: { latitude: 39.73910326972, longitude: -104.99044225192 },
  IP4: { latitude: 39.7396388995, longitude: -104.98988658442 },
};
const MISSING_CORNER = { latitude: 39.73909018382, longitude: -104.98990927562 };
/** Northing and easting in US survey feet. */
const EXPECTED_CORNERS = [
  [1694500.0157, 3143300.0124],
  [1694649.9267, 3143303.938],
  [1694698.5886, 3143355.2168],
  [1694695.9715, 3143455.1576],
  [1694496.0901, 3143449.9235],
].map((corner) => corner.map((value) => expect.closeTo(value, 3)));
/** macOS browsers report heights above sea level. EGM96 is 16.98 m below the ellipsoid here. */
const ALTITUDE_OFFSET = process.platform === 'darwin' ? 16.98 : 0;

const buildFix = (position) => ({
  ...RTK_FIX,
  ...position,
  altitude: RTK_FIX.altitude + ALTITUDE_OFFSET,
});

test('working day 1: a boundary retracement in US survey feet', async ({ page }) => {
  await test.step('set up the project', async () => {
    await setPosition(page, buildFix(MONUMENTS.IP1));
    await page.goto('/');
    await createProject(page, 'Lot 4');
    await selectMenuItem(page, 'Project menu', 'Coordinate system');
    await clickButton(page, 'Change system');
    await fillFields(page, { 'Name, EPSG code or country': '6428' });
    await clickRow(getDialog(page), 'NAD83(2011) / Colorado Central (ftUS)');
    await clickButton(page, 'Apply');
    await leaveScreen(page);
    await selectMenuItem(page, 'Project menu', 'Units and tolerances');
    await selectOption(page, 'Quadrant');
    await selectOption(page, 'N, E');
    await leaveScreen(page);
  });

  await test.step('capture the found monuments', async () => {
    await clickButton(page, 'Measure');
    for (const [name, position] of Object.entries(MONUMENTS)) {
      await moveToPosition(page, buildFix(position));
      await clickButton(page, 'Capture');
      await fillFields(page, { 'Point name': name, 'Code (optional)': 'IPF' });
      await clickButton(page, 'Save');
      await expect(page.getByText(`Captured ${name}`)).toBeVisible();
    }
    await leaveScreen(page);
  });

  await test.step('close the deed', async () => {
    await openCalculator(page, 'Deed check');
    await clickButton(page, 'Paste a description');
    await fillFields(getDialog(page), {
      Text: 'N0°E 150.00; tangent curve right, radius 50.00, arc 78.54; N90°E 100.00; S0°E 200.00; S90°W 150.00.',
    });
    await clickButton(getDialog(page), 'Add 5 calls');
    await expect(await calculateResult(page)).toContainText(
      /29463\.5\d+ US ft².*0\.6764 acresMisclosure0\.000 US ftClosure: pass/,
    );
  });

  await test.step('fit it and store the corners', async () => {
    await selectOption(page, 'Monuments');
    await clickButton(page, 'From project');
    await clickButton(page, 'Select all');
    await clickButton(page, 'Use 2 points');
    await fillFields(page, { 'Monument 1 Corner': 1, 'Monument 2 Corner': 3 });
    await expect(await calculateResult(page)).toContainText('Fit to monuments: fail');
    await fillFields(page, { 'Monument 2 Corner': 4 });
    const result = await calculateResult(page);
    await expect(result).toContainText(/Fit to monuments: pass.*Factor applied0\.9997496/);
    await expect(
      result.getByRole('listitem', { name: /Record 250\.000 US ft, Measured 250\.040 US ft/ }),
    ).toBeAttached();
    await clickButton(page, 'Store 5 points');
    await clickButton(getDialog(page), 'Store');
    await expect(page.getByText('5 points stored')).toBeVisible();
  });

  await test.step('deliver the closure sheet', async () => {
    const text = await exportPdfText(page);
    expect(text).toMatch(/EPSG:6428.*29463\.5\d+ US ft².*0\.6764 acres.*0\.9997496/);
    expect(text).toMatch(/250\.000 250\.040 0\.040 N36°52'12"E N38°22'12"E/);
    expect(text).toContain('1694649.927 3143303.938');
    await leaveScreen(page);
  });

  await test.step('navigate to a missing corner', async () => {
    await selectTab(page, 'Points');
    await clickRow(page, 'C5');
    await clickButton(page, 'Stake out');
    await expect(getGuidance(page)).toContainText(/South199\.9\d+ US ftWest5\.24\d US ft/);
    await setPosition(page, buildFix(MISSING_CORNER));
    // The site is not calibrated, so the datum shift's accuracy exceeds the tolerance.
    await expect(page.getByText('Within GPS error', { exact: true })).toBeVisible();
    await leaveScreen(page);
    await leaveScreen(page);
  });

  await test.step('deliver PNEZD and DXF', async () => {
    await selectMenuItem(page, 'Project menu', 'Export');
    const rows = (await exportFormat(page, 'PNEZD')).text
      .trim()
      .split('\r\n')
      .map((line) => line.split(','));
    expect(rows.map(([name]) => name)).toEqual(['IP1', 'IP4', 'C1', 'C2', 'C3', 'C4', 'C5']);
    expect(rows.slice(2).map(([, n, e]) => [Number(n), Number(e)])).toEqual(EXPECTED_CORNERS);
    expect([Number(rows[0][3]), rows[0][4]]).toEqual([expect.closeTo(5249.27, 1), 'IPF']);

    const entities = parseDxfEntities((await exportFormat(page, 'DXF')).text);
    expect(entities.filter(({ type }) => type === 'POINT')).toHaveLength(7);
    // The polylines on the label layers are leaders.
    const polylines = entities.filter(
      (entity) => entity.type === 'LWPOLYLINE' && !/-(NAME|ELEV)$/.test(entity[8][0]),
    );
    expect(polylines).toMatchObject([{ 8: ['Deed check 1'], 70: ['129'] }]);
    const [{ 10: eastings, 20: northings, 42: bulges }] = polylines;
    expect(northings.map((n, index) => [Number(n), Number(eastings[index])])).toEqual(
      EXPECTED_CORNERS,
    );
    expect(bulges.map(Number).filter(Boolean)).toEqual([expect.closeTo(-Math.tan(Math.PI / 8), 5)]);
  });
});
