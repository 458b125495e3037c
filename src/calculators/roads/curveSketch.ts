import { msg, type RichText } from '@/core/message';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { type Centreline, createCentreline } from '@/domain/alignment/centreline';
import type { Shape, Sketch } from '@/model/sketch';

import { createMarker, createPath } from '../core/sketchParts';
import type { CurveResult } from './curveResult';
import { drawPegs } from './pegs';

function labelLength(symbol: string, value: number): RichText {
  return msg('{symbol} {length}', { symbol, length: { kind: 'length', value } });
}

/** The radii and long chord of the circular arc. */
function drawArcConstruction(
  { curve, placement, tangentPoints }: CurveResult,
  centreline: Centreline,
): Shape[] {
  const { radius, longChord } = curve.circular;
  const [start, end] = tangentPoints
    .slice(curve.entry ? 1 : 0)
    .map(({ distance }) => centreline.computePosition(distance));
  // Whole radii would shrink a flat curve to a sliver, so they stop short of a distant centre.
  const offset = placement.turnSign * (radius <= curve.length ? radius : curve.length / 3);
  return [
    createPath(
      'construction',
      [start, centreline.computePosition(start.distance, offset)],
      labelLength('R', radius),
    ),
    createPath('construction', [end, centreline.computePosition(end.distance, offset)]),
    createPath('construction', [start, end], labelLength('LC', longChord)),
  ];
}

/** The curve with its dimensions or, when it has pegs, with their names instead. */
export function drawCurve(result: CurveResult): Sketch {
  const { curve, alignment, tangentPoints, rows } = result;
  const { pi } = result.placement;
  const centreline = createCentreline(alignment);
  const positions = tangentPoints.map(({ distance }) => centreline.computePosition(distance));
  const hasDimensions = rows.length === 0;
  return {
    title: msg('Curve'),
    frame: { type: result.isOnGrid ? 'project' : 'local' },
    shapes: [
      createMarker(
        'known',
        pi,
        msg('PI  Δ {delta}', { delta: { kind: 'angle', value: curve.delta } }),
      ),
      ...tangentPoints.map(({ label }, index) => createMarker('result', positions[index], label)),
      createPath(
        'construction',
        [positions[0], pi],
        hasDimensions ? labelLength('T', curve.entryTangent) : undefined,
      ),
      createPath('construction', [pi, positions[positions.length - 1]]),
      {
        type: 'path',
        role: 'result',
        ...buildAlignmentPolyline(alignment),
        ...(hasDimensions && { label: labelLength('L', curve.circular.arc) }),
      },
      ...(hasDimensions
        ? drawArcConstruction(result, centreline)
        : drawPegs(rows, (row) => row.label === null)),
    ],
  };
}
