import { type JobOptions, runJob } from '@/core/job';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { correctHeights, correctMarks, type HeightCorrection } from '@/domain/gnss/correctHeights';
import type { ChangeSet } from '@/model/changeSet';
import type { CalibrationPair } from '@/model/georeference';
import type { Store } from '@/storage/store';

import { readProject } from '../readRecords';

interface HeightCorrectionRequest {
  projectId: string;
  pointIds: readonly string[];
  /** Calibration marks that have the same error. */
  marks: readonly CalibrationPair[];
  correction: HeightCorrection;
}

/** A mark and the stored point that it was taken from are always corrected together. */
export async function planHeightCorrection(
  store: Pick<Store, 'getProject' | 'getPoints'>,
  { projectId, pointIds, marks, correction }: HeightCorrectionRequest,
  jobOptions: JobOptions,
): Promise<ChangeSet> {
  const project = await readProject(store, projectId);
  const selectedIds = new Set(pointIds.concat(marks.flatMap((mark) => mark.observedPointId ?? [])));
  const georeference = correctMarks(
    project.georeference,
    ({ id, observedPointId }) =>
      marks.some((mark) => mark.id === id) ||
      (observedPointId !== null && selectedIds.has(observedPointId)),
    correction,
  );
  const changesCalibration = georeference !== project.georeference;
  const { all } = await store.getPoints(projectId);
  const job = correctHeights(
    changesCalibration ? all : all.filter(({ id }) => selectedIds.has(id)),
    ({ id }) => (selectedIds.has(id) ? correction : {}),
    await loadProjectGrid(georeference),
  );
  return {
    points: { put: await runJob(job, jobOptions) },
    ...(changesCalibration && { project: { georeference } }),
  };
}
