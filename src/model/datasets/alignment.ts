import * as z from 'zod/mini';

import type { Alignment } from '@/domain/alignment/alignment';

const positiveNumber = z.number().check(z.positive());

const profileCurveSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('parabola'), inLength: positiveNumber, outLength: positiveNumber }),
  z.object({ type: z.literal('circle'), radius: positiveNumber }),
]);

export const alignmentSchema = z.object({
  startChainage: z.number(),
  scaleFactor: positiveNumber,
  elements: z
    .array(
      z.object({
        e: z.number(),
        n: z.number(),
        bearing: z.number(),
        length: positiveNumber,
        startCurvature: z.number(),
        endCurvature: z.number(),
      }),
    )
    .check(z.minLength(1)),
  equations: z.array(z.object({ distance: z.number(), aheadChainage: z.number() })),
  profile: z.array(
    z.object({ distance: z.number(), z: z.number(), curve: z.nullable(profileCurveSchema) }),
  ),
}) satisfies z.ZodMiniType<Alignment>;

export type { Alignment };
