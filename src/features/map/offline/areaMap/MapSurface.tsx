import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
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

import { BaseMapStatus } from '../../baseMap/BaseMapStatus';
import { useBaseMap } from '../../baseMap/useBaseMap';
import { MAP_FONTS } from '../../style/fontNames';
import { ScaleBar } from './ScaleBar';
import type { ViewportControl } from './useViewport';

/** In a lower view the buttons form a row. */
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
  onPress: (position: GeographicPosition) => void;
  /** `Overlay` elements, lowest first. They must stay mounted. */
  children: ReactNode;
}

/** The base map alone, for choosing an area: with its buttons, scale bar, attribution and failure states. It fills its parent. */
export function MapSurface(props: MapSurfaceProps): ReactElement {
  const { control, lengthUnit, buttons, hint, foreground, onPress, children } = props;
  const { camera, viewport, setView, setSize } = control;
  const styles = useStyles();
  const { MapView } = useServices();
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
        {mapStyle && status !== 'startFailure' && (
          <MapView
            mapStyle={mapStyle}
            fonts={MAP_FONTS}
            camera={camera}
            onGestureEnd={setView}
            onPress={onPress}
            onStartFailure={baseMap.reportStartFailure}
            onTileFailure={baseMap.reportTileFailure}
          >
            {children}
          </MapView>
        )}
        {foreground}
        <View role="status" style={styles.notices}>
          <BaseMapStatus status={status} retryLoad={baseMap.retryLoad} />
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
