import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { completeJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { convertToPixel } from '@/domain/tiles/viewport';
import { convertLinework } from '@/features/map/overlays/convertLinework';
import { buildGridFeatures } from '@/features/map/overlays/gridLines';
import { computeProjectBox } from '@/features/map/projectBox';
import { buildMapStyle } from '@/features/map/style/buildMapStyle';
import { DARK_PALETTE, LIGHT_PALETTE } from '@/features/map/style/palette';
import { buildWorldOutline } from '@/features/map/style/worldOutline';
import { METRIC_UNITS } from '@/quantities/units';

import { buildPoint } from '../../support/records';

/** E 334400, N 6250900 by cs2cs EPSG:32756 EPSG:4326. */
const CROSSING = { latitude: -33.869240745, longitude: 151.209629867 };
const VIEWPORT = { centre: CROSSING, zoom: 17, width: 390, height: 300 };

let grid;

beforeAll(async () => {
  grid = await loadProjectGrid({ system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } });
});

function listLabels(viewport, units = METRIC_UNITS) {
  const labels = buildGridFeatures(viewport, grid, units).labels.features;
  return Object.fromEntries(
    labels.map(({ geometry: { coordinates }, properties }) => [
      properties.label,
      convertToPixel(viewport, { longitude: coordinates[0], latitude: coordinates[1] }),
    ]),
  );
}

describe('grid', () => {
  test('labels round coordinates where their lines meet the edge, turned by the convergence', () => {
    const labels = listLabels(VIEWPORT);
    expect(Object.keys(labels).join()).toBe(
      'E 334350,E 334400,E 334450,N 6250850,N 6250900,N 6250950',
    );
    // Grid north is (153° − 151.21°) × sin 33.87° = 1.0° east of true north.
    const slope = Math.tan(Math.PI / 180);
    expect(labels['E 334400'].x).toBeCloseTo(195 + 144 * slope, 1);
    expect(labels['N 6250900'].y).toBeCloseTo(150 - 189 * slope, 1);
  });

  test('is round in feet in a project in feet', () => {
    // 334400 m is 1097112.86 ft.
    expect(listLabels(VIEWPORT, { ...METRIC_UNITS, lengthUnit: 'ft' })).toHaveProperty([
      'E 1097200',
    ]);
  });

  test('is absent from a view of a continent and from an uncalibrated local grid', async () => {
    expect(listLabels({ ...VIEWPORT, zoom: 3 })).toEqual({});
    const localGrid = await loadProjectGrid({ system: { kind: 'local' } });
    expect(buildGridFeatures(VIEWPORT, localGrid, METRIC_UNITS).lines.features).toEqual([]);
  });

  test('stays finite and small anywhere on the earth', () => {
    for (let longitude = -180; longitude <= 180; longitude += 9) {
      for (const latitude of [-85, -34, 0, 84]) {
        const viewport = { ...VIEWPORT, zoom: 7, centre: { latitude, longitude } };
        const features = buildGridFeatures(viewport, grid, METRIC_UNITS).lines.features;
        expect(features.length).toBeLessThan(450);
        const numbers = features.flatMap(({ geometry }) => geometry.coordinates.flat());
        expect(numbers.every(Number.isFinite)).toBe(true);
      }
    }
  });
});

test('linework is converted with its arcs', () => {
  const vertices = [
    { e: 334_400, n: 6_250_900, bulge: 1 },
    { e: 334_500, n: 6_250_900 },
  ];
  const { data, box } = completeJob(convertLinework([{ vertices, isClosed: false }], grid));
  const [[longitude, latitude]] = data.features[0].geometry.coordinates[0];
  expect(longitude).toBeCloseTo(CROSSING.longitude, 8);
  expect(latitude).toBeCloseTo(CROSSING.latitude, 8);
  // The semicircle reaches 50 m south of its centre, which the convergence puts 0.9 m south.
  expect((CROSSING.latitude - box[1]) * 110_920).toBeCloseTo(50.9, 0);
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
