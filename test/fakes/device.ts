import { readFileSync } from 'node:fs';

import { wrapBytes } from '@/core/byteSource';

/**
 * In-memory device services. Tests read `fileSharer.{shared,saved}Files`, `haptics.playedKinds` and
 * `clipboard.text`, and call `fileSharer.failNextShare`, `filePicker.enqueueFile`,
 * `clipboard.pasteText` and `networkMonitor.setConnected`.
 */
export function createDeviceServices() {
  const haptics = { playedKinds: [], playFeedback: (kind) => void haptics.playedKinds.push(kind) };
  return {
    fileSharer: createFileSharer(),
    filePicker: createFilePicker(),
    camera: {
      takePhoto: async () => [],
      pickPhotos: async () => [],
      recoverPhotos: async () => [],
    },
    clearFileCache: async () => undefined,
    networkMonitor: createNetworkMonitor(),
    haptics,
    clipboard: createClipboard(),
    // Under Jest an asset module is its file path; see test/support/jest/assetTransformer.js.
    readAsset: async (assetPath) => new Uint8Array(readFileSync(assetPath)),
    guardUnload: () => () => undefined,
    isTouchDevice: true,
    decimalSeparator: '.',
    languageTags: ['en-US'],
    setDocumentLanguage: () => undefined,
  };
}

function createFileSharer() {
  const [sharedFiles, savedFiles] = [[], []];
  let shouldFail = false;
  const createDelivery = (files, status) => async (file) => {
    if (shouldFail) {
      shouldFail = false;
      throw new Error(`EIO while writing ${file.name}`);
    }
    files.push(file);
    return status;
  };
  return {
    sharedFiles,
    savedFiles,
    failNextShare() {
      shouldFail = true;
    },
    hasShareSheet: true,
    shareFile: createDelivery(sharedFiles, 'unconfirmed'),
    saveFile: createDelivery(savedFiles, 'saved'),
  };
}

/** With an empty queue the picker reports a cancellation. */
function createFilePicker() {
  const queue = [];
  return {
    enqueueFile(name, content) {
      const bytes = new Uint8Array(Buffer.from(content));
      queue.push({ ...wrapBytes(bytes), name });
    },
    pickFile: async () => queue.shift() ?? null,
  };
}

function createNetworkMonitor() {
  const listeners = new Set();
  let isConnected = true;
  return {
    setConnected(value) {
      isConnected = value;
      for (const listener of listeners) listener(isConnected);
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
  };
}

function createClipboard() {
  const pasteHandlers = new Set();
  const clipboard = {
    text: '',
    readText: async () => clipboard.text,
    writeText: async (text) => void (clipboard.text = text),
    interceptPaste(handler) {
      pasteHandlers.add(handler);
      return () => void pasteHandlers.delete(handler);
    },
    pasteText: (text) => [...pasteHandlers].some((handler) => handler(text)),
  };
  return clipboard;
}
