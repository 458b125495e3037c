import type { Calibration, CalibrationPair } from '@/model/georeference';
import type { FixType, GnssObservation, HeightReference } from '@/model/observation';

import type { BaseGrid } from '../baseGrid';
import { computeMarkElevation, type Geoid } from '../geoid';
import { fitHorizontal, type HorizontalFit } from './horizontalFit';
import { fitVertical, type VerticalFit } from './verticalFit';

export interface CalibrationFit {
  horizontal: HorizontalFit | null;
  /**
   * By the kind of raw height. A correction from EGM96 to the site's datum must not be added to
   * heights that are already on that datum, so those have a fit of their own.
   */
  vertical: Record<HeightReference, VerticalFit | null>;
}

export const EMPTY_CALIBRATION: Calibration = {
  pairs: [],
  horizontalModel: 'automatic',
  verticalModel: 'shift',
};

export const EMPTY_CALIBRATION_FIT: CalibrationFit = {
  horizontal: null,
  vertical: { ellipsoid: null, seaLevel: null, projectDatum: null },
};

/** Metres, for a receiver that reports no accuracy. `single` is also that of a phone in the open. */
const NOMINAL_ACCURACIES: Record<FixType, number> = {
  single: 5,
  differential: 1,
  float: 0.5,
  fixed: 0.02,
};

/** Standard deviation of each horizontal axis, in metres. */
export function getHorizontalSigma({
  horizontalAccuracy,
  solution,
}: Pick<GnssObservation, 'horizontalAccuracy' | 'solution'>): number {
  return horizontalAccuracy ?? NOMINAL_ACCURACIES[solution?.fixType ?? 'single'];
}

export function isHorizontalPair(
  pair: CalibrationPair,
): pair is CalibrationPair & { e: number; n: number } {
  return pair.usesHorizontal && pair.e !== null && pair.n !== null;
}

export function isVerticalPair(pair: CalibrationPair): pair is CalibrationPair & { z: number } {
  return pair.usesVertical && pair.z !== null && pair.observation.rawHeight !== null;
}

interface CalibrationBasis {
  base: Pick<BaseGrid, 'convertToGrid'> | null;
  geoid: Geoid;
  isOriented: boolean;
  /** `geoid` is a national one, so its heights share no fit with those from a receiver's own geoid. */
  hasGeoidGrid: boolean;
}

export function fitCalibration(
  { pairs, horizontalModel, verticalModel }: Calibration,
  { base, geoid, isOriented, hasGeoidGrid }: CalibrationBasis,
): CalibrationFit {
  const horizontalPairs = pairs.filter(isHorizontalPair).flatMap(({ observation, e, n }) => {
    const source = base?.convertToGrid(observation);
    return source ? { source, target: { e, n }, sigma: getHorizontalSigma(observation) } : [];
  });

  function fitHeights(...references: HeightReference[]): VerticalFit | null {
    const verticalPairs = pairs.filter(isVerticalPair).flatMap(({ observation, z }) => {
      const elevation = computeMarkElevation(observation, geoid);

      if (!references.includes(observation.heightReference) || elevation === null) return [];
      return { position: observation, difference: z - elevation };
    });
    return fitVertical(verticalPairs, verticalModel);
  }

  const geoidFit = hasGeoidGrid ? fitHeights('ellipsoid') : fitHeights('ellipsoid', 'seaLevel');
  const hasHorizontalPairs = horizontalPairs.length > 0;
  return {
    horizontal: hasHorizontalPairs
      ? fitHorizontal(horizontalPairs, horizontalModel, isOriented)
      : null,
    vertical: {
      ellipsoid: geoidFit,
      seaLevel: hasGeoidGrid ? fitHeights('seaLevel') : geoidFit,
      projectDatum: fitHeights('projectDatum'),
    },
  };
}
