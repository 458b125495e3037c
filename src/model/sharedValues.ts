import { dequal } from 'dequal/lite';

import type { Calculation } from './calculation';
import type { CopySource, SharedValues } from './draft';
import type { Polyline } from './geometry';

/** Only the plan shape of `line`, in a form that is equal before and after it is stored. */
export function copyBoundary({ vertices, isClosed }: Polyline): Polyline {
  return {
    // Adding 0 turns -0 into 0, as JSON does.
    vertices: vertices.map(({ e, n, bulge = 0 }) => ({ e: e + 0, n: n + 0, bulge: bulge + 0 })),
    isClosed,
  };
}

export function getSharedValues({ draft, result }: Calculation): SharedValues {
  const boundary = result?.geometry?.lines.find(({ kind }) => kind === 'boundary');
  const texts: SharedValues['texts'] = {};
  for (const [key, value] of Object.entries(draft.values))
    if (typeof value === 'string') texts[key] = value;
  return {
    texts,
    lengthUnit: draft.format.lengthUnit,
    ...(boundary && { boundary: copyBoundary(boundary) }),
  };
}

/** The texts `keys` of `calculation`, and its boundary if `copiesBoundary`. */
export function createCopySource(
  calculation: Calculation,
  keys: readonly string[],
  copiesBoundary: boolean,
): CopySource {
  const { boundary, texts, lengthUnit } = getSharedValues(calculation);
  return {
    calculationId: calculation.id,
    texts: Object.fromEntries(Object.entries(texts).filter(([key]) => keys.includes(key))),
    lengthUnit,
    ...(copiesBoundary && boundary && { boundary }),
  };
}

export function isCopyCurrent(copy: CopySource, values: SharedValues): boolean {
  return (
    (!copy.boundary || !values.boundary || dequal(copy.boundary, values.boundary)) &&
    Object.entries(copy.texts).every(
      ([key, text]) => text === values.texts[key] && copy.lengthUnit === values.lengthUnit,
    )
  );
}
