import type { Vertex } from '@/model/geometry';

import { computeArcLength, type Curve } from './arc';
import { computeBearing, computeDistance } from './plane';
import { computeArc } from './polyline';

/** A straight side or a circular arc. `bearing` and `distance` describe the chord of an arc. */
export interface Course {
  bearing: number;
  distance: number;
  /** Measured along the course. */
  length: number;
  curve: Curve | null;
}

export function computeCourse(start: Vertex, end: Vertex): Course {
  const distance = computeDistance(start, end);
  const curve = start.bulge ? computeArc(start, end, start.bulge) : null;
  const length = curve ? computeArcLength(curve) : distance;
  return { bearing: computeBearing(start, end), distance, length, curve };
}

/** Direction of travel at the end of a course. */
export function computeExitBearing({ bearing, curve }: Course): number {
  return bearing + (curve?.sweep ?? 0) / 2;
}

export function scaleCourse({ bearing, distance, length, curve }: Course, factor: number): Course {
  return {
    bearing,
    distance: distance * factor,
    length: length * factor,
    curve: curve && { radius: curve.radius * factor, sweep: curve.sweep },
  };
}
