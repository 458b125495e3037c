import assert from 'node:assert/strict';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import { createTemporaryDirectory } from '../native/commands';
import { buildExampleProject } from '../support/exampleProject';
import {
  buildLinework,
  buildPyramid,
  buildRoad,
  buildSitePoints,
  buildSiteProject,
  exportSite,
  KERB,
  ORIGIN,
  PARCEL_AREA,
  SPECIAL_NAMES,
} from '../support/exportSite';
import { assertNear, queryXml, readFeatures, runTool } from './tools';

const SCHEMA_PATH = path.join(
  process.env.REFERENCE_DIR ?? 'test/reference',
  'files/landxml/LandXML-1.2.xsd',
);
const UNIT_LENGTHS = { m: 1, 'us-ft': 1200 / 3937 };
/** 0.1 mm, in metres and in degrees. */
const TOLERANCE = 1e-4;
const DEGREE_TOLERANCE = 1e-9;

const DXF_OPTIONS = [
  ...['--config', 'OGR_ARC_STEPSIZE', '0.05'],
  // GDAL 3.6 ignores that the AutoCAD 2007 format is UTF-8.
  ...['--config', 'DXF_ENCODING', 'UTF-8'],
];

const outputDirectory = createTemporaryDirectory();

async function writeSite(writerId, fileName, contents = {}) {
  const outcome = await exportSite(writerId, {
    points: buildSitePoints(),
    figures: [buildLinework(), buildPyramid(), buildRoad()],
    ...contents,
  });
  const filePath = path.join(outputDirectory, fileName);
  writeFileSync(filePath, outcome.value);
  return filePath;
}

/** The example of every calculator. */
function buildExampleContents() {
  const { points, calculations, datasets } = buildExampleProject();
  const figures = calculations
    .filter(({ result }) => result)
    .map((calculation) => ({
      ...datasets.find(({ calculationId }) => calculationId === calculation.id),
      ...calculation,
    }));
  return { points, figures };
}

test('ogrinfo reads the full CSV', async () => {
  const options = [
    'X_POSSIBLE_NAMES=easting',
    'Y_POSSIBLE_NAMES=northing',
    'Z_POSSIBLE_NAMES=elevation',
  ];
  const filePath = await writeSite('fullCsv', 'site.csv');
  const [control, planPoint, ...others] = readFeatures(filePath, [
    '-al',
    ...options.flatMap((option) => ['-oo', option]),
  ]);
  assertNear(control.positions[0], [ORIGIN.e, ORIGIN.n, 25.1234], TOLERANCE);
  assertNear(
    [control.latitude, control.longitude],
    [ORIGIN.latitude, ORIGIN.longitude],
    DEGREE_TOLERANCE,
  );
  assertNear(planPoint.positions[0], [ORIGIN.e + 10, ORIGIN.n - 5], TOLERANCE);
  assert.deepEqual(
    others.map(({ name }) => name),
    SPECIAL_NAMES.map((name) => name.replace(/^=/, "'=")),
  );
});

for (const [lengthUnit, unitLength] of Object.entries(UNIT_LENGTHS)) {
  test(`ogrinfo reads the DXF in ${lengthUnit}`, async () => {
    const filePath = await writeSite('dxf', `${lengthUnit}.dxf`, {
      project: buildSiteProject(lengthUnit),
    });
    const features = readFeatures(filePath, [
      ...DXF_OPTIONS,
      ...['-sql', 'SELECT Layer, Text FROM entities'],
    ]);
    const listLayer = (name) => features.filter(({ layer }) => layer === name);
    const listMetres = (positions) => positions.flat().map((value) => value * unitLength);
    const readAreas = (layer) =>
      readFeatures(filePath, [
        ...DXF_OPTIONS,
        ...['-sql', `SELECT OGR_GEOM_AREA AS area FROM entities WHERE Layer = '${layer}'`],
      ]).map(({ area }) => area * unitLength ** 2);

    assertNear(
      listMetres(listLayer('CTRL')[0].positions),
      [ORIGIN.e, ORIGIN.n, 25.1234],
      TOLERANCE,
    );
    assert.deepEqual(
      features.filter(({ layer }) => layer.endsWith('-NAME')).map(({ text }) => text),
      ['CP1', 'NOZ', ...SPECIAL_NAMES.map((name) => name.replace('%%', '% %'))],
    );
    assertNear(readAreas('BOUNDARY'), [PARCEL_AREA], 0.01);
    assertNear(
      listMetres(listLayer('KERB')[0].positions),
      KERB.vertices.flatMap(({ e, n, z }) => [e, n, z]),
      TOLERANCE,
    );
    assertNear(
      listMetres(listLayer('Road')[0].positions.at(-1)).slice(0, 2),
      [ORIGIN.e + 200, ORIGIN.n + 300],
      TOLERANCE,
    );

    const faces = listLayer('Pile-FACES');
    assert.equal(faces.length, 4);
    assertNear(listMetres(faces[0].positions[2]), [ORIGIN.e + 10, ORIGIN.n + 10, 6], TOLERANCE);
    assertNear(
      listMetres(listLayer('Pile-CONTOUR-MAJOR').at(-1).positions[0]).slice(2),
      [5],
      TOLERANCE,
    );
    assertNear(readAreas('Pile-CONTOUR-MAJOR').slice(-1), [(20 / 6) ** 2], 0.001);
  });
}

for (const [writerId, extension, codeField] of [
  ['geoJson', 'geojson', 'code'],
  ['kml', 'kml', 'code'],
  ['gpx', 'gpx', 'desc'],
]) {
  test(`ogrinfo reads the ${extension} file`, async () => {
    const features = readFeatures(await writeSite(writerId, `site.${extension}`));
    const [control, planPoint, ...others] = features;
    assertNear(
      control.positions[0],
      [ORIGIN.longitude, ORIGIN.latitude, 25.1234].slice(0, extension === 'gpx' ? 2 : 3),
      DEGREE_TOLERANCE,
    );
    if (extension === 'gpx') assert.deepEqual([control.ele, planPoint.ele], ['25.1234', undefined]);
    assert.deepEqual(
      others.slice(0, SPECIAL_NAMES.length).map((feature) => [feature.name, feature[codeField]]),
      SPECIAL_NAMES.map((name) => [name, name]),
    );

    // GDAL projects the parcel back onto the grid. A positive area means counter-clockwise.
    const parcel = features.find(({ name }) => name === 'Lot 4');
    assert.equal(parcel.geometryType, extension === 'gpx' ? 'MULTILINESTRING' : 'POLYGON');
    const input = parcel.positions.map((position) => position.join(' ')).join('\n');
    const ring = runTool('gdaltransform', ['-s_srs', 'EPSG:4326', '-t_srs', 'EPSG:32756'], input)
      .trim()
      .split('\n')
      .map((line) => line.split(' '))
      .map(([e, n]) => [e - ORIGIN.e, n - ORIGIN.n]);
    const area = ring
      .slice(1)
      .reduce((sum, [e, n], index) => sum + (ring[index][0] * n - e * ring[index][1]) / 2, 0);
    assertNear(ring[0], [0, 0], TOLERANCE);
    assertNear([area], [PARCEL_AREA], 0.04);
  });
}

describe('LandXML', () => {
  test('xmllint reads its names and coordinates', async () => {
    const filePath = await writeSite('landXml', 'site.xml');
    const readNumbers = (expression) => queryXml(filePath, expression).split(' ').map(Number);
    assert.equal(queryXml(filePath, '//_:CoordinateSystem/@epsgCode'), '32756');
    assertNear(readNumbers('//_:CgPoint[1]'), [ORIGIN.n, ORIGIN.e, 25.1234], TOLERANCE);
    assertNear(readNumbers('//_:CgPoint[2]'), [ORIGIN.n - 5, ORIGIN.e + 10], TOLERANCE);
    assertNear(
      readNumbers('//_:Parcel//_:Curve[@rot="cw"]/_:Center'),
      [ORIGIN.n + 150, ORIGIN.e + 50],
      TOLERANCE,
    );
    assertNear(readNumbers('//_:P[@id="5"]'), [ORIGIN.n + 10, ORIGIN.e + 10, 6], TOLERANCE);
    assert.equal(queryXml(filePath, '//_:F[1]'), '1 2 5');
    assert.deepEqual(
      SPECIAL_NAMES.map((_, index) => queryXml(filePath, `//_:CgPoint[${index + 3}]/@name`)),
      SPECIAL_NAMES,
    );
  });

  const skip = !existsSync(SCHEMA_PATH) && `${SCHEMA_PATH} is absent; set REFERENCE_DIR`;
  test('it is valid against the schema', { skip }, async () => {
    const filePaths = [
      await writeSite('landXml', 'metres.xml'),
      await writeSite('landXml', 'feet.xml', { project: buildSiteProject('us-ft') }),
      await writeSite('landXml', 'examples.xml', buildExampleContents()),
    ];
    runTool('xmllint', ['--nonet', '--noout', '--quiet', '--schema', SCHEMA_PATH, ...filePaths]);
  });
});

test('ogrinfo reads the figures of every calculator', async () => {
  const contents = buildExampleContents();
  const features = readFeatures(await writeSite('dxf', 'examples.dxf', contents));
  assert.ok(features.length > contents.points.length);
  assert.ok(features.every(({ positions }) => positions.flat().every(Number.isFinite)));
});
