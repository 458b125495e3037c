import * as z from 'zod/mini';

import { alignmentSchema } from './datasets/alignment';
import { lineworkSchema } from './datasets/linework';
import { surfaceSchema } from './datasets/surface';
import { idSchema, timeSchema } from './valueSchemas';

export const datasetPayloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('linework'), content: lineworkSchema }),
  z.object({ kind: z.literal('alignment'), content: alignmentSchema }),
  z.object({ kind: z.literal('surface'), content: surfaceSchema }),
]);

export const datasetSummarySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  kind: z.enum(['linework', 'alignment', 'surface']),
  name: z.string(),
  /** A new identifier is assigned whenever the content changes. */
  revision: z.string(),
  /** The calculation that produces the dataset; null when it was imported. */
  calculationId: z.nullable(z.string()),
  createdAt: timeSchema,
});

export type DatasetPayload = z.infer<typeof datasetPayloadSchema>;
export type DatasetKind = DatasetPayload['kind'];
export type DatasetContents = {
  [Payload in DatasetPayload as Payload['kind']]: Payload['content'];
};
export type DatasetSummary = z.infer<typeof datasetSummarySchema>;

/** Geometry other than points that tools share. */
export type Dataset = DatasetSummary & DatasetPayload;

export function getDatasetPayload({ kind, content }: Dataset): DatasetPayload {
  return { kind, content } as DatasetPayload;
}
