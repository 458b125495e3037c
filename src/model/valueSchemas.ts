import * as z from 'zod/mini';

import {
  ANGLE_FORMATS,
  AXIS_ORDERS,
  CHAINAGE_FORMATS,
  type EntryFormat,
  FOOT_FORMATS,
  LAND_AREA_UNITS,
  LENGTH_UNITS,
  type Units,
  VOLUME_UNITS,
} from '@/quantities/units';

/** The largest time that a `Date` can hold. */
const MAX_TIME_MS = 8.64e15;

/** Excludes `/`, which storage uses to derive the identifiers of a record's parts. */
export const idSchema = z.string().check(z.regex(/^[\w .:-]{1,100}$/));

/** Milliseconds since the Unix epoch. */
export const timeSchema = z.number().check(z.gte(-MAX_TIME_MS), z.lte(MAX_TIME_MS));

export const unitsSchema: z.ZodMiniType<Units> = z.object({
  lengthUnit: z.enum(LENGTH_UNITS),
  landAreaUnit: z.enum(LAND_AREA_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  angleFormat: z.enum(ANGLE_FORMATS),
  axisOrder: z.enum(AXIS_ORDERS),
  chainageFormat: z.enum(CHAINAGE_FORMATS),
  footFormat: z.optional(z.enum(FOOT_FORMATS)),
});

export const entryFormatSchema: z.ZodMiniType<EntryFormat> = z.object({
  angleFormat: z.enum(ANGLE_FORMATS),
  lengthUnit: z.enum(LENGTH_UNITS),
  decimalSeparator: z.enum(['.', ',']),
});
