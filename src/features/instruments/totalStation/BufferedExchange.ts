import {
  type Exchange,
  InstrumentError,
  type InstrumentFault,
} from '@/formats/instruments/protocols/protocol';

import { Connection } from '../Connection';

/** Longer than any reply. It bounds the buffer when the device streams something else. */
const MAX_BUFFER_LENGTH = 1024;

interface PendingRead {
  pattern: RegExp;
  resolve(match: RegExpExecArray): void;
  reject(error: InstrumentError): void;
}

export class BufferedExchange implements Exchange {
  private buffer = '';
  private pendingRead: PendingRead | null = null;
  private error: InstrumentError | null = null;

  constructor(private readonly connection: Pick<Connection, 'sendText'>) {}

  /** Whether it ended while the instrument may still be measuring. */
  get isAborted(): boolean {
    return this.error !== null;
  }

  async sendText(text: string): Promise<void> {
    if (this.error) throw this.error;
    // Not awaited, so that the timeout of the next read also covers a write that never completes.
    this.connection.sendText(text).catch(() => this.abortExchange('disconnected'));
  }

  async readMatch(pattern: RegExp, timeoutMs: number): Promise<RegExpExecArray> {
    if (this.error) throw this.error;
    // The end of the previous frame can remain in the buffer, and is no reply.
    const timer = setTimeout(
      () => this.abortExchange(this.buffer.trim().length > 2 ? 'unreadable' : 'timeout'),
      timeoutMs,
    );
    return new Promise<RegExpExecArray>((resolve, reject) => {
      this.pendingRead = { pattern, resolve, reject };
      this.receiveText('');
    }).finally(() => clearTimeout(timer));
  }

  receiveText(text: string): void {
    this.buffer = (this.buffer + text).slice(-MAX_BUFFER_LENGTH);
    const match = this.pendingRead?.pattern.exec(this.buffer);
    if (!match) return;
    this.buffer = this.buffer.slice(match.index + match[0].length);
    this.pendingRead?.resolve(match);
    this.pendingRead = null;
  }

  abortExchange(fault: InstrumentFault): void {
    this.error ??= new InstrumentError(fault);
    this.pendingRead?.reject(this.error);
  }
}
