import { type Job, scaleProgress } from '@/core/job';
import { includeIf } from '@/core/lists';
import { mapInSlices, repeatInSlices } from '@/core/slices';

import { type Network, type NetworkObservation } from './network';
import { AXIS_COUNT, computeMisclosure, listParameters } from './observationModel';
import { orderByMinimumDegree } from './sparse/minimumDegree';
import { invertDenseMatrix, SparseLdl, type SparseVector } from './sparse/SparseLdl';

/** Bounds the factor at about 150 MB. A grid of 5,000 stations has 100,000 edges. */
const MAX_FACTOR_EDGE_COUNT = 800_000;

/** One linearized observation. */
export interface Equation {
  observation: NetworkObservation;
  parameters: number[];
  coefficients: number[];
  /** Observed minus computed; NaN when a parameter has no value. */
  misclosure: number;
  /** The diagonal entry of the weight matrix; 0 for an observation that is not used. */
  weight: number;
  /** The other entries of its row of the weight matrix. */
  crossWeights: readonly { equation: Equation; weight: number }[];
}

const UNCORRELATED: Equation['crossWeights'] = [];

/** One equation for each observation. Null when a covariance matrix is not positive definite. */
export function* createEquations(
  { points, observations, covariances }: Network,
  values: Float64Array,
): Job<Equation[] | null> {
  const hasValue = (parameter: number): boolean => !Number.isNaN(values[parameter]);
  const equations = yield* mapInSlices(observations, (observation): Equation => {
    const parameters = listParameters(observation, points.length);
    const weight =
      !observation.isExcluded && parameters.every(hasValue) ? observation.sigma ** -2 : 0;
    return {
      observation,
      parameters,
      coefficients: [],
      misclosure: NaN,
      weight,
      crossWeights: UNCORRELATED,
    };
  });
  for (const { startIndex, matrix } of covariances) {
    const offsets = [...matrix.keys()].filter(
      (offset) => equations[startIndex + offset].weight > 0,
    );
    const weights = invertDenseMatrix(
      offsets.map((row) => offsets.map((column) => matrix[row][column])),
    );
    if (!weights) return null;
    const members = offsets.map((offset) => equations[startIndex + offset]);
    members.forEach((member, row) => {
      member.weight = weights[row][row];
      member.crossWeights = members
        .map((equation, column) => ({ equation, weight: weights[row][column] }))
        .filter(({ equation, weight }) => equation !== member && weight !== 0);
    });
    yield 1;
  }
  return equations;
}

/** The normal equations A'PA·x = A'Pl. Its unknowns are the parameters that are not held. */
export class NormalEquations {
  readonly matrix: SparseLdl;
  /** −1 for a parameter that is held. */
  readonly unknownIndices: Int32Array;

  /** Every pair of parameters in one of `cliques` gets an entry, and so a cofactor. */
  constructor(
    readonly equations: readonly Equation[],
    readonly unknownParameters: readonly number[],
    cliques: readonly (readonly number[])[],
    parameterCount: number,
  ) {
    const unknownIndices = new Int32Array(parameterCount).fill(-1);
    unknownParameters.forEach((parameter, index) => (unknownIndices[parameter] = index));
    const rowPatterns = unknownParameters.map((): number[] => []);
    cliques.forEach((clique) => {
      // Eliminating the first unknown of a clique fills in the pairs of the others.
      let first = parameterCount;
      for (let index = 0; index < clique.length; index++) {
        const unknown = unknownIndices[clique[index]];
        if (unknown >= 0 && unknown < first) first = unknown;
      }
      for (let index = 0; index < clique.length; index++) {
        const unknown = unknownIndices[clique[index]];
        if (unknown > first) rowPatterns[unknown].push(first);
      }
    });
    this.unknownIndices = unknownIndices;
    this.matrix = new SparseLdl(rowPatterns);
  }

  /** Linearizes at `values` and solves. Both results are indexed by parameter. */
  *solveCorrections(
    values: Float64Array,
  ): Job<{ corrections: Float64Array; nullSpace: SparseVector[] }> {
    const { equations, matrix, unknownParameters } = this;
    const rightSide = new Float64Array(values.length);
    matrix.clearEntries();
    const assembly = repeatInSlices(equations.length, (index) => {
      const equation = equations[index];
      equation.misclosure = computeMisclosure(
        equation.observation,
        equation.parameters,
        values,
        equation.coefficients,
      );
      if (equation.weight > 0) this.addProduct(equation, equation, equation.weight, rightSide);
    });
    yield* scaleProgress(assembly, 0, 0.3);
    for (const first of equations.filter(({ crossWeights }) => crossWeights.length > 0)) {
      for (const { equation, weight } of first.crossWeights)
        this.addProduct(first, equation, weight, rightSide);
      yield 0.3;
    }
    const nullSpace = yield* scaleProgress(matrix.factorizeMatrix(), 0.3, 1);
    return {
      corrections: this.multiplyByCofactors(rightSide),
      nullSpace: nullSpace.map(
        (vector) =>
          new Map([...vector].map(([unknown, value]) => [unknownParameters[unknown], value])),
      ),
    };
  }

  /** `vector` and the result are indexed by parameter. */
  multiplyByCofactors(vector: Float64Array): Float64Array {
    const solution = this.matrix.solveSystem(
      this.unknownParameters.map((parameter) => vector[parameter]),
    );
    const product = new Float64Array(vector.length);
    this.unknownParameters.forEach((parameter, index) => (product[parameter] = solution[index]));
    return product;
  }

  /** The two parameters must share a clique. */
  getCofactor(firstParameter: number, secondParameter: number): number {
    const first = this.unknownIndices[firstParameter];
    const second = this.unknownIndices[secondParameter];
    return first < 0 || second < 0 ? 0 : this.matrix.getInverseEntry(first, second);
  }

  /** The cofactor of the adjusted values of one observation, or of two correlated ones. */
  computeAdjustedCofactor(first: Equation, second: Equation): number {
    const isSymmetric = first === second;
    let sum = 0;
    for (let row = 0; row < first.parameters.length; row++) {
      const columnCount = isSymmetric ? row + 1 : second.parameters.length;
      for (let column = 0; column < columnCount; column++) {
        const cofactor = this.getCofactor(first.parameters[row], second.parameters[column]);
        sum +=
          (isSymmetric && column < row ? 2 : 1) *
          first.coefficients[row] *
          second.coefficients[column] *
          cofactor;
      }
    }
    return sum;
  }

  private addProduct(
    first: Equation,
    { parameters, coefficients, misclosure }: Equation,
    weight: number,
    rightSide: Float64Array,
  ): void {
    const { matrix, unknownIndices } = this;
    for (let firstIndex = 0; firstIndex < first.parameters.length; firstIndex++) {
      const row = unknownIndices[first.parameters[firstIndex]];
      const factor = first.coefficients[firstIndex] * weight;
      rightSide[first.parameters[firstIndex]] += factor * misclosure;
      for (let index = 0; index < parameters.length; index++) {
        const column = unknownIndices[parameters[index]];
        if (column >= 0 && column <= row)
          matrix.addEntry(row, column, factor * coefficients[index]);
      }
    }
  }
}

function listCliques(equations: readonly Equation[], pointCount: number): number[][] {
  const cliques: number[][] = [];
  equations.forEach(({ observation, parameters, weight, crossWeights }) => {
    if (weight === 0) return;
    cliques.push(
      crossWeights.length === 0
        ? parameters
        : [
            ...new Set(
              parameters.concat(...crossWeights.map(({ equation }) => equation.parameters)),
            ),
          ],
    );
    // Ellipses need the cofactors between eastings and northings, which these kinds do not couple.
    if (observation.kind === 'deltaE' || observation.kind === 'easting')
      cliques.push(listParameters({ ...observation, kind: 'distance' }, pointCount));
  });
  return cliques;
}

/** Orders the unknowns to keep the factor sparse. Null when it would still be too large. */
export function* createNormalEquations(
  { points }: Network,
  equations: readonly Equation[],
  values: Float64Array,
): Job<NormalEquations | null> {
  // A point has two nodes: its plan position with the orientations of its sets, and its height.
  const nodeParameters = points.flatMap(({ horizontal, vertical }, index) => {
    const first = index * AXIS_COUNT;
    return [
      includeIf(horizontal !== 'fixed' && !Number.isNaN(values[first]), first, first + 1),
      includeIf(vertical !== 'fixed' && !Number.isNaN(values[first + 2]), first + 2),
    ];
  });
  const nodes = new Int32Array(values.length).fill(-1);
  nodeParameters.forEach((parameters, node) =>
    parameters.forEach((parameter) => (nodes[parameter] = node)),
  );
  equations.forEach(({ observation: { kind, from }, parameters, weight }) => {
    const orientation = parameters[parameters.length - 1];
    if (kind !== 'direction' || weight === 0 || nodes[orientation] >= 0) return;
    nodes[orientation] = 2 * from;
    nodeParameters[2 * from].unshift(orientation);
  });

  const cliques = listCliques(equations, points.length);
  const neighbours = nodeParameters.map(() => new Set<number>());
  const linking = repeatInSlices(cliques.length, (cliqueIndex) => {
    const clique = cliques[cliqueIndex];
    for (let index = 1; index < clique.length; index++) {
      const node = nodes[clique[index]];
      if (node < 0 || node === nodes[clique[index - 1]]) continue;
      for (let otherIndex = 0; otherIndex < index; otherIndex++) {
        const otherNode = nodes[clique[otherIndex]];
        if (otherNode < 0 || otherNode === node) continue;
        neighbours[node].add(otherNode);
        neighbours[otherNode].add(node);
      }
    }
  });
  yield* scaleProgress(linking, 0, 0.3);
  const order = yield* scaleProgress(
    orderByMinimumDegree(neighbours, MAX_FACTOR_EDGE_COUNT),
    0.3,
    1,
  );
  return (
    order &&
    new NormalEquations(
      equations,
      order.flatMap((node) => nodeParameters[node]),
      cliques,
      values.length,
    )
  );
}
