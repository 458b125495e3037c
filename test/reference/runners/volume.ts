import { volumeCalculator } from '@/calculators/roads/volume';

import { computeCase, getTableRows } from '../../support/roads';

export function runCase({ input, unit }) {
  const { report, values, unitLength } = computeCase(volumeCalculator, input, unit);
  const unitVolume = unitLength ** 3;
  return {
    intervals: getTableRows(report, 'intervals').map((row) => ({
      from: row.from / unitLength,
      to: row.to / unitLength,
      length: row.length / unitLength,
      cut: row.cut / unitVolume,
      fill: row.fill / unitVolume,
    })),
    totalCut: values.total_cut / unitVolume,
    totalFill: values.total_fill / unitVolume,
    net: values.net / unitVolume,
  };
}
