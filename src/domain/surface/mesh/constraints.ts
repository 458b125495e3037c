import { POSITION_TOLERANCE } from '../tolerance';
import {
  computeOrientation,
  flipEdge,
  getNextEdge,
  getPreviousEdge,
  INFINITE_VERTEX,
  isInCircle,
  type Mesh,
} from './mesh';

/** An edge by its vertices, which unlike a half-edge index is unaffected by flips. */
type VertexPair = [number, number];

/** Forces segments into a Delaunay mesh by edge flips, after Sloan (1993). */
export class MeshConstraints {
  private readonly mesh: Mesh;
  private readonly outgoingEdges: Int32Array;
  private readonly fixedKeys = new Set<number>();

  constructor(mesh: Mesh) {
    const { eastings, starts } = mesh;
    const outgoingEdges = new Int32Array(eastings.length);
    for (let edge = 0; edge < starts.length; edge++) {
      if (starts[edge] !== INFINITE_VERTEX) outgoingEdges[starts[edge]] = edge;
    }
    this.mesh = mesh;
    this.outgoingEdges = outgoingEdges;
  }

  /**
   * Joins two vertices by fixed edges, through the vertices that lie on the segment, and returns
   * those edges. An earlier fixed edge that the segment crosses is replaced.
   */
  insertSegment(first: number, last: number): VertexPair[] {
    const insertedEdges: VertexPair[] = [];
    const pendingSegments: VertexPair[] = first === last ? [] : [[first, last]];
    for (let segment = pendingSegments.pop(); segment; segment = pendingSegments.pop()) {
      const [start, end] = segment;
      const obstacle = this.findObstacle(start, end);
      if (typeof obstacle === 'number') {
        pendingSegments.push([obstacle, end], [start, obstacle]);
        continue;
      }
      this.fixedKeys.add(this.getKey(start, end));
      this.restoreDelaunay(this.removeCrossings(start, end, obstacle));
      insertedEdges.push(segment);
    }
    return insertedEdges;
  }

  /** The half-edge from `start` to `end`, or -1. */
  findEdge(start: number, end: number): number {
    const { starts, twins } = this.mesh;
    return this.listOutgoingEdges(start).find((edge) => starts[twins[edge]] === end) ?? -1;
  }

  private getKey(start: number, end: number): number {
    return Math.min(start, end) * this.outgoingEdges.length + Math.max(start, end);
  }

  private listOutgoingEdges(vertex: number): number[] {
    const edges: number[] = [];
    let edge = this.outgoingEdges[vertex];
    do {
      edges.push(edge);
      edge = this.mesh.twins[getPreviousEdge(edge)];
    } while (edge !== edges[0]);
    return edges;
  }

  /** Both parts must be shorter than the segment, so that repeated splitting ends. */
  private isOnSegment(start: number, end: number, vertex: number): boolean {
    if (vertex === INFINITE_VERTEX) return false;
    const { eastings, northings } = this.mesh;
    const measureSquare = (from: number, to: number): number =>
      (eastings[to] - eastings[from]) ** 2 + (northings[to] - northings[from]) ** 2;
    const lengthSquare = measureSquare(start, end);
    return (
      computeOrientation(this.mesh, start, end, vertex) ** 2 <=
        POSITION_TOLERANCE ** 2 * lengthSquare &&
      Math.max(measureSquare(start, vertex), measureSquare(vertex, end)) < lengthSquare
    );
  }

  /** A vertex on the segment, or else the edges that it crosses. */
  private findObstacle(start: number, end: number): number | VertexPair[] {
    const { mesh } = this;
    const { starts, twins } = mesh;
    let crossedEdge = -1;
    for (const edge of this.listOutgoingEdges(start)) {
      const right = starts[twins[edge]];
      const left = starts[getPreviousEdge(edge)];
      if (this.isOnSegment(start, end, right)) return right;
      if (right === INFINITE_VERTEX || left === INFINITE_VERTEX) continue;
      if (
        computeOrientation(mesh, start, end, right) < 0 &&
        computeOrientation(mesh, start, end, left) > 0
      ) {
        crossedEdge = getNextEdge(edge);
      }
    }
    const crossedEdges: VertexPair[] = [];
    while (crossedEdge >= 0) {
      const twin = twins[crossedEdge];
      crossedEdges.push([starts[crossedEdge], starts[twin]]);
      const opposite = starts[getPreviousEdge(twin)];
      if (opposite === end) break;
      if (this.isOnSegment(start, end, opposite)) return opposite;
      crossedEdge =
        computeOrientation(mesh, start, end, opposite) > 0
          ? getNextEdge(twin)
          : getPreviousEdge(twin);
    }
    return crossedEdges;
  }

  /** The vertices to the left and right of `edge`. */
  private getOppositeVertices(edge: number): VertexPair {
    const { starts, twins } = this.mesh;
    return [starts[getPreviousEdge(edge)], starts[getPreviousEdge(twins[edge])]];
  }

  private areOnOppositeSides(start: number, end: number, [first, second]: VertexPair): boolean {
    return (
      computeOrientation(this.mesh, start, end, first) *
        computeOrientation(this.mesh, start, end, second) <
      0
    );
  }

  /** Returns the four sides of the quadrilateral. */
  private flipDiagonal(edge: number): VertexPair[] {
    const { starts, twins } = this.mesh;
    const twin = twins[edge];
    flipEdge(this.mesh, edge);
    return [edge, getPreviousEdge(edge), twin, getPreviousEdge(twin)].map((side) => {
      this.outgoingEdges[starts[side]] = side;
      return [starts[side], starts[twins[side]]];
    });
  }

  /** Returns the edges of the triangles that changed. */
  private removeCrossings(start: number, end: number, queue: VertexPair[]): VertexPair[] {
    const changedEdges: VertexPair[] = [];
    for (let index = 0; index < queue.length; index++) {
      const edge = this.findEdge(...queue[index]);
      const diagonal = this.getOppositeVertices(edge);
      // Only a convex quadrilateral can be flipped. The queue always holds at least one.
      if (!this.areOnOppositeSides(...diagonal, queue[index])) {
        queue.push(queue[index]);
        continue;
      }
      changedEdges.push(diagonal, ...this.flipDiagonal(edge));
      if (this.areOnOppositeSides(start, end, diagonal)) queue.push(diagonal);
    }
    return changedEdges;
  }

  private restoreDelaunay(stack: VertexPair[]): void {
    for (let pair = stack.pop(); pair; pair = stack.pop()) {
      const edge = this.findEdge(...pair);
      if (edge < 0 || this.fixedKeys.has(this.getKey(...pair))) continue;
      const [left, right] = this.getOppositeVertices(edge);
      if (left === INFINITE_VERTEX || right === INFINITE_VERTEX) continue;
      if (isInCircle(this.mesh, ...pair, left, right)) stack.push(...this.flipDiagonal(edge));
    }
  }
}
