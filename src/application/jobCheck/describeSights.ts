import { msg, type RichText } from '@/core/message';
import { createLength } from '@/core/quantity';
import { computeMaximum } from '@/core/statistics';
import { type ControlSight, type SetupExamination } from '@/domain/jobCheck/examineSetup';

import { type Finding, type FindingMark } from './finding';

/** Metres: the larger of its differences in plan and in height. */
export function getSightError({ planDifference, heightDifference }: ControlSight): number {
  return Math.max(planDifference, Math.abs(heightDifference ?? 0));
}

export function listFailedSights({ sights }: SetupExamination): ControlSight[] {
  return sights.filter(({ isPassed }) => !isPassed);
}

function describeSight(
  stationName: string,
  { point, isPlanPassed, planDifference, heightDifference }: ControlSight,
): RichText {
  const names = { stationName, name: point.name };
  return isPlanPassed && heightDifference !== null
    ? msg(
        'From {stationName}, {name} measures {difference} too {isHigh, select, true {high} other {low}}.',
        {
          ...names,
          difference: createLength(Math.abs(heightDifference)),
          isHigh: heightDifference > 0,
        },
      )
    : msg('From {stationName}, the sight misses {name} by {difference}.', {
        ...names,
        difference: createLength(planDifference),
      });
}

/** The parts of a finding that follow from the failed sights of `examinations`. */
export function describeFailedSights(
  examinations: readonly SetupExamination[],
): Pick<Finding, 'evidence' | 'magnitude' | 'details' | 'marks' | 'lines' | 'pointingIds'> {
  const failures = examinations.flatMap((examination) =>
    listFailedSights(examination).map((sight) => ({ sight, station: getStationMark(examination) })),
  );
  const marks = failures.flatMap(({ station, sight: { point } }) => [
    station,
    { ...point, id: point.pointId },
  ]);
  return {
    evidence: failures.map(({ sight }) => [
      sight.point.pointId,
      Math.round(getSightError(sight) * 1000),
    ]),
    pointingIds: failures.map(({ sight }) => sight.sight.pointings[0].id),
    magnitude: computeMaximum(failures, ({ sight }) => getSightError(sight)),
    details: failures.map(({ station, sight }) => describeSight(station.name, sight)),
    marks: [...new Map(marks.map((mark) => [mark.id, mark])).values()],
    lines: failures.map(({ station, sight }) => ({
      vertices: [station, sight.point],
      isClosed: false,
    })),
  };
}

export function getStationMark({ records, reduction, stationName }: SetupExamination): FindingMark {
  return { ...reduction.station, id: records.setup.stationPointId, name: stationName };
}
