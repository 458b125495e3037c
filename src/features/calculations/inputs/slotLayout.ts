import type { ViewStyle } from 'react-native';

import type { ColumnField } from '@/calculators/core/fields';
import type { PointPart } from '@/calculators/core/tableSlots';
import { SPACING } from '@/ui/theme';

export const SLOT_GAP = SPACING.xs + 2;

/** Widths in dp, at normal text size, that show a typical value whole: a northing has 11 characters. */
const PART_WIDTHS: Record<PointPart, number> = { name: 48, e: 102, n: 112, z: 88 };

/** Under its own label, a cell needs room for the label and its unit. */
export const LABELLED_CELL_WIDTH = 112;
export const LABELLED_NAME_WIDTH = 84;
export const AXIS_PAIR_WIDTH = 2 * PART_WIDTHS.n + 2 * SLOT_GAP;

export function getSlotWidth(column: ColumnField, part: PointPart | null): number {
  if (part) return PART_WIDTHS[part];
  switch (column.kind) {
    case 'choice':
      return column.options.reduce((width, { label }) => width + 24 + 9 * label.length, 0);
    case 'toggle':
      return 220;
    case 'text':
      return 66;
    case 'bearing':
    case 'angle':
      return 108;
    case 'chainage':
      return 84;
    default:
      return 72;
  }
}

/** Slots share a line in proportion to their widths, and wrap where the line is too short. */
export function getSlotStyle(width: number, fontScale: number): ViewStyle {
  return { flexGrow: width, flexShrink: 1, flexBasis: width * fontScale };
}
