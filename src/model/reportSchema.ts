import * as z from 'zod/mini';

import { QUANTITY_KINDS } from '@/core/quantity';

import { vertexSchema } from './datasets/linework';
import { type OutputLevel, type OutputPoint, type Report } from './report';
import { SHAPE_ROLES, type Sketch } from './sketch';
import { labelSchema, richTextSchema } from './textSchemas';

// The type annotations detect a missing required property but not a missing optional one, so
// objects that can have optional properties are loose: they keep the keys that they do not list.

const quantityKindSchema = z.enum(QUANTITY_KINDS);
const roleSchema = z.enum(SHAPE_ROLES);

const positionShape = { e: z.number(), n: z.number() };
const axisSchema = z.looseObject({ label: labelSchema, kind: quantityKindSchema });

const shapeSchema = z.discriminatedUnion('type', [
  z.looseObject({
    type: z.literal('path'),
    role: roleSchema,
    vertices: z.array(vertexSchema),
    isClosed: z.boolean(),
    shade: z.optional(z.number()),
    isBorderless: z.optional(z.boolean()),
    label: z.optional(richTextSchema),
  }),
  z.looseObject({
    type: z.literal('marker'),
    role: roleSchema,
    ...positionShape,
    label: z.optional(richTextSchema),
  }),
  z.looseObject({
    type: z.literal('label'),
    role: roleSchema,
    ...positionShape,
    label: richTextSchema,
  }),
]);

const sketchSchema: z.ZodMiniType<Sketch> = z.looseObject({
  title: labelSchema,
  frame: z.discriminatedUnion('type', [
    z.looseObject({ type: z.literal('project') }),
    z.looseObject({ type: z.literal('local') }),
    z.looseObject({
      type: z.literal('chart'),
      horizontalAxis: axisSchema,
      verticalAxis: axisSchema,
    }),
  ]),
  shapes: z.array(shapeSchema),
  caption: z.optional(richTextSchema),
  legend: z.optional(
    z.array(
      z.looseObject({ role: roleSchema, shade: z.optional(z.number()), label: richTextSchema }),
    ),
  ),
});

const cellSchema = z.nullable(z.union([z.number(), labelSchema]));

const columnSchema = z.looseObject({
  key: z.string(),
  label: labelSchema,
  kind: z.enum([...QUANTITY_KINDS, 'text']),
});

const valueSchema = z.extend(columnSchema, { value: cellSchema });

const draftEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('setText'),
    path: z.array(z.union([z.string(), z.number()])),
    text: z.string(),
  }),
  z.object({
    type: z.literal('insertRow'),
    tableKey: z.string(),
    rowIndex: z.int(),
    cells: z.record(z.string(), z.string()),
  }),
]);

export const outputPointSchema: z.ZodMiniType<OutputPoint> = z.looseObject({
  key: z.string(),
  name: z.string(),
  code: z.nullable(z.string()),
  ...positionShape,
  z: z.nullable(z.number()),
  isDesign: z.optional(z.literal(true)),
  hasChainageName: z.optional(z.literal(true)),
  hasChainageKey: z.optional(z.literal(true)),
});

export const outputLevelSchema: z.ZodMiniType<OutputLevel> = z.looseObject({
  key: z.string(),
  name: z.string(),
  z: z.number(),
});

const tablesSchema = z.array(
  z.looseObject({
    key: z.string(),
    title: labelSchema,
    columns: z.array(columnSchema),
    rows: z.array(z.array(cellSchema)),
  }),
);

const workingStepSchema = z.object({
  title: richTextSchema,
  formula: richTextSchema,
  substitution: richTextSchema,
  result: z.object({ kind: quantityKindSchema, value: z.number() }),
});

export const reportSchema: z.ZodMiniType<Report> = z.looseObject({
  headline: z.array(valueSchema),
  values: z.array(valueSchema),
  csvOrder: z.optional(z.array(z.string())),
  checks: z.array(
    z.looseObject({
      key: z.string(),
      label: labelSchema,
      isPassed: z.boolean(),
      detail: richTextSchema,
    }),
  ),
  warnings: z.array(z.looseObject({ code: z.string(), message: richTextSchema })),
  suggestions: z.array(
    z.looseObject({
      title: richTextSchema,
      detail: richTextSchema,
      edits: z.array(draftEditSchema),
    }),
  ),
  sketches: z.array(sketchSchema),
  tables: tablesSchema,
  passages: z.array(z.looseObject({ key: z.string(), title: labelSchema, text: richTextSchema })),
  points: z.array(outputPointSchema),
  levels: z.array(outputLevelSchema),
  method: labelSchema,
  working: z.optional(z.object({ tables: tablesSchema, steps: z.array(workingStepSchema) })),
});
