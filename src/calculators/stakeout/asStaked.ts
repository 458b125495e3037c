import { createSuccess } from '@/core/outcome';
import { computeDeviation, type Deviation, isWithinTolerance } from '@/domain/stakeout/deviation';
import type { Check, ReportValue } from '@/model/report';
import type { Shape } from '@/model/sketch';

import { defineCalculator } from '../core/definition';
import type { Fields, InputOf } from '../core/fields';
import { createValue } from '../core/reportParts';
import { buildTable, createCutFillColumns, type RowColumn } from '../core/reportTables';
import { createMarker, createPath, createPlanSketch } from '../core/sketchParts';

export const AS_STAKED_FIELDS = {
  tolerance: { kind: 'length', label: 'Tolerance', sign: 'positive' },
  levelTolerance: { kind: 'length', label: 'Level tolerance', sign: 'positive', isOptional: true },
  pegs: {
    kind: 'table',
    label: 'Pegs',
    hint: 'Stakeout adds a row each time you store a point as staked.',
    rowLabel: 'Peg',
    minRows: 1,
    maxRows: 200,
    columns: {
      design: { kind: 'point', label: 'Design', elevation: 'optional' },
      staked: { kind: 'point', label: 'Staked', elevation: 'optional' },
      chainage: { kind: 'chainage', label: 'Chainage', isOptional: true },
      offset: { kind: 'length', label: 'Offset', isOptional: true },
      comparesLevel: { kind: 'toggle', label: 'Cut or fill', defaultValue: true },
      isLevelOnly: { kind: 'toggle', label: 'Level only' },
    },
  },
} as const satisfies Fields;

type Peg = InputOf<typeof AS_STAKED_FIELDS>['pegs'][number] &
  Record<keyof Deviation, number | null> & {
    name: string;
    /** Null when neither the position nor the level can be tested. */
    isPassed: boolean | null;
  };

const PEG_COLUMNS: RowColumn<Peg>[] = [
  ['design_point', 'Peg', 'text', (peg) => peg.name],
  ['difference', 'Off by', 'length', (peg) => peg.distance],
  [
    'result',
    'Result',
    'text',
    (peg) => (peg.isPassed === null ? null : peg.isPassed ? 'pass' : 'fail'),
  ],
  ...createCutFillColumns<Peg>((peg) => peg.deltaZ),
  ['delta_e', 'ΔE', 'easting', (peg) => peg.deltaE],
  ['delta_n', 'ΔN', 'northing', (peg) => peg.deltaN],
  ['chainage', 'Chainage', 'chainage', (peg) => peg.chainage],
  ['offset', 'Offset', 'length', (peg) => peg.offset],
  ['design_e', 'Design E', 'easting', (peg) => peg.design.e],
  ['design_n', 'Design N', 'northing', (peg) => peg.design.n],
  ['design_level', 'Design level', 'length', (peg) => peg.design.z],
  ['staked_point', 'Stored as', 'text', (peg) => peg.staked.name || null],
  ['staked_e', 'Staked E', 'easting', (peg) => peg.staked.e],
  ['staked_n', 'Staked N', 'northing', (peg) => peg.staked.n],
  ['staked_level', 'Staked level', 'length', (peg) => (peg.comparesLevel ? peg.staked.z : null)],
  ['accuracy', 'GPS accuracy', 'length', (peg) => peg.staked.sigma],
];

/** One check, or none without `differences`. */
function buildChecks(
  key: string,
  label: string,
  differences: number[],
  tolerance: number,
): Check[] {
  if (differences.length === 0) return [];
  const passCount = differences.filter((value) => isWithinTolerance(value, tolerance)).length;
  const isPassed = passCount === differences.length;
  const countText = `${passCount} of ${differences.length} within `;
  return [{ key, label, isPassed, detail: [countText, { kind: 'length', value: tolerance }] }];
}

function summarizeDistances(distances: number[]): ReportValue[] {
  if (distances.length === 0) return [];
  const maximum = Math.max(...distances);
  const rootMeanSquare = Math.hypot(...distances) / Math.sqrt(distances.length);
  return [
    createValue('max_difference', 'Largest difference in plan', 'length', maximum),
    createValue('rms_difference', 'RMS difference', 'length', rootMeanSquare),
  ];
}

function buildShapes({ design, staked, name, isPassed }: Peg): Shape[] {
  return [
    createPath('error', [design, staked]),
    createMarker(isPassed === false ? 'error' : 'result', staked, name),
  ];
}

export const asStakedCalculator = defineCalculator({
  type: 'as-staked',
  label: 'As-staked report',
  summary: 'Staked against design positions, with cut or fill',
  inputVersion: 1,
  fields: AS_STAKED_FIELDS,

  computeResult({ pegs: rows, tolerance, levelTolerance }) {
    const pegs = rows.map((row, index): Peg => {
      const staked = row.comparesLevel ? row.staked : { ...row.staked, z: null };
      const deviation = computeDeviation(row.design, staked);
      const name = row.design.name || String(index + 1);
      if (row.isLevelOnly) {
        const { deltaZ } = deviation;
        const isPassed =
          deltaZ === null ? null : isWithinTolerance(deltaZ, levelTolerance ?? tolerance);
        return { ...row, name, deltaE: null, deltaN: null, distance: null, deltaZ, isPassed };
      }
      const isPassed =
        isWithinTolerance(deviation.distance, tolerance) &&
        isWithinTolerance(deviation.deltaZ ?? 0, levelTolerance ?? Infinity);
      return { ...row, ...deviation, name, isPassed };
    });
    const warnings = [
      {
        code: 'accuracyExceedsTolerance',
        subject: 'GPS accuracy was worse than the tolerance',
        count: pegs.filter((peg) => (peg.staked.sigma ?? 0) > tolerance).length,
      },
      {
        code: 'levelsNotCompared',
        subject: 'No cut or fill: the GPS height was not tied to the design levels',
        count: pegs.filter((peg) => !peg.comparesLevel && peg.design.z !== null).length,
      },
    ].flatMap(({ code, subject, count }) =>
      count > 0 ? [{ code, message: `${subject} (${count} of ${pegs.length} staked)` }] : [],
    );
    return createSuccess(pegs, warnings);
  },

  buildReport(pegs, { tolerance, levelTolerance }) {
    const distances = pegs.flatMap((peg) => peg.distance ?? []);
    const levelDifferences = pegs
      .filter((peg) => peg.isLevelOnly || levelTolerance !== null)
      .flatMap((peg) => peg.deltaZ ?? []);
    const checks = [
      ...buildChecks('position_check', 'Position', distances, tolerance),
      ...buildChecks('level_check', 'Level', levelDifferences, levelTolerance ?? tolerance),
    ];
    const statistics = summarizeDistances(distances);
    return {
      headline: [
        ...statistics.slice(0, 1),
        createValue('peg_count', 'Pegs staked', 'count', pegs.length),
      ],
      values: statistics.slice(1),
      checks,
      sketches: [createPlanSketch('Staked pegs', pegs.flatMap(buildShapes))],
      tables: [buildTable('pegs', 'Pegs', pegs, PEG_COLUMNS)],
      method:
        'Differences are staked minus design, on the grid. Cut is the height of the staked point above the design level. Chainage and offset are those of the staked point, with offsets positive to the right.',
    };
  },

  example: {
    title: 'Slab corners as staked',
    texts: {
      tolerance: '0.02',
      pegs: [
        {
          design: { name: 'A1', e: '1000', n: '2000', z: '50.25' },
          staked: { e: '1000.006', n: '1999.992', z: '50.412' },
        },
        {
          design: { name: 'A2', e: '1018', n: '2000', z: '50.25' },
          staked: { e: '1017.995', n: '2000.012', z: '50.198' },
        },
        {
          design: { name: 'B2', e: '1018', n: '2012', z: '50.25' },
          staked: { e: '1018.009', n: '2012.012', z: '49.965' },
        },
        {
          design: { name: 'B1', e: '1000', n: '2012', z: '50.25' },
          staked: { e: '999.997', n: '2012.004', z: '50.301' },
        },
      ],
    },
  },
});
