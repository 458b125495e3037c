import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { MIN_STORED_ZOOM } from '@/domain/tiles/tileCoverage';
import { type MapCamera, MAX_ZOOM, MIN_ZOOM } from '@/domain/tiles/viewport';
import { useSettings } from '@/features/data';
import { useServices } from '@/services/services';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, SPACING } from '@/ui/theme';

import type { SiteView } from '../siteView';
import { MAP_FONTS } from '../style/fontNames';
import { computeBaseMapCamera } from './baseMapCamera';
import { BaseMapStatus } from './BaseMapStatus';
import { useBaseMap } from './useBaseMap';

const WORLD_CAMERA: MapCamera = { centre: { latitude: 20, longitude: 10 }, zoom: 0 };

function BaseMapLayer({ camera }: { camera: MapCamera }): ReactElement {
  const styles = useStyles();
  const { MapView } = useServices();
  const baseMap = useBaseMap();
  const { mapStyle, status, attribution } = baseMap;
  const hasImagery = mapStyle?.layers.some(({ type }) => type === 'raster');
  // MapLibre would stop at its limit, and then show the ground at the wrong scale.
  const isInRange = camera.zoom >= MIN_ZOOM && camera.zoom <= MAX_ZOOM;
  return (
    <>
      {mapStyle && status !== 'startFailure' && (
        <View
          aria-hidden
          style={[styles.layer, hasImagery && styles.faded, !isInRange && styles.hidden]}
        >
          <MapView
            mapStyle={mapStyle}
            fonts={MAP_FONTS}
            camera={camera}
            onStartFailure={baseMap.reportStartFailure}
            onTileFailure={baseMap.reportTileFailure}
          />
        </View>
      )}
      <Column gap="xs" role="status" style={styles.notices}>
        <BaseMapStatus {...baseMap} />
        {attribution ? (
          <Text
            variant="label"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.attribution}
          >
            {attribution}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

interface BaseMapProps {
  grid: ProjectGrid | null;
  /** Null while nothing locates the site, which shows the world. */
  view: SiteView | null;
}

/** Tiles or the world outline under the site, turned to grid north. It starts only when it has either. */
export function BaseMap({ grid, view }: BaseMapProps): ReactElement | null {
  const { isOnlineMapEnabled, regions } = useSettings().map;
  const camera = useMemo(
    () => (view ? grid && computeBaseMapCamera(grid, view) : WORLD_CAMERA),
    [grid, view],
  );
  const hasContent =
    camera && (isOnlineMapEnabled || regions.length > 0 || camera.zoom < MIN_STORED_ZOOM);
  return hasContent && Number.isFinite(camera.zoom) ? <BaseMapLayer camera={camera} /> : null;
}

const useStyles = createStyleHook((colors) => ({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // Keeps lines and labels legible over an aerial image.
  faded: { opacity: 0.6 },
  hidden: { opacity: 0 },
  notices: {
    position: 'absolute',
    zIndex: 1,
    top: SPACING.xl,
    left: SPACING.sm,
    maxWidth: '58%',
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  attribution: {
    fontSize: 11,
    lineHeight: 13,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
