import * as z from 'zod/mini';

export const vertexSchema = z.object({
  e: z.number(),
  n: z.number(),
  z: z.optional(z.nullable(z.number())),
  bulge: z.optional(z.number()),
});

export const lineworkSchema = z.object({
  lines: z.array(
    z.object({
      name: z.string(),
      layer: z.string(),
      vertices: z.array(vertexSchema),
      isClosed: z.boolean(),
    }),
  ),
});

/** Polylines and parcels in project coordinates, in metres. */
export type Linework = z.infer<typeof lineworkSchema>;
