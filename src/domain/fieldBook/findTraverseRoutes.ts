import { findMaximum } from '@/core/statistics';
import { type Pointing, type SetupRecords, type TraverseRoute } from '@/model/fieldBook';
import { getFollowedId, isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { computeDistance } from '../geometry/plane';
import { PointIndex } from '../geometry/pointIndex';
import { isShotOrForesight } from './reduceInstrumentSetup';
import { findMeasuredLeg, indexStations, type StationIndex } from './stationSights';

/** Metres. A point that is measured this near to a known point is that mark under another name. */
const CLOSING_MARK_DISTANCE = 0.5;
const MAX_LEG_COUNT = 200;
const MIN_LEG_COUNT = 2;

/** The user's statement that the measured point `pointId` is the known point `knownId`. */
export interface SameMark {
  pointId: string;
  knownId: string;
}

/** A closing angle is worth more than one further leg. */
function scoreRoute({ stationIds, closingSight }: TraverseRoute): number {
  return stationIds.length + (closingSight ? 1.5 : 0);
}

class RouteSearch {
  private readonly stations: StationIndex;
  /** The setup that gives each point by a shot or foresight. Any other point counts as known. */
  private readonly sources = new Map<string, SetupRecords>();
  private readonly knownPoints: PointIndex<PlottedPoint>;

  constructor(
    book: readonly SetupRecords[],
    private readonly points: PointList,
    private readonly sameMark: SameMark | null,
  ) {
    this.stations = indexStations(book);
    const sightedIds = new Set(this.stations.keys());
    for (const records of book) {
      for (const pointing of records.pointings) {
        const origin = points.findById(pointing.pointId)?.positionOrigin ?? null;
        if (!isShotOrForesight(pointing)) sightedIds.add(pointing.pointId);
        else if (getFollowedId(origin) === records.setup.id)
          this.sources.set(pointing.pointId, records);
      }
    }
    this.knownPoints = new PointIndex(
      [...sightedIds].flatMap((id) => (!this.sources.has(id) && this.findPoint(id)) || []),
    );
  }

  listRoutes(): TraverseRoute[] {
    const startIds = [...this.stations.keys()].filter(
      (id) => !this.sources.has(id) && this.findPoint(id),
    );
    return startIds.flatMap((startId) => {
      const routes = this.listRoutesFrom([startId]).filter(
        ({ stationIds }) => stationIds.length > MIN_LEG_COUNT,
      );
      const [closed, open] = [true, false].map((isClosed) => {
        const candidates = routes.filter(({ closingId }) => (closingId !== null) === isClosed);
        return candidates.length > 0
          ? [findMaximum(candidates, (route) => this.rankRoute(route))]
          : [];
      });
      return closed.concat(
        open.filter((route) => closed.every((other) => scoreRoute(route) > scoreRoute(other))),
      );
    });
  }

  private findPoint(id: string): PlottedPoint | undefined {
    const point = this.points.findById(id);
    return point && isPlotted(point) ? point : undefined;
  }

  private isSameMark(firstId: string, secondId: string): boolean {
    const [first, second] = [this.findPoint(firstId), this.findPoint(secondId)];
    return Boolean(first && second && computeDistance(first, second) <= CLOSING_MARK_DISTANCE);
  }

  private findKnownId(id: string): string | null {
    if (id === this.sameMark?.pointId) return this.sameMark.knownId;
    const point = this.findPoint(id);
    if (!point || !this.sources.has(id)) return point?.id ?? null;
    return this.knownPoints.findNearest(point, CLOSING_MARK_DISTANCE)?.id ?? null;
  }

  /** Metres, up to `CLOSING_MARK_DISTANCE`. Detail beside a mark must not displace the sight to that mark. */
  private measureGap(id: string, knownId: string | null): number {
    const [point, known] = [this.findPoint(id), this.findPoint(knownId ?? id)];
    return point && known && id !== this.sameMark?.pointId ? computeDistance(point, known) : 0;
  }

  private rankRoute(route: TraverseRoute): number {
    const { stationIds, closingId } = route;
    return scoreRoute(route) - this.measureGap(stationIds[stationIds.length - 1], closingId);
  }

  /** The pointings from the end of `path`, in the setups that also sight the station before it. */
  private listOnwardPointings(path: readonly string[]): Pointing[] {
    const [stationId, previousId] = [path[path.length - 1], path.at(-2)];
    const previous = previousId && this.findPoint(previousId);
    const firstPointings = new Map<string, Pointing>();
    for (const { pointings } of [...(this.stations.get(stationId) ?? [])].reverse()) {
      if (previousId && !pointings.some(({ pointId }) => pointId === previousId)) continue;
      for (let index = pointings.length - 1; index >= 0; index--)
        firstPointings.set(pointings[index].pointId, pointings[index]);
    }
    return [...firstPointings.values()].filter(({ pointId }) => {
      const point = previous && this.findPoint(pointId);
      return !point || computeDistance(point, previous) > CLOSING_MARK_DISTANCE;
    });
  }

  private findClosingSight(
    stationIds: readonly string[],
    closingId: string,
  ): TraverseRoute['closingSight'] {
    const sights = this.listOnwardPointings(stationIds).flatMap(({ pointId: targetId }) => {
      const isFirstLeg = closingId === stationIds[0] && this.isSameMark(targetId, stationIds[1]);
      const knownId = isFirstLeg ? stationIds[1] : this.findKnownId(targetId);
      return knownId && knownId !== closingId ? { targetId, knownId } : [];
    });
    return sights.length > 0
      ? findMaximum(sights, ({ targetId, knownId }) => -this.measureGap(targetId, knownId))
      : null;
  }

  private createRoute(stationIds: string[], closingId: string | null): TraverseRoute {
    const control = this.sources.get(stationIds[1])?.setup.control ?? [];
    return {
      stationIds,
      backsightId: control.find(({ pointId }) => pointId !== stationIds[0])?.pointId ?? null,
      closingId,
      closingSight: closingId ? this.findClosingSight(stationIds, closingId) : null,
    };
  }

  private listRoutesFrom(path: readonly string[]): TraverseRoute[] {
    if (path.length > MAX_LEG_COUNT) return [];
    const stationId = path[path.length - 1];
    return this.listOnwardPointings(path).flatMap(({ pointId, role }) => {
      const closingId = this.findKnownId(pointId);
      const isNewStation =
        this.sources.get(pointId)?.setup.stationPointId === stationId &&
        (role === 'foresight' || this.stations.has(pointId));
      if (!(closingId || isNewStation) || !findMeasuredLeg(this.stations, stationId, pointId))
        return [];
      const stationIds = [...path, pointId];
      return [
        this.createRoute(stationIds, closingId),
        ...(isNewStation ? this.listRoutesFrom(stationIds) : []),
      ];
    });
  }
}

/**
 * The unadjusted traverses of a field book: from each known station, the longest chain of foresights
 * that closes on a known point, and any open chain that is longer.
 */
export function findTraverseRoutes(
  book: readonly SetupRecords[],
  points: PointList,
  sameMark: SameMark | null = null,
): TraverseRoute[] {
  return new RouteSearch(book, points, sameMark).listRoutes();
}
