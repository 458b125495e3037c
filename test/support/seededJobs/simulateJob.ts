import { planTypedCoordinates } from '@/application/measurement/planTypedCoordinates';
import { PendingProject } from '@/application/pendingProject';
import { convertToContents, createEmptyReader } from '@/application/unsavedProject';

import { createRandom } from '../random';
import { buildSite, getSitePoint } from '../site';
import { addBookedWork, BOOKING_MISTAKES } from './bookedWork';
import { addGnssWork, GNSS_MISTAKES, RTK_LEVEL_SIGMA } from './gnssWork';
import { SHOT_MISTAKES } from './shotMistakes';
import { createTerrain } from './terrain';
import { addTotalStationWork, SETUP_MISTAKES, TRAVERSE_MISTAKES } from './totalStationWork';

const CONTROL_MISTAKES = {
  controlMistyped({ pickItem }, control) {
    const mark = pickItem(control.slice(0, 4));
    mark[pickItem(['e', 'n', 'z'])] += pickItem([0.1, 0.27, 0.9, 2]) * pickItem([-1, 1]);
    return ({ kind, title }) => kind === 'controlConflict' && title.values.names === mark.name;
  },
};

const INSTRUMENTS = {
  totalStation: {
    addWork: addTotalStationWork,
    levelSigma: 0.003,
    mistakes: { ...SHOT_MISTAKES, ...SETUP_MISTAKES, ...TRAVERSE_MISTAKES, ...CONTROL_MISTAKES },
  },
  gnss: {
    addWork: addGnssWork,
    levelSigma: RTK_LEVEL_SIGMA,
    mistakes: { ...SHOT_MISTAKES, ...GNSS_MISTAKES, ...BOOKING_MISTAKES },
  },
};

export const JOB_VARIANTS = Object.entries(INSTRUMENTS).flatMap(([instrument, { mistakes }]) =>
  Object.keys(mistakes).map((mistake) => ({ instrument, mistake })),
);

/**
 * A day's work through the app's commands, on control that is good to 2 mm, with `mistake`, or a
 * list of them, planted in it. `namesMistake` tests a finding. `size` is the number of rows and of columns of shots.
 */
export async function simulateJob(seed, { instrument, mistake = null, size = [] }) {
  const random = createRandom(seed);
  const { addWork, levelSigma } = INSTRUMENTS[instrument];
  const pickItem = (items) => items[random.nextInteger(0, items.length - 1)];
  const poleHeight = pickItem([1.5, 1.8, 2]);
  const site = buildSite({ poleHeight, receiverHeightReference: 'seaLevel' }).project;
  const projectId = site.id;
  const project = new PendingProject(createEmptyReader({ ...site, lastBackupAt: site.updatedAt }));
  const runCommand = async (planChanges, request) =>
    project.addChanges(await planChanges(project, projectId, request));
  let namesMistake = null;
  const job = {
    random,
    pickItem,
    poleHeight,
    levelSigma,
    project,
    projectId,
    runCommand,
    terrain: createTerrain(random, ...size),
    plantMistake(mistakes, subject) {
      for (const name of [mistake].flat())
        if (name in mistakes) namesMistake = mistakes[name](job, subject);
    },
    async addPoint({ name, e, n, z: elevation }, code) {
      await runCommand(planTypedCoordinates, {
        name,
        code,
        elevation,
        coordinates: { kind: 'grid', point: getSitePoint(e, n) },
      });
      return (await project.getPoints(projectId)).findByName(name);
    },
  };
  const addError = (value) => value + random.nextGaussian(0.002);
  const control = job.terrain.control.map(({ name, e, n, z }) => ({
    name,
    e: addError(e),
    n: addError(n),
    z: addError(z),
  }));
  job.plantMistake(CONTROL_MISTAKES, control);
  for (const mark of control) await job.addPoint(mark, 'CP');
  await addWork(job);
  await addBookedWork(job);
  return {
    project,
    projectId,
    namesMistake,
    getContents: () => convertToContents(site, project.getChanges()),
  };
}
