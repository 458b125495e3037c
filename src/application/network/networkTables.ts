import { buildTable, NAME_COLUMN, type RowColumn } from '@/calculators/core/reportTables';
import { normalizeBearing } from '@/core/angles';
import { type Label, msg } from '@/core/message';
import type { ErrorEllipse } from '@/domain/geometry/ellipse';
import type { Adjustment } from '@/domain/network/adjustNetwork';
import { scaleEllipse } from '@/domain/network/ellipses';
import { isAngular, type Network, type NetworkObservation } from '@/domain/network/network';
import type { RelativePrecision } from '@/domain/network/relativePrecision';
import type { ObservationResidual } from '@/domain/network/residuals';
import type { ReportTable } from '@/model/report';

import { describeNetworkObservation } from './describeObservation';
import type { Control, NetworkModel } from './networkModel';

const MAX_PAIR_ROW_COUNT = 20;

export function buildPointTable(
  { changePointIndices }: NetworkModel,
  { points, confidenceFactor }: Adjustment,
): ReportTable {
  const rows = points
    .filter(({ e, z }, index) => (e ?? z) !== null && !changePointIndices.has(index))
    .map((point) => ({
      ...point,
      ellipse: point.ellipse && scaleEllipse(point.ellipse, confidenceFactor),
    }));
  return buildTable('points', msg('Adjusted points'), rows, [
    NAME_COLUMN,
    ['easting', msg('E'), 'easting', ({ e }) => e],
    ['northing', msg('N'), 'northing', ({ n }) => n],
    ['elevation', msg('Elevation'), 'length', ({ z }) => z],
    ['sigma_e', msg('σ E'), 'smallLength', ({ sigma }) => sigma.e],
    ['sigma_n', msg('σ N'), 'smallLength', ({ sigma }) => sigma.n],
    ['sigma_elevation', msg('σ elevation'), 'smallLength', ({ sigma }) => sigma.z],
    ...createEllipseColumns<(typeof rows)[number]>(),
  ]);
}

/** The given coordinates of the control, and how far the adjustment moves those that it does not fix. */
export function buildControlTable({ control }: NetworkModel, { points }: Adjustment): ReportTable {
  const positions = new Map<number, Control['position']>();
  for (const { index, position } of control)
    positions.set(index, { ...positions.get(index), ...position });
  const rows = Array.from(positions, ([index, given]) => ({ ...points[index], given }));
  const getShift = (row: (typeof rows)[number], axis: 'e' | 'n' | 'z'): number | null => {
    const [adjustedValue, givenValue] = [row[axis], row.given[axis]];
    return adjustedValue === null || givenValue === undefined || row.sigma[axis] === null
      ? null
      : adjustedValue - givenValue;
  };
  return buildTable('control', msg('Control as given'), rows, [
    NAME_COLUMN,
    ['given_e', msg('E'), 'easting', ({ given }) => given.e],
    ['given_n', msg('N'), 'northing', ({ given }) => given.n],
    ['given_elevation', msg('Elevation'), 'length', ({ given }) => given.z],
    ['correction_e', msg('Correction E'), 'easting', (row) => getShift(row, 'e')],
    ['correction_n', msg('Correction N'), 'northing', (row) => getShift(row, 'n')],
    ['elevation_correction', msg('Height correction'), 'smallLength', (row) => getShift(row, 'z')],
  ]);
}

function createEllipseColumns<Row extends { ellipse: ErrorEllipse | null }>(): RowColumn<Row>[] {
  return [
    ['semi_major_95', msg('95% major'), 'smallLength', ({ ellipse }) => ellipse?.semiMajor],
    ['semi_minor_95', msg('95% minor'), 'smallLength', ({ ellipse }) => ellipse?.semiMinor],
    ['major_bearing', msg('Major axis'), 'bearing', ({ ellipse }) => ellipse?.bearing],
  ];
}

/** `pairs` start with the weakest. */
export function buildPairTable(pairs: readonly RelativePrecision[]): ReportTable {
  return buildTable(
    'relative_precision',
    msg('Relative precision, weakest pairs'),
    pairs.slice(0, MAX_PAIR_ROW_COUNT),
    [
      [
        'line',
        msg('Line'),
        'text',
        ({ from, to }) => msg('{from} to {to}', { from: from.name, to: to.name }),
      ],
      ['distance', msg('Distance'), 'length', ({ distance }) => distance],
      ['allowed', msg('Allowed'), 'smallLength', ({ allowedPrecision }) => allowedPrecision],
      ...createEllipseColumns<RelativePrecision>(),
    ],
  );
}

/** Null for an observation that is checked and passes. */
export function describeResidualStatus(
  { isExcluded }: NetworkObservation,
  residual: ObservationResidual | null,
  residualLimit: number,
): Label | null {
  if (isExcluded) return msg('Excluded');
  if (!residual) return msg('Not used');
  if (residual.standardized === null) return msg('Unchecked');
  return residual.standardized > residualLimit ? msg('Over the limit') : null;
}

/** One table of angles and one of lengths. */
export function buildResidualTables(
  network: Network,
  { residuals, residualLimit }: Adjustment,
): ReportTable[] {
  const rows = network.observations.map((observation, index) => ({
    observation,
    residual: residuals[index],
  }));
  return [true, false].map((hasAngles) => {
    const [key, valueKind, errorKind] = hasAngles
      ? (['angle', 'angle', 'smallAngle'] as const)
      : (['length', 'smallLength', 'smallLength'] as const);
    return buildTable(
      `${key}_residuals`,
      hasAngles
        ? msg('Residuals of angles')
        : msg('Residuals of distances, heights and coordinates'),
      rows.filter(({ observation }) => isAngular(observation.kind) === hasAngles),
      [
        [
          'observation',
          msg('Observation'),
          'text',
          ({ observation }) => describeNetworkObservation(observation, network),
        ],
        [
          `observed_${key}`,
          msg('Reduced value'),
          valueKind,
          ({ observation }) =>
            hasAngles ? normalizeBearing(observation.value) : observation.value,
        ],
        [`${key}_sigma`, 'σ', errorKind, ({ observation }) => observation.sigma],
        [`${key}_residual`, msg('Residual'), errorKind, ({ residual }) => residual?.value],
        [
          'standardized_residual',
          msg('Standardized'),
          'number',
          ({ residual }) => residual?.standardized,
        ],
        ['redundancy_number', msg('Redundancy'), 'number', ({ residual }) => residual?.redundancy],
        [
          'status',
          msg('Status'),
          'text',
          ({ observation, residual }) =>
            describeResidualStatus(observation, residual, residualLimit),
        ],
      ],
    );
  });
}
