import { dequal } from 'dequal/lite';

import { computeDistance } from '@/domain/geometry/plane';
import { CREW_ATTRIBUTE } from '@/model/crew';
import { isPlotted, type SurveyPoint } from '@/model/point';

/** How two points of one name differ. Lengths are in metres, and null where a point lacks the value. */
export interface DuplicateComparison {
  name: string;
  /** `identical` adds nothing to the first point. `sameMark` is another observation of it. */
  kind: 'identical' | 'sameMark' | 'different';
  distance: number | null;
  /** The second point's elevation minus the first's. */
  heightDifference: number | null;
  /** The code of the second point, where it has one that differs. */
  newCode?: string;
}

/** Metres. Covers the rounding of exported coordinates to 4 decimals. */
export const MAX_ROUNDING_DIFFERENCE = 1e-4;
/** Metres. Between these limits, one mark spans three times the combined GNSS accuracy. */
const MIN_MARK_RADIUS = 0.1;
const MAX_MARK_RADIUS = 2;

function addsInformation(first: SurveyPoint, second: SurveyPoint): boolean {
  const attributes = new Map(first.attributes);
  return (
    (['code', 'observation', 'positionOrigin', 'levelOrigin'] as const).some(
      (key) => second[key] !== null && !dequal(first[key], second[key]),
    ) ||
    (second.z !== null && Math.abs(second.z - (first.z ?? Infinity)) >= MAX_ROUNDING_DIFFERENCE) ||
    (second.attributes ?? []).some(
      ([name, value]) => name !== CREW_ATTRIBUTE && attributes.get(name) !== value,
    )
  );
}

export function compareDuplicate(first: SurveyPoint, second: SurveyPoint): DuplicateComparison {
  const distance = isPlotted(first) && isPlotted(second) ? computeDistance(first, second) : null;
  const heightDifference = first.z === null || second.z === null ? null : second.z - first.z;
  const values = {
    name: second.name,
    distance,
    heightDifference,
    ...(second.code && second.code !== first.code ? { newCode: second.code } : null),
  };
  const accuracy = Math.hypot(
    first.observation?.horizontalAccuracy ?? 0,
    second.observation?.horizontalAccuracy ?? 0,
  );
  if (
    distance === null ||
    distance > Math.min(MAX_MARK_RADIUS, Math.max(MIN_MARK_RADIUS, 3 * accuracy))
  )
    return { ...values, kind: 'different' };
  const isIdentical = distance < MAX_ROUNDING_DIFFERENCE && !addsInformation(first, second);
  return { ...values, kind: isIdentical ? 'identical' : 'sameMark' };
}
