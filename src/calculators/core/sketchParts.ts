import type { Label, RichText } from '@/core/message';
import { type Arc } from '@/domain/geometry/polyline';
import type { PlanePoint } from '@/model/geometry';
import type { MarkerShape, PathShape, Shape, ShapeRole, Sketch } from '@/model/sketch';

import { listArcVertices } from './geometryParts';

/** A misclosure is enlarged to at most this fraction of the figure's extent. */
const ENLARGED_FRACTION = 0.15;

/** A misclosure that needs less enlargement than this is visible at its true size. */
const MIN_ENLARGEMENT = 5;

export function createPlanSketch(title: Label, shapes: Shape[]): Sketch {
  return { title, frame: { type: 'project' }, shapes };
}

export function createPath(
  role: ShapeRole,
  points: readonly PlanePoint[],
  label?: RichText,
): PathShape {
  const vertices = points.map(({ e, n }) => ({ e, n }));
  return { type: 'path', role, vertices, isClosed: false, ...(label ? { label } : {}) };
}

export function createMarker(role: ShapeRole, { e, n }: PlanePoint, label?: RichText): MarkerShape {
  return { type: 'marker', role, e, n, ...(label ? { label } : {}) };
}

/** `arc.sweep` can be a full turn. */
export function drawArc(role: ShapeRole, arc: Arc): Shape {
  return { type: 'path', role, vertices: listArcVertices(arc), isClosed: false };
}

/** The factor, 1, 2 or 5 times a power of ten, at which an error shows on a figure of size `extent`. */
export function chooseEnlargement(extent: number, errorLength: number): number {
  const limit = (extent * ENLARGED_FRACTION) / errorLength;
  if (limit < MIN_ENLARGEMENT) return 1;
  const power = 10 ** Math.floor(Math.log10(limit));
  return power * ([5, 2].find((multiple) => multiple * power <= limit) ?? 1);
}
