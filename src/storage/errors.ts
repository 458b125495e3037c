import type { UnreadableRecord } from './store';

export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('The device or the storage quota has no space for the write', { cause });
  }
}

/**
 * A full disk as worded by SQLite, POSIX, Foundation and IndexedDB. SQLite rolls back by itself on
 * SQLITE_FULL, so the phone's driver reports the failure of its own rollback instead.
 */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|cannot rollback - no transaction is active|ENOSPC|No space left|out of space|enough space|QuotaExceeded/i;

/** Returns a `StorageFullError` if `error` reports a full disk, and otherwise `error`. */
export function convertStorageError(error: unknown): unknown {
  return STORAGE_FULL_PATTERN.test(String(error)) ? new StorageFullError(error) : error;
}

export class StorageUnavailableError extends Error {
  constructor(apiName: string, cause?: unknown) {
    super(`${apiName} is unavailable, so writes cannot be made durable`, { cause });
  }
}

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Stored schema version ${storedVersion} exceeds supported version ${supportedVersion}`);
  }
}

export class DuplicatePointNameError extends Error {
  readonly pointName: string;

  constructor(pointName: string) {
    super(`Point name "${pointName}" is not unique in its project`);
    this.pointName = pointName;
  }
}

export class MissingProjectError extends Error {
  constructor(projectId: string) {
    super(`No project has projectId "${projectId}"`);
  }
}

/** A write holds a record that could not be read back, or that belongs to another project. */
export class InvalidRecordError extends Error {}

export class UnreadableRecordError extends Error {
  readonly record: UnreadableRecord;

  constructor(record: UnreadableRecord) {
    super(`The ${record.subject} record with id "${record.id}" is unreadable: ${record.reason}`);
    this.record = record;
  }
}

/** Resolves to null in place of an `UnreadableRecordError`, which the reader has reported. */
export async function skipUnreadable<Value>(read: Promise<Value>): Promise<Value | null> {
  try {
    return await read;
  } catch (error) {
    if (error instanceof UnreadableRecordError) return null;
    throw error;
  }
}
