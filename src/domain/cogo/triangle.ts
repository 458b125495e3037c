import { computeSinCos, RADIANS_PER_DEGREE } from '@/core/angles';
import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';

const SIDE_KEYS = ['sideA', 'sideB', 'sideC'] as const;
const ANGLE_KEYS = ['angleA', 'angleB', 'angleC'] as const;

/** Known parts are positive, and unknown ones null. */
export type TriangleInput = Record<(typeof SIDE_KEYS | typeof ANGLE_KEYS)[number], number | null>;

/** Each angle is opposite the side with the same index. */
export interface SolvedTriangle {
  sides: number[];
  angles: number[];
  area: number;
}

const RELATIVE_TOLERANCE = 1e-12;

function computeSine(degrees: number): number {
  return computeSinCos(degrees).sin;
}

/** The sine rule, with the side at `sideIndex` known. */
function solveFromAngles(angles: number[], sideIndex: number, side: number): SolvedTriangle {
  const sides = angles.map((angle) => side * (computeSine(angle) / computeSine(angles[sideIndex])));
  return { sides, angles, area: (sides[0] * sides[1] * computeSine(angles[2])) / 2 };
}

/** Heron's formula and the cosine rule. */
function solveFromSides(sides: number[]): SolvedTriangle {
  const [a, b, c] = sides;
  const area = Math.sqrt(Math.max(0, (a + b + c) * (b + c - a) * (a + c - b) * (a + b - c))) / 4;
  const squareSum = a ** 2 + b ** 2 + c ** 2;
  const angles = sides.map(
    (side) => Math.atan2(4 * area, squareSum - 2 * side ** 2) / RADIANS_PER_DEGREE,
  );
  return { sides, angles, area };
}

/** The possible lengths of the side that is 0 in `sides`, longest first. */
function listThirdSides(sides: number[], angleIndex: number, angle: number): number[] {
  const { sin, cos } = computeSinCos(angle);
  const opposite = sides[angleIndex];
  const [first, second] = sides.filter((side, index) => side > 0 && index !== angleIndex);
  if (opposite === 0) return [Math.hypot(first * sin, first * cos - second)];
  const discriminant = opposite ** 2 - (first * sin) ** 2;
  const isRightAngled = Math.abs(discriminant) < RELATIVE_TOLERANCE * opposite ** 2;
  if (discriminant < 0 && !isRightAngled) return [];
  const offsets = isRightAngled ? [0] : [1, -1].map((sign) => sign * Math.sqrt(discriminant));
  return offsets.map((offset) => first * cos + offset).filter((side) => side > 1e-9 * first);
}

/** Solves a triangle from three parts. Two sides and an angle not between them can give two. */
export function solveTriangle(input: TriangleInput): Outcome<SolvedTriangle[]> {
  const sides = SIDE_KEYS.map((key) => input[key] ?? 0);
  const angles = ANGLE_KEYS.map((key) => input[key] ?? 0);
  const sideCount = sides.filter(Boolean).length;
  if (sideCount === 0 || sideCount + angles.filter(Boolean).length !== 3) {
    const message = msg('Enter exactly three of the six values, including a side');
    return createFailure('partCount', ['sideA'], message);
  }
  if (sideCount === 3) {
    const longestSide = Math.max(...sides);
    if (2 * longestSide < (sides[0] + sides[1] + sides[2]) * (1 - RELATIVE_TOLERANCE))
      return createSuccess([solveFromSides(sides)]);
    const message = msg('Must be shorter than the other two sides together');
    return createFailure('range', [SIDE_KEYS[sides.indexOf(longestSide)]], message);
  }
  const angleIndex = angles.indexOf(Math.max(...angles));
  const remainingAngle = 180 - angles[0] - angles[1] - angles[2];
  if (remainingAngle < 1e-9) {
    const message = msg('The angles entered must add up to less than {angle}', {
      angle: { kind: 'angle', value: 180 },
    });
    return createFailure('range', [ANGLE_KEYS[angleIndex]], message);
  }
  if (sideCount === 1) {
    const sideIndex = sides.findIndex(Boolean);
    const allAngles = angles.map((angle) => angle || remainingAngle);
    return createSuccess([solveFromAngles(allAngles, sideIndex, sides[sideIndex])]);
  }
  const triangles = listThirdSides(sides, angleIndex, angles[angleIndex]).map((thirdSide) =>
    solveFromSides(sides.map((side) => side || thirdSide)),
  );
  if (triangles.length === 0)
    return createFailure('range', [SIDE_KEYS[angleIndex]], msg('Too short to close the triangle'));
  const message = msg('Two triangles fit these values. Both are drawn and listed below.');
  return createSuccess(
    triangles,
    includeIf(triangles.length > 1, { code: 'twoSolutions', message }),
  );
}
