import { normalizeBearing, normalizeSignedAngle, RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import { bisectInterval } from '@/core/numbers';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import type { Quantity } from '@/core/quantity';
import { computeArcLength, computeCentralAngle, computeChord } from '@/domain/geometry/arc';
import type { Course } from '@/domain/geometry/course';

/** Records state lengths to 0.01 ft or 0.01 m, so stated elements can differ by this many metres. */
const ROUNDING_DISTANCE = 0.012;

/** An arc this close to that of the stated central angle, in metres, is that arc rounded. */
const ARC_ROUNDING = 0.005;

/** Any two of `radius`, `arc`, `delta` and `chord` give the size. Without a bearing it is tangent. */
export interface CurveCall {
  type: 'left' | 'right';
  radius: number | null;
  arc: number | null;
  /** Central angle in degrees. */
  delta: number | null;
  chord: number | null;
  chordBearing: number | null;
  /** From the start of the curve to its centre. */
  radialBearing: number | null;
  /** Selects the arc when only the radius and chord are given. */
  extent: 'minor' | 'major' | null;
}

export interface CurveDiscrepancy {
  element: 'delta' | 'chord' | 'radialBearing';
  stated: Quantity;
  computed: Quantity;
}

/** Uses the first two elements that are given, in the order radius, arc, delta, chord. */
function solveSize({
  radius,
  arc,
  delta,
  chord,
  extent,
}: CurveCall): Outcome<{ radius: number; delta: number }> {
  if (delta !== null && delta >= 360)
    return createFailure('range', ['delta'], msg('Must be less than a full circle'));
  if (radius !== null && arc !== null) {
    if (arc >= 2 * Math.PI * radius)
      return createFailure('range', ['arc'], msg('Must be less than a full circle'));
    const isRounded =
      delta !== null && Math.abs(computeArcLength({ radius, sweep: delta }) - arc) <= ARC_ROUNDING;
    return createSuccess({ radius, delta: isRounded ? delta : arc / radius / RADIANS_PER_DEGREE });
  }
  if (radius !== null && delta !== null) return createSuccess({ radius, delta });
  if (radius !== null && chord !== null) {
    const angle = computeCentralAngle(chord, radius, extent === 'major');
    if (angle === null)
      return createFailure('range', ['chord'], msg('Must be at most twice the radius'));
    return createSuccess({ radius, delta: angle });
  }
  if (arc !== null && delta !== null)
    return createSuccess({ radius: arc / (delta * RADIANS_PER_DEGREE), delta });
  if (chord !== null && delta !== null)
    return createSuccess({ radius: chord / computeChord(1, delta), delta });
  if (arc !== null && chord !== null) {
    if (chord >= arc) return createFailure('range', ['chord'], msg('Must be shorter than the arc'));
    const getRadius = (angle: number): number => arc / (angle * RADIANS_PER_DEGREE);
    const angle = bisectInterval(0, 360, (trial) => computeChord(getRadius(trial), trial) > chord);
    return createSuccess({ radius: getRadius(angle), delta: angle });
  }
  const message = msg('A curve needs two of radius, arc, central angle and chord');
  return createFailure('blank', [radius === null ? 'radius' : 'arc'], message);
}

/** `entryBearing` is the direction in which the previous call ends; null for the first call. */
export function resolveCurveCall(call: CurveCall, entryBearing: number | null): Outcome<Course> {
  const size = solveSize(call);
  if (!size.ok) return size;
  const { radius, delta } = size.value;
  const sign = call.type === 'right' ? 1 : -1;
  const tangentBearing =
    call.radialBearing === null ? entryBearing : call.radialBearing - sign * 90;
  const bearing =
    call.chordBearing ?? (tangentBearing === null ? null : tangentBearing + (sign * delta) / 2);
  if (bearing === null) {
    return createFailure(
      'blank',
      ['chordBearing'],
      msg('The first call has no line to be tangent to. Enter its chord bearing.'),
    );
  }
  return createSuccess({
    bearing: normalizeBearing(bearing),
    distance: computeChord(radius, delta),
    length: computeArcLength({ radius, sweep: delta }),
    curve: { radius, sweep: sign * delta },
  });
}

/** The stated elements of `call` that disagree with its course by more than rounding explains. */
export function findCurveDiscrepancies(
  call: CurveCall,
  { bearing, distance, curve }: Course,
): CurveDiscrepancy[] {
  if (!curve) return [];
  const { radius, sweep } = curve;
  const radialBearing = normalizeBearing(bearing - sweep / 2 + Math.sign(sweep) * 90);
  // The last item converts a difference in the element to metres at the end of the curve.
  const comparisons = [
    ['delta', 'angle', Math.abs(sweep), radius * RADIANS_PER_DEGREE],
    ['chord', 'length', distance, 1],
    ['radialBearing', 'bearing', radialBearing, distance * RADIANS_PER_DEGREE],
  ] as const;
  return comparisons.flatMap(([element, kind, value, metresPerUnit]) => {
    const statedValue = call[element];
    if (statedValue === null) return [];
    const difference =
      kind === 'bearing' ? normalizeSignedAngle(statedValue - value) : statedValue - value;
    if (Math.abs(difference) * metresPerUnit <= ROUNDING_DISTANCE) return [];
    return [{ element, stated: { kind, value: statedValue }, computed: { kind, value } }];
  });
}
