/** Text that a spreadsheet evaluates. A signed number is only a number. */
export const FORMULA_START = /^(?![+-]\d+(\.\d+)?$)[=+\-@]/;

// Leading apostrophes are part of the pattern so that escaping is injective: `'=1` becomes `''=1`.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet would evaluate as a formula. */
export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of `escapeFormula`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
