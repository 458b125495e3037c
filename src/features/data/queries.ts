import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { requireValue } from '@/core/outcome';
import type { Calculation, CalculationSummary } from '@/model/calculation';
import { type CollectionItem, type CollectionName } from '@/model/collections';
import type { Dataset, DatasetSummary } from '@/model/dataset';
import type { DeletionSummary } from '@/model/deletion';
import type { DependencyEntry } from '@/model/dependency';
import type { Note } from '@/model/note';
import type { PointList } from '@/model/pointList';
import { getNameSortKey } from '@/model/pointNames';
import { type ProjectSummary, QUICK_PROJECT_ID } from '@/model/project';
import type { Settings } from '@/model/settings';
import { type ReadKey, type Store, type UnreadableRecord } from '@/storage/store';

import { SETTINGS_KEY } from './queryClient';
import { useStore } from './storeContext';

/** A null `id` disables the query. */
function useQueryById<Data>(
  subject: ReadKey[0],
  id: string | null,
  readData: (id: string) => Promise<Data>,
  select?: (data: Data) => Data,
): UseQueryResult<Data> {
  return useQuery({
    queryKey: [subject, id],
    queryFn: id === null ? skipToken : () => readData(id),
    select,
  });
}

/** `DataProvider` loads the settings before it renders its children. */
export function useSettings(): Settings {
  const { data } = useQuery({ queryKey: SETTINGS_KEY, queryFn: useStore().getSettings });
  return requireValue(data, 'settings');
}

function omitQuickProject(projects: ProjectSummary[]): ProjectSummary[] {
  return projects.filter(({ id }) => id !== QUICK_PROJECT_ID);
}

export function useProjects(): UseQueryResult<ProjectSummary[]> {
  return useQuery({
    queryKey: ['projects'] satisfies ReadKey,
    queryFn: useStore().listProjects,
    select: omitQuickProject,
  });
}

export function useProject(projectId: string | null): UseQueryResult<ProjectSummary | null> {
  return useQueryById('project', projectId, useStore().getProject);
}

export function useCalculations(projectId: string | null): UseQueryResult<CalculationSummary[]> {
  return useQueryById('calculations', projectId, useStore().listCalculations);
}

export function useCalculation(calculationId: string | null): UseQueryResult<Calculation | null> {
  return useQueryById('calculation', calculationId, useStore().getCalculation);
}

export function useDependencyEntries(
  projectId: string,
): UseQueryResult<readonly DependencyEntry[]> {
  return useQueryById('dependencies', projectId, useStore().listDependencies);
}

export function useNotes(projectId: string | null): UseQueryResult<Note[]> {
  return useQueryById('notes', projectId, useStore().listNotes);
}

export function usePoints(projectId: string | null): UseQueryResult<PointList> {
  return useQueryById('points', projectId, useStore().getPoints);
}

/** The datasets of one import share a time, and are listed by kind and name. */
function sortDatasets(datasets: DatasetSummary[]): DatasetSummary[] {
  const getKey = ({ kind, name }: DatasetSummary): string => `${kind} ${getNameSortKey(name)}`;
  return [...datasets].sort(
    (first, second) =>
      first.createdAt - second.createdAt || (getKey(first) < getKey(second) ? -1 : 1),
  );
}

export function useDatasets(projectId: string | null): UseQueryResult<DatasetSummary[]> {
  return useQueryById('datasets', projectId, useStore().listDatasets, sortDatasets);
}

export function useDataset(datasetId: string | null): UseQueryResult<Dataset | null> {
  return useQueryById('dataset', datasetId, useStore().getDataset);
}

export function useRecords<Name extends CollectionName>(
  projectId: string | null,
  name: Name,
): UseQueryResult<readonly CollectionItem<Name>[]> {
  const store = useStore();
  return useQueryById(name, projectId, (id) => store.listRecords(id, name));
}

/** A value computed from several reads of a project. Every write to the project refreshes it. */
export function useDerivedQuery<Data>(
  projectId: string,
  name: string,
  readData: (store: Store, projectId: string) => Promise<Data>,
): UseQueryResult<Data> {
  const store = useStore();
  return useQuery({
    queryKey: ['project', projectId, name],
    queryFn: () => readData(store, projectId),
    throwOnError: true,
  });
}

export function useDeletions(projectId: string): UseQueryResult<DeletionSummary[]> {
  return useQueryById('deletions', projectId, useStore().listDeletions);
}

export function useUnreadableRecords(): UseQueryResult<UnreadableRecord[]> {
  return useQuery({
    queryKey: ['unreadableRecords'] satisfies ReadKey,
    queryFn: useStore().listUnreadableRecords,
  });
}
