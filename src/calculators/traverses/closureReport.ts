import { createValue } from '@/calculators/core/reportParts';
import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import { computeBearing, ORIGIN } from '@/domain/geometry/plane';
import { type Closure, computePrecision, isClosureAccepted } from '@/domain/traverse/closure';
import type { Check, ReportValue } from '@/model/report';

export function buildClosureHeadline(closure: Closure): ReportValue[] {
  const precision = computePrecision(closure);
  return [
    precision === null
      ? createValue('precision', msg('Precision'), 'text', msg('Perfect closure'))
      : createValue('precision', msg('Precision'), 'ratio', precision),
    createValue('misclosure', msg('Misclosure'), 'length', closure.linearMisclosure),
  ];
}

export function buildMisclosureValues(closure: Closure): ReportValue[] {
  const bearing = computeBearing(ORIGIN, { e: closure.misE, n: closure.misN });
  return [
    createValue('misclosure_e', msg('Misclosure E'), 'easting', closure.misE),
    createValue('misclosure_n', msg('Misclosure N'), 'northing', closure.misN),
    ...includeIf(
      computePrecision(closure) !== null,
      createValue('misclosure_bearing', msg('Misclosure bearing'), 'bearing', bearing),
    ),
  ];
}

export function buildClosureCheck(closure: Closure, denominator: number): Check {
  const precision = computePrecision(closure);
  const isPassed = isClosureAccepted(closure, denominator);
  const limit = { kind: 'ratio', value: denominator } as const;
  const isRoundedToLimit = precision !== null && Math.round(precision) >= denominator;
  const failureKind = isRoundedToLimit ? 'marginal' : 'fail';
  const detail =
    precision === null
      ? msg('No misclosure, within {limit}', { limit })
      : msg(
          '{status, select, pass {{precision}, within} marginal {{precision} when rounded, just outside} other {{precision}, outside}} {limit}',
          {
            status: isPassed ? 'pass' : failureKind,
            precision: { kind: 'ratio', value: precision },
            limit,
          },
        );
  return { key: 'closure', label: msg('Closure'), isPassed, detail };
}

/** A check of a signed value against a limit on its magnitude. */
export function buildLimitCheck(
  key: string,
  label: Label,
  kind: 'length' | 'smallAngle',
  { value, limit }: { value: number; limit: number },
): Check {
  const isPassed = isWithinLimit(value, limit);
  // To the millimetre, a value that just fails would read the same as its limit.
  const isMarginal =
    kind === 'length' && !isPassed && Math.abs(value).toFixed(3) === limit.toFixed(3);
  const displayKind = isMarginal ? 'smallLength' : kind;
  const detail = msg('{value}, {isPassed, select, true {within} other {outside}} {limit}', {
    isPassed,
    value: { kind: displayKind, value: Math.abs(value) },
    limit: { kind: displayKind, value: limit },
  });
  return { key, label, isPassed, detail };
}
