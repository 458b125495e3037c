import { dequal } from 'dequal/lite';

import type { Job } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import type { CodedLineLink } from '@/model/draft';
import type { Vertex } from '@/model/geometry';
import { MISSING_INDEX } from '@/model/lineSnap';

import { matchLineParts } from '../geometry/matchRevision';
import { type CodedLine, type DrawingChunk, listLinePoints } from './codedDrawing';
import { isSameParallel, type ParallelShift } from './pathLines';

/** JavaScript engines differ in the last digits of trigonometric functions. */
const VERTEX_TOLERANCE = 1e-7;

/** Adding 0 turns -0 into 0, as JSON does. */
function copyShift({ offset, rise }: ParallelShift): ParallelShift {
  return { offset: offset + 0, rise: rise + 0 };
}

export function createCodedLineLink(line: CodedLine, segmentIndex?: number): CodedLineLink {
  const { name, vertices, isClosed, parallel } = line;
  const points = listLinePoints(line);
  const idsByPosition = new Map(parallel ? [] : points.map(({ e, n, id }) => [`${e} ${n}`, id]));
  return {
    name,
    pointIds: points.map(({ id }) => id),
    vertexPointIds: vertices.map(({ e, n }) => idsByPosition.get(`${e} ${n}`) ?? null),
    ...(parallel && { parallel: copyShift(parallel), allParallels: parallel.all.map(copyShift) }),
    shape: {
      vertices: vertices.map(({ e, n, z = null, bulge = 0 }) => ({
        e: e + 0,
        n: n + 0,
        z: z === null ? z : z + 0,
        bulge: bulge + 0,
      })),
      isClosed,
    },
    ...(segmentIndex !== undefined && { segmentIndex }),
  };
}

/** Whether the vertices of two states of a line correspond by index, however far they have moved. */
export function hasSameTopology(before: CodedLineLink, after: CodedLineLink): boolean {
  return (
    before.shape.vertices.length === after.shape.vertices.length &&
    before.shape.isClosed === after.shape.isClosed &&
    dequal(before.pointIds, after.pointIds)
  );
}

/** Compares only the linked side, where the links have one. */
export function hasSameShape(before: CodedLineLink, after: CodedLineLink): boolean {
  const [oldValues, newValues] = [before, after].map(({ shape: { vertices }, segmentIndex }) => {
    const linkedVertices: Vertex[] =
      segmentIndex === undefined
        ? vertices
        : [vertices[segmentIndex], { ...vertices[(segmentIndex + 1) % vertices.length], bulge: 0 }];
    return linkedVertices.flatMap(({ e, n, z, bulge = 0 }) => [e, n, z ?? Infinity, bulge]);
  });
  return (
    oldValues.length === newValues.length &&
    oldValues.every(
      (value, index) =>
        value === newValues[index] || Math.abs(value - newValues[index]) < VERTEX_TOLERANCE,
    )
  );
}

const lineIndexByChunk = new WeakMap<DrawingChunk, Map<string, CodedLine[]>>();

/** How many of `pointIds` each line has. Lines with none are omitted. */
function* countSharedPoints(
  chunks: readonly DrawingChunk[],
  pointIds: readonly string[],
): Job<Map<CodedLine, number>> {
  const counts = new Map<CodedLine, number>();
  for (const [index, chunk] of chunks.entries()) {
    let linesByPointId = lineIndexByChunk.get(chunk);
    if (!linesByPointId) {
      yield index / chunks.length;
      linesByPointId = new Map();
      for (const line of chunk.geometry.lines)
        for (const { id } of listLinePoints(line)) appendToGroup(linesByPointId, id, line);
      lineIndexByChunk.set(chunk, linesByPointId);
    }
    for (const id of pointIds)
      linesByPointId.get(id)?.forEach((line) => counts.set(line, (counts.get(line) ?? 0) + 1));
  }
  return counts;
}

/**
 * Whether `line` can be the parallel of `link`, or both are the measured line. An unchanged parallel
 * matches only itself, and as many corrected ones as before match from left to right.
 */
function canMatchParallel({ parallel, allParallels }: CodedLineLink, line: CodedLine): boolean {
  const candidate = line.parallel;
  if (!parallel || !candidate) return !parallel && !candidate;
  if (isSameParallel(parallel, candidate)) return true;
  const listChanged = (
    shifts: readonly ParallelShift[],
    others: readonly ParallelShift[],
  ): ParallelShift[] =>
    shifts
      .filter((shift) => !others.some((other) => isSameParallel(shift, other)))
      .sort((first, second) => first.offset - second.offset || first.rise - second.rise);
  const oldShifts = listChanged(allParallels ?? [parallel], candidate.all);
  const newShifts = listChanged(candidate.all, allParallels ?? [parallel]);
  const oldIndex = oldShifts.findIndex((shift) => isSameParallel(shift, parallel));
  const newIndex = newShifts.findIndex((shift) => isSameParallel(shift, candidate));
  return (
    oldIndex >= 0 &&
    newIndex >= 0 &&
    (oldShifts.length !== newShifts.length || oldIndex === newIndex)
  );
}

/**
 * A current link to the line of `chunks` that `link` denotes. That is the line of that name
 * with the most similar points, or a renamed one with the same points. Null when there is none, when
 * the linked side is gone, or when a whole line has been opened or closed.
 */
export function* resolveCodedLine(
  chunks: readonly DrawingChunk[],
  link: CodedLineLink,
): Job<CodedLineLink | null> {
  const { name, pointIds, parallel, shape, segmentIndex } = link;
  const [match] = [...(yield* countSharedPoints(chunks, pointIds))]
    .filter(([line]) => canMatchParallel(link, line))
    .map(([line, sharedCount]) => ({
      line,
      isRenamed: line.name !== name,
      similarity: sharedCount / (pointIds.length + listLinePoints(line).length - sharedCount),
      separation:
        line.parallel && parallel
          ? Math.hypot(line.parallel.offset - parallel.offset, line.parallel.rise - parallel.rise)
          : 0,
    }))
    .filter(({ isRenamed, similarity }) => !isRenamed || similarity === 1)
    .sort(
      (first, second) =>
        Number(first.isRenamed) - Number(second.isRenamed) ||
        second.similarity - first.similarity ||
        first.separation - second.separation,
    );
  if (!match) return null;
  const { line } = match;
  const newLink = createCodedLineLink(line);
  if (segmentIndex === undefined) return line.isClosed === shape.isClosed ? newLink : null;
  const newIndex = hasSameTopology(link, newLink)
    ? segmentIndex
    : matchLineParts(shape, line, 'segment')(segmentIndex);
  return newIndex === MISSING_INDEX ? null : { ...newLink, segmentIndex: newIndex };
}
