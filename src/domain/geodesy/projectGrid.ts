import type { PlanePoint, SpatialPoint } from '@/model/geometry';
import type { Georeference } from '@/model/georeference';
import type { GnssObservation, HeightReference } from '@/model/observation';

import type { CalibrationFit } from './calibration/fitCalibration';
import { type Accuracy, type ReportedAccuracy } from './coordinateAccuracy';
import type { AppliedGridError } from './grids/appliedGrids';

/** Decimal degrees, on the datum of the project's GNSS positions. */
export interface GeographicPosition {
  latitude: number;
  longitude: number;
}

/** Ratios of distances at one point. */
export interface ScaleFactors {
  /** Grid ÷ ellipsoid, including the scale of a site calibration. */
  gridFactor: number;
  /** Ellipsoid ÷ ground. */
  heightFactor: number;
  /** Grid ÷ ground. */
  combinedFactor: number;
}

/** Converts between GNSS positions and one project's grid, including its site calibration. */
export interface ProjectGrid {
  /** For display: "UTM zone 56S", "Arc 1960 / UTM zone 37S", "Local grid". */
  name: string;
  /** ASCII, for files: `56S`, `EPSG:21037`, `custom`, `local`; empty while no UTM zone is set. */
  code: string;
  /** What an elevation reduced from this kind of height refers to: "EGM96", "ODN", "Site datum". */
  getHeightDatumName(heightReference: HeightReference): string;
  /** The grid files in use. */
  gridFiles: NonNullable<Georeference['grids']>;
  /** Why a grid file gives no value at `position`, or anywhere when that is omitted. */
  listGridErrors(position?: GeographicPosition): AppliedGridError[];
  /**
   * GNSS positions have no grid coordinates until the site is calibrated: the grid is local, or no
   * datum shift is known for it.
   */
  needsCalibration: boolean;
  /** A horizontal calibration applies, so the grid differs from the system that `code` names. */
  isCalibrated: boolean;
  calibrationFit: CalibrationFit;
  /**
   * Whether an elevation reduced from this kind of height can be compared with typed or imported
   * levels: after a vertical calibration or a national geoid, or when the user stated it (`projectDatum`).
   */
  isHeightOnDatum(heightReference: HeightReference): boolean;
  /**
   * The error that reducing a fix with this kind of height adds to the receiver's own. Without
   * `position`, a calibration's is that at the centroid of its marks.
   */
  getTransformationAccuracy(
    heightReference: HeightReference,
    position?: GeographicPosition,
  ): Accuracy;
  /** The accuracy of the project coordinates of a fix: the receiver's and the transformation's. */
  getAccuracy(observation: ReportedAccuracy): Accuracy;
  /** Null where the position has no grid coordinates. */
  convertToGrid(position: GeographicPosition): PlanePoint | null;
  /** Null where the grid is not tied to the earth, or the point lies outside the grid's area. */
  convertToGeographic(point: PlanePoint): GeographicPosition | null;
  /** Grid coordinates and elevation of the mark under the pole, in metres. */
  reduceObservation(observation: GnssObservation): {
    e: number | null;
    n: number | null;
    z: number | null;
  };
  /**
   * Grid distance ÷ ground distance; null outside the area of a projected system. A point without
   * an elevation is taken at the site height, else at sea level.
   */
  getCombinedFactor(point: SpatialPoint): number | null;
  /** The combined factor with its two components. */
  getScaleFactors(point: SpatialPoint): ScaleFactors | null;
  /** Bearing of grid north, in degrees clockwise from true north. */
  getConvergence(position: GeographicPosition): number | null;
}
