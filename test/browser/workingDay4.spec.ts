import {
  calculateResult,
  clickButton,
  clickRow,
  createProject,
  expectText,
  fillFields,
  getDialog,
  getResult,
  leaveScreen,
  openCalculator,
  selectMenuItem,
  selectOption,
  toggleSwitch,
} from '../support/browser/app';
import { confirmExport, exportFormat, exportPdfText } from '../support/browser/exportSteps';
import { expect, test } from '../support/browser/fixtures';
import { getReadout, moveToPosition, setPosition } from '../support/browser/location';
import { parseDxfEntities } from '../support/dxfEntities';
import { getSiteCoords } from '../support/site';

/** The height of the site datum above the ellipsoid: 22.42 m of EGM96 and a local 0.6 m. */
const DATUM_HEIGHT = 23.02;
/** Rings of a cone of radius 10 and height 6 at level 50. The app's pole height stays at 2 m. */
const RINGS = [
  { code: 'TOE', radius: 10, pointCount: 39, poleHeight: 2 },
  { code: 'SLOPE', radius: 5, pointCount: 20, poleHeight: 1.8 },
  { code: 'TOP', radius: 0, pointCount: 1, poleHeight: 2 },
];
/** From a brute-force Delaunay triangulation in NumPy. The true cone holds 628.3 m³. */
const EXPECTED_GRID_VOLUME = 623.576;
/** Divided by the square of the combined scale factor, 0.999926. */
const GROUND_VOLUME_PATTERN = /Volume above base ?623\.6[67]\d\sm³/;

/** Each face as three [northing, easting, elevation] vertices, read by the browser's XML parser. */
function parseLandXmlFaces(page, text) {
  return page.evaluate((xml) => {
    const surface = new DOMParser().parseFromString(xml, 'text/xml').querySelector('Surface');
    const readNumbers = (element) => element.textContent.split(' ').map(Number);
    return [...surface.querySelectorAll('F')].map((face) =>
      readNumbers(face).map((id) => readNumbers(surface.querySelector(`P[id="${id}"]`))),
    );
  }, text);
}

function computeVolumeAbove(faces, level) {
  return faces.reduce((volume, [a, b, c]) => {
    const area = Math.abs((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0])) / 2;
    return volume + area * ((a[2] + b[2] + c[2]) / 3 - level);
  }, 0);
}

test('working day 4: an RTK survey of a stockpile', async ({ page }) => {
  test.slow();

  await test.step('set the pole height, the accuracy limit and the kind of height', async () => {
    await setPosition(page, getSiteCoords(-20, 0, DATUM_HEIGHT + 49.5 + 2));
    await page.goto('/');
    await createProject(page, 'Quarry');
    await clickButton(page, 'Measure');
    await clickButton(page, 'Pole 0 m, GPS settings');
    await toggleSwitch(page, 'Quick capture');
    await clickButton(page, 'Height sent by the receiver');
    await page.getByRole('checkbox', { name: 'Ellipsoidal height' }).click();
    await fillFields(page, { 'Pole height': 2, 'Accuracy limit': 0.05 });
    await clickButton(page, 'Save');
    await expect(getReadout(page)).toContainText(/EGM9650\.(09|10)\d/);
  });

  await test.step('calibrate the height on a benchmark', async () => {
    await selectMenuItem(page, 'Capture menu', 'Site calibration');
    await clickButton(page, 'Add mark');
    await fillFields(page, { Name: 'BM1', Elevation: 49.5 });
    await clickButton(page, 'Measure here');
    await clickButton(page, 'Apply');
    await expectText(page, 'In use');
    await leaveScreen(page);
    await expect(getReadout(page)).toContainText('Site datum49.500 m');
  });

  await test.step('capture 60 coded points with one tap each', async () => {
    let pointNumber = 0;
    for (const { code, radius, pointCount, poleHeight } of RINGS) {
      await clickButton(page, 'Next name and code');
      await fillFields(page, { 'Code (optional)': code });
      await clickButton(page, 'Save');
      const altitude = DATUM_HEIGHT + 56 - 0.6 * radius + poleHeight;
      for (let index = 0; index < pointCount; index++) {
        const angle = (2 * Math.PI * index) / pointCount;
        await moveToPosition(
          page,
          getSiteCoords(radius * Math.cos(angle), radius * Math.sin(angle), altitude),
        );
        await clickButton(page, `Capture P${++pointNumber}`);
      }
      await expectText(page, `Captured P${pointNumber} · ${code}`);
    }
  });

  await test.step('refuse a fix outside the limit', async () => {
    await moveToPosition(page, { ...getSiteCoords(1, 1, 90), accuracy: 0.4 });
    await clickButton(page, 'Capture P61');
    await expectText(page, 'Fix refused: accuracy is ±0.40 m and the limit is ±0.050 m');
  });

  await test.step('correct the pole height of 20 points', async () => {
    await selectMenuItem(page, 'Capture menu', 'Correct pole height');
    await fillFields(page, { 'Search points': 'SLOPE' });
    await expect(getDialog(page)).not.toContainText('TOE');
    await clickButton(page, 'Select all');
    await clickButton(page, 'Use 20 points');
    await fillFields(page, { 'Pole height': 1.8 });
    await expectText(page, 'The calibration on BM1 used the same setting');
    await selectOption(page, 'It was right');
    await clickButton(page, 'Correct 20 points');
    await expectText(page, 'Corrected 20 points');
    await leaveScreen(page);
  });

  await test.step('build the surface and measure its volume', async () => {
    await openCalculator(page, 'Surface');
    await fillFields(page, { Title: 'Gravel' });
    await clickButton(page, 'Choose Ground points');
    await clickButton(page, 'Select all');
    await clickButton(page, 'Use 60 points');
    await expect(await calculateResult(page)).toContainText('Highest level56.000 m');
    await expect(getResult(page).getByRole('img', { name: /^Contours/ })).toContainText('52.500');
    await selectMenuItem(page, 'Next step', 'Surface volume');
    await expect(page.getByRole('heading', { name: 'Surface volume' })).toBeVisible();
    await expect(await calculateResult(page)).toContainText(GROUND_VOLUME_PATTERN);
  });

  await test.step('deliver a PDF, a DXF and a LandXML surface', async () => {
    expect(await exportPdfText(page)).toMatch(GROUND_VOLUME_PATTERN);
    await leaveScreen(page);
    await selectMenuItem(page, 'Project menu', 'Export');

    await clickRow(page, 'DXF');
    await toggleSwitch(page, 'Surface triangles');
    const entities = parseDxfEntities((await confirmExport(page, 'DXF')).text);
    const listEntities = (type) => entities.filter((entity) => entity.type === type);
    expect(listEntities('POINT').map((point) => [point[1000][1], Number(point[30])])).toEqual(
      RINGS.flatMap(({ code, radius, pointCount }) =>
        Array(pointCount).fill([`code=${code}`, expect.closeTo(56 - 0.6 * radius, 2)]),
      ),
    );
    expect(entities.map((entity) => entity[8][0])).toContain('Gravel-CONTOUR-MAJOR');
    const dxfFaces = listEntities('3DFACE').map((face) =>
      [0, 1, 2].map((index) => [10, 20, 30].map((code) => Number(face[code + index]))),
    );
    const landXmlFaces = await parseLandXmlFaces(page, (await exportFormat(page, 'LandXML')).text);
    for (const faces of [dxfFaces, landXmlFaces]) {
      expect(faces).toHaveLength(79);
      expect(computeVolumeAbove(faces, 50)).toBeCloseTo(EXPECTED_GRID_VOLUME, 0);
    }
    expect(landXmlFaces.flat()).toContainEqual(
      [6_251_000, 334_400, 56].map((value) => expect.closeTo(value, 2)),
    );
  });

  await test.step('see the contours and the depths on the map', async () => {
    await leaveScreen(page);
    await page.getByRole('tab', { name: 'Map' }).click();
    await expectText(page, 'Cut up to 6.000 m');
    await expect(page.getByTestId('map-drawing').getByText('51.500 m')).toBeVisible();
  });
});
