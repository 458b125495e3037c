import type { Job } from '@/core/job';
import type { RichText } from '@/core/message';

import type { InstrumentOptions } from '../instruments/rawSurvey';
import type { TableOptions } from '../table/tableLayout';
import { type FileContents, ImportError } from './fileContents';
import type { SourceFile } from './SourceFile';

/** The user's answers that affect how a file is read. */
export interface ReadOptions extends TableOptions, InstrumentOptions {
  /** A WHATWG encoding name. It overrides the file's declaration; a byte order mark overrides both. */
  encoding?: string;
  /** The layers of a drawing that are not imported. The default is Defpoints. */
  excludedLayers?: readonly string[];
  /** A name such as `control_PNEZD.txt` states the order of the coordinates. */
  fileName?: string;
  sheetName?: string;
}

/** One file format. `FORMAT_READERS` lists them all. */
export interface FormatReader {
  /** Whether `file` has the format's signature. It reads only the start of the file. */
  detectFormat: (file: SourceFile) => boolean;
  /** Throws `ImportError` to refuse the whole file. */
  readFile: (file: SourceFile, options: ReadOptions) => Job<FileContents>;
}

/** For a format that is recognised only so that the user is told what it is. */
export function createRefusingReader(
  detectFormat: FormatReader['detectFormat'],
  reason: RichText,
): FormatReader {
  return {
    detectFormat,
    readFile: () => {
      throw new ImportError(reason);
    },
  };
}
