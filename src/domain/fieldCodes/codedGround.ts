import { hashText } from '@/core/hashText';
import type { Job } from '@/core/job';
import { includeIf, sortByKey } from '@/core/lists';
import { getNameSortKey } from '@/model/pointNames';

import { flattenPolyline } from '../geometry/polyline';
import type { Breakline } from '../surface/buildSurface';
import { type CodedLine, type DrawingChunk, type StringVertex } from './codedDrawing';
import { buildPathLines, splitPath } from './pathLines';

/** Metres between an arc and its chords in a surface. */
export const SURFACE_ARC_TOLERANCE = 0.005;

/** What the codes of a set of points give to a surface of those points. */
export interface CodedGround {
  breaklines: Breakline[];
  excludedPointIds: string[];
  /** Differs when either of the above does. */
  hash: number;
}

/** Must not change after its first use: results are cached by its identity. */
export type PointIdSet = Pick<ReadonlySet<string>, 'has'>;

/** To 0.01 mm, because JavaScript engines differ in the last digits of trigonometric functions. */
function hashBreakline({ name, points }: Breakline): number {
  return points.reduce(
    (hash, { e, n, z }) =>
      hashText(`${Math.round(e * 1e5)} ${Math.round(n * 1e5)} ${z && Math.round(z * 1e5)};`, hash),
    hashText(name),
  );
}

/** A vertex at a measured point has that point's name. A closed line ends with its first vertex. */
function convertToBreakline(line: CodedLine): Breakline {
  const measuredPoints = line.path?.vertices.map(({ node }) => node.point) ?? line.sourcePoints;
  const names = new Map(measuredPoints.map(({ e, n, name }) => [`${e} ${n}`, name]));
  const points = flattenPolyline(line, SURFACE_ARC_TOLERANCE).map(({ e, n, z }) => ({
    name: names.get(`${e} ${n}`) ?? line.name,
    e,
    n,
    z: z ?? null,
  }));
  return { name: line.name, points };
}

/** The parts of `line` whose points are all in `pointIds`, each with its own parallels. */
function listParts(line: CodedLine, pointIds: PointIdSet): CodedLine[] {
  const { path, sourcePoints } = line;
  if (!path)
    return includeIf(
      sourcePoints.length > 0 && sourcePoints.every(({ id }) => pointIds.has(id)),
      line,
    );
  const isMember = ({ node }: StringVertex): boolean => pointIds.has(node.point.id);
  return splitPath(path, (start, end) => isMember(start) && isMember(end)).flatMap((part) =>
    buildPathLines({ warnings: [] }, part),
  );
}

const chunkGrounds = new WeakMap<PointIdSet, WeakMap<DrawingChunk, CodedGround>>();

function getChunkGround(chunk: DrawingChunk, pointIds: PointIdSet): CodedGround {
  let grounds = chunkGrounds.get(pointIds);
  if (!grounds) chunkGrounds.set(pointIds, (grounds = new WeakMap()));
  let ground = grounds.get(chunk);
  if (!ground) {
    const breaklines = chunk.geometry.lines
      .filter(({ fieldCode }) => fieldCode.surfaceRole === 'breakline')
      .flatMap((line) => listParts(line, pointIds))
      .map(convertToBreakline);
    const excludedPointIds = chunk.excludedPointIds.filter((id) => pointIds.has(id));
    const hashes = [
      ...breaklines.map(hashBreakline),
      ...excludedPointIds.map((id) => hashText(id)),
    ];
    ground = { breaklines, excludedPointIds, hash: hashes.reduce((sum, hash) => sum + hash, 0) };
    grounds.set(chunk, ground);
  }
  return ground;
}

/** `CodedGround.hash` alone. It reads only the chunks that are new since the last call. */
export function* hashCodedGround(
  chunks: readonly DrawingChunk[],
  pointIds: PointIdSet,
): Job<number> {
  let hash = 0;
  for (const [index, chunk] of chunks.entries()) {
    if (!chunkGrounds.get(pointIds)?.has(chunk)) yield index / chunks.length;
    hash += getChunkGround(chunk, pointIds).hash;
  }
  return hash;
}

export function* selectCodedGround(
  chunks: readonly DrawingChunk[],
  pointIds: PointIdSet,
): Job<CodedGround> {
  const grounds: CodedGround[] = [];
  for (const chunk of chunks) {
    yield grounds.length / chunks.length;
    grounds.push(getChunkGround(chunk, pointIds));
  }
  return {
    // The first of two crossing breaklines gives the height, so the order must not depend on chunks.
    breaklines: sortByKey(
      grounds.flatMap(({ breaklines }) => breaklines),
      ({ name, points }) => getNameSortKey(`${points[0].name} ${name}`),
    ),
    excludedPointIds: grounds.flatMap(({ excludedPointIds }) => excludedPointIds),
    hash: yield* hashCodedGround(chunks, pointIds),
  };
}
