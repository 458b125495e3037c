import { type Georeference, type GridReference } from '@/model/georeference';
import { type GnssObservation, type HeightReference } from '@/model/observation';

import {
  type AccuracyFunction,
  createHorizontalFitAccuracy,
  createVerticalFitAccuracy,
} from './calibration/calibrationAccuracy';
import {
  type CalibrationFit,
  isHorizontalPair,
  isVerticalPair,
} from './calibration/fitCalibration';
import { selectDatumShift } from './datumShift';
import type { GeographicPosition } from './projectGrid';

/** Standard deviations in metres; null where one is not known. */
export interface Accuracy {
  horizontal: number | null;
  vertical: number | null;
}

export type ReportedAccuracy = Pick<
  GnssObservation,
  'latitude' | 'longitude' | 'horizontalAccuracy' | 'verticalAccuracy' | 'heightReference'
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

function getDatumShiftAccuracy({ system, site, grids }: Georeference): number | null {
  if (grids?.shift) return getGridAccuracy(grids.shift);
  if (system.kind !== 'projected' || system.isReceiverOnDatum) return 0;
  const shift = selectDatumShift(system, site ?? null);
  // Without a shift there are no grid coordinates, only the receiver's latitude and longitude.
  return shift ? shift.accuracy : 0;
}

function createVerticalAccuracy(
  { calibration, grids }: Georeference,
  fit: CalibrationFit,
  heightReference: HeightReference,
): AccuracyFunction {
  const verticalFit = fit.vertical[heightReference];
  if (calibration && verticalFit) {
    const marks = calibration.pairs.filter(
      (pair) =>
        isVerticalPair(pair) && fit.vertical[pair.observation.heightReference] === verticalFit,
    );
    return createVerticalFitAccuracy(
      marks.map(({ observation }) => observation),
      verticalFit,
    );
  }
  const geoid = heightReference === 'ellipsoid' && grids?.geoid;
  if (geoid) return () => getGridAccuracy(geoid);
  return () => (heightReference === 'projectDatum' ? 0 : GLOBAL_GEOID_ACCURACY);
}

/** Returns the error of the datum shift and of the geoid, or of the calibration that replaces it. */
export function createTransformationAccuracy(
  georeference: Georeference,
  fit: CalibrationFit,
): (heightReference: HeightReference, position?: GeographicPosition) => Accuracy {
  const marks = georeference.calibration?.pairs.filter(isHorizontalPair) ?? [];
  const computeFitAccuracy =
    fit.horizontal &&
    createHorizontalFitAccuracy(
      marks.map(({ observation }) => observation),
      fit.horizontal,
    );
  const shiftAccuracy = getDatumShiftAccuracy(georeference);
  const verticalAccuracies: Partial<Record<HeightReference, AccuracyFunction>> = {};
  return (heightReference, position) => ({
    horizontal: computeFitAccuracy ? computeFitAccuracy(position) : shiftAccuracy,
    vertical: (verticalAccuracies[heightReference] ??= createVerticalAccuracy(
      georeference,
      fit,
      heightReference,
    ))(position),
  });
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
