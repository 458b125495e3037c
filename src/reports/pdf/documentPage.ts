/* eslint-disable text/no-literal-text -- The strings are PDF operators. */
import {
  type PDFDocument,
  type PDFFont,
  PDFHexString,
  PDFName,
  PDFPageLeaf,
  type PDFRef,
} from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';

import { computeSinCos } from '@/core/angles';
import { completeJob, type Job } from '@/core/job';
import type { Rectangle } from '@/domain/labels/screenPlane';

import {
  type Alignment,
  type ColorName,
  type DrawnPath,
  type Graphics,
  type PathStyle,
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

/** Content that is the same on many pages. The first of them sets `stream`. */
export interface PageTemplate {
  stream?: { ref: PDFRef; pdfFonts: PDFFont[] };
}

const ALIGNMENT_FRACTIONS: Record<Alignment, number> = { left: 0, centre: 0.5, right: 1 };

/** The fastest level, with a hash table that suits one page. */
const COMPRESSION = { level: 1, mem: 1 } as const;

/** Characters of path data or content that are converted or compressed in one step. */
const STEP_LENGTH = 16_000;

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
  private readonly node: PDFPageLeaf;
  private readonly height: number;
  private readonly fontKeys = new Map<PDFFont, string>();
  /** It starts with round caps and joins. */
  private content = '1 J 1 j\n';
  /** What `content` has set for text. A path restores whatever it changes. */
  private state: { pdfFont?: PDFFont; fontSize?: number; color?: ColorName } = {};

  /** Adds the page at the end of `document`. */
  constructor(
    document: PDFDocument,
    [width, height]: [number, number],
    private readonly fonts: DocumentFonts,
  ) {
    // `document.addPage` looks up every earlier page, which is quadratic.
    const { catalog, context } = document;
    this.node = PDFPageLeaf.withContextAndParent(
      context,
      catalog.get(PDFName.of('Pages')) as PDFRef,
    );
    this.node.set(PDFName.MediaBox, context.obj([0, 0, width, height]));
    catalog.Pages().pushLeafNode(context.register(this.node));
    this.height = height;
  }

  drawText(style: TextStyle, runs: readonly TextRun[]): void {
    const font = selectFont(this.fonts, style);
    const { fontSize } = style;
    let operators = '';
    /** Of the last span, in hundredths of a point. `Td` is relative to it, and repeats down a table. */
    let [lastX, lastY, isTurned] = [0, 0, false];
    for (const { text, x, y, alignment = 'left', rotation = 0 } of runs) {
      if (text === '') continue;
      const { sin, cos } = computeSinCos(rotation);
      const line = font.shapeLine(text);
      let offset = -line.width * ALIGNMENT_FRACTIONS[alignment];
      for (const { pdfFont, spans, width, actualText } of line.runs) {
        if (pdfFont !== this.state.pdfFont || fontSize !== this.state.fontSize)
          operators += `/${this.getFontKey(pdfFont)} ${roundOperand(fontSize)} Tf `;
        this.state.pdfFont = pdfFont;
        this.state.fontSize = fontSize;
        // Viewers search and copy this text in place of the glyphs.
        if (actualText)
          operators += `/Span <</ActualText ${PDFHexString.fromText(actualText).toString()}>> BDC `;
        for (const span of spans) {
          const advance = (offset + span.x) * fontSize;
          const rise = span.y * fontSize;
          const startX = Math.round(100 * (x + advance * cos + rise * sin));
          const startY = Math.round(100 * (this.height - y - advance * sin + rise * cos));
          operators +=
            rotation !== 0 || isTurned
              ? `${[cos, -sin, sin, cos].map(roundOperand).join(' ')} ${startX / 100} ${startY / 100} Tm(${span.codes})Tj `
              : `${(startX - lastX) / 100} ${(startY - lastY) / 100} Td(${span.codes})Tj `;
          lastX = startX;
          lastY = startY;
          isTurned = rotation !== 0;
        }
        if (actualText) operators += 'EMC ';
        offset += width;
      }
    }
    if (operators === '') return;
    if (style.color !== this.state.color) this.content += `${COLOR_OPERANDS[style.color]} rg `;
    this.state.color = style.color;
    this.content += `BT ${operators}ET\n`;
  }

  /** `scale` is the number of points in one unit of the path. */
  drawPath(path: DrawnPath, origin?: ScreenPoint, scale?: number): void {
    this.startPath(path, origin, scale);
    this.content += convertPathData(path.data);
    this.paintPath(path);
  }

  /** Horizontal lines of one length, at each of `ys`. */
  drawRules(style: PathStyle, x: number, width: number, ys: readonly number[]): void {
    if (ys.length === 0) return;
    this.startPath(style, { x, y: 0 });
    const rule = ` cm 0 0 m ${formatCoordinates(width, 0)} l S\n`;
    let lastY = 0;
    for (const y of ys) {
      this.content += `1 0 0 1 0 ${roundOperand(y - lastY)}${rule}`;
      lastY = y;
    }
    this.content += 'Q\n';
  }

  drawImage(imageRef: PDFRef, { x, y, width, height }: Rectangle): void {
    const key = `I${imageRef.objectNumber}`;
    this.node.setXObject(PDFName.of(key), imageRef);
    this.content += `q ${roundOperand(width)} 0 0 ${roundOperand(height)} ${formatCoordinates(x, this.height - y - height)} cm /${key} Do Q\n`;
  }

  drawGraphics(graphics: Graphics, origin: ScreenPoint, scale: number): void {
    completeJob(this.drawGraphicsInSlices(graphics, origin, scale));
  }

  /** It reports no progress. A content stream may end inside a path, between any two operators. */
  *drawGraphicsInSlices({ paths, texts }: Graphics, origin: ScreenPoint, scale: number): Job<void> {
    for (const path of paths) {
      const { data } = path;
      this.startPath(path, origin, scale);
      for (let start = 0; start < data.length;) {
        const moveIndex = data.indexOf('M', start + STEP_LENGTH);
        const end = moveIndex < 0 ? data.length : moveIndex;
        this.content += convertPathData(data.slice(start, end));
        if (this.flushLongContent()) yield 0;
        start = end;
      }
      this.paintPath(path);
    }
    for (const { text, x, y, rotation, alignment = 'centre', fontSize, color, isBold } of texts) {
      this.drawText({ fontSize: fontSize * scale, color, isBold }, [
        { text, x: origin.x + x * scale, y: origin.y + y * scale, alignment, rotation },
      ]);
      if (this.flushLongContent()) yield 0;
    }
  }

  /** Adds what `drawContent` draws, as a stream that the pages with one `template` share. */
  drawSharedContent(template: PageTemplate, drawContent: () => void): void {
    this.flushContent();
    this.state = {};
    if (template.stream) {
      template.stream.pdfFonts.forEach((pdfFont) => this.getFontKey(pdfFont));
      this.node.addContentStream(template.stream.ref);
    } else {
      drawContent();
      template.stream = { ref: this.writeStream(), pdfFonts: [...this.fontKeys.keys()] };
    }
  }

  /** Adds what has been drawn since the last call to the document, as one stream. */
  flushContent(): void {
    if (this.content !== '') this.writeStream();
  }

  private writeStream(): PDFRef {
    const { context } = this.node;
    const bytes = zlibSync(strToU8(this.content), COMPRESSION);
    const ref = context.register(context.stream(bytes, { Filter: 'FlateDecode' }));
    this.node.addContentStream(ref);
    this.content = '';
    return ref;
  }

  private flushLongContent(): boolean {
    const isLong = this.content.length >= STEP_LENGTH;
    if (isLong) this.flushContent();
    return isLong;
  }

  private startPath(style: PathStyle, origin: ScreenPoint = { x: 0, y: 0 }, scale = 1): void {
    const { fill, fillOpacity, stroke, strokeWidth = 1, dashPattern } = style;
    let state = `q ${scale} 0 0 ${-scale} ${formatCoordinates(origin.x, this.height - origin.y)} cm `;
    if (fill) state += `${COLOR_OPERANDS[fill]} rg `;
    if (fillOpacity !== undefined) state += `/${this.getOpacityKey(fillOpacity)} gs `;
    if (stroke) state += `${COLOR_OPERANDS[stroke]} RG ${roundOperand(strokeWidth)} w `;
    if (dashPattern) state += `[${dashPattern.join(' ')}] 0 d `;
    this.content += state;
  }

  private paintPath({ fill, stroke }: PathStyle): void {
    this.content += `${fill ? (stroke ? 'B' : 'f') : 'S'} Q\n`;
  }

  private getFontKey(pdfFont: PDFFont): string {
    let key = this.fontKeys.get(pdfFont);
    if (!key) {
      key = `F${pdfFont.ref.objectNumber}`;
      this.node.setFontDictionary(PDFName.of(key), pdfFont.ref);
      this.fontKeys.set(pdfFont, key);
    }
    return key;
  }

  private getOpacityKey(opacity: number): string {
    const ca = roundOperand(opacity);
    const key = `A${ca}`;
    this.node.setExtGState(PDFName.of(key), this.node.context.obj({ ca }));
    return key;
  }
}
