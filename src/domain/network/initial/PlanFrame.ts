import type { Job } from '@/core/job';
import { findMaximum } from '@/core/statistics';
import type { PlanePoint } from '@/model/geometry';

import { computeBearing, computeDistance } from '../../geometry/plane';
import { locatePoint, type PointTies } from './locatePoint';
import { type DirectionSet, type PlanNode } from './planGraph';

/** Positions in one coordinate frame, extended point by point along the observations. */
export class PlanFrame {
  readonly positions = new Map<number, PlanePoint>();
  private readonly orientations = new Map<DirectionSet, number>();
  /** Points whose ties have changed since they were last tried. */
  private readonly pendingIndices = new Set<number>();

  /** A frame without scale ignores distances. */
  constructor(
    private readonly nodes: readonly PlanNode[],
    private readonly hasScale = true,
  ) {}

  addPosition(index: number, position: PlanePoint): void {
    const { distances, ownSets, sightingSets } = this.nodes[index];
    this.positions.set(index, position);
    for (const otherIndex of distances.keys()) this.pendingIndices.add(otherIndex);
    for (const set of ownSets) this.reviewSet(set, [...set.directions.keys()]);
    for (const set of sightingSets) this.reviewSet(set, [index]);
  }

  /** Also orients the sets that reciprocal sights lead to, which keeps position errors out of bearings. */
  addOrientation(firstSet: DirectionSet, firstOrientation: number): void {
    const queue = new Map([[firstSet, firstOrientation]]);
    for (const [set, orientation] of queue) {
      this.orientations.set(set, orientation);
      this.pendingIndices.add(set.station);
      for (const [target, direction] of set.directions) {
        this.pendingIndices.add(target);
        for (const otherSet of this.nodes[target].ownSets) {
          const backDirection = otherSet.directions.get(set.station);
          if (
            backDirection !== undefined &&
            !this.orientations.has(otherSet) &&
            !queue.has(otherSet)
          )
            queue.set(otherSet, orientation + direction + 180 - backDirection);
        }
      }
    }
  }

  *locatePendingPoints(): Job<void> {
    // Iteration also visits the indices that are added during it.
    for (const index of this.pendingIndices) {
      this.pendingIndices.delete(index);
      if (this.positions.has(index)) continue;
      const position = locatePoint(this.collectTies(index));
      if (position) this.addPosition(index, position);
      yield this.positions.size / this.nodes.length;
    }
  }

  /** Orients `set` on the furthest of `targets` that has a position. */
  private reviewSet(set: DirectionSet, targets: readonly number[]): void {
    for (const index of [set.station, ...targets]) this.pendingIndices.add(index);
    const station = this.positions.get(set.station);
    if (!station || this.orientations.has(set)) return;
    const sights = this.listKnownSights(set, targets);
    if (sights.length === 0) return;
    const { point, direction } = findMaximum(sights, (sight) =>
      computeDistance(station, sight.point),
    );
    this.addOrientation(set, computeBearing(station, point) - direction);
  }

  private listKnownSights(
    { station, directions }: DirectionSet,
    targets: readonly number[],
  ): PointTies['stationSights'][number] {
    return targets.flatMap((target) => {
      const point = this.positions.get(target);
      const distance = this.hasScale ? this.nodes[station].distances.get(target) : undefined;
      return point ? { point, direction: directions.get(target) ?? 0, distance } : [];
    });
  }

  private collectTies(index: number): PointTies {
    const { distances, ownSets, sightingSets } = this.nodes[index];
    const ties: PointTies = { rays: [], circles: [], stationSights: [] };
    for (const [otherIndex, radius] of this.hasScale ? distances : []) {
      const centre = this.positions.get(otherIndex);
      if (centre) ties.circles.push({ centre, radius });
    }
    for (const set of sightingSets) {
      const [origin, orientation] = [this.positions.get(set.station), this.orientations.get(set)];
      if (origin && orientation !== undefined)
        ties.rays.push({ origin, bearing: orientation + (set.directions.get(index) ?? 0) });
    }
    for (const set of ownSets) {
      const sights = this.listKnownSights(set, [...set.directions.keys()]);
      const orientation = this.orientations.get(set);
      if (orientation !== undefined)
        for (const { point, direction } of sights)
          ties.rays.push({ origin: point, bearing: orientation + direction + 180 });
      else if (sights.length > 1) ties.stationSights.push(sights);
    }
    return ties;
  }
}
