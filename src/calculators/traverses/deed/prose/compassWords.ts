const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
];

/** Captures one of the eight compass points. */
export const COMPASS_POINT = '((?:north|south)(?:east|west)?|east|west)';

/** The bearing of the compass point that `pattern` captures first; null without a match. */
export function findCompassBearing(text: string, pattern: RegExp): number | null {
  const name = pattern.exec(text)?.slice(1).find(Boolean);
  return name ? 45 * COMPASS_POINTS.indexOf(name) : null;
}
