import fc from 'fast-check';

import { createByteSource, wrapBytes } from '@/core/byteSource';
import { completeJob } from '@/core/job';
import { formatLabel } from '@/core/message';
import { computeSignedArea } from '@/domain/area/ring';
import { convertDataset } from '@/domain/geodesy/change/gridConversion';
import { findLine, listAllLines, transformBlockLine } from '@/domain/geometry/blocks';
import { DrawingReader } from '@/formats/dxf/DrawingReader';
import { readImportSource } from '@/formats/import/readImportFile';
import { datasetPayloadSchema } from '@/model/dataset';

import { buildPolylineDrawing, buildTreeDrawing, SITE_DRAWING } from '../../support/dxfSamples';
import { planFile, readContents, readFile } from '../../support/importFile';

const matchPosition = (e, n) => ({ e: expect.closeTo(e, 9), n: expect.closeTo(n, 9) });
const planLinework = async (text, answers) =>
  (await planFile(text, answers)).layers.datasets[0].content;

test('text, colours and repeated blocks are kept, and every other entity is listed', () => {
  const { points, lines, drawing, layers, unreadItems } = readContents(SITE_DRAWING);
  expect(points).toMatchObject([{ e: 5, n: 12, height: 41.27 }]);
  expect(lines).toMatchObject([
    { layer: 'Wall' },
    { layer: 'OLD', color: '#00ffff' },
    { layer: 'Wall', vertices: [matchPosition(20, 2), matchPosition(24, 2)] },
  ]);
  expect(drawing.texts).toEqual([
    { text: 'Łódź', layer: 'NOTES', e: 20, n: 33, height: 1.5, rotation: 30, align: 'centre' },
    {
      text: 'Lot\n12',
      layer: 'NOTES',
      e: 50,
      n: 30,
      height: 1.2,
      rotation: 90,
      align: 'right',
      verticalAlign: 'top',
    },
  ]);
  expect(drawing.layerColors).toEqual([
    { layer: 'Wall', color: '#ff0000' },
    { layer: 'TREES', color: '#00a500' },
    { layer: 'NOTES', color: '#123456' },
  ]);
  expect(Object.fromEntries(layers.map(({ name, objectCount }) => [name, objectCount]))).toEqual({
    Wall: 4,
    TREES: 2,
    OLD: 1,
    NOTES: 2,
    BRANCH: 2,
    LEVELS: 1,
    DEFPOINTS: 1,
  });
  expect(layers.filter(({ isIncluded }) => !isIncluded)).toMatchObject([{ name: 'DEFPOINTS' }]);
  expect(layers.filter(({ isHidden }) => isHidden)).toMatchObject([{ name: 'OLD' }]);
  expect(unreadItems).toMatchObject([{ subject: 'HATCH on layer Wall (2 in all)' }]);
});

test('an excluded layer also leaves the blocks that draw on it', () => {
  const { lines, drawing, unreadItems } = readContents(SITE_DRAWING, {
    excludedLayers: ['wall', 'TREES'],
  });
  expect(listAllLines({ lines, ...drawing }).map(({ layer }) => layer)).toEqual([
    'OLD',
    'BRANCH',
    'BRANCH',
  ]);
  expect(unreadItems).toEqual([]);
});

test('instances and text follow the unit of the file and a change of grid', async () => {
  const content = await planLinework(SITE_DRAWING, { metresPerUnit: 0.1 });
  // The second tree is mirrored, doubled and turned by 90°, so its branch points south.
  expect(findLine(content, 6).vertices).toMatchObject([matchPosition(3, 1), matchPosition(3, 0.8)]);
  expect(computeSignedArea(findLine(content, 5).vertices)).toBeCloseTo(-0.16 * Math.PI, 9);
  expect(findLine(content, 3).vertices[0].z).toBe(0.5);
  expect(findLine(content, 7)).toBeUndefined();

  const rotatePoint = ({ e, n }) => ({ e: 100 - n, n: 200 + e });
  const convertedDataset = completeJob(
    convertDataset({ kind: 'linework', content }, rotatePoint),
  ).content;
  expect(findLine(convertedDataset, 6).vertices).toMatchObject([
    matchPosition(99, 203),
    matchPosition(99.2, 203),
  ]);
  expect(convertedDataset.texts[0]).toMatchObject({
    ...matchPosition(96.7, 202),
    height: expect.closeTo(0.15, 9),
    rotation: expect.closeTo(120, 6),
  });
});

test('a stretched circle becomes an ellipse', async () => {
  const { blocks, instances } = await planLinework(SITE_DRAWING);
  const { vertices } = transformBlockLine({ ...instances[0], ee: 3 }, blocks[0].lines[0]);
  expect(computeSignedArea(vertices)).toBeCloseTo(12 * Math.PI, 1);
});

test('2,000 symbols of 250 lines are stored as one block', async () => {
  const { lines, blocks, instances } = await planLinework(buildTreeDrawing(2000));
  expect([lines.length, blocks.length, blocks[0].lines.length, instances.length]).toEqual([
    0, 1, 250, 2000,
  ]);
});

test('a drawing over the vertex limit still lists its layers', () => {
  const { contents, failure } = readFile(buildPolylineDrawing(102, 10_000));
  expect(formatLabel(failure)).toContain('Choose fewer layers');
  expect(contents.layers).toMatchObject([
    { name: 'L0', vertexCount: 510_000 },
    { name: 'L1', vertexCount: 510_000 },
  ]);
});

test.each(['\n', '\r\n', '\r'])('chunks of any length give the same contents with %j', (ending) => {
  const text = SITE_DRAWING.replaceAll('\n', ending);
  for (const length of [1, 2, 7, 100]) {
    const reader = new DrawingReader();
    for (let start = 0; start < text.length; start += length) {
      completeJob(reader.readChunk(text.slice(start, start + length)));
    }
    expect(completeJob(reader.finishContents())).toEqual(readContents(SITE_DRAWING));
  }
});

test('a character that two chunks of a file share is decoded', async () => {
  const [start, end] = SITE_DRAWING.split('1\nŁ');
  const comments = `999\n${'x'.repeat(995)}\n`.repeat(1040);
  const padding = 'x'.repeat(2 ** 20 - 1 - `${start}${comments}999\n\n1\n`.length);
  const bytes = new Uint8Array(Buffer.from(`${start}${comments}999\n${padding}\n1\nŁ${end}`));
  const { contents, undecodableExcerpt } = await readImportSource(wrapBytes(bytes), {});
  expect([contents.drawing.texts[0].text, undecodableExcerpt]).toEqual(['Łódź', null]);
});

test.each([
  [SITE_DRAWING, 200_000_001, '200 MB'],
  ['A,1,2', 50_000_001, '50 MB'],
])('an oversized file is refused from its first bytes (%#)', async (text, size, expectedText) => {
  const readRange = jest.fn(async () => new Uint8Array(Buffer.from(text)));
  const error = await readImportSource(createByteSource(size, readRange), {}).catch(
    (reason) => reason,
  );
  expect(formatLabel(error.reason)).toContain(expectedText);
  expect(readRange).toHaveBeenCalledTimes(1);
});

test('a drawing with mutated lines is refused or gives valid datasets', async () => {
  const lines = SITE_DRAWING.split('\n');
  const tokens = [
    '',
    '0',
    '-1',
    '2',
    '256',
    '1e10',
    '1e999',
    'x',
    'Tree',
    'INSERT',
    'ATTRIB',
    'ENDBLK',
    '\\A',
    '0\n0',
  ];
  const edits = fc.array(
    fc.tuple(fc.noBias(fc.nat(lines.length - 1)), fc.constantFrom(...tokens)),
    { minLength: 1, maxLength: 3 },
  );
  const property = fc.asyncProperty(edits, async (list) => {
    const replacements = new Map(list);
    const text = lines.map((line, index) => replacements.get(index) ?? line).join('\n');
    if (readFile(text).failure) return;
    for (const dataset of (await planFile(text)).layers.datasets) {
      expect(datasetPayloadSchema.safeParse(dataset).success).toBe(true);
    }
  });
  await fc.assert(property, { seed: 13, numRuns: 400 });
});
