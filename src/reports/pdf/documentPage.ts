/* eslint-disable text/no-literal-text -- The strings are PDF operators. */
import { type PDFFont, PDFHexString, PDFName, type PDFPage } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';

import { computeSinCos } from '@/core/angles';
import { computeSum } from '@/core/statistics';

import {
  type Alignment,
  type ColorName,
  type DrawnPath,
  type Graphics,
  type ScreenPoint,
  type TextStyle,
} from '../drawing/drawing';
import { formatCoordinates } from '../drawing/pathData';
import { PRINT_PALETTE } from '../drawing/styles';
import type { DocumentFont } from './documentFont';
import { convertPathData } from './pathOperators';

export interface DocumentFonts {
  regular: DocumentFont;
  bold: DocumentFont;
}

/** One line of text. `y` is its baseline, and `x` the point that `alignment` refers to. */
export interface TextRun extends ScreenPoint {
  text: string;
  alignment?: Alignment;
  /** Degrees clockwise. */
  rotation?: number;
}

const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, centre: 0.5, right: 1 };

/** The fastest level, with a hash table that suits one page. */
const COMPRESSION = { level: 1, mem: 1 } as const;

const COLOR_OPERANDS = Object.fromEntries(
  Object.entries(PRINT_PALETTE).map(([name, color]) => [
    name,
    [1, 3, 5]
      .map((index) => roundOperand(parseInt(color.slice(index, index + 2), 16) / 255))
      .join(' '),
  ]),
) as Record<ColorName, string>;

function roundOperand(value: number): number {
  return Math.round(value * 1000) / 1000;
}

export function selectFont(fonts: DocumentFonts, style: TextStyle): DocumentFont {
  return style.isBold ? fonts.bold : fonts.regular;
}

/**
 * A PDF page whose coordinates are points from its top left corner. It writes its content stream as
 * text, because pdf-lib allocates and validates an object for every operand.
 */
export class DocumentPage {
  private readonly height: number;
  private readonly fontKeys = new Map<PDFFont, string>();
  private content = '';

  constructor(
    private readonly page: PDFPage,
    private readonly fonts: DocumentFonts,
  ) {
    this.height = page.getHeight();
  }

  drawText(style: TextStyle, runs: readonly TextRun[]): void {
    const font = selectFont(this.fonts, style);
    const { fontSize } = style;
    let operators = '';
    let currentFont: PDFFont | null = null;
    for (const { text, x, y, alignment = 'left', rotation = 0 } of runs) {
      if (text === '') continue;
      const { sin, cos } = computeSinCos(rotation);
      const axes = rotation === 0 ? '1 0 0 1' : [cos, -sin, sin, cos].map(roundOperand).join(' ');
      const shapedRuns = font.shapeLine(text);
      let offset = -computeSum(shapedRuns, ({ width }) => width) * ALIGNMENT_FRACTIONS[alignment];
      for (const { pdfFont, spans, width, actualText } of shapedRuns) {
        if (pdfFont !== currentFont)
          operators += `/${this.getFontKey(pdfFont)} ${roundOperand(fontSize)} Tf `;
        currentFont = pdfFont;
        // Viewers search and copy this text in place of the glyphs.
        if (actualText)
          operators += `/Span <</ActualText ${PDFHexString.fromText(actualText).toString()}>> BDC `;
        for (const span of spans) {
          const advance = (offset + span.x) * fontSize;
          const rise = span.y * fontSize;
          const start = formatCoordinates(
            x + advance * cos + rise * sin,
            this.height - y - advance * sin + rise * cos,
          );
          operators += `${axes} ${start} Tm <${span.codes}> Tj `;
        }
        if (actualText) operators += 'EMC ';
        offset += width;
      }
    }
    if (operators) this.content += `BT ${COLOR_OPERANDS[style.color]} rg ${operators}ET\n`;
  }

  /** `scale` is the number of points in one unit of the path. */
  drawPath(path: DrawnPath, origin: ScreenPoint = { x: 0, y: 0 }, scale = 1): void {
    const { data, fill, fillOpacity, stroke, strokeWidth = 1, dashPattern } = path;
    let state = `${scale} 0 0 ${-scale} ${formatCoordinates(origin.x, this.height - origin.y)} cm`;
    if (fill) state += ` ${COLOR_OPERANDS[fill]} rg`;
    if (fillOpacity !== undefined) state += ` /${this.getOpacityKey(fillOpacity)} gs`;
    if (stroke) state += ` ${COLOR_OPERANDS[stroke]} RG ${roundOperand(strokeWidth)} w`;
    if (dashPattern) state += ` [${dashPattern.join(' ')}] 0 d`;
    const paintOperator = fill ? (stroke ? 'B' : 'f') : 'S';
    this.content += `q ${state} ${convertPathData(data)}${paintOperator} Q\n`;
  }

  drawGraphics({ paths, texts }: Graphics, origin: ScreenPoint, scale: number): void {
    for (const path of paths) this.drawPath(path, origin, scale);
    for (const { text, x, y, rotation, alignment = 'centre', fontSize, color, isBold } of texts) {
      this.drawText({ fontSize: fontSize * scale, color, isBold }, [
        { text, x: origin.x + x * scale, y: origin.y + y * scale, alignment, rotation },
      ]);
    }
  }

  /** Adds what has been drawn since the last call to the document, as one stream. */
  flushContent(): void {
    if (this.content === '') return;
    const { context } = this.page.doc;
    // Round caps and joins.
    const bytes = zlibSync(strToU8(`1 J 1 j\n${this.content}`), COMPRESSION);
    this.page.node.addContentStream(
      context.register(context.stream(bytes, { Filter: 'FlateDecode' })),
    );
    this.content = '';
  }

  private getFontKey(pdfFont: PDFFont): string {
    let key = this.fontKeys.get(pdfFont);
    if (!key) {
      key = `F${this.fontKeys.size}`;
      this.page.node.setFontDictionary(PDFName.of(key), pdfFont.ref);
      this.fontKeys.set(pdfFont, key);
    }
    return key;
  }

  private getOpacityKey(opacity: number): string {
    const ca = roundOperand(opacity);
    const key = `A${ca}`;
    this.page.node.setExtGState(PDFName.of(key), this.page.doc.context.obj({ ca }));
    return key;
  }
}
