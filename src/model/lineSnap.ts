import * as z from 'zod/mini';

import { SNAP_KINDS } from './projectView';

/** The index of a part that the current revision of its linework no longer has. */
export const MISSING_INDEX = -1;

const sideSchema = z.object({ lineIndex: z.int(), segmentIndex: z.int() });

export const lineSnapSchema = z.object({
  /** That of the stored point. */
  id: z.string(),
  datasetId: z.string(),
  kind: z.enum(SNAP_KINDS),
  /** For a `point`, `lineIndex` is that of a block instance. For an `end`, `segmentIndex` is that of a vertex. */
  side: sideSchema,
  /** Along `side`. */
  fraction: z.number(),
  crossedSide: z.nullable(sideSchema),
  /** Set when `crossedSide` is in another dataset, with the revision that `position` is of. */
  crossedDataset: z.optional(z.object({ datasetId: z.string(), revision: z.string() })),
  /** In place of `crossedSide`: the ends of a straight side between project points, as last read. */
  crossedPoints: z.optional(
    z.array(z.object({ pointId: z.string(), e: z.number(), n: z.number() })),
  ),
  /** In the `revision` of the dataset; null when that has no such position. */
  position: z.nullable(z.object({ e: z.number(), n: z.number(), z: z.nullable(z.number()) })),
  revision: z.string(),
  /** Set when the point took the name of its layer as its code. */
  layerCode: z.optional(z.string()),
});

export type SideIndices = z.infer<typeof sideSchema>;
/** A position on linework that a point follows. Its indices are those of the current revision. */
export type LineSnap = z.infer<typeof lineSnapSchema>;
export type SnapLink = Pick<LineSnap, 'kind' | 'side' | 'fraction'>;
