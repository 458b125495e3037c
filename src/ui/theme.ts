import { createContext, use } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export type { Colors };
export type ColorName = keyof Colors;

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

/** Of a list beside a map. */
export const LIST_PANE_WIDTH = 440;
/** Limits the text of bars and buttons, which do not scroll, so that they leave room for content. */
export const MAX_BAR_FONT_SCALE = 1.4;
/** Limits keys and large numerals: a larger 7-digit northing does not fit a window of 320 dp. */
export const MAX_NUMERAL_FONT_SCALE = 1.2;
/** Centres content at a readable width, inside the screen margin. */
export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  paddingHorizontal: SPACING.lg,
} as const;
export const PRESSED_STYLE = { opacity: 0.6 } as const;

const WIDE_LAYOUT_WIDTH = 840;

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Called once, at the root: in a browser each caller subscribes again on every render. */
export function useSystemTheme(): Theme {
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
