import { type Job, scaleProgress } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { requireValue } from '@/core/outcome';
import { repeatInSlices } from '@/core/slices';
import type { CodeLibrary } from '@/model/codeLibrary';
import type { LineEdit } from '@/model/lineEdit';
import { isPlotted, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { getNameKey } from '@/model/pointNames';

import { buildEditedLines, listEditedNodes } from './applyLineEdits';
import { buildLineChunk, buildPointChunk, type BuiltLines } from './buildChunk';
import { buildPath } from './buildPath';
import type { BuildContext, CodedDrawing, DrawingChunk } from './codedDrawing';
import { hasFieldCode } from './hasFieldCode';
import { createRestartFinder } from './lineRestarts';
import { parseCode } from './parseCode';
import { buildPathLines } from './pathLines';
import { type IndexedRun, StringIndex } from './StringIndex';

const POINTS_PER_CHUNK = 256;

function getChunkIndex(pointIndex: number): number {
  return Math.floor(pointIndex / POINTS_PER_CHUNK);
}

/** What decides a drawing apart from its points. */
export interface DrawingRules {
  library: CodeLibrary;
  edits: readonly LineEdit[];
  metresPerUnit: number;
}

/**
 * Builds the drawing of successive states of a project's points. It reads again only the points from
 * the first that changed, and builds again only the lines and chunks that they affect.
 */
export class CodedDrawingBuilder {
  private readonly points: SurveyPoint[] = [];
  private readonly strings = new StringIndex();
  /** The runs that start in each chunk, in order of first point and word. */
  private readonly chunkRuns: IndexedRun[][] = [];
  /** Undefined for a chunk that must be built again. */
  private readonly chunks: (DrawingChunk | undefined)[] = [];
  private readonly runLines = new Map<IndexedRun, BuiltLines>();
  /** For each name that features looked up, by `getNameKey`: the functions that invalidate them. */
  private readonly nameReaders = new Map<string, Set<() => void>>();
  /** The entry keys that edits refer to, by point id. */
  private readonly editedKeys = new Map<string, string[]>();
  /** The number of edited nodes of each run that has any. These runs are drawn in a last chunk. */
  private readonly editedRuns = new Map<IndexedRun, number>();
  private editedChunk: DrawingChunk | undefined;

  private readonly findRestart: ReturnType<typeof createRestartFinder>;

  constructor(readonly rules: DrawingRules) {
    this.findRestart = createRestartFinder(rules.edits);
    for (const { pointId, key } of rules.edits.flatMap(listEditedNodes)) {
      this.editedKeys.set(pointId, [...(this.editedKeys.get(pointId) ?? []), key]);
    }
  }

  /** One job must finish or be abandoned before the next starts. */
  *buildDrawing(pointList: PointList): Job<CodedDrawing> {
    const { points } = this;
    const { all } = pointList;
    const commonCount = Math.min(points.length, all.length);
    let keptCount = 0;
    while (keptCount < commonCount && points[keptCount] === all[keptCount]) keptCount++;
    yield* scaleProgress(
      repeatInSlices(points.length - keptCount, () => this.popPoint()),
      0,
      0.1,
    );
    const pushJob = repeatInSlices(all.length - keptCount, (index) =>
      this.pushPoint(pointList, all[keptCount + index]),
    );
    yield* scaleProgress(pushJob, 0.1, 0.4);

    const chunks: DrawingChunk[] = [];
    for (let index = 0; index * POINTS_PER_CHUNK < all.length; index++) {
      if (!this.chunks[index]) yield 0.4 + (0.6 * index * POINTS_PER_CHUNK) / all.length;
      chunks.push((this.chunks[index] ??= this.buildChunk(pointList, index)));
    }
    if (this.editedRuns.size > 0)
      chunks.push((this.editedChunk ??= this.buildEditedChunk(pointList)));
    return { ...this.rules, chunks, openLines: this.strings.listOpenLines() };
  }

  private pushPoint(pointList: PointList, point: SurveyPoint): void {
    const pointIndex = this.points.push(point) - 1;
    const chunkIndex = this.invalidatePoint(point, pointIndex);
    if (!hasFieldCode(point) || !isPlotted(point)) return;
    for (const entry of parseCode(this.rules.library, point.code).entries) {
      const node = { point, entry };
      const run = this.strings.pushNode(node, pointIndex, this.findRestart(node, pointList));
      if (!run) continue;
      if (run.nodes.length === 1) (this.chunkRuns[chunkIndex] ??= []).push(run);
      if (this.editedKeys.get(point.id)?.includes(entry.key)) this.countEditedNode(run, 1);
      this.invalidateRun(run);
    }
  }

  private popPoint(): void {
    const point = requireValue(this.points.pop(), 'point');
    const chunkIndex = this.invalidatePoint(point, this.points.length);
    if (!hasFieldCode(point) || !isPlotted(point)) return;
    for (const entry of [...parseCode(this.rules.library, point.code).entries].reverse()) {
      const run = this.strings.popNode({ point, entry });
      if (!run) continue;
      if (run.nodes.length === 0) this.chunkRuns[chunkIndex].pop();
      this.invalidateRun(run);
      if (this.editedKeys.get(point.id)?.includes(entry.key)) this.countEditedNode(run, -1);
    }
  }

  private countEditedNode(run: IndexedRun, change: number): void {
    const count = (this.editedRuns.get(run) ?? 0) + change;
    if (count > 0) this.editedRuns.set(run, count);
    else this.editedRuns.delete(run);
  }

  private invalidateRun(run: IndexedRun): void {
    this.runLines.delete(run);
    if (run.nodes.length > 0) this.chunks[getChunkIndex(run.pointIndices[0])] = undefined;
    if (this.editedRuns.has(run)) this.editedChunk = undefined;
  }

  /** Invalidates the chunk of `point`, whose index it returns, and the features that name it. */
  private invalidatePoint(point: SurveyPoint, pointIndex: number): number {
    const chunkIndex = getChunkIndex(pointIndex);
    this.chunks[chunkIndex] = undefined;
    const nameKey = this.nameReaders.size > 0 ? getNameKey(point.name) : '';
    this.nameReaders.get(nameKey)?.forEach((invalidateReader) => invalidateReader());
    this.nameReaders.delete(nameKey);
    return chunkIndex;
  }

  private createContext(pointList: PointList, invalidateReader: () => void): BuildContext {
    const findPoint = (name: string): SurveyPoint | undefined => {
      const nameKey = getNameKey(name);
      this.nameReaders.set(
        nameKey,
        (this.nameReaders.get(nameKey) ?? new Set()).add(invalidateReader),
      );
      return pointList.findByName(name);
    };
    return { metresPerUnit: this.rules.metresPerUnit, findPoint, warnings: [] };
  }

  private getRunLines(pointList: PointList, run: IndexedRun): BuiltLines {
    let builtLines = this.runLines.get(run);
    if (!builtLines) {
      const context = this.createContext(pointList, () => this.invalidateRun(run));
      builtLines = {
        lines: buildPathLines(context, buildPath(context, run)),
        warnings: context.warnings,
      };
      this.runLines.set(run, builtLines);
    }
    return builtLines;
  }

  private buildChunk(pointList: PointList, chunkIndex: number): DrawingChunk {
    const startIndex = chunkIndex * POINTS_PER_CHUNK;
    const runs = this.chunkRuns[chunkIndex] ?? [];
    let runIndex = 0;
    const context = this.createContext(pointList, () => (this.chunks[chunkIndex] = undefined));
    return buildPointChunk(context, {
      library: this.rules.library,
      points: this.points.slice(startIndex, startIndex + POINTS_PER_CHUNK),
      findRunLines: (pointIndex, { key }) => {
        const run = runs[runIndex];
        if (run?.pointIndices[0] !== startIndex + pointIndex || run.nodes[0].entry.key !== key)
          return;
        runIndex++;
        return this.editedRuns.has(run) ? undefined : this.getRunLines(pointList, run);
      },
    });
  }

  private buildEditedChunk(pointList: PointList): DrawingChunk {
    const context = this.createContext(pointList, () => (this.editedChunk = undefined));
    const runs = sortByKey([...this.editedRuns.keys()], ({ pointIndices }) => pointIndices[0]);
    const lines = buildEditedLines(context, runs, this.rules.edits);
    return buildLineChunk({ lines, warnings: context.warnings });
  }
}
