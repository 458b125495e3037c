import { computeSinCos } from '@/core/angles';

import type { DrawnText, ScreenPoint, Size, TextStyle } from './drawing';

const FIRST_ASCII_CODE = 32;
/** Advance widths of Fira Sans SemiBold from space to tilde, in hundredths of an em. */
const ASCII_WIDTHS = [
  27, 25, 43, 55, 55, 86, 76, 24, 33, 33, 45, 53, 24, 41, 24, 52, 58, 46, 52, 52, 56, 53, 56, 47,
  58, 56, 24, 24, 52, 52, 52, 48, 102, 59, 62, 58, 65, 53, 49, 65, 67, 30, 32, 63, 51, 79, 67, 70,
  60, 70, 62, 57, 54, 66, 57, 85, 58, 59, 54, 33, 52, 33, 56, 52, 33, 55, 60, 48, 60, 56, 36, 55,
  58, 29, 29, 55, 30, 85, 58, 59, 60, 60, 40, 48, 38, 58, 51, 75, 51, 52, 46, 33, 39, 33, 51,
];
/** From General Punctuation on, characters such as dashes, arrows and CJK are up to an em wide. */
const FIRST_WIDE_CODE = 0x2000;
const LINE_BREAK_PATTERN = /\r\n|\r|\n/;
const LINE_HEIGHT_EM = 1.15;
export const CAP_HEIGHT_EM = 0.69;
/** A letter with its marks, a Thai vowel that leads or ends it, and letters joined by a virama. */
const CLUSTER_PATTERN =
  /[\u0e40-\u0e44]?[^](?:\u094d[^]|[\u0300-\u036f\u064b-\u065f\u0900-\u0903\u093a-\u094f\u0e30-\u0e3a\u0e47-\u0e4e]){0,12}/gu;

function estimateWidth(code: number): number {
  if (code >= FIRST_WIDE_CODE) return 100;
  // From Arabic to Thai, letters join and many characters are marks with no width.
  return code >= 0x600 && code < 0xe80 ? 48 : 66;
}

/** Width of one line, without loading the font. Regular text is about 2% narrower than this. */
export function measureLine(text: string, fontSize: number): number {
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    width += ASCII_WIDTHS[code - FIRST_ASCII_CODE] ?? estimateWidth(code);
  }
  return (width * fontSize) / 100;
}

export function measureLines(lines: readonly string[], fontSize: number): Size {
  return {
    width: lines.reduce((width, line) => Math.max(width, measureLine(line, fontSize)), 0),
    height: lines.length * fontSize * LINE_HEIGHT_EM,
  };
}

/** Shortens `text` with an ellipsis until it fits `maxWidth`. */
export function truncateLine(text: string, fontSize: number, maxWidth: number): string {
  if (measureLine(text, fontSize) <= maxWidth) return text;
  let truncatedText = '';
  for (const character of text.match(CLUSTER_PATTERN) ?? []) {
    if (measureLine(`${truncatedText}${character}…`, fontSize) > maxWidth) break;
    truncatedText += character;
  }
  return `${truncatedText.trimEnd()}…`;
}

/** Breaks `text` at line breaks and spaces, and inside a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  if (!LINE_BREAK_PATTERN.test(text) && measureWidth(text) <= maxWidth) return [text];
  return text.split(LINE_BREAK_PATTERN).flatMap((paragraph) => {
    if (measureWidth(paragraph) <= maxWidth) return [paragraph];
    const lines: string[] = [];
    let line = '';
    for (const word of paragraph.split(' ')) {
      if (line !== '' && measureWidth(`${line} ${word}`) <= maxWidth) {
        line += ` ${word}`;
        continue;
      }
      if (line !== '') lines.push(line);
      line = '';
      for (const character of word.match(CLUSTER_PATTERN) ?? []) {
        if (line !== '' && measureWidth(line + character) > maxWidth) {
          lines.push(line);
          line = '';
        }
        line += character;
      }
    }
    return [...lines, line];
  });
}

/** Centres a block of lines on `centre`. */
export function drawLines(
  lines: readonly string[],
  centre: ScreenPoint,
  style: TextStyle,
  rotation = 0,
): DrawnText[] {
  const { sin, cos } = computeSinCos(rotation);
  return lines.map((text, index) => {
    const offset =
      ((index - (lines.length - 1) / 2) * LINE_HEIGHT_EM + CAP_HEIGHT_EM / 2) * style.fontSize;
    return { ...style, text, x: centre.x - offset * sin, y: centre.y + offset * cos, rotation };
  });
}
