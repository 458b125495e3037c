import { dequal } from 'dequal/lite';

import { t } from '@/core/message';
import type { Alignment } from '@/model/datasets/alignment';
import { ROAD_SIDES, type RoadDesign, type RoadSide } from '@/model/datasets/road';

import { computeRoadSection, getTemplatedRoad, type RoadSection } from './roadSection';

/** Two revisions of one road. */
export interface RoadRevision {
  before: RoadDesign;
  after: RoadDesign;
  /** Added to a distance along `before`, it gives that of the same chainage along `after`. */
  distanceShift: number;
}

/** Replaces the id of a numbered string that has no counterpart, because another string can have it. */
const MISSING_STRING_ID = '(missing)';
/** In metres. Files state offsets and levels to the millimetre. */
const MATCH_TOLERANCE = 0.002;

/** Null unless both have templates, and those differ in the ids of their strings. */
export function createRoadRevision(
  oldAlignment: Alignment,
  newAlignment: Alignment,
): RoadRevision | null {
  const [before, after] = [oldAlignment, newAlignment].map(getTemplatedRoad);
  const listStringIds = ({ templates }: RoadDesign): string[][] =>
    templates.flatMap((template) =>
      ROAD_SIDES.map((side) => template[side].strings.map(({ id }) => id)),
    );
  if (!before || !after || dequal(listStringIds(before), listStringIds(after))) return null;
  return { before, after, distanceShift: oldAlignment.startChainage - newAlignment.startChainage };
}

/** Whether an import has numbered the string outwards, because it has no code. */
export function isNumberedString(stringId: string): boolean {
  return stringId === t('String {number}', { number: Number(stringId.replace(/\D/g, '')) });
}

/** Null when `side` of `before` has no such string. */
function matchInSection(
  before: RoadSection,
  after: RoadSection,
  side: RoadSide,
  stringId: string,
): string | null {
  const [oldStrings, newStrings] = [before[side].strings, after[side].strings];
  const oldString = oldStrings.find(({ id }) => id === stringId);
  if (!oldString) return null;
  const level = oldString.level + after.centreLevel - before.centreLevel;
  const coincidentIds = newStrings
    .filter(
      (item) => Math.hypot(item.offset - oldString.offset, item.level - level) < MATCH_TOLERANCE,
    )
    .map(({ id }) => id);
  if (isNumberedString(stringId))
    return oldStrings.length === newStrings.length
      ? stringId
      : (coincidentIds[0] ?? MISSING_STRING_ID);
  if (newStrings.some(({ id }) => id === stringId)) return stringId;
  return coincidentIds.find((id) => oldStrings.every((item) => item.id !== id)) ?? stringId;
}

/**
 * The id in `after` of the string that is `stringId` on `sides` of `before`, at `distances` or else at
 * every template station. A string that has lost its id is found by its unchanged position.
 */
export function matchRoadString(
  { before, after, distanceShift }: RoadRevision,
  stringId: string,
  sides: readonly RoadSide[],
  distances = before.templateStations.map(({ startDistance }) => startDistance),
): string {
  const [newId = stringId, ...otherIds] = new Set(
    distances.flatMap((distance) => {
      const oldSection = computeRoadSection(before, distance, 0);
      const newSection = computeRoadSection(after, distance + distanceShift, 0);
      if (!oldSection || !newSection) return [];
      return sides.flatMap((side) => matchInSection(oldSection, newSection, side, stringId) ?? []);
    }),
  );
  if (otherIds.length === 0) return newId;
  return isNumberedString(stringId) ? MISSING_STRING_ID : stringId;
}
