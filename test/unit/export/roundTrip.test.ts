import fc from 'fast-check';

import { completeJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { writePointsCsv } from '@/formats/points/writePointsCsv';
import { createTypedObservation } from '@/model/observation';

import {
  buildLinework,
  buildPyramid,
  buildRoad,
  buildSitePoints,
  buildSiteProject,
  exportSite,
  KERB,
  offsetOrigin,
  ORIGIN,
  PARCEL,
} from '../../support/exportSite';
import { planFile, readContents } from '../../support/importFile';
import { buildPoint, buildPoints } from '../../support/records';

const UNIT_LENGTHS = { m: 1, ft: 0.3048, 'us-ft': 1200 / 3937 };
const COORDINATE_ORDERS = { pnezd: 'ne', penzd: 'en' };
const MAP_WRITERS = ['geoJson', 'kml', 'gpx'];
const WRITERS = ['pointsCsv', 'fullCsv', 'pnezd', 'penzd', 'dxf', 'landXml', ...MAP_WRITERS];

/** Matches `value` with each of its numbers to 0.1 mm. */
function createToleranceMatcher(value) {
  if (typeof value === 'number') return expect.closeTo(value, -Math.log10(2e-4));
  if (Array.isArray(value)) return value.map(createToleranceMatcher);
  if (value === null || typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, createToleranceMatcher(item)]),
  );
}

/** Exports and imports. Positions return to the grid, in metres, by what the file declares. */
async function runRoundTrip(writerId, lengthUnit, exportedContents) {
  const project = buildSiteProject(lengthUnit);
  const grid = await loadProjectGrid(project.georeference);
  const text =
    writerId === 'pointsCsv'
      ? completeJob(writePointsCsv(exportedContents.points, grid, project.units))
      : (await exportSite(writerId, { project, ...exportedContents })).value;
  const coordinateOrder = COORDINATE_ORDERS[writerId];
  const contents = readContents(text, { coordinateOrder, keepsAllRows: true });
  const unitLength = coordinateOrder ? UNIT_LENGTHS[lengthUnit] : contents.metresPerUnit;
  const convertPosition = (e, n, z) => ({
    ...(contents.isGeographic
      ? grid.convertToGrid({ longitude: e, latitude: n })
      : { e: e * unitLength, n: n * unitLength }),
    z: typeof z === 'number' ? z * unitLength : null,
  });
  return {
    ...contents,
    points: contents.points.map(({ name, code, e, n, longitude, latitude, height }) => ({
      name,
      code: code || null,
      ...(contents.isGeographic
        ? convertPosition(longitude, latitude, height)
        : convertPosition(e, n, height)),
    })),
    lines: contents.lines.map((line) => ({
      ...line,
      vertices: line.vertices.map((vertex) => ({
        ...vertex,
        ...convertPosition(vertex.e, vertex.n, vertex.z),
      })),
    })),
  };
}

async function expectPointsRestored(writerId, lengthUnit, points) {
  const importedContents = await runRoundTrip(writerId, lengthUnit, { points });
  expect(importedContents.points).toEqual(
    createToleranceMatcher(points.map(({ name, code, e, n, z }) => ({ name, code, e, n, z }))),
  );
}

describe.each(WRITERS)('%s', (writerId) => {
  test.each(Object.keys(UNIT_LENGTHS))('restores points from %s', (lengthUnit) =>
    expectPointsRestored(writerId, lengthUnit, [...buildSitePoints(), ...buildPoints('site', 30)]),
  );

  test('restores any name and code', async () => {
    const createText = (maxLength) =>
      fc
        .string({
          unit: fc.constantFrom(...`aU07 ,;\t\n"'<>&^%d\\+-=#Ø測📍`),
          maxLength,
          size: 'max',
        })
        .filter((text) => text.trim() !== '');
    const property = fc.asyncProperty(createText(12), createText(150), (name, code) =>
      expectPointsRestored(writerId, 'm', [
        ...buildPoints('site', 3),
        buildPoint('site', name, offsetOrigin(1, 1, { code })),
      ]),
    );
    await fc.assert(property, { seed: 1, numRuns: 60 });
  });
});

describe.each(Object.keys(UNIT_LENGTHS))('figures in %s', (lengthUnit) => {
  test.each(['dxf', 'landXml'])('%s restores arcs, sloping lines and faces', async (writerId) => {
    const pyramid = buildPyramid();
    const { lines, surfaces } = await runRoundTrip(writerId, lengthUnit, {
      figures: [buildLinework(), pyramid],
    });
    expect(lines.slice(0, 2)).toMatchObject(
      createToleranceMatcher(
        [PARCEL, KERB].map(({ vertices, isClosed }) => ({ vertices, isClosed })),
      ),
    );
    const listCorners = ({ coordinates, triangles }, unitLength) =>
      triangles.map((index) =>
        coordinates.slice(3 * index, 3 * index + 3).map((value) => value * unitLength),
      );
    expect(listCorners(surfaces[0].content, UNIT_LENGTHS[lengthUnit])).toEqual(
      createToleranceMatcher(listCorners(pyramid.content, 1)),
    );
  });

  test('landXml restores an alignment', async () => {
    const { name, content } = buildRoad();
    const { alignments } = await runRoundTrip('landXml', lengthUnit, { figures: [buildRoad()] });
    expect(alignments).toMatchObject([createToleranceMatcher({ name, content })]);
  });

  test.each(MAP_WRITERS)('%s restores lines', async (writerId) => {
    const vertices = [offsetOrigin(0, 0), offsetOrigin(15, 0), offsetOrigin(15, 30)];
    const triangle = { ...PARCEL, vertices };
    const { lines } = await runRoundTrip(writerId, lengthUnit, {
      figures: [buildLinework([triangle, KERB])],
    });
    expect(lines.map((line) => [line.name, line.vertices.slice(0, 3)])).toMatchObject(
      createToleranceMatcher([triangle, KERB].map((line) => [line.name, line.vertices])),
    );
  });
});

test.each(['geoJson', 'kml', 'gpx'])(
  '%s keeps the levels of a calibrated site',
  async (writerId) => {
    const observation = { ...createTypedObservation(ORIGIN, 50), heightReference: 'ellipsoid' };
    const benchmark = {
      id: 'bm',
      name: 'BM',
      observation,
      e: null,
      n: null,
      z: 100,
      usesVertical: true,
    };
    const project = buildSiteProject();
    project.georeference.calibration = {
      pairs: [benchmark],
      horizontalModel: 'shift',
      verticalModel: 'shift',
    };
    const { value } = await exportSite(writerId, {
      project,
      points: buildSitePoints().slice(0, 1),
    });
    expect((await planFile(value, { project })).names.points[0].z).toBeCloseTo(25.1234, 4);
  },
);
