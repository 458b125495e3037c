import type { ProjectContext } from '@/calculators/core/usedContext';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { DatasetSummary } from '@/model/dataset';
import type { PointList } from '@/model/pointList';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

/** What results are computed from. */
export interface ProjectInputs {
  points: PointList;
  datasets: readonly DatasetSummary[];
  context: ProjectContext;
  grid: ProjectGrid;
}

export async function readProjectInputs(
  reader: ProjectReader,
  projectId: string,
): Promise<ProjectInputs> {
  const { georeference, tolerances } = await readProject(reader, projectId);
  const [grid, points, datasets] = await Promise.all([
    loadProjectGrid(georeference),
    reader.getPoints(projectId),
    reader.listDatasets(projectId),
  ]);
  return {
    points,
    datasets,
    grid,
    context: { tolerances, getCombinedFactor: grid.getCombinedFactor },
  };
}
