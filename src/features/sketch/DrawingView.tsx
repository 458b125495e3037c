import { memo, type ReactElement } from 'react';
import Svg, { Path, Text } from 'react-native-svg';

import { type Drawing, type Graphics, type Palette } from '@/reports/drawing/drawing';
import { FONTS, useTheme } from '@/ui/theme';

import { createPalette } from './palette';

interface DrawingViewProps {
  drawing: Drawing;
  /** The theme colour behind the drawing, which masks lines under labels. */
  background: 'background' | 'surface';
  /** The size of one drawing unit, in dp. */
  magnification?: number;
}

const TEXT_ANCHORS = { left: 'start', centre: 'middle', right: 'end' } as const;

/** The children of an `Svg`. */
export const SvgGraphics = memo(function SvgGraphics({
  paths,
  texts,
  palette,
}: Graphics & { palette: Palette }): ReactElement {
  return (
    <>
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
      {texts.map(
        ({ text, x, y, rotation, fontSize, color, isBold, alignment = 'centre' }, index) => (
          <Text
            key={index}
            x={x}
            y={y}
            transform={rotation === 0 ? undefined : `rotate(${rotation} ${x} ${y})`}
            textAnchor={TEXT_ANCHORS[alignment]}
            fontFamily={isBold ? FONTS.semibold : FONTS.regular}
            fontSize={fontSize}
            fill={palette[color]}
          >
            {text}
          </Text>
        ),
      )}
    </>
  );
});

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
      <SvgGraphics paths={paths} texts={texts} palette={palette} />
    </Svg>
  );
});
