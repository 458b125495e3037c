import * as z from 'zod/mini';

import type { Job } from '@/core/job';

/** The elements of an array up to this length are visited one by one, since each can be large. */
const SHORT_ARRAY_LENGTH = 16;
const OBJECTS_PER_SLICE = 50;
const PRIMITIVES_PER_SLICE = 2000;
const MAX_SMALL_VALUE_COUNT = 1000;

type Path = readonly PropertyKey[];

export class SchemaError extends Error {
  constructor(code: string, path: Path) {
    super(`${code} at "${path.join('.')}"`);
  }
}

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Whether `value` has at most `MAX_SMALL_VALUE_COUNT` descendants. Dividing it would double the time. */
function isSmallValue(value: unknown): boolean {
  const containers = typeof value === 'object' && value !== null ? [value] : [];
  let valueCount = 0;
  for (const container of containers) {
    const children: unknown[] = Array.isArray(container) ? container : Object.values(container);
    valueCount += children.length;
    if (valueCount > MAX_SMALL_VALUE_COUNT) return false;
    for (const child of children)
      if (typeof child === 'object' && child !== null) containers.push(child);
  }
  return true;
}

/** `startIndex` is the position of `value` in its array when `value` is a slice. */
function parseValue(schema: z.core.$ZodType, value: unknown, path: Path, startIndex = 0): unknown {
  const result = z.safeParse(schema, value);
  if (result.success) return result.data;
  const [{ code, path: issuePath }] = result.error.issues;
  const keys = issuePath.map((key, depth) =>
    depth === 0 && typeof key === 'number' ? key + startIndex : key,
  );
  throw new SchemaError(code, [...path, ...keys]);
}

function* parseArray(schema: z.ZodMiniArray, items: unknown[], path: Path): Job<unknown[]> {
  const output: unknown[] = [];
  if (items.length <= SHORT_ARRAY_LENGTH) {
    for (const [index, item] of items.entries()) {
      output.push(yield* parseNode(schema.def.element, item, [...path, index]));
      yield 0;
    }
    return output;
  }
  const sliceLength = items[0] instanceof Object ? OBJECTS_PER_SLICE : PRIMITIVES_PER_SLICE;
  for (let start = 0; start < items.length; start += sliceLength) {
    const slice = items.slice(start, start + sliceLength);
    output.push(...(parseValue(schema, slice, path, start) as unknown[]));
    yield 0;
  }
  return output;
}

function* parseObject(
  { def }: z.ZodMiniObject,
  value: Record<string, unknown>,
  path: Path,
): Job<unknown> {
  const output = def.catchall ? { ...value } : {};
  for (const [key, propertySchema] of Object.entries(def.shape)) {
    const property = yield* parseNode(propertySchema, value[key], [...path, key]);
    if (property !== undefined) output[key] = property;
  }
  return output;
}

function findOption(
  { def }: z.ZodMiniDiscriminatedUnion,
  value: Record<string, unknown>,
): z.core.$ZodType | undefined {
  const { options, discriminator } = def as z.core.$ZodDiscriminatedUnionDef;
  return options.find(
    (option) =>
      option instanceof z.ZodMiniObject &&
      z.safeParse(option.shape[discriminator], value[discriminator]).success,
  );
}

function* parseNode(schema: z.core.$ZodType, value: unknown, path: Path): Job<unknown> {
  // A check can depend on the whole value, so a schema that has one is never divided.
  if (!(schema instanceof z.ZodMiniType) || schema.def.checks?.length || isSmallValue(value))
    return parseValue(schema, value, path);

  if (schema instanceof z.ZodMiniNullable || schema instanceof z.ZodMiniOptional)
    return yield* parseNode(schema.def.innerType, value, path);
  if (schema instanceof z.ZodMiniArray && Array.isArray(value))
    return yield* parseArray(schema, value, path);
  if (schema instanceof z.ZodMiniObject && isRecord(value)) {
    const { catchall } = schema.def;
    if (!catchall || catchall instanceof z.ZodMiniUnknown)
      return yield* parseObject(schema, value, path);
  }
  if (schema instanceof z.ZodMiniDiscriminatedUnion && isRecord(value)) {
    const option = findOption(schema, value);
    if (option) return yield* parseNode(option, value, path);
  }
  return parseValue(schema, value, path);
}

/**
 * Gives the result of `schema.parse(value)`, which blocks for seconds on a 20 MB record without a
 * JIT, by passing zod each long array in slices. Always yields 0. Throws `SchemaError`.
 */
export function parseInSlices<Schema extends z.core.$ZodType>(
  schema: Schema,
  value: unknown,
): Job<z.infer<Schema>> {
  return parseNode(schema, value, []) as Job<z.infer<Schema>>;
}
