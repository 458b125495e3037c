import * as fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';

/** Glyphs that follow one another at their own widths. Positions are in ems from the start. */
export interface GlyphSpan {
  /** Two bytes for each glyph, as the contents of a PDF literal string. */
  codes: string;
  x: number;
  y: number;
}

/** Text in one typeface and direction, with its glyphs from left to right. */
export interface ShapedRun {
  pdfFont: PDFFont;
  spans: GlyphSpan[];
  /** In ems. */
  width: number;
  /** Set when shaping has replaced or reordered characters, so that the glyphs do not spell them. */
  actualText?: string;
}

const FEATURES = { tnum: true };
/** pdf-lib ignores glyph positions, so it need not decode the tables that give them. */
const ENCODING_FEATURES = { ...FEATURES, kern: false, mark: false, mkmk: false };
const CODE_LENGTH = 4;

/** Hexadecimal digits as ASCII in a literal string, which is about half as long. */
function encodeLiteral(hexadecimal: string): string {
  return hexadecimal.replace(/../g, (digits) => {
    const byte = parseInt(digits, 16);
    const character = String.fromCharCode(byte);
    return byte > 0x7f || '\r\n()\\'.includes(character)
      ? `\\${byte.toString(8).padStart(3, '0')}`
      : character;
  });
}

/** One font file, embedded as a subset. */
export class Typeface {
  private readonly characters = new Map<string, { code: string; width: number }>();
  private readonly coverage = new Map<string, boolean>();
  private readonly shapedRuns = new Map<string, ShapedRun>();

  private constructor(
    private readonly pdfFont: PDFFont,
    private readonly font: fontkit.Font,
  ) {}

  static async embedFont(document: PDFDocument, bytes: Uint8Array): Promise<Typeface> {
    const pdfFont = await document.embedFont(bytes, {
      subset: true,
      features: { ...ENCODING_FEATURES },
    });
    return new Typeface(pdfFont, fontkit.create(bytes) as fontkit.Font);
  }

  hasCharacter(character: string): boolean {
    let isCovered = this.coverage.get(character);
    if (isCovered === undefined) {
      isCovered = this.font.hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
      this.coverage.set(character, isCovered);
    }
    return isCovered;
  }

  /**
   * Shapes each character once, alone. Shaping every string, as pdf-lib's `drawText` does, would
   * take most of the time of a long table.
   */
  shapeCharacters(text: string): ShapedRun {
    const { pdfFont } = this;
    // Joining gives a flat string, which is copied faster than a chain of concatenations.
    const codes: string[] = [];
    let width = 0;
    for (const character of text) {
      let glyph = this.characters.get(character);
      if (!glyph) {
        const code = encodeLiteral(pdfFont.encodeText(character).asString());
        glyph = { code, width: pdfFont.widthOfTextAtSize(character, 1) };
        this.characters.set(character, glyph);
      }
      codes.push(glyph.code);
      width += glyph.width;
    }
    return { pdfFont, spans: [{ codes: codes.join(''), x: 0, y: 0 }], width };
  }

  /** Joins letters, forms conjuncts and positions marks. pdf-lib itself ignores glyph positions. */
  shapeWord(text: string, isRightToLeft: boolean): ShapedRun {
    const key = `${Number(isRightToLeft)}${text}`;
    const cachedRun = this.shapedRuns.get(key);
    if (cachedRun) return cachedRun;
    const codes = this.pdfFont.encodeText(text).asString();
    const { positions, direction } = this.font.layout(text, { ...FEATURES });
    const entries = [...(positions ?? []).entries()];
    // fontkit takes the direction from the script, but Arabic digits run from left to right.
    if ((direction === 'rtl') !== isRightToLeft) entries.reverse();
    const { unitsPerEm } = this.font;
    const run: ShapedRun = { pdfFont: this.pdfFont, spans: [], width: 0, actualText: text };
    for (const [index, { xAdvance, xOffset, yOffset }] of entries) {
      run.spans.push({
        codes: encodeLiteral(codes.slice(index * CODE_LENGTH, (index + 1) * CODE_LENGTH)),
        x: run.width + xOffset / unitsPerEm,
        y: yOffset / unitsPerEm,
      });
      run.width += xAdvance / unitsPerEm;
    }
    this.shapedRuns.set(key, run);
    return run;
  }
}
