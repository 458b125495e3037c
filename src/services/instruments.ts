import type { Label } from '@/core/message';
import type { LinkSettings } from '@/model/instrumentProfiles';

export interface InstrumentDevice {
  /** Identifies the device to its transport, also after a restart. */
  id: string;
  name: string;
}

export interface ChannelListener {
  /** `bytes` can start and end anywhere in a message. */
  onData(bytes: Uint8Array): void;
  onClose(): void;
}

export interface ByteChannel {
  writeBytes(bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Releases the device. It is also called after `onClose`, and never rejects. */
  closeChannel(): Promise<void>;
}

/** `notSelected`: a browser gives access to the device again only through its chooser. */
export type TransportFailure =
  'denied' | 'bluetoothOff' | 'unsupported' | 'notSelected' | 'noSerialService' | 'unreachable';

export class TransportError extends Error {
  constructor(readonly failure: TransportFailure) {
    super(`Transport failed: ${failure}`);
  }
}

export function getTransportFailure(error: unknown): TransportFailure {
  return error instanceof TransportError ? error.failure : 'unreachable';
}

/** Carries bytes, with no knowledge of the protocol. Both methods ask for permission if needed. */
export interface Transport {
  id: string;
  label: Label;
  hint: Label;
  /** The platform shows its own list, and `findDevices` reports only the user's choice. */
  hasChooser?: boolean;
  hasSerialSettings?: boolean;
  /** True when the data are not measurements. Screens then say so. */
  isSimulated?: boolean;
  /** Resolves when the search ends. It can report a device more than once. */
  findDevices(onDevice: (device: InstrumentDevice) => void, signal: AbortSignal): Promise<void>;
  openChannel(link: LinkSettings, listener: ChannelListener): Promise<ByteChannel>;
}

export interface InstrumentServices {
  /** Those that this platform supports. */
  transports: readonly Transport[];
  /** Sounds and vibrates. */
  playAlarm(): void;
}
