import { type File, FileMode } from 'expo-file-system';

import { type ByteSource, createByteSource, readChunks } from '@/core/byteSource';
import type { JobOptions } from '@/core/job';
import { mapWithProgress } from '@/core/progress';

export function createFileSource(file: File): ByteSource {
  return createByteSource(file.size, async (start, end) => {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(end - start);
    } finally {
      handle.close();
    }
  });
}

/** Creates or replaces `file`, one chunk at a time, and deletes it if the write fails. */
export async function writeFile(
  file: File,
  parts: readonly ByteSource[],
  options: JobOptions,
): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await mapWithProgress(parts, options, async (part, stepOptions) => {
      for await (const chunk of readChunks(part, stepOptions)) handle.writeBytes(chunk);
    });
  } catch (error) {
    file.delete();
    throw error;
  } finally {
    handle.close();
  }
}
