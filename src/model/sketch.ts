import type { Label, RichText } from '@/core/message';
import type { QuantityKind } from '@/core/quantity';

import { type PlanePoint, type Polyline } from './geometry';

/** What a shape means. Each renderer maps a role to its own colour, weight and dash pattern. */
export const SHAPE_ROLES = [
  /** The computed figure. */
  'result',
  /** Given points and lines. */
  'known',
  /** Tangents, radii, sight lines and unadjusted figures. */
  'construction',
  /** Misclosures, residuals and crossing sides. */
  'error',
  'cut',
  'fill',
  'contour',
  'majorContour',
] as const;

export type ShapeRole = (typeof SHAPE_ROLES)[number];

export function isContourRole(role: ShapeRole): boolean {
  return role === 'contour' || role === 'majorContour';
}

export interface PathShape extends Polyline {
  type: 'path';
  role: ShapeRole;
  /** Fills a closed path with the role's colour at this strength, from 0 to 1. */
  shade?: number;
  /** Omits the outline of a shaded path, for colour maps. */
  isBorderless?: boolean;
  /** Drawn beside the middle of the path. */
  label?: RichText;
}

export interface MarkerShape extends PlanePoint {
  type: 'marker';
  role: ShapeRole;
  label?: RichText;
}

export interface LabelShape extends PlanePoint {
  type: 'label';
  role: ShapeRole;
  label: RichText;
}

export type Shape = PathShape | MarkerShape | LabelShape;

export interface SketchAxis {
  label: Label;
  kind: QuantityKind;
}

export type SketchFrame =
  /** Project coordinates: has a north arrow, and appears on the plan and in CAD exports. */
  | { type: 'project' }
  /** To scale, at an arbitrary position and rotation. */
  | { type: 'local' }
  /** A diagram with independent scales: `e` is the horizontal value and `n` the vertical value. */
  | { type: 'chart'; horizontalAxis: SketchAxis; verticalAxis: SketchAxis };

/** A figure in base units. Where labels collide, those of earlier shapes are kept. */
export interface Sketch {
  title: Label;
  frame: SketchFrame;
  shapes: Shape[];
  caption?: RichText;
  legend?: { role: ShapeRole; shade?: number; label: RichText }[];
}
