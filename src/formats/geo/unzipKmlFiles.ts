import { type UnzipFileInfo, unzipSync } from 'fflate';

import { ImportError } from '../import/fileContents';
import { assertUnzippedSize } from '../import/limits';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/**
 * The KML files of a KMZ archive. The stated sizes are checked before inflating, and fflate never
 * grows its output beyond them.
 */
export function unzipKmlFiles(bytes: Uint8Array): Uint8Array[] {
  let byteCount = 0;
  const selectEntry = ({ name, size, originalSize }: UnzipFileInfo): boolean => {
    if (/^(xl\/|content\.xml$)/.test(name)) {
      throw new ImportError('This is a spreadsheet. Save it as CSV, or copy and paste its rows');
    }
    if (!/\.kml$/i.test(name) || name.startsWith('__MACOSX/')) return false;
    byteCount += Math.max(size, originalSize);
    assertUnzippedSize(byteCount);
    return true;
  };
  let files: Uint8Array[];
  try {
    files = Object.values(unzipSync(bytes, { filter: selectEntry }));
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('The file is damaged or incomplete');
  }
  if (files.length > 0) return files;
  throw new ImportError('This zip file holds no KML. Unzip it and choose one of its files');
}
