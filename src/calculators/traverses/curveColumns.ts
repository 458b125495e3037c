import type { RowColumn } from '@/calculators/core/reportTables';
import { msg } from '@/core/message';
import type { Course } from '@/domain/geometry/course';

/** The elements of a curved course; the cells of a straight course are empty. */
export function createCurveColumns({ isGrid = false } = {}): RowColumn<Course>[] {
  return [
    [
      'turn',
      msg('Curve'),
      'text',
      ({ curve }) => curve && (curve.sweep > 0 ? msg('right') : msg('left')),
    ],
    [
      'radius',
      isGrid ? msg('Radius (grid)') : msg('Radius'),
      'length',
      ({ curve }) => curve?.radius,
    ],
    [
      'arc_length',
      isGrid ? msg('Arc (grid)') : msg('Arc'),
      'length',
      ({ curve, length }) => curve && length,
    ],
    ['central_angle', msg('Central angle'), 'angle', ({ curve }) => curve && Math.abs(curve.sweep)],
  ];
}
