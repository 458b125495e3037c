import { computeExitBearing } from '@/domain/geometry/course';
import type { EntryFormat } from '@/quantities/units';

import { type CallContext, type ParsedCall, parseText } from './callContext';
import { readCurveElements } from './curveElements';
import { isFragment } from './fragments';
import { listTokens, maskIgnoredFigures, removeIgnoredFigures } from './ignoredFigures';
import { NamedLines } from './namedLines';
import { DAMAGE_MARK } from './numberWords';
import { readCurve, resolveCurveCells } from './readCurve';
import { addNamedLines, RELATION } from './readDirection';
import { readLine } from './readLine';
import { type Clause, CURVE_WORD, MAX_CLAUSE_LENGTH, OPENING, splitClauses } from './splitClauses';
import type { TokenizedText } from './tokenizeText';

export interface ParsedClause extends Clause {
  /** False for a preamble, closing words and the like. */
  isCourse: boolean;
  /** Null when no call could be read. A call with `unusedTokens` does not count as read either. */
  call: ParsedCall | null;
  entryBearing: number | null;
  /** The end of `text`, when it describes a curve. */
  introduction: string;
}

/** The words with which the end of one call introduces the curve of the next. */
const CURVE_INTRODUCTION =
  /\b(?:(?:beginning|start|terminus|point|cusp|p\.?c\.?|being|lying|is) (?:of|on|in|for)|to|with) (?:the arc of )?an? (?:[\w-]+ ){0,4}(?:curve|circle)|\bpoint of (?:[a-z-]+ )?curv/g;
/** References to a curve in a straight call. */
const CURVE_REFERENCE =
  /\b(?:(?:tangent|radial(?:ly)?) (?:to|with|from)|leaving|(?:end|tangency) of) (?:the |said )(?:[a-z-]+ ){0,2}(?:curve|arc)/g;
/** Starts a call that follows the point of beginning without "thence". */
const FIRST_CALL_VERB =
  /\brun(?:s|ning)?\b|(?<=\b(?:and|point|beginning) )(?:(?:extend|proceed|go)(?:ing)?|(?<=and )bearing)(?= B\d)/;
const SOUTH_AZIMUTHS =
  /\b(?:azimuths?|clockwise)\b[^;.]{0,60}\bfrom (?:true |the |grid )?south\b|\bsouth azimuths?\b/;

/** An assumption is checked against every earlier course, so their number is bounded. */
const MAX_ASSUMED_CLAUSE_COUNT = 500;

function isRead(call: ParsedCall | null): boolean {
  return call?.unusedTokens.length === 0 && !call.lacksTurn;
}

/** Separates the call from the description of its start and the introduction of the next curve. */
function divideClause({ text, isAnnounced }: Clause): { callText: string; introduction: string } {
  const isOpening = !isAnnounced && OPENING.test(text);
  const runIndex = isOpening ? text.search(FIRST_CALL_VERB) : 0;
  const lengthIndex = runIndex < 0 ? -1 : text.search(/L\d/);
  const next = [...text.matchAll(CURVE_INTRODUCTION)].find(
    ({ index }) =>
      index > lengthIndex &&
      (isOpening || /\bto\b/.test(text.slice(Math.max(0, lengthIndex), index + 3))),
  );
  return {
    callText: runIndex < 0 ? '' : text.slice(runIndex, next?.index),
    introduction: next ? text.slice(next.index) : '',
  };
}

function isCourse({ text, isAnnounced }: Clause, callText: string): boolean {
  if (isAnnounced && listTokens(text).length === 0) {
    return (
      !/\b(?:following|follows|courses|calls)\b/.test(text) ||
      /(?:\bto (?:the|an?)|N\d+ to) (?!.*\b(?:follow|courses|calls))/.test(text)
    );
  }
  const words = removeIgnoredFigures(text);
  if (isAnnounced)
    return listTokens(words).length > 0 || !/\b(?:follows|courses|calls)\b/.test(text);
  if (CURVE_WORD.test(callText) && /[BALN]\d/.test(callText)) return true;
  // A first call whose length is damaged.
  if (/(?:; |\brun\w* )(?:north|south|east|west|[nsew]) \S*\d/.test(words)) return true;
  const hasRun =
    /^run|^[^.]{0,40}?(?:[BAL]\d|\b(?:north|south|east|west|[ns]\b|along|curve))|^N\d+ N\d+\W*$/.test(
      callText,
    );
  return (
    /B\d+ [^;]{0,80}[LN]\d|L\d+ (?:more or less )?to\b/.test(words) ||
    (hasRun && /[BAL]\d|^(?:[ns]\S* )?N\d/.test(removeIgnoredFigures(callText)))
  );
}

/** A curve that is only named as the place where the course ends does not make it curved. */
function isCurve(callText: string, { introduction }: CallContext): boolean {
  const end = /(?<=L\d+ [^L]{0,200})\bto (?!the (?:left|right)\b)/.exec(
    maskIgnoredFigures(callText),
  )?.index;
  const words = callText.slice(0, end);
  const courseWords = words.replace(CURVE_REFERENCE, '');
  const isIntroduced =
    courseWords === words &&
    /^(?:beginning|start|point of (?:\S+ )?curv).*radius/.test(introduction);
  return (
    isIntroduced ||
    CURVE_WORD.test(courseWords) ||
    /\b(?:radius|chord|arc)\b[^;]{0,20}[BL]\d/.test(callText)
  );
}

function readCall(clause: Clause, callText: string, context: CallContext): ParsedCall | null {
  if (callText.includes(DAMAGE_MARK)) return null;
  if (isCurve(callText, context)) return readCurve(callText, context);
  const isSetOff = (phrase: string): boolean => {
    const index = clause.text.indexOf(phrase);
    return index >= 0 && /[,;:]/.test(context.tokens.getSeparator(clause.textStart + index));
  };
  return readLine(callText.replace(/^and /, ''), context, isSetOff);
}

/** An introduction hides a course when it has spare figures, or a length that no next call takes. */
function accountForIntroductions(courses: readonly ParsedClause[]): void {
  courses.forEach(({ call, introduction }, index) => {
    if (!call || introduction === '') return;
    const { elements, otherTokens } = readCurveElements(introduction);
    const next: ParsedClause | undefined = courses[index + 1];
    const lengthTokens = [elements.arc, elements.delta, elements.chord].flatMap(
      (token) => token ?? [],
    );
    call.unusedTokens.push(
      ...otherTokens,
      ...(!next || next.call?.cells.type === 'line' ? lengthTokens : []),
    );
  });
}

/** Reads each clause in turn, with what the earlier ones have established. */
export function readClauses(tokens: TokenizedText, format: EntryFormat): ParsedClause[] {
  const { text } = tokens.mappedText;
  const clauses = splitClauses(tokens);
  const context: CallContext = {
    tokens,
    format,
    introduction: '',
    previousCells: null,
    entryBearing: null,
    interiorSign: 0,
    azimuthOrigin: SOUTH_AZIMUTHS.test(text) ? 180 : 0,
    namedLines: new NamedLines(tokens),
    canAssume:
      clauses.length <= MAX_ASSUMED_CLAUSE_COUNT &&
      !/B\d/.test(text) &&
      clauses.slice(2).some((clause) => RELATION.test(clause.text)),
  };
  const parsedClauses = clauses.map((clause): ParsedClause => {
    const { entryBearing } = context;
    const isTooLong = clause.text.length > MAX_CLAUSE_LENGTH;
    const { callText, introduction } = isTooLong
      ? { callText: '', introduction: '' }
      : divideClause(clause);
    if (isTooLong ? !clause.isAnnounced && !/B\d/.test(clause.text) : !isCourse(clause, callText)) {
      context.introduction = introduction || context.introduction;
      return { ...clause, isCourse: false, call: null, entryBearing, introduction };
    }
    const parsedCall = readCall(clause, callText, context);
    const words = `${clause.text} ${context.introduction}`;
    const call = parsedCall?.usedTokens.some((token) => isFragment(token, words, tokens))
      ? null
      : parsedCall;
    const cells = call && isRead(call) ? call.cells : null;
    context.introduction = introduction;
    context.previousCells = cells;
    if (cells?.type === 'line') {
      context.entryBearing = parseText(cells.bearing, 'bearing', format);
      addNamedLines(removeIgnoredFigures(callText), context.entryBearing ?? 0, context);
    } else {
      const course = cells && resolveCurveCells(cells, entryBearing, format);
      context.entryBearing = course && computeExitBearing(course);
    }
    context.namedLines.courseBearings.push(cells?.type === 'line' ? context.entryBearing : null);
    return { ...clause, isCourse: true, call, entryBearing, introduction };
  });
  accountForIntroductions(parsedClauses.filter((clause) => clause.isCourse));
  return parsedClauses;
}
