import { planHeightCorrection } from '@/application/measurement/planHeightCorrection';
import { createObservation } from '@/domain/gnss/fix';

import { observeSite, openFieldProject } from '../../support/fieldProject';
import { buildSite } from '../../support/site';

/** With the pole set to 0: a benchmark at level 100, and P1 and P2 at 1 m below and 2 m above it. */
async function openSurvey({ usesStoredMark = false } = {}) {
  const site = await openFieldProject(
    buildSite({ poleHeight: 0, receiverHeightReference: 'ellipsoid' }),
  );
  const observeHeight = async (height) =>
    createObservation(observeSite(0, 0, height), (await site.getProject()).capture);
  for (const [name, height] of Object.entries({ BM: 75, P1: 74, P2: 77 })) {
    await site.capturePoint(name, await observeHeight(height));
  }
  const observedPointId = usesStoredMark ? (await site.getPoint('BM')).id : null;
  await site.calibrateOnMark(await observeHeight(75), { z: 100, observedPointId });

  /** Returns the levels of P1, P2 and a new shot on P1. */
  async function correctPoint(name, request) {
    await site.runCommand(planHeightCorrection, {
      pointIds: [(await site.getPoint(name)).id],
      ...request,
    });
    await site.capturePoint('P3', await observeHeight(74));
    return (await Promise.all(['P1', 'P2', 'P3'].map(site.getPoint))).map(({ z }) => z.toFixed(3));
  }
  return { ...site, correctPoint };
}

test.each([{ poleHeight: 2 }, { heightReference: 'seaLevel' }])(
  'an error that the benchmark shares is corrected in other and later points: %j',
  async (correction) => {
    const { correctPoint } = await openSurvey();
    expect(await correctPoint('P1', { correction, correctsMarks: true })).toEqual([
      '99.000',
      '102.000',
      '99.000',
    ]);
  },
);

test('correcting an earlier point changes only that point, and keeps its original setting', async () => {
  const { correctPoint, getPoint } = await openSurvey();
  expect(await correctPoint('P1', { correction: { poleHeight: 2 } })).toEqual([
    '97.000',
    '102.000',
    '99.000',
  ]);
  expect((await getPoint('P1')).observation.original.poleHeight).toBe(0);
});

test('correcting the latest point corrects the live setting', async () => {
  const { correctPoint } = await openSurvey();
  expect(await correctPoint('P2', { correction: { poleHeight: 2 } })).toEqual([
    '99.000',
    '100.000',
    '97.000',
  ]);
});

test('the stored point of a mark takes the calibration along, and the rest can be declined', async () => {
  const { correctPoint } = await openSurvey({ usesStoredMark: true });
  const request = {
    correction: { poleHeight: 2 },
    correctsOtherPoints: false,
    correctsSettings: false,
  };
  expect(await correctPoint('BM', request)).toEqual(['101.000', '104.000', '101.000']);
});

test('a point that shares only the antenna offset keeps its own pole height', async () => {
  const site = await openFieldProject();
  for (const [name, poleHeight] of Object.entries({ P1: 1.8, P2: 3.5 })) {
    const settings = { poleHeight, antennaOffset: 0, heightReference: 'projectDatum' };
    await site.capturePoint(name, observeSite(0, 0, 50, settings));
  }
  await site.runCommand(planHeightCorrection, {
    pointIds: [(await site.getPoint('P1')).id],
    correction: { poleHeight: 2, antennaOffset: 0.125 },
    correctsOtherPoints: true,
  });
  const points = await Promise.all(['P1', 'P2'].map(site.getPoint));
  expect(points.map(({ z }) => z)).toEqual([47.875, 46.375]);
});
