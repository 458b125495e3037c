import { planCalibrationEdit } from '@/application/georeference/planCalibrationEdit';
import { planGeoreferenceChange } from '@/application/georeference/planGeoreferenceChange';
import { planCapture } from '@/application/measurement/planCapture';
import { planStakedPeg } from '@/application/stakeout/planStakedPeg';

import { buildObservation } from '../geodesy';
import { getSiteCoords } from '../site';
import { assignHeights, createMarkTest, SHOT_MISTAKES } from './shotMistakes';

export const RTK_LEVEL_SIGMA = 0.015;

/** An RTK fix that is good to 8 mm on each axis, from a base that is half a metre off the site's control. */
function observeTarget(
  { random, poleHeight },
  {
    e,
    n,
    z,
    trueHeight = poleHeight,
    bookedHeight = poleHeight,
    fixType = 'fixed',
    accuracy = random.nextUniform(0.009, 0.016),
  },
) {
  return buildObservation(
    getSiteCoords(e + 0.4 + random.nextGaussian(0.008), n - 0.3 + random.nextGaussian(0.008)),
    {
      rawHeight: z + trueHeight + 0.25 + random.nextGaussian(RTK_LEVEL_SIGMA),
      heightReference: 'seaLevel',
      poleHeight: bookedHeight,
      horizontalAccuracy: accuracy,
      verticalAccuracy: 1.5 * accuracy,
      solution: { fixType, satelliteCount: 18, pdop: 1.4, correctionAge: 1 },
    },
  );
}

function degradeFixes({ random }, shots, maxCount, values) {
  const start = random.nextInteger(0, shots.length - maxCount);
  const run = shots.slice(start, start + random.nextInteger(1, maxCount));
  const [east, north, up] = [1, 1, 2].map((ratio) => random.nextGaussian(0.2 * ratio));
  for (const shot of run)
    Object.assign(shot, values, { e: shot.e + east, n: shot.n + north, z: shot.z + up });
  return run.map(({ name }) => name);
}

export const GNSS_MISTAKES = {
  floatRun: (job, { shots }) =>
    createMarkTest(
      'unfixedSolution',
      ...degradeFixes(job, shots, 20, {
        fixType: 'float',
        accuracy: job.random.nextUniform(0.03, 0.3),
      }),
    ),
  poorFix: (job, { shots }) =>
    createMarkTest(
      'poorFix',
      ...degradeFixes(job, shots, 3, { accuracy: job.random.nextUniform(0.1, 0.4) }),
    ),
  disturbedCalibrationMark({ pickItem, random }, { marks }) {
    const mark = pickItem(marks);
    mark[pickItem(['e', 'n', 'z'])] += random.nextUniform(0.15, 0.6) * pickItem([-1, 1]);
    return (finding) =>
      createMarkTest('calibrationConflict', mark.name)(finding) && finding.marks.length === 1;
  },
  oneCalibrationMark(_, { marks }) {
    marks.splice(1);
    return createMarkTest('unprovedCalibration', marks[0].name);
  },
  pegMisplaced({ pickItem, random }, { pegs }) {
    const peg = pickItem(pegs);
    peg.e += random.nextUniform(0.1, 0.5);
    return ({ kind, marks }) => kind === 'pegOutOfTolerance' && marks[0].name.startsWith(peg.name);
  },
  pegOmitted: ({ random }, { pegs }) =>
    createMarkTest('unstakedPegs', pegs.splice(random.nextInteger(0, pegs.length - 1), 1)[0].name),
};

/** A calibration on the control, one session of shots, and four staked pegs. */
export async function addGnssWork(job) {
  const { terrain, plantMistake, runCommand, addPoint, random, project, projectId } = job;
  const shots = terrain.rows.flat();
  assignHeights(job, [shots]);
  plantMistake(SHOT_MISTAKES, [shots]);
  const pegs = [0.2, 0.4, 0.6, 0.8].map((fraction, index) =>
    terrain.createMark(`P${index + 1}`, fraction, 0.5),
  );
  for (const peg of pegs) await addPoint({ ...peg, z: null }, 'PEG');
  const marks = terrain.control.map((mark) => ({ ...mark }));
  plantMistake(GNSS_MISTAKES, { shots, marks, pegs });

  const points = await project.getPoints(projectId);
  for (const mark of marks) {
    const { id: controlPointId, name, e, n, z } = points.findByName(mark.name);
    const values = {
      name,
      e,
      n,
      z,
      controlPointId,
      observedPointId: null,
      observation: observeTarget(job, mark),
    };
    await runCommand(planCalibrationEdit, { kind: 'saveMark', values });
  }
  await runCommand(planGeoreferenceChange, { edit: { kind: 'calibration' } });
  for (const shot of shots)
    await runCommand(planCapture, {
      name: shot.name,
      code: shot.code,
      observation: observeTarget(job, shot),
    });
  for (const peg of pegs) {
    const observation = observeTarget(job, {
      ...peg,
      e: peg.e + random.nextGaussian(0.006),
      n: peg.n + random.nextGaussian(0.006),
    });
    await runCommand(planStakedPeg, {
      design: { kind: 'point', pointId: points.findByName(peg.name).id },
      measurement: { kind: 'gnss', observation },
    });
  }
}
