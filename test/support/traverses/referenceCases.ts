import { traverseCalculator } from '@/calculators/traverses/traverse/traverseCalculator';

import { computeReport, createPointTexts, createRowTexts } from './reports';

export function runTraverseCase({ input, unit }) {
  const texts = {
    start: createPointTexts(input.startE, input.startN),
    legs: input.legs.map(createRowTexts),
    closeOnStart: input.closeOnStart,
    close: createPointTexts(input.closeE, input.closeN),
  };
  return computeReport(traverseCalculator, texts, {
    format: { lengthUnit: unit, angleFormat: input.bearingFormat },
  });
}

/** The report of either traverse, with the field names of the reference cases. */
export function readTraverseResult({ values, tables }) {
  const stations = tables.stations.map((row) => ({
    label: row.station,
    rawE: row.raw_e,
    rawN: row.raw_n,
    corrE: row.correction_e ?? 0,
    corrN: row.correction_n ?? 0,
    adjE: row.adjusted_e ?? row.raw_e,
    adjN: row.adjusted_n ?? row.raw_n,
  }));
  return {
    misE: values.misclosure_e ?? null,
    misN: values.misclosure_n ?? null,
    linearMisclosure: values.misclosure ?? null,
    totalLength: values.total_length,
    precisionDenominator:
      typeof values.precision === 'number' ? Math.round(values.precision) : null,
    stations,
    legs: stations.slice(1).map(({ adjE, adjN }, index) => ({
      adjDeltaE: adjE - stations[index].adjE,
      adjDeltaN: adjN - stations[index].adjN,
    })),
  };
}
