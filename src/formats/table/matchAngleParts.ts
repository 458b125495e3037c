import { HEMISPHERE_WORDS } from './headerWords';
import { normalizeHeader } from './parseHeaderCell';
import { type ColumnProfile, isNumericColumn } from './profileColumns';
import { type ColumnMap, type GeographicAxis } from './tableLayout';

const HEMISPHERE_HEADER = /\b(n ?s|e ?[wo]|hem\w*|lat\w*|lon\w*)\b/;

/** -1 for south or west, 1 for north or east, and null for any other text. */
export function parseHemisphere(text: string, axis: GeographicAxis): -1 | 1 | null {
  const word = text.toLowerCase();
  if (HEMISPHERE_WORDS[axis].positive.test(word)) return 1;
  return HEMISPHERE_WORDS[axis].negative.test(word) ? -1 : null;
}

/** Finds the columns that hold the minutes, seconds and hemisphere of a latitude and a longitude. */
export function matchAngleParts(profiles: readonly ColumnProfile[], columns: ColumnMap): ColumnMap {
  const parts: ColumnMap = {};
  const isFree = (index: number): boolean =>
    !Object.values({ ...columns, ...parts }).includes(index);
  const continuesAngle = (index: number): boolean =>
    profiles[index - 1]?.type === 'integer' &&
    isFree(index) &&
    isNumericColumn(profiles[index]) &&
    profiles[index].cell?.meaning !== 'height' &&
    profiles[index].texts.every((text) => /^([0-5]?\d|60)([.,]\d*)?$/.test(text));

  for (const axis of ['latitude', 'longitude'] as const) {
    const firstIndex = columns[axis];
    if (firstIndex === undefined) continue;
    let lastIndex = firstIndex;
    for (const part of ['Minutes', 'Seconds'] as const) {
      if (continuesAngle(lastIndex + 1)) parts[`${axis}${part}`] = ++lastIndex;
    }
    const hemisphere = profiles.find(
      ({ index, header, texts }) =>
        isFree(index) &&
        (index === lastIndex + 1 ||
          index === firstIndex - 1 ||
          HEMISPHERE_HEADER.test(normalizeHeader(header))) &&
        texts.filter((text) => parseHemisphere(text, axis)).length * 2 > texts.length,
    );
    if (hemisphere) parts[`${axis}Hemisphere`] = hemisphere.index;
  }
  return parts;
}
