import * as z from 'zod/mini';

export const MAX_AREA_NAME_LENGTH = 80;

const tileSourceSchema = z.object({
  /** Vector tiles follow the OpenMapTiles schema; raster tiles are 256-pixel images. */
  kind: z.enum(['vector', 'raster']),
  /** A template with `{z}`, `{x}` and `{y}`. */
  url: z.string(),
  /** The deepest level to request. The map enlarges its tiles beyond it. */
  maxZoom: z.int(),
  attribution: z.string(),
});

const mapAreaSchema = z.object({
  id: z.string(),
  name: z.string(),
  bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
  source: tileSourceSchema,
});

const offlineRegionSchema = z.extend(mapAreaSchema, {
  /** Tiles stored, without those that the server does not have. */
  tileCount: z.int(),
  byteCount: z.int(),
  /** Below `source.maxZoom` when the server has no tiles at that zoom. Version 1 lacks it. */
  maxStoredZoom: z.optional(z.int()),
  downloadedAt: z.number(),
});

export const mapSettingsSchema = z.object({
  isOnlineMapEnabled: z.boolean(),
  customSource: z.nullable(tileSourceSchema),
  usesCustomSource: z.boolean(),
  /** Completed downloads only. */
  regions: z.array(offlineRegionSchema),
  /** The download that is running or can be resumed. */
  pendingArea: z.nullable(mapAreaSchema),
});

export type TileSource = z.infer<typeof tileSourceSchema>;
export type MapArea = z.infer<typeof mapAreaSchema>;
export type OfflineRegion = z.infer<typeof offlineRegionSchema>;
export type MapSettings = z.infer<typeof mapSettingsSchema>;

export const DEFAULT_MAP_SETTINGS: MapSettings = {
  isOnlineMapEnabled: false,
  customSource: null,
  usesCustomSource: false,
  regions: [],
  pendingArea: null,
};
