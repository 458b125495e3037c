import type { Job } from '@/core/job';
import type { PlanePoint } from '@/model/geometry';

import { intersectsBounds } from './bounds';
import { type Bounds, computeExtent } from './plane';

/** A node of the tree, with the bounds of its points. */
export interface PointCluster extends Bounds {
  /** Into `PointIndex.points`, ascending. */
  indices: number[];
  /** The longer side, in metres. */
  extent: number;
  children: PointCluster[] | null;
}

/** In metres. The points of a cluster this small are at one position. */
export const MIN_CLUSTER_EXTENT = 0.001;
/** A search for neighbours scans a cluster of up to this many points. */
const MAX_SCANNED_COUNT = 8;

function computeSquaredGap({ minE, minN, maxE, maxN }: Bounds, e: number, n: number): number {
  const gapE = e < minE ? minE - e : e > maxE ? e - maxE : 0;
  const gapN = n < minN ? minN - n : n > maxN ? n - maxN : 0;
  return gapE * gapE + gapN * gapN;
}

/**
 * A k-d tree that splits a node when a query first needs its children. Creating it costs one scan,
 * where a packed tree would sort 50,000 points in a single task.
 */
export class PointIndex<Point extends PlanePoint = PlanePoint> {
  /** Null when there are no points. */
  readonly root: PointCluster | null;

  constructor(readonly points: readonly Point[]) {
    this.root = points.length > 0 ? this.createCluster(points.map((_, index) => index)) : null;
  }

  findNearest(position: PlanePoint, radius?: number): Point | undefined {
    return this.points[this.findNeighbours(position, 1, radius)[0]];
  }

  /** The indices of at most `maxCount` points within `radius` of `position`, nearest first. */
  findNeighbours({ e, n }: PlanePoint, maxCount: number, radius = Infinity): number[] {
    const indices: number[] = [];
    const squaredDistances: number[] = [];
    const isNearEnough = (squaredDistance: number): boolean =>
      indices.length < maxCount
        ? squaredDistance <= radius * radius
        : squaredDistance < squaredDistances[maxCount - 1];
    const searchCluster = (cluster: PointCluster): void => {
      const children = cluster.indices.length > MAX_SCANNED_COUNT ? this.splitCluster(cluster) : [];
      if (children.length > 0) {
        const gaps = [computeSquaredGap(children[0], e, n), computeSquaredGap(children[1], e, n)];
        const nearIndex = gaps[0] <= gaps[1] ? 0 : 1;
        if (isNearEnough(gaps[nearIndex])) searchCluster(children[nearIndex]);
        if (isNearEnough(gaps[1 - nearIndex])) searchCluster(children[1 - nearIndex]);
        return;
      }
      for (const index of cluster.indices) {
        const point = this.points[index];
        const squaredDistance = (point.e - e) * (point.e - e) + (point.n - n) * (point.n - n);
        if (!isNearEnough(squaredDistance)) {
          if (cluster.extent === 0) return;
          continue;
        }
        let rank = Math.min(indices.length, maxCount - 1);
        for (; rank > 0 && squaredDistances[rank - 1] > squaredDistance; rank--) {
          indices[rank] = indices[rank - 1];
          squaredDistances[rank] = squaredDistances[rank - 1];
        }
        indices[rank] = index;
        squaredDistances[rank] = squaredDistance;
      }
    };
    if (this.root) searchCluster(this.root);
    return indices;
  }

  /**
   * The smallest clusters of even size that cover the points within `bounds`, up to `maxCount` of
   * them. Once the tree is split there, the time depends on `maxCount` and not on the point count.
   */
  *listClusters(bounds: Bounds, maxCount: number): Job<PointCluster[]> {
    let clusters = this.root && intersectsBounds(this.root, bounds) ? [this.root] : [];
    for (let size = clusters[0]?.extent ?? 0; size > MIN_CLUSTER_EXTENT; size *= Math.SQRT1_2) {
      yield clusters.length / maxCount;
      const smallerClusters: PointCluster[] = [];
      const refineCluster = (cluster: PointCluster): void => {
        if (cluster.extent < size || this.splitCluster(cluster).length === 0)
          smallerClusters.push(cluster);
        else
          for (const child of this.splitCluster(cluster))
            if (intersectsBounds(child, bounds)) refineCluster(child);
      };
      clusters.forEach(refineCluster);
      if (smallerClusters.length > maxCount) break;
      clusters = smallerClusters;
      if (clusters.every(({ extent }) => extent === 0)) break;
    }
    return clusters;
  }

  private createCluster(indices: number[]): PointCluster {
    const { points } = this;
    let [minE, minN, maxE, maxN] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let offset = 0; offset < indices.length; offset++) {
      const { e, n } = points[indices[offset]];
      if (e < minE) minE = e;
      if (e > maxE) maxE = e;
      if (n < minN) minN = n;
      if (n > maxN) maxN = n;
    }
    const extent = computeExtent({ minE, minN, maxE, maxN });
    return { minE, minN, maxE, maxN, extent, indices, children: null };
  }

  /** Two children, or none when the points cannot be separated. */
  private splitCluster(cluster: PointCluster): PointCluster[] {
    if (cluster.children) return cluster.children;
    const { points } = this;
    const { indices, minE, minN, maxE, extent } = cluster;
    const isWide = maxE - minE === extent;
    const middle = (isWide ? minE : minN) + extent / 2;
    const lower: number[] = [];
    const upper: number[] = [];
    for (let offset = 0; offset < indices.length; offset++) {
      const point = points[indices[offset]];
      ((isWide ? point.e : point.n) < middle ? lower : upper).push(indices[offset]);
    }
    const isSeparable = lower.length > 0 && upper.length > 0;
    cluster.children = isSeparable ? [this.createCluster(lower), this.createCluster(upper)] : [];
    return cluster.children;
  }
}
