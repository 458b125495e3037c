import { formatLabel, msg, t } from '@/core/message';
import { computeSum } from '@/core/statistics';

import type { LabelledText, ReportDocument } from '../document/reportDocument';
import { traceRectangle } from '../drawing/pathData';
import { truncateLine } from '../drawing/text';
import type { DocumentPage } from './documentPage';
import { BLOCK_GAP, DOCUMENT_TEXT, getLineHeight, PAGE_MARGIN, type PageFlow } from './pageFlow';

const CELL_PADDING = 6;
const LABEL_HEIGHT = 13;
const TITLE_BLOCK_FRACTIONS = [0.62, 0.38];
const PAGE_NUMBER_FRACTION = 0.2;
const SIGNATURE_FRACTIONS = [0.27, 0.13, 0.27, 0.13, PAGE_NUMBER_FRACTION];
const SIGNATURE_HEIGHT = 36;

const MISSING_CHARACTER_NOTE = msg(
  'A character that this typeface lacks is printed as its Unicode number, such as [U+4E00].',
);

/** Draws a row of boxed cells whose widths are `fractions` of the page, and returns its height. */
function drawCells(
  flow: PageFlow,
  page: DocumentPage,
  cells: LabelledText[],
  { y, fractions, minHeight = 0 }: { y: number; fractions: number[]; minHeight?: number },
): number {
  const { label: labelStyle, strong } = DOCUMENT_TEXT;
  const lineHeight = getLineHeight(strong);
  const widths = fractions.map((fraction) => fraction * flow.width);
  const texts = cells.map(({ text }, index) =>
    flow.wrapText(text, strong, widths[index] - 2 * CELL_PADDING),
  );
  const height = Math.max(
    minHeight,
    ...texts.map((lines) => LABEL_HEIGHT + lines.length * lineHeight + 3),
  );
  const lefts = widths.map(
    (_, index) => flow.left + computeSum(widths.slice(0, index), (width) => width),
  );
  const data = widths
    .map((width, index) => traceRectangle({ x: lefts[index], y, width, height }))
    .join('');
  page.drawPath({ data, stroke: 'construction', strokeWidth: 0.5 });
  page.drawText(
    labelStyle,
    cells.map(({ label }, index) => ({ text: label, x: lefts[index] + CELL_PADDING, y: y + 10 })),
  );
  page.drawText(
    strong,
    texts.flatMap((lines, index) =>
      lines.map((text, lineIndex) => ({
        text,
        x: lefts[index] + CELL_PADDING,
        y: y + LABEL_HEIGHT + strong.fontSize + lineIndex * lineHeight,
      })),
    ),
  );
  return height;
}

export function writeTitle(flow: PageFlow, { title, titleBlock }: ReportDocument): void {
  flow.y -= BLOCK_GAP;
  flow.writeText(title, DOCUMENT_TEXT.title);
  flow.y += BLOCK_GAP / 2;
  for (const cells of titleBlock) {
    flow.y += drawCells(flow, flow.page, cells, {
      y: flow.y,
      fractions: cells.length === 1 ? [1] : TITLE_BLOCK_FRACTIONS,
    });
  }
  flow.y += BLOCK_GAP;
}

/** Completes a page with the running header and the signature strip, which identify a page that comes loose. */
export function drawPageFrame(
  flow: PageFlow,
  pageIndex: number,
  heading: string,
  projectName: string,
): void {
  const page = flow.pages[pageIndex];
  const { regular, bold } = flow.fonts;
  const { label, strong } = DOCUMENT_TEXT;
  const fitText = (text: string, fraction: number): string =>
    truncateLine(regular.replaceMissing(text), label.fontSize, flow.width * fraction);
  const headerY = PAGE_MARGIN.top - 16;
  page.drawText(label, [
    { text: fitText(heading, 0.55), x: flow.left, y: headerY },
    { text: fitText(projectName, 0.35), x: flow.left + flow.width, y: headerY, alignment: 'right' },
  ]);
  const y = flow.bottom + BLOCK_GAP + 2;
  page.drawText(strong, [
    {
      text: t('Page {pageNumber} of {pageCount}', {
        pageNumber: pageIndex + 1,
        pageCount: flow.pages.length,
      }),
      x: flow.left + flow.width * (1 - PAGE_NUMBER_FRACTION / 2),
      y: y + LABEL_HEIGHT + strong.fontSize,
      alignment: 'centre',
    },
  ]);
  if (regular.hasMissingCharacters || bold.hasMissingCharacters) {
    page.drawText(label, [
      {
        text: formatLabel(MISSING_CHARACTER_NOTE),
        x: flow.left,
        y: y + SIGNATURE_HEIGHT + BLOCK_GAP,
      },
    ]);
  }
  page.drawSharedContent(flow.signatureTemplate, () => {
    const cells = [t('Computed by'), t('Date'), t('Checked by'), t('Date'), ''].map((name) => ({
      label: name,
      text: '',
    }));
    drawCells(flow, page, cells, {
      y,
      fractions: SIGNATURE_FRACTIONS,
      minHeight: SIGNATURE_HEIGHT,
    });
  });
}
