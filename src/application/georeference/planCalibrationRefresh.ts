import { type JobOptions, runJob } from '@/core/job';
import { refreshCalibration } from '@/domain/geodesy/calibration/linkedPairs';
import { recomputePoints } from '@/domain/geodesy/change/recomputePoints';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ChangeSet } from '@/model/changeSet';
import type { Georeference } from '@/model/georeference';
import type { SurveyPoint } from '@/model/point';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

/** The observed points whose coordinates `georeference` changes, with their new values. */
export async function reduceObservedPoints(
  reader: ProjectReader,
  projectId: string,
  georeference: Georeference,
  jobOptions?: JobOptions,
): Promise<SurveyPoint[]> {
  const { all } = await reader.getPoints(projectId);
  const job = recomputePoints(all, await loadProjectGrid(georeference));
  return (await runJob(job, jobOptions)).points;
}

/** Fits the calibration to its linked points as they are now. Empty when it is current. */
export async function planCalibrationRefresh(
  reader: ProjectReader,
  projectId: string,
  jobOptions?: JobOptions,
): Promise<ChangeSet> {
  const project = await readProject(reader, projectId);
  const georeference = refreshCalibration(project.georeference, await reader.getPoints(projectId));
  if (georeference === project.georeference) return {};
  const points = await reduceObservedPoints(reader, projectId, georeference, jobOptions);
  return { project: { georeference }, points: { put: points } };
}
