import { createSuccess, type Outcome } from '@/core/outcome';
import type { ChangeSet } from '@/model/changeSet';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { planSetupBatch, type SetupInput } from './planSetupBatch';

/** Adds the setup that the user stands at. Measure and Stake out then use the total station. */
export async function planSetupStart(
  reader: ProjectReader,
  projectId: string,
  input: SetupInput,
): Promise<Outcome<ChangeSet>> {
  const outcome = await planSetupBatch(reader, projectId, [input]);
  if (!outcome.ok) return outcome;
  const { capture } = await readProject(reader, projectId);
  return createSuccess({
    ...outcome.value.changes,
    project: { capture: { ...capture, instrument: 'totalStation' } },
  });
}
