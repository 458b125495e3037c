import type { Draft, PointValue } from '@/model/draft';
import { formatEntry } from '@/quantities/formatEntry';
import { type EntryKind, parseEntry } from '@/quantities/parseEntry';
import type { EntryFormat } from '@/quantities/units';

import { createLinkedPoint } from './draft';
import { type Field, type Fields, isNumberField } from './fields';
import { mapDraft } from './mapDraft';

function isAffected(kind: Field['kind'], from: EntryFormat, to: EntryFormat): boolean {
  if (kind === 'bearing' || kind === 'angle') return from.angleFormat !== to.angleFormat;
  return (
    ['length', 'chainage', 'area', 'point'].includes(kind) && from.lengthUnit !== to.lengthUnit
  );
}

/**
 * Rewrites a draft's texts so that they keep their values in `format`. Text that cannot be read is
 * kept. If the new format would read such a text, as decimal degrees read the invalid DMS `10.75`,
 * it is returned as `blockingText`, because converting would change its meaning.
 */
export function convertDraft(
  fields: Fields,
  draft: Draft,
  format: EntryFormat,
): { draft: Draft; blockingText: string | null } {
  let blockingText: string | null = null;
  const convertText = (text: string, kind: EntryKind): string => {
    const parseResult = parseEntry(text, kind, draft.format);
    if (parseResult.ok) return formatEntry(parseResult.value, kind, format);
    if (parseEntry(text, kind, format).ok) blockingText ??= text;
    return text;
  };
  const convertPoint = (point: PointValue): PointValue => {
    const [e, n, z] = [point.e, point.n, point.z].map((text) => convertText(text, 'length'));
    if (!point.link) return { ...point, e, n, z };
    const linkedPoint = createLinkedPoint(point.link, format);
    return { ...point, ...linkedPoint, z: point.hasOwnElevation ? z : linkedPoint.z || z };
  };
  const { values } = mapDraft(fields, draft, (value, { kind }) => {
    if (!isAffected(kind, draft.format, format)) return value;
    return kind === 'point'
      ? convertPoint(value as PointValue)
      : convertText(value as string, kind as EntryKind);
  });
  return { draft: { ...draft, format, values }, blockingText };
}

/** Fields store decimal points. A format version 1 draft can have the decimal commas of its device. */
export function convertToDecimalPoints(fields: Fields, draft: Draft): Draft {
  if (draft.format.decimalSeparator === '.') return draft;
  const format: EntryFormat = { ...draft.format, decimalSeparator: '.' };
  const convertText = (text: string, kind: EntryKind): string =>
    /^[^,]*,[^,.]*$/.test(text) && parseEntry(text, kind, draft.format).ok
      ? text.replaceAll('.', '').replace(',', '.')
      : text;
  const { values } = mapDraft(fields, draft, (value, field) => {
    if (field.kind === 'dataset' || field.kind === 'pointSet') return value;
    if (isNumberField(field)) return convertText(value as string, field.kind);
    if (field.kind !== 'point') return value;
    const point = value as PointValue;
    const [e, n, z] = [point.e, point.n, point.z].map((text) => convertText(text, 'length'));
    return { ...point, e, n, z };
  });
  return { ...draft, format, values };
}
