import { normalizeText } from '@/quantities/parseResult';

import { DIGIT_WORD } from './numberWords';

/** After these words a hyphen at the end of a line belongs to the text. */
const COMPOUND_START = new RegExp(`^(?:${DIGIT_WORD}|right|of)$`);

const REPAIRS: [pattern: RegExp, replacement: string][] = [
  // Assessors' abbreviations and old forms.
  [/^th\b\.?/, 'thence'],
  [/^(?:com|comm)\b\.?/, 'commencing'],
  [/\bbeg\b\.?/g, 'beginning'],
  [/\bcurve to (?:the )?(?:r|rt|right)\b/g, 'curve to the right'],
  [/\bcurve to (?:the )?(?:l|lt|left)\b/g, 'curve to the left'],
  [
    / (chains?|poles?|rods?|perch(?:es)?|feet|foot)( and a (?:half|quarter))\b(?![ -]inch)/g,
    '$2 $1',
  ],
  [/ ?& ?|(?<=[a-z]) ?\+ ?(?=\d)/g, ' and '],
  // Spaces lost with a line break, or added by character recognition.
  [/^thence(?=\w)/, 'thence '],
  [/\b(the|of|true)(?=point\b|beginning\b)/g, '$1 '],
  [/([a-z])(?: -|- )(?=[a-z])/g, '$1-'],
  [/(?<=(?:east|west|\b(?:[ew]|of|for|is))[.,]* [\d,]+)\. (?=\d{1,3} ?(?:feet|ft|met))/g, '.'],
  [/(\d)\.(?= (?:feet|ft|chains?|links?|poles?|rods?|perch))/g, '$1'],
  // Degree signs after a change of encoding or font.
  [/(\d) ?(?:â°|[¦^øo?§\ufffd])(?= ?\d\d? ?')/g, '$1°'],
  // Scans give 0 for the degree sign. No quadrant angle has three digits, so this is unambiguous.
  [/\b((?:north|south|[ns])[. ]*\d\d)0(?= ?\d\d ?')/g, '$1°'],
];

/** Lowercases one clause, expands its abbreviations and reverses the damage of scans and copies. */
export function repairProse(prose: string): string {
  const joined = prose
    .toLowerCase()
    .replace(/\b([a-z]+)-[ \r]*\n\s*(?=[a-z])/g, (_, word: string) =>
      COMPOUND_START.test(word) ? `${word}-` : word,
    );
  return REPAIRS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeText(joined),
  );
}
