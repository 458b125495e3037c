import {
  computeMovement,
  hasSameCoordinates,
  type PointChange,
} from '@/application/review/describeChanges';
import { buildTableInSlices, type RowColumn } from '@/calculators/core/reportTables';
import { type Job } from '@/core/job';
import { t } from '@/core/message';
import { sortInSlices } from '@/core/slices';
import type { SurveyPoint } from '@/model/point';
import type { ReportTable } from '@/model/report';

type EditedPoint = { before: SurveyPoint; after: SurveyPoint };

function listPositionColumns(): RowColumn<SurveyPoint>[] {
  return [
    ['point', t('Point'), 'text', ({ name }) => name],
    ['e', t('E'), 'easting', ({ e }) => e],
    ['n', t('N'), 'northing', ({ n }) => n],
    ['elevation', t('Elevation'), 'length', ({ z }) => z],
    ['code', t('Code'), 'text', ({ code }) => code],
  ];
}

function listMovementColumns(): RowColumn<EditedPoint>[] {
  return [
    ['point', t('Point'), 'text', ({ after }) => after.name],
    ['movement', t('Movement'), 'length', ({ before, after }) => computeMovement(before, after)],
    ['old_elevation', t('Old elevation'), 'length', ({ before }) => before.z],
    [
      'new_elevation',
      t('New elevation'),
      'length',
      ({ before, after }) => after.z ?? (before.z === null ? null : t('none')),
    ],
    ['old_e', t('Old E'), 'easting', ({ before }) => before.e],
    ['old_n', t('Old N'), 'northing', ({ before }) => before.n],
    ['new_e', t('New E'), 'easting', ({ after }) => after.e],
    ['new_n', t('New N'), 'northing', ({ after }) => after.n],
  ];
}

/** The moved points come first, by decreasing movement. An empty table is omitted. */
export function* buildReviewTables(changes: readonly PointChange[]): Job<ReportTable[]> {
  const editedPoints = changes.filter(
    (change): change is EditedPoint => change.before !== null && change.after !== null,
  );
  const movedPoints = yield* sortInSlices(
    editedPoints.filter(({ before, after }) => !hasSameCoordinates(before, after)),
    ({ before, after }) => -computeMovement(before, after),
  );
  return [
    yield* buildTableInSlices(
      'moved',
      t('Points that would move'),
      movedPoints,
      listMovementColumns(),
    ),
    yield* buildTableInSlices(
      'removed',
      t('Points that would be removed'),
      changes.flatMap(({ before, after }) => (after ? [] : (before ?? []))),
      listPositionColumns(),
    ),
    yield* buildTableInSlices(
      'added',
      t('Points that would be added'),
      changes.flatMap(({ before, after }) => (before ? [] : after)),
      listPositionColumns(),
    ),
    yield* buildTableInSlices(
      'renamed',
      t('Points that would be renamed'),
      editedPoints.filter(({ before, after }) => before.name !== after.name),
      [
        ['point', t('Point'), 'text', ({ before }) => before.name],
        ['new_name', t('New name'), 'text', ({ after }) => after.name],
      ],
    ),
    yield* buildTableInSlices(
      'recoded',
      t('Points that would be recoded'),
      editedPoints.filter(({ before, after }) => before.code !== after.code),
      [
        ['point', t('Point'), 'text', ({ after }) => after.name],
        ['old_code', t('Old code'), 'text', ({ before }) => before.code ?? t('none')],
        ['new_code', t('New code'), 'text', ({ after }) => after.code ?? t('none')],
      ],
    ),
  ].filter(({ rows }) => rows.length > 0);
}
