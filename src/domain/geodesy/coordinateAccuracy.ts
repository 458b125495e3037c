import { type Georeference, type GridReference } from '@/model/georeference';
import { type GnssObservation, type HeightReference } from '@/model/observation';

import {
  type CalibrationFit,
  isHorizontalPair,
  isVerticalPair,
} from './calibration/fitCalibration';
import { selectDatumShift } from './datumShift';

/** Standard deviations in metres; null where one is not known. */
export interface Accuracy {
  horizontal: number | null;
  vertical: number | null;
}

export type ReportedAccuracy = Pick<
  GnssObservation,
  'horizontalAccuracy' | 'verticalAccuracy' | 'heightReference'
>;

/** EPSG's stated accuracy of EGM96, which is also taken for a receiver's built-in geoid. */
const GLOBAL_GEOID_ACCURACY = 1;

/** Metres. A grid that is stated to this or better is how its datum is realized by GNSS. */
const DEFINING_GRID_ACCURACY = 0.05;

function getGridAccuracy({ accuracy }: GridReference): number {
  return accuracy !== null && accuracy > DEFINING_GRID_ACCURACY ? accuracy : 0;
}

/** The standard deviation of a sum of independent errors. */
export function addInQuadrature(first: number | null, second: number | null): number | null {
  return first === null || second === null ? null : Math.hypot(first, second);
}

/** That of the mean of the marks. A mark without a reported accuracy, such as a typed one, is exact. */
function computeFitAccuracy(accuracies: (number | null)[]): number {
  return Math.hypot(...accuracies.map((accuracy) => accuracy ?? 0)) / accuracies.length;
}

function computeHorizontalAccuracy(
  { system, site, calibration, grids }: Georeference,
  fit: CalibrationFit,
): number | null {
  if (calibration && fit.horizontal) {
    const marks = calibration.pairs.filter(isHorizontalPair);
    return computeFitAccuracy(marks.map(({ observation }) => observation.horizontalAccuracy));
  }
  if (grids?.shift) return getGridAccuracy(grids.shift);
  if (system.kind !== 'projected' || system.isReceiverOnDatum) return 0;
  const shift = selectDatumShift(system, site ?? null);
  // Without a shift there are no grid coordinates, only the receiver's latitude and longitude.
  return shift ? shift.accuracy : 0;
}

function computeVerticalAccuracy(
  { calibration, grids }: Georeference,
  fit: CalibrationFit,
  heightReference: HeightReference,
): number {
  const verticalFit = fit.vertical[heightReference];
  if (calibration && verticalFit) {
    const marks = calibration.pairs.filter(
      (pair) =>
        isVerticalPair(pair) && fit.vertical[pair.observation.heightReference] === verticalFit,
    );
    return computeFitAccuracy(marks.map(({ observation }) => observation.verticalAccuracy));
  }
  if (grids?.geoid && heightReference === 'ellipsoid') return getGridAccuracy(grids.geoid);
  return heightReference === 'projectDatum' ? 0 : GLOBAL_GEOID_ACCURACY;
}

/** The error of the datum shift and of the geoid, or of the calibration that replaces it. */
export function computeTransformationAccuracy(
  georeference: Georeference,
  fit: CalibrationFit,
  heightReference: HeightReference,
): Accuracy {
  return {
    horizontal: computeHorizontalAccuracy(georeference, fit),
    vertical: computeVerticalAccuracy(georeference, fit, heightReference),
  };
}

/** Metres. A smaller loss of accuracy gets no suggested remedy. */
const MIN_SIGNIFICANT_ACCURACY = 0.2;

/** Whether the transformation, and not the receiver, is what limits the accuracy of coordinates. */
export function isLimitedByTransformation(
  receiverAccuracy: number | null,
  accuracy: number | null,
): boolean {
  return (
    receiverAccuracy !== null &&
    (accuracy ?? Infinity) > Math.max(2 * receiverAccuracy, MIN_SIGNIFICANT_ACCURACY)
  );
}
