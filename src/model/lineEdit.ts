import * as z from 'zod/mini';

/** One code of one point. */
const nodeLinkSchema = z.object({ pointId: z.string(), key: z.string() });

/** `cornerIndex` is 0 for the point itself, and numbers the vertices that its commands add. */
const vertexLinkSchema = z.extend(nodeLinkSchema, { cornerIndex: z.int() });

/** One side of a vertex, in the direction in which its string was observed. */
const lineEndSchema = z.extend(vertexLinkSchema, { side: z.enum(['before', 'after']) });

export const lineEditSchema = z.discriminatedUnion('type', [
  z.object({
    id: z.string(),
    /**
     * `break` removes the segments at both ends. `join` does too, and connects the ends. `direction`
     * makes a line leave the first end that still exists by that end's side.
     */
    type: z.enum(['break', 'join', 'direction']),
    ends: z.tuple([lineEndSchema, lineEndSchema]),
  }),
  z.object({
    id: z.string(),
    type: z.literal('order'),
    /** The same nodes in both lists. */
    oldOrder: z.array(nodeLinkSchema),
    newOrder: z.array(nodeLinkSchema),
  }),
  z.object({
    id: z.string(),
    /** Separates `node` from the previous point of its string and crew. */
    type: z.literal('restart'),
    node: nodeLinkSchema,
    /** The edit replaces a command of this point, and applies only while the point is deleted. */
    deletedPointId: z.optional(z.string()),
    /** `node` continues the open line that ends at this point, if there is one. */
    previousPointId: z.optional(z.string()),
  }),
]);

export type NodeLink = z.infer<typeof nodeLinkSchema>;
export type LineEnd = z.infer<typeof lineEndSchema>;

/**
 * A change to the lines that codes draw. It holds no coordinates and leaves the codes as observed.
 * A later edit overrides an earlier one.
 */
export type LineEdit = z.infer<typeof lineEditSchema>;
export type RestartEdit = Extract<LineEdit, { type: 'restart' }>;
