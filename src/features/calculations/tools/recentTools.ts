import { PRIMARY_TYPES } from '@/calculators/registry';
import type { Settings } from '@/model/settings';

const MAX_RECENT_COUNT = 3;

/** The primary tools always lead the menu, so they are not recorded. */
export function addRecentTool(settings: Settings, type: string): Settings {
  if (PRIMARY_TYPES.includes(type)) return settings;
  const types = new Set([type, ...(settings.recentCalculatorTypes ?? [])]);
  return { ...settings, recentCalculatorTypes: [...types].slice(0, MAX_RECENT_COUNT) };
}
