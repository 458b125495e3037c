/** Grid coordinates in metres. */
export interface PlanePoint {
  e: number;
  n: number;
}

export interface SpatialPoint extends PlanePoint {
  /** Elevation in metres; null when unknown. */
  z: number | null;
}

export interface Vertex extends PlanePoint {
  z?: number | null;
  /**
   * Makes the segment to the next vertex a circular arc, by the DXF convention: tan(sweep / 4),
   * positive when the arc turns left (counter-clockwise).
   */
  bulge?: number;
}

export interface Polyline {
  /** A closed polyline does not repeat its first vertex. */
  vertices: Vertex[];
  isClosed: boolean;
}
