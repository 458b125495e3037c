import { type Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { sortInSlices } from '@/core/slices';

import type { SurveyPoint } from './point';
import { getNameSortKey } from './pointNames';

export type PointOrder = 'name' | 'code' | 'oldest' | 'newest' | 'elevation';

/** `points` must be in order of creation. */
export function* sortPoints<Point extends SurveyPoint>(
  points: readonly Point[],
  order: PointOrder,
): Job<readonly Point[]> {
  switch (order) {
    case 'oldest':
      return points;
    case 'newest':
      return points.slice().reverse();
    case 'name':
      return yield* sortInSlices(points, ({ name }) => getNameSortKey(name));
    case 'code':
      return yield* sortInSlices(points, ({ name, code }) =>
        getNameSortKey(`${code ?? '\uffff'}\t${name}`),
      );
    case 'elevation':
      return yield* sortInSlices(points, ({ z }) => z ?? Infinity);
  }
}

/** Points whose name or code contains `searchText`, ignoring case, and that have `code` if given. */
export function filterPoints<Point extends SurveyPoint>(
  points: readonly Point[],
  searchText: string,
  code: string | null,
): readonly Point[] {
  const searchKey = searchText.trim().toLowerCase();
  const codedPoints = code === null ? points : points.filter((point) => point.code === code);
  if (searchKey === '') return codedPoints;
  return codedPoints.filter(
    (point) =>
      point.name.toLowerCase().includes(searchKey) || point.code?.toLowerCase().includes(searchKey),
  );
}

/** Each code with its number of points, in natural order. */
export function countCodes(points: readonly SurveyPoint[]): [code: string, count: number][] {
  const counts = new Map<string, number>();
  for (const { code } of points) if (code) counts.set(code, (counts.get(code) ?? 0) + 1);
  return sortByKey([...counts], ([code]) => getNameSortKey(code));
}
