import { computeSinCos, normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import { type Label, msg } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import type { AngleTraverse } from '@/domain/traverse/angleTraverse';
import { type AngleTrials, createAngleTrials } from '@/domain/traverse/angleTrial';
import {
  computeBestValues,
  computeClosingDelta,
  computeMissingLeg,
} from '@/domain/traverse/blunder';
import { type Closure, isClosureAccepted } from '@/domain/traverse/closure';
import { reduceSetup } from '@/domain/traverse/reduction';
import type { Draft } from '@/model/draft';
import type { Tolerances } from '@/model/project';
import type { Suggestion } from '@/model/report';

import { findBlunders } from '../blunders/findBlunders';
import type { BlunderCandidate, MissingLeg } from '../blunders/search';
import { type AngleTraverseLimits, computeLimits } from './limits';

const READING_NAMES = {
  backsightLeft: msg('backsight reading'),
  backsightRight: msg('backsight reading on face right'),
  angle: msg('angle'),
  angleRight: msg('angle on face right'),
  zenith: msg('zenith'),
  zenithRight: msg('zenith on face right'),
  distance: msg('distance'),
};

export type ReadingKey = keyof typeof READING_NAMES;

export function getReadingLabel(rowIndex: number, key: ReadingKey): Label {
  const [rowNumber, readingName] = [rowIndex + 1, READING_NAMES[key]];
  return key === 'distance'
    ? msg('Leg {rowNumber} {readingName}', { rowNumber, readingName })
    : msg('Setup {rowNumber} {readingName}', { rowNumber, readingName });
}

interface FailedTraverse {
  result: AngleTraverse;
  closure: Closure;
  limits: AngleTraverseLimits;
  trials: AngleTrials;
}

/** Rejects a reading that leaves the faces in disagreement, or spoils a height closure that passes. */
function createReadingTrial(
  { result, limits, trials }: FailedTraverse,
  index: number,
  key: ReadingKey,
): BlunderCandidate['computeTrialClosure'] {
  const bookedSetup = { ...result.input.setups[index] };
  const original = result.setups[index];
  const heightMisclosure = result.heights?.misclosure ?? null;
  const holdsHeight =
    heightMisclosure !== null && isWithinLimit(heightMisclosure, limits.heightMisclosure);
  const circle = key.startsWith('zenith') ? 'zenith' : 'angle';
  return (value) => {
    bookedSetup[key] = value;
    const changedSetup = reduceSetup(bookedSetup, result.input.refractionCoefficient);
    if (key !== 'distance' && !isWithinLimit(changedSetup[circle]?.spread ?? 0, limits.faceSpread))
      return null;
    const heightChange = (changedSetup.heightDifference ?? 0) - (original.heightDifference ?? 0);
    if (holdsHeight && !isWithinLimit(heightMisclosure + heightChange, limits.heightMisclosure))
      return null;
    return trials.trySetup(
      index,
      normalizeSignedAngle((changedSetup.angle?.value ?? 0) - (original.angle?.value ?? 0)),
      (changedSetup.horizontalDistance ?? 0) - (original.horizontalDistance ?? 0),
    );
  };
}

/** The readings of one setup that can hold the blunder. Two faces that agree confirm each other. */
function listCandidateKeys({ result, limits }: FailedTraverse, index: number): ReadingKey[] {
  const { angularMisclosure, setups } = result;
  const { angle, zenith, horizontalDistance } = setups[index];
  const isConfirmed = (spread: number | null = null): boolean =>
    spread !== null && isWithinLimit(spread, limits.faceSpread);
  const doAnglesClose =
    angularMisclosure === null ? null : isWithinLimit(angularMisclosure, limits.angularMisclosure);
  const keys: ReadingKey[] = [];
  if (doAnglesClose !== true && !isConfirmed(angle?.spread))
    keys.push('angle', 'angleRight', 'backsightLeft', 'backsightRight');
  if (doAnglesClose === false || horizontalDistance === null) return keys;
  return isConfirmed(zenith?.spread)
    ? [...keys, 'distance']
    : [...keys, 'distance', 'zenith', 'zenithRight'];
}

function findBestReading(
  failedTraverse: FailedTraverse,
  index: number,
  key: ReadingKey,
  value: number,
): number | undefined {
  const { traverse, setups } = failedTraverse.result;
  const { angle, zenith } = setups[index];
  if (key === 'distance') {
    const { delta, bearing } = traverse.legs[index];
    const { distance } = computeBestValues(
      computeClosingDelta(delta, failedTraverse.closure),
      bearing,
    );
    return distance / traverse.scaleFactor / computeSinCos(zenith?.value ?? 90).sin;
  }
  if (angle?.spread !== null || (key !== 'angle' && key !== 'backsightLeft')) return undefined;
  return normalizeBearing(
    value + failedTraverse.trials.findBestAngleChange(index) * (key === 'angle' ? 1 : -1),
  );
}

function listCandidates(failedTraverse: FailedTraverse): BlunderCandidate[] {
  return failedTraverse.result.input.setups.flatMap((setup, rowIndex) =>
    listCandidateKeys(failedTraverse, rowIndex).flatMap((key): BlunderCandidate[] => {
      const value = setup[key];
      if (value === null) return [];
      return [
        {
          rowIndex,
          columnKey: key,
          label: getReadingLabel(rowIndex, key),
          kind: key === 'distance' ? 'length' : 'angle',
          value,
          bestValue: findBestReading(failedTraverse, rowIndex, key, value),
          computeTrialClosure: createReadingTrial(failedTraverse, rowIndex, key),
        },
      ];
    }),
  );
}

/** The mean of two faces is wrong as a whole when both were read on the wrong target. */
function listMeanAngles({ result, limits, trials }: FailedTraverse): BlunderCandidate[] {
  const { angularMisclosure, setups } = result;
  if (angularMisclosure !== null && isWithinLimit(angularMisclosure, limits.angularMisclosure))
    return [];
  return setups.flatMap(({ angle }, rowIndex): BlunderCandidate[] => {
    if (!angle || angle.spread === null) return [];
    return [
      {
        rowIndex,
        columnKey: 'angle',
        label: msg('Setup {rowNumber} angle', { rowNumber: rowIndex + 1 }),
        kind: 'angle',
        value: angle.value,
        bestValue: normalizeBearing(angle.value + trials.findBestAngleChange(rowIndex)),
        computeTrialClosure: (value) => trials.trySetup(rowIndex, value - angle.value, 0),
      },
    ];
  });
}

function findMissingLeg(
  { result, closure, limits, trials }: FailedTraverse,
  closureDenominator: number,
): MissingLeg | null {
  const { angularMisclosure, setups } = result;
  const { legs, scaleFactor } = result.traverse;
  const levelSight = setups[0].zenith && { zenith: 90 };
  if (angularMisclosure === null) {
    // Without a closing angle any position closes, so the leg is offered as the last one.
    const { bearing, distance } = computeMissingLeg(closure);
    const angle = normalizeBearing(bearing - legs[legs.length - 1].bearing + 180);
    const setup = { rowIndex: legs.length, angles: { angle, ...levelSight } };
    return { bearing, distance: distance / scaleFactor, setup };
  }
  if (isWithinLimit(angularMisclosure, limits.angularMisclosure)) return null;
  const [best] = result.traverse.stations
    .flatMap((_, rowIndex) => {
      const setup = trials.findMissingSetup(rowIndex);
      return setup && isClosureAccepted(setup.trial, closureDenominator)
        ? { ...setup, rowIndex }
        : [];
    })
    .sort((first, second) => first.trial.linearMisclosure - second.trial.linearMisclosure);
  if (!best) return null;
  const { bearing, distance, angle, rowIndex } = best;
  return { bearing, distance, setup: { rowIndex, angles: { angle, ...levelSight } } };
}

export function findAngleBlunders(
  result: AngleTraverse,
  draft: Draft,
  tolerances: Tolerances,
): Suggestion[] {
  const { closure, legs } = result.traverse;
  const { close } = result.input;
  if (!closure || !close) return [];
  const { closureDenominator } = tolerances;
  const limits = computeLimits(result, tolerances);
  const doAnglesClose = isWithinLimit(result.angularMisclosure ?? 0, limits.angularMisclosure);
  if (doAnglesClose && isClosureAccepted(closure, closureDenominator)) return [];

  const failedTraverse = { result, closure, limits, trials: createAngleTrials(result, close) };
  return findBlunders({
    draft,
    tableKey: 'setups',
    rowKind: 'leg',
    legs,
    closure,
    closureDenominator,
    candidates: listCandidates(failedTraverse),
    derivedCandidates: listMeanAngles(failedTraverse),
    isAccepted: (trial) =>
      isWithinLimit(trial.angularMisclosure ?? 0, limits.angularMisclosure) &&
      isClosureAccepted(trial, closureDenominator),
    missingLeg: findMissingLeg(failedTraverse, closureDenominator),
  });
}
