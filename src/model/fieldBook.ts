import * as z from 'zod/mini';

import type { PointList } from './pointList';
import { timeSchema } from './valueSchemas';

export const MAX_POINTING_COUNT = 200_000;

const controlPointSchema = z.object({
  pointId: z.string(),
  name: z.string(),
  e: z.number(),
  n: z.number(),
  z: z.nullable(z.number()),
});

/** What a record last read from its project. It is stale while either value differs from the project's. */
const usedControlSchema = z.object({
  control: z.array(controlPointSchema),
  /** Grid distance ÷ ground distance at the first of `control`; null off the project's grid. */
  combinedFactor: z.nullable(z.number()),
});

/** Only what the instrument has not already applied. */
const sightCorrectionsSchema = z.object({
  /** Metres added to each measured distance. */
  prismConstant: z.number(),
  /** Atmospheric correction. */
  ppm: z.number(),
  /** Null applies neither curvature nor refraction. */
  refractionCoefficient: z.nullable(z.number()),
  /** Multiplies horizontal distances. Null takes the combined factor of the project's grid. */
  scaleFactor: z.nullable(z.number()),
});

export const instrumentSetupSchema = z.extend(usedControlSchema, {
  id: z.string(),
  /**
   * - `backsights`: the station and the backsights are known points.
   * - `freeStation`: the backsights are known points, and the setup gives the station.
   * - `bearing`: the first backsight is on `bearing`, and the setup gives the backsights.
   * - `circle`: the zero of the circle is on `bearing`, and a backsight is only a check.
   */
  method: z.enum(['backsights', 'freeStation', 'bearing', 'circle']),
  bearing: z.number(),
  stationPointId: z.string(),
  stationName: z.string(),
  instrumentHeight: z.number(),
  corrections: sightCorrectionsSchema,
  /** An adjustment gives its station or a backsight, so it reads those whatever its `method`. */
  isAdjusted: z.optional(z.boolean()),
  /** They orient it when the network adjustment does not hold its bearing, or omits a backsight. */
  orientingPointingIds: z.optional(z.array(z.string())),
  /** Its raw file stated the length unit, so its lengths do not depend on the project's. */
  hasStatedUnit: z.optional(z.literal(true)),
  /** Set for a setup that was merged from another crew. */
  crewName: z.optional(z.string()),
  /** The values as first recorded; present once any has been corrected. */
  original: z.optional(
    z.object({
      stationName: z.string(),
      instrumentHeight: z.number(),
      bearing: z.number(),
      corrections: sightCorrectionsSchema,
    }),
  ),
  createdAt: timeSchema,
});

const sightReadingsSchema = z.object({
  /** The clockwise horizontal circle, as read on either face. */
  direction: z.number(),
  /** Above 180 on face right. */
  zenith: z.nullable(z.number()),
  /** Along the slope, or horizontal when there is no `zenith`. Null for angles alone. */
  distance: z.nullable(z.number()),
});

const pointingOffsetSchema = z.discriminatedUnion('kind', [
  /** Metres from the target, as seen from the instrument. */
  z.object({ kind: z.literal('distance'), out: z.number(), right: z.number(), up: z.number() }),
  /** The prism stands beside the point, and `direction` is read on the point. */
  z.object({ kind: z.literal('angle'), direction: z.number() }),
  /** The readings to the second prism of a rod. The point is `extension` metres beyond that prism. */
  z.object({
    kind: z.literal('twoPrism'),
    direction: z.number(),
    zenith: z.number(),
    distance: z.number(),
    extension: z.number(),
  }),
  /** The point is plumb above or below the prism, and `zenith` is read on the point. */
  z.object({ kind: z.literal('remoteHeight'), zenith: z.number() }),
]);

const pointingValuesSchema = z.extend(sightReadingsSchema, {
  name: z.string(),
  code: z.nullable(z.string()),
  targetHeight: z.number(),
  offset: z.optional(pointingOffsetSchema),
});

export const pointingSchema = z.extend(pointingValuesSchema, {
  id: z.string(),
  setupId: z.string(),
  /** The target. The pointings of one setup to one target are a set, and are averaged. */
  pointId: z.string(),
  /** A `shot` or `foresight` gives its point. A `check` is compared with its point, and moves nothing. */
  role: z.enum(['shot', 'foresight', 'backsight', 'check']),
  /** Replaces that of the setup. */
  prismConstant: z.optional(z.number()),
  /** A connected instrument, or a raw file that extended its setup, stated the unit of the measured distances. */
  hasStatedUnit: z.optional(z.literal(true)),
  /** The values as first recorded; present once any has been corrected. */
  original: z.optional(pointingValuesSchema),
  createdAt: timeSchema,
});

const tapedPointSchema = z.object({ pointId: z.string(), name: z.string() });

export const tapingSchema = z.extend(usedControlSchema, {
  id: z.string(),
  code: z.nullable(z.string()),
  /** Replaces `code` at the last point, to close the line. */
  lastCode: z.optional(z.string()),
  /** One for an intersection, and one for each face. */
  points: z.array(tapedPointSchema),
  /** Horizontal ground distances. Sides and turns are as seen from the first of `control` to the second. */
  measurement: z.discriminatedUnion('kind', [
    z.object({
      kind: z.literal('intersection'),
      distances: z.tuple([z.number(), z.number()]),
      side: z.enum(['left', 'right']),
    }),
    z.object({
      kind: z.literal('faces'),
      faces: z.array(z.object({ turn: z.enum(['left', 'right', 'ahead']), distance: z.number() })),
    }),
  ]),
  createdAt: timeSchema,
});

const traverseRouteSchema = z.object({
  /** The points as they were sighted, from the start to the end of the last leg. */
  stationIds: z.array(z.string()).check(z.minLength(2)),
  /** The known point that orients the start; null when its setup was given a bearing. */
  backsightId: z.nullable(z.string()),
  /** The known point that the last station is, under any name; null for an open traverse. */
  closingId: z.nullable(z.string()),
  /** The target of the closing angle, and the known point or second station that it is. */
  closingSight: z.nullable(z.object({ targetId: z.string(), knownId: z.string() })),
});

export const adjustedTraverseSchema = z.extend(usedControlSchema, {
  id: z.string(),
  route: traverseRouteSchema,
  rule: z.enum(['bowditch', 'transit']),
  createdAt: timeSchema,
});

export type ControlPoint = z.infer<typeof controlPointSchema>;
export type UsedControl = z.infer<typeof usedControlSchema>;
export type SightCorrections = z.infer<typeof sightCorrectionsSchema>;
/** One occupation of a station with one setting of the circle. */
export type InstrumentSetup = z.infer<typeof instrumentSetupSchema>;
/** Degrees and metres, as the instrument shows them. */
export type SightReadings = z.infer<typeof sightReadingsSchema>;
export type PointingOffset = z.infer<typeof pointingOffsetSchema>;
/** What the user can correct in a pointing. */
export type PointingValues = z.infer<typeof pointingValuesSchema>;
/** One reading of a total station to one target. */
export type Pointing = z.infer<typeof pointingSchema>;
export type PointingRole = Pointing['role'];
/** Points that are taped from two others. */
export type Taping = z.infer<typeof tapingSchema>;
export type TapeMeasurement = Taping['measurement'];
export type TraverseRoute = z.infer<typeof traverseRouteSchema>;
/** Records that the stations of `route` follow its adjustment. The observations stay in the pointings. */
export type AdjustedTraverse = z.infer<typeof adjustedTraverseSchema>;

/** A setup with its pointings, in order of observation. */
export interface SetupRecords {
  setup: InstrumentSetup;
  pointings: readonly Pointing[];
}

export function getPointingValues(pointing: PointingValues): PointingValues {
  const { name, code, direction, zenith, distance, targetHeight, offset } = pointing;
  const values: PointingValues = { name, code, direction, zenith, distance, targetHeight };
  if (offset) values.offset = offset;
  return values;
}

/** The current name of the station's point, or the booked name while there is no such point. */
export function getStationName(setup: InstrumentSetup, points: PointList): string {
  return points.findById(setup.stationPointId)?.name ?? setup.stationName;
}

/** The current name of the target's point, or the booked name while there is no such point. */
export function getTargetName(pointing: Pointing, points: PointList): string {
  return points.findById(pointing.pointId)?.name ?? pointing.name;
}
