import type { AxisOrder, Units } from '@/quantities/units';

import { DEFAULT_CAPTURE_SETTINGS, type CaptureSettings } from './captureSettings';
import { DEFAULT_GEOREFERENCE, type Georeference } from './georeference';
import { createId } from './id';

export const MAX_PROJECT_NAME_LENGTH = 80;

export interface Tolerances {
  /** A closure passes at 1:N or better. */
  closureDenominator: number;
  /** Allowed angular misclosure: this many arc seconds × √(angle count). */
  angularSeconds: number;
  /** Allowed trigonometric height misclosure: this many metres × √(length in km). */
  heightPerRootKilometre: number;
}

export const DEFAULT_TOLERANCES: Tolerances = {
  closureDenominator: 5000,
  angularSeconds: 20,
  heightPerRootKilometre: 0.05,
};

/** Times in every record are milliseconds since the Unix epoch. */
export interface Project {
  id: string;
  name: string;
  units: Units;
  tolerances: Tolerances;
  georeference: Georeference;
  capture: CaptureSettings;
  /** The user's last answer for a point file that does not tell easting from northing. */
  importAxisOrder: AxisOrder | null;
  createdAt: number;
  updatedAt: number;
  lastBackupAt: number | null;
}

export interface ProjectSummary extends Project {
  calculationCount: number;
  noteCount: number;
  pointCount: number;
}

export function createProject(name: string, units: Units, time: number): Project {
  return {
    id: createId(),
    name,
    units,
    tolerances: DEFAULT_TOLERANCES,
    georeference: DEFAULT_GEOREFERENCE,
    capture: DEFAULT_CAPTURE_SETTINGS,
    importAxisOrder: null,
    createdAt: time,
    updatedAt: time,
    lastBackupAt: null,
  };
}
