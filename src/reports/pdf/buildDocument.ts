import * as fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';

import { DocumentFont, MissingScriptError, type Script } from './documentFont';
import type { DocumentFonts } from './documentPage';
import { Typeface } from './typeface';

export type FontName = keyof DocumentFonts | Script;

/** Resolves to a TrueType file. */
export type FontReader = (name: FontName) => Promise<Uint8Array>;

/**
 * Calls `drawPages` on a new document. Drawing cannot wait for a font, and the Chinese one is 10 MB,
 * so at the first character of each further script its font is read and drawing starts again.
 */
export async function buildDocument(
  readFont: FontReader,
  drawPages: (document: PDFDocument, fonts: DocumentFonts) => Promise<void>,
): Promise<PDFDocument> {
  const primaryFiles = await Promise.all([readFont('regular'), readFont('bold')]);
  const fallbackFiles = new Map<Script, Uint8Array>();
  for (;;) {
    const document = await PDFDocument.create();
    document.registerFontkit(fontkit);
    const fallbacks = new Map<Script, Typeface>();
    for (const [script, bytes] of fallbackFiles) {
      fallbacks.set(script, await Typeface.embedFont(document, bytes));
    }
    const [regular, bold] = await Promise.all(
      primaryFiles.map(
        async (bytes) => new DocumentFont(await Typeface.embedFont(document, bytes), fallbacks),
      ),
    );
    try {
      await drawPages(document, { regular, bold });
      return document;
    } catch (error) {
      if (!(error instanceof MissingScriptError)) throw error;
      fallbackFiles.set(error.script, await readFont(error.script));
    }
  }
}
