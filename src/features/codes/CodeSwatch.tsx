import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DrawingView } from '@/features/sketch/DrawingView';
import type { FieldCode } from '@/model/codeLibrary';
import type { DrawnPath } from '@/reports/drawing/drawing';
import { traceLine } from '@/reports/drawing/pathData';
import { drawPointSymbols } from '@/reports/drawing/pointSymbols';
import { DASH_PATTERNS } from '@/reports/drawing/styles';

const SWATCH_BOX = { x: 0, y: 0, width: 36, height: 24 };

export type SwatchStyle = Pick<FieldCode, 'kind' | 'color' | 'lineType' | 'symbol'>;

/** A code's line or symbol, as the map draws it. */
export const CodeSwatch = memo(function CodeSwatch({
  style: { kind, color, lineType, symbol },
}: {
  style: SwatchStyle;
}): ReactElement {
  const { width, height } = SWATCH_BOX;
  const y = height / 2;
  const path: DrawnPath =
    kind === 'line'
      ? {
          data: traceLine(1, y, width - 1, y),
          stroke: color,
          strokeWidth: 2.5,
          dashPattern: DASH_PATTERNS[lineType],
        }
      : drawPointSymbols([{ x: width / 2, y }], symbol, color, 5);
  return (
    <View aria-hidden>
      <DrawingView drawing={{ ...SWATCH_BOX, paths: [path], texts: [] }} background="background" />
    </View>
  );
});
