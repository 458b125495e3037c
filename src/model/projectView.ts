import * as z from 'zod/mini';

import { getLayerId, layerOverrideSchema, type LayerStyle, parseLayerId } from './layer';
import { sheetOptionsSchema } from './planSheet';

export const SNAP_KINDS = ['point', 'end', 'middle', 'centre', 'intersection', 'nearest'] as const;

const siteCameraSchema = z.object({
  e: z.number(),
  n: z.number(),
  /** In dp for each metre. */
  scale: z.number().check(z.positive()),
});

const dxfOptionsSchema = z.object({
  hasLabels: z.boolean(),
  hasFaces: z.boolean(),
  hasSights: z.boolean(),
  trimsContours: z.boolean(),
  /** Sloping lines keep their levels, as 3D polylines. */
  hasSpatialLines: z.boolean(),
});

export const projectViewSchema = z.object({
  tab: z.nullable(z.string()),
  /** The centre and scale of the Map tab. Null fits the site. */
  camera: z.nullable(siteCameraSchema),
  /** Only the properties that the user has changed. */
  layerOverrides: z.array(layerOverrideSchema),
  disabledSnaps: z.array(z.enum(SNAP_KINDS)),
  sheetOptions: z.optional(sheetOptionsSchema),
  dxfOptions: z.optional(dxfOptionsSchema),
});

export type SnapKind = (typeof SNAP_KINDS)[number];
export type SiteCamera = z.infer<typeof siteCameraSchema>;
export type LayerOverride = z.infer<typeof layerOverrideSchema>;
/** How a project was last shown. */
export type ProjectView = z.infer<typeof projectViewSchema>;

export type DxfOptions = z.infer<typeof dxfOptionsSchema>;

export const DEFAULT_DXF_OPTIONS: DxfOptions = {
  hasLabels: true,
  hasFaces: false,
  hasSights: false,
  trimsContours: true,
  hasSpatialLines: true,
};

export const DEFAULT_PROJECT_VIEW: ProjectView = {
  tab: null,
  camera: null,
  layerOverrides: [],
  disabledSnaps: [],
};

/** The changed properties of each layer, by layer id. */
export function indexLayerOverrides(
  overrides: readonly LayerOverride[],
): Map<string, Partial<LayerStyle>> {
  return new Map(
    overrides.map(({ figureId, name, ...style }) => [getLayerId(figureId, name), style]),
  );
}

export function overrideLayers(
  overrides: readonly LayerOverride[],
  layerIds: readonly string[],
  changes: Partial<LayerStyle>,
): LayerOverride[] {
  const styles = indexLayerOverrides(overrides);
  for (const id of layerIds) styles.set(id, { ...styles.get(id), ...changes });
  return [...styles].map(([id, style]) => ({ ...style, ...parseLayerId(id) }));
}
