import type { Job } from '@/core/job';
import { includeIf } from '@/core/lists';
import { type Message, msg } from '@/core/message';
import { repeatInSlices } from '@/core/slices';
import { formatNameList, truncateText } from '@/quantities/formatText';
import { METRES_PER_UNIT } from '@/quantities/units';

import {
  createContents,
  createFilePoint,
  type FileContents,
  type FileFormat,
  type UnreadItem,
} from '../import/fileContents';
import { FileUnits } from './FileUnits';
import { type InstrumentOptions, type InstrumentQuestion } from './rawSurvey';
import { RecordError } from './recordValues';
import { SurveyCollector } from './SurveyCollector';

const MAX_SUBJECT_LENGTH = 60;
/** Some transfer programs write several carriage returns before each line feed. */
const LINE_BREAK = /\r{0,3}\n|\r/;
/** Serial framing, and the end-of-file mark of DOS. */
const CONTROL_CHARACTERS = /[\0-\x08\x1a]/g;

export function splitRecordLines(text: string): string[] {
  if (!text.includes('\r')) return text.split('\n');
  // Without a JIT, a pattern is several times slower than a string on a large file.
  const lines = text.split('\r\n');
  return lines.some((line) => line.includes('\r') || line.includes('\n'))
    ? text.split(LINE_BREAK)
    : lines;
}

/** What the readers of all instrument formats share: units, questions and the account of unread records. */
export class RecordReader {
  lineNumber = 1;
  readonly survey = new SurveyCollector(this);
  readonly questions = new Set<InstrumentQuestion>();
  readonly units: FileUnits;
  /** Fields whose values a pointing cannot store. */
  readonly unusedFields = new Set<string>();
  readonly notes: Message[] = [];
  commentCount = 0;
  private subject = '';
  private readonly unreadItems: UnreadItem[] = [];

  constructor(readonly options: InstrumentOptions) {
    this.units = new FileUnits(options, this.questions);
  }

  /** Runs `parseRecord`, and lists the record as unread if it throws `RecordError`. */
  readRecord(lineNumber: number, text: string, parseRecord: (text: string) => void): void {
    this.lineNumber = lineNumber;
    this.subject = text;
    try {
      parseRecord(text);
    } catch (error) {
      if (!(error instanceof RecordError)) throw error;
      this.skipRecord(error.reason);
    }
  }

  /** Reads each line that is not blank as one record. */
  readLines(lines: readonly string[], parseLine: (line: string) => void): Job<void> {
    return repeatInSlices(lines.length, (index) => {
      let line = lines[index].trim();
      // ETX is followed by the checksum of the transfer.
      if (line[0] === '\x03') return;
      if (line[0] < ' ' || line[line.length - 1] < ' ')
        line = line.replace(CONTROL_CHARACTERS, '').trim();
      if (line) this.readRecord(index + 1, line, parseLine);
    });
  }

  skipRecord(reason: Message = msg('The app does not use this kind of record')): void {
    const subject = truncateText(this.subject, 4 * MAX_SUBJECT_LENGTH).replace(/\s+/g, ' ');
    this.unreadItems.push({
      lineNumber: this.lineNumber,
      subject: truncateText(subject, MAX_SUBJECT_LENGTH),
      reason,
    });
  }

  /** A file without measurements is imported like any other list of points. */
  buildContents(format: FileFormat): FileContents {
    const { unreadItems, commentCount, unusedFields } = this;
    const { points, setups, pointingCount } = this.survey;
    const levelLines = this.survey.levelLines.filter((line) => line.setups.length > 0);
    const metresPerUnit = METRES_PER_UNIT[this.units.usedLengthUnit];
    const notes = [
      ...this.notes,
      ...includeIf(
        commentCount > 0,
        msg(
          '{count, plural, one {# comment or job setting is} other {# comments and job settings are}} not stored',
          { count: commentCount },
        ),
      ),
      ...includeIf(
        unusedFields.size > 0,
        msg('These fields are not stored: {names}', { names: formatNameList([...unusedFields]) }),
      ),
    ];
    const values = { unreadItems, notes, metresPerUnit, instrumentQuestions: [...this.questions] };
    if (pointingCount > 0 || levelLines.length > 0)
      return createContents(format, { ...values, survey: { points, setups, levelLines } });
    const stations = setups.flatMap(
      ({ stationName: name, stationCode: code, stationPosition, lineNumber }) =>
        stationPosition ? { ...stationPosition, name, code, lineNumber } : [],
    );
    const distinctPoints = new Map(
      [...points, ...stations]
        .sort((first, second) => first.lineNumber - second.lineNumber)
        .map((point) => [[point.name, point.e, point.n, point.z].join(), point]),
    );
    const filePoints = [...distinctPoints.values()].map(({ name, code, e, n, z, lineNumber }) =>
      createFilePoint({
        name,
        code: code ?? '',
        e: e / metresPerUnit,
        n: n / metresPerUnit,
        height: z === null ? null : z / metresPerUnit,
        lineNumber,
      }),
    );
    return createContents(format, { ...values, points: filePoints });
  }
}
