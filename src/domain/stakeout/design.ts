import { computeDesignLevel, type DesignSection } from '../earthworks/crossfall';
import {
  computeDistance,
  computeLineOffset,
  computePolarPoint,
  type PlanePoint,
  type SpatialPoint,
} from '../geometry/plane';
import type { SurfaceSampler } from '../surface/sampleSurface';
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
}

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

function locateOnLine(line: StakeLine, position: PlanePoint): LinePosition {
  const station = line.findNearestStation(position);
  // Outside a corner the nearest station is the vertex, and the offset is the distance to it.
  const side = Math.sign(computeLineOffset(station, station.bearing, position).offset) || 1;
  return { station, offset: (side * computeDistance(station, position)) / line.scaleFactor };
}

/** The target of a design that does not depend on the pole's position; otherwise null. */
export function findFixedTarget(design: StakeDesign): SpatialPoint | null {
  if (design.kind === 'point') return design.point;
  if (design.kind === 'surface' || design.distance === null) return null;
  return computePegPoint(design, design.line.computeStation(design.distance));
}

export function solveDesign(design: StakeDesign, position: PlanePoint): StakeSolution {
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
      // With neither a chainage nor an offset, the cut or fill is to the design under the pole.
      const levelOffset = design.offset || linePosition.offset;
      const target =
        findFixedTarget(design) ?? computePegPoint(design, linePosition.station, levelOffset);
      return { target, linePosition };
    }
  }
}
