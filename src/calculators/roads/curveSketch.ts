import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { createCentreline } from '@/domain/alignment/centreline';
import type { RichText } from '@/domain/quantity';
import type { Sketch } from '@/reports/sketch';

import type { CurveResult } from './curveResult';
import { drawPegs } from './pegs';
import { createMarker, createPath } from './reportParts';

function labelLength(symbol: string, value: number): RichText {
  return [`${symbol} `, { kind: 'length', value }];
}

export function drawCurve(result: CurveResult): Sketch {
  const { curve, alignment, tangentPoints } = result;
  const { pi, turnSign } = result.placement;
  const { radius, longChord, arc } = curve.circular;
  const centreline = createCentreline(alignment);
  const positions = tangentPoints.map(({ distance }) => centreline.computePosition(distance));
  const arcStartIndex = curve.entry ? 1 : 0;
  const arcEnds = positions.slice(arcStartIndex, arcStartIndex + 2);
  // Whole radii would shrink a flat curve to a sliver, so they stop short of a distant centre.
  const radialLength = radius <= curve.length ? radius : curve.length / 3;
  return {
    title: 'Curve',
    frame: { type: result.isOnGrid ? 'project' : 'local' },
    shapes: [
      createMarker('known', pi, ['PI  Δ ', { kind: 'angle', value: curve.delta }]),
      ...tangentPoints.map(({ label }, index) => createMarker('result', positions[index], label)),
      createPath('construction', [positions[0], pi], labelLength('T', curve.entryTangent)),
      createPath('construction', [pi, positions[positions.length - 1]]),
      ...arcEnds.map((end, index) =>
        createPath(
          'construction',
          [end, centreline.computePosition(end.distance, turnSign * radialLength)],
          index === 0 ? labelLength('R', radius) : undefined,
        ),
      ),
      {
        type: 'path',
        role: 'result',
        ...buildAlignmentPolyline(alignment),
        label: labelLength('L', arc),
      },
      createPath('construction', arcEnds, labelLength('LC', longChord)),
      ...drawPegs(result.rows, (row) => row.label === null),
    ],
  };
}
