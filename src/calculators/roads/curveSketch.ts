import { msg, type RichText } from '@/core/message';
import { buildAlignmentPolyline } from '@/domain/alignment/alignmentPolyline';
import { type Centreline, createCentreline } from '@/domain/alignment/centreline';
import { type Geometry, type PlanePoint } from '@/model/geometry';
import type { Shape } from '@/model/sketch';

import type { ReportContent } from '../core/definition';
import { drawLine, drawStation } from '../core/drawGeometry';
import type { InputPoint } from '../core/fields';
import { createKeyStation, createKnownStation, createOutputStation } from '../core/geometryParts';
import { createPath } from '../core/sketchParts';
import type { CurveResult } from './curveResult';
import { drawPegTies } from './pegs';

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

function buildCurveGeometry(
  result: CurveResult,
  positions: PlanePoint[],
  piPoint: InputPoint | null,
): Geometry {
  const { alignment, placement, tangentPoints, rows } = result;
  const tangentStations = tangentPoints.map(({ label }, index) => {
    const peg = rows.find((row) => row.label === label)?.centre;
    return peg ? createOutputStation(peg) : createKeyStation(label, positions[index]);
  });
  return {
    lines: [{ kind: 'centreline', ...buildAlignmentPolyline(alignment) }],
    stations: [
      createKnownStation(piPoint ?? { ...placement.pi, name: '', pointId: null }, 'PI'),
      ...tangentStations,
      ...rows.filter((row) => row.label === null).map(({ centre }) => createOutputStation(centre)),
    ],
  };
}

/** The curve with its dimensions or, when it has pegs, with their names instead. */
export function describeCurvePlan(
  result: CurveResult,
  piPoint: InputPoint | null,
): Pick<ReportContent, 'geometry' | 'sketches'> {
  const { curve, alignment, tangentPoints, rows, isOnGrid } = result;
  const centreline = createCentreline(alignment);
  const positions = tangentPoints.map(({ distance }) => centreline.computePosition(distance));
  const geometry = buildCurveGeometry(result, positions, piPoint);
  const [pi, ...stations] = geometry.stations;
  const hasDimensions = rows.length === 0;
  const shapes: Shape[] = [
    {
      ...drawStation(pi),
      label: msg('PI  Δ {delta}', { delta: { kind: 'angle', value: curve.delta } }),
    },
    ...stations.map(drawStation),
    createPath(
      'construction',
      [positions[0], pi],
      hasDimensions ? labelLength('T', curve.entryTangent) : undefined,
    ),
    createPath('construction', [pi, positions[positions.length - 1]]),
    {
      ...drawLine(geometry.lines[0]),
      ...(hasDimensions && { label: labelLength('L', curve.circular.arc) }),
    },
    ...(hasDimensions ? drawArcConstruction(result, centreline) : drawPegTies(rows)),
  ];
  return {
    // Without a PI the curve has no position on the site.
    ...(isOnGrid && { geometry }),
    sketches: [{ title: msg('Curve'), frame: { type: isOnGrid ? 'project' : 'local' }, shapes }],
  };
}
