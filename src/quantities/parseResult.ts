import { type Label, msg } from '@/core/message';

export interface ParseFailure {
  ok: false;
  code: 'blank' | 'syntax' | 'range' | 'ambiguous';
  message: Label;
  /** For `ambiguous`: one unambiguous replacement text for each possible value. */
  alternatives?: string[];
}

/** The result of parsing one field's text. */
export type ParseResult = { ok: true; value: number } | ParseFailure;

export const BLANK_PARSE_FAILURE: ParseFailure = {
  ok: false,
  code: 'blank',
  message: msg('Enter a value'),
};

export function createParseSuccess(value: number): ParseResult {
  // Adding 0 converts -0 to 0.
  return { ok: true, value: value + 0 };
}

export function createParseFailure(code: ParseFailure['code'], message: Label): ParseFailure {
  return { ok: false, code, message };
}

export function scaleParseResult(parseResult: ParseResult, factor: number): ParseResult {
  return parseResult.ok ? createParseSuccess(parseResult.value * factor) : parseResult;
}

/** Trims `text` and maps typographic dashes, quotes, degree signs and spaces to one form each. */
export function normalizeText(text: string): string {
  return text
    .trim()
    .replace(/[−–—‐]/g, '-')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/\s+/g, ' ');
}
