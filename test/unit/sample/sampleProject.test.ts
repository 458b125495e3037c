import { checkJob } from '@/application/jobCheck/checkJob';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { buildSampleProject } from '@/features/sample/buildSampleProject';

import { createLocationServices } from '../../../dev/location';
import { createScriptedTrack } from '../../../dev/location/scriptedTrack';
import { ProjectDriver } from '../../support/projectDriver';
import { RECORD_TIME } from '../../support/records';

let sample;
let driver;

beforeAll(async () => {
  sample = await buildSampleProject(RECORD_TIME);
  driver = await ProjectDriver.restore(sample);
});

function listErrors(calculations) {
  return calculations.flatMap(({ title, result: { report } }) =>
    [
      ...report.checks.filter(({ isPassed }) => !isPassed),
      ...report.warnings,
      ...report.suggestions,
    ].map((fault) => ({ title, fault })),
  );
}

const findPoint = (points, name) => points.find((point) => point.name === name);

test('the field book reduces to the positions that its readings were made from', () => {
  expect(sample.records.acceptedNetworks).toHaveLength(1);
  for (const [name, e, n] of [
    ['S2', 334_397.412, 6_251_001.823],
    ['110', 334_412.04, 6_251_084.63],
    ['201', 334_372.27, 6_250_926.13],
  ]) {
    const point = findPoint(sample.points, name);
    expect(Math.hypot(point.e - e, point.n - n)).toBeLessThan(0.006);
  }
});

test('Check job lists only what is left to do', async () => {
  const { openFindings } = await checkJob(driver.store, driver.projectId);
  expect(openFindings.map(({ kind }) => kind)).toEqual([
    'unstakedPegs',
    'unstakedPegs',
    'noBackup',
  ]);
});

test('has no failed check, warning or suggestion', () => {
  expect(listErrors(sample.calculations)).toEqual([]);
});

test('has nothing stale', async () => {
  expect(await driver.listStaleNames()).toEqual([]);
});

test('a shift of CP1 moves the stations and the fence by the same amount', async () => {
  const { points } = sample;
  const { changes, blocked } = await driver.editPoint('CP1', {
    e: findPoint(points, 'CP1').e + 0.01,
  });
  expect(blocked).toEqual([]);
  expect(listErrors(changes.calculations.put)).toEqual([]);
  for (const name of ['T3', 'S1', 'S2', '201']) {
    expect(findPoint(changes.points.put, name).e - findPoint(points, name).e).toBeCloseTo(0.01, 5);
  }
});

test('the scripted track starts on the ground beside the stockpile', async () => {
  const grid = await loadProjectGrid(sample.project.georeference);
  const onSample = jest.fn();
  createLocationServices(
    createScriptedTrack({ latitude: -33.8688, longitude: 151.2093 }),
  ).locationSource.watchPosition({ onAccessChange() {}, onSample })();
  const { coords } = onSample.mock.calls[0][0];
  const start = grid.reduceObservation({
    ...coords,
    rawHeight: coords.altitude,
    heightReference: 'ellipsoid',
    poleHeight: sample.project.capture.poleHeight,
  });
  const isBesideStart = ({ code, e, n, z }) =>
    code === 'TOE' && Math.hypot(e - start.e, n - start.n) < 10 && Math.abs(z - start.z) < 0.5;
  expect(sample.points.some(isBesideStart)).toBe(true);
});
