import { computeSinCos } from '@/core/angles';

import { computeBearing, ORIGIN } from '../../geometry/plane';
import { type Network, type ObservationKind } from '../network';

/** Directions from one station that share an orientation. */
export interface DirectionSet {
  station: number;
  /** By target. */
  directions: Map<number, number>;
  /** The directions are grid bearings. */
  isOriented: boolean;
}

/** What the observations say of one point in plan. */
export interface PlanNode {
  /** Horizontal, by the index of the other point. */
  distances: Map<number, number>;
  /** The sets that were observed at the point. */
  ownSets: DirectionSet[];
  /** The sets that sight it. */
  sightingSets: DirectionSet[];
}

/** Joins `set` to those of `node` with which it shares a target. */
function addDirectionSet(node: PlanNode, set: DirectionSet): void {
  let mergedSet = set;
  node.ownSets = node.ownSets.filter((otherSet) => {
    const target = [...set.directions.keys()].find((index) => otherSet.directions.has(index));
    if (target === undefined) return true;
    const [base, addition] = mergedSet.isOriented ? [mergedSet, otherSet] : [otherSet, mergedSet];
    const rotation = (base.directions.get(target) ?? 0) - (addition.directions.get(target) ?? 0);
    for (const [index, direction] of addition.directions)
      if (!base.directions.has(index)) base.directions.set(index, direction + rotation);
    mergedSet = base;
    return false;
  });
  node.ownSets.push(mergedSet);
}

/** Reduces every kind of observation to directions and horizontal distances. */
export function buildPlanGraph({ points, observations }: Network): PlanNode[] {
  const nodes = points.map((): PlanNode => ({
    distances: new Map(),
    ownSets: [],
    sightingSets: [],
  }));
  const usedObservations = observations.filter(({ isExcluded }) => !isExcluded);
  const indexValues = (kind: ObservationKind): Map<string, number> =>
    new Map(
      usedObservations
        .filter((observation) => observation.kind === kind)
        .map(({ from, to, value }) => [`${from} ${to}`, value]),
    );
  const [zeniths, northDeltas] = [indexValues('zenith'), indexValues('deltaN')];
  const sets = new Map<number, DirectionSet>();
  for (const {
    kind,
    from,
    to,
    value,
    backsight = 0,
    setIndex = 0,
    heightOffset = 0,
  } of usedObservations) {
    const addDistance = (distance: number): void => {
      if (nodes[from].distances.has(to)) return;
      nodes[from].distances.set(to, distance);
      nodes[to].distances.set(from, distance);
    };
    const addBearing = (bearing: number): void =>
      addDirectionSet(nodes[from], {
        station: from,
        directions: new Map([[to, bearing]]),
        isOriented: true,
      });
    if (kind === 'distance') addDistance(value);
    else if (kind === 'azimuth') addBearing(value);
    else if (kind === 'angle')
      addDirectionSet(nodes[from], {
        station: from,
        directions: new Map([[backsight, 0]]).set(to, value),
        isOriented: false,
      });
    else if (kind === 'direction') {
      const set = sets.get(setIndex) ?? { station: from, directions: new Map(), isOriented: false };
      set.directions.set(to, value);
      sets.set(setIndex, set);
    } else if (kind === 'slopeDistance') {
      const zenith = zeniths.get(`${from} ${to}`) ?? zeniths.get(`${to} ${from}`);
      const rise = (points[to].z ?? NaN) - (points[from].z ?? NaN) + heightOffset;
      addDistance(
        zenith === undefined
          ? Math.sqrt(value ** 2 - rise ** 2) || value
          : value * computeSinCos(zenith).sin,
      );
    } else if (kind === 'deltaE') {
      const n = northDeltas.get(`${from} ${to}`);
      if (n === undefined) continue;
      addDistance(Math.hypot(value, n));
      addBearing(computeBearing(ORIGIN, { e: value, n }));
    }
  }
  for (const set of sets.values()) addDirectionSet(nodes[set.station], set);
  for (const set of nodes.flatMap(({ ownSets }) => ownSets))
    for (const target of set.directions.keys()) nodes[target].sightingSets.push(set);
  return nodes;
}
