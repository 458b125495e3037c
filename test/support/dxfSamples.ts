import { buildBlock, buildDxf, buildEntity } from './importSamples';
import { createRandom } from './random';

/** `groups` is codes and values separated by spaces. */
const parseEntity = (groups: string) => buildEntity(...groups.split(' '));

const LAYER_TABLE = [
  'SECTION 2 TABLES',
  'TABLE 2 LAYER',
  'LAYER 2 Wall 70 0 62 1',
  'LAYER 2 TREES 70 0 62 92',
  'LAYER 2 OLD 70 1 62 7',
  'LAYER 2 NOTES 70 0 62 5 420 1193046',
  'ENDTAB',
  'ENDSEC',
].flatMap(parseEntity);

/** Coloured layers, a repeated block, a block used once, text, a spot level and a dimension's point. */
export const SITE_DRAWING = buildDxf(
  [
    'LWPOLYLINE 8 WALL 90 4 70 1 10 0 20 0 10 40 20 0 42 0.4 10 40 20 30 10 0 20 30',
    'LINE 8 OLD 62 4 10 0 20 0 11 40 21 30',
    'INSERT 8 TREES 2 Tree 10 10 20 20 30 5',
    'INSERT 8 TREES 2 Tree 10 30 20 10 41 -2 42 2 50 90',
    'INSERT 8 Wall 2 Shed 10 20 20 2',
    'TEXT 8 NOTES 10 0 20 0 11 20 21 33 40 1.5 50 30 72 1 1 Łódź',
    'MTEXT 8 NOTES 10 50 20 30 40 1.2 71 3 11 0 21 1 1 {\\C1;Lot\\P12}',
    'POINT 8 LEVELS 10 5 20 12 30 41.27',
    'POINT 8 DEFPOINTS 10 0 20 -5',
    'HATCH 8 Wall',
    'HATCH 8 Wall',
  ].map(parseEntity),
  {
    blocks: [
      buildBlock(
        'Tree',
        ['CIRCLE 8 0 10 0 20 0 40 2', 'LINE 8 BRANCH 10 0 20 0 11 1 21 0'].map(parseEntity),
      ),
      buildBlock('Shed', parseEntity('LINE 8 0 10 0 20 0 11 4 21 0')),
    ],
  },
).replace('0\nSECTION\n2\nBLOCKS', (start) => `${LAYER_TABLE.join('\n')}\n${start}`);

/** `treeCount` instances of a symbol of 250 lines. */
export function buildTreeDrawing(treeCount: number): string {
  const branches = Array.from({ length: 250 }, (_, index) =>
    parseEntity(`LINE 10 0 20 0 11 ${Math.cos(index)} 21 ${Math.sin(index)}`),
  );
  const inserts = Array.from({ length: treeCount }, (_, index) =>
    parseEntity(`INSERT 8 TREES 2 Tree 10 ${(index % 50) * 4} 20 ${Math.floor(index / 50) * 4}`),
  );
  return buildDxf(inserts, { blocks: buildBlock('Tree', branches) });
}

/** Polylines of `vertexCount` vertices, in turn on the layers L0 and L1. */
export function buildPolylineDrawing(lineCount: number, vertexCount: number, seed = 1): string {
  const { nextUniform } = createRandom(seed);
  const vertices = Array.from({ length: vertexCount }, () =>
    [10, nextUniform(5e5, 501e3).toFixed(6), 20, nextUniform(6e6, 6001e3).toFixed(6)].join('\n'),
  ).join('\n');
  return buildDxf(
    Array.from({ length: lineCount }, (_, index) => `0\nLWPOLYLINE\n8\nL${index % 2}\n${vertices}`),
  );
}
