import { msg } from '@/core/message';
import { createFailure, createSuccess, type FieldPath, type Outcome } from '@/core/outcome';
import { LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import type { Alignment } from '@/model/datasets/alignment';

import { computeAlignmentLength, findSpanIndex } from './alignment';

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

/** Continues the first and last zones so that they include both distances. */
export function extendZones(
  zones: readonly ChainageZone[],
  fromDistance: number,
  toDistance: number,
): ChainageZone[] {
  const extendedZones = zones.map((zone) => ({ ...zone }));
  const first = extendedZones[0];
  const last = extendedZones[extendedZones.length - 1];
  last.endChainage = Math.max(
    last.endChainage,
    last.startChainage + toDistance - last.startDistance,
  );
  if (fromDistance < first.startDistance) {
    first.startChainage += fromDistance - first.startDistance;
    first.startDistance = fromDistance;
  }
  return extendedZones;
}

export interface ChainageEntry {
  chainage: number;
  /** 1 before the first station equation, 2 after it, and so on. Needed where chainage repeats. */
  zone?: number | null;
}

/** The distance of a typed chainage. Errors are reported at `path`. */
export function resolveDistance(
  zones: readonly ChainageZone[],
  { chainage, zone = null }: ChainageEntry,
  path: FieldPath,
  { allowsBeyondEnds = false } = {},
): Outcome<number> {
  if (zone !== null && !zones[zone - 1]) {
    const message = msg(
      'This alignment has {zoneCount, plural, =1 {only zone 1} other {zones 1 to #}}',
      { zoneCount: zones.length },
    );
    return createFailure('unknownZone', path, message);
  }
  const candidates = zone === null ? zones : [zones[zone - 1]];
  const distances = findDistances(candidates, chainage);
  if (distances.length === 1) return createSuccess(distances[0]);
  if (distances.length > 1) {
    const message = msg(
      'A station equation repeats this chainage. Turn on zones under Station equations, and give its zone.',
    );
    return createFailure('repeatedChainage', path, message);
  }
  const first = candidates[0];
  const last = candidates[candidates.length - 1];
  if (chainage > first.startChainage && chainage < last.endChainage) {
    return createFailure('skippedChainage', path, msg('A station equation skips this chainage'));
  }
  const isBeforeStart = chainage < first.startChainage;
  const nearest = isBeforeStart ? first : last;
  if (allowsBeyondEnds && nearest === zones[isBeforeStart ? 0 : zones.length - 1]) {
    return createSuccess(nearest.startDistance + (chainage - nearest.startChainage));
  }
  return createFailure(
    'outsideAlignment',
    path,
    zone === null
      ? msg('The alignment runs from {startChainage} to {endChainage}', {
          startChainage: { kind: 'chainage', value: first.startChainage },
          endChainage: { kind: 'chainage', value: last.endChainage },
        })
      : msg('Zone {zone} runs from {startChainage} to {endChainage}', {
          zone,
          startChainage: { kind: 'chainage', value: first.startChainage },
          endChainage: { kind: 'chainage', value: last.endChainage },
        }),
  );
}

/** The distances of the rows of the table `tableKey`, with an error beside each bad chainage. */
export function resolveDistances(
  zones: readonly ChainageZone[],
  rows: readonly ChainageEntry[],
  tableKey: string,
  options?: { allowsBeyondEnds: boolean },
): Outcome<number[]> {
  const outcomes = rows.map((row, index) =>
    resolveDistance(zones, row, [tableKey, index, 'chainage'], options),
  );
  const errors = outcomes.flatMap((outcome) => (outcome.ok ? [] : outcome.errors));
  if (errors.length > 0) return { ok: false, errors };
  return createSuccess(outcomes.flatMap((outcome) => (outcome.ok ? [outcome.value] : [])));
}
