import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { OverlayLayer } from '@/services/map';
import { type Colors, DARK_THEME, LIGHT_THEME, useTheme } from '@/ui/theme';

import { REGULAR_FONT, SEMIBOLD_FONT } from '../style/fontNames';

export type OverlayId =
  'grid' | 'gridLabel' | 'figure' | 'linework' | 'targetLine' | 'point' | 'position' | 'region';

const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
const IS_LINE: ExpressionSpecification = ['==', ['geometry-type'], 'LineString'];
const IS_POLYGON: ExpressionSpecification = ['==', ['geometry-type'], 'Polygon'];

function buildOverlayLayers(colors: Colors): Record<OverlayId, OverlayLayer[]> {
  const halo = { 'text-halo-color': colors.surface, 'text-halo-width': 1.8 };
  const buildGridLabels = (axis: 'E' | 'N'): OverlayLayer => ({
    id: `grid-label-${axis}`,
    type: 'symbol',
    filter: ['==', ['get', 'axis'], axis],
    layout: {
      'text-field': ['get', 'label'],
      'text-font': [REGULAR_FONT],
      'text-size': 12,
      'text-anchor': axis === 'E' ? 'top' : 'left',
    },
    paint: { 'text-color': colors.mutedText, ...halo },
  });
  return {
    grid: [
      {
        id: 'grid-line',
        type: 'line',
        paint: { 'line-color': colors.outline, 'line-opacity': 0.45 },
      },
    ],
    gridLabel: [buildGridLabels('E'), buildGridLabels('N')],
    figure: [
      {
        id: 'figure-line',
        type: 'line',
        paint: { 'line-color': colors.accent, 'line-width': 1.5, 'line-opacity': 0.6 },
      },
    ],
    linework: [
      {
        id: 'linework-halo',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.surface, 'line-width': 3.5, 'line-opacity': 0.8 },
      },
      {
        id: 'linework-line',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.mutedText, 'line-width': 1.5 },
      },
    ],
    targetLine: [
      {
        id: 'target-line',
        type: 'line',
        layout: { 'line-join': 'round' },
        paint: { 'line-color': colors.accent, 'line-width': 3 },
      },
    ],
    point: [
      {
        id: 'point-dot',
        type: 'circle',
        paint: {
          'circle-color': colors.text,
          'circle-radius': ['case', ['has', 'label'], 4, 2.5],
          'circle-stroke-color': colors.background,
          'circle-stroke-width': 1.5,
        },
      },
      {
        id: 'point-target',
        type: 'circle',
        filter: ['has', 'isTarget'],
        paint: {
          'circle-opacity': 0,
          'circle-radius': 9,
          'circle-stroke-color': colors.accent,
          'circle-stroke-width': 2.5,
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
      {
        // MapLibre keeps labels clear of symbols only, so each dot has an invisible one.
        id: 'point-collision',
        type: 'symbol',
        layout: {
          'text-field': 'M',
          'text-font': [SEMIBOLD_FONT],
          'text-size': 4,
          'text-padding': 0,
          'text-allow-overlap': true,
        },
        paint: { 'text-opacity': 0 },
      },
    ],
    position: [
      {
        id: 'position-accuracy',
        type: 'fill',
        filter: IS_POLYGON,
        paint: { 'fill-color': colors.accent, 'fill-opacity': 0.1 },
      },
      {
        id: 'position-accuracy-edge',
        type: 'line',
        filter: IS_POLYGON,
        paint: { 'line-color': colors.accent, 'line-opacity': 0.6 },
      },
      {
        id: 'position-target-line',
        type: 'line',
        filter: IS_LINE,
        paint: { 'line-color': colors.accent, 'line-width': 2, 'line-dasharray': [2, 2] },
      },
      {
        id: 'position-dot',
        type: 'circle',
        filter: IS_POINT,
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
