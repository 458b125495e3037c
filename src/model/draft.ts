import * as z from 'zod/mini';

import { LENGTH_UNITS } from '@/quantities/units';

import { polylineSchema } from './geometrySchema';
import { pointQuerySchema } from './pointQuery';
import { entryFormatSchema } from './valueSchemas';

export const distanceBasisSchema = z.enum(['grid', 'ground']);

export const pointSnapshotSchema = z.object({
  pointId: z.string(),
  name: z.string(),
  code: z.nullable(z.string()),
  e: z.number(),
  n: z.number(),
  z: z.nullable(z.number()),
  sigma: z.nullable(z.number()),
  /** Set for a peg that has not been levelled: `z` is its design level. */
  isDesign: z.optional(z.literal(true)),
});

const pointValueSchema = z.object({
  type: z.literal('point'),
  name: z.string(),
  e: z.string(),
  n: z.string(),
  z: z.string(),
  link: z.nullable(pointSnapshotSchema),
  /** `z` was typed over the elevation of the linked point, which still gives the position. */
  hasOwnElevation: z.optional(z.literal(true)),
  /** `link` is kept as the value, and no longer follows its point. */
  isDetached: z.optional(z.literal(true)),
});

const pointSetValueSchema = z.object({
  type: z.literal('pointSet'),
  points: z.array(pointSnapshotSchema),
  /** When set, `points` is the result of its last evaluation. */
  query: z.optional(pointQuerySchema),
  /** Chosen points that have been deleted. They join again when they are restored. */
  absentIds: z.optional(z.array(z.string())),
  /** Further members, as they were before the calculation's own outputs replaced them. */
  detachedPoints: z.optional(z.array(pointSnapshotSchema)),
});

const datasetLinkSchema = z.object({
  datasetId: z.string(),
  name: z.string(),
  /** The dataset's `revision` when the calculation read it. */
  revision: z.string(),
});

const datasetValueSchema = z.object({
  type: z.literal('dataset'),
  link: z.nullable(datasetLinkSchema),
});

const cellValueSchema = z.union([z.string(), z.boolean(), pointValueSchema]);

const draftRowSchema = z.object({
  rowId: z.string(),
  cells: z.record(z.string(), cellValueSchema),
  /** The pasted words that a row is to be filled in from, or that it assumes a value for. */
  excerpt: z.optional(z.object({ status: z.enum(['unread', 'assumed']), text: z.string() })),
});

const tableValueSchema = z.object({ type: z.literal('table'), rows: z.array(draftRowSchema) });

const draftValueSchema = z.union([
  z.string(),
  z.boolean(),
  z.discriminatedUnion('type', [
    pointValueSchema,
    pointSetValueSchema,
    datasetValueSchema,
    tableValueSchema,
  ]),
]);

const sourceLineSchema = z.extend(datasetLinkSchema, {
  lineIndex: z.int(),
  /** Limits the line to one of its segments. */
  segmentIndex: z.optional(z.int()),
});

const parallelSchema = z.object({ offset: z.number(), rise: z.number() });

/** A line that field codes draw, as it was when a draft last took its corners. */
export const codedLineLinkSchema = z.object({
  name: z.string(),
  /** The distinct points that give the line, in its order. */
  pointIds: z.array(z.string()),
  parallel: z.optional(parallelSchema),
  /** Every parallel of the same line, including `parallel`. */
  allParallels: z.optional(z.array(parallelSchema)),
  shape: polylineSchema,
  /** For each vertex of `shape`. Null for one that a command constructs. */
  vertexPointIds: z.array(z.nullable(z.string())),
  /** Limits the link to one segment of `shape`. */
  segmentIndex: z.optional(z.int()),
});

const sharedLineSchema = z.extend(polylineSchema, {
  /** For each vertex, the key of the output that it is. */
  cornerKeys: z.optional(z.array(z.nullable(z.string()))),
});

const sharedBoundarySchema = z.extend(sharedLineSchema, {
  cutOffPart: z.optional(sharedLineSchema),
});

const referenceValueSchema = z.discriminatedUnion('type', [pointValueSchema, datasetValueSchema]);

export const sharedValuesSchema = z.object({
  boundary: z.optional(sharedBoundarySchema),
  /** By the key of a top-level field. Lengths are in `lengthUnit`. */
  texts: z.record(z.string(), z.string()),
  /** Points and dataset links, with keys and lengths as in `texts`. */
  references: z.optional(z.record(z.string(), referenceValueSchema)),
  lengthUnit: z.enum(LENGTH_UNITS),
});

export const copySourceSchema = z.extend(sharedValuesSchema, { calculationId: z.string() });

export const draftSchema = z.object({
  format: entryFormatSchema,
  /** Null until the user chooses: ground on the project's grid, otherwise grid. */
  distanceBasis: z.nullable(distanceBasisSchema),
  values: z.record(z.string(), draftValueSchema),
  /** Its raw file stated the length unit of `format`, which is never reinterpreted. */
  hasStatedUnit: z.optional(z.literal(true)),
  sourceLine: z.optional(sourceLineSchema),
  codedLine: z.optional(codedLineLinkSchema),
  copySources: z.optional(z.array(copySourceSchema)),
});

export type DistanceBasis = z.infer<typeof distanceBasisSchema>;

/** A project point as it was when a calculation read it, in unrounded metres. */
export type PointSnapshot = z.infer<typeof pointSnapshotSchema>;

/** While `link` is set, the coordinate texts are for display and the snapshot is the value. */
export type PointValue = z.infer<typeof pointValueSchema>;

export type PointSetValue = z.infer<typeof pointSetValueSchema>;
export type DatasetLink = z.infer<typeof datasetLinkSchema>;
/** The line of a dataset that a draft's corners were taken from. A new revision rewrites them. */
export type SourceLine = z.infer<typeof sourceLineSchema>;
export type CodedLineLink = z.infer<typeof codedLineLinkSchema>;
/** The main line of a result: a parcel's boundary, a traverse, an inverse or a fitted arc. */
export type SharedBoundary = z.infer<typeof sharedBoundarySchema>;
/** What a draft can copy from a computed calculation. */
export type SharedValues = z.infer<typeof sharedValuesSchema>;
/** The values that a draft copied, as they last were. An input that still equals its copy follows it. */
export type CopySource = z.infer<typeof copySourceSchema>;
export type DatasetValue = z.infer<typeof datasetValueSchema>;
export type ReferenceValue = z.infer<typeof referenceValueSchema>;
export type CellValue = z.infer<typeof cellValueSchema>;
export type DraftRow = z.infer<typeof draftRowSchema>;
export type TableValue = z.infer<typeof tableValueSchema>;
export type DraftValue = z.infer<typeof draftValueSchema>;

/** A calculation's input as typed, which may be incomplete or invalid. */
export type Draft = z.infer<typeof draftSchema>;

export function listSetMembers({ points, detachedPoints }: PointSetValue): PointSnapshot[] {
  return detachedPoints ? detachedPoints.concat(points) : points;
}
