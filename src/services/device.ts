import type { ByteSource } from '@/core/byteSource';
import type { DecimalSeparator } from '@/quantities/units';

export interface OutputFile {
  /** Already sanitized; includes the extension. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
}

export interface FileSharer {
  /** Resolves alike when the user shares or cancels. Rejects if the file cannot be written. */
  shareFile(file: OutputFile): Promise<void>;
}

/** Read a large file with `readChunks`, or in ranges with `slice`. */
export interface PickedFile extends ByteSource {
  name: string;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface NetworkMonitor {
  /** Reports the current state and every change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface Haptics {
  playFeedback(kind: 'key' | 'success' | 'error'): void;
}

export interface Clipboard {
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
  /**
   * Offers pasted text, with its line breaks, to `handler` before the focused field receives it.
   * `handler` returns true to consume it. Returns the function that unsubscribes. A phone has no
   * paste event, so `handler` is never called there.
   */
  interceptPaste(handler: (text: string) => boolean): () => void;
}

export interface DeviceServices {
  fileSharer: FileSharer;
  filePicker: FilePicker;
  networkMonitor: NetworkMonitor;
  haptics: Haptics;
  clipboard: Clipboard;
  /** Reads a bundled file, given the value of its `require` call or default import. */
  readAsset(assetModule: number | string): Promise<Uint8Array>;
  /** Makes a browser ask before it reloads or closes the app. Returns the function that ends this. */
  guardUnload(): () => void;
  /** True when the primary pointer is a finger, so numeric fields use the app's keypad. */
  isTouchDevice: boolean;
  decimalSeparator: DecimalSeparator;
}
