import type { PointPart, TableSlot } from '@/calculators/core/tableSlots';
import { formatLabel, getLabelId, type Message, msg } from '@/core/message';
import { computeMinimum } from '@/core/statistics';
import { describeEntry } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry, parseLiteral } from '@/quantities/parseEntry';
import type { AngleFormat, EntryFormat } from '@/quantities/units';

import { type HeaderRole, normalizeHeader, parseHeaderCell } from '../table/parseHeaderCell';
import {
  AREA_UNIT_PREFIX,
  LABEL_SYNONYMS,
  SLOPE_DISTANCE_SYNONYMS,
  UNIT_PATTERNS,
} from './headerVocabulary';

export const PART_ROLES: Record<PointPart, HeaderRole> = {
  name: 'name',
  e: 'easting',
  n: 'northing',
  z: 'height',
};

export const GRID_COORDINATES_ONLY = msg(
  'This table takes grid coordinates. Import latitudes and longitudes on the Points tab, then choose the points here.',
);

function splitHeader(text: string): { name: string; unit: string | null } {
  const header = normalizeHeader(text.replace('²', '2').replace('³', '3'));
  const [unit = null, pattern = ''] = UNIT_PATTERNS.find(([, item]) => item.test(header)) ?? [];
  const hasBrackets = /[([]/.test(text);
  const name = hasBrackets
    ? normalizeHeader(text.replace(/[([].*/s, ''))
    : header.replace(pattern, '');
  return { name, unit };
}

/** How well `text` names `slot`: lower is better, and Infinity is no match. */
function rankHeader(text: string, { part, label }: TableSlot, hasZenith: boolean): number {
  const { name, unit } = splitHeader(text);
  if (unit === 'volume') return Infinity;
  if (part) {
    const header = parseHeaderCell(text) ?? parseHeaderCell(name);
    return header?.meaning === PART_ROLES[part]
      ? header.rank + (header.isExact ? 0 : 10)
      : Infinity;
  }
  const labelId = normalizeHeader(getLabelId(label));
  const headers = [labelId, normalizeHeader(formatLabel(label))];
  if (name.length > 2 && headers.some((header) => header.startsWith(name))) return 0;
  const synonyms =
    hasZenith && labelId === 'distance' ? SLOPE_DISTANCE_SYNONYMS : LABEL_SYNONYMS[labelId];
  return (synonyms ?? []).indexOf(name) + 1 || Infinity;
}

/** The slot that each cell names, or null. */
export function matchHeader(cells: string[], slots: TableSlot[]): (TableSlot | null)[] {
  const hasZenith = slots.some(({ columnKey }) => columnKey === 'zenith');
  const matchedSlots = cells.map((): TableSlot | null => null);
  for (const slot of slots) {
    const ranks = cells.map((text, index) =>
      matchedSlots[index] ? Infinity : rankHeader(text, slot, hasZenith),
    );
    const bestRank = computeMinimum(ranks, (rank) => rank);
    if (bestRank < Infinity) matchedSlots[ranks.indexOf(bestRank)] = slot;
  }
  return matchedSlots;
}

/** Returns the function that marks a cell with its header's unit, unless `format` has that unit. */
export function createUnitMarker(
  header: string,
  kind: EntryKind | null | undefined,
  format: EntryFormat,
): (text: string) => string {
  const { unit } = splitHeader(header);
  const isAngleUnit = unit === 'dms' || unit === 'decimal' || unit === 'gon';
  const angleFormat: AngleFormat = format.angleFormat === 'quadrant' ? 'dms' : format.angleFormat;
  if (isAngleUnit && unit !== angleFormat && (kind === 'bearing' || kind === 'angle')) {
    const headerFormat: EntryFormat = { ...format, angleFormat: unit };
    return (text) => {
      const parseResult = parseEntry(text, kind, headerFormat);
      // The suffix keeps an invalid value from being read in the table's format.
      return parseResult.ok
        ? describeEntry(parseResult.value, kind, headerFormat)
        : text && `${text} ${unit}`;
    };
  }
  const isMeasure = kind === 'length' || kind === 'chainage' || kind === 'area';
  // A plain "ft" is the project's own foot.
  if (!unit || isAngleUnit || !isMeasure || format.lengthUnit.endsWith(unit)) return (text) => text;
  const suffix = kind === 'area' ? AREA_UNIT_PREFIX + unit : unit;
  return (text) => {
    // A suffix would apply to the last operand of a sum only. With brackets, the cell is refused.
    if (!parseLiteral(text, kind, format).ok && parseEntry(text, kind, format).ok)
      return `(${text}) ${suffix}`;
    return /\d$/.test(text) ? `${text} ${suffix}` : text;
  };
}

/** Why columns under this header cannot fill `slots` from left to right; null when they can. */
export function findHeaderConflict(
  cells: string[],
  slots: (TableSlot | null)[],
  tableSlots: TableSlot[],
): Message | null {
  const matchedSlots = matchHeader(cells, tableSlots);
  for (const [index, text] of cells.entries()) {
    const slot = slots[index];
    if (!slot?.entryKind) continue;
    const meaning = slot.part && parseHeaderCell(text)?.meaning;
    if (meaning === 'latitude' || meaning === 'longitude') {
      return GRID_COORDINATES_ONLY;
    }
    if ((meaning === 'x' && slot.part !== 'e') || (meaning === 'y' && slot.part !== 'n')) {
      return msg('X and Y can each mean either axis. Head the columns E and N, then paste again.');
    }
    if (matchedSlots[index] && matchedSlots[index] !== slot) {
      const labels = tableSlots.map(({ label }) => formatLabel(label)).join(', ');
      return msg(
        'The {text} column would go under {label}. Head the columns {labels}, then paste again.',
        { text, label: slot.label, labels },
      );
    }
  }
  return null;
}
