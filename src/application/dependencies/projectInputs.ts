import type { ProjectContext } from '@/calculators/core/usedContext';
import type { DrawingChunk } from '@/domain/fieldCodes/codedDrawing';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { DatasetSummary } from '@/model/dataset';
import { type DependencyEntry, usesCodedLines } from '@/model/dependency';
import type { PointList } from '@/model/pointList';

import { readCodedDrawing } from '../codes/readCodedDrawing';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

/** What results are computed from. */
export interface ProjectInputs {
  points: PointList;
  datasets: readonly DatasetSummary[];
  context: ProjectContext;
  grid: ProjectGrid;
  /** Null unless one of the entries that the inputs were read for uses coded lines. */
  codedChunks: readonly DrawingChunk[] | null;
}

export async function readProjectInputs(
  reader: ProjectReader,
  projectId: string,
  entries: readonly DependencyEntry[] = [],
): Promise<ProjectInputs> {
  const { georeference, tolerances } = await readProject(reader, projectId);
  const [grid, points, datasets] = await Promise.all([
    loadProjectGrid(georeference),
    reader.getPoints(projectId),
    reader.listDatasets(projectId),
  ]);
  const usesCodes = entries.some(usesCodedLines);
  return {
    codedChunks: usesCodes ? (await readCodedDrawing(reader, projectId)).chunks : null,
    points,
    datasets,
    grid,
    context: {
      tolerances,
      getCombinedFactor: grid.getCombinedFactor,
      transformationAccuracy: grid.getTransformationAccuracy('ellipsoid').horizontal,
    },
  };
}
