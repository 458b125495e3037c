import { computeSinCos } from '@/core/angles';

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

export const CARDINAL_NAMES: Partial<Record<string, string>> = {
  n: 'north',
  e: 'east',
  s: 'south',
  w: 'west',
};

/** A compass point that is nearer than about 20° to the perpendicular tells neither way. */
const MIN_COSINE = 0.35;

/** Whether `bearing` runs in the general direction of `compassBearing`. */
export function isTowards(bearing: number, compassBearing: number): boolean {
  return computeSinCos(bearing - compassBearing).cos >= MIN_COSINE;
}
