import { completeJob, type Job } from '@/core/job';

const OPERATIONS_PER_STEP = 100_000;

/** A pivot above this fraction of its diagonal entry is accepted without the test below. */
const SMALL_PIVOT_RATIO = 1e-4;

/**
 * A pivot is x'Nx for the vector x that its column would add to the null space. It counts as zero
 * below this fraction of Σ Nii·xi², which bounds its rounding error. The diagonal entry alone cannot
 * tell a long traverse from a defect.
 */
const MIN_RAYLEIGH_QUOTIENT = 1e-14;

export type SparseVector = Map<number, number>;

/** A symmetric positive semi-definite matrix that is factorized in place as L·D·L'. */
export class SparseLdl {
  readonly size: number;
  /** Compressed columns of the lower triangle, with fill. Rows ascend from the diagonal. */
  private readonly columnStarts: Int32Array;
  private readonly rows: Int32Array;
  /** Once factorized: D on the diagonal, and L below it. */
  private readonly values: Float64Array;
  /** 0 for a dependent column, which holds its unknown at 0. */
  private readonly inversePivots: Float64Array;
  private readonly childrenByColumn: number[][];
  private inverseValues = new Float64Array(0);

  /** `rowPatterns[row]` lists the columns before `row` that have an entry, in any order. */
  constructor(rowPatterns: readonly (readonly number[])[]) {
    const size = rowPatterns.length;
    const parents = new Int32Array(size).fill(-1);
    // A row of L is the union of the paths from its entries up the elimination tree (Liu, 1990).
    const visitEntries = (visitEntry: (row: number, column: number) => void): void => {
      const lastRows = new Int32Array(size);
      rowPatterns.forEach((pattern, row) => {
        lastRows[row] = row;
        visitEntry(row, row);
        for (let index = 0; index < pattern.length; index++) {
          for (let column = pattern[index]; lastRows[column] !== row; column = parents[column]) {
            if (parents[column] < 0) parents[column] = row;
            lastRows[column] = row;
            visitEntry(row, column);
          }
        }
      });
    };
    const columnStarts = new Int32Array(size + 1);
    visitEntries((_, column) => columnStarts[column + 1]++);
    for (let column = 0; column < size; column++) columnStarts[column + 1] += columnStarts[column];
    const rows = new Int32Array(columnStarts[size]);
    const nextOffsets = columnStarts.slice();
    visitEntries((row, column) => (rows[nextOffsets[column]++] = row));

    this.size = size;
    this.columnStarts = columnStarts;
    this.rows = rows;
    this.values = new Float64Array(rows.length);
    this.inversePivots = new Float64Array(size);
    this.childrenByColumn = rowPatterns.map(() => []);
    parents.forEach((parent, column) => parent >= 0 && this.childrenByColumn[parent].push(column));
  }

  clearEntries(): void {
    this.values.fill(0);
  }

  /** The entry must be in the pattern, with `row` ≥ `column`. */
  addEntry(row: number, column: number, value: number): void {
    this.values[this.findOffset(row, column)] += value;
  }

  /** Left-looking factorization. Returns a basis of the null space. */
  *factorizeMatrix(): Job<SparseVector[]> {
    const { size, columnStarts, rows, values, inversePivots } = this;
    const diagonal = inversePivots.map((_, column) => values[columnStarts[column]]);
    const work = new Float64Array(size);
    // Each finished column waits in the linked list of the next row that it updates.
    const listHeads = new Int32Array(size).fill(-1);
    const listLinks = new Int32Array(size);
    const nextOffsets = new Int32Array(size);
    const nullSpace: SparseVector[] = [];
    const enqueueColumn = (column: number, offset: number): void => {
      if (offset === columnStarts[column + 1]) return;
      nextOffsets[column] = offset;
      listLinks[column] = listHeads[rows[offset]];
      listHeads[rows[offset]] = column;
    };

    let operationCount = 0;
    const factorizeColumn = (column: number): void => {
      const start = columnStarts[column];
      const end = columnStarts[column + 1];
      this.addScaledEntries(work, start, end, 1);
      for (let source = listHeads[column]; source >= 0; source = listHeads[column]) {
        listHeads[column] = listLinks[source];
        const offset = nextOffsets[source];
        const sourceEnd = columnStarts[source + 1];
        this.addScaledEntries(
          work,
          offset,
          sourceEnd,
          -values[offset] * values[columnStarts[source]],
        );
        operationCount += sourceEnd - offset;
        enqueueColumn(source, offset + 1);
      }
      const pivot = work[column];
      const nullVector =
        pivot > SMALL_PIVOT_RATIO * diagonal[column]
          ? null
          : this.findNullVector(column, pivot, diagonal);
      if (nullVector) nullSpace.push(nullVector);
      inversePivots[column] = nullVector ? 0 : 1 / pivot;
      for (let offset = start; offset < end; offset++) {
        values[offset] = work[rows[offset]] * inversePivots[column];
        work[rows[offset]] = 0;
      }
      values[start] = pivot;
      enqueueColumn(column, start + 1);
    };
    for (let column = 0; column < size; column++) {
      factorizeColumn(column);
      if (operationCount < OPERATIONS_PER_STEP) continue;
      operationCount = 0;
      yield column / size;
    }
    return nullSpace;
  }

  /** Requires `factorizeMatrix`. */
  solveSystem(rightSide: ArrayLike<number>): Float64Array {
    const { size, columnStarts, rows, values, inversePivots } = this;
    const solution = Float64Array.from(rightSide);
    for (let column = 0; column < size; column++) {
      if (solution[column] !== 0)
        this.addScaledEntries(
          solution,
          columnStarts[column] + 1,
          columnStarts[column + 1],
          -solution[column],
        );
    }
    for (let column = size - 1; column >= 0; column--) {
      let sum = solution[column] * inversePivots[column];
      const end = columnStarts[column + 1];
      for (let offset = columnStarts[column] + 1; offset < end; offset++)
        sum -= values[offset] * solution[rows[offset]];
      solution[column] = sum;
    }
    return solution;
  }

  /** Computes the entries of the inverse that are in the pattern of L (Takahashi et al., 1973). */
  *invertSelectedEntries(): Job<void> {
    const { size, columnStarts } = this;
    this.inverseValues = new Float64Array(this.values.length);
    const [factorColumn, sums] = [new Float64Array(size), new Float64Array(size)];
    let operationCount = 0;
    for (let column = size - 1; column >= 0; column--) {
      this.invertColumn(column, factorColumn, sums);
      operationCount += (columnStarts[column + 1] - columnStarts[column]) ** 2;
      if (operationCount < OPERATIONS_PER_STEP) continue;
      operationCount = 0;
      yield 1 - column / size;
    }
  }

  /** Requires `invertSelectedEntries`. The entry must be in the pattern. */
  getInverseEntry(first: number, second: number): number {
    return this.inverseValues[
      first < second ? this.findOffset(second, first) : this.findOffset(first, second)
    ];
  }

  /** `factorColumn` and `sums` are dense work arrays. `factorColumn` is zero before and after. */
  private invertColumn(column: number, factorColumn: Float64Array, sums: Float64Array): void {
    const { columnStarts, rows, values, inverseValues } = this;
    const start = columnStarts[column] + 1;
    const end = columnStarts[column + 1];
    const lastRow = rows[end - 1];
    for (let offset = start; offset < end; offset++) {
      factorColumn[rows[offset]] = values[offset];
      sums[rows[offset]] = 0;
    }
    let diagonal = this.inversePivots[column];
    for (let offset = start; offset < end; offset++) {
      const source = rows[offset];
      const factor = values[offset];
      const sourceEnd = columnStarts[source + 1];
      let sum = sums[source] + inverseValues[columnStarts[source]] * factor;
      for (let index = columnStarts[source] + 1; index < sourceEnd; index++) {
        const row = rows[index];
        if (row > lastRow) break;
        const value = inverseValues[index];
        sum += value * factorColumn[row];
        sums[row] += value * factor;
      }
      inverseValues[offset] = -sum;
      diagonal += sum * factor;
      factorColumn[source] = 0;
    }
    inverseValues[start - 1] = diagonal;
  }

  private addScaledEntries(target: Float64Array, start: number, end: number, factor: number): void {
    const { rows, values } = this;
    for (let offset = start; offset < end; offset++)
      target[rows[offset]] += values[offset] * factor;
  }

  /** Solves L'x = e(column) over the subtree of `column`. Null when `pivot` is significant. */
  private findNullVector(
    column: number,
    pivot: number,
    diagonal: Float64Array,
  ): SparseVector | null {
    const { columnStarts, rows, values } = this;
    const vector: SparseVector = new Map([[column, 1]]);
    let squareSum = 0;
    // Iteration also visits the entries that are added during it.
    for (const [parent, value] of vector) {
      squareSum += diagonal[parent] * value ** 2;
      for (const child of this.childrenByColumn[parent]) {
        let sum = 0;
        for (let offset = columnStarts[child] + 1; offset < columnStarts[child + 1]; offset++)
          sum -= values[offset] * (vector.get(rows[offset]) ?? 0);
        vector.set(child, sum);
      }
    }
    return pivot > MIN_RAYLEIGH_QUOTIENT * squareSum ? null : vector;
  }

  private findOffset(row: number, column: number): number {
    const { rows, columnStarts } = this;
    let low = columnStarts[column];
    let high = Math.min(columnStarts[column + 1] - 1, low + row - column);
    if (rows[high] === row) return high;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (rows[middle] < row) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** Factorizes a small, full, symmetric matrix. */
export function factorizeDenseMatrix(matrix: readonly (readonly number[])[]): {
  factor: SparseLdl;
  isSingular: boolean;
} {
  // Entries in the first column fill the whole triangle.
  const factor = new SparseLdl(matrix.map((_, row) => (row === 0 ? [] : [0])));
  matrix.forEach((entries, row) => {
    for (let column = 0; column <= row; column++) factor.addEntry(row, column, entries[column]);
  });
  return { factor, isSingular: completeJob(factor.factorizeMatrix()).length > 0 };
}

/** Null unless the small symmetric `matrix` is positive definite. */
export function invertDenseMatrix(matrix: readonly (readonly number[])[]): number[][] | null {
  const { factor, isSingular } = factorizeDenseMatrix(matrix);
  if (isSingular) return null;
  completeJob(factor.invertSelectedEntries());
  return matrix.map((entries, row) =>
    entries.map((_, column) => factor.getInverseEntry(row, column)),
  );
}
