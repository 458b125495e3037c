import type { ChangeSet } from '@/model/changeSet';
import { METRES_PER_UNIT, type Units } from '@/quantities/units';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { planCodeScaling } from './planCodeScaling';

/** Also converts the distances in point codes, so that a new length unit changes no feature. */
export async function planUnitChange(
  reader: ProjectReader,
  projectId: string,
  change: Partial<Units>,
): Promise<ChangeSet> {
  const { units: oldUnits, hasOwnAngleFormat } = await readProject(reader, projectId);
  const units = { ...oldUnits, ...change };
  const project = { units, hasOwnAngleFormat: hasOwnAngleFormat || 'angleFormat' in change };
  if (units.lengthUnit === oldUnits.lengthUnit) return { project };
  const factor = METRES_PER_UNIT[oldUnits.lengthUnit] / METRES_PER_UNIT[units.lengthUnit];
  return { project, ...(await planCodeScaling(reader, projectId, () => factor)) };
}
