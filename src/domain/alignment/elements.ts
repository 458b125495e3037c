import { computeSinCos, normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { computeTangentOffset } from '@/domain/curves/clothoid';
import type { Alignment, AlignmentElement, ElementShape, Pose } from '@/model/datasets/alignment';

export function getCurvatureRate(shape: ElementShape): number {
  return (shape.endCurvature - shape.startCurvature) / shape.length;
}

/** The largest magnitude of curvature on the shape, in 1/m. */
export function getMaxCurvature({ startCurvature, endCurvature }: ElementShape): number {
  return Math.max(Math.abs(startCurvature), Math.abs(endCurvature));
}

/** Change of bearing along the shape in degrees, positive to the right. */
export function computeSweep({ length, startCurvature, endCurvature }: ElementShape): number {
  return (((startCurvature + endCurvature) / 2) * length) / RADIANS_PER_DEGREE;
}

/** The position and bearing at `distance` from the start of `element`. */
export function computeElementPose(
  element: AlignmentElement,
  distance: number,
  scaleFactor: number,
): Pose {
  const rate = getCurvatureRate(element);
  const { along, offset, turn } = computeTangentOffset(element.startCurvature, rate, distance);
  const { sin, cos } = computeSinCos(element.bearing);
  return {
    e: element.e + (along * sin + offset * cos) * scaleFactor,
    n: element.n + (along * cos - offset * sin) * scaleFactor,
    bearing: normalizeBearing(element.bearing + turn / RADIANS_PER_DEGREE),
  };
}

/** Places each shape at the end of the previous one, tangent to it. */
export function chainShapes(
  start: Pose,
  shapes: readonly ElementShape[],
  scaleFactor: number,
): AlignmentElement[] {
  let pose: Pose = { e: start.e, n: start.n, bearing: start.bearing };
  return shapes.map((shape) => {
    const element = { ...shape, ...pose };
    pose = computeElementPose(element, shape.length, scaleFactor);
    return element;
  });
}

/** Divides `element` into `count` elements of equal length. */
export function divideElement(
  element: AlignmentElement,
  count: number,
  scaleFactor: number,
): AlignmentElement[] {
  const curvatureStep = (element.endCurvature - element.startCurvature) / count;
  const shapes = Array.from({ length: count }, (_, index) => ({
    length: element.length / count,
    startCurvature: element.startCurvature + curvatureStep * index,
    endCurvature: element.startCurvature + curvatureStep * (index + 1),
  }));
  return chainShapes(element, shapes, scaleFactor);
}

/** The parts of the elements between two distances. */
export function sliceElements(
  { elements, scaleFactor }: Alignment,
  fromDistance: number,
  toDistance: number,
): AlignmentElement[] {
  const parts: AlignmentElement[] = [];
  let elementDistance = 0;
  for (const element of elements) {
    const start = Math.max(0, fromDistance - elementDistance);
    const end = Math.min(element.length, toDistance - elementDistance);
    elementDistance += element.length;
    if (end <= start) continue;
    const rate = getCurvatureRate(element);
    parts.push({
      ...computeElementPose(element, start, scaleFactor),
      length: end - start,
      startCurvature: element.startCurvature + rate * start,
      endCurvature: element.startCurvature + rate * end,
    });
  }
  return parts;
}
