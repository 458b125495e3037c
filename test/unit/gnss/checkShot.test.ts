import { compareCheckShot, listCheckReferences } from '@/application/measurement/checkShot';
import { reduceShot } from '@/application/measurement/planCapture';

import { observeSite, openFieldProject } from '../../support/fieldProject';
import { buildSite, getSitePoint } from '../../support/site';

async function takeCheckShot(site, observation) {
  const project = await site.getProject();
  const shot = await reduceShot(project, observation);
  const references = listCheckReferences(shot, await site.store.getPoints(project.id));
  const { tests, isLevelUntested } = compareCheckShot(shot, references[0], project.capture);
  return {
    names: references.map(({ name }) => name),
    results: tests.map(({ subject, isPassed }) => [subject, isPassed]),
    isLevelUntested,
  };
}

test('a pole that is 1.5 m too long fails the height', async () => {
  const observation = observeSite(0.01, 0, 52, {
    heightReference: 'projectDatum',
    poleHeight: 3.5,
  });
  expect((await takeCheckShot(await openFieldProject(), observation)).results).toEqual([
    ['position', true],
    ['level', false],
  ]);
});

test('an uncalibrated height is not tested against a typed level', async () => {
  expect(await takeCheckShot(await openFieldProject(), observeSite(0, 0))).toMatchObject({
    results: [['position', true]],
    isLevelUntested: true,
  });
});

test('marks that were typed into the calibration serve without any point', async () => {
  const site = await openFieldProject({ ...buildSite(), points: [] });
  await site.calibrateOnMark(observeSite(0, 0), { ...getSitePoint(0, 0), name: 'C1' });
  await site.calibrateOnMark(observeSite(90, 0, 48), { z: 50, name: 'BM' });
  expect(await takeCheckShot(site, observeSite(0.2, 0))).toMatchObject({
    names: ['C1'],
    results: [['position', false]],
  });
  expect(await takeCheckShot(site, observeSite(90.2, 0, 48.01))).toMatchObject({
    names: ['BM'],
    results: [['level', true]],
  });
});

test('control comes before a nearer GPS shot, unless it is far away', async () => {
  const site = await openFieldProject();
  await site.capturePoint('P1', observeSite(0.9, 0));
  await site.capturePoint('P2', observeSite(-200, 0));
  expect((await takeCheckShot(site, observeSite(0.9, 0))).names).toEqual(['A1', 'P1']);
  expect((await takeCheckShot(site, observeSite(-200, 0))).names).toEqual(['P2']);
});
