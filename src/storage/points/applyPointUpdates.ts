import { type Job, scaleProgress } from '@/core/job';
import type { RecordChanges } from '@/model/changeSet';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import { DuplicatePointNameError } from '../errors';
import { derivePagedPoints, type PagedPoints, type PointPage } from './pagedPoints';

const PAGE_SIZE = 500;

/** The last page takes new points up to this size, so that a capture rewrites one short row. */
const APPENDABLE_PAGE_SIZE = 32;

const POINTS_PER_STEP = 1000;

/** Where each deleted point was. Undo puts the same object, which then returns to its position. */
const deletedPositions = new WeakMap<SurveyPoint, { pageIndex: number; offset: number }>();

/** The new value of each changed point by id; null for a deletion. */
type PointUpdates = ReadonlyMap<string, SurveyPoint | null>;

function* checkNames(
  previous: PagedPoints,
  updates: PointUpdates,
  newPoints: readonly SurveyPoint[],
): Job<void> {
  const nameKeys = new Set<string>();
  for (let index = 0; index < newPoints.length; index++) {
    const { name } = newPoints[index];
    const nameKey = getNameKey(name);
    const existingPoint = previous.nameIndex.findPoint(nameKey);
    if (nameKeys.has(nameKey) || (existingPoint && !updates.has(existingPoint.id))) {
      throw new DuplicatePointNameError(name.trim());
    }
    nameKeys.add(nameKey);
    if (index % POINTS_PER_STEP === 0) yield index / newPoints.length;
  }
}

/** Replaces the elements of `pages` that hold an updated point. Returns the superseded points. */
function* updatePages(pages: PointPage[], updates: PointUpdates): Job<SurveyPoint[]> {
  const oldPoints: SurveyPoint[] = [];
  for (const [pageIndex, page] of pages.entries()) {
    yield pageIndex / pages.length;
    if (!page?.some((point) => updates.has(point.id))) continue;
    const newPage: SurveyPoint[] = [];
    page.forEach((point, offset) => {
      const update = updates.get(point.id);
      if (update !== undefined) oldPoints.push(point);
      if (update === null) deletedPositions.set(point, { pageIndex, offset });
      else newPage.push(update ?? point);
    });
    pages[pageIndex] = newPage;
  }
  return oldPoints;
}

function insertPoints(pages: PointPage[], points: readonly SurveyPoint[]): void {
  const appendedPoints: SurveyPoint[] = [];
  const restoredPages = new Map<number, SurveyPoint[]>();
  for (const point of points) {
    const position = deletedPositions.get(point);
    const page = position && pages[position.pageIndex];
    if (!page) {
      appendedPoints.push(point);
      continue;
    }
    const restoredPage = restoredPages.get(position.pageIndex) ?? [...page];
    restoredPage.splice(position.offset, 0, point);
    restoredPages.set(position.pageIndex, restoredPage);
  }
  for (const [pageIndex, page] of restoredPages) pages[pageIndex] = page;
  if (appendedPoints.length > 0) appendPoints(pages, appendedPoints);
}

function appendPoints(pages: PointPage[], points: readonly SurveyPoint[]): void {
  const lastPage = pages.at(-1);
  if (lastPage && lastPage.length + points.length <= APPENDABLE_PAGE_SIZE) {
    pages[pages.length - 1] = lastPage.concat(points);
    return;
  }
  for (let start = 0; start < points.length; start += PAGE_SIZE) {
    pages.push(points.slice(start, start + PAGE_SIZE));
  }
}

/** Pages that `updates` does not affect keep their identity. */
export function* applyPointUpdates(
  previous: PagedPoints,
  updates: PointUpdates,
): Job<{ points: PagedPoints; inverse: RecordChanges<SurveyPoint> }> {
  const newPoints = [...updates.values()].filter((point) => point !== null);
  yield* scaleProgress(checkNames(previous, updates, newPoints), 0, 0.7);

  const pages = [...previous.pages];
  const oldPoints = yield* scaleProgress(updatePages(pages, updates), 0.7, 0.9);
  const oldIds = new Set(oldPoints.map((point) => point.id));
  const addedPoints = newPoints.filter((point) => !oldIds.has(point.id));
  yield 0.9;
  insertPoints(pages, addedPoints);
  yield 1;
  return {
    points: derivePagedPoints(previous, pages, oldPoints, newPoints),
    inverse: { put: oldPoints, removeIds: addedPoints.map((point) => point.id) },
  };
}
