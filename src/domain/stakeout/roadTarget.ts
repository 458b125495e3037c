import { type Batter, type RoadDesign } from '@/model/datasets/road';
import type { RoadLink } from '@/model/stakedPeg';

import type { SectionPoint } from '../earthworks/crossSection';
import { computeRoadSection, type RoadSection } from '../roads/roadSection';
import {
  computeSectionLevel,
  findStringOffset,
  getHinge,
  SIDE_SIGNS,
} from '../roads/sectionLevels';
import type { LineStation } from './stakeLine';

/** A stake that marks where a batter meets the ground. */
export interface SlopeStake {
  hinge: SectionPoint;
  /** Horizontal distance for each unit of height. */
  slope: number;
  isCut: boolean;
  catchPoint: SectionPoint;
  /** The stake stands clear of the works, and refers to a catch point that has been measured. */
  isOffsetStake: boolean;
}

/** What to stake in the cross-section at one distance. */
export interface SectionTarget {
  offset: number;
  level: number | null;
  slopeStake?: SlopeStake;
}

export type MissingTargetReason =
  'noSection' | 'noString' | 'noBatter' | 'noProfile' | 'noPoleLevel';

export interface SectionPole {
  offset: number;
  /** Null unless it is on the datum of the design. */
  level: number | null;
}

/** A `RoadLink` with the current design of its road. */
export interface RoadTarget {
  road: RoadDesign;
  link: RoadLink;
  /** The measured catch point of an offset stake. */
  catchPoint: (SectionPoint & { distance: number }) | null;
}

/** The slopes that `link` stakes to; null where the template has no batter and none was typed. */
function findStakedBatter(section: RoadSection, { side, slope }: RoadLink): Batter | null {
  return slope === null ? section[side].batter : { cutSlope: slope, fillSlope: slope };
}

/**
 * The pole measures the ground, so the target is where the batter reaches the pole's level. The two
 * coincide only at the catch point.
 */
function locateSlopeStake(
  section: RoadSection,
  { link, catchPoint }: RoadTarget,
  stakeOffset: number,
  pole: SectionPole | null,
): SectionTarget | MissingTargetReason {
  const batter = findStakedBatter(section, link);
  if (!batter) return 'noBatter';
  const ground = catchPoint ?? pole;
  if (!ground || ground.level === null) return 'noPoleLevel';
  const hinge = getHinge(section, link.side);
  const sideSign = SIDE_SIGNS[link.side];
  const isCut = link.earthwork === null ? ground.level > hinge.level : link.earthwork === 'cut';
  const [slope, heightSign] = isCut ? [batter.cutSlope, 1] : [batter.fillSlope, -1];
  if (catchPoint) {
    return {
      offset: catchPoint.offset + sideSign * stakeOffset,
      level: catchPoint.level,
      slopeStake: { hinge, slope, isCut, catchPoint, isOffsetStake: true },
    };
  }
  const height = Math.max(0, heightSign * (ground.level - hinge.level));
  const offset = hinge.offset + sideSign * slope * height;
  const run = Math.max(0, sideSign * (ground.offset - hinge.offset));
  return {
    offset,
    level: hinge.level + (slope > 0 ? (heightSign * run) / slope : 0),
    slopeStake: {
      hinge,
      slope,
      isCut,
      catchPoint: { offset, level: hinge.level + heightSign * height },
      isOffsetStake: false,
    },
  };
}

/** The finished level under a `pole` that is beyond the hinge; otherwise null. */
function computeBatterLevel(
  section: RoadSection,
  target: RoadTarget,
  pole: SectionPole,
): number | null {
  const side = pole.offset < 0 ? 'left' : 'right';
  if (
    target.link.layerId !== null ||
    Math.abs(pole.offset) <= Math.abs(getHinge(section, side).offset)
  )
    return null;
  const stake = locateSlopeStake(section, { ...target, link: { ...target.link, side } }, 0, pole);
  return typeof stake === 'string' ? null : stake.level;
}

/**
 * `offset` is to the right of the centreline, or outwards from a string or a catch point. `pole` is
 * null for a target that must not depend on it.
 */
export function locateRoadTarget(
  target: RoadTarget,
  { distance, z }: Pick<LineStation, 'distance' | 'z'>,
  offset: number,
  pole: SectionPole | null,
): SectionTarget | MissingTargetReason {
  const { road, link } = target;
  const section = computeRoadSection(road, distance, z ?? 0);
  if (link.part === 'centreline') {
    const levelOffset = offset || (pole?.offset ?? 0);
    if (section && z !== null) {
      const batterLevel = offset === 0 && pole ? computeBatterLevel(section, target, pole) : null;
      return { offset, level: batterLevel ?? computeSectionLevel(section, levelOffset, link) };
    }
    return { offset, level: levelOffset === 0 && link.layerId === null ? z : null };
  }
  if (!section) return 'noSection';
  if (link.part === 'batter')
    return z === null ? 'noProfile' : locateSlopeStake(section, target, offset, pole);
  const stringOffset = findStringOffset(section, link.side, link.stringId ?? '');
  if (stringOffset === null) return 'noString';
  return {
    offset: stringOffset + SIDE_SIGNS[link.side] * offset,
    level: z === null ? null : computeSectionLevel(section, stringOffset, link, link.side),
  };
}
