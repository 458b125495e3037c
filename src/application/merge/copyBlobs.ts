import { type JobOptions, runJob } from '@/core/job';
import { requireValue } from '@/core/outcome';
import { mapWithProgress } from '@/core/progress';
import { mapInSlices } from '@/core/slices';
import type { BackupArchive } from '@/formats/backup/backupArchive';
import { isIdProperty } from '@/model/id';
import type { BlobStore } from '@/storage/blobStore/blobStore';

function collectIds(value: unknown, ids: Set<string>, propertyName = ''): void {
  if (typeof value === 'string' && isIdProperty(propertyName)) ids.add(value);
  else if (Array.isArray(value)) for (const item of value) collectIds(item, ids, propertyName);
  else if (typeof value === 'object' && value !== null)
    for (const [name, property] of Object.entries(value)) collectIds(property, ids, name);
}

/** Stores in `scope` each blob of `archive` that `records` refer to. Resolves to false if one is damaged. */
export async function copyReferencedBlobs(
  blobStore: BlobStore,
  archive: Pick<BackupArchive, 'blobs' | 'blobSources'>,
  records: readonly object[],
  scope: string,
  options: JobOptions = {},
): Promise<boolean> {
  if (!archive.blobs?.length) return true;
  const ids = new Set<string>();
  await runJob(
    mapInSlices(records, (record) => collectIds(record, ids)),
    { signal: options.signal },
  );
  const blobs = archive.blobs.filter(({ id }) => ids.delete(id));
  const results = await mapWithProgress(blobs, options, async ({ id }, stepOptions) => {
    const source = requireValue(archive.blobSources.get(id), `blob ${id}`);
    return (await blobStore.putBlob(scope, source, stepOptions)) === id;
  });
  return results.every(Boolean);
}
