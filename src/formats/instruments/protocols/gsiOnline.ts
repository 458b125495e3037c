import { METRES_PER_UNIT } from '@/quantities/units';

import { parseGsiAngle, parseGsiLength, parseGsiWords } from '../gsiWords';
import { requireField } from '../recordValues';
import {
  InstrumentError,
  type InstrumentFault,
  MEASUREMENT_TIMEOUT_MS,
  type TotalStationProtocol,
} from './protocol';

/** A warning or an error, or a line of words that starts with the horizontal angle. */
const REPLY_PATTERN = /(?:@([EW]\d+)|(21\.[\d.]{3}[+-].*))\r/;

const FAULTS_BY_CODE: Partial<Record<string, InstrumentFault>> = {
  W100: 'busy',
  W127: 'rejected',
  E139: 'noDistance',
  E158: 'noAngle',
};

export const gsiOnline: TotalStationProtocol = {
  defaultSerialSettings: { baudRate: 19200, framing: '8N1' },
  stopCommand: 'c\r\n',
  async measureSight(exchange, { hasDistance, footUnit }) {
    await exchange.sendText(`GET/M/WI21/WI22${hasDistance ? '/WI31' : ''}\r\n`);
    const [, code, line] = await exchange.readMatch(REPLY_PATTERN, MEASUREMENT_TIMEOUT_MS);
    if (code) throw new InstrumentError(FAULTS_BY_CODE[code] ?? 'other', code);
    const words = parseGsiWords(line);
    return {
      readings: {
        direction: requireField(parseGsiAngle(words.get(21))),
        zenith: requireField(parseGsiAngle(words.get(22))),
        distance: parseGsiLength(words.get(31), METRES_PER_UNIT[footUnit]),
      },
    };
  },
};
