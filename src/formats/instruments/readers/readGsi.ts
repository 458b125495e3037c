import { dequal } from 'dequal/lite';

import type { Job } from '@/core/job';
import { findMaximum } from '@/core/statistics';
import type { SpatialPoint } from '@/model/geometry';
import { METRES_PER_UNIT } from '@/quantities/units';

import {
  getGsiText,
  type GsiWords,
  isGsiWordInFeet,
  parseGsiAngle,
  parseGsiLength,
  parseGsiWords,
} from '../gsiWords';
import { LevelCollector } from '../LevelCollector';
import type { RawStaffReading } from '../rawSurvey';
import { RecordReader } from '../RecordReader';
import {
  convertHorizontalSight,
  createPosition,
  parseNumberField,
  requireField,
} from '../recordValues';
import { normalizeRawCode } from '../SurveyCollector';

const WORD = {
  name: 11,
  direction: 21,
  zenith: 22,
  slopeDistance: 31,
  horizontalDistance: 32,
  codeBlock: 41,
  firstInfo: 42,
  secondInfo: 43,
  code: 71,
  easting: 81,
  height: 83,
  stationEasting: 84,
  targetHeight: 87,
  instrumentHeight: 88,
} as const;
const LAST_INFO_WORD = 49;
const LAST_REMARK_WORD = 79;
/** By a common site convention, these code blocks hold a station's name and instrument height. */
const STATION_CODES = ['2', '21'];
const STAFF_WORDS: [wordIndex: number, kind: RawStaffReading['kind']][] = [
  [331, 'backsight'],
  [335, 'backsight'],
  [332, 'foresight'],
  [336, 'foresight'],
  [333, 'intermediate'],
  [334, 'intermediate'],
];

/** A word of zeros holds no code. */
function getCodeText(word: string | undefined): string {
  const text = getGsiText(word);
  return text === '0' ? '' : text;
}

class GsiParser {
  private readonly levels: LevelCollector;
  private blockCode = '';

  constructor(private readonly reader: RecordReader) {
    this.levels = new LevelCollector(reader.survey.levelLines);
  }

  parseLine(line: string): void {
    const words = parseGsiWords(line);
    if (words.has(WORD.codeBlock)) this.parseCodeBlock(words);
    else if (
      words.has(WORD.direction) ||
      words.has(WORD.easting) ||
      words.has(WORD.stationEasting) ||
      words.has(WORD.targetHeight) ||
      words.has(WORD.instrumentHeight)
    )
      this.parseMeasurement(words);
    else this.parseLevelRecord(words);
  }

  private parseLength(word: string | undefined): number | null {
    if (!word) return null;
    const { units } = this.reader;
    units.length = isGsiWordInFeet(word) ? 'feet' : 'm';
    return parseGsiLength(word, units.getMetresPerUnit());
  }

  private parsePosition(words: GsiWords, eastingIndex: number): SpatialPoint | null {
    if (!words.has(eastingIndex)) return null;
    return createPosition(
      this.parseLength(words.get(eastingIndex)),
      this.parseLength(words.get(eastingIndex + 1)),
      this.parseLength(words.get(eastingIndex + 2)),
    );
  }

  private parseStation(words: GsiWords, name: string): void {
    const { survey } = this.reader;
    if (!words.has(WORD.direction)) {
      survey.startSetup(name).stationPosition = this.parsePosition(words, WORD.stationEasting);
      return;
    }
    // Some recording masks repeat the station in every shot.
    const position = this.parsePosition(words, WORD.stationEasting);
    if (!dequal(position, survey.setup.stationPosition))
      survey.startSetup('').stationPosition = position;
  }

  private parseMeasurement(words: GsiWords): void {
    const { survey, unusedFields } = this.reader;
    const name = getGsiText(words.get(WORD.name));
    if (words.has(WORD.stationEasting)) this.parseStation(words, name);
    survey.setInstrumentHeight(this.parseLength(words.get(WORD.instrumentHeight)));
    survey.setTargetHeight(this.parseLength(words.get(WORD.targetHeight)));
    if (!words.has(WORD.direction) && !words.has(WORD.easting)) return;
    const code = getCodeText(words.get(WORD.code)) || this.blockCode;
    this.blockCode = '';
    for (let index = WORD.code + 1; index <= LAST_REMARK_WORD && words.has(index); index++)
      if (getCodeText(words.get(index))) unusedFields.add(`WI ${index}`);
    const position = this.parsePosition(words, WORD.easting);
    const direction = parseGsiAngle(words.get(WORD.direction));
    if (direction === null) {
      survey.addPoint(name, code, position);
      return;
    }
    const zenith = parseGsiAngle(words.get(WORD.zenith));
    const distance = this.parseLength(words.get(WORD.slopeDistance));
    const readings = distance
      ? { direction, zenith: requireField(zenith), distance }
      : convertHorizontalSight(direction, this.parseLength(words.get(WORD.horizontalDistance)), {
          zenith,
        });
    const pointing = survey.addPointing('shot', name, code, readings);
    if (pointing.distance) pointing.recordedPosition = position;
    else if (position?.e || position?.n) survey.addPoint(name, code, position);
  }

  private parseCodeBlock(words: GsiWords): void {
    const { reader } = this;
    const { survey, units } = reader;
    const code = getGsiText(words.get(WORD.codeBlock));
    if (code.startsWith('?')) {
      this.levels.startLine();
    } else if (
      STATION_CODES.includes(code) &&
      words.has(WORD.secondInfo) &&
      getCodeText(words.get(WORD.firstInfo))
    ) {
      const setup = survey.startSetup(getGsiText(words.get(WORD.firstInfo)));
      const thousandths = parseNumberField(getGsiText(words.get(WORD.secondInfo))) ?? 0;
      const height = Number.isInteger(thousandths) ? thousandths / 1000 : thousandths;
      setup.instrumentHeight = height * METRES_PER_UNIT[units.usedLengthUnit];
    } else {
      reader.questions.add('codeBlockTarget');
      const text = [...words]
        .filter(([index]) => index <= LAST_INFO_WORD)
        .map(([, word]) => getCodeText(word))
        .filter(Boolean)
        .join(' ');
      const { codeBlockTarget = 'next' } = reader.options;
      const previous = findMaximum(
        [survey.lastPointing, survey.points.at(-1)],
        (item) => item?.lineNumber ?? 0,
      );
      if (codeBlockTarget === 'next') this.blockCode = `${this.blockCode} ${text}`;
      else if (codeBlockTarget === 'previous' && previous)
        previous.code = normalizeRawCode(`${previous.code ?? ''} ${text}`);
      else reader.skipRecord();
    }
  }

  private parseLevelRecord(words: GsiWords): void {
    const { reader, levels } = this;
    const name = getGsiText(words.get(WORD.name));
    const recordedHeight = this.parseLength(words.get(WORD.height));
    const staffWord = STAFF_WORDS.find(([wordIndex]) => words.has(wordIndex));
    if (staffWord) {
      const [wordIndex, kind] = staffWord;
      const staffReading = requireField(this.parseLength(words.get(wordIndex)));
      const distance = this.parseLength(words.get(WORD.horizontalDistance));
      levels.addReading(wordIndex, {
        name,
        kind,
        staffReading,
        distance,
        recordedHeight,
        lineNumber: reader.lineNumber,
      });
    } else if (recordedHeight === null || !levels.addHeight(name, recordedHeight)) {
      reader.skipRecord();
    }
  }
}

export function readGsi(lines: readonly string[], reader: RecordReader): Job<void> {
  const parser = new GsiParser(reader);
  return reader.readLines(lines, (line) => parser.parseLine(line));
}
