import { type PlanePoint, type SpatialPoint, type Vertex } from '@/model/geometry';

import { findCornerSide } from '../alignment/centreline';
import { computeDesignLevel, type DesignSection } from '../earthworks/crossfall';
import { LENGTH_TOLERANCE } from '../geometry/coincidence';
import { computeDistance, computeLineOffset, computePolarPoint } from '../geometry/plane';
import type { SurfaceSampler } from '../surface/sampleSurface';
import {
  locateRoadTarget,
  type MissingTargetReason,
  type RoadTarget,
  type SectionPole,
  type SlopeStake,
} from './roadTarget';
import type { LineStation, StakeLine } from './stakeLine';

export interface LineDesign extends Omit<DesignSection, 'crossfall'> {
  kind: 'line';
  line: StakeLine;
  /** Metres from the start of the line; null guides to the nearest position on it. */
  distance: number | null;
  /** Metres to the right of the line. */
  offset: number;
  /** Percent slope away from the line on both sides; negative falls. */
  crossfall: number;
  /** Takes the place of `crossfall` and `edgeOffset`, and gives the origin of `offset`. */
  road?: RoadTarget;
}

/** What is being staked. */
export type StakeDesign =
  | { kind: 'point'; point: SpatialPoint }
  | LineDesign
  | { kind: 'surface'; sampleElevation: SurfaceSampler; depth: number };

/** The pole's position relative to a line. */
export interface LinePosition {
  station: LineStation;
  /** Metres to the right of the line. */
  offset: number;
}

export interface StakeSolution {
  /** Where the pole should be, with the design level. Null where the design does not exist. */
  target: SpatialPoint | null;
  linePosition: LinePosition | null;
  /** The remaining values are set only for a road with a template. */
  poleLevel?: number | null;
  slopeStake?: SlopeStake;
  missingReason?: MissingTargetReason;
}

/** Metres from a corner at which the direction of each adjacent segment is read. */
export const CORNER_STEP = 1e-6;

/** The level is that of the design at `levelOffset`. */
function computePegPoint(
  { line, offset, crossfall, edgeOffset, depth }: LineDesign,
  station: LineStation,
  levelOffset = offset,
): SpatialPoint {
  const section = { crossfall: { left: crossfall, right: crossfall }, edgeOffset, depth };
  return {
    ...computePolarPoint(station, station.bearing + 90, offset * line.scaleFactor),
    z: computeDesignLevel({ z: station.z, offset: levelOffset }, section),
  };
}

/** 1 when `position` is to the right of `line`, and -1 to the left. `station` is nearest to it. */
function findSide(line: StakeLine, station: LineStation, position: PlanePoint): number {
  const { along, offset } = computeLineOffset(station, station.bearing, position);
  if (Math.abs(along) < 2 * LENGTH_TOLERANCE) return Math.sign(offset) || 1;
  // There is no perpendicular, so `station` is a corner. That of a closed line can be at its start.
  const length = line.keyDistances[line.keyDistances.length - 1];
  const [before, after] = [-CORNER_STEP, CORNER_STEP].map((step) =>
    line.computeStation((station.distance + step + length) % length),
  );
  return findCornerSide(before, after, position);
}

export function locateOnLine(line: StakeLine, position: PlanePoint): LinePosition {
  const station = line.findNearestStation(position);
  // Outside a corner the nearest station is the vertex, and the offset is the distance to it.
  const side = findSide(line, station, position);
  return { station, offset: (side * computeDistance(station, position)) / line.scaleFactor };
}

function solveRoad(
  { line, offset, depth }: LineDesign,
  road: RoadTarget,
  station: LineStation,
  pole: SectionPole | null,
): Omit<StakeSolution, 'linePosition'> {
  const sectionTarget = locateRoadTarget(road, station, offset, pole);
  if (typeof sectionTarget === 'string') return { target: null, missingReason: sectionTarget };
  const { level, slopeStake } = sectionTarget;
  const { e, n } = computePolarPoint(
    station,
    station.bearing + 90,
    sectionTarget.offset * line.scaleFactor,
  );
  return { target: { e, n, z: level === null ? null : level - depth }, slopeStake };
}

/** The target of a design that does not depend on the pole's position; otherwise null. */
export function findFixedTarget(design: StakeDesign): SpatialPoint | null {
  if (design.kind === 'point') return design.point;
  if (design.kind === 'surface' || design.distance === null) return null;
  const station = design.line.computeStation(design.distance);
  return design.road
    ? solveRoad(design, design.road, station, null).target
    : computePegPoint(design, station);
}

/** A slope stake needs `position.z`, which must be null unless it is on the datum of the design. */
export function solveDesign(design: StakeDesign, position: Vertex): StakeSolution {
  switch (design.kind) {
    case 'point':
      return { target: design.point, linePosition: null };
    case 'surface': {
      const z = design.sampleElevation(position);
      const target = z === null ? null : { e: position.e, n: position.n, z: z - design.depth };
      return { target, linePosition: null };
    }
    case 'line': {
      const linePosition = locateOnLine(design.line, position);
      if (design.road) {
        const { line, distance, road } = design;
        const poleLevel = position.z ?? null;
        const station = distance === null ? linePosition.station : line.computeStation(distance);
        const usesPole = distance === null || road.link.part === 'batter';
        const pole = usesPole ? { offset: linePosition.offset, level: poleLevel } : null;
        return { ...solveRoad(design, road, station, pole), linePosition, poleLevel };
      }
      // With neither a chainage nor an offset, the cut or fill is to the design under the pole.
      const levelOffset = design.offset || linePosition.offset;
      const target =
        findFixedTarget(design) ?? computePegPoint(design, linePosition.station, levelOffset);
      return { target, linePosition };
    }
  }
}

export function isRoadDesign(design: StakeDesign): design is LineDesign & { road: RoadTarget } {
  return design.kind === 'line' && design.road !== undefined;
}
