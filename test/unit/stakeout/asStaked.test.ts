import Papa from 'papaparse';

import { asStakedCalculator } from '@/calculators/stakeout/asStaked';
import { METRIC_UNITS } from '@/quantities/units';
import { renderReportCsv } from '@/reports/renderReportCsv';

import { runCalculator } from '../../support/runCalculator';

const readRows = ({ result }) =>
  Papa.parse(renderReportCsv(result.report, METRIC_UNITS), { header: true, skipEmptyLines: true })
    .data;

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
