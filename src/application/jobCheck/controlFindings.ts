import { type Job, scaleProgress } from '@/core/job';
import { includeIf } from '@/core/lists';
import { msg } from '@/core/message';
import { createLength } from '@/core/quantity';
import { computeMaximum } from '@/core/statistics';
import { isBacksight } from '@/domain/fieldBook/reduceInstrumentSetup';
import {
  type ControlConflict,
  findCommonDifference,
  findMisnamedMark,
  findPrismError,
  GROSS_PLAN_DIFFERENCE,
  groupControlConflicts,
  hasFailedSight,
  listSuspectTargetIds,
  type MisnamedMark,
} from '@/domain/jobCheck/diagnoseSetup';
import { type ControlSight, type SetupExamination } from '@/domain/jobCheck/examineSetup';
import { isUsualHeight } from '@/domain/jobCheck/explainHeight';
import type { LevelOffset } from '@/domain/jobCheck/findLevelErrors';
import { isPlotted, type PlottedPoint, type SurveyPoint } from '@/model/point';
import type { PointList } from '@/model/pointList';
import { describeNameList } from '@/quantities/formatText';

import type { FieldTraverse } from '../fieldBook/fieldTraverses';
import { describeFailedSights, listFailedSights } from './describeSights';
import { createLink, createPointLink, type Finding, findPlottedPoints } from './finding';
import { isPossibleMark, type JobState } from './jobState';
import { NETWORK_LINK } from './networkFindings';
import { isJudgedByTraverse } from './resultFindings';
import {
  createInstrumentHeightRemedy,
  createSetupLink,
  createTargetHeightRemedy,
} from './setupRemedies';

/** Metres. */
const MAX_INSTRUMENT_HEIGHT = 2.5;
/** Metres. A smaller difference is within the height misclosure of a traverse. */
const MIN_HEIGHT_ERROR = 0.03;
/** Metres. A smaller disagreement can be poor centring or taping, so it ranks below the mistakes. */
const MIN_BLUNDER_SIZE = 0.05;
const MAX_LINK_COUNT = 3;

const CENTRING_ADVICE = msg(
  'Check the centring, and how the instrument and target heights are taped.',
);

function listMarks({ points, book, drawing }: JobState): PlottedPoint[] {
  const usedIds = new Set<string>();
  for (const { setup, pointings } of book) {
    usedIds.add(setup.stationPointId);
    for (const { role, pointId } of pointings) if (role !== 'shot') usedIds.add(pointId);
  }
  const isMark = (point: SurveyPoint): boolean =>
    usedIds.has(point.id) ||
    ((point.code !== null || point.source !== 'computed') && isPossibleMark(point, drawing));
  return points.all.filter(isMark).filter(isPlotted);
}

function buildMisnamedFinding(
  examination: SetupExamination,
  { bookedId, bookedName, point }: MisnamedMark,
): Finding {
  const {
    records: { setup },
    stationName,
  } = examination;
  const description = describeFailedSights([examination]);
  const { name } = point;
  return {
    ...description,
    kind: 'misnamedMark',
    subjectId: setup.id,
    title:
      bookedId === setup.stationPointId
        ? msg('The setup booked on {bookedName} stood on {name}', { bookedName, name })
        : msg('{name} was sighted as {bookedName} from {stationName}', {
            name,
            bookedName,
            stationName,
          }),
    details: [
      ...description.details,
      msg('With {name} in place of {bookedName}, every sight agrees.', { name, bookedName }),
    ],
    advice: msg('Check the name on the mark, then correct it. The shots follow.'),
    marks: [...description.marks.filter(({ id }) => id !== point.id), point],
    remedies: [
      {
        kind: 'correct',
        label: msg('Change to {name}', { name }),
        correction: { kind: 'mark', setupId: setup.id, bookedId, pointId: point.id },
      },
      createSetupLink(setup.id),
    ],
  };
}

function buildPrismFinding(examination: SetupExamination, error: number): Finding {
  const {
    records: { setup },
    stationName,
  } = examination;
  const bookedValue = setup.corrections.prismConstant;
  const sights = examination.sights.map((sight) => ({
    ...sight,
    isPassed: sight.distanceDifference === null,
    isPlanPassed: false,
  }));
  return {
    ...describeFailedSights([{ ...examination, sights }]),
    kind: 'prismConstant',
    subjectId: setup.id,
    title: msg(
      'Every distance from {stationName} is {error} too {isLong, select, true {long} other {short}}',
      { stationName, error: createLength(Math.abs(error)), isLong: error > 0 },
    ),
    advice: msg(
      'That is a wrong prism constant. Compare the prism with the setting in the instrument.',
    ),
    remedies: [
      {
        kind: 'correct',
        label: msg('Correct prism constant'),
        correction: {
          kind: 'prismConstant',
          setupId: setup.id,
          bookedValue,
          value: bookedValue - error,
        },
      },
      createSetupLink(setup.id),
    ],
  };
}

/** Needs two sights that agree, or one that the level of the setup's shots confirms. */
function findInstrumentHeightFinding(
  examination: SetupExamination,
  ground: LevelOffset | undefined,
): Finding | null {
  const {
    records: { setup },
    stationName,
    sights,
  } = examination;
  const common = findCommonDifference(sights, 'heightDifference');
  if (!common || sights.some(({ isPlanPassed }) => !isPlanPassed)) return null;
  const { mean, sightCount } = common;
  const isGroundDecisive = ground !== undefined && Math.abs(mean) > 4 * ground.sigma;
  const isOnGround = isGroundDecisive && Math.abs(ground.offset - mean) < Math.abs(ground.offset);
  if (Math.abs(mean) < MIN_HEIGHT_ERROR || (sightCount < 2 && !isOnGround)) return null;
  const description = describeFailedSights([examination]);
  const height = setup.instrumentHeight - mean;
  const isPossible = height >= 0 && height <= MAX_INSTRUMENT_HEIGHT;
  return {
    ...description,
    kind: 'instrumentHeight',
    subjectId: setup.id,
    title: msg(
      'Levels from {stationName} are {error} too {isHigh, select, true {high} other {low}}',
      { stationName, error: createLength(Math.abs(mean)), isHigh: mean > 0 },
    ),
    details: [
      ...description.details,
      ...includeIf(isOnGround, msg('Its shots step out of the ground by as much.')),
      ...includeIf(
        isPossible,
        msg('An instrument height of {height} explains it. {bookedHeight} was booked.', {
          height: createLength(height),
          bookedHeight: createLength(setup.instrumentHeight),
        }),
      ),
    ],
    advice: msg(
      'Tape the instrument height again. If it is right, check the target height and the level of {stationName}.',
      { stationName },
    ),
    remedies: [
      ...includeIf(isPossible, createInstrumentHeightRemedy(setup, mean)),
      createSetupLink(setup.id),
      createPointLink({ id: setup.stationPointId, name: stationName }),
    ],
  };
}

function buildConflictFinding(
  { suspectIds, examinations }: ControlConflict,
  points: PointList,
): Finding {
  const suspects = findPlottedPoints(points, suspectIds);
  const failedSights = examinations.flatMap(listFailedSights);
  const isHeightOnly = failedSights.every(({ isPlanPassed }) => isPlanPassed);
  const [{ sight, heightDifference }] = failedSights;
  const setupId = examinations[0].records.setup.id;
  const targetHeight = sight.pointings[0].targetHeight + (heightDifference ?? 0);
  const description = describeFailedSights(examinations);
  const names = describeNameList(suspects.map(({ name }) => name));
  // A point of the field book is keyed by its own id.
  const isMeasured = suspects.every(
    ({ id, positionOrigin: link }) => link?.key === id && !link.isDetached && !link.givenPosition,
  );
  const measurementTexts = {
    title: msg('The measurements of {names} disagree', { names }),
    advice: CENTRING_ADVICE,
  };
  return {
    ...description,
    kind: description.magnitude < MIN_BLUNDER_SIZE ? 'marginalControl' : 'controlConflict',
    subjectId: suspectIds[0],
    title: msg(
      '{count, plural, one {{names} disagrees with the other control} other {Control disagrees: {names}}}',
      { count: suspects.length, names },
    ),
    advice: isHeightOnly
      ? msg('Check the level against the control sheet, and the instrument and target heights.')
      : msg(
          'Check the coordinates against the control sheet, and the mark for disturbance. A sight to a further known point shows which is wrong.',
        ),
    ...(isMeasured && measurementTexts),
    remedies: [
      ...(isMeasured
        ? [createSetupLink(setupId)]
        : suspects.slice(0, MAX_LINK_COUNT).map(createPointLink)),
      ...includeIf(
        isHeightOnly && failedSights.length === 1 && isUsualHeight(targetHeight),
        createTargetHeightRemedy(setupId, sight.pointings, targetHeight),
      ),
      ...includeIf(!isMeasured, createSetupLink(setupId)),
    ],
  };
}

/** Several small disagreements show the quality of the work, so one finding holds them all. */
export function mergeMarginalFindings(findings: Finding[]): Finding[] {
  const marginalFindings = findings.filter(({ kind }) => kind === 'marginalControl');
  if (marginalFindings.length < 2) return findings;
  const magnitude = computeMaximum(marginalFindings, (finding) => finding.magnitude);
  const marks = marginalFindings.flatMap((finding) => finding.marks);
  return findings
    .filter((finding) => !marginalFindings.includes(finding))
    .concat({
      kind: 'marginalControl',
      evidence: marginalFindings.map(({ evidence }) => evidence),
      magnitude,
      title: msg('{count} sights miss their marks by up to {distance}', {
        count: marginalFindings.flatMap(({ pointingIds = [] }) => pointingIds).length,
        distance: createLength(magnitude),
      }),
      details: marginalFindings.flatMap(({ details }) => details),
      advice: CENTRING_ADVICE,
      marks: [...new Map(marks.map((mark) => [mark.id, mark])).values()],
      lines: marginalFindings.flatMap(({ lines = [] }) => lines),
      remedies: [NETWORK_LINK, createLink(msg('Open field book'), 'field-book')],
    });
}

/** The points of the setups whose backsights miss so far that their shots are in the wrong place. */
export function listMisplacedPointIds({ examinations }: JobState): string[] {
  return examinations
    .filter(
      ({ sights, drift }) =>
        (drift?.planDifference ?? 0) > GROSS_PLAN_DIFFERENCE ||
        sights.some(
          ({ sight, planDifference }) =>
            isBacksight(sight.pointings[0]) && planDifference > GROSS_PLAN_DIFFERENCE,
        ),
    )
    .flatMap(({ reduction }) => reduction.outputs.map(({ key }) => key));
}

/** Explains the failed sights to known points, except those that one of `traverses` accounts for. */
export function* listControlFindings(
  job: JobState,
  traverses: readonly FieldTraverse[],
  setupOffsets: ReadonlyMap<string, LevelOffset>,
): Job<Finding[]> {
  const { tolerances } = job.project;
  // A long sight passes with a wrong prism constant.
  const failures = job.examinations.filter(
    (examination) =>
      hasFailedSight(examination) || findPrismError(examination, tolerances) !== null,
  );
  if (failures.length === 0) return [];
  const marks = listMarks(job);
  const disputedIds = new Set(
    failures.flatMap((examination) =>
      examination.sights.length > 1 && hasFailedSight(examination)
        ? listSuspectTargetIds(examination, tolerances)
        : [],
    ),
  );
  const diagnoseSetup = (examination: SetupExamination): Finding | null => {
    const { id, stationPointId } = examination.records.setup;
    if (disputedIds.has(stationPointId)) return null;
    const prismError = findPrismError(examination, tolerances);
    return prismError === null
      ? findInstrumentHeightFinding(examination, setupOffsets.get(id))
      : buildPrismFinding(examination, prismError);
  };

  const findings: Finding[] = [];
  const unexplainedFailures: SetupExamination[] = [];
  for (const [index, examination] of failures.entries()) {
    const [start, end] = [index / failures.length, (index + 1) / failures.length];
    yield start;
    const mark = yield* scaleProgress(findMisnamedMark(examination, marks, tolerances), start, end);
    const finding = mark ? buildMisnamedFinding(examination, mark) : diagnoseSetup(examination);
    const { stationPointId } = examination.records.setup;
    const isInTraverse = (sight: ControlSight): boolean =>
      traverses.some((traverse) => isJudgedByTraverse(traverse, stationPointId, sight));
    if (finding) findings.push(finding);
    else if (!listFailedSights(examination).every(isInTraverse))
      unexplainedFailures.push(examination);
  }
  const passes = job.examinations.filter((examination) => !hasFailedSight(examination));
  return findings.concat(
    groupControlConflicts(unexplainedFailures, passes, tolerances).map((conflict) =>
      buildConflictFinding(conflict, job.points),
    ),
  );
}
