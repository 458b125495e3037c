import * as z from 'zod/mini';

import { heightReferenceSchema } from './observation';

export const captureSettingsSchema = z.object({
  /** Antenna height above the mark, in metres. */
  poleHeight: z.number(),
  /** A fix whose horizontal accuracy, in metres, is worse or unknown is refused. */
  accuracyLimit: z.nullable(z.number()),
  /** 0 captures a single fix. */
  averagingSeconds: z.number(),
  /** Skips the name dialog. */
  isQuickCapture: z.boolean(),
  /** The kind of height that an external receiver sends; null until the user states it. */
  receiverHeightReference: z.nullable(heightReferenceSchema),
  /** Horizontal distance, in metres, within which a position counts as on its stakeout target. */
  stakeTolerance: z.number(),
  /** Metres. While null, a peg passes at any level, and `stakeTolerance` applies to other levels. */
  levelTolerance: z._default(z.nullable(z.number()), null),
  /** What Measure and Stake out use. The default is `gnss`. */
  instrument: z.optional(z.enum(['gnss', 'totalStation'])),
  /** The order in which the total station shows its readings. The default is `directionFirst`. */
  readingOrder: z.optional(z.enum(['directionFirst', 'zenithFirst', 'distanceFirst'])),
  /** What is at the top of the stakeout dial. */
  stakeDirection: z._default(z.enum(['compass', 'travel', 'north']), 'compass'),
});

export type CaptureSettings = z.infer<typeof captureSettingsSchema>;

export const DEFAULT_CAPTURE_SETTINGS: CaptureSettings = {
  poleHeight: 0,
  accuracyLimit: null,
  averagingSeconds: 0,
  isQuickCapture: false,
  receiverHeightReference: null,
  stakeTolerance: 0.05,
  levelTolerance: null,
  stakeDirection: 'compass',
};

export type ReadingOrder = NonNullable<CaptureSettings['readingOrder']>;
