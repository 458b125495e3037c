import { type BuildingMark, findBuildingMark } from '@/domain/buildings/buildingPlan';
import type { PlanePoint } from '@/model/geometry';
import { formatTrimmed } from '@/quantities/formatNumber';
import { parseLength } from '@/quantities/parseLength';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

/** A text field is not converted with its draft, so each coordinate states its exact unit. */
const UNIT_SUFFIXES: Record<LengthUnit, string> = { m: 'm', ft: 'ift', 'us-ft': 'sft' };
const DRAWN_POSITION = /^(-?[\d.]+ ?(?:m|mm|[is]ft)) ?; ?(-?[\d.]+ ?(?:m|mm|[is]ft))$/i;

/** The text of a mark that has no name: its drawn x and y, as in `-0.9m; 12.9m`. */
export function formatDrawnPosition({ e, n }: PlanePoint, lengthUnit: LengthUnit): string {
  return [e, n]
    .map(
      (value) => formatTrimmed(value / METRES_PER_UNIT[lengthUnit], 4) + UNIT_SUFFIXES[lengthUnit],
    )
    .join('; ');
}

/** `text` is the name of one of `marks`, or a drawn position. */
export function parseMarkText(
  marks: readonly BuildingMark[],
  text: string,
): BuildingMark | undefined {
  const [e, n] = (DRAWN_POSITION.exec(text)?.slice(1) ?? []).map((part) =>
    parseLength(part, { lengthUnit: 'm', angleFormat: 'decimal', decimalSeparator: '.' }),
  );
  return e?.ok && n.ok
    ? { key: text, name: text, code: '', e: e.value, n: n.value }
    : findBuildingMark(marks, text);
}
