import * as z from 'zod/mini';

export const georeferenceSchema = z.object({
  system: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('utm'),
      /** Null until the first observed point sets it. */
      zone: z.nullable(z.object({ number: z.int(), hemisphere: z.enum(['N', 'S']) })),
    }),
    z.object({ kind: z.literal('local') }),
  ]),
});

/** How a project's grid and heights relate to GNSS positions. */
export type Georeference = z.infer<typeof georeferenceSchema>;

export const DEFAULT_GEOREFERENCE: Georeference = { system: { kind: 'utm', zone: null } };
