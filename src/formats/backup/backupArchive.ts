import { type ByteSource, wrapBytes } from '@/core/byteSource';
import { type JobOptions, runJob } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { createCheckpoint } from '@/core/progress';

import type { Backup } from './backupFormat';
import { checkBackupSize, createIncompleteFailure, readBackup } from './readBackup';
import { detectTar, readTar, writeTar } from './tarArchive';

// A backup that has blobs is a tar archive of the records and the blobs. One that has none is the
// records alone.

const RECORDS_FILE_NAME = 'backup.jsonl';

export interface BackupArchive extends Backup {
  /** Has the content of each of `blobs`, which has not been compared with its id. */
  blobSources: ReadonlyMap<string, ByteSource>;
}

/** Returns the consecutive parts of the archive, and reads no blob. */
export function writeBackupArchive(
  recordBytes: Uint8Array,
  blobSources: BackupArchive['blobSources'],
  time: number,
): ByteSource[] {
  const blobEntries = [...blobSources].map(([id, content]) => ({ name: `blobs/${id}`, content }));
  return writeTar(
    [{ name: RECORDS_FILE_NAME, content: wrapBytes(recordBytes) }, ...blobEntries],
    time,
  );
}

/** Keyed by base name, so that an archive that was unpacked and packed again still restores. */
async function indexArchive(
  source: ByteSource,
  options: JobOptions,
): Promise<Map<string, ByteSource>> {
  const passCheckpoint = createCheckpoint(options);
  const files = new Map<string, ByteSource>();
  for await (const { name, content } of readTar(source)) {
    await passCheckpoint();
    files.set(name.slice(name.lastIndexOf('/') + 1), content);
  }
  return files;
}

/** Reads and checks the records, and reads no blob. */
export async function readBackupArchive(
  source: ByteSource,
  options: JobOptions = {},
): Promise<Outcome<BackupArchive>> {
  const isArchive = await detectTar(source);
  const files = isArchive
    ? await indexArchive(source, options)
    : new Map([[RECORDS_FILE_NAME, source]]);
  const records = files.get(RECORDS_FILE_NAME);
  if (!records) {
    return createFailure(
      'not-backup',
      [],
      msg(
        'This archive is not a backup from this app, or is incomplete. Copy or download the file again.',
      ),
    );
  }
  const outcome =
    checkBackupSize(records.size) ?? (await runJob(readBackup(await records.readBytes()), options));
  if (!outcome.ok) return outcome;
  const { blobs = [] } = outcome.value;
  if (blobs.every(({ id }) => files.has(id)))
    return createSuccess({ ...outcome.value, blobSources: files });
  if (isArchive) return createIncompleteFailure();
  return createFailure(
    'backup-incomplete',
    [],
    msg('This is only one part of a backup. Choose the .tar file that it was unpacked from.'),
  );
}
