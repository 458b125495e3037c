import type { PointSnapshot } from './draft';
import { createId } from './id';
import type { Observation } from './observation';

export const POINT_SOURCES = ['gnss', 'typed', 'imported', 'computed'] as const;
export const MAX_POINT_NAME_LENGTH = 80;
export const MAX_POINT_CODE_LENGTH = 500;

/** The output of a calculation that a point was stored from. */
export interface OutputLink {
  calculationId: string;
  key: string;
}

export interface SurveyPoint {
  id: string;
  projectId: string;
  name: string;
  code: string | null;
  /** Grid coordinates in metres. Both are null for an observation that has no grid position. */
  e: number | null;
  n: number | null;
  /** Elevation of the mark in metres. */
  z: number | null;
  source: (typeof POINT_SOURCES)[number];
  /** When set, it is authoritative and `e`, `n` and `z` derive from it. Null for a grid point. */
  observation: Observation | null;
  /** Set while the coordinates follow a calculation. Editing them clears it. */
  positionOrigin: OutputLink | null;
  /** Set while `z` follows a level run; it then overrides an observed height. */
  levelOrigin: OutputLink | null;
  createdAt: number;
}

export type PlottedPoint = SurveyPoint & { e: number; n: number };

export function isPlotted(point: SurveyPoint): point is PlottedPoint {
  return point.e !== null && point.n !== null;
}

export function createPoint(
  values: Pick<SurveyPoint, 'projectId' | 'name' | 'e' | 'n' | 'source' | 'createdAt'> &
    Partial<SurveyPoint>,
): SurveyPoint {
  return {
    id: values.id ?? createId(),
    projectId: values.projectId,
    name: values.name.trim(),
    code: values.code?.trim() || null,
    e: values.e,
    n: values.n,
    z: values.z ?? null,
    source: values.source,
    observation: values.observation ?? null,
    positionOrigin: values.positionOrigin ?? null,
    levelOrigin: values.levelOrigin ?? null,
    createdAt: values.createdAt,
  };
}

/**
 * The reported horizontal accuracy is taken as the standard deviation of each axis. This is
 * conservative: Android defines it as a 68% radius, which is 1.5 standard deviations.
 */
export function createSnapshot(point: PlottedPoint): PointSnapshot {
  const { id, name, code, e, n, z, observation } = point;
  return { pointId: id, name, code, e, n, z, sigma: observation?.horizontalAccuracy ?? null };
}
