/** The words of a point's code, in their own case, and the note that follows the first `/`. */
export function splitCodeText(text: string): { words: string[]; note: string } {
  const [head, ...noteParts] = text.split('/');
  return { words: head.match(/\S+/g) ?? [], note: noteParts.join('/').trim() };
}

/** Replaces words by their index in `splitCodeText`, and keeps the spacing and the note. */
export function replaceWords(
  text: string,
  getWord: (word: string, index: number) => string,
): string {
  let index = 0;
  return text.replace(/^[^/]*/, (head) => head.replace(/\S+/g, (word) => getWord(word, index++)));
}

/** `EP12` gives `EP`. A word of digits alone is unchanged. */
export function removeStringNumber(word: string): string {
  return word.replace(/(\D)\d+$/, '$1');
}

/** Accepts a decimal point or comma. Null for any other text, and beyond six whole digits. */
export function parseCodeNumber(word = ''): number | null {
  return /^[+-]?(\d{1,6}([.,]\d*)?|[.,]\d+)$/.test(word) ? Number(word.replace(',', '.')) : null;
}

export function formatCodeNumber(value: number): string {
  return String(Number(value.toFixed(4)));
}
