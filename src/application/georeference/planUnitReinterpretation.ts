import type { JobOptions } from '@/core/job';
import { isGridPoint } from '@/domain/geodesy/change/convertRecords';
import {
  findReinterpretedExample,
  NO_REINTERPRETATION,
} from '@/domain/geodesy/change/reinterpretRecords';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ChangeSet } from '@/model/changeSet';
import type { SurveyPoint } from '@/model/point';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { planCodeScaling } from '../codes/planCodeScaling';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject, readRecords } from '../readRecords';
import { planGridTransform } from './planGridTransform';
import { readStatedUnitMatcher } from './readStatedUnitMatcher';

export interface UnitReinterpretation {
  /** The project's unit while the numbers were entered. */
  enteredUnit: LengthUnit;
  /** Imported points and datasets. Those of a raw file that stated its unit never change. */
  includesImports: boolean;
}

/** Null for an empty project, and for one whose lengths a map grid, GNSS or a staked peg has confirmed. */
export async function readReinterpretationScope(
  reader: ProjectReader,
  projectId: string,
): Promise<{ hasTypedPoints: boolean; hasImports: boolean } | null> {
  const { georeference, calculationCount } = await readProject(reader, projectId);
  const { all } = await reader.getPoints(projectId);
  const datasets = await reader.listDatasets(projectId);
  const grid = await loadProjectGrid(georeference);
  const points = all.filter(isGridPoint);
  const isConfirmed =
    points.length < all.length ||
    grid.isCalibrated ||
    findReinterpretedExample({ points, datasets: [] }, NO_REINTERPRETATION, grid) !== undefined ||
    (await reader.listRecords(projectId, 'stakedPegs')).length > 0;
  if (isConfirmed || points.length + datasets.length + calculationCount === 0) return null;
  const hasStatedUnit = await readStatedUnitMatcher(reader, projectId);
  return {
    hasTypedPoints: points.some(({ source }) => source === 'typed'),
    hasImports:
      points.some((point) => point.source === 'imported' && !hasStatedUnit(point)) ||
      datasets.some(({ calculationId }) => calculationId === null),
  };
}

/** Reads the numbers of a project on assumed coordinates in the unit that the project has now. */
export async function planUnitReinterpretation(
  reader: ProjectReader,
  projectId: string,
  { enteredUnit, includesImports }: UnitReinterpretation,
  jobOptions?: JobOptions,
): Promise<ChangeSet> {
  const project = await readProject(reader, projectId);
  const unitRatio = METRES_PER_UNIT[project.units.lengthUnit] / METRES_PER_UNIT[enteredUnit];
  const hasStatedUnit = await readStatedUnitMatcher(reader, projectId);
  const isKept = (point: SurveyPoint): boolean =>
    hasStatedUnit(point) || (point.source === 'imported' && !includesImports);
  // The change of unit has converted the distances in codes, and changing back restores them.
  const pendingProject = new PendingProject(reader).addChanges(
    await planCodeScaling(reader, projectId, (point) => (point && isKept(point) ? 1 : unitRatio)),
  );
  const gridRecords = {
    points: (await pendingProject.getPoints(projectId)).all.filter(isGridPoint),
    datasets: await readRecords(await reader.listDatasets(projectId), reader.getDataset),
  };
  const deletedContents = (
    await readRecords(await reader.listDeletions(projectId), reader.getDeletion)
  ).map(({ contents }) => contents);
  const keptPoints = [gridRecords, ...deletedContents].flatMap(({ points }) =>
    points.filter(isKept),
  );
  const keptDatasets = deletedContents
    .flatMap(({ datasets }) => datasets.map(({ summary }) => summary))
    .concat(gridRecords.datasets)
    // A computed dataset follows its calculation.
    .filter(({ calculationId }) => !includesImports || calculationId !== null);
  const transform = {
    convertPoint: null,
    reinterpretation: { unitRatio, swapsAxes: false },
    grid: null,
    keptIds: new Set([...keptPoints, ...keptDatasets].map(({ id }) => id)),
  };
  return pendingProject
    .addChanges(
      await planGridTransform(pendingProject, { project, gridRecords }, transform, jobOptions),
    )
    .getChanges();
}
