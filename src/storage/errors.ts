import type { UnreadableRecord } from './store';

export class StorageFullError extends Error {
  constructor(cause: unknown) {
    super('The device or the storage quota has no space for the write', { cause });
  }
}

export class CorruptDatabaseError extends Error {
  constructor(cause?: unknown) {
    super('The SQLite database file is corrupt', { cause });
  }
}

/**
 * A full disk as worded by SQLite, POSIX, Foundation and IndexedDB. SQLite rolls back by itself on
 * SQLITE_FULL, so the phone's driver reports the failure of its own rollback instead.
 */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|cannot rollback - no transaction is active|ENOSPC|No space left|out of space|enough space|QuotaExceeded/i;

/** SQLITE_CORRUPT and SQLITE_NOTADB. */
const CORRUPTION_PATTERN = /disk image is malformed|malformed database schema|is not a database/i;

/** Recognizes a full disk and a corrupt database, and returns any other `error` unchanged. */
export function convertStorageError(error: unknown): unknown {
  if (STORAGE_FULL_PATTERN.test(String(error))) return new StorageFullError(error);
  return CORRUPTION_PATTERN.test(String(error)) ? new CorruptDatabaseError(error) : error;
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
export async function skipUnreadable<Value>(readPromise: Promise<Value>): Promise<Value | null> {
  try {
    return await readPromise;
  } catch (error) {
    if (error instanceof UnreadableRecordError) return null;
    throw error;
  }
}
