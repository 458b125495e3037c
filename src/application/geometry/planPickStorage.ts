import type { ChangeSet } from '@/model/changeSet';
import { createPoint, MAX_POINT_CODE_LENGTH, MAX_POINT_NAME_LENGTH } from '@/model/point';
import { findSuffixedName } from '@/model/pointNames';

import { readDependencies } from '../dependencies/readDependencies';
import { createFollower } from '../dependencies/storedOutputs';
import type { ProjectReader } from '../projectReader';
import type { MapPick } from './mapPick';

/** Leaves room for a suffix that resolves a name conflict. */
const MAX_BASE_NAME_LENGTH = MAX_POINT_NAME_LENGTH - 8;

/**
 * Stores a snapped position as the point `pointId`. The output of a calculation follows it. Any other
 * position keeps its coordinates, like a typed one.
 */
export async function planPickStorage(
  reader: ProjectReader,
  projectId: string,
  pointId: string,
  { name: requestedName, code, e, n, z, figures: [figure], outputKey }: MapPick,
): Promise<ChangeSet> {
  const { state, getIndex } = await readDependencies(reader, projectId);
  const name = findSuffixedName(
    requestedName.slice(-MAX_BASE_NAME_LENGTH),
    (candidate) => state.points.findByName(candidate) !== undefined,
  );
  const output = outputKey && getIndex().findOutputs(figure.id)?.points.get(outputKey);
  const point = output
    ? createFollower(projectId, figure.id, output, name, code)
    : createPoint({
        projectId,
        name,
        code: code?.slice(0, MAX_POINT_CODE_LENGTH),
        e,
        n,
        z,
        source: figure.dataset?.calculationId === null ? 'imported' : 'typed',
        createdAt: Date.now(),
      });
  return { points: { put: [{ ...point, id: pointId }] } };
}
