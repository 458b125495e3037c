import * as z from 'zod/mini';

import { METRIC_UNITS } from '@/quantities/units';

import { codeLibrarySchema } from './codeLibrary';
import { crewSchema } from './crew';
import { receiverProfileSchema, totalStationProfileSchema } from './instrumentProfiles';
import { DEFAULT_MAP_SETTINGS, mapSettingsSchema } from './mapSettings';
import { unitsSchema } from './valueSchemas';

export const PAPER_SIZES = ['a4', 'letter'] as const;

export type PaperSize = (typeof PAPER_SIZES)[number];

export const settingsSchema = z.object({
  /** Defaults for new projects. */
  units: unitsSchema,
  /** Decimal places of displayed lengths, areas and volumes. */
  decimals: z.int().check(z.gte(2), z.lte(4)),
  usesSystemKeyboard: z.boolean(),
  /** An export with one button is saved to the device, and not sent to the share sheet. */
  savesExports: z.optional(z.boolean()),
  paperSize: z.enum(PAPER_SIZES),
  /** Undefined follows the device. */
  languageCode: z.optional(z.string()),
  /** For PDFs. Undefined follows the interface. */
  reportLanguageCode: z.optional(z.string()),
  map: mapSettingsSchema,
  /** Most recent first. */
  recentCalculatorTypes: z.optional(z.array(z.string())),
  /** For new projects. Undefined gives them the default library. */
  codeLibrary: z.optional(codeLibrarySchema),
  /** Set while the camera is open: what the photo is for, and the screen to return to. */
  cameraSession: z.optional(
    z.object({
      projectId: z.string(),
      route: z.string(),
      pointId: z.nullable(z.string()),
      noteId: z.nullable(z.string()),
    }),
  ),
  crew: z.optional(crewSchema),
  receivers: z.optional(z.array(receiverProfileSchema)),
  totalStations: z.optional(z.array(totalStationProfileSchema)),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: METRIC_UNITS,
  decimals: 3,
  usesSystemKeyboard: false,
  paperSize: 'a4',
  map: DEFAULT_MAP_SETTINGS,
};
