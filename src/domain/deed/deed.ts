import { createSuccess, type InputError, type Outcome } from '@/core/outcome';
import { computeSum } from '@/core/statistics';
import { computeSignedArea } from '@/domain/area/ring';
import { computeExitBearing, type Course } from '@/domain/geometry/course';
import { computeBearing, computePolarPoint, ORIGIN } from '@/domain/geometry/plane';
import { computeBulge } from '@/domain/geometry/polyline';
import { type Closure, computeClosure } from '@/domain/traverse/closure';
import type { Leg } from '@/domain/traverse/traverse';
import type { Vertex } from '@/model/geometry';

import {
  type CurveCall,
  type CurveDiscrepancy,
  findCurveDiscrepancies,
  resolveCurveCall,
} from './curveCall';

export interface LineCall extends Leg {
  type: 'line';
}

export type DeedCall = LineCall | CurveCall;

/** The record figure, never adjusted, with its point of beginning at the origin. */
export interface Deed {
  calls: readonly DeedCall[];
  courses: Course[];
  /** For each call, its stated curve elements that disagree with the others. */
  discrepancies: CurveDiscrepancy[][];
  /** The start of each call, then the end of the last. */
  path: Vertex[];
  /** `totalLength` is measured along the arcs. */
  closure: Closure;
  /** With a straight side across the misclosure. */
  area: number;
}

function resolveCall(call: DeedCall, previous: Course | undefined): Outcome<Course> {
  if (call.type !== 'line')
    return resolveCurveCall(call, previous ? computeExitBearing(previous) : null);
  const { bearing, distance } = call;
  return createSuccess({ bearing, distance, length: distance, curve: null });
}

function isTangentCall(call: DeedCall): boolean {
  return call.type !== 'line' && call.chordBearing === null && call.radialBearing === null;
}

export function computeDeed(calls: readonly DeedCall[]): Outcome<Deed> {
  const courses: Course[] = [];
  const errors: InputError[] = [];
  calls.forEach((call, index) => {
    const outcome = resolveCall(call, courses[index - 1]);
    // A zero-length course lets the later calls be validated in the same pass.
    courses.push(outcome.ok ? outcome.value : { bearing: 0, distance: 0, length: 0, curve: null });
    if (outcome.ok) return;
    errors.push(
      ...outcome.errors.map((error) => ({ ...error, path: ['calls', index, ...error.path] })),
    );
  });
  if (errors.length > 0) return { ok: false, errors };

  const corners = [ORIGIN];
  courses.forEach(({ bearing, distance }, index) =>
    corners.push(computePolarPoint(corners[index], bearing, distance)),
  );
  const path = corners.map((corner, index): Vertex => {
    const curve = courses[index]?.curve;
    return curve ? { ...corner, bulge: computeBulge(curve.sweep) } : corner;
  });
  const perimeter = computeSum(courses, (course) => course.length);
  return createSuccess({
    calls,
    courses,
    discrepancies: calls.map((call, index) =>
      call.type === 'line' ? [] : findCurveDiscrepancies(call, courses[index]),
    ),
    path,
    closure: computeClosure(path[calls.length], ORIGIN, perimeter),
    area: Math.abs(computeSignedArea(path)),
  });
}

/**
 * The closure with `call` in place of call `callIndex`, including the tangent curves that turn with
 * it. Null when `call` is impossible, or contradicts more of its stated elements than the original.
 */
export function tryCall(deed: Deed, callIndex: number, call: DeedCall): Closure | null {
  const { calls, courses, path, closure } = deed;
  let position = path[callIndex];
  let previous = courses[callIndex - 1];
  let { totalLength } = closure;
  let index = callIndex;
  do {
    const outcome = resolveCall(index === callIndex ? call : calls[index], previous);
    if (!outcome.ok) return null;
    previous = outcome.value;
    const isContradicted =
      index === callIndex &&
      call.type !== 'line' &&
      findCurveDiscrepancies(call, previous).length > deed.discrepancies[index].length;
    if (isContradicted) return null;
    position = computePolarPoint(position, previous.bearing, previous.distance);
    totalLength += previous.length - courses[index].length;
    index++;
  } while (index < calls.length && isTangentCall(calls[index]));
  return computeClosure(
    { e: position.e + closure.misE, n: position.n + closure.misN },
    path[index],
    totalLength,
  );
}

/** The rotation, in degrees, of a call and the tangent curves after it that closes best. */
export function computeBestRotation({ calls, path, closure }: Deed, callIndex: number): number {
  let endIndex = callIndex + 1;
  while (endIndex < calls.length && isTangentCall(calls[endIndex])) endIndex++;
  const [start, end] = [path[callIndex], path[endIndex]];
  return (
    computeBearing(start, { e: end.e - closure.misE, n: end.n - closure.misN }) -
    computeBearing(start, end)
  );
}

/** The courses for display: an element that a call states is not replaced by its computed value. */
export function listRecordCourses({ calls, courses }: Deed): Course[] {
  return courses.map((course, index) => {
    const call = calls[index];
    if (call.type === 'line' || !course.curve) return course;
    const { radius, sweep } = course.curve;
    return {
      bearing: course.bearing,
      distance: call.chord ?? course.distance,
      length: call.arc ?? course.length,
      curve: { radius, sweep: call.delta === null ? sweep : Math.sign(sweep) * call.delta },
    };
  });
}
