import { dequal } from 'dequal/lite';

import { isContextCurrent } from '@/calculators/core/usedContext';
import { completeJob, type Job, runJob } from '@/core/job';
import { appendToGroup, diffLists, setMembership } from '@/core/lists';
import { visitInSlices } from '@/core/slices';
import { type DependencyEntry, usesCodedLines } from '@/model/dependency';
import { getFollowedId, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import { DependencyNode } from './dependencyNode';
import type { ProjectInputs } from './projectInputs';
import { CALIBRATION_ID, type Staleness } from './staleness';
import { hasOutdatedLevel, hasOutdatedPosition, type OutputLookup } from './storedOutputs';

export interface DependencyState extends ProjectInputs {
  /** One list for each derivation. */
  entryLists: readonly (readonly DependencyEntry[])[];
}

/** An observed point that an adjustment has moved also depends on the calibration. */
function isPositionOrigin(point: SurveyPoint, originId: string): boolean {
  return originId === CALIBRATION_ID || originId === getFollowedId(point.positionOrigin);
}

export function listOriginIds({ observation, positionOrigin, levelOrigin }: SurveyPoint): string[] {
  return [
    observation && CALIBRATION_ID,
    getFollowedId(positionOrigin),
    getFollowedId(levelOrigin),
  ].filter((id) => id !== null);
}

function isDerivedPoint({ observation, positionOrigin, levelOrigin }: SurveyPoint): boolean {
  return (observation ?? positionOrigin ?? levelOrigin) !== null;
}

function isSameSet(first: ReadonlySet<string>, second: ReadonlySet<string>): boolean {
  return first.size === second.size && [...first].every((id) => second.has(id));
}

/**
 * The links of one project in both directions. `setState` compares the new state with the last by
 * identity and examines only what differs, so a write costs the same in a job of any size.
 */
export class DependencyIndex {
  private allPoints: readonly SurveyPoint[] = [];
  private readonly nodes = new Map<string, DependencyNode>();
  private readonly readersBySourceId = new Map<string, DependencyNode[]>();
  private readonly queryNodes = new Set<DependencyNode>();
  private readonly changedNodes = new Set<DependencyNode>();
  private readonly followersByOriginId = new Map<string, Set<SurveyPoint>>();
  /** Points that differ from the output that they follow. */
  private readonly outdatedPoints = new Set<SurveyPoint>();
  private staleness: Staleness | undefined;
  private isStalenessKnown = false;
  private state: DependencyState;
  private transition: Job<void> | undefined;
  private lastPreparation: Promise<void> = Promise.resolve();

  /** The index is empty until it is given a state. */
  constructor(inputs: ProjectInputs) {
    this.state = { ...inputs, entryLists: [] };
  }

  /** Does the work of `setState` in slices. */
  prepareState(state: DependencyState): Promise<void> {
    const runTransition = (): Promise<void> => runJob(this.startTransition(state));
    return (this.lastPreparation = this.lastPreparation.then(runTransition, runTransition));
  }

  setState(state: DependencyState): this {
    completeJob(this.startTransition(state));
    return this;
  }

  /** First completes a transition that is between two slices. */
  private startTransition(state: DependencyState): Job<void> {
    if (this.transition) completeJob(this.transition);
    return (this.transition = this.applyState(state));
  }

  private *applyState(state: DependencyState): Job<void> {
    const previous = this.state;
    if (state === previous) return;
    this.state = state;
    this.isStalenessKnown = false;
    const listChanges = state.entryLists.map((entries, index) =>
      diffLists(previous.entryLists[index] ?? [], entries),
    );
    const entryChanges = {
      removed: listChanges.flatMap(({ removed }) => removed),
      added: listChanges.flatMap(({ added }) => added),
    };
    this.removeNodes(entryChanges.removed);
    yield* this.updatePoints(state.points);
    const { removed, added } = diffLists(previous.datasets, state.datasets);
    for (const node of [...removed, ...added].flatMap(({ id }) => this.listReaders(id))) {
      node.compareDatasets(state.datasets);
      this.recordChange(node);
    }
    if (state.codedChunks && state.codedChunks !== previous.codedChunks) {
      for (const node of this.nodes.values()) {
        if (!usesCodedLines(node.entry)) continue;
        yield* node.compareCodedLines(state.codedChunks);
        this.recordChange(node);
      }
    }
    if (!dequal(previous.context, state.context)) {
      for (const node of this.nodes.values()) {
        node.hasChangedContext = !isContextCurrent(node.entry.context, state.context);
        this.recordChange(node);
      }
    }
    for (const entry of entryChanges.added)
      this.addNode(yield* new DependencyNode(entry).compareAll(state));
    for (const { id } of [...entryChanges.removed, ...entryChanges.added]) {
      for (const node of this.listReaders(id).concat(this.nodes.get(id) ?? [])) {
        node.compareCopies((sourceId) => this.findEntry(sourceId));
        this.recordChange(node);
      }
      yield* visitInSlices(this.listFollowers(id), (point) => this.compareFollower(point));
    }
  }

  findEntry(id: string): DependencyEntry | undefined {
    return this.nodes.get(id)?.entry;
  }

  findOutputs(id: string): OutputLookup | undefined {
    return this.nodes.get(id)?.outputs;
  }

  /** The entries that read the point or dataset `sourceId`. */
  listReaders(sourceId: string): readonly DependencyNode[] {
    return this.readersBySourceId.get(sourceId) ?? [];
  }

  /** The points whose position or level follows the entry `originId`. */
  listFollowers(originId: string): SurveyPoint[] {
    return [...(this.followersByOriginId.get(originId) ?? [])];
  }

  /** The entries that wrote the points, datasets and copied values that the entry `id` reads. */
  listUpstreamIds(id: string): string[] {
    const { points, datasets } = this.state;
    const sourceIds = this.nodes.get(id)?.sourceIds ?? new Set<string>();
    const originIds = [...sourceIds]
      .flatMap((sourceId) => points.findById(sourceId) ?? [])
      .filter(isDerivedPoint)
      .flatMap(listOriginIds);
    const producerIds = datasets.flatMap(
      (dataset) => (sourceIds.has(dataset.id) && dataset.calculationId) || [],
    );
    const copiedIds = this.findEntry(id)?.copySources?.map((copy) => copy.calculationId) ?? [];
    return [...new Set([...originIds, ...producerIds, ...copiedIds])];
  }

  /** `startIds`, and every entry that reads their results, directly or through `listFollowers`. */
  findDownstreamIds(
    startIds: readonly string[],
    { skipsQueries = false, listFollowers = (id: string) => this.listFollowers(id) } = {},
  ): Set<string> {
    const ids = new Set(startIds);
    // Iteration also visits the ids that are added during it.
    for (const id of ids) {
      const datasets = this.state.datasets.filter(({ calculationId }) => calculationId === id);
      for (const output of [{ id }, ...listFollowers(id), ...datasets]) {
        for (const reader of this.listReaders(output.id))
          if (!skipsQueries || !reader.isQueryMemberOnly(output.id)) ids.add(reader.id);
      }
    }
    return ids;
  }

  /** The result keeps its identity while it is unchanged. */
  getStaleness(): Staleness {
    const previous = this.staleness;
    if (previous && this.isStalenessKnown) return previous;
    const staleness = this.findStaleness();
    const keys = Object.keys(staleness) as (keyof Staleness)[];
    this.staleness =
      previous && keys.every((key) => isSameSet(previous[key], staleness[key]))
        ? previous
        : staleness;
    this.isStalenessKnown = true;
    return this.staleness;
  }

  private findStaleness(): Staleness {
    const calculationIds = new Set([...this.changedNodes].map(({ id }) => id));
    const [pointIds, datasetIds, pendingIds] = [
      new Set<string>(),
      new Set<string>(),
      new Set<string>(),
    ];
    const addPoint = (point: SurveyPoint, originId: string): void => {
      const isLevelOnly = !isPositionOrigin(point, originId);
      pointIds.add(point.id);
      pendingIds.add(originId);
      for (const reader of this.listReaders(point.id)) {
        if (!isLevelOnly || reader.usesElevation(point.id)) calculationIds.add(reader.id);
      }
    };
    for (const point of this.outdatedPoints) {
      for (const originId of this.listOutdatedOriginIds(point)) addPoint(point, originId);
    }
    const datasetIdsByOrigin = new Map(
      this.state.datasets.map(({ id, calculationId }) => [calculationId, id]),
    );
    // Iteration also visits the ids that are added during it.
    for (const id of calculationIds) {
      const datasetId = datasetIdsByOrigin.get(id);
      const copiers = this.listReaders(id);
      if (datasetId || copiers.length > 0 || !this.findEntry(id)?.isEdited) pendingIds.add(id);
      for (const copier of copiers) calculationIds.add(copier.id);
      for (const point of this.listFollowers(id)) addPoint(point, id);
      if (!datasetId) continue;
      datasetIds.add(datasetId);
      for (const reader of this.listReaders(datasetId)) calculationIds.add(reader.id);
    }
    return { calculationIds, pointIds, datasetIds, pendingIds };
  }

  private listOutdatedOriginIds(point: SurveyPoint): string[] {
    return listOriginIds(point).filter((id) => {
      const outputs = this.nodes.get(id)?.outputs;
      return outputs && (hasOutdatedPosition(point, outputs) || hasOutdatedLevel(point, outputs));
    });
  }

  private compareFollower(point: SurveyPoint): void {
    setMembership(this.outdatedPoints, point, this.listOutdatedOriginIds(point).length > 0);
  }

  private recordChange(node: DependencyNode): void {
    setMembership(this.changedNodes, node, node.isChanged);
  }

  private addNode(node: DependencyNode): void {
    this.nodes.set(node.id, node);
    for (const sourceId of node.sourceIds) appendToGroup(this.readersBySourceId, sourceId, node);
    if (node.hasQuery) this.queryNodes.add(node);
    this.recordChange(node);
  }

  private removeNodes(entries: readonly DependencyEntry[]): void {
    const nodes = entries.flatMap(({ id }) => this.nodes.get(id) ?? []);
    const sourceIds = new Set<string>();
    for (const node of nodes) {
      this.nodes.delete(node.id);
      this.queryNodes.delete(node);
      this.changedNodes.delete(node);
      for (const sourceId of node.sourceIds) sourceIds.add(sourceId);
    }
    for (const sourceId of sourceIds) {
      const readers = this.listReaders(sourceId);
      // An entry that changes repeatedly is the last reader, and a control point can have thousands.
      const isLast = nodes.length === 1 && readers.at(-1) === nodes[0];
      this.readersBySourceId.set(
        sourceId,
        isLast ? readers.slice(0, -1) : readers.filter(({ id }) => this.nodes.has(id)),
      );
    }
  }

  private *updatePoints(points: PointList): Job<void> {
    const { removed, added } = diffLists(this.allPoints, points.all);
    this.allPoints = points.all;
    yield* visitInSlices(removed.filter(isDerivedPoint), (point) => {
      this.outdatedPoints.delete(point);
      for (const originId of listOriginIds(point))
        this.followersByOriginId.get(originId)?.delete(point);
    });
    yield* visitInSlices(added.filter(isDerivedPoint), (point) => {
      for (const originId of listOriginIds(point)) {
        this.followersByOriginId.set(
          originId,
          (this.followersByOriginId.get(originId) ?? new Set<SurveyPoint>()).add(point),
        );
      }
      this.compareFollower(point);
    });
    if (this.nodes.size === 0) return;
    yield* visitInSlices(removed.concat(added), ({ id }) => {
      for (const node of [...this.listReaders(id), ...this.queryNodes]) {
        node.comparePoint(id, points.findById(id));
        this.recordChange(node);
      }
    });
  }
}
