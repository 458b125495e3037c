import fc from 'fast-check';

import { datasetPayloadSchema } from '@/model/dataset';
import { pointSchema } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import { planFile, readContents, readFile } from '../../support/importFile';
import { SAMPLE_FILES } from '../../support/importSamples';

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

/** A file is either refused with a reason, or planned as records that storage accepts. */
async function expectRefusedOrValid(bytes) {
  const { failure, undecodableExcerpt } = readFile(bytes);
  if (failure || undecodableExcerpt) return;
  const {
    names,
    layers: { datasets },
  } = await planFile(bytes);
  for (const point of names.points) pointSchema.parse(point);
  for (const dataset of datasets) datasetPayloadSchema.parse(dataset);
  const keys = new Set(names.points.map(({ name }) => getNameKey(name)).filter(Boolean));
  expect(keys.size).toBe(names.points.length);
}

describe.each(Object.keys(SAMPLE_FILES))('%s', (format) => {
  const bytes = Buffer.from(SAMPLE_FILES[format]);
  const offset = fc.noBias(fc.nat(bytes.length - 1));

  test('survives truncation', async () => {
    expect(readContents(bytes).unreadItems).toEqual([]);
    const property = fc.asyncProperty(offset, (length) =>
      expectRefusedOrValid(bytes.subarray(0, length)),
    );
    await fc.assert(property, { seed: 6, numRuns: 60 });
  });

  test('survives mutation', async () => {
    const edits = fc.array(fc.tuple(offset, fc.nat(3), fc.constantFrom(...TOKENS)), {
      minLength: 1,
      maxLength: 3,
    });
    const applyEdit = (text, [index, deleteCount, token]) =>
      text.slice(0, index) + token + text.slice(index + deleteCount);
    const property = fc.asyncProperty(edits, (list) =>
      expectRefusedOrValid(Buffer.from(list.reduce(applyEdit, bytes.toString('latin1')), 'latin1')),
    );
    await fc.assert(property, { seed: 6, numRuns: 200 });
  });
});
