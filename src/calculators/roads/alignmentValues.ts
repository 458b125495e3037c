import { type Label, msg } from '@/core/message';
import type { Crossfall, DesignSection } from '@/domain/earthworks/crossfall';
import type { Alignment } from '@/model/datasets/alignment';
import type { ReportValue } from '@/model/report';

import { createValue, describeScale } from '../core/reportParts';
import type { RowColumn } from '../core/reportTables';

/** The alignment's name, and the grid or ground choice that was made where it was computed. */
export function describeAlignment(
  { scaleFactor }: Alignment,
  name: Label = msg('Straight line'),
): ReportValue[] {
  return [
    createValue('centreline', msg('Centreline'), 'text', name),
    ...describeScale({ basis: 'ground', combinedFactor: scaleFactor === 1 ? null : scaleFactor }),
  ];
}

export function describeCrossfall({ left, right }: Crossfall): ReportValue[] {
  if (left === 0 && right === 0) return [];
  return [
    createValue('left_crossfall', msg('Left crossfall'), 'percent', left),
    createValue('right_crossfall', msg('Right crossfall'), 'percent', right),
  ];
}

export function describeDesignSection({
  crossfall,
  edgeOffset,
  depth,
}: DesignSection): ReportValue[] {
  return [
    ...describeCrossfall(crossfall),
    ...(edgeOffset ? [createValue('edge_offset', msg('Edge offset'), 'length', edgeOffset)] : []),
    ...(depth ? [createValue('depth', msg('Depth below profile'), 'length', depth)] : []),
  ];
}

/** A column that appears only when the alignment has station equations. */
export function createZoneColumn({ equations }: Alignment): RowColumn<{ distance: number }> {
  const getZone = ({ distance }: { distance: number }): number | null =>
    equations.length === 0
      ? null
      : 1 + equations.filter((equation) => equation.distance <= distance).length;
  return ['zone', msg('Zone'), 'count', getZone];
}
