import type { CalculationContext } from '@/calculators/core/definition';
import { getAppliedFactor } from '@/calculators/core/distanceScale';
import { formatNameLength, formatOffsetSuffix, readRowPoint } from '@/calculators/core/outputNames';
import { t } from '@/core/message';
import { createSuccess, type Outcome, requireValue } from '@/core/outcome';
import {
  type Baseline,
  computeOffsetPositions,
  createBaseline,
  divideByInterval,
  divideEqually,
  measureOffsets,
  type OffsetPosition,
} from '@/domain/cogo/baseline';
import type { EntryFormat } from '@/quantities/units';

import type { BaselineForm } from './baselineFields';

interface RowIdentity {
  /** The key of the output point; null for a given point. */
  key: string | null;
  name: string;
  hasTypedName?: true;
  hasChainageName?: true;
  /** The elevation of a measured point. */
  z?: number | null;
}

export type BaselineRow = OffsetPosition & RowIdentity;

function identifyRows(
  positions: Outcome<OffsetPosition[]>,
  identities: RowIdentity[],
): Outcome<BaselineRow[]> {
  if (!positions.ok) return positions;
  return createSuccess(
    positions.value.map((position, index) => ({ ...identities[index], ...position })),
    positions.warnings,
  );
}

function formatPositionName(chainage: number, offset: number | null, format: EntryFormat): string {
  return `CH${formatNameLength(chainage, format)}${formatOffsetSuffix(offset, format)}`;
}

function divideBaseline(baseline: Baseline, input: BaselineForm): Outcome<BaselineRow[]> {
  const distances =
    input.partCount === null
      ? divideByInterval(baseline.length, requireValue(input.interval, 'interval'))
      : divideEqually(baseline.length, input.partCount);
  if (!distances.ok) return distances;
  const offset = input.offset ?? 0;
  const identities = distances.value.map((_, index, { length }): RowIdentity => {
    const isEnd = index === length - 1;
    if (offset === 0 && index === 0) return { key: null, name: input.start.name || t('Start') };
    if (offset === 0 && isEnd) return { key: null, name: input.end.name || t('End') };
    return { key: isEnd ? 'end' : `division-${index}`, name: `D${index}` };
  });
  const requests = distances.value.map((distance) => ({ distance, offset }));
  return identifyRows(
    computeOffsetPositions(baseline, requests, () => ['offset']),
    identities,
  );
}

function computeRows(
  baseline: Baseline,
  input: BaselineForm,
  format: EntryFormat,
): Outcome<BaselineRow[]> {
  if (input.points) {
    const points = input.points.map(readRowPoint);
    return identifyRows(
      measureOffsets(baseline, points),
      points.map(({ name, z }) => ({ key: null, name, z })),
    );
  }
  if (!input.positions) return divideBaseline(baseline, input);
  const requests = input.positions.map(({ chainage, offset }) => ({
    distance: chainage - (input.startChainage ?? 0),
    offset: offset ?? 0,
  }));
  return identifyRows(
    computeOffsetPositions(baseline, requests, (index) => ['positions', index, 'offset']),
    input.positions.map(({ rowId, name, chainage, offset }) => ({
      key: rowId,
      name: name || formatPositionName(chainage, offset, format),
      ...(name ? { hasTypedName: true } : { hasChainageName: true }),
    })),
  );
}

export function computeBaselineResult(
  input: BaselineForm,
  { scale, format }: CalculationContext,
): Outcome<{ baseline: Baseline; rows: BaselineRow[] }> {
  const start = { ...input.start, z: input.startLevel ?? input.start.z };
  const end = { ...input.end, z: input.endLevel ?? input.end.z };
  const baseline = createBaseline({ ...input, start, end }, getAppliedFactor(scale));
  if (!baseline.ok) return baseline;
  const rows = computeRows(baseline.value, input, format);
  if (!rows.ok) return rows;
  return createSuccess({ baseline: baseline.value, rows: rows.value }, [
    ...baseline.warnings,
    ...rows.warnings,
  ]);
}
