import type { SurveyPoint } from '@/model/point';

import { readFieldBook } from '../fieldBook/readFieldBook';
import type { ProjectReader } from '../projectReader';

/** Matches the points of raw files that stated their unit, which share their time with its setups or pointings. */
export async function readStatedUnitMatcher(
  reader: ProjectReader,
  projectId: string,
): Promise<(point: SurveyPoint) => boolean> {
  const times = new Set<number>();
  for (const { setup, pointings } of await readFieldBook(reader, projectId)) {
    if (!setup.hasStatedUnit) continue;
    times.add(setup.createdAt);
    for (const { hasStatedUnit, createdAt } of pointings) if (hasStatedUnit) times.add(createdAt);
  }
  return ({ source, createdAt }) => source !== 'typed' && times.has(createdAt);
}
