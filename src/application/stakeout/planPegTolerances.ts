import type { ChangeSet } from '@/model/changeSet';
import type { StakedPeg } from '@/model/stakedPeg';

import { planCaptureSettings } from '../measurement/planCaptureSettings';
import type { ProjectReader } from '../projectReader';

/** Sets the tolerances, in metres, of every stored peg and of those to come. */
export async function planPegTolerances(
  reader: ProjectReader,
  projectId: string,
  { tolerance, levelTolerance }: Pick<StakedPeg, 'tolerance' | 'levelTolerance'>,
): Promise<ChangeSet> {
  const pegs = await reader.listRecords(projectId, 'stakedPegs');
  return {
    ...(await planCaptureSettings(reader, projectId, {
      stakeTolerance: tolerance,
      levelTolerance,
    })),
    records: { stakedPegs: { put: pegs.map((peg) => ({ ...peg, tolerance, levelTolerance })) } },
  };
}
