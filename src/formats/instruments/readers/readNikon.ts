import { normalizeBearing } from '@/core/angles';
import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';

import { FileUnits } from '../FileUnits';
import { RecordReader } from '../RecordReader';
import { type AngleUnit, convertToZenith, requireField } from '../recordValues';

const COORDINATE_TYPES = new Set(['UP', 'MP', 'CC', 'RE', 'MC']);
/** The index of the target height. The distance, direction, vertical angle, time and code follow it. */
const HEIGHT_INDICES = new Map([
  ['SS', 2],
  ['F1', 2],
  ['F2', 2],
  ['CP', 3],
  ['SO', 3],
]);
const LENGTH_UNIT_PATTERNS: [RegExp, FileUnits['length']][] = [
  [/^met/i, 'm'],
  [/us/i, 'us-ft'],
  [/int|^i-?f/i, 'ft'],
  [/^f/i, 'feet'],
];
const ANGLE_UNIT_PATTERNS: [RegExp, AngleUnit][] = [
  [/mmss/i, 'dms'],
  [/gon|grad/i, 'gon'],
  [/deg/i, 'decimal'],
  [/^mil(?!.*6000)/i, 'mil'],
];
const TIME_PATTERN = /^\s*(\d+:\d\d(:\d\d)?)?\s*$/;

class NikonParser {
  private isEastingFirst = false;
  private isFromHorizontal = false;
  /** 180 when azimuths count from south. */
  private azimuthOrigin = 0;

  constructor(private readonly reader: RecordReader) {}

  parseLine(line: string): void {
    const { reader } = this;
    const fields = line.split(',');
    const [type] = fields;
    const heightIndex = HEIGHT_INDICES.get(type);
    if (heightIndex) this.parseObservation(fields, heightIndex);
    else if (type === 'CO') this.parseComment(line.slice(3).trim());
    else if (type === 'ST') this.parseStation(fields);
    else if (COORDINATE_TYPES.has(type)) this.parsePoint(fields);
    else if (type.startsWith('*'))
      reader.skipRecord(msg('A later record replaced it in the instrument'));
    else reader.skipRecord();
  }

  private parseComment(text: string): void {
    const { reader } = this;
    const { survey, units } = reader;
    const [key, value = ''] = text
      .toLowerCase()
      .split(':')
      .map((part) => part.trim());
    if (key === 'dist units')
      units.length = LENGTH_UNIT_PATTERNS.find(([pattern]) => pattern.test(value))?.[1];
    else if (key === 'angle units')
      units.angle = ANGLE_UNIT_PATTERNS.find(([pattern]) => pattern.test(value))?.[1];
    else if (key === 'zero azimuth') this.azimuthOrigin = value.startsWith('south') ? 180 : 0;
    else if (key === 'zero va' || key === 'va') this.isFromHorizontal = !value.startsWith('zenith');
    else if (key === 'coord order') this.isEastingFirst = value.startsWith('e');
    // A Trimble M3 records a new setting of the circle, and the instrument height, only as comments.
    else if (/^TI +(HOLD|Hz=0)/.test(text)) survey.endUnrecordedSetup();
    else if (/^TI +INPUT/.test(text))
      survey.setInstrumentHeight(units.parseLength(/ ih +(\S+)/.exec(text)?.[1]));
    else reader.commentCount++;
  }

  private parseStation([
    ,
    name,
    ,
    backsightName = '',
    ,
    height,
    azimuthText,
    circle,
  ]: string[]): void {
    const { survey, units } = this.reader;
    survey.startSetup(name).instrumentHeight = units.parseLength(height) ?? 0;
    const azimuth = units.parseAngle(azimuthText);
    survey.setOrientation({
      backsightName,
      bearing: azimuth === null ? null : normalizeBearing(azimuth + this.azimuthOrigin),
      circle: units.parseAngle(circle) ?? 0,
      canFollowReading: true,
    });
  }

  private parsePoint([, name, , first, second, height, ...codeParts]: string[]): void {
    const { survey, units } = this.reader;
    const [easting, northing] = this.isEastingFirst ? [first, second] : [second, first];
    survey.addPoint(
      name,
      codeParts.filter(Boolean).join(),
      units.parsePosition(easting, northing, height),
    );
  }

  private parseObservation(fields: string[], heightIndex: number): void {
    const { survey, units } = this.reader;
    const name = fields[1]?.trim();
    const codeIndex = heightIndex + (TIME_PATTERN.test(fields[heightIndex + 4] ?? '') ? 5 : 4);
    const verticalAngle = units.parseAngle(fields[heightIndex + 3]);
    const { orientation, pointings } = survey.setup;
    const isOrienting =
      fields[0][0] === 'F' && name === orientation?.backsightName && pointings.every(isBacksight);
    survey.setTargetHeight(units.parseLength(fields[heightIndex]));
    survey.addPointing(
      isOrienting ? 'backsight' : 'shot',
      name,
      fields.slice(codeIndex).filter(Boolean).join(),
      {
        direction: requireField(units.parseAngle(fields[heightIndex + 2])),
        zenith: this.isFromHorizontal ? convertToZenith(verticalAngle) : verticalAngle,
        distance: units.parseLength(fields[heightIndex + 1]),
      },
    );
  }
}

export function readNikon(lines: readonly string[], reader: RecordReader): Job<void> {
  const parser = new NikonParser(reader);
  return reader.readLines(lines, (line) => parser.parseLine(line));
}
