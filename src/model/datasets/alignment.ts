import * as z from 'zod/mini';

import type { PlanePoint } from '../geometry';
import { type RoadDesign, roadDesignSchema } from './road';

export interface Pose extends PlanePoint {
  /** Direction of increasing chainage, in degrees. */
  bearing: number;
}

/** A line, arc or clothoid: curvature, in 1/m and positive to the right, varies linearly along it. */
export interface ElementShape {
  length: number;
  startCurvature: number;
  endCurvature: number;
}

/** A shape placed at its start. */
export type AlignmentElement = Pose & ElementShape;

/** Chainage continues from `aheadChainage` at `distance`. */
export interface StationEquation {
  distance: number;
  aheadChainage: number;
}

export type ProfileCurve =
  /** The lengths are horizontal, before and after the PVI. */
  { type: 'parabola'; inLength: number; outLength: number } | { type: 'circle'; radius: number };

/** A point of vertical intersection. */
export interface Pvi {
  distance: number;
  z: number;
  curve: ProfileCurve | null;
}

/**
 * A road or rail centreline in project coordinates. A `distance` is measured along it from its
 * start and is continuous; a chainage is the label of a distance and jumps at station equations.
 */
export interface Alignment {
  startChainage: number;
  /** Grid metres in one metre of any length, radius, chainage or offset; 1 for a grid design. */
  scaleFactor: number;
  /** At least one, in order, each of positive length. */
  elements: AlignmentElement[];
  /** In order of distance. */
  equations: StationEquation[];
  /** In order of distance; empty when the alignment has no levels. */
  profile: Pvi[];
  /** Templates, superelevation and widening; omitted for a bare centreline. */
  road?: RoadDesign;
}

const positiveNumber = z.number().check(z.positive());

const profileCurveSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('parabola'), inLength: positiveNumber, outLength: positiveNumber }),
  z.object({ type: z.literal('circle'), radius: positiveNumber }),
]);

export const alignmentSchema = z.object({
  startChainage: z.number(),
  scaleFactor: positiveNumber,
  elements: z
    .array(
      z.object({
        e: z.number(),
        n: z.number(),
        bearing: z.number(),
        length: positiveNumber,
        startCurvature: z.number(),
        endCurvature: z.number(),
      }),
    )
    .check(z.minLength(1)),
  equations: z.array(z.object({ distance: z.number(), aheadChainage: z.number() })),
  profile: z.array(
    z.object({ distance: z.number(), z: z.number(), curve: z.nullable(profileCurveSchema) }),
  ),
  road: z.optional(roadDesignSchema),
}) satisfies z.ZodMiniType<Alignment>;
