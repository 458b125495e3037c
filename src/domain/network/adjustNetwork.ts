import { type Job, scaleProgress } from '@/core/job';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { mapInSlices } from '@/core/slices';
import { computeSum } from '@/core/statistics';

import type { ErrorEllipse } from '../geometry/ellipse';
import { type CofactorReader, computeConfidenceFactor, computePointEllipse } from './ellipses';
import { findUndeterminedParameters } from './findUndeterminedParameters';
import { FreeDatum } from './FreeDatum';
import { estimateCoordinates, estimateOrientations } from './initial/estimateCoordinates';
import { type Network, type NetworkPosition } from './network';
import { createEquations, createNormalEquations, NormalEquations } from './NormalEquations';
import { AXIS_COUNT, getDimension } from './observationModel';
import {
  computeGlobalTest,
  computeResidual,
  computeResidualLimit,
  computeWeightedMisclosure,
  exceedsGlobalTest,
  type GlobalTest,
  type ObservationResidual,
} from './residuals';

const MAX_ITERATION_COUNT = 30;
/** Metres. Convergence is quadratic, so the error after such a step is below a micrometre. */
const CONVERGENCE_TOLERANCE = 1e-3;

/** A coordinate is null when it is undetermined or not in the network. */
export interface AdjustedPoint extends NetworkPosition {
  name: string;
  /** Null for a coordinate that was not adjusted. */
  sigma: NetworkPosition;
  /** At one standard deviation. */
  ellipse: ErrorEllipse | null;
}

export interface Adjustment {
  points: AdjustedPoint[];
  /** One for each observation; null for one that reaches an undetermined point. */
  residuals: (ObservationResidual | null)[];
  observationCount: number;
  degreesOfFreedom: number;
  /** The number of motions that a free datum holds. */
  datumDefect: number;
  /** v'Pv. */
  squareSum: number;
  globalTest: GlobalTest | null;
  /** A standardized residual above this marks a mistake. */
  residualLimit: number;
  /** 95% ellipse ÷ standard ellipse. */
  confidenceFactor: number;
  /** For the coordinates of one point, or of two that an observation joins. */
  getCovariance: CofactorReader;
  computeCovarianceColumn(parameter: number): Float64Array;
  /** The last linearization, with the misclosures that remain after it. */
  system: NormalEquations;
}

const NO_CONVERGENCE = createFailure(
  'noConvergence',
  [],
  msg(
    'The adjustment does not settle, so there are no coordinates. A reading or a point name is far out.',
  ),
);

function* summarizeAdjustment(
  network: Network,
  system: NormalEquations,
  datum: FreeDatum,
  datumDefect: number,
  values: Float64Array,
): Job<Adjustment> {
  yield* scaleProgress(system.matrix.invertSelectedEntries(), 0, 0.7);
  const usedEquations = system.equations.filter(({ weight }) => weight > 0);
  const degreesOfFreedom = usedEquations.length - system.matrix.size + datumDefect;
  const squareSum = computeSum(
    usedEquations,
    (equation) => equation.misclosure * computeWeightedMisclosure(equation),
  );
  const globalTest = computeGlobalTest(squareSum, degreesOfFreedom);
  const { varianceScaling } = network;
  const isScaled =
    varianceScaling === 'always' ||
    (varianceScaling === 'onFailure' && exceedsGlobalTest(globalTest));
  const variance = isScaled && globalTest ? globalTest.referenceVariance : 1;
  const getCofactor = datum.createCofactorReader();
  const getCovariance: CofactorReader = (first, second) => variance * getCofactor(first, second);
  const getValue = (parameter: number): number | null =>
    Number.isNaN(values[parameter]) ? null : values[parameter];
  const getSigma = (parameter: number): number | null =>
    system.unknownIndices[parameter] < 0
      ? null
      : Math.sqrt(Math.max(0, getCovariance(parameter, parameter)));
  const points = network.points.map(({ name }, index): AdjustedPoint => {
    const first = index * AXIS_COUNT;
    const sigma = { e: getSigma(first), n: getSigma(first + 1), z: getSigma(first + 2) };
    const ellipse = sigma.e === null ? null : computePointEllipse(getCovariance, index);
    return {
      name,
      e: getValue(first),
      n: getValue(first + 1),
      z: getValue(first + 2),
      sigma,
      ellipse,
    };
  });
  return {
    points,
    residuals: yield* scaleProgress(
      mapInSlices(system.equations, (equation) => computeResidual(equation, system)),
      0.7,
      1,
    ),
    observationCount: usedEquations.length,
    degreesOfFreedom,
    datumDefect,
    squareSum,
    globalTest,
    residualLimit: computeResidualLimit(usedEquations.length),
    confidenceFactor: computeConfidenceFactor(
      varianceScaling === 'always' ? degreesOfFreedom : null,
    ),
    getCovariance,
    computeCovarianceColumn: (parameter) =>
      datum.computeCofactorColumn(parameter).map((cofactor) => variance * cofactor),
    system,
  };
}

/** Returns the largest change of a coordinate. */
function applyCorrections(
  { equations }: NormalEquations,
  values: Float64Array,
  corrections: Float64Array,
  pointCount: number,
): number {
  let stepLength = 0;
  corrections.forEach((correction, parameter) => {
    values[parameter] += correction;
    if (parameter < pointCount * AXIS_COUNT)
      stepLength = Math.max(stepLength, Math.abs(correction));
  });
  equations.forEach((equation) => {
    const { parameters, coefficients } = equation;
    for (let index = 0; index < parameters.length; index++)
      equation.misclosure -= coefficients[index] * corrections[parameters[index]];
  });
  return stepLength;
}

function* prepareSystem(network: Network, values: Float64Array): Job<Outcome<NormalEquations>> {
  estimateOrientations(network, values);
  const equations = yield* scaleProgress(createEquations(network, values), 0, 0.2);
  if (!equations)
    return createFailure('covariance', [], msg('A covariance matrix is not positive definite.'));
  const system = yield* scaleProgress(createNormalEquations(network, equations, values), 0.2, 1);
  return system
    ? createSuccess(system)
    : createFailure(
        'limit',
        [],
        msg('The network has too many connections to adjust here. Split it.'),
      );
}

/**
 * Gauss–Newton adjustment by observation equations. It leaves out the points that the observations
 * do not determine. `isSingleStep` stops after one linearization.
 */
export function* adjustNetwork(
  network: Network,
  { isSingleStep = false } = {},
): Job<Outcome<Adjustment>> {
  const values = yield* scaleProgress(estimateCoordinates(network), 0, 0.05);
  let progress = 0.05;
  // The number of steps is not known, so each takes a share of the progress that is left.
  const trackStep = <Result>(job: Job<Result>): Job<Result> =>
    scaleProgress(job, progress, (progress += (0.75 - progress) / 3));

  let preparation = yield* trackStep(prepareSystem(network, values));
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT;) {
    if (!preparation.ok) return preparation;
    const system = preparation.value;
    const { corrections, nullSpace } = yield* trackStep(system.solveCorrections(values));
    const datum = new FreeDatum(network, nullSpace, system);
    let undetermined =
      nullSpace.length > 0 && iteration === 0
        ? findUndeterminedParameters(network, system, nullSpace, values, true)
        : [];
    if (undetermined.length === 0 && !datum.isSufficient) {
      undetermined = findUndeterminedParameters(network, system, nullSpace, values, false);
      // A defect that appears after the first step comes from divergence.
      if (iteration > 0 || undetermined.length === 0) break;
    }
    if (undetermined.length > 0) {
      for (const parameter of undetermined) {
        const first = parameter - (parameter % AXIS_COUNT);
        if (getDimension(parameter) === 'vertical') values[parameter] = NaN;
        else values.fill(NaN, first, first + 2);
      }
      preparation = yield* trackStep(prepareSystem(network, values));
      continue;
    }
    const stepLength = applyCorrections(
      system,
      values,
      datum.transformVector(corrections),
      network.points.length,
    );
    if (!Number.isFinite(stepLength)) break;
    if (stepLength < CONVERGENCE_TOLERANCE || isSingleStep)
      return createSuccess(
        yield* scaleProgress(
          summarizeAdjustment(network, system, datum, nullSpace.length, values),
          progress,
          1,
        ),
      );
    iteration++;
  }
  return NO_CONVERGENCE;
}
