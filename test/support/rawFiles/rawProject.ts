import { planRawImport } from '@/application/import/raw/planRawImport';

import { TestDatabase } from '../../fakes/storage';
import { readContents } from '../importFile';
import { buildProject, RECORD_TIME } from '../records';

/** A stored project with the id `site`, on a local grid unless `values` say otherwise. */
export async function openRawProject({ points = [], ...values } = {}) {
  const store = await new TestDatabase().openStore();
  await store.addProject(
    buildProject({ id: 'site', georeference: { system: { kind: 'local' } }, ...values }),
  );
  await store.write('site', { points: { put: points } });

  const planContents = (contents, answers = {}) =>
    planRawImport(store, {
      projectId: 'site',
      contents,
      answers: { readOptions: {}, ...answers },
      time: RECORD_TIME,
    });
  const planFile = (content, answers = {}) =>
    planContents(readContents(content, answers.readOptions), answers);
  return {
    store,
    planContents,
    planFile,
    async importFile(content, answers) {
      const plan = await planFile(content, answers);
      await store.write('site', plan.changes);
      return plan;
    },
    findPoint: async (name) => (await store.getPoints('site')).findByName(name),
  };
}

/** To 0.5 mm. */
export function expectPosition(point, { e, n, z }) {
  expect([point.e, point.n, point.z]).toEqual([e, n, z].map((value) => expect.closeTo(value, 3)));
}
