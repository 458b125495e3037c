import { t } from '@/core/message';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

import type { InputPoint } from './fields';

/** A table row's point, named by its row if it has no name. A typed elevation overrides its own. */
export function readRowPoint(
  { point, elevation }: { point: InputPoint; elevation?: number | null },
  index: number,
): InputPoint {
  return {
    ...point,
    name: point.name || t('Point {number}', { number: index + 1 }),
    z: elevation ?? point.z,
  };
}

/** A length as it appears in a point's name or code. */
export function formatNameLength(metres: number, { lengthUnit }: EntryFormat): string {
  return formatTrimmed(metres / METRES_PER_UNIT[lengthUnit], 3);
}

/** `-L3.65` or `-R3.65`; empty on the line itself. */
export function formatOffsetSuffix(offset: number | null, format: EntryFormat): string {
  return offset ? `-${offset < 0 ? 'L' : 'R'}${formatNameLength(Math.abs(offset), format)}` : '';
}
