const SENTENCE_PATTERN = /\$([^$*\r\n]+)\*([\dA-Fa-f]{2})/g;
/** The standard allows 82 characters, but high-precision and proprietary sentences are longer. */
const MAX_SENTENCE_LENGTH = 2048;

/** The XOR of the character codes of `text`. */
export function computeXorChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index++) checksum ^= text.charCodeAt(index);
  return checksum;
}

/**
 * Returns a function that takes the next part of a stream, one character for each byte, and returns
 * the sentences that it completes, without `$` and checksum. It skips binary messages, and sentences
 * whose checksum is wrong or missing.
 */
export function createSentenceReader(): (chunk: string) => string[] {
  let remainder = '';
  return (chunk) => {
    const text = remainder + chunk;
    const sentences: string[] = [];
    let endIndex = 0;
    for (let match; (match = SENTENCE_PATTERN.exec(text));) {
      endIndex = SENTENCE_PATTERN.lastIndex;
      if (
        match[0].length <= MAX_SENTENCE_LENGTH &&
        computeXorChecksum(match[1]) === parseInt(match[2], 16)
      )
        sentences.push(match[1]);
    }
    const startIndex = text.lastIndexOf('$');
    const isIncomplete = startIndex >= endIndex && text.length - startIndex < MAX_SENTENCE_LENGTH;
    remainder = isIncomplete ? text.slice(startIndex) : '';
    return sentences;
  };
}
