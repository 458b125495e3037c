import { planCalibrationEdit } from '@/application/georeference/planCalibrationEdit';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planCapture } from '@/application/measurement/planCapture';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { readAsStakedReport } from '@/application/stakeout/readAsStakedReport';

import { TestDatabase } from '../fakes/storage';
import { buildObservation } from './geodesy';
import { buildSite, getSiteCoords } from './site';

/** A fix on the site of `buildSite`, whose height is that of the mark above sea level. */
export function observeSite(east, north, rawHeight = 50, values = {}) {
  return buildObservation(getSiteCoords(east, north), {
    rawHeight,
    heightReference: 'seaLevel',
    ...values,
  });
}

/** Stores `contents`, and runs the field commands on it. */
export async function openFieldProject(contents = buildSite(), database = new TestDatabase()) {
  const store = await database.openStore();
  await store.addProjectContents([contents]);
  const projectId = contents.project.id;
  const runCommand = (planChanges, request) =>
    store.write(projectId, () => planChanges(store, projectId, request));
  const changeGeoreference = (edit, answers) =>
    runCommand(planGeoreferenceChange, { edit, ...answers });
  const getPoint = async (name) => (await store.getPoints(projectId)).findByName(name);
  return {
    database,
    store,
    projectId,
    runCommand,
    changeGeoreference,
    getPoint,
    getProject: () => store.getProject(projectId),
    getDatasetId: (name) => contents.datasets.find((dataset) => dataset.name === name).id,
    editPoint: async (name, values) =>
      store.write(projectId, { points: { put: [{ ...(await getPoint(name)), ...values }] } }),
    capturePoint: (name, observation) => runCommand(planCapture, { name, code: null, observation }),
    stakePeg: (design, observation, options) =>
      runCommand(planStakedPeg, { design, measurement: { kind: 'gnss', observation }, ...options }),
    readReport: () => readAsStakedReport(store, projectId),
    async calibrateOnMark(observation, knownValues, pairId) {
      const values = {
        name: 'Mark',
        observation,
        observedPointId: null,
        e: null,
        n: null,
        z: null,
        ...knownValues,
      };
      await runCommand(planCalibrationEdit, { kind: 'saveMark', pairId, values });
      await changeGeoreference({ kind: 'calibration' });
    },
  };
}
