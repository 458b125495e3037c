import { dequal } from 'dequal/lite';

import type { Calculation } from './calculation';
import type { CopySource, ReferenceValue, SharedBoundary, SharedValues } from './draft';
import type { Geometry, GeometryLine, LineKind, Polyline, Station } from './geometry';

/** A result has at most one line of these kinds. */
const MAIN_LINE_KINDS: readonly LineKind[] = ['boundary', 'traverse', 'computed'];

/** Whether `copyBoundary` holds the corners of this line of a result. */
export function isSharedLine({ kind }: GeometryLine): boolean {
  return kind === 'division' || MAIN_LINE_KINDS.includes(kind);
}

/** The shape of `line`, in a form that is equal before and after it is stored. A parcel has no heights. */
function copyLine(
  { kind, vertices, isClosed }: GeometryLine,
  stations: readonly Station[],
): SharedBoundary {
  const outputs = stations.filter(({ outputKey }) => outputKey !== null);
  const keysByPosition = new Map(outputs.map(({ e, n, outputKey }) => [`${e} ${n}`, outputKey]));
  return {
    // Adding 0 turns -0 into 0, as JSON does.
    vertices: vertices.map(({ e, n, z, bulge = 0 }) => ({
      e: e + 0,
      n: n + 0,
      ...(z != null && kind !== 'boundary' && { z: z + 0 }),
      bulge: bulge + 0,
    })),
    isClosed,
    cornerKeys: vertices.map(({ e, n }) => keysByPosition.get(`${e} ${n}`) ?? null),
  };
}

export function copyBoundary({ lines, stations }: Geometry): SharedBoundary | undefined {
  const line = lines.find(({ kind }) => MAIN_LINE_KINDS.includes(kind));
  const part = lines.find(({ kind, isClosed }) => kind === 'division' && isClosed);
  return (
    line && { ...copyLine(line, stations), ...(part && { cutOffPart: copyLine(part, stations) }) }
  );
}

export function getSharedValues({ draft, result }: Calculation): SharedValues {
  const boundary = result?.geometry && copyBoundary(result.geometry);
  const texts: SharedValues['texts'] = {};
  const references: Record<string, ReferenceValue> = {};
  for (const [key, value] of Object.entries(draft.values)) {
    if (typeof value === 'string') texts[key] = value;
    else if (typeof value === 'object' && 'link' in value) references[key] = value;
  }
  return {
    texts,
    references,
    lengthUnit: draft.format.lengthUnit,
    ...(boundary && { boundary }),
  };
}

/** `copy` with only the texts and references of the fields `keys`. */
export function selectCopiedFields(copy: CopySource, keys: readonly string[]): CopySource {
  const selectEntries = <Value>(record: Record<string, Value> = {}): Record<string, Value> =>
    Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
  return { ...copy, texts: selectEntries(copy.texts), references: selectEntries(copy.references) };
}

/** The fields `keys` of `calculation`, and its boundary if `copiesBoundary`. */
export function createCopySource(
  calculation: Calculation,
  keys: readonly string[],
  copiesBoundary: boolean,
): CopySource {
  const { boundary, ...values } = getSharedValues(calculation);
  return selectCopiedFields(
    { calculationId: calculation.id, ...values, ...(copiesBoundary && boundary && { boundary }) },
    keys,
  );
}

/** The id of the record that `value` follows. Null for a typed or detached point, and for no dataset. */
export function getReferencedId(value: ReferenceValue): string | null {
  if (value.type === 'dataset') return value.link?.datasetId ?? null;
  return value.link && !value.isDetached ? value.link.pointId : null;
}

/** Reduces a link to its id, because a draft that has copied it reads its values itself. */
function selectReferenceInput(value: ReferenceValue): string | string[] {
  return getReferencedId(value) ?? (value.type === 'point' ? [value.name, value.e, value.n] : []);
}

function hasChangedShape(before?: Polyline, after?: Polyline): boolean {
  if (!before || !after) return false;
  return before.isClosed !== after.isClosed || !dequal(before.vertices, after.vertices);
}

/** An entry that was stored without `references` counts as unchanged. */
function hasChangedReferences(
  before: SharedValues['references'] = {},
  after: SharedValues['references'] = {},
): boolean {
  return Object.keys(before).some(
    (key) =>
      key in after && !dequal(selectReferenceInput(before[key]), selectReferenceInput(after[key])),
  );
}

export function isCopyCurrent(copy: CopySource, values: SharedValues): boolean {
  return (
    !hasChangedShape(copy.boundary, values.boundary) &&
    !hasChangedShape(copy.boundary?.cutOffPart, values.boundary?.cutOffPart) &&
    !hasChangedReferences(copy.references, values.references) &&
    Object.entries(copy.texts).every(
      ([key, text]) => text === values.texts[key] && copy.lengthUnit === values.lengthUnit,
    )
  );
}
