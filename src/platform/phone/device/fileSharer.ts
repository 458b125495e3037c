import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform } from 'react-native';

import type { FileSharer, OutputFile } from '@/services/device';

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
function writeCacheFile({ name, content }: OutputFile): File {
  const outputDirectory = new Directory(Paths.cache, 'exports');
  outputDirectory.create({ idempotent: true });
  const file = new File(outputDirectory, name);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

export function createFileSharer(): FileSharer {
  let isSheetOpen = false;
  return {
    async shareFile(outputFile) {
      // Android rejects a second request while the sheet is open, which a double tap would cause.
      if (isSheetOpen && Platform.OS === 'android') return;
      isSheetOpen = true;
      try {
        const { width, height } = Dimensions.get('window');
        await shareAsync(writeCacheFile(outputFile).uri, {
          mimeType: outputFile.mimeType,
          dialogTitle: outputFile.name,
          // The iPad popover points at the bottom bar.
          anchor: { x: width / 2, y: height - 1, width: 1, height: 1 },
        });
      } finally {
        isSheetOpen = false;
      }
    },
  };
}
