import { formatLabel, renderText } from '@/core/message';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import {
  findPointStyle,
  listCodedLayers,
  listCodedLines,
  listCodeWarnings,
  listUnknownCodes,
} from '@/domain/fieldCodes/drawingQueries';
import { scaleCodeDistances } from '@/domain/fieldCodes/scaleCode';

import {
  createBuilder,
  createCodedPoints,
  drawPoints,
  measureLine,
} from '../../support/fieldCodes';

const drawRows = (rows, rules?) => drawPoints(createCodedPoints(rows), createBuilder(rules));
const roundValue = (value) => Math.round(value * 1e6) / 1e6 + 0;
const listCoordinates = ({ vertices }) => vertices.map(({ e, n, z }) => [e, n, z].map(roundValue));

describe('inapplicable commands', () => {
  test.each([
    ['EP JPN99', 'JPN99 is ignored: no other point is called 99'],
    ['EP RPN', 'RPN is ignored: it needs a point name'],
    ['EP OC', 'OC is ignored: the points are in line or repeated'],
    ['EP EC', 'EC is ignored: no curve has begun'],
    ['EP BC', 'BC is ignored: an arc needs 3 points'],
    ['EP H', 'H is ignored: it needs a distance'],
    ['EP H0.5.1', 'H0.5.1 is ignored: it needs a distance'],
    ['EP H1e999', 'H1e999 is ignored: it needs a distance'],
    ['EP V0.1', 'V0.1 is ignored: no parallel comes before it'],
    ['EP CIR0', 'CIR0 is ignored: the size must be more than 0'],
    [
      'EP RECT',
      'RECT is ignored: give a width at the second point of a line, or none at the third',
    ],
    ['EP SIGN END', 'END is ignored: SIGN is not a line'],
  ])('%s is flagged at its point, and the line is drawn', (code, expectedMessage) => {
    const drawing = drawRows([
      [0, 0, 'EP'],
      [0, 10, code],
      [0, 25, 'EP END'],
    ]);
    const warnings = listCodeWarnings(drawing).map(({ point, message }) => [
      point.name,
      formatLabel(message),
    ]);
    expect(warnings).toEqual([['2', expectedMessage]]);
    expect(listCodedLines(drawing).map(measureLine)).toEqual([25]);
  });

  test('a curve that is still being measured is not flagged', () => {
    const drawing = drawRows([
      [0, 0, 'EP'],
      [0, 10, 'EP BC'],
      [2, 14, 'EP'],
    ]);
    expect(listCodeWarnings(drawing)).toEqual([]);
    expect(drawing.openLines).toMatchObject([{ stringName: 'EP', pointCount: 3, isInCurve: true }]);
  });
});

test('a curve through points that are not concyclic passes through each with one tangent', () => {
  const positions = [
    [0, 0],
    [10, 4],
    [20, 1],
    [31, -3],
    [40, 6],
  ];
  const codes = ['EP BC', 'EP', 'EP', 'EP', 'EP EC'];
  const [{ vertices }] = listCodedLines(
    drawRows(positions.map((position, index) => [...position, codes[index]])),
  );
  expect(vertices.map(({ e, n }) => [e, n])).toEqual(expect.arrayContaining(positions));
  const tangents = vertices.slice(1).map((end, index) => {
    const { e, n, bulge } = vertices[index];
    const chordAngle = Math.atan2(end.n - n, end.e - e);
    return [chordAngle - 2 * Math.atan(bulge), chordAngle + 2 * Math.atan(bulge)];
  });
  tangents.slice(1).forEach(([start], index) => expect(start).toBeCloseTo(tangents[index][1], 9));
});

describe('parallels', () => {
  test('of a closed line are closed, mitred and raised', () => {
    const rows = [
      [0, 0, 'WALL H-1 V0.5'],
      [0, 10, 'WALL RECT4'],
    ];
    const [, parallel] = listCodedLines(drawRows(rows));
    expect(parallel.isClosed).toBe(true);
    expect(listCoordinates(parallel)).toEqual([
      [-1, -1, 10.5],
      [-1, 11, 10.5],
      [5, 11, 10.5],
      [5, -1, 10.5],
    ]);
  });

  test('of an arc are concentric', () => {
    const rows = [
      [0, -20, 'KERB H2'],
      [0, 0, 'KERB BC'],
      [10, 10, 'KERB EC'],
    ];
    const [, parallel] = listCodedLines(drawRows(rows));
    expect(measureLine(parallel)).toBeCloseTo(20 + (8 * Math.PI) / 2, 9);
  });

  test('meet where a straight and an arc are not tangent', () => {
    // A half disc of radius 6, inset by 1: the chord is 1 from the centre of a circle of radius 5.
    const [, parallel] = listCodedLines(
      drawRows([
        [-6, 0, 'KERB H1'],
        [0, 6, 'KERB OC'],
        [6, 0, 'KERB CLS'],
      ]),
    );
    expect(measureLine(parallel)).toBeCloseTo(2 * Math.sqrt(24) + 10 * Math.acos(1 / 5), 9);
  });

  test('meet where two arcs are not tangent', () => {
    // A lens of two circles of radius 5 whose centres are 6 apart, inset by 1.
    const rows = [
      [-4, 0, 'KERB BC H1'],
      [0, 2, 'KERB'],
      [4, 0, 'KERB EC BC'],
      [0, -2, 'KERB CLS'],
    ];
    const [, parallel] = listCodedLines(drawRows(rows));
    expect(measureLine(parallel)).toBeCloseTo(16 * Math.acos(3 / 4), 9);
  });
});

test('a tree has a trunk and a spread to scale, in the unit of the project', () => {
  const drawing = drawRows(
    [
      [0, 0, 'TREE 0.3 4'],
      [9, 0, 'tdc SZ24 / Oak'],
    ],
    { metresPerUnit: 0.5 },
  );
  const { circles, texts } = drawing.chunks[0].geometry;
  expect(circles.map(({ e, radius }) => [e, radius])).toEqual([
    [0, 0.075],
    [0, 1],
    [9, 6],
  ]);
  expect(texts).toEqual([{ e: 9, n: 0, text: 'Oak', layer: 'TREES' }]);
  expect(listCodedLayers(drawing)).toMatchObject([
    { name: 'TREES', bounds: { minE: -1, maxE: 15 } },
  ]);
  expect(findPointStyle(drawing, 'EP1 PP SZ3')).toMatchObject({
    layer: 'SERVICES',
    symbolSize: 1.5,
  });
});

test('each dip of a manhole gives an invert level', () => {
  const drawing = drawRows([
    [0, 0, 'MH 1.85 2.1', 50],
    [5, 0, 'MH2 1.2', null],
  ]);
  const [{ text }, ...otherTexts] = drawing.chunks[0].geometry.texts;
  expect(renderText(text, ({ value }) => value.toFixed(2))).toBe('IL 48.15, IL 47.90');
  expect(otherTexts).toEqual([]);
  expect(listCodeWarnings(drawing).map(({ point }) => point.name)).toEqual(['2']);
});

test('unknown codes are counted without string numbers, commands or descriptions', () => {
  const codes = ['XK1', 'xk2 END', 'B XK3', 'FENCE TIMBER', 'EP ZZ4', '101', '/ only a note'];
  expect(listUnknownCodes(drawRows(codes.map((code, index) => [index, 0, code])))).toEqual([
    { code: 'XK', pointCount: 3 },
    { code: 'ZZ', pointCount: 1 },
    { code: '101', pointCount: 1 },
  ]);
});

test('commands follow the spellings of the library', () => {
  const commands = { ...DEFAULT_CODE_LIBRARY.commands, close: ['C'], continue: [], join: ['JPT'] };
  const rows = [
    [0, 0, 'BLD'],
    [3, 0, 'BLD'],
    [3, 4, 'BLD C'],
    [3, 10, 'POST JPT 3'],
  ];
  const drawing = drawRows(rows, { library: { ...DEFAULT_CODE_LIBRARY, commands } });
  expect(listCodedLines(drawing).map(measureLine)).toEqual([12, 6]);
});

test('a change of unit scales distances, and no string number, name or note', () => {
  expect(
    scaleCodeDistances(DEFAULT_CODE_LIBRARY, 'bld2  rt 4 -7 oh0,5 JPN12 -7 TREE 0.3 / 3 m', 2),
  ).toBe('bld2  rt 8 -14 oh1 JPN12 -7 TREE 0.6 / 3 m');
});
