import { createId } from '@/model/id';
import { DEFAULT_SETTINGS, type Settings } from '@/model/settings';

import { skipUnreadable } from '../errors';
import type { WritePlan } from '../records/writePlan';
import type { ReadContext } from './repository';

/** Without a readable row, the defaults get a new `id`, so an unreadable row is never replaced. */
export function readSettings({
  cache,
  reader,
}: ReadContext): Promise<{ id: string; settings: Settings }> {
  return cache.readValue(['settings'], async () => {
    for (const row of await reader.listRows('settings')) {
      const settings = await skipUnreadable(reader.decodeRow('settings', row));
      if (settings) return { id: row.id, settings };
    }
    return { id: createId(), settings: DEFAULT_SETTINGS };
  });
}

export async function planSettingsUpdate(
  context: ReadContext,
  plan: WritePlan,
  update: (settings: Settings) => Settings,
): Promise<void> {
  const { id, settings: previousSettings } = await readSettings(context);
  const settings = update(previousSettings);
  plan.putRecord('settings', { id, projectId: '' }, settings);
  plan.setReadResult(['settings'], { id, settings });
}
