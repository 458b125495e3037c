import { type LineEdit, type LineEnd, type NodeLink } from '@/model/lineEdit';

import { buildPath, type StringRun } from './buildPath';
import {
  type BuildContext,
  type CodedLine,
  type StringNode,
  type StringPath,
  type StringVertex,
} from './codedDrawing';
import { buildPathLines, splitPath } from './pathLines';

type Side = LineEnd['side'];

export function getNodeLink({ point, entry }: StringNode): NodeLink {
  return { pointId: point.id, key: entry.key };
}

/** The side of `vertex` that is `drawnSide` in the direction in which its line is drawn. */
export function getLineEnd(
  { slot, cornerIndex, isReversed }: StringVertex,
  drawnSide: Side,
): LineEnd {
  const side = isReversed === (drawnSide === 'after') ? 'before' : 'after';
  return { ...getNodeLink(slot), cornerIndex, side };
}

/** A restart has none: it applies earlier, when a string is divided into runs. */
export function listEditedNodes(edit: LineEdit): readonly NodeLink[] {
  if (edit.type === 'restart') return [];
  return edit.type === 'order' ? edit.oldOrder : edit.ends;
}

export function getNodeKey({ pointId, key }: NodeLink): string {
  return `${pointId}/${key}`;
}

function getEndKey(end: LineEnd): string {
  return `${getNodeKey(end)}/${end.cornerIndex}/${end.side}`;
}

function getSideKey(vertex: StringVertex, drawnSide: Side): string {
  return getEndKey(getLineEnd(vertex, drawnSide));
}

/** The nodes of each run after the reorderings. A node that no longer exists is skipped. */
function reorderNodes(runs: readonly StringRun[], edits: readonly LineEdit[]): StringNode[][] {
  const nodeLists = runs.map(({ nodes }) => [...nodes]);
  const locations = new Map<string, { nodes: StringNode[]; index: number }>();
  for (const nodes of nodeLists) {
    nodes.forEach((node, index) => locations.set(getNodeKey(getNodeLink(node)), { nodes, index }));
  }
  for (const edit of edits) {
    if (edit.type !== 'order') continue;
    const [targets, sources] = [edit.oldOrder, edit.newOrder].map((links) =>
      links.flatMap((link) => locations.get(getNodeKey(link)) ?? []),
    );
    const movedNodes = sources.map(({ nodes, index }) => nodes[index]);
    if (movedNodes.length !== targets.length) continue;
    targets.forEach((target, index) => {
      target.nodes[target.index] = movedNodes[index];
      locations.set(getNodeKey(getNodeLink(movedNodes[index])), target);
    });
  }
  return nodeLists;
}

function reversePath({ vertices, isClosed }: StringPath): StringPath {
  const reversedVertices = vertices.map((vertex, index) => {
    const bulge = vertices.at(index - 1)?.bulge;
    return { ...vertex, bulge: bulge && -bulge, isReversed: !vertex.isReversed };
  });
  // A closed line keeps its first vertex, so that it never starts at the joint of two arcs.
  if (isClosed) reversedVertices.push(...reversedVertices.splice(0, 1));
  return { vertices: reversedVertices.reverse(), isClosed };
}

/** Maps each end at which a segment is removed to the end that it is joined to, or to null. */
function indexCuts(edits: readonly LineEdit[]): Map<string, string | null> {
  const partners = new Map<string, string | null>();
  for (const edit of edits) {
    if (edit.type !== 'break' && edit.type !== 'join') continue;
    const keys = edit.ends.map(getEndKey);
    for (const key of keys) {
      const oldPartner = partners.get(key);
      if (oldPartner) partners.set(oldPartner, null);
    }
    keys.forEach((key, index) => partners.set(key, edit.type === 'join' ? keys[1 - index] : null));
  }
  return partners;
}

function joinPieces(
  pieces: StringPath[],
  partners: ReadonlyMap<string, string | null>,
): StringPath[] {
  const entrances = new Map<string, { piece: StringPath; isReversed: boolean }>();
  for (const piece of pieces) {
    const { vertices } = piece;
    entrances.set(getSideKey(vertices[0], 'before'), { piece, isReversed: false });
    entrances.set(getSideKey(vertices[vertices.length - 1], 'after'), { piece, isReversed: true });
  }
  const usedPieces = new Set<StringPath>();

  /** Appends the pieces that are joined to the end of `path`. */
  function extendPath(path: StringPath): StringPath {
    let { vertices } = path;
    for (;;) {
      const partner = partners.get(getSideKey(vertices[vertices.length - 1], 'after'));
      const next = entrances.get(partner ?? '');
      if (!next || usedPieces.has(next.piece)) return { vertices, isClosed: next !== undefined };
      usedPieces.add(next.piece);
      vertices = vertices.concat((next.isReversed ? reversePath(next.piece) : next.piece).vertices);
    }
  }

  return pieces.flatMap((piece) => {
    if (usedPieces.has(piece)) return [];
    usedPieces.add(piece);
    const path = piece.isClosed ? piece : extendPath(piece);
    return path.isClosed ? path : reversePath(extendPath(reversePath(path)));
  });
}

/** Reverses each path that runs against the latest `direction` edit of one of its vertices. */
function orientPaths(paths: StringPath[], edits: readonly LineEdit[]): StringPath[] {
  const ends = edits.flatMap((edit) => (edit.type === 'direction' ? [...edit.ends].reverse() : []));
  const ranks = new Map(ends.map((end, index) => [getEndKey(end), index + 1]));
  const findLatestRank = ({ vertices }: StringPath, side: Side): number =>
    vertices.reduce((rank, vertex) => Math.max(rank, ranks.get(getSideKey(vertex, side)) ?? 0), 0);
  return paths.map((path) =>
    findLatestRank(path, 'before') > findLatestRank(path, 'after') ? reversePath(path) : path,
  );
}

/** The lines of the runs that `edits` refer to. */
export function buildEditedLines(
  context: BuildContext,
  runs: readonly StringRun[],
  edits: readonly LineEdit[],
): CodedLine[] {
  const nodeLists = reorderNodes(runs, edits);
  const partners = indexCuts(edits);
  const pieces = runs.flatMap((run, index) =>
    splitPath(
      buildPath(context, run, nodeLists[index]),
      (start, end) =>
        !partners.has(getSideKey(start, 'after')) && !partners.has(getSideKey(end, 'before')),
    ),
  );
  return orientPaths(joinPieces(pieces, partners), edits).flatMap((path) =>
    buildPathLines(context, path),
  );
}
