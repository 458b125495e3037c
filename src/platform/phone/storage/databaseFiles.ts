import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { createFileSource } from '../fileSource';

const HEADER_SIZE = 100;
const MAGIC = 'SQLite format 3\0';

/** Where WatermelonDB's native driver keeps the database `name`. */
function getDatabaseFile(name: string, suffix = ''): File {
  const directory = Platform.OS === 'android' ? Paths.document.parentDirectory : Paths.document;
  return new File(directory, `${name}.db${suffix}`);
}

export function listDatabaseFiles(name: string): File[] {
  return ['-journal', '-wal', '-shm', '']
    .map((suffix) => getDatabaseFile(name, suffix))
    .filter(({ exists }) => exists);
}

/**
 * The iOS driver takes a file whose header SQLite rejects for a new database, and deletes it. These
 * are the checks of section 1.3 of SQLite's file format. A journal can restore a torn header.
 */
export async function hasCorruptHeader(name: string): Promise<boolean> {
  const hasContent = (candidate: File): boolean => candidate.exists && candidate.size > 0;
  const file = getDatabaseFile(name);
  const hasJournal = ['-journal', '-wal'].some((suffix) =>
    hasContent(getDatabaseFile(name, suffix)),
  );
  if (!hasContent(file) || hasJournal) return false;
  const header = await createFileSource(file).slice(0, HEADER_SIZE).readBytes();
  if (header.length < HEADER_SIZE || !String.fromCharCode(...header).startsWith(MAGIC)) return true;

  const view = new DataView(header.buffer, header.byteOffset);
  const pageSize = view.getUint16(16) === 1 ? 65_536 : view.getUint16(16);
  const isPageCountValid = view.getUint32(24) === view.getUint32(92);
  const [readVersion, , ...payloadFractions] = header.subarray(19, 24);
  return (
    pageSize < 512 ||
    (pageSize & (pageSize - 1)) !== 0 ||
    readVersion > 2 ||
    payloadFractions.join() !== '64,32,32' ||
    (isPageCountValid && view.getUint32(28) > Math.ceil(file.size / pageSize))
  );
}
