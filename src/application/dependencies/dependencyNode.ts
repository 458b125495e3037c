import { isContextCurrent } from '@/calculators/core/usedContext';
import { type Job } from '@/core/job';
import { setMembership } from '@/core/lists';
import { visitInSlices } from '@/core/slices';
import { hashCodedGround } from '@/domain/fieldCodes/codedGround';
import { hasSameShape, resolveCodedLine } from '@/domain/fieldCodes/codedLineLink';
import type { DatasetSummary } from '@/model/dataset';
import { type DependencyEntry, hasSourceValues, type PointSources } from '@/model/dependency';
import { isPlotted, type SurveyPoint } from '@/model/point';
import { createQueryMatcher } from '@/model/pointQuery';
import { isCopyCurrent } from '@/model/sharedValues';

import type { ProjectInputs } from './projectInputs';
import { createOutputLookup, type OutputLookup } from './storedOutputs';

interface SourceLookup {
  sources: PointSources;
  /** An absent point has the index -1. */
  indicesById: ReadonlyMap<string, number>;
  isMatch: ((point: SurveyPoint) => boolean) | null;
}

function createSourceLookup(sources: PointSources, ownerId: string): SourceLookup {
  const indicesById = new Map(sources.pointIds.map((id, index) => [id, index]));
  for (const id of sources.absentIds) indicesById.set(id, -1);
  return {
    sources,
    indicesById,
    isMatch: sources.query && createQueryMatcher(sources.query, ownerId),
  };
}

function isSourceChanged(
  { sources, indicesById, isMatch }: SourceLookup,
  pointId: string,
  point: SurveyPoint | undefined,
): boolean {
  const index = indicesById.get(pointId) ?? -1;
  if (!point || !isPlotted(point)) return index >= 0;
  const isMember = isMatch ? isMatch(point) : indicesById.has(pointId);
  return index < 0 ? isMember : !isMember || !hasSourceValues(sources, index, point);
}

/** An entry of the dependency index, with what has changed since it was computed. */
export class DependencyNode {
  readonly id: string;
  /** Points, datasets and the calculations that it copies values from. */
  readonly sourceIds: ReadonlySet<string>;
  readonly hasQuery: boolean;
  hasChangedContext = false;
  private hasChangedLines = false;
  private readonly changedSourceIds = new Set<string>();
  private readonly sourceLookups: SourceLookup[];
  private outputLookup: OutputLookup | undefined;

  constructor(readonly entry: DependencyEntry) {
    const { id, pointSources, datasetSources, codedLine, copySources = [] } = entry;
    this.id = id;
    this.sourceLookups = pointSources.map((sources) => createSourceLookup(sources, id));
    this.hasQuery = pointSources.some(({ query }) => query);
    this.sourceIds = new Set([
      ...pointSources.flatMap(({ pointIds, absentIds }) => pointIds.concat(absentIds)),
      ...(codedLine?.pointIds ?? []),
      ...datasetSources.map(({ datasetId }) => datasetId),
      ...copySources.map(({ calculationId }) => calculationId),
    ]);
  }

  get isChanged(): boolean {
    return (
      this.entry.isEdited ||
      this.hasChangedContext ||
      this.hasChangedLines ||
      this.changedSourceIds.size > 0
    );
  }

  get outputs(): OutputLookup {
    return (this.outputLookup ??= createOutputLookup(this.entry));
  }

  usesElevation(pointId: string): boolean {
    return this.sourceLookups.some(
      ({ sources, indicesById }) => sources.z && indicesById.has(pointId),
    );
  }

  /** Whether `sourceId` is read only because it matches a query. */
  isQueryMemberOnly(sourceId: string): boolean {
    const lookups = this.sourceLookups.filter(({ indicesById }) => indicesById.has(sourceId));
    return lookups.length > 0 && lookups.every(({ isMatch }) => isMatch);
  }

  comparePoint(pointId: string, point: SurveyPoint | undefined): void {
    const isChanged = this.sourceLookups.some((lookup) => isSourceChanged(lookup, pointId, point));
    setMembership(this.changedSourceIds, pointId, isChanged);
  }

  compareDatasets(datasets: readonly DatasetSummary[]): void {
    for (const { datasetId, revision } of this.entry.datasetSources) {
      const dataset = datasets.find(({ id }) => id === datasetId);
      setMembership(this.changedSourceIds, datasetId, dataset?.revision !== revision);
    }
  }

  /** A copy keeps its values while its source is deleted. */
  compareCopies(findEntry: (id: string) => DependencyEntry | undefined): void {
    for (const copy of this.entry.copySources ?? []) {
      const values = findEntry(copy.calculationId)?.sharedValues;
      const isChanged = values !== undefined && !isCopyCurrent(copy, values);
      setMembership(this.changedSourceIds, copy.calculationId, isChanged);
    }
  }

  *compareCodedLines(chunks: ProjectInputs['codedChunks']): Job<void> {
    const { context, codedLine } = this.entry;
    const lookup = this.sourceLookups.find(({ sources }) => sources.code);
    if (!chunks) return;
    if (codedLine) {
      const link = yield* resolveCodedLine(chunks, codedLine);
      this.hasChangedLines = !link || !hasSameShape(codedLine, link);
    } else if (lookup && context.codedGroundHash !== undefined) {
      const hash = yield* hashCodedGround(chunks, lookup.indicesById);
      this.hasChangedLines = hash !== context.codedGroundHash;
    }
  }

  *compareAll({ points, datasets, context, codedChunks }: ProjectInputs): Job<this> {
    yield* visitInSlices([...this.sourceIds], (id) => this.comparePoint(id, points.findById(id)));
    yield* visitInSlices(this.hasQuery ? points.all : [], (point) => {
      if (!this.sourceIds.has(point.id)) this.comparePoint(point.id, point);
    });
    this.compareDatasets(datasets);
    yield* this.compareCodedLines(codedChunks);
    this.hasChangedContext = !isContextCurrent(this.entry.context, context);
    return this;
  }
}
