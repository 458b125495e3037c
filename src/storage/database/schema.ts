import { appSchema, tableSchema } from '@nozbe/watermelondb';
import type { ColumnSchema } from '@nozbe/watermelondb/Schema';
import { createTable, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

import type { DatabaseDefinition } from './connection';

const VERSION_1_TABLES = [
  'settings',
  'projects',
  'calculations',
  'drafts',
  'point_sets',
  'results',
  'notes',
  'point_pages',
  'datasets',
  'dataset_payloads',
] as const;

const VERSION_2_TABLES = [
  'geometries',
  'line_directories',
  'line_pages',
  'record_pages',
  'dependencies',
  'deletions',
  'deleted_records',
] as const;

export const RECORD_TABLES = [...VERSION_1_TABLES, ...VERSION_2_TABLES] as const;

export const CHUNK_TABLE = 'chunks';

/** Lists the blobs of an uncommitted write, so that they can be deleted if the process ends. */
export const STAGED_BLOB_TABLE = 'staged_blobs';

export type RecordTable = (typeof RECORD_TABLES)[number];

/**
 * Every value is inside the JSON text, because WatermelonDB turns null and NaN in a number column
 * into 0. A long text is a blob: `chunk_count` rows of `CHUNK_TABLE`, and `json` is empty.
 */
export interface RecordRow {
  id: string;
  project_id: string;
  version: number;
  json: string;
  blob_id: string;
  chunk_count: number;
}

export interface ChunkRow {
  id: string;
  text: string;
}

export interface StagedBlobRow {
  /** The `blob_id`. */
  id: string;
  chunk_count: number;
}

const RECORD_COLUMNS: ColumnSchema[] = [
  { name: 'project_id', type: 'string', isIndexed: true },
  { name: 'version', type: 'number' },
  { name: 'json', type: 'string' },
  { name: 'blob_id', type: 'string' },
  { name: 'chunk_count', type: 'number' },
];

export const SURVEY_DATABASE: DatabaseDefinition = {
  name: 'survey',
  schema: appSchema({
    version: 2,
    tables: [
      ...RECORD_TABLES.map((name) => tableSchema({ name, columns: RECORD_COLUMNS })),
      tableSchema({ name: CHUNK_TABLE, columns: [{ name: 'text', type: 'string' }] }),
      tableSchema({ name: STAGED_BLOB_TABLE, columns: [{ name: 'chunk_count', type: 'number' }] }),
    ],
  }),
  migrations: schemaMigrations({
    migrations: [
      {
        toVersion: 2,
        steps: VERSION_2_TABLES.map((name) => createTable({ name, columns: RECORD_COLUMNS })),
      },
    ],
  }),
};
