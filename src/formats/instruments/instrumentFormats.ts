import { msg } from '@/core/message';

import { createRefusingReader, type FormatReader } from '../import/formatReader';
import { findRootName } from '../xml/xmlFile';

interface InstrumentFormat {
  name: string;
  detectFormat: FormatReader['detectFormat'];
  /** A file of a format without it is named and refused. */
  readFile?: FormatReader['readFile'];
}

function createSignatureTest(...patterns: RegExp[]): FormatReader['detectFormat'] {
  return ({ head }) => patterns.every((pattern) => pattern.test(head));
}

/** A signature can be on any of the first lines, because terminal text can precede the header. */
const INSTRUMENT_FORMATS: InstrumentFormat[] = [
  { name: 'Trimble JobXML', detectFormat: (file) => findRootName(file) === 'JOBFile' },
  {
    name: 'Leica GSI',
    detectFormat: createSignatureTest(
      /^\x02?(\*[14]1[\d.]{4}[+-].{16}|[14]1[\d.]{4}[+-].{8})( \d|\s*$)/m,
    ),
  },
  { name: 'Sokkia SDR', detectFormat: createSignatureTest(/^\x02?00[A-Z]{2}SDR[23]/m) },
  { name: 'Trimble DC', detectFormat: createSignatureTest(/^\x02?00[A-Z]{2}SC V\d/m) },
  { name: 'Trimble/Zeiss M5', detectFormat: createSignatureTest(/^For (M5|R[45]) ?\|/m) },
  {
    name: 'Nikon RAW',
    detectFormat: createSignatureTest(/^CO,(\w+ RAW data|Dist Units:)/im),
  },
  {
    name: 'Carlson/TDS RW5',
    detectFormat: createSignatureTest(/^(--)?(JB,NM|MO,AD\d|(OC|SS|BK),OP|(SP|GPS),PN)/m),
  },
  {
    name: 'Topcon GTS-6',
    detectFormat: createSignatureTest(/_\+[^_]{0,20}_ ?[?<R][+-]?\d{7}/),
  },
  {
    name: 'Topcon GTS-7',
    detectFormat: createSignatureTest(/^(UNITS +[MF],[DG]|(SD|HV) +-?\d+\.\d+,)/m, /^(JOB|STN) /m),
  },
  {
    name: 'Autodesk FBK',
    detectFormat: createSignatureTest(
      /^(UNITS? +(METER|FOOT|USFOOT)|(F1|AD) +VA|PRISM|HORIZ ANGLE) /m,
      /^(JOB|STN|NEZ?) /m,
    ),
  },
  { name: 'ST/SS raw data', detectFormat: createSignatureTest(/^ST,/m, /^SS,.*[\r\n]+SS,/m) },
];

export const INSTRUMENT_READERS: FormatReader[] = INSTRUMENT_FORMATS.map(
  ({ name, detectFormat, readFile }) =>
    readFile
      ? { detectFormat, readFile }
      : createRefusingReader(
          detectFormat,
          msg(
            'This is an instrument file in the {name} format, which the app cannot read. Export the coordinates from the instrument as CSV',
            { name },
          ),
        ),
);

export const nmeaReader = createRefusingReader(
  createSignatureTest(/\$(G[A-Z]|BD|IN)(GGA|RMC|GNS|GLL|GSA|GSV|GST|VTG),/),
  msg(
    "This is an NMEA log of a GPS receiver. It has no named points: export those from the receiver''s app as CSV",
  ),
);
