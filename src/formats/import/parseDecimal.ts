/** NaN for missing or blank text, which `Number` reads as 0. */
export function parseDecimal(text: string | undefined): number {
  return text?.trim() ? Number(text) : NaN;
}
