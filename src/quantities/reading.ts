export interface InvalidReading {
  ok: false;
  code: 'blank' | 'syntax' | 'range' | 'ambiguous';
  message: string;
  /** For `ambiguous`: one unambiguous replacement text for each possible value. */
  alternatives?: string[];
}

/** The result of parsing one field's text. */
export type Reading = { ok: true; value: number } | InvalidReading;

export const BLANK_READING: InvalidReading = { ok: false, code: 'blank', message: 'Enter a value' };

export function acceptValue(value: number): Reading {
  // Adding 0 converts -0 to 0.
  return { ok: true, value: value + 0 };
}

export function rejectText(code: InvalidReading['code'], message: string): InvalidReading {
  return { ok: false, code, message };
}

export function scaleReading(reading: Reading, factor: number): Reading {
  return reading.ok ? acceptValue(reading.value * factor) : reading;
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
