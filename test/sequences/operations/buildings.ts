import { planAsBuiltCheck } from '@/application/buildings/planAsBuiltCheck';
import { PendingProject } from '@/application/pendingProject';
import { createId } from '@/model/id';
import { createPoint, isPlotted } from '@/model/point';

import { METRIC_ENTRY_FORMAT } from '../../support/runCalculator';

/** Adds shots beside the last points, and taps As built. */
export async function checkAsBuilt({ store, projectId, snapshot, random, createName }) {
  const shots = snapshot.points
    .filter(isPlotted)
    .slice(-4)
    .map(({ e, n }) =>
      createPoint({
        projectId,
        name: createName('AB'),
        code: 'ASB',
        e: e + random.nextUniform(0.01, 0.1),
        n,
        source: 'typed',
        createdAt: 1,
      }),
    );
  const project = new PendingProject(store).addChanges({ points: { put: shots } });
  const identity = { id: createId(), projectId };
  const { changes } = await planAsBuiltCheck(project, identity, undefined, METRIC_ENTRY_FORMAT);
  return changes && { changes: project.addChanges(changes).getChanges(), isUnreviewed: true };
}
