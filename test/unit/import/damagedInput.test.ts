import fc from 'fast-check';
import { unzipSync } from 'fflate';

import { listTableSlots } from '@/calculators/core/tableSlots';
import { findCalculator } from '@/calculators/registry';
import { ImportError } from '@/formats/import/fileContents';
import { fillRows } from '@/formats/paste/fillRows';
import { readPastedRows } from '@/formats/paste/readPastedRows';
import { datasetPayloadSchema } from '@/model/dataset';
import { instrumentSetupSchema, pointingSchema } from '@/model/fieldBook';
import { pointSchema } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import {
  buildWorkbook,
  readGdalShapefiles,
  SITE_SHEETS,
  zipEntries,
} from '../../support/archiveSamples';
import { planFile, readContents, readSource } from '../../support/importFile';
import { SAMPLE_FILES } from '../../support/importSamples';
import { openRawProject } from '../../support/rawFiles/rawProject';
import { RAW_SAMPLES, SQUARE_TRAVERSE } from '../../support/rawFiles/rawSamples';
import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';

const LEVEL_RUN = [
  '410001+?......1',
  '110002+000000BM 83..58+01000000',
  '110003+000000BM 32...8+02000000 331.08+00150000',
  '110004+00000001 32...8+02000000 333.08+00120000 83..08+01030000',
  '110005+000000CP 32...8+02000000 332.08+00100000',
].join('\n');
const FILES = {
  ...SAMPLE_FILES,
  ...RAW_SAMPLES,
  'RW5 traverse': SQUARE_TRAVERSE,
  'GSI levels': LEVEL_RUN,
};
const rawProject = openRawProject();

const TOKENS = [
  '',
  '0',
  '9',
  '-',
  '.',
  ',',
  ' ',
  '"',
  '\n',
  '<',
  '[',
  '1e999',
  '1e11',
  'NaN',
  'null',
  '\xff',
  '\0',
];

const RUN_OPTIONS = { seed: 6, numRuns: Number(process.env.MUTATION_RUN_COUNT ?? 200) };

function mutateBytes(bytes) {
  const edit = fc.tuple(fc.noBias(fc.nat(bytes.length - 1)), fc.nat(3), fc.constantFrom(...TOKENS));
  const applyEdit = (text, [index, deleteCount, token]) =>
    text.slice(0, index) + token + text.slice(index + deleteCount);
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      Buffer.from(edits.reduce(applyEdit, Buffer.from(bytes).toString('latin1')), 'latin1'),
    );
}

/** A file is either refused with a reason, or planned as records that storage accepts. */
async function expectRefusedOrValid(bytes) {
  const { contents, failure, undecodableExcerpt } = await readSource(bytes).catch((error) => {
    if (!(error instanceof ImportError)) throw error;
    return { failure: error.reason };
  });
  if (failure || undecodableExcerpt) return;
  const {
    names,
    layers,
    points = names.points,
    book = [],
  } = contents.survey
    ? await (await rawProject).planContents(contents)
    : await planFile(bytes, { contents });
  for (const point of points) pointSchema.parse(point);
  for (const dataset of layers?.datasets ?? []) datasetPayloadSchema.parse(dataset);
  for (const { setup, pointings } of book) {
    instrumentSetupSchema.parse(setup);
    for (const pointing of pointings) pointingSchema.parse(pointing);
  }
  const keys = new Set(points.map(({ name }) => getNameKey(name)).filter(Boolean));
  expect(keys.size).toBe(points.length);
}

describe.each(Object.keys(FILES))('%s', (format) => {
  const bytes = Buffer.from(FILES[format]);
  const offset = fc.noBias(fc.nat(bytes.length - 1));

  test('survives truncation', async () => {
    expect(readContents(bytes).unreadItems).toEqual([]);
    const property = fc.asyncProperty(offset, (length) =>
      expectRefusedOrValid(bytes.subarray(0, length)),
    );
    await fc.assert(property, { seed: 6, numRuns: 60 });
  });

  test('survives mutation', () =>
    fc.assert(fc.asyncProperty(mutateBytes(bytes), expectRefusedOrValid), RUN_OPTIONS));
});

test.each([
  ['workbook', buildWorkbook(SITE_SHEETS)],
  ['shapefile', readGdalShapefiles()],
])('a %s survives the mutation of any entry', async (_name, archive) => {
  const entries = unzipSync(archive);
  const mutatedArchive = fc
    .constantFrom(...Object.keys(entries))
    .chain((name) =>
      mutateBytes(entries[name]).map((bytes) =>
        zipEntries({ ...entries, [name]: new Uint8Array(bytes) }),
      ),
    );
  await fc.assert(fc.asyncProperty(mutatedArchive, expectRefusedOrValid), RUN_OPTIONS);
});

test.each([
  ['area', 'Point ID   E (m)   N (m)   Z\n1   1000.5   2000.5   3\n#2   1001.5   2001.5   3'],
  ['area', '1,1000.5,2000.5\n2,1001.5,2001.5'],
  ['traverse', 'Bearing;Distance\nddd.mmss;m\n90,3015;100,5\nTotal;100,5'],
])('text pasted into %s survives mutation', (type, text) => {
  const table = Object.values(findCalculator(type).fields).find(({ kind }) => kind === 'table');
  const slots = listTableSlots(Object.entries(table.columns), 'en');
  const property = fc.property(
    mutateBytes(Buffer.from(text)),
    fc.nat(slots.length - 1),
    (bytes, startIndex) => {
      const outcome = readPastedRows(bytes.toString('latin1'), {
        slots,
        startIndex,
        format: METRIC_ENTRY_FORMAT,
        deviceSeparator: '.',
      });
      if (outcome.ok)
        expect(fillRows(table, [], 0, outcome.value, () => null)).toHaveLength(
          outcome.value.rows.length,
        );
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
