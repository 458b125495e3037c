import { computeXorChecksum } from '../../nmea/sentenceReader';
import { FileUnits } from '../FileUnits';
import { parseGts6Measurement } from '../readers/readGts6';
import { requireField } from '../recordValues';
import {
  ACK,
  type Exchange,
  InstrumentError,
  MEASUREMENT_TIMEOUT_MS,
  sendAcknowledgedFrame,
  type TotalStationProtocol,
} from './protocol';

const NAK = '\x15';
const SLOPE_MODE = 'Z34';
const ANGLE_MODE = 'Z10';
const REQUEST_DATA = 'C';
const STOP_TRACKING = 'N';
const MAX_ATTEMPT_COUNT = 3;
const ACKNOWLEDGEMENT_PATTERN = /(\x06|\x15)\d{3}\x03/;
const DATA_PATTERN = /([^\0-\x1f]+)(\d{3})\x03/;

function encodeFrame(text: string): string {
  return `${text}${String(computeXorChecksum(text)).padStart(3, '0')}\x03\r\n`;
}

/** The instrument repeats a frame until it is acknowledged. */
async function readData(exchange: Exchange): Promise<string> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const [, text, checksum] = await exchange.readMatch(DATA_PATTERN, MEASUREMENT_TIMEOUT_MS);
    const isValid = computeXorChecksum(text) === Number(checksum);
    await exchange.sendText(encodeFrame(isValid ? ACK : NAK));
    if (isValid) return text;
  }
  throw new InstrumentError('unreadable');
}

/** The protocol of GTS and GPT instruments. */
export const topcon: TotalStationProtocol = {
  defaultSerialSettings: { baudRate: 1200, framing: '7E1' },
  stopCommand: encodeFrame(STOP_TRACKING),
  async measureSight(exchange, { hasDistance, footUnit }) {
    for (const command of [hasDistance ? SLOPE_MODE : ANGLE_MODE, REQUEST_DATA])
      await sendAcknowledgedFrame(exchange, encodeFrame(command), ACKNOWLEDGEMENT_PATTERN);
    const units = new FileUnits({ footUnit }, new Set());
    return { readings: requireField(parseGts6Measurement(await readData(exchange), units)) };
  },
};
