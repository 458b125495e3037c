import { normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import { appendToGroup } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { computeMaximum, computeMean, computeMinimum } from '@/core/statistics';
import { type Pointing, type SightReadings } from '@/model/fieldBook';

import {
  getFaceLeftZenith,
  type InstrumentState,
  isFaceRight,
  type ReducedPointing,
  reducePointing,
} from './reducePointing';

/** `zenith` is on face left, and `distance` is as it was read. */
type FaceValues = ReducedPointing & SightReadings;

/** The mean of the pointings of one setup to one target. */
export interface MeanSight extends ReducedPointing {
  /** At least one. */
  pointings: readonly Pointing[];
  /** Null for a single pointing. */
  statistics: Record<keyof FaceValues, SetStatistics | null> | null;
}

export interface SetStatistics {
  /** Each face has half of the weight, which removes collimation and index error. */
  mean: number;
  /** Face right minus face left; null with one face. */
  faceDifference: number | null;
  /** The range of the means of the sets; null with one set. */
  spread: number | null;
}

function computeAverage(values: readonly number[]): number {
  return computeMean(values, (value) => value);
}

/** The nth reading on each face belongs to the nth set. A set that lacks a face is corrected for it. */
function summarizeFaces(left: readonly number[], right: readonly number[]): SetStatistics | null {
  const faces = [left, right].filter(({ length }) => length > 0);
  if (faces.length === 0) return null;
  const faceMeans = faces.map(computeAverage);
  const residuals = Array.from({ length: Math.max(left.length, right.length) }, (_, setIndex) =>
    computeAverage(
      faces.flatMap((values, faceIndex) =>
        setIndex < values.length ? values[setIndex] - faceMeans[faceIndex] : [],
      ),
    ),
  );
  const range =
    computeMaximum(residuals, (value) => value) - computeMinimum(residuals, (value) => value);
  return {
    mean: computeAverage(faceMeans),
    faceDifference: faces.length === 2 ? faceMeans[1] - faceMeans[0] : null,
    spread: residuals.length > 1 ? range : null,
  };
}

export function computeMeanSight(
  pointings: readonly Pointing[],
  setup: InstrumentState,
): MeanSight {
  const { direction, horizontalDistance, heightDifference } = reducePointing(pointings[0], setup);
  if (pointings.length === 1)
    return { direction, horizontalDistance, heightDifference, pointings, statistics: null };

  const faces: [FaceValues[], FaceValues[]] = [[], []];
  for (const pointing of pointings) {
    const reducedPointing = reducePointing(pointing, setup);
    const turn = normalizeSignedAngle(reducedPointing.direction - direction);
    // Without a zenith angle, only the direction shows a change of face.
    const isReversed = Math.abs(turn) > 90;
    faces[isReversed || isFaceRight(pointing) ? 1 : 0].push({
      ...reducedPointing,
      zenith: pointing.zenith && getFaceLeftZenith(pointing.zenith),
      distance: pointing.distance,
      direction: isReversed ? normalizeSignedAngle(turn + 180) : turn,
    });
  }
  const summarizeValues = (key: keyof FaceValues): SetStatistics | null => {
    const [left, right] = faces.map((face) => face.flatMap((values) => values[key] ?? []));
    return summarizeFaces(left, right);
  };
  const turns = requireValue(summarizeValues('direction'), 'direction');
  const statistics = {
    direction: { ...turns, mean: normalizeBearing(direction + turns.mean) },
    zenith: summarizeValues('zenith'),
    distance: summarizeValues('distance'),
    horizontalDistance: summarizeValues('horizontalDistance'),
    heightDifference: summarizeValues('heightDifference'),
  };
  return {
    direction: statistics.direction.mean,
    horizontalDistance: statistics.horizontalDistance?.mean ?? null,
    heightDifference: statistics.heightDifference?.mean ?? null,
    pointings,
    statistics,
  };
}

/** One mean for each target, in order of first observation. */
export function listMeanSights(
  pointings: readonly Pointing[],
  setup: InstrumentState,
): MeanSight[] {
  const groups = new Map<string, Pointing[]>();
  for (const pointing of pointings) appendToGroup(groups, pointing.pointId, pointing);
  return [...groups.values()].map((group) => computeMeanSight(group, setup));
}

export function getTargetId({ pointings }: MeanSight): string {
  return pointings[0].pointId;
}
