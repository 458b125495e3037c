import * as z from 'zod/mini';

import type { Job } from '@/core/job';
import { calculationResultSchema, calculationSummarySchema } from '@/model/calculation';
import { recordPageSchema } from '@/model/collections';
import { datasetPayloadSchema, datasetSummarySchema } from '@/model/dataset';
import { lineDirectorySchema, linePageSchema } from '@/model/datasets/linePages';
import { deletedRecordsSchema, deletionSummarySchema } from '@/model/deletion';
import { dependencyEntrySchema } from '@/model/dependency';
import { draftSchema, pointSnapshotSchema } from '@/model/draft';
import { geometrySchema } from '@/model/geometrySchema';
import { migrateResult } from '@/model/migrateResult';
import { applyMigrations, type Migrations } from '@/model/migrations';
import { noteSchema } from '@/model/note';
import { parseInSlices, SchemaError } from '@/model/parseInSlices';
import { pointColumnsSchema } from '@/model/pointColumns';
import { projectSummarySchema } from '@/model/project';
import { settingsSchema } from '@/model/settings';

import type { RecordTable } from '../database/schema';
import { InvalidRecordError } from '../errors';
import { deletedPositionSchema } from './pages';

/** The version of the JSON in every row. Increment it when a schema below changes. */
export const RECORD_VERSION = 2;

/** Applied on read; a row keeps its version until its record is next written. */
export const RECORD_MIGRATIONS: Migrations<{ table: RecordTable; value: unknown }> = {
  1: ({ table, value }) => ({ table, value: table === 'results' ? migrateResult(value) : value }),
};

const RECORD_SCHEMAS = {
  settings: settingsSchema,
  projects: projectSummarySchema,
  calculations: calculationSummarySchema,
  drafts: z.object({ inputVersion: z.int(), draft: draftSchema }),
  point_sets: z.array(pointSnapshotSchema),
  results: calculationResultSchema,
  notes: noteSchema,
  point_pages: pointColumnsSchema,
  datasets: datasetSummarySchema,
  dataset_payloads: datasetPayloadSchema,
  geometries: geometrySchema,
  line_directories: lineDirectorySchema,
  line_pages: linePageSchema,
  record_pages: recordPageSchema,
  dependencies: dependencyEntrySchema,
  deletions: deletionSummarySchema,
  deleted_records: z.object({
    contents: deletedRecordsSchema,
    positions: z.array(z.nullable(deletedPositionSchema)),
  }),
} satisfies Record<RecordTable, z.ZodMiniType>;

export type RecordValue<Table extends RecordTable> = z.infer<(typeof RECORD_SCHEMAS)[Table]>;

/** Returns a copy of `value` without the properties that `table` does not store. */
export function* validateRecord<Table extends RecordTable>(
  table: Table,
  value: unknown,
): Job<RecordValue<Table>> {
  try {
    return (yield* parseInSlices(RECORD_SCHEMAS[table], value)) as RecordValue<Table>;
  } catch (error) {
    if (!(error instanceof SchemaError)) throw error;
    throw new InvalidRecordError(`A record of table "${table}" has ${error.message}`);
  }
}

/** Validates first: JSON turns NaN and Infinity into null, which could not be read back. */
export function* encodeRecord(table: RecordTable, value: unknown): Job<string> {
  return JSON.stringify(yield* validateRecord(table, value));
}

export function* decodeRecord<Table extends RecordTable>(
  table: Table,
  json: string,
  version: number,
): Job<RecordValue<Table>> {
  const record = { table, value: JSON.parse(json) };
  const { value } = applyMigrations(record, RECORD_MIGRATIONS, version, RECORD_VERSION);
  return yield* validateRecord(table, value);
}
