import { type PDFDocument, PrintScaling } from '@cantoo/pdf-lib';

import { type Job, JobCancelledError, type JobOptions, runJob, scaleProgress } from '@/core/job';
import { bindJobLanguage, ENGLISH, type Language } from '@/core/language';
import { computeSum } from '@/core/statistics';
import type { PaperSize } from '@/model/settings';
import type { DisplayFormat } from '@/quantities/units';

import type { Block, ReportDocument } from '../document/reportDocument';
import type { PlanSheets } from '../plan/layoutPlanSheets';
import { POINTS_PER_UNIT } from '../plan/planContents';
import { buildDocument, type FontReader } from './buildDocument';
import { type DocumentFonts, DocumentPage } from './documentPage';
import { PageFlow } from './pageFlow';
import { drawPageFrame, writeTitle } from './pageFrame';
import { embedPictures, writePictures } from './pictureBlock';
import { writePlan } from './planBlock';
import { writeSketches } from './sketchBlock';
import { writeTable } from './tableBlock';
import { writeHeadline, writeParagraph, writeStatus, writeValues } from './textBlocks';

export interface PdfOptions {
  projectName: string;
  paperSize: PaperSize;
  format: DisplayFormat;
  readFont: FontReader;
  /** Defaults to English. */
  language?: Language;
}

/** The fraction of the progress that precedes serialization, which reports none. */
const LAYOUT_SHARE = 0.85;
/** pdf-lib yields to the event loop after this many objects; each page is two. */
const OBJECTS_PER_TICK = 200;
/** The work of any block other than a table, in table rows. */
const BLOCK_WEIGHT = 20;

function getBlockWeight(block: Block): number {
  return block.type === 'table' ? block.rowCount : BLOCK_WEIGHT;
}

function* writeBlock(flow: PageFlow, block: Block, format: DisplayFormat): Job<void> {
  yield 0;
  switch (block.type) {
    case 'heading':
      return flow.startSection(block.text);
    case 'paragraph':
      return writeParagraph(flow, block.title, block.text);
    case 'headline':
      return writeHeadline(flow, block.values);
    case 'values':
      return writeValues(flow, block.values);
    case 'status':
      return writeStatus(flow, block);
    case 'sketches':
      return writeSketches(flow, block.sketches, format);
    case 'pictures':
      return writePictures(flow, block.pictures, format);
    case 'plan':
      return yield* writePlan(flow, block);
    case 'table':
      return yield* writeTable(flow, block);
  }
}

function* writeDocuments(
  flow: PageFlow,
  reportDocuments: ReportDocument[],
  { format, projectName }: PdfOptions,
): Job<void> {
  const totalWeight = computeSum(reportDocuments, ({ blocks }) =>
    computeSum(blocks, getBlockWeight),
  );
  const pageHeadings: string[] = [];
  let progress = 0;
  for (const reportDocument of reportDocuments) {
    flow.addPage();
    pageHeadings.push(reportDocument.subject);
    writeTitle(flow, reportDocument);
    for (const block of reportDocument.blocks) {
      const start = progress;
      progress += getBlockWeight(block) / totalWeight;
      yield* scaleProgress(writeBlock(flow, block, format), start, progress);
    }
    while (pageHeadings.length < flow.pages.length)
      pageHeadings.push(`${reportDocument.subject} · ${reportDocument.title}`);
  }
  for (const [pageIndex, heading] of pageHeadings.entries()) {
    yield 1;
    drawPageFrame(flow, pageIndex, heading, projectName);
  }
}

async function saveDocument(
  document: PDFDocument,
  title: string,
  options: PdfOptions,
  jobOptions?: JobOptions,
): Promise<Uint8Array> {
  document.setTitle(title);
  document.setSubject(options.projectName);
  document.setLanguage((options.language ?? ENGLISH).code);
  // The stated scale of a sketch holds only when the page is printed at its own size.
  document.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const bytes = await document.save({
    objectsPerTick: OBJECTS_PER_TICK,
    useObjectStreams: false,
    addDefaultPage: false,
  });
  if (jobOptions?.signal?.aborted) throw new JobCancelledError();
  return bytes;
}

/** Renders one or more sheets as a PDF with subset fonts. The work runs in slices. */
export async function renderPdf(
  reportDocuments: ReportDocument[],
  options: PdfOptions,
  jobOptions?: JobOptions,
): Promise<Uint8Array> {
  const document = await buildDocument(options.readFont, async (emptyDocument, fonts) => {
    const imageRefs = await embedPictures(emptyDocument, reportDocuments);
    const flow = new PageFlow(emptyDocument, fonts, options.paperSize, imageRefs);
    return runJob(
      scaleProgress(
        bindJobLanguage(
          options.language ?? ENGLISH,
          writeDocuments(flow, reportDocuments, options),
        ),
        0,
        LAYOUT_SHARE,
      ),
      jobOptions,
    );
  });
  const [{ title, subject }] = reportDocuments;
  return saveDocument(document, `${title} (${subject})`, options, jobOptions);
}

/** One page for each sheet. */
export async function renderPlanPdf(
  sheets: PlanSheets,
  options: PdfOptions,
  jobOptions?: JobOptions,
): Promise<Uint8Array> {
  function* writeSheets(document: PDFDocument, fonts: DocumentFonts): Job<void> {
    for (let index = 0; index < sheets.sheetCount; index++) {
      const progress = index / sheets.sheetCount;
      const { width, height, ...graphics } = yield* scaleProgress(
        sheets.drawSheet(index),
        progress,
        progress,
      );
      const page = new DocumentPage(
        document,
        [width * POINTS_PER_UNIT, height * POINTS_PER_UNIT],
        fonts,
      );
      const job = page.drawGraphicsInSlices(graphics, { x: 0, y: 0 }, POINTS_PER_UNIT);
      yield* scaleProgress(job, progress, progress);
      page.flushContent();
    }
  }
  const document = await buildDocument(options.readFont, (emptyDocument, fonts) =>
    runJob(writeSheets(emptyDocument, fonts), jobOptions),
  );
  return saveDocument(document, sheets.title, options, jobOptions);
}
