import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DEFAULT_CAPTURE_SETTINGS } from '@/model/captureSettings';
import { Button } from '@/ui/Button';

import { createLocationServices } from '../fakes/location';
import { buildBackupFile, parseBackupFile } from '../support/backupFile';
import { parseCsvRecords } from '../support/csvRecords';
import { layOutMap, listMapTexts } from '../support/mapSteps';
import { buildProject } from '../support/records';
import {
  advanceTime,
  expectText,
  expectValues,
  fillFields,
  pressButton,
  pressText,
  renderProject,
  takeSharedFile,
} from '../support/screenSteps';
import { buildSite, getSiteCoords } from '../support/site';

jest.mock('@/ui/Button', () => {
  const module = jest.requireActual('@/ui/Button');
  return { ...module, Button: jest.fn(module.Button) };
});

async function renderWithLocation(path, contents, locationOptions, overrides) {
  const app = await renderProject(path, contents, {
    ...createLocationServices(locationOptions),
    ...overrides,
  });
  const { locationControl } = app.services;
  return {
    ...app.services,
    store: app.store,
    emitFix: (coords) => act(async () => locationControl.emitFix(coords)),
    listPoints: async () => (await app.store.getPoints('site')).all,
  };
}

function renderCapture(locationOptions = {}, capture = {}, overrides = {}) {
  const project = buildProject({
    id: 'site',
    capture: { ...DEFAULT_CAPTURE_SETTINGS, ...capture },
  });
  return renderWithLocation('/capture', { project }, locationOptions, overrides);
}

function renderStakeout(site, query, coords) {
  return renderWithLocation(`/stakeout?${query}`, site, { coords, mocked: null });
}

async function capturePoint(expectedMessage, texts = {}) {
  await pressButton('Capture');
  await fillFields(texts);
  await pressButton('Save');
  await expectText(expectedMessage);
  await waitFor(() => expect(screen.queryByText('Name this point')).not.toBeOnTheScreen());
}

test('acceptance check 8: GPS denied', async () => {
  const { locationControl } = await renderCapture({ access: 'denied' });
  await expectText('Location permission denied');
  await pressButton('Open Settings');
  await act(async () => locationControl.setAccess('servicesOff'));
  await expectText('Location is switched off');
  await pressButton('Open Settings');
  await act(async () => locationControl.setAccess('noPlayServices'));
  await expectText('Google Play services is missing');
  await act(async () => locationControl.setAccess('approximate'));
  await expectText('Approximate location only');
  expect(locationControl.openedSettingsPages).toEqual(['app', 'device']);
});

test('acceptance check 9: GPS capture', async () => {
  const { listPoints, store } = await renderCapture();
  await expectValues('readout', { E: '334368.634 m', N: '6250948.345 m', Elevation: 'EGM96' });
  await expectText('UTM zone 56S');
  await capturePoint('Captured P1');
  await layOutMap();
  expect(listMapTexts()).toContain('P1');
  // The geoid is 22.42 m above the ellipsoid at Sydney.
  expect(await listPoints()).toMatchObject([
    {
      name: 'P1',
      e: expect.closeTo(334368.634, 3),
      n: expect.closeTo(6250948.345, 3),
      z: expect.closeTo(57.58, 1),
    },
  ]);
  expect((await store.getProject('site')).georeference.system.zone).toEqual({
    number: 56,
    hemisphere: 'S',
  });
});

test('acceptance check 10: points export', async () => {
  const { emitFix, fileSharer } = await renderCapture({ heightReference: 'seaLevel' });
  await capturePoint('Captured P1');
  await emitFix({ latitude: -33.8689, longitude: 151.2095, altitude: null });
  await capturePoint('Captured P2 · 5/8" IR', { 'Code (optional)': '5/8" IR' });
  await pressButton('Export CSV');
  const { name, content } = await takeSharedFile({ fileSharer });
  const records = parseCsvRecords(content);
  const timestamp = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);
  expect(name).toMatch(/^Road-A_points_\d{8}-\d{4}\.csv$/);
  expect(Object.keys(records[0]).join()).toBe(
    'name,code,easting,northing,elevation,latitude,longitude,zone,timestamp',
  );
  expect(records.map(Object.values)).toEqual([
    [
      ...'P1,,334368.6336,6250948.3454,80.0000,-33.8688000000,151.2093000000,56S'.split(','),
      timestamp,
    ],
    [
      ...'P2,5/8" IR,334387.3282,6250937.5781,,-33.8689000000,151.2095000000,56S'.split(','),
      timestamp,
    ],
  ]);
});

test('waits for GPS, warns of poor accuracy and refuses an old fix', async () => {
  const { emitFix } = await renderCapture({ coords: null, maxFixAgeMs: 5000 });
  await expectText('Finding position');
  await advanceTime(30_000);
  await expectText('Waiting for GPS');
  await emitFix({ accuracy: null });
  await expectText('Accuracy unknown');
  await emitFix({ accuracy: 35 });
  await expectText('Poor accuracy ±35.0 m');
  expect(screen.getByLabelText('Capture')).toBeOnTheScreen();
  await advanceTime(6000);
  expect(screen.getByText('Age 6 s')).toBeOnTheScreen();
  await pressButton('Capture. There is no current GPS position');
  expect(screen.queryByText('Name this point')).not.toBeOnTheScreen();
});

test('keeps the position of the tap, offers a suffix, renames and undoes a delete', async () => {
  const { emitFix, listPoints } = await renderCapture();
  await capturePoint('Captured P1');
  await pressButton('Capture');
  await emitFix({ latitude: -33.87 });
  await fillFields({ 'Point name': ' p1 ' });
  await pressButton('Save');
  const suffixButton = await screen.findByLabelText('Use p1_2');
  fireEvent.press(suffixButton);
  fireEvent.press(suffixButton);
  await pressButton('Points list, 2');
  await pressButton('Rename P1');
  await fillFields({ 'Point name': 'BM' });
  await pressButton('Save');
  await pressButton('Delete BM');
  await expectText('BM deleted');
  await pressButton('Undo');
  await screen.findByLabelText('Delete BM');
  const rows = (await listPoints()).map(({ name, observation }) => [name, observation.latitude]);
  expect(rows.sort()).toEqual([
    ['BM', -33.8688],
    ['p1_2', -33.8688],
  ]);
});

test('holds the first zone, stores nulls outside UTM and offers a new project far away', async () => {
  const { emitFix, listPoints } = await renderCapture({
    coords: { latitude: -0.3, longitude: 35.9995 },
  });
  await capturePoint('Captured P1');
  await emitFix({ longitude: 36.0005 });
  await expectValues('readout', { E: '834029.715' });
  await emitFix({ latitude: 85 });
  await expectText('Outside UTM range');
  await capturePoint('Captured P2');
  expect((await listPoints())[1]).toMatchObject({ e: null, n: null });
  await emitFix({ latitude: -0.3, longitude: 39.1 });
  await pressButton('New project');
  await fillFields({ 'Project name': 'Garissa' });
  await pressButton('Create');
  await expectText('UTM zone 37S');
});

test("asks once for a receiver's kind of height, and corrects the pole height afterwards", async () => {
  const { listPoints } = await renderCapture({ mocked: true }, { poleHeight: 2 });
  await pressButton('Capture');
  await pressText('Height above sea level');
  await pressButton('Save');
  await expectText('Captured P1');
  await capturePoint('Captured P2');
  await pressButton('Capture menu');
  await pressText('Correct pole height');
  fireEvent.press(await screen.findByRole('checkbox', { name: /^P2/ }));
  await pressButton('Use 1 point');
  await fillFields({ 'Pole height': '180' });
  await pressButton('Correct 1 point');
  await expectText('Too high for a pole. Check the unit.');
  await fillFields({ 'Pole height': '1.8' });
  await pressButton('Correct 1 point');
  await expectText('Corrected 1 point');
  expect((await listPoints()).map((point) => point.z)).toEqual([78, 78.2]);
});

test('quick capture ignores a double tap, keeps rapid shots and survives a failed write', async () => {
  const { locationControl, emitFix, listPoints, haptics, database } = await renderCapture(
    {},
    { isQuickCapture: true },
  );
  const button = await screen.findByLabelText('Capture P1');
  await act(async () => fireEvent.press(button));
  await act(async () => fireEvent.press(button));
  await act(async () => {
    locationControl.emitFix({ latitude: -33.8689 });
    fireEvent.press(button);
  });
  await expectText('Captured P2');
  await emitFix({ latitude: -33.869 });
  database.isFull = true;
  await pressButton('Capture P3');
  await expectText(/storage is full/);
  database.isFull = false;
  await pressButton('Save');
  await expectText('Captured P3');
  expect((await listPoints()).map((point) => point.observation.latitude)).toEqual([
    -33.8688, -33.8689, -33.869,
  ]);
  expect(haptics.playedKinds).toEqual(['success', 'success', 'error', 'success']);
});

test('a fix renders no control, and leaving stops the watch', async () => {
  const { emitFix, locationControl } = await renderCapture();
  await expectValues('readout', { E: '334368.634' });
  await advanceTime(2000);
  expect(Button).toHaveBeenCalled();
  jest.clearAllMocks();
  await emitFix({ latitude: -33.868801 });
  await expectText('Lat -33.86880100°');
  expect(Button).not.toHaveBeenCalled();
  expect([locationControl.getWatchCount(), locationControl.isScreenAwake()]).toEqual([1, true]);
  await act(async () => router.push('/project/site/settings'));
  expect([locationControl.getWatchCount(), locationControl.isScreenAwake()]).toEqual([0, false]);
});

test('stakeout follows the compass, vibrates once on arrival and backs up its peg', async () => {
  const site = buildSite();
  const app = await renderStakeout(
    site,
    `pointId=${site.points[0].id}`,
    getSiteCoords(-3, -4, 52.4),
  );
  await expectValues('guidance', {
    Distance: '5.000',
    North: '4.000',
    East: '3.000',
    Cut: '0.400',
  });
  // GeoConvert gives a convergence of 0.998° here, so this true heading is grid east.
  await act(async () => app.locationControl.emitHeading(90.998));
  await expectValues('guidance', { Forward: '3.000', Left: '4.000' });
  await expectText('Compass');
  for (const east of [0.04, 0.06, 0.03]) await app.emitFix(getSiteCoords(east, 0));
  await expectText('Within tolerance');
  expect(app.haptics.playedKinds).toEqual(['success']);
  await pressButton('Store as staked');
  await pressButton('Store and next');
  await expectText('Stake out A2');
  const backup = parseBackupFile(
    buildBackupFile([await app.store.getProjectContents('site')]).content,
  );
  const [{ points, records }] = backup.projects;
  expect(points.at(-1).name).toBe('A1-STK');
  expect(records.stakedPegs).toMatchObject([
    { pointId: points.at(-1).id, design: { pointId: points[0].id } },
  ]);
});

test('stakeout withholds cut and fill against typed levels until heights are on the datum', async () => {
  const site = buildSite({ receiverHeightReference: null });
  const [start, end] = site.points;
  await renderStakeout(site, `fromPointId=${start.id}&toPointId=${end.id}`, getSiteCoords(10, 2));
  await expectText(/Cut or fill needs a height datum or a benchmark/);
  await expectValues('guidance', {
    'Cut or fill': '–',
    Chainage: '10.001',
    'Offset left': '2.000',
  });
  await pressButton(/GPS settings/);
  await pressText('Height sent by the receiver');
  await pressText('Height on the project datum');
  await pressButton('Save');
  await expectValues('guidance', { Fill: '0.500' });
  await pressButton(/change chainage and offset/);
  await pressText('Grid');
  await pressButton('Apply');
  await expectValues('guidance', { Chainage: '10.000' });
});

test('stakeout of linework: an arc, a vertex and an index that does not exist', async () => {
  const site = buildSite();
  const query = `datasetId=${site.datasets[2].id}&lineIndex=0&segmentIndex=1`;
  await renderStakeout(site, query, getSiteCoords(50 - 48 * Math.cos(Math.PI / 6), 24));
  await expectValues('guidance', { Chainage: '26.18', 'Offset right': '2.000' });
  await act(async () => router.setParams({ segmentIndex: undefined, vertexIndex: '1' }));
  await expectValues('guidance', { South: '24.000' });
  await pressButton('Next vertex');
  await expectValues('guidance', { North: '26.000' });
  await act(async () => router.setParams({ vertexIndex: '7' }));
  await expectText('That target is no longer in the project.');
  await pressText('kerbs.dxf');
  await pressText('Kerb');
  await expectValues('guidance', { Chainage: '36.18' });
});

test('an uncalibrated local grid shows the marker and the captured points, without coordinates', async () => {
  const project = buildProject({ id: 'site', georeference: { system: { kind: 'local' } } });
  await renderWithLocation('/capture', { project }, { coords: getSiteCoords(0, 0), mocked: null });
  await capturePoint(/Captured P1/);
  await layOutMap();
  await screen.findByTestId('map-position', { includeHiddenElements: true });
  await waitFor(() => expect(listMapTexts()).toEqual(['P1']));
});

test('the next measurement clears a refusal', async () => {
  const { emitFix } = await renderCapture({}, { accuracyLimit: 10 });
  await screen.findByLabelText('Capture');
  await emitFix({ accuracy: 15 });
  await pressButton('Capture');
  await expectText(/^Fix refused/);
  await emitFix({ accuracy: 2 });
  await pressButton('Capture');
  await expectText('Name this point');
  expect(screen.queryByText(/^Fix refused/)).not.toBeOnTheScreen();
});

test("a line's chainage and offset are restored from its address, and for no other line", async () => {
  const site = buildSite();
  const [start, end] = site.points;
  await renderStakeout(site, `fromPointId=${start.id}&toPointId=${end.id}`, getSiteCoords(10, 2));
  await pressButton(/change chainage and offset/);
  await fillFields({ Chainage: '20', Offset: '3' });
  await pressButton('Apply');
  const expectedLabel = (await screen.findByLabelText(/^Ch .*20.*3/)).props.accessibilityLabel;
  const query = new URLSearchParams(screen.getSearchParams());
  query.delete('projectId');
  screen.unmount();
  await renderStakeout(site, query, getSiteCoords(10, 2));
  await screen.findByLabelText(expectedLabel);
  await act(async () => router.setParams({ fromPointId: end.id, toPointId: start.id }));
  await screen.findByLabelText('Any chainage, change chainage and offset');
});
