import { planPointingCorrection } from '@/application/fieldBook/planFieldBookCorrection';
import { planNetworkAdjustment } from '@/application/network/planNetworkAdjustment';
import { completeJob } from '@/core/job';
import { formatLabel } from '@/core/message';
import { copyProject } from '@/formats/backup/copyProject';

import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
  simulateSight,
} from '../../support/fieldBook';
import { ProjectDriver } from '../../support/projectDriver';

/** N (40, 30) is sighted from A (0, 0) and B (80, 0). B is a shifted copy of a point that a query of the code STN finds. */
async function buildNetworkSite() {
  const driver = await createControlSite({ A: [0, 0, 10] });
  await driver.addPoint('B0', 70, 0, 10, 'STN');
  const projectPoints = { type: 'pointSet', points: [], query: { codes: ['STN'] } };
  const id = await driver.addCalculation(
    'transformation',
    { shiftE: '10', shiftN: '0' },
    { projectPoints },
  );
  await driver.storePoints(id, { nameText: 'B' });
  const marks = { A: [0, 0, 10], B: [80, 0, 10] };
  const book = await addSetups(
    driver,
    ['AB', 'BA'].map(([station, backsight]) =>
      buildSetup(station, [
        buildPointing('backsight', backsight, simulateSight(marks[station], marks[backsight])),
        buildPointing('foresight', 'N', {
          ...simulateSight(marks[station], [40, 30, 10]),
          code: 'STN',
        }),
      ]),
    ),
  );
  await driver.updateAll({ omitsNewPoints: true });
  await runCommand(driver, planNetworkAdjustment);
  return { driver, book };
}

test('a computed point stays control when a station joins the query behind it', async () => {
  const { driver } = await buildNetworkSite();
  const [{ entry }] = await driver.store.listRecords(driver.projectId, 'acceptedNetworks');
  expect(entry.pointSources[0].e).toEqual([0, 80]);
});

test('the stations of a restored copy follow its network', async () => {
  const { store, projectId } = (await buildNetworkSite()).driver;
  const driver = await ProjectDriver.restore(
    completeJob(copyProject(await store.getProjectContents(projectId), 'Copy')),
  );
  for (const name of ['A', 'B0']) await driver.editPoint(name, { n: 0.1 });
  expect((await driver.listPositions()).N).toEqual([40, 30.1, 10]);
});

test('a review names the network that a correction makes fail', async () => {
  const {
    driver,
    book: [{ setup, pointings }],
  } = await buildNetworkSite();
  const { failingTitles } = await runCommand(driver, planPointingCorrection, {
    setupId: setup.id,
    pointingIds: [pointings[1].id],
    values: { distance: 50.5 },
  });
  expect(failingTitles.map(formatLabel)).toContain('Network adjustment');
});
