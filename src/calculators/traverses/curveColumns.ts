import type { Course } from '@/domain/area/ring';

import { createColumn, includeIf, type ColumnSource } from './reportParts';

/** The elements of the curved courses; no columns when every course is straight. */
export function buildCurveColumns(courses: readonly Course[], lengthSuffix = ''): ColumnSource[] {
  const curves = courses.map((course) => course.curve);
  return includeIf(
    curves.some(Boolean),
    createColumn(
      'turn',
      'Curve',
      'text',
      (index) => curves[index] && (curves[index].sweep > 0 ? 'right' : 'left'),
    ),
    createColumn('radius', `Radius${lengthSuffix}`, 'length', (index) => curves[index]?.radius),
    createColumn(
      'arc_length',
      `Arc${lengthSuffix}`,
      'length',
      (index) => curves[index] && courses[index].length,
    ),
    createColumn(
      'central_angle',
      'Central angle',
      'angle',
      (index) => curves[index] && Math.abs(curves[index].sweep),
    ),
  );
}
