import type { Job } from '@/core/job';
import { traceOutline } from '@/domain/surface/outline';
import type { Surface } from '@/model/datasets/surface';
import type { Polyline } from '@/model/geometry';

/** The outer boundaries and holes of a surface, as closed polylines. */
export function* traceSurfaceOutline(surface: Surface): Job<Polyline[]> {
  const rings = yield* traceOutline(surface);
  return rings.map((vertices) => ({ vertices, isClosed: true }));
}
