import { runJob, SLICE_DURATION_MS, tryCompleteJob, yieldToEventLoop } from '@/core/job';
import { createCheckpoint } from '@/core/progress';

import { readBlob } from '../database/blobs';
import type { Connection } from '../database/connection';
import type { RecordRow, RecordTable } from '../database/schema';
import { skipUnreadable, UnreadableRecordError } from '../errors';
import type { UnreadableRecord } from '../store';
import { decodeRecord, RECORD_VERSION, type RecordValue } from './recordCodec';
import type { UnreadableRecords } from './unreadableRecords';
import { type RecordAddress } from './writePlan';

/** Reads validated records, and reports those that are unreadable. */
export class RecordReader {
  /** The time spent decoding since the last pause. */
  private busyDuration = 0;
  private pause: Promise<void> | null = null;

  constructor(
    private readonly connection: Connection,
    private readonly unreadableRecords: UnreadableRecords,
  ) {}

  /** Without `projectId`, lists the whole table. */
  listRows(table: RecordTable, projectId?: string): Promise<RecordRow[]> {
    return projectId === undefined
      ? this.connection.fetchAll(table)
      : this.connection.fetchByProject(table, projectId);
  }

  /** The rows whose id starts with `parent.id` and a slash. */
  listChildRows(table: RecordTable, parent: RecordAddress): Promise<RecordRow[]> {
    // "0" is the character after "/".
    return this.connection.fetchIdRange(table, parent.projectId, `${parent.id}/`, `${parent.id}0`);
  }

  /** Omits unreadable records. */
  async listRecords<Table extends RecordTable>(
    table: Table,
    projectId?: string,
  ): Promise<RecordValue<Table>[]> {
    const passCheckpoint = createCheckpoint();
    const values: RecordValue<Table>[] = [];
    for (const row of await this.listRows(table, projectId)) {
      const value = await skipUnreadable(this.decodeRow(table, row));
      if (value) values.push(value);
      await passCheckpoint();
    }
    return values;
  }

  async findRecord<Table extends RecordTable>(
    table: Table,
    id: string,
  ): Promise<RecordValue<Table> | null> {
    const [row] = await this.connection.fetchByIds<RecordRow>(table, [id]);
    return row ? this.decodeRow(table, row) : null;
  }

  /** For a part of another record, whose absence means that the record is damaged. */
  async requireRecord<Table extends RecordTable>(
    table: Table,
    id: string,
    projectId: string,
  ): Promise<RecordValue<Table>> {
    const value = await this.findRecord(table, id);
    if (value === null) throw this.reportRow(table, { id, project_id: projectId }, 'damaged');
    return value;
  }

  async decodeRow<Table extends RecordTable>(
    table: Table,
    row: RecordRow,
  ): Promise<RecordValue<Table>> {
    if (row.version > RECORD_VERSION) throw this.reportRow(table, row, 'newerVersion');
    const json =
      row.chunk_count > 0
        ? await readBlob(this.connection, row.blob_id, row.chunk_count)
        : row.json;
    if (json === null) throw this.reportRow(table, row, 'damaged');
    // Hundreds of small records, read in one loop or all at once, would otherwise be one task.
    while (this.busyDuration >= SLICE_DURATION_MS) await this.pauseDecoding();
    const job = decodeRecord(table, json, row.version);
    try {
      const startTime = Date.now();
      const result = tryCompleteJob(job);
      this.busyDuration += Date.now() - startTime;
      if (result) return result.value;
      await this.pauseDecoding();
      return await runJob(job);
    } catch {
      throw this.reportRow(table, row, 'damaged');
    }
  }

  private pauseDecoding(): Promise<void> {
    return (this.pause ??= yieldToEventLoop().then(() => {
      this.busyDuration = 0;
      this.pause = null;
    }));
  }

  private reportRow(
    table: RecordTable,
    { id, project_id: projectId }: Pick<RecordRow, 'id' | 'project_id'>,
    reason: UnreadableRecord['reason'],
  ): UnreadableRecordError {
    return new UnreadableRecordError(
      this.unreadableRecords.addRecord(table, { id, projectId, reason }),
    );
  }
}
