import type { Calculation, CalculationResult } from '@/model/calculation';
import type { DatasetSummary } from '@/model/dataset';
import type { Draft } from '@/model/draft';
import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import type { CalculatorDefinition } from '../core/definition';
import { migrateDraft } from '../core/migrateDraft';
import { parseInput } from '../core/parseInput';
import { createLinkTargets, refreshLinks } from '../core/refreshLinks';
import { isSameContext, type ProjectContext, resolveUsedContext } from '../core/usedContext';
import { findCalculator } from '../registry';
import { groupPointsByOrigin, listMovedPoints, listOriginIds } from './storedOutputs';

export interface ProjectState {
  calculations: readonly Calculation[];
  points: PointList;
  datasets: readonly DatasetSummary[];
  context: ProjectContext;
}

/** A calculation that has a result, with what it reads and writes. */
export interface DependencyNode {
  calculation: Calculation;
  definition: CalculatorDefinition;
  /** At the definition's input version. */
  draft: Draft;
  result: CalculationResult;
  /** The points that it reads and that follow a calculation. */
  readPointIds: Set<string>;
  /** The calculations that wrote the points and datasets that this one reads. */
  sourceIds: Set<string>;
  storedPoints: SurveyPoint[];
  /** Its inputs were edited after `result`, so only the user can recompute it. */
  isEdited: boolean;
  hasChangedLinks: boolean;
  hasChangedContext: boolean;
}

export type DependencyGraph = ReadonlyMap<string, DependencyNode>;

export function hasContextChanged(
  { definition, draft, result }: Pick<DependencyNode, 'definition' | 'draft' | 'result'>,
  context: ProjectContext,
): boolean {
  const input = definition.usesScale ? parseInput(definition.fields, draft).input : {};
  return !isSameContext(
    resolveUsedContext(
      definition,
      input,
      draft.distanceBasis,
      context,
      result.context.surfaceCentre,
    ),
    result.context,
  );
}

/** Drafts are left out, and so are edited calculations that no point or dataset follows. */
export function buildDependencyGraph({
  calculations,
  points,
  datasets,
  context,
}: ProjectState): DependencyGraph {
  const targets = createLinkTargets(points, datasets);
  const graph = new Map<string, DependencyNode>();
  let pointsByOrigin: Map<string, SurveyPoint[]> | undefined;
  for (const calculation of calculations) {
    const { id, type, status, result } = calculation;
    const definition = findCalculator(type);
    const draft = definition && migrateDraft(definition, calculation);
    if (status === 'draft' || !result || !definition || !draft) continue;
    pointsByOrigin ??= groupPointsByOrigin(points.all);
    const isEdited = status === 'stale';
    const isFollowed = pointsByOrigin.has(id) || datasets.some((item) => item.calculationId === id);
    if (isEdited && !isFollowed) continue;
    const readPointIds = new Set<string>();
    const sourceIds = new Set<string>();
    const refreshedDraft = refreshLinks(definition.fields, draft, {
      findPoint: (snapshot) => {
        const point = targets.findPoint(snapshot);
        if (point?.positionOrigin || point?.levelOrigin) {
          readPointIds.add(point.id);
          listOriginIds(point).forEach((sourceId) => sourceIds.add(sourceId));
        }
        return point;
      },
      findDataset: (datasetId) => {
        const dataset = targets.findDataset(datasetId);
        if (dataset?.calculationId) sourceIds.add(dataset.calculationId);
        return dataset;
      },
    });
    graph.set(id, {
      calculation,
      definition,
      draft,
      result,
      readPointIds,
      sourceIds,
      storedPoints: pointsByOrigin.get(id) ?? [],
      isEdited,
      hasChangedLinks: refreshedDraft !== draft,
      hasChangedContext: !isEdited && hasContextChanged({ definition, draft, result }, context),
    });
  }
  return graph;
}

/** The nodes that `startIds` reach, each after its sources except within a cycle. */
export function sortFromSources(
  graph: DependencyGraph,
  startIds: Iterable<string>,
): DependencyNode[] {
  const visitedIds = new Set<string>();
  const nodes: DependencyNode[] = [];
  const visitNode = (id: string): void => {
    const node = graph.get(id);
    if (!node || visitedIds.has(id)) return;
    visitedIds.add(id);
    node.sourceIds.forEach(visitNode);
    nodes.push(node);
  };
  for (const id of startIds) visitNode(id);
  return nodes;
}

export interface Staleness {
  /** Calculations whose inputs have changed, or will once their sources are updated. */
  staleIds: ReadonlySet<string>;
  /** Stored points that differ from the current result of their calculation. */
  laggingPointIds: ReadonlySet<string>;
}

export function findStaleness(graph: DependencyGraph): Staleness {
  const nodes = [...graph.values()];
  const laggingPoints = nodes.flatMap(({ calculation, result, storedPoints, isEdited }) =>
    isEdited ? [] : listMovedPoints(calculation.id, result.report, storedPoints),
  );
  const laggingPointIds = new Set(laggingPoints.map(({ id }) => id));
  const staleIds = new Set<string>();
  for (const { calculation, hasChangedLinks, hasChangedContext, readPointIds } of nodes) {
    const readsLaggingPoint = [...readPointIds].some((id) => laggingPointIds.has(id));
    if (hasChangedLinks || hasChangedContext || readsLaggingPoint) staleIds.add(calculation.id);
  }
  // Iteration also visits the ids that are added during it.
  for (const staleId of staleIds) {
    for (const { calculation, sourceIds } of nodes) {
      if (sourceIds.has(staleId)) staleIds.add(calculation.id);
    }
  }
  return { staleIds, laggingPointIds };
}
