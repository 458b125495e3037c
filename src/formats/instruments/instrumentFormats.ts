import type { Job } from '@/core/job';
import { msg } from '@/core/message';

import type { FileFormat } from '../import/fileContents';
import { createRefusingReader, type FormatReader } from '../import/formatReader';
import { createXmlReader } from '../xml/xmlFile';
import { readFbk } from './readers/readFbk';
import { readGsi } from './readers/readGsi';
import { readGts6 } from './readers/readGts6';
import { readGts7 } from './readers/readGts7';
import { readJobXml } from './readers/readJobXml';
import { readM5 } from './readers/readM5';
import { readNikon } from './readers/readNikon';
import { readRw5 } from './readers/readRw5';
import { readSdr } from './readers/readSdr';
import { RecordReader, splitRecordLines } from './RecordReader';

function createSignatureTest(...patterns: RegExp[]): FormatReader['detectFormat'] {
  return ({ head }) => patterns.every((pattern) => pattern.test(head));
}

function createLineReader(
  format: FileFormat,
  readLines: (lines: readonly string[], reader: RecordReader) => Job<void>,
  ...signatures: RegExp[]
): FormatReader {
  return {
    detectFormat: createSignatureTest(...signatures),
    *readFile(file, options) {
      const reader = new RecordReader(options);
      yield* readLines(splitRecordLines(file.decodeText()), reader);
      return reader.buildContents(format);
    },
  };
}

function refuseInstrumentFormat(name: string, ...signatures: RegExp[]): FormatReader {
  return createRefusingReader(
    createSignatureTest(...signatures),
    msg(
      'This is an instrument file in the {name} format, which the app cannot read. Export the coordinates from the instrument as CSV',
      { name },
    ),
  );
}

/** A signature can be on any of the first lines, because terminal text can precede the header. */
export const INSTRUMENT_READERS: FormatReader[] = [
  createXmlReader(['JOBFile'], function* (root, options) {
    const reader = new RecordReader(options);
    yield* readJobXml(root, reader);
    return reader.buildContents('Trimble JobXML');
  }),
  createLineReader(
    'Leica GSI',
    readGsi,
    /^\x02?(\*[14]1[\d.]{4}[+-].{16}|[14]1[\d.]{4}[+-].{8})( \d|\s*$)/m,
  ),
  createLineReader('Sokkia SDR', readSdr, /^\x02?00[A-Z]{2}SDR[23]/m),
  refuseInstrumentFormat('Trimble DC', /^\x02?00[A-Z]{2}SC V\d/m),
  createLineReader('Trimble/Zeiss M5', readM5, /^For[ _]M5 ?\|/m),
  refuseInstrumentFormat('Zeiss R4/R5', /^For R[45] ?\|/m),
  createLineReader(
    'Nikon RAW',
    readNikon,
    /^(CO,(\w+ RAW data|Dist Units:)|ST,[^,]+,,[^,]*,,[\d.]+,[\d.]+,[\d.]+\s*$)/im,
  ),
  createLineReader('Carlson/TDS RW5', readRw5, /^(--)?(JB,NM|MO,AD\d|(OC|SS|BK),OP|(SP|GP?S),PN)/m),
  createLineReader('Topcon GTS-6', readGts6, /_\+[^_]{0,20}_ ?[?<R][+-]?\d{7}/),
  createLineReader(
    'Topcon GTS-7',
    readGts7,
    /^(UNITS[ \t]+[MF],[DG]|(SD|HV)[ \t]+-?\d+\.\d+,)/m,
    /^(JOB|STN)[ \t]/m,
  ),
  createLineReader(
    'Autodesk FBK',
    readFbk,
    /^(UNITS?\s+(METER|FOOT|USFOOT)|(F1|AD)\s+VA|HORIZ ANGLE)\s/im,
    /^(JOB|STN|NEZ?)\s/im,
  ),
  refuseInstrumentFormat('Sokkia SET card', /^A,SET\w*,\d/m),
  refuseInstrumentFormat('Nikon DTM-300', /^\d+ , \d , \w* , \w+--\d/m),
  refuseInstrumentFormat('ST/SS raw data', /^ST,/m, /^SS,.*[\r\n]+SS,/m),
];

export const nmeaReader = createRefusingReader(
  createSignatureTest(/\$(G[A-Z]|BD|IN)(GGA|RMC|GNS|GLL|GSA|GSV|GST|VTG),/),
  msg(
    "This is an NMEA log of a GPS receiver. It has no named points: export those from the receiver''s app as CSV",
  ),
);
