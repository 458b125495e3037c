/** Numbers the edges of a surface from 0, in order of first use, with a linked list per vertex. */
export class EdgeTable {
  private readonly latestEdges: Int32Array;
  private readonly previousEdges: Int32Array;
  readonly starts: Int32Array;
  readonly ends: Int32Array;
  edgeCount = 0;

  constructor(vertexCount: number, maxEdgeCount: number) {
    this.latestEdges = new Int32Array(vertexCount).fill(-1);
    this.previousEdges = new Int32Array(maxEdgeCount);
    this.starts = new Int32Array(maxEdgeCount);
    this.ends = new Int32Array(maxEdgeCount);
  }

  /** Returns the index of the directed edge from `start` to `end`, and adds the edge if it is new. */
  addEdge(start: number, end: number): number {
    const { latestEdges, previousEdges, ends } = this;
    for (let edge = latestEdges[start]; edge >= 0; edge = previousEdges[edge]) {
      if (ends[edge] === end) return edge;
    }
    const edge = this.edgeCount++;
    this.starts[edge] = start;
    ends[edge] = end;
    previousEdges[edge] = latestEdges[start];
    latestEdges[start] = edge;
    return edge;
  }
}
