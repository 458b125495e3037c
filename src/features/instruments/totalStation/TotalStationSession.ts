import { normalizeBearing } from '@/core/angles';
import {
  InstrumentError,
  type MeasuredSight,
  type SightRequest,
} from '@/formats/instruments/protocols/protocol';
import { PROTOCOLS } from '@/formats/instruments/protocols/protocols';
import { RecordError } from '@/formats/instruments/recordValues';
import type { ProtocolName } from '@/model/instrumentProfiles';
import type { Transport } from '@/services/instruments';

import { Connection } from '../Connection';
import { BufferedExchange } from './BufferedExchange';

/** Takes measurements over a connection that stays open between screens. */
export class TotalStationSession {
  readonly connection: Connection;
  /** Text that arrives while this is null, such as a shot from the instrument's own keys, is dropped. */
  private exchange: BufferedExchange | null = null;
  private requestCount = 0;

  constructor(transports: readonly Transport[]) {
    this.connection = new Connection(transports, (text) => this.exchange?.receiveText(text));
    this.connection.store.subscribe(() => this.exchange?.abortExchange('disconnected'));
  }

  /** Rejects with `InstrumentError`. */
  async measureSight(
    protocolName: ProtocolName,
    request: Omit<SightRequest, 'requestIndex'>,
  ): Promise<MeasuredSight> {
    if (this.exchange) throw new InstrumentError('busy');
    const protocol = PROTOCOLS[protocolName];
    const exchange = new BufferedExchange(this.connection);
    this.exchange = exchange;
    try {
      const sight = await protocol.measureSight(exchange, {
        ...request,
        requestIndex: this.requestCount++,
      });
      const { direction, zenith, distance } = sight.readings;
      if (request.hasDistance && (distance ?? 0) <= 0) throw new InstrumentError('noDistance');
      const readings = {
        direction: normalizeBearing(direction),
        zenith,
        distance: request.hasDistance ? distance : null,
      };
      return { ...sight, readings };
    } catch (error) {
      // Over a dropped link there is nothing to stop.
      if (exchange.isAborted && protocol.stopCommand)
        this.connection.sendText(protocol.stopCommand).catch(() => undefined);
      throw error instanceof RecordError ? new InstrumentError('unreadable') : error;
    } finally {
      this.exchange = null;
    }
  }

  cancelMeasurement(): void {
    this.exchange?.abortExchange('cancelled');
  }
}
