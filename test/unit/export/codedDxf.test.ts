import { parseDxfEntities } from '../../support/dxfEntities';
import { readContents } from '../../support/importFile';
import { exportProjectDxf } from '../../support/projectDrawings';
import { CODED_SHOTS, createShotProject } from '../../support/projectExports';

/** The flags, colour index and line type of each layer, by name. */
function readLayers(text) {
  const pattern = /AcDbLayerTableRecord\n2\n(.*)\n70\n(.*)\n62\n(.*)\n6\n(.*)/g;
  return Object.fromEntries(
    [...text.matchAll(pattern)].map(([, name, ...values]) => [name, values]),
  );
}

test("the layers are the library's, with its colours and line types", async () => {
  const text = await exportProjectDxf(await createShotProject(CODED_SHOTS));
  const layers = readLayers(text);
  expect(Object.keys(layers).filter((name) => name.includes('TREE'))).toEqual([
    'TREES',
    'TREES-ELEV',
  ]);
  expect(layers).toMatchObject({
    FENCE: ['0', '30', 'DASHDOT'],
    KERB: ['0', '7', 'Continuous'],
    'OTHER-NAME': ['1', '7', 'Continuous'],
  });
  expect(text).toMatch(/AcDbLinetypeTableRecord\n2\nDASHDOT\n/);
  const entities = parseDxfEntities(text);
  const listTrees = (expectedType) =>
    entities.filter((entity) => entity.type === expectedType && entity[8][0] === 'TREES');
  expect(listTrees('INSERT').map((entity) => entity[2][0])).toEqual(Array(8).fill('SURVEY-STAR'));
  expect(
    listTrees('CIRCLE')
      .slice(-2)
      .map((entity) => Number(entity[40])),
  ).toEqual([0.4, 4]);
  expect(text).toContain('IL 10.500 m');
});

test('importing it again gives the points, without their symbols and labels', async () => {
  const { points, drawing } = readContents(
    await exportProjectDxf(await createShotProject(CODED_SHOTS)),
  );
  expect(points.map(({ e, n, height, code }) => [e, n, height, code])).toEqual(CODED_SHOTS);
  expect(drawing.instances).toEqual([]);
  expect(drawing.texts.map(({ layer }) => layer)).toEqual(['NOTES']);
});

test('sight lines and triangles are written only on request, and lines can be flat', async () => {
  const driver = await createShotProject(CODED_SHOTS);
  await driver.addCalculation(
    'surface',
    {},
    { points: await driver.linkPointSet(['P1', 'P3', 'P4', 'P6', 'P16']) },
    'Ground',
  );
  const [station, backsight] = await Promise.all(
    ['P15', 'P16'].map((name) => driver.linkPoint(name)),
  );
  await driver.addCalculation(
    'radiation',
    { station, backsight, shots: [{ name: 'A', angle: '90', distance: '20' }] },
    {},
    'Shots',
  );
  expect(await exportProjectDxf(driver)).not.toMatch(/3DFACE|-SIGHT/);
  const text = await exportProjectDxf(driver, {
    hasFaces: true,
    hasSights: true,
    hasSpatialLines: false,
  });
  expect(Object.keys(readLayers(text))).toEqual(
    expect.arrayContaining(['Ground-FACES', 'Shots-SIGHT']),
  );
  expect(parseDxfEntities(text).filter(({ type }) => type === 'POLYLINE')).toEqual([]);
});
