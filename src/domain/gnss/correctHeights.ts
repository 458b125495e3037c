import type { Observation } from '@/model/observation';
import type { SurveyPoint } from '@/model/point';

import type { ProjectGrid } from '../geodesy/projectGrid';
import type { Job } from '../job';

export type HeightCorrection = Partial<Pick<Observation, 'poleHeight' | 'heightReference'>>;

const POINTS_PER_STEP = 100;

/**
 * Replaces the pole height or the height reference of observed points and reduces their elevations
 * again. Returns only the points that change. A levelled elevation is kept.
 */
export function* correctHeights(
  points: readonly SurveyPoint[],
  correction: HeightCorrection,
  grid: Pick<ProjectGrid, 'reduceObservation'>,
): Job<SurveyPoint[]> {
  const correctedPoints: SurveyPoint[] = [];
  for (let index = 0; index < points.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield index / points.length;
    const point = points[index];
    const previous = point.observation;
    if (!previous) continue;
    const { poleHeight = previous.poleHeight, heightReference = previous.heightReference } =
      correction;
    if (poleHeight === previous.poleHeight && heightReference === previous.heightReference)
      continue;
    const observation = { ...previous, poleHeight, heightReference };
    const z = point.levelOrigin ? point.z : grid.reduceObservation(observation).z;
    correctedPoints.push({ ...point, observation, z });
  }
  return correctedPoints;
}
