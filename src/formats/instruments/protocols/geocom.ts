import { RADIANS_PER_DEGREE } from '@/core/angles';

import { parseNumberField, requireField } from '../recordValues';
import {
  InstrumentError,
  type InstrumentFault,
  MEASUREMENT_TIMEOUT_MS,
  type TotalStationProtocol,
} from './protocol';

const DO_MEASURE = 2008;
const GET_ANGLES = 2107;
const GET_SIMPLE_MEASUREMENT = 2108;
/** How long the instrument waits for a distance. Below `MEASUREMENT_TIMEOUT_MS`, so that it reports the cause. */
const DISTANCE_WAIT_MS = 15_000;
const MAX_TRANSACTION_ID = 7;

const UNCORRECTED_CODES = ['1283', '1284'];
const UNCORRECTED_ANGLE_CODES = ['1288', '1289'];
const FAULTS_BY_CODE: Partial<Record<string, InstrumentFault>> = {
  5: 'rejected',
  1285: 'noDistance',
  1288: 'noDistance',
  1289: 'noDistance',
  1290: 'noAngle',
  1291: 'distanceSettings',
  1292: 'noDistance',
  1293: 'busy',
  1294: 'noDistance',
  3081: 'rejected',
};

/** To 0.1″, the finest resolution of an instrument. */
function parseRadians(text: string): number {
  return Math.round((requireField(parseNumberField(text)) / RADIANS_PER_DEGREE) * 36_000) / 36_000;
}

/** Leica's ASCII remote procedure calls, always in radians and metres. */
export const geocom: TotalStationProtocol = {
  defaultSerialSettings: { baudRate: 19200, framing: '8N1' },
  stopCommand: `%R1Q,${DO_MEASURE}:3,1\r\n`,
  async measureSight(exchange, { hasDistance, requestIndex }) {
    const transactionId = (requestIndex % MAX_TRANSACTION_ID) + 1;
    const replyPattern = new RegExp(`%R1P,(\\d+)(?:,[0${transactionId}])?:(.*)\\r\\n`);
    const warningCodes = hasDistance
      ? UNCORRECTED_CODES
      : [...UNCORRECTED_CODES, ...UNCORRECTED_ANGLE_CODES];
    let isUncorrected = false;

    async function callProcedure(procedure: number, parameters: number[]): Promise<string[]> {
      await exchange.sendText(`%R1Q,${procedure},${transactionId}:${parameters}\r\n`);
      const timeoutMs =
        procedure === GET_SIMPLE_MEASUREMENT ? MEASUREMENT_TIMEOUT_MS : DISTANCE_WAIT_MS;
      const [, communicationCode, body] = await exchange.readMatch(replyPattern, timeoutMs);
      const [returnCode, ...values] = body.split(',');
      const code = communicationCode === '0' ? returnCode : communicationCode;
      isUncorrected = warningCodes.includes(code);
      if (code !== '0' && !isUncorrected)
        throw new InstrumentError(FAULTS_BY_CODE[code] ?? 'other', code);
      return values;
    }

    // The last parameter lets the instrument choose how to measure its tilt.
    if (hasDistance) await callProcedure(DO_MEASURE, [1, 1]);
    const [direction, zenith, distance] = hasDistance
      ? await callProcedure(GET_SIMPLE_MEASUREMENT, [DISTANCE_WAIT_MS, 1])
      : await callProcedure(GET_ANGLES, [1]);
    const readings = {
      direction: parseRadians(direction),
      zenith: parseRadians(zenith),
      distance: hasDistance ? Number(requireField(parseNumberField(distance)).toFixed(4)) : null,
    };
    return { readings, isUncorrected };
  },
};
