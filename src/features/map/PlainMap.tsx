import type { Position } from 'geojson';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { requireValue } from '@/core/outcome';
import type { GeographicPosition } from '@/domain/geodesy/projectGrid';
import {
  convertFromPixel,
  convertToPixel,
  type Pixel,
  type Viewport,
} from '@/domain/tiles/viewport';
import type { MapOverlayProps } from '@/services/map';
import { FONTS, useTheme } from '@/ui/theme';

/** Each cell of this size shows at most one point name. */
const LABEL_CELL = { width: 64, height: 24 };

const ViewportContext = createContext<Viewport | null>(null);

interface PlainMapProps {
  viewport: Viewport;
  onPress: (position: GeographicPosition) => void;
  children: ReactNode;
}

/** Draws the grid, the points and the marker where MapLibre cannot start. */
export function PlainMap({ viewport, onPress, children }: PlainMapProps): ReactElement {
  return (
    <View
      aria-hidden
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
        onPress(convertFromPixel(viewport, { x: locationX, y: locationY }))
      }
    >
      <Svg
        testID="plain-map"
        style={styles.drawing}
        width={viewport.width}
        height={viewport.height}
      >
        <ViewportContext value={viewport}>{children}</ViewportContext>
      </Svg>
    </View>
  );
}

/** Omits linework, whose size is unbounded. */
export function PlainMapOverlay({ id, data }: MapOverlayProps): ReactElement {
  const viewport = requireValue(use(ViewportContext), 'ViewportContext');
  const { colors } = useTheme();
  const color = { position: colors.accent, point: colors.text }[id] ?? colors.outline;
  const findPixel = ([longitude, latitude]: Position): Pixel =>
    convertToPixel(viewport, { latitude, longitude });
  const tracePath = (line: Position[]): string =>
    `M${line
      .map(findPixel)
      .map(({ x, y }) => `${x} ${y}`)
      .join('L')}`;

  const labelledCells = new Set<string>();
  const shapes = data.features.map(({ geometry, properties }, index) => {
    if (geometry.type === 'LineString') {
      const path = tracePath(geometry.coordinates);
      return <Path key={index} d={path} stroke={color} strokeOpacity={0.5} fill="none" />;
    }
    if (geometry.type === 'Polygon') {
      const path = tracePath(geometry.coordinates[0]);
      return <Path key={index} d={path} stroke={color} fill={color} fillOpacity={0.1} />;
    }
    if (geometry.type !== 'Point') return null;
    const { x, y } = findPixel(geometry.coordinates);
    if (properties?.axis) {
      const isEasting = properties.axis === 'E';
      return (
        <Text
          key={index}
          x={x}
          y={y + (isEasting ? 12 : -4)}
          textAnchor={isEasting ? 'middle' : 'start'}
          fontFamily={FONTS.regular}
          fontSize={12}
          fill={colors.mutedText}
        >
          {properties.label}
        </Text>
      );
    }
    const cell = `${Math.floor(x / LABEL_CELL.width)} ${Math.floor(y / LABEL_CELL.height)}`;
    const label = labelledCells.has(cell) ? null : properties?.label;
    labelledCells.add(cell);
    return (
      <G key={index}>
        <Circle cx={x} cy={y} r={id === 'position' ? 7 : 4} fill={color} />
        {label && (
          <Text x={x + 8} y={y - 8} fontFamily={FONTS.semibold} fontSize={14} fill={color}>
            {label}
          </Text>
        )}
      </G>
    );
  });
  return <G>{shapes}</G>;
}

const styles = StyleSheet.create({
  // Keeps `locationX` and `locationY` relative to the map and not to the shape under the finger.
  drawing: { pointerEvents: 'none' },
});
