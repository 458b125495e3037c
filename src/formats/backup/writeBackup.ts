import { utf8fromString } from '@exodus/bytes/utf8.js';

import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import { COLLECTION_NAMES } from '@/model/collections';
import type { DatasetPayload } from '@/model/dataset';
import { convertToColumns } from '@/model/pointColumns';
import type { ProjectContents } from '@/model/projectContents';

import {
  type Backup,
  BACKUP_FORMAT_NAME,
  BACKUP_VERSION,
  type BackupEntry,
  type BackupHeader,
  combineChecksums,
  computeLineChecksum,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
} from './backupFormat';

const ITEMS_PER_ENTRY = 500;

function countEntries({ points, notes, calculations, datasets, records }: ProjectContents): number {
  const pageCount = computeSum([points, ...Object.values(records ?? {})], ({ length }) =>
    Math.ceil(length / ITEMS_PER_ENTRY),
  );
  return 1 + pageCount + notes.length + calculations.length + datasets.length;
}

function* generateLineValues({
  projects,
  ...header
}: Backup): Generator<BackupHeader | BackupEntry> {
  yield { format: BACKUP_FORMAT_NAME, version: BACKUP_VERSION, ...header };
  for (const { project, points, notes, calculations, datasets, records } of projects) {
    yield { type: 'project', value: project };
    for (let start = 0; start < points.length; start += ITEMS_PER_ENTRY) {
      const page = points.slice(start, start + ITEMS_PER_ENTRY);
      yield { type: 'points', value: convertToColumns(page) };
    }
    for (const collection of COLLECTION_NAMES) {
      const items = records?.[collection] ?? [];
      for (let start = 0; start < items.length; start += ITEMS_PER_ENTRY) {
        yield {
          type: 'records',
          value: { collection, items: items.slice(start, start + ITEMS_PER_ENTRY) },
        };
      }
    }
    for (const value of notes) yield { type: 'note', value };
    for (const value of calculations) yield { type: 'calculation', value };
    for (const { content, ...value } of datasets) {
      yield { type: 'dataset', value, payload: { kind: value.kind, content } as DatasetPayload };
    }
  }
}

function encodeLine(value: BackupHeader | BackupEntry): Uint8Array {
  return utf8fromString(`${JSON.stringify(value)}\n`);
}

function joinLines(lines: readonly Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const line of lines) {
    bytes.set(line, offset);
    offset += line.length;
  }
  return bytes;
}

/** Fails instead of writing a file that is too large to restore. */
export function* writeBackup(
  backup: Backup,
  maxByteCount = MAX_BACKUP_BYTES,
): Job<Outcome<Uint8Array>> {
  const lineCount = 1 + computeSum(backup.projects, countEntries);
  const lines: Uint8Array[] = [];
  const lineChecksums: number[] = [];
  let byteCount = 0;
  for (const value of generateLineValues(backup)) {
    const line = encodeLine(value);
    byteCount += line.length;
    if (byteCount > maxByteCount) break;
    lines.push(line);
    const fraction = lines.length / lineCount;
    yield fraction;
    lineChecksums.push(yield* scaleProgress(computeLineChecksum(line), fraction, fraction));
  }
  const endLine = encodeLine({ type: 'end', checksum: combineChecksums(lineChecksums) });
  byteCount += endLine.length;
  if (byteCount <= maxByteCount) return createSuccess(joinLines([...lines, endLine], byteCount));

  const values = { maxSize: MAX_BACKUP_MEGABYTES };
  return createFailure(
    'backup-too-large',
    [],
    backup.projects.length > 1
      ? msg('A backup can hold up to {maxSize} MB. Back up the projects one at a time.', values)
      : msg(
          'A backup can hold up to {maxSize} MB. Delete large calculations or surfaces that you no longer need.',
          values,
        ),
  );
}
