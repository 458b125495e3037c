import { Asset } from 'expo-asset';

import { clipboardAccess } from '@/platform/shared/clipboard';
import { getDecimalSeparator } from '@/platform/shared/decimalSeparator';
import { createNetworkMonitor } from '@/platform/shared/networkMonitor';
import type { DeviceServices } from '@/services/device';

import { hasCoarsePointer } from '../pointer';
import { camera } from './camera';
import { filePicker } from './filePicker';
import { createFileSharer } from './fileSharer';

async function readAsset(assetModule: number | string): Promise<Uint8Array> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Asset ${uri} returned HTTP status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function interceptPaste(handler: (text: string) => boolean): () => void {
  function handlePaste(event: ClipboardEvent): void {
    if (event.defaultPrevented) return;
    if (handler(event.clipboardData?.getData('text/plain') ?? '')) event.preventDefault();
  }
  document.addEventListener('paste', handlePaste);
  return () => document.removeEventListener('paste', handlePaste);
}

function guardUnload(): () => void {
  const requestConfirmation = (event: BeforeUnloadEvent): void => event.preventDefault();
  addEventListener('beforeunload', requestConfirmation);
  return () => removeEventListener('beforeunload', requestConfirmation);
}

export function createDeviceServices(): DeviceServices {
  const isTouchDevice = hasCoarsePointer();
  return {
    fileSharer: createFileSharer(isTouchDevice),
    filePicker,
    camera,
    clearFileCache: async () => undefined,
    networkMonitor: createNetworkMonitor(),
    haptics: { playFeedback: () => undefined },
    clipboard: { ...clipboardAccess, interceptPaste },
    readAsset,
    guardUnload,
    isTouchDevice,
    decimalSeparator: getDecimalSeparator(),
    languageTags: navigator.languages,
    setDocumentLanguage: (code) => void (document.documentElement.lang = code),
  };
}
