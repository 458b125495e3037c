import { RADIANS_PER_DEGREE } from '@/core/angles';

export interface TwoPegInput {
  pegDistance: number;
  /** Readings from midway between the pegs, where the collimation error cancels. */
  middleA: number;
  middleB: number;
  /** Readings from the setup on the line of the pegs, `setback` beyond peg A. */
  endA: number;
  endB: number;
  setback: number;
}

export interface TwoPegTest {
  /** Level of peg B minus level of peg A. */
  trueDifference: number;
  apparentDifference: number;
  /** Rise of the line of sight over the distance between the pegs; negative when it falls. */
  error: number;
  /** Inclination of the line of sight in degrees. */
  angle: number;
  /** The readings that a level line of sight gives from the second setup. */
  correctA: number;
  correctB: number;
}

export function computeTwoPegTest(input: TwoPegInput): TwoPegTest {
  const { pegDistance, middleA, middleB, endA, endB, setback } = input;
  const trueDifference = middleA - middleB;
  const apparentDifference = endA - endB;
  const error = trueDifference - apparentDifference;
  const slope = error / pegDistance;
  return {
    trueDifference,
    apparentDifference,
    error,
    angle: Math.atan(slope) / RADIANS_PER_DEGREE,
    correctA: endA - slope * setback,
    correctB: endB - slope * (setback + pegDistance),
  };
}
