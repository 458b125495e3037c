import { includeIf } from '@/core/lists';
import { type Label, msg } from '@/core/message';
import type { Warning } from '@/core/outcome';
import { computeMaximum, computeMean } from '@/core/statistics';
import {
  computeDeviation,
  type Deviation,
  type DeviationLimits,
  testDeviation,
  type ToleranceTest,
} from '@/domain/stakeout/deviation';
import {
  findInconclusiveReason,
  type FixQuality,
  type InconclusiveReason,
} from '@/domain/stakeout/fixQuality';
import type { SpatialPoint } from '@/model/geometry';
import { type Check, type ReportValue } from '@/model/report';
import type { Shape } from '@/model/sketch';

import type { CalculatorDefinition } from '../core/definition';
import { createValue } from '../core/reportParts';
import { buildTable, createCutFillColumns, type RowColumn } from '../core/reportTables';
import { createMarker, createPath, createPlanSketch } from '../core/sketchParts';

/** A placed peg against its design. Either position is null when it cannot be found on the grid. */
export interface PegComparison extends DeviationLimits {
  name: string;
  design: SpatialPoint | null;
  staked: (SpatialPoint & { name: string }) | null;
  /** Null unless GNSS measured the peg. */
  quality: FixQuality | null;
  /** `quality.vertical` is that of the staked level. */
  hasGnssLevel?: boolean;
  chainage: number | null;
  offset: number | null;
  /** The measured height and the design level share a datum. */
  comparesLevel: boolean;
  isSuperseded?: boolean;
  /** What is written on a slope stake. */
  stakeLines?: string[] | null;
}

export interface AssessedPeg extends PegComparison {
  deviation: Deviation | null;
  tests: ToleranceTest[];
}

export function assessPeg(peg: PegComparison): AssessedPeg {
  const { design, staked, comparesLevel } = peg;
  const deviation =
    design && staked && computeDeviation(design, comparesLevel ? staked : { ...staked, z: null });
  return { ...peg, deviation, tests: deviation ? testDeviation(deviation, peg) : [] };
}

function getPlanDeviation({ isLevelOnly, deviation }: AssessedPeg): Deviation | null {
  return isLevelOnly ? null : deviation;
}

function getLevelAccuracy({ hasGnssLevel, quality, deviation }: AssessedPeg): number | null {
  return hasGnssLevel && quality && deviation && deviation.deltaZ !== null
    ? quality.vertical
    : null;
}

function isInconclusive(
  { quality, hasGnssLevel, tests }: AssessedPeg,
  reason: InconclusiveReason,
): boolean {
  return tests.some(
    (test) =>
      quality !== null &&
      (test.subject === 'position' || hasGnssLevel) &&
      findInconclusiveReason(quality, test) === reason,
  );
}

function getPegResult({ isSuperseded, tests }: AssessedPeg): 'replaced' | 'pass' | 'fail' | null {
  if (isSuperseded) return 'replaced';
  if (tests.length === 0) return null;
  return tests.every(({ isPassed }) => isPassed) ? 'pass' : 'fail';
}

const PEG_RESULT_LABELS = { replaced: msg('replaced'), pass: msg('pass'), fail: msg('fail') };

function describePegResult(peg: AssessedPeg): Label | null {
  const result = getPegResult(peg);
  return result && PEG_RESULT_LABELS[result];
}

const PEG_COLUMNS: RowColumn<AssessedPeg>[] = [
  ['design_point', msg('Peg'), 'text', (peg) => peg.name],
  ['difference', msg('Off by'), 'length', (peg) => getPlanDeviation(peg)?.distance],
  ['result', msg('Result'), 'text', describePegResult],
  ...createCutFillColumns<AssessedPeg>((peg) => peg.deviation?.deltaZ ?? null),
  ['delta_e', 'ΔE', 'easting', (peg) => getPlanDeviation(peg)?.deltaE],
  ['delta_n', 'ΔN', 'northing', (peg) => getPlanDeviation(peg)?.deltaN],
  ['chainage', msg('Chainage'), 'chainage', (peg) => peg.chainage],
  ['offset', msg('Offset'), 'length', (peg) => peg.offset],
  ['design_e', msg('Design E'), 'easting', (peg) => peg.design?.e],
  ['design_n', msg('Design N'), 'northing', (peg) => peg.design?.n],
  ['design_level', msg('Design level'), 'length', (peg) => peg.design?.z],
  ['staked_point', msg('Stored as'), 'text', (peg) => peg.staked?.name || null],
  ['staked_e', msg('Staked E'), 'easting', (peg) => peg.staked?.e],
  ['staked_n', msg('Staked N'), 'northing', (peg) => peg.staked?.n],
  [
    'staked_level',
    msg('Staked level'),
    'length',
    (peg) => (peg.comparesLevel ? peg.staked?.z : null),
  ],
  ['accuracy', msg('GPS accuracy'), 'length', (peg) => peg.quality?.horizontal],
  ['level_accuracy', msg('Height accuracy'), 'length', getLevelAccuracy],
  ['stake_text', msg('Stake text'), 'text', (peg) => peg.stakeLines?.join('; ')],
];

/** One check, or none when no peg has a test of `subject`. */
function buildChecks(
  subject: ToleranceTest['subject'],
  label: Check['label'],
  pegs: readonly AssessedPeg[],
): Check[] {
  const tests = pegs.flatMap((peg) => peg.tests.filter((test) => test.subject === subject));
  if (tests.length === 0) return [];
  const counts = {
    passCount: tests.filter(({ isPassed }) => isPassed).length,
    count: tests.length,
  };
  const { tolerance } = tests[0];
  const detail = tests.every((test) => test.tolerance === tolerance)
    ? msg('{passCount} of {count} within {tolerance}', {
        ...counts,
        tolerance: { kind: 'length', value: tolerance },
      })
    : msg('{passCount} of {count} within the tolerance that each was staked to', counts);
  return [{ key: `${subject}_check`, label, isPassed: counts.passCount === counts.count, detail }];
}

function summarizeDistances(distances: number[]): ReportValue[] {
  if (distances.length === 0) return [];
  const maximum = computeMaximum(distances, (distance) => distance);
  const rootMeanSquare = Math.sqrt(computeMean(distances, (distance) => distance ** 2));
  return [
    createValue('max_difference', msg('Largest difference in plan'), 'length', maximum),
    createValue('rms_difference', msg('RMS difference'), 'length', rootMeanSquare),
  ];
}

/** More names than a sketch has room for. Placing thousands would block the screen. */
const MAX_LABEL_COUNT = 200;

/** In a large report only the first failures are named. */
function buildShapes(pegs: readonly AssessedPeg[]): Shape[] {
  let labelCount = 0;
  return pegs.flatMap((peg) => {
    const { design, staked, name } = peg;
    if (!design || !staked) return [];
    const isFailed = getPegResult(peg) === 'fail';
    const hasLabel = (isFailed || pegs.length <= MAX_LABEL_COUNT) && labelCount++ < MAX_LABEL_COUNT;
    return [
      createPath('error', [design, staked]),
      createMarker(isFailed ? 'error' : 'result', staked, hasLabel ? name : undefined),
    ];
  });
}

export function listPegWarnings(allPegs: readonly AssessedPeg[]): Warning[] {
  const pegs = allPegs.filter((peg) => !peg.isSuperseded);
  const createWarnings = (
    code: string,
    cause: Label,
    isAffected: (peg: AssessedPeg) => boolean,
  ): Warning[] => {
    const count = pegs.filter(isAffected).length;
    const message = msg('{cause} ({count} of {pegCount} staked)', {
      cause,
      count,
      pegCount: pegs.length,
    });
    return includeIf(count > 0, { code, message });
  };
  return [
    ...createWarnings(
      'accuracyExceedsTolerance',
      msg('GPS accuracy was worse than the tolerance'),
      (peg) => isInconclusive(peg, 'poorAccuracy'),
    ),
    ...createWarnings('unknownAccuracy', msg('GPS accuracy is unknown'), (peg) =>
      isInconclusive(peg, 'unknownAccuracy'),
    ),
    ...createWarnings(
      'floatSolution',
      msg('Measured on a float solution, which can be decimetres out'),
      (peg) => isInconclusive(peg, 'float'),
    ),
    ...createWarnings(
      'levelsNotCompared',
      msg('No cut or fill: the GPS height was not tied to the design levels'),
      ({ comparesLevel, design }) => !comparesLevel && design !== null && design.z !== null,
    ),
    ...createWarnings(
      'notCompared',
      msg('Not compared: the design is gone, or the peg has no E and N'),
      ({ deviation }) => deviation === null,
    ),
  ];
}

/** Superseded pegs are listed last, and count in no check or statistic. */
export function buildPegReport(
  allPegs: readonly AssessedPeg[],
): ReturnType<CalculatorDefinition['buildReport']> {
  const pegs = allPegs.filter((peg) => !peg.isSuperseded);
  const rows = pegs.concat(allPegs.filter((peg) => peg.isSuperseded));
  const statistics = summarizeDistances(
    pegs.flatMap((peg) => getPlanDeviation(peg)?.distance ?? []),
  );
  return {
    headline: [
      ...statistics.slice(0, 1),
      createValue('peg_count', msg('Pegs staked'), 'count', pegs.length),
    ],
    values: statistics.slice(1),
    checks: [
      ...buildChecks('position', msg('Position'), pegs),
      ...buildChecks('level', msg('Level'), pegs),
    ],
    sketches: includeIf(
      pegs.some((peg) => peg.deviation),
      createPlanSketch(msg('Staked pegs'), buildShapes(pegs)),
    ),
    tables: [buildTable('pegs', msg('Pegs'), rows, PEG_COLUMNS)],
    method: msg(
      'Differences are staked minus design, on the grid. Cut is the height of the staked point above the design level. Chainage and offset are those of the staked point, with offsets positive to the right.',
    ),
  };
}
