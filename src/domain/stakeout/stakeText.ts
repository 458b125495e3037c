import { includeIf } from '@/core/lists';
import { type Message, t } from '@/core/message';
import { formatTrimmed } from '@/quantities/formatNumber';
import { formatValue } from '@/quantities/formatQuantity';
import type { Units } from '@/quantities/units';

import type { SectionPoint } from '../earthworks/crossSection';
import type { StakeSolution } from './design';

/**
 * What to write on a slope stake at the pole, one line for each item. Each cut or fill is from the
 * ground at the stake. Null for any other target.
 */
export function listStakeLines(
  { slopeStake, linePosition, poleLevel: level = null }: StakeSolution,
  units: Units,
): string[] | null {
  if (!slopeStake || !linePosition || level === null) return null;
  const { hinge, catchPoint, slope, isOffsetStake } = slopeStake;
  const { station, offset } = linePosition;
  const format = { ...units, decimals: 2 };
  const formatLength = (value: number): string =>
    formatValue({ kind: 'length', value: Math.abs(value) }, format);
  const describeMove = (to: SectionPoint): Message['values'] => ({
    isCut: level > to.level,
    height: formatLength(level - to.level),
    run: formatLength(offset - to.offset),
  });
  return [
    ...includeIf(
      isOffsetStake,
      t(
        'OS {run}, {isCut, select, true {C} other {F}} {height} to catch',
        describeMove(catchPoint),
      ),
    ),
    t('{isCut, select, true {C} other {F}} {height} @ {run} to hinge, 1 in {slope}', {
      ...describeMove(hinge),
      slope: formatTrimmed(slope, 2),
    }),
    t('Ch {chainage}, {offset} {isLeft, select, true {L} other {R}}', {
      chainage: formatValue({ kind: 'chainage', value: station.chainage }, format),
      offset: formatLength(offset),
      isLeft: offset < 0,
    }),
  ];
}
