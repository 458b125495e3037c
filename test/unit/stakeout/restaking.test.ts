import { planNetworkAdjustment } from '@/application/network/planNetworkAdjustment';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { createTypedObservation } from '@/model/observation';

import {
  addSetups,
  buildPointing,
  buildSetup,
  createControlSite,
  runCommand,
  simulateSight,
} from '../../support/fieldBook';

test('a peg that is restaked by GNSS is no longer measured by its total-station shot', async () => {
  const georeference = { system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } } };
  const [e, n] = [320_000, 6_250_000];
  const marks = { A: [e, n, 10], N: [e, n + 50, 10], E: [e + 20, n, 10] };
  const driver = await createControlSite(marks, { georeference });
  const { store, projectId } = driver;
  const [{ setup }] = await addSetups(driver, [
    buildSetup('A', [buildPointing('backsight', 'N', simulateSight(marks.A, marks.N))]),
  ]);
  const design = { kind: 'point', pointId: (await driver.getPoint('E')).id };
  const grid = await loadProjectGrid(georeference);
  const sight = simulateSight(marks.A, [e + 20.2, n, 10]);
  const observation = {
    ...createTypedObservation(grid.convertToGeographic({ e: e + 20, n }), 10),
    heightReference: 'projectDatum',
    horizontalAccuracy: 0.015,
    verticalAccuracy: 0.03,
  };
  for (const measurement of [
    { kind: 'totalStation', setupId: setup.id, pointingId: 'first', sight },
    { kind: 'gnss', observation },
  ])
    await runCommand(driver, planStakedPeg, { design, measurement });
  await addSetups(driver, [
    buildSetup('E-STK', [buildPointing('backsight', 'A', simulateSight(marks.E, marks.A))]),
  ]);
  await runCommand(driver, planNetworkAdjustment);

  const { pegs } = await readAsStakedReport(store, projectId);
  expect(pegs.map(({ deviation }) => deviation.distance.toFixed(2))).toEqual(['0.20', '0.00']);
});
