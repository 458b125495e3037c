import { createValue } from '@/calculators/core/reportParts';
import { buildTable, type RowColumn } from '@/calculators/core/reportTables';
import { createMarker, createPath } from '@/calculators/core/sketchParts';
import { appendToGroup, includeIf } from '@/core/lists';
import { joinParts, joinSentences, type Label, msg, type RichText } from '@/core/message';
import { getNameKey } from '@/model/pointNames';
import type { Check, OutputLevel, Report, ReportTable } from '@/model/report';
import type { Shape, Sketch } from '@/model/sketch';

import { buildLimitCheck } from '../closureReport';
import type { BookRow, LevelBook } from './computeLevelBook';
import type { LevelBookInput } from './levelBookFields';

/** Sums that differ by less than this many metres are equal apart from rounding. */
const SUM_TOLERANCE = 1e-6;

function buildArithmeticCheck(
  key: string,
  label: Label,
  terms: [name: Label, value: number][],
): Check {
  const [[, firstValue]] = terms;
  const isPassed = terms.every(([, value]) => Math.abs(value - firstValue) < SUM_TOLERANCE);
  const detail: RichText = isPassed
    ? joinParts([...terms.map(([name]) => name), { kind: 'length', value: firstValue }], ' = ')
    : joinParts(
        terms.map(([name, value]) =>
          msg('{name} = {sum}', { name, sum: { kind: 'length', value } }),
        ),
        '; ',
      );
  return { key, label, isPassed, detail };
}

function buildChecks(
  { rows, sums, misclosure, allowedMisclosure }: LevelBook,
  isRiseFall: boolean,
): Check[] {
  return [
    ...(misclosure === null
      ? []
      : [
          buildLimitCheck('closure', msg('Closure'), 'length', {
            value: misclosure,
            limit: allowedMisclosure,
          }),
        ]),
    buildArithmeticCheck('arithmetic', msg('Arithmetic'), [
      [msg('Backsights − foresights'), sums.backsight - sums.foresight],
      ...includeIf<[Label, number]>(isRiseFall, [msg('rises − falls'), sums.rise - sums.fall]),
      [msg('last − first level'), rows[rows.length - 1].level - rows[0].level],
    ]),
    ...includeIf(
      !isRiseFall,
      buildArithmeticCheck('intermediate_arithmetic', msg('Intermediate arithmetic'), [
        [msg('Levels after the first'), sums.level],
        [
          msg('collimations × sights − intermediates − foresights'),
          sums.collimation - sums.intermediate - sums.foresight,
        ],
      ]),
    ),
  ];
}

function buildBookTable({ rows, misclosure }: LevelBook, isRiseFall: boolean): ReportTable {
  const isClosed = misclosure !== null;
  const methodColumns: RowColumn<BookRow>[] = isRiseFall
    ? [
        [
          'rise',
          msg('Rise'),
          'length',
          ({ rise }) => (rise !== null && rise > -SUM_TOLERANCE ? rise : null),
        ],
        [
          'fall',
          msg('Fall'),
          'length',
          ({ rise }) => (rise !== null && rise <= -SUM_TOLERANCE ? -rise : null),
        ],
      ]
    : [['collimation', msg('Collimation'), 'length', (row) => row.collimation]];
  return buildTable('levels', msg('Level book'), rows, [
    ['point', msg('Point'), 'text', (row) => row.label],
    [
      'adjusted_level',
      msg('Adjusted level'),
      'length',
      (row) => (isClosed ? row.adjustedLevel : null),
    ],
    ['reduced_level', msg('Reduced level'), 'length', (row) => row.level],
    ['correction', msg('Correction'), 'length', (row) => (isClosed ? row.correction : null)],
    ['backsight', msg('Backsight'), 'length', (row) => row.backsight],
    ['intermediate', msg('Intermediate'), 'length', (row) => row.intermediate],
    ['foresight', msg('Foresight'), 'length', (row) => row.foresight],
    ...methodColumns,
    ['setup_length', msg('Setup length'), 'length', (row) => row.setupLength],
  ]);
}

/** The rows that have a design level. `depth` is positive for cut and negative for fill. */
function listCutRows({
  rows,
}: LevelBook): { row: BookRow; number: number; design: number; depth: number }[] {
  return rows.flatMap((row, index) =>
    row.designLevel === null
      ? []
      : [
          {
            row,
            number: index + 1,
            design: row.designLevel,
            depth: row.adjustedLevel - row.designLevel,
          },
        ],
  );
}

function buildCutSheets(book: LevelBook): ReportTable[] {
  const cutRows = listCutRows(book);
  if (cutRows.length === 0) return [];
  return [
    buildTable('cut_sheet', msg('Cut sheet'), cutRows, [
      ['point', msg('Point'), 'text', ({ row }) => row.label],
      ['cut', msg('Cut'), 'length', ({ depth }) => (depth > -SUM_TOLERANCE ? depth : null)],
      ['fill', msg('Fill'), 'length', ({ depth }) => (depth <= -SUM_TOLERANCE ? -depth : null)],
      [
        book.misclosure === null ? 'reduced_level' : 'adjusted_level',
        msg('Level'),
        'length',
        ({ row }) => row.adjustedLevel,
      ],
      ['design_level', msg('Design level'), 'length', ({ design }) => design],
    ]),
  ];
}

function drawLevels(book: LevelBook): Sketch {
  const points = book.rows.map((row, index) => ({ e: index + 1, n: row.adjustedLevel }));
  const cutRows = listCutRows(book);
  const designPoints = cutRows.map(({ number, design }) => ({ e: number, n: design }));
  const shapes: Shape[] = [
    createPath('result', points),
    ...includeIf(designPoints.length > 1, createPath('construction', designPoints)),
    ...cutRows.map(({ number, depth }, index) =>
      createPath(depth > 0 ? 'cut' : 'fill', [points[number - 1], designPoints[index]]),
    ),
    ...book.rows.map((row, index) =>
      createMarker(row.isBenchmark ? 'known' : 'result', points[index], row.name),
    ),
  ];
  return {
    title: msg('Levels'),
    frame: {
      type: 'chart',
      horizontalAxis: { label: msg('Reading'), kind: 'count' },
      verticalAxis: { label: msg('Level'), kind: 'length' },
    },
    shapes,
    legend:
      cutRows.length === 0
        ? []
        : [
            { role: 'construction', label: msg('Design') },
            { role: 'cut', label: msg('Cut') },
            { role: 'fill', label: msg('Fill') },
          ],
  };
}

/** In metres. Two readings of one name that differ by more are not of the same point. */
const REPEAT_TOLERANCE = 0.02;

/**
 * One level for each name. Points that the book read are left out: writing to a design point would
 * replace its design level.
 */
function buildOutputLevels(
  { rows }: LevelBook,
  { startPoint, closePoint, designPoints }: LevelBookInput,
): OutputLevel[] {
  const inputPoints = [startPoint, closePoint].concat(designPoints ?? []);
  const usedKeys = new Set([
    '',
    ...inputPoints.flatMap((point) => (point?.pointId ? [getNameKey(point.name)] : [])),
  ]);
  const rowsByName = new Map<string, BookRow[]>();
  for (const row of rows) {
    if (!usedKeys.has(getNameKey(row.name))) appendToGroup(rowsByName, getNameKey(row.name), row);
  }
  return [...rowsByName.values()].map(
    ([{ rowId, name, adjustedLevel: z, isBenchmark }, ...repeats]) => {
      const conflict = repeats.find((row) => Math.abs(row.adjustedLevel - z) > REPEAT_TOLERANCE);
      return {
        key: rowId,
        name,
        z,
        ...(isBenchmark && { isBenchmark }),
        ...(conflict && { conflictingZ: conflict.adjustedLevel }),
      };
    },
  );
}

export function buildLevelBookReport(
  book: LevelBook,
  input: LevelBookInput,
): Omit<Report, 'warnings' | 'suggestions' | 'passages' | 'points'> {
  const { rows, sums, misclosure, runLength } = book;
  const isRiseFall = input.method === 'riseFall';
  const lastLevel = rows[rows.length - 1].level;

  return {
    headline:
      misclosure === null
        ? [
            createValue('last_level', msg('Last level'), 'length', lastLevel),
            createValue(
              'level_difference',
              msg('From the benchmark'),
              'length',
              lastLevel - rows[0].level,
            ),
          ]
        : [
            createValue('misclosure', msg('Misclosure'), 'length', misclosure),
            createValue('allowed_misclosure', msg('Allowed'), 'length', book.allowedMisclosure),
          ],
    values: [
      createValue('setup_count', msg('Setups'), 'count', book.setupCount),
      ...includeIf(
        runLength !== null,
        createValue('run_length', msg('Run length'), 'length', runLength),
      ),
      createValue('backsight_sum', msg('Sum of backsights'), 'length', sums.backsight),
      createValue('foresight_sum', msg('Sum of foresights'), 'length', sums.foresight),
      ...(isRiseFall
        ? [
            createValue('rise_sum', msg('Sum of rises'), 'length', sums.rise),
            createValue('fall_sum', msg('Sum of falls'), 'length', sums.fall),
          ]
        : [
            createValue(
              'intermediate_sum',
              msg('Sum of intermediates'),
              'length',
              sums.intermediate,
            ),
          ]),
    ],
    checks: buildChecks(book, isRiseFall),
    sketches: [drawLevels(book)],
    tables: [...buildCutSheets(book), buildBookTable(book, isRiseFall)],
    levels: buildOutputLevels(book, input),
    method: joinSentences([
      isRiseFall ? msg('Reduced by rise and fall.') : msg('Reduced by height of collimation.'),
      ...includeIf(
        misclosure !== null,
        msg(
          'The misclosure, reduced minus known level, is shared {basis, select, setupLengths {in proportion to the length of each setup} other {equally among the setups}}.',
          { basis: input.toleranceBasis ?? '' },
        ),
      ),
      ...includeIf(
        rows[rows.length - 1].foresight === null,
        msg('The last reading counts as a foresight in the sums.'),
      ),
    ]),
  };
}
