import {
  beginText,
  endMarkedContent,
  endText,
  LineCapStyle,
  LineJoinStyle,
  type PDFFont,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  type PDFPage,
  type RGB,
  rgb,
  setFillingColor,
  setFontAndSize,
  setLineJoin,
  setTextMatrix,
  showText,
} from '@cantoo/pdf-lib';

import { computeSinCos } from '@/core/angles';
import { t } from '@/core/message';
import { computeSum } from '@/core/statistics';

import type { ColorName, DrawnPath, Graphics, ScreenPoint, TextStyle } from '../drawing/drawing';
import { PRINT_PALETTE } from '../drawing/styles';
import type { DocumentFont } from './documentFont';

export interface DocumentFonts {
  regular: DocumentFont;
  bold: DocumentFont;
}

export type Alignment = 'left' | 'centre' | 'right';

/** One line of text. `y` is its baseline, and `x` the point that `alignment` refers to. */
export interface TextRun extends ScreenPoint {
  text: string;
  alignment?: Alignment;
  /** Degrees clockwise. */
  rotation?: number;
}

const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, centre: 0.5, right: 1 };

function resolveColor(name: ColorName): RGB {
  const value = parseInt(PRINT_PALETTE[name].slice(1), 16);
  return rgb((value >> 16) / 255, ((value >> 8) & 0xff) / 255, (value & 0xff) / 255);
}

function roundOperand(value: number): number {
  return Math.round(value * 1000) / 1000;
}

/** Viewers search and copy `text` in place of the glyphs up to `endMarkedContent`. */
function beginActualText(text: string): PDFOperator {
  const properties = `<</ActualText ${PDFHexString.fromText(text).toString()}>>`;
  return PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [
    PDFName.of(t('Span')),
    properties,
  ]);
}

export function selectFont(fonts: DocumentFonts, style: TextStyle): DocumentFont {
  return style.isBold ? fonts.bold : fonts.regular;
}

/** A PDF page whose coordinates are points from its top left corner. */
export class DocumentPage {
  private readonly page: PDFPage;
  private readonly height: number;
  private readonly fonts: DocumentFonts;
  private readonly fontKeys = new Map<PDFFont, PDFName>();

  constructor(page: PDFPage, fonts: DocumentFonts) {
    this.page = page;
    this.height = page.getHeight();
    this.fonts = fonts;
    page.pushOperators(setLineJoin(LineJoinStyle.Round));
  }

  drawText(style: TextStyle, runs: readonly TextRun[]): void {
    for (const operator of this.createTextOperators(style, runs)) this.page.pushOperators(operator);
  }

  /**
   * Draws over the rest of the page, in a stream that is compressed at once. pdf-lib otherwise
   * holds every operator as objects until the file is saved: hundreds of MB for 50,000 rows.
   */
  drawCompressedText(style: TextStyle, runs: readonly TextRun[]): void {
    const { context } = this.page.doc;
    const bytes = context
      .contentStream(this.createTextOperators(style, runs))
      .getUnencodedContents();
    this.page.node.addContentStream(context.register(context.flateStream(bytes)));
  }

  /** `scale` is the number of points in one unit of the path. */
  drawPath(path: DrawnPath, origin: ScreenPoint = { x: 0, y: 0 }, scale = 1): void {
    this.page.drawSvgPath(path.data, {
      x: origin.x,
      y: this.height - origin.y,
      scale,
      color: path.fill && resolveColor(path.fill),
      opacity: path.fillOpacity,
      borderColor: path.stroke && resolveColor(path.stroke),
      borderWidth: path.strokeWidth,
      borderDashArray: path.dashPattern && [...path.dashPattern],
      borderLineCap: LineCapStyle.Round,
    });
  }

  drawGraphics({ paths, texts }: Graphics, origin: ScreenPoint, scale: number): void {
    for (const path of paths) this.drawPath(path, origin, scale);
    for (const { text, x, y, rotation, ...style } of texts) {
      this.drawText({ ...style, fontSize: style.fontSize * scale }, [
        { text, x: origin.x + x * scale, y: origin.y + y * scale, alignment: 'centre', rotation },
      ]);
    }
  }

  private getFontKey(pdfFont: PDFFont): PDFName {
    const key =
      this.fontKeys.get(pdfFont) ?? this.page.node.newFontDictionary(pdfFont.name, pdfFont.ref);
    this.fontKeys.set(pdfFont, key);
    return key;
  }

  private createTextOperators(style: TextStyle, runs: readonly TextRun[]): PDFOperator[] {
    const font = selectFont(this.fonts, style);
    const { fontSize } = style;
    const operators = [beginText(), setFillingColor(resolveColor(style.color))];
    let currentFont: PDFFont | null = null;
    for (const { text, x, y, alignment = 'left', rotation = 0 } of runs) {
      if (text === '') continue;
      const { sin, cos } = computeSinCos(rotation);
      const shapedRuns = font.shapeLine(text);
      let offset = -computeSum(shapedRuns, ({ width }) => width) * ALIGNMENT_FRACTIONS[alignment];
      for (const { pdfFont, spans, width, actualText } of shapedRuns) {
        if (pdfFont !== currentFont)
          operators.push(setFontAndSize(this.getFontKey(pdfFont), fontSize));
        currentFont = pdfFont;
        if (actualText) operators.push(beginActualText(actualText));
        for (const span of spans) {
          const [advance, rise] = [(offset + span.x) * fontSize, span.y * fontSize];
          const startX = roundOperand(x + advance * cos + rise * sin);
          const startY = roundOperand(this.height - y - advance * sin + rise * cos);
          operators.push(
            setTextMatrix(cos, -sin, sin, cos, startX, startY),
            showText(PDFHexString.of(span.codes)),
          );
        }
        if (actualText) operators.push(endMarkedContent());
        offset += width;
      }
    }
    return [...operators, endText()];
  }
}
