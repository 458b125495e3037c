import type { Warning } from '@/core/outcome';
import type { Vertex } from '@/model/geometry';
import type { Cell, Column, OutputPoint, ReportValue } from '@/model/report';
import { formatNameList } from '@/quantities/formatText';

import { type DistanceScale, getAppliedFactor } from './distanceScale';

export function createValue(
  key: string,
  label: string,
  kind: Column['kind'],
  value: Cell,
): ReportValue {
  return { key, label, kind, value };
}

export function omitEmptyValues(values: ReportValue[]): ReportValue[] {
  return values.filter(({ value }) => value !== null);
}

/** Values with the keys `<key>_e`, `<key>_n` and, where there is one, `<key>_elevation`. */
export function createPositionValues(
  key: string,
  label: string,
  { e, n, z }: Vertex,
): ReportValue[] {
  return omitEmptyValues([
    createValue(`${key}_e`, `${label} E`, 'easting', e),
    createValue(`${key}_n`, `${label} N`, 'northing', n),
    createValue(`${key}_elevation`, `${label} elevation`, 'length', z ?? null),
  ]);
}

export function describeScale(scale: DistanceScale): ReportValue[] {
  const basis = scale.combinedFactor === null ? 'unscaled' : scale.basis;
  return [
    createValue('distance_basis', 'Distances', 'text', basis),
    createValue('scale_factor', 'Factor applied', 'factor', getAppliedFactor(scale)),
  ];
}

export function createOutputPoint(
  key: string,
  name: string,
  { e, n, z }: Vertex,
  code: string | null = null,
): OutputPoint {
  return { key, name, code, e, n, z: z ?? null };
}

const MAX_WARNING_NAME_COUNT = 8;

/** One warning that lists `names` after `reason`, or none when there are no names. */
export function warnByName(code: string, reason: string, names: readonly string[]): Warning[] {
  if (names.length === 0) return [];
  return [{ code, message: `${reason}: ${formatNameList(names, MAX_WARNING_NAME_COUNT)}` }];
}
