import * as z from 'zod/mini';

import type { Label, RichMessage, RichText } from '@/core/message';
import { QUANTITY_KINDS } from '@/core/quantity';

const quantitySchema = z.object({ kind: z.enum(QUANTITY_KINDS), value: z.number() });

export const labelSchema: z.ZodMiniType<Label> = z.union([
  z.string(),
  z.object({
    id: z.string(),
    values: z.optional(
      z.record(z.string(), z.union([z.number(), z.boolean(), z.lazy(() => labelSchema)])),
    ),
  }),
]);

const richMessageSchema: z.ZodMiniType<RichMessage> = z.object({
  id: z.string(),
  values: z.optional(
    z.record(
      z.string(),
      z.union([z.number(), z.boolean(), quantitySchema, z.lazy(() => richTextSchema)]),
    ),
  ),
});

export const richTextSchema: z.ZodMiniType<RichText> = z.union([
  z.string(),
  richMessageSchema,
  z.array(z.union([z.string(), quantitySchema, richMessageSchema])),
]);
