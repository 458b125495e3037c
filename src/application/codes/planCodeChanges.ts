import { runJob } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { getNodeKey, getNodeLink, listEditedNodes } from '@/domain/fieldCodes/applyLineEdits';
import type { StringPath } from '@/domain/fieldCodes/codedDrawing';
import { removeStringNumber, replaceWords } from '@/domain/fieldCodes/codeText';
import { redirectPointCode } from '@/domain/fieldCodes/composeCode';
import { listRestartEdits } from '@/domain/fieldCodes/lineRestarts';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { type ChangeSet, type RecordChanges } from '@/model/changeSet';
import type { CodeLibrary } from '@/model/codeLibrary';
import type { LineEdit } from '@/model/lineEdit';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import type { ProjectReader } from '../projectReader';
import { readCodeLibrary } from './readCodedDrawing';

/** Stores the project's library as `editLibrary` returns it. */
export async function planLibraryEdit(
  reader: ProjectReader,
  projectId: string,
  editLibrary: (library: CodeLibrary) => CodeLibrary,
): Promise<ChangeSet> {
  const library = editLibrary(await readCodeLibrary(reader, projectId));
  return { records: { codeLibraries: { put: [library] } } };
}

export function planLineEdit(edit: LineEdit): ChangeSet {
  return { records: { lineEdits: { put: [edit] } } };
}

/** The edits that refer to a point of `path`. */
export function listPathEdits(edits: readonly LineEdit[], { vertices }: StringPath): LineEdit[] {
  const nodeKeys = new Set(
    vertices.flatMap(({ node, slot }) => [node, slot].map(getNodeLink).map(getNodeKey)),
  );
  return edits.filter((edit) =>
    listEditedNodes(edit).some((link) => nodeKeys.has(getNodeKey(link))),
  );
}

/** Draws the points of `path` as their codes say again. */
export async function planLineReset(
  reader: ProjectReader,
  projectId: string,
  path: StringPath,
): Promise<ChangeSet> {
  const edits = listPathEdits(await reader.listRecords(projectId, 'lineEdits'), path);
  return { records: { lineEdits: { removeIds: edits.map(({ id }) => id) } } };
}

/** Replaces a misspelt code in every point, and keeps string numbers, commands and notes. */
export async function planCodeCorrection(
  reader: ProjectReader,
  projectId: string,
  unknownCode: string,
  code: string,
): Promise<ChangeSet> {
  const library = await readCodeLibrary(reader, projectId);
  const correctWord = (word: string): string => {
    const prefix = removeStringNumber(word);
    return prefix.toUpperCase() === unknownCode ? code + word.slice(prefix.length) : word;
  };
  const put = (await reader.getPoints(projectId)).all.flatMap((point) =>
    point.code && parseCode(library, point.code).unknownCodes.includes(unknownCode)
      ? { ...point, code: replaceWords(point.code, correctWord) }
      : [],
  );
  return { points: { put } };
}

/** The edits that keep lines apart when the points `deletedIds` are deleted. */
export async function planLineRestarts(
  reader: ProjectReader,
  projectId: string,
  deletedIds: readonly string[],
): Promise<RecordChanges<LineEdit>> {
  const rules = {
    library: await readCodeLibrary(reader, projectId),
    edits: await reader.listRecords(projectId, 'lineEdits'),
  };
  return { put: listRestartEdits(rules, await reader.getPoints(projectId), new Set(deletedIds)) };
}

/** The other points whose codes join or recall `point`, with `newName` in those codes. */
export async function listRedirectedPoints(
  reader: ProjectReader,
  { id, projectId, name }: SurveyPoint,
  newName: string,
): Promise<SurveyPoint[]> {
  if (getNameKey(name) === getNameKey(newName)) return [];
  const points = await reader.getPoints(projectId);
  if (!points.findById(id)) return [];
  const library = await readCodeLibrary(reader, projectId);
  const newNames = new Map([[getNameKey(name), newName]]);
  const redirectedPoints = await runJob(
    mapInSlices(points.all, (point) => redirectPointCode(library, point, newNames)),
  );
  return redirectedPoints.filter((point, index) => point !== points.all[index] && point.id !== id);
}
