import * as z from 'zod/mini';

import { timeSchema } from './valueSchemas';

export const FIRST_RESTORE_ID = 'restore:first';
export const LAST_RESTORE_ID = 'restore:last';

export const mergeBaselineSchema = z.object({
  /** `FIRST_RESTORE_ID`, `LAST_RESTORE_ID`, or the replica id of a merged project. */
  id: z.string(),
  /** Set by a restore, to tell this replica of the project from others restored from the same backup. */
  replicaId: z.optional(z.string()),
  /** `updatedAt` of the project in the backup. */
  sourceUpdatedAt: timeSchema,
  /** Set by a restore: the replica that the backup was made from. */
  sourceReplicaId: z.optional(z.string()),
  /** Set by a merge: `updatedAt` of the last state of this replica that the other had received. */
  acknowledgedUpdatedAt: z.optional(timeSchema),
  /** Set by a merge: the name that the other crew was given. */
  crewName: z.optional(z.string()),
  /** Parallel arrays: the `RecordVersion` of each record of the backup. */
  keys: z.array(z.string()),
  hashes: z.array(z.number()),
  /** The records that differed from the backup after the merge. A null `localHash` is an absent record. */
  divergences: z.array(
    z.object({ key: z.string(), localHash: z.nullable(z.number()), isDeclined: z.boolean() }),
  ),
  /** Identical records that the crews created separately: the backup's key, then the project's. */
  aliases: z.array(z.tuple([z.string(), z.string()])),
  /** Points that are kept twice: the backup's key, then the id of the project's copy of that version. */
  pointCopies: z.optional(z.array(z.tuple([z.string(), z.string()]))),
});

/** The record versions that a project received from one backup. A merge infers from it who changed what. */
export type MergeBaseline = z.infer<typeof mergeBaselineSchema>;

interface Replica {
  project: { id: string };
  records?: { mergeBaselines?: readonly MergeBaseline[] };
}

export function findBaseline({ records }: Replica, id: string): MergeBaseline | undefined {
  return records?.mergeBaselines?.find((baseline) => baseline.id === id);
}

/** Identifies one crew's replica of a project, whatever the crew is called. */
export function getReplicaId(replica: Replica): string {
  const restore = findBaseline(replica, LAST_RESTORE_ID) ?? findBaseline(replica, FIRST_RESTORE_ID);
  return restore?.replicaId ?? replica.project.id;
}
