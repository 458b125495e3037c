import { TestDatabase } from '../../fakes/storage';
import { buildProject } from '../../support/records';

export const PROJECT_ID = 'project';

export async function openProjectStore() {
  const database = new TestDatabase();
  const store = await database.openStore();
  await store.addProject(buildProject({ id: PROJECT_ID }));
  return { database, store };
}

/** Returns an array that receives the operations of each later batch. */
export function recordBatches(database) {
  const batches = [];
  database.onBatch = (operations) => batches.push(operations);
  return batches;
}

export function buildResult(method = 'Shoelace formula.') {
  return {
    report: {
      headline: [{ key: 'area', label: 'Area', kind: 'area', value: 0.1 + 0.2 }],
      values: [],
      checks: [],
      warnings: [{ code: 'gap', message: ['Gap of ', { kind: 'length', value: 0.02 }] }],
      suggestions: [],
      sketches: [],
      tables: [],
      passages: [],
      points: [],
      levels: [],
      method,
    },
    context: { tolerances: null, scale: null },
  };
}
