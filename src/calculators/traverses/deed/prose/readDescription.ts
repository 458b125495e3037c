import type { ProseSegment } from '@/calculators/core/fields';
import { resolveCurveCall } from '@/domain/deed/curveCall';
import { computeExitBearing } from '@/domain/geometry/course';
import { formatEntry } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { type CurveContext, readCurve } from './readCurve';
import { readLine } from './readLine';
import { splitClauses } from './splitClauses';
import { type Clause, tokenizeClause } from './tokenizeClause';

type Cells = Record<string, string>;

interface ReadClause extends ProseSegment {
  /** The tokenized text. */
  words: string;
  entryBearing: number | null;
}

const OPENING =
  /\b(?:commenc(?:e|ing)|(?<!of )begin(?:ning)? (?:at|on|in|for)|start(?:ing)? (?:at|from))\b/;
const ARRIVAL =
  /\b(?:to|being|is|for|at|and|as) (?:also )?(?:the |a |said )?(true |real |actual )?(?:(?:point|place) (?:(?:and|or) place )?of (true )?(?:beginning|commencement)|p\.?o\.?b\b|beginning(?! of))/;
/** The words with which the end of one call introduces the curve of the next. */
const CURVE_INTRODUCTION =
  /\b(?:(?:beginning|start|point|cusp|p\.?c\.?|being|lying|is) (?:of|on|in|for)|to|with) (?:the arc of )?an? (?:[\w-]+ ){0,4}(?:curve|circle)|\bpoint of (?:[a-z-]+ )?curv/g;
/** References to a curve in a straight call. */
const CURVE_REFERENCE =
  /\b(?:(?:tangent|radial(?:ly)?) (?:to|with|from)|leaving|(?:end|tangency) of) (?:the |said )(?:[a-z-]+ ){0,2}(?:curve|arc)/g;
const CURVE_WORD = /\b(?:curv|arc\b|radius|chord|r [LN]\d)/;

/** Scanned text can hold a space inside a number, as in `27'5 1"` or `1 50.00 feet`. */
function hasSplitNumber(prose: string, call: Clause): boolean {
  return /['′’] ?\d \d["″”]/.test(prose) || /(?:B\d+|distance(?: of)?) N\d+ L\d/.test(call.text);
}

/** Separates the call from the description of its start and the introduction of the next curve. */
function divideClause({ text, values }: Clause): { call: Clause; introduction: Clause | null } {
  const isOpening = !text.startsWith('then') && OPENING.test(text);
  const runIndex = isOpening ? text.search(/\brun(?:s|ning)?\b/) : 0;
  const valueIndex = runIndex < 0 ? -1 : text.search(/L\d/);
  const next = [...text.matchAll(CURVE_INTRODUCTION)].find(
    (match) =>
      match.index > valueIndex &&
      (isOpening || /\bto\b/.test(text.slice(Math.max(0, valueIndex), match.index + 3))),
  );
  return {
    call: { text: runIndex < 0 ? '' : text.slice(runIndex, next?.index), values },
    introduction: next ? { text: text.slice(next.index), values } : null,
  };
}

/** The direction at the end of a call; null when its cells do not give one. */
function findExitBearing(cells: Cells, { entryBearing, format }: CurveContext): number | null {
  const parseCell = (key: string, kind: EntryKind): number | null => {
    const reading = parseEntry(cells[key] ?? '', kind, format);
    return reading.ok ? reading.value : null;
  };
  if (cells.type !== 'left' && cells.type !== 'right') return parseCell('bearing', 'bearing');
  const course = resolveCurveCall(
    {
      type: cells.type,
      radius: parseCell('radius', 'length') || null,
      arc: parseCell('arc', 'length') || null,
      delta: parseCell('delta', 'angle') || null,
      chord: parseCell('chord', 'length') || null,
      chordBearing: parseCell('chordBearing', 'bearing'),
      radialBearing: parseCell('radialBearing', 'bearing'),
      extent: null,
    },
    entryBearing,
  );
  return course.ok ? computeExitBearing(course.value) : null;
}

function readClauses(text: string, format: EntryFormat): ReadClause[] {
  let context: CurveContext = {
    introduction: null,
    previousCells: null,
    entryBearing: null,
    format,
  };
  return splitClauses(text).map((part) => {
    const clause = tokenizeClause(part, format);
    const { call, introduction } = divideClause(clause);
    const { entryBearing } = context;
    const isCurve = CURVE_WORD.test(call.text.replace(CURVE_REFERENCE, ''));
    const readCells = isCurve ? readCurve(call, context) : readLine(call, entryBearing, format);
    const cells = hasSplitNumber(part, call) ? null : readCells;
    // Words without a value, such as "thence the following courses", do not break the sequence.
    if (cells || introduction || /[BAL]\d|\bto\b/.test(clause.text)) {
      context = {
        introduction,
        previousCells: cells,
        entryBearing: cells && findExitBearing(cells, context),
        format,
      };
    }
    return { text: part, cells, words: clause.text, entryBearing };
  });
}

/** The range of clauses that bound the first parcel, after any tie from a point of commencement. */
function findBoundaryRange(clauses: readonly ReadClause[]): { first: number; last: number } {
  const findArrival = (fromIndex: number): number => {
    const index = clauses.findIndex(
      ({ words, cells }, position) =>
        position >= fromIndex && (cells || words.startsWith('then')) && ARRIVAL.test(words),
    );
    return index < 0 ? clauses.length - 1 : index;
  };
  const arrivalIndex = findArrival(0);
  const next = clauses[arrivalIndex + 1];
  const arrival = next && ARRIVAL.exec(clauses[arrivalIndex].words);
  const isTie =
    arrival &&
    (arrival[1] ||
      arrival[2] ||
      clauses.slice(0, arrivalIndex + 1).some(({ words }) => /\b(?:commenc|start)/.test(words))) &&
    !OPENING.test(arrival.input.slice(arrival.index)) &&
    (next.cells || next.words.startsWith('then'));
  return isTie
    ? { first: arrivalIndex + 1, last: findArrival(arrivalIndex + 1) }
    : { first: 0, last: arrivalIndex };
}

/**
 * A tangent curve in the table follows the row above it. When that is not the call before it in the
 * text, the curve needs its own direction, or stays unread.
 */
function detachCurve(
  { cells, entryBearing }: ReadClause,
  isFirstRow: boolean,
  format: EntryFormat,
): Cells | null {
  if (!cells || cells.type === 'line' || cells.chordBearing || cells.radialBearing) return cells;
  // The calculator asks for the chord bearing of a first call.
  if (entryBearing === null) return isFirstRow ? { ...cells, elements: 'all' } : null;
  const radialBearing = entryBearing + (cells.type === 'right' ? 90 : -90);
  return {
    ...cells,
    elements: 'all',
    radialBearing: formatEntry(radialBearing, 'bearing', format),
  };
}

/** Reads the calls of an English metes-and-bounds description. */
export function readDescription(text: string, format: EntryFormat): ProseSegment[] {
  const clauses = readClauses(text, format);
  const { first, last } = findBoundaryRange(clauses);
  const segments: ProseSegment[] = [];
  clauses.forEach((clause, index) => {
    const previous: ProseSegment | undefined = segments[segments.length - 1];
    let cells = index >= first && index <= last ? clause.cells : null;
    if (cells && !previous?.cells) cells = detachCurve(clause, segments.length <= 1, format);
    if (!cells && previous && !previous.cells) previous.text += clause.text;
    else segments.push({ text: clause.text, cells });
  });
  return segments;
}
