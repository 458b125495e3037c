import { decodePDFRawStream, PDFDocument, PDFName } from '@cantoo/pdf-lib';

const readStream = (stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');

/** A font's characters by hexadecimal glyph code, from its ToUnicode map. */
function readCharacterMap(font) {
  const [, ...sections] = readStream(font.lookup(PDFName.of('ToUnicode'))).split('beginbfchar');
  return new Map(
    [...sections.join('').matchAll(/<(\w{4})> <(\w+)>/g)].map(([, code, utf16]) => [
      code.toLowerCase(),
      Buffer.from(utf16, 'hex').swap16().toString('utf16le'),
    ]),
  );
}

/** The bytes of a literal string, in hexadecimal. */
function decodeLiteral(literal) {
  const text = literal.replace(/\\(\d{3})/g, (_, digits) =>
    String.fromCharCode(parseInt(digits, 8)),
  );
  return Buffer.from(text, 'latin1').toString('hex');
}

/** The text that a viewer extracts, in drawing order, with one space between runs. */
export async function readPdfText(bytes) {
  const document = await PDFDocument.load(bytes);
  const runs = [];
  for (const { node } of document.getPages()) {
    const fonts = node.Resources().lookup(PDFName.of('Font'));
    const operators = node
      .Contents()
      .asArray()
      .map((ref) => readStream(document.context.lookup(ref)));
    let characters;
    for (const [, fontKey, literal] of operators
      .join('\n')
      .matchAll(/\/(\S+) \S+ Tf|\(([^)]*)\)Tj/g)) {
      if (fontKey) characters = readCharacterMap(fonts.lookup(PDFName.of(fontKey)));
      else runs.push(decodeLiteral(literal).replace(/\w{4}/g, (code) => characters.get(code)));
    }
  }
  return runs.join(' ').replace(/\s+/g, ' ');
}
