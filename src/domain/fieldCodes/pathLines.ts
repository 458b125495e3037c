import { msg } from '@/core/message';
import { requireValue } from '@/core/outcome';

import { areCoincident } from '../geometry/coincidence';
import { offsetPolyline } from '../geometry/offsetPolyline';
import {
  type BuildContext,
  type CodedLine,
  createCodedLine,
  type Parallel,
  type StringPath,
  type StringVertex,
} from './codedDrawing';

/** Splits `path` at each segment that fails `isKept`. A piece may be a single vertex. */
export function splitPath(
  path: StringPath,
  isKept: (start: StringVertex, end: StringVertex) => boolean,
): StringPath[] {
  const { vertices, isClosed } = path;
  const pieces: StringVertex[][] = [];
  vertices.forEach((vertex, index) => {
    if (index > 0 && isKept(vertices[index - 1], vertex)) pieces[pieces.length - 1].push(vertex);
    else pieces.push([vertex]);
  });
  if (isClosed && isKept(vertices[vertices.length - 1], vertices[0])) {
    if (pieces.length === 1) return [path];
    pieces[0] = [...requireValue(pieces.pop(), 'piece'), ...pieces[0]];
  }
  return pieces.map((piece) => ({
    vertices: [...piece.slice(0, -1), { ...piece[piece.length - 1], bulge: undefined }],
    isClosed: false,
  }));
}

/** With offsets to the right of the line as it is drawn. */
function listParallels({ parallels, isReversed }: StringVertex): readonly Parallel[] {
  return isReversed
    ? parallels.map((parallel) => ({ ...parallel, offset: -parallel.offset }))
    : parallels;
}

export type ParallelShift = Pick<Parallel, 'offset' | 'rise'>;

export function isSameParallel(first: ParallelShift, second: ParallelShift): boolean {
  return first.offset === second.offset && first.rise === second.rise;
}

function buildParallelLines(
  context: Pick<BuildContext, 'warnings'>,
  path: StringPath,
  parallel: Parallel,
  all: readonly Parallel[],
): CodedLine[] {
  const { offset, rise, node, command } = parallel;
  const hasParallel = (vertex: StringVertex): boolean =>
    listParallels(vertex).some((other) => isSameParallel(parallel, other));
  const pieces = splitPath(path, (start, end) => hasParallel(start) && hasParallel(end));
  return pieces.flatMap((piece) => {
    if (piece.vertices.every((vertex) => areCoincident(vertex, piece.vertices[0]))) return [];
    const line = offsetPolyline(piece, offset);
    if (!line) {
      const message = msg('{command} is ignored: it is more than the radius of a curve', {
        command: command.text,
      });
      context.warnings.push({ point: node.point, message });
      return [];
    }
    for (const vertex of line.vertices) if (vertex.z != null) vertex.z += rise;
    const observedParallels = listParallels({ ...piece.vertices[0], parallels: all });
    const observedOffset = observedParallels[all.indexOf(parallel)].offset;
    return createCodedLine(node.entry, line, {
      path: null,
      sourcePoints: [],
      parallel: { offset: observedOffset, rise, path: piece, all: observedParallels },
    });
  });
}

/** The line of `path`, then its parallels. Empty for a single vertex. */
export function buildPathLines(
  context: Pick<BuildContext, 'warnings'>,
  path: StringPath,
): CodedLine[] {
  if (path.vertices.length < 2) return [];
  const parallels: Parallel[] = [];
  for (const vertex of path.vertices) {
    if (vertex.parallels.length === 0) continue;
    for (const parallel of listParallels(vertex)) {
      if (!parallels.some((other) => isSameParallel(parallel, other))) parallels.push(parallel);
    }
  }
  return [
    createCodedLine(path.vertices[0].node.entry, path, { path, sourcePoints: [] }),
    ...parallels.flatMap((parallel) => buildParallelLines(context, path, parallel, parallels)),
  ];
}
