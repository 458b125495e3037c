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
  openCalculator,
  selectMenuItem,
  selectOption,
  selectTab,
  toggleSwitch,
} from '../support/browser/app';
import { expect, test } from '../support/browser/fixtures';
import { setPosition } from '../support/browser/location';
import { openProject } from '../support/browser/restoreProjects';
import {
  buildObservation,
  NAIROBI,
  NAIROBI_WGS84_UTM,
  RECTANGLE_CORNERS,
  UTM_37S,
} from '../support/geodesy';
import { buildPoint, buildProject } from '../support/records';

const expectPartialText = (page, text) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function openNewProject(page, coords) {
  await setPosition(page, coords);
  await page.goto('/');
  await createProject(page, 'Plot 5');
  await selectMenuItem(page, 'Project menu', 'Coordinate system');
}

async function pickSystem(page, query, name) {
  await clickButton(page, 'Change system');
  await fillFields(page, { 'Name, EPSG code or country': query });
  await clickRow(getDialog(page), name);
}

test('a system in feet offers its unit, and an unknown shift asks for a calibration', async ({
  page,
}) => {
  await openNewProject(page, { latitude: 39.7392, longitude: -104.9903, accuracy: 3 });
  await clickButton(page, 'Change system');
  await expect(getDialog(page).getByRole('button', { name: 'EPSG:' }).first()).toContainText(
    /Colorado.*Covers this area/,
  );
  await expectAccessible(page);
  await fillFields(page, { 'Name, EPSG code or country': '6428' });
  await clickRow(getDialog(page), 'NAD83(2011) / Colorado Central (ftUS)');
  await expect(page.getByRole('switch', { name: 'Work in US survey feet' })).toBeChecked();
  await clickButton(page, 'Apply');
  await clickRow(page, 'Convert coordinates');
  await fillFields(page, { Latitude: '39 44 21.12 N', Longitude: '104.9903 W' });
  // From cs2cs and `proj -V`.
  await expect(getResult(page)).toContainText('E3143339.807 US ftN1694535.460 US ft');
  await expect(getResult(page)).toContainText(/Convergence0°19.17.Grid scale factor0\.99999788/);

  await page.goBack();
  await clickButton(page, 'Change system');
  await selectTab(page, 'Paste');
  await fillFields(page, { 'PROJ string or WKT': '+proj=utm +zone=13 +ellps=GRS8O +units=us-ft' });
  await clickButton(page, 'Read definition');
  await expectPartialText(page, 'The ellipsoid is missing or not known');
  await fillFields(page, { 'PROJ string or WKT': '+proj=utm +zone=13 +ellps=GRS80 +units=us-ft' });
  await clickButton(page, 'Read definition');
  await clickButton(page, 'Use this definition');
  await expectPartialText(page, 'GPS needs a calibration');
  await clickRow(page, 'Datum shift');
  await toggleSwitch(page, 'Receiver is on this datum');
  await expect(page.getByText('GPS needs a calibration')).toBeHidden();
});

test('changing the system shows its effect, converts on request and can be undone', async ({
  page,
}) => {
  const project = buildProject({ id: 'site', georeference: { system: UTM_37S, site: NAIROBI } });
  const points = [
    buildPoint('site', 'P1', {
      ...NAIROBI_WGS84_UTM,
      source: 'gnss',
      observation: buildObservation(NAIROBI),
    }),
    buildPoint('site', 'CP1', { e: 257700, n: 9857100 }),
  ];
  async function expectPoints(...patterns) {
    await clickRow(page, 'Convert coordinates');
    await clickButton(page, 'Choose a point');
    for (const pattern of patterns) await expect(getDialog(page)).toContainText(pattern);
    await clickButton(page, 'Close');
    await page.goBack();
  }
  await openProject(page, '/coordinate-system', { project, points });

  await clickRow(page, 'UTM zone');
  await fillFields(page, { Zone: '36' });
  await clickButton(page, 'Use this zone');
  await page.getByRole('checkbox', { name: 'Convert' }).click();
  await clickButton(page, 'Apply');
  await expectPartialText(page, 'EPSG:32736');
  await clickButton(page, 'Undo');
  await expectPartialText(page, 'EPSG:32737');
  await expectPoints(/P1E.257634\.502/, /CP1E.257700\.000/);

  await pickSystem(page, 'kenya', 'Arc 1960 / UTM zone 37S');
  await expect(getDialog(page)).toContainText('E, N change by up to314.605 m');
  await expect(
    page.getByRole('button', { name: 'Apply. Choose Keep or Convert first' }),
  ).toBeVisible();
  await page.getByRole('checkbox', { name: 'Convert' }).click();
  await expectAccessible(page);
  await clickButton(page, 'Apply');
  await expectPoints(/P1E.257537\.458/, /CP1E.257602\.956/);

  await clickRow(page, 'Convert coordinates');
  await selectOption(page, 'UTM');
  await fillFields(page, { E: '257700', N: '9857100' });
  await expect(getResult(page)).toContainText('E257602.956 m');
  await clickButton(page, 'Store as point');
  await clickButton(page, 'Save');
  await expectPartialText(page, 'P2 stored');
});

test('a local grid is calibrated on captured and live marks, which survive a reload', async ({
  page,
}) => {
  const [first, second, third] = RECTANGLE_CORNERS;
  const project = buildProject({ id: 'site', georeference: { system: { kind: 'local' } } });
  const points = [
    ...[first, second].map((corner, index) => {
      const observation = buildObservation(corner, { rawHeight: 1000 });
      return buildPoint('site', `G${index + 1}`, { e: null, n: null, source: 'gnss', observation });
    }),
    buildPoint('site', 'CP1', { e: 1000, n: 5000, z: 100 }),
  ];
  async function saveCapturedMark(pointName) {
    await clickButton(page, 'Use a captured point');
    await clickRow(page, pointName);
    await clickButton(page, 'Save mark');
    await clickButton(page, 'Add mark');
  }
  await setPosition(page, { latitude: third.latitude, longitude: third.longitude, accuracy: 0.01 });
  await openProject(page, '/calibration', { project, points });

  await clickButton(page, 'Add mark');
  await clickButton(page, 'Choose a point');
  await clickRow(page, 'CP1');
  await saveCapturedMark('G1');
  // The site grid is turned by 90°: true east is its south. The third mark is 0.3 m wrong.
  await fillFields(page, { Name: 'CP2', E: '1000', N: '4700' });
  await saveCapturedMark('G2');
  await fillFields(page, { Name: 'CP3', E: '1400.3', N: '4700' });
  await clickButton(page, 'Measure here');
  await expectPartialText(page, 'The marks disagree');
  await expectAccessible(page);

  await page.goto('/project/site/coordinate-system');
  await expectPartialText(page, 'Changes not applied');
  await clickRow(page, 'Site calibration');
  await toggleSwitch(page, 'CP3: Use for position');
  await expect(page.getByRole('group', { name: 'CP3' })).toContainText(/ΔE.-0\.300 m/);
  await expectPartialText(page, /90°00.00/);
  await clickButton(page, 'Back');
  await clickButton(getDialog(page), 'Cancel');
  await clickButton(page, 'Apply');
  await expect(getDialog(page)).toContainText('Now get E and N2 points');
  await clickButton(getDialog(page), 'Apply');
  await expectPartialText(page, 'In use');
  await leaveScreen(page);
  await expectPartialText(page, 'Position and height are calibrated');
});

test('a typed start warns of a sea-level factor, and storing it can be undone', async ({
  page,
}) => {
  await openNewProject(page, {});
  await pickSystem(page, '6428', 'NAD83(2011) / Colorado Central (ftUS)');
  await clickButton(page, 'Apply');
  await leaveScreen(page);
  await openCalculator(page, 'Traverse');
  await toggleSwitch(page, 'Closed on start');
  await fillFields(page, {
    'Start E': 3143300,
    'Start N': 1694500,
    'Leg 1 Bearing': 90,
    'Leg 1 Distance': 100,
  });
  await expectPartialText(page, 'This factor is for sea level');
  await calculateResult(page);
  await clickButton(page, 'Store 2 points');
  await clickButton(getDialog(page), 'Store');
  await expect(page.getByRole('button', { name: 'Store 1 point' })).toBeVisible();
  await clickButton(page, 'Undo');
  await expect(page.getByRole('button', { name: 'Store 2 points' })).toBeVisible();
});
