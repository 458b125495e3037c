/** A step is detectable at this multiple of the roughness and noise of the levels, and a spike at twice that. */
const STEP_RATIO = 5;

export function createMarkTest(kind, ...names) {
  return (finding) =>
    finding.kind === kind &&
    names.every((name) => finding.marks.some((mark) => mark.name === name));
}

/** The finding and the run share 80% of their shots, and its height removes at least two thirds of the error. */
function createStepTest(run) {
  const names = new Set(run.map(({ name }) => name));
  const [{ trueHeight, bookedHeight }] = run;
  return ({ kind, marks, remedies }) => {
    const sharedCount = marks.filter(({ name }) => names.has(name)).length;
    return (
      kind === 'step' &&
      sharedCount >= 0.8 * Math.max(marks.length, names.size) &&
      Math.abs(remedies[0].correction?.value - trueHeight) <=
        Math.abs(trueHeight - bookedHeight) / 3
    );
  };
}

function pickRun({ random, pickItem }, sequences) {
  const shots = pickItem(sequences);
  const start = random.nextInteger(5, shots.length - 8);
  return { shots, start, end: Math.min(start + random.nextInteger(6, 40), shots.length) };
}

function pickError({ random, pickItem, terrain, levelSigma }, ratio, minimum) {
  const size =
    Math.max(minimum, ratio * Math.hypot(terrain.roughness, levelSigma)) * random.nextUniform(1, 2);
  return (Math.ceil(size * 20) / 20) * (size < 1.2 ? pickItem([-1, 1]) : 1);
}

/** Gives each shot its pole height. Half of the sequences have a run on a longer pole, booked correctly. */
export function assignHeights(job, sequences) {
  for (const sequence of sequences) {
    const { start, end } = pickRun(job, [sequence]);
    const runHeight = job.pickItem([job.poleHeight, job.poleHeight, 2.15, 2.6]);
    sequence.forEach((shot, index) => {
      shot.trueHeight = shot.bookedHeight =
        index >= start && index < end ? runHeight : job.poleHeight;
    });
  }
}

function plantStep(job, sequences, key, lastsToNextBooking) {
  for (;;) {
    const { shots, start, end } = pickRun(job, sequences);
    const changeIndex = shots.findIndex(
      (shot, index) => index > start && shot.bookedHeight !== shots[start].bookedHeight,
    );
    const run = shots.slice(
      start,
      Math.min(lastsToNextBooking ? Infinity : end, changeIndex < 0 ? Infinity : changeIndex),
    );
    if (run.filter(({ code }) => code === 'GR').length < 5) continue;
    const error = pickError(job, STEP_RATIO, 0.15);
    for (const shot of run) shot[key] += error;
    return createStepTest(run);
  }
}

function pickShot({ pickItem }, sequences, code) {
  return pickItem(
    sequences
      .flat()
      .filter((shot) => shot.code === code)
      .slice(1, -1),
  );
}

/** Each changes the shots of `sequences`, and returns a test of whether a finding names the mistake. */
export const SHOT_MISTAKES = {
  poleChangedForRun: (job, sequences) => plantStep(job, sequences, 'trueHeight', false),
  poleChangedAndLeft: (job, sequences) => plantStep(job, sequences, 'trueHeight', true),
  heightMistyped: (job, sequences) => plantStep(job, sequences, 'bookedHeight', false),
  spike(job, sequences) {
    const shot = pickShot(job, sequences, 'GR');
    shot.z += pickError(job, 2 * STEP_RATIO, 0.4) * job.pickItem([-1, 1]);
    return createMarkTest('spike', shot.name);
  },
  codesSwapped(job, sequences) {
    const shots = sequences.flat();
    const toe = pickShot(job, sequences, 'TOE');
    const top = shots[shots.indexOf(toe) + 1];
    [toe.code, top.code] = [top.code, toe.code];
    return createMarkTest('crossingBreaklines', toe.name, top.name);
  },
  codeMistyped(job, sequences) {
    const shot = pickShot(job, sequences, job.pickItem(['GR', 'TB']));
    shot.code += 'X';
    return createMarkTest('unknownCodes', shot.name);
  },
};
