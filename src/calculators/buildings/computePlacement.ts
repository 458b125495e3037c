import { sortByKey } from '@/core/lists';
import { msg } from '@/core/message';
import {
  createFailure,
  createSuccess,
  type FieldPath,
  type InputError,
  type Outcome,
  requireValue,
} from '@/core/outcome';
import type { BuildingMark, BuildingPlan } from '@/domain/buildings/buildingPlan';
import { fitPlacement } from '@/domain/buildings/fitPlacement';
import { createDistinctPositionFilter } from '@/domain/buildings/layerPositions';
import { type SetbackPlacement, solveSetbacks } from '@/domain/buildings/solveSetbacks';
import type { HelmertFit } from '@/domain/cogo/transformation';
import { findRepeatedIndex } from '@/domain/geometry/coincidence';
import { ORIGIN } from '@/domain/geometry/plane';
import { createSimilarity, type Similarity } from '@/domain/geometry/similarity';
import { getNameSortKey } from '@/model/pointNames';
import { describeNameList } from '@/quantities/formatText';

import { type BuildingInput, DEFAULT_RESIDUAL_LIMIT } from './buildingFields';
import { parseMarkText } from './markText';

export interface BuildingPlacement {
  /** From the building's own coordinates to the project's. */
  similarity: Similarity;
  fit?: HelmertFit;
  clearances?: SetbackPlacement['clearances'];
}

/** The mark for each name, or an error at the path of each name that has none. */
function resolveMarks(
  marks: readonly BuildingMark[],
  requests: readonly [name: string | null, path: FieldPath][],
): Outcome<BuildingMark[]> {
  const errors: InputError[] = [];
  const resolvedMarks = requests.flatMap(([name, path]) => {
    const mark = name && parseMarkText(marks, name);
    if (mark) return mark;
    const names = sortByKey([...new Set(marks.map((item) => item.name))], getNameSortKey);
    const message =
      names.length > 0
        ? msg('Enter one of the marks of the building: {names}', { names: describeNameList(names) })
        : msg('Choose the mark on the drawing');
    errors.push({ code: 'unknownMark', path, message });
    return [];
  });
  return errors.length > 0 ? { ok: false, errors } : createSuccess(resolvedMarks);
}

function computePairPlacement(
  marks: BuildingMark[],
  input: BuildingInput,
  scale: number,
): Outcome<BuildingPlacement> {
  const rows = requireValue(input.pairs, 'pairs');
  const sources = resolveMarks(
    marks,
    rows.map(({ mark }, index) => [mark, ['pairs', index, 'mark']]),
  );
  if (!sources.ok) return sources;
  const repeatedIndex = findRepeatedIndex(sources.value);
  if (repeatedIndex >= 0)
    return createFailure(
      'coincidentPoints',
      ['pairs', repeatedIndex, 'mark'],
      msg('An earlier pair has this mark'),
    );
  const pairs = rows.map(({ target }, index) => ({ source: sources.value[index], target }));
  const fit = fitPlacement(pairs, marks, scale, input.residualLimit ?? DEFAULT_RESIDUAL_LIMIT);
  return fit.ok
    ? createSuccess({ similarity: fit.value.similarity, fit: fit.value }, fit.warnings)
    : fit;
}

function computeSetbackPlacement(
  plan: BuildingPlan,
  marks: BuildingMark[],
  input: BuildingInput,
  scale: number,
): Outcome<BuildingPlacement> {
  // The first line or nearest mark of a drawing need not be on a wall.
  const isTyped = input.drawing === null;
  const defaultWall = isTyped && !input.wallStart && !input.wallEnd ? plan.lines[0] : undefined;
  const requests: [string | null, FieldPath][] = [
    [defaultWall?.start.name ?? input.wallStart, ['wallStart']],
    [defaultWall?.end.name ?? input.wallEnd, ['wallEnd']],
  ];
  if (input.sideMark || !isTyped) requests.push([input.sideMark, ['sideMark']]);
  const resolvedMarks = resolveMarks(marks, requests);
  if (!resolvedMarks.ok) return resolvedMarks;
  const [wallStart, wallEnd, sideMark = null] = resolvedMarks.value;
  const [front, side] = (['front', 'side'] as const).map((key) => ({
    start: requireValue(input[`${key}Start`], `${key}Start`),
    end: requireValue(input[`${key}End`], `${key}End`),
    setback: requireValue(input[`${key}Setback`], `${key}Setback`),
  }));
  const corners = isTyped
    ? plan.corners
    : marks.concat(resolvedMarks.value).filter(createDistinctPositionFilter());
  return solveSetbacks({ front, side, wall: [wallStart, wallEnd], sideMark, corners, scale });
}

/** `scale` is grid ÷ ground. A building that stays as drawn is not scaled. */
export function computeBuildingPlacement(
  plan: BuildingPlan,
  input: BuildingInput,
  scale: number,
): Outcome<BuildingPlacement> {
  const marks = plan.marks.concat(plan.gridIntersections ?? []);
  if (input.placement === 'points') return computePairPlacement(marks, input, scale);
  if (input.placement === 'setbacks') return computeSetbackPlacement(plan, marks, input, scale);
  return createSuccess({ similarity: createSimilarity({ source: ORIGIN, target: ORIGIN }, 0, 1) });
}
