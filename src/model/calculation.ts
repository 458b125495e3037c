import * as z from 'zod/mini';

import { distanceBasisSchema, draftSchema } from './draft';
import { geometrySchema } from './geometrySchema';
import { tolerancesSchema } from './project';
import { reportSchema } from './reportSchema';
import { idSchema, timeSchema } from './valueSchemas';

export const CALCULATION_STATUSES = ['draft', 'computed', 'stale'] as const;
export const MAX_CALCULATION_TITLE_LENGTH = 120;

export type CalculationStatus = (typeof CALCULATION_STATUSES)[number];

export const calculationSummarySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  type: z.string(),
  title: z.string(),
  /**
   * Relates the draft to the result. A computed calculation is also shown as stale while a point,
   * dataset or project setting that it used has changed; that state is derived and never stored.
   */
  status: z.enum(CALCULATION_STATUSES),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});

export const usedContextSchema = z.object({
  /** Only those that the computation read. */
  tolerances: z.nullable(z.partial(tolerancesSchema)),
  scale: z.nullable(
    z.object({ basis: distanceBasisSchema, combinedFactor: z.nullable(z.number()) }),
  ),
  /** `CodedGround.hash` of the point set whose codes were read. */
  codedGroundHash: z.optional(z.number()),
  /** Present when the computation read it. */
  transformationAccuracy: z.optional(z.nullable(z.number())),
  /** Where the factor was evaluated, so that it can be checked without reading the input. */
  scalePoints: z.optional(
    z.array(z.object({ e: z.number(), n: z.number(), z: z.nullable(z.number()) })),
  ),
});

const pointUsageSchema = z.object({ usesElevation: z.boolean(), usesCode: z.boolean() });

export const calculationResultSchema = z.object({
  report: reportSchema,
  /** Stored apart from the report. A version 1 result has none until its project is upgraded. */
  geometry: z.optional(geometrySchema),
  context: usedContextSchema,
  /**
   * What was read from the points of each visible field, by `fieldKey` or `tableKey.columnKey`.
   * A version 1 result has none until its project is upgraded.
   */
  usage: z.optional(z.record(z.string(), pointUsageSchema)),
});

export const calculationSchema = z.extend(calculationSummarySchema, {
  inputVersion: z.int(),
  draft: draftSchema,
  result: z.nullable(calculationResultSchema),
});

export type CalculationSummary = z.infer<typeof calculationSummarySchema>;

/** The project settings that a result depends on; null where the calculator does not use them. */
export type UsedContext = z.infer<typeof usedContextSchema>;

export type CalculationResult = z.infer<typeof calculationResultSchema>;
export type Calculation = z.infer<typeof calculationSchema>;

export type PointUsage = z.infer<typeof pointUsageSchema>;
