import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_600SemiBold } from '@expo-google-fonts/fira-sans/600SemiBold';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import { MAX_ZOOM, MIN_ZOOM } from '@/domain/tiles/viewport';
import type { LengthUnit } from '@/quantities/units';
import { useServices } from '@/services/services';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Badge } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_BAR_FONT_SCALE, RADIUS, SPACING } from '@/ui/theme';

import { OverlayRendererContext } from './overlays/Overlay';
import { PlainMap, PlainMapOverlay } from './PlainMap';
import { ScaleBar } from './ScaleBar';
import { REGULAR_FONT, SEMIBOLD_FONT } from './style/fontNames';
import { useBaseMap } from './useBaseMap';
import type { ViewportControl } from './useViewport';

const MAP_FONTS = { [REGULAR_FONT]: FiraSans_400Regular, [SEMIBOLD_FONT]: FiraSans_600SemiBold };

/** In a lower view the five buttons form a row. */
const MIN_HEIGHT_FOR_COLUMN = 280;

interface MapSurfaceProps {
  control: ViewportControl;
  lengthUnit: LengthUnit;
  /** Icon buttons, shown before the zoom buttons. */
  buttons: ReactNode;
  /** A few words on what the map omits. */
  hint?: string | null;
  /** Drawn over the map and under its buttons. */
  foreground?: ReactNode;
  onGestureStart?: () => void;
  onPress: (position: GeographicPosition) => void;
  /** `Overlay` elements, lowest first. They must stay mounted. */
  children: ReactNode;
}

/** The base map with its buttons, scale bar, attribution and failure states. It fills its parent. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { control, lengthUnit, buttons, hint, foreground, onPress, children } = props;
  const { camera, viewport, setView, setSize } = control;
  const styles = useStyles();
  const { MapView, MapOverlay } = useServices();
  const { mapStyle, status, attribution, ...baseMap } = useBaseMap();

  function changeZoom(step: number): void {
    setView({ centre: camera.centre, zoom: clampValue(camera.zoom + step, MIN_ZOOM, MAX_ZOOM) });
  }

  return (
    <View style={styles.surface}>
      <View
        style={styles.surface}
        onLayout={({ nativeEvent: { layout } }) => {
          // A screen that another covers has no size in the browser.
          if (layout.width > 0 && layout.height > 0) {
            setSize({ width: layout.width, height: layout.height });
          }
        }}
      >
        {status === 'startFailure' ? (
          <PlainMap viewport={viewport} onPress={onPress}>
            <OverlayRendererContext value={PlainMapOverlay}>{children}</OverlayRendererContext>
          </PlainMap>
        ) : (
          mapStyle && (
            <MapView
              mapStyle={mapStyle}
              fonts={MAP_FONTS}
              camera={camera}
              onGestureStart={() => props.onGestureStart?.()}
              onGestureEnd={setView}
              onPress={onPress}
              onStartFailure={baseMap.reportStartFailure}
              onTileFailure={baseMap.reportTileFailure}
            >
              <OverlayRendererContext value={MapOverlay}>{children}</OverlayRendererContext>
            </MapView>
          )
        )}
        {foreground}
        <View role="status" style={styles.notices}>
          {(status === 'startFailure' || status === 'tileFailure') && (
            <Row gap="none" style={styles.failure}>
              <View>
                <Badge status="warning" label={t('Map unavailable')} />
              </View>
              <IconButton
                label={t('Load the map again')}
                icon={RefreshCw}
                onPress={baseMap.retryLoad}
              />
            </Row>
          )}
          {status === 'cached' && <Badge status="info" icon={CloudOff} label={t('Offline')} />}
          {hint ? <Badge status="info" label={hint} /> : null}
        </View>
        <View style={[styles.buttons, viewport.height < MIN_HEIGHT_FOR_COLUMN && styles.buttonRow]}>
          {buttons}
          <IconButton label={t('Zoom in')} icon={Plus} onPress={() => changeZoom(1)} />
          <IconButton label={t('Zoom out')} icon={Minus} onPress={() => changeZoom(-1)} />
        </View>
      </View>
      <Row style={styles.footer}>
        <ScaleBar camera={camera} lengthUnit={lengthUnit} />
        <Text
          variant="label"
          align="right"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.attribution}
        >
          {attribution}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  surface: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  notices: {
    position: 'absolute',
    top: SPACING.xl + SPACING.xs,
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'flex-start',
    gap: SPACING.xs,
    pointerEvents: 'box-none',
  },
  failure: {
    paddingLeft: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warningSurface,
  },
  buttons: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  buttonRow: { flexDirection: 'row' },
  footer: {
    minHeight: 28,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  attribution: { flex: 1, fontSize: 11, lineHeight: 13 },
}));
