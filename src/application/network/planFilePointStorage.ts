import type { AdjustedPoint } from '@/domain/network/adjustNetwork';
import type { ChangeSet } from '@/model/changeSet';
import { createPoint, MAX_POINT_NAME_LENGTH } from '@/model/point';
import { createNameReserver } from '@/model/pointNames';

import { setOwnLevel } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';

/**
 * Stores the coordinates of a network that was read from a file. A grid point of the same name is
 * moved, a GNSS point is left as it is, and a new point needs a plan position.
 */
export async function planFilePointStorage(
  reader: ProjectReader,
  projectId: string,
  adjustedPoints: readonly AdjustedPoint[],
): Promise<ChangeSet> {
  const points = await reader.getPoints(projectId);
  const reserveName = createNameReserver(() => false);
  const createdAt = Date.now();
  const put = adjustedPoints.flatMap(({ name: fileName, e, n, z }) => {
    // Gama's names are case-sensitive, and a project's are not.
    const name = reserveName(fileName.slice(0, MAX_POINT_NAME_LENGTH));
    const point = points.findByName(name);
    if (point?.observation) return [];
    if (e === null) return point && z !== null ? setOwnLevel(point, z) : [];
    const level = z === null ? {} : { z, levelOrigin: null };
    return createPoint({
      projectId,
      name,
      createdAt,
      ...point,
      e,
      n,
      ...level,
      source: 'imported',
      positionOrigin: null,
    });
  });
  return { points: { put } };
}
