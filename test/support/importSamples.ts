import { strToU8, zipSync } from 'fflate';

import { createRandom } from './random';

/** One entity: `groups` alternates codes and values. */
export const buildEntity = (type, ...groups) => [0, type, ...groups];

export function buildDxf(entities, { blocks = [], unit = 6 } = {}) {
  const buildSection = (name, groups) => [0, 'SECTION', 2, name, groups, 0, 'ENDSEC'];
  return `${[
    buildSection('HEADER', [9, '$INSUNITS', 70, unit]),
    buildSection('BLOCKS', blocks),
    buildSection('ENTITIES', entities),
    [0, 'EOF'],
  ]
    .flat(Infinity)
    .join('\n')}\n`;
}

export const buildBlock = (name, entities, [e, n] = [0, 0]) => [
  buildEntity('BLOCK', 2, name, 10, e, 20, n),
  entities,
  buildEntity('ENDBLK'),
];

export const buildLandXml = (content, unit = 'meter') =>
  `<?xml version="1.0"?>\n<LandXML><Units><Metric linearUnit="${unit}"/></Units>\n${content}\n</LandXML>`;

export const buildKml = (content) =>
  `<kml><Document><name>Site</name>\n${content}</Document></kml>`;

export const buildKmz = (kml) => zipSync({ 'doc.kml': strToU8(kml) }, { mtime: '2026-01-01' });

export const buildGeoJson = (features, members = {}) =>
  JSON.stringify({
    type: 'FeatureCollection',
    ...members,
    features: features.map(([type, coordinates, properties = {}]) => ({
      type: 'Feature',
      properties,
      geometry: { type, coordinates },
    })),
  });

/** Two points, a 100 m square lot, a 100 m straight with a 2% grade, and a two-face surface. */
export const SITE_LANDXML_CONTENT = `<CgPoints>
<CgPoint name="007" code="PEG">2000 1000 10</CgPoint><CgPoint name="8" desc="A &amp; B">2000 1100</CgPoint>
</CgPoints>
<Parcels><Parcel name="Lot 1"><CoordGeom>
<Line><Start pntRef="007"/><End pntRef="8"/></Line>
<Line><Start>2000 1100</Start><End>2100 1100</End></Line>
<Curve rot="ccw"><Start>2100 1100</Start><Center>2100 1050</Center><End>2100 1000</End></Curve>
<Line><Start>2100 1000</Start><End>2000 1000</End></Line>
</CoordGeom></Parcel></Parcels>
<Alignments><Alignment name="Road" staStart="500"><CoordGeom>
<Line><Start>2000 1000</Start><End>2100 1000</End></Line></CoordGeom>
<Profile><ProfAlign><PVI>500 10</PVI><PVI>600 12</PVI></ProfAlign></Profile></Alignment></Alignments>
<Surfaces><Surface name="Ground"><Definition>
<Pnts><P id="5">2000 1000 1</P><P id="6">2000 1100 2</P><P id="7">2100 1100 3</P><P id="9">2100 1000 4</P></Pnts>
<Faces><F>5 6 9</F><F>6 7 9</F><F i="1">5 6 7</F></Faces></Definition></Surface></Surfaces>`;

/** One small valid file of each format. */
export const SAMPLE_FILES = {
  'CSV with a header':
    'Title\nName,Easting (m),Northing (m),Elevation,Code,Latitude,Longitude,zone\n007,334368.634,6250948.345,12.5,"a, ""b""",-33.8688,151.2093,56S\n8,334400.1,6250990.25,,5/8" IR,,,56S\n',
  'text with no header': '1 5000,25 1000,5 12,5 BLDG CORN\n2 5010,25 1010,5 13,5 ""\n',
  DXF: buildDxf(
    [
      buildEntity('POINT', 8, 'PEG', 10, 1, 20, 2, 30, 3),
      buildEntity('TEXT', 10, 1.1, 20, 2.1, 40, 0.5, 1, 'A'),
      buildEntity('LWPOLYLINE', 70, 1, 10, 0, 20, 0, 42, 0.5, 10, 9, 20, 0, 10, 9, 20, 9),
      buildEntity(
        'POLYLINE',
        70,
        8,
        0,
        'VERTEX',
        10,
        1,
        20,
        1,
        0,
        'VERTEX',
        10,
        2,
        20,
        2,
        0,
        'SEQEND',
      ),
      buildEntity('3DFACE', 10, 0, 20, 0, 11, 1, 21, 0, 12, 0, 22, 1),
      buildEntity('INSERT', 2, 'B', 10, 5, 20, 5, 41, 2, 42, 2, 50, 30, 70, 2, 44, 3),
    ],
    { blocks: buildBlock('B', buildEntity('ARC', 10, 0, 20, 0, 40, 1, 50, 0, 51, 90)) },
  ),
  LandXML: buildLandXml(SITE_LANDXML_CONTENT),
  GeoJSON: buildGeoJson([
    ['Point', [151.2093, -33.8688, 40], { name: 'A' }],
    [
      'Polygon',
      [
        [
          [151, -33],
          [151.1, -33],
          [151, -33.1],
          [151, -33],
        ],
      ],
    ],
  ]),
  KML: buildKml(
    '<Placemark><name>A</name><Point><coordinates>151.2093,-33.8688,40</coordinates></Point></Placemark><Placemark><LineString><coordinates>151,-33 151.1,-33.1</coordinates></LineString></Placemark>',
  ),
  get KMZ() {
    return buildKmz(this.KML);
  },
  GPX: '<gpx><wpt lat="-33.8688" lon="151.2093"><ele>40</ele><name>007</name><desc>Peg</desc></wpt><trk><trkseg><trkpt lat="-33" lon="151"/><trkpt lat="-33.1" lon="151.1"/></trkseg></trk></gpx>',
};

/** A point file with a header, on a 2 km site in UTM zone 56S. */
export function buildPointFile(pointCount, seed) {
  const { nextUniform } = createRandom(seed);
  const rows = Array.from({ length: pointCount }, (_, index) => {
    const values = [nextUniform(333e3, 335e3), nextUniform(6250e3, 6252e3), nextUniform(10, 60)];
    return `P${index + 1},${values.map((value) => value.toFixed(3))},GND\r\n`;
  });
  return `Point,Easting,Northing,Elevation,Code\r\n${rows.join('')}`;
}
