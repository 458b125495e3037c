import { clampValue } from '@/core/numbers';

/** Percent slope on each side of the centreline; negative falls away from it. */
export interface Crossfall {
  left: number;
  right: number;
}

/** The level at `offset`, positive to the right, of a surface through `centreLevel`. */
export function applyCrossfall(centreLevel: number, offset: number, crossfall: Crossfall): number {
  return centreLevel + (Math.abs(offset) * (offset < 0 ? crossfall.left : crossfall.right)) / 100;
}

/** How the design level at an offset derives from the profile. */
export interface DesignSection {
  crossfall: Crossfall;
  /** Beyond this offset the level of the edge is held; null continues the crossfall. */
  edgeOffset: number | null;
  /** Depth of the layer being set out below the profile. */
  depth: number;
}

export function computeDesignLevel(
  { z, offset }: { z: number | null; offset: number },
  { crossfall, edgeOffset, depth }: DesignSection,
): number | null {
  if (z === null) return null;
  const limit = edgeOffset ?? Infinity;
  return applyCrossfall(z - depth, clampValue(offset, -limit, limit), crossfall);
}
