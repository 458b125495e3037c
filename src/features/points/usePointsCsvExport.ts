import { runJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { useCurrentProject } from '@/features/currentProject/currentProject';
import { useStore } from '@/features/data';
import { useFileExport } from '@/features/sharing/useFileExport';
import { useEnsureCurrent } from '@/features/updates/useEnsureCurrent';
import { CSV_MIME_TYPE } from '@/formats/csv/writeCsv';
import { buildFileName } from '@/formats/fileName';
import { writePointsCsv } from '@/formats/points/writePointsCsv';
import type { SurveyPoint } from '@/model/point';

import { listSelectedPoints } from './selection';

/** Returns a function that shares the points CSV of `points`, or of the whole project without them. */
export function usePointsCsvExport(): (points?: readonly SurveyPoint[]) => Promise<boolean> {
  const store = useStore();
  const { id, name: projectName, georeference, units } = useCurrentProject();
  const exportFile = useFileExport();
  const ensureCurrent = useEnsureCurrent();
  return async (points) => {
    const pointIds = (points ?? (await store.getPoints(id)).all).map((point) => point.id);
    if (!(await ensureCurrent({ pointIds }))) return false;
    return exportFile(async (jobOptions) => {
      const currentPoints = await store.getPoints(id);
      const exportedPoints = points
        ? listSelectedPoints(new Set(pointIds), currentPoints)
        : currentPoints.all;
      const grid = await loadProjectGrid(georeference);
      return {
        name: buildFileName({ projectName, type: 'points', time: Date.now(), extension: 'csv' }),
        mimeType: CSV_MIME_TYPE,
        content: await runJob(writePointsCsv(exportedPoints, grid, units), jobOptions),
      };
    });
  };
}
