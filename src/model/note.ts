import * as z from 'zod/mini';

import { idSchema, timeSchema } from './valueSchemas';

export const MAX_NOTE_TITLE_LENGTH = 120;
export const MAX_NOTE_BODY_LENGTH = 20000;

export const noteSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: z.string(),
  body: z.string(),
  /** The point that the note is attached to. It is kept while that point is deleted. */
  pointId: z.optional(z.string()),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export type Note = z.infer<typeof noteSchema>;
