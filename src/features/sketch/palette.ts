import type { Palette } from '@/reports/drawing/drawing';
import { PRINT_PALETTE } from '@/reports/drawing/styles';
import type { Theme } from '@/ui/theme';

const DARK_TERRAIN_COLORS = {
  cut: '#F5A3EC',
  fill: '#6FD3F0',
  contour: '#80776F',
  majorContour: '#CFC5BD',
};

/** The drawing colours of a theme, for a drawing that lies on the theme colour `background`. */
export function createPalette(
  { isDark, colors }: Theme,
  background: 'background' | 'surface',
): Palette {
  return {
    ...PRINT_PALETTE,
    ...(isDark && { ...DARK_TERRAIN_COLORS, construction: colors.outline, error: colors.danger }),
    result: colors.accent,
    known: colors.text,
    text: colors.text,
    mutedText: colors.mutedText,
    grid: colors.rule,
    background: colors[background],
  };
}
