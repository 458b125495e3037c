import { requireValue } from '@/core/outcome';
import { type CoordinateInput, getInputPosition } from '@/domain/geodesy/convertCoordinates';
import { initializeSiteHeight } from '@/domain/geodesy/initializeGeoreference';
import type { ChangeSet } from '@/model/changeSet';
import { createTypedObservation } from '@/model/observation';
import { createPoint } from '@/model/point';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { buildShotChanges, type PointLabel, reduceShot } from './planCapture';

interface TypedCoordinatesRequest extends PointLabel {
  coordinates: CoordinateInput;
  elevation: number | null;
}

/** Stores a point in the form in which it was typed, which then stays authoritative. */
export async function planTypedCoordinates(
  reader: ProjectReader,
  projectId: string,
  { coordinates, elevation, ...label }: TypedCoordinatesRequest,
): Promise<ChangeSet> {
  const project = await readProject(reader, projectId);
  if (coordinates.kind === 'grid') {
    const values = { ...coordinates.point, ...label, z: elevation, projectId };
    const point = createPoint({ ...values, source: 'typed', createdAt: Date.now() });
    const georeference = initializeSiteHeight(project.georeference, [point]);
    return { project: { georeference }, points: { put: [point] } };
  }
  const position = requireValue(getInputPosition(coordinates), 'position');
  const shot = await reduceShot(project, createTypedObservation(position, elevation));
  return buildShotChanges(project, shot, { ...label, source: 'typed' });
}
