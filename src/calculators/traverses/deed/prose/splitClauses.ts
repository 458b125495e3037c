import { DIGIT_WORD } from './numberWords';

const ITEM_NUMBER = String.raw`(?:and\s+)?(?:\(?\d{1,3}[.)]\)?\s+|[LC]\d{1,3}[:\s]\s*)?`;
const BEARING_START = String.raw`(?:north|south|due\s+[a-z]+|east|west|[nsew])(?:[.\s]*\d|\s+${DIGIT_WORD})`;
const RUN = String.raw`(?:(?:from\s+(?:said|the)\s+point\s+of\s+beginning,?\s+)?run(?:ning)?\s+)?`;
const CURVE_START = String.raw`(?:[a-z]+erly\s+)?(?:(?:along|with|on)\s+(?:the\s+arc\s+of\s+)?an?\s+)?(?:(?:non-?)?tangent\s+)?curve`;
const ITEM_START = String.raw`(?=${ITEM_NUMBER}${RUN}(?:${BEARING_START}|${CURVE_START}))`;

const THENCE =
  /(?=thence|\bthen\b|\bth\.?\s+(?:[nsew]{1,2}(?:'?ly)?(?![a-z])|north|south|east|west|along|alg\b))/i;
const IN_SENTENCE = new RegExp(String.raw`(?:;\s*|(?:feet|['’]),?\s+(?=and\s))${ITEM_START}`, 'gi');
const IN_LIST = new RegExp(String.raw`(?:[;:,]\s*|\s(?=and\s|\(\d))${ITEM_START}`, 'gi');
const NUMBERED_ITEM = new RegExp(
  String.raw`[;,:\n]\s*(?=\(?\d{1,3}[.)]\s+(?:${BEARING_START}|with\b|along\b))`,
  'gi',
);
const LIST_INTRODUCTION = /\b(?:courses|calls|bearings\s+and\s+distances)\b/i;
/** A bearing after these words belongs to the curve before it. */
const BEARING_LABEL = /\b(?:bearing|bears|chord|cb|of|ch)[:,\s]*$/i;
/** The comma in "North 10 degrees, East 50 feet" is inside the bearing. */
const OPEN_BEARING = /(?:[°"]|°\s*\d+'|degrees?|minutes?|seconds?),\s*[ew]$/i;

function splitAfter(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const match of text.matchAll(separator)) {
    const end = match.index + match[0].length;
    if (BEARING_LABEL.test(text.slice(Math.max(start, end - 20), end))) continue;
    if (OPEN_BEARING.test(text.slice(Math.max(start, end - 20), end + 1))) continue;
    parts.push(text.slice(start, end));
    start = end;
  }
  return [...parts, text.slice(start)];
}

/**
 * Splits a description into parts that hold at most one call each, and that join to give `text`.
 * Without item numbers or the word "thence", line breaks and semicolons separate the calls.
 */
export function splitClauses(text: string): string[] {
  const items = splitAfter(text, NUMBERED_ITEM);
  const isProse = items.length > 1 || THENCE.test(text);
  return (isProse ? items.flatMap((item) => item.split(THENCE)) : splitAfter(text, /[;\n]\s*/g))
    .flatMap((part) =>
      splitAfter(part, !isProse || LIST_INTRODUCTION.test(part) ? IN_LIST : IN_SENTENCE),
    )
    .filter((part) => part !== '');
}
