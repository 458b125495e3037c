import type { ChangeSet } from '@/model/changeSet';
import { LINK_VERSION, needsUpgrade } from '@/model/project';
import type { Store } from '@/storage/store';

import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';
import { planCalibrationUpgrade, planPegUpgrade } from './planFieldUpgrade';
import { planGeometryUpgrade } from './planGeometryUpgrade';
import { planLinePegUpgrade } from './planLinePegUpgrade';
import { planLinkUpgrade } from './planLinkUpgrade';

/** The conversions of a version 1 project that span several records, in order. */
const UPGRADE_COMMANDS = [
  planLinkUpgrade,
  planCalibrationUpgrade,
  planPegUpgrade,
  planLinePegUpgrade,
  planGeometryUpgrade,
];

export async function planUpgrade(reader: ProjectReader, projectId: string): Promise<ChangeSet> {
  if (!needsUpgrade(await readProject(reader, projectId))) return {};
  const project = new PendingProject(reader).addChanges({ project: { linkVersion: LINK_VERSION } });
  for (const planStep of UPGRADE_COMMANDS) project.addChanges(await planStep(project, projectId));
  return project.getChanges();
}

/** One atomic write, so an interrupted upgrade leaves the project as it was and runs again. */
export async function upgradeProject(store: Store, projectId: string): Promise<void> {
  await store.write(projectId, () => planUpgrade(store, projectId), { keepsUpdatedAt: true });
}
