import type { StakedPeg } from '@/calculators/stakeout/appendStakedPeg';
import { solveDesign } from '@/domain/stakeout/design';
import { computeDeviation, type Deviation } from '@/domain/stakeout/deviation';
import type { Shot } from '@/features/measurement/observedPoint';
import type { GnssObservation } from '@/model/observation';
import { createSnapshot, isPlotted } from '@/model/point';
import type { Units } from '@/quantities/units';

import { getPegName } from './pegName';
import type { StakeTarget } from './stakeTarget';

export interface StakedShot {
  observation: GnssObservation;
  peg: Omit<StakedPeg, 'staked'>;
  deviation: Deviation;
}

/** Null where the shot has no grid position or the design does not exist. */
export function compareShot(
  target: StakeTarget,
  { observation, grid, point }: Shot,
  units: Units,
): StakedShot | null {
  if (!isPlotted(point)) return null;
  const { target: position, linePosition } = solveDesign(target.design, point);
  if (!position) return null;
  const { e, n, z } = position;
  const chainage = linePosition?.station.chainage ?? null;
  const comparesLevel = target.hasGnssLevels || grid.isHeightOnDatum(observation.heightReference);
  // A link would follow the point's measured level once a level run has replaced its design level.
  const design =
    target.designPoint && !target.designPoint.positionOrigin?.isDesign
      ? createSnapshot(target.designPoint)
      : { name: getPegName(target, chainage, units), e, n, z };
  return {
    observation,
    peg: {
      design,
      chainage,
      offset: linePosition?.offset ?? null,
      comparesLevel,
      isLevelOnly: target.design.kind === 'surface',
    },
    deviation: computeDeviation(position, comparesLevel ? point : { ...point, z: null }),
  };
}
