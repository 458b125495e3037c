import fs from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { formatLabel } from '@/core/message';
import { computeSignedArea } from '@/domain/area/ring';

import { readContents, readFile } from '../../support/importFile';
import {
  buildGeoJson,
  buildKml,
  buildKmz,
  buildLandXml,
  buildPointFile,
  SAMPLE_FILES,
  SITE_LANDXML_CONTENT,
} from '../../support/importSamples';
import { formatText } from '../../support/traverses/reports';

describe('LandXML', () => {
  test('reads points, parcels, alignments and visible faces', () => {
    const contents = readContents(
      buildLandXml(`<CoordinateSystem epsgCode="6428"/>${SITE_LANDXML_CONTENT}`, 'USSurveyFoot'),
    );
    expect(contents).toMatchObject({
      metresPerUnit: 1200 / 3937,
      declaredSystem: 'EPSG:6428',
      points: [
        { name: '007', code: 'PEG', e: 1000, n: 2000, height: 10 },
        { name: '8', code: 'A & B', height: null },
      ],
      lines: [{ name: 'Lot 1', isClosed: true }],
      alignments: [{ name: 'Road' }],
      surfaces: [{ name: 'Ground', content: { triangles: [0, 1, 3, 1, 2, 3] } }],
      unreadItems: [],
    });
    expect(computeSignedArea(contents.lines[0].vertices)).toBeCloseTo(10000 + 1250 * Math.PI, 6);
  });

  test.each([
    ['<End pntRef="8"/>', '<End pntRef="9"/>', 'Parcel Lot 1', 6],
    ['<Center>2100 1050', '<Center>2100 1060', 'Parcel Lot 1', 6],
    ['<F>6 7 9', '<F>6 7 8', 'Surface Ground', 15],
  ])('with %s as %s, only %s is left out', (valid, invalid, subject, lineNumber) => {
    const { unreadItems } = readContents(SAMPLE_FILES.LandXML.replace(valid, invalid));
    expect(unreadItems).toMatchObject([{ subject, lineNumber }]);
  });

  test('a point group does not repeat its members', () => {
    const group = '<CgPoints name="Pegs"><CgPoint pntRef="007"/></CgPoints>';
    expect(readContents(buildLandXml(SITE_LANDXML_CONTENT + group)).points).toHaveLength(2);
  });

  const subdivisionPath = path.join(
    process.env.REFERENCE_DIR ?? 'test/reference',
    'files/landxml/land-desktop-subdivision.xml',
  );
  (fs.existsSync(subdivisionPath) ? test : test.skip)(
    'the parcels of a Land Desktop subdivision have their stated areas',
    () => {
      const text = fs.readFileSync(subdivisionPath, 'utf8');
      const statedAreas = [...text.matchAll(/<Parcel name="([^"]+)" area="([\d.]+)"/g)];
      const { lines } = readContents(text);
      expect(statedAreas).toHaveLength(83);
      expect(
        lines.map(({ name, vertices }) => [name, Math.abs(computeSignedArea(vertices))]),
      ).toEqual(statedAreas.map(([, name, area]) => [name, expect.closeTo(Number(area), 2)]));
    },
  );
});

describe('KML', () => {
  const buildPlacemark = (coordinates, mode = '') =>
    `<Placemark><name><![CDATA[a<b]]></name><Point><altitudeMode>${mode}</altitudeMode><coordinates>${coordinates}</coordinates></Point></Placemark>\n`;

  test.each([
    ['8.5, 47.5, 0', '', null],
    ['8.5,47.5,0', 'absolute', 0],
    ['8.5,47.5,400', '', 400],
    ['8.5,47.5,2', 'relativeToGround', null],
  ])('%s with altitude mode "%s" has the height %s', (coordinates, mode, height) => {
    const { points } = readContents(buildKmz(buildKml(buildPlacemark(coordinates, mode))));
    expect(points).toMatchObject([{ name: 'a<b', longitude: 8.5, latitude: 47.5, height }]);
  });

  test('unreadable coordinates and links are listed by line', () => {
    const placemarks = ['8,47', '8,95', '', '8,5,47,5'].map((text) => buildPlacemark(text));
    const { unreadItems } = readContents(buildKml(`${placemarks.join('')}<NetworkLink/>`));
    expect(unreadItems.map(({ lineNumber }) => lineNumber)).toEqual([3, 4, 5, 6]);
  });
});

test('GPX waypoints become points, and tracks lines', () => {
  expect(readContents(SAMPLE_FILES.GPX)).toMatchObject({
    heightReference: 'seaLevel',
    points: [{ name: '007', code: 'Peg', latitude: -33.8688, longitude: 151.2093, height: 40 }],
    lines: [{ vertices: [{ e: 151, n: -33, z: null }, {}] }],
  });
});

describe('GeoJSON', () => {
  const declareSystem = (name) => ({ crs: { type: 'name', properties: { name } } });

  test('a ring is closed without repeating its first vertex', () => {
    expect(readContents(SAMPLE_FILES.GeoJSON)).toMatchObject({
      isGeographic: true,
      heightReference: null,
      lines: [{ isClosed: true, vertices: [{}, {}, {}] }],
    });
  });

  test('projected coordinates are not taken for degrees', () => {
    const features = [['MultiPoint', [[334368.6, 6250948.3]], { fid: 3, NAME: '007' }]];
    const expected = { isGeographic: false, points: [{ name: '007', e: 334368.6 }] };
    expect(readContents(buildGeoJson(features))).toMatchObject({
      ...expected,
      declaredSystem: null,
    });
    expect(readContents(buildGeoJson(features, declareSystem('EPSG:7856')))).toMatchObject({
      ...expected,
      declaredSystem: 'EPSG:7856',
    });
  });

  test('degrees on a classical datum are refused', () => {
    const text = buildGeoJson([['Point', [-105, 40]]], declareSystem('urn:ogc:def:crs:EPSG::4267'));
    expect(formatText(readFile(text).failure)).toContain('4267');
  });
});

function buildKmzWithStatedSize(byteCount) {
  // Deflate expands at most 1032 times, so the entry must be large for the size to be credible.
  const archive = Buffer.from(buildKmz(buildPointFile(5000, 1)));
  const uncompressedSizeOffset = archive.indexOf('PK\x01\x02') + 24;
  archive.writeUInt32LE(byteCount, uncompressedSizeOffset);
  return archive;
}

test.each([
  ['is empty', () => ' \n'],
  ['no rows with coordinates', () => 'Name,Easting,Northing\n'],
  ['No points or lines', () => buildKml('')],
  ['not GeoJSON', () => '{"a":1}'],
  ['not LandXML, KML or GPX', () => '<?xml version="1.0"?><svg/>'],
  ['damaged', () => `<!DOCTYPE kml [<!ENTITY a "x"><!ENTITY b "&a;&a;">]>${buildKml('&b;')}`],
  ['damaged', () => `<!DOCTYPE kml [<!ENTITY a SYSTEM "entity.txt">]>${buildKml('&a;')}`],
  ['ASCII DXF', () => 'AC1032\0\0\0'],
  ['Save it as .xlsx', () => zipSync({ 'xl/workbook.bin': new Uint8Array(1) })],
  ['larger than 50 MB', () => new Uint8Array(50_000_001)],
  ['when unzipped', () => buildKmzWithStatedSize(50_000_001)],
  ['200,000 points', () => '1,2\n'.repeat(202_000)],
])('a file is refused with "%s"', (reason, buildContent) => {
  expect(formatLabel(readFile(buildContent()).failure)).toContain(reason);
});
