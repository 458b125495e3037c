import { memo, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, FONTS, useTheme } from './theme';

const regular = { fontFamily: FONTS.regular, fontVariant: ['tabular-nums' as const] };
const semibold = { ...regular, fontFamily: FONTS.semibold };

export const TEXT_STYLES = StyleSheet.create({
  readout: { ...semibold, fontSize: 40, lineHeight: 46, letterSpacing: -0.5 },
  title: { ...semibold, fontSize: 26, lineHeight: 32 },
  heading: { ...semibold, fontSize: 19, lineHeight: 24 },
  body: { ...regular, fontSize: 17, lineHeight: 23 },
  strong: { ...semibold, fontSize: 17, lineHeight: 23 },
  label: { ...regular, fontSize: 14, lineHeight: 19 },
  strongLabel: { ...semibold, fontSize: 14, lineHeight: 19 },
});

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  /** Defaults to `mutedText` for the `label` variant and to `text` otherwise. */
  color?: ColorName;
  align?: 'center' | 'right';
}

export const Text = memo(function Text({
  variant = 'body',
  color,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const colorName = color ?? (variant === 'label' ? 'mutedText' : 'text');
  const textStyle = { color: colors[colorName], textAlign: align, flexShrink: 1 };
  return <NativeText {...props} style={[TEXT_STYLES[variant], textStyle, style]} />;
});
