import type { Job } from '@/core/job';
import type { PlanePoint } from '@/model/geometry';

import { clipAboveLevel, clipBelowLevel, type Facet, measureFacet } from './facet';

/** Band k holds the depths from k − 1 steps to k steps of cut; band −k holds those of fill. */
export interface DepthPolygon {
  band: number;
  vertices: PlanePoint[];
}

/** Bounds the size of the stored report and the time of one redraw. */
const MAX_POLYGON_COUNT = 2500;
const SAMPLE_COUNT = 30_000;
/** Metres. A smaller depth is shown as neither cut nor fill. */
const MIN_DEPTH = 0.0005;
const MIN_POLYGON_AREA = 1e-6;

function getBand(depth: number, step: number): number {
  return Math.abs(depth) < MIN_DEPTH
    ? 0
    : Math.sign(depth) * Math.ceil(Math.abs(depth) / step - 1e-6);
}

function splitIntoBands(facet: Facet, step: number): DepthPolygon[] {
  const bands = facet.map(({ z }) => getBand(z, step));
  const [lowest, highest] = [Math.min(...bands), Math.max(...bands)];
  const polygons: DepthPolygon[] = [];
  for (let band = lowest; band <= highest; band++) {
    if (band === 0) continue;
    const minDepth = (band > 0 ? band - 1 : band) * step;
    const upperPart = band === lowest ? facet : clipAboveLevel(facet, minDepth);
    const vertices = band === highest ? upperPart : clipBelowLevel(upperPart, minDepth + step);
    if (measureFacet(vertices).area > MIN_POLYGON_AREA) polygons.push({ band, vertices });
  }
  return polygons;
}

/** Collects facets of depths for a colour map: exact while they are few, and on a raster beyond that. */
export class DepthMap {
  private readonly cellSize: number;
  private readonly facets: Facet[] = [];
  /** Depths at multiples of `cellSize`, by row and then by column. Sparse, for a long diagonal site. */
  private readonly rows = new Map<number, Map<number, number>>();

  constructor(planArea: number, perimeter: number) {
    this.cellSize = Math.max(Math.sqrt(planArea / SAMPLE_COUNT), perimeter / SAMPLE_COUNT);
  }

  addFacet(facet: Facet): void {
    if (this.facets.length <= MAX_POLYGON_COUNT) this.facets.push(facet);
    let minN = Infinity;
    let maxN = -Infinity;
    for (let index = 0; index < facet.length; index++) {
      const { n } = facet[index];
      if (n < minN) minN = n;
      if (n > maxN) maxN = n;
    }
    for (let row = Math.ceil(minN / this.cellSize); row * this.cellSize < maxN; row++)
      this.sampleRow(facet, row);
  }

  /** `cellSize` is null when the polygons are exact. */
  *listPolygons(step: number): Job<{ polygons: DepthPolygon[]; cellSize: number | null }> {
    if (this.facets.length <= MAX_POLYGON_COUNT) {
      const polygons: DepthPolygon[] = [];
      for (const facet of this.facets) {
        yield 0;
        polygons.push(...splitIntoBands(facet, step));
      }
      if (polygons.length <= MAX_POLYGON_COUNT) return { polygons, cellSize: null };
    }
    for (let stride = 1; ; stride++) {
      const polygons: DepthPolygon[] = [];
      for (const [row, depths] of this.rows) {
        if (row % stride !== 0 || polygons.length > MAX_POLYGON_COUNT) continue;
        yield 1 - 1 / stride;
        for (const polygon of this.mergeRow(row, depths, stride, step)) polygons.push(polygon);
      }
      if (polygons.length <= MAX_POLYGON_COUNT)
        return { polygons, cellSize: stride * this.cellSize };
    }
  }

  private sampleRow(facet: Facet, row: number): void {
    const n = row * this.cellSize;
    let west = { e: Infinity, z: 0 };
    let east = { e: -Infinity, z: 0 };
    for (let index = 0; index < facet.length; index++) {
      const start = facet[index];
      const end = facet[(index + 1) % facet.length];
      if (start.n > n === end.n > n) continue;
      const fraction = (n - start.n) / (end.n - start.n);
      const crossing = {
        e: start.e + (end.e - start.e) * fraction,
        z: start.z + (end.z - start.z) * fraction,
      };
      if (start.n > n) west = crossing;
      else east = crossing;
    }
    for (
      let column = Math.ceil(west.e / this.cellSize);
      column * this.cellSize < east.e;
      column++
    ) {
      const fraction = (column * this.cellSize - west.e) / (east.e - west.e);
      const depths = this.rows.get(row) ?? new Map<number, number>();
      this.rows.set(row, depths.set(column, west.z + (east.z - west.z) * fraction));
    }
  }

  /** One rectangle for each run of cells in the same band. */
  private mergeRow(
    row: number,
    depths: Map<number, number>,
    stride: number,
    step: number,
  ): DepthPolygon[] {
    const columns = [...depths.keys()]
      .filter((column) => column % stride === 0)
      .sort((first, second) => first - second);
    const runs: { band: number; first: number; last: number }[] = [];
    for (const column of columns) {
      const band = getBand(depths.get(column) ?? 0, step);
      const run = runs.at(-1);
      if (run?.band === band && run.last === column - stride) run.last = column;
      else if (band !== 0) runs.push({ band, first: column, last: column });
    }
    const south = (row - stride / 2) * this.cellSize;
    const north = (row + stride / 2) * this.cellSize;
    return runs.map(({ band, first, last }) => {
      const west = (first - stride / 2) * this.cellSize;
      const east = (last + stride / 2) * this.cellSize;
      return {
        band,
        vertices: [
          { e: west, n: south },
          { e: east, n: south },
          { e: east, n: north },
          { e: west, n: north },
        ],
      };
    });
  }
}
