import * as z from 'zod/mini';

export const surfaceSchema = z.object({
  /** Easting, northing and elevation of each vertex in turn, in metres. */
  coordinates: z.array(z.number()),
  /** Three vertex indices for each triangle. */
  triangles: z.array(z.number()),
  /** Metres. Set by the calculation that built the surface, so that exports draw its contours. */
  contourInterval: z.optional(z.number()),
});

/** A triangulated irregular network in project coordinates. */
export type Surface = z.infer<typeof surfaceSchema>;
