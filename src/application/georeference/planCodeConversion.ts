import { isGridPoint } from '@/domain/geodesy/change/convertRecords';
import { reinterpretOnGrid } from '@/domain/geodesy/change/reinterpretRecords';
import type { ChangeSet } from '@/model/changeSet';
import { METRES_PER_UNIT } from '@/quantities/units';

import { planCodeScaling } from '../codes/planUnitChange';
import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { readStatedUnitMatcher } from './readStatedUnitMatcher';
import type { GridTransform } from './transformDraft';

/** The points, deleted or not, with a number in their code that was misread like their coordinates. */
async function readMisreadPointIds(
  reader: ProjectReader,
  projectId: string,
  { convertPoint, reinterpretation, grid }: GridTransform,
): Promise<Set<string>> {
  const hasStatedUnit = await readStatedUnitMatcher(reader, projectId);
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  const points = (await reader.getPoints(projectId)).all
    .concat(deletions.flatMap(({ contents }) => contents.points))
    .filter(isGridPoint)
    .filter((point) => /\d/.test(point.code ?? '') && !hasStatedUnit(point))
    .filter((point) => !convertPoint?.(point) && reinterpretOnGrid(point, reinterpretation, grid));
  return new Set(points.map(({ id }) => id));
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
  const misreadIds =
    unitRatio === 1 ? null : await readMisreadPointIds(oldReader, projectId, transform);
  return planCodeScaling(newReader, projectId, ({ id }) =>
    misreadIds?.has(id) ? factor * unitRatio : factor,
  );
}
