import * as z from 'zod/mini';

import { sortByKey } from '@/core/lists';

import { isPlotted, type PlottedPoint, type SurveyPoint } from './point';
import { getNameKey, getNameSortKey } from './pointNames';

export const pointQuerySchema = z.object({
  /** Empty for every point. */
  codes: z.array(z.string()),
});

/** Selects points by their codes, so that new shots join a set and deleted ones leave it. */
export type PointQuery = z.infer<typeof pointQuerySchema>;

/** The feature that a code names, without what follows it: `TREE` for `TREE 0.3 4`. */
export function getLeadingCode(code: string): string {
  return code.split(/\s/, 1)[0];
}

/** The outputs of the calculation `ownerId` never match its own query. */
export function createQueryMatcher(
  { codes }: PointQuery,
  ownerId: string,
): (point: SurveyPoint) => point is PlottedPoint {
  const codeKeys = new Set(codes.map(getNameKey));
  const isCodeMatched = (code: string | null): boolean =>
    codeKeys.size === 0 ||
    (code !== null &&
      [getLeadingCode(code), ...code.split('/')[0].split(/\s/)].some((word) =>
        codeKeys.has(getNameKey(word)),
      ));
  // A survey has far fewer codes than points.
  const matches = new Map<string | null, boolean>();
  const isMatched = (code: string | null): boolean =>
    matches.get(code) ?? matches.set(code, isCodeMatched(code)).get(code) === true;
  return (point): point is PlottedPoint =>
    isPlotted(point) &&
    isMatched(point.code) &&
    !point.positionOrigin?.isAuxiliary &&
    point.positionOrigin?.calculationId !== ownerId &&
    point.levelOrigin?.calculationId !== ownerId;
}

/** The codes that a query can name, in upper case and natural order. Those of `query` are always listed. */
export function countLeadingCodes(
  points: readonly SurveyPoint[],
  query?: PointQuery,
): [code: string, count: number][] {
  const counts = new Map(query?.codes.map((code) => [code, 0]));
  for (const point of points) {
    const code = getLeadingCode(point.code ?? '').toUpperCase();
    if (code) counts.set(code, (counts.get(code) ?? 0) + 1);
  }
  return sortByKey([...counts], ([code]) => getNameSortKey(code));
}
