import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

/**
 * Expo's global TextDecoder accepts only UTF-8. fontkit, which embeds the PDF font, constructs an
 * ASCII decoder on import and UTF-16 decoders for font names, and would throw a RangeError.
 */
export function installTextDecoder(): void {
  globalThis.TextDecoder = TextDecoder;
}
