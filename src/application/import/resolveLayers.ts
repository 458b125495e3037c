import { removeCrewSuffix } from '@/model/crew';
import type { Dataset } from '@/model/dataset';
import { createId } from '@/model/id';
import { findSuffixedName, getNameKey } from '@/model/pointNames';

import type { ProjectReader } from '../projectReader';
import { readRecords } from '../readRecords';
import type { NamedPayload } from './convertDatasets';
import type { DuplicateAction } from './resolveNames';

export interface LayerResolution {
  /** The records to write. One that replaces a dataset of the project has that dataset's `id`. */
  datasets: Dataset[];
  /** Names of the project's imported datasets that already hold the same content. */
  unchangedNames: string[];
  /** Names that an imported dataset of the same kind, with other content, already has. */
  existingNames: string[];
}

interface LayerRequest {
  projectId: string;
  time: number;
  /** Applies to each of `existingNames`. */
  action: DuplicateAction;
}

/** Ignores the order of keys, and treats a missing value as null. */
function isSameContent(first: unknown, second: unknown): boolean {
  if (!first || !second || typeof first !== 'object' || typeof second !== 'object') {
    return (first ?? null) === (second ?? null);
  }
  if (Array.isArray(first) && Array.isArray(second)) {
    return (
      first.length === second.length &&
      first.every((item, index) => isSameContent(item, second[index]))
    );
  }
  return Object.keys({ ...first, ...second }).every((key) =>
    isSameContent(Reflect.get(first, key), Reflect.get(second, key)),
  );
}

/** Gives each payload a name of its own, and omits those that the project already holds. */
export async function resolveLayers(
  reader: ProjectReader,
  payloads: readonly NamedPayload[],
  { projectId, time, action }: LayerRequest,
): Promise<LayerResolution> {
  const result: LayerResolution = { datasets: [], unchangedNames: [], existingNames: [] };
  const summaries = await reader.listDatasets(projectId);
  const takenKeys = new Set(summaries.map(({ name }) => getNameKey(name)));
  const unmatchedDatasets = new Set(
    await readRecords(
      summaries.filter(
        ({ kind, calculationId }) =>
          calculationId === null && payloads.some((payload) => payload.kind === kind),
      ),
      reader.getDataset,
    ),
  );
  /** Each dataset of the project matches one payload at most. */
  function takeDataset(
    { kind }: NamedPayload,
    isMatch: (dataset: Dataset) => boolean,
  ): Dataset | undefined {
    const match = [...unmatchedDatasets].find(
      (dataset) => dataset.kind === kind && isMatch(dataset),
    );
    if (match) unmatchedDatasets.delete(match);
    return match;
  }

  const changedPayloads = payloads.filter((payload) => {
    const equalDataset = takeDataset(payload, ({ content }) =>
      isSameContent(content, payload.content),
    );
    if (equalDataset) result.unchangedNames.push(equalDataset.name);
    return !equalDataset;
  });
  for (const payload of changedPayloads) {
    const record = {
      ...payload,
      projectId,
      revision: createId(),
      calculationId: null,
      createdAt: time,
    };
    const nameKey = getNameKey(payload.name);
    const existingDataset =
      takeDataset(payload, ({ name }) => getNameKey(name) === nameKey) ??
      takeDataset(payload, ({ name }) => getNameKey(removeCrewSuffix(name)) === nameKey);
    if (existingDataset) result.existingNames.push(existingDataset.name);
    if (!existingDataset || action === 'rename') {
      const name = findSuffixedName(payload.name, (candidate) =>
        takenKeys.has(getNameKey(candidate)),
      );
      takenKeys.add(getNameKey(name));
      result.datasets.push({ ...record, id: createId(), name });
    } else if (action === 'replace') {
      result.datasets.push({ ...record, id: existingDataset.id, name: existingDataset.name });
    }
  }
  return result;
}
