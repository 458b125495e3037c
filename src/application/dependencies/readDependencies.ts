import type { Label } from '@/core/message';
import { type DependencyEntry, usesCodedLines } from '@/model/dependency';

import type { ProjectReader } from '../projectReader';
import { DependencyIndex, type DependencyState } from './dependencyIndex';
import type { Derivation } from './derivation';
import { DERIVATIONS } from './derivations';
import { readProjectInputs } from './projectInputs';
import type { Staleness } from './staleness';

export interface Dependencies {
  state: DependencyState;
  /** The index is shared between states: do not keep the result across an `await`. */
  getIndex(): DependencyIndex;
  getDerivation(entryId: string): Derivation;
}

/** Only one project is open at a time. */
let cache: { projectId: string; index: DependencyIndex } | undefined;

const codedEntriesByList = new WeakMap<readonly DependencyEntry[], DependencyEntry[]>();

/** The entries that use coded lines. An unchanged list is scanned once. */
function listCodedEntries(entries: readonly DependencyEntry[]): DependencyEntry[] {
  const codedEntries = codedEntriesByList.get(entries) ?? entries.filter(usesCodedLines);
  codedEntriesByList.set(entries, codedEntries);
  return codedEntries;
}

/** Decodes no draft or report. */
export async function readDependencies(
  reader: ProjectReader,
  projectId: string,
): Promise<Dependencies> {
  const entryLists = await Promise.all(
    DERIVATIONS.map((derivation) => derivation.listEntries(reader, projectId)),
  );
  const inputs = await readProjectInputs(reader, projectId, entryLists.flatMap(listCodedEntries));
  const state = { ...inputs, entryLists };
  if (cache?.projectId !== projectId) cache = { projectId, index: new DependencyIndex(inputs) };
  const dependencyIndex = cache.index;
  await dependencyIndex.prepareState(state);
  return {
    state,
    getIndex: () => dependencyIndex.setState(state),
    // The calculations come first, and are by far the longest list.
    getDerivation: (entryId) =>
      DERIVATIONS[
        entryLists.findLastIndex(
          (entries, index) => index === 0 || entries.some(({ id }) => id === entryId),
        )
      ],
  };
}

/** The one answer to "is this current?", for every screen and export. */
export async function readStaleness(reader: ProjectReader, projectId: string): Promise<Staleness> {
  return (await readDependencies(reader, projectId)).getIndex().getStaleness();
}

/** The calculations whose points are all stored, and that now give further ones. */
export async function listIdsWithNewOutputs(
  reader: ProjectReader,
  projectId: string,
): Promise<string[]> {
  const outputSets = await reader.listRecords(projectId, 'outputSets');
  const index = (await readDependencies(reader, projectId)).getIndex();
  return outputSets.flatMap(({ calculationId, knownKeys }) => {
    const keySet = new Set(knownKeys);
    return index.findEntry(calculationId)?.outputs.some(({ key }) => !keySet.has(key))
      ? calculationId
      : [];
  });
}

/** The title of each of `entryIds` that exists. */
export async function readEntryTitles(
  reader: ProjectReader,
  projectId: string,
  entryIds: readonly string[],
): Promise<Map<string, Label>> {
  const { getIndex, getDerivation } = await readDependencies(reader, projectId);
  const titles = new Map<string, Label>();
  for (const id of entryIds.filter((entryId) => getIndex().findEntry(entryId)))
    titles.set(id, (await getDerivation(id).describeEntry(reader, projectId, id)).title);
  return titles;
}
