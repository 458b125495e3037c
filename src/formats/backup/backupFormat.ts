import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromString } from '@exodus/bytes/utf8.js';
import * as z from 'zod/mini';

import { type Job } from '@/core/job';
import { calculationSchema } from '@/model/calculation';
import { recordPageSchema } from '@/model/collections';
import { datasetPayloadSchema, datasetSummarySchema } from '@/model/dataset';
import { migrateResult } from '@/model/migrateResult';
import type { Migrations } from '@/model/migrations';
import { noteSchema } from '@/model/note';
import { pointColumnsSchema } from '@/model/pointColumns';
import { projectSchema } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import { idSchema, timeSchema } from '@/model/valueSchemas';
import { ANGLE_FORMATS } from '@/quantities/units';

// A backup is UTF-8 JSON Lines: a header, the entries of each project, and an `end` entry.
// docs/data-backup-privacy.md describes the format.

export const BACKUP_FORMAT_NAME = 'field-surveying-backup';
export const BACKUP_EXTENSION = 'jsonl';
export const BACKUP_MIME_TYPE = 'application/jsonl';
export const MAX_BACKUP_MEGABYTES = 500;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1e6;

/** Increment it when `entrySchema` or a schema inside it changes. */
export const BACKUP_VERSION = 2;

const calculationEntrySchema = z.object({
  type: z.literal('calculation'),
  value: z.looseObject({}),
});

/** Applied to each entry of an older file before it is validated. */
export const BACKUP_MIGRATIONS: Migrations<unknown> = {
  1: (entry) => {
    const { data } = calculationEntrySchema.safeParse(entry);
    return data
      ? { ...data, value: { ...data.value, result: migrateResult(data.value.result) } }
      : entry;
  },
};

export interface Backup extends Omit<BackupHeader, 'format' | 'version'> {
  projects: readonly ProjectContents[];
}

/** The part of the first line that every version keeps. */
export const signatureSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  version: z.int().check(z.gte(1)),
});

/** `projectId` is null for a blob that all projects share. */
const blobSchema = z.object({ id: idSchema, projectId: z.nullable(idSchema) });

export const headerSchema = z.extend(signatureSchema, {
  createdAt: timeSchema,
  /** From the settings, for the projects that have no format of their own. */
  angleFormat: z.optional(z.enum(ANGLE_FORMATS)),
  /** From the settings. A merge labels the records with it. */
  crewName: z.optional(z.string()),
  /** The other files of the archive. */
  blobs: z.optional(z.array(blobSchema)),
});

export const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('project'), value: projectSchema }),
  z.object({ type: z.literal('points'), value: pointColumnsSchema }),
  z.object({ type: z.literal('note'), value: noteSchema }),
  z.object({ type: z.literal('calculation'), value: calculationSchema }),
  z.object({
    type: z.literal('dataset'),
    value: datasetSummarySchema,
    payload: datasetPayloadSchema,
  }),
  z.object({ type: z.literal('records'), value: recordPageSchema }),
  z.object({ type: z.literal('end'), checksum: z.int() }),
]);

export type BackupBlob = z.infer<typeof blobSchema>;
export type BackupHeader = z.infer<typeof headerSchema>;
export type BackupEntry = z.infer<typeof entrySchema>;

const OPENING_BRACE = 0x7b;
const CLOSING_BRACE = 0x7d;
const CHECKSUM_BLOCK_SIZE = 2 ** 17;

/** Covers only the JSON object, so a byte order mark or another line ending does not matter. */
export function* computeLineChecksum(line: Uint8Array): Job<number> {
  const bytes = line.subarray(line.indexOf(OPENING_BRACE), line.lastIndexOf(CLOSING_BRACE) + 1);
  const firstLength = bytes.length % CHECKSUM_BLOCK_SIZE;
  let checksum = crc32(bytes.subarray(0, firstLength));
  for (let start = firstLength; start < bytes.length; start += CHECKSUM_BLOCK_SIZE) {
    yield start / bytes.length;
    // `crc32` takes no initial value. XOR into the first four bytes of a copy has the same effect.
    const block = new Uint8Array(bytes.subarray(start, start + CHECKSUM_BLOCK_SIZE));
    for (let index = 0; index < 4; index++) block[index] ^= checksum >>> (8 * index);
    checksum = crc32(block);
  }
  return checksum;
}

/** Detects changed, missing, repeated and reordered lines. */
export function combineChecksums(lineChecksums: readonly number[]): number {
  return crc32(utf8fromString(lineChecksums.join(',')));
}
