import { completeJob } from '@/core/job';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import { joinPages, type Page, updatePages } from '../records/pages';
import { PointIndex } from './pointIndex';

type PointPage = Page<SurveyPoint>;

/** An immutable state of a project's points. */
export interface PagedPoints {
  pages: readonly PointPage[];
  list: PointList;
  idIndex: PointIndex;
  nameIndex: PointIndex;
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
    listUpdated: (updates) =>
      updates.size === 0 ? all : joinPages(completeJob(updatePages(pages, updates)).pages),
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
  all: readonly SurveyPoint[],
  oldPoints: readonly SurveyPoint[],
  newPoints: readonly SurveyPoint[],
): PagedPoints {
  return buildPagedPoints(
    pages,
    all,
    previous.idIndex.deriveIndex(all, oldPoints, newPoints),
    previous.nameIndex.deriveIndex(all, oldPoints, newPoints),
  );
}
