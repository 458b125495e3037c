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
  /** Null guides to the nearest position on the line. */
  chainage: number | null;
  /** Metres to the right of the line. */
  offset: number;
  /** Multiplies an offset to give a grid distance. */
  scaleFactor: number;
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

/** An offset peg carries the level of the line itself, as on a cut sheet. */
function offsetStation(station: LineStation | null, design: LineDesign): SpatialPoint | null {
  if (!station) return null;
  const gridOffset = design.offset * design.scaleFactor;
  return { ...computePolarPoint(station, station.bearing + 90, gridOffset), z: station.z };
}

function locateOnLine(design: LineDesign, position: PlanePoint): LinePosition | null {
  const station = design.line.findNearestStation(position);
  if (!station) return null;
  // Outside a corner the nearest station is the vertex, and the offset is the distance to it.
  const side = Math.sign(computeLineOffset(station, station.bearing, position).offset) || 1;
  return { station, offset: (side * computeDistance(station, position)) / design.scaleFactor };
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
      const linePosition = locateOnLine(design, position);
      const station =
        design.chainage === null
          ? (linePosition?.station ?? null)
          : design.line.findStation(design.chainage);
      return { target: offsetStation(station, design), linePosition };
    }
  }
}
