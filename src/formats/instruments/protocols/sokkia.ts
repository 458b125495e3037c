import { parseAngle } from '@/quantities/parseAngle';

import { requireField } from '../recordValues';
import { InstrumentError, MEASUREMENT_TIMEOUT_MS, type TotalStationProtocol } from './protocol';

const MEASURE = '\x11';
const STOP = '\x12';
const READ_ANGLES = '\x13';
const LINE_PATTERN = /(\S.*)\r/;
/** Millimetres, which a reply to `READ_ANGLES` can omit, V and Hz as dddmmss, and an optional checksum. */
const READINGS_PATTERN = /^(?:(\d{7}) )?(\d{3})(\d{4}) (\d{3})(\d{4})(?: \w\w)? ?$/;

/** The one-way protocol of SET instruments. A reply states no unit. */
export const sokkia: TotalStationProtocol = {
  defaultSerialSettings: { baudRate: 1200, framing: '8N1' },
  stopCommand: STOP,
  async measureSight(exchange, { hasDistance }) {
    await exchange.sendText(hasDistance ? MEASURE : READ_ANGLES);
    const [, line] = await exchange.readMatch(LINE_PATTERN, MEASUREMENT_TIMEOUT_MS);
    // In a repeating mode the instrument goes on measuring.
    await exchange.sendText(STOP);
    const error = /\bE\d+/.exec(line);
    if (error)
      throw new InstrumentError(
        hasDistance && error.index === 0 ? 'noDistance' : 'noAngle',
        error[0],
      );
    const [, millimetres, ...parts] = requireField(READINGS_PATTERN.exec(line));
    const [zenith, direction] = [0, 2].map((index) => {
      const result = parseAngle(`${parts[index]}.${parts[index + 1]}`, 'dms');
      if (!result.ok || result.value > 360) throw new InstrumentError('unsupportedUnits');
      return result.value;
    });
    return { readings: { direction, zenith, distance: Number(millimetres ?? 0) / 1000 } };
  },
};
