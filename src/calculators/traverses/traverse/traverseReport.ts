import { createPositionValues, createValue } from '@/calculators/core/reportParts';
import { buildTable, createPointColumns, type RowColumn } from '@/calculators/core/reportTables';
import { createPath } from '@/calculators/core/sketchParts';
import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import { findCrossings } from '@/domain/area/crossings';
import { computeSignedArea } from '@/domain/area/ring';
import { isClosureAccepted } from '@/domain/traverse/closure';
import type { AdjustmentRule, Traverse } from '@/domain/traverse/traverse';
import type { Geometry } from '@/model/geometry';
import type { Report, ReportTable, ReportValue } from '@/model/report';
import type { Sketch } from '@/model/sketch';

import { drawLine, drawStation } from '../../core/drawGeometry';
import { createKeyStation, createLine } from '../../core/geometryParts';
import { buildClosureCheck, buildClosureHeadline, buildMisclosureValues } from '../closureReport';
import { drawMisclosure } from '../misclosureShapes';
import type { StationIdentity } from './stations';

const RULE_METHODS: Record<AdjustmentRule, Label> = {
  bowditch: msg(
    'Bowditch (compass rule): the misclosure, computed minus known, is shared among the stations in proportion to their distance along the traverse.',
  ),
  transit: msg(
    'Transit rule: the misclosure on each axis, computed minus known, is shared among the legs in proportion to their change of easting or northing.',
  ),
};
const OPEN_METHOD = msg(
  'Coordinates are carried from the start by bearing and distance. Nothing checks an open traverse.',
);

function buildLoopAreaValues({ stations, isLoop, scaleFactor }: Traverse): ReportValue[] {
  const ring = stations.slice(1).map((station) => station.adjusted);
  if (!isLoop || ring.length < 3) return [];
  if (findCrossings(ring).length > 0) {
    return [createValue('loop_area', msg('Loop area'), 'text', msg('The loop crosses itself'))];
  }
  const area = Math.abs(computeSignedArea(ring)) / scaleFactor ** 2;
  return [
    createValue('loop_area', msg('Loop area'), 'area', area),
    createValue('loop_land_area', msg('Loop land area'), 'landArea', area),
  ];
}

/** `elevations` has one for each station, when the traverse carries heights. */
export function buildTraverseGeometry(
  { stations, isLoop }: Traverse,
  identities: readonly StationIdentity[],
  elevations: readonly number[] | null = null,
): Geometry {
  const marks = identities.slice(0, isLoop ? -1 : undefined).map(({ key, name, known }, index) => ({
    ...createKeyStation(name, { ...stations[index].adjusted, z: elevations?.[index] ?? known?.z }),
    ...(known && { kind: 'known' as const, pointId: known.pointId }),
    outputKey: known?.pointId ? null : key,
  }));
  return { lines: [createLine('traverse', marks, isLoop)], stations: marks };
}

function drawTraverse(
  { stations, closure }: Traverse,
  geometry: Geometry,
  isFailed: boolean,
): Sketch {
  const rawVertices = stations.map((station) => station.raw);
  const markers = geometry.stations.map(drawStation);
  const misclosure = drawMisclosure(rawVertices, stations[stations.length - 1].adjusted, closure);
  return {
    title: msg('Traverse'),
    frame: { type: 'project' },
    ...misclosure,
    shapes: [
      ...includeIf(isFailed, createPath('construction', rawVertices)),
      ...geometry.lines.map(drawLine),
      ...markers.filter((marker) => marker.role === 'known'),
      ...misclosure.shapes,
      ...markers.filter((marker) => marker.role !== 'known'),
    ],
    legend: isFailed
      ? [
          { role: 'result', label: msg('Adjusted') },
          { role: 'construction', label: msg('As entered') },
        ]
      : [],
  };
}

/**
 * A row for each station, with the working of the leg that ends there. `heightColumns` follow the
 * final coordinates.
 */
export function buildStationTable(
  { stations, legs, closure, scaleFactor }: Traverse,
  identities: readonly StationIdentity[],
  heightColumns: readonly RowColumn<unknown>[] = [],
): ReportTable {
  const rows = stations.map((station, index) => ({
    ...station,
    leg: index > 0 ? legs[index - 1] : null,
  }));
  type Row = (typeof rows)[number];
  const rawColumns = createPointColumns<Row>('raw', [msg('Raw E'), msg('Raw N')], (row) => row.raw);
  const adjustedColumns = createPointColumns<Row>(
    'adjusted',
    [msg('Adjusted E'), msg('Adjusted N')],
    (row) => row.adjusted,
  );
  return buildTable('stations', msg('Stations'), rows, [
    ['station', msg('Station'), 'text', (_, index) => identities[index].name],
    ...(closure ? adjustedColumns : rawColumns),
    ...heightColumns,
    ...includeIf<RowColumn<Row>>(
      closure !== null,
      ...createPointColumns<Row>(
        'correction',
        [msg('Correction E'), msg('Correction N')],
        (row) => row.correction,
      ),
      ...rawColumns,
      ['adjusted_bearing', msg('Adjusted bearing'), 'bearing', ({ leg }) => leg?.adjusted.bearing],
      [
        'adjusted_distance',
        msg('Adjusted distance'),
        'length',
        ({ leg }) => leg?.adjusted.distance,
      ],
    ),
    ['bearing', msg('Leg bearing'), 'bearing', ({ leg }) => leg?.bearing],
    ['distance', msg('Leg distance'), 'length', ({ leg }) => leg?.distance],
    [
      'grid_distance',
      msg('Grid distance'),
      'length',
      ({ leg }) => (leg && scaleFactor !== 1 ? leg.distance * scaleFactor : null),
    ],
    ...createPointColumns<Row>('delta', [msg('ΔE'), msg('ΔN')], ({ leg }) => leg?.delta),
    ['cumulative_distance', msg('Distance from start'), 'length', (row) => row.cumulativeDistance],
  ]);
}

/** The parts of the report that do not depend on how the traverse was booked. */
export function summarizeTraverse(
  traverse: Traverse,
  geometry: Geometry,
  rule: AdjustmentRule,
  closureDenominator: number,
): Pick<Report, 'headline' | 'values' | 'checks' | 'sketches' | 'method'> {
  const { closure, stations } = traverse;
  const totalLength = createValue(
    'total_length',
    msg('Total length'),
    'length',
    traverse.totalLength,
  );
  if (!closure) {
    const end = stations[stations.length - 1].raw;
    return {
      headline: createPositionValues('end', msg('End'), end),
      values: [totalLength],
      checks: [],
      sketches: [drawTraverse(traverse, geometry, false)],
      method: OPEN_METHOD,
    };
  }
  return {
    headline: buildClosureHeadline(closure),
    values: [...buildMisclosureValues(closure), totalLength, ...buildLoopAreaValues(traverse)],
    checks: [buildClosureCheck(closure, closureDenominator)],
    sketches: [drawTraverse(traverse, geometry, !isClosureAccepted(closure, closureDenominator))],
    method: RULE_METHODS[rule],
  };
}
