import { type Job, scaleProgress } from '@/core/job';
import { sortByKey } from '@/core/lists';
import { repeatInSlices } from '@/core/slices';

import { isUsualHeight } from './explainHeight';
import type { GroundModel } from './groundModel';
import {
  hasSameBooking,
  hasSameSequence,
  listShotRanges,
  type MeasuredLevel,
  type ShotRange,
} from './measuredLevel';
import { OffsetFit } from './OffsetFit';

/** Metres by which some levels are too high, with its standard deviation. */
export interface LevelOffset {
  offset: number;
  sigma: number;
}

/** Consecutive shots that step out of the ground by a constant. One shot is a spike. */
export interface LevelError extends ShotRange, LevelOffset {}

interface Candidate extends ShotRange {
  /** The limits within which its ends can move. */
  limits: ShotRange;
  score: number;
}

const MAX_SEED_LENGTH = 8;
const MIN_SEED_GAIN = 9;
const MAX_SEED_COUNT = 40;
const MAX_ROUND_COUNT = 10;
/** The furthest that one scan moves an end, in shots. */
const MAX_SCAN_LENGTH = 3000;
/** A scan ends after this many consecutive shots without a significant gain. */
const MAX_INSIGNIFICANT_COUNT = 300;
/** Subtracted from a gain; each is twice the log of prior odds. */
const PENALTIES = { unbookedEnd: 8, firstOfSequence: 5, firstOfJob: 0.5, implausibleHeight: 4 };
/** Standard deviations beyond the largest that chance gives among the shots of a job. */
const SIGNIFICANCE_MARGINS = { step: 2.8, spike: 3.3 };
/** Metres. A rut or a stone is smaller than the smallest spike. */
const MIN_OFFSETS = { step: 0.045, spike: 0.25 };
/** A ridge along a row of shots does not average out, so a step must also exceed the roughness. */
const MIN_ROUGHNESS_RATIO = 3.2;
const MIN_SAME_CODE_FRACTION = 0.25;
const RELAXATION_COUNT = 12;
/** A run agrees with a check that differs from it by at most this many standard deviations. */
export const MAX_CHECK_SIGMA_COUNT = 4;

/** A pole is seldom changed unbooked. Of two sides of one step, the later is more often the wrong one. */
function computePenalty(
  shots: readonly MeasuredLevel[],
  start: number,
  end: number,
  limits: ShotRange,
  offset: number,
): number {
  if (end - start === 1) return PENALTIES.unbookedEnd;
  const { bookedHeight } = shots[start];
  let penalty = end === limits.end ? 0 : PENALTIES.unbookedEnd;
  if (start !== limits.start) penalty += PENALTIES.unbookedEnd;
  else if (!hasSameSequence(shots[start], shots[start - 1])) penalty += PENALTIES.firstOfSequence;
  if (start === 0) penalty += PENALTIES.firstOfJob;
  return bookedHeight === null || isUsualHeight(bookedHeight + offset)
    ? penalty
    : penalty + PENALTIES.implausibleHeight;
}

/** Moves each end in turn to where the score is highest. */
function refineCandidate(
  fit: OffsetFit,
  shots: readonly MeasuredLevel[],
  seed: Candidate,
  knownCandidates: readonly Candidate[],
): Candidate {
  const { limits } = seed;
  let best = { ...seed, score: -Infinity };
  /** Returns the gain. */
  const testRange = (start: number, end: number): number => {
    const gain = fit.getGain();
    if (gain <= best.score) return gain;
    const score = gain - computePenalty(shots, start, end, limits, fit.getOffset());
    if (score > best.score + 1e-6) best = { start, end, limits, score };
    return gain;
  };
  const scanShots = (firstIndex: number, step: 1 | -1, shotCount: number): void => {
    const maxCount = Math.min(shotCount, MAX_SCAN_LENGTH);
    let significantCount = 0;
    fit.clearShots();
    for (
      let count = 0;
      count < maxCount && count < significantCount + MAX_INSIGNIFICANT_COUNT;
      count++
    ) {
      const index = firstIndex + step * count;
      fit.addShot(index);
      const gain = step > 0 ? testRange(firstIndex, index + 1) : testRange(index, firstIndex + 1);
      if (gain > MIN_SEED_GAIN) significantCount = count;
    }
  };
  fit.setRange(seed);
  testRange(seed.start, seed.end);
  for (let previous = null; previous !== best;) {
    previous = best;
    const knownCandidate = knownCandidates.find(
      ({ start, end }) => start === best.start && end === best.end,
    );
    if (knownCandidate) return knownCandidate;
    scanShots(best.start, 1, limits.end - best.start);
    scanShots(best.end - 1, -1, best.end - limits.start);
  }
  return best;
}

/** Each range of one booked height, and the most significant shot and short window in each part of it. */
function* listSeeds(fit: OffsetFit, { shots, residuals }: GroundModel): Job<Candidate[]> {
  const seeds: Candidate[] = [];
  // The largest gain that chance gives grows with the number of shots.
  const minGain = Math.max(MIN_SEED_GAIN, 2 * Math.log(shots.length) - 3);
  for (const limits of listShotRanges(shots, hasSameBooking)) {
    seeds.push({ ...limits, limits, score: yield* fitLongRange(fit, limits) });
    for (let start = limits.start; start < limits.end; start += MAX_SEED_LENGTH / 2) {
      yield start / shots.length;
      const seed = { start, end: start, limits, score: minGain };
      fit.clearShots();
      for (let index = start; index < Math.min(limits.end, start + MAX_SEED_LENGTH); index++) {
        fit.addShot(index);
        const score = fit.getGain();
        if (score > seed.score) Object.assign(seed, { end: index + 1, score });
      }
      if (seed.end > start + 1) seeds.push(seed);
    }
    for (let start = limits.start; start < limits.end; start++) {
      if (Math.abs(residuals[start]) < 2 && residuals[start] !== 0) continue;
      const range = { start, end: start + 1 };
      seeds.push({ ...range, limits, score: fit.setRange(range).getGain() });
    }
  }
  return sortByKey(
    seeds.filter(({ score }) => score > minGain),
    ({ score }) => -score,
  ).slice(0, MAX_SEED_COUNT);
}

/** `fit.setRange` in slices. Returns the gain. */
function* fitLongRange(fit: OffsetFit, { start, end }: ShotRange): Job<number> {
  fit.clearShots();
  yield* scaleProgress(
    repeatInSlices(end - start, (index) => fit.addShot(start + index)),
    0,
    0,
  );
  return fit.getGain();
}

/** A run whose codes differ from those around it, such as a slab among ground levels, is a real step. */
function isSeparateFeature(
  { shots, predictions }: GroundModel,
  { start, end }: ShotRange,
): boolean {
  let [pairCount, sameCodeCount] = [0, 0];
  for (let index = start; index < end; index++) {
    for (const otherIndex of predictions[index]?.shotIndices ?? []) {
      if (otherIndex >= start && otherIndex < end) continue;
      pairCount++;
      if (shots[otherIndex].featureCode === shots[index].featureCode) sameCodeCount++;
    }
  }
  return sameCodeCount <= MIN_SAME_CODE_FRACTION * pairCount;
}

function verifyCandidate(
  fit: OffsetFit,
  model: GroundModel,
  { start, end }: ShotRange,
): LevelError | null {
  const kind = end - start === 1 ? 'spike' : 'step';
  const offset = fit.setRange({ start, end }).getOffset();
  if (Math.abs(offset) < MIN_OFFSETS[kind]) return null;
  const { sigma, roughness } = fit.computePrecision();
  const threshold = Math.sqrt(2 * Math.log(model.shots.length)) + SIGNIFICANCE_MARGINS[kind];
  if (Math.abs(offset) < Math.max(threshold * sigma, MIN_ROUGHNESS_RATIO * roughness)) return null;
  const isExplained =
    kind === 'step'
      ? isSeparateFeature(model, { start, end })
      : model.shots[start].isOnBreakline && !model.predictions[start];
  return isExplained ? null : { start, end, offset, sigma };
}

/** Estimates together the offsets of sequences whose heights are in doubt, and removes them from `model`. */
export function* removeSequenceOffsets(
  model: GroundModel,
  sequenceIds: ReadonlySet<string>,
): Job<Map<string, LevelOffset>> {
  const { shots } = model;
  const fit = new OffsetFit(model);
  const ranges = listShotRanges(shots, hasSameSequence).filter(({ start }) =>
    sequenceIds.has(shots[start].sequenceId),
  );
  const offsets = ranges.map(() => ({ offset: 0, sigma: Infinity }));
  for (let iteration = 0; iteration < RELAXATION_COUNT; iteration++) {
    for (const [index, range] of ranges.entries()) {
      yield iteration / RELAXATION_COUNT;
      fit.setRange(range);
      if (iteration === 0) offsets[index].sigma = fit.computePrecision().sigma;
      offsets[index].offset += fit.removeOffset();
    }
  }
  return new Map(ranges.map(({ start }, index) => [shots[start].sequenceId, offsets[index]]));
}

/** Finds where a sequence starts to be out by the known `offset` of its closing check, and removes that run. */
export function findClosingError(
  model: GroundModel,
  sequenceId: string,
  offset: number,
): LevelError | null {
  const { shots } = model;
  const fit = new OffsetFit(model);
  const end = shots.findLastIndex((shot) => shot.sequenceId === sequenceId) + 1;
  let best = { start: end, gain: MIN_SEED_GAIN };
  for (let start = end - 1; start >= 0 && hasSameBooking(shots[end - 1], shots[start]); start--) {
    fit.addShot(start);
    const gain = fit.getGain() * (1 - (1 - offset / fit.getOffset()) ** 2);
    if (gain > best.gain) best = { start, gain };
  }
  const range = { start: best.start, end };
  const { sigma } = fit.setRange(range).computePrecision();
  if (end - best.start < 2 || Math.abs(fit.getOffset() - offset) > MAX_CHECK_SIGMA_COUNT * sigma)
    return null;
  return { ...range, sigma, offset: fit.removeOffset() };
}

/** Finds steps and spikes, the most significant first, and removes each from `model`. */
export function* findLevelErrors(model: GroundModel): Job<LevelError[]> {
  const { shots } = model;
  const fit = new OffsetFit(model);
  const errors: LevelError[] = [];
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const progress = 1 - 0.3 ** (round + 1);
    const candidates: Candidate[] = [];
    for (const seed of yield* scaleProgress(listSeeds(fit, model), 1 - 0.3 ** round, progress)) {
      yield progress;
      candidates.push(refineCandidate(fit, shots, seed, candidates));
    }
    for (const limits of listShotRanges(shots, hasSameSequence)) {
      const gain = yield* scaleProgress(fitLongRange(fit, limits), progress, progress);
      const score = gain - computePenalty(shots, limits.start, limits.end, limits, 0);
      if (gain > MIN_SEED_GAIN) candidates.push({ ...limits, limits, score });
    }
    const previousCount = errors.length;
    for (const candidate of sortByKey([...new Set(candidates)], ({ score }) => -score)) {
      yield progress;
      // A candidate that an accepted error has weakened is refined again in the next round.
      if (fit.setRange(candidate).getGain() < candidate.score - 1e-6) continue;
      const error = verifyCandidate(fit, model, candidate);
      if (!error) continue;
      fit.removeOffset();
      errors.push(error);
    }
    if (errors.length === previousCount) break;
  }
  return errors;
}
