import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import type { SpatialPoint } from '@/model/geometry';

import { FileUnits } from '../FileUnits';
import { RecordReader } from '../RecordReader';
import { type AngleUnit, convertToZenith, parseNumberField, requireField } from '../recordValues';
import { normalizeRawCode } from '../SurveyCollector';

const ANGLE_UNIT_CODES: Partial<Record<string, AngleUnit>> = {
  1: 'decimal',
  2: 'gon',
  3: 'mil',
  4: 'decimal',
};
const LENGTH_UNIT_CODES: Partial<Record<string, FileUnits['length']>> = {
  1: 'm',
  2: 'feet',
  3: 'us-ft',
};
const TYPE_LENGTH = 4;
/** In an instrument record, the mounting is followed by 2 when vertical angles are from the horizontal. */
const HORIZON_OPTION = /^.{49}[123]2( |$)/;

class SdrParser {
  private widths = { name: 16, number: 16 };
  private isEastingFirst = false;
  private directionSign = 1;
  private isFromHorizontal = false;

  constructor(private readonly reader: RecordReader) {}

  parseLine(line: string): void {
    const { reader } = this;
    const { survey, units } = reader;
    switch (line.slice(0, 2)) {
      case '00':
        this.parseHeader(line);
        break;
      case '01':
        this.isFromHorizontal = HORIZON_OPTION.test(line);
        break;
      case '02': {
        const [name, first, second, height, instrumentHeight, code] = this.splitFields(line, 1, 4);
        const setup = survey.startSetup(name);
        setup.stationCode = normalizeRawCode(code);
        setup.instrumentHeight = units.parseLength(instrumentHeight) ?? 0;
        setup.stationPosition = this.parsePosition(first, second, height);
        break;
      }
      case '03':
        survey.setTargetHeight(units.parseLength(line.slice(TYPE_LENGTH)));
        break;
      case '06':
        survey.setCorrections({ scaleFactor: parseNumberField(line.slice(TYPE_LENGTH)) });
        break;
      case '07': {
        const [stationName, backsightName, bearing, circle] = this.splitFields(line, 2, 2);
        survey.ensureStation(stationName);
        survey.setOrientation({
          backsightName,
          bearing: units.parseAngle(bearing),
          circle: this.directionSign * (units.parseAngle(circle) ?? 0),
        });
        break;
      }
      case '08': {
        const [name, first, second, height, code] = this.splitFields(line, 1, 3);
        survey.addPoint(name, code, this.parsePosition(first, second, height));
        break;
      }
      case '09':
        if (line.startsWith('09MC'))
          reader.skipRecord(msg('This is a computed mean, not a measurement'));
        else this.parseObservation(line);
        break;
      case '11':
        // Without a distance it is a typed azimuth, which the backsight record repeats.
        if (this.splitFields(line, 2, 3)[3].trim()) reader.skipRecord();
        break;
      case '10':
      case '12':
      case '13':
        if (line.startsWith('13DU'))
          units.length = LENGTH_UNIT_CODES[line[TYPE_LENGTH]] ?? units.length;
        else reader.commentCount++;
        break;
      default:
        reader.skipRecord();
    }
  }

  private parseHeader(line: string): void {
    const { units } = this.reader;
    if (!line.startsWith('SDR', TYPE_LENGTH)) {
      this.reader.skipRecord();
      return;
    }
    this.widths = line.startsWith('SDR2', TYPE_LENGTH)
      ? { name: 4, number: 10 }
      : { name: 16, number: 16 };
    const [angleCode, lengthCode, , , axisCode, turnCode] = /[1-4]{6}$/.exec(line)?.[0] ?? '';
    units.angle = ANGLE_UNIT_CODES[angleCode];
    units.length = LENGTH_UNIT_CODES[lengthCode];
    this.isEastingFirst = axisCode === '2';
    this.directionSign = turnCode === '2' ? -1 : 1;
  }

  /** The names, then the numbers, then the rest of the line. Fields have no separator. */
  private splitFields(line: string, nameCount: number, numberCount: number): string[] {
    const fields: string[] = [];
    let start = TYPE_LENGTH;
    for (let index = 0; index < nameCount + numberCount; index++) {
      const end = start + (index < nameCount ? this.widths.name : this.widths.number);
      fields.push(line.slice(start, end));
      start = end;
    }
    fields.push(line.slice(start));
    return fields;
  }

  private parsePosition(first: string, second: string, height: string): SpatialPoint | null {
    const { units } = this.reader;
    return this.isEastingFirst
      ? units.parsePosition(first, second, height)
      : units.parsePosition(second, first, height);
  }

  private parseObservation(line: string): void {
    const { survey, units } = this.reader;
    const [stationName, name, distance, vertical, direction, code] = this.splitFields(line, 2, 3);
    survey.ensureStation(stationName);
    const verticalAngle = units.parseAngle(vertical);
    survey.addPointing('shot', name, code, {
      direction: this.directionSign * requireField(units.parseAngle(direction)),
      zenith: this.isFromHorizontal ? convertToZenith(verticalAngle) : verticalAngle,
      distance: units.parseLength(distance),
    });
  }
}

export function readSdr(lines: readonly string[], reader: RecordReader): Job<void> {
  const parser = new SdrParser(reader);
  return reader.readLines(lines, (line) => parser.parseLine(line));
}
