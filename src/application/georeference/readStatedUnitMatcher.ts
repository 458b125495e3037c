import type { SurveyPoint } from '@/model/point';

import type { ProjectReader } from '../projectReader';

/** Matches the points of raw files that stated their unit, which share their time with its setups. */
export async function readStatedUnitMatcher(
  reader: ProjectReader,
  projectId: string,
): Promise<(point: SurveyPoint) => boolean> {
  const setups = await reader.listRecords(projectId, 'setups');
  const times = new Set(setups.flatMap((setup) => (setup.hasStatedUnit ? setup.createdAt : [])));
  return ({ source, createdAt }) => source !== 'typed' && times.has(createdAt);
}
