import memoizeOne from 'memoize-one';

import { isGridPoint } from '@/domain/geodesy/change/convertRecords';
import { reinterpretOnGrid } from '@/domain/geodesy/change/reinterpretRecords';
import type { ChangeSet } from '@/model/changeSet';
import { METRES_PER_UNIT } from '@/quantities/units';

import { planCodeScaling } from '../codes/planCodeScaling';
import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { readStatedUnitMatcher } from './readStatedUnitMatcher';
import type { GridTransform } from './transformDraft';

/** Matches the ids of the points, deleted or not, whose codes were misread like their coordinates. */
async function readMisreadMatcher(
  reader: ProjectReader,
  projectId: string,
  { convertPoint, reinterpretation, grid }: GridTransform,
): Promise<(pointId: string) => boolean> {
  const hasStatedUnit = await readStatedUnitMatcher(reader, projectId);
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  const deletedPoints = new Map(
    deletions.flatMap(({ contents }) => contents.points).map((point) => [point.id, point]),
  );
  const points = await reader.getPoints(projectId);
  // The pointings of a setup all ask for one point.
  return memoizeOne((pointId: string) => {
    const point = points.findById(pointId) ?? deletedPoints.get(pointId);
    if (!point || !isGridPoint(point) || hasStatedUnit(point)) return false;
    return !convertPoint?.(point) && Boolean(reinterpretOnGrid(point, reinterpretation, grid));
  });
}

/**
 * Puts the distances in codes in the length unit of `newReader`, which is the project of `oldReader`
 * after `transform`.
 */
export async function planCodeConversion(
  oldReader: ProjectReader,
  newReader: ProjectReader,
  projectId: string,
  transform: GridTransform,
): Promise<ChangeSet> {
  const readMetresPerUnit = async (reader: ProjectReader): Promise<number> =>
    METRES_PER_UNIT[(await readProject(reader, projectId)).units.lengthUnit];
  const factor = (await readMetresPerUnit(oldReader)) / (await readMetresPerUnit(newReader));
  const { unitRatio } = transform.reinterpretation;
  if (factor === 1 && unitRatio === 1) return {};
  const isMisread =
    unitRatio === 1 ? null : await readMisreadMatcher(oldReader, projectId, transform);
  return planCodeScaling(newReader, projectId, (point) =>
    point && isMisread?.(point.id) ? factor * unitRatio : factor,
  );
}
