import { planStakedPeg } from '@/application/stakeout/planStakedPeg';
import { requireValue } from '@/core/outcome';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import type { PlanePoint } from '@/model/geometry';
import type { Calibration } from '@/model/georeference';
import { createId } from '@/model/id';
import type { GnssObservation } from '@/model/observation';
import { createPoint } from '@/model/point';

import { CONTROL_MARKS, createOffsetShot, type SamplePoint } from './samplePoints';
import { findByName, listPlottedPoints, type SampleStep } from './sampleStep';

export const POLE_HEIGHT = 2;
/** EGM96 above the ellipsoid at the site, in metres. */
const GEOID_HEIGHT = 22.422;

/** The RTK fix that reduces to `point`. */
function createObservation(point: SamplePoint, grid: ProjectGrid, time: number): GnssObservation {
  return {
    ...requireValue(grid.convertToGeographic(point), 'position'),
    rawHeight: requireValue(point.z, 'point.z') + GEOID_HEIGHT + POLE_HEIGHT,
    heightReference: 'ellipsoid',
    poleHeight: POLE_HEIGHT,
    horizontalAccuracy: 0.014,
    verticalAccuracy: 0.022,
    mocked: false,
    fixTime: time,
    sampleCount: 1,
    spread: null,
  };
}

/** Ties GNSS heights to the control, without which stakeout gives no cut or fill. */
export function createCalibration(grid: ProjectGrid, time: number): Calibration {
  const pairs = CONTROL_MARKS.map((mark) => ({
    id: createId(),
    name: mark.name,
    observedPointId: null,
    observation: createObservation(mark, grid, time),
    e: null,
    n: null,
    z: mark.z,
    usesHorizontal: false,
    usesVertical: true,
  }));
  return { pairs, horizontalModel: 'automatic', verticalModel: 'shift' };
}

export function capturePoints(shots: readonly SamplePoint[]): SampleStep {
  return async ({ projectId, grid, times: { createdAt } }) => {
    const put = shots.map((shot) => {
      const observation = createObservation(shot, grid, createdAt);
      const position = grid.reduceObservation(observation);
      return createPoint({
        ...shot,
        ...position,
        observation,
        projectId,
        createdAt,
        source: 'gnss',
      });
    });
    return { points: { put } };
  };
}

/** Stores a peg that is `deviation` metres from the point `designName`. */
export function stakePeg(designName: string, deviation: PlanePoint): SampleStep {
  return async (context) => {
    const { reader, projectId, grid, times } = context;
    const design = findByName(await listPlottedPoints(context), designName);
    const peg = createOffsetShot(designName, 'STAKED', design, deviation);
    return planStakedPeg(reader, projectId, {
      design: { kind: 'point', pointId: design.id },
      measurement: { kind: 'gnss', observation: createObservation(peg, grid, times.createdAt) },
    });
  };
}
