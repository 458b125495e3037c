import { normalizeBearing } from '@/core/angles';
import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';
import { type PointingRole, type SightReadings } from '@/model/fieldBook';
import type { LengthUnit } from '@/quantities/units';

import { getStatedZeroBearing } from '../rawSurvey';
import { RecordReader } from '../RecordReader';
import {
  convertHorizontalSight,
  convertToZenith,
  parseNumberField,
  RecordError,
  requireField,
} from '../recordValues';
import { normalizeRawCode } from '../SurveyCollector';

/** By two-character header. The description is under `--`. */
type Rw5Fields = Partial<Record<string, string>>;

const UNIT_CODES: Partial<Record<string, LengthUnit>> = { 0: 'ft', 1: 'm', 2: 'us-ft' };
const ROLES = new Map<string, PointingRole>([
  ['SS', 'shot'],
  ['SK', 'shot'],
  ['TR', 'foresight'],
  ['FD', 'foresight'],
  ['FR', 'foresight'],
  ['RF', 'foresight'],
  ['BD', 'backsight'],
  ['BR', 'backsight'],
  ['RB', 'backsight'],
]);
/** The job, the parts of an offset shot whose result follows, and the base and vectors of GNSS. */
const SETTING_TYPES = new Set(['JB', 'OF', 'BP', 'G0', 'G1', 'G2', 'G3', 'G4']);
/** The grid coordinates of a `GPS` record follow within this many lines. */
const MAX_GRID_RECORD_OFFSET = 8;

function parseFields(line: string): Rw5Fields {
  const noteIndex = line.indexOf(',--');
  const fields: Rw5Fields = { '--': noteIndex < 0 ? '' : line.slice(noteIndex + 3) };
  const parts = (noteIndex < 0 ? line : line.slice(0, noteIndex)).split(',');
  for (let index = 1; index < parts.length; index++) {
    const part = parts[index].trimStart();
    // N and E are the only headers of one letter, and not every program writes their space.
    const headerLength = part[1] >= 'A' ? 2 : 1;
    fields[part.slice(0, headerLength)] = part.slice(headerLength);
  }
  return fields;
}

class Rw5Parser {
  /** 180 when azimuths count from south. */
  private azimuthOrigin = 0;
  private hasLiveMode = false;

  constructor(
    private readonly reader: RecordReader,
    private readonly lines: readonly string[],
  ) {}

  parseLine(line: string): void {
    const { reader } = this;
    const { survey, units } = reader;
    const type = line.slice(0, Math.max(0, line.indexOf(',')));
    const fields = parseFields(line);
    const role = ROLES.get(type);
    if (role) {
      survey.ensureStation(fields.OP);
      if (fields.HR) survey.setTargetHeight(units.parseLength(fields.HR));
      survey.addPointing(role, fields.FP ?? fields.BP, fields['--'], this.parseReadings(fields));
      return;
    }
    switch (type) {
      case 'MO':
      case '--MO':
        if (type === 'MO' || !this.hasLiveMode) this.parseMode(fields);
        this.hasLiveMode ||= type === 'MO';
        break;
      case 'OC': {
        const setup = survey.startSetup(fields.OP);
        setup.stationCode = normalizeRawCode(fields['--']);
        setup.stationPosition = units.parsePosition(fields.E, fields.N, fields.EL);
        break;
      }
      case 'LS':
        survey.setInstrumentHeight(units.parseLength(fields.HI));
        survey.setTargetHeight(units.parseLength(fields.HR));
        break;
      case 'BK':
        survey.ensureStation(fields.OP);
        survey.setOrientation({
          backsightName: fields.BP ?? '',
          bearing: this.parseAzimuth(fields.BS),
          circle: units.parseAngle(fields.BC) ?? 0,
        });
        break;
      case 'SP':
      case 'AP':
      case 'GS':
      case '--GS':
        survey.addPoint(
          fields.PN,
          fields['--'],
          units.parsePosition(fields.E, fields.N, fields.EL),
        );
        break;
      case 'GPS': {
        const nextLines = this.lines.slice(
          reader.lineNumber,
          reader.lineNumber + MAX_GRID_RECORD_OFFSET,
        );
        if (!nextLines.some((nextLine) => nextLine.includes(`GS,PN${fields.PN},`)))
          reader.skipRecord(msg('This GPS position has no grid coordinates'));
        break;
      }
      default:
        if (line.startsWith('--') || SETTING_TYPES.has(type)) reader.commentCount++;
        else reader.skipRecord();
    }
  }

  private parseMode({ AD, UN = '', AU, SF, EC }: Rw5Fields): void {
    const { survey, units } = this.reader;
    this.azimuthOrigin = AD === '1' ? 180 : 0;
    units.length = UNIT_CODES[Number.parseInt(UN)];
    units.angle = AU?.trim() === '1' ? 'gon' : 'dms';
    survey.setCorrections({
      scaleFactor: parseNumberField(SF),
      refractionCoefficient: EC === '0' ? null : DEFAULT_REFRACTION_COEFFICIENT,
    });
  }

  private parseAzimuth(text: string | undefined): number | null {
    const azimuth = this.reader.units.parseAngle(text);
    return azimuth === null ? null : normalizeBearing(azimuth + this.azimuthOrigin);
  }

  /** The clockwise circle, from an angle right or left, a deflection or an azimuth. */
  private parseDirection({ AR, AL, DR, DL, AZ }: Rw5Fields): number {
    const { survey, units } = this.reader;
    if (AR ?? DR) return requireField(units.parseAngle(AR ?? DR)) + (AR ? 0 : 180);
    if (AL ?? DL) return (AL ? 0 : 180) - requireField(units.parseAngle(AL ?? DL));
    const azimuth = requireField(this.parseAzimuth(AZ));
    const zeroBearing = getStatedZeroBearing(survey.setup);
    if (zeroBearing === null)
      throw new RecordError(msg('The shot has an azimuth, but its backsight has none'));
    return azimuth - zeroBearing;
  }

  private parseReadings(fields: Rw5Fields): SightReadings {
    const { survey, units } = this.reader;
    const direction = this.parseDirection(fields);
    const zenith = units.parseAngle(fields.ZE) ?? convertToZenith(units.parseAngle(fields.VA));
    const distance = units.parseLength(fields.SD);
    if (distance) return { direction, zenith: requireField(zenith), distance };
    const heightDifference = units.parseLength(fields.CE);
    const rise =
      heightDifference === null
        ? null
        : heightDifference + survey.targetHeight - survey.setup.instrumentHeight;
    return convertHorizontalSight(direction, units.parseLength(fields.HD), { zenith, rise });
  }
}

export function readRw5(lines: readonly string[], reader: RecordReader): Job<void> {
  const parser = new Rw5Parser(reader, lines);
  return reader.readLines(lines, (line) => parser.parseLine(line));
}
