import { readProject } from '@/application/readRecords';
import { initializeGeoreference } from '@/domain/geodesy/initializeGeoreference';
import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { ChangeSet } from '@/model/changeSet';
import type { Georeference } from '@/model/georeference';
import type { GnssObservation } from '@/model/observation';
import { createPoint, type SurveyPoint } from '@/model/point';
import type { Project } from '@/model/project';
import type { Store } from '@/storage/store';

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

/**
 * The changes that store an observed point. The first point also sets the project's zone, so this
 * runs inside the write.
 */
export async function planObservedPoint(
  store: Store,
  projectId: string,
  observation: GnssObservation,
  label: PointLabel,
): Promise<{ point: SurveyPoint; changes: ChangeSet }> {
  const project = await readProject(store, projectId);
  const { georeference, point: unnamedPoint } = await reduceShot(project, observation);
  const point = { ...unnamedPoint, ...label };
  const changes: ChangeSet = { points: { put: [point] } };
  if (georeference !== project.georeference) changes.project = { georeference };
  return { point, changes };
}
