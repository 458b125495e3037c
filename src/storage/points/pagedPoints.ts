import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import { PointIndex } from './pointIndex';

/** The points of one row. Empty where no row exists, and null where the row is unreadable. */
export type PointPage = readonly SurveyPoint[] | null;

/** An immutable state of a project's points. */
export interface PagedPoints {
  pages: readonly PointPage[];
  list: PointList;
  idIndex: PointIndex;
  nameIndex: PointIndex;
}

function joinPages(pages: readonly PointPage[]): SurveyPoint[] {
  const points: SurveyPoint[] = [];
  // A page holds a few hundred points, far below any engine's argument limit.
  for (const page of pages) if (page) points.push(...page);
  return points;
}

function buildPagedPoints(
  pages: readonly PointPage[],
  all: readonly SurveyPoint[],
  idIndex: PointIndex,
  nameIndex: PointIndex,
): PagedPoints {
  const list: PointList = {
    all,
    findById: (id) => idIndex.findPoint(id),
    findByName: (name) => nameIndex.findPoint(getNameKey(name)),
  };
  return { pages, list, idIndex, nameIndex };
}

export function createPagedPoints(pages: readonly PointPage[]): PagedPoints {
  const all = joinPages(pages);
  return buildPagedPoints(
    pages,
    all,
    new PointIndex(all, (point) => point.id),
    new PointIndex(all, (point) => getNameKey(point.name)),
  );
}

/** `pages` holds the points of `previous` without `oldPoints` and with `newPoints`. */
export function derivePagedPoints(
  previous: PagedPoints,
  pages: readonly PointPage[],
  oldPoints: readonly SurveyPoint[],
  newPoints: readonly SurveyPoint[],
): PagedPoints {
  const all = joinPages(pages);
  return buildPagedPoints(
    pages,
    all,
    previous.idIndex.deriveIndex(all, oldPoints, newPoints),
    previous.nameIndex.deriveIndex(all, oldPoints, newPoints),
  );
}
