import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path, Text as SvgText } from 'react-native-svg';

import { computeSinCos } from '@/core/angles';
import { t } from '@/core/message';
import type { Guidance } from '@/domain/stakeout/guidance';
import { FONTS, useTheme } from '@/ui/theme';

/** Lengths in this file are units of the 300 × 300 view box, whose origin is the centre. */
const RIM_RADIUS = 134;
const FACE_RADIUS = 116;
const ARROW_PATH = 'M0 -98 L46 76 L0 46 L-46 76 Z';
const CROSS_PATH = `M0 ${-FACE_RADIUS} V${FACE_RADIUS} M${-FACE_RADIUS} 0 H${FACE_RADIUS}`;
const TICK_PATH = Array.from({ length: 36 }, (_, index) => {
  const { sin, cos } = computeSinCos(index * 10);
  const [inner, outer] = [RIM_RADIUS - 4, RIM_RADIUS + 4];
  return index % 9 === 0 ? '' : `M${inner * sin} ${-inner * cos} L${outer * sin} ${-outer * cos}`;
}).join('');

/** Metres. */
export interface Bullseye {
  range: number;
  tolerance: number;
  accuracy: number | null;
  /** Grid bearing of the line through the target; null for a point. */
  lineBearing: number | null;
  isOnTarget: boolean;
}

interface GuidanceDialProps {
  guidance: Guidance | null;
  /** The grid bearing at the top. */
  heading: number;
  /** Null shows the arrow. */
  bullseye: Bullseye | null;
}

function CompassRim({ heading }: { heading: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Path
        d={TICK_PATH}
        stroke={colors.outline}
        strokeWidth={1.5}
        transform={`rotate(${-heading})`}
      />
      {['N', 'E', 'S', 'W'].map((letter, index) => {
        const { sin, cos } = computeSinCos(index * 90 - heading);
        const [x, y] = [RIM_RADIUS * sin, -RIM_RADIUS * cos];
        return (
          <G key={letter}>
            {index === 0 && <Circle cx={x} cy={y} r={14} fill={colors.text} />}
            <SvgText
              x={x}
              y={y + 6}
              textAnchor="middle"
              fontFamily={FONTS.semibold}
              fontSize={17}
              fill={index === 0 ? colors.background : colors.mutedText}
            >
              {letter}
            </SvgText>
          </G>
        );
      })}
    </>
  );
}

/** The target is fixed at the centre, and the pole moves with its accuracy circle, all to scale. */
function BullseyeFace({
  guidance,
  heading,
  bullseye,
}: {
  guidance: Guidance;
  heading: number;
  bullseye: Bullseye;
}): ReactElement {
  const { colors } = useTheme();
  const { range, tolerance, accuracy, lineBearing, isOnTarget } = bullseye;
  const scale = FACE_RADIUS / range;
  const pole = { cx: -guidance.right * scale, cy: guidance.forward * scale };
  const poleColor = isOnTarget ? colors.success : colors.accent;
  return (
    <G clipPath="url(#dial-face)">
      <Circle r={FACE_RADIUS / 2} fill="none" stroke={colors.outline} strokeDasharray="3 4" />
      <Circle
        r={tolerance * scale}
        fill={colors.background}
        stroke={isOnTarget ? colors.success : colors.text}
        strokeWidth={3}
      />
      <Path d={CROSS_PATH} stroke={colors.outline} />
      {lineBearing !== null && (
        <Path
          d={`M0 ${-FACE_RADIUS} V${FACE_RADIUS}`}
          stroke={colors.text}
          strokeWidth={2.5}
          transform={`rotate(${lineBearing - heading})`}
        />
      )}
      {accuracy !== null && (
        <Circle
          {...pole}
          testID="accuracy-circle"
          r={accuracy * scale}
          fill={poleColor}
          fillOpacity={0.16}
          stroke={poleColor}
          strokeWidth={1.5}
        />
      )}
      <Path
        d={`M0 0 L${pole.cx} ${pole.cy}`}
        stroke={poleColor}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Circle {...pole} r={7} fill={poleColor} stroke={colors.background} strokeWidth={2} />
    </G>
  );
}

/** A large arrow to the target, which becomes a bullseye when close. It fills its parent. */
export function GuidanceDial({ guidance, heading, bullseye }: GuidanceDialProps): ReactElement {
  const { colors } = useTheme();
  const isOnTarget = bullseye?.isOnTarget;
  let label = bullseye ? t('Bullseye') : t('No direction');
  if (guidance && !bullseye)
    label = t("Arrow to {hour} o'clock", {
      hour: Math.round(guidance.relativeBearing / 30) % 12 || 12,
    });
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg viewBox="-150 -150 300 300" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <ClipPath id="dial-face">
            <Circle r={FACE_RADIUS} />
          </ClipPath>
        </Defs>
        <CompassRim heading={heading} />
        <Circle
          r={FACE_RADIUS}
          fill={isOnTarget ? colors.successSurface : colors.surface}
          stroke={isOnTarget ? colors.success : bullseye ? colors.outline : colors.rule}
          strokeWidth={isOnTarget ? 5 : 1.5}
        />
        {guidance && bullseye && (
          <BullseyeFace guidance={guidance} heading={heading} bullseye={bullseye} />
        )}
        {guidance && !bullseye && (
          <Path
            d={ARROW_PATH}
            fill={colors.accent}
            stroke={colors.accent}
            strokeWidth={12}
            strokeLinejoin="round"
            transform={`rotate(${guidance.relativeBearing})`}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, minHeight: 120 } });
