import { POSITION_TOLERANCE } from './tolerance';

const CELL_SIZE = 0.125;
/** Moves cell borders off round coordinates, where a search would have to cover four cells. */
const CELL_PHASE = 0.3719;

/** Distinct plan positions. The first height given to a position is kept. */
export class VertexSet {
  /** Easting, northing and elevation of each vertex in turn. */
  readonly coordinates: number[] = [];
  private readonly previousVertices: number[] = [];
  private readonly buckets: Int32Array;

  /** `tolerance` is in metres, and far less than `CELL_SIZE`. */
  constructor(
    expectedCount: number,
    private readonly tolerance = POSITION_TOLERANCE,
  ) {
    this.buckets = new Int32Array(2 ** Math.ceil(Math.log2(4 * expectedCount + 1024))).fill(-1);
  }

  /** Returns the index of the vertex at this position, and adds the vertex if it is new. */
  addVertex(e: number, n: number, z: number): number {
    const { coordinates, previousVertices, buckets, tolerance } = this;
    const margin = tolerance / CELL_SIZE;
    const x = e / CELL_SIZE + CELL_PHASE;
    const y = n / CELL_SIZE + CELL_PHASE;
    const firstColumn = Math.floor(x - margin);
    const firstRow = Math.floor(y - margin);
    let ownBucket = 0;
    for (let column = 0; column <= x - firstColumn + margin; column++) {
      for (let row = 0; row <= y - firstRow + margin; row++) {
        const hash = ((firstColumn + column) * 92_821 + (firstRow + row) * 689_287) | 0;
        const bucket = (hash ^ (hash >> 13)) & (buckets.length - 1);
        if (column <= x - firstColumn && row <= y - firstRow) ownBucket = bucket;
        for (let vertex = buckets[bucket]; vertex >= 0; vertex = previousVertices[vertex]) {
          const deltaE = coordinates[3 * vertex] - e;
          const deltaN = coordinates[3 * vertex + 1] - n;
          if (deltaE * deltaE + deltaN * deltaN < tolerance * tolerance) return vertex;
        }
      }
    }
    coordinates.push(e, n, z);
    buckets[ownBucket] = previousVertices.push(buckets[ownBucket]) - 1;
    return buckets[ownBucket];
  }
}
