import type { RowColumn } from '@/calculators/core/reportTables';
import type { Course } from '@/domain/geometry/course';

/** The elements of a curved course; the cells of a straight course are empty. */
export function createCurveColumns(lengthSuffix = ''): RowColumn<Course>[] {
  return [
    ['turn', 'Curve', 'text', ({ curve }) => curve && (curve.sweep > 0 ? 'right' : 'left')],
    ['radius', `Radius${lengthSuffix}`, 'length', ({ curve }) => curve?.radius],
    ['arc_length', `Arc${lengthSuffix}`, 'length', ({ curve, length }) => curve && length],
    ['central_angle', 'Central angle', 'angle', ({ curve }) => curve && Math.abs(curve.sweep)],
  ];
}
