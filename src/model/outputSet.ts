import * as z from 'zod/mini';

export const outputSetSchema = z.object({
  id: z.string(),
  calculationId: z.string(),
  /** Precedes the name of each output. */
  prefix: z.string(),
  /** Replaces the code of each output. */
  code: z.nullable(z.string()),
  /** The outputs that have been stored or declined. An update offers any other as a new point. */
  knownKeys: z.array(z.string()),
});

/** Records that the user stored all of a calculation's points, so that later ones join them. */
export type OutputSet = z.infer<typeof outputSetSchema>;

export const deletedOutputsSchema = z.object({
  id: z.string(),
  calculationId: z.string(),
  keys: z.array(z.string()),
});

/** Outputs whose stored points were deleted. The map and exports omit them while they have no point. */
export type DeletedOutputs = z.infer<typeof deletedOutputsSchema>;
