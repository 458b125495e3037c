import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { listProjectGeometry } from '@/application/geometry/listProjectGeometry';
import { planPickLinks } from '@/application/geometry/planPickLinks';
import { planPickStorage } from '@/application/geometry/planPickStorage';
import { planSideDataset } from '@/application/geometry/sideDatasets';
import { completeJob } from '@/core/job';
import { findPicks } from '@/features/map/scene/findPicks';
import { collectContents } from '@/formats/export/collectContents';
import { createQueryMatcher } from '@/model/pointQuery';
import { METRIC_UNITS } from '@/quantities/units';
import { RecordReader } from '@/storage/records/recordReader';

import { parseBackupFile } from '../../support/backupFile';
import { buildShotSite } from '../../support/correctionSites';
import { pickPosition } from '../../support/mapCommands';
import { ProjectDriver } from '../../support/projectDriver';

const EVERYWHERE = { minE: -1e7, minN: -1e7, maxE: 1e7, maxN: 1e7 };

async function readFigures({ store, projectId }) {
  const { figures, readFigure } = await listProjectGeometry(store, projectId);
  return Promise.all(figures.map(readFigure));
}

async function listExportedNames(driver) {
  const points = await driver.store.getPoints(driver.projectId);
  const figures = (await readFigures(driver)).filter(({ isStale }) => !isStale);
  const selection = { points: points.all, projectPoints: points, figures, outputSource: null };
  const contents = completeJob(
    collectContents({ ...selection, reports: new Map(), units: METRIC_UNITS }),
  );
  return [...contents.points, ...contents.figures.flatMap(({ stations }) => stations)].map(
    ({ name }) => name,
  );
}

function addInverse(driver, e) {
  const [from, to] = [0, 10].map((n) => ({ e: String(e), n: String(n) }));
  return driver.addCalculation('inverse', { from, to });
}

/** It uses every calculator of its version, on linked points. */
async function openVersion1Sample() {
  const bytes = new Uint8Array(
    gunzipSync(readFileSync('test/fixtures/upgrade/version-1.jsonl.gz')),
  );
  const driver = await ProjectDriver.restore(parseBackupFile(bytes).projects[0]);
  await driver.restartApp();
  return driver;
}

test('every linked station is where its point or output is, and is exported once', async () => {
  const driver = await openVersion1Sample();
  const { store, projectId } = driver;
  const calculations = [];
  for (const { id } of await store.listCalculations(projectId)) {
    await driver.recalculate(id);
    calculations.push(await store.getCalculation(id));
  }
  const points = (await store.getPoints(projectId)).all;
  const stations = calculations.flatMap(({ result: { geometry, report } }) =>
    geometry.stations.flatMap((station) => {
      const { pointId, outputKey } = station;
      const source = pointId
        ? points.find(({ id }) => id === pointId)
        : report.points.find(({ key }) => key === outputKey);
      return (pointId ?? outputKey) ? { station, source } : [];
    }),
  );
  expect(stations.length).toBeGreaterThan(80);
  for (const { station, source } of stations)
    expect(Math.hypot(station.e - source.e, station.n - source.n)).toBeLessThan(1e-6);

  const names = await listExportedNames(driver);
  for (const { name } of points) expect(names.filter((other) => other === name)).toEqual([name]);
  expect(names.filter((name) => /^CH[46]0\b(?!-)/.test(name))).toEqual(['CH40', 'CH60']);
});

test('version 1 results open with the geometry that computing them again gives', async () => {
  const driver = await openVersion1Sample();
  const formatVertex = ({ e, n, bulge = 0 }) =>
    [e, n, bulge].map((value) => value.toFixed(4)).join();
  const formatLines = (lines = []) =>
    lines
      .map(({ kind, vertices, isClosed }) => `${kind} ${isClosed} ${vertices.map(formatVertex)}`)
      .sort();
  const summarizeGeometry = async ({ id, name }) => {
    const { lines, stations, relief } = await driver.store.getGeometry(id);
    return {
      name,
      lines: formatLines(lines),
      stations: stations
        .map((station) => `${formatVertex(station)} ${station.pointId} ${station.outputKey}`)
        .sort(),
      relief: [relief?.edges, relief?.breaklines, relief?.contours].map(formatLines),
      levels: relief?.contours.map(({ level }) => level),
      depthBands: relief?.depthBands,
    };
  };
  const figures = (await readFigures(driver)).filter(({ calculationType }) => calculationType);
  expect(figures.length).toBeGreaterThan(18);
  const migratedGeometries = await Promise.all(figures.map(summarizeGeometry));
  for (const [index, figure] of figures.entries()) {
    await driver.recalculate(figure.id);
    expect(migratedGeometries[index]).toEqual(await summarizeGeometry(figure));
  }
});

test('a renamed point renames its stations, and a deleted one is neither drawn nor exported', async () => {
  const { driver, radiationId } = await buildShotSite();
  await driver.editPoint('S1', { name: 'Gate' });
  await driver.deletePoint('S2');
  const listStationNames = async () =>
    [
      ...new Set(
        (await readFigures(driver)).flatMap(({ geometry }) =>
          geometry.stations.map(({ name }) => name),
        ),
      ),
    ].sort();
  expect(await listStationNames()).toEqual(['CP1', 'Gate', 'S3']);
  expect(await listExportedNames(driver)).toEqual(['CP1', 'Gate', 'S3']);
  expect((await driver.store.getGeometry(radiationId)).lines[0].vertices[0]).toEqual({
    e: 1000,
    n: 1000,
    z: 50,
  });

  for (const name of ['Gate', 'S3']) await driver.deletePoint(name);
  expect(await listExportedNames(driver)).toEqual(['CP1']);
  await driver.restoreRecords('S2');
  expect(await listStationNames()).toEqual(['CP1', 'S2']);
});

test('a view decodes only the geometry in it, and no draft or report', async () => {
  const driver = await ProjectDriver.create();
  for (const e of [0, 500, 1000]) await addInverse(driver, e);
  await driver.restartApp();
  const decodeRow = jest.spyOn(RecordReader.prototype, 'decodeRow');
  const geometry = await listProjectGeometry(driver.store, driver.projectId);
  const { parts } = await geometry.readView({ minE: 400, minN: 0, maxE: 600, maxN: 10 }, 1e4);
  const tables = decodeRow.mock.calls.map(([table]) => table);
  decodeRow.mockRestore();
  expect(parts.map(({ figure }) => figure.bounds.minE)).toEqual([500]);
  expect(tables.filter((table) => /geometries|drafts|results/.test(table))).toEqual(['geometries']);
});

test('only the latest working figures are shown, unless the user shows others', async () => {
  const { driver, areaId, radiationId } = await buildShotSite();
  const inverseIds = [];
  for (const e of [1, 2, 3]) {
    jest.spyOn(Date, 'now').mockReturnValue(2e12 + e);
    inverseIds.push(await addInverse(driver, e));
  }
  jest.restoreAllMocks();
  const listShownIds = async () => {
    const { parts } = await (
      await listProjectGeometry(driver.store, driver.projectId)
    ).readView(EVERYWHERE, 1e4);
    return parts.map(({ figure }) => figure.id).sort();
  };
  expect(await listShownIds()).toEqual([areaId, ...inverseIds].sort());
  await driver.store.updateView(driver.projectId, () => ({
    layerOverrides: [{ figureId: radiationId, name: '', isVisible: true }],
  }));
  expect(await listShownIds()).toContain(radiationId);
});

test('a station that is stored from the map follows its calculation, and the others stay', async () => {
  const driver = await ProjectDriver.create();
  await driver.addPoint('CP1', 0, 0);
  const legs = ['90', '0'].map((bearing) => ({ bearing, distance: '100' }));
  await driver.addCalculation('traverse', {
    start: await driver.linkPoint('CP1'),
    legs,
    closeOnStart: false,
  });
  const { parts } = await (
    await listProjectGeometry(driver.store, driver.projectId)
  ).readView(EVERYWHERE, 1e4);
  const [pick] = findPicks([], parts, { position: { e: 99, n: 1 }, scale: 4, disabledSnaps: [] });
  await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, 'id', pick));
  expect(await listExportedNames(driver)).toEqual(['CP1', 'T1', 'T2']);
  await driver.editPoint('CP1', { e: 2 });
  expect((await driver.listPositions()).T1).toEqual([102, 0, null]);
  await driver.deletePoint('T1');
  expect(await listExportedNames(driver)).toEqual(['CP1', 'T2']);
  const [{ id }] = await driver.store.listDeletions(driver.projectId);
  await driver.writeChanges({ deletions: { removeIds: [id] } });
  expect(await listExportedNames(driver)).toEqual(['CP1', 'T2']);
});

describe('map picks for a calculation', () => {
  async function linkPositions(driver, calculationId, positions) {
    const picks = await Promise.all(positions.map(([e, n]) => pickPosition(driver, e, n)));
    const plan = await planPickLinks(driver.store, driver.projectId, calculationId, picks);
    await driver.writeChanges(plan.changes);
    return plan.linkedPicks.map(({ point }) => point?.name);
  }

  async function listQueriedNames({ store, projectId }) {
    const { all } = await store.getPoints(projectId);
    return all.filter(createQueryMatcher({ codes: [] }, '')).map(({ name }) => name);
  }

  test('a middle and an intersection follow a correction, and join no query', async () => {
    const { driver } = await buildShotSite();
    await driver.addCalculation('inverse', {
      from: { e: '990', n: '1024' },
      to: { e: '1100', n: '1024' },
    });
    const expectedNames = await listQueriedNames(driver);
    const names = await linkPositions(driver, 'new', [
      [1020, 1015],
      [1008, 1024],
    ]);
    const [from, to] = await Promise.all(names.map((name) => driver.linkPoint(name)));
    const id = await driver.addCalculation('inverse', { from, to });
    await driver.editPoint('CP1', { n: 1003 });
    await driver.restartApp();
    // Halfway between (1020, 1018) and (1012, 1024).
    expect((await driver.getReport(id)).points[0]).toMatchObject({
      e: expect.closeTo(1016, 6),
      n: expect.closeTo(1021, 6),
    });
    expect(await listQueriedNames(driver)).toEqual(expectedNames);
  });

  test('a station is not linked to its own calculation, and joins queries once stored', async () => {
    const driver = await ProjectDriver.create();
    await driver.addPoint('CP1', 0, 0);
    const id = await driver.addCalculation('traverse', {
      start: await driver.linkPoint('CP1'),
      legs: ['90', '0'].map((bearing) => ({ bearing, distance: '100' })),
      closeOnStart: false,
    });
    expect(await linkPositions(driver, id, [[100, 0]])).toEqual([undefined]);
    expect(await linkPositions(driver, 'new', [[100, 0]])).toEqual(['T1']);
    await driver.editPoint('CP1', { e: 2 });
    expect((await driver.listPositions()).T1).toEqual([102, 0, null]);
    expect(await listQueriedNames(driver)).toEqual(['CP1']);
    await driver.storePoints(id);
    expect(await listQueriedNames(driver)).toEqual(['CP1', 'T1', 'T2']);
  });
});

describe('snaps to the sides of a parcel', () => {
  test('a stored middle or intersection follows the corners', async () => {
    const { driver } = await buildShotSite();
    await driver.addCalculation('inverse', {
      from: { e: '990', n: '1024' },
      to: { e: '1100', n: '1024' },
    });
    for (const [name, e, n] of [
      ['M', 1020, 1015],
      ['X', 1008, 1024],
    ]) {
      const pick = { ...(await pickPosition(driver, e, n)), name };
      await driver.writeChanges(await planPickStorage(driver.store, driver.projectId, name, pick));
    }
    await driver.editPoint('CP1', { n: 1003 });
    expect(await driver.listPositions()).toMatchObject({
      M: [1020, 1018, 50],
      X: [1012, 1024, null],
    });
  });

  test('an arc becomes a line that can be staked', async () => {
    const driver = await ProjectDriver.create();
    const points = [
      { point: { e: '0', n: '0' }, turn: 'right', radius: '50' },
      { point: { e: '50', n: '50' } },
      { point: { e: '50', n: '0' } },
    ];
    await driver.addCalculation('area', { points, hasArcs: true });
    const { line } = await pickPosition(driver, 10, 30);
    await driver.writeChanges(await planSideDataset(driver.store, driver.projectId, 'arc', line));
    const [start, end] = (await driver.store.getDataset('arc')).content.lines[0].vertices;
    expect([start.e, start.n, start.bulge, end.e, end.n]).toEqual(
      [0, 0, -Math.tan(Math.PI / 8), 50, 50].map((value) => expect.closeTo(value, 9)),
    );
    expect((await pickPosition(driver, 10, 30)).line.figure.dataset.id).toBe('arc');
  });
});
