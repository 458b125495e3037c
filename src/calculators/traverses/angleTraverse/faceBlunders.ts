import { includeIf, sortByKey } from '@/core/lists';
import { joinSentences, msg } from '@/core/message';
import { isWithinLimit } from '@/core/numbers';
import { type AngleTraverse, computeAngleTraverse } from '@/domain/traverse/angleTraverse';
import { reduceSetup } from '@/domain/traverse/reduction';
import type { Draft } from '@/model/draft';
import type { Tolerances } from '@/model/project';
import type { Suggestion } from '@/model/report';
import { parseEntry } from '@/quantities/parseEntry';

import { getRows } from '../../core/editDraft';
import { type Correction, listCorrections, trimLeadingZeros } from '../blunders/entryErrors';
import { getReadingLabel, type ReadingKey } from './angleBlunders';
import { computeLimits } from './limits';

/** The readings of each circle. */
const CIRCLE_KEYS = {
  angle: ['angle', 'angleRight', 'backsightLeft', 'backsightRight'],
  zenith: ['zenith', 'zenithRight'],
} as const;
/** More setups than this that fail suggest an instrument out of adjustment, not typing errors. */
const MAX_FAILED_PAIR_COUNT = 3;

type Circle = keyof typeof CIRCLE_KEYS;

/** One circle of one setup, whose faces disagree by `spread` degrees. */
interface FailedPair {
  rowIndex: number;
  circle: Circle;
  spread: number;
}

interface FaceSearch {
  result: AngleTraverse;
  draft: Draft;
  tolerances: Tolerances;
}

/** Each misclosure as a fraction of its limit. */
function listMisclosureRatios(result: AngleTraverse, tolerances: Tolerances): number[] {
  const limits = computeLimits(result, tolerances);
  const { angularMisclosure, heights, traverse } = result;
  const { closure } = traverse;
  return [
    Math.abs(angularMisclosure ?? 0) / limits.angularMisclosure,
    heights?.misclosure ? Math.abs(heights.misclosure) / limits.heightMisclosure : 0,
    closure ? (closure.linearMisclosure / closure.totalLength) * tolerances.closureDenominator : 0,
  ];
}

/** The correction of one reading that brings it closest to the other face, within the limit. */
function findCorrection(
  { result, draft, tolerances }: FaceSearch,
  { rowIndex, circle }: FailedPair,
  key: ReadingKey,
): Correction | undefined {
  const { setups, refractionCoefficient } = result.input;
  const value = setups[rowIndex][key];
  if (value === null) return undefined;
  const { format } = draft;
  const { faceSpread } = computeLimits(result, tolerances);
  const text = (getRows(draft, 'setups')[rowIndex].cells[key] as string).trim();
  const computeSpread = (correction: Correction): number => {
    const setup = reduceSetup(
      { ...setups[rowIndex], [key]: correction.value },
      refractionCoefficient,
    );
    return Math.abs(setup[circle]?.spread ?? 0);
  };
  const corrections = listCorrections({ kind: 'angle', text, format }, value).filter(
    (correction) =>
      isWithinLimit(computeSpread(correction), faceSpread) &&
      parseEntry(correction.text, 'angle', format).ok,
  );
  return sortByKey(corrections, computeSpread)[0];
}

/** Either face can be corrected to agree with the other, so the closures choose between them. */
function suggestCorrections(search: FaceSearch, pair: FailedPair): Suggestion[] {
  const { input } = search.result;
  const { rowIndex, circle } = pair;
  const trials = CIRCLE_KEYS[circle].flatMap((key) => {
    const correction = findCorrection(search, pair, key);
    if (!correction) return [];
    const setups = input.setups.map((setup, index) =>
      index === rowIndex ? { ...setup, [key]: correction.value } : setup,
    );
    const outcome = computeAngleTraverse({ ...input, setups });
    if (!outcome.ok) return [];
    const ratios = listMisclosureRatios(outcome.value, search.tolerances);
    return {
      key,
      correction,
      failureCount: ratios.filter((ratio) => ratio > 1).length,
      size: Math.hypot(...ratios),
    };
  });
  const minFailureCount = Math.min(...trials.map(({ failureCount }) => failureCount));
  const bestTrials = trials.filter(({ failureCount }) => failureCount === minFailureCount);
  return sortByKey(bestTrials, ({ size }) => size).map(({ key, correction }) => ({
    title: msg('{label}: {correctedValue} instead of {typedValue}', {
      label: getReadingLabel(rowIndex, key),
      correctedValue: { kind: 'angle', value: correction.value },
      typedValue: { kind: 'angle', value: input.setups[rowIndex][key] ?? 0 },
    }),
    detail: joinSentences([
      msg('{cause}. The two faces would then agree.', { cause: correction.cause }),
      ...includeIf(
        minFailureCount > 0,
        msg('A closure would still fail, so there may be another error.'),
      ),
      ...includeIf(
        bestTrials.length > 1,
        msg('The closures do not show which reading is wrong, so check the original.'),
      ),
    ]),
    edits: [
      { type: 'setText', path: ['setups', rowIndex, key], text: trimLeadingZeros(correction.text) },
    ],
  }));
}

function describeFailedPair({ rowIndex, circle, spread }: FailedPair): Suggestion {
  return {
    title: msg(
      'Setup {number}: the two faces of the {circle, select, zenith {zenith} other {angle}} disagree',
      { number: rowIndex + 1, circle },
    ),
    detail: msg(
      'They differ by {spread}, which no single typing error explains. Check both readings.',
      { spread: { kind: 'angle', value: Math.abs(spread) } },
    ),
    edits: [],
  };
}

/** Entry errors that make two faces disagree. They need no closure to be found. */
export function findFaceBlunders(
  result: AngleTraverse,
  draft: Draft,
  tolerances: Tolerances,
): Suggestion[] {
  const pairs = result.setups.flatMap((setup, rowIndex) =>
    (['angle', 'zenith'] as const).flatMap((circle) => {
      const spread = setup[circle]?.spread;
      return spread ? { rowIndex, circle, spread } : [];
    }),
  );
  if (pairs.length === 0) return [];
  const { faceSpread } = computeLimits(result, tolerances);
  const failedPairs = pairs.filter(({ spread }) => !isWithinLimit(spread, faceSpread));
  if (failedPairs.length > MAX_FAILED_PAIR_COUNT) return [];
  return failedPairs.flatMap((pair) => {
    const suggestions = suggestCorrections({ result, draft, tolerances }, pair);
    return suggestions.length > 0 ? suggestions : describeFailedPair(pair);
  });
}
