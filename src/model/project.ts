import * as z from 'zod/mini';

import { AXIS_ORDERS, type Units } from '@/quantities/units';

import { captureSettingsSchema, DEFAULT_CAPTURE_SETTINGS } from './captureSettings';
import { DEFAULT_GEOREFERENCE, georeferenceSchema } from './georeference';
import { createId } from './id';
import { projectViewSchema } from './projectView';
import { idSchema, timeSchema, unitsSchema } from './valueSchemas';

export const MAX_PROJECT_NAME_LENGTH = 80;

export const LINK_VERSION = 2;
/** The project that holds the quick calculations. The interface never lists it as a project. */
export const QUICK_PROJECT_ID = 'quick';

export const tolerancesSchema = z.object({
  /** A closure passes at 1:N or better. */
  closureDenominator: z.number(),
  /** Allowed angular misclosure: this many arc seconds × √(angle count). */
  angularSeconds: z.number(),
  /** Allowed trigonometric height misclosure: this many metres × √(length in km). */
  heightPerRootKilometre: z.number(),
});

export type Tolerances = z.infer<typeof tolerancesSchema>;

export const DEFAULT_TOLERANCES: Tolerances = {
  closureDenominator: 5000,
  angularSeconds: 20,
  heightPerRootKilometre: 0.05,
};

export const projectSchema = z.object({
  id: idSchema,
  name: z.string(),
  units: unitsSchema,
  /** While false, the project follows the angle format in the settings. */
  hasOwnAngleFormat: z.boolean(),
  tolerances: tolerancesSchema,
  georeference: georeferenceSchema,
  capture: captureSettingsSchema,
  /** The user's last answer for a point file that does not tell easting from northing. */
  importAxisOrder: z.nullable(z.enum(AXIS_ORDERS)),
  createdAt: timeSchema,
  updatedAt: timeSchema,
  lastBackupAt: z.nullable(timeSchema),
  view: z.optional(projectViewSchema),
  /** Absent from a version 1 project until `upgradeProject` has converted its links. */
  linkVersion: z.optional(z.int()),
});

export const projectSummarySchema = z.extend(projectSchema, {
  calculationCount: z.int(),
  noteCount: z.int(),
  pointCount: z.int(),
});

export type Project = z.infer<typeof projectSchema>;
export type ProjectSummary = z.infer<typeof projectSummarySchema>;

export function createProject(name: string, units: Units, time: number): Project {
  return {
    id: createId(),
    name,
    units,
    hasOwnAngleFormat: false,
    tolerances: DEFAULT_TOLERANCES,
    georeference: DEFAULT_GEOREFERENCE,
    capture: DEFAULT_CAPTURE_SETTINGS,
    importAxisOrder: null,
    createdAt: time,
    updatedAt: time,
    lastBackupAt: null,
    linkVersion: LINK_VERSION,
  };
}

export function needsUpgrade({ linkVersion = 1 }: Project): boolean {
  return linkVersion < LINK_VERSION;
}
