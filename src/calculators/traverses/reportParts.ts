import { computeBearing, type PlanePoint } from '@/domain/geometry/plane';
import type { RichText } from '@/domain/quantity';
import {
  computePrecision,
  isClosureAccepted,
  isWithinLimit,
  type Closure,
} from '@/domain/traverse/closure';
import { ORIGIN } from '@/domain/traverse/traverse';
import type { Cell, Check, Column, ReportTable, ReportValue } from '@/reports/report';

/** A column with the function that gives its cell in each row. Undefined is an empty cell. */
export interface ColumnSource extends Column {
  getCell: (rowIndex: number) => Cell | undefined;
}

export function createColumn(
  key: string,
  label: string,
  kind: Column['kind'],
  getCell: ColumnSource['getCell'],
): ColumnSource {
  return { key, label, kind, getCell };
}

/** An easting and a northing column, with the keys `<key>_e` and `<key>_n`. */
export function createPointColumns(
  key: string,
  labelPrefix: string,
  getPoint: (rowIndex: number) => PlanePoint | undefined,
): ColumnSource[] {
  return [
    createColumn(`${key}_e`, `${labelPrefix}E`, 'easting', (index) => getPoint(index)?.e),
    createColumn(`${key}_n`, `${labelPrefix}N`, 'northing', (index) => getPoint(index)?.n),
  ];
}

export function buildTable(
  key: string,
  title: string,
  rowCount: number,
  sources: readonly ColumnSource[],
): ReportTable {
  return {
    key,
    title,
    columns: sources.map((source) => ({ key: source.key, label: source.label, kind: source.kind })),
    rows: Array.from({ length: rowCount }, (_, index) =>
      sources.map((source) => source.getCell(index) ?? null),
    ),
  };
}

export function createReportValue(
  key: string,
  label: string,
  kind: Column['kind'],
  value: Cell,
): ReportValue {
  return { key, label, kind, value };
}

/** `items` when `condition` holds and otherwise nothing, for spreading into a list. */
export function includeIf<Item>(condition: boolean | null, ...items: Item[]): Item[] {
  return condition ? items : [];
}

export function buildClosureHeadline(closure: Closure): ReportValue[] {
  const precision = computePrecision(closure);
  return [
    precision === null
      ? createReportValue('precision', 'Precision', 'text', 'Perfect closure')
      : createReportValue('precision', 'Precision', 'ratio', precision),
    createReportValue('misclosure', 'Misclosure', 'length', closure.linearMisclosure),
  ];
}

export function buildMisclosureValues(closure: Closure): ReportValue[] {
  const bearing = computeBearing(ORIGIN, { e: closure.misE, n: closure.misN });
  return [
    createReportValue('misclosure_e', 'Misclosure E', 'easting', closure.misE),
    createReportValue('misclosure_n', 'Misclosure N', 'northing', closure.misN),
    ...includeIf(
      computePrecision(closure) !== null,
      createReportValue('misclosure_bearing', 'Misclosure bearing', 'bearing', bearing),
    ),
  ];
}

export function buildClosureCheck(closure: Closure, denominator: number): Check {
  const precision = computePrecision(closure);
  const isPassed = isClosureAccepted(closure, denominator);
  const isRoundedToLimit = precision !== null && Math.round(precision) >= denominator;
  const failure = isRoundedToLimit ? ' when rounded, just outside ' : ', outside ';
  const limit = { kind: 'ratio', value: denominator } as const;
  const detail: RichText =
    precision === null
      ? ['No misclosure, within ', limit]
      : [{ kind: 'ratio', value: precision }, isPassed ? ', within ' : failure, limit];
  return { key: 'closure', label: 'Closure', isPassed, detail };
}

/** A check of a signed value against a limit on its magnitude. */
export function buildLimitCheck(
  key: string,
  label: string,
  kind: 'length' | 'smallAngle',
  { value, limit }: { value: number; limit: number },
): Check {
  const isPassed = isWithinLimit(value, limit);
  const detail: RichText = [
    { kind, value: Math.abs(value) },
    isPassed ? ', within ' : ', outside ',
    { kind, value: limit },
  ];
  return { key, label, isPassed, detail };
}
