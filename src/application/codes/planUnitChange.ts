import { scalePointCode } from '@/domain/fieldCodes/scaleCode';
import type { ChangeSet } from '@/model/changeSet';
import type { SurveyPoint } from '@/model/point';
import { METRES_PER_UNIT, type Units } from '@/quantities/units';

import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { readCodeLibrary } from './readCodedDrawing';

/** Multiplies the distances in the code of each point, deleted or not, by its `getFactor`. */
export async function planCodeScaling(
  reader: ProjectReader,
  projectId: string,
  getFactor: (point: SurveyPoint) => number,
): Promise<ChangeSet> {
  const library = await readCodeLibrary(reader, projectId);
  const convertPoint = (point: SurveyPoint): SurveyPoint =>
    scalePointCode(library, point, getFactor(point));
  const isChanged = (point: SurveyPoint): boolean => convertPoint(point) !== point;
  const { all } = await reader.getPoints(projectId);
  const deletions = await readRecords(await reader.listDeletions(projectId), reader.getDeletion);
  const changedDeletions = deletions
    .filter(({ contents }) => contents.points.some(isChanged))
    .map(({ contents, ...summary }) => ({
      ...summary,
      contents: { ...contents, points: contents.points.map(convertPoint) },
    }));
  return {
    points: { put: all.filter(isChanged).map(convertPoint) },
    deletions: { put: changedDeletions },
  };
}

/** Also converts the distances in point codes, so that a new length unit changes no feature. */
export async function planUnitChange(
  reader: ProjectReader,
  projectId: string,
  change: Partial<Units>,
): Promise<ChangeSet> {
  const { units: oldUnits, hasOwnAngleFormat } = await readProject(reader, projectId);
  const units = { ...oldUnits, ...change };
  const project = { units, hasOwnAngleFormat: hasOwnAngleFormat || 'angleFormat' in change };
  if (units.lengthUnit === oldUnits.lengthUnit) return { project };
  const factor = METRES_PER_UNIT[oldUnits.lengthUnit] / METRES_PER_UNIT[units.lengthUnit];
  return { project, ...(await planCodeScaling(reader, projectId, () => factor)) };
}
