import { router } from 'expo-router';

import type { ByteSource } from '@/core/byteSource';
import { getProjectRoute } from '@/features/currentProject/projectRoute';

let pendingFile: ByteSource | null = null;

/** Opens the merge screen of `projectId` on a backup that the user has already chosen. */
export function openMerge(projectId: string, file: ByteSource): void {
  pendingFile = file;
  router.replace(getProjectRoute(projectId, 'merge'));
}

/** Returns the file of the last `openMerge`, once. */
export function takePendingFile(): ByteSource | null {
  const file = pendingFile;
  pendingFile = null;
  return file;
}
