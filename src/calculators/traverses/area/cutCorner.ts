import type { Draft } from '@/model/draft';
import { getNameKey } from '@/model/pointNames';

import { setValue } from '../../core/editDraft';
import { parseInput } from '../../core/parseInput';
import { AREA_FIELDS } from './areaFields';

/** Matches a name first and then a row number. Returns -1 when neither matches. */
export function findCornerIndex(corners: readonly { name: string }[], text: string): number {
  const namedIndex = corners.findIndex((corner) => getNameKey(corner.name) === getNameKey(text));
  return namedIndex >= 0 ? namedIndex : corners.findIndex((_, index) => String(index + 1) === text);
}

function listCornerRows(draft: Draft): { rowId: string; name: string }[] {
  return parseInput(AREA_FIELDS, draft).input.points.map(({ rowId, point }, index) => ({
    rowId,
    name: point?.name || String(index + 1),
  }));
}

/**
 * Makes `cutCorner` select the same row in `after`, whose corners an update has renamed or renumbered,
 * as in `before`. It is blank when that row is gone. A draft of another calculator is returned as it is.
 */
export function followCutCorner(before: Draft, after: Draft): Draft {
  const { cutCorner, cutRule, points } = before.values;
  if ((cutRule !== 'parallel' && cutRule !== 'corner') || points === after.values.points)
    return after;
  const oldText = (cutCorner as string).trim();
  const [oldRows, newRows] = [before, after].map(listCornerRows);
  const oldRow = oldRows[findCornerIndex(oldRows, oldText)];
  if (!oldRow) return after;
  const index = newRows.findIndex(({ rowId }) => rowId === oldRow.rowId);
  const candidates = index < 0 ? [] : [oldText, newRows[index].name, String(index + 1)];
  const newText = candidates.find((text) => findCornerIndex(newRows, text) === index) ?? '';
  return newText === oldText ? after : setValue(after, ['cutCorner'], newText);
}
