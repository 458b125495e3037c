import { type Job, scaleProgress } from '@/core/job';
import type { RecordChanges } from '@/model/changeSet';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import { DuplicatePointNameError } from '../errors';
import { listUpdatedItems, updatePages } from '../records/pages';
import { derivePagedPoints, type PagedPoints } from './pagedPoints';

const POINTS_PER_STEP = 1000;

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
    const existingPoint = previous.nameLookup.findPoint(nameKey);
    if (nameKeys.has(nameKey) || (existingPoint && !updates.has(existingPoint.id))) {
      throw new DuplicatePointNameError(name.trim());
    }
    nameKeys.add(nameKey);
    if (index % POINTS_PER_STEP === 0) yield index / newPoints.length;
  }
}

export function* applyPointUpdates(
  previous: PagedPoints,
  updates: PointUpdates,
): Job<{ points: PagedPoints; inverse: RecordChanges<SurveyPoint> }> {
  const newPoints = [...updates.values()].filter((point) => point !== null);
  yield* scaleProgress(checkNames(previous, updates, newPoints), 0, 0.7);

  const isAdditionOnly = [...updates.keys()].every((id) => !previous.idLookup.findPoint(id));
  const { pages, inverse } = yield* scaleProgress(
    updatePages(previous.pages, updates, isAdditionOnly),
    0.7,
    1,
  );
  const all = listUpdatedItems(previous.list.all, pages, updates, isAdditionOnly);
  return { points: derivePagedPoints(previous, pages, all, inverse.put, newPoints), inverse };
}
