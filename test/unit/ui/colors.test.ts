import { DARK_COLORS, LIGHT_COLORS } from '@/ui/colors';

/** WCAG 2 relative luminance of `#RRGGBB`. */
function computeLuminance(color) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

const TEXT_BACKGROUNDS = {
  text: ['background', 'surface', 'accentSurface', 'dangerSurface'],
  mutedText: ['background', 'surface', 'accentSurface'],
  accent: ['background', 'surface', 'accentSurface'],
  onAccent: ['accent'],
  onReadout: ['readout'],
  onReadoutMuted: ['readout'],
  success: ['background', 'successSurface'],
  warning: ['background', 'warningSurface'],
  danger: ['background', 'surface', 'dangerSurface'],
};

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text in the %s theme has a contrast of 7:1', (_name, colors) => {
  const failingPairs = Object.entries(TEXT_BACKGROUNDS)
    .flatMap(([text, backgrounds]) => backgrounds.map((background) => [text, background]))
    .filter((pair) => {
      const luminances = pair.map((name) => computeLuminance(colors[name]) + 0.05);
      return Math.max(...luminances) / Math.min(...luminances) < 7;
    });
  expect(failingPairs).toEqual([]);
});
