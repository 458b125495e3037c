import { type Job } from '@/core/job';
import { sortInSlices } from '@/core/slices';

import type { SurveyPoint } from './point';
import { getNameSortKey } from './pointNames';
import { getLeadingCode } from './pointQuery';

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

/** Points whose name or code contains `searchText`, ignoring case, and whose leading code is `code`. */
export function filterPoints<Point extends SurveyPoint>(
  points: readonly Point[],
  searchText: string,
  code: string | null,
): readonly Point[] {
  const searchKey = searchText.trim().toLowerCase();
  const codedPoints =
    code === null
      ? points
      : points.filter((point) => getLeadingCode(point.code ?? '').toUpperCase() === code);
  if (searchKey === '') return codedPoints;
  return codedPoints.filter(
    (point) =>
      point.name.toLowerCase().includes(searchKey) || point.code?.toLowerCase().includes(searchKey),
  );
}
