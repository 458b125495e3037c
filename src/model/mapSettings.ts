import * as z from 'zod/mini';

export const mapSettingsSchema = z.object({
  isOnlineMapEnabled: z.boolean(),
});

export type MapSettings = z.infer<typeof mapSettingsSchema>;

export const DEFAULT_MAP_SETTINGS: MapSettings = { isOnlineMapEnabled: false };
