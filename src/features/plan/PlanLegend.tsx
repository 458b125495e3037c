import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/core/message';
import { DrawingView } from '@/features/sketch/DrawingView';
import type { Sketch } from '@/model/sketch';
import type { DisplayFormat } from '@/quantities/units';
import { drawLegend } from '@/reports/drawing/legend';
import { createStyleHook, SPACING } from '@/ui/theme';

interface PlanLegendProps {
  sketch: Sketch;
  width: number;
  format: DisplayFormat;
}

/** The key to the depths of a cut and fill map. */
export const PlanLegend = memo(function PlanLegend({
  sketch,
  width,
  format,
}: PlanLegendProps): ReactElement {
  const styles = useStyles();
  const legend = drawLegend(sketch, { x: SPACING.lg, y: 0 }, width - 2 * SPACING.lg, format);
  const label = t('Key: {texts}', { texts: legend.texts.map(({ text }) => text).join(', ') });
  return (
    <View accessible role="img" aria-label={label} style={styles.legend}>
      <DrawingView drawing={{ ...legend, x: 0, y: 0, width }} background="background" />
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  legend: { paddingVertical: SPACING.xs, borderTopWidth: 1, borderColor: colors.rule },
}));
