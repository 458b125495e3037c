import { type BuildingMark, findBuildingMark } from '@/domain/buildings/buildingPlan';
import type { DatasetValue, Draft } from '@/model/draft';
import type { PlanePoint } from '@/model/geometry';
import { formatTrimmed } from '@/quantities/formatNumber';
import { parseLength } from '@/quantities/parseLength';
import { type LengthUnit, METRES_PER_UNIT } from '@/quantities/units';

import { mapDraft } from '../core/mapDraft';
import { BUILDING_FIELDS } from './buildingFields';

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

export function parseDrawnPosition(text: string): PlanePoint | null {
  const [e, n] = (DRAWN_POSITION.exec(text.trim())?.slice(1) ?? []).map((part) =>
    parseLength(part, { lengthUnit: 'm', angleFormat: 'decimal', decimalSeparator: '.' }),
  );
  return e?.ok && n.ok ? { e: e.value, n: n.value } : null;
}

/** `text` is the name of one of `marks`, or a drawn position. */
export function parseMarkText(
  marks: readonly BuildingMark[],
  text: string,
): BuildingMark | undefined {
  const position = parseDrawnPosition(text);
  return position
    ? { ...position, key: text, name: text, code: '' }
    : findBuildingMark(marks, text);
}

/** Maps the text of each mark of a Building `draft` that is not blank. */
export function mapMarkTexts(draft: Draft, mapText: (text: string) => string): Draft {
  return mapDraft(BUILDING_FIELDS, draft, (value, field) =>
    'isBuildingMark' in field && value ? mapText(value as string) : value,
  );
}

export function listMarkTexts(draft: Draft): string[] {
  const texts: string[] = [];
  mapMarkTexts(draft, (text) => {
    texts.push(text);
    return text;
  });
  return texts;
}

/** The dataset on which `draft`, of any calculator, has building marks. */
export function getMarkedDrawingId(draft: Draft): string | undefined {
  const { shape, drawing } = draft.values;
  return shape === 'drawing' && listMarkTexts(draft).length > 0
    ? (drawing as DatasetValue).link?.datasetId
    : undefined;
}
