import type { Job } from '@/core/job';
import { repeatInSlices } from '@/core/slices';
import { computeRunningTotals } from '@/core/statistics';
import type { SightReadings } from '@/model/fieldBook';

import { FileUnits } from '../FileUnits';
import { RecordReader } from '../RecordReader';
import {
  type AngleUnit,
  convertHorizontalSight,
  insertDecimalPoint,
  parseAngleField,
  requireField,
} from '../recordValues';
import { normalizeRawCode } from '../SurveyCollector';

/** STX, the data, a block digit, three check digits and ETX. */
const SERIAL_BLOCK = /\x02([^\x02\x03]*)\d{4}\x03/g;
/** The mode (`?` slope, `R` horizontal), distance, its unit, zenith, direction and their unit. */
const DISTANCE_MEASUREMENT = /^([?R])([+-]\d{8})([mf])(\d{7})([+-]\d{7})([dgm])/;
/** The zenith, direction, an optional tilt, and their unit. */
const ANGLE_MEASUREMENT = /^<(\d{7})([+-]\d{7})(?:[+-][\d*]{4})?([dgm])/;
const ANGLE_UNIT_CODES: Record<string, AngleUnit> = { d: 'dms', g: 'gon', m: 'mil' };

function parsePackedAngle(digits: string, unitCode: string): number {
  const decimals = unitCode === 'm' ? 3 : 4;
  return requireField(
    parseAngleField(insertDecimalPoint(digits, decimals), ANGLE_UNIT_CODES[unitCode]),
  );
}

/** Null when `text` is no measurement. An instrument sends the same text over its serial link. */
export function parseGts6Measurement(text: string, units: FileUnits): SightReadings | null {
  const angles = ANGLE_MEASUREMENT.exec(text);
  if (angles) {
    const [, zenith, direction, unitCode] = angles;
    return {
      direction: parsePackedAngle(direction, unitCode),
      zenith: parsePackedAngle(zenith, unitCode),
      distance: null,
    };
  }
  const match = DISTANCE_MEASUREMENT.exec(text);
  if (!match) return null;
  const [, mode, thousandths, lengthCode, zenithDigits, directionDigits, unitCode] = match;
  units.length = lengthCode === 'm' ? 'm' : 'feet';
  const distance = (Number(thousandths) / 1000) * units.getMetresPerUnit();
  const direction = parsePackedAngle(directionDigits, unitCode);
  const zenith = parsePackedAngle(zenithDigits, unitCode);
  return mode === 'R'
    ? convertHorizontalSight(direction, distance, { zenith })
    : { direction, zenith, distance };
}

/** A record is a station or a target, with the fields that follow it. Each field starts with `_` and a marker. */
function parseRecord(record: string, reader: RecordReader): void {
  const { survey, units } = reader;
  const fields = record.split('_');
  const findField = (marker: string): string | undefined =>
    fields.find((field) => field[0] === marker)?.slice(1);
  if (record.startsWith("_'")) {
    const setup = survey.startSetup(findField("'"));
    setup.stationCode = normalizeRawCode(findField('('));
    setup.instrumentHeight = units.parseLength(findField(')')) ?? 0;
    return;
  }
  const readings = record.startsWith('_+')
    ? parseGts6Measurement(fields[2]?.trim() ?? '', units)
    : null;
  if (!readings) {
    reader.skipRecord();
    return;
  }
  survey.setTargetHeight(units.parseLength(findField(',')));
  survey.addPointing('shot', findField('+'), findField('*'), readings);
}

export function readGts6(lines: readonly string[], reader: RecordReader): Job<void> {
  const blocks = lines.map((line) =>
    (line.includes('\x02') ? line.trim().replace(SERIAL_BLOCK, '$1') : line).replace(
      /[\0-\x1f]/g,
      '',
    ),
  );
  const lineStarts = computeRunningTotals(blocks.map(({ length }) => length));
  const text = blocks.join('');
  // The first instrument height precedes the first measurement, which states the unit.
  const lengthCode = /[?R][+-]\d{8}([mf])/.exec(text)?.[1];
  if (lengthCode) reader.units.length = lengthCode === 'm' ? 'm' : 'feet';
  const records = text.split(/(?=_['+])/);
  let offset = 0;
  let lineNumber = 1;
  return repeatInSlices(records.length, (index) => {
    while (lineStarts[lineNumber] <= offset) lineNumber++;
    offset += records[index].length;
    const record = records[index].trim();
    if (record) reader.readRecord(lineNumber, record, () => parseRecord(record, reader));
  });
}
