import { PendingProject } from '@/application/pendingProject';
import { convertToContents, createEmptyReader } from '@/application/unsavedProject';
import { type JobOptions } from '@/core/job';
import { t } from '@/core/message';
import { createCheckpoint } from '@/core/progress';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { DEFAULT_CAPTURE_SETTINGS } from '@/model/captureSettings';
import type { Georeference } from '@/model/georeference';
import { createPoint } from '@/model/point';
import { createProject, type Project } from '@/model/project';
import type { ProjectContents } from '@/model/projectContents';
import { METRIC_UNITS } from '@/quantities/units';

import { createCalibration, POLE_HEIGHT } from './sampleGnss';
import { SAMPLE_STEPS } from './sampleJob';
import { TYPED_POINTS } from './samplePoints';

const UTM_GEOREFERENCE: Georeference = {
  system: { kind: 'utm', zone: { number: 56, hemisphere: 'S' } },
  site: { latitude: -33.87, longitude: 151.2 },
  siteHeight: { value: 35, reference: 'seaLevel' },
};

/** Computes the sample project from its field data, with new ids. It writes nothing. */
export async function buildSampleProject(
  time: number,
  options?: JobOptions,
): Promise<ProjectContents> {
  const calibration = createCalibration(await loadProjectGrid(UTM_GEOREFERENCE), time);
  const project: Project = {
    ...createProject(t('Sample: Lot 12 depot'), METRIC_UNITS, time),
    georeference: { ...UTM_GEOREFERENCE, calibration },
    capture: { ...DEFAULT_CAPTURE_SETTINGS, poleHeight: POLE_HEIGHT, stakeTolerance: 0.02 },
  };
  const projectId = project.id;
  const grid = await loadProjectGrid(project.georeference);
  const startTime = time - 2 * SAMPLE_STEPS.length;
  const put = TYPED_POINTS.map((point) =>
    createPoint({ ...point, projectId, createdAt: startTime, source: 'typed' }),
  );
  const reader = new PendingProject(createEmptyReader(project)).addChanges({ points: { put } });
  const passCheckpoint = createCheckpoint(options);
  for (const [index, planStep] of SAMPLE_STEPS.entries()) {
    await passCheckpoint(index / SAMPLE_STEPS.length);
    // Lists show the last updated first, so descending `updatedAt` keeps the order of the job.
    const times = { createdAt: startTime + index, updatedAt: time - index };
    reader.addChanges(await planStep({ reader, projectId, grid, times }));
  }
  return convertToContents(project, reader.getChanges());
}
