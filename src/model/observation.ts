import * as z from 'zod/mini';

/**
 * What a raw height is measured from: the WGS 84 ellipsoid, sea level (a geoid model has already
 * been applied), or the project's own height datum.
 */
export const heightReferenceSchema = z.enum(['ellipsoid', 'seaLevel', 'projectDatum']);

/** From the worst to the best. `fixed` and `float` are RTK solutions. */
export const FIX_TYPES = ['single', 'differential', 'float', 'fixed'] as const;

/** An average holds the worst of each value. */
const gnssSolutionSchema = z.object({
  fixType: z.enum(FIX_TYPES),
  satelliteCount: z.nullable(z.number()),
  pdop: z.nullable(z.number()),
  /** Seconds. */
  correctionAge: z.nullable(z.number()),
});

export const gnssObservationSchema = z.object({
  latitude: z.number(),
  longitude: z.number(),
  /** Antenna height as reported, in metres. */
  rawHeight: z.nullable(z.number()),
  heightReference: heightReferenceSchema,
  poleHeight: z.number(),
  horizontalAccuracy: z.nullable(z.number()),
  verticalAccuracy: z.nullable(z.number()),
  /** Set when another app, such as an RTK receiver's, supplied the location. */
  mocked: z.boolean(),
  fixTime: z.nullable(z.number()),
  /** The number of fixes averaged. */
  sampleCount: z.number(),
  /** Horizontal RMS distance of the averaged fixes from their mean, in metres. */
  spread: z.nullable(z.number()),
  /** Set when a directly connected receiver supplied the position. */
  solution: z.optional(gnssSolutionSchema),
  /** Metres from the top of the pole to the phase centre. It adds to `poleHeight`. */
  antennaOffset: z.optional(z.number()),
  /**
   * Set for an offset shot, whose position and `rawHeight` have been moved from the antenna by this
   * true bearing in degrees, and by this distance and rise in metres.
   */
  offset: z.optional(z.object({ bearing: z.number(), distance: z.number(), rise: z.number() })),
  /** The settings as first recorded; present once any has been corrected. */
  original: z.optional(
    z.object({
      poleHeight: z.number(),
      heightReference: heightReferenceSchema,
      antennaOffset: z.optional(z.number()),
    }),
  ),
});

export type HeightReference = z.infer<typeof heightReferenceSchema>;
export type GnssSolution = z.infer<typeof gnssSolutionSchema>;
export type FixType = GnssSolution['fixType'];

/** A geographic position as measured, typed or imported, before any conversion. */
export type GnssObservation = z.infer<typeof gnssObservationSchema>;

/** A latitude and longitude that the user typed, with an elevation on the project's datum. */
export function createTypedObservation(
  { latitude, longitude }: Pick<GnssObservation, 'latitude' | 'longitude'>,
  elevation: number | null,
): GnssObservation {
  return {
    latitude,
    longitude,
    rawHeight: elevation,
    heightReference: 'projectDatum',
    poleHeight: 0,
    horizontalAccuracy: null,
    verticalAccuracy: null,
    mocked: false,
    fixTime: null,
    sampleCount: 1,
    spread: null,
  };
}

export function isFromExternalReceiver({ mocked, solution }: GnssObservation): boolean {
  return mocked || solution !== undefined;
}

/** Whether the height is a typed or imported level, which no calibration of a receiver may change. */
export function isStatedLevel(observation: GnssObservation): boolean {
  const { heightReference, fixTime, horizontalAccuracy } = observation;
  const isFromReceiver =
    isFromExternalReceiver(observation) || (fixTime !== null && horizontalAccuracy !== null);
  return heightReference === 'projectDatum' && !isFromReceiver;
}
