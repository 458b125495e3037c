import { BUILDING_FIELDS, type BuildingInput } from '@/calculators/buildings/buildingFields';
import {
  formatDrawnPosition,
  listMarkTexts,
  mapMarkTexts,
  parseDrawnPosition,
} from '@/calculators/buildings/markText';
import { readDrawingPlan } from '@/calculators/buildings/readDrawingPlan';
import { parseInput } from '@/calculators/core/parseInput';
import type { Job } from '@/core/job';
import { mapWithJobs } from '@/core/slices';
import { type BuildingMark, findBuildingMark } from '@/domain/buildings/buildingPlan';
import { isNumberedMark } from '@/domain/buildings/nameDrawingMarks';
import { areCoincident } from '@/domain/geometry/coincidence';
import type { Linework } from '@/model/datasets/linework';
import type { Draft } from '@/model/draft';

import type { LineworkRevision } from '../geometry/lineworkRevision';
import { revisePosition } from '../geometry/revisePosition';

function* listDrawingMarks(draft: Draft, linework: Linework): Job<BuildingMark[]> {
  const { input } = parseInput(BUILDING_FIELDS, draft);
  const plan = yield* readDrawingPlan(linework, input as BuildingInput);
  return plan.ok ? plan.value.marks : [];
}

/**
 * A Building `draft` whose marks denote the same parts of its drawing after `revision`. A grid or text
 * label already does. A mark with no counterpart becomes blank, which is an error in its field.
 */
export function* reviseBuildingMarks(draft: Draft, revision: LineworkRevision): Job<Draft> {
  const oldMarks = yield* listDrawingMarks(draft, revision.before);
  const newMarks = yield* listDrawingMarks(draft, revision.after);
  function* reviseText(text: string): Job<string> {
    const oldMark = findBuildingMark(oldMarks, text);
    const oldPosition = oldMark ? isNumberedMark(oldMark) && oldMark : parseDrawnPosition(text);
    if (!oldPosition) return text;
    const position = yield* revisePosition(oldPosition, revision);
    if (!position) return '';
    if (!oldMark && areCoincident(position, oldPosition)) return text;
    const newMark = oldMark && newMarks.find((mark) => areCoincident(mark, position));
    return newMark?.name ?? formatDrawnPosition(position, draft.format.lengthUnit);
  }
  const oldTexts = listMarkTexts(draft);
  const newTexts = yield* mapWithJobs(oldTexts, reviseText);
  return mapMarkTexts(draft, (text) => newTexts[oldTexts.indexOf(text)]);
}
