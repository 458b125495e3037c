import type { ChangeSet } from '@/model/changeSet';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

/** `elevation` is in metres above sea level. */
export async function planSiteHeight(
  reader: ProjectReader,
  projectId: string,
  { elevation }: { elevation: number },
): Promise<ChangeSet> {
  const { georeference } = await readProject(reader, projectId);
  const siteHeight = { value: elevation, reference: 'seaLevel' } as const;
  return { project: { georeference: { ...georeference, siteHeight } } };
}
