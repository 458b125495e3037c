import { COMPASS_POINT } from './compassWords';
import { maskIgnoredFigures } from './ignoredFigures';
import type { TokenizedText } from './tokenizeText';

/** A part of the tokenized text that holds at most one course. */
export interface Clause {
  /** Its position in the tokenized text. */
  start: number;
  /** Without the "thence" or item number that starts it. */
  text: string;
  /** The position of `text`. */
  textStart: number;
  /** Its start, such as "thence" or an item number, shows that it is a course. */
  isAnnounced: boolean;
}

type ClauseStart = Omit<Clause, 'text'>;

/** A longer clause is not analysed, which bounds the time of each pattern. Real ones are under 1,500. */
export const MAX_CLAUSE_LENGTH = 2500;

export const OPENING =
  /\b(?:commenc(?:e|ing)|(?<!of )begin(?:ning)? (?:at|on|in|for)|start(?:ing)? (?:at|from))\b/;
const ARRIVAL =
  /\b(?:to|being|is|for|at|and|as|marking) (?:also )?(?:the |a |said )?(?:first mentioned )?(true |real |actual |principal )?(?:(?:point|place) (?:(?:and|or) place )?of (true )?(?:beginning|commencement)|p\.?o\.?b\b|beginning(?! of))(?! of (?:an? |the |said )?(?:[\w-]+ ){0,3}(?:curve|arc)\b)/;
export const CURVE_WORD = /\b(?:curv|arc\b|radius|chord|central angle|r [LN]\d)/;

const SEPARATOR =
  /\b(?:and )?(?:run(?:ning|s)? )?(?:thence|then)\b|(\((?:line|curve|course)? N\d+ \)|\([a-h]\)|N\d+ (?:\.\)?|\))(?= )|\b[lc]\d{1,3}\b)/g;
/** What follows the last call. */
const CLOSING =
  /\b(?:and )?(?:containing|contains|(?:less and |save and )?except(?:ing)?|less|together with|subject to|reserving)\b|(?<=\. )[a-z]/;
const COURSE_START = new RegExp(
  String.raw`\b(and )?(?:from (?:said|the) point of beginning )?(?:run(?:ning)? )?(?:` +
    [
      String.raw`(B\d+|A\d+(?= (?:for )?(?:a distance of )?L\d)|(?:due )?(?:north|south|east|west)(?= L\d))`,
      String.raw`((?:${COMPASS_POINT}[a-z]* )?(?:along|with) (?:the arc of )?(?:an?|said) (?:[a-z-]+ ){0,2}curve)`,
      String.raw`continuing(?= (?:(?:in|on|along|the|said|same|direction|course|bearing|for|a|an|further|additional|distance|of) ){0,9}L\d)`,
    ].join('|') +
    String.raw`)|(?<=; )(?=[a-zBAL])`,
  'g',
);
const LIST_INTRODUCTION = /\b(?:courses|calls|bearings and distances|as follows|meanders)\b/;
/** What follows these words belongs to the clause before it. */
const LABEL = /\b(?:bearing|bears|being|chord|cb|of|ch|is|distance) $/;
const CURVE_DATA =
  /^(?:and )?(?:(?:said|the|its|whose|having|with|an?|long) ){0,3}(?:curve ha|arc (?!of)|radi|chord|delta|central|length|tangent (?:of|L)|through)/;
const COURSE_CONTENT = /[BAL]\d|\b(?:to|curve)\b/;
const TOTAL = /\b(?:total|in all)\b/;
/** A second statement of one course, without brackets. */
const REPEATED_VALUES = /^B\d+ L\d+ (?:by |as |per )?(?:record|deed|plat|called|measured|survey)/;
const LIST_LINE = /^\W*(?:[nsew][ .]*\d|(?:due )?(?:north|south|east|west)\b|curve|\d)/i;

/** The words with which a course ends at the point of beginning, and does not start from it. */
export function findArrival(text: string): { start: number; end: number; isTrue: boolean } | null {
  const offset = Math.max(0, maskIgnoredFigures(text).search(/[BAL]\d|\bto\b/));
  const match = ARRIVAL.exec(text.slice(offset));
  if (!match) return null;
  const start = offset + match.index;
  return { start, end: start + match[0].length, isTrue: Boolean(match[1] ?? match[2]) };
}

/** An item number counts at the start of a line, after punctuation, or after "and" or "thence". */
function isItemNumber(tokens: TokenizedText, { 0: marker, index }: RegExpExecArray): boolean {
  const { text } = tokens.mappedText;
  const numberToken = /N\d+/.exec(marker)?.[0];
  if (numberToken && !/^\d{1,3}$/.test(tokens.getFigure(numberToken).value)) return false;
  const precedingText = text.slice(Math.max(0, index - 8), index);
  const isAtStart =
    index === 0 ||
    /\b(?:and|thence) $/.test(precedingText) ||
    /[\n,;:.]/.test(tokens.getSeparator(index));
  const followingText = text.slice(index + marker.length, index + marker.length + 20);
  return (
    isAtStart &&
    (marker.startsWith('(') || !/B\d+ $|(?:\([a-z]+|\bno)\. $/.test(precedingText)) &&
    /^\W*(?:[BAL]\d|north|south|east|west|due|along|with|on\b|by\b|then|continu|curv|run|in an?\b|an? )/.test(
      followingText,
    )
  );
}

/** A text without "thence" and item numbers has a course after each semicolon, or on each line. */
function listPlainStarts(tokens: TokenizedText): number[] {
  const { text, source } = tokens.mappedText;
  const lines = source.match(/\S.*/g) ?? [];
  const isList =
    lines.filter((line) => LIST_LINE.test(line.slice(0, 30))).length > lines.length / 2;
  const separator = isList ? /[;\r\n]/ : /;/;
  return [...text.matchAll(/(?<=[ ;])[^ ;]/g)]
    .map(({ index }) => index)
    .filter((index) => separator.test(tokens.getSeparator(index)));
}

function createClauseStart(start: number, isAnnounced: boolean): ClauseStart {
  return { start, textStart: start, isAnnounced };
}

function splitAtSeparators(tokens: TokenizedText): ClauseStart[] {
  const { text } = tokens.mappedText;
  const clauses = [createClauseStart(0, false)];
  let isAfterThence = false;
  for (const match of text.matchAll(SEPARATOR)) {
    if (match[1] && !isItemNumber(tokens, match)) continue;
    const last = clauses[clauses.length - 1];
    const precedingText = text.slice(Math.max(last.textStart, match.index - 30), match.index);
    const textStart = match.index + match[0].length;
    // A page header or "along the road" can stand between "thence" and an item number.
    const isEmpty =
      match[1] && isAfterThence && !COURSE_CONTENT.test(text.slice(last.textStart, match.index));
    isAfterThence = !match[1];
    if (isEmpty || !/\w/.test(precedingText)) Object.assign(last, { textStart, isAnnounced: true });
    else if (!match[1] || !LABEL.test(precedingText))
      clauses.push({ start: match.index, textStart, isAnnounced: true });
  }
  if (clauses.some(({ isAnnounced }) => isAnnounced)) return clauses;
  return [0, ...listPlainStarts(tokens)].map((start) => createClauseStart(start, false));
}

/** Whether `match`, of `COURSE_START` in masked text, starts a course after the one from `partStart`. */
function isFurtherCourse(match: RegExpExecArray, partStart: number, separator: string): boolean {
  const { 0: words, 1: conjunction, 2: direction, 3: curve, index, input } = match;
  const [before, after] = [input.slice(partStart, index), input.slice(index)];
  const isOpening = OPENING.test(before);
  if (LABEL.test(before) || !(isOpening || /L\d|(?:B\d+|distance of) N\d/.test(before)))
    return false;
  const isInCurve = CURVE_WORD.test(before);
  if (separator.includes(';')) {
    return (
      /^(?!to\b)[^;]*[BL]\d/.test(after) &&
      !(isInCurve && CURVE_DATA.test(after)) &&
      !/^[^;B]*\b(?:total|in all)\b/.test(after)
    );
  }
  const hasEnded = /\bto\b[^L]*$/.test(before);
  if (curve) return Boolean(conjunction) && /L\d.*\bto\b/.test(before) && /L\d/.test(after);
  if (!direction) return words !== '' && !isInCurve && !TOTAL.test(after);
  const isListed = LIST_INTRODUCTION.test(input);
  if (isInCurve && !(/B\d/.test(before) && (hasEnded || isListed))) return false;
  if (conjunction) return !isOpening;
  if (REPEATED_VALUES.test(after)) return false;
  if (isListed || /^B\d+ [LN]\d+ $/.test(before.trimStart())) return true;
  if (!isOpening && separator.includes(',') && /B\d+ L\d+ $/.test(before))
    return /^B\d+ L\d/.test(after);
  return separator.trim() !== '' && (hasEnded || isOpening) && /^[^L]{0,40}L\d+ to\b/.test(after);
}

/** Each further course in `text`, which is at `textStart`, and the closing words. */
function listInnerClauses(tokens: TokenizedText, text: string, textStart: number): ClauseStart[] {
  if (text.length > MAX_CLAUSE_LENGTH) return [];
  const offsets = [0];
  for (const match of maskIgnoredFigures(text).matchAll(COURSE_START)) {
    const separator = tokens.getSeparator(textStart + match.index);
    if (isFurtherCourse(match, offsets[offsets.length - 1], separator)) offsets.push(match.index);
  }
  return offsets
    .flatMap((offset, index) => {
      const part = text.slice(offset, offsets[index + 1]);
      const course = createClauseStart(textStart + offset, !OPENING.test(part));
      const arrivalIndex = findArrival(part)?.start ?? -1;
      const closingIndex = arrivalIndex < 0 ? -1 : part.slice(arrivalIndex).search(CLOSING);
      return closingIndex < 0
        ? course
        : [course, createClauseStart(course.start + arrivalIndex + closingIndex, false)];
    })
    .slice(1);
}

/** Splits at "thence" and item numbers, and then where another course follows a complete one. */
export function splitClauses(tokens: TokenizedText): Clause[] {
  const { text } = tokens.mappedText;
  return splitAtSeparators(tokens)
    .flatMap((clause, index, clauses) => {
      const { textStart } = clause;
      return [
        clause,
        ...listInnerClauses(tokens, text.slice(textStart, clauses[index + 1]?.start), textStart),
      ];
    })
    .map((clause, index, clauses) => {
      const words = text.slice(clause.textStart, clauses[index + 1]?.start);
      const trimmedWords = words.replace(/^[ .;-]+/, '');
      const textStart = clause.textStart + words.length - trimmedWords.length;
      return { ...clause, textStart, text: trimmedWords.trimEnd() };
    });
}
