import { normalizeBearing } from '@/core/angles';
import type { Job } from '@/core/job';
import { DEFAULT_REFRACTION_COEFFICIENT } from '@/domain/traverse/reduction';
import type { SightReadings } from '@/model/fieldBook';

import { FileUnits } from '../FileUnits';
import { RecordReader } from '../RecordReader';
import {
  type AngleUnit,
  convertHorizontalSight,
  convertToZenith,
  parseNumberField,
  requireField,
} from '../recordValues';

/** A quoted text, the start of a comment, or a word. */
const TOKEN = /"[^"]*"?|!|[^\s"!]+/g;
const LENGTH_UNIT_WORDS = new Map<string, FileUnits['length']>([
  ['METER', 'm'],
  ['METRE', 'm'],
  ['FOOT', 'feet'],
  ['USFOOT', 'us-ft'],
]);
const ANGLE_UNIT_WORDS = new Map<string, AngleUnit>([
  ['DMS', 'dms'],
  ['DECDEG', 'decimal'],
  ['GRAD', 'gon'],
  ['GRADS', 'gon'],
  ['MILS', 'mil'],
]);

function removeQuotes(token = ''): string {
  return token.startsWith('"') ? token.slice(1, token.endsWith('"') ? -1 : undefined) : token;
}

/** The name, the values that follow it, and the quoted description that can end a command. */
function splitArguments([name, ...tokens]: string[]): {
  name: string;
  values: string[];
  code: string;
} {
  const codeIndex = tokens.findIndex((token) => token.startsWith('"'));
  return {
    name: removeQuotes(name),
    values: codeIndex < 0 ? tokens : tokens.slice(0, codeIndex),
    code: removeQuotes(tokens[codeIndex]),
  };
}

class FbkParser {
  private directionSign = 1;
  private verticalOrigin = 'ZENITH';
  /** By the names of both ends. */
  private readonly azimuths = new Map<string, number>();

  constructor(private readonly reader: RecordReader) {}

  parseLine(line: string): void {
    const { reader } = this;
    const { survey, units } = reader;
    const allTokens: string[] = line.match(TOKEN) ?? [];
    const [word = '', ...tokens] = allTokens.includes('!')
      ? allTokens.slice(0, allTokens.indexOf('!'))
      : allTokens;
    const command = word.toUpperCase();
    const option = tokens[0]?.toUpperCase();
    const { name, values, code } = splitArguments(
      ['VA', 'VD', 'SS'].includes(option) ? tokens.slice(1) : tokens,
    );
    switch (command) {
      case 'F1':
      case 'F2':
      case 'AD':
        survey.addPointing(
          'shot',
          name,
          code || values.slice(3).join(' '),
          this.parseReadings(option, values),
        );
        break;
      case 'NE':
      case 'NEZ':
        survey.addPoint(
          name,
          code || values.slice(3).join(' '),
          units.parsePosition(values[1], values[0], values[2]),
        );
        break;
      case 'STN':
        survey.startSetup(name).instrumentHeight = units.parseLength(values[0]) ?? 0;
        break;
      case 'AZ':
        this.azimuths.set(
          `${name}\n${removeQuotes(tokens[1])}`,
          requireField(units.parseAngle(tokens[2])),
        );
        break;
      case 'BS':
        survey.setOrientation({
          backsightName: name,
          bearing: this.azimuths.get(`${survey.setup.stationName}\n${name}`) ?? null,
          circle: this.directionSign * (units.parseAngle(values[0]) ?? 0),
        });
        break;
      default:
        this.parseSetting(
          command,
          tokens.map((token) => token.toUpperCase()),
        );
    }
  }

  private parseSetting(command: string, words: string[]): void {
    const { reader } = this;
    const { survey, units } = reader;
    const lastWord = words.at(-1) ?? '';
    if (command === 'UNITS' || command === 'UNIT') {
      units.length = LENGTH_UNIT_WORDS.get(words[0]);
      units.angle = ANGLE_UNIT_WORDS.get(words[1]);
    } else if (command === 'PRISM' && words.length === 1)
      survey.setTargetHeight(units.parseLength(lastWord));
    else if (command === 'SF' || command === 'SCALE')
      survey.setCorrections({ scaleFactor: parseNumberField(lastWord) });
    else if (command === 'CR')
      survey.setCorrections({
        refractionCoefficient: lastWord === 'OFF' ? null : DEFAULT_REFRACTION_COEFFICIENT,
      });
    else if (command.startsWith('HORIZ')) this.directionSign = lastWord === 'LEFT' ? -1 : 1;
    else if (command.startsWith('VERT')) this.verticalOrigin = lastWord;
    else if (command === '' || command === 'JOB' || command === 'NOTE') reader.commentCount++;
    else reader.skipRecord();
  }

  private parseReadings(option: string, [angle, distanceText, vertical]: string[]): SightReadings {
    const { units } = this.reader;
    const direction = this.directionSign * requireField(units.parseAngle(angle));
    const distance = units.parseLength(distanceText);
    if (option !== 'VA')
      return convertHorizontalSight(direction, distance, {
        rise: option === 'VD' ? units.parseLength(vertical) : null,
      });
    const verticalAngle = requireField(units.parseAngle(vertical));
    if (this.verticalOrigin === 'NADIR')
      return { direction, distance, zenith: normalizeBearing(180 - verticalAngle) };
    return {
      direction,
      distance,
      zenith: this.verticalOrigin.startsWith('HORIZ')
        ? convertToZenith(verticalAngle)
        : verticalAngle,
    };
  }
}

export function readFbk(lines: readonly string[], reader: RecordReader): Job<void> {
  const parser = new FbkParser(reader);
  return reader.readLines(lines, (line) => parser.parseLine(line));
}
