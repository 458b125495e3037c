import type { Job } from '@/core/job';
import type { CalibrationPair, Georeference } from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';

import { isVerticalPair } from '../geodesy/calibration/fitCalibration';
import type { ProjectGrid } from '../geodesy/projectGrid';

const CORRECTION_KEYS = ['poleHeight', 'heightReference', 'antennaOffset'] as const;

/** `antennaOffset` applies only to an observation that has one. */
export type HeightCorrection = Partial<Pick<GnssObservation, (typeof CORRECTION_KEYS)[number]>>;

const POINTS_PER_STEP = 100;

/** Returns `observation` itself when `correction` changes nothing. */
export function applyHeightCorrection(
  observation: GnssObservation,
  correction: HeightCorrection,
): GnssObservation {
  const selectSettings = (changes: HeightCorrection): NonNullable<GnssObservation['original']> => ({
    poleHeight: changes.poleHeight ?? observation.poleHeight,
    heightReference: changes.heightReference ?? observation.heightReference,
    ...(observation.antennaOffset !== undefined && {
      antennaOffset: changes.antennaOffset ?? observation.antennaOffset,
    }),
  });
  const settings = selectSettings(correction);
  if (CORRECTION_KEYS.every((key) => settings[key] === observation[key])) return observation;
  return { ...observation, ...settings, original: observation.original ?? selectSettings({}) };
}

/**
 * Replaces the height settings of observed points and reduces their elevations
 * again. Returns only the points that change. A levelled elevation is kept.
 */
export function* correctHeights(
  points: readonly SurveyPoint[],
  getCorrection: (point: SurveyPoint) => HeightCorrection,
  grid: Pick<ProjectGrid, 'reduceObservation'>,
): Job<SurveyPoint[]> {
  const correctedPoints: SurveyPoint[] = [];
  for (let index = 0; index < points.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield index / points.length;
    const point = points[index];
    if (!point.observation) continue;
    const observation = applyHeightCorrection(point.observation, getCorrection(point));
    const z = point.levelOrigin ? point.z : grid.reduceObservation(observation).z;
    if (observation !== point.observation || z !== point.z)
      correctedPoints.push({ ...point, observation, z });
  }
  return correctedPoints;
}

/** Gives the part of a correction that applies to `settings`; null when none does. */
export type CorrectionSelector = (settings: HeightCorrection) => HeightCorrection | null;

/** A setting is corrected only where it has a value that `correction` replaces in `observations`. */
export function createCorrectionSelector(
  observations: readonly GnssObservation[],
  correction: HeightCorrection,
): CorrectionSelector {
  const replacedValues = CORRECTION_KEYS.map((key) => {
    const values = new Set<unknown>(observations.map((observation) => observation[key]));
    values.delete(correction[key]);
    values.delete(undefined);
    return correction[key] === undefined ? new Set() : values;
  });
  return (settings) => {
    const keys = CORRECTION_KEYS.filter((key, index) => replacedValues[index].has(settings[key]));
    return keys.length > 0 ? Object.fromEntries(keys.map((key) => [key, correction[key]])) : null;
  };
}

/**
 * The height calibration marks, other than `points` themselves, that were recorded with a value
 * that is being replaced. If such a mark has the same error, the calibration has cancelled it,
 * and correcting only the points would make their elevations wrong.
 */
export function listCandidateMarks(
  { calibration }: Georeference,
  points: readonly SurveyPoint[],
  selectCorrection: CorrectionSelector,
): CalibrationPair[] {
  return (calibration?.pairs ?? []).filter(
    (pair) =>
      isVerticalPair(pair) &&
      !points.some(({ id }) => id === pair.observedPointId) &&
      selectCorrection(pair.observation),
  );
}

/** Corrects the marks that `isSelected` accepts. Returns `georeference` itself if none changes. */
export function correctMarks(
  georeference: Georeference,
  isSelected: (pair: CalibrationPair) => boolean,
  selectCorrection: CorrectionSelector,
): Georeference {
  const correctPair = (pair: CalibrationPair): CalibrationPair => {
    const correction = isSelected(pair) && selectCorrection(pair.observation);
    return correction
      ? { ...pair, observation: applyHeightCorrection(pair.observation, correction) }
      : pair;
  };
  let correctedGeoreference = georeference;
  for (const key of ['calibration', 'calibrationDraft'] as const) {
    const calibration = georeference[key];
    if (!calibration) continue;
    const pairs = calibration.pairs.map(correctPair);
    if (pairs.every((pair, index) => pair === calibration.pairs[index])) continue;
    correctedGeoreference = { ...correctedGeoreference, [key]: { ...calibration, pairs } };
  }
  return correctedGeoreference;
}
