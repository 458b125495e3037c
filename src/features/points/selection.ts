import { create } from 'zustand';

import type { SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

/** Point ids in the order in which they were selected. */
export type Selection = ReadonlySet<string>;

/** The Points tab's selection, which other screens act on. Null outside selection mode. */
export const useSelectionStore = create<{ selection: Selection | null }>(() => ({
  selection: null,
}));

export function setSelection(selection: Selection | null): void {
  useSelectionStore.setState({ selection });
}

export function listSelectedPoints(
  selection: Selection | null,
  points: PointList | undefined,
): SurveyPoint[] {
  return [...(selection ?? [])].flatMap((id) => points?.findById(id) ?? []);
}

export function areAllSelected(selection: Selection, points: readonly SurveyPoint[]): boolean {
  return points.every(({ id }) => selection.has(id));
}

/** Deselects `points` if all of them are selected, and selects them otherwise. */
export function togglePoints(selection: Selection, points: readonly SurveyPoint[]): Selection {
  const shouldDeselect = areAllSelected(selection, points);
  const nextSelection = new Set(selection);
  for (const { id } of points) {
    if (shouldDeselect) nextSelection.delete(id);
    else nextSelection.add(id);
  }
  return nextSelection;
}

/** Also selects the listed points between the first and the last selected one. */
export function fillRange(selection: Selection, points: readonly SurveyPoint[]): Selection {
  const isSelected = ({ id }: SurveyPoint): boolean => selection.has(id);
  const range = points.slice(points.findIndex(isSelected), points.findLastIndex(isSelected) + 1);
  return new Set([...range.map(({ id }) => id), ...selection]);
}
