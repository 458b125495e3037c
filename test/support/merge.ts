import { analyseMerge } from '@/application/merge/analyseMerge';
import { planMerge } from '@/application/merge/planMerge';
import { resolveMerge } from '@/application/merge/resolveMerge';
import { completeJob } from '@/core/job';
import { addRestoreBaseline } from '@/formats/backup/addRestoreBaseline';
import { copyProject } from '@/formats/backup/copyProject';

import { buildBackupFile, parseBackupFile } from './backupFile';
import { ProjectDriver } from './projectDriver';

/** The project of `driver` as read back from a backup file. */
export async function readBackupContents({ store, projectId }) {
  const { content } = buildBackupFile([await store.getProjectContents(projectId)]);
  return parseBackupFile(content).projects[0];
}

/** Restores the project on another device or, if `isCopy`, beside the original. */
export async function forkProject(driver, isCopy = false, database = undefined) {
  const contents = completeJob(addRestoreBaseline(await readBackupContents(driver)));
  if (!isCopy) return ProjectDriver.restore(contents, database);
  const copy = completeJob(copyProject(contents, 'Copy'));
  await driver.store.addProjectContents([copy]);
  return new ProjectDriver(driver.database, driver.store, copy.project.id);
}

/** `getChoice` answers each difference, or returns undefined to leave its default. */
export async function mergeContents(
  target,
  contents,
  { getChoice = () => undefined, ...request } = {},
) {
  const analysis = await analyseMerge(target.store, target.projectId, {
    contents,
    crewName: 'B',
    ...request,
  });
  const choices = new Map(
    analysis.differences.map((difference) => [difference.key, getChoice(difference)]),
  );
  const resolution = completeJob(resolveMerge(analysis, choices));
  const changes = await planMerge(target.store, analysis, resolution);
  const { inverse } = await target.saveCorrection(changes);
  return { ...analysis, ...resolution, changes, inverse };
}

export async function mergeProject(target, source, options) {
  return mergeContents(target, await readBackupContents(source), options);
}
