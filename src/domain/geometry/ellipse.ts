import { computeSinCos } from '@/core/angles';
import { type GeometryEllipse, type PlanePoint, type Polyline } from '@/model/geometry';

import { computePolarPoint } from './plane';

const ELLIPSE_VERTEX_COUNT = 48;

export type ErrorEllipse = Omit<GeometryEllipse, keyof PlanePoint>;

export function createEllipseLine(ellipse: GeometryEllipse, enlargement: number): Polyline {
  const { semiMajor, semiMinor, bearing } = ellipse;
  const vertices = Array.from({ length: ELLIPSE_VERTEX_COUNT }, (_, index) => {
    const { sin, cos } = computeSinCos((360 * index) / ELLIPSE_VERTEX_COUNT);
    const axisPoint = computePolarPoint(ellipse, bearing, semiMajor * enlargement * cos);
    return computePolarPoint(axisPoint, bearing + 90, semiMinor * enlargement * sin);
  });
  return { vertices, isClosed: true };
}
