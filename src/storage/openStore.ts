import { type CollectionItem, type CollectionName } from '@/model/collections';
import { DEFAULT_PROJECT_VIEW } from '@/model/projectView';

import type { AdapterOpener } from './database/connection';
import { openConnection } from './database/openConnection';
import { SURVEY_DATABASE } from './database/schema';
import { planChangeSet } from './planChangeSet';
import { planProjectContents, readProjectContents } from './projectContents';
import {
  listCalculations,
  readCalculation,
  readGeometry,
} from './repositories/calculationRepository';
import { readCollection } from './repositories/collectionRepository';
import { listDatasets, readDataset } from './repositories/datasetRepository';
import { listDeletions, readDeletion } from './repositories/deletionRepository';
import { listDependencies } from './repositories/dependencyRepository';
import { readLineDirectory, readLinePage } from './repositories/linePageRepository';
import { listNotes } from './repositories/noteRepository';
import { readPoints } from './repositories/pointRepository';
import {
  findProject,
  listProjects,
  planProjectDeletion,
  planProjectWrites,
  requireProject,
} from './repositories/projectRepository';
import { planSettingsUpdate, readSettings } from './repositories/settingsRepository';
import type { Store } from './store';
import { StoreEngine } from './storeEngine';

/** The caller guarantees that no other store has the same database open. */
export async function openStore(openAdapter: AdapterOpener): Promise<Store> {
  const engine = new StoreEngine(await openConnection(openAdapter, SURVEY_DATABASE));
  return {
    getSettings: async () => (await readSettings(engine)).settings,
    updateSettings: (update) => engine.runWrite((plan) => planSettingsUpdate(engine, plan, update)),

    listProjects: () => listProjects(engine),
    getProject: (projectId) => findProject(engine, projectId),
    addProject: (project) =>
      engine.runWrite((plan, options) => planProjectContents(engine, plan, [{ project }], options)),
    deleteProject: (projectId) =>
      engine.runWrite((plan) => planProjectDeletion(engine, plan, projectId)),

    listCalculations: (projectId) => listCalculations(engine, projectId),
    getCalculation: (calculationId) => readCalculation(engine, calculationId),
    listDependencies: (projectId) => listDependencies(engine, projectId),
    listDeletions: (projectId) => listDeletions(engine, projectId),
    getDeletion: (deletionId) => readDeletion(engine, deletionId),
    getGeometry: (calculationId) => readGeometry(engine, calculationId),
    listNotes: (projectId) => listNotes(engine, projectId),
    getPoints: async (projectId) => (await readPoints(engine, projectId)).list,
    listDatasets: (projectId) => listDatasets(engine, projectId),
    getDataset: (datasetId) => readDataset(engine, datasetId),
    getLineDirectory: (datasetId) => readLineDirectory(engine, datasetId),
    getLinePage: (datasetId, pageIndex) => readLinePage(engine, datasetId, pageIndex),

    listRecords: async <Name extends CollectionName>(projectId: string, name: Name) =>
      (await readCollection(engine, projectId, name)).items as CollectionItem<Name>[],

    write: (projectId, source, writeOptions) =>
      engine.runWrite(async (plan, options) => {
        const previous = await requireProject(engine, projectId);
        const changes = typeof source === 'function' ? await source() : source;
        const { project, inverse } = await planChangeSet(engine, plan, previous, changes, options);
        if (Object.keys(inverse).length > 0) {
          const updatedAt = writeOptions?.keepsUpdatedAt ? previous.updatedAt : Date.now();
          await planProjectWrites(engine, plan, 'put', [{ ...project, updatedAt }]);
        }
        return inverse;
      }, writeOptions),

    getProjectContents: (projectId, options = {}) =>
      engine.enqueueTask(() => readProjectContents(engine, projectId, options)),
    addProjectContents: (projects, writeOptions) =>
      engine.runWrite(
        (plan, options) => planProjectContents(engine, plan, projects, options),
        writeOptions,
      ),
    recordBackup: (projectIds, time) =>
      engine.runWrite(async (plan) => {
        const projects = (await listProjects(engine))
          .filter(({ id }) => projectIds.includes(id))
          .map((project) => ({ ...project, lastBackupAt: time }));
        await planProjectWrites(engine, plan, 'put', projects);
      }),

    updateView: (projectId, update) =>
      engine.runWrite(async (plan) => {
        const { view = DEFAULT_PROJECT_VIEW, ...project } = await requireProject(engine, projectId);
        const updatedProject = { ...project, view: { ...view, ...update(view) } };
        await planProjectWrites(engine, plan, 'put', [updatedProject]);
      }),

    listUnreadableRecords: async () => engine.unreadableRecords.listRecords(),
    subscribe: (listener) => engine.subscribe(listener),
  };
}
