import { computeSum } from '@/core/statistics';

import { parseAngleField, requireField } from '../recordValues';
import {
  type Exchange,
  InstrumentError,
  MEASUREMENT_TIMEOUT_MS,
  sendAcknowledgedFrame,
  type TotalStationProtocol,
} from './protocol';

const READ_SETTINGS = '?CND';
const READ_DIRECTION = '?HAN';
const ENABLE_OUTPUT = '$DNX';
const MEASURE = '$MSR';
const ACKNOWLEDGEMENT_PATTERN = /TC(\x06|\x15)/;
const DATA_PATTERN = /\x01(TC\x02([^\x03]*)\x03)(.)\x04/;
/** Where the settings hold the distance unit, the angle unit and the zero of the vertical circle. */
const UNITS_INDEX = 14;
/** Metres, DMS and zenith. */
const SUPPORTED_UNITS = 'MDV';

function computeChecksum(text: string): string {
  return String.fromCharCode(
    (computeSum([...text], (character) => character.charCodeAt(0)) % 64) + 32,
  );
}

async function sendCommand(exchange: Exchange, command: string): Promise<void> {
  const body = `CT\x02${command}\x03`;
  const frame = `\x01${body}${computeChecksum(body)}\x04\r\n`;
  await sendAcknowledgedFrame(exchange, frame, ACKNOWLEDGEMENT_PATTERN);
}

async function requestData(exchange: Exchange, command: string): Promise<string> {
  await sendCommand(exchange, command);
  const [, body, data, checksum] = await exchange.readMatch(DATA_PATTERN, MEASUREMENT_TIMEOUT_MS);
  if (computeChecksum(body) !== checksum) throw new InstrumentError('unreadable');
  return data;
}

/** `#` in place of the colon means that the tilt sensor is off. */
function findDigits(data: string, name: string): string {
  return requireField(new RegExp(`${name}[:#](\\d{9})(?!\\d)`).exec(data))[1];
}

function findAngle(data: string, name: string): number {
  const digits = findDigits(data, name);
  return requireField(parseAngleField(`${digits.slice(0, 4)}.${digits.slice(4)}`, 'dms'));
}

export const nikon: TotalStationProtocol = {
  defaultSerialSettings: { baudRate: 4800, framing: '8N1' },
  async measureSight(exchange, { hasDistance }) {
    const settings = await requestData(exchange, READ_SETTINGS);
    if (!settings.startsWith(SUPPORTED_UNITS, UNITS_INDEX))
      throw new InstrumentError('unsupportedUnits');
    if (hasDistance) await sendCommand(exchange, ENABLE_OUTPUT);
    const data = await requestData(exchange, hasDistance ? MEASURE : READ_DIRECTION);
    const readings = {
      direction: findAngle(data, 'HA'),
      zenith: hasDistance ? findAngle(data, 'VA') : null,
      distance: hasDistance ? Number(findDigits(data, 'SD')) / 10_000 : null,
    };
    return { readings, isUncorrected: data.includes('#') };
  },
};
