import { sortByKey } from '@/core/lists';
import { msg, t } from '@/core/message';
import { createFailure, createSuccess, type Outcome } from '@/core/outcome';
import { SURFACE_ARC_TOLERANCE } from '@/domain/fieldCodes/codedGround';
import { listAllLines } from '@/domain/geometry/blocks';
import { flattenPolyline } from '@/domain/geometry/polyline';
import { type Breakline, type SurfacePoint } from '@/domain/surface/buildSurface';
import type { Linework } from '@/model/datasets/linework';
import { getNameKey, getNameSortKey } from '@/model/pointNames';
import { describeNameList } from '@/quantities/formatText';

import type { InputPoint } from '../core/fields';

type ImportedLine = Linework['lines'][number];

export function splitList(text: string | null): string[] {
  return (text ?? '')
    .split(/[,;]/)
    .map((item) => item.trim())
    .filter(Boolean);
}

/** The lines that the code library draws for `code`, end to end, or else its points in name order. */
export function listCodedPoints(
  points: readonly InputPoint[],
  code: string,
  libraryLines: readonly Breakline[],
): SurfacePoint[] {
  const codeKey = getNameKey(code);
  const lines = libraryLines.filter(({ name }) => getNameKey(name) === codeKey);
  if (lines.length > 0) return lines.flatMap((line) => line.points);
  const codedPoints = points.filter(
    (point) => point.code !== null && getNameKey(point.code) === codeKey,
  );
  return sortByKey(codedPoints, ({ name }) => getNameSortKey(name));
}

/** The points of a table. An unnamed one is called after its row. */
export function listRowPoints(rows: { point: InputPoint }[], namePrefix: string): InputPoint[] {
  return rows.map(({ point }, index) => ({
    ...point,
    name: point.name || `${namePrefix} ${index + 1}`,
  }));
}

export function formatNumberedLineName(lineIndex: number): string {
  return t('Line {number}', { number: lineIndex + 1 });
}

/** The lines whose layer or name is listed, or all when none is. Unnamed ones are numbered as on the plan. */
export function selectLines(
  linework: Linework,
  filters: string[],
  fieldKey: string,
): Outcome<ImportedLine[]> {
  const namedLines = listAllLines(linework).map((line, index) => ({
    ...line,
    name: line.name || formatNumberedLineName(index),
  }));
  const isMatch = ({ name, layer }: ImportedLine, filter: string): boolean =>
    [name, layer].some((text) => getNameKey(text) === getNameKey(filter));
  const unmatchedFilter = filters.find(
    (filter) => !namedLines.some((line) => isMatch(line, filter)),
  );
  if (unmatchedFilter) {
    const choices = describeNameList([
      ...new Set(namedLines.map(({ name, layer }) => layer || name)),
    ]);
    return createFailure(
      'unknownLayer',
      [fieldKey],
      msg('No layer or line is called {unmatched}. This linework has {choices}.', {
        unmatched: unmatchedFilter,
        choices,
      }),
    );
  }
  return createSuccess(
    filters.length === 0
      ? namedLines
      : namedLines.filter((line) => filters.some((filter) => isMatch(line, filter))),
  );
}

export function listLinePoints(line: ImportedLine): SurfacePoint[] {
  return flattenPolyline(line, SURFACE_ARC_TOLERANCE).map(({ e, n, z }) => ({
    name: line.name,
    e,
    n,
    z: z ?? null,
  }));
}
