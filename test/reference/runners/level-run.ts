import { levelBookCalculator } from '@/calculators/traverses/levelling/levelBookCalculator';

import { computeReport, createRowTexts } from '../../support/traverses/reports';

export function runCase({ input, unit }) {
  const texts = {
    ...createRowTexts({ startLevel: input.startElevation, closeLevel: input.closeElevation }),
    closing: input.closeElevation == null ? 'none' : 'level',
    method: 'collimation',
    readings: input.readings.map(createRowTexts),
  };
  const { values, tables } = computeReport(levelBookCalculator, texts, {
    format: { lengthUnit: unit },
  });
  return {
    sumBacksight: values.backsight_sum,
    sumForesight: values.foresight_sum,
    misclosure: values.misclosure ?? null,
    rows: tables.levels.map((row) => ({
      elevation: row.reduced_level,
      correction: row.correction ?? 0,
      instrumentHeight: row.collimation,
    })),
  };
}
