import { type PDFDocument, type PDFFont, PDFHexString } from '@cantoo/pdf-lib';

/** Characters that the font lacks, or that have no glyph, and an equivalent that it has. */
const EQUIVALENTS: Record<string, string> = {
  '′': "'",
  '″': '"',
  '⌀': 'Ø',
  '\t': ' ',
  '\u202f': ' ',
};

const PLAIN_TEXT_PATTERN = /^[ -~\r\n]*$/;

/**
 * An embedded font that shapes each character once. Shaping every string, as pdf-lib's `drawText`
 * does, would take most of the time of a long table.
 */
export class DocumentFont {
  readonly pdfFont: PDFFont;
  /** True once a character has been replaced by its code point. */
  hasMissingCharacters = false;
  private readonly codePoints: Set<number>;
  private readonly glyphs = new Map<string, { code: string; width: number }>();

  private constructor(pdfFont: PDFFont) {
    this.pdfFont = pdfFont;
    this.codePoints = new Set(pdfFont.getCharacterSet());
  }

  static async embedFont(document: PDFDocument, fontBytes: Uint8Array): Promise<DocumentFont> {
    const options = { subset: true, features: { tnum: true } };
    return new DocumentFont(await document.embedFont(fontBytes, options));
  }

  /** Replaces each character that the font lacks by an equivalent, or by `[U+6E2C]`. */
  replaceMissing(text: string): string {
    if (PLAIN_TEXT_PATTERN.test(text)) return text;
    return Array.from(text.normalize('NFC'), (character) => {
      const codePoint = character.codePointAt(0) ?? 0;
      if (character in EQUIVALENTS) return EQUIVALENTS[character];
      if (this.codePoints.has(codePoint) || PLAIN_TEXT_PATTERN.test(character)) return character;
      this.hasMissingCharacters = true;
      return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
    }).join('');
  }

  measureText(line: string, fontSize: number): number {
    let width = 0;
    for (const character of this.replaceMissing(line)) width += this.getGlyph(character).width;
    return width * fontSize;
  }

  encodeText(line: string): PDFHexString {
    let codes = '';
    for (const character of this.replaceMissing(line)) codes += this.getGlyph(character).code;
    return PDFHexString.of(codes);
  }

  private getGlyph(character: string): { code: string; width: number } {
    let glyph = this.glyphs.get(character);
    if (!glyph) {
      const printed = character.replace(/[\r\n]/, ' ');
      glyph = {
        code: this.pdfFont.encodeText(printed).asString(),
        width: this.pdfFont.widthOfTextAtSize(printed, 1),
      };
      this.glyphs.set(character, glyph);
    }
    return glyph;
  }
}
