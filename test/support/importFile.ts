import { completeJob } from '@/domain/job';
import { readImportFile } from '@/formats/import/readImportFile';

/** Reads text, as a UTF-8 file, or bytes. */
export function readFile(content, options = {}) {
  return completeJob(readImportFile(new Uint8Array(Buffer.from(content)), options));
}

/** Like `readFile`, but throws unless the file can be imported. */
export function readContents(content, options = {}) {
  const { contents, failure, garbledText } = readFile(content, options);
  if (failure) throw new Error(`The file was refused: ${JSON.stringify(failure)}`);
  if (garbledText) throw new Error(`The file has undecodable text: ${garbledText}`);
  return contents;
}

/** The reference runner of the formats whose expected values are counts. */
export function countContents({ bytes, encoding }) {
  const { contents, failure } = readFile(bytes, { encoding: encoding ?? undefined });
  if (!contents) throw new Error(`The file was refused: ${JSON.stringify(failure)}`);
  const { points, parcelCount, alignmentCount, surfaceCount } = contents;
  return { pointCount: points.length, parcelCount, alignmentCount, surfaceCount };
}
