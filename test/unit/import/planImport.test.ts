import { validateLayerName } from '@/application/import/planLayerRename';
import { loadEpsgSystem } from '@/domain/geodesy/loadEpsgSystem';
import { METRIC_UNITS } from '@/quantities/units';

import { planFile } from '../../support/importFile';
import {
  buildGeoJson,
  buildLandXml,
  SAMPLE_FILES,
  SITE_LANDXML_CONTENT,
} from '../../support/importSamples';
import { buildPoint } from '../../support/records';
import { formatText } from '../../support/traverses/reports';

const US_FOOT = 1200 / 3937;
const ZONE_56S = { kind: 'utm', zone: { number: 56, hemisphere: 'S' } };
const UNSET = { georeference: { system: { kind: 'utm', zone: null } } };
const SYDNEY = { georeference: { system: ZONE_56S } };
const LOCAL = { georeference: { system: { kind: 'local' } } };
const IN_SURVEY_FEET = { ...LOCAL, units: { ...METRIC_UNITS, lengthUnit: 'us-ft' } };
const INCH_DRAWING =
  '0 SECTION 2 HEADER 9 $INSUNITS 70 1 0 ENDSEC 0 SECTION 2 ENTITIES 0 POINT 10 5 20 6 0 ENDSEC 0 EOF'.replaceAll(
    ' ',
    '\n',
  );
const GRID_FILE = 'P,E,N,Z\nA,334368.634,6250948.345,50';
/** (−33.8688, 151.2093) by PROJ. EGM96 is 22.42 m above the ellipsoid there. */
const SYDNEY_POINT = { e: expect.closeTo(334368.634, 3), n: expect.closeTo(6250948.345, 3) };
const listWarningCodes = ({ warnings }) => warnings.map(({ code }) => code);

test.each([
  [GRID_FILE, SYDNEY, []],
  [GRID_FILE, UNSET, ['system']],
  [INCH_DRAWING, SYDNEY, ['unit']],
  ['1;119,197;118,827', SYDNEY, ['decimalSeparator', 'coordinateOrder']],
  ['P,E,N,CS name\nA,1.5,2.5,Quarry 2019', SYDNEY, ['system']],
  ['P,lat,lon,height\nA,-33.8,151.2,50', IN_SURVEY_FEET, ['unit', 'heightReference']],
  [buildLandXml(SITE_LANDXML_CONTENT, 'foot'), IN_SURVEY_FEET, ['unit']],
  [SAMPLE_FILES.GeoJSON, UNSET, ['heightReference']],
  [SAMPLE_FILES.GPX, UNSET, []],
])('file %# leaves the expected questions open', async (content, project, questions) => {
  const { converter } = await planFile(content, { project });
  expect(converter.settings.openQuestions).toEqual(questions);
});

test('a system in feet chosen for a metric project asks for the unit', async () => {
  const plan = await planFile(GRID_FILE, { project: UNSET, system: await loadEpsgSystem(6428) });
  expect(plan.converter.settings.openQuestions).toEqual(['unit']);
  expect(plan.changes.project.georeference.system.epsgCode).toBe(6428);
});

test('positions become observations, and a stray one does not set the zone', async () => {
  const text =
    'Name,Latitude,Longitude,Ellipsoidal height,Lateral RMS\nZ,0,0,0,\nA,-33.8688,151.2093,50,0.014\nB,-33.869,151.21,50,';
  const plan = await planFile(text, { project: UNSET });
  expect(plan.changes.project.georeference.system).toEqual(ZONE_56S);
  expect(plan.names.points[1]).toMatchObject({
    ...SYDNEY_POINT,
    z: expect.closeTo(27.58, 1),
    source: 'imported',
    observation: { rawHeight: 50, heightReference: 'ellipsoid', horizontalAccuracy: 0.014 },
  });
  expect(plan.warnings).toMatchObject([{ message: expect.stringMatching(/^Outside the area.*Z/) }]);
});

test('ellipsoidal heights of grid points are converted, or left out on a local grid', async () => {
  const heightReference = 'ellipsoid';
  const { names } = await planFile(GRID_FILE, { project: SYDNEY, heightReference });
  expect(names.points).toMatchObject([{ z: expect.closeTo(27.58, 1), observation: null }]);
  const plan = await planFile(GRID_FILE, { project: LOCAL, heightReference });
  expect(plan).toMatchObject({ names: { points: [] }, unreadItems: [{ lineNumber: 2 }] });
});

test('elevations follow the unit in their own header', async () => {
  const { names } = await planFile('P,E,N,Elevation (ft)\nA,1.5,2.5,100', { project: LOCAL });
  expect(names.points).toMatchObject([{ e: 1.5, z: expect.closeTo(30.48, 9) }]);
});

test('points and lines on another zone are converted as PROJ converts them', async () => {
  const position = [889449.9971, 6244409.9773];
  const crs = { properties: { name: 'urn:ogc:def:crs:EPSG::32755' } };
  const text = buildGeoJson(
    [
      ['Point', position],
      ['LineString', [position, [889000, 6244000]]],
    ],
    { crs },
  );
  const plan = await planFile(text, { project: SYDNEY });
  expect(plan.names.points).toMatchObject([SYDNEY_POINT]);
  expect(plan.layers.datasets[0].content.lines[0].vertices[0]).toMatchObject(SYDNEY_POINT);
  expect(listWarningCodes(plan)).toEqual(['converted']);
});

test("a system's name gives its unit, and grids on one datum convert as in PROJ", async () => {
  const text =
    'Name,Easting,Northing,CS name\nA,3100000,1700000,NAD83(2011) / Colorado Central (ftUS) + NAVD88';
  const project = { georeference: { system: await loadEpsgSystem(6342) } };
  const [point] = (await planFile(text, { project })).names.points;
  expect(point).toMatchObject({
    e: expect.closeTo(487635.7807, 3),
    n: expect.closeTo(4400549.3847, 3),
  });
});

test('a changed unit scales points, lines, alignments and surfaces alike', async () => {
  const text = buildLandXml(SITE_LANDXML_CONTENT, 'foot');
  const {
    names,
    layers: { datasets },
  } = await planFile(text, { project: LOCAL, metresPerUnit: US_FOOT });
  const [linework, alignment, surface] = datasets.map(({ content }) => content);
  expect([
    names.points[0].n,
    linework.lines[0].vertices[0].n,
    alignment.elements[0].n,
    surface.coordinates[1],
    alignment.startChainage,
    alignment.profile[1].z,
  ]).toEqual([2000, 2000, 2000, 2000, 500, 12].map((feet) => expect.closeTo(feet * US_FOOT, 8)));
});

test('the observation of a full CSV is kept only where it gives the stated coordinates', async () => {
  const buildText = (elevation) =>
    `name,easting,northing,elevation,latitude,longitude,zone,timestamp,source,raw_height,raw_height_reference,pole_height,horizontal_accuracy,fix_count
A,334368.6336,6250948.3454,${elevation},-33.8688,151.2093,56S,2026-03-14T09:30:00.000Z,gnss,52,sea level,2,0.012,30`;
  const planPoint = async (elevation) =>
    (await planFile(buildText(elevation), { project: UNSET })).names.points[0];
  expect(await planPoint(50)).toMatchObject({
    z: 50,
    observation: {
      rawHeight: 52,
      poleHeight: 2,
      horizontalAccuracy: 0.012,
      sampleCount: 30,
      fixTime: Date.UTC(2026, 2, 14, 9, 30),
    },
  });
  expect(await planPoint(50.4)).toMatchObject({ z: 50.4, observation: null });
});

describe('flags', () => {
  const points = [buildPoint('site', 'CP', { e: 334000, n: 6251000 })];

  test.each([
    ['P,N,E\nA,334368.6,6250948.3', SYDNEY, /^Outside the area.*swapped/],
    ['P,N,E\nA,334368.6,6250948.3', LOCAL, /^Far from the project.*swapped/],
    ['P,E,N\nA,334368.6,6250948.3\nB,334000.5,6351000.5', SYDNEY, /\(100 km\): B\. Check/],
    ['P,E,N,lat,lon\nA,334268.6,6250758.3,-33.8688,151.2093', SYDNEY, /own latitude and longitude/],
  ])('%j is flagged', async (text, project, pattern) => {
    const { warnings } = await planFile(text, { project, points });
    expect(warnings.map(({ message }) => formatText(message))).toEqual([
      expect.stringMatching(pattern),
    ]);
  });

  test.each([
    [
      [-9999, 25.1, -999.999],
      [null, 25.1, null],
    ],
    [
      [-999, -1002.4],
      [-999, -1002.4],
    ],
  ])('the heights %j are stored as %j', async (heights, expectedHeights) => {
    const rows = heights.map((height, index) => `A${index},334368.6,625094${index}.3,${height}`);
    const plan = await planFile(['P,E,N,Z', ...rows].join('\n'), { project: SYDNEY });
    expect(plan.names.points.map(({ z }) => z)).toEqual(expectedHeights);
    expect(plan.notes).toHaveLength(Number(expectedHeights.includes(null)));
  });

  test('a file beside the project is not flagged', async () => {
    expect(listWarningCodes(await planFile(GRID_FILE, { project: SYDNEY, points }))).toEqual([]);
  });
});

describe('duplicate names', () => {
  const points = [buildPoint('site', 'a', { id: 'old', e: 0, n: 0 }), buildPoint('site', 'P1')];
  const text = 'P,E,N\nA,3,4\nB,1,0\nB,2,0\nB_2,3,0\n,4,0';

  test('a point that returns with another code shows that code as its difference', async () => {
    const { names } = await planFile('P,E,N,Code\nA,0,0,IP', { project: LOCAL, points });
    expect(names.duplicates.sameMark).toMatchObject([{ distance: 0, newCode: 'IP' }]);
  });

  test('a join command follows the point of its own file that is renamed', async () => {
    const plan = await planFile('P,E,N,Code\nA,3,4,FENCE1\nB,9,4,FENCE2 JPNA', {
      project: LOCAL,
      points,
      duplicateAction: 'rename',
    });
    expect(plan.names.points).toMatchObject([{ name: 'A_2' }, { code: 'FENCE2 JPNA_2' }]);
  });

  test.each([
    ['skip', ['B 1', 'B_2 3', 'P2 4']],
    ['replace', ['A 3', 'B 2', 'B_2 3', 'P2 4']],
    ['rename', ['A_2 3', 'B 1', 'B_3 2', 'B_2 3', 'P2 4']],
  ])('%s', async (duplicateAction, expected) => {
    const { names } = await planFile(text, { project: LOCAL, points, duplicateAction });
    expect(names.points.map(({ name, e }) => `${name} ${e}`)).toEqual(expected);
    expect(names).toMatchObject({
      repeatedNames: ['B'],
      duplicates: {
        different: [
          { name: 'A', distance: 5 },
          { name: 'B', distance: 1 },
        ],
      },
    });
    expect(names.points[0].id === 'old').toBe(duplicateAction === 'replace');
  });
});

test('Replace ignores an identical point, and keeps the level of the same mark only', async () => {
  const values = {
    e: 10.00004,
    n: 20,
    z: 5,
    code: 'IP',
    positionOrigin: { calculationId: 'c', key: 'k' },
  };
  const points = ['A', 'B', 'C'].map((name) => buildPoint('site', name, values));
  const { names } = await planFile('P,E,N\nA,10.0000,20.0000\nB,10.02,20\nC,20,20', {
    project: LOCAL,
    points,
    sameMarkAction: 'replace',
    duplicateAction: 'replace',
  });
  expect(names.duplicates).toMatchObject({
    identical: [{ name: 'A' }],
    sameMark: [{ name: 'B', distance: expect.closeTo(0.01996, 6) }],
    different: [{ name: 'C' }],
  });
  expect(names.points).toMatchObject([
    { id: points[1].id, e: 10.02, z: 5, code: 'IP', positionOrigin: null },
    { id: points[2].id, e: 20, z: null, code: 'IP' },
  ]);
  expect(names.unlevelledNames).toEqual(['C']);
});

test("a project without points takes the file's unit on request", async () => {
  const planUnits = async (options) =>
    (await planFile('P,E (US ft),N (US ft)\nA,1.5,2.5', { project: LOCAL, ...options })).changes
      .project.units;
  expect(await planUnits({ shouldApplyUnit: true })).toEqual({
    ...METRIC_UNITS,
    lengthUnit: 'us-ft',
    landAreaUnit: 'acre',
    volumeUnit: 'yd3',
  });
  expect(await planUnits({})).toBeUndefined();
  expect(
    await planUnits({ shouldApplyUnit: true, points: [buildPoint('site', 'B')] }),
  ).toBeUndefined();
});

describe('importing a file again', () => {
  const buildFile = (e) =>
    buildGeoJson([
      [
        'LineString',
        [
          [e, 2000],
          [1100, 2000],
        ],
      ],
    ]);
  const planLayers = async (e, options) =>
    (await planFile(buildFile(e), { project: LOCAL, ...options })).layers;

  test('adds no second copy of unchanged linework, even after it was renamed', async () => {
    const datasets = [{ ...(await planLayers(1000)).datasets[0], name: 'Fence' }];
    expect(await planLayers(1000, { datasets })).toEqual({
      datasets: [],
      unchangedNames: ['Fence'],
      existingNames: [],
    });
  });

  test.each([
    ['replace', [{ name: 'site', isSameRecord: true }]],
    ['rename', [{ name: 'site_2', isSameRecord: false }]],
    ['skip', []],
  ])('%s applies to changed linework', async (duplicateLayerAction, expected) => {
    const { datasets } = await planLayers(1000);
    const layers = await planLayers(1001, { datasets, duplicateLayerAction });
    expect(layers.existingNames).toEqual(['site']);
    expect(
      layers.datasets.map(({ id, name }) => ({ name, isSameRecord: id === datasets[0].id })),
    ).toEqual(expected);
  });
});

test('a layer cannot take the name of another', () => {
  const summaries = [
    { id: 'a', name: 'Fence' },
    { id: 'b', name: 'Road' },
  ];
  expect(validateLayerName(summaries, 'b', 'FENCE')).toEqual({ id: 'Another layer has this name' });
  expect(validateLayerName(summaries, 'a', 'FENCE')).toBeNull();
});
