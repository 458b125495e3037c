import type { RecordTable } from '../database/schema';
import { InvalidRecordError } from '../errors';
import type { ReadKey } from '../store';
import type { RecordValue } from './recordCodec';

export interface RecordAddress {
  id: string;
  projectId: string;
}

export interface RecordWrite extends RecordAddress {
  action: 'create' | 'put' | 'delete';
  table: RecordTable;
  value?: unknown;
}

/** What one transaction changes: its rows, and the read results that follow from them. */
export class WritePlan {
  private readonly writesByKey = new Map<string, RecordWrite>();
  /** An undefined value means that the result must be read from the database again. */
  readonly readResults: { key: ReadKey; value: unknown }[] = [];

  /** The write fails if the row exists. */
  createRecord<Table extends RecordTable>(
    table: Table,
    { id, projectId }: RecordAddress,
    value: RecordValue<Table>,
  ): void {
    this.addWrite({ action: 'create', table, id, projectId, value });
  }

  putRecord<Table extends RecordTable>(
    table: Table,
    { id, projectId }: RecordAddress,
    value: RecordValue<Table>,
  ): void {
    this.addWrite({ action: 'put', table, id, projectId, value });
  }

  deleteRecord(table: RecordTable, { id, projectId }: RecordAddress): void {
    this.addWrite({ action: 'delete', table, id, projectId });
  }

  setReadResult(key: ReadKey, value: unknown): void {
    this.readResults.push({ key, value });
  }

  invalidateReadResult(key: ReadKey): void {
    this.setReadResult(key, undefined);
  }

  listWrites(): RecordWrite[] {
    return [...this.writesByKey.values()];
  }

  /** A later write of a row replaces an earlier one. */
  private addWrite(write: RecordWrite): void {
    const key = `${write.table}/${write.id}`;
    const projectId = this.writesByKey.get(key)?.projectId ?? write.projectId;
    if (projectId !== write.projectId) {
      throw new InvalidRecordError(
        `Row "${key}" is in projects "${projectId}" and "${write.projectId}"`,
      );
    }
    this.writesByKey.set(key, write);
  }
}
