import { normalizeSignedAngle } from '@/core/angles';
import { joinParts, msg, type RichText } from '@/core/message';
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

function describeCourse(course: Course, previous: Course | undefined): RichText {
  const { curve } = course;
  const chord: RichText = msg('{bearing}, a distance of {distance}', {
    bearing: { kind: 'bearing', value: course.bearing },
    distance: { kind: 'length', value: course.distance },
  });
  if (!curve) return chord;
  const entryBearing = course.bearing - curve.sweep / 2;
  const isTangent =
    previous &&
    Math.abs(normalizeSignedAngle(entryBearing - computeExitBearing(previous))) <
      TANGENCY_TOLERANCE;
  const tangency = isTangent ? 'tangent' : 'nonTangent';
  return msg(
    'along a {tangency, select, tangent {tangent curve} nonTangent {non-tangent curve} other {curve}} to the {turn, select, right {right} other {left}} having a radius of {radius}, a central angle of {sweep}, an arc length of {length} and a chord bearing {chord}',
    {
      tangency: previous ? tangency : 'unknown',
      turn: curve.sweep > 0 ? 'right' : 'left',
      radius: { kind: 'length', value: curve.radius },
      sweep: { kind: 'angle', value: Math.abs(curve.sweep) },
      length: { kind: 'length', value: course.length },
      chord,
    },
  );
}

/** A metes-and-bounds description, with one course to a line. */
export function writeDescription(parcel: DescribedParcel): RichText {
  const { start, cornerNames, courses, area, scaleFactor } = parcel;
  const corner = cornerNames[0];
  const beginning = start
    ? msg('Beginning at corner {corner}, at easting {easting} and northing {northing};', {
        corner,
        easting: { kind: 'easting', value: start.e },
        northing: { kind: 'northing', value: start.n },
      })
    : msg('Beginning at corner {corner};', { corner });
  const calls = courses.map((_, index) => {
    const course = describeCourse(courses[index], courses[index - 1]);
    return index + 1 < courses.length
      ? msg('thence {course} to corner {corner};', { course, corner: cornerNames[index + 1] })
      : msg('thence {course} to the point of beginning;', { course });
  });
  const lines = [
    beginning,
    ...calls,
    msg('containing {area} ({landArea}), more or less.', {
      area: { kind: 'area', value: area },
      landArea: { kind: 'landArea', value: area },
    }),
  ];
  if (scaleFactor !== 1) {
    lines.push(
      msg('Distances and area are ground values; the combined factor is {scaleFactor}.', {
        scaleFactor: { kind: 'factor', value: scaleFactor },
      }),
    );
  }
  return joinParts(lines, '\n');
}
