import * as z from 'zod/mini';

import { vertexSchema } from './datasets/linework';
import { type Geometry, LINE_KINDS } from './geometry';

const positionShape = { e: z.number(), n: z.number() };
export const polylineSchema = z.object({ vertices: z.array(vertexSchema), isClosed: z.boolean() });

export const boundsSchema = z.object({
  minE: z.number(),
  minN: z.number(),
  maxE: z.number(),
  maxN: z.number(),
});

const reliefSchema = z.object({
  edges: z.array(polylineSchema),
  breaklines: z.array(polylineSchema),
  contours: z.array(
    z.extend(polylineSchema, { level: z.nullable(z.number()), isMajor: z.boolean() }),
  ),
  depthBands: z.array(
    z.object({ depth: z.number(), rings: z.array(z.array(z.object(positionShape))) }),
  ),
});

/** The geometry of a result, which has one layer and no circles or texts. */
export const geometrySchema: z.ZodMiniType<Geometry> = z.object({
  lines: z.array(z.extend(polylineSchema, { kind: z.enum(LINE_KINDS) })),
  stations: z.array(
    z.object({
      kind: z.enum(['known', 'computed']),
      name: z.string(),
      code: z.nullable(z.string()),
      ...positionShape,
      z: z.nullable(z.number()),
      outputKey: z.nullable(z.string()),
      pointId: z.nullable(z.string()),
    }),
  ),
  relief: z.optional(reliefSchema),
  deviations: z.optional(
    z.array(z.object({ ...positionShape, deltaE: z.number(), deltaN: z.number() })),
  ),
  ellipses: z.optional(
    z.array(
      z.object({
        ...positionShape,
        semiMajor: z.number(),
        semiMinor: z.number(),
        bearing: z.number(),
      }),
    ),
  ),
});
