import { findPartName } from '@/model/datasets/road';
import { formatTrimmed } from '@/quantities/formatNumber';
import { formatValue } from '@/quantities/formatQuantity';
import { METRES_PER_UNIT, type Units } from '@/quantities/units';

import type { RoadTarget } from './roadTarget';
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

/** `460 Kerb L`, `460 Kerb L OS1` or `460 CATCH R`. `chainage` may be null. */
export function formatRoadPegName(
  { road, link }: Pick<RoadTarget, 'road' | 'link'>,
  chainage: number | null,
  offset: number,
  units: Units,
): string {
  if (link.part === 'centreline') return formatPegName(chainage, offset, units);
  const parts = [
    formatPegName(chainage, 0, units),
    link.part === 'batter' ? 'CATCH' : findPartName(road.strings, link.stringId),
    link.side === 'left' ? 'L' : 'R',
    offset !== 0 && `OS${formatTrimmed(offset / METRES_PER_UNIT[units.lengthUnit], 3)}`,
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
  const { line, distance, offset, road } = design;
  const chainage = distance === null ? stakedChainage : line.computeStation(distance).chainage;
  const pegName = road
    ? formatRoadPegName(road, chainage, offset, units)
    : formatPegName(chainage, offset, units);
  return `${name} ${pegName}`;
}
