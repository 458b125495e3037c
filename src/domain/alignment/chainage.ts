import {
  computeAlignmentLength,
  findSpanIndex,
  LENGTH_TOLERANCE,
  type Alignment,
} from './alignment';

/** A stretch between station equations, in which chainage is continuous. */
export interface ChainageZone {
  startDistance: number;
  startChainage: number;
  endChainage: number;
}

export function listChainageZones(alignment: Alignment): ChainageZone[] {
  const starts = [{ distance: 0, aheadChainage: alignment.startChainage }, ...alignment.equations];
  const length = computeAlignmentLength(alignment);
  return starts.map(({ distance, aheadChainage }, index) => ({
    startDistance: distance,
    startChainage: aheadChainage,
    endChainage: aheadChainage + ((starts[index + 1]?.distance ?? length) - distance),
  }));
}

/** At a station equation this is the ahead chainage. */
export function computeChainage(zones: readonly ChainageZone[], distance: number): number {
  const zone = zones[findSpanIndex(zones, distance)];
  return zone.startChainage + (distance - zone.startDistance);
}

/** Every distance that has `chainage`: none off the ends or in a gap, several in an overlap. */
export function findDistances(zones: readonly ChainageZone[], chainage: number): number[] {
  const distances: number[] = [];
  for (const { startDistance, startChainage, endChainage } of zones) {
    if (chainage < startChainage - LENGTH_TOLERANCE) continue;
    if (chainage > endChainage + LENGTH_TOLERANCE) continue;
    const distance = startDistance + (chainage - startChainage);
    if (distances.every((other) => Math.abs(distance - other) > 2 * LENGTH_TOLERANCE)) {
      distances.push(distance);
    }
  }
  return distances;
}
