import { type CallContext, type ParsedCall } from './callContext';
import { listTokens, removeIgnoredFigures } from './ignoredFigures';
import { readDirection, readStatedDirection } from './readDirection';

const TOTAL_LENGTH =
  /(?:total (?:distance|length)|a total|in all)(?: a(?: total)? distance)?(?: of)? ([LN]\d+)|(L\d+) in all(?! [^;]{0,24}[LN]\d)/;
const LENGTH = /(L\d+)|(?:distance of|[BA]\d+) (N\d+)(?= ?(?:$|[.;"]|to\b|along\b))/;
/** The distance to a mark that the course passes. */
const PASSED_LENGTH =
  /\bat(?: a distance of)? L\d+(?=.* L\d)|(?<=L\d+ [^L]{0,80})\b(?:pass|cross)[^L;]{0,200}\bat(?: a distance of)?(?: about| approximately)? L\d+/g;
/** A partial reading of these would be a plausible but wrong call. */
const UNREADABLE_PATTERNS = [
  // A quadrant bearing with a damaged figure.
  /(?<!the |said |N\d+ )\b(?:north|south|[ns])\.? (?:[NA]\d+ [^B]{0,24}|(?!on |with |upon |to )\S{1,4} (?:deg[^B]{0,30})?)\b(?:east|west|[ew])\b/,
  // A length in a unit that has no single definition.
  /^[^L]*N\d+ (?:varas?|vrs?|arpents?|paces|steps)\b/,
  // A course that ends without a length, and then another.
  /^[^L]*\bto\b[^L;]*;[^L]*L\d/,
  // A damaged total, after the distance to a mark that the course passes.
  /(?<!L\d+ )\b(?:in all|total distance)\b(?![a-z ]{0,24}(?:L\d|(?:of|all) N\d))/,
];

/** After "to" and the mark at the end of a course, a length can be the size or position of that mark. */
function describesEndMark(lengthToken: string, text: string): boolean {
  const [before, after] = ` ${text} `.split(` ${lengthToken} `);
  return (
    /(?<!\b(?:parallel|angles?|perpendicular|tangent|radial) )\bto\b[^BA]*$/.test(before) &&
    !/\b(?:distance|for|in all|total)\b[a-z ]{0,20}$/.test(before) &&
    !/^(?:more or less )?(?:to\b|along\b|and\b|[.;]|$)/.test(after)
  );
}

/** A straight call; null when `clauseText` does not give its direction and length. */
export function readLine(
  clauseText: string,
  context: CallContext,
  isSetOff: (phrase: string) => boolean,
): ParsedCall | null {
  const text = removeIgnoredFigures(clauseText).replace(PASSED_LENGTH, '');
  if (UNREADABLE_PATTERNS.some((pattern) => pattern.test(text))) return null;
  const numbers = /^(N\d+) ([LN]\d+)\W*$/.exec(text);
  const direction = numbers
    ? readStatedDirection(numbers[1], context)
    : readDirection(text, context, isSetOff);
  const total = TOTAL_LENGTH.exec(text);
  const lengthToken = numbers?.[2] ?? (total ?? LENGTH.exec(text))?.slice(1).find(Boolean);
  const { tokens } = context;
  const distance = lengthToken && tokens.getLengthText(lengthToken);
  if (!direction || !distance || describesEndMark(lengthToken, text)) return null;

  const { text: bearing, token, phrases = [], note, isAssumed } = direction;
  const usedTokens = token ? [token, lengthToken] : [lengthToken];
  const partialLengths = total ? (text.slice(0, total.index).match(/L\d+/g) ?? []) : [];
  const ignoredTokens = new Set([...usedTokens, ...partialLengths]);
  const isRedundant = (other: string): boolean =>
    token?.[0] === 'B' &&
    (other[0] === 'A'
      ? /\b(?:angle|deflect)/.test(text)
      : tokens.getFigure(other).value === bearing);
  return {
    note,
    isAssumed,
    cells: { type: 'line', bearing, distance },
    usedTokens,
    usedPhrases: phrases,
    unusedTokens: listTokens(text).filter(
      (other) => !ignoredTokens.has(other) && !isRedundant(other),
    ),
  };
}
