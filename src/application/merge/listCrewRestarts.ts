import type { Job } from '@/core/job';
import type { DrawingRules } from '@/domain/fieldCodes/CodedDrawingBuilder';
import { indexPreviousIds, listJoiningEdits } from '@/domain/fieldCodes/lineRestarts';
import type { LineEdit } from '@/model/lineEdit';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import type { MergePair } from './groupDifferences';

/**
 * The edits that join each added point of `mergedPoints` to the point that it follows in the backup.
 * The second versions of points, `copyIds`, follow none.
 */
export function* listCrewRestarts(
  pairs: readonly MergePair[],
  copyIds: readonly string[],
  mergedPoints: PointList,
  rules: Pick<DrawingRules, 'library' | 'edits'>,
): Job<LineEdit[]> {
  const incomingPoints = new Map<string, SurveyPoint>();
  const incomingEdits: LineEdit[] = [];
  const addedIds = new Set(copyIds);
  for (const { kind, local, incoming } of pairs) {
    if (incoming && kind === 'lineEdits') incomingEdits.push(incoming.record as LineEdit);
    if (!incoming || kind !== 'points') continue;
    incomingPoints.set(incoming.record.id, incoming.record as SurveyPoint);
    if (!local) addedIds.add(incoming.record.id);
  }
  if (addedIds.size === 0) return [];
  const expectedIds = yield* indexPreviousIds(
    { library: rules.library, edits: incomingEdits },
    { all: [...incomingPoints.values()], findById: (id) => incomingPoints.get(id) },
    (id) => mergedPoints.findById(id) !== undefined,
  );
  return yield* listJoiningEdits(rules, mergedPoints, expectedIds, (id) => addedIds.has(id));
}
