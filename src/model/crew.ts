import * as z from 'zod/mini';

import { createPoint, type SurveyPoint } from './point';
import type { PointList } from './pointList';
import { findNextName, splitNumberedName } from './pointNames';

export const MAX_CREW_NAME_LENGTH = 24;
const MAX_SEARCHED_POINT_COUNT = 2000;
/** The attribute that names the crew of a merged point. Like an export header, it is not translated. */
// eslint-disable-next-line text/no-literal-text
export const CREW_ATTRIBUTE = 'Crew';

export const crewSchema = z.object({
  name: z.string(),
  /** The first and last point numbers that are suggested. */
  numberRange: z.nullable(z.tuple([z.int(), z.int()])),
});

/** The crew that uses a device. */
export type Crew = z.infer<typeof crewSchema>;

/** Empty for a point that was not merged from another crew. */
export function getCrewName({ attributes }: SurveyPoint): string {
  return attributes?.find(([name]) => name === CREW_ATTRIBUTE)?.[1] ?? '';
}

/** An empty `crewName` makes the point this device's own. */
export function setCrewName(point: SurveyPoint, crewName: string): SurveyPoint {
  const attributes = new Map(point.attributes);
  if (crewName) attributes.set(CREW_ATTRIBUTE, crewName);
  else attributes.delete(CREW_ATTRIBUTE);
  return createPoint({ ...point, attributes: [...attributes] });
}

/** `point`, from a backup of the crew `sourceName`, as the crew `localName` stores it. */
export function transferPoint(
  point: SurveyPoint,
  sourceName: string,
  localName: string | undefined,
): SurveyPoint {
  const crewName = getCrewName(point);
  return setCrewName(point, crewName && crewName === localName ? '' : crewName || sourceName);
}

export function removeCrewSuffix(title: string): string {
  return title.replace(/ \[[^\]]*\]$/, '');
}

export function addCrewSuffix(title: string, crewName: string): string {
  return removeCrewSuffix(title) === title ? `${title} [${crewName.replace(/[[\]]/g, '')}]` : title;
}

export function isInCrewRange(name: string, crew: Crew | undefined): boolean {
  const number = splitNumberedName(name)?.number ?? NaN;
  return !crew?.numberRange || (number >= crew.numberRange[0] && number <= crew.numberRange[1]);
}

/** Whether `name` is that of another point with a suffix, as `CP1_2` is. */
export function isSuffixedName(name: string, points: PointList): boolean {
  return /_\d+$/.test(name) && points.findByName(name.replace(/_\d+$/, '')) !== undefined;
}

/** Prefers a recent name in the range of `crew`, so that a named mark does not end the series. */
function findLastOwnName(points: PointList, crew: Crew | undefined): string | null {
  const isOwn = (point: SurveyPoint): boolean =>
    !getCrewName(point) && !isSuffixedName(point.name, points);
  const pointInRange = points.all
    .slice(-MAX_SEARCHED_POINT_COUNT)
    .findLast((point) => isOwn(point) && isInCrewRange(point.name, crew));
  return (pointInRange ?? points.all.findLast(isOwn))?.name ?? null;
}

/**
 * The next free name after `previousName`, whose default is that of the last point stored on this
 * device. Outside the range of `crew`, the series moves to the first free number inside it, if any.
 */
export function suggestPointName(
  points: PointList,
  crew: Crew | undefined,
  previousName = findLastOwnName(points, crew),
): string {
  const isTaken = (name: string): boolean => points.findByName(name) !== undefined;
  const name = findNextName(previousName, isTaken);
  if (!crew?.numberRange || isInCrewRange(name, crew)) return name;
  const prefix = splitNumberedName(name)?.prefix ?? '';
  const rangeName = findNextName(`${prefix}${crew.numberRange[0] - 1}`, isTaken);
  return isInCrewRange(rangeName, crew) ? rangeName : name;
}
