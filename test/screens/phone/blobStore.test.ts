// The phone's BlobStore against expo-file-system's own mock of its native module.
import { createHash } from 'node:crypto';

import { digest } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

import { createByteSource, readChunks, wrapBytes } from '@/core/byteSource';
import { blobBackend } from '@/platform/phone/storage/blobBackend';
import { createBlobStore, SHARED_SCOPE } from '@/storage/blobStore/blobStore';
import { StorageFullError } from '@/storage/errors';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
}));

const blobStore = createBlobStore(blobBackend);
const encodeText = (text) => wrapBytes(new Uint8Array(Buffer.from(text)));
const readText = async (source) => Buffer.from(await source.readBytes()).toString();

beforeEach(async () => {
  jest.useRealTimers();
  digest.mockImplementation(
    async (algorithm, bytes) => new Uint8Array(createHash(algorithm).update(bytes).digest()).buffer,
  );
  for (const scope of await blobStore.listScopes()) await blobStore.deleteScope(scope);
});

// split -b 4M --filter='openssl dgst -sha256 -binary' | sha256sum
test.each([
  [3, '2da088f23b65eac349084e13bec32e82804801b5c4c3b6baedb8811ea517334d'],
  [5_000_000, '988275e8c1b36b3719c019fe4bfac8c83e60eee962e450cb2376061e1a4b29d0'],
])('identifies %d bytes by their block hash', async (byteCount, expectedId) => {
  const source = encodeText('a'.repeat(byteCount));
  expect(await blobStore.putBlob(SHARED_SCOPE, source)).toBe(expectedId);
  expect(await blobStore.putBlob(SHARED_SCOPE, source)).toBe(expectedId);
  expect(await blobStore.listBlobIds(SHARED_SCOPE)).toEqual([expectedId]);
  const storedBlob = await blobStore.openBlob(SHARED_SCOPE, expectedId);
  expect(await blobStore.computeBlobId(storedBlob)).toBe(expectedId);
});

test('reads ranges and chunks', async () => {
  const blobId = await blobStore.putBlob('project', encodeText('0123456789'));
  const blob = await blobStore.openBlob('project', blobId);
  expect(await readText(blob.slice(2, 8).slice(1, 3))).toBe('34');
  expect(await readText(blob.slice(2, 8).slice(4, 99))).toBe('67');
  expect(await readText(blob.slice(20, 30))).toBe('');
  const chunks = [];
  for await (const chunk of readChunks(blob, {}, 4)) chunks.push(Buffer.from(chunk).toString());
  expect(chunks).toEqual(['0123', '4567', '89']);
});

test('deleting a scope keeps equal content in another scope', async () => {
  const blobId = await blobStore.putBlob('first', encodeText('photo'));
  await blobStore.putBlob('second', encodeText('photo'));
  await blobStore.deleteScope('first');
  expect(await blobStore.openBlob('first', blobId)).toBeNull();
  expect(await readText(await blobStore.openBlob('second', blobId))).toBe('photo');
});

test('a project id cannot name another directory', async () => {
  const blobId = await blobStore.putBlob(SHARED_SCOPE, encodeText('grid'));
  await blobStore.putBlob('..', encodeText('photo'));
  expect(await blobStore.listScopes()).toEqual([SHARED_SCOPE, '..']);
  await blobStore.deleteScope('..');
  expect(await blobStore.listBlobIds(SHARED_SCOPE)).toEqual([blobId]);
});

test('a write that fails on a full disk leaves no file', async () => {
  let readCount = 0;
  const source = createByteSource(2 ** 21, async (start, end) => {
    if (++readCount === 3) throw new Error('write failed: ENOSPC (No space left on device)');
    return new Uint8Array(end - start);
  });
  await expect(blobStore.putBlob('project', source)).rejects.toThrow(StorageFullError);
  expect(await blobStore.listBlobIds('project')).toEqual([]);
  expect(new Directory(Paths.cache).size).toBe(0);
});
