import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import { useJobResult } from '@/features/data';
import type { SurveyPoint } from '@/model/point';
import { filterPoints, type PointOrder, sortPoints } from '@/model/pointSearch';

export interface SearchCriteria {
  searchText: string;
  code: string | null;
  order: PointOrder;
}

export interface PointSearch<Point> {
  points: readonly Point[];
  matches: readonly Point[];
  criteria: SearchCriteria;
  changeCriteria: (change: Partial<SearchCriteria>) => void;
}

/** A longer list opens in its stored order, which needs no sort. */
const MAX_SORTED_BY_DEFAULT = 3000;

export function usePointSearch<Point extends SurveyPoint>(
  points: readonly Point[],
): PointSearch<Point> {
  const [chosenCriteria, setChosenCriteria] = useState<Partial<SearchCriteria>>({});
  const defaultOrder = points.length > MAX_SORTED_BY_DEFAULT ? 'oldest' : 'name';
  const criteria: SearchCriteria = {
    searchText: '',
    code: null,
    order: defaultOrder,
    ...chosenCriteria,
  };
  const { code, order } = criteria;
  const searchText = useDeferredValue(criteria.searchText);
  const sortedPoints =
    useJobResult(useCallback(() => sortPoints(points, order), [points, order])) ?? points;
  const matches = useMemo(
    () => filterPoints(sortedPoints, searchText, code),
    [sortedPoints, searchText, code],
  );
  return {
    points,
    matches,
    criteria,
    changeCriteria: (change) => setChosenCriteria({ ...chosenCriteria, ...change }),
  };
}
