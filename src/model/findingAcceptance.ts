import * as z from 'zod/mini';

import { timeSchema } from './valueSchemas';

export const MAX_REASON_LENGTH = 500;

export const findingAcceptanceSchema = z.object({
  id: z.string(),
  /** With `subjectId` and `calculationId`, identifies the finding. */
  kind: z.string(),
  subjectId: z.optional(z.string()),
  calculationId: z.optional(z.string()),
  /** A hash of the finding's evidence. The acceptance applies only while that is unchanged. */
  evidenceHash: z.number(),
  reason: z.string(),
  createdAt: timeSchema,
});

/** The user's reason for leaving a finding of the job check as it is. */
export type FindingAcceptance = z.infer<typeof findingAcceptanceSchema>;
