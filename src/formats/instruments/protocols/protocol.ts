import type { SightReadings } from '@/model/fieldBook';
import type { SerialSettings } from '@/model/instrumentProfiles';
import type { LengthUnit } from '@/quantities/units';

export const ACK = '\x06';
const ACKNOWLEDGEMENT_TIMEOUT_MS = 5000;
export const MEASUREMENT_TIMEOUT_MS = 30_000;

export type InstrumentFault =
  | 'timeout'
  | 'unreadable'
  | 'disconnected'
  | 'cancelled'
  | 'busy'
  | 'rejected'
  | 'noDistance'
  | 'noAngle'
  | 'distanceSettings'
  | 'unsupportedUnits'
  | 'other';

export class InstrumentError extends Error {
  /** `code` is the instrument's own, for looking up in its manual. */
  constructor(
    readonly fault: InstrumentFault,
    readonly code?: string,
  ) {
    super(`The measurement failed with fault ${fault} and code ${code}`);
  }
}

/** The traffic of one measurement. Text has one character for each byte. */
export interface Exchange {
  sendText(text: string): Promise<void>;
  /** Consumes the received text to the end of the first match. Rejects with `InstrumentError`. */
  readMatch(pattern: RegExp, timeoutMs: number): Promise<RegExpExecArray>;
}

export interface SightRequest {
  hasDistance: boolean;
  /** For a reply in feet, which does not say which foot. */
  footUnit: Exclude<LengthUnit, 'm'>;
  /** The count of earlier requests to this instrument. */
  requestIndex: number;
}

export interface MeasuredSight {
  readings: SightReadings;
  /** The instrument could not apply a correction, usually that for tilt. */
  isUncorrected?: boolean;
}

export interface TotalStationProtocol {
  defaultSerialSettings: SerialSettings;
  /** Rejects with `InstrumentError`, or with `RecordError` for an invalid value. */
  measureSight(exchange: Exchange, request: SightRequest): Promise<MeasuredSight>;
  /** Sent after a timeout or a cancellation, so that no late reply is taken for the next shot. */
  stopCommand?: string;
}

/** `replyPattern` captures ACK or NAK. Rejects with `InstrumentError` unless the reply is ACK. */
export async function sendAcknowledgedFrame(
  exchange: Exchange,
  frame: string,
  replyPattern: RegExp,
): Promise<void> {
  await exchange.sendText(frame);
  const [, reply] = await exchange.readMatch(replyPattern, ACKNOWLEDGEMENT_TIMEOUT_MS);
  if (reply !== ACK) throw new InstrumentError('rejected');
}
