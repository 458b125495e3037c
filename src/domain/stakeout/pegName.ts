import { formatTrimmed } from '@/quantities/formatNumber';
import { formatValue } from '@/quantities/formatQuantity';
import { METRES_PER_UNIT, type Units } from '@/quantities/units';

import type { StakeTarget } from './stakeTarget';

/** A chainage and offset as written on a peg: `460`, `0+460 R3.5`. `chainage` may be null. */
export function formatPegName(chainage: number | null, offset: number, units: Units): string {
  const offsetText = formatTrimmed(Math.abs(offset) / METRES_PER_UNIT[units.lengthUnit], 3);
  const parts = [
    chainage !== null &&
      formatValue({ kind: 'chainage', value: chainage }, { ...units, decimals: 3 }).replace(
        /\.?0+$/,
        '',
      ),
    offset !== 0 && `${offset < 0 ? 'L' : 'R'}${offsetText}`,
  ];
  return parts.filter(Boolean).join(' ');
}

/** `stakedChainage` names a peg on a line for which no chainage was chosen. */
export function getPegName(
  { name, design }: StakeTarget,
  stakedChainage: number | null,
  units: Units,
): string {
  if (design.kind !== 'line') return name;
  const { line, distance, offset } = design;
  const chainage = distance === null ? stakedChainage : line.computeStation(distance).chainage;
  return `${name} ${formatPegName(chainage, offset, units)}`;
}
