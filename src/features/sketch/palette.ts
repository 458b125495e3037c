import type { Palette } from '@/reports/drawing/drawing';
import { PRINT_PALETTE } from '@/reports/drawing/styles';
import type { Theme } from '@/ui/theme';

const DARK_DRAWING_COLORS = {
  cut: '#F5A3EC',
  fill: '#6FD3F0',
  contour: '#80776F',
  majorContour: '#CFC5BD',
  black: '#F4F5FB',
  grey: '#9BA0B8',
  red: '#FF8F85',
  orange: '#FFB05C',
  brown: '#D2A679',
  green: '#78DB93',
  cyan: '#6FD3F0',
  blue: '#B0B8FF',
  magenta: '#F5A3EC',
  stale: '#FFCE73',
};

/** The drawing colours of a theme, for a drawing that lies on the theme colour `background`. */
export function createPalette(
  { isDark, colors }: Theme,
  background: 'background' | 'surface',
): Palette {
  return {
    ...PRINT_PALETTE,
    ...(isDark && { ...DARK_DRAWING_COLORS, construction: colors.outline, error: colors.danger }),
    result: colors.accent,
    known: colors.text,
    text: colors.text,
    mutedText: colors.mutedText,
    grid: colors.rule,
    background: colors[background],
  };
}
