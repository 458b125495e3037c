import { normalizeText } from '@/quantities/parseResult';

import { CARDINAL_NAMES } from './compassWords';
import { MappedText, type Replacement } from './mappedText';
import { DIGIT_WORD } from './numberWords';

/** After these words a hyphen at the end of a line belongs to the text. */
const COMPOUND_START = new RegExp(`^(?:${DIGIT_WORD}|right|of)$`);

/** UTF-8 that was decoded as Windows-1252: the lead byte of `°`, `´` or `½`, or a whole quote or prime. */
const MISDECODED_MARK = /Â(?=[\u00a0-\u00bf])|â€([™²³\u009d])/g;
const MISDECODED_QUOTES: Partial<Record<string, string>> = {
  '™': "'",
  '²': "'",
  '³': '"',
  '\u009d': '"',
};

const REPAIRS: [pattern: RegExp, replacement: Replacement][] = [
  // Assessors' abbreviations and old forms.
  [
    /(?<!\d ?)\bth\b\.?(?= (?:[nsew]{1,2}(?:'?ly)?(?![a-z])|north|south|east|west|along|alg\b|cont))/g,
    'thence',
  ],
  [/\b(?:com|comm)\b\.?(?= )/g, 'commencing'],
  [/\balg\b\.?/g, 'along'],
  [/(?<=[a-z] )fr\b\.?/g, 'from'],
  [/(east|west|\b[ew]\.?)(?: - |\/)(?=\d)/g, '$1 '],
  [
    /\b([ns]?)([ew]?)'?ly\b/g,
    ([, first, second]) => `${CARDINAL_NAMES[first] ?? ''}${CARDINAL_NAMES[second] ?? ''}erly`,
  ],
  [/\bbeg\b\.?/g, 'beginning'],
  [/\bcurve to (?:the )?(?:r|rt|right)\b/g, 'curve to the right'],
  [/\bcurve to (?:the )?(?:l|lt|left)\b/g, 'curve to the left'],
  [
    / (chains?|poles?|rods?|perch(?:es)?|feet|foot),?( and (?:a|[a-z-]+)[ -](?:one-)?(?:half|quarter|fourth|tenth|hundredth)s?)\b(?: of a (?:chain|pole|rod|perch|foot))?(?![ -]inch| of)/g,
    '$2 $1',
  ],
  [/ ?& ?|(?<=[a-z]) ?\+ ?(?=\d)/g, ' and '],
  // Spaces lost with a line break, or added by character recognition.
  [/thence(?=\w)/g, 'thence '],
  [/(?<=\w)thence/g, ' thence'],
  [/\b(the|of|true)(?=point\b|beginning\b)/g, '$1 '],
  [/([a-z])(?: -|- )(?=[a-z])/g, '$1-'],
  [
    /((?:east|west|\b(?:[ew]|of|for|is))[.,]{0,2} [\d,]{1,9}\.) (?=\d{1,3} ?(?:feet|ft|met))/g,
    '$1',
  ],
  [/(\d)\.(?= (?:feet|ft|chains?|links?|poles?|rods?|perch))/g, '$1'],
  // Degree signs after a change of encoding or font.
  [/(\d) ?[¦^øo?§\ufffd](?= ?\d\d? ?')/g, '$1°'],
  [/(\d)[° ](\d\d?)\?{1,3} ?(\d\d?)\?{1,3}/g, `$1°$2'$3"`],
  // Scans give 0 for the degree sign. No quadrant angle has three digits, so this is unambiguous.
  [/\b((?:north|south|[ns])[. ]*\d\d)0(?= ?\d\d ?')/g, '$1°'],
];

/** Lowercases `source`, expands its abbreviations and reverses the damage of scans and copies. */
export function repairProse(source: string): MappedText {
  const joinedText = new MappedText(source)
    .replace(MISDECODED_MARK, ([, lastCharacter]) => MISDECODED_QUOTES[lastCharacter] ?? '')
    .replace(/[A-ZΔØ]+/g, ([letters]) => letters.toLowerCase())
    .replace(/\b([a-z]+)-[ \r]*\n\s*(?=[a-z])/g, ([, word]) =>
      COMPOUND_START.test(word) ? `${word}-` : word,
    )
    .replace(/\s{2,}|[^\S ]/g, ' ')
    .replace(/['′’´]{2}|[^ -~]/g, ([characters]) => normalizeText(characters));
  return REPAIRS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    joinedText,
  );
}
