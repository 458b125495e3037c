import fc from 'fast-check';
import Papa from 'papaparse';

import { findCalculator } from '@/calculators/registry';
import { JobCancelledError, runJob } from '@/core/job';
import { formatLabel } from '@/core/message';
import { createNameRegistry } from '@/formats/export/nameRegistry';

import {
  buildCrossedArea,
  buildLinework,
  buildPyramid,
  buildRoad,
  buildSitePoints,
  buildSiteProject,
  exportSite,
  KERB,
  offsetOrigin,
  ORIGIN,
  prepareExport,
} from '../../support/exportSite';
import { buildObservation, buildPair } from '../../support/geodesy';
import { readContents } from '../../support/importFile';
import { buildPoint, buildPoints } from '../../support/records';
import { runCalculator } from '../../support/runCalculator';
import { buildComputedCalculation, linkPoint } from '../../support/traverseChain';

const MAP_WRITERS = ['geoJson', 'kml', 'gpx'];
const FIGURE_WRITERS = ['dxf', 'landXml', ...MAP_WRITERS];
const LOCAL_PROJECT = buildSiteProject('m', { georeference: { system: { kind: 'local' } } });

const formatWarnings = ({ warnings }) =>
  warnings.map(({ code, message }) => ({ code, message: formatLabel(message) }));
const listCodes = (outcome) => outcome.warnings.map(({ code }) => code);
const readFeatures = async (contents) =>
  JSON.parse((await exportSite('geoJson', contents)).value).features;

/** A 100 m square whose last leg is 1 m too long. */
function buildFailedLoop() {
  const legs = [
    ['90', '100'],
    ['180', '100'],
    ['270', '100'],
    ['0', '101'],
  ].map(([bearing, distance]) => ({ bearing, distance }));
  const start = { name: 'S', e: String(ORIGIN.e), n: String(ORIGIN.n) };
  return buildComputedCalculation('traverse', 'Loop', { start, legs, closeOnStart: true });
}

describe('PNEZD and PENZD', () => {
  const points = [
    buildPoint('site', '-1', { e: 304.8, n: 609.6, z: -3.048, code: '5/8" IR' }),
    buildPoint('site', 'A,B', { e: 0, n: 30.48, code: 'Ø' }),
  ];

  test('write the names unchanged, in the project unit, with no header or byte order mark', async () => {
    const project = buildSiteProject('ft');
    const outcome = await exportSite('pnezd', { points, project });
    expect(outcome.value).toBe(
      '-1,2000.0000,1000.0000,-10.0000,5/8" IR\r\n"A,B",100.0000,0.0000,,Ø\r\n',
    );
    expect(listCodes(outcome)).toEqual(['noElevation', 'quotedText', 'nonAsciiText']);
    expect((await exportSite('penzd', { points, project })).value).toMatch(
      /^-1,1000.0000,2000.0000,/,
    );
  });

  test('list the start of a loop once, and report the failed check that they cannot carry', async () => {
    const outcome = await exportSite('penzd', { outputSource: buildFailedLoop() });
    expect(outcome.value.trim().split('\r\n')).toHaveLength(4);
    expect(listCodes(outcome)).toContain('lostWarnings');
  });
});

test("the full CSV reads back a receiver's solution, antenna offset and own accuracy", async () => {
  const solution = { fixType: 'float', satelliteCount: 17, pdop: 1.4, correctionAge: 1.5 };
  const values = {
    rawHeight: 50,
    poleHeight: 2,
    antennaOffset: 0.134,
    verticalAccuracy: 0.02,
    solution,
  };
  const observation = buildObservation(ORIGIN, values);
  const points = [
    buildPoint('site', 'G1', offsetOrigin(0, 0, { z: 25.446, source: 'gnss', observation })),
  ];
  const outcome = await exportSite('fullCsv', { points });
  const [point] = readContents(outcome.value).points;
  expect(point.measurement).toMatchObject(values);
  expect(point.attributes ?? []).toEqual([]);
});

test('the full CSV states how each point was measured, and the warnings of its calculation', async () => {
  const loop = buildFailedLoop();
  const observation = buildObservation(ORIGIN, { rawHeight: 50, poleHeight: 2 });
  const points = [
    buildPoint('site', 'G1', offsetOrigin(0, 0, { z: 25.58, source: 'gnss', observation })),
    buildPoint('site', 'T1', {
      source: 'computed',
      positionOrigin: { calculationId: loop.id, key: 'T1' },
    }),
  ];
  const outcome = await exportSite('fullCsv', {
    points,
    reports: new Map([[loop.id, loop.result.report]]),
  });
  expect(Papa.parse(outcome.value.trim(), { header: true }).data).toMatchObject([
    {
      latitude: '-33.8688000000',
      unit: 'm',
      coordinate_system: 'UTM zone 56S',
      height_datum: 'EGM96',
      source: 'gnss',
      raw_height: '50.0000',
      raw_height_reference: 'ellipsoid',
      pole_height: '2.0000',
      horizontal_accuracy: '0.0100',
      vertical_accuracy: '1.0002',
      receiver_vertical_accuracy: '0.0200',
      warnings: '',
    },
    {
      elevation: '',
      latitude: '',
      height_datum: '',
      horizontal_accuracy: '',
      warnings: expect.stringMatching(/FAILS: 1:401/),
    },
  ]);
  expect(formatWarnings(outcome)).toEqual([
    { code: 'noLatitude', message: expect.stringMatching(/^T1: /) },
  ]);
});

describe('figures', () => {
  test.each(FIGURE_WRITERS)('%s holds warnings and failed checks', async (writerId) => {
    const { value } = await exportSite(writerId, {
      figures: [buildCrossedArea(), buildFailedLoop()],
    });
    expect(value).toContain('Polygon crosses itself; area may be wrong');
    expect(value).toContain('FAILS: 1:401');
  });

  test('omit misclosures, construction lines and local sketches', async () => {
    const loop = buildFailedLoop();
    const [sketch] = loop.result.report.sketches;
    expect(sketch.shapes.map(({ role }) => role)).toEqual(
      expect.arrayContaining(['error', 'construction']),
    );
    const curve = buildComputedCalculation('curve', 'Bend', { delta: '30', radius: '200' });
    const features = await readFeatures({ figures: [loop, curve] });
    expect(features.map(({ geometry }) => geometry.type)).toEqual([
      'Point',
      'Point',
      'Point',
      'Point',
      'Polygon',
    ]);
  });

  test('omit the generalized relief of a surface', async () => {
    const { texts } = findCalculator('surface-volume').example;
    const volume = buildComputedCalculation('surface-volume', 'Heap', texts);
    expect(volume.result.geometry.relief.contours).not.toEqual([]);
    const features = await readFeatures({ points: buildSitePoints(), figures: [volume] });
    expect(features.filter(({ geometry }) => geometry.type !== 'Point')).toEqual([]);
  });

  test('a placed deed is a parcel with its true arc', async () => {
    const calls = [
      { bearing: '0', distance: '150' },
      { type: 'right', radius: '50', arc: '78.54' },
      { bearing: '90', distance: '100' },
      { bearing: '180', distance: '200' },
      { bearing: '270', distance: '150' },
    ];
    const deed = buildComputedCalculation('deed', 'Lot', {
      calls,
      placement: 'start',
      start: { e: '1000', n: '2000' },
    });
    const { value } = await exportSite('landXml', { figures: [deed] });
    expect(value).toMatch(
      /<Parcel .*<Curve [^>]*rot="cw" radius="50".*<Center>2150 1050<.*<\/Parcel>/s,
    );
  });

  test('the shaded part cut off an area is a parcel of its own', async () => {
    const texts = { ...findCalculator('area').example.texts, cutRule: 'parallel', cutArea: '500' };
    const area = buildComputedCalculation('area', 'Plot', texts);
    expect((await exportSite('landXml', { figures: [area] })).value).toMatch(
      /<Parcel name="Plot".*<Parcel name="Plot-CUT"/s,
    );
  });

  test('a corner on a stored point is written once, with its name and elevation', async () => {
    const [control] = buildSitePoints();
    const corners = [
      linkPoint(control),
      ...['B', 'C'].map((name, index) => ({
        name,
        e: String(control.e + 15),
        n: String(control.n + 30 * index),
      })),
    ];
    const figures = [
      buildComputedCalculation('area', 'Plot', { points: corners.map((point) => ({ point })) }),
    ];
    const projectPoints = [control];
    for (const points of [projectPoints, []]) {
      const features = await readFeatures({ points, projectPoints, figures });
      expect(features.map(({ properties }) => properties.name)).toEqual(['CP1', 'B', 'C', 'Plot']);
      expect(features[0].geometry.coordinates[2]).toBe(25.1234);
    }
  });

  test('a KML description is escaped as HTML and again as XML', async () => {
    const area = buildCrossedArea();
    area.result.report.warnings = [{ code: 'example', message: '<b>A</b>' }];
    expect((await exportSite('kml', { figures: [area] })).value).toContain(
      '<description>&amp;lt;b&amp;gt;A',
    );
  });
});

describe('limitations', () => {
  const unplottedPoint = buildPoint('site', 'G1', {
    e: null,
    n: null,
    z: 1,
    observation: buildObservation(ORIGIN),
  });
  const assumedPoint = buildPoint('site', 'L1', { z: 1 });

  test.each(MAP_WRITERS)(
    '%s names local points, and refuses a file of only those',
    async (writerId) => {
      const outcome = await exportSite(writerId, {
        project: LOCAL_PROJECT,
        points: [unplottedPoint, assumedPoint],
        figures: [buildLinework()],
      });
      expect(formatWarnings(outcome)).toEqual([
        { code: 'noLatitude', message: expect.stringMatching(/^Plan, L1: /) },
      ]);
      expect(outcome.value).not.toContain('L1');
      expect((await exportSite(writerId, { points: [assumedPoint] })).ok).toBe(false);
    },
  );

  test.each(['pnezd', 'dxf', 'landXml'])(
    '%s names points with no grid position',
    async (writerId) => {
      const outcome = await exportSite(writerId, { points: [unplottedPoint, assumedPoint] });
      expect(formatWarnings(outcome)).toEqual([
        { code: 'noGridPosition', message: expect.stringMatching(/^G1: /) },
      ]);
      expect(outcome.value).not.toContain('G1');
      expect((await exportSite(writerId, { points: [unplottedPoint] })).ok).toBe(false);
    },
  );

  test.each([
    ['dxf', ['noElevation', 'layerName', 'partialElevations', 'slopingArcs', 'planOnly']],
    ['landXml', ['noElevation', 'controlCharacters']],
    ['gpx', ['noElevation', 'partialElevations', 'planOnly', 'controlCharacters']],
  ])('%s reports each approximation', async (writerId, expectedCodes) => {
    const [first, ...others] = KERB.vertices;
    const lines = [{ z: null }, { bulge: 0.1 }].map((values) => ({
      ...KERB,
      vertices: [{ ...first, ...values }, ...others],
    }));
    const points = [buildPoint('site', 'P1', offsetOrigin(0, 0, { code: 'A\x07B' }))];
    const figures = [buildLinework(lines), buildPyramid(), buildRoad()];
    expect(listCodes(await exportSite(writerId, { points, figures }))).toEqual(expectedCodes);
  });

  test('LandXML reports a template that has no profile', async () => {
    const definition = findCalculator('alignment');
    const { dataset } = runCalculator(definition, { ...definition.example.texts, profile: [] });
    const { warnings } = await exportSite('landXml', { figures: [{ ...buildRoad(), ...dataset }] });
    expect(formatWarnings({ warnings })).toContainEqual({
      code: 'roadSections',
      message: expect.stringMatching(/^Road: .*Give it a profile/),
    });
  });

  test('LandXML declares no EPSG code for a calibrated grid', async () => {
    const project = buildSiteProject();
    const pairs = [buildPair(buildObservation(ORIGIN), offsetOrigin(2, 1))];
    project.georeference.calibration = { pairs, horizontalModel: 'shift', verticalModel: 'shift' };
    const { value } = await exportSite('landXml', { project, points: [assumedPoint] });
    expect(value).toContain('<CoordinateSystem desc="UTM zone 56S, calibrated to site"/>');
  });
});

describe('DXF', () => {
  test.each([
    ['m', 6],
    ['ft', 2],
    ['us-ft', 21],
  ])('declares %s', async (lengthUnit, unitCode) => {
    const { value } = await exportSite('dxf', {
      project: buildSiteProject(lengthUnit),
      points: buildSitePoints(),
    });
    expect(value).toContain(`$INSUNITS\n70\n${unitCode}\n`);
  });

  test('omits labels and faces on request', async () => {
    const dxfOptions = { hasLabels: false, hasFaces: false };
    const { value } = await exportSite('dxf', {
      points: buildSitePoints(),
      figures: [buildPyramid()],
      dxfOptions,
    });
    expect(value).not.toMatch(/3DFACE|-NAME/);
    expect(value).toContain('Pile-CONTOUR-MINOR');
  });

  test('any text leaves the group codes paired, the layers valid and the handles unique', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 300, size: 'max' }),
      fc.string({ unit: fc.constantFrom(...'aA0\r\n^ ,:-'), maxLength: 3 }),
    );
    const property = fc.asyncProperty(fc.array(text, { minLength: 1 }), async (texts) => {
      const points = texts.map((code) => buildPoint('site', code.slice(0, 80), { code }));
      const lines = (await exportSite('dxf', { points })).value.trimEnd().split(/\r|\n/);
      const tags = lines.flatMap((code, index) =>
        index % 2 ? [] : { code, value: lines[index + 1] },
      );
      const listValues = (code) =>
        tags.filter((tag) => tag.code === code).map(({ value }) => value);
      expect(tags.filter(({ code }) => !/^\d+$/.test(code))).toEqual([]);
      const layers = tags
        .filter((_, index) => tags[index - 1]?.value === 'AcDbLayerTableRecord')
        .map(({ value }) => value);
      expect(new Set(layers.map((name) => name.toUpperCase())).size).toBe(layers.length);
      expect(layers.filter((name) => !/^[^<>/\\":;?*|,=`]{1,255}$/.test(name))).toEqual([]);
      expect(layers).toEqual(expect.arrayContaining(listValues('8')));
      expect(listValues('1000').filter((value) => Buffer.byteLength(value) > 255)).toEqual([]);
      const [seed, ...handles] = listValues('5').map((handle) => parseInt(handle, 16));
      expect(new Set(handles).size).toBe(handles.length);
      expect(seed).toBeGreaterThan(Math.max(...handles));
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

test.each([...FIGURE_WRITERS, 'pnezd', 'fullCsv'])(
  '%s reports progress and can be cancelled',
  async (writerId) => {
    const createJob = await prepareExport(writerId, {
      points: buildPoints('site', 1000),
      figures: [buildLinework(), buildPyramid()],
    });
    const fractions = [...createJob()];
    expect(fractions.length).toBeGreaterThan(5);
    expect(
      fractions.filter(
        (fraction, index) => !(fraction >= (fractions[index - 1] ?? 0) - 1e-9 && fraction <= 1),
      ),
    ).toEqual([]);
    await expect(runJob(createJob(), { signal: AbortSignal.abort() })).rejects.toThrow(
      JobCancelledError,
    );
  },
);

test('a name registry ignores case and never reuses a suffixed name', () => {
  expect(['A', 'A_2', 'a', 'A', 'A_3'].map(createNameRegistry())).toEqual([
    'A',
    'A_2',
    'a_3',
    'A_4',
    'A_3_2',
  ]);
});
