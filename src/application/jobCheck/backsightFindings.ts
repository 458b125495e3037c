import { includeIf } from '@/core/lists';
import { msg, type RichText } from '@/core/message';
import { createLength } from '@/core/quantity';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import {
  lacksRedundancy,
  type SetupExamination,
  type SightDrift,
} from '@/domain/jobCheck/examineSetup';
import { MAX_POINTING_COUNT } from '@/model/fieldBook';
import type { PointList } from '@/model/pointList';
import { describeNameList } from '@/quantities/formatText';

import type { LevelRun } from './analyseGround';
import { getSightError, getStationMark } from './describeSights';
import { createLink, describeNameRange, type Finding, findPlottedPoints } from './finding';
import type { JobState } from './jobState';
import { isConfirmedByDrift } from './levelFindings';
import { createSetupLink } from './setupRemedies';

function buildDriftFinding(
  examination: SetupExamination,
  drift: SightDrift,
  points: PointList,
): Finding {
  const {
    records: { setup },
    stationName,
  } = examination;
  const { shots, point, directionDifference, heightDifference, planDifference, isPlanPassed } =
    drift;
  const shotPoints = findPlottedPoints(
    points,
    shots.map(({ pointId }) => pointId),
  );
  return {
    kind: 'drift',
    subjectId: setup.id,
    evidence: [shots.length, directionDifference, heightDifference],
    magnitude: getSightError(drift) * shots.length,
    title: isPlanPassed
      ? msg('Heights changed by {difference} during the setup on {stationName}', {
          stationName,
          difference: createLength(Math.abs(heightDifference ?? 0)),
        })
      : msg('The backsight drifted at {stationName}', { stationName }),
    details: [
      isPlanPassed
        ? msg('The last sight to {name} agrees with the first in plan, but not in height.', {
            name: point.name,
          })
        : msg('The last sight to {name} is {angle} and {distance} from the first.', {
            name: point.name,
            angle: { kind: 'smallAngle', value: Math.abs(directionDifference) },
            distance: createLength(planDifference),
          }),
      msg('{count, plural, one {# shot was} other {# shots were}} taken in between: {names}.', {
        count: shots.length,
        names: describeNameRange(shotPoints.length > 0 ? shotPoints : shots),
      }),
    ],
    advice: isPlanPassed
      ? msg(
          'Read the pole and correct the target height from where it changed. If it is right, the tripod has settled: set up again.',
        )
      : msg(
          'Level the instrument and set up again. Then measure these shots again, the last first, until they agree.',
        ),
    marks: [getStationMark(examination), ...shotPoints],
    lines: [{ vertices: [examination.reduction.station, point], isClosed: false }],
    remedies: [createSetupLink(setup.id)],
  };
}

function listUncheckedFindings(
  examination: SetupExamination,
  { book, points }: JobState,
): Finding[] {
  const { records, stationName, uncheckedShots, reduction } = examination;
  const isUnproved = lacksRedundancy(examination) && reduction.targets.length > 0;
  if (!isUnproved && uncheckedShots.length === 0) return [];
  const isLatest = records === book.at(-1);
  const shotPoints = findPlottedPoints(
    points,
    uncheckedShots.map(({ pointId }) => pointId),
  );
  const details: RichText[] = includeIf(
    isUnproved,
    msg(
      'Its directions would fit the wrong marks just as well: no distance or further point checks them.',
    ),
  );
  if (uncheckedShots.length > 0) {
    const names = describeNameRange(shotPoints.length > 0 ? shotPoints : uncheckedShots);
    details.push(
      msg(
        'No known point was sighted after {count, plural, one {# shot} other {# shots}}: {names}.',
        { count: uncheckedShots.length, names },
      ),
    );
  }
  return [
    {
      kind: 'uncheckedBacksight',
      subjectId: records.setup.id,
      evidence: [isUnproved, uncheckedShots.length, uncheckedShots.at(-1)?.id],
      // The instrument may still stand on the latest setup.
      magnitude: isLatest ? MAX_POINTING_COUNT : uncheckedShots.length,
      title: msg('The backsight at {stationName} is not checked', { stationName }),
      details,
      advice: isLatest
        ? msg('Before you move the instrument, take a Check on a known point, with a distance.')
        : msg('From another setup, take a Check on one of its last points.'),
      marks: [getStationMark(examination), ...shotPoints],
      remedies: [
        ...includeIf(isLatest, createLink(msg('Take a check'), 'total-station')),
        createSetupLink(records.setup.id),
      ],
    },
  ];
}

/** One finding for several setups, so that one reason can accept them. */
function mergeUncheckedFindings(findings: readonly Finding[]): Finding {
  const stations = [
    ...new Map(findings.map(({ marks: [station] }) => [station.id, station])).values(),
  ];
  return {
    kind: 'uncheckedBacksight',
    evidence: findings.map(({ subjectId, evidence }) => [subjectId, evidence]),
    magnitude: findings.length,
    title: msg('The backsights of {count} earlier setups are not checked', {
      count: findings.length,
    }),
    details: [
      msg('Nothing checks the orientation after their last shots. They are on {names}.', {
        names: describeNameList(stations.map(({ name }) => name)),
      }),
    ],
    advice: msg('Take a Check on one of the last points of each.'),
    marks: stations,
    remedies: [createLink(msg('Open field book'), 'field-book')],
  };
}

/** Omits the shots up to the last one that another setup has checked. */
function applyLaterChecks(
  examination: SetupExamination,
  checkedIds: ReadonlySet<string>,
): SetupExamination {
  const { uncheckedShots } = examination;
  const checkedCount = uncheckedShots.findLastIndex(({ pointId }) => checkedIds.has(pointId)) + 1;
  return { ...examination, uncheckedShots: uncheckedShots.slice(checkedCount) };
}

/** Backsights that drifted or were not checked. A drift that one of `runs` explains is left to that run. */
export function listBacksightFindings(job: JobState, runs: readonly LevelRun[]): Finding[] {
  const checkedIds = new Set(
    job.examinations.flatMap(({ sights }) =>
      sights.flatMap(({ isPassed, sight, point }) =>
        isPassed && !isBacksight(sight.pointings[0]) ? point.pointId : [],
      ),
    ),
  );
  const findings = job.examinations.flatMap((examination) => {
    const { drift } = examination;
    return drift && !runs.some((run) => isConfirmedByDrift(run, examination))
      ? buildDriftFinding(examination, drift, job.points)
      : listUncheckedFindings(applyLaterChecks(examination, checkedIds), job);
  });
  const isEarlier = ({ kind, subjectId }: Finding): boolean =>
    kind === 'uncheckedBacksight' && subjectId !== job.book.at(-1)?.setup.id;
  const earlierFindings = findings.filter(isEarlier);
  return earlierFindings.length > 1
    ? [
        ...findings.filter((finding) => !isEarlier(finding)),
        mergeUncheckedFindings(earlierFindings),
      ]
    : findings;
}
