import * as z from 'zod/mini';

import type { Vertex } from '../geometry';
import { boundsSchema } from '../geometrySchema';
import {
  instanceSchema,
  lineSchema,
  type LineworkLine,
  lineworkSchema,
  textSchema,
  vertexSchema,
} from './linework';

const indicesSchema = z.array(z.number());

export const linePageSchema = z.object({
  /** Without property names the text is over a third shorter, and a browser holds all of it in memory. */
  lines: z.object({
    /** Each distinct line, without its vertices. */
    templates: z.array(lineSchema),
    templateIndices: indicesSchema,
    /** For each line, its vertices as `[e, n]`, `[e, n, z]` or, with a bulge, as objects. */
    vertices: z.array(
      z.array(
        z.union([
          z.tuple([z.number(), z.number(), z.optional(z.nullable(z.number()))]),
          vertexSchema,
        ]),
      ),
    ),
  }),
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
export type LinePage = Omit<StoredLinePage, 'lines'> & { lines: LineworkLine[] };
type StoredLinePage = z.infer<typeof linePageSchema>;
type StoredVertex = StoredLinePage['lines']['vertices'][number][number];
export type LinePageEntry = z.infer<typeof pageEntrySchema>;
export type LineDirectory = z.infer<typeof lineDirectorySchema>;

function encodeVertex(vertex: Vertex): StoredVertex {
  if (vertex.bulge !== undefined) return vertex;
  return vertex.z === undefined ? [vertex.e, vertex.n] : [vertex.e, vertex.n, vertex.z];
}

function decodeVertex(vertex: StoredVertex): Vertex {
  if (!Array.isArray(vertex)) return vertex;
  return vertex[2] === undefined
    ? { e: vertex[0], n: vertex[1] }
    : { e: vertex[0], n: vertex[1], z: vertex[2] };
}

export function encodeLinePage(page: LinePage): StoredLinePage {
  const templates: LineworkLine[] = [];
  const indicesByJson = new Map<string, number>();
  const templateIndices = page.lines.map((line) => {
    const template = { ...line, vertices: [] };
    const json = JSON.stringify(template);
    const index = indicesByJson.get(json) ?? templates.push(template) - 1;
    indicesByJson.set(json, index);
    return index;
  });
  const vertices = page.lines.map((line) => line.vertices.map(encodeVertex));
  return { ...page, lines: { templates, templateIndices, vertices } };
}

export function decodeLinePage(page: StoredLinePage): LinePage {
  const { templates, templateIndices, vertices } = page.lines;
  const lines = vertices.map((list, index) => ({
    ...templates[templateIndices[index]],
    vertices: list.map(decodeVertex),
  }));
  return { ...page, lines };
}
