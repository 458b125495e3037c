import { buildDeleteOperation, type Connection, type Operation } from './connection';
import { CHUNK_TABLE, type ChunkRow, STAGED_BLOB_TABLE, type StagedBlobRow } from './schema';

/**
 * In UTF-16 code units. Android cannot read a row near 2 MB, and the browser adapter rewrites 100
 * adjacent rows whenever one of them changes.
 */
export const CHUNK_LENGTH = 16_000;

/** Bounds the text in one query or one staging transaction. */
export const CHUNKS_PER_BATCH = 100;

/** SQLite would alter a text that starts with a low surrogate or a byte order mark. */
const UNSAFE_START_PATTERN = /[\udc00-\udfff\ufeff\ufffe]/;

function getChunkId(blobId: string, index: number): string {
  return `${blobId}/${index}`;
}

function listChunkIds(blobId: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkId(blobId, index));
}

export function splitBlob(blobId: string, text: string): ChunkRow[] {
  const chunks: ChunkRow[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + CHUNK_LENGTH;
    while (UNSAFE_START_PATTERN.test(text.charAt(end))) end++;
    chunks.push({ id: getChunkId(blobId, chunks.length), text: text.slice(start, end) });
    start = end;
  }
  return chunks;
}

/** Resolves to null if a chunk is missing. */
export async function readBlob(
  connection: Connection,
  blobId: string,
  chunkCount: number,
): Promise<string | null> {
  const chunkIds = listChunkIds(blobId, chunkCount);
  const textsById = new Map<string, string>();
  for (let start = 0; start < chunkCount; start += CHUNKS_PER_BATCH) {
    const batchIds = chunkIds.slice(start, start + CHUNKS_PER_BATCH);
    const chunks = await connection.fetchByIds<ChunkRow>(CHUNK_TABLE, batchIds);
    for (const { id, text } of chunks) textsById.set(id, text);
  }
  return textsById.size === chunkCount ? chunkIds.map((id) => textsById.get(id)).join('') : null;
}

export function buildBlobDeletion(blobId: string, chunkCount: number): Operation[] {
  return listChunkIds(blobId, chunkCount).map((id) => buildDeleteOperation(CHUNK_TABLE, id));
}

/** Deletes the chunks of writes that never committed. No write may be in progress. */
export async function deleteStagedBlobs(connection: Connection): Promise<void> {
  const blobs = await connection.fetchAll<StagedBlobRow>(STAGED_BLOB_TABLE);
  await connection.runBatch(
    blobs.flatMap((blob) => [
      ...buildBlobDeletion(blob.id, blob.chunk_count),
      buildDeleteOperation(STAGED_BLOB_TABLE, blob.id),
    ]),
  );
}
