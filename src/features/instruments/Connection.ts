import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';

import { waitForAbort } from '@/core/waitForAbort';
import type { LinkSettings } from '@/model/instrumentProfiles';
import {
  type ByteChannel,
  getTransportFailure,
  type Transport,
  TransportError,
  type TransportFailure,
} from '@/services/instruments';

import { RawLog } from './RawLog';

export interface ConnectionState {
  /** After `failed`, only `reopenChannel` or another link starts an attempt. */
  status: 'closed' | 'connecting' | 'connected' | 'reconnecting' | 'failed';
  /** Of the last attempt to open the channel. */
  failure: TransportFailure | null;
}

/** By the count of consecutive failures. The last repeats. */
const RETRY_DELAYS_MS = [500, 1000, 2000, 5000];
const TRANSIENT_FAILURES: readonly TransportFailure[] = ['unreachable', 'bluetoothOff'];

/** Keeps a channel to one device open, for any transport and protocol. Text has one character for each byte. */
export class Connection {
  readonly store = createStore<ConnectionState>(() => ({ status: 'closed', failure: null }));
  readonly log = new RawLog();
  private link: LinkSettings | null = null;
  private channel: ByteChannel | null = null;
  private writeQueue = Promise.resolve();
  private abortController = new AbortController();
  /** By device id. Each resolves once the last loop for that device has released it. */
  private readonly loops = new Map<string, Promise<void>>();

  constructor(
    private readonly transports: readonly Transport[],
    private readonly onText: (text: string) => void,
  ) {}

  /** Null closes the connection. An equal `link` changes nothing. */
  setLink(link: LinkSettings | null): void {
    if (dequal(link, this.link)) return;
    this.link = link;
    this.reopenChannel();
  }

  reopenChannel(): void {
    const { link } = this;
    this.abortController.abort();
    this.abortController = new AbortController();
    this.channel = null;
    this.setStatus(link ? 'connecting' : 'closed');
    if (link) this.loops.set(link.deviceId, this.runLoop(link, this.abortController.signal));
  }

  getTransport(): Transport | undefined {
    return this.transports.find(({ id }) => id === this.link?.transportId);
  }

  /** Writes are queued, because Bluetooth LE allows one operation at a time. */
  async sendText(text: string): Promise<void> {
    const { channel } = this;
    if (!channel) throw new TransportError('unreachable');
    this.log.addEntry('>', text);
    const write = this.writeQueue.then(() => channel.writeBytes(latin1fromString(text)));
    this.writeQueue = write.catch(() => undefined);
    await write;
  }

  private setStatus(
    status: ConnectionState['status'],
    failure: TransportFailure | null = null,
  ): void {
    if (dequal({ status, failure }, this.store.getState())) return;
    this.log.addEntry('#', failure ?? status);
    this.store.setState({ status, failure });
  }

  private async runLoop(link: LinkSettings, signal: AbortSignal): Promise<void> {
    await this.loops.get(link.deviceId);
    let failureCount = 0;
    while (!signal.aborted) {
      const failure = await this.runChannel(link, signal).then(() => null, getTransportFailure);
      if (signal.aborted) return;
      if (failure && !TRANSIENT_FAILURES.includes(failure))
        return this.setStatus('failed', failure);
      this.setStatus('reconnecting', failure);
      failureCount = failure ? Math.min(failureCount + 1, RETRY_DELAYS_MS.length - 1) : 0;
      await waitForAbort(signal, RETRY_DELAYS_MS[failureCount]);
    }
  }

  /** Resolves once the channel has opened and closed again. Rejects if it does not open. */
  private async runChannel(link: LinkSettings, signal: AbortSignal): Promise<void> {
    const transport = this.getTransport();
    if (!transport) throw new TransportError('unsupported');
    const channelController = new AbortController();
    const endChannel = (): void => channelController.abort();
    const channel = await transport.openChannel(link, {
      onData: (bytes) => {
        if (signal.aborted || channelController.signal.aborted) return;
        const text = latin1toString(bytes);
        this.log.addEntry('<', text);
        this.onText(text);
      },
      onClose: endChannel,
    });
    if (!signal.aborted) {
      this.channel = channel;
      this.writeQueue = Promise.resolve();
      this.setStatus('connected');
      signal.addEventListener('abort', endChannel);
      await waitForAbort(channelController.signal);
      signal.removeEventListener('abort', endChannel);
    }
    if (!signal.aborted) {
      this.channel = null;
      this.setStatus('reconnecting');
    }
    await channel.closeChannel();
  }
}
