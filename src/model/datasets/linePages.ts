import * as z from 'zod/mini';

import { boundsSchema } from '../geometrySchema';
import { instanceSchema, lineSchema, lineworkSchema, textSchema } from './linework';

const indicesSchema = z.array(z.number());

export const linePageSchema = z.object({
  lines: z.array(lineSchema),
  texts: z.array(textSchema),
  instances: z.array(instanceSchema),
  /** The index of each item in its list of the whole linework. */
  indices: z.object({ lines: indicesSchema, texts: indicesSchema, instances: indicesSchema }),
  /** The index that `findLine` takes for the first line of each instance. */
  instanceLineIndices: indicesSchema,
});

const pageEntrySchema = z.object({
  bounds: boundsSchema,
  /** The pages of one depth cover the drawing evenly. Deeper pages hold smaller items. */
  depth: z.number(),
  /** Into the directory's `layers`. */
  layerIndices: indicesSchema,
  /** The number of vertices that the page draws on each of those layers. */
  vertexCounts: indicesSchema,
  /** The layer and rough position of some of its items, from `encodeSample`. */
  samples: indicesSchema,
});

export const lineDirectorySchema = z.object({
  /** The linework without its lines, texts and instances. */
  header: lineworkSchema,
  layers: z.array(z.object({ name: z.string(), bounds: boundsSchema })),
  pages: z.array(pageEntrySchema),
});

/** The items of a drawing in one region and range of sizes. */
export type LinePage = z.infer<typeof linePageSchema>;
export type LinePageEntry = z.infer<typeof pageEntrySchema>;
export type LineDirectory = z.infer<typeof lineDirectorySchema>;
