import * as z from 'zod/mini';

import { calculationSchema } from './calculation';
import { recordPageSchema } from './collections';
import { datasetPayloadSchema, datasetSummarySchema } from './dataset';
import { noteSchema } from './note';
import { pointSchema } from './point';
import { idSchema, timeSchema } from './valueSchemas';

export const DELETION_RETENTION_DAYS = 60;

export const deletionSummarySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  createdAt: timeSchema,
  /** The kind of the records that the user chose. Others can have gone with them. */
  kind: z.enum(['calculation', 'note', 'dataset', 'point', 'photo', 'record']),
  count: z.int(),
  /** The first few. */
  names: z.array(z.string()),
});

export const deletedRecordsSchema = z.object({
  calculations: z.array(calculationSchema),
  notes: z.array(noteSchema),
  points: z.array(pointSchema),
  datasets: z.array(z.object({ summary: datasetSummarySchema, payload: datasetPayloadSchema })),
  recordPages: z.array(recordPageSchema),
});

export type DeletionSummary = z.infer<typeof deletionSummarySchema>;
export type DeletedRecords = z.infer<typeof deletedRecordsSchema>;

/** The records that one write deleted. They keep their ids, so restoring them restores their links. */
export type Deletion = DeletionSummary & { contents: DeletedRecords };
