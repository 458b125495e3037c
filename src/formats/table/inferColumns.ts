import { sortByKey } from '@/core/lists';

import { isMarkedAngle } from './cellValues';
import { guessPosition } from './guessPosition';
import { RECORD_HEADERS } from './headerWords';
import { matchAngleParts } from './matchAngleParts';
import { matchPosition } from './matchPosition';
import { listUnusedNumbers, matchCode, matchHeight, matchName, type RoleMatch } from './matchRoles';
import { canHoldDegrees, type ColumnProfile } from './profileColumns';
import {
  type ColumnChoice,
  type ColumnInference,
  type ColumnMap,
  COORDINATE_ROLES,
  type CoordinateOrder,
  type MainRole,
  type RecordRole,
  type TableOptions,
  type UnlabelledPair,
} from './tableLayout';

const PAIR_ROLES: Record<CoordinateOrder, [MainRole, MainRole]> = {
  en: ['easting', 'northing'],
  ne: ['northing', 'easting'],
  latLon: ['latitude', 'longitude'],
  lonLat: ['longitude', 'latitude'],
};

type LabelRole = 'name' | 'height' | 'code';

function listFreeColumns(profiles: readonly ColumnProfile[], columns: ColumnMap): ColumnProfile[] {
  const usedIndices = new Set(Object.values(columns));
  return profiles.filter(({ index }) => !usedIndices.has(index));
}

function applyAssignments(columns: ColumnMap, { assignments = {} }: TableOptions): ColumnMap {
  const assignedIndices = Object.values(assignments);
  const inferredEntries = Object.entries(columns).filter(
    ([role, index]) => !(role in assignments) && !assignedIndices.includes(index),
  );
  return Object.fromEntries(
    [...inferredEntries, ...Object.entries(assignments)].filter(
      ([, index]) => typeof index === 'number',
    ),
  );
}

/** Without a header, a second column of decimals after the coordinates can also be the elevation. */
function confirmGuess(
  role: LabelRole,
  index: number | undefined,
  freeColumns: readonly ColumnProfile[],
): RoleMatch {
  const column = freeColumns.find((candidate) => candidate.index === index);
  if (!column)
    return role === 'height'
      ? listUnusedNumbers(freeColumns)
      : { index: undefined, candidates: [] };
  const nextColumn = freeColumns.find((candidate) => candidate.index === column.index + 1);
  const hasRival = role === 'height' && nextColumn?.type === 'decimal';
  return { index, candidates: hasRival ? [column.index, nextColumn.index] : [] };
}

/**
 * Adds the name, code and height to `positionColumns`. `guessedColumns` apply where no header names
 * the role.
 */
export function inferLabels(
  profiles: readonly ColumnProfile[],
  positionColumns: ColumnMap,
  options: TableOptions,
  guessedColumns?: ColumnMap,
): Pick<ColumnInference, 'columns' | 'choices'> {
  const columns = { ...positionColumns };
  const choices: ColumnChoice[] = [];
  const positionIndices = COORDINATE_ROLES.flatMap((role) => columns[role] ?? []);
  const positionIndex = positionIndices.length > 0 ? Math.min(...positionIndices) : 0;
  const matchers = { name: matchName, code: matchCode, height: matchHeight };
  for (const role of ['name', 'code', 'height'] as const) {
    const freeColumns = listFreeColumns(profiles, columns);
    const isGuessed = guessedColumns && !freeColumns.some(({ cell }) => cell?.meaning === role);
    const { index, candidates } = isGuessed
      ? confirmGuess(role, guessedColumns[role], freeColumns)
      : matchers[role](freeColumns, positionIndex);
    columns[role] = index;
    if (candidates.length === 0) continue;
    choices.push({
      subject: role,
      candidates,
      isAnswered: options.assignments?.[role] !== undefined,
    });
  }
  return { columns: applyAssignments(columns, options), choices };
}

function matchRecordColumns(freeColumns: readonly ColumnProfile[]): ColumnMap {
  const columns: ColumnMap = {};
  const sortedColumns = sortByKey(
    freeColumns,
    ({ cell, type }) => (cell?.rank ?? 0) + (type === 'empty' ? 10 : 0),
  );
  for (const { cell, index } of sortedColumns) {
    if (cell && cell.meaning in RECORD_HEADERS) columns[cell.meaning as RecordRole] ??= index;
  }
  return columns;
}

/** The order in which the points are read while the user has not answered. */
function findProvisionalOrder({ texts: [text = ''] }: ColumnProfile): CoordinateOrder {
  if (!isMarkedAngle(text)) return 'en';
  return /[EW]/.test(text) ? 'lonLat' : 'latLon';
}

/** Gives columns their roles, from the header's words, the values and the user's answers. */
export function inferColumns(
  profiles: readonly ColumnProfile[],
  options: TableOptions,
): ColumnInference {
  const match = matchPosition(profiles, options.positionIndices);
  const {
    columns: foundColumns,
    pairIndices,
    candidates,
  } = match ?? guessPosition(profiles, options.positionIndices);
  const isAssigned = COORDINATE_ROLES.some((role) => options.assignments?.[role] !== undefined);

  const position: ColumnMap = { ...match?.columns };
  let unlabelledPair: UnlabelledPair | null = null;
  if (isAssigned) {
    for (const role of COORDINATE_ROLES) position[role] = options.assignments?.[role] ?? undefined;
  } else if (pairIndices) {
    const order = options.coordinateOrder ?? null;
    const pair = pairIndices.map((index) => profiles[index]);
    PAIR_ROLES[order ?? findProvisionalOrder(pair[0])].forEach(
      (role, index) => (position[role] = pairIndices[index]),
    );
    unlabelledPair = { indices: pairIndices, order, canBeDegrees: canHoldDegrees(pair) };
  }

  const angleParts = matchAngleParts(profiles, position);
  const { columns, choices } = inferLabels(
    profiles,
    { ...position, ...angleParts },
    options,
    match ? undefined : foundColumns,
  );
  const partIndices = Object.values(angleParts);
  const positions = candidates.filter(([index]) => !partIndices.includes(index));
  if (positions.length > 1 && !isAssigned) {
    choices.unshift({
      subject: 'position',
      candidates: positions,
      isAnswered: options.positionIndices !== undefined,
    });
  }
  return {
    columns: { ...matchRecordColumns(listFreeColumns(profiles, columns)), ...columns },
    unlabelledPair,
    choices,
  };
}
