import { normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';

import { type Dimension, isAngular, type NetworkObservation } from './network';

/** Parameters are E, N and Z of each point in turn, then the orientation of each set. */
export const AXIS_COUNT = 3;

const AXIS_INDICES = {
  deltaE: 0,
  deltaN: 1,
  heightDifference: 2,
  easting: 0,
  northing: 1,
  height: 2,
};

/** The indices of the parameters of `observation`, in the order of its coefficients. */
export function listParameters(observation: NetworkObservation, pointCount: number): number[] {
  const { kind, backsight = 0, setIndex = 0 } = observation;
  const from = observation.from * AXIS_COUNT;
  const to = observation.to * AXIS_COUNT;
  switch (kind) {
    case 'direction':
      return [from, from + 1, to, to + 1, pointCount * AXIS_COUNT + setIndex];
    case 'angle':
      return [from, from + 1, to, to + 1, backsight * AXIS_COUNT, backsight * AXIS_COUNT + 1];
    case 'azimuth':
    case 'distance':
      return [from, from + 1, to, to + 1];
    case 'zenith':
    case 'slopeDistance':
      return [from, from + 1, to, to + 1, from + 2, to + 2];
    case 'deltaE':
    case 'deltaN':
    case 'heightDifference':
      return [from + AXIS_INDICES[kind], to + AXIS_INDICES[kind]];
    default:
      return [to + AXIS_INDICES[kind]];
  }
}

function setPlanCoefficients(coefficients: number[], byEasting: number, byNorthing: number): void {
  coefficients[0] = -byEasting;
  coefficients[1] = -byNorthing;
  coefficients[2] = byEasting;
  coefficients[3] = byNorthing;
}

/**
 * Returns the value of `observation` that `values` imply, and writes its partial derivatives to
 * `coefficients`. Between coincident points the derivatives are 0.
 */
function evaluateObservation(
  { kind, heightOffset = 0 }: NetworkObservation,
  parameters: readonly number[],
  values: Float64Array,
  coefficients: number[],
): number {
  if (parameters.length === 1) {
    coefficients[0] = 1;
    return values[parameters[0]];
  }
  if (parameters.length === 2) {
    coefficients[0] = -1;
    coefficients[1] = 1;
    return values[parameters[1]] - values[parameters[0]];
  }
  const deltaE = values[parameters[2]] - values[parameters[0]];
  const deltaN = values[parameters[3]] - values[parameters[1]];
  const planSquare = deltaE * deltaE + deltaN * deltaN;
  if (kind === 'distance') {
    const distance = Math.sqrt(planSquare);
    setPlanCoefficients(coefficients, deltaE / (distance || 1), deltaN / (distance || 1));
    return distance;
  }
  if (kind === 'slopeDistance' || kind === 'zenith') {
    const rise = values[parameters[5]] - values[parameters[4]] + heightOffset;
    const distance = Math.sqrt(planSquare);
    const slope = Math.sqrt(planSquare + rise * rise);
    const isZenith = kind === 'zenith';
    const divisor = (isZenith ? slope * slope * RADIANS_PER_DEGREE : slope) || 1;
    const planFactor = (isZenith ? rise / (distance || 1) : 1) / divisor;
    setPlanCoefficients(coefficients, deltaE * planFactor, deltaN * planFactor);
    coefficients[4] = (isZenith ? distance : -rise) / divisor;
    coefficients[5] = -coefficients[4];
    return isZenith ? Math.atan2(distance, rise) / RADIANS_PER_DEGREE : slope;
  }
  const divisor = planSquare * RADIANS_PER_DEGREE || 1;
  setPlanCoefficients(coefficients, deltaN / divisor, -deltaE / divisor);
  const bearing = Math.atan2(deltaE, deltaN) / RADIANS_PER_DEGREE;
  if (kind === 'azimuth') return bearing;
  if (kind === 'direction') {
    coefficients[4] = -1;
    return bearing - values[parameters[4]];
  }
  const backE = values[parameters[4]] - values[parameters[0]];
  const backN = values[parameters[5]] - values[parameters[1]];
  const backDivisor = (backE * backE + backN * backN) * RADIANS_PER_DEGREE || 1;
  coefficients[4] = -backN / backDivisor;
  coefficients[5] = backE / backDivisor;
  coefficients[0] -= coefficients[4];
  coefficients[1] -= coefficients[5];
  return bearing - Math.atan2(backE, backN) / RADIANS_PER_DEGREE;
}

/** Observed minus computed. It also writes the partial derivatives to `coefficients`. */
export function computeMisclosure(
  observation: NetworkObservation,
  parameters: readonly number[],
  values: Float64Array,
  coefficients: number[],
): number {
  const difference =
    observation.value - evaluateObservation(observation, parameters, values, coefficients);
  return isAngular(observation.kind) ? normalizeSignedAngle(difference) : difference;
}

/** `parameter` is a coordinate. */
export function getDimension(parameter: number): Dimension {
  return parameter % AXIS_COUNT === 2 ? 'vertical' : 'horizontal';
}
