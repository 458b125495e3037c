import { computePolarPoint } from '@/domain/geometry/plane';
import { type Arc, computeBulge } from '@/domain/geometry/polyline';
import {
  type GeometryLine,
  type LineKind,
  type PlanePoint,
  type Station,
  type Vertex,
} from '@/model/geometry';
import type { OutputPoint } from '@/model/report';

import type { InputPoint } from './fields';

type KnownPoint = Vertex & Pick<InputPoint, 'name' | 'pointId'>;

/** Copies only the position, height and bulge of each of `points`. */
export function createLine(
  kind: LineKind,
  points: readonly Vertex[],
  isClosed = false,
): GeometryLine {
  const vertices = points.map(({ e, n, z, bulge }) => ({
    e,
    n,
    ...(z != null && { z }),
    ...(bulge ? { bulge } : {}),
  }));
  return { kind, vertices, isClosed };
}

/** Two halves, so `arc.sweep` can be a full turn. */
export function listArcVertices({ centre, radius, startBearing, sweep }: Arc): Vertex[] {
  const getPoint = (fraction: number): PlanePoint =>
    computePolarPoint(centre, startBearing + sweep * fraction, radius);
  const bulge = computeBulge(sweep / 2);
  return [{ ...getPoint(0), bulge }, { ...getPoint(0.5), bulge }, getPoint(1)];
}

/** A computed position that is not an output point, such as a tangent point. */
export function createKeyStation(name: string, { e, n, z = null }: Vertex): Station {
  return { kind: 'computed', name, code: null, e, n, z, outputKey: null, pointId: null };
}

export function createKnownStation(point: KnownPoint, defaultName = ''): Station {
  return {
    ...createKeyStation(point.name || defaultName, point),
    kind: 'known',
    pointId: point.pointId,
  };
}

export function createOutputStation(point: OutputPoint): Station {
  return { ...createKeyStation(point.name, point), code: point.code, outputKey: point.key };
}
