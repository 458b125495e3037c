import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import type { Drawing } from '@/reports/drawing/drawing';
import { FONTS, useTheme } from '@/ui/theme';

import { createPalette } from './palette';

interface DrawingViewProps {
  drawing: Drawing;
  /** The theme colour behind the drawing, which masks lines under labels. */
  background: 'background' | 'surface';
  /** The size of one drawing unit, in dp. */
  magnification?: number;
}

/** Paints a finished layout. */
export const DrawingView = memo(function DrawingView({
  drawing: { x: left, y: top, width, height, paths, texts },
  background,
  magnification = 1,
}: DrawingViewProps): ReactElement {
  const palette = createPalette(useTheme(), background);
  return (
    <Svg
      width={width * magnification}
      height={height * magnification}
      viewBox={`${left} ${top} ${width} ${height}`}
    >
      {paths.map((path, index) => (
        <Path
          key={index}
          d={path.data}
          fill={path.fill ? palette[path.fill] : 'none'}
          fillOpacity={path.fillOpacity}
          stroke={path.stroke ? palette[path.stroke] : 'none'}
          strokeWidth={path.strokeWidth}
          strokeDasharray={path.dashPattern}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {texts.map(({ text, x, y, rotation, fontSize, color, isBold }, index) => (
        <Text
          key={index}
          x={x}
          y={y}
          transform={rotation === 0 ? undefined : `rotate(${rotation} ${x} ${y})`}
          textAnchor="middle"
          fontFamily={isBold ? FONTS.semibold : FONTS.regular}
          fontSize={fontSize}
          fill={palette[color]}
        >
          {text}
        </Text>
      ))}
    </Svg>
  );
});
