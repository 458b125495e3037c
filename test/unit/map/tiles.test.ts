import fc from 'fast-check';

import { planDownload } from '@/domain/tiles/downloadPlan';
import { computeBoundingBox, convertToMercator, EQUATOR_LENGTH } from '@/domain/tiles/mercator';
import { isCompleteTile } from '@/domain/tiles/tileContent';
import { countTiles, listTiles } from '@/domain/tiles/tileCoverage';
import { getTilePathTemplate, STREET_SOURCE, validateTileUrl } from '@/domain/tiles/tileSource';
import { convertFromPixel, convertToPixel, fitCamera } from '@/domain/tiles/viewport';

test('Web Mercator agrees with cs2cs EPSG:4326 EPSG:3857', () => {
  const { x, y } = convertToMercator({ latitude: -33.8688, longitude: 151.2093 });
  expect((x - 0.5) * EQUATOR_LENGTH).toBeCloseTo(16832542.2792, 3);
  expect((0.5 - y) * EQUATOR_LENGTH).toBeCloseTo(-4011198.6473, 3);
});

test('a fitted box touches two edges of the view, and its pixels convert back', () => {
  const drawNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const span = drawNumber(0.001, 20);
  const property = fc.property(
    drawNumber(-180, 180),
    drawNumber(-80, 60),
    span,
    span,
    (west, south, width, height) => {
      const size = { width: 390, height: 300 };
      const viewport = {
        ...fitCamera([west, south, west + width, south + height], size, 22),
        ...size,
      };
      const pixel = convertToPixel(viewport, { latitude: south, longitude: west });
      expect(Math.min(pixel.x, size.height - pixel.y)).toBeCloseTo(0, 4);
      expect(convertFromPixel(viewport, pixel).latitude).toBeCloseTo(south, 9);
      expect(convertFromPixel(viewport, pixel).longitude).toBeCloseTo(west, 9);
    },
  );
  fc.assert(property, { seed: 3 });
});

test('the world has 4^z tiles at level z', () => {
  expect(countTiles({ bbox: [-180, -90, 180, 90], maxZoom: 9 })).toBe(4 ** 7 + 4 ** 8 + 4 ** 9);
});

test('a site across the antimeridian takes the last and the first column', () => {
  const bbox = computeBoundingBox([
    { latitude: -16.8, longitude: 179.999 },
    { latitude: -16.8, longitude: -179.999 },
  ]);
  const deepestTiles = listTiles({ bbox, maxZoom: 14 }).filter(({ z }) => z === 14);
  expect(deepestTiles.map(({ x }) => x)).toEqual([16383, 0]);
});

test("OpenStreetMap's own servers are refused", () => {
  const source = { ...STREET_SOURCE, url: 'https://a.tile.OpenStreetMap.org/{z}/{x}/{y}.png' };
  expect(planDownload([0, 0, 0.01, 0.01], source).validationError).toMatch('does not allow');
  expect(planDownload([0, 0, 0.01, 0.01], STREET_SOURCE).validationError).toBeNull();
});

test.each([
  [STREET_SOURCE.url, true],
  ['https://example.com?z={z}&x={x}&y={y}&key=a-b', true],
  ['http://127.0.0.1:8080/{z}/{x}/{y}', true],
  ['http://example.com/{z}/{x}/{y}', false],
  ['https://{s}.example.com/{z}/{x}/{y}', false],
  ['https://example.com/{z}/{x}/{-y}', false],
  ['https://example.com/{z}/{x}', false],
  ['https://example.com@example.net/{z}/{x}/{y}', false],
  ['file:///{z}/{x}/{y}', false],
  ['', false],
])('validateTileUrl(%p) accepts: %p', (url, isAccepted) => {
  expect(validateTileUrl(url) === null).toBe(isAccepted);
});

test('the directory of a source is the FNV-1a hash of its URL', () => {
  // Test vector of the FNV specification. A different hash would orphan downloaded tiles.
  expect(getTilePathTemplate({ kind: 'raster', url: 'foobar' })).toBe(
    'raster-bf9cf968/{z}-{x}-{y}',
  );
});

test.each([
  ['PNG', '\x89PNG\r\n\x1a\n\0\0\0\0IEND\xaeB`\x82'],
  ['JPEG', '\xff\xd8\xff\xe0\0\x10JFIF\xff\xd9'],
  ['WebP', 'RIFF\x08\0\0\0WEBPVP8 '],
])('every truncation of a %s tile is detected', (_format, content) => {
  const bytes = Buffer.from(content, 'latin1');
  expect(isCompleteTile(bytes, 'raster')).toBe(true);
  expect(isCompleteTile(bytes, 'vector')).toBe(false);
  for (let length = 0; length < bytes.length; length++) {
    expect(isCompleteTile(bytes.subarray(0, length), 'raster')).toBe(false);
  }
});
