import type { ViewStyle } from 'react-native';

import type { ColumnField } from '@/calculators/core/fields';
import type { PointPart, TableSlot } from '@/calculators/core/tableSlots';
import { formatLabel } from '@/core/message';
import { computeSum } from '@/core/statistics';
import { getEntryUnit } from '@/quantities/formatEntry';
import type { EntryFormat } from '@/quantities/units';
import { measureLine } from '@/reports/drawing/text';
import { TEXT_STYLES } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

export const SLOT_GAP = SPACING.xs + 2;

/** Widths in dp, at normal text size, that show a typical value whole: a northing has 11 characters. */
const PART_WIDTHS: Record<PointPart, number> = { name: 48, e: 102, n: 112, z: 88 };

export const NAME_AND_BUTTON_WIDTH = 164;
export const AXIS_PAIR_WIDTH = PART_WIDTHS.e + PART_WIDTHS.n + 2 * SLOT_GAP;

export function getSlotWidth(column: ColumnField, part: PointPart | null): number {
  if (part) return PART_WIDTHS[part];
  switch (column.kind) {
    case 'choice':
      return column.options.reduce(
        (width, { label }) => width + 24 + 9 * formatLabel(label).length,
        0,
      );
    case 'toggle':
      return 220;
    case 'text':
      if (column.isBuildingMark) return 200;
      return column.isNarrow ? 58 : 66;
    case 'bearing':
      return 108;
    case 'angle':
      return 100;
    case 'chainage':
      return column.isNarrow ? 72 : 84;
    default:
      return column.isNarrow ? 66 : 72;
  }
}

/** Mean advance of a character in the label style, in dp. */
const LABEL_CHARACTER_WIDTH = 7;

/** Under its own label, a cell also needs room for that label and its unit on one line. */
export function getLabelledWidth(
  { column, label, entryKind }: TableSlot,
  format: EntryFormat,
): number {
  const text = entryKind
    ? `${formatLabel(label)} (${getEntryUnit(entryKind, format)})`
    : formatLabel(label);
  return Math.max(getSlotWidth(column, null), text.length * LABEL_CHARACTER_WIDTH);
}

/** Slots share a line in proportion to their widths, and wrap where the line is too short. */
export function getSlotStyle(width: number, fontScale: number): ViewStyle {
  return { flexGrow: width, flexShrink: 1, flexBasis: width * fontScale };
}

/** A slot that is narrowed to this fraction of its width still shows most values whole. */
const MIN_SLOT_SCALE = 0.92;

/** Whether `slots` fit one line of `lineWidth` dp, with no word of a column header broken. */
export function canFitOneLine(
  slots: readonly TableSlot[],
  lineWidth: number,
  fontScale: number,
): boolean {
  const widths = slots.map(({ column, part }) => getSlotWidth(column, part));
  const scale =
    (lineWidth - SLOT_GAP * (slots.length - 1)) /
    (computeSum(widths, (width) => width) * fontScale);
  const fitsHeader = ({ label }: TableSlot, index: number): boolean =>
    formatLabel(label)
      .split(' ')
      .every(
        (word) => measureLine(word, TEXT_STYLES.strongLabel.fontSize) <= widths[index] * scale,
      );
  return scale >= MIN_SLOT_SCALE && slots.every(fitsHeader);
}
