import { memo, type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { formatLabel, t } from '@/core/message';
import { clampValue } from '@/core/numbers';
import type { Sketch } from '@/model/sketch';
import { formatRichText } from '@/quantities/formatQuantity';
import type { DisplayFormat } from '@/quantities/units';
import { layoutSketch } from '@/reports/drawing/layoutSketch';
import { Text } from '@/ui/Text';
import { createStyleHook, MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/ui/theme';

import { DrawingView } from './DrawingView';

interface SketchViewProps {
  sketch: Sketch;
  format: DisplayFormat;
}

const MAX_HEIGHT = 460;
const MAX_ASPECT_RATIO = 1.1;
/** Larger labels would leave no room for the figure. */
const MAX_MAGNIFICATION = 1.3;
const MAX_DESCRIBED_LABEL_COUNT = 12;

function describeSketch({ title, frame, shapes }: Sketch, format: DisplayFormat): string {
  const kind =
    frame.type === 'chart'
      ? t('Diagram of {verticalAxis} against {horizontalAxis}', {
          verticalAxis: frame.verticalAxis.label,
          horizontalAxis: frame.horizontalAxis.label,
        })
      : t('Sketch to scale');
  const labels = shapes.flatMap(({ label }) => (label ? [label] : []));
  const labelTexts = labels
    .slice(0, MAX_DESCRIBED_LABEL_COUNT)
    .map((label) => formatRichText(label, format));
  if (labels.length > labelTexts.length)
    labelTexts.push(t('and {labelCount} more', { labelCount: labels.length - labelTexts.length }));
  return labelTexts.length > 0
    ? t('{title}. {kind}, showing {labelTexts}.', {
        title,
        kind,
        labelTexts: labelTexts.join(', '),
      })
    : t('{title}. {kind}.', { title, kind });
}

/** A sketch in a panel of its parent's width, with its title, legend and caption. */
export const SketchView = memo(function SketchView({
  sketch,
  format,
}: SketchViewProps): ReactElement {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  // The estimate is exact on a phone, so the first paint needs no second layout.
  const [width, setWidth] = useState(
    Math.floor(Math.min(windowWidth, MAX_CONTENT_WIDTH)) - 2 * SPACING.lg,
  );
  const magnification = clampValue(fontScale, 1, MAX_MAGNIFICATION);
  const drawing = useMemo(() => {
    const maxHeight = Math.min(MAX_HEIGHT, width * MAX_ASPECT_RATIO);
    return layoutSketch(sketch, { width: width / magnification, maxHeight, format });
  }, [sketch, format, width, magnification]);
  return (
    <View
      style={styles.panel}
      // A screen under another one in the browser's stack has no width.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setWidth(Math.floor(layout.width))
      }
    >
      <Text variant="strongLabel" style={styles.title}>
        {formatLabel(sketch.title)}
      </Text>
      <View
        accessible
        role="img"
        aria-label={describeSketch(sketch, format)}
        style={{ height: drawing.height * magnification }}
      >
        <View style={styles.figure}>
          <DrawingView drawing={drawing} background="surface" magnification={magnification} />
        </View>
      </View>
      {sketch.caption ? (
        <Text variant="label" style={styles.caption}>
          {formatRichText(sketch.caption, format)}
        </Text>
      ) : null}
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  panel: { overflow: 'hidden', borderRadius: RADIUS.panel, backgroundColor: colors.surface },
  title: { paddingTop: SPACING.lg, paddingHorizontal: SPACING.lg + 2 },
  // Out of the flow, so that the drawing's width never holds the panel open when it narrows.
  figure: { position: 'absolute' },
  caption: { paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg + 2 },
}));
