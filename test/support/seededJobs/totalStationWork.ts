import { planSetupBatch } from '@/application/fieldBook/planSetupBatch';

import { assignHeights, createMarkTest, SHOT_MISTAKES } from './shotMistakes';

const DEGREES_PER_RADIAN = 180 / Math.PI;
const PLANE_CORRECTIONS = { prismConstant: 0, ppm: 0, refractionCoefficient: null, scaleFactor: 1 };

/** A 3″, 2 mm instrument. Tripods are centred to 1 mm, a pole to 10 mm, and heights are taped to 2 mm. */
function observeSetup(
  { random },
  { station, stationName = station.name, sights, heightError = 0, prismError = 0 },
) {
  const instrumentHeight = random.nextInteger(1400, 1700) / 1000;
  const zeroBearing = random.nextUniform(0, 360);
  const axis = {
    e: station.e + random.nextGaussian(0.001),
    n: station.n + random.nextGaussian(0.001),
    z: station.z + instrumentHeight + random.nextGaussian(0.002),
  };
  const pointings = sights.map(
    ({ role = 'shot', name, code = null, directionError = 0, distanceError = 0, ...target }) => {
      const [east, north] = ['e', 'n'].map(
        (key) => target[key] - axis[key] + random.nextGaussian(role === 'shot' ? 0.01 : 0.001),
      );
      const up = target.z + target.trueHeight - axis.z + random.nextGaussian(0.002);
      const direction =
        Math.atan2(east, north) * DEGREES_PER_RADIAN -
        zeroBearing +
        directionError +
        random.nextGaussian(3 / 3600);
      return {
        role,
        name,
        code,
        direction: (direction + 720) % 360,
        zenith:
          Math.atan2(Math.hypot(east, north), up) * DEGREES_PER_RADIAN +
          random.nextGaussian(5 / 3600),
        distance: Number(
          (
            Math.hypot(east, north, up) +
            prismError +
            distanceError +
            random.nextGaussian(0.002)
          ).toFixed(3),
        ),
        targetHeight: target.bookedHeight,
      };
    },
  );
  return {
    method: 'backsights',
    stationName,
    instrumentHeight: instrumentHeight + heightError,
    corrections: PLANE_CORRECTIONS,
    pointings,
  };
}

export const SETUP_MISTAKES = {
  instrumentHeight({ pickItem }, setup) {
    setup.heightError = pickItem([0.09, 0.1, 0.18, 0.27, 0.5]) * pickItem([-1, 1]);
    return createMarkTest('instrumentHeight', setup.station.name);
  },
  prismConstant({ pickItem }, setup) {
    setup.prismError = pickItem([0.03, 0.0344, 0.04]) * pickItem([-1, 1]);
    return createMarkTest('prismConstant', setup.station.name);
  },
  wrongBacksight({ terrain }, { sights }) {
    const { e, n, z } = terrain.control[4];
    for (const sight of [sights[0], sights.at(-1)]) Object.assign(sight, { e, n, z });
    return createMarkTest('misnamedMark', 'CP5');
  },
  wrongStation(_, setup) {
    setup.stationName = 'CP5';
    return createMarkTest('misnamedMark', setup.station.name);
  },
  drift({ random, pickItem }, { station, sights }) {
    const directionError = (random.nextUniform(1.5, 20) / 60) * pickItem([-1, 1]);
    for (const sight of sights.slice(random.nextInteger(3, sights.length - 3)))
      sight.directionError = directionError;
    return createMarkTest('drift', station.name);
  },
  noClosingCheck(_, { station, sights }) {
    sights.pop();
    return createMarkTest('uncheckedBacksight', station.name);
  },
};

export const TRAVERSE_MISTAKES = {
  traverseReading({ pickItem }, setups) {
    const [, foresight] = pickItem(setups.slice(1, -1)).sights;
    Object.assign(
      foresight,
      pickItem([
        { distanceError: pickItem([0.27, -0.9, 2]) },
        { directionError: pickItem([1 / 6, -1, 9]) },
      ]),
    );
    return createMarkTest('failedCheck', 'S2');
  },
  openTraverse(_, setups) {
    setups.splice(-2);
    return createMarkTest('openRun', 'S3');
  },
};

/** Three setups on control, each with an opening and a closing check, and a traverse of four legs. */
export async function addTotalStationWork(job) {
  const { terrain, poleHeight, plantMistake, pickItem, project, projectId } = job;
  const { rows, control, createMark } = terrain;
  const createSight = (
    role,
    mark,
    { trueHeight = poleHeight, bookedHeight = poleHeight } = {},
  ) => ({ ...mark, role, trueHeight, bookedHeight });
  const sequences = [0, 1, 2].map((index) =>
    rows.slice((index * rows.length) / 3, ((index + 1) * rows.length) / 3).flat(),
  );
  assignHeights(job, sequences);
  plantMistake(SHOT_MISTAKES, sequences);
  const setups = sequences.map((shots, index) => {
    const backsight = control[(index + 1) % 3];
    return {
      station: control[index],
      sights: [
        createSight('backsight', backsight),
        createSight('check', control[3]),
        ...shots,
        createSight('check', backsight, shots.at(-1)),
      ],
    };
  });
  plantMistake(SETUP_MISTAKES, pickItem(setups));

  const stations = [
    createMark('S1', 1.8, -0.1),
    createMark('S2', 2.1, 0.6),
    createMark('S3', 1.7, 1.2),
  ];
  const route = [
    control[0],
    control[3],
    ...stations.map((station) => ({ ...station, code: 'STN' })),
    control[4],
    control[2],
  ];
  const traverseSetups = route.slice(1, -1).map((station, index) => ({
    station,
    sights: [createSight('backsight', route[index]), createSight('foresight', route[index + 2])],
  }));
  plantMistake(TRAVERSE_MISTAKES, traverseSetups);

  const inputs = [...traverseSetups, ...setups].map((setup) => observeSetup(job, setup));
  project.addChanges((await planSetupBatch(project, projectId, inputs)).value.changes);
}
