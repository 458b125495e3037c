import type { SurveyPoint } from '@/model/point';

import { createNameRegistry } from './nameRegistry';

/** A point or a line. */
type Feature = Pick<SurveyPoint, 'attributes'>;

/** The name under which each attribute of `features` is written: its own, or with a suffix if that is reserved. */
export function assignAttributeNames(
  features: readonly Feature[],
  reservedNames: readonly string[],
): Map<string, string> {
  const registerName = createNameRegistry();
  reservedNames.forEach(registerName);
  const names = new Map<string, string>();
  for (const { attributes = [] } of features) {
    for (const [name] of attributes) if (!names.has(name)) names.set(name, registerName(name));
  }
  return names;
}

/** The feature's value of each of `names`; null where it has none. */
export function listAttributeValues(
  { attributes }: Feature,
  names: readonly string[],
): (string | null)[] {
  const values = attributes && new Map(attributes);
  return names.map((name) => values?.get(name) ?? null);
}
