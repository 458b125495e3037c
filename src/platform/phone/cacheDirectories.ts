import { Directory, Paths } from 'expo-file-system';

const DIRECTORY_NAMES = {
  /** expo-document-picker copies each picked file here. */
  pickedFiles: 'DocumentPicker',
  /** Not cleared at start, when it can hold a photo that has yet to be recovered. */
  pickedImages: 'ImagePicker',
  encodedImages: 'ImageManipulator',
  exports: 'exports',
  partialFiles: 'partial-files',
};

type CacheKind = keyof typeof DIRECTORY_NAMES;

export function getCacheDirectory(kind: CacheKind): Directory {
  return new Directory(Paths.cache, DIRECTORY_NAMES[kind]);
}

/** Never rejects: a directory that cannot be deleted now is deleted by a later call. */
export async function deleteCacheDirectories(kinds: readonly CacheKind[]): Promise<void> {
  const directories = kinds.map(getCacheDirectory).filter(({ exists }) => exists);
  await Promise.allSettled(directories.map(async (directory) => directory.delete()));
}
