import { act, screen, waitFor } from '@testing-library/react-native';

import { buildShotSite } from '../support/correctionSites';
import { buildComputedRoadContents, STALENESS_CAUSES } from '../support/exportSite';
import { getMapDrawing, layOutMap, listMapTexts, tapPosition } from '../support/mapSteps';
import { buildPlanProject } from '../support/planProject';
import { buildDataset } from '../support/records';
import {
  expectText,
  fillFields,
  pressButton,
  pressText,
  renderProject,
} from '../support/screenSteps';

async function openMap(contents = buildPlanProject()) {
  const { store } = await renderProject('?tab=map', contents);
  await layOutMap();
  return store;
}

test('the map measures between two points and to a line, and stores a corner', async () => {
  const store = await openMap();
  await tapPosition(1000, 2000);
  await tapPosition(1090, 2120);
  await expectText(`36°52'12"`);
  await expectText('150.000 m');

  await tapPosition(1010, 2110);
  await tapPosition(1025, 2060);
  await expectText('Lot 4-2 to Lot 4');
  await expectText('50.000 m');

  await pressButton('Clear selection');
  await tapPosition(1010, 2110);
  await expectText('End of Lot 4');
  await pressButton('Store point');
  await fillFields({ 'Point name': 'C2' });
  await pressButton('Save');
  await screen.findByLabelText('Edit');
  expect((await store.getPoints('site')).findByName('C2')).toMatchObject({
    e: 1010,
    n: 2110,
    z: 12.5,
    code: 'BOUNDARY',
  });
});

test('tapped corners give an area, which opens as a linked calculation', async () => {
  const store = await openMap();
  await tapPosition(1000, 2000);
  await pressButton('More');
  await pressText('Take an area');
  await expectText('Tap the corners in order');
  await tapPosition(1010, 2060);
  await tapPosition(1070, 2060);
  await expectText('1800.000 m²');
  await pressButton('Open in Area');
  await screen.findByLabelText('Calculate');
  const [{ id: datasetId }] = await store.listDatasets('site');
  const corner = (await store.getPoints('site')).findByName('Lot 4-3');
  expect(corner?.positionOrigin.calculationId).toBe(datasetId);
  expect(await screen.findByDisplayValue('Lot 4-3')).toBeOnTheScreen();
});

test('a stale point is marked, and is updated before it is measured', async () => {
  const { driver } = await buildShotSite({ id: 'site' });
  await driver.editPoint('CP1', { e: 1002 }, { isPostponed: true });
  await openMap(await driver.store.getProjectContents('site'));
  expect(listMapTexts()).toContain('S2 (stale)');
  for (const name of ['CP1', 'S2']) {
    await pressButton('Find a point');
    await pressText(name);
  }
  await expectText('Update first');
  expect(screen.queryByText('38.000 m', { includeHiddenElements: true })).not.toBeOnTheScreen();
  await pressButton('Update and continue');
  await waitFor(() => expect(screen.getAllByText('40.000 m')).toHaveLength(2));
});

test.each(STALENESS_CAUSES)(
  '%s leaves only a dashed outline of a figure',
  async (_cause, buildChanges) => {
    const contents = buildComputedRoadContents();
    const store = await openMap(contents);
    expect(listMapTexts()).toContain('A');

    act(() => void store.write('site', buildChanges(contents)));
    await expectText('Stale values are amber');
    expect(listMapTexts()).not.toContain('A');
    expect(getMapDrawing().paths.flatMap(({ stroke }) => stroke ?? [])).toEqual(['grid', 'stale']);
  },
);

test('the lines to stake are filtered by layer and by search', async () => {
  const vertices = [
    { e: 0, n: 0 },
    { e: 1, n: 1 },
  ];
  const lines = Array.from({ length: 300 }, (_, index) => ({
    name: '',
    layer: index % 100 === 99 ? 'KERB' : 'WALL',
    vertices,
    isClosed: false,
  }));
  const datasets = [buildDataset('site', { id: 'd', kind: 'linework', content: { lines } })];
  await renderProject('/stakeout?datasetId=d', { datasets });
  await pressButton('All layers');
  await pressText('KERB');
  await expectText('3 lines');
  await fillFields({ 'Search by name, layer or line number': 'kerb line 200' });
  await expectText('1 line');
  await expectText('KERB line 200');
});
