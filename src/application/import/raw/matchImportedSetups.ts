import { appendToGroup } from '@/core/lists';
import { type RawPointing, type RawSetup } from '@/formats/instruments/rawSurvey';
import { type PointingValues, type SetupRecords } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';

import type { FieldBook } from '../../fieldBook/readFieldBook';

export interface SetupMatch {
  /** The stored setups that hold pointings of the file's setup. */
  storedSetups: SetupRecords[];
  newPointings: RawPointing[];
}

/** The file's names for the stations and targets of `matches` that are in `points`, under any name. */
export function listStoredNames(matches: readonly SetupMatch[], points: PointList): Set<string> {
  const names = new Set<string>();
  for (const { setup, pointings } of new Set(matches.flatMap(({ storedSetups }) => storedSetups))) {
    if (points.findById(setup.stationPointId)) names.add((setup.original ?? setup).stationName);
    for (const pointing of pointings)
      if (points.findById(pointing.pointId)) names.add((pointing.original ?? pointing).name);
  }
  return names;
}

function getReadingKey({ name, direction, zenith, distance }: PointingValues): string {
  return `${direction} ${zenith} ${distance} ${name}`;
}

/**
 * Returns a function that finds the pointings of a setup which `book` already has, by their original
 * readings. One equal reading can be chance, so most of the smaller setup must match.
 */
export function createSetupMatcher(book: FieldBook): (setup: RawSetup) => SetupMatch {
  const setupsByReading = new Map<string, SetupRecords[]>();
  const measuredCounts = new Map<SetupRecords, number>();
  for (const records of book) {
    for (const key of new Set(
      records.pointings.map((pointing) => getReadingKey(pointing.original ?? pointing)),
    ))
      appendToGroup(setupsByReading, key, records);
    measuredCounts.set(
      records,
      records.pointings.filter(({ zenith, distance }) => zenith !== null || distance !== null)
        .length,
    );
  }
  return ({ pointings }) => {
    if (book.length === 0) return { storedSetups: [], newPointings: pointings };
    const candidates = pointings.map(
      (pointing) => setupsByReading.get(getReadingKey(pointing)) ?? [],
    );
    const matchCounts = new Map<SetupRecords, number>();
    for (const records of candidates.flat())
      matchCounts.set(records, (matchCounts.get(records) ?? 0) + 1);
    const storedSetups = [...matchCounts]
      .filter(
        ([records, count]) =>
          2 * count > Math.min(measuredCounts.get(records) ?? 0, pointings.length),
      )
      .map(([records]) => records);
    const newPointings = pointings.filter(
      (_, index) => !candidates[index].some((records) => storedSetups.includes(records)),
    );
    return { storedSetups, newPointings };
  };
}
