import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { drawDepthBands } from '@/calculators/core/drawGeometry';
import { createPlanSketch } from '@/calculators/core/sketchParts';
import { t } from '@/core/message';
import { computeExtent } from '@/domain/geometry/plane';
import { DrawingView } from '@/features/sketch/DrawingView';
import type { FigurePart } from '@/model/figure';
import type { DepthBand } from '@/model/geometry';
import type { DisplayFormat } from '@/quantities/units';
import { drawLegend } from '@/reports/drawing/legend';
import { createStyleHook, RADIUS, SPACING } from '@/ui/theme';

interface DepthLegendProps {
  bands: readonly DepthBand[];
  maxWidth: number;
  format: DisplayFormat;
}

const MAX_WIDTH = 300;
/** In dp. The shades of a smaller figure cannot be told apart. */
const MIN_FIGURE_SIZE = 160;

/** The bands of the first cut and fill map that is large enough to need a key. */
export function findDepthBands(
  parts: readonly FigurePart[],
  scale: number,
): DepthBand[] | undefined {
  return parts
    .filter(
      ({ figure }) => !figure.isStale && computeExtent(figure.bounds) * scale >= MIN_FIGURE_SIZE,
    )
    .map(({ geometry }) => geometry.relief?.depthBands)
    .find((bands) => bands?.length);
}

/** The key to the depths of a cut and fill map. */
export const DepthLegend = memo(function DepthLegend({
  bands,
  maxWidth,
  format,
}: DepthLegendProps): ReactElement {
  const styles = useStyles();
  const width = Math.min(maxWidth - 2 * SPACING.sm, MAX_WIDTH);
  const sketch = { ...createPlanSketch('', []), legend: drawDepthBands(bands).legend };
  const legend = drawLegend(sketch, { x: SPACING.sm, y: 0 }, width - 2 * SPACING.sm, format);
  const entries = legend.texts.map(({ text }) => text).join(', ');
  return (
    <View accessible role="img" aria-label={t('Key: {entries}', { entries })} style={styles.legend}>
      <DrawingView drawing={{ ...legend, x: 0, y: 0, width }} background="background" />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  legend: {
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.surface,
  },
}));
