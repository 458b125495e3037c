import { runJob } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { redirectPointCode } from '@/domain/fieldCodes/composeCode';
import type { ChangeSet } from '@/model/changeSet';
import type { Deletion } from '@/model/deletion';
import { getNameKey } from '@/model/pointNames';
import { editDeletedItem } from '@/storage/records/pages';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';
import { readCodeLibrary } from './readCodedDrawing';

/** The deletions whose codes join or recall a renamed point, redirected. `newNames` is keyed by `getNameKey`. */
export async function redirectDeletedCodes(
  reader: ProjectReader,
  projectId: string,
  newNames: ReadonlyMap<string, string>,
): Promise<Deletion[]> {
  if (newNames.size === 0) return [];
  const library = await readCodeLibrary(reader, projectId);
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  return deletions.flatMap(({ contents, ...summary }) => {
    // A code that was deleted together with a point of that name denotes that point.
    const outsideNames = new Map(newNames);
    for (const { name } of contents.points) outsideNames.delete(getNameKey(name));
    const codes = contents.points.map(
      (point) => redirectPointCode(library, point, outsideNames).code,
    );
    if (contents.points.every(({ code }, index) => code === codes[index])) return [];
    const points = contents.points.map((point, index) =>
      editDeletedItem(point, { code: codes[index] }),
    );
    return { ...summary, contents: { ...contents, points } };
  });
}

/** Redirects the codes, deleted or not, that join or recall a renamed point. `newNames` is keyed by `getNameKey`. */
export async function planCodeRedirection(
  reader: ProjectReader,
  projectId: string,
  newNames: ReadonlyMap<string, string>,
): Promise<ChangeSet> {
  if (newNames.size === 0) return {};
  const library = await readCodeLibrary(reader, projectId);
  const { all } = await reader.getPoints(projectId);
  const points = await runJob(
    mapInSlices(all, (point) => redirectPointCode(library, point, newNames)),
  );
  return {
    points: { put: points.filter((point, index) => point !== all[index]) },
    deletions: { put: await redirectDeletedCodes(reader, projectId, newNames) },
  };
}
