import { applyCrossfall } from '../earthworks/crossfall';
import {
  computeDistance,
  computeLineOffset,
  computePolarPoint,
  type PlanePoint,
  type SpatialPoint,
} from '../geometry/plane';
import type { SurfaceSampler } from '../surface/sampleSurface';
import type { LineStation, StakeLine } from './stakeLine';

export interface LineDesign {
  kind: 'line';
  line: StakeLine;
  /** Metres from the start of the line; null guides to the nearest position on it. */
  distance: number | null;
  /** Metres to the right of the line. */
  offset: number;
  /** Percent slope away from the line on both sides; negative falls. */
  crossfall: number;
}

/** What is being staked. */
export type StakeDesign =
  | { kind: 'point'; point: SpatialPoint }
  | LineDesign
  | { kind: 'surface'; sampleElevation: SurfaceSampler };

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
}

export function computePegPoint(
  { line, offset, crossfall }: LineDesign,
  station: LineStation,
): SpatialPoint {
  const slopes = { left: crossfall, right: crossfall };
  return {
    ...computePolarPoint(station, station.bearing + 90, offset * line.scaleFactor),
    z: station.z === null ? null : applyCrossfall(station.z, offset, slopes),
  };
}

function locateOnLine(line: StakeLine, position: PlanePoint): LinePosition {
  const station = line.findNearestStation(position);
  // Outside a corner the nearest station is the vertex, and the offset is the distance to it.
  const side = Math.sign(computeLineOffset(station, station.bearing, position).offset) || 1;
  return { station, offset: (side * computeDistance(station, position)) / line.scaleFactor };
}

export function solveDesign(design: StakeDesign, position: PlanePoint): StakeSolution {
  switch (design.kind) {
    case 'point':
      return { target: design.point, linePosition: null };
    case 'surface': {
      const z = design.sampleElevation(position);
      const target = z === null ? null : { e: position.e, n: position.n, z };
      return { target, linePosition: null };
    }
    case 'line': {
      const { line, distance } = design;
      const linePosition = locateOnLine(line, position);
      const station = distance === null ? linePosition.station : line.computeStation(distance);
      return { target: computePegPoint(design, station), linePosition };
    }
  }
}
