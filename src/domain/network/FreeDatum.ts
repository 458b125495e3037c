import { computeSum } from '@/core/statistics';

import type { CofactorReader } from './ellipses';
import type { Network } from './network';
import { NormalEquations } from './NormalEquations';
import { AXIS_COUNT, getDimension } from './observationModel';
import type { SparseVector } from './sparse/SparseLdl';

/** Below this fraction of its squared length, a null vector does not move the datum points. */
const MIN_DATUM_SHARE = 1e-14;

function addScaledVector(target: Float64Array, vector: Float64Array, factor: number): void {
  for (let index = 0; index < target.length; index++) target[index] += factor * vector[index];
}

/**
 * The S-transformation T = I − G·B' to the solution with the least squared corrections at the datum
 * points. G spans the null space, and B is G with zeros outside the datum, scaled so that B'G = I.
 * Without a defect it is the identity. Vectors are indexed by parameter.
 */
export class FreeDatum {
  /** False when the datum points cannot hold the whole null space. */
  readonly isSufficient: boolean;
  private readonly basis: Float64Array[] = [];
  private readonly datumParameters: number[];

  constructor(
    { points }: Network,
    nullSpace: readonly SparseVector[],
    private readonly system: NormalEquations,
  ) {
    const { unknownParameters, unknownIndices } = system;
    this.datumParameters = unknownParameters.filter(
      (parameter) =>
        points[Math.floor(parameter / AXIS_COUNT)]?.[getDimension(parameter)] === 'datum',
    );
    this.isSufficient = nullSpace.every((entries) => {
      const vector = new Float64Array(unknownIndices.length);
      for (const [parameter, value] of entries) vector[parameter] = value;
      const fullSquare = computeSum(unknownParameters, (parameter) => vector[parameter] ** 2);
      this.transformVector(vector);
      const datumSquare = this.multiplyOnDatum(vector, vector);
      this.basis.push(vector.map((value) => value / Math.sqrt(datumSquare)));
      return datumSquare > MIN_DATUM_SHARE * fullSquare;
    });
  }

  /** Multiplies `vector` by T in place. */
  transformVector(vector: Float64Array): Float64Array {
    for (const column of this.basis)
      addScaledVector(vector, column, -this.multiplyOnDatum(column, vector));
    return vector;
  }

  /** A whole column of T·Q·T', at the cost of one solution. */
  computeCofactorColumn(parameter: number): Float64Array {
    const vector = new Float64Array(this.system.unknownIndices.length);
    vector[parameter] = 1;
    for (const column of this.basis)
      addScaledVector(vector, this.restrictToDatum(column), -column[parameter]);
    return this.transformVector(this.system.multiplyByCofactors(vector));
  }

  /** Reads the selected entries of T·Q·T' = Q − G·U' − U·G', where U = Q·B − G·B'·Q·B / 2. */
  createCofactorReader(): CofactorReader {
    const { basis, system } = this;
    const updates = basis.map((column) => {
      const product = system.multiplyByCofactors(this.restrictToDatum(column));
      return this.transformVector(product.slice()).map(
        (value, index) => (value + product[index]) / 2,
      );
    });
    return (first, second) => {
      let cofactor = system.getCofactor(first, second);
      for (let index = 0; index < basis.length; index++)
        cofactor -=
          basis[index][first] * updates[index][second] +
          updates[index][first] * basis[index][second];
      return cofactor;
    };
  }

  private restrictToDatum(vector: Float64Array): Float64Array {
    const restriction = new Float64Array(vector.length);
    for (const parameter of this.datumParameters) restriction[parameter] = vector[parameter];
    return restriction;
  }

  private multiplyOnDatum(first: Float64Array, second: Float64Array): number {
    return computeSum(this.datumParameters, (parameter) => first[parameter] * second[parameter]);
  }
}
