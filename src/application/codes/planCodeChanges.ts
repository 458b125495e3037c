import { runJob } from '@/core/job';
import { mapInSlices } from '@/core/slices';
import { getNodeKey, getNodeLink, listEditedNodes } from '@/domain/fieldCodes/applyLineEdits';
import type { StringPath } from '@/domain/fieldCodes/codedDrawing';
import { removeStringNumber, replaceWords } from '@/domain/fieldCodes/codeText';
import { replaceFirstCode } from '@/domain/fieldCodes/composeCode';
import { addAlias, replaceCode } from '@/domain/fieldCodes/editLibrary';
import { findFieldCode, listSpellings } from '@/domain/fieldCodes/grammar';
import { listRestartEdits } from '@/domain/fieldCodes/lineRestarts';
import { parseCode } from '@/domain/fieldCodes/parseCode';
import { type ChangeSet, type RecordChanges } from '@/model/changeSet';
import { type CodeLibrary, type FieldCode } from '@/model/codeLibrary';
import type { LineEdit } from '@/model/lineEdit';

import type { ProjectReader } from '../projectReader';
import { readCodeLibrary, readDrawingRules } from './readCodedDrawing';

/** Stores the project's library as `editLibrary` returns it. */
export async function planLibraryEdit(
  reader: ProjectReader,
  projectId: string,
  editLibrary: (library: CodeLibrary) => CodeLibrary,
): Promise<ChangeSet> {
  const library = editLibrary(await readCodeLibrary(reader, projectId));
  return { records: { codeLibraries: { put: [library] } } };
}

/** Saves `fieldCode` in place of `replacedCode`, which stays as an alias while points use it. */
export async function planCodeSave(
  reader: ProjectReader,
  projectId: string,
  replacedCode: string,
  fieldCode: FieldCode,
): Promise<ChangeSet> {
  const { all } = await reader.getPoints(projectId);
  return planLibraryEdit(reader, projectId, (library) => {
    const newLibrary = replaceCode(library, replacedCode, fieldCode);
    const isOrphaned = (text: string | null): boolean =>
      parseCode(library, text).entries.some(
        (entry) =>
          entry.fieldCode.code === replacedCode &&
          entry.stringName.startsWith(replacedCode) &&
          !findFieldCode(newLibrary, entry.stringName),
      );
    return !listSpellings(fieldCode).includes(replacedCode) &&
      [...new Set(all.map(({ code }) => code))].some(isOrphaned)
      ? addAlias(newLibrary, fieldCode.code, replacedCode)
      : newLibrary;
  });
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
  const edits = listPathEdits((await readDrawingRules(reader, projectId)).edits, path);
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

/** Gives the points `pointIds` the code `code`, with the commands and notes that they have. */
export async function planRecoding(
  reader: ProjectReader,
  projectId: string,
  pointIds: readonly string[],
  code: string,
): Promise<ChangeSet> {
  const library = await readCodeLibrary(reader, projectId);
  const points = await reader.getPoints(projectId);
  const job = mapInSlices(
    pointIds.flatMap((id) => points.findById(id) ?? []),
    (point) => ({ ...point, code: replaceFirstCode(library, point.code ?? '', code) }),
  );
  return { points: { put: await runJob(job) } };
}

/** The edits that keep lines apart when the points `deletedIds` are deleted. */
export async function planLineRestarts(
  reader: ProjectReader,
  projectId: string,
  deletedIds: readonly string[],
): Promise<RecordChanges<LineEdit>> {
  const rules = await readDrawingRules(reader, projectId);
  return { put: listRestartEdits(rules, await reader.getPoints(projectId), new Set(deletedIds)) };
}
