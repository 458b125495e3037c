import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';
import type { Alignment } from '@/model/datasets/alignment';
import { ROAD_SIDES, type RoadDesign } from '@/model/datasets/road';

import { computeAlignmentLength } from '../alignment/alignment';
import { LENGTH_TOLERANCE } from '../geometry/coincidence';
import { computeRoadSection } from './roadSection';
import { getHinge } from './sectionLevels';

/** Metres between the two sections of a step, which cannot share a station. */
const STEP_LENGTH = 0.001;
/** Metres. Widening during superelevation is not linear, so it takes further sections. */
const MAX_INTERPOLATION_ERROR = 0.0002;
const MIN_SPACING = 0.05;

function isLinearBetween(road: RoadDesign, from: number, to: number): boolean {
  const [start, middle, end] = [from, (from + to) / 2, to].map((distance) =>
    computeRoadSection(road, distance, 0),
  );
  if (!start || !middle || !end) return true;
  return ROAD_SIDES.every((side) => {
    const [first, second, third] = [start, middle, end].map((section) => getHinge(section, side));
    return (['offset', 'level'] as const).every(
      (key) => Math.abs((first[key] + third[key]) / 2 - second[key]) < MAX_INTERPOLATION_ERROR,
    );
  });
}

/** The distances after `from`, up to `to`, between which the section changes linearly. */
function divideSpan(road: RoadDesign, from: number, to: number): number[] {
  if (to - from < MIN_SPACING || isLinearBetween(road, from, to)) return [to];
  const middle = (from + to) / 2;
  return [...divideSpan(road, from, middle), ...divideSpan(road, middle, to)];
}

/**
 * Where the cross-sections of `road` reproduce it when they are interpolated along the profile: at each
 * change, and at each multiple of `interval` in running chainage. `road` has a template.
 */
export function* listSectionDistances(
  alignment: Alignment,
  road: RoadDesign,
  interval: number,
): Job<number[]> {
  const { startChainage, profile } = alignment;
  const { templateStations, superelevation, widening, groundSections } = road;
  const length = computeAlignmentLength(alignment);
  const firstMultiple = Math.ceil(startChainage / interval);
  const candidates = [
    0,
    length,
    ...[...profile, ...groundSections].map(({ distance }) => distance),
    ...[...superelevation, ...widening].map(({ startDistance }) => startDistance),
    ...templateStations.map(({ startDistance }, index) =>
      templateStations[index + 1]?.startDistance === startDistance
        ? startDistance - STEP_LENGTH
        : startDistance,
    ),
    ...Array.from(
      { length: length / interval + 1 },
      (_, index) => (firstMultiple + index) * interval - startChainage,
    ),
  ].filter((distance) => distance >= 0 && distance <= length);
  const breaks = sortByKey(candidates, (distance) => distance).filter(
    (distance, index, all) => !(all[index + 1] - distance < LENGTH_TOLERANCE),
  );
  const distances = [breaks[0]];
  yield* repeatInSlices(breaks.length - 1, (index) =>
    distances.push(...divideSpan(road, breaks[index], breaks[index + 1])),
  );
  return distances;
}
