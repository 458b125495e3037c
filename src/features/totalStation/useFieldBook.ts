import type { UseQueryResult } from '@tanstack/react-query';

import { type FieldBook, readFieldBook } from '@/application/fieldBook/readFieldBook';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useDerivedQuery } from '@/features/data';
import type { PointList } from '@/model/pointList';
import type { Store } from '@/storage/store';

export interface FieldBookState {
  book: FieldBook;
  points: PointList;
}

async function readFieldBookState(store: Store, projectId: string): Promise<FieldBookState> {
  const [book, points] = await Promise.all([
    readFieldBook(store, projectId),
    store.getPoints(projectId),
  ]);
  return { book, points };
}

/** The field book of the current project. Its last setup is the current one. */
export function useFieldBook(): UseQueryResult<FieldBookState> {
  return useDerivedQuery(useCurrentProject().id, 'fieldBook', readFieldBookState);
}
