import { includeIf } from '@/core/lists';
import { msg, type RichText } from '@/core/message';
import { createLength } from '@/core/quantity';
import { type SetupExamination, type SightDrift } from '@/domain/jobCheck/examineSetup';
import { explainHeight, type HeightExplanation } from '@/domain/jobCheck/explainHeight';
import { MAX_CHECK_SIGMA_COUNT } from '@/domain/jobCheck/findLevelErrors';
import type { Pointing } from '@/model/fieldBook';
import { METRES_PER_UNIT } from '@/quantities/units';

import type { LevelRun } from './analyseGround';
import {
  createCalculationLink,
  createPointLink,
  describeNameRange,
  type Finding,
  type Remedy,
} from './finding';
import type { JobState } from './jobState';
import type { LevelShot } from './listLevelShots';
import {
  createInstrumentHeightRemedy,
  createSetupLink,
  createTargetHeightRemedy,
} from './setupRemedies';

/** Metres: of the difference between two trigonometric heights of one mark. */
const REPEATED_HEIGHT_SIGMA = 0.004;

/** Whether the closing check of a setup is out in height alone, and by the offset of `run`. */
export function isConfirmedByDrift(
  { shots, offset, sigma, isSpike }: LevelRun,
  { records, drift }: SetupExamination,
): boolean {
  if (isSpike || shots[0].sequenceId !== records.setup.id || !drift?.isPlanPassed) return false;
  return (
    Math.abs((drift.heightDifference ?? Infinity) - offset) <=
    MAX_CHECK_SIGMA_COUNT * Math.hypot(sigma, REPEATED_HEIGHT_SIGMA)
  );
}

function createHeightRemedy(
  shots: readonly LevelShot[],
  bookedValue: number,
  value: number,
  checks: readonly Pointing[] = [],
): Remedy {
  const { source, sequenceId: setupId } = shots[0];
  if (source === 'gnss') {
    const pointIds = shots.map(({ id }) => id);
    return {
      kind: 'correct',
      label: msg('Correct pole height'),
      correction: { kind: 'poleHeight', pointIds, bookedValue, value },
    };
  }
  return createTargetHeightRemedy(
    setupId,
    shots.flatMap(({ pointings }) => pointings).concat(checks),
    value,
  );
}

function createSourceLink({ id, name, source, sequenceId }: LevelShot): Remedy {
  if (source === 'setup') return createSetupLink(sequenceId);
  return source === 'calculation'
    ? createCalculationLink(sequenceId)
    : createPointLink({ id, name });
}

function describeExplanation(
  { source }: LevelShot,
  bookedHeight: number,
  { height, isUsedElsewhere }: HeightExplanation,
): RichText {
  const values = { source, height: createLength(height), bookedHeight: createLength(bookedHeight) };
  return isUsedElsewhere
    ? msg(
        'A {source, select, gnss {pole} other {target}} height of {height}, which this job also uses, explains it. {bookedHeight} was booked.',
        values,
      )
    : msg(
        'A {source, select, gnss {pole} other {target}} height of about {height} explains it. {bookedHeight} was booked.',
        values,
      );
}

function buildSpikeFinding(
  { shots, offset }: LevelRun,
  explanation: HeightExplanation | null,
): Finding {
  const [shot] = shots;
  const { id, name, bookedHeight } = shot;
  const isExplained = bookedHeight !== null && explanation?.isUsedElsewhere;
  return {
    kind: 'spike',
    subjectId: id,
    evidence: shot.z,
    magnitude: Math.abs(offset),
    title: msg(
      '{name} is {offset} {isHigh, select, true {above} other {below}} the ground around it',
      { name, offset: createLength(Math.abs(offset)), isHigh: offset > 0 },
    ),
    details: [
      msg('Its elevation is {level}, and its neighbours give about {expectedLevel}.', {
        level: createLength(shot.z),
        expectedLevel: createLength(shot.z - offset),
      }),
      ...(isExplained ? [describeExplanation(shot, bookedHeight, explanation)] : []),
    ],
    advice: msg(
      'Measure it again. If it is not a ground level, give it a code that surfaces leave out.',
    ),
    marks: shots,
    remedies: [
      ...(isExplained ? [createHeightRemedy(shots, bookedHeight, explanation.height)] : []),
      createPointLink(shot),
      ...includeIf(
        shot.source === 'setup' || shot.source === 'calculation',
        createSourceLink(shot),
      ),
      { kind: 'delete', label: msg('Delete {name}', { name }), pointIds: [id], subject: name },
    ],
  };
}

function buildStepFinding(
  run: LevelRun,
  explanation: HeightExplanation | null,
  examination: SetupExamination | undefined,
  drift: SightDrift | null,
): Finding {
  const { shots, offset, sigma, isWholeSequence } = run;
  const [shot] = shots;
  const details: RichText[] = [
    msg(
      '{count} shots in a row step out of the ground by a constant, which is known to ±{uncertainty}.',
      { count: shots.length, uncertainty: createLength(2 * sigma) },
    ),
  ];
  const remedies: Remedy[] = [];
  if (drift)
    details.push(msg('The closing check on {name} is out by as much.', { name: drift.point.name }));
  if (explanation && shot.bookedHeight !== null) {
    details.unshift(describeExplanation(shot, shot.bookedHeight, explanation));
    remedies.push(
      createHeightRemedy(
        shots,
        shot.bookedHeight,
        explanation.height,
        drift?.sight.pointings.filter(({ targetHeight }) => targetHeight === shot.bookedHeight),
      ),
    );
  }
  if (
    isWholeSequence &&
    examination?.sights.every(({ heightDifference }) => heightDifference === null)
  ) {
    details.push(
      msg(
        'They are all the shots of a setup whose height nothing checks, so its instrument height may be wrong.',
      ),
    );
    remedies.push(createInstrumentHeightRemedy(examination.records.setup, offset));
  }
  return {
    kind: 'step',
    subjectId: shot.id,
    evidence: shots.map(({ id, z }) => [id, z]),
    magnitude: Math.abs(offset) * shots.length,
    title: msg('{names} are {offset} too {isHigh, select, true {high} other {low}}', {
      names: describeNameRange(shots),
      offset: createLength(Math.abs(offset)),
      isHigh: offset > 0,
    }),
    details,
    advice:
      remedies.length > 0
        ? msg('Read the pole, or measure one of these points again, to confirm the height.')
        : msg(
            'Measure one of these points again. Check the heights that were booked, and the level of the station or base.',
          ),
    marks: shots,
    remedies: [...remedies, createSourceLink(shot)],
  };
}

export function listLevelFindings(
  { project, points, book, examinations }: JobState,
  runs: readonly LevelRun[],
): Finding[] {
  if (runs.length === 0) return [];
  const [poleHeights, targetHeights] = [new Set([project.capture.poleHeight]), new Set<number>()];
  for (const { source, observation } of points.all)
    if (source === 'gnss' && observation) poleHeights.add(observation.poleHeight);
  for (const { pointings } of book)
    for (const { targetHeight } of pointings) targetHeights.add(targetHeight);

  return runs.map((estimatedRun) => {
    const [{ sequenceId, bookedHeight, source }] = estimatedRun.shots;
    const examination = examinations.find(({ records }) => records.setup.id === sequenceId);
    const drift =
      examination && isConfirmedByDrift(estimatedRun, examination) ? examination.drift : null;
    const run = drift?.heightDifference
      ? { ...estimatedRun, offset: drift.heightDifference, sigma: REPEATED_HEIGHT_SIGMA }
      : estimatedRun;
    const explanation =
      bookedHeight !== null && run.shots.every((shot) => shot.bookedHeight === bookedHeight)
        ? explainHeight(
            bookedHeight,
            run,
            [...(source === 'gnss' ? poleHeights : targetHeights)],
            METRES_PER_UNIT[project.units.lengthUnit],
          )
        : null;
    return run.isSpike
      ? buildSpikeFinding(run, explanation)
      : buildStepFinding(run, explanation, examination, drift);
  });
}
