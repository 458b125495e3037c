import type { InputPoint } from '@/calculators/core/fields';
import { type Label, msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type Outcome,
  requireValue,
  type Warning,
} from '@/core/outcome';
import {
  type Circle,
  intersectCircles,
  type Intersection,
  intersectLineAndCircle,
  intersectLines,
  type Solution,
} from '@/domain/cogo/intersection';
import { checkMagnification } from '@/domain/cogo/strength';
import { areCoincident, LENGTH_TOLERANCE } from '@/domain/geometry/coincidence';
import {
  computeBearing,
  computeDistance,
  computeLineOffset,
  computePolarPoint,
  type Line,
} from '@/domain/geometry/plane';

import type { IntersectionInput } from './intersectionFields';

/** The line or circle given from one of the two points. Exactly one of them is set. */
export interface Locus {
  letter: 'A' | 'B';
  point: InputPoint;
  end: InputPoint | null;
  line: Line | null;
  circle: Circle | null;
}

export interface IntersectionResult extends Intersection {
  loci: Locus[];
}

function readLocus(input: IntersectionInput, letter: Locus['letter'], scaleFactor: number): Locus {
  const point = input[`point${letter}`];
  const end = input[`end${letter}`];
  const distance = input[`distance${letter}`];
  const bearing = end ? computeBearing(point, end) : input[`bearing${letter}`];
  const offset = (input[`offset${letter}`] ?? 0) * scaleFactor;
  return {
    letter,
    point,
    end,
    line:
      bearing === null ? null : { origin: computePolarPoint(point, bearing + 90, offset), bearing },
    circle: distance === null ? null : { centre: point, radius: distance * scaleFactor },
  };
}

const SOLUTION_SUBJECTS: Record<Solution['key'], Label> = {
  only: msg('The intersection'),
  first: msg('The first solution'),
  second: msg('The second solution'),
  left: msg('The left solution'),
  right: msg('The right solution'),
};

function intersectLoci(first: Locus, second: Locus): Outcome<Intersection> {
  for (const { letter, point, end } of [first, second]) {
    if (end && areCoincident(point, end)) {
      return createFailure(
        'coincidentPoints',
        [`end${letter}`],
        msg('This point is at the same position as {letter}, so they give no line', { letter }),
      );
    }
  }
  if (first.line && second.line)
    return intersectLines(first.line, second.line, [second.end ? 'endB' : 'bearingB']);
  const circle = requireValue(second.circle, 'second.circle');
  if (first.line) return intersectLineAndCircle(first.line, circle, ['distanceB']);
  if (areCoincident(first.point, second.point)) {
    return createFailure('coincidentPoints', ['pointB'], msg('A and B are at the same position'));
  }
  return intersectCircles(requireValue(first.circle, 'first.circle'), circle, ['distanceB']);
}

function checkSolution({ letter, point, end, line }: Locus, solution: Solution): Warning[] {
  if (!line) return [];
  const { along } = computeLineOffset(line.origin, line.bearing, solution);
  const subject = SOLUTION_SUBJECTS[solution.key];
  if (!end) {
    const message = msg('{subject} is behind {letter}, on the reverse of its bearing.', {
      subject,
      letter,
    });
    return along <= -LENGTH_TOLERANCE ? [{ code: 'behindPoint', message }] : [];
  }
  const length = computeDistance(point, end);
  const reach = Math.max(along, length - along);
  if (reach - length < LENGTH_TOLERANCE) return [];
  return [
    {
      code: 'beyondEnd',
      message: msg('The line from {letter} is extended by {length} to reach the intersection.', {
        letter,
        length: { kind: 'length', value: reach - length },
      }),
    },
    ...checkMagnification(
      reach / length,
      msg('The line from {letter} is much shorter than its extension.', { letter }),
      msg('the intersection'),
    ),
  ];
}

export function computeIntersection(
  input: IntersectionInput,
  scaleFactor: number,
): Outcome<IntersectionResult> {
  const loci = [readLocus(input, 'A', scaleFactor), readLocus(input, 'B', scaleFactor)];
  const outcome = intersectLoci(loci[0], loci[1]);
  if (!outcome.ok) return outcome;
  const warnings = loci.flatMap((locus) =>
    outcome.value.solutions.flatMap((solution) => checkSolution(locus, solution)),
  );
  return createSuccess({ ...outcome.value, loci }, [...outcome.warnings, ...warnings]);
}
