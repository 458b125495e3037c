import { computeSinCos, normalizeBearing, normalizeSignedAngle } from '@/core/angles';
import { includeIf } from '@/core/lists';
import { type Label, msg, type RichText } from '@/core/message';
import { requireValue } from '@/core/outcome';
import { createLength, type Quantity } from '@/core/quantity';
import { findMaximum } from '@/core/statistics';
import {
  getFaceLeftZenith,
  isFaceRight,
  type ReducedPointing,
} from '@/domain/fieldBook/reducePointing';
import { computeMeanSight } from '@/domain/fieldBook/sets';
import { listSetOutliers } from '@/domain/jobCheck/setOutliers';
import type { BiasPattern } from '@/domain/network/estimateBias';
import type { Pointing } from '@/model/fieldBook';
import { NETWORK_ID } from '@/model/network';

import { describeSetOutlier } from '../describeObservation';
import type { NetworkSight } from '../networkModel';
import {
  convertToMetres,
  type DiagnosisContext,
  type Explanation,
  type Hypothesis,
  listTypingErrors,
  type NetworkFix,
} from './finding';

type ReadingKey = 'direction' | 'zenith' | 'distance' | 'targetHeight';

const READINGS: Record<ReadingKey, { label: Label; kind: 'angle' | 'length'; prior: number }> = {
  direction: { label: msg('Horizontal reading'), kind: 'angle', prior: 0.5 },
  zenith: { label: msg('Zenith angle'), kind: 'angle', prior: 0.1 },
  distance: { label: msg('Distance'), kind: 'length', prior: 0.5 },
  targetHeight: { label: msg('Target height'), kind: 'length', prior: 1 },
};

/** Metres or degrees, for a numerical derivative. */
const DIFFERENCE_STEP = 1e-3;
/** Metres. Poles lock at multiples of this. */
const POLE_HEIGHT_STEP = 0.05;
const MAX_POLE_HEIGHT = 5;
/** Metres: the differences between the constants of common prisms, and reflectorless mode. */
const PRISM_ERRORS = [0.0113, 0.0169, 0.0175, 0.0231, 0.03, 0.0344, 0.04].flatMap((value) => [
  value,
  -value,
]);

/** The observations of `sight` minus those that `correctedPointings` give, in multiples of `unit`. */
function createSightPattern(
  { setup, pointings, indices }: NetworkSight,
  correctedPointings: readonly Pointing[],
  unit = 1,
): BiasPattern {
  const [booked, corrected] = [pointings, correctedPointings].map((list) =>
    computeMeanSight(list, setup),
  );
  return new Map(
    (Object.keys(indices) as (keyof ReducedPointing)[]).map((name) => {
      const difference = (booked[name] ?? 0) - (corrected[name] ?? 0);
      return [
        requireValue(indices[name], name),
        (name === 'direction' ? normalizeSignedAngle(difference) : difference) / unit,
      ];
    }),
  );
}

/** What the observations of `sight` gain when the reading `key` of each pointing is too large by `error`. */
function createReadingPattern(
  sight: NetworkSight,
  key: ReadingKey,
  error: number,
  unit = 1,
): BiasPattern {
  const { pointings } = sight;
  const correctedPointings = pointings.map((pointing) => {
    const value = pointing[key];
    return value === null
      ? pointing
      : {
          ...pointing,
          [key]:
            value -
            (key === 'zenith' && isFaceRight(pointing) !== isFaceRight(pointings[0])
              ? -error
              : error),
        };
  });
  return createSightPattern(sight, correctedPointings, unit);
}

function describeValues(cause: Label | null, booked: Quantity, value: number): RichText {
  const expected = { ...booked, value };
  return cause
    ? msg('{cause}: booked as {booked}, but {expected} fits.', { cause, booked, expected })
    : msg('Booked as {booked}, but the other observations give about {expected}.', {
        booked,
        expected,
      });
}

function createValueFix(value: Quantity, corrections: Partial<NetworkFix>): NetworkFix {
  return { label: msg('Use {value}', { value }), pointings: [], setups: [], ...corrections };
}

function roundToMillimetre(value: number): number {
  return Number(value.toFixed(3));
}

/** A wrong horizontal reading, zenith angle, distance or target height in `sight`, which is one of `occupationSights`. */
export function listReadingHypotheses(
  sight: NetworkSight,
  occupationSights: readonly NetworkSight[],
  { model, positions, format }: DiagnosisContext,
): Hypothesis[] {
  const { setup, pointings, indices } = sight;
  const { network, sources } = model;
  const direction = network.observations[indices.direction];
  const [from, to] = [direction.from, direction.to].map((index) => network.points[index].name);
  const sameTargetSights = occupationSights.filter(
    ({ pointings: [{ pointId, targetHeight }] }) =>
      pointId === pointings[0].pointId && targetHeight === pointings[0].targetHeight,
  );
  const listValueHypotheses = (
    readingKey: ReadingKey,
    sights: readonly NetworkSight[],
  ): Hypothesis[] => {
    const { label, kind, prior } = READINGS[readingKey];
    const booked = pointings[0][readingKey];
    if (booked === null) return [];
    const isHeight = readingKey === 'targetHeight';
    const key = `${(isHeight ? sameTargetSights[0] : sight).pointings[0].id}/${readingKey}`;
    const createPattern = (error: number, unit?: number): BiasPattern =>
      new Map(sights.flatMap((item) => [...createReadingPattern(item, readingKey, error, unit)]));
    const getExpected = (error: number): number =>
      kind === 'angle' ? normalizeBearing(booked - error) : booked - error;
    const isCorrectable = sights.every((item) =>
      item.pointings.every((pointing) => pointing[readingKey] === booked),
    );
    const explainValue = (value: number, cause: Label | null): Explanation => ({
      kind: isHeight ? 'targetHeight' : 'reading',
      title: msg('{label} {from} to {to} looks wrong', { label, from, to }),
      detail: describeValues(cause, { kind, value: booked }, value),
      size:
        kind === 'angle'
          ? convertToMetres(direction, normalizeSignedAngle(booked - value), positions)
          : Math.abs(booked - value),
      pointIndices: [direction.to, direction.from],
      setupId: setup.id,
      observationKeys: [...createPattern(booked - value)].flatMap(([index, error]) =>
        Math.abs(error) > network.observations[index].sigma ? sources[index].key : [],
      ),
      fix:
        isCorrectable && (cause || isHeight)
          ? createValueFix(
              { kind, value },
              {
                pointings: sights.map((item) => ({
                  setupId: item.setup.id,
                  pointingIds: item.pointings.map(({ id }) => id),
                  values: { [readingKey]: value },
                })),
              },
            )
          : null,
    });
    const listExactVariants = (error: number): Hypothesis[] => {
      const expected = getExpected(error);
      const poleHeight = {
        cause: msg('Pole changed'),
        value: roundToMillimetre(Math.round(expected / POLE_HEIGHT_STEP) * POLE_HEIGHT_STEP),
        prior: 0.05,
      };
      const stepCount = booked / POLE_HEIGHT_STEP;
      const isPole = isHeight && Math.abs(stepCount - Math.round(stepCount)) < 1e-6;
      const candidates = [
        ...listTypingErrors(kind, booked, expected, format),
        ...includeIf(isPole && poleHeight.value >= 0, poleHeight),
      ];
      return candidates.map((candidate): Hypothesis => ({
        key,
        patterns: [createPattern(booked - candidate.value)],
        prior: candidate.prior * prior,
        size: 'exact',
        explainSizes: () => explainValue(candidate.value, candidate.cause),
      }));
    };
    // A zenith angle is not linear in the distance and the height difference, so its secant is iterated.
    const createSecant = (step: number, iterationCount: number): Hypothesis => {
      const secant: Hypothesis = {
        key,
        patterns: [createPattern(step, step)],
        prior,
        size: 'unknown',
        explainSizes: ([error]) =>
          explainValue(isHeight ? roundToMillimetre(getExpected(error)) : getExpected(error), null),
      };
      const listVariants = ([error]: number[]): Hypothesis[] => {
        if (iterationCount > 0) return [createSecant(error, iterationCount - 1)];
        const isImplausible =
          isHeight &&
          (getExpected(error) < -POLE_HEIGHT_STEP || getExpected(error) > MAX_POLE_HEIGHT);
        return [
          { ...secant, prior: isImplausible ? prior / 100 : prior },
          ...listExactVariants(error),
        ];
      };
      return { ...secant, prior: 0, listVariants };
    };
    return [createSecant(DIFFERENCE_STEP, readingKey === 'zenith' ? 3 : 0)];
  };
  return [
    ...(Object.keys(READINGS) as ReadingKey[]).flatMap((key) => listValueHypotheses(key, [sight])),
    ...(sameTargetSights.length > 1 ? listValueHypotheses('targetHeight', sameTargetSights) : []),
  ];
}

/** One pointing of a set is wrong. */
export function listSetHypotheses(
  sight: NetworkSight,
  { model: { network, sources } }: DiagnosisContext,
): Hypothesis[] {
  const { setup, pointings, indices } = sight;
  const { from, to } = network.observations[indices.direction];
  return listSetOutliers(pointings, setup).map((outlier): Hypothesis => {
    const pattern = createSightPattern(
      sight,
      pointings.filter((pointing) => pointing !== outlier.pointing),
    );
    return {
      key: `${outlier.pointing.id}/set`,
      patterns: [pattern],
      prior: 1,
      size: 'exact',
      explainSizes: () => ({
        ...describeSetOutlier(
          outlier,
          pointings,
          network.points[from].name,
          network.points[to].name,
        ),
        kind: 'reading',
        size: outlier.distance,
        pointIndices: [to, from],
        setupId: setup.id,
        observationKeys: [...pattern].flatMap(([index, error]) =>
          Math.abs(error) > network.observations[index].sigma ? sources[index].key : [],
        ),
      }),
    };
  });
}

/** `sights` are those of one occupation. */
export function createInstrumentHeightHypothesis(
  sights: readonly NetworkSight[],
  { model: { network, sources }, format }: DiagnosisContext,
): Hypothesis {
  const [{ setup, indices }] = sights;
  const { from } = network.observations[indices.direction];
  const { id: setupId, instrumentHeight: booked } = setup;
  const riseIndices = sights.flatMap((sight) => sight.indices.heightDifference ?? []);
  const key = `${setupId}/instrumentHeight`;
  const createPatterns = (error: number): BiasPattern[] => [
    new Map(riseIndices.map((index) => [index, error])),
  ];
  const explainValue = (value: number, cause: Label | null): Explanation => ({
    kind: 'instrumentHeight',
    title: msg('Instrument height on {name} looks wrong', { name: network.points[from].name }),
    detail: describeValues(cause, createLength(booked), value),
    size: Math.abs(booked - value),
    pointIndices: [from],
    setupId,
    observationKeys: riseIndices.map((index) => sources[index].key),
    fix: createValueFix(createLength(value), {
      setups: [...new Set(sights.map((sight) => sight.setup.id))].map((id) => ({
        setupId: id,
        instrumentHeight: value,
      })),
    }),
  });
  return {
    key,
    patterns: createPatterns(1),
    prior: 0.7,
    size: 'unknown',
    explainSizes: ([error]) => explainValue(roundToMillimetre(booked - error), null),
    listVariants: ([error]) =>
      listTypingErrors('length', booked, booked - error, format).map(({ value, cause, prior }) => ({
        key,
        patterns: createPatterns(booked - value),
        prior: 0.7 * prior,
        size: 'exact',
        explainSizes: () => explainValue(value, cause),
      })),
  };
}

/** One constant error in every distance of `sights`, which are those of one occupation or of the whole job. */
export function createPrismHypothesis(
  sights: readonly NetworkSight[],
  { model: { network, sources } }: DiagnosisContext,
): Hypothesis {
  const setups = [...new Set(sights.map(({ setup }) => setup))];
  const { from } = network.observations[sights[0].indices.direction];
  const isOneStation = setups.every(
    ({ stationPointId }) => stationPointId === setups[0].stationPointId,
  );
  const setupId = isOneStation ? setups[0].id : null;
  const key = `${setupId ?? NETWORK_ID}/prismConstant`;
  const createPatterns = (error: number): BiasPattern[] => {
    const pattern = new Map<number, number>();
    for (const {
      pointings: [{ zenith, prismConstant }],
      indices,
    } of sights) {
      if (prismConstant !== undefined || indices.horizontalDistance === undefined) continue;
      const { sin, cos } = computeSinCos(getFaceLeftZenith(zenith ?? 90));
      pattern.set(indices.horizontalDistance, error * sin);
      if (indices.heightDifference !== undefined)
        pattern.set(indices.heightDifference, error * cos);
    }
    return [pattern];
  };
  const explainError = (error: number): Explanation => ({
    kind: 'prismConstant',
    title: setupId
      ? msg('Prism constant on {name} looks wrong', { name: network.points[from].name })
      : msg('Prism constant looks wrong in every setup'),
    detail: msg(
      '{isLong, select, true {Each distance is {size} too long.} other {Each distance is {size} too short.}}',
      { isLong: error > 0, size: createLength(Math.abs(error)) },
    ),
    size: Math.abs(error),
    pointIndices: [from],
    setupId,
    observationKeys: setupId
      ? sights.flatMap(({ indices }) => sources[indices.horizontalDistance ?? -1]?.key ?? [])
      : [],
    fix: {
      label: msg('Correct the constant'),
      pointings: [],
      setups: setups.map(({ id, corrections }) => ({
        setupId: id,
        corrections: { ...corrections, prismConstant: corrections.prismConstant - error },
      })),
    },
  });
  return {
    key,
    patterns: createPatterns(1),
    prior: 0.1,
    size: 'unknown',
    explainSizes: ([error]) => explainError(roundToMillimetre(error)),
    listVariants([estimate]) {
      const error = findMaximum(PRISM_ERRORS, (value) => -Math.abs(value - estimate));
      return [
        {
          key,
          patterns: createPatterns(error),
          prior: 1 / PRISM_ERRORS.length,
          size: 'exact',
          explainSizes: () => explainError(error),
        },
      ];
    },
  };
}
