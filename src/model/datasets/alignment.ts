import * as z from 'zod/mini';

export const alignmentSchema = z.object({
  startChainage: z.number(),
  /** Lines, arcs and clothoids: curvature, positive to the right, varies linearly along each. */
  elements: z.array(
    z.object({
      e: z.number(),
      n: z.number(),
      bearing: z.number(),
      length: z.number(),
      startCurvature: z.number(),
      endCurvature: z.number(),
    }),
  ),
});

/** A road or rail centreline in project coordinates, in metres and degrees. */
export type Alignment = z.infer<typeof alignmentSchema>;
