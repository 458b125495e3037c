import { type Label, msg } from '@/core/message';
import type { Warning } from '@/core/outcome';
import type { Vertex } from '@/model/geometry';
import type { Cell, Column, OutputPoint, ReportValue } from '@/model/report';
import { describeNameList } from '@/quantities/formatText';

import { type DistanceScale, getAppliedFactor } from './distanceScale';

export function createValue(
  key: string,
  label: Label,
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
  label: Label,
  { e, n, z }: Vertex,
): ReportValue[] {
  return omitEmptyValues([
    createValue(`${key}_e`, msg('{label} E', { label }), 'easting', e),
    createValue(`${key}_n`, msg('{label} N', { label }), 'northing', n),
    createValue(`${key}_elevation`, msg('{label} elevation', { label }), 'length', z ?? null),
  ]);
}

const BASIS_NAMES = { grid: msg('grid'), ground: msg('ground') };

export function describeScale(scale: DistanceScale): ReportValue[] {
  const basis = scale.combinedFactor === null ? msg('unscaled') : BASIS_NAMES[scale.basis];
  return [
    createValue('distance_basis', msg('Distances'), 'text', basis),
    createValue('scale_factor', msg('Factor applied'), 'factor', getAppliedFactor(scale)),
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
export function warnByName(code: string, reason: Label, names: readonly string[]): Warning[] {
  if (names.length === 0) return [];
  return [
    {
      code,
      message: msg('{reason}: {names}', {
        reason,
        names: describeNameList(names, MAX_WARNING_NAME_COUNT),
      }),
    },
  ];
}
