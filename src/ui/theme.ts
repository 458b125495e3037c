import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F2F3F9',
  rule: '#D9DBE8',
  outline: '#7C8199',
  text: '#0C0E1A',
  mutedText: '#454A60',
  accent: '#1E22C4',
  onAccent: '#FFFFFF',
  accentSurface: '#E7E8FD',
  readout: '#14179B',
  onReadout: '#FFFFFF',
  onReadoutMuted: '#D3D6FF',
  success: '#07521F',
  successSurface: '#E1F6E6',
  warning: '#673B00',
  warningSurface: '#FFF0CC',
  danger: '#93100F',
  dangerSurface: '#FEE9E7',
  scrim: '#0C0E1A99',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0A0C14',
  surface: '#181B29',
  rule: '#2D3146',
  outline: '#767C99',
  text: '#F4F5FB',
  mutedText: '#B7BBD0',
  accent: '#B0B8FF',
  onAccent: '#0A0C14',
  accentSurface: '#1F2350',
  readout: '#1B1F8C',
  onReadout: '#FFFFFF',
  onReadoutMuted: '#D3D6FF',
  success: '#86E3A1',
  successSurface: '#0D2A17',
  warning: '#FFCE73',
  warningSurface: '#31230A',
  danger: '#FFB1AA',
  dangerSurface: '#391312',
  scrim: '#000000B3',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const LIGHT_THEME: Theme = { isDark: false, colors: LIGHT_COLORS };
export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { field: 12, panel: 24, pill: 999 } as const;
export const FONTS = { regular: 'FiraSans_400Regular', semibold: 'FiraSans_600SemiBold' } as const;

/** Minimum size of a touch target, in dp. */
export const TARGET_SIZE = 48;
/** Minimum size of the main action and of a keypad key, in dp. */
export const LARGE_TARGET_SIZE = 56;
export const MAX_CONTENT_WIDTH = 720;
export const PRESSED_STYLE = { opacity: 0.6 } as const;

const WIDE_LAYOUT_WIDTH = 840;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** True when there is room for two panes side by side. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
}

/** Builds a style sheet once for each theme and returns the hook that selects it. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
