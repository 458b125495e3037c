import { type JobOptions, runJob } from '@/core/job';
import { createCheckpoint } from '@/core/progress';

import type { Connection } from '../database/connection';
import type { RecordRow, RecordTable } from '../database/schema';
import { Transaction } from '../database/transaction';
import { InvalidRecordError } from '../errors';
import { encodeRecord, RECORD_VERSION } from './recordCodec';
import type { RecordWrite } from './writePlan';

async function fetchPreviousRows(
  connection: Connection,
  writes: readonly RecordWrite[],
): Promise<Map<RecordTable, Map<string, RecordRow>>> {
  const tables = [...new Set(writes.map((write) => write.table))];
  const entries = tables.map(async (table) => {
    const ids = writes.filter((write) => write.table === table).map((write) => write.id);
    const rows = await connection.fetchByIds<RecordRow>(table, ids);
    return [table, new Map(rows.map((row) => [row.id, row]))] as const;
  });
  return new Map(await Promise.all(entries));
}

/** Validates, encodes and stages `writes`. Nothing is visible until the transaction commits. */
export async function stageWrites(
  connection: Connection,
  writes: readonly RecordWrite[],
  options: JobOptions,
): Promise<Transaction> {
  const passCheckpoint = createCheckpoint(options);
  const previousRows = await fetchPreviousRows(connection, writes);
  const transaction = new Transaction(connection);
  for (const [index, { action, table, id, projectId, value }] of writes.entries()) {
    const previousRow = previousRows.get(table)?.get(id);
    if (previousRow && (action === 'create' || previousRow.project_id !== projectId)) {
      throw new InvalidRecordError(
        `Table "${table}" already has id "${id}", in project "${previousRow.project_id}"`,
      );
    }
    if (action !== 'delete') {
      const json = await runJob(encodeRecord(table, value), { signal: options.signal });
      const row = { id, project_id: projectId, version: RECORD_VERSION, json };
      await transaction.putRow(table, row, previousRow, (fraction) =>
        passCheckpoint((index + fraction) / writes.length),
      );
    } else if (previousRow) {
      transaction.deleteRow(table, previousRow);
    }
    await passCheckpoint((index + 1) / writes.length);
  }
  return transaction;
}
