import { storeGridFile } from '@/application/georeference/gridFiles';
import { wrapBytes } from '@/core/byteSource';

import { createMemoryBlobStore } from '../fakes/storage/memoryBlobStore';

/** `georeference` with a file that has passed the checks of the Coordinate system screen. */
export async function addGridFile(
  georeference,
  kind,
  fileName,
  bytes,
  blobStore = createMemoryBlobStore(),
) {
  const outcome = await storeGridFile(blobStore, georeference, {
    kind,
    fileName,
    source: wrapBytes(bytes),
  });
  if (!outcome.ok) throw new Error(`${fileName} was refused with ${outcome.errors[0].code}`);
  return { ...georeference, grids: { ...georeference.grids, [kind]: outcome.value } };
}
