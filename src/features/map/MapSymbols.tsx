import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { DrawingView } from '@/features/sketch/DrawingView';
import type { DisplayFormat } from '@/quantities/units';
import { insetRectangle, type Rectangle, type Size } from '@/reports/drawing/drawing';
import { drawNorthArrow, drawScaleBar, type MapSymbol } from '@/reports/drawing/mapSymbols';
import { Row } from '@/ui/layout';
import { createStyleHook, SPACING } from '@/ui/theme';

const ORIGIN = { x: 0, y: 0 };
/** Below the easting labels. */
const TOP = 22;
const MAX_SIZE = { width: 190, height: 42 };

/** The part of a view that the symbols can cover. */
export function getSymbolsArea({ width }: Size): Rectangle {
  return { x: width - MAX_SIZE.width, y: TOP, ...MAX_SIZE };
}

/** The scale bar and north arrow, which stay in place while the map moves under them. */
export const MapSymbols = memo(function MapSymbols({
  scale,
  format,
}: {
  scale: number;
  format: DisplayFormat;
}): ReactElement {
  const styles = useStyles();
  const scaleBar = drawScaleBar(ORIGIN, scale, format);
  const renderSymbol = (label: string, { extent, ...graphics }: MapSymbol): ReactElement => (
    <View accessible role="img" aria-label={label} style={styles.symbol}>
      <DrawingView
        drawing={{ ...graphics, ...insetRectangle(extent, -2) }}
        background="background"
      />
    </View>
  );
  return (
    <Row gap="xs" style={styles.symbols}>
      {renderSymbol(t('Scale bar: {text}', { text: scaleBar.texts[0].text }), scaleBar)}
      {renderSymbol(t('Grid north is up'), drawNorthArrow(ORIGIN))}
    </Row>
  );
});

const useStyles = createStyleHook((colors) => ({
  symbols: {
    position: 'absolute',
    top: TOP,
    right: SPACING.sm,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  symbol: { borderRadius: SPACING.xs, backgroundColor: colors.background },
}));
