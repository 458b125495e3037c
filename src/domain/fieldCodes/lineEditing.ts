import type { Job } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { clampValue } from '@/core/numbers';
import type { PlanePoint } from '@/model/geometry';
import { createId } from '@/model/id';
import { type LineEdit, type LineEnd, type NodeLink } from '@/model/lineEdit';

import { LENGTH_TOLERANCE } from '../geometry/coincidence';
import { computeBearing, computeDistance, computeLineOffset } from '../geometry/plane';
import { flattenPolyline } from '../geometry/polyline';
import { getLineEnd, getNodeLink } from './applyLineEdits';
import { isArcJoint } from './buildPath';
import {
  type CodedDrawing,
  type StringNode,
  type StringPath,
  type StringVertex,
} from './codedDrawing';
import { listCodedLines } from './drawingQueries';

/** A way to join a line to another of its code, or to close it. */
export interface JoinOption {
  from: StringVertex;
  to: StringVertex;
  isClosing: boolean;
  /** In metres. */
  gap: number;
  ends: [LineEnd, LineEnd];
}

/** Metres between an arc and the chords by which a tap is matched to it. */
const PICK_TOLERANCE = 0.01;

function listPathEnds({
  vertices,
  isClosed,
}: StringPath): { vertex: StringVertex; end: LineEnd }[] {
  if (isClosed) return [];
  const [first, last] = [vertices[0], vertices[vertices.length - 1]];
  return [
    { vertex: last, end: getLineEnd(last, 'after') },
    { vertex: first, end: getLineEnd(first, 'before') },
  ];
}

function computeSegmentDistance(start: PlanePoint, end: PlanePoint, position: PlanePoint): number {
  const { along, offset } = computeLineOffset(start, computeBearing(start, end), position);
  return Math.hypot(along - clampValue(along, 0, computeDistance(start, end)), offset);
}

/** The segment of `path` that is nearest to `position`, between vertices that are not arc joints. */
export function findNearestSegment(
  path: StringPath,
  position: PlanePoint,
): [StringVertex, StringVertex] {
  const vertices = path.isClosed ? [...path.vertices, path.vertices[0]] : path.vertices;
  let nearest = { distance: Infinity, startIndex: 0, endIndex: 1 };
  let startIndex = 0;
  for (let endIndex = 1; endIndex < vertices.length; endIndex++) {
    if (isArcJoint(vertices[endIndex])) continue;
    const span = { vertices: vertices.slice(startIndex, endIndex + 1), isClosed: false };
    const chordPoints = flattenPolyline(span, PICK_TOLERANCE);
    for (let index = 1; index < chordPoints.length; index++) {
      const distance = computeSegmentDistance(chordPoints[index - 1], chordPoints[index], position);
      if (distance < nearest.distance) nearest = { distance, startIndex, endIndex };
    }
    startIndex = endIndex;
  }
  return [vertices[nearest.startIndex], vertices[nearest.endIndex]];
}

export function createBreakEdit([start, end]: [StringVertex, StringVertex]): LineEdit {
  return {
    id: createId(),
    type: 'break',
    ends: [getLineEnd(start, 'after'), getLineEnd(end, 'before')],
  };
}

export function createJoinEdit({ ends }: JoinOption): LineEdit {
  return { id: createId(), type: 'join', ends };
}

export function createReverseEdit({ vertices }: StringPath): LineEdit {
  const [first, last] = [vertices[0], vertices[vertices.length - 1]];
  return {
    id: createId(),
    type: 'direction',
    ends: [getLineEnd(first, 'before'), getLineEnd(last, 'before')],
  };
}

/** The measured points of `path`, as drawn. */
export function listPathNodes({ vertices }: StringPath): StringNode[] {
  return vertices.filter(({ cornerIndex }) => cornerIndex === 0).map(({ node }) => node);
}

/** `newNodes` is a permutation of `listPathNodes(path)`. */
export function createOrderEdit(path: StringPath, newNodes: readonly StringNode[]): LineEdit {
  const oldNodes = listPathNodes(path);
  const isMoved = oldNodes.map((node, index) => node !== newNodes[index]);
  const listLinks = (nodes: readonly StringNode[]): NodeLink[] =>
    nodes.slice(isMoved.indexOf(true), isMoved.lastIndexOf(true) + 1).map(getNodeLink);
  return {
    id: createId(),
    type: 'order',
    oldOrder: listLinks(oldNodes),
    newOrder: listLinks(newNodes),
  };
}

/** Orders `nodes` by inserting each in turn where it lengthens the line least. */
export function* sortAlongLine(nodes: readonly StringNode[], isClosed: boolean): Job<StringNode[]> {
  const sortedNodes: StringNode[] = [];
  const measureGap = (first?: StringNode, second?: StringNode): number =>
    first && second ? computeDistance(first.point, second.point) : 0;
  for (const node of nodes) {
    yield (sortedNodes.length / nodes.length) ** 2;
    let best = { index: 0, cost: Infinity };
    for (let index = sortedNodes.length; index >= (isClosed ? 1 : 0); index--) {
      const [previous, next] = [
        sortedNodes[index - 1],
        sortedNodes[isClosed ? index % sortedNodes.length : index],
      ];
      const cost = measureGap(previous, node) + measureGap(node, next) - measureGap(previous, next);
      if (cost < best.cost - LENGTH_TOLERANCE) best = { index, cost };
    }
    sortedNodes.splice(best.index, 0, node);
  }
  return sortedNodes;
}

/** The shortest connection of `path` to each other open line of its code, and to itself; shortest first. */
export function listJoinOptions(drawing: CodedDrawing, path: StringPath): JoinOption[] {
  const ownEnds = listPathEnds(path);
  const { slot, cornerIndex } = path.vertices[0];
  const options = listCodedLines(drawing).flatMap(({ path: otherPath, fieldCode }) => {
    if (!otherPath || fieldCode.code !== slot.entry.fieldCode.code) return [];
    const [otherStart] = otherPath.vertices;
    const isClosing =
      otherStart.slot.point.id === slot.point.id &&
      otherStart.slot.entry.key === slot.entry.key &&
      otherStart.cornerIndex === cornerIndex;
    if (isClosing && path.vertices.length < 3) return [];
    const otherEnds = listPathEnds(otherPath);
    const pairs = (isClosing ? ownEnds.slice(0, 1) : ownEnds).flatMap((own) =>
      (isClosing ? otherEnds.slice(1) : otherEnds).map((other): JoinOption => ({
        from: own.vertex,
        to: other.vertex,
        isClosing,
        gap: computeDistance(own.vertex, other.vertex),
        ends: [own.end, other.end],
      })),
    );
    return sortByKey(pairs, ({ gap }) => gap).slice(0, 1);
  });
  return sortByKey(options, ({ gap }) => gap);
}
