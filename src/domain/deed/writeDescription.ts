import { normalizeSignedAngle } from '@/core/angles';
import type { Phrase, RichText } from '@/core/message';
import { computeExitBearing, type Course } from '@/domain/geometry/course';
import type { PlanePoint } from '@/model/geometry';

/** A curve that starts within this many degrees (30") of the previous direction is tangent. */
const TANGENCY_TOLERANCE = 30 / 3600;

export interface DescribedParcel {
  /** Coordinates of the point of beginning; null when the parcel is not on the grid. */
  start: PlanePoint | null;
  /** The name of the corner at which each course starts. */
  cornerNames: readonly string[];
  courses: readonly Course[];
  area: number;
  /** Grid distance ÷ the distance of a course. */
  scaleFactor: number;
}

function describeCourse(course: Course, previous: Course | undefined): Phrase {
  const { curve } = course;
  const chord: Phrase = [
    { kind: 'bearing', value: course.bearing },
    ', a distance of ',
    { kind: 'length', value: course.distance },
  ];
  if (!curve) return chord;
  const entryBearing = course.bearing - curve.sweep / 2;
  const isTangent =
    previous &&
    Math.abs(normalizeSignedAngle(entryBearing - computeExitBearing(previous))) <
      TANGENCY_TOLERANCE;
  const tangency = isTangent ? 'tangent ' : 'non-tangent ';
  return [
    `along a ${previous ? tangency : ''}curve to the ${curve.sweep > 0 ? 'right' : 'left'}`,
    ' having a radius of ',
    { kind: 'length', value: curve.radius },
    ', a central angle of ',
    { kind: 'angle', value: Math.abs(curve.sweep) },
    ', an arc length of ',
    { kind: 'length', value: course.length },
    ' and a chord bearing ',
    ...chord,
  ];
}

/** A metes-and-bounds description, with one course to a line. */
export function writeDescription(parcel: DescribedParcel): RichText {
  const { start, cornerNames, courses, area, scaleFactor } = parcel;
  const position: Phrase = start
    ? [
        ', at easting ',
        { kind: 'easting', value: start.e },
        ' and northing ',
        { kind: 'northing', value: start.n },
      ]
    : [];
  const calls = courses.flatMap((course, index): Phrase => [
    ';\nthence ',
    ...describeCourse(course, courses[index - 1]),
    index + 1 < courses.length
      ? ` to corner ${cornerNames[index + 1]}`
      : ' to the point of beginning',
  ]);
  const basis: Phrase =
    scaleFactor === 1
      ? []
      : [
          '\nDistances and area are ground values; the combined factor is ',
          { kind: 'factor', value: scaleFactor },
          '.',
        ];
  return [
    `Beginning at corner ${cornerNames[0]}`,
    ...position,
    ...calls,
    ';\ncontaining ',
    { kind: 'area', value: area },
    ' (',
    { kind: 'landArea', value: area },
    '), more or less.',
    ...basis,
  ];
}
