import { type Job, scaleProgress } from '@/core/job';
import type { RichText } from '@/core/message';
import type { Calculation } from '@/model/calculation';
import type { ChangeSet } from '@/model/changeSet';
import type { Dataset } from '@/model/dataset';
import type { SurveyPoint } from '@/model/point';

import { computeCalculation } from '../core/computeCalculation';
import { buildDatasetChanges } from '../core/datasetChanges';
import { createLinkTargets, type LinkTargets, refreshLinks } from '../core/refreshLinks';
import {
  buildDependencyGraph,
  type DependencyNode,
  type ProjectState,
  sortFromSources,
} from './dependencyGraph';
import { listMovedPoints, listOriginIds } from './storedOutputs';

export interface UpdatePlan {
  changes: ChangeSet;
  /** Calculations that are left as they are, with their stored points, and why. */
  blocked: { calculation: Calculation; reason: RichText }[];
  /** Calculations that would move points although their result fails a check. */
  failing: Calculation[];
}

export interface UpdateRequest extends ProjectState {
  /** Every dataset that a calculation links, by id. */
  linkedDatasets: ReadonlyMap<string, Dataset>;
  time: number;
}

/** The changed records so far, by id. */
interface Overlay {
  calculations: Map<string, Calculation>;
  points: Map<string, SurveyPoint>;
  datasets: Map<string, Dataset>;
  failures: Map<DependencyNode, RichText>;
}

/**
 * One pass updates an acyclic project and the second finds no change. A cycle that converges, such as
 * a level run that gives a height to the start of the traverse that it follows, needs up to two more.
 */
const MAX_PASS_COUNT = 5;

const CYCLE_REASON =
  'It depends on its own result, so each update would move its points again. Type one of its input points as coordinates to break the loop.';

const EDITED_REASON =
  'Its inputs were edited after it was last calculated. Open it, check them and choose Calculate.';

function createOverlayTargets({ points, datasets }: UpdateRequest, overlay: Overlay): LinkTargets {
  const stored = createLinkTargets(points, datasets);
  return {
    findPoint: (snapshot) => {
      const point = stored.findPoint(snapshot);
      return point && (overlay.points.get(point.id) ?? point);
    },
    findDataset: (datasetId) => overlay.datasets.get(datasetId) ?? stored.findDataset(datasetId),
  };
}

/** Recomputes a calculation if needed, then moves its points. Returns whether anything changed. */
function* updateNode(node: DependencyNode, request: UpdateRequest, overlay: Overlay): Job<boolean> {
  const {
    definition,
    calculation: { id },
  } = node;
  const updated = overlay.calculations.get(id);
  const previousDraft = updated?.draft ?? node.draft;
  const draft = refreshLinks(
    definition.fields,
    previousDraft,
    createOverlayTargets(request, overlay),
  );
  const isStale = draft !== previousDraft || (!updated && node.hasChangedContext);
  if (node.isEdited) {
    if (isStale) overlay.failures.set(node, EDITED_REASON);
    return false;
  }
  let result = updated?.result ?? node.result;
  if (isStale) {
    const datasets = new Map([...request.linkedDatasets, ...overlay.datasets]);
    const outcome = yield* computeCalculation(definition, draft, request.context, datasets);
    if (!outcome.ok) {
      overlay.failures.set(node, outcome.errors[0].message);
      return false;
    }
    result = outcome.result;
    const { inputVersion } = definition;
    const calculation = {
      ...node.calculation,
      inputVersion,
      draft,
      result,
      updatedAt: request.time,
    };
    overlay.failures.delete(node);
    overlay.calculations.set(id, calculation);
    for (const dataset of buildDatasetChanges(calculation, outcome.dataset, request.datasets).put ??
      []) {
      overlay.datasets.set(dataset.id, dataset);
    }
  }
  const currentPoints = node.storedPoints.map((point) => overlay.points.get(point.id) ?? point);
  const movedPoints = listMovedPoints(id, result.report, currentPoints);
  for (const point of movedPoints) overlay.points.set(point.id, point);
  return isStale || movedPoints.length > 0;
}

/** Updates `nodes` until nothing changes. `unconverged` holds those that changed in the last pass. */
function* updateNodes(
  nodes: DependencyNode[],
  request: UpdateRequest,
): Job<{ overlay: Overlay; unconverged: DependencyNode[] }> {
  const overlay: Overlay = {
    calculations: new Map(),
    points: new Map(),
    datasets: new Map(),
    failures: new Map(),
  };
  let unconverged = nodes;
  for (let passIndex = 0; passIndex < MAX_PASS_COUNT && unconverged.length > 0; passIndex++) {
    const getProgress = (index: number): number => (passIndex === 0 ? index / nodes.length : 1);
    unconverged = [];
    for (const [index, node] of nodes.entries()) {
      yield getProgress(index);
      const job = scaleProgress(
        updateNode(node, request, overlay),
        getProgress(index),
        getProgress(index + 1),
      );
      if (yield* job) unconverged.push(node);
    }
  }
  return { overlay, unconverged };
}

/** Plans the recomputation of everything that depends on changed data. It writes nothing. */
export function* planUpdate(request: UpdateRequest): Job<UpdatePlan> {
  const graph = buildDependencyGraph(request);
  const nodes = sortFromSources(graph, graph.keys());
  const attempt = yield* updateNodes(nodes, request);
  const cyclicNodes = attempt.unconverged.filter((node) =>
    sortFromSources(graph, node.sourceIds).includes(node),
  );
  const { overlay } =
    cyclicNodes.length === 0
      ? attempt
      : yield* updateNodes(
          nodes.filter((node) => !cyclicNodes.includes(node)),
          request,
        );
  for (const node of cyclicNodes) overlay.failures.set(node, CYCLE_REASON);
  const originIds = new Set([...overlay.points.values()].flatMap(listOriginIds));
  const failing = request.calculations
    .map((calculation) => overlay.calculations.get(calculation.id) ?? calculation)
    .filter(
      ({ id, result }) =>
        originIds.has(id) && result?.report.checks.some(({ isPassed }) => !isPassed),
    );
  return {
    failing,
    changes: {
      calculations: { put: [...overlay.calculations.values()] },
      points: { put: [...overlay.points.values()] },
      datasets: { put: [...overlay.datasets.values()] },
    },
    blocked: [...overlay.failures].map(([{ calculation }, reason]) => ({ calculation, reason })),
  };
}
