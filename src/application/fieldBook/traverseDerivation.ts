import { dequal } from 'dequal/lite';

import { msg } from '@/core/message';
import { createSuccess, requireValue } from '@/core/outcome';
import {
  adjustRoute,
  listAdjustedStations,
  listRouteControlIds,
} from '@/domain/fieldBook/adjustRoute';
import type { DependencyEntry } from '@/model/dependency';
import type { AdjustedTraverse } from '@/model/fieldBook';

import type { Derivation } from '../dependencies/derivation';
import { readProjectInputs } from '../dependencies/projectInputs';
import type { ProjectReader } from '../projectReader';
import { readFieldTraverse } from './fieldTraverses';
import { type FieldBook, readFieldBook } from './readFieldBook';
import { buildControlEntry, refreshControl } from './usedControl';

const entries = new WeakMap<AdjustedTraverse, { book: FieldBook; entry: DependencyEntry }>();

function getTraverseEntry(traverse: AdjustedTraverse, book: FieldBook): DependencyEntry {
  const cached = entries.get(traverse);
  if (cached?.book === book) return cached.entry;
  const outcome = adjustRoute(traverse, book);
  const newEntry = buildControlEntry(
    traverse,
    outcome.ok ? listAdjustedStations(traverse, outcome.value) : null,
  );
  const entry = cached && dequal(cached.entry, newEntry) ? cached.entry : newEntry;
  entries.set(traverse, { book, entry });
  return entry;
}

async function readTraverse(
  reader: ProjectReader,
  projectId: string,
  id: string,
): Promise<AdjustedTraverse> {
  const traverses = await reader.listRecords(projectId, 'traverses');
  return requireValue(
    traverses.find((item) => item.id === id),
    'traverse',
  );
}

export const traverseDerivation: Derivation = {
  async listEntries(reader, projectId) {
    const traverses = await reader.listRecords(projectId, 'traverses');
    const book = traverses.length > 0 ? await readFieldBook(reader, projectId) : [];
    return traverses.map((traverse) => getTraverseEntry(traverse, book));
  },
  describeEntry: async () => ({
    title: msg('Field book traverse'),
    path: 'traverse',
    locatesMarks: true,
  }),
  async hasFailedCheck(reader, projectId, id) {
    const { outcome } = await readFieldTraverse(
      reader,
      projectId,
      await readTraverse(reader, projectId, id),
    );
    return outcome.ok && outcome.value.report.checks.some(({ isPassed }) => !isPassed);
  },
  async planRefresh(reader, projectId, id) {
    const traverse = await readTraverse(reader, projectId, id);
    const control = refreshControl(
      traverse,
      listRouteControlIds(traverse.route),
      await readProjectInputs(reader, projectId),
    );
    if (!control.ok) return control;
    const refreshedTraverse = { ...traverse, ...control.value };
    const outcome = adjustRoute(refreshedTraverse, await readFieldBook(reader, projectId));
    return outcome.ok
      ? createSuccess({ records: { traverses: { put: [refreshedTraverse] } } })
      : outcome;
  },
};
