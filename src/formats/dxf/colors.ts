/** Drawn black on a light background and white on a dark one. */
export const FOREGROUND_INDEX = 7;

const FIRST_COLORS = [
  0xff0000, 0xffff00, 0x00ff00, 0x00ffff, 0x0000ff, 0xff00ff, 0x000000, 0x808080, 0xc0c0c0,
];
const BRIGHTNESS_LEVELS = [255, 165, 127, 76, 38];
const GREY_LEVELS = [51, 91, 132, 173, 214, 255];

/** Indices 10 to 249 are 24 hues, each in five brightness levels at full and half saturation. */
function computeIndexedColor(index: number): number {
  if (index < 10) return FIRST_COLORS[index - 1];
  if (index >= 250) return GREY_LEVELS[index - 250] * 0x010101;
  const hueSextant = (Math.floor(index / 10) - 1) / 4;
  const brightness = BRIGHTNESS_LEVELS[(index % 10) >> 1];
  const saturation = index % 2 === 0 ? 1 : 0.5;
  return [5, 3, 1].reduce((color, channelOffset) => {
    const sextant = (channelOffset + hueSextant) % 6;
    const reduction = saturation * Math.max(0, Math.min(sextant, 4 - sextant, 1));
    return color * 256 + Math.floor(brightness * (1 - reduction));
  }, 0);
}

export function formatColor(rgb: number): string {
  return `#${(rgb & 0xffffff).toString(16).padStart(6, '0')}`;
}

/** `#rrggbb` by AutoCAD colour index. Index 0 means "by block", and has none. */
export const INDEXED_COLORS = Array.from({ length: 256 }, (_, index) =>
  index === 0 ? undefined : formatColor(computeIndexedColor(index)),
);

function measureColorDistance(first: string, second: string): number {
  const readChannel = (color: string, index: number): number =>
    parseInt(color.slice(index, index + 2), 16);
  return Math.hypot(
    ...[1, 3, 5].map((index) => readChannel(first, index) - readChannel(second, index)),
  );
}

/** The index of the colour nearest to `color`, which is `#rrggbb`. */
export function findColorIndex(color: string): number {
  const exactIndex = INDEXED_COLORS.indexOf(color);
  if (exactIndex > 0) return exactIndex;
  const distances = INDEXED_COLORS.map((other) =>
    other ? measureColorDistance(color, other) : Infinity,
  );
  return distances.indexOf(Math.min(...distances));
}
