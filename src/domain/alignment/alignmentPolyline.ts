import { computeBulge } from '@/domain/geometry/polyline';
import type { Alignment } from '@/model/datasets/alignment';
import type { Polyline, Vertex } from '@/model/geometry';

import { computeElementPose, computeSweep, divideElement, getCurvatureRate } from './elements';

const MAX_DEVIATION_METRES = 0.0005;
const MAX_ARC_DEGREES = 120;
/** An arc through the ends of a clothoid of length h leaves it by rate × h³ ÷ (72√3) at most. */
const DEVIATION_DIVISOR = 72 * Math.sqrt(3);

/** The centreline for drawing. Lines and arcs are exact; clothoids become arcs within 0.5 mm. */
export function buildAlignmentPolyline({
  elements,
  scaleFactor,
}: Pick<Alignment, 'elements' | 'scaleFactor'>): Polyline {
  const vertices: Vertex[] = [];
  for (const element of elements) {
    const rate = Math.abs(getCurvatureRate(element));
    const maxLength = Math.cbrt((MAX_DEVIATION_METRES * DEVIATION_DIVISOR) / rate);
    const count = Math.ceil(
      Math.max(1, element.length / maxLength, Math.abs(computeSweep(element)) / MAX_ARC_DEGREES),
    );
    for (const part of divideElement(element, count, scaleFactor)) {
      const { e, n } = part;
      const sweep = computeSweep(part);
      vertices.push(sweep === 0 ? { e, n } : { e, n, bulge: computeBulge(sweep) });
    }
  }
  const last = elements[elements.length - 1];
  const { e, n } = computeElementPose(last, last.length, scaleFactor);
  vertices.push({ e, n });
  return { vertices, isClosed: false };
}
