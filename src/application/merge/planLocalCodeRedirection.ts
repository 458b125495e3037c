import { redirectPointCode } from '@/domain/fieldCodes/composeCode';
import type { ChangeSet } from '@/model/changeSet';
import type { CodeLibrary } from '@/model/codeLibrary';
import type { SurveyPoint } from '@/model/point';
import { getNameKey } from '@/model/pointNames';

import { redirectDeletedCodes } from '../codes/planCodeRedirection';
import type { ProjectReader } from '../projectReader';
import type { MergeAnalysis } from './analyseMerge';
import type { MergeResolution } from './resolveMerge';

/** Redirects the project's own codes that join or recall a point which the other crew has renamed. */
export async function planLocalCodeRedirection(
  reader: ProjectReader,
  { pairs, local: { project, points } }: MergeAnalysis,
  { names, acceptedKeys }: MergeResolution,
  library: CodeLibrary,
): Promise<ChangeSet> {
  const newNames = new Map<string, string>();
  for (const { id, name } of points) {
    const newName = names.get(id) ?? name;
    if (newName !== name) newNames.set(getNameKey(name), newName);
  }
  if (newNames.size === 0) return {};
  const put = pairs.flatMap(({ kind, key, local, incoming }) => {
    if (kind !== 'points' || !local || acceptedKeys.has(key)) return [];
    if (local.record.code === incoming?.record.code) return [];
    const point = redirectPointCode(library, local.record as SurveyPoint, newNames);
    return point === local.record ? [] : point;
  });
  return {
    points: { put },
    deletions: { put: await redirectDeletedCodes(reader, project.id, newNames) },
  };
}
