import { type UnzipFileInfo, type Unzipped, unzipSync } from 'fflate';

import { msg } from '@/core/message';

import { ImportError } from './fileContents';
import { assertUnzippedSize } from './limits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
export const DAMAGED_FILE = msg('The file is damaged or incomplete');

/**
 * The entries that `isSelected` accepts, by name. Their stated sizes are checked before inflating,
 * and fflate never grows its output beyond them.
 */
export function unzipEntries(bytes: Uint8Array, isSelected: (name: string) => boolean): Unzipped {
  let byteCount = 0;
  const filterEntry = ({ name, size, originalSize }: UnzipFileInfo): boolean => {
    if (name.startsWith('__MACOSX/') || !isSelected(name)) return false;
    byteCount += Math.max(size, originalSize);
    assertUnzippedSize(byteCount);
    return true;
  };
  try {
    return unzipSync(bytes, { filter: filterEntry });
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError(DAMAGED_FILE);
  }
}

/** Empty unless `bytes` is a zip archive. */
export function listEntryNames(bytes: Uint8Array): string[] {
  const names: string[] = [];
  if (ZIP_SIGNATURE.some((byte, index) => bytes[index] !== byte)) return names;
  unzipEntries(bytes, (name) => {
    names.push(name);
    return false;
  });
  return names;
}
