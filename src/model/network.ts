import * as z from 'zod/mini';

import { dependencyEntrySchema } from './dependency';
import { geometrySchema } from './geometrySchema';
import { timeSchema } from './valueSchemas';

/** The id of a project's one network: of its settings, its adjustment and its dependency entry. */
export const NETWORK_ID = 'network';

/** Standard deviations, in metres unless named otherwise. */
const instrumentPrecisionSchema = z.object({
  /** Of a direction or zenith angle read on both faces, as in ISO 17123-3. */
  angleSeconds: z.number(),
  distance: z.number(),
  distancePpm: z.number(),
  /** Of the instrument, and of the target. */
  centring: z.number(),
  /** Of an instrument height, and of a target height. */
  height: z.number(),
  /** Of the height difference from one setup of a level. */
  levelling: z.number(),
});

export const networkSettingsSchema = z.object({
  id: z.string(),
  precision: instrumentPrecisionSchema,
  datum: z.enum(['fixed', 'weighted', 'free']),
  /** Of each coordinate of a control point, on a weighted datum. */
  controlSigma: z.number(),
  adjustsHeights: z.boolean(),
  /** Of the observations that are left out, and of the control that is not held. */
  excludedKeys: z.array(z.string()),
});

/** The observations that an adjustment covers. Later ones leave it current. */
const networkScopeSchema = z.object({
  pointingIds: z.array(z.string()),
  levelRuns: z.array(
    z.object({
      calculationId: z.string(),
      /** The point that a row's name stood for, which a later change of the point's name keeps. */
      links: z.array(z.object({ name: z.string(), pointId: z.string() })),
    }),
  ),
  sameMarks: z.array(z.object({ pointId: z.string(), knownId: z.string() })),
});

export const acceptedNetworkSchema = z.object({
  id: z.string(),
  /** As they were when it was accepted. */
  settings: networkSettingsSchema,
  scope: networkScopeSchema,
  /** Of the observations in `scope` and of the given coordinates. Computed control is in `entry`. */
  sourceHash: z.number(),
  /** The marks that it did not move because other control was computed from them. */
  feedbackPointIds: z.optional(z.array(z.string())),
  /** The calculations whose marks were not control because they derived from the observations. */
  downstreamCalculations: z.optional(z.array(z.object({ calculationId: z.string() }))),
  entry: dependencyEntrySchema,
  geometry: geometrySchema,
  createdAt: timeSchema,
});

export type InstrumentPrecision = z.infer<typeof instrumentPrecisionSchema>;
export type NetworkSettings = z.infer<typeof networkSettingsSchema>;
export type NetworkScope = z.infer<typeof networkScopeSchema>;
/** The adjustment that a project's stations follow. */
export type AcceptedNetwork = z.infer<typeof acceptedNetworkSchema>;
