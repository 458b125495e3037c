import type { Alignment } from '@/domain/alignment/alignment';
import type { Crossfall, DesignSection } from '@/domain/earthworks/crossfall';
import type { Warning } from '@/domain/outcome';
import type { ReportValue } from '@/reports/report';

import { createValue, type RowColumn } from '../core/reportParts';

const MAX_LISTED_NAMES = 8;

/** The alignment's name, and the grid or ground choice that was made where it was computed. */
export function describeAlignment(
  { scaleFactor }: Alignment,
  name = 'Straight line',
): ReportValue[] {
  return [
    createValue('centreline', 'Centreline', 'text', name),
    createValue('distance_basis', 'Distances', 'text', scaleFactor === 1 ? 'unscaled' : 'ground'),
    createValue('scale_factor', 'Factor applied', 'factor', scaleFactor),
  ];
}

export function describeCrossfall({ left, right }: Crossfall): ReportValue[] {
  if (left === 0 && right === 0) return [];
  return [
    createValue('left_crossfall', 'Left crossfall', 'percent', left),
    createValue('right_crossfall', 'Right crossfall', 'percent', right),
  ];
}

export function describeDesignSection({
  crossfall,
  edgeOffset,
  depth,
}: DesignSection): ReportValue[] {
  return [
    ...describeCrossfall(crossfall),
    ...(edgeOffset ? [createValue('edge_offset', 'Edge offset', 'length', edgeOffset)] : []),
    ...(depth ? [createValue('depth', 'Depth below profile', 'length', depth)] : []),
  ];
}

/** One warning that lists `names` after `reason`, or none when there are no names. */
export function warnByName(code: string, reason: string, names: readonly string[]): Warning[] {
  if (names.length === 0) return [];
  const unlistedCount = names.length - MAX_LISTED_NAMES;
  const list = names.slice(0, MAX_LISTED_NAMES).join(', ');
  return [
    { code, message: `${reason}: ${list}${unlistedCount > 0 ? ` and ${unlistedCount} more` : ''}` },
  ];
}

/** A column that appears only when the alignment has station equations. */
export function createZoneColumn({ equations }: Alignment): RowColumn<{ distance: number }> {
  const getZone = ({ distance }: { distance: number }): number | null =>
    equations.length === 0
      ? null
      : 1 + equations.filter((equation) => equation.distance <= distance).length;
  return ['zone', 'Zone', 'count', getZone];
}
