import type { FormatReader } from '../import/formatReader';
import { readDxf } from './readDxf';

const DXF_SIGNATURE = /^ *0+ *[\r\n]+ *SECTION *[\r\n]/im;

export const dxfReader: FormatReader = {
  detectFormat: ({ head }) => DXF_SIGNATURE.test(head),
  readFile: (file) => readDxf(file.decodeText()),
};
