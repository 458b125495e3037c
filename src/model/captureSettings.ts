import * as z from 'zod/mini';

export const captureSettingsSchema = z.object({
  /** Antenna height above the mark, in metres. */
  poleHeight: z.number(),
});

export type CaptureSettings = z.infer<typeof captureSettingsSchema>;

export const DEFAULT_CAPTURE_SETTINGS: CaptureSettings = { poleHeight: 0 };
