import type { Draft } from '@/model/draft';
import type { Polyline } from '@/model/geometry';

import { findSide, getSideCurve } from '../../core/boundarySides';
import { parseInput } from '../../core/parseInput';
import { AREA_FIELDS } from './areaFields';

/** A side of an Area that is entered as straight, although another result has an arc between its corners. */
export interface KnownArc {
  rowId: string;
  fromName: string;
  toName: string;
  /** On the grid, in metres. */
  radius: number;
  /** In degrees, positive to the right. */
  sweep: number;
}

export function listKnownArcs(draft: Draft, lines: readonly Polyline[]): KnownArc[] {
  const rows = parseInput(AREA_FIELDS, draft).input.points;
  return rows.flatMap(({ rowId, point: from, turn }, index) => {
    const nextIndex = (index + 1) % rows.length;
    const to = rows[nextIndex].point;
    const side = from && to && (turn ?? 'straight') === 'straight' && findSide(lines, from, to);
    const curve = side && getSideCurve(lines, side);
    if (!from || !to || !curve) return [];
    const { radius, sweep } = curve;
    return {
      rowId,
      fromName: from.name || String(index + 1),
      toName: to.name || String(nextIndex + 1),
      radius,
      sweep,
    };
  });
}
