import type { Observation } from '@/model/observation';

import type { PlanePoint, SpatialPoint } from '../geometry/plane';

/** Decimal degrees, on the datum of the project's GNSS positions. */
export interface GeographicPosition {
  latitude: number;
  longitude: number;
}

/** Converts between GNSS positions and one project's grid, including its site calibration. */
export interface ProjectGrid {
  /** For display: "UTM zone 56S", "Arc 1960 / UTM zone 37S", "Local grid". */
  name: string;
  /** ASCII, for files: `56S`, `EPSG:21037`, `custom`, `local`; empty while no UTM zone is set. */
  code: string;
  /** What the elevations of observed points refer to, for example "EGM96". */
  heightDatumName: string;
  /** Null where the position has no grid coordinates. */
  convertToGrid(position: GeographicPosition): PlanePoint | null;
  /** Null where the grid is not tied to the earth, or the point lies outside the grid's area. */
  convertToGeographic(point: PlanePoint): GeographicPosition | null;
  /** Grid coordinates and elevation of the mark under the pole, in metres. */
  reduceObservation(observation: Observation): {
    e: number | null;
    n: number | null;
    z: number | null;
  };
  /** Grid distance ÷ ground distance; null outside the area of a projected system. */
  getCombinedFactor(point: SpatialPoint): number | null;
  /** Bearing of grid north, in degrees clockwise from true north. */
  getConvergence(position: GeographicPosition): number | null;
}
