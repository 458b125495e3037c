import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { computeBaseMapCamera } from '@/features/map/baseMap/baseMapCamera';
import { computeProjectBox } from '@/features/map/offline/projectBox';
import { buildMapStyle } from '@/features/map/style/buildMapStyle';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/features/map/style/palette';
import { buildWorldOutline } from '@/features/map/style/worldOutline';

import { buildPoint } from '../../support/records';

/** E 334400, N 6250900 by cs2cs EPSG:32756 EPSG:4326. */
const CROSSING = { latitude: -33.869240745, longitude: 151.209629867 };

let grid;

beforeAll(async () => {
  grid = await loadProjectGrid({ system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } });
});

test('the base map is turned to grid north and has the scale of the grid', async () => {
  const live = { origin: { e: 334_350, n: 6_250_950 }, scaleX: 4, scaleY: 4 };
  const view = { live, size: { width: 400, height: 400 } };
  const { centre, zoom, bearing } = computeBaseMapCamera(grid, view);
  expect(centre.latitude).toBeCloseTo(CROSSING.latitude, 8);
  expect(centre.longitude).toBeCloseTo(CROSSING.longitude, 8);
  // The convergence is about (151.2096° − 153°) × sin(−33.8692°) = 0.998°.
  expect(bearing).toBeCloseTo(0.998, 1);
  // 40,075,017 m × cos 33.8692° ÷ (512 × 2^zoom) = 0.25 m for each dp.
  expect(zoom).toBeCloseTo(17.988, 1);
  expect(
    computeBaseMapCamera(await loadProjectGrid({ system: { kind: 'local' } }), view),
  ).toBeNull();
});

test('a point that is not on the earth does not stop the others from being fitted', () => {
  const points = [
    buildPoint('p', 'A', { e: 334_400, n: 6_250_900 }),
    buildPoint('p', 'B', { e: 9e9, n: 0 }),
  ];
  const [west, , , north] = computeProjectBox(points, grid);
  expect(west).toBeCloseTo(CROSSING.longitude, 8);
  expect(north).toBeCloseTo(CROSSING.latitude, 8);
});

describe('style', () => {
  const worldOutline = buildWorldOutline();

  test('names no URL without tiles', () => {
    const style = buildMapStyle({
      palette: LIGHT_PALETTE,
      worldOutline,
      storedTiles: [],
      onlineTiles: null,
    });
    expect(JSON.stringify(style)).not.toContain('//');
  });

  test.each([
    ['vector', LIGHT_PALETTE],
    ['vector', DARK_PALETTE],
    ['raster', LIGHT_PALETTE],
  ])("with %s tiles passes MapLibre's validator", (kind, palette) => {
    const tiles = { kind, url: 'file:///tiles/{z}-{x}-{y}', maxZoom: 14 };
    const style = buildMapStyle({
      palette,
      worldOutline,
      storedTiles: [{ ...tiles, bounds: [151, -34, 152, -33] }, tiles],
      onlineTiles: tiles,
    });
    expect(validateStyleMin(style)).toEqual([]);
  });

  test('no coast jumps across the world at the antimeridian', () => {
    const jumps = worldOutline.features.flatMap(
      ({
        geometry: {
          coordinates: [ring],
        },
      }) =>
        ring
          .slice(1)
          .filter(
            ([longitude, latitude], index) =>
              latitude > -90 && Math.abs(longitude - ring[index][0]) > 20,
          ),
    );
    expect(jumps).toEqual([]);
  });
});
