import { findCrossings } from '@/domain/area/crossings';
import { computeSignedArea } from '@/domain/area/ring';
import { isClosureAccepted } from '@/domain/traverse/closure';
import type { AdjustmentRule, ComputedLeg, Traverse } from '@/domain/traverse/traverse';
import type { Report, ReportValue } from '@/reports/report';
import type { Shape, Sketch } from '@/reports/sketch';

import { drawMisclosure } from '../misclosureShapes';
import {
  buildClosureCheck,
  buildClosureHeadline,
  buildMisclosureValues,
  createColumn,
  createPointColumns,
  createReportValue,
  includeIf,
  type ColumnSource,
} from '../reportParts';
import type { StationIdentity } from './stations';

const RULE_METHODS: Record<AdjustmentRule, string> = {
  bowditch:
    'Bowditch (compass rule): the misclosure, computed minus known, is shared among the stations in proportion to their distance along the traverse.',
  transit:
    'Transit rule: the misclosure on each axis, computed minus known, is shared among the legs in proportion to their change of easting or northing.',
};
const OPEN_METHOD =
  'Coordinates are carried from the start by bearing and distance. Nothing checks an open traverse.';

function buildLoopAreaValues({ stations, isLoop, scaleFactor }: Traverse): ReportValue[] {
  const ring = stations.slice(1).map((station) => station.adjusted);
  if (!isLoop || ring.length < 3) return [];
  if (findCrossings(ring).length > 0) {
    return [createReportValue('loop_area', 'Loop area', 'text', 'The loop crosses itself')];
  }
  const area = Math.abs(computeSignedArea(ring)) / scaleFactor ** 2;
  return [
    createReportValue('loop_area', 'Loop area', 'area', area),
    createReportValue('loop_land_area', 'Loop land area', 'landArea', area),
  ];
}

function drawTraverse(
  traverse: Traverse,
  identities: readonly StationIdentity[],
  isFailed: boolean,
): Sketch {
  const { stations, isLoop, closure } = traverse;
  const vertices = stations.slice(0, isLoop ? -1 : undefined).map((station) => station.adjusted);
  const rawVertices = stations.map((station) => station.raw);
  const markers = vertices.map((vertex, index): Shape => {
    const { name, known } = identities[index];
    return { type: 'marker', role: known ? 'known' : 'result', ...vertex, label: name };
  });
  const misclosure = drawMisclosure(rawVertices, stations[stations.length - 1].adjusted, closure);
  return {
    title: 'Traverse',
    frame: { type: 'project' },
    ...misclosure,
    shapes: [
      ...includeIf<Shape>(isFailed, {
        type: 'path',
        role: 'construction',
        vertices: rawVertices,
        isClosed: false,
      }),
      { type: 'path', role: 'result', vertices, isClosed: isLoop },
      ...markers.filter((marker) => marker.role === 'known'),
      ...misclosure.shapes,
      ...markers.filter((marker) => marker.role !== 'known'),
    ],
    legend: isFailed
      ? [
          { role: 'result', label: 'Adjusted' },
          { role: 'construction', label: 'As entered' },
        ]
      : [],
  };
}

/** The station's name and its final coordinates. */
export function buildStationColumns(
  { stations, closure }: Traverse,
  identities: readonly StationIdentity[],
): ColumnSource[] {
  return [
    createColumn('station', 'Station', 'text', (index) => identities[index].name),
    ...(closure
      ? createPointColumns('adjusted', 'Adjusted ', (index) => stations[index].adjusted)
      : createPointColumns('raw', 'Raw ', (index) => stations[index].raw)),
  ];
}

/** The working from each leg to the station at its end. */
export function buildLegColumns({
  stations,
  legs,
  closure,
  scaleFactor,
}: Traverse): ColumnSource[] {
  const getLeg = (stationIndex: number): ComputedLeg | undefined => legs[stationIndex - 1];
  return [
    ...includeIf(
      closure !== null,
      ...createPointColumns('correction', 'Correction ', (index) => stations[index].correction),
      ...createPointColumns('raw', 'Raw ', (index) => stations[index].raw),
      createColumn(
        'adjusted_bearing',
        'Adjusted bearing',
        'bearing',
        (index) => getLeg(index)?.adjusted.bearing,
      ),
      createColumn(
        'adjusted_distance',
        'Adjusted distance',
        'length',
        (index) => getLeg(index)?.adjusted.distance,
      ),
    ),
    createColumn('bearing', 'Leg bearing', 'bearing', (index) => getLeg(index)?.bearing),
    createColumn('distance', 'Leg distance', 'length', (index) => getLeg(index)?.distance),
    ...includeIf(
      scaleFactor !== 1,
      createColumn('grid_distance', 'Grid distance', 'length', (index) =>
        index === 0 ? null : legs[index - 1].distance * scaleFactor,
      ),
    ),
    ...createPointColumns('delta', 'Δ', (index) => getLeg(index)?.delta),
    createColumn(
      'cumulative_distance',
      'Distance from start',
      'length',
      (index) => stations[index].cumulativeDistance,
    ),
  ];
}

/** The parts of the report that do not depend on how the traverse was booked. */
export function summarizeTraverse(
  traverse: Traverse,
  identities: readonly StationIdentity[],
  rule: AdjustmentRule,
  closureDenominator: number,
): Pick<Report, 'headline' | 'values' | 'checks' | 'sketches' | 'method'> {
  const { closure, stations } = traverse;
  const totalLength = createReportValue(
    'total_length',
    'Total length',
    'length',
    traverse.totalLength,
  );
  if (!closure) {
    const end = stations[stations.length - 1].raw;
    return {
      headline: [
        createReportValue('end_e', 'End E', 'easting', end.e),
        createReportValue('end_n', 'End N', 'northing', end.n),
      ],
      values: [totalLength],
      checks: [],
      sketches: [drawTraverse(traverse, identities, false)],
      method: OPEN_METHOD,
    };
  }
  return {
    headline: buildClosureHeadline(closure),
    values: [...buildMisclosureValues(closure), totalLength, ...buildLoopAreaValues(traverse)],
    checks: [buildClosureCheck(closure, closureDenominator)],
    sketches: [drawTraverse(traverse, identities, !isClosureAccepted(closure, closureDenominator))],
    method: RULE_METHODS[rule],
  };
}
