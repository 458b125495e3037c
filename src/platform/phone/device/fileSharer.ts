import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

import type { JobOptions } from '@/core/job';
import type { DeliveryStatus, FileSharer, OutputFile, TaskRunner } from '@/services/device';

import { getCacheDirectory } from '../cacheDirectories';
import { writeFile } from '../fileSource';

const MAX_COPY_NUMBER = 100;

async function writeOutputFile(
  outputDirectory: Directory,
  { name, content }: OutputFile,
  options: JobOptions,
): Promise<File> {
  const file = new File(outputDirectory, name);
  if (Array.isArray(content)) {
    await writeFile(file, content, options);
  } else {
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  }
  return file;
}

/** Resolves to null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (String(error).includes('cancelled by the user')) return null;
    throw error;
  }
}

/** Never replaces a file: a name that is taken gets a number. */
async function copyWithUniqueName(file: File, outputDirectory: Directory): Promise<void> {
  const { name } = file;
  for (let copyNumber = 2; ; copyNumber++) {
    try {
      return await file.copy(outputDirectory);
    } catch (error) {
      if (!String(error).includes('already exists') || copyNumber > MAX_COPY_NUMBER) throw error;
      file.rename(name.replace(/(\.\w+)?$/, `-${copyNumber}$1`));
    }
  }
}

/** A native copy from the cache reaches every document provider, and does not block the interface. */
async function saveFile(outputFile: OutputFile, runTask: TaskRunner): Promise<DeliveryStatus> {
  const outputDirectory = await pickDirectory();
  if (!outputDirectory) return 'cancelled';
  const status = await runTask(async (options) => {
    const file = await writeOutputFile(getCacheDirectory('partialFiles'), outputFile, options);
    try {
      await copyWithUniqueName(file, outputDirectory);
      return 'saved' as const;
    } finally {
      file.delete();
    }
  });
  return status ?? 'cancelled';
}

export function createFileSharer(): FileSharer {
  let isSheetOpen = false;
  return {
    hasShareSheet: true,
    async shareFile(outputFile, runTask) {
      // Android rejects a second request while the sheet is open, which a double tap would cause.
      if (isSheetOpen && Platform.OS === 'android') return 'cancelled';
      isSheetOpen = true;
      try {
        // The file stays in the cache, because the receiving app may read it after the sheet closes.
        const file = await runTask((options) =>
          writeOutputFile(getCacheDirectory('exports'), outputFile, options),
        );
        if (!file) return 'cancelled';
        const { width, height } = Dimensions.get('window');
        await shareAsync(file.uri, {
          mimeType: outputFile.mimeType,
          dialogTitle: outputFile.name,
          // The iPad popover points at the bottom bar.
          anchor: { x: width / 2, y: height - 1, width: 1, height: 1 },
        });
        // expo-sharing resolves alike when the user shares or cancels.
        return 'unconfirmed';
      } finally {
        isSheetOpen = false;
      }
    },
    saveFile,
  };
}
