import type { Draft } from '@/model/draft';

import type { Fields } from './fields';
import { mapDraft } from './mapDraft';

const SERIES_LETTERS = ['', ...'BCDEFGHJKLMNPQRSTUVWXYZ'];

/** Gives each name prefix of a new draft its first unused series: T, then TB, TC, and so on. */
export function assignNamePrefixes(
  fields: Fields,
  draft: Draft,
  isTaken: (name: string) => boolean,
): Draft {
  // Number 1 is not stored when the figure starts on a project point.
  const isUnused = (prefix: string): boolean => !isTaken(`${prefix}1`) && !isTaken(`${prefix}2`);
  return mapDraft(fields, draft, (value, field) =>
    field.kind === 'text' && field.isNamePrefix
      ? (SERIES_LETTERS.map((letter) => field.defaultText + letter).find(isUnused) ?? value)
      : value,
  );
}
