import type { Job } from '@/core/job';
import type { PointingRole } from '@/model/fieldBook';

import { FileUnits } from '../FileUnits';
import { RecordReader } from '../RecordReader';
import {
  type AngleUnit,
  convertHorizontalSight,
  parseNumberField,
  requireField,
} from '../recordValues';
import { normalizeRawCode } from '../SurveyCollector';

const ROLES = new Map<string, PointingRole>([
  ['BS', 'backsight'],
  ['FS', 'foresight'],
  ['SS', 'shot'],
]);
const SETTING_TYPES = new Set(['JOB', 'DATE', 'NAME', 'INST', 'TEMP', 'ATMOS', 'NOTE']);
const LENGTH_UNIT_CODES: Partial<Record<string, FileUnits['length']>> = { M: 'm', F: 'feet' };
const ANGLE_UNIT_CODES: Partial<Record<string, AngleUnit>> = { D: 'dms', G: 'gon' };

class Gts7Parser {
  /** What the next measurement is to. */
  private target: { role: PointingRole; name: string; code: string } | null = null;
  private previousType = '';

  constructor(private readonly reader: RecordReader) {}

  parseLine(line: string): void {
    const [type] = line.split(/\s/, 1);
    const { previousType } = this;
    if (type !== 'NOTE') this.previousType = type;
    const fields = line
      .slice(type.length)
      .split(',')
      .map((field) => field.trim());
    if (type === 'XYZ') this.parseCoordinates(fields, previousType);
    else if (type === 'SD' || type === 'HV' || type === 'HD') this.parseMeasurement(type, fields);
    else if (this.parseSetting(type, fields)) return;
    // The first line names the program that wrote the file.
    else if (SETTING_TYPES.has(type) || previousType === '') this.reader.commentCount++;
    else this.reader.skipRecord();
  }

  /** Returns false for a record of any other type. */
  private parseSetting(type: string, fields: string[]): boolean {
    const { survey, units } = this.reader;
    const [first, second = '', third = '', fourth = ''] = fields;
    const role = ROLES.get(type);
    if (role) {
      // The fourth field is the number of the code's string.
      this.target = { role, name: first, code: third + fourth };
      survey.setTargetHeight(units.parseLength(second));
    } else if (type === 'UNITS') {
      units.length = LENGTH_UNIT_CODES[first[0]];
      units.angle = ANGLE_UNIT_CODES[second[0]];
    } else if (type === 'SCALE') {
      survey.setCorrections({ scaleFactor: parseNumberField(first) });
    } else if (type === 'STN') {
      this.target = null;
      const setup = survey.startSetup(first);
      setup.stationCode = normalizeRawCode(third);
      setup.instrumentHeight = units.parseLength(second) ?? 0;
    } else if (type === 'BKB') {
      this.target = { role: 'backsight', name: first, code: '' };
      survey.setOrientation({
        backsightName: first,
        bearing: units.parseAngle(second),
        circle: units.parseAngle(third) ?? 0,
      });
    } else if (type === 'OFFSET') {
      const [out, right, up] = [first, second, third].map((text) => units.parseLength(text) ?? 0);
      requireField(survey.lastPointing).offset = { kind: 'distance', out, right, up };
    } else {
      return false;
    }
    return true;
  }

  private parseCoordinates([easting, northing, height]: string[], previousType: string): void {
    const { survey, units } = this.reader;
    const position = units.parsePosition(easting, northing, height);
    if (previousType === 'STN') {
      survey.setup.stationPosition = position;
    } else {
      const { name, code } = requireField(this.target);
      survey.addPoint(name, code, position);
    }
  }

  private parseMeasurement(type: string, [first, second, third]: string[]): void {
    const { survey, units } = this.reader;
    const { role, name, code } = requireField(this.target);
    const direction = requireField(units.parseAngle(first));
    const readings =
      type === 'HD'
        ? convertHorizontalSight(direction, units.parseLength(second), {
            rise: units.parseLength(third),
          })
        : { direction, zenith: units.parseAngle(second), distance: units.parseLength(third) };
    survey.addPointing(role, name, code, readings);
  }
}

export function readGts7(lines: readonly string[], reader: RecordReader): Job<void> {
  const parser = new Gts7Parser(reader);
  return reader.readLines(lines, (line) => parser.parseLine(line));
}
