import type { ProseHighlight, ProseSegment } from '@/calculators/core/fields';
import { msg } from '@/core/message';
import { formatEntry } from '@/quantities/formatEntry';
import type { EntryFormat } from '@/quantities/units';

import type { Cells } from './callContext';
import { type ParsedClause, readClauses } from './readClauses';
import { findArrival, MAX_CLAUSE_LENGTH, OPENING } from './splitClauses';
import { type TokenizedText, tokenizeText } from './tokenizeText';

/** Starts another parcel, an exception or an easement. */
const NEXT_PARCEL = new RegExp(
  `${OPENING.source}(?! (?:at )?(?:said|this|that|the said) )|\\b(?:containing|contains|except(?:ing)?|together with|subject to|reserving)\\b`,
);

/** The clauses that bound the first parcel, after any tie from a point of commencement. */
function findBoundaryRange(clauses: readonly ParsedClause[]): { first: number; last: number } {
  const arrivals: { index: number; isTrue: boolean }[] = [];
  let lastCourseIndex = -1;
  for (const [index, { text, isCourse }] of clauses.entries()) {
    const arrival = isCourse ? findArrival(text.slice(0, MAX_CLAUSE_LENGTH)) : null;
    const isAfterArrival = lastCourseIndex === arrivals.at(-1)?.index;
    if (isAfterArrival && NEXT_PARCEL.test(text.slice(0, arrival?.start).split(/[BAL]\d/, 1)[0]))
      break;
    if (isCourse) lastCourseIndex = index;
    if (!arrival) continue;
    arrivals.push({ index, isTrue: arrival.isTrue });
    if (OPENING.test(text.slice(arrival.end))) break;
  }
  const [firstArrival, secondArrival] = arrivals;
  if (!firstArrival) return { first: 0, last: clauses.length - 1 };
  const hasCommencement = clauses
    .slice(0, firstArrival.index + 1)
    .some(({ text }) => /\b(?:commenc|start)/.test(text));
  const isTie =
    firstArrival.index < lastCourseIndex &&
    (firstArrival.isTrue || hasCommencement || secondArrival);
  return isTie
    ? { first: firstArrival.index + 1, last: secondArrival?.index ?? clauses.length - 1 }
    : { first: 0, last: firstArrival.index };
}

/** The preamble and its courses, in "a point from which a pipe bears the following two courses". */
function countTieClauses(tokens: TokenizedText, [preamble]: readonly ParsedClause[]): number {
  const token = /\b(?:bears|being|lies|located|is) the following (N\d+) courses/.exec(
    preamble.text,
  )?.[1];
  return token ? 1 + Number(tokens.getFigure(token).value) : 0;
}

/**
 * A tangent curve in the table follows the row above it, so as the first row it needs its own
 * direction. Without one, the calculator asks for its chord bearing.
 */
function orientFirstCurve(cells: Cells, entryBearing: number | null, format: EntryFormat): Cells {
  if (cells.type === 'line' || cells.chordBearing || cells.radialBearing) return cells;
  if (entryBearing === null) return { ...cells, elements: 'all' };
  const radialBearing = entryBearing + (cells.type === 'right' ? 90 : -90);
  return {
    ...cells,
    elements: 'all',
    radialBearing: formatEntry(radialBearing, 'bearing', format),
  };
}

/** In source positions. The words of a curve can be in `previous`, which introduces it. */
function listHighlights(
  tokens: TokenizedText,
  clause: ParsedClause,
  previous: ParsedClause = clause,
): ProseHighlight[] {
  const { call } = clause;
  const highlightToken = (token: string, isUsed: boolean): ProseHighlight => {
    const { start, end } = tokens.getFigure(token);
    return { start, end, isUsed };
  };
  if (!call) return [];
  if (call.unusedTokens.length > 0)
    return call.unusedTokens.map((token) => highlightToken(token, false));
  const phraseHighlights = call.usedPhrases.flatMap((words) => {
    const phrase = words?.trim();
    const owner = phrase && [clause, previous].find(({ text }) => text.includes(phrase));
    if (!owner) return [];
    const start = owner.textStart + owner.text.indexOf(phrase);
    return { ...tokens.mappedText.getSourceRange(start, start + phrase.length), isUsed: true };
  });
  return [...call.usedTokens.map((token) => highlightToken(token, true)), ...phraseHighlights];
}

/** Reads the calls of an English metes-and-bounds description. */
export function readDescription(source: string, format: EntryFormat): ProseSegment[] {
  const tokens = tokenizeText(source, format);
  const clauses = readClauses(tokens, format);
  const range = findBoundaryRange(clauses);
  const [first, last] = [Math.max(range.first, countTieClauses(tokens, clauses)), range.last];
  const firstRowIndex = clauses.findIndex(({ isCourse }, index) => isCourse && index >= first);
  const starts = clauses.map(({ start }, index) =>
    index === 0 ? 0 : tokens.mappedText.getSourceRange(start).start,
  );
  const highlightLists = clauses.map((clause, index) =>
    index >= first && index <= last ? listHighlights(tokens, clause, clauses[index - 1]) : [],
  );
  return clauses.map(({ isCourse, call, entryBearing }, index): ProseSegment => {
    const offset = starts[index];
    const text = source.slice(offset, starts[index + 1]);
    const highlights = highlightLists
      .slice(index, index + 2)
      .flat()
      .map(({ start, end, isUsed }) => ({ start: start - offset, end: end - offset, isUsed }))
      .filter(({ start }) => start >= 0 && start < text.length)
      .sort((one, other) => one.start - other.start);
    const segment = { text, highlights };
    if (!isCourse) return { ...segment, status: 'context' };
    if (index < first)
      return { ...segment, status: 'context', note: msg('Tie to the point of beginning') };
    if (index > last) {
      return {
        ...segment,
        status: 'omitted',
        note: msg('After the return to the point of beginning. Check another parcel on its own.'),
      };
    }
    if (!call || call.unusedTokens.length > 0) return { ...segment, status: 'unread', cells: {} };
    if (call.lacksTurn) return { ...segment, status: 'unread', cells: call.cells, note: call.note };
    const cells =
      index === firstRowIndex ? orientFirstCurve(call.cells, entryBearing, format) : call.cells;
    return { ...segment, status: call.isAssumed ? 'assumed' : 'read', cells, note: call.note };
  });
}
