import { loadProjectGrid } from '@/domain/geodesy/loadProjectGrid';
import { type BoundingBox, expandBoundingBox } from '@/domain/tiles/mercator';
import type { Store } from '@/storage/store';

import { computeProjectBox } from './projectBox';

export interface NamedBox {
  name: string;
  bbox: BoundingBox;
}

/** In metres: room for the approach road and for control outside the site. */
export const SITE_MARGIN = 500;

/** The area around a project's points; null when none of them has a geographic position. */
export async function loadProjectArea(store: Store, projectId: string): Promise<NamedBox | null> {
  const project = await store.getProject(projectId);
  if (!project) return null;
  const { all: points } = await store.getPoints(projectId);
  const box = computeProjectBox(points, await loadProjectGrid(project.georeference));
  return box && { name: project.name, bbox: expandBoundingBox(box, SITE_MARGIN) };
}
