import { utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Failure, type Outcome } from '@/core/outcome';
import { applyMigrations } from '@/model/migrations';
import { parseInSlices } from '@/model/parseInSlices';

import {
  type Backup,
  BACKUP_MIGRATIONS,
  BACKUP_VERSION,
  type BackupEntry,
  type BackupHeader,
  combineChecksums,
  computeLineChecksum,
  entrySchema,
  headerSchema,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  signatureSchema,
} from './backupFormat';
import { ProjectCollector } from './projectCollector';

const LINE_FEED = 0x0a;

interface Line {
  /** Counted from 1. */
  number: number;
  bytes: Uint8Array;
  /** Without outer white space or a byte order mark. */
  text: string;
  endOffset: number;
}

/** Decodes one line at a time, because the whole file can exceed the longest possible string. */
function* splitLines(fileBytes: Uint8Array): Generator<Line> {
  for (let start = 0, number = 1; start < fileBytes.length; number++) {
    const endOffset = fileBytes.indexOf(LINE_FEED, start) + 1 || fileBytes.length;
    const bytes = fileBytes.subarray(start, endOffset);
    yield { number, bytes, text: utf8toStringLoose(bytes).trim(), endOffset };
    start = endOffset;
  }
}

function createNotBackupFailure(): Failure {
  return createFailure(
    'not-backup',
    [],
    msg(
      'This is not a backup from this app, or another program has changed it. Choose the original .jsonl or .tar file.',
    ),
  );
}

function createDamagedFailure({ number }: Line): Failure {
  return createFailure(
    'backup-damaged',
    [],
    msg('This backup is damaged at line {number}. Try another copy of the file.', { number }),
  );
}

export function createIncompleteFailure(): Failure {
  return createFailure(
    'backup-incomplete',
    [],
    msg('This backup is incomplete: its end is missing. Copy or download the file again.'),
  );
}

export function createAlteredFailure(): Failure {
  return createFailure(
    'backup-altered',
    [],
    msg('This backup has been damaged or edited since it was made. Try another copy of the file.'),
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function readHeader(line: Line): Outcome<BackupHeader> {
  const value = parseJson(line.text);
  const signature = signatureSchema.safeParse(value);
  if (!signature.success) return createNotBackupFailure();
  if (signature.data.version > BACKUP_VERSION) {
    return createFailure(
      'backup-newer',
      [],
      msg('This backup was made by a newer version of the app. Update the app to restore it.'),
    );
  }
  const header = headerSchema.safeParse(value);
  return header.success ? createSuccess(header.data) : createDamagedFailure(line);
}

/** Returns null if the line is not a valid entry of a file of `version`. */
function* readEntry({ text }: Line, version: number): Job<BackupEntry | null> {
  try {
    const value = applyMigrations(JSON.parse(text), BACKUP_MIGRATIONS, version, BACKUP_VERSION);
    return yield* parseInSlices(entrySchema, value);
  } catch {
    return null;
  }
}

/** Call before the file is read into memory. */
export function checkBackupSize(byteCount: number): Failure | null {
  if (byteCount <= MAX_BACKUP_BYTES) return null;
  return createFailure(
    'backup-too-large',
    [],
    msg('This file is {size} MB. A backup can be up to {maxSize} MB.', {
      size: Math.ceil(byteCount / 1e6),
      maxSize: MAX_BACKUP_MEGABYTES,
    }),
  );
}

/** Succeeds only if the whole file is intact. */
export function* readBackup(fileBytes: Uint8Array): Job<Outcome<Backup>> {
  const collector = new ProjectCollector();
  const lineChecksums: number[] = [];
  let header: BackupHeader | null = null;
  let storedChecksum: number | null = null;
  for (const line of splitLines(fileBytes)) {
    const fraction = line.endOffset / fileBytes.length;
    yield fraction;
    if (line.text === '') continue;
    if (storedChecksum !== null) return createDamagedFailure(line);
    if (header) {
      const entry = yield* scaleProgress(readEntry(line, header.version), fraction, fraction);
      const isTruncated = !entry && line.bytes.at(-1) !== LINE_FEED;
      if (isTruncated) break;
      if (entry?.type === 'end') storedChecksum = entry.checksum;
      else if (!entry || !collector.addEntry(entry)) return createDamagedFailure(line);
    } else {
      const outcome = readHeader(line);
      if (!outcome.ok) return outcome;
      header = outcome.value;
    }
    if (storedChecksum === null)
      lineChecksums.push(yield* scaleProgress(computeLineChecksum(line.bytes), fraction, fraction));
  }

  if (!header) return createNotBackupFailure();
  if (storedChecksum === null) return createIncompleteFailure();
  if (storedChecksum !== combineChecksums(lineChecksums)) return createAlteredFailure();
  const { createdAt, angleFormat, crewName, blobs } = header;
  return createSuccess({ createdAt, angleFormat, crewName, blobs, projects: collector.projects });
}
