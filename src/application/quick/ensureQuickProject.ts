import { t } from '@/core/message';
import { createProject, QUICK_PROJECT_ID } from '@/model/project';
import type { Store } from '@/storage/store';

/** Stores the project of the quick calculations on first use. Its local grid has no scale factor. */
export async function ensureQuickProject(store: Store): Promise<void> {
  if (await store.getProject(QUICK_PROJECT_ID)) return;
  const { units } = await store.getSettings();
  await store.addProject({
    ...createProject(t('Quick calculations'), units, Date.now()),
    id: QUICK_PROJECT_ID,
    georeference: { system: { kind: 'local' } },
  });
}
