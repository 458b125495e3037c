import type { CaptureSettings } from '@/model/captureSettings';
import type { ChangeSet } from '@/model/changeSet';

import type { ProjectReader } from '../projectReader';
import { readProject } from '../readRecords';

export async function planCaptureSettings(
  reader: ProjectReader,
  projectId: string,
  changedSettings: Partial<CaptureSettings>,
): Promise<ChangeSet> {
  const { capture } = await readProject(reader, projectId);
  return { project: { capture: { ...capture, ...changedSettings } } };
}
