import type { SourceImage } from '@/application/photos/photoCommands';
import type { ByteSource } from '@/core/byteSource';
import type { JobOptions } from '@/core/job';
import type { DecimalSeparator } from '@/quantities/units';

export interface OutputFile {
  /** Already sanitized; includes the extension. */
  name: string;
  mimeType: string;
  /** A string is written as UTF-8. A list holds the consecutive parts of a file of any size. */
  content: string | Uint8Array | ByteSource[];
}

/** `unconfirmed`: the file was handed over, and the platform does not say what became of it. */
export type DeliveryStatus = 'saved' | 'unconfirmed' | 'cancelled';

/** Runs a step that can take long. Resolves to undefined if the user cancels it. */
export type TaskRunner = <Result>(
  task: (options: JobOptions) => Promise<Result>,
) => Promise<Result | undefined>;

/** Both methods reject if the file cannot be written. */
export interface FileSharer {
  /** Without a share sheet, `shareFile` saves the file. */
  hasShareSheet: boolean;
  shareFile(file: OutputFile, runTask: TaskRunner): Promise<DeliveryStatus>;
  /** Saves to a directory that the user picks, or to a browser's downloads. Replaces no file. */
  saveFile(file: OutputFile, runTask: TaskRunner): Promise<DeliveryStatus>;
}

/** Read a large file with `readChunks`, or in ranges with `slice`. */
export interface PickedFile extends ByteSource {
  name: string;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export const JPEG_QUALITY = 0.8;

export class CameraPermissionError extends Error {
  constructor() {
    super('The camera permission is denied');
  }
}

/** Each method resolves to an empty list when the user cancels. */
export interface CameraService {
  /** Rejects with `CameraPermissionError` when the user has refused the camera. */
  takePhoto(): Promise<SourceImage[]>;
  pickPhotos(): Promise<SourceImage[]>;
  /** Only on a phone: the result of a request that was open when the system ended the app. */
  recoverPhotos?(): Promise<SourceImage[]>;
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
  camera: CameraService;
  /** Deletes the app's copies of picked and shared files. Never rejects. */
  clearFileCache(): Promise<void>;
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
  /** The device's BCP 47 language tags, most preferred first. */
  languageTags: readonly string[];
  /** Tells a browser, and its screen reader, the language of the page. */
  setDocumentLanguage(code: string): void;
}
