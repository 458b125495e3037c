import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { readCodedDrawing } from '@/application/codes/readCodedDrawing';
import type { CodedDrawing } from '@/domain/fieldCodes/codedDrawing';
import { DEFAULT_CODE_LIBRARY } from '@/domain/fieldCodes/defaultLibrary';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useRecords, useStore } from '@/features/data';
import type { CodeLibrary } from '@/model/codeLibrary';
import { createId } from '@/model/id';

const objectKeys = new WeakMap<object, string>();

/** Stands for the identity of `record` in a query key, which is compared by value. */
function getObjectKey(record: object): string {
  const key = objectKeys.get(record) ?? createId();
  objectKeys.set(record, key);
  return key;
}

/** The library of the current project; undefined until it has been read. */
export function useCodeLibrary(): CodeLibrary | undefined {
  const { data: libraries } = useRecords(useCurrentProject().id, 'codeLibraries');
  return libraries && (libraries[0] ?? DEFAULT_CODE_LIBRARY);
}

/** What the codes of the current project draw; undefined until it has first been built. */
export function useCodedDrawing(): CodedDrawing | undefined {
  const store = useStore();
  const { id: projectId, units } = useCurrentProject();
  const library = useCodeLibrary();
  const { data: edits } = useRecords(projectId, 'lineEdits');
  const rulesKey = library &&
    edits && [getObjectKey(library), getObjectKey(edits), units.lengthUnit];
  // The key extends that of the points, so a write refreshes both in one render.
  return useQuery({
    queryKey: ['points', projectId, 'codedDrawing', rulesKey],
    queryFn: () => readCodedDrawing(store, projectId),
    enabled: rulesKey !== undefined,
    placeholderData: keepPreviousData,
  }).data;
}
