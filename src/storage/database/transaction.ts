import { createId } from '@/model/id';

import { buildBlobDeletion, CHUNK_LENGTH, CHUNKS_PER_BATCH, splitBlob } from './blobs';
import {
  buildDeleteOperation,
  buildRowOperation,
  type Connection,
  type Operation,
} from './connection';
import { CHUNK_TABLE, type RecordRow, type RecordTable, STAGED_BLOB_TABLE } from './schema';

/**
 * An atomic write of any size. One batch cannot be sliced or cancelled, so blobs are staged in
 * batches of their own, unreferenced, and `commit` publishes the small rows that point to them.
 * A write with fewer than `CHUNKS_PER_BATCH` chunks is a single batch.
 */
export class Transaction {
  private stagingOperations: Operation[] = [];
  private readonly commitOperations: Operation[] = [];

  constructor(private readonly connection: Connection) {}

  /** `onStaged` receives the staged fraction of `row.json`, and rejects to stop the write. */
  async putRow(
    table: RecordTable,
    row: Omit<RecordRow, 'blob_id' | 'chunk_count'>,
    previousRow: RecordRow | undefined,
    onStaged: (fraction: number) => Promise<void>,
  ): Promise<void> {
    const content =
      row.json.length > CHUNK_LENGTH
        ? await this.stageBlob(row.json, onStaged)
        : { blob_id: '', chunk_count: 0 };
    if (previousRow) this.deleteBlob(previousRow);
    this.commitOperations.push(
      buildRowOperation<RecordRow>(previousRow ? 'update' : 'create', table, {
        ...row,
        ...content,
      }),
    );
  }

  deleteRow(table: RecordTable, row: RecordRow): void {
    this.deleteBlob(row);
    this.commitOperations.push(buildDeleteOperation(table, row.id));
  }

  commit(): Promise<void> {
    return this.connection.runBatch([...this.stagingOperations, ...this.commitOperations]);
  }

  private deleteBlob(row: RecordRow): void {
    for (const operation of buildBlobDeletion(row.blob_id, row.chunk_count)) {
      this.commitOperations.push(operation);
    }
  }

  private async stageBlob(
    text: string,
    onStaged: (fraction: number) => Promise<void>,
  ): Promise<Pick<RecordRow, 'json' | 'blob_id' | 'chunk_count'>> {
    const blobId = createId();
    const chunks = splitBlob(blobId, text);
    this.stagingOperations.push(
      buildRowOperation('create', STAGED_BLOB_TABLE, { id: blobId, chunk_count: chunks.length }),
    );
    this.commitOperations.push(buildDeleteOperation(STAGED_BLOB_TABLE, blobId));
    for (const [index, chunk] of chunks.entries()) {
      this.stagingOperations.push(buildRowOperation('create', CHUNK_TABLE, chunk));
      if (this.stagingOperations.length >= CHUNKS_PER_BATCH) {
        await this.connection.runBatch(this.stagingOperations);
        this.stagingOperations = [];
        await onStaged((index + 1) / chunks.length);
      }
    }
    return { json: '', blob_id: blobId, chunk_count: chunks.length };
  }
}
