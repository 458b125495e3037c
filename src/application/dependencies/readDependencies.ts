import { requireValue } from '@/core/outcome';
import type { DependencyEntry } from '@/model/dependency';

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

/** Decodes no draft or report. */
export async function readDependencies(
  reader: ProjectReader,
  projectId: string,
): Promise<Dependencies> {
  const entryLists = await Promise.all(
    DERIVATIONS.map((derivation) => derivation.listEntries(reader, projectId)),
  );
  const entries = ([] as DependencyEntry[]).concat(...entryLists);
  const state = { ...(await readProjectInputs(reader, projectId, entries)), entries };
  let derivationsById: Map<string, Derivation> | undefined;
  return {
    state,
    getIndex: () => {
      if (cache?.projectId !== projectId) cache = { projectId, index: new DependencyIndex(state) };
      return cache.index.setState(state);
    },
    getDerivation: (entryId) => {
      derivationsById ??= new Map(
        entryLists.flatMap((entries, index) =>
          entries.map(({ id }) => [id, DERIVATIONS[index]] as const),
        ),
      );
      return requireValue(derivationsById.get(entryId), `The derivation of entryId "${entryId}"`);
    },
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
