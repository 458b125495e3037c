import type { TokenizedText } from './tokenizeText';

/** Source text that ends with the first character of a figure, after what can be its lost start. */
const DAMAGED_START = /(?:\d\S{0,2}|\d\S?\. |(?:^|[\s.,])(?:[OoIl~][.,]?|[SB],))[\d.]$/;
const NUMBER_AND_SPACE = /\d(?:\s{1,2},?|,\r?\n)[\d.]$/;
/** Punctuation that touches a figure from the left stands for a digit. */
const LEADING_PUNCTUATION = /\s[;,)'"°]\d$/;
/** A number after these words is a name, as in "Lot 29 90 feet". */
const NUMBERED_NAME =
  /(?:\b(?:lots?|no\.?|number|section|block|page|route|highway|tract|parcel|corner|and)|#) ?\d+,?\s+[\d.]$/i;
/** The source after a number with no unit. */
const DAMAGED_END = /^(?:\.?[A-Za-z~"°]|\S{0,2}\d|\.? [OoIl]?\d)/;
/** The tokenized text after a length, when it has a further part that was not joined to it. */
const FURTHER_PART = /^ (?:and |[^\s;.(]{1,2} )?N\d/;

/**
 * Whether the figure of `token` is only a part of what the source states, as in "1 50.00 feet",
 * "l50 feet" and "60 feet, 5/8 of an inch". `text` is the tokenized text that holds it.
 */
export function isFragment(token: string, text: string, tokens: TokenizedText): boolean {
  if (/^N\d+ [LN]\d+\W*$/.test(text)) return false;
  const index = `${text} `.indexOf(`${token} `);
  const followsMeridian = /\b(?:north|south|(?<!')[ns]) $/.test(text.slice(0, index));
  if (token.startsWith('B')) return followsMeridian;
  const { source } = tokens.mappedText;
  const { start, end } = tokens.getFigure(token);
  const sourceBefore = source.slice(Math.max(0, start - 20), start + 1);
  const followsNumber = /N\d+ $/.test(text.slice(Math.max(0, index - 12), index));
  if (followsNumber && NUMBER_AND_SPACE.test(sourceBefore) && !NUMBERED_NAME.test(sourceBefore))
    return true;
  if (token.startsWith('A')) {
    return (
      followsMeridian ||
      /^ (?:\S{0,3}['"]|\S? ?N\d+ ?(?!to\b|along\b)[a-z'"~]|(?:east|west|[ew])\b)/.test(
        text.slice(index + token.length),
      )
    );
  }
  const isUnclosed = sourceBefore.at(-2) === '(' && !text.includes(')', index);
  if (index > 0 && (isUnclosed || LEADING_PUNCTUATION.test(sourceBefore))) return true;
  const followsBearing = /B\d+ $/.test(text.slice(Math.max(0, index - 12), index));
  if (index > 0 && !followsBearing && DAMAGED_START.test(sourceBefore)) return true;
  return token.startsWith('N')
    ? DAMAGED_END.test(source.slice(end, end + 4))
    : FURTHER_PART.test(text.slice(index + token.length));
}
