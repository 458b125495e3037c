import { type JobOptions, runJob } from '@/core/job';
import { msg, type RichText } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { createCheckpoint, scaleJobOptions } from '@/core/progress';
import type { ChangeSet } from '@/model/changeSet';
import type { DependencyEntry } from '@/model/dependency';
import type { OutputSet } from '@/model/outputSet';
import { editDeletedItem } from '@/storage/records/pages';

import { createPositionKeeper } from '../deletion/restoredOrder';
import { PendingProject } from '../pendingProject';
import type { ProjectReader } from '../projectReader';
import { DependencyNode } from './dependencyNode';
import { type Derivation, type EntryDescription } from './derivation';
import { listRenames, planNameRedirection } from './planNameRedirection';
import { readProjectInputs } from './projectInputs';
import { type Dependencies, readDependencies } from './readDependencies';
import { reconcileOutputs, type UpdateChoices } from './reconcileOutputs';
import { CALIBRATION_ID } from './staleness';
import { detachPoint } from './storedOutputs';

/** An entry that is left as it is, with the points that follow it. */
export interface BlockedEntry extends EntryDescription {
  id: string;
  reason: RichText;
  hasFollowers: boolean;
}

export interface UpdatePlan {
  changes: ChangeSet;
  blocked: BlockedEntry[];
  /** The number of entries that wait for a blocked one. */
  waitingCount: number;
  relevantChoices: ReadonlySet<keyof UpdateChoices>;
}

export interface UpdateRequest extends UpdateChoices {
  /** Stale entries that are updated only if another one depends on them. */
  postponedIds?: ReadonlySet<string>;
  /** Entries to reconcile even if nothing is stale, because they can have new outputs. */
  startIds?: readonly string[];
  /** Entries whose points the user keeps as they are. */
  detachedIds?: readonly string[];
  /** The unsaved changes of the reader. The items that they restore keep their order when updated. */
  ownChanges?: ChangeSet;
}

/**
 * One pass updates an acyclic project. A cycle that converges, such as a level run that gives a height
 * to the start of the traverse that it follows, needs a few more, and so does a chain of queries.
 */
const MAX_PASS_COUNT = 8;

const CYCLE_REASON = msg(
  'It depends on its own result, so each update would move its points again. Type one of its input points as coordinates to break the loop.',
);

interface UpdateStep {
  entry: DependencyEntry;
  derivation: Derivation;
  upstreamIds: string[];
  followerIds: string[];
  /** It is one of its own sources, directly or not. At least one step of each cycle is marked. */
  isCyclic: boolean;
}

/** The entries to update, each after its sources except within a cycle. */
function listSteps(
  { getIndex, getDerivation }: Dependencies,
  startIds: readonly string[],
  postponedIds?: ReadonlySet<string>,
): UpdateStep[] {
  const index = getIndex();
  const { pendingIds } = index.getStaleness();
  const steps = new Map<string, UpdateStep>();
  const sortedSteps = new Set<UpdateStep>();
  // An explicit stack, because a chain of calculations can be deeper than the call stack.
  const stack: (string | UpdateStep)[] = [
    ...[...pendingIds].filter((id) => !postponedIds?.has(id)),
    ...startIds,
  ].reverse();
  for (let item = stack.pop(); item !== undefined; item = stack.pop()) {
    if (typeof item !== 'string') {
      sortedSteps.add(item);
      continue;
    }
    const [visitedStep, entry] = [steps.get(item), index.findEntry(item)];
    if (visitedStep && !sortedSteps.has(visitedStep)) visitedStep.isCyclic = true;
    if (visitedStep || !entry || (entry.isEdited && !pendingIds.has(item))) continue;
    const upstreamIds = index.listUpstreamIds(item).filter((id) => pendingIds.has(id));
    const followerIds = index.listFollowers(item).map(({ id }) => id);
    const step = {
      entry,
      derivation: getDerivation(item),
      upstreamIds,
      followerIds,
      isCyclic: false,
    };
    steps.set(item, step);
    stack.push(step, ...upstreamIds);
  }
  return [...sortedSteps];
}

/** One attempt at an update. It leaves the entries of `cyclicIds` as they are. */
class UpdateRun {
  readonly project: PendingProject;
  readonly blocked = new Map<string, BlockedEntry>();
  readonly waitingIds = new Set<string>();
  readonly relevantChoices = new Set<keyof UpdateChoices>();
  /** The records that a refresh has deleted, as a network does with a traverse that it replaces. */
  private readonly removedIds = new Set<string>();
  private outputSets = new Map<string, OutputSet>();
  private readonly keepPositions: (changes: ChangeSet) => ChangeSet;

  constructor(
    reader: ProjectReader,
    private readonly projectId: string,
    private readonly request: UpdateRequest,
    private readonly cyclicIds: ReadonlySet<string>,
  ) {
    this.project = new PendingProject(reader);
    this.keepPositions = createPositionKeeper(request.ownChanges ?? {});
  }

  /** Returns the steps that are still stale after the last pass. */
  async runPasses(options: JobOptions): Promise<UpdateStep[]> {
    const { project, projectId, request } = this;
    const passCheckpoint = createCheckpoint(options);
    const outputSets = await project.listRecords(projectId, 'outputSets');
    this.outputSets = new Map(outputSets.map((outputSet) => [outputSet.calculationId, outputSet]));
    for (let passIndex = 0; ; passIndex++) {
      const startIds = (passIndex === 0 && request.startIds) || [];
      const steps = listSteps(
        await readDependencies(project, projectId),
        startIds,
        request.postponedIds,
      ).filter(({ entry }) => !this.isHeld(entry.id));
      if (steps.length === 0 || passIndex === MAX_PASS_COUNT) return steps;
      for (const [index, step] of steps.entries()) {
        const [start, end] =
          passIndex === 0 ? [index / steps.length, (index + 1) / steps.length] : [1, 1];
        await passCheckpoint(start);
        if (
          !this.cyclicIds.has(step.entry.id) &&
          step.upstreamIds.some((id) => this.isHeld(id) || this.cyclicIds.has(id))
        )
          this.waitingIds.add(step.entry.id);
        else await this.runStep(step, scaleJobOptions(options, start, end));
      }
    }
  }

  private isHeld(id: string): boolean {
    return this.blocked.has(id) || this.waitingIds.has(id);
  }

  private async refreshEntry(
    { entry: listedEntry, derivation }: UpdateStep,
    options: JobOptions,
  ): Promise<Outcome<DependencyEntry | undefined>> {
    const { project, projectId } = this;
    // An earlier step of this pass can have renamed the rows of a level book.
    const entry = project.findChangedEntry(listedEntry.id) ?? listedEntry;
    if (this.cyclicIds.has(entry.id)) return createFailure('cycle', [], CYCLE_REASON);
    const inputs = await readProjectInputs(project, projectId, [entry]);
    const node = await runJob(new DependencyNode(entry).compareAll(inputs));
    const entries = entry.copySources ? await project.listDependencies(projectId) : [];
    node.compareCopies((sourceId) => entries.find(({ id }) => id === sourceId));
    if (!node.isChanged) return createSuccess(entry);
    const outcome = await derivation.planRefresh(project, projectId, entry.id, options, () =>
      readDependencies(project, projectId),
    );
    if (!outcome.ok) return outcome;
    project.addChanges(this.keepPositions(outcome.value));
    for (const changes of Object.values(outcome.value.records ?? {}))
      for (const id of changes?.removeIds ?? []) this.removedIds.add(id);
    return createSuccess(
      project.findChangedEntry(entry.id) ??
        (await derivation.listEntries(project, projectId)).find(({ id }) => id === entry.id),
    );
  }

  private async runStep(step: UpdateStep, options: JobOptions): Promise<void> {
    const { project, projectId, request: choices, relevantChoices } = this;
    const { id } = step.entry;
    if (this.removedIds.has(id)) return;
    const description = await step.derivation.describeEntry(project, projectId, id);
    const outcome = await this.refreshEntry(step, options);
    if (!outcome.ok) {
      const hasFollowers = step.followerIds.length > 0 && id !== CALIBRATION_ID;
      this.blocked.set(id, { ...description, id, reason: outcome.errors[0].message, hasFollowers });
    }
    if (!outcome.ok || !outcome.value) return;
    const inputs = await readProjectInputs(project, projectId);
    const changes = reconcileOutputs({
      projectId,
      entry: outcome.value,
      previousOutputs: step.entry.outputs,
      locatesMarks: description.locatesMarks,
      followers: step.followerIds.flatMap((pointId) => inputs.points.findById(pointId) ?? []),
      outputSet: this.outputSets.get(id),
      inputs,
      choices,
      relevantChoices,
    });
    for (const outputSet of changes.records?.outputSets?.put ?? [])
      this.outputSets.set(id, outputSet);
    const renames = listRenames(inputs.points, changes);
    project.addChanges(this.keepPositions(changes));
    if (renames.length > 0)
      project.addChanges(
        this.keepPositions(await planNameRedirection(project, projectId, renames)),
      );
  }
}

/** Plans the recomputation of what is stale, and the changes to the points that follow it. */
export async function planUpdate(
  reader: ProjectReader,
  projectId: string,
  request: UpdateRequest = {},
  options: JobOptions = {},
): Promise<UpdatePlan> {
  const project = new PendingProject(reader);
  for (const id of request.detachedIds ?? []) {
    const followers = (await readDependencies(project, projectId)).getIndex().listFollowers(id);
    const put = followers.map((point) => editDeletedItem(point, detachPoint(point, id)));
    project.addChanges({ points: { put } });
  }
  const cyclicIds = new Set<string>();
  for (;;) {
    const run = new UpdateRun(project, projectId, request, cyclicIds);
    const divergentSteps = (await run.runPasses(options)).filter(({ isCyclic }) => isCyclic);
    for (const { entry } of divergentSteps) cyclicIds.add(entry.id);
    if (divergentSteps.length > 0) continue;
    return {
      changes: project.addChanges(run.project.getChanges()).getChanges(),
      blocked: [...run.blocked.values()],
      waitingCount: run.waitingIds.size,
      relevantChoices: run.relevantChoices,
    };
  }
}
