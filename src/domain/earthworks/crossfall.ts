/** Percent slope on each side of the centreline; negative falls away from it. */
export interface Crossfall {
  left: number;
  right: number;
}

export const LEVEL_CROSSFALL: Crossfall = { left: 0, right: 0 };

/** The level at `offset`, positive to the right, of a surface through `centreLevel`. */
export function applyCrossfall(centreLevel: number, offset: number, crossfall: Crossfall): number {
  return centreLevel + (Math.abs(offset) * (offset < 0 ? crossfall.left : crossfall.right)) / 100;
}
