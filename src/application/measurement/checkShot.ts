import { sortByKey } from '@/core/lists';
import { t } from '@/core/message';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { computeDistance } from '@/domain/geometry/plane';
import {
  computeDeviation,
  type Deviation,
  hasGnssLevel,
  testDeviation,
  type ToleranceTest,
} from '@/domain/stakeout/deviation';
import { findNearestPoint } from '@/domain/stakeout/pointOrder';
import type { CaptureSettings } from '@/model/captureSettings';
import type { ChangeSet } from '@/model/changeSet';
import type { SpatialPoint } from '@/model/geometry';
import type { CalibrationPair } from '@/model/georeference';
import { getKnownLevel, isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import type { Shot } from './planCapture';

/** A known position that a check shot is compared with. */
export interface CheckReference extends SpatialPoint {
  id: string;
  name: string;
  /** A benchmark: `e` and `n` only locate it. */
  isLevelOnly: boolean;
  /** An earlier fix, which shares every error of the setup and so proves only repeatability. */
  isGnssShot: boolean;
  hasGnssLevel: boolean;
}

export interface CheckShotResult {
  deviation: Deviation;
  tests: ToleranceTest[];
  /** The heights differ in datum, so their difference is shown and not tested. */
  isLevelUntested: boolean;
}

/** Metres. Control this near is meant even when a nearer point exists; no usable fix errs by more. */
const CONTROL_SEARCH_RADIUS = 25;
const MAX_REFERENCE_COUNT = 3;

export function createCheckReference(point: PlottedPoint): CheckReference {
  const { id, name, e, n } = point;
  const isGnssShot = point.source === 'gnss' && point.observation !== null;
  return {
    id,
    name,
    e,
    n,
    z: getKnownLevel(point),
    isLevelOnly: false,
    isGnssShot,
    hasGnssLevel: hasGnssLevel(point),
  };
}

function createMarkReferences(pair: CalibrationPair, grid: ProjectGrid): CheckReference[] {
  const { e, n, z, name } = pair;
  const isLevelOnly = e === null || n === null;
  const position = isLevelOnly ? grid.convertToGrid(pair.observation) : { e, n };
  const id = pair.controlPointId ?? pair.id;
  return position
    ? [{ ...position, z, id, name, isLevelOnly, isGnssShot: false, hasGnssLevel: false }]
    : [];
}

/**
 * What `shot` may be a check of, most likely first: nearby calibration marks and control, then the
 * nearest point of any kind. Empty when the shot has no E and N.
 */
export function listCheckReferences(
  { point, grid, georeference }: Shot,
  points: PointList,
): CheckReference[] {
  if (!isPlotted(point)) return [];
  const findNearest = (isEligible?: (candidate: PlottedPoint) => boolean): CheckReference[] => {
    const nearestPoint = findNearestPoint(points, point, isEligible);
    return nearestPoint ? [createCheckReference(nearestPoint)] : [];
  };
  const control = [
    ...(georeference.calibration?.pairs.flatMap((pair) => createMarkReferences(pair, grid)) ?? []),
    ...findNearest(({ source, positionOrigin }) => source !== 'gnss' && !positionOrigin?.isDesign),
  ];
  const references = sortByKey([...control, ...findNearest()], (reference) =>
    computeDistance(reference, point),
  );
  const nearby = references.filter(
    (reference) => computeDistance(reference, point) <= CONTROL_SEARCH_RADIUS,
  );
  return [...nearby.filter((reference) => control.includes(reference)), ...references.slice(0, 1)]
    .filter(({ id }, index, all) => all.findIndex((other) => other.id === id) === index)
    .slice(0, MAX_REFERENCE_COUNT);
}

/** `shot` must have E and N. */
export function compareCheckShot(
  { point, grid, observation }: Shot,
  reference: CheckReference,
  { stakeTolerance, levelTolerance }: CaptureSettings,
): CheckShotResult {
  if (!isPlotted(point)) throw new Error('shot.point has no grid coordinates');
  const deviation = computeDeviation(reference, point);
  const sharesDatum = reference.hasGnssLevel || grid.isHeightOnDatum(observation.heightReference);
  const limits = {
    tolerance: stakeTolerance,
    levelTolerance: levelTolerance ?? stakeTolerance,
    isLevelOnly: reference.isLevelOnly,
  };
  const isLevelUntested = deviation.deltaZ !== null && !sharesDatum;
  const tests = testDeviation(isLevelUntested ? { ...deviation, deltaZ: null } : deviation, limits);
  return { deviation, tests, isLevelUntested };
}

/** A check shot is kept as a note, so that no surface or export gets it. */
export function buildCheckShotNote(
  { point }: Shot,
  title: string,
  lines: readonly string[],
): ChangeSet {
  const { id, projectId, createdAt } = point;
  const body = [...lines, t('Time: {time}', { time: new Date(createdAt).toISOString() })].join(
    '\n',
  );
  return { notes: { put: [{ id, projectId, title, body, createdAt, updatedAt: Date.now() }] } };
}
