import { deedCalculator } from '@/calculators/traverses/deed/deedCalculator';

import { computeReport, createRowTexts } from '../../support/traverses/reports';

function createCallTexts({ type, azimuthDeg, distance, turn, radius, arcLength, chordAzimuthDeg }) {
  if (type === 'line') return createRowTexts({ bearing: azimuthDeg, distance });
  const elements = chordAzimuthDeg == null ? 'tangent' : 'all';
  return createRowTexts({
    type: turn,
    elements,
    radius,
    arc: arcLength,
    chordBearing: chordAzimuthDeg,
  });
}

export function runCase({ input, unit }) {
  const { values } = computeReport(
    deedCalculator,
    { calls: input.calls.map(createCallTexts) },
    { format: { lengthUnit: unit, angleFormat: 'decimal' } },
  );
  return {
    area: values.area,
    perimeter: values.perimeter,
    misE: values.misclosure_e,
    misN: values.misclosure_n,
    linearMisclosure: values.misclosure,
  };
}
