import type { Job } from '@/core/job';
import { includeIf, sortByKey } from '@/core/lists';
import { computeMean, findMaximum } from '@/core/statistics';
import type { ControlPoint } from '@/model/fieldBook';
import { getFollowedId, getKnownLevel, type PlottedPoint } from '@/model/point';
import type { Tolerances } from '@/model/project';

import { findControlPoint, locateSight, orientInstrument } from '../fieldBook/orientInstrument';
import { compareSight } from '../fieldBook/sightChecks';
import { computeDistance } from '../geometry/plane';
import { type ControlSight, type SetupExamination } from './examineSetup';

/** The mark that was booked as `bookedId` is `point`. */
export interface MisnamedMark {
  bookedId: string;
  bookedName: string;
  point: PlottedPoint;
}

/** Setups whose sights fail, with the points of which any one would explain them all. */
export interface ControlConflict {
  suspectIds: string[];
  examinations: SetupExamination[];
}

/** Metres. A sight that misses by less is on the right mark. */
export const GROSS_PLAN_DIFFERENCE = 0.25;
const MAX_CANDIDATE_COUNT = 200;
/** Metres from their mean within which differences count as equal. */
const MAX_SPREADS = { distanceDifference: 0.008, heightDifference: 0.015 };
/** Metres. The constants of common prisms differ by 17 to 40 mm. */
const PRISM_ERROR_LIMITS = { min: 0.015, max: 0.075 };
/** The votes of a setup for a point: as the cause of a failure, as a possible cause, and as proved. */
const VOTES = { cause: 4, possibleCause: 2, proved: -1 };

export function hasFailedSight({ sights }: SetupExamination): boolean {
  return sights.some(({ isPassed }) => !isPassed);
}

function passesWithPoint(
  { records: { setup }, reduction, sights }: SetupExamination,
  bookedId: string,
  point: PlottedPoint,
  tolerances: Tolerances,
): boolean {
  const movePoint = (known: ControlPoint): ControlPoint =>
    known.pointId === bookedId
      ? { ...known, e: point.e, n: point.n, z: getKnownLevel(point) }
      : known;
  // The distance between two targets needs no orientation, and rules out most candidates.
  const [first, ...others] = sights.flatMap((item) => {
    const position = locateSight(reduction, item.sight);
    return position ? { position, known: movePoint(item.point) } : [];
  });
  const hasWrongSpacing = others.some(({ position, known }) => {
    const distance = computeDistance(first.position, position);
    return (
      Math.abs(computeDistance(first.known, known) - distance) >
      GROSS_PLAN_DIFFERENCE + distance / 100
    );
  });
  if (hasWrongSpacing) return false;
  const frame = orientInstrument(
    { ...setup, control: setup.control.map(movePoint) },
    reduction.backsights,
  );
  return (
    frame.ok &&
    sights.every(
      (item) => compareSight(frame.value, item.sight, movePoint(item.point), tolerances).isPassed,
    )
  );
}

/** The one replacement of the station or a target by a point of `marks` with which every sight passes. */
export function* findMisnamedMark(
  examination: SetupExamination,
  marks: readonly PlottedPoint[],
  tolerances: Tolerances,
): Job<MisnamedMark | null> {
  const {
    records: { setup },
    reduction,
    sights,
    stationName,
  } = examination;
  if (sights.every(({ planDifference }) => planDifference < GROSS_PLAN_DIFFERENCE)) return null;
  const candidates = sortByKey(
    marks.filter(({ positionOrigin }) => getFollowedId(positionOrigin) !== setup.id),
    (mark) => computeDistance(reduction.station, mark),
  ).slice(0, MAX_CANDIDATE_COUNT);
  const bookedPoints = [
    ...sights.map(({ point }) => point),
    ...includeIf(!reduction.freeStation, { pointId: setup.stationPointId, name: stationName }),
  ];
  const matches: MisnamedMark[] = [];
  for (const [index, { pointId: bookedId, name: bookedName }] of bookedPoints.entries()) {
    for (const point of candidates) {
      yield index / bookedPoints.length;
      if (passesWithPoint(examination, bookedId, point, tolerances))
        matches.push({ bookedId, bookedName, point });
    }
  }
  const isUnique = matches.every(
    ({ bookedId, point }) =>
      bookedId === matches[0].bookedId &&
      computeDistance(point, matches[0].point) < GROSS_PLAN_DIFFERENCE,
  );
  return isUnique ? (matches[0] ?? null) : null;
}

/** The mean of the differences under `key`; null unless there is one and all are about equal. */
export function findCommonDifference(
  sights: readonly ControlSight[],
  key: keyof typeof MAX_SPREADS,
): { mean: number; sightCount: number } | null {
  const differences = sights.flatMap((sight) => sight[key] ?? []);
  const mean = computeMean(differences, (difference) => difference);
  const isCommon =
    differences.length > 0 &&
    differences.every((difference) => Math.abs(difference - mean) <= MAX_SPREADS[key]);
  return isCommon ? { mean, sightCount: differences.length } : null;
}

/** Metres by which two or more distances are all too long, if every sight passes without that. */
export function findPrismError(
  { reduction, sights }: SetupExamination,
  tolerances: Tolerances,
): number | null {
  const { mean = 0, sightCount = 0 } = findCommonDifference(sights, 'distanceDifference') ?? {};
  if (
    sightCount < 2 ||
    Math.abs(mean) < PRISM_ERROR_LIMITS.min ||
    Math.abs(mean) > PRISM_ERROR_LIMITS.max
  )
    return null;
  const isExplained = sights.every(({ sight, point }) => {
    const horizontalDistance = sight.horizontalDistance && sight.horizontalDistance - mean;
    return compareSight(reduction, { ...sight, horizontalDistance }, point, tolerances).isPassed;
  });
  return isExplained ? mean : null;
}

/** The targets without any one of which the other sights agree. */
export function listSuspectTargetIds(
  { records: { setup }, sights }: SetupExamination,
  tolerances: Tolerances,
): string[] {
  const station = findControlPoint(setup, setup.stationPointId) ?? [];
  return sights.flatMap((omittedSight) => {
    const otherSights = sights.filter((sight) => sight !== omittedSight);
    const control = otherSights.map(({ point }) => point).concat(station);
    const frame = orientInstrument(
      { ...setup, control },
      otherSights.map(({ sight }) => sight),
    );
    const isExplained =
      !frame.ok ||
      otherSights.every(
        ({ sight, point }) => compareSight(frame.value, sight, point, tolerances).isPassed,
      );
    return isExplained ? omittedSight.point.pointId : [];
  });
}

/** Groups `failures` by the point that best explains them. The setups of `passes` speak for their points. */
export function groupControlConflicts(
  failures: readonly SetupExamination[],
  passes: readonly SetupExamination[],
  tolerances: Tolerances,
): ControlConflict[] {
  const provedIds = new Set(
    passes.flatMap(({ records, sights }) =>
      sights.flatMap(({ point, distanceDifference }) =>
        distanceDifference === null ? [] : [records.setup.stationPointId, point.pointId],
      ),
    ),
  );
  let ballots = failures.map((examination) => {
    const votes = new Map(
      listSuspectTargetIds(examination, tolerances).map((id) => [id, VOTES.cause]),
    );
    const isStationLikely = votes.size === 0 || examination.sights.length === 1;
    votes.set(
      examination.records.setup.stationPointId,
      isStationLikely ? VOTES.cause : VOTES.possibleCause,
    );
    return { examination, votes };
  });
  const conflicts: ControlConflict[] = [];
  while (ballots.length > 0) {
    const totals = new Map<string, number>();
    for (const { votes } of ballots) {
      for (const [id, vote] of votes)
        totals.set(id, (totals.get(id) ?? (provedIds.has(id) ? VOTES.proved : 0)) + vote);
    }
    const [suspectId, maxTotal] = findMaximum([...totals], ([, total]) => total);
    const group = ballots.filter(({ votes }) => votes.has(suspectId));
    conflicts.push({
      suspectIds: [...totals.keys()].filter(
        (id) => totals.get(id) === maxTotal && group.every(({ votes }) => votes.has(id)),
      ),
      examinations: group.map(({ examination }) => examination),
    });
    ballots = ballots.filter(({ votes }) => !votes.has(suspectId));
  }
  return conflicts;
}
