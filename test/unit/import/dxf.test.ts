import { formatLabel } from '@/core/message';
import { computeSignedArea } from '@/domain/area/ring';
import { listAllLines } from '@/domain/geometry/blocks';

import { planFile, readContents, readFile } from '../../support/importFile';
import { buildBlock, buildDxf, buildEntity } from '../../support/importSamples';

const readEntities = (entities, options) => readContents(buildDxf(entities, options));
const buildPoint = (e, n, z = 0) => buildEntity('POINT', 8, 'PEG', 10, e, 20, n, 30, z);
const buildText = (text, e, n, layer = '0') =>
  buildEntity('TEXT', 8, layer, 10, e, 20, n, 40, 0.5, 1, text);
const matchVertex = (e, n, values = {}) => ({
  e: expect.closeTo(e, 9),
  n: expect.closeTo(n, 9),
  ...values,
});
const QUARTER_BULGE = Math.SQRT2 - 1;
const QUARTER_ARC = buildEntity('ARC', 10, 10, 20, 0, 40, 5, 50, 0, 51, 90);

test.each([
  [6, 1],
  [2, 0.3048],
  [21, 1200 / 3937],
  [4, 0.001],
  [0, null],
])('$INSUNITS %d is %d m', (unit, metresPerUnit) => {
  expect(readEntities([buildPoint(1, 2)], { unit }).metresPerUnit).toBe(metresPerUnit);
});

test('bulges and circles keep their exact area', () => {
  const { lines } = readEntities([
    buildEntity(
      'LWPOLYLINE',
      70,
      1,
      38,
      7,
      10,
      0,
      20,
      0,
      10,
      10,
      20,
      0,
      42,
      1,
      10,
      10,
      20,
      10,
      10,
      0,
      20,
      10,
    ),
    buildEntity('CIRCLE', 10, 500000, 20, 6000000, 40, 2),
  ]);
  expect(computeSignedArea(lines[0].vertices)).toBeCloseTo(100 + 12.5 * Math.PI, 9);
  expect(computeSignedArea(lines[1].vertices)).toBeCloseTo(4 * Math.PI, 9);
  expect(lines.map(({ isClosed, vertices }) => [isClosed, vertices[0].z])).toEqual([
    [true, 7],
    [true, null],
  ]);
});

test('an arc with a downward normal is mirrored', () => {
  const { lines } = readEntities([QUARTER_ARC, [...QUARTER_ARC, 210, 0, 220, 0, 230, -1]]);
  expect(lines.map(({ vertices }) => vertices)).toMatchObject([
    [matchVertex(15, 0, { bulge: expect.closeTo(QUARTER_BULGE, 9) }), matchVertex(10, 5)],
    [matchVertex(-15, 0, { bulge: expect.closeTo(-QUARTER_BULGE, 9) }), matchVertex(-10, 5)],
  ]);
});

test('nested blocks apply base point, scale, rotation, array and layer', () => {
  const blocks = [
    buildBlock('Inner', buildEntity('LINE', 8, '0', 10, 1, 20, 1, 11, 2, 21, 1), [1, 1]),
    buildBlock('Outer', buildEntity('INSERT', 2, 'inner', 10, 5, 20, 0, 41, 2, 42, 2)),
  ];
  const insert = buildEntity(
    'INSERT',
    8,
    'WALL',
    2,
    'Outer',
    10,
    100,
    20,
    200,
    50,
    90,
    70,
    2,
    44,
    10,
  );
  const { lines, drawing } = readEntities([insert], { blocks });
  expect(listAllLines({ lines, ...drawing })).toMatchObject([
    { layer: 'WALL', vertices: [matchVertex(100, 205), matchVertex(100, 207)] },
    { layer: 'WALL', vertices: [matchVertex(100, 215), matchVertex(100, 217)] },
  ]);
});

test('a block with a name attribute is one point, also over a POINT', () => {
  const attributes = Object.entries({ POINT: '007', ELEV: '12.34', DESC: '%%c300 \\U+00E9' }).map(
    ([tag, text]) => buildEntity('ATTRIB', 2, tag, 1, text),
  );
  const insert = [
    buildEntity('INSERT', 2, 'Mark', 10, 1, 20, 2),
    attributes,
    buildEntity('SEQEND'),
  ];
  expect(
    readEntities([buildPoint(1, 2), insert], { blocks: buildBlock('Mark', QUARTER_ARC) }),
  ).toMatchObject({
    points: [{ name: '007', code: 'Ø300 é', e: 1, n: 2, height: 12.34 }],
    lines: [],
  });
});

test('labels go to their own points where a neighbour is nearer', () => {
  const eastings = [0, 0.45, 1, 1.4, 2.1];
  const { points } = readEntities(
    eastings.map((e, index) => [
      buildPoint(e, 0),
      buildText(`N${index}`, e + 0.5, 0.1),
      buildText(`1${index}.5`, e + 0.5, -0.6),
    ]),
  );
  expect(points).toMatchObject(
    eastings.map((_, index) => ({ name: `N${index}`, height: 10.5 + index, code: 'PEG' })),
  );
});

test('a Z is preferred to a level label, and MTEXT loses its formatting', () => {
  const name = buildEntity('MTEXT', 10, 0.2, 20, 0, 40, 0.5, 1, '{\\fArial|b0;CP\\P1}');
  const { points } = readEntities([buildPoint(0, 0, 9.876), buildText('9.88', 0, 0, 'ELEV'), name]);
  expect(points).toMatchObject([{ name: 'CP 1', height: 9.876 }]);
});

test('the 3D faces of a layer form a surface', () => {
  const buildFace = (...corners) =>
    buildEntity(
      '3DFACE',
      8,
      'TIN',
      corners.map(([e, n], index) => [10 + index, e, 20 + index, n, 30 + index, 5]),
    );
  const { surfaces } = readEntities([
    buildFace([0, 0], [1, 0], [0, 1], [0, 1]),
    buildFace([1, 0], [1, 1], [0, 1]),
  ]);
  expect(surfaces).toMatchObject([{ name: 'TIN', content: { triangles: [0, 1, 2, 1, 3, 2] } }]);
});

test.each([
  ['kind of entity', buildEntity('SPLINE')],
  ['unreadable', buildEntity('POINT', 10, '1,5', 20, 2)],
  ['unreadable', buildEntity('LINE', 10, 1, 20, 2, 11, 3)],
  ['tilted', [...QUARTER_ARC, 210, 0.6, 230, 0.8]],
  ['layout', [...QUARTER_ARC, 67, 1]],
  ['no text', buildText(' ', 50, 50)],
  ['invisible', [...QUARTER_ARC, 60, 1]],
  ['kind of entity', buildEntity('VERTEX', 10, 1, 20, 2)],
  ['another file', buildEntity('INSERT', 2, 'Xref', 10, 0, 20, 0)],
  ['contains itself', buildEntity('INSERT', 2, 'Loop', 10, 0, 20, 0)],
  ['unreadable', buildEntity('INSERT', 2, 'Arc', 10, 0, 20, 0, 41, 'x')],
])('an entity is left out with the reason "%s"', (reason, entity) => {
  const blocks = [
    buildBlock('Loop', buildEntity('INSERT', 2, 'Loop', 10, 0, 20, 0)),
    buildBlock('Arc', QUARTER_ARC),
  ];
  const text = buildDxf([buildPoint(0, 0), entity], { blocks });
  const { unreadItems } = readContents(text);
  expect(unreadItems.map((item) => formatLabel(item.reason))).toEqual([
    expect.stringContaining(reason),
  ]);
  const [{ subject, lineNumber }] = unreadItems;
  expect(text.split('\n')[lineNumber - 1]).toBe(subject.split(' ')[0].toUpperCase());
});

test('a truncated drawing and a block array beyond the limit are refused', () => {
  expect(formatLabel(readFile(buildDxf([buildPoint(1, 2.345)]).slice(0, -22)).failure)).toContain(
    'incomplete',
  );
  const insert = buildEntity('INSERT', 2, 'Arc', 10, 0, 20, 0, 70, 30000, 71, 30000);
  expect(
    formatLabel(readFile(buildDxf([insert], { blocks: buildBlock('Arc', QUARTER_ARC) })).failure),
  ).toContain('1,000,000');
});

const buildAttributedInsert = (name, z, attributes) => [
  buildEntity('INSERT', 2, name, 10, 1, 20, 2, 30, z),
  Object.entries(attributes).map(([tag, text]) =>
    buildEntity('ATTRIB', 10, 1, 20, 2, 2, tag, 1, text),
  ),
  buildEntity('SEQEND'),
];

test.each([
  ['Mark', 41.268, { HEIGHT: '41.27' }, [{ height: 41.268, attributes: undefined }]],
  ['Spot', 0, { HEIGHT: '41.27' }, [{ height: 41.27 }]],
  ['Mark', 0, { RL: '41,27', BY: 'JM' }, [{ height: 41.27, attributes: [['BY', 'JM']] }]],
  [
    'Oak',
    0,
    { NO: '7', HEIGHT: '12', SPREAD: '8' },
    [
      {
        name: '7',
        height: null,
        attributes: [
          ['HEIGHT', '12'],
          ['SPREAD', '8'],
        ],
      },
    ],
  ],
  ['Gate', 0, { HEIGHT: '2100' }, []],
])('the block %s at Z = %d with %j', (name, z, attributes, expectedPoints) => {
  const blocks = buildBlock(name, QUARTER_ARC);
  expect(
    readEntities([buildAttributedInsert(name, z, attributes)], { blocks }).points,
  ).toMatchObject(expectedPoints);
});

test.each([
  ['RL 30.10', { name: '', height: 30.1 }],
  ['EL.=-2,50 m', { name: '', height: -2.5 }],
  ['EL5', { name: 'EL5', height: null }],
])('the text "%s" beside a point', (text, expectedPoint) => {
  expect(readEntities([buildPoint(0, 0), buildText(text, 0.3, 0)]).points).toMatchObject([
    expectedPoint,
  ]);
});

test('a level in a millimetre drawing is labelled in metres, or in whole millimetres', async () => {
  const entities = [
    buildPoint(0, 0),
    buildText('RL 30.10', 0.3, 0),
    buildPoint(9, 0),
    buildText('30200', 9.3, 0, 'LEVELS'),
  ];
  const { names } = await planFile(buildDxf(entities, { unit: 4 }));
  expect(names.points.map(({ z }) => z)).toEqual([
    expect.closeTo(30.1, 9),
    expect.closeTo(30.2, 9),
  ]);
});

test('an arc of nearly 360° keeps its centre and radius', () => {
  const { lines } = readEntities([
    buildEntity('ARC', 10, 1000, 20, 2000, 40, 5, 50, 0, 51, 359.999994),
  ]);
  expect(computeSignedArea(lines[0].vertices)).toBeCloseTo(25 * Math.PI, 6);
  expect(lines[0].vertices[1].e).toBeCloseTo(995, 6);
});
