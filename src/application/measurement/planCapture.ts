import { initializeGeoreference } from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { ChangeSet } from '@/model/changeSet';
import type { Georeference } from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import { createPoint, type SurveyPoint } from '@/model/point';
import type { Project } from '@/model/project';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

export type PointLabel = Pick<SurveyPoint, 'name' | 'code'>;

/** An observation as it would be stored. `point` has no name yet. */
export interface Shot {
  observation: GnssObservation;
  georeference: Georeference;
  grid: ProjectGrid;
  point: SurveyPoint;
}

export async function reduceShot(project: Project, observation: GnssObservation): Promise<Shot> {
  const georeference = initializeGeoreference(project.georeference, observation);
  const grid = await loadProjectGrid(georeference);
  const point = createPoint({
    ...grid.reduceObservation(observation),
    projectId: project.id,
    name: '',
    source: 'gnss',
    observation,
    createdAt: Date.now(),
  });
  return { observation, georeference, grid, point };
}

/** Stores the point of `shot` with `values`. The first observed point also sets the project's zone. */
export function buildShotChanges(
  project: Project,
  { georeference, point }: Shot,
  values: Partial<SurveyPoint>,
): ChangeSet {
  return {
    points: { put: [{ ...point, ...values }] },
    ...(georeference !== project.georeference && { project: { georeference } }),
  };
}

export async function planCapture(
  reader: ProjectReader,
  projectId: string,
  {
    observation,
    ...label
  }: PointLabel & Pick<SurveyPoint, 'attributes'> & { observation: GnssObservation },
): Promise<ChangeSet> {
  const project = await readProject(reader, projectId);
  return buildShotChanges(project, await reduceShot(project, observation), label);
}
