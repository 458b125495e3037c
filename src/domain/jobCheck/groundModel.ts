import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';
import { computeMedian, computeSum } from '@/core/statistics';

import { computeDistance } from '../geometry/plane';
import {
  type LevelPrediction,
  listSpotNeighbours,
  predictLineLevel,
  predictSpotLevel,
} from './levelPredictions';
import type { MeasuredLevel } from './measuredLevel';

/**
 * One equation for each shot: its level minus the level that its neighbours predict, divided by the
 * standard deviation that the roughness of the ground gives there. All lists are by shot index.
 */
export interface GroundModel {
  shots: readonly MeasuredLevel[];
  /** Null for a shot that has no equation. */
  predictions: (LevelPrediction | null)[];
  residuals: Float64Array;
  /** Metres. */
  sigmas: Float64Array;
  /** The fraction of each standard deviation that smooth ground would leave. */
  noiseRatios: Float64Array;
  /** The equations that each level appears in, and its coefficient in each. */
  columns: { equationIndices: number[]; coefficients: number[] }[];
}

/** The variance of a level that no nearer shot would explain, relative to the variogram at one spacing. */
const NUGGET = 0.3;
/** The side of a cell of equal roughness, in shot spacings. */
const CELL_SPACING_COUNT = 8;
/** The number of a group's own residuals that the median of the whole job counts for. */
const POOLED_WEIGHT = 25;
/** The standard deviation of a normal distribution ÷ its median absolute value. */
const MEDIAN_TO_SIGMA = 1.4826;
/** Metres. That of a breakline lets a dropped kerb pass. */
const MIN_SIGMA = { spot: 0.01, line: 0.03 };
const MAX_SPACING_SAMPLE_COUNT = 1000;

/** The variance of the prediction error under the variogram (distance ÷ `spacing`)^1.5. */
function computeRelativeVariance(
  shots: readonly MeasuredLevel[],
  shot: MeasuredLevel,
  { shotIndices, weights }: LevelPrediction,
  spacing: number,
): number {
  const { sqrt } = Math;
  let sum = 0;
  let squareSum = 1;
  for (let rank = 0; rank < weights.length; rank++) {
    const { e, n } = shots[shotIndices[rank]];
    const distance = sqrt((e - shot.e) * (e - shot.e) + (n - shot.n) * (n - shot.n));
    let rowSum = distance * sqrt(distance);
    for (let otherRank = 0; otherRank < rank; otherRank++) {
      const other = shots[shotIndices[otherRank]];
      const deltaE = e - other.e;
      const deltaN = n - other.n;
      const otherDistance = sqrt(deltaE * deltaE + deltaN * deltaN);
      rowSum -= weights[otherRank] * otherDistance * sqrt(otherDistance);
    }
    sum += weights[rank] * rowSum;
    squareSum += weights[rank] * weights[rank];
  }
  return (2 * sum) / spacing ** 1.5 + NUGGET * squareSum;
}

function computeSpacing(shots: readonly MeasuredLevel[], triangles: readonly number[]): number {
  const stride = 3 * Math.ceil(triangles.length / 3 / MAX_SPACING_SAMPLE_COUNT);
  const lengths: number[] = [];
  for (let index = 0; index < triangles.length; index += stride) {
    const [first, second] = [shots.at(triangles[index]), shots.at(triangles[index + 1])];
    if (first && second) lengths.push(computeDistance(first, second));
  }
  return computeMedian(lengths) || 1;
}

/** The robust scale of each group of `magnitudes`. One below that of all groups is moved toward it. */
function computeGroupScales(magnitudes: ReadonlyMap<number, number[]>): Map<number, number> {
  const overallMedian = computeMedian([...magnitudes.values()].flat());
  return new Map(
    Array.from(magnitudes, ([key, values]) => {
      const median = computeMedian(values);
      const pooledMedian =
        (values.length * median + POOLED_WEIGHT * overallMedian) / (values.length + POOLED_WEIGHT);
      return [key, MEDIAN_TO_SIGMA * Math.max(median, pooledMedian)];
    }),
  );
}

/**
 * A spot level is compared with the spot levels around it, and a breakline only along itself, so a
 * kerb or bank leaves no residual. `triangles` follow the breaklines, and `lines` hold shot indices.
 */
export function* buildGroundModel(
  shots: readonly MeasuredLevel[],
  triangles: readonly number[],
  lines: readonly number[][],
): Job<GroundModel> {
  const spacing = computeSpacing(shots, triangles);
  const lineEnds = new Set(lines.flatMap((line) => [line[0], line[line.length - 1]]));
  const neighbours = yield* scaleProgress(listSpotNeighbours(shots, triangles, lineEnds), 0, 0.15);
  const model: GroundModel = {
    shots,
    predictions: shots.map(() => null),
    residuals: new Float64Array(shots.length),
    sigmas: new Float64Array(shots.length),
    noiseRatios: new Float64Array(shots.length),
    columns: shots.map(() => ({ equationIndices: [], coefficients: [] })),
  };
  const { predictions, residuals, sigmas, noiseRatios, columns } = model;
  const cellSize = CELL_SPACING_COUNT * spacing;
  const groupKeys = shots.map(
    ({ e, n }) =>
      Math.floor((e - shots[0].e) / cellSize) * 2 ** 15 + Math.floor((n - shots[0].n) / cellSize),
  );
  for (const [lineIndex, line] of lines.entries()) {
    yield 0.15;
    for (let rank = 1; rank < line.length - 1; rank++) {
      predictions[line[rank]] = predictLineLevel(shots, line.slice(rank - 1, rank + 2));
      groupKeys[line[rank]] = lineIndex;
    }
  }

  const relativeSigmas = new Float64Array(shots.length);
  const magnitudes = { spot: new Map<number, number[]>(), line: new Map<number, number[]>() };
  const computeResidual = (index: number): void => {
    const shot = shots[index];
    if (!shot.isOnBreakline)
      predictions[index] = predictSpotLevel(shots, neighbours, index, spacing);
    const prediction = predictions[index];
    if (!prediction) return;
    residuals[index] =
      shot.z -
      computeSum(
        prediction.weights,
        (weight, rank) => weight * shots[prediction.shotIndices[rank]].z,
      );
    relativeSigmas[index] = Math.sqrt(computeRelativeVariance(shots, shot, prediction, spacing));
    appendToGroup(
      magnitudes[shot.isOnBreakline ? 'line' : 'spot'],
      groupKeys[index],
      Math.abs(residuals[index]) / relativeSigmas[index],
    );
  };
  yield* scaleProgress(repeatInSlices(shots.length, computeResidual), 0.15, 0.8);

  const scales = {
    spot: computeGroupScales(magnitudes.spot),
    line: computeGroupScales(magnitudes.line),
  };
  const standardizeEquation = (index: number): void => {
    const prediction = predictions[index];
    if (!prediction) return;
    const kind = shots[index].isOnBreakline ? 'line' : 'spot';
    const noise = Math.max(MIN_SIGMA[kind], shots[index].sigma);
    const sigma = Math.max(
      noise,
      (scales[kind].get(groupKeys[index]) ?? 0) * relativeSigmas[index],
    );
    residuals[index] /= sigma;
    sigmas[index] = sigma;
    noiseRatios[index] = noise / sigma;
    columns[index].equationIndices.push(index);
    columns[index].coefficients.push(1 / sigma);
    for (let rank = 0; rank < prediction.weights.length; rank++) {
      const column = columns[prediction.shotIndices[rank]];
      column.equationIndices.push(index);
      column.coefficients.push(-prediction.weights[rank] / sigma);
    }
  };
  yield* scaleProgress(repeatInSlices(shots.length, standardizeEquation), 0.8, 1);
  return model;
}
