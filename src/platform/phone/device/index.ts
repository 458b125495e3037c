import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';

import { clipboardAccess } from '@/platform/shared/clipboard';
import { getDecimalSeparator } from '@/platform/shared/decimalSeparator';
import { createNetworkMonitor } from '@/platform/shared/networkMonitor';
import type { DeviceServices } from '@/services/device';

import { deleteCacheDirectories } from '../cacheDirectories';
import { camera } from './camera';
import { filePicker } from './filePicker';
import { createFileSharer } from './fileSharer';
import { haptics } from './haptics';

async function readAsset(assetModule: number | string): Promise<Uint8Array> {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri ?? asset.uri).bytes();
}

export function createDeviceServices(): DeviceServices {
  // An export outlives the session, because the receiving app may send it when it has a signal.
  void deleteCacheDirectories(['pickedFiles', 'partialFiles']);
  return {
    fileSharer: createFileSharer(),
    filePicker,
    camera,
    clearFileCache: () =>
      deleteCacheDirectories(['pickedFiles', 'pickedImages', 'encodedImages', 'exports']),
    networkMonitor: createNetworkMonitor(),
    haptics,
    clipboard: { ...clipboardAccess, interceptPaste: () => () => undefined },
    readAsset,
    guardUnload: () => () => undefined,
    isTouchDevice: true,
    decimalSeparator: getDecimalSeparator(),
    languageTags: getLocales().map(({ languageTag }) => languageTag),
    setDocumentLanguage: () => undefined,
  };
}
