import { PageSizes, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

import type { PaperSize } from '@/model/settings';

import { type Alignment, type ColorName, type TextStyle } from '../drawing/drawing';
import { wrapText } from '../drawing/text';
import { type DocumentFonts, DocumentPage, type PageTemplate, selectFont } from './documentPage';

/** In points. The left margin leaves room for punched holes, and the bottom for the signatures. */
export const PAGE_MARGIN = { top: 54, right: 40, bottom: 84, left: 56 };

export const DOCUMENT_TEXT = {
  title: { fontSize: 19, color: 'text', isBold: true },
  answer: { fontSize: 16, color: 'result', isBold: true },
  heading: { fontSize: 11, color: 'result', isBold: true },
  subheading: { fontSize: 10, color: 'text', isBold: true },
  strong: { fontSize: 9, color: 'text', isBold: true },
  body: { fontSize: 9, color: 'text' },
  muted: { fontSize: 9, color: 'mutedText' },
  label: { fontSize: 7.5, color: 'mutedText' },
} satisfies Record<string, TextStyle>;

export const BLOCK_GAP = 10;
const HEADING_HEIGHT = 25;

const PAPER_DIMENSIONS: Record<PaperSize, [number, number]> = {
  a4: PageSizes.A4,
  letter: PageSizes.Letter,
};

export function getLineHeight({ fontSize }: TextStyle): number {
  return fontSize * 1.3;
}

/** A cursor that moves down the pages of a document and adds pages as they fill. */
export class PageFlow {
  readonly paperSize: PaperSize;
  readonly fonts: DocumentFonts;
  readonly pages: DocumentPage[] = [];
  readonly signatureTemplate: PageTemplate = {};
  readonly left = PAGE_MARGIN.left;
  readonly width: number;
  readonly bottom: number;
  /** The top of the free space on the current page, in points. */
  y = PAGE_MARGIN.top;
  private readonly document: PDFDocument;
  private pendingHeading: string | null = null;

  constructor(
    document: PDFDocument,
    fonts: DocumentFonts,
    paperSize: PaperSize,
    /** By photo id. */
    readonly imageRefs: ReadonlyMap<string, PDFRef> = new Map(),
  ) {
    const [pageWidth, pageHeight] = PAPER_DIMENSIONS[paperSize];
    this.document = document;
    this.fonts = fonts;
    this.paperSize = paperSize;
    this.width = pageWidth - PAGE_MARGIN.left - PAGE_MARGIN.right;
    this.bottom = pageHeight - PAGE_MARGIN.bottom;
  }

  get page(): DocumentPage {
    return this.pages[this.pages.length - 1];
  }

  get freeHeight(): number {
    return this.bottom - this.y - (this.pendingHeading === null ? 0 : HEADING_HEIGHT);
  }

  addPage(): void {
    this.pages.push(new DocumentPage(this.document, PAPER_DIMENSIONS[this.paperSize], this.fonts));
    this.y = PAGE_MARGIN.top;
  }

  /** The heading is drawn by the next `reserveHeight`, so that it never ends a page. */
  startSection(heading: string): void {
    this.pendingHeading = heading;
  }

  /** Starts a new page unless `height` points are free. Returns true if it did. */
  reserveHeight(height: number): boolean {
    const needsPage = height > this.freeHeight;
    if (needsPage) this.addPage();
    if (this.pendingHeading !== null) {
      this.drawLines([this.pendingHeading], DOCUMENT_TEXT.heading, this.left, this.y + 4);
      this.drawRule(this.y + HEADING_HEIGHT - 5, 'result');
      this.y += HEADING_HEIGHT;
      this.pendingHeading = null;
    }
    return needsPage;
  }

  measureText(line: string, style: TextStyle): number {
    return selectFont(this.fonts, style).measureText(line, style.fontSize);
  }

  wrapText(text: string, style: TextStyle, width: number): string[] {
    return wrapText(text, width, (line) => this.measureText(line, style));
  }

  /** Draws lines downwards from `top` without moving the cursor, and returns their height. */
  drawLines(
    lines: readonly string[],
    style: TextStyle,
    x: number,
    top: number,
    alignment?: Alignment,
  ): number {
    const lineHeight = getLineHeight(style);
    const runs = lines.map((text, index) => ({
      text,
      x,
      y: top + style.fontSize + index * lineHeight,
      alignment,
    }));
    this.page.drawText(style, runs);
    return lines.length * lineHeight;
  }

  /** Writes wrapped text at the cursor, across pages where necessary. */
  writeText(text: string, style: TextStyle, indent = 0): void {
    for (const line of this.wrapText(text, style, this.width - indent)) {
      this.reserveHeight(getLineHeight(style));
      this.y += this.drawLines([line], style, this.left + indent, this.y);
    }
  }

  drawRule(y: number, stroke: ColorName, x = this.left, width = this.width): void {
    const strokeWidth = stroke === 'grid' ? 0.5 : 0.75;
    this.page.drawRules({ stroke, strokeWidth }, x, width, [y]);
  }
}
