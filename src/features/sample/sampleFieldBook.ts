import { planSetupBatch, type PointingInput } from '@/application/fieldBook/planSetupBatch';
import { planNetworkAdjustment } from '@/application/network/planNetworkAdjustment';
import { planReview } from '@/application/review/planReview';
import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { requireValue } from '@/core/outcome';
import { computeBearing, computeDistance } from '@/domain/geometry/plane';
import type { PointingRole } from '@/model/fieldBook';
import type { SpatialPoint } from '@/model/geometry';
import type { PlottedPoint } from '@/model/point';

import type { SamplePoint } from './samplePoints';
import { findByName, listPlottedPoints, requireSuccess, type SampleStep } from './sampleStep';

interface SampleSetup {
  station: string;
  instrumentHeight: number;
  backsight: string;
  /** A new station, or the name of a project point. */
  foresight?: SamplePoint | string;
  listShots?: (points: readonly PlottedPoint[]) => SamplePoint[];
}

const TARGET_HEIGHT = 1.6;
const ARC_SECONDS_PER_DEGREE = 3600;
const MILLIMETRES_PER_METRE = 1000;

/** Rounds `value` to `1 / stepsPerUnit`, with an error of up to two steps that `value` determines. */
function simulateReading(value: number, stepsPerUnit: number): number {
  const stepCount = Math.round(value * stepsPerUnit);
  return (stepCount + Math.round(2 * Math.sin(stepCount))) / stepsPerUnit;
}

/** Books the face-left readings that a total station would show, with its zero on the backsight. */
export function bookSetup({ foresight, listShots, ...setup }: SampleSetup): SampleStep {
  return async (context) => {
    const points = await listPlottedPoints(context);
    const station = findByName(points, setup.station);
    const backsight = findByName(points, setup.backsight);
    const factor = requireValue(context.grid.getCombinedFactor(station), 'combinedFactor');
    const { instrumentHeight } = setup;
    const axisLevel = requireValue(station.z, 'station.z') + instrumentHeight;

    function createPointing(
      role: PointingRole,
      target: SpatialPoint & Pick<PointingInput, 'name' | 'code'>,
    ): PointingInput {
      const turn = computeBearing(station, target) - computeBearing(station, backsight);
      const run = computeDistance(station, target) / factor;
      const rise = requireValue(target.z, 'target.z') + TARGET_HEIGHT - axisLevel;
      return {
        role,
        name: target.name,
        code: target.code,
        direction: simulateReading(normalizeBearing(turn), ARC_SECONDS_PER_DEGREE),
        zenith: simulateReading(Math.atan2(run, rise) / RADIANS_PER_DEGREE, ARC_SECONDS_PER_DEGREE),
        distance: simulateReading(Math.hypot(run, rise), MILLIMETRES_PER_METRE),
        targetHeight: TARGET_HEIGHT,
      };
    }

    const nextStation = typeof foresight === 'string' ? findByName(points, foresight) : foresight;
    const pointings = [
      createPointing('backsight', backsight),
      ...(listShots?.(points) ?? []).map((shot) => createPointing('shot', shot)),
      ...(nextStation ? [createPointing('foresight', nextStation)] : []),
      createPointing('check', backsight),
    ];
    const outcome = await planSetupBatch(context.reader, context.projectId, [
      { method: 'backsights', stationName: station.name, instrumentHeight, pointings },
    ]);
    return requireSuccess(outcome, station.name).changes;
  };
}

export const acceptNetwork: SampleStep = async ({ reader, projectId }) => {
  const changes = requireSuccess(await planNetworkAdjustment(reader, projectId), 'network');
  return (await planReview(reader, projectId, changes)).changes;
};
