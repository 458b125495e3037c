import { formatLabel } from '@/core/message';
import { listAllLines } from '@/domain/geometry/blocks';

import { parseDxfEntities } from '../../support/dxfEntities';
import { SITE_DRAWING } from '../../support/dxfSamples';
import {
  buildLinework,
  buildPyramid,
  buildSitePoints,
  buildSiteProject,
  exportSite,
  KERB,
  ORIGIN,
} from '../../support/exportSite';
import { planFile, readContents } from '../../support/importFile';
import { buildPoint } from '../../support/records';

const importDataset = async (text) => (await planFile(text)).layers.datasets[0];
const summarizeLines = (linework) =>
  listAllLines(linework).map(({ layer, color, vertices }) => [
    layer,
    color,
    ...vertices.map(({ e, n }) => `${e.toFixed(4)} ${n.toFixed(4)}`),
  ]);

test.each(['m', 'ft'])(
  'an imported drawing keeps its blocks, text and colours in %s',
  async (unit) => {
    const dataset = await importDataset(SITE_DRAWING);
    const { value } = await exportSite('dxf', {
      project: buildSiteProject(unit),
      figures: [dataset],
    });
    const { content } = await importDataset(value);
    expect(content.instances).toHaveLength(2);
    expect(summarizeLines(content)).toEqual(summarizeLines(dataset.content));
    expect(content.layerColors).toContainEqual({ layer: 'TREES', color: '#00a500' });
    expect(content.texts.slice(0, 3)).toMatchObject([
      {
        text: 'Łódź',
        align: 'centre',
        rotation: expect.closeTo(30, 5),
        height: expect.closeTo(1.5, 5),
      },
      { text: 'Lot', e: expect.closeTo(50, 5) },
      { text: '12', e: expect.closeTo(52, 5) },
    ]);
  },
);

test.each(['landXml', 'shapefile'])(
  '%s gets the lines of blocks, and a warning about the text',
  async (writerId) => {
    const { value, warnings } = await exportSite(writerId, {
      figures: [await importDataset(SITE_DRAWING)],
    });
    expect(readContents(value).lines).toHaveLength(7);
    expect(formatLabel(warnings.at(-1).message)).toBe(
      'site: the text of the drawing is left out. DXF keeps it.',
    );
  },
);

test("the app's own drawing is imported with no question and nothing left out", async () => {
  const points = [...buildSitePoints(), buildPoint('site', '\\U+00B0', { ...ORIGIN, z: 1 })];
  const { value } = await exportSite('dxf', { points, figures: [buildPyramid()] });
  const { converter, unreadItems, names } = await planFile(value);
  expect(converter.settings.questions).toEqual([]);
  expect(converter.georeference.system).toEqual(buildSiteProject().georeference.system);
  expect(unreadItems).toEqual([]);
  expect(names.points.at(-1).name).toBe('\\U+00B0');
});

test('a SEQEND is on the layer of its polyline', async () => {
  const { value } = await exportSite('dxf', { figures: [buildLinework([KERB])] });
  const entities = parseDxfEntities(value).filter(
    ({ type }) => type === 'POLYLINE' || type === 'SEQEND',
  );
  expect(entities[0][8]).not.toEqual(['0']);
  expect(entities[1][8]).toEqual(entities[0][8]);
});

test('the drawing opens on the site, by the DXF reference and as LibreCAD reads the viewport', async () => {
  const { value } = await exportSite('dxf', { points: [buildPoint('site', 'A', ORIGIN)] });
  const groups = value
    .split('*Active\n')[1]
    .match(/.*\n.*\n/g)
    .slice(0, 25);
  const viewport = Object.fromEntries(groups.map((group) => group.split('\n').map(Number)));
  const expectedCentre = [expect.closeTo(ORIGIN.e, 4), expect.closeTo(ORIGIN.n, 4)];
  expect([viewport[17] + viewport[12], viewport[27] + viewport[22]]).toEqual(expectedCentre);
  expect([
    2 * viewport[12] - (viewport[40] * viewport[41]) / 2,
    2 * viewport[22] - viewport[40] / 2,
  ]).toEqual(expectedCentre);
});
