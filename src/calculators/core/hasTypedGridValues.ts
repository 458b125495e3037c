import { type Draft, type PointValue } from '@/model/draft';

import type { Fields } from './fields';
import { mapDraft } from './mapDraft';

/** Whether `draft` holds a typed coordinate or bearing, which is true on one grid only. */
export function hasTypedGridValues(fields: Fields, draft: Draft): boolean {
  let isFound = false;
  mapDraft(fields, draft, (value, field) => {
    if (field.kind === 'point') {
      const { link, e } = value as PointValue;
      isFound ||= !link && e.trim() !== '';
    } else if (field.kind === 'bearing' || 'isEastComponent' in field) {
      isFound ||= (value as string).trim() !== '';
    }
    return value;
  });
  return isFound;
}
