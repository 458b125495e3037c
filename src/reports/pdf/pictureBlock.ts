import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';

import { formatDateTime } from '@/quantities/formatText';
import type { DisplayFormat } from '@/quantities/units';

import { type Picture, type ReportDocument } from '../document/reportDocument';
import { traceRectangle } from '../drawing/pathData';
import { drawAnnotations } from '../photos/drawAnnotations';
import { BLOCK_GAP, DOCUMENT_TEXT, getLineHeight, PageFlow } from './pageFlow';

const COLUMN_COUNT = 2;
/** In points. */
const MAX_PICTURE_HEIGHT = 270;
const CAPTION_GAP = 3;

/** Embedding is asynchronous, so it precedes the layout. The result is keyed by photo id. */
export async function embedPictures(
  document: PDFDocument,
  reportDocuments: readonly ReportDocument[],
): Promise<Map<string, PDFRef>> {
  const imageRefs = new Map<string, PDFRef>();
  const pictures = reportDocuments
    .flatMap(({ blocks }) => blocks)
    .flatMap((block) => (block.type === 'pictures' ? block.pictures : []));
  for (const { photo, jpeg } of pictures) {
    if (jpeg) imageRefs.set(photo.id, (await document.embedJpg(await jpeg.readBytes())).ref);
  }
  return imageRefs;
}

/** Draws numbered pictures in rows, with their annotations as vectors. */
export function writePictures(
  flow: PageFlow,
  pictures: readonly Picture[],
  format: DisplayFormat,
): void {
  const columnWidth = (flow.width + BLOCK_GAP) / COLUMN_COUNT - BLOCK_GAP;
  const cells = pictures.map(({ photo }, index) => {
    const drawing = drawAnnotations(photo, format);
    const scale = Math.min(columnWidth / drawing.width, MAX_PICTURE_HEIGHT / drawing.height);
    const caption = [String(index + 1), photo.caption, formatDateTime(photo.createdAt)]
      .filter(Boolean)
      .join(' · ');
    const lines = flow.wrapText(caption, DOCUMENT_TEXT.body, columnWidth);
    return {
      id: photo.id,
      drawing,
      scale,
      lines,
      width: drawing.width * scale,
      height: drawing.height * scale,
    };
  });
  for (let start = 0; start < cells.length; start += COLUMN_COUNT) {
    const row = cells.slice(start, start + COLUMN_COUNT);
    const rowHeight =
      CAPTION_GAP +
      Math.max(
        ...row.map(
          ({ height, lines }) => height + lines.length * getLineHeight(DOCUMENT_TEXT.body),
        ),
      );
    flow.reserveHeight(rowHeight);
    row.forEach(({ id, drawing, scale, lines, width, height }, columnIndex) => {
      const frame = {
        x: flow.left + columnIndex * (columnWidth + BLOCK_GAP),
        y: flow.y,
        width,
        height,
      };
      const imageRef = flow.imageRefs.get(id);
      if (imageRef) flow.page.drawImage(imageRef, frame);
      flow.page.drawPath({ data: traceRectangle(frame), stroke: 'construction', strokeWidth: 0.5 });
      flow.page.drawGraphics(drawing, frame, scale);
      flow.drawLines(lines, DOCUMENT_TEXT.body, frame.x, frame.y + height + CAPTION_GAP);
    });
    flow.y += rowHeight + BLOCK_GAP;
  }
}
