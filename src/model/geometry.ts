import type { RichText } from '@/core/message';

import type { LayerColor } from './layer';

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

export interface Bounds {
  minE: number;
  minN: number;
  maxE: number;
  maxN: number;
}

/** What a line is on the ground. Each renderer chooses its own style for a kind. */
export const LINE_KINDS = [
  /** Of a parcel. It is open when a deed does not close. */
  'boundary',
  /** Divides a parcel or, when it is closed, bounds the part cut off. */
  'division',
  'traverse',
  'centreline',
  /** A parallel to another line, to be staked. */
  'offset',
  /** Any other computed line, such as an inverse or a fitted arc. */
  'computed',
  /** A given line that the calculation measures from. */
  'reference',
  /** From an instrument to a target. */
  'sight',
  /** A line of a drawing: imported, or joined from coded points. */
  'feature',
] as const;

export type LineKind = (typeof LINE_KINDS)[number];

export interface Layered {
  /** The `name` of one of the figure's layers. Omitted in a figure that has one layer. */
  layer?: string;
  /** Overrides the colour of the layer. */
  color?: LayerColor;
}

/** Exact, with its arcs and heights. */
export interface GeometryLine extends Polyline, Layered {
  kind: LineKind;
  name?: string;
  /** The GIS attributes of an imported line. */
  attributes?: [name: string, value: string][];
}

/** A named position of a result. With neither link it was typed, or is a key point of a line. */
export interface Station extends SpatialPoint {
  kind: 'known' | 'computed';
  /** Empty for an unnamed typed point. */
  name: string;
  code: string | null;
  /** The `key` of the result's output point that this station is. */
  outputKey: string | null;
  /** The project point that this station is. */
  pointId: string | null;
}

/** Drawn to scale, such as the trunk or the spread of a tree. */
export interface GeometryCircle extends SpatialPoint, Layered {
  /** In metres. */
  radius: number;
}

export interface GeometryText extends PlanePoint, Layered {
  text: RichText;
  /** Of a capital letter, in metres. Without it the text is a label, placed where there is room. */
  height?: number;
  /** Of the baseline, in degrees counter-clockwise from east. */
  rotation?: number;
  /** The part of the text that is at `e`, `n`. The defaults are its left end and its baseline. */
  align?: 'centre' | 'right';
  verticalAlign?: 'middle' | 'top';
}

/** Where a symbol of a drawing is inserted. It is not drawn, but can be snapped to. */
export interface Insertion extends SpatialPoint, Layered {
  name: string;
}

export interface ReliefContour extends Polyline {
  /** Null for a contour that format version 1 stored without its label. */
  level: number | null;
  isMajor: boolean;
}

/** The regions in which the depth of cut or fill is within one band. */
export interface DepthBand {
  /** The band's greatest depth in metres: positive for cut and negative for fill. */
  depth: number;
  rings: PlanePoint[][];
}

/** A surface, generalized for display. Exact contours are traced from the surface dataset. */
export interface Relief {
  edges: Polyline[];
  breaklines: Polyline[];
  /** Major contours first, then the longest. */
  contours: ReliefContour[];
  /** From the deepest cut to the deepest fill. */
  depthBands: DepthBand[];
}

/** From a design position to where it was found, in metres. A plan draws it as an enlarged arrow. */
export interface DeviationVector extends PlanePoint {
  deltaE: number;
  deltaN: number;
}

/** The uncertainty of a position, in metres. A plan enlarges it. */
export interface GeometryEllipse extends PlanePoint {
  semiMajor: number;
  semiMinor: number;
  /** Of the major axis. */
  bearing: number;
}

/** What a result or a drawing is on the ground, in project coordinates. */
export interface Geometry {
  lines: GeometryLine[];
  stations: Station[];
  circles?: GeometryCircle[];
  texts?: GeometryText[];
  insertions?: Insertion[];
  relief?: Relief;
  deviations?: DeviationVector[];
  ellipses?: GeometryEllipse[];
}

export const EMPTY_GEOMETRY: Geometry = { lines: [], stations: [] };
