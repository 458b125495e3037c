import Papa from 'papaparse';

import {
  appendStakedPeg,
  canAppendPeg,
  createAsStakedReport,
} from '@/calculators/stakeout/appendStakedPeg';
import { asStakedCalculator } from '@/calculators/stakeout/asStaked';
import { METRIC_UNITS } from '@/quantities/units';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { METRIC_ENTRY_FORMAT, runCalculator } from '../../support/runCalculator';

const PEG = {
  design: { pointId: 'design', name: 'A1', code: null, e: 334400, n: 6251000, z: 50, sigma: null },
  staked: {
    pointId: 'staked',
    name: 'A1-STK',
    code: null,
    e: 334400.03,
    n: 6250999.96,
    z: 49.8,
    sigma: 0.01,
  },
  chainage: null,
  offset: null,
  comparesLevel: true,
  isLevelOnly: false,
};

const readRows = ({ result }) =>
  Papa.parse(renderReportCsv(result.report, METRIC_UNITS), { header: true, skipEmptyLines: true })
    .data;

const createReport = (format = METRIC_ENTRY_FORMAT) =>
  createAsStakedReport({ projectId: 'project', title: 'As staked', createdAt: 0 }, 0.05, format);

test('reports differences, cut, fill and both tolerances', () => {
  const texts = { ...asStakedCalculator.example.texts, tolerance: '0.013', levelTolerance: '0.1' };
  const rows = readRows(runCalculator(asStakedCalculator, texts));
  expect(
    rows.map((row) => [row.design_point, row.difference_m, row.cut_m, row.fill_m, row.result]),
  ).toEqual([
    ['A1', '0.0100', '0.1620', '', 'fail'],
    ['A2', '0.0130', '', '0.0520', 'pass'],
    ['B2', '0.0150', '', '0.2850', 'fail'],
    ['B1', '0.0050', '0.0510', '', 'pass'],
  ]);
  expect(rows[0]).toMatchObject({ position_check: 'fail', level_check: 'fail' });
});

test.each(['m', 'us-ft'])('appends linked and unlinked pegs to a report in %s', (lengthUnit) => {
  const first = appendStakedPeg(createReport({ ...METRIC_ENTRY_FORMAT, lengthUnit }), PEG, 1);
  const design = { name: 'Road 20', e: 334400, n: 6251000, z: null };
  const second = appendStakedPeg(first, { ...PEG, design, chainage: 20.03, offset: -2 }, 2);
  expect(second).toMatchObject({ status: 'computed', updatedAt: 2 });
  expect(readRows(second)).toMatchObject([
    { difference_m: '0.0500', result: 'pass', fill_m: '0.2000', delta_n_m: '-0.0400' },
    { difference_m: '0.0500', fill_m: '', chainage_m: '20.0300', offset_m: '-2.0000' },
  ]);
});

test('withholds cut and fill without a common datum, and warns of a weak fix', () => {
  const peg = { ...PEG, comparesLevel: false, staked: { ...PEG.staked, sigma: 3 } };
  const [row] = readRows(appendStakedPeg(createReport(), peg, 1));
  expect(row).not.toHaveProperty('fill_m');
  expect(row.warnings).toMatch(/GPS accuracy was worse.*No cut or fill/);
});

test('a shot on a surface passes or fails on its level alone', () => {
  const [row] = readRows(appendStakedPeg(createReport(), { ...PEG, isLevelOnly: true }, 1));
  expect(row).toMatchObject({ fill_m: '0.2000', result: 'fail', level_check: 'fail' });
  expect(row).not.toHaveProperty('position_check');
});

test('a report takes no peg of another tolerance, and none when it is full', () => {
  const report = appendStakedPeg(createReport(), PEG, 1);
  expect([canAppendPeg(report, 0.05), canAppendPeg(report, 0.02)]).toEqual([true, false]);
  const { pegs } = report.draft.values;
  pegs.rows = Array(200).fill(pegs.rows[0]);
  expect(canAppendPeg(report, 0.05)).toBe(false);
});

test('a peg is kept when another input of the report is invalid', () => {
  const report = appendStakedPeg(createReport(), PEG, 1);
  report.draft.values.levelTolerance = '-';
  const appended = appendStakedPeg(report, PEG, 2);
  expect([appended.status, appended.draft.values.pegs.rows.length]).toEqual(['stale', 2]);
});
