import { formatTrimmed } from '@/quantities/formatNumber';

import type { MappedText } from './mappedText';

/** Makes its clause unreadable. */
export const DAMAGE_MARK = 'X';

const SMALL_NUMBERS = (
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen ' +
  'fifteen sixteen seventeen eighteen nineteen'
).split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const DENOMINATORS: Record<string, number> = {
  half: 2,
  quarter: 4,
  fourth: 4,
  tenth: 10,
  hundredth: 100,
  thousandth: 1000,
};
const FRACTION_SYMBOLS: Record<string, string> = { '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4' };

export const DIGIT_WORD = `(?:${[...TENS, ...SMALL_NUMBERS].join('|')})\\b`;
const DENOMINATOR = `(?: one-|[ -])(${Object.keys(DENOMINATORS).join('|')})s?\\b`;
const CARDINAL = `${DIGIT_WORD}(?:[ -]+(?:${DIGIT_WORD}|hundred\\b|thousand\\b)){0,12}`;
const SPELLED_FRACTION = new RegExp(` and (a|${CARDINAL}?)${DENOMINATOR}`, 'g');
const SPELLED_INTEGER = new RegExp(`\\b${CARDINAL}`, 'g');
const FIGURE_FRACTION =
  /(?<!\d)(?:(\d+(?:,\d{3})?)(?: and | +|-))?(\d+)\/(2|3|4|8|10|100|1000)(?:ths)?(?!\d)/g;
const JOINING_AND = new RegExp(`\\b(hundred|thousand),? and (?=${DIGIT_WORD})`, 'g');

const REPEATED_NUMBER = /#([\d.]+) ?\((\d[\d.,]*) ?['°"]?\)/g;

function parseCardinal(words: string): number {
  let thousands = 0;
  let remainder = 0;
  for (const word of words.split(/[ -]+/)) {
    if (word === 'hundred') remainder *= 100;
    else if (word === 'thousand') [thousands, remainder] = [remainder, 0];
    else if (TENS.includes(word)) remainder += 10 * (TENS.indexOf(word) + 2);
    else remainder += word === 'a' ? 1 : SMALL_NUMBERS.indexOf(word);
  }
  return 1000 * thousands + remainder;
}

/**
 * Converts the numbers of lowercase English `text` to decimals: "sixty-one and a half", "61½" and
 * "61 and 50/100" all give 61.5. Words and a figure in brackets that disagree get `DAMAGE_MARK`.
 */
export function replaceNumberWords(text: MappedText): MappedText {
  return text
    .replace(/[½¼¾]/g, ([symbol]) => FRACTION_SYMBOLS[symbol])
    .replace(
      SPELLED_FRACTION,
      ([, words, name]) => ` ${parseCardinal(words)}/${DENOMINATORS[name]}`,
    )
    .replace(JOINING_AND, '$1 ')
    .replace(SPELLED_INTEGER, ([words]) => `#${parseCardinal(words)}`)
    .replace(FIGURE_FRACTION, ([, whole = '0', numerator, denominator]) =>
      formatTrimmed(Number(whole.replace(',', '')) + Number(numerator) / Number(denominator), 6),
    )
    .replace(REPEATED_NUMBER, ([, words, figure]) => {
      const isEqual = Math.abs(Number(words) - Number(figure.replace(/,/g, ''))) < 0.005;
      return isEqual ? figure : `${words} ${DAMAGE_MARK} ${figure}`;
    })
    .replace(/#(?=\d)/g, '');
}
