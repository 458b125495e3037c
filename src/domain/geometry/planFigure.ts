import type { Report } from '@/model/report';
import { isContourRole, type Shape } from '@/model/sketch';

/**
 * The shapes of a report that belong on a plan of the whole project. Construction lines and errors,
 * which may be exaggerated, are left to the calculation's own sketch, and so are dimensions.
 */
export function listFigureShapes(report: Report): Shape[] {
  return report.sketches
    .flatMap(({ frame, shapes }) => (frame.type === 'project' ? shapes : []))
    .filter(({ role }) => role !== 'construction' && role !== 'error')
    .map((shape) =>
      shape.type === 'path' && shape.label && !isContourRole(shape.role)
        ? { ...shape, label: undefined }
        : shape,
    );
}
