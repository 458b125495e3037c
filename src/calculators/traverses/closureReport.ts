import { createValue } from '@/calculators/core/reportParts';
import { includeIf } from '@/core/lists';
import type { RichText } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import { computeBearing, ORIGIN } from '@/domain/geometry/plane';
import { type Closure, computePrecision, isClosureAccepted } from '@/domain/traverse/closure';
import type { Check, ReportValue } from '@/model/report';

/** In degrees. A larger misclosure is a blunder, which a count of seconds would disguise. */
const MAX_SMALL_ANGLE = 5 / 60;

export function buildClosureHeadline(closure: Closure): ReportValue[] {
  const precision = computePrecision(closure);
  return [
    precision === null
      ? createValue('precision', 'Precision', 'text', 'Perfect closure')
      : createValue('precision', 'Precision', 'ratio', precision),
    createValue('misclosure', 'Misclosure', 'length', closure.linearMisclosure),
  ];
}

export function buildMisclosureValues(closure: Closure): ReportValue[] {
  const bearing = computeBearing(ORIGIN, { e: closure.misE, n: closure.misN });
  return [
    createValue('misclosure_e', 'Misclosure E', 'easting', closure.misE),
    createValue('misclosure_n', 'Misclosure N', 'northing', closure.misN),
    ...includeIf(
      computePrecision(closure) !== null,
      createValue('misclosure_bearing', 'Misclosure bearing', 'bearing', bearing),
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
  const isLargeAngle = kind === 'smallAngle' && Math.abs(value) > MAX_SMALL_ANGLE;
  const detail: RichText = [
    { kind: isLargeAngle ? 'angle' : kind, value: Math.abs(value) },
    isPassed ? ', within ' : ', outside ',
    { kind, value: limit },
  ];
  return { key, label, isPassed, detail };
}
