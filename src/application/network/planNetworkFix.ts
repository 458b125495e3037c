import { createSuccess, type Outcome } from '@/core/outcome';
import type { ChangeSet } from '@/model/changeSet';

import { planPointingCorrection, planSetupCorrection } from '../fieldBook/planFieldBookCorrection';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import type { NetworkFix } from './diagnosis/finding';

/** Pass the result to `planReview`, which moves the points. */
export async function planNetworkFix(
  reader: ProjectReader,
  projectId: string,
  { pointings, setups }: NetworkFix,
): Promise<Outcome<ChangeSet>> {
  const project = new PendingProject(reader);
  for (const correction of [...pointings, ...setups]) {
    const outcome = await ('pointingIds' in correction
      ? planPointingCorrection(project, projectId, correction)
      : planSetupCorrection(project, projectId, correction));
    if (!outcome.ok) return outcome;
    project.addChanges(outcome.value);
  }
  return createSuccess(project.getChanges());
}
