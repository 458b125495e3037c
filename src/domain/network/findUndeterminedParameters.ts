import { sampleItems } from '@/core/lists';
import { computeMaximum, computeSum, findMaximum } from '@/core/statistics';

import type { Network } from './network';
import { type Equation, NormalEquations } from './NormalEquations';
import { AXIS_COUNT } from './observationModel';
import { factorizeDenseMatrix, type SparseVector } from './sparse/SparseLdl';

/** A motion below this fraction of the largest is rounding error. */
const MIN_MOTION = 1e-6;
const MAX_SEED_COUNT = 8;
/** Four points determine every motion of `listRigidMotions`. */
const MAX_SEED_SIZE = 4;

/** A combination of the null vectors in which no two cancel. */
function combineNullVectors(
  nullSpace: readonly SparseVector[],
  coordinateCount: number,
): Float64Array {
  const motion = new Float64Array(coordinateCount);
  nullSpace.forEach((vector, index) => {
    const entries = [...vector].filter(([parameter]) => parameter < coordinateCount);
    const factor =
      (2 + Math.sin(index + 1)) / computeMaximum(entries, ([, value]) => Math.abs(value));
    for (const [parameter, value] of entries) motion[parameter] += factor * value;
  });
  return motion;
}

/** The change of a coordinate under three shifts, a rotation, a plan scale, two tilts and a height scale. */
function listRigidMotions(parameter: number, originIndex: number, values: Float64Array): number[] {
  const axis = parameter % AXIS_COUNT;
  const [e, n, z] = [0, 1, 2].map(
    (offset) => values[parameter - axis + offset] - values[originIndex * AXIS_COUNT + offset] || 0,
  );
  return [
    [1, 0, 0, n, e, z, 0, 0],
    [0, 1, 0, -e, n, 0, z, 0],
    [0, 0, 1, 0, 0, -e, -n, z],
  ][axis];
}

/** Small connected groups of well-observed points, each of which starts at a datum point. */
function listSeeds({ points }: Network, equations: readonly Equation[]): number[][] {
  const neighbours = points.map((): number[] => []);
  for (const {
    observation: { from, to },
    weight,
  } of equations) {
    if (weight === 0) continue;
    neighbours[from].push(to);
    neighbours[to].push(from);
  }
  const datumIndices = [...points.keys()].filter(
    (index) =>
      neighbours[index].length > 0 &&
      [points[index].horizontal, points[index].vertical].includes('datum'),
  );
  return sampleItems(datumIndices, MAX_SEED_COUNT).flatMap((startIndex) => {
    const seeds = [[startIndex]];
    for (const seed of seeds) {
      const candidates = seed
        .flatMap((index) => neighbours[index])
        .filter((index) => !seed.includes(index));
      if (seed.length < MAX_SEED_SIZE && candidates.length > 0)
        seeds.push([...seed, findMaximum(candidates, (index) => neighbours[index].length)]);
    }
    return seeds;
  });
}

/**
 * The coordinates that can move without changing any observation. With `allowsFreeDatum`, the largest
 * body that moves rigidly with a datum point is left out, because the datum holds it.
 */
export function findUndeterminedParameters(
  network: Network,
  { equations, unknownParameters }: NormalEquations,
  nullSpace: readonly SparseVector[],
  values: Float64Array,
  allowsFreeDatum: boolean,
): number[] {
  const motion = combineNullVectors(nullSpace, network.points.length * AXIS_COUNT);
  const movingParameters = unknownParameters.filter(
    (parameter) => Math.abs(motion[parameter]) > MIN_MOTION,
  );
  let fewestParameters = movingParameters;
  for (const seed of allowsFreeDatum ? listSeeds(network, equations) : []) {
    if (fewestParameters.length === 0) break;
    const parameters = seed
      .flatMap((index) => [0, 1, 2].map((axis) => index * AXIS_COUNT + axis))
      .filter((parameter) => !Number.isNaN(values[parameter]));
    const rows = parameters.map((parameter) => listRigidMotions(parameter, seed[0], values));
    const sumRows = (getFactor: (index: number) => number): number[] =>
      rows[0].map((_, column) => computeSum(rows, (row, index) => row[column] * getFactor(index)));
    const { factor } = factorizeDenseMatrix(
      rows[0].map((_, column) => sumRows((index) => rows[index][column])),
    );
    const amounts = factor.solveSystem(sumRows((index) => motion[parameters[index]]));
    const otherParameters = movingParameters.filter((parameter) => {
      const rigidMotion = computeSum(
        listRigidMotions(parameter, seed[0], values),
        (value, index) => value * amounts[index],
      );
      return Math.abs(rigidMotion - motion[parameter]) > MIN_MOTION;
    });
    if (otherParameters.length < fewestParameters.length) fewestParameters = otherParameters;
  }
  return fewestParameters;
}
