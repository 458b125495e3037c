import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import { type Closure, computePrecision } from '@/domain/traverse/closure';
import type { Station, Traverse } from '@/domain/traverse/traverse';
import type { PlanePoint } from '@/model/geometry';
import { type ReportTable, type Working, type WorkingStep } from '@/model/report';

import { buildTable, createPointColumns } from '../../core/reportTables';
import { buildPhrase, createQuantities, createStep } from '../../core/workingParts';
import type { StationIdentity } from './stations';

/** The start, a leg or the totals. */
interface WorkingRow {
  label: Label;
  bearing?: number;
  distance?: number;
  delta?: PlanePoint;
  correction?: PlanePoint;
  adjustedDelta?: PlanePoint;
  position?: PlanePoint;
}

function computeDifferences(from: Station, to: Station): Omit<WorkingRow, 'label'> {
  const subtractValues = (key: 'raw' | 'correction' | 'adjusted'): PlanePoint => ({
    e: to[key].e - from[key].e,
    n: to[key].n - from[key].n,
  });
  return {
    distance: to.cumulativeDistance - from.cumulativeDistance,
    delta: subtractValues('raw'),
    correction: subtractValues('correction'),
    adjustedDelta: subtractValues('adjusted'),
  };
}

function buildComputationTable(
  { stations, legs, closure, scaleFactor }: Traverse,
  identities: readonly StationIdentity[],
): ReportTable {
  const rows: WorkingRow[] = [
    { label: identities[0].name, position: stations[0].adjusted },
    ...legs.map(({ bearing }, index) => ({
      label: msg('{from} to {to}', {
        from: identities[index].name,
        to: identities[index + 1].name,
      }),
      bearing,
      ...computeDifferences(stations[index], stations[index + 1]),
      position: stations[index + 1].adjusted,
    })),
    { label: msg('Total'), ...computeDifferences(stations[0], stations[legs.length]) },
  ];
  return buildTable('computation', msg('Traverse table'), rows, [
    ['leg', msg('Leg'), 'text', (row) => row.label],
    ['bearing', msg('Bearing'), 'bearing', (row) => row.bearing],
    ['distance', msg('Distance'), 'length', (row) => row.distance],
    [
      'grid_distance',
      msg('Grid distance'),
      'length',
      ({ distance }) => (distance && scaleFactor !== 1 ? distance * scaleFactor : null),
    ],
    ...createPointColumns<WorkingRow>(
      'delta',
      [msg('Departure ΔE'), msg('Latitude ΔN')],
      (row) => row.delta,
    ),
    ...includeIf(
      closure !== null,
      ...createPointColumns<WorkingRow>(
        'correction',
        [msg('Correction to ΔE'), msg('Correction to ΔN')],
        (row) => row.correction,
      ),
      ...createPointColumns<WorkingRow>(
        'adjusted_delta',
        [msg('Adjusted ΔE'), msg('Adjusted ΔN')],
        (row) => row.adjustedDelta,
      ),
    ),
    ...createPointColumns<WorkingRow>('position', [msg('E'), msg('N')], (row) => row.position),
  ]);
}

function listClosureSteps({ stations, legs }: Traverse, closure: Closure): WorkingStep[] {
  const [start, end] = [stations[0], stations[legs.length]];
  const [misE, misN, linear, totalLength, firstDistance] = createQuantities(
    'length',
    closure.misE,
    closure.misN,
    closure.linearMisclosure,
    closure.totalLength,
    legs[0].distance,
  );
  const axes = [
    { key: 'e', axis: msg('E'), misclosure: misE },
    { key: 'n', axis: msg('N'), misclosure: misN },
  ] as const;
  const precision = computePrecision(closure);
  return [
    ...axes.map(({ key, axis, misclosure }) => {
      const [sum, to, from] = createQuantities(
        'length',
        end.raw[key] - start.raw[key],
        end.adjusted[key],
        start.raw[key],
      );
      return createStep(
        msg('Misclosure in {axis}', { axis }),
        msg('e{axis} = ΣΔ{axis} − (closing {axis} − start {axis})', { axis }),
        buildPhrase`${sum} − (${to} − ${from})`,
        misclosure,
      );
    }),
    createStep(
      msg('Linear misclosure'),
      msg('e = √(eE² + eN²)'),
      buildPhrase`√((${misE})² + (${misN})²)`,
      linear,
    ),
    ...includeIf(
      precision !== null,
      createStep(
        msg('Precision'),
        msg('1 : (total length / e)'),
        buildPhrase`1 : (${totalLength} / ${linear})`,
        { kind: 'ratio', value: precision ?? 0 },
      ),
    ),
    ...axes.map(({ key, axis, misclosure }) =>
      createStep(
        msg('Correction to Δ{axis} of the first leg', { axis }),
        msg('−e{axis} × distance / total length', { axis }),
        buildPhrase`−(${misclosure}) × ${firstDistance} / ${totalLength}`,
        { kind: 'length', value: stations[1].correction[key] },
      ),
    ),
  ];
}

/** The working of a Bowditch adjustment, with columns in the order of computation. */
export function buildTraverseWorking(
  traverse: Traverse,
  identities: readonly StationIdentity[],
): Working {
  return {
    tables: [buildComputationTable(traverse, identities)],
    steps: traverse.closure ? listClosureSteps(traverse, traverse.closure) : [],
  };
}
