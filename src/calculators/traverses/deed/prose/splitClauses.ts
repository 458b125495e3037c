const ITEM_NUMBER = String.raw`(?:and\s+)?(?:\(?\d{1,3}[.)]\)?\s+|[LC]\d{1,3}[:\s]\s*)?`;
const BEARING_START = String.raw`(?:north|south|due\s+[a-z]+|east|west|[ns])[.\s]*\d`;
const CURVE_START = String.raw`(?:[a-z]+erly\s+)?(?:(?:along|with|on)\s+(?:the\s+arc\s+of\s+)?an?\s+)?(?:(?:non-?)?tangent\s+)?curve`;
const ITEM_START = String.raw`(?=${ITEM_NUMBER}(?:${BEARING_START}|${CURVE_START}))`;

const THENCE = /(?=\bthen(?:ce)?\b)/i;
const IN_SENTENCE = new RegExp(String.raw`(?:;\s*|(?:feet|['’]),?\s+(?=and\s))${ITEM_START}`, 'gi');
const IN_LIST = new RegExp(String.raw`(?:[;:,]\s*|\s(?=and\s|\(\d))${ITEM_START}`, 'gi');
const LIST_INTRODUCTION = /\b(?:courses|calls|bearings\s+and\s+distances)\b/i;
/** A bearing after these words belongs to the curve before it. */
const BEARING_LABEL = /\b(?:bearing|bears|chord|cb|of|ch)[:,\s]*$/i;

function splitAfter(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const match of text.matchAll(separator)) {
    const end = match.index + match[0].length;
    if (BEARING_LABEL.test(text.slice(Math.max(start, end - 20), end))) continue;
    parts.push(text.slice(start, end));
    start = end;
  }
  return [...parts, text.slice(start)];
}

/**
 * Splits a description into parts that hold at most one call each, and that join to give `text`.
 * Without the word "thence", line breaks and semicolons separate the calls.
 */
export function splitClauses(text: string): string[] {
  const isProse = THENCE.test(text);
  return (isProse ? text.split(THENCE) : splitAfter(text, /[;\n]\s*/g))
    .flatMap((part) =>
      splitAfter(part, !isProse || LIST_INTRODUCTION.test(part) ? IN_LIST : IN_SENTENCE),
    )
    .filter((part) => part !== '');
}
