import type { Report } from '@/model/report';
import { isContourRole, type Shape } from '@/model/sketch';

import type { Bounds } from './plane';

/** In metres. A figure this far from the rest is on assumed coordinates, not on the same site. */
const MAX_SITE_GAP = 20_000;

export function isOnSameSite(first: Bounds, second: Bounds): boolean {
  const gapE = Math.max(first.minE - second.maxE, second.minE - first.maxE);
  const gapN = Math.max(first.minN - second.maxN, second.minN - first.maxN);
  return Math.max(gapE, gapN) <= MAX_SITE_GAP;
}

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
