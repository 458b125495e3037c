import { completeJob } from '@/core/job';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import { joinPages, type Page, updatePages } from '../records/pages';
import { PointLookup } from './pointLookup';

type PointPage = Page<SurveyPoint>;

/** An immutable state of a project's points. */
export interface PagedPoints {
  pages: readonly PointPage[];
  list: PointList;
  idLookup: PointLookup;
  nameLookup: PointLookup;
}

function buildPagedPoints(
  pages: readonly PointPage[],
  all: readonly SurveyPoint[],
  idLookup: PointLookup,
  nameLookup: PointLookup,
): PagedPoints {
  const list: PointList = {
    all,
    findById: (id) => idLookup.findPoint(id),
    findByName: (name) => nameLookup.findPoint(getNameKey(name)),
    listUpdated: (updates) =>
      updates.size === 0 ? all : joinPages(completeJob(updatePages(pages, updates)).pages),
  };
  return { pages, list, idLookup, nameLookup };
}

export function createPagedPoints(pages: readonly PointPage[]): PagedPoints {
  const all = joinPages(pages);
  return buildPagedPoints(
    pages,
    all,
    new PointLookup(all, (point) => point.id),
    new PointLookup(all, (point) => getNameKey(point.name)),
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
    previous.idLookup.deriveLookup(all, oldPoints, newPoints),
    previous.nameLookup.deriveLookup(all, oldPoints, newPoints),
  );
}
