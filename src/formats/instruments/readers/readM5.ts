import { normalizeBearing } from '@/core/angles';
import type { Job } from '@/core/job';
import { msg } from '@/core/message';
import { type PointingOffset, type SightReadings } from '@/model/fieldBook';

import { FileUnits } from '../FileUnits';
import { RecordReader } from '../RecordReader';
import {
  type AngleUnit,
  convertHorizontalSight,
  convertToZenith,
  createPosition,
  parseAngleField,
  parseNumberField,
  RecordError,
  requireField,
} from '../recordValues';
import {
  detectM5Layout,
  type M5Layout,
  type M5Record,
  parseM5Record,
  splitM5Label,
} from './m5Records';

const ANGLE_UNIT_WORDS = new Map<string, AngleUnit>([
  ['DMS', 'dms'],
  ['gon', 'gon'],
  ['grd', 'gon'],
  ['deg', 'decimal'],
  ['mil', 'mil'],
]);
const LENGTH_UNIT_WORDS = new Map<string, FileUnits['length']>([
  ['m', 'm'],
  ['ft', 'feet'],
]);
/** The prism stands in front of, behind, left of or right of the point. */
const OFFSET_SIGNS: [identifier: string, out: number, right: number][] = [
  ['Tv', 1, 0],
  ['Th', -1, 0],
  ['Tl', 0, 1],
  ['Tr', 0, -1],
];
const STATIONING_TITLE = /STAT|OR\.COOR/;

/** The records of a stationing program. Its sights precede the station and the orientation. */
interface Stationing {
  sights: {
    name: string;
    readings: SightReadings;
    targetHeight: number;
    lineNumber: number;
    line: string;
  }[];
  /** `Om`, which turns these sights into bearings. */
  rotation: number | null;
  hasStation: boolean;
}

class M5Parser {
  private values: M5Record['values'] = new Map();
  private stationing: Stationing | null = null;
  private offset: PointingOffset | null = null;

  constructor(
    private readonly reader: RecordReader,
    private layout: M5Layout | null,
  ) {}

  parseLine(line: string): void {
    const { reader } = this;
    const record = parseM5Record(line);
    if (!record) {
      if (line !== 'END') reader.skipRecord();
      return;
    }
    this.values = record.values;
    if (record.type.startsWith('T')) this.parseTextRecord(record.label);
    else this.parsePointRecord(record.label, line);
  }

  /** Adds the sights of a complete stationing as bearings, like the shots that follow them. */
  endStationing(): void {
    const { stationing, reader } = this;
    this.stationing = null;
    if (!stationing) return;
    const { survey, lineNumber: currentLineNumber } = reader;
    const { targetHeight } = survey;
    const { sights, rotation, hasStation } = stationing;
    for (const sight of sights) {
      reader.readRecord(sight.lineNumber, sight.line, () => {
        if (rotation === null || !hasStation)
          throw new RecordError(msg('This sight belongs to a stationing that has no orientation'));
        const direction = normalizeBearing(sight.readings.direction + rotation);
        const isResection = sights.length > 1;
        if (!isResection)
          survey.setOrientation({
            backsightName: sight.name,
            bearing: direction,
            circle: direction,
          });
        survey.setTargetHeight(sight.targetHeight);
        if (sight.readings.distance || isResection)
          survey.addPointing(isResection ? 'check' : 'backsight', sight.name, '', {
            ...sight.readings,
            direction,
          });
      });
    }
    survey.setTargetHeight(targetHeight);
    reader.lineNumber = currentLineNumber;
  }

  private parseLength(...identifiers: string[]): number | null {
    const value = this.values.get(
      identifiers.find((identifier) => this.values.has(identifier)) ?? '',
    );
    if (!value) return null;
    this.reader.units.length = requireField(LENGTH_UNIT_WORDS.get(value.unit));
    return this.reader.units.parseLength(value.text);
  }

  private parseAngle(identifier: string): number | null {
    const value = this.values.get(identifier);
    return value
      ? parseAngleField(value.text, requireField(ANGLE_UNIT_WORDS.get(value.unit)))
      : null;
  }

  private parseTextRecord(title: string): void {
    const { reader, values } = this;
    if (STATIONING_TITLE.test(title)) {
      this.endStationing();
      this.stationing = { sights: [], rotation: null, hasStation: false };
    } else if (title.includes('POLAR')) {
      this.endStationing();
    } else if (values.has('21') && values.has('22')) {
      const [codeIndex, nameIndex] = ['21', '22'].map(
        (identifier) => requireField(parseNumberField(values.get(identifier)?.text)) - 1,
      );
      this.layout = { codeIndex, nameIndex };
    } else if (values.has('Om') && this.stationing) {
      this.stationing.rotation = this.parseAngle('Om');
    } else if (values.has('th') || values.has('ih')) {
      this.parseHeights();
    } else {
      reader.commentCount++;
    }
  }

  private parseHeights(): void {
    this.reader.survey.setTargetHeight(this.parseLength('th'));
    this.reader.survey.setInstrumentHeight(this.parseLength('ih'));
  }

  private parsePointRecord(label: string, line: string): void {
    const { name, code } = splitM5Label(label, this.layout);
    const offsetSigns = OFFSET_SIGNS.find(([identifier]) => this.values.has(identifier));
    if (offsetSigns) {
      const [identifier, out, right] = offsetSigns;
      const length = requireField(this.parseLength(identifier));
      this.offset = { kind: 'distance', out: out * length, right: right * length, up: 0 };
    } else if (this.values.has('Hz')) this.parseSight(name, code, line);
    else if (this.values.has('th') || this.values.has('ih')) this.parseHeights();
    else this.parseCoordinates(name, code);
  }

  private parseSight(name: string, code: string, line: string): void {
    const { offset, reader } = this;
    const { survey, lineNumber } = reader;
    this.offset = null;
    const direction = requireField(this.parseAngle('Hz'));
    const zenith =
      this.parseAngle('V1') ?? convertToZenith(this.parseAngle('V2') ?? this.parseAngle('V3'));
    const distance = this.parseLength('SD', 'D');
    const heightDifference = this.parseLength('h');
    const rise =
      heightDifference === null
        ? null
        : heightDifference + survey.targetHeight - survey.setup.instrumentHeight;
    const readings = distance
      ? { direction, zenith: requireField(zenith), distance }
      : convertHorizontalSight(direction, this.parseLength('HD', 'E'), { zenith, rise });
    if (this.stationing?.hasStation) this.endStationing();
    if (this.stationing) {
      this.stationing.sights.push({
        name,
        readings,
        targetHeight: survey.targetHeight,
        lineNumber,
        line,
      });
      return;
    }
    const pointing = survey.addPointing('shot', name, code, readings);
    if (offset) pointing.offset = offset;
  }

  private parseCoordinates(name: string, code: string): void {
    const { reader, stationing } = this;
    const { survey } = reader;
    const z = this.parseLength('Z', 'z');
    const position = createPosition(
      this.parseLength('Y', 'y', 'E', 'e'),
      this.parseLength('X', 'x', 'N', 'n'),
      z,
    );
    const isStation = code === 'S' && (stationing !== null || survey.lastPointing?.name !== name);
    if (isStation && position) {
      survey.startSetup(name).stationPosition = position;
      if (stationing) stationing.hasStation = true;
    } else if (isStation && z !== null && survey.setup.stationPosition) {
      const { stationName, stationPosition, pointings } = survey.setup;
      const setup = pointings.length > 0 ? survey.startSetup(stationName) : survey.setup;
      setup.stationPosition = { ...stationPosition, z };
    } else if (position) survey.addPoint(name, stationing ? '' : code, position);
    else reader.skipRecord();
  }
}

export function* readM5(lines: readonly string[], reader: RecordReader): Job<void> {
  const parser = new M5Parser(reader, detectM5Layout(lines));
  yield* reader.readLines(lines, (line) => parser.parseLine(line));
  parser.endStationing();
}
