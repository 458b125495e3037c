import type { OverlayLayer } from '@/services/map';
import { type Colors, DARK_THEME, LIGHT_THEME, useTheme } from '@/ui/theme';

import { SEMIBOLD_FONT } from '../../style/fontNames';

export type OverlayId = 'point' | 'position' | 'region';

function buildOverlayLayers(colors: Colors): Record<OverlayId, OverlayLayer[]> {
  const halo = { 'text-halo-color': colors.surface, 'text-halo-width': 1.8 };
  return {
    point: [
      {
        id: 'point-dot',
        type: 'circle',
        paint: {
          'circle-color': colors.text,
          'circle-radius': 4,
          'circle-stroke-color': colors.background,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: 'point-label',
        type: 'symbol',
        layout: {
          'symbol-z-order': 'source',
          'text-field': ['get', 'label'],
          'text-font': [SEMIBOLD_FONT],
          'text-size': 14,
          'text-padding': 3,
          'text-variable-anchor': ['left', 'right', 'bottom', 'top'],
          'text-radial-offset': 0.65,
        },
        paint: { 'text-color': colors.text, ...halo },
      },
    ],
    position: [
      {
        id: 'position-dot',
        type: 'circle',
        paint: {
          'circle-color': colors.accent,
          'circle-radius': 7,
          'circle-stroke-color': colors.background,
          'circle-stroke-width': 3,
        },
      },
    ],
    region: [
      {
        id: 'region-edge',
        type: 'line',
        paint: { 'line-color': colors.mutedText, 'line-width': 1.5, 'line-dasharray': [4, 2] },
      },
    ],
  };
}

const LIGHT_LAYERS = buildOverlayLayers(LIGHT_THEME.colors);
const DARK_LAYERS = buildOverlayLayers(DARK_THEME.colors);

export function useOverlayLayers(id: OverlayId): OverlayLayer[] {
  return (useTheme().isDark ? DARK_LAYERS : LIGHT_LAYERS)[id];
}
