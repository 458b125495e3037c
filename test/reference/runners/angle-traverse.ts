import { angleTraverseCalculator } from '@/calculators/traverses/angleTraverse/angleTraverseCalculator';

import { readTraverseResult } from '../../support/traverses/referenceCases';
import { computeReport, createPointTexts, createRowTexts } from '../../support/traverses/reports';

function getShape({ startE, startN, closeE, closeN, firstLegAzimuthDeg, closingAzimuthDeg }) {
  if (closeE == null) return 'open';
  const closesOnFirstLeg = firstLegAzimuthDeg != null && closingAzimuthDeg === firstLegAzimuthDeg;
  return closeE === startE && closeN === startN && closesOnFirstLeg ? 'loop' : 'link';
}

export function runCase({ input, unit }) {
  const hasFixedLeg = input.firstLegAzimuthDeg != null;
  const angles = hasFixedLeg ? [null, ...input.anglesDeg] : input.anglesDeg;
  const texts = {
    shape: getShape(input),
    start: createPointTexts(input.startE, input.startN),
    close: createPointTexts(input.closeE, input.closeN),
    orientation: hasFixedLeg ? 'firstLeg' : 'bearing',
    linkSight: input.closingAzimuthDeg == null ? 'none' : 'bearing',
    ...createRowTexts({
      firstBearing: input.firstLegAzimuthDeg,
      backsightBearing: input.backsightAzimuthDeg,
      closingBearing: input.closingAzimuthDeg,
    }),
    setups: angles.map((angle, index) =>
      createRowTexts({ angle, distance: input.distances[index] }),
    ),
  };
  const result = computeReport(angleTraverseCalculator, texts, {
    format: { lengthUnit: unit, angleFormat: 'decimal' },
  });
  return {
    ...readTraverseResult(result),
    angularMisclosureSeconds: result.values.angular_misclosure ?? null,
    azimuthsDeg: result.tables.stations.slice(1).map((row) => row.bearing),
  };
}
