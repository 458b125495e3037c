import proj4 from 'proj4';

import { loadCatalogue } from '@/domain/geodesy/catalogue/catalogue';
import { searchCatalogue } from '@/domain/geodesy/catalogue/searchCatalogue';
import { interpolateArea } from '@/domain/geodesy/geographicArea';
import { identifyGrid } from '@/domain/geodesy/identifyGrid';
import { parseDefinition } from '@/domain/geodesy/parseDefinition';
import { createProjectedGrid } from '@/domain/geodesy/projectedGrid';
import { createProjection } from '@/domain/geodesy/projection';
import { georeferenceSchema } from '@/model/georeference';

import { NAIROBI, NAIROBI_ARC_1960, NAIROBI_WGS84_UTM } from '../../support/geodesy';
import { createRandom } from '../../support/random';
import { formatText } from '../../support/traverses/reports';
import { expectNear } from './expectNear';

test('at least 4,500 systems can be stored, and convert there and back', async () => {
  const catalogue = await loadCatalogue();
  const { nextUniform } = createRandom(1);
  const failedEntries = catalogue.entries.filter(({ epsgCode }) => {
    const system = catalogue.createSystem(epsgCode);
    const position = interpolateArea(system.area, nextUniform(0.1, 0.9), nextUniform(0.1, 0.9));
    const projection = createProjection(system.definition);
    const { latitude } = projection.convertToGeographic(projection.convertToGrid(position));
    return (
      !georeferenceSchema.safeParse({ system }).success ||
      !(Math.abs(latitude - position.latitude) < 1e-8)
    );
  });
  expect(catalogue.entries.length).toBeGreaterThanOrEqual(4500);
  expect(failedEntries).toEqual([]);
});

describe('search', () => {
  const searchCodes = async (query, position = null) =>
    searchCatalogue(await loadCatalogue(), query, position).map(({ entry }) => entry.epsgCode);

  test.each([
    ['EPSG:2193', 2193],
    ['27700', 27700],
    ['british national', 27700],
    ['mga 56', 7856],
    ['denver state plane feet', 6428],
    ['wgs84 utm 37s', 32737],
    ['nztm', 2193],
  ])('"%s" leads with EPSG:%d', async (query, epsgCode) => {
    expect((await searchCodes(query, NAIROBI))[0]).toBe(epsgCode);
  });

  test('a country finds systems that only list it in their area, whatever the accents', async () => {
    expect(await searchCodes('germany')).toContain(25832);
    expect(await searchCodes('cote ivoire')).toContain(2041);
    expect(await searchCodes('atlantis')).toEqual([]);
  });

  test('systems that cover the position come first, from the most local', async () => {
    const matches = searchCatalogue(await loadCatalogue(), '', NAIROBI);
    const coveringCount = matches.filter((match) => match.coversPosition).length;
    expect(matches[0].entry.epsgCode).toBe(21037);
    expect(matches.findIndex((match) => !match.coversPosition)).toBe(coveringCount);
  });

  test('an area that crosses the antimeridian covers both sides', async () => {
    for (const longitude of [179.5, -179.5]) {
      expect((await searchCodes('fiji map grid', { latitude: -17, longitude }))[0]).toBe(3460);
    }
  });
});

describe('identify the grid', () => {
  const phoneFix = { ...NAIROBI, horizontalAccuracy: 4 };

  test('the Nairobi beacon is on Arc 1960, and WGS 84 / UTM is 315 m away', async () => {
    const { matchStatus, candidates } = await identifyGrid(phoneFix, [257537.46, 9857379.23]);
    expect(matchStatus).toBe('identified');
    expect(candidates[0]).toMatchObject({
      entry: { epsgCode: 21037 },
      axisOrder: 'en',
      metresPerUnit: 1,
    });
    expect(candidates.find(({ entry }) => entry.epsgCode === 32737).distance).toBeCloseTo(315, 0);
  });

  test('swapped axes and feet are recognized', async () => {
    const { e, n } = NAIROBI_ARC_1960;
    const [best] = (await identifyGrid(phoneFix, [n / 0.3048, e / 0.3048])).candidates;
    expect(best).toMatchObject({
      entry: { epsgCode: 21037 },
      axisOrder: 'ne',
      metresPerUnit: 0.3048,
    });
    expectNear(best.point, NAIROBI_ARC_1960);
  });

  test('realizations of NAD83 cannot be separated, and each is listed once', async () => {
    const fix = { latitude: 39.7392, longitude: -104.9903, horizontalAccuracy: 0.02 };
    const { matchStatus, candidates } = await identifyGrid(fix, [3143339.81, 1694535.46]);
    const codes = candidates
      .filter(({ distance }) => distance < 0.01)
      .map(({ entry }) => entry.epsgCode);
    expect(matchStatus).toBe('ambiguous');
    expect(codes).toEqual(expect.arrayContaining([2232, 6428]));
    expect(codes).not.toContain(6427);
  });

  test('a poor fix cannot separate datums, and site coordinates match nothing', async () => {
    const poorFix = { ...NAIROBI, horizontalAccuracy: 150 };
    expect((await identifyGrid(poorFix, [257537.46, 9857379.23])).matchStatus).toBe('ambiguous');
    expect((await identifyGrid(phoneFix, [1000, 1000])).matchStatus).toBe('unidentified');
  });
});

describe('pasted definitions', () => {
  const CLARKE_UTM = '+proj=utm +zone=37 +south +a=6378249.145 +rf=293.465';
  const ESRI_WKT = `PROJCS["Arc_1960_UTM_Zone_37S",
    GEOGCS["GCS_Arc_1960",DATUM["D_Arc_1960",SPHEROID["Clarke_1880_RGS",6378249.145,293.465]],
    PRIMEM["Greenwich",0.0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],
    PARAMETER["False_Easting",500000.0],PARAMETER["False_Northing",10000000.0],
    PARAMETER["Central_Meridian",39.0],PARAMETER["Scale_Factor",0.9996],
    PARAMETER["Latitude_Of_Origin",0.0],UNIT["Meter",1.0]]`;
  const CITING_WKT = ESRI_WKT.replace(/\]$/, ',AUTHORITY["EPSG","21037"]]');

  const convertBeacon = (system) =>
    createProjectedGrid(system, createProjection(system.definition)).convertToGrid(NAIROBI);

  test.each([
    ['a PROJ string with a shift', `${CLARKE_UTM} +towgs84=-157,-2,-299`, NAIROBI_ARC_1960],
    ['Esri WKT, by the name of its datum', ESRI_WKT, NAIROBI_ARC_1960],
    [
      'WKT with a shift',
      ESRI_WKT.replace('293.465]', '293.465],TOWGS84[-157,-2,-299,0,0,0,0]').replace(
        'GCS_Arc',
        'Site',
      ),
      NAIROBI_ARC_1960,
    ],
    ['a code', 'epsg:21037', NAIROBI_ARC_1960],
    [
      'an exponent',
      '+proj=tmerc +lon_0=39 +k=0.9996 +x_0=5e+05 +y_0=1e+07 +datum=WGS84',
      NAIROBI_WGS84_UTM,
    ],
  ])('%s', async (_, text, expectedPoint) => {
    expectNear(convertBeacon((await parseDefinition(text)).value), expectedPoint);
  });

  test('an ellipsoid alone gives no datum shift', async () => {
    expect(convertBeacon((await parseDefinition(CLARKE_UTM)).value)).toBeNull();
  });

  test('a cited EPSG code is kept only when the parameters agree with it', async () => {
    expect((await parseDefinition(CITING_WKT)).value.epsgCode).toBe(21037);
    expect(await parseDefinition(CITING_WKT.replace('0.9996', '0.9999'))).toMatchObject({
      value: { epsgCode: null },
      warnings: [{ code: 'modified' }],
    });
  });

  test('WKT of a method that proj4 misreads is taken from the catalogue or refused', async () => {
    const obliqueWkt = ESRI_WKT.replace(
      'Transverse_Mercator',
      'Hotine_Oblique_Mercator_Azimuth_Center',
    );
    const renameSystem = (name) => obliqueWkt.replace('Arc_1960_UTM_Zone_37S', name);
    expect(await parseDefinition(renameSystem('CH1903+_LV95'))).toMatchObject({
      value: { epsgCode: 2056 },
      warnings: [{ code: 'substituted' }],
    });
    expect((await parseDefinition(renameSystem('Mine'))).errors[0].code).toBe('method');
  });

  test.each([
    [' ', 'Paste'],
    ['hello', 'cannot be read'],
    [ESRI_WKT.slice(0, 300), 'cannot be read'],
    ['EPSG:4326', 'not a projected system'],
    ['+proj=longlat +datum=WGS84', 'not a grid'],
    ['+proj=tmerc +lon0=39 +datum=WGS84', '+lon0'],
    ['+proj=tmerc +lon_0=39d30 +datum=WGS84', 'decimal number'],
    ['+proj=tmerc +lon_0=39 +ellps=clark', 'ellipsoid'],
    [`${CLARKE_UTM} +units=feet`, 'unit'],
    [`${CLARKE_UTM} +towgs84=1,2`, '3 or 7'],
    [`${CLARKE_UTM} +axis=wnu`, 'reversed axis'],
    ['+proj=utm +datum=WGS84', '+zone'],
  ])('"%s" is refused', async (text, expectedMessage) => {
    expect(formatText((await parseDefinition(text)).errors[0].message)).toContain(expectedMessage);
  });
});

test.each([
  ['London', 51.49, -0.12, 27700],
  ['Amersfoort', 52.16, 5.39, 28992],
  ['Paris', 48.85, 2.35, 2154],
  ['Bern', 46.95, 7.44, 2056],
  ['Budapest', 47.5, 19.04, 23700],
  ['Dublin', 53.35, -6.26, 2157],
  ['Lisbon', 38.72, -9.14, 3763],
  ['Hanover', 52.37, 9.73, 25832],
  ['Wellington', -41.29, 174.78, 2193],
  ['Sydney', -33.87, 151.21, 7856],
])('the national grid leads the list in %s', async (_, latitude, longitude, expectedCode) => {
  const [{ entry }] = searchCatalogue(await loadCatalogue(), '', { latitude, longitude });
  expect(entry.epsgCode).toBe(expectedCode);
});

test('every Transverse Mercator system agrees with proj4 in a corner of its area', async () => {
  const { entries, createSystem } = await loadCatalogue();
  const errors = entries.flatMap(({ epsgCode, area }) => {
    const { definition } = createSystem(epsgCode);
    if (!/proj=(tmerc|utm)/.test(definition) || definition.includes('+axis')) return [];
    const position = interpolateArea(area.bounds, 0.05, 0.95);
    const projection = new proj4.Proj(definition);
    const { x, y } = projection.forward({
      x: (position.longitude * Math.PI) / 180 - (projection.from_greenwich ?? 0),
      y: (position.latitude * Math.PI) / 180,
    });
    const { e, n } = createProjection(definition).convertToGrid(position);
    return Math.hypot(e - x, n - y);
  });
  expect(errors.length).toBeGreaterThan(3000);
  expect(Math.max(...errors)).toBeLessThan(1e-5);
});
