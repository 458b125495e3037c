import Papa from 'papaparse';

import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { mapInSlices, repeatInSlices } from '@/core/slices';
import { computeMaximum } from '@/core/statistics';
import { redirectPointCode } from '@/domain/fieldCodes/composeCode';
import { encodeLineEdits } from '@/domain/fieldCodes/encodeLineEdits';
import type { CodeLibrary } from '@/model/codeLibrary';
import { isPlotted, type PlottedPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { type AxisOrder, orderAxes } from '@/quantities/units';

import { formatExportNumber } from '../csv/exportNumber';
import { FORMULA_START } from '../csv/formulaEscape';
import { NON_ASCII_PATTERN } from '../csv/writeCsv';
import type { ExportJob, ExportRequest } from './exportRequest';
import {
  createGridOutcome,
  describeLimitation,
  describePointListLimits,
  listPointsWithText,
} from './limitations';

const NEEDS_QUOTES_PATTERN = /[,\r\n]|^"/;

/** Instruments do not all remove quotes, so an inch mark inside the text stays bare. */
function encodeText(text: string): string {
  return NEEDS_QUOTES_PATTERN.test(text) ? Papa.unparse([[text]]) : text;
}

/** Whether Civil 3D accepts `name` as a point number. */
function isPointNumber(name: string): boolean {
  return /^[1-9]\d{0,8}$/.test(name);
}

/** Numbers that are already names stay. The others continue from the highest, with the name after the code. */
function* numberPoints(
  points: readonly PlottedPoint[],
  library: CodeLibrary | undefined,
): Job<PlottedPoint[]> {
  let lastNumber = computeMaximum(points, ({ name }) => (isPointNumber(name) ? Number(name) : 0));
  const numbers = new Map<string, string>();
  yield* repeatInSlices(points.length, (index) => {
    const { name } = points[index];
    if (!isPointNumber(name)) numbers.set(getNameKey(name), String(++lastNumber));
  });
  return yield* mapInSlices(points, (original) => {
    const point = library ? redirectPointCode(library, original, numbers) : original;
    const name = numbers.get(getNameKey(point.name));
    return name ? { ...point, name, code: `${point.code ?? ''} ${point.name}`.trim() } : point;
  });
}

/** PNEZD or PENZD in the project's unit: no header, no byte order mark and no formula escapes. */
export function* writeInstrumentPoints(
  { points, project: { units }, shouldNumberPoints, coding }: ExportRequest,
  axisOrder: AxisOrder,
): ExportJob {
  const encodedEdits = coding && (yield* encodeLineEdits(coding.points, coding.rules));
  const namedPoints = points.filter(isPlotted).map((point) => {
    const code = encodedEdits?.codes.get(point.id);
    return code ? { ...point, code } : point;
  });
  const writtenPoints = shouldNumberPoints
    ? yield* scaleProgress(numberPoints(namedPoints, coding?.rules.library), 0, 0)
    : namedPoints;
  const formatLength = (metres: number): string => formatExportNumber(metres, 'length', units);
  const rows = yield* mapInSlices(writtenPoints, ({ name, code, e, n, z }) => {
    const [first, second] = orderAxes(axisOrder, formatLength(e), formatLength(n));
    const elevation = z === null ? '' : formatLength(z);
    // `join` gives a flat string; a template would keep each of its parts alive.
    return [encodeText(name), first, second, elevation, encodeText(code ?? '')].join(',');
  });
  return createGridOutcome({ points, figures: [] }, `${rows.join('\r\n')}\r\n`, [
    ...describePointListLimits(points),
    ...describeLimitation(
      'lineEdits',
      msg('codes cannot draw this line as it was edited. DXF holds it'),
      (encodedEdits?.inexactLineNames ?? []).map((name) => ({ name })),
    ),
    ...describeLimitation(
      'quotedText',
      msg(
        'the name or code has a comma, line break or opening quote, so it is put in quotes. Some instruments misread that',
      ),
      listPointsWithText(writtenPoints, NEEDS_QUOTES_PATTERN),
    ),
    ...describeLimitation(
      'formulaText',
      msg(
        'a spreadsheet would run the name or code as a formula. The full CSV is safe to open there',
      ),
      listPointsWithText(writtenPoints, FORMULA_START),
    ),
    ...describeLimitation(
      'nonAsciiText',
      msg('accents and symbols are written as UTF-8, which older instruments garble'),
      listPointsWithText(writtenPoints, NON_ASCII_PATTERN),
    ),
  ]);
}
