import { isBacksight, isShotOrForesight } from '@/domain/fieldBook/reduceInstrumentSetup';
import { DEFAULT_SIGHT_CORRECTIONS } from '@/domain/fieldBook/reducePointing';
import { STAKED_POINT_CODE } from '@/domain/stakeout/pointOrder';
import { type Crew, suggestPointName } from '@/model/crew';
import {
  getTargetName,
  type Pointing,
  type PointingRole,
  type SightCorrections,
} from '@/model/fieldBook';
import { isPlotted, type PlottedPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';

import type { FieldBook } from './readFieldBook';

export interface SetupSuggestion {
  station: PlottedPoint | null;
  backsight: PlottedPoint | null;
  /** For a station or backsight that is not a point yet. */
  newNames: { station: string; backsight: string };
  targetHeight: number | null;
  corrections: SightCorrections;
}

const STATION_SERIES_START = 'ST0';
const REFERENCE_SERIES_START = 'RO0';

function findLastPointing(
  book: FieldBook,
  isMatch: (pointing: Pointing) => boolean,
): Pointing | undefined {
  for (let setupIndex = book.length - 1; setupIndex >= 0; setupIndex--) {
    const { pointings } = book[setupIndex];
    for (let index = pointings.length - 1; index >= 0; index--)
      if (isMatch(pointings[index])) return pointings[index];
  }
  return undefined;
}

/** The shot whose name the next one counts up from, and whose code it repeats. */
export function findLastShot(book: FieldBook): Pointing | undefined {
  return findLastPointing(book, ({ role, code }) => role === 'shot' && code !== STAKED_POINT_CODE);
}

/** A pointing without a zenith angle needs no target height, and stores a blank one as 0. */
export function findLastTargetHeight(
  book: FieldBook,
  isMatch: (pointing: Pointing) => boolean = () => true,
): number | null {
  return (
    findLastPointing(
      book,
      (pointing) => (pointing.zenith !== null || pointing.targetHeight !== 0) && isMatch(pointing),
    )?.targetHeight ?? null
  );
}

/** The last foresight of the current setup, or else the last other point that it measured. */
function findNextStation(book: FieldBook, points: PointList): PlottedPoint | null {
  const current = book.slice(-1);
  const backsightIds = new Set(
    current[0]?.pointings.filter(isBacksight).map(({ pointId }) => pointId),
  );
  const pointing =
    findLastPointing(current, ({ role }) => role === 'foresight') ??
    findLastPointing(
      current,
      ({ role, pointId }) => role === 'check' && !backsightIds.has(pointId),
    ) ??
    findLastPointing(current, ({ role }) => role !== 'check');
  const point = pointing && points.findById(pointing.pointId);
  return point && isPlotted(point) ? point : null;
}

function suggestStationName(book: FieldBook, points: PointList, crew?: Crew): string {
  const lastName = findLastPointing(
    book,
    ({ role, name }) => role === 'foresight' && /\d$/.test(name),
  )?.name;
  return suggestPointName(points, crew, lastName ?? STATION_SERIES_START);
}

export function suggestSetup(
  book: FieldBook,
  points: PointList,
  isNext: boolean,
  crew?: Crew,
): SetupSuggestion {
  const previous = book.at(-1)?.setup;
  const backsight = isNext && previous && points.findById(previous.stationPointId);
  return {
    station: isNext ? findNextStation(book, points) : null,
    backsight: backsight && isPlotted(backsight) ? backsight : null,
    newNames: {
      station: suggestStationName(book, points, crew),
      backsight: suggestPointName(points, crew, REFERENCE_SERIES_START),
    },
    targetHeight: findLastTargetHeight(book),
    corrections: previous?.corrections ?? DEFAULT_SIGHT_CORRECTIONS,
  };
}

/** A shot takes the next name. Any other role repeats its last target in the current setup, for a set. */
export function suggestTargetName(
  book: FieldBook,
  points: PointList,
  role: PointingRole,
  crew?: Crew,
): string {
  if (role === 'shot') {
    const lastShot = findLastShot(book);
    return suggestPointName(points, crew, lastShot ? getTargetName(lastShot, points) : null);
  }
  const repeatedRole = role === 'check' ? 'backsight' : role;
  const earlier = findLastPointing(book.slice(-1), (pointing) => pointing.role === repeatedRole);
  if (earlier) return getTargetName(earlier, points);
  return role === 'foresight' ? suggestStationName(book, points, crew) : '';
}

/** The current setup, and the unbroken run of setups before it that each sighted the next station. */
function listLinkedSetups(book: FieldBook): FieldBook {
  const startIndex = book.findLastIndex(
    ({ setup }, index) =>
      !book[index - 1]?.pointings.findLast(({ pointId }) => pointId === setup.stationPointId),
  );
  return book.slice(startIndex);
}

/**
 * The height last used on the target `name` in the current setup, or else in the same role along
 * the current traverse, or else at all.
 */
export function suggestTargetHeight(
  book: FieldBook,
  points: PointList,
  role: PointingRole,
  name: string,
): number | null {
  const targetId = points.findByName(name)?.id;
  return (
    (targetId
      ? findLastTargetHeight(book.slice(-1), ({ pointId }) => pointId === targetId)
      : null) ??
    findLastTargetHeight(listLinkedSetups(book), (pointing) => pointing.role === role) ??
    findLastTargetHeight(book)
  );
}

/** The last shot of the current setup, or else its station. */
export function findLastPrismPosition(book: FieldBook, points: PointList): PlottedPoint | null {
  const pointId =
    findLastPointing(book.slice(-1), isShotOrForesight)?.pointId ??
    book.at(-1)?.setup.stationPointId;
  const point = points.findById(pointId ?? '');
  return point && isPlotted(point) ? point : null;
}
