import { useDeferredValue, useMemo, useState } from 'react';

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
  const [chosen, setChosen] = useState<Partial<SearchCriteria>>({});
  const defaultOrder = points.length > MAX_SORTED_BY_DEFAULT ? 'oldest' : 'name';
  const criteria: SearchCriteria = { searchText: '', code: null, order: defaultOrder, ...chosen };
  const { code, order } = criteria;
  const searchText = useDeferredValue(criteria.searchText);
  const sorted = useMemo(() => sortPoints(points, order), [points, order]);
  const matches = useMemo(() => filterPoints(sorted, searchText, code), [sorted, searchText, code]);
  return {
    points,
    matches,
    criteria,
    changeCriteria: (change) => setChosen({ ...chosen, ...change }),
  };
}
