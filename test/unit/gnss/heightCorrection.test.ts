import { planHeightCorrection } from '@/application/measurement/planHeightCorrection';
import { listCandidateMarks } from '@/domain/gnss/correctHeights';
import { createObservation } from '@/domain/gnss/fix';

import { buildPoint } from '../../support/records';

const observeHeight = (rawHeight) =>
  createObservation(
    { latitude: -33.8688, longitude: 151.2093, rawHeight, heightReference: 'ellipsoid' },
    { poleHeight: 2, receiverHeightReference: null },
  );

/** A benchmark at level 50, and two points whose antenna was 1 m and 3 m higher. */
function buildSurvey(observedPointId = null) {
  const mark = {
    id: 'mark',
    name: 'BM1',
    observedPointId,
    observation: observeHeight(75),
    e: null,
    n: null,
    z: 50,
    usesHorizontal: false,
    usesVertical: true,
  };
  const georeference = {
    system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } },
    calibration: { pairs: [mark], horizontalModel: 'automatic', verticalModel: 'shift' },
  };
  const points = Object.entries({ BM1: 0, A: 1, B: 3 }).map(([id, rise]) =>
    buildPoint('site', id, { id, z: 50 + rise, observation: observeHeight(75 + rise) }),
  );
  const store = {
    getProject: async () => ({ georeference }),
    getPoints: async () => ({ all: points }),
  };
  const correctLevels = async (pointIds, marks, correction) => {
    const changes = await planHeightCorrection(store, { pointIds, marks, correction }, {});
    return points.map((point) =>
      (changes.points.put.find(({ id }) => id === point.id) ?? point).z.toFixed(3),
    );
  };
  return { mark, georeference, points, correctLevels };
}

test('correcting only a point moves only that point', async () => {
  expect(await buildSurvey().correctLevels(['A'], [], { poleHeight: 1.8 })).toEqual([
    '50.000',
    '51.200',
    '53.000',
  ]);
});

test.each([{ poleHeight: 1.8 }, { heightReference: 'seaLevel' }])(
  'an error that the benchmark shares cancels out: %j',
  async (correction) => {
    const { mark, georeference, points, correctLevels } = buildSurvey();
    expect(listCandidateMarks(georeference, points, correction)).toEqual([mark]);
    expect(await correctLevels(['BM1', 'A', 'B'], [mark], correction)).toEqual([
      '50.000',
      '51.000',
      '53.000',
    ]);
  },
);

test('correcting the stored point of a mark corrects the calibration without a question', async () => {
  const { georeference, points, correctLevels } = buildSurvey('BM1');
  expect(listCandidateMarks(georeference, points, { poleHeight: 1.8 })).toEqual([]);
  expect(await correctLevels(['BM1'], [], { poleHeight: 1.8 })).toEqual([
    '50.000',
    '50.800',
    '52.800',
  ]);
});

test('a mark that had another pole height is not suspect', () => {
  const points = [{ id: 'C', observation: { ...observeHeight(80), poleHeight: 3 } }];
  expect(listCandidateMarks(buildSurvey().georeference, points, { poleHeight: 1.8 })).toEqual([]);
});
