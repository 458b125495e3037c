import * as z from 'zod/mini';

import { attributesSchema } from '../point';

export const vertexSchema = z.object({
  e: z.number(),
  n: z.number(),
  z: z.optional(z.nullable(z.number())),
  bulge: z.optional(z.number()),
});

/** `#rrggbb`. */
const colorSchema = z.string().check(z.regex(/^#[0-9a-f]{6}$/));

const styleShape = {
  layer: z.string(),
  /** Overrides the colour of the layer. */
  color: z.optional(colorSchema),
};

export const lineSchema = z.object({
  name: z.string(),
  ...styleShape,
  vertices: z.array(vertexSchema),
  isClosed: z.boolean(),
  /** The GIS attributes other than its name and layer. Undefined when there are none. */
  attributes: z.optional(attributesSchema),
});

export const textSchema = z.object({
  /** Lines are separated by a line feed. */
  text: z.string(),
  ...styleShape,
  e: z.number(),
  n: z.number(),
  /** Of a capital letter. */
  height: z.number(),
  /** Of the baseline, in degrees counter-clockwise from east. */
  rotation: z.number(),
  /** The part of the text that is at `e`, `n`. The defaults are its left end and its baseline. */
  align: z.optional(z.enum(['centre', 'right'])),
  verticalAlign: z.optional(z.enum(['middle', 'top'])),
});

/**
 * Geometry in coordinates of its own, with nested blocks expanded. An item whose layer is empty takes
 * the layer and colour of the instance.
 */
const blockSchema = z.object({
  name: z.string(),
  lines: z.array(lineSchema),
  texts: z.array(textSchema),
});

/** Draws block coordinates (x, y, h) at E = ee·x + en·y + e, N = ne·x + nn·y + n, Z = zz·h + z. */
export const instanceSchema = z.object({
  blockIndex: z.int().check(z.nonnegative()),
  ...styleShape,
  e: z.number(),
  n: z.number(),
  z: z.nullable(z.number()),
  ee: z.number(),
  en: z.number(),
  ne: z.number(),
  nn: z.number(),
  zz: z.number(),
});

export const lineworkSchema = z.object({
  lines: z.array(lineSchema),
  texts: z.optional(z.array(textSchema)),
  blocks: z.optional(z.array(blockSchema)),
  instances: z.optional(z.array(instanceSchema)),
  /** A layer that is not listed has the default colour. */
  layerColors: z.optional(z.array(z.object({ layer: z.string(), color: colorSchema }))),
  /** A calculation has moved it onto the site, where it takes the place of the drawing that it copies. */
  isPlaced: z.optional(z.literal(true)),
});

/** Polylines, parcels, text and repeated symbols in project coordinates, in metres. */
export type Linework = z.infer<typeof lineworkSchema>;
export type LineworkLine = z.infer<typeof lineSchema>;
export type LineworkText = z.infer<typeof textSchema>;
export type Block = z.infer<typeof blockSchema>;
export type BlockInstance = z.infer<typeof instanceSchema>;
