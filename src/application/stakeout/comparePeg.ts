import { type AssessedPeg, assessPeg } from '@/calculators/stakeout/pegReport';
import type { ProjectGrid } from '@/domain/geodesy/projectGrid';
import { solveDesign } from '@/domain/stakeout/design';
import { type FixQuality, getFixQuality } from '@/domain/stakeout/fixQuality';
import { getPegName } from '@/domain/stakeout/pegName';
import type { StakeTarget } from '@/domain/stakeout/stakeTarget';
import { listStakeLines } from '@/domain/stakeout/stakeText';
import type { SurveyPoint } from '@/model/point';
import { type PegMeasurement, type StakedPeg } from '@/model/stakedPeg';
import type { Units } from '@/quantities/units';

import type { FieldBook } from '../fieldBook/readFieldBook';
import { locateStakedPointing } from './stakedPointing';

/** A measurement in project coordinates. */
interface ReducedMeasurement {
  position: Pick<SurveyPoint, 'e' | 'n' | 'z'>;
  quality: FixQuality | null;
  /** Its level can be compared with typed or imported levels. */
  isLevelOnDatum: boolean;
}

function reduceMeasurement(
  measurement: PegMeasurement,
  { grid, book }: PegContext,
): ReducedMeasurement {
  if (measurement.kind === 'totalStation') {
    const position = locateStakedPointing(book, measurement) ?? { e: null, n: null, z: null };
    return { position, quality: null, isLevelOnDatum: true };
  }
  const { observation } = measurement;
  return {
    position: grid.reduceObservation(observation),
    quality: getFixQuality(grid, observation),
    isLevelOnDatum: grid.isHeightOnDatum(observation.heightReference),
  };
}

interface PegContext {
  /** Null when the design is gone. */
  target: StakeTarget | null;
  /** The peg's stored point, which carries later edits and the level of a level run. */
  point?: SurveyPoint;
  grid: ProjectGrid;
  book: FieldBook;
  units: Units;
}

/** Derives the position, chainage, offset and deviations of a peg from its measurement. */
export function comparePeg(
  peg: Pick<StakedPeg, 'measurement' | 'name' | 'tolerance' | 'levelTolerance' | 'isSuperseded'>,
  context: PegContext,
): AssessedPeg {
  const { target, point, units } = context;
  const { position, quality, isLevelOnDatum } = reduceMeasurement(peg.measurement, context);
  const { e, n, z } = point ?? position;
  const stakedPosition = e === null || n === null ? null : { e, n, z, name: point?.name ?? '' };
  // Uncalibrated, a level from a level run compares with typed levels, and a GNSS one with GNSS.
  const comparesLevel =
    isLevelOnDatum || Boolean(point?.levelOrigin) !== Boolean(target?.hasGnssLevels);
  const solution =
    target &&
    stakedPosition &&
    solveDesign(target.design, { ...stakedPosition, z: comparesLevel ? z : null });
  const chainage = solution?.linePosition?.station.chainage ?? null;
  return assessPeg({
    name: target ? getPegName(target, chainage, units) : peg.name,
    design: solution?.target ?? null,
    staked: stakedPosition,
    quality,
    hasGnssLevel: quality !== null && !point?.levelOrigin,
    chainage,
    offset: solution?.linePosition?.offset ?? null,
    comparesLevel,
    stakeLines: solution && listStakeLines(solution, units),
    isLevelOnly: target?.design.kind === 'surface',
    tolerance: peg.tolerance,
    levelTolerance: peg.levelTolerance,
    isSuperseded: peg.isSuperseded,
  });
}
