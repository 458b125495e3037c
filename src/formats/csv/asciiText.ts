import type { RichText } from '@/core/message';
import { formatRichText } from '@/quantities/formatQuantity';
import type { Units } from '@/quantities/units';

import { EXPORT_DECIMALS } from './exportNumber';

/** The symbols that the app's own messages use. Letters in point names are not replaced. */
const ASCII_SYMBOLS: Record<string, string> = {
  '—': '-',
  '–': '-',
  '−': '-',
  '→': '->',
  '·': '-',
  '…': '...',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '′': "'",
  '″': '"',
  '°': ' deg',
  '²': '2',
  '³': '3',
  '±': '+/-',
  '×': 'x',
  '÷': '/',
  '√': 'sqrt ',
  '≈': '~',
  '≤': '<=',
  '≥': '>=',
  '\u00a0': ' ',
};

const SYMBOL_PATTERN = new RegExp(`[${Object.keys(ASCII_SYMBOLS).join('')}]`, 'g');

/** Writes `45°30'00"` as `45d30'00"`, the notation of CAD command lines. */
export function replaceDegreeSign(text: string): string {
  return text.replace(/°(?=\d)/g, 'd');
}

/** Formats a message at export precision, with ASCII in place of the app's symbols. */
export function formatAsciiText(text: RichText, units: Units): string {
  const format = {
    ...units,
    chainageFormat: 'plain',
    footFormat: 'decimal',
    decimals: EXPORT_DECIMALS.length,
  } as const;
  return replaceDegreeSign(formatRichText(text, format))
    .replace(SYMBOL_PATTERN, (symbol) => ASCII_SYMBOLS[symbol])
    .replace(/(^|[\s(])Δ(?=$|[\s),.])/g, '$1Delta')
    .replace(/(^|[\s(\d])σ(?=$|[\s),.])/g, '$1sigma');
}
