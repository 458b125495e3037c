import { normalizeBearing } from '@/core/angles';
import { appendToGroup } from '@/core/lists';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { listMeanSights } from '@/domain/fieldBook/sets';
import { findConnectedPoints } from '@/domain/network/connectivity';
import {
  type NetworkObservation,
  type NetworkPoint,
  type ObservationKind,
} from '@/domain/network/network';
import { type InstrumentSetup, type SetupRecords } from '@/model/fieldBook';

import type { NetworkLevelRun } from './levelRuns';
import { getBearingKey, type NetworkSight, type ObservationSource } from './networkModel';
import type { NetworkSources } from './networkSources';

/** Degrees. It holds a bearing without making the equations ill-conditioned. */
const HELD_BEARING_SIGMA = 0.01 / 3600;

/** Collects the observations of a project. Every point starts as an unknown, and every sight on the ground. */
export class NetworkBuilder {
  readonly points: NetworkPoint[] = [];
  readonly markIds: string[] = [];
  readonly observations: NetworkObservation[] = [];
  readonly observationSources: ObservationSource[] = [];
  readonly sights: NetworkSight[] = [];
  /** The level that was typed for each benchmark that no earlier run reaches, by point index. */
  readonly typedLevels = new Map<number, number>();
  /** The points whose own elevation can be control. That of any other levelled point is a design level or a check. */
  readonly referenceIndices = new Set<number>();
  readonly changePointIndices = new Set<number>();
  readonly excludedKeys: ReadonlySet<string>;
  private readonly indicesById = new Map<string, number>();
  private readonly knownIds: ReadonlyMap<string, string>;

  constructor(readonly sources: NetworkSources) {
    this.excludedKeys = new Set(sources.settings.excludedKeys);
    this.knownIds = new Map(sources.sameMarks.map(({ pointId, knownId }) => [pointId, knownId]));
  }

  /** Returns the index of the observation. */
  addObservation(observation: NetworkObservation, source: ObservationSource): number {
    const dimension =
      observation.kind === 'heightDifference' || observation.kind === 'height'
        ? 'vertical'
        : 'horizontal';
    for (const index of [observation.from, observation.to])
      this.points[index][dimension] ??= 'adjusted';
    this.observationSources.push(source);
    return (
      this.observations.push({ ...observation, isExcluded: this.excludedKeys.has(source.key) }) - 1
    );
  }

  /** Checks are averaged apart from the other pointings to a mark, because the circle can have slipped. */
  addSetup({ setup, pointings }: SetupRecords, setIndex: number): void {
    const { points, settings } = this.sources;
    const meanSights = [false, true].flatMap((isCheck) =>
      listMeanSights(
        pointings.filter(({ role }) => (role === 'check') === isCheck),
        setup,
      ),
    );
    for (const meanSight of meanSights) {
      const { direction, horizontalDistance, heightDifference } = meanSight;
      const [{ id, pointId, name }] = meanSight.pointings;
      // A reference object without coordinates only carries the setup's bearing.
      if (
        horizontalDistance === null &&
        !points.findById(pointId) &&
        !this.knownIds.has(pointId) &&
        !this.indicesById.has(pointId)
      )
        continue;
      const from = this.findPointIndex(setup.stationPointId, setup.stationName);
      const to = this.findPointIndex(pointId, name);
      if (from === to) continue;
      const sight: NetworkSight = {
        setup,
        pointings: meanSight.pointings,
        indices: { direction: this.observations.length },
      };
      const addValue = (kind: ObservationKind, value: number): number =>
        this.addObservation(
          {
            kind,
            from,
            to,
            value,
            sigma: NaN,
            setIndex: kind === 'direction' ? setIndex : undefined,
          },
          { key: `${id}/${kind}`, sight },
        );
      addValue('direction', direction);
      if (horizontalDistance !== null)
        sight.indices.horizontalDistance = addValue('distance', horizontalDistance);
      if (heightDifference !== null && settings.adjustsHeights)
        sight.indices.heightDifference = addValue('heightDifference', heightDifference);
      this.referenceIndices.add(from).add(to);
      this.sights.push(sight);
    }
  }

  addLevelRun({ calculationId, sections }: NetworkLevelRun): void {
    const earlierIndices = new Set(
      this.observations.flatMap(({ to }, index) =>
        this.observationSources[index].calculationId ? to : [],
      ),
    );
    for (const { key, rise, ...ends } of sections) {
      const [from, to] = [ends.from, ends.to].map(
        ({ markId, name, isBenchmark, isTemporary, typedLevel }) => {
          const index = this.findPointIndex(markId, name);
          if (isTemporary) this.changePointIndices.add(index);
          if (isBenchmark) this.referenceIndices.add(index);
          if (typedLevel !== null && !earlierIndices.has(index) && !this.typedLevels.has(index))
            this.typedLevels.set(index, typedLevel);
          return index;
        },
      );
      this.addObservation(
        {
          kind: 'heightDifference',
          from,
          to,
          value: rise,
          sigma: this.sources.settings.precision.levelling,
        },
        { key, calculationId },
      );
    }
  }

  /** Holds the typed bearing of each setup that neither control nor an earlier setup orients. */
  addBearings(controlIndices: ReadonlySet<number>): void {
    const sightsBySetup = new Map<InstrumentSetup, NetworkSight[]>();
    for (const sight of this.sights) appendToGroup(sightsBySetup, sight.setup, sight);
    const getEnds = ({ indices }: NetworkSight): NetworkObservation =>
      this.observations[indices.direction];
    const reachedIndices = new Set(controlIndices);
    for (const { setup, pointings } of this.sources.book) {
      const sights = sightsBySetup.get(setup) ?? [];
      const isOriented = sights.some((sight) => reachedIndices.has(getEnds(sight).to));
      const isPositioned = sights.some((sight) => reachedIndices.has(getEnds(sight).from));
      for (const { from, to } of sights.map(getEnds)) reachedIndices.add(from).add(to);
      const [backsight] = isOriented ? [] : listMeanSights(pointings.filter(isBacksight), setup);
      const hasBearing = setup.method === 'circle' || (setup.method === 'bearing' && backsight);
      if (isOriented || !hasBearing || sights.length === 0) continue;
      const { from, to, value } = getEnds(sights[0]);
      if (Number(isPositioned) + this.countLinkedControl(sights.map(getEnds), controlIndices) > 1)
        continue;
      const bearing = normalizeBearing(
        setup.bearing + value - (setup.method === 'bearing' ? backsight.direction : 0),
      );
      this.addObservation(
        { kind: 'azimuth', from, to, value: bearing, sigma: HELD_BEARING_SIGMA },
        { key: getBearingKey(setup.id) },
      );
    }
  }

  /** The number of control points to which the `directions` of one setup lead along measured distances, without passing its station again. */
  private countLinkedControl(
    directions: readonly NetworkObservation[],
    controlIndices: ReadonlySet<number>,
  ): number {
    const station = directions[0].from;
    const edges = this.observations.filter(
      ({ kind, from, to }) => kind === 'distance' && from !== station && to !== station,
    );
    const reachedIndices = findConnectedPoints(
      directions.map(({ to }) => to),
      edges,
    );
    return [...reachedIndices].filter((index) => controlIndices.has(index)).length;
  }

  private findPointIndex(bookedId: string, bookedName: string): number {
    const id = this.knownIds.get(bookedId) ?? bookedId;
    const index = this.indicesById.get(id);
    if (index !== undefined) return index;
    const name = this.sources.points.findById(id)?.name ?? bookedName;
    this.indicesById.set(id, this.points.length);
    this.markIds.push(id);
    return (
      this.points.push({ name, e: null, n: null, z: null, horizontal: null, vertical: null }) - 1
    );
  }
}
