import { normalizeBearing } from '@/core/angles';
import { type Job, scaleProgress } from '@/core/job';
import { appendToGroup, includeIf, sortByKey } from '@/core/lists';
import { joinSentences, msg } from '@/core/message';
import { createSuccess } from '@/core/outcome';
import { computeMaximum, computeSum, findMaximum } from '@/core/statistics';
import { type Adjustment, adjustNetwork } from '@/domain/network/adjustNetwork';
import { type BiasEstimate, computeBiasMisfit, estimateBias } from '@/domain/network/estimateBias';
import { isAngular, type Network } from '@/domain/network/network';
import { computeGlobalTest, exceedsGlobalTest } from '@/domain/network/residuals';
import type { EntryFormat } from '@/quantities/units';

import { createErrorQuantity, describeNetworkObservation } from '../describeObservation';
import { listSights, type NetworkModel, type NetworkSight } from '../networkModel';
import {
  convertToMetres,
  createFinding,
  type DiagnosisContext,
  type Hypothesis,
  type NetworkFinding,
} from './finding';
import { isolateGrossError } from './isolateGrossError';
import { createLevelLineHypothesis } from './levelHypotheses';
import {
  createCentringHypothesis,
  createWrongTargetHypothesis,
  listControlHypotheses,
} from './markHypotheses';
import {
  createInstrumentHeightHypothesis,
  createPrismHypothesis,
  listReadingHypotheses,
  listSetHypotheses,
} from './readingHypotheses';

/** A single mistake has the largest standardized residual, or one that noise has put near it. */
const SUSPECT_COUNT = 8;
/** Metres. A residual in plan above this can come from a mistake that is not linear. */
const GROSS_RESIDUAL = 0.1;
/** The size of a mistake is taken as log-uniform over three decades, with either sign: 2·ln(1000). */
const SIZE_RANGE = 14;
/** An explanation is listed while it is at least this probable, relative to the best. */
const MIN_ALTERNATIVE_ODDS = 0.1;
const MAX_ALTERNATIVE_COUNT = 3;

const OTHER_ERRORS_TEXT = msg(
  'It does not explain everything: there is another mistake, or the stated accuracy is too optimistic.',
);

interface TestedHypothesis {
  hypothesis: Hypothesis;
  estimate: BiasEstimate;
  /** The logarithm of its posterior probability, plus a constant. */
  score: number;
}

/** An observation that has no reading behind it: a held bearing, or one from a file. */
function createObservationHypothesis(
  index: number,
  { model: { network, sources }, positions }: DiagnosisContext,
): Hypothesis {
  const observation = network.observations[index];
  const { key } = sources[index];
  const kind = isAngular(observation.kind) ? 'angle' : 'length';
  return {
    key,
    patterns: [new Map([[index, 1]])],
    prior: 1,
    size: 'unknown',
    explainSizes: ([error]) => ({
      kind: 'observation',
      title: msg('{observation} is out by {size}', {
        observation: describeNetworkObservation(observation, network),
        size: createErrorQuantity(observation.kind, Math.abs(error)),
      }),
      detail: msg('It is {value}, but the other observations give about {expected}.', {
        value: { kind, value: observation.value },
        expected: {
          kind,
          value:
            kind === 'angle'
              ? normalizeBearing(observation.value - error)
              : observation.value - error,
        },
      }),
      size: convertToMetres(observation, error, positions),
      pointIndices: [observation.to, observation.from],
      observationKeys: [key],
    }),
  };
}

/** The checked observations, from the largest standardized residual. */
export function listSuspectIndices({ residuals }: Adjustment): number[] {
  const indices = [...residuals.keys()].filter((index) => residuals[index]?.standardized != null);
  return sortByKey(indices, (index) => -(residuals[index]?.standardized ?? 0));
}

/** Consecutive setups on one station at one instrument height are one occupation of it. */
function groupByOccupation(sights: readonly NetworkSight[]): NetworkSight[][] {
  const groups: NetworkSight[][] = [];
  sights.forEach((sight, index) => {
    const [{ stationPointId, instrumentHeight }, previous] = [
      sight.setup,
      sights[index - 1]?.setup,
    ];
    if (
      previous?.stationPointId !== stationPointId ||
      previous.instrumentHeight !== instrumentHeight
    )
      groups.push([]);
    groups[groups.length - 1].push(sight);
  });
  return groups;
}

/** The setups of one level line have equal standardized residuals, and count as one suspect. */
function listDistinctSuspects({ model: { sources }, adjustment }: DiagnosisContext): number[] {
  const indicesByLine = new Map<string | number, number>();
  for (const index of listSuspectIndices(adjustment)) {
    const { calculationId } = sources[index];
    const size = adjustment.residuals[index]?.standardized?.toPrecision(5);
    indicesByLine.set(calculationId ? `${calculationId} ${size}` : index, index);
    if (indicesByLine.size === SUSPECT_COUNT) break;
  }
  return [...indicesByLine.values()];
}

function listHypotheses(
  suspectIndices: readonly number[],
  context: DiagnosisContext,
): Hypothesis[] {
  const { model } = context;
  const { observations } = model.network;
  const sights = new Set(suspectIndices.flatMap((index) => model.sources[index].sight ?? []));
  const allSights = listSights(model);
  const occupations = groupByOccupation(allSights).filter((group) =>
    group.some((sight) => sights.has(sight)),
  );
  const pointIndices = new Set(
    suspectIndices
      .map((index) => observations[index])
      .flatMap(({ from, to, backsight }) => [from, to, backsight ?? to]),
  );
  return [
    ...suspectIndices
      .filter(
        (index) =>
          !model.sources[index].sight && observations[index].from !== observations[index].to,
      )
      .map((index) =>
        model.sources[index].calculationId
          ? createLevelLineHypothesis(index, model)
          : createObservationHypothesis(index, context),
      ),
    ...[...sights].flatMap((sight) => [
      ...listReadingHypotheses(
        sight,
        occupations.find((group) => group.includes(sight)) ?? [],
        context,
      ),
      ...listSetHypotheses(sight, context),
      createWrongTargetHypothesis(sight, context),
    ]),
    ...occupations.flatMap((group) =>
      [createInstrumentHeightHypothesis, createPrismHypothesis, createCentringHypothesis].map(
        (createHypothesis) => createHypothesis(group, context),
      ),
    ),
    ...[...pointIndices].flatMap((index) => listControlHypotheses(index, context)),
    // It adds little to any one residual, so it is tested also when none stands out.
    ...(allSights.length > 0 ? [createPrismHypothesis(allSights, context)] : []),
  ];
}

/** The likelihood ratio, integrated over the sizes that the hypothesis allows. */
function testHypothesis(hypothesis: Hypothesis, adjustment: Adjustment): TestedHypothesis[] {
  const { patterns, prior, size } = hypothesis;
  const estimate = patterns.length > 0 && estimateBias(adjustment, patterns);
  // Each further pattern raises the χ² limit by about 3.
  if (!estimate || estimate.reduction < adjustment.residualLimit ** 2 + 3 * (patterns.length - 1))
    return [];
  const { sizes, sigmas, reduction } = estimate;
  const penalties = {
    exact: () => computeBiasMisfit(estimate, [1]) / 2,
    confirmed: () => patterns.length / 2,
    unknown: () =>
      patterns.length *
      Math.log(
        (SIZE_RANGE *
          computeMaximum(sizes, (value, index) => Math.max(3, Math.abs(value) / sigmas[index]))) /
          Math.sqrt(2 * Math.PI),
      ),
  };
  return [
    ...includeIf(prior > 0, {
      hypothesis,
      estimate,
      score: reduction / 2 + Math.log(prior) - penalties[size](),
    }),
    ...(hypothesis.listVariants?.(sizes) ?? []).flatMap((variant) =>
      testHypothesis(variant, adjustment),
    ),
  ];
}

function* rankHypotheses(context: DiagnosisContext): Job<NetworkFinding[]> {
  const { adjustment } = context;
  const { residuals, residualLimit, globalTest, squareSum, degreesOfFreedom } = adjustment;
  const hasFailed =
    exceedsGlobalTest(globalTest) ||
    residuals.some((residual) => (residual?.standardized ?? 0) > residualLimit);
  const hypotheses = listHypotheses(hasFailed ? listDistinctSuspects(context) : [], context);
  const variantsByKey = new Map<string, TestedHypothesis[]>();
  for (const [index, hypothesis] of hypotheses.entries()) {
    for (const variant of testHypothesis(hypothesis, adjustment))
      appendToGroup(variantsByKey, hypothesis.key, variant);
    yield index / hypotheses.length;
  }
  const mistakes = [...variantsByKey.values()].map((variants) => {
    const best = findMaximum(variants, ({ score }) => score);
    return {
      ...best,
      score:
        best.score + Math.log(computeSum(variants, ({ score }) => Math.exp(score - best.score))),
    };
  });
  return sortByKey(mistakes, ({ score }) => -score)
    .filter(({ score }, _, [best]) => score - best.score >= Math.log(MIN_ALTERNATIVE_ODDS))
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT)
    .map(({ hypothesis, estimate: { sizes, reduction } }, index) => {
      const finding = createFinding(hypothesis.key, hypothesis.explainSizes(sizes), context);
      const isComplete =
        index > 0 ||
        !exceedsGlobalTest(
          computeGlobalTest(squareSum - reduction, degreesOfFreedom - sizes.length),
        );
      return { ...qualifyFinding(finding, isComplete), isAlternative: index > 0 };
    });
}

function qualifyFinding(finding: NetworkFinding, isComplete: boolean): NetworkFinding {
  return isComplete
    ? finding
    : { ...finding, detail: joinSentences([finding.detail, OTHER_ERRORS_TEXT]) };
}

function hasGrossResidual(
  { observations }: Network,
  { residuals, points, residualLimit }: Adjustment,
): boolean {
  return residuals.some((residual, index) => {
    const { kind } = observations[index];
    const isSuspect =
      residual &&
      (residual.standardized ?? 0) > residualLimit &&
      kind !== 'heightDifference' &&
      kind !== 'height';
    return (
      isSuspect && convertToMetres(observations[index], residual.value, points) > GROSS_RESIDUAL
    );
  });
}

/**
 * The most probable single mistake, then the others that would leave the same residuals.
 * `adjustment` is null when the network did not converge.
 */
export function* diagnoseBlunder(
  model: NetworkModel,
  adjustment: Adjustment | null,
  format: EntryFormat,
): Job<NetworkFinding[]> {
  const { network } = model;
  if (adjustment && !hasGrossResidual(network, adjustment))
    return yield* rankHypotheses({ model, adjustment, positions: adjustment.points, format });

  const first = adjustment
    ? createSuccess(adjustment)
    : yield* scaleProgress(adjustNetwork(network, { isSingleStep: true }), 0, 0.1);
  if (!first.ok) return [];
  const isolation = yield* scaleProgress(
    isolateGrossError(model, listSuspectIndices(first.value)),
    0.1,
    0.8,
  );
  if (isolation?.finding) return [qualifyFinding(isolation.finding, isolation.isComplete)];
  const positions = isolation?.positions ?? first.value.points;
  const points = network.points.map((point, index) => ({
    ...point,
    e: positions[index].e ?? point.e,
    n: positions[index].n ?? point.n,
  }));
  const second = yield* scaleProgress(
    adjustNetwork({ ...network, points }, { isSingleStep: true }),
    0.8,
    0.9,
  );
  return second.ok
    ? yield* scaleProgress(
        rankHypotheses({ model, adjustment: second.value, positions, format }),
        0.9,
        1,
      )
    : [];
}
