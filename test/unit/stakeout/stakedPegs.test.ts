import Papa from 'papaparse';

import { planHeightCorrection } from '@/application/measurement/planHeightCorrection';
import { planPegTolerances } from '@/application/stakeout/planPegTolerances';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { METRIC_UNITS } from '@/quantities/units';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { observeSite, openFieldProject } from '../../support/fieldProject';
import { getSitePoint } from '../../support/site';

const ON_DATUM = { heightReference: 'projectDatum' };

let site;
beforeEach(async () => {
  site = await openFieldProject();
});

const linkPoint = async (name) => ({ kind: 'point', pointId: (await site.getPoint(name)).id });
const linkSurface = () => ({ kind: 'surface', datasetId: site.getDatasetId('Pad'), depth: 0 });
const linkRoad = () => ({ kind: 'alignment', datasetId: site.getDatasetId('Road A') });

/** The line from A1 to A2 runs grid east, so its right is south. */
async function linkEnds() {
  const [start, end] = await Promise.all(['A1', 'A2'].map(site.getPoint));
  return { kind: 'points', fromPointId: start.id, toPointId: end.id };
}

function linkPeg(line, chainage, offset, values = {}) {
  const station = chainage === null ? null : { chainage, distance: 0 };
  return {
    kind: 'line',
    line,
    station,
    offset,
    crossfall: 0,
    edgeOffset: null,
    depth: 0,
    groundFactor: 1,
    ...values,
  };
}

async function readRows() {
  const text = renderReportCsv((await site.readReport()).report, METRIC_UNITS);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test('a peg is compared with its point, and follows a correction and a new name', async () => {
  await site.stakePeg(await linkPoint('A1'), observeSite(0.024, -0.032, 49.8, ON_DATUM));
  expect(await readRows()).toMatchObject([
    {
      design_point: 'A1',
      staked_point: 'A1-STK',
      difference_m: '0.0400',
      fill_m: '0.2000',
      result: 'pass',
    },
  ]);
  await site.editPoint('A1', { ...getSitePoint(0.024, 0.068), name: 'C1' });
  expect(await readRows()).toMatchObject([
    { design_point: 'C1', difference_m: '0.1000', result: 'fail' },
  ]);
});

test('chainage and offset follow a recalibration', async () => {
  await site.editPoint('A2', getSitePoint(100, 0));
  // The combined factor here is 0.99993, so 80 m on the ground is 79.9942 m on the grid.
  await site.stakePeg(linkPeg(await linkEnds(), 80, 3), observeSite(79.9942, -3));
  await site.calibrateOnMark(observeSite(0, 0), getSitePoint(0.077, -0.45));
  const [{ chainage, offset, deviation }] = (await site.readReport()).pegs;
  expect([chainage, offset, deviation.distance].map((value) => value.toFixed(3))).toEqual([
    '80.077',
    '3.450',
    '0.457',
  ]);
});

test('a peg stored before the benchmark gets its cut or fill from the calibration', async () => {
  await site.stakePeg(await linkPoint('A1'), observeSite(0, 0, 48.3));
  expect(await readRows()).toMatchObject([{ warnings: expect.stringContaining('No cut or fill') }]);
  await site.calibrateOnMark(observeSite(5, 5, 58), { z: 60 });
  expect(await readRows()).toMatchObject([{ cut_m: '0.3000', warnings: '' }]);
});

test('converting the project to another grid keeps the deviation of every kind of peg', async () => {
  const kerb = { datasetId: site.getDatasetId('kerbs.dxf'), lineIndex: 0 };
  await site.editPoint('A2', getSitePoint(100, 0));
  const shots = [
    [await linkPoint('A1'), 0.03, 0.04],
    [linkPeg(await linkEnds(), 80, 3), 80.02, -3],
    [linkPeg(await linkEnds(), 90, 0, { groundFactor: 1 / 0.99993 }), 90, 0.01],
    [linkPeg(linkRoad(), 500, -2, { crossfall: -2.5, depth: 0.3 }), -2.01, 54],
    [linkPeg({ ...kerb, kind: 'linework' }, null, 1), 1.02, -5],
    [{ ...kerb, kind: 'vertex', vertexIndex: 2 }, 50, 50.02],
    [linkSurface(), 4, 4],
  ];
  for (const [design, east, north] of shots)
    await site.stakePeg(design, observeSite(east, north, 50.5, ON_DATUM));
  const readValues = async () =>
    (await site.readReport()).pegs.flatMap(({ deviation, chainage, offset }) =>
      [deviation.distance, deviation.deltaZ, chainage, offset].map(Number),
    );
  const expectedValues = (await readValues()).map((value) => expect.closeTo(value, 3));
  const system = { kind: 'utm', zone: { number: 55, hemisphere: 'S' } };
  await site.changeGeoreference({ kind: 'system', system }, { shouldConvert: true });
  expect((await site.getPoint('A1')).e).toBeGreaterThan(880_000);
  expect(await readValues()).toEqual(expectedValues);
});

test('staking again supersedes the earlier peg and moves its point, and undo restores both', async () => {
  await site.stakePeg(await linkPoint('A1'), observeSite(0.2, 0));
  const { id } = await site.getPoint('A1-STK');
  const inverse = await site.stakePeg(await linkPoint('A1'), observeSite(0.01, 0));
  expect(await readRows()).toMatchObject([
    { difference_m: '0.0100', result: 'pass', peg_count: '1', position_check: 'pass' },
    { difference_m: '0.2000', result: 'replaced' },
  ]);
  expect(await site.getPoint('A1-STK')).toMatchObject({ id, e: expect.closeTo(334_400.01, 3) });
  expect((await site.getProject()).pointCount).toBe(4);
  await site.store.write(site.projectId, inverse);
  expect(await readRows()).toMatchObject([{ difference_m: '0.2000', result: 'fail' }]);
});

test('only a shot of the same peg supersedes one', async () => {
  const shots = [
    [linkPeg(linkRoad(), 460, 3), 3.9, 14],
    [linkPeg(linkRoad(), 460, -3), -3, 14],
    [linkPeg(linkRoad(), 470, 3), 3, 24],
    [linkPeg(linkRoad(), 460, 3), 3, 14],
    [linkSurface(), 4, 4],
    [linkSurface(), 6, 4],
    [linkSurface(), 4.1, 4],
  ];
  for (const [design, east, north] of shots) await site.stakePeg(design, observeSite(east, north));
  await site.stakePeg(linkSurface(), observeSite(6, 4), { keepsEarlierPeg: true });
  const { pegs } = await site.readReport();
  expect(pegs.flatMap((peg, index) => (peg.isSuperseded ? index : []))).toEqual([0, 4]);
});

test('a level of 0 is no level, unless a calculation designed it', async () => {
  await site.editPoint('A1', { z: 0 });
  await site.stakePeg(await linkPoint('A1'), observeSite(0, 0, 100, ON_DATUM));
  await site.stakePeg(linkPeg(await linkEnds(), 10, 0), observeSite(10, 0, 100, ON_DATUM));
  const readDepths = async () =>
    (await site.readReport()).pegs.map(({ deviation }) => deviation.deltaZ);
  expect(await readDepths()).toEqual([null, null]);
  await site.editPoint('A1', {
    positionOrigin: { calculationId: 'pegs', key: '0', isDesign: true },
  });
  expect((await readDepths())[0]).toBe(100);
});

test('a shot on a surface passes or fails on its level, under tolerances that can be changed', async () => {
  await site.stakePeg(linkSurface(), observeSite(4, 4, 50.4, ON_DATUM));
  expect(await readRows()).toMatchObject([
    { fill_m: '0.2000', result: 'fail', level_check: 'fail' },
  ]);
  await site.runCommand(planPegTolerances, { tolerance: 0.05, levelTolerance: 0.25 });
  const [row] = await readRows();
  expect([row.result, row.position_check]).toEqual(['pass', undefined]);
});

test('a peg keeps a corrected pole height without its point, and is not compared without its design', async () => {
  const design = await linkPoint('A1');
  await site.stakePeg(design, observeSite(0, 0, 52.1, ON_DATUM));
  const pointIds = [(await site.getPoint('A1-STK')).id];
  await site.runCommand(planHeightCorrection, { pointIds, correction: { poleHeight: 2 } });
  await site.store.write(site.projectId, { points: { removeIds: pointIds } });
  expect(await readRows()).toMatchObject([{ cut_m: '0.1000' }]);
  await site.store.write(site.projectId, { points: { removeIds: [design.pointId] } });
  const [row] = await readRows();
  expect([row.design_point, row.result, row.warnings]).toEqual([
    'A1',
    undefined,
    expect.stringContaining('Not compared'),
  ]);
});

test('250 pegs are stored without reading a calculation, and make one report after a restart', async () => {
  const reader = { ...site.store, getCalculation: jest.fn(), listCalculations: jest.fn() };
  for (let index = 0; index < 250; index++) {
    const measurement = { kind: 'gnss', observation: observeSite(0, index / 4) };
    const design = linkPeg(linkRoad(), 446 + index / 4, 0);
    await site.store.write(
      site.projectId,
      await planStakedPeg(reader, site.projectId, { design, measurement }),
    );
  }
  expect([...reader.getCalculation.mock.calls, ...reader.listCalculations.mock.calls]).toEqual([]);
  const { report } = await readAsStakedReport(await site.database.openStore(), site.projectId);
  expect([report.tables[0].rows.length, report.checks[0].isPassed]).toEqual([250, true]);
});

const FLOAT_SOLUTION = { fixType: 'float', satelliteCount: 12, pdop: 2, correctionAge: 1 };

test.each([
  [{ horizontalAccuracy: 0.3 }, []],
  [{ verticalAccuracy: 0.3 }, ['accuracyExceedsTolerance']],
  [{ verticalAccuracy: null }, ['unknownAccuracy']],
  [{ solution: FLOAT_SOLUTION }, ['floatSolution']],
])('a shot on a surface with %j has the warnings %j', async (values, expectedCodes) => {
  const observation = observeSite(5, 5, 50, { ...ON_DATUM, verticalAccuracy: 0.02, ...values });
  await site.stakePeg(linkSurface(), observation);
  expect((await site.readReport()).report.warnings.map(({ code }) => code)).toEqual(expectedCodes);
  expect((await readRows())[0].level_accuracy_m).toBe(observation.verticalAccuracy?.toFixed(4));
});
