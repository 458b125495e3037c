import type { Draft } from '@/model/draft';

import { isFieldVisible } from './draft';
import type { Fields } from './fields';

function countProjectInputs(fields: Fields, values: Draft['values']): number {
  return Object.values(fields).filter(
    (field) =>
      (field.kind === 'pointSet' || (field.kind === 'dataset' && !field.isOptional)) &&
      isFieldVisible(field, { fields, values }),
  ).length;
}

/** Sets each choice of a new draft to its first option that needs the least project data. */
export function selectTypedSources(fields: Fields, draft: Draft): Draft {
  let { values } = draft;
  for (const [key, field] of Object.entries(fields)) {
    if (field.kind !== 'choice') continue;
    for (const { value } of field.options) {
      const candidateValues = { ...values, [key]: value };
      if (countProjectInputs(fields, candidateValues) < countProjectInputs(fields, values))
        values = candidateValues;
    }
  }
  return { ...draft, values };
}
