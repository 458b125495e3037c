import { sortByKey } from '@/core/lists';
import type { RoadSide } from '@/model/datasets/road';

import { interpolateLevel, type SectionPoint } from '../earthworks/crossSection';
import { SIDE_SIGNS } from '../roads/sectionLevels';
import type { SlopeStake } from './roadTarget';

/** A position of the pole's foot, by distance along the road. */
export interface GroundSample extends SectionPoint {
  distance: number;
}

/** Metres along the road within which samples belong to one cross-section. */
const SECTION_HALF_WIDTH = 2;
const MIN_SAMPLE_SPACING = 0.25;
/** Metres. Over a shorter run, the slope of the ground is that of a clod or of the fix's noise. */
const MIN_SLOPE_RUN = 2;
/** Metres. A smaller height at the hinge does not decide between cut and fill. */
const MIN_HINGE_HEIGHT = 0.1;

/** The ground of the cross-section through `sample`, in order of offset. */
export function addGroundSample(
  ground: readonly GroundSample[],
  sample: GroundSample,
): readonly GroundSample[] {
  const nearbySamples = ground.filter(
    ({ distance }) => Math.abs(distance - sample.distance) <= SECTION_HALF_WIDTH,
  );
  const getCell = ({ offset }: GroundSample): number => Math.round(offset / MIN_SAMPLE_SPACING);
  return sortByKey(
    [...nearbySamples.filter((other) => getCell(other) !== getCell(sample)), sample],
    ({ offset }) => offset,
  );
}

/**
 * `wrongBatter`: the ground at the hinge calls for cut where fill is being staked, or the reverse.
 * `diverging`: the batter has met none of `ground`, whose outer end runs parallel to it or away.
 */
export function findSlopeFault(
  ground: readonly SectionPoint[],
  { hinge, slope, isCut }: SlopeStake,
  side: RoadSide,
): 'wrongBatter' | 'diverging' | null {
  const samples = sortByKey(
    ground.map(({ offset, level }) => ({
      offset: SIDE_SIGNS[side] * (offset - hinge.offset),
      level: (isCut ? 1 : -1) * (level - hinge.level),
    })),
    ({ offset }) => offset,
  );
  const outerSamples = samples.filter(({ offset }) => offset >= 0);
  const last = outerSamples.at(-1);
  if (!last) return null;
  const isHingeSampled = samples.some(({ offset }) => Math.abs(offset) <= 2 * MIN_SAMPLE_SPACING);
  if (isHingeSampled && interpolateLevel(samples, 0) < -MIN_HINGE_HEIGHT) return 'wrongBatter';
  const computeGap = ({ offset, level }: SectionPoint): number => slope * level - offset;
  const previous = outerSamples
    .filter(({ offset }) => offset <= last.offset - MIN_SLOPE_RUN)
    .at(-1);
  return previous &&
    computeGap(last) >= computeGap(previous) &&
    outerSamples.every((sample) => computeGap(sample) > 0)
    ? 'diverging'
    : null;
}
