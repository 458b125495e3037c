import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import { computeMaximum, computeMedian } from '@/core/statistics';
import type { InstrumentSetup, Pointing } from '@/model/fieldBook';

import { reducePointing } from '../fieldBook/reducePointing';

/** Metres. Pointings to a hand-held pole differ by less. */
const MIN_OUTLIER_DISTANCE = 0.03;
/** Radians. Collimation or index error can separate the faces by 2′, and cancels in their mean. */
const MAX_FACE_DIFFERENCE = (2 / 60) * RADIANS_PER_DEGREE;

export interface SetOutlier {
  pointing: Pointing;
  /** Metres at the target from the median of the other pointings. */
  distance: number;
}

/**
 * The pointing to one target that is furthest from the others, if that is too far. Of two that
 * disagree it lists both. Empty for angles alone.
 */
export function listSetOutliers(
  pointings: readonly Pointing[],
  setup: InstrumentSetup,
): SetOutlier[] {
  if (pointings.length < 2) return [];
  const sights = pointings.map((pointing) => reducePointing(pointing, setup));
  const length = computeMedian(
    sights.flatMap(({ horizontalDistance }) => horizontalDistance ?? []),
  );
  if (!length) return [];
  const components = [
    // Doubling removes a change of face that no zenith angle shows.
    sights.map(
      ({ direction }) =>
        (normalizeSignedAngle(2 * (direction - sights[0].direction)) / 2) *
        RADIANS_PER_DEGREE *
        length,
    ),
    sights.map(({ horizontalDistance }) => horizontalDistance),
    sights.map(({ heightDifference }) => heightDifference),
  ];
  const [across, along, vertical] = components.map((values) => {
    const knownValues = values.filter((value) => value !== null);
    const median = computeMedian(knownValues);
    return values.map((value) => {
      if (value === null) return 0;
      return knownValues.length === 2 ? knownValues[0] - knownValues[1] : value - median;
    });
  });
  const angularLimit = Math.max(MIN_OUTLIER_DISTANCE, MAX_FACE_DIFFERENCE * length);
  const outliers = pointings.flatMap((pointing, index) => {
    const offset = Math.hypot(across[index], vertical[index]);
    return offset > angularLimit || Math.abs(along[index]) > MIN_OUTLIER_DISTANCE
      ? { pointing, distance: Math.hypot(offset, along[index]) }
      : [];
  });
  const maxDistance = computeMaximum(outliers, ({ distance }) => distance);
  return outliers.filter(({ distance }) => distance === maxDistance);
}
