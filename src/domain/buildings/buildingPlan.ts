import { sortByKey } from '@/core/lists';
import type { Linework } from '@/model/datasets/linework';
import type { PlanePoint } from '@/model/geometry';
import { getNameKey } from '@/model/pointNames';

import { areCoincident } from '../geometry/coincidence';
import { computeDistance } from '../geometry/plane';

/** A named position of a building. `key` identifies it across recomputations. */
export interface BuildingMark extends PlanePoint {
  key: string;
  name: string;
  code: string;
}

/** A wall, a grid line or a diagonal. */
export interface MarkLine {
  name: string;
  start: BuildingMark;
  end: BuildingMark;
}

/** A building in coordinates of its own, in metres on the ground. */
export interface BuildingPlan {
  marks: BuildingMark[];
  /** In order round the outside. Empty for a drawing with no outline among its marks. */
  corners: BuildingMark[];
  /** The lines that get profile marks: the walls of an outline, or else the grid lines. */
  lines: (MarkLine & { key: string })[];
  /** Those of a drawing. They can fix the placement, whether or not they become points. */
  gridIntersections?: BuildingMark[];
  linework: Linework;
}

export const MAX_CORNER_COUNT = 100;
const DIAGONALS_PER_CORNER = 3;

export function joinMarks(start: BuildingMark, end: BuildingMark): MarkLine {
  const separator = (start.name + end.name).includes('-') ? ' - ' : '-';
  return { name: start.name + separator + end.name, start, end };
}

export function measureMarkLine({ start, end }: MarkLine): number {
  return computeDistance(start, end);
}

/** The longest diagonals from each corner, which for up to six corners is all of them. */
export function listDiagonals(corners: readonly BuildingMark[]): MarkLine[] {
  const farIndices = corners.map((corner, index) =>
    sortByKey(
      [...corners.keys()].filter(
        (other) => ![0, 1, corners.length - 1].includes(Math.abs(other - index)),
      ),
      (other) => -computeDistance(corner, corners[other]),
    ).slice(0, DIAGONALS_PER_CORNER),
  );
  return corners.flatMap((start, first) =>
    corners.flatMap((end, second) =>
      first < second && (farIndices[first].includes(second) || farIndices[second].includes(first))
        ? joinMarks(start, end)
        : [],
    ),
  );
}

/** Also reads `A/1`, `A-1` and `A 1` as `A1`, unless that spelling fits several marks. */
export function findBuildingMark(
  marks: readonly BuildingMark[],
  name: string,
): BuildingMark | undefined {
  const getCompactKey = (text: string): string => getNameKey(text).replace(/[\s/-]/g, '');
  const key = getCompactKey(name);
  const matches = marks.filter((mark) => getCompactKey(mark.name) === key);
  return (
    matches.find((mark) => getNameKey(mark.name) === getNameKey(name)) ??
    (matches.every((mark) => areCoincident(mark, matches[0])) ? matches[0] : undefined)
  );
}
