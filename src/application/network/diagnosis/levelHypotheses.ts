import { msg } from '@/core/message';
import { createLength } from '@/core/quantity';
import { computeSum } from '@/core/statistics';

import type { NetworkModel } from '../networkModel';
import type { Hypothesis } from './finding';

/** The indices of the setups from one junction to the next, around the setup `index` of a level run. */
function listLineIndices(
  index: number,
  { network: { points, observations }, sources }: NetworkModel,
): number[] {
  const findNextIndex = (sectionIndex: number, end: 'from' | 'to'): number | undefined => {
    const pointIndex = observations[sectionIndex][end];
    const otherIndices = [...observations.keys()].filter((otherIndex) => {
      const { from, to, isExcluded } = observations[otherIndex];
      return (
        otherIndex !== sectionIndex && !isExcluded && (from === pointIndex || to === pointIndex)
      );
    });
    const [nextIndex] = otherIndices;
    const isContinued =
      otherIndices.length === 1 &&
      points[pointIndex].vertical !== 'fixed' &&
      sources[nextIndex].calculationId === sources[index].calculationId &&
      nextIndex > sectionIndex === (end === 'to');
    return isContinued ? nextIndex : undefined;
  };
  const indices = [index];
  for (const end of ['from', 'to'] as const)
    for (let next = findNextIndex(index, end); next !== undefined; next = findNextIndex(next, end))
      indices.push(next);
  return indices.sort((first, second) => first - second);
}

/** A mistake in any setup between two junctions leaves the same residuals, so the whole line is named. */
export function createLevelLineHypothesis(index: number, model: NetworkModel): Hypothesis {
  const {
    network: { points, observations },
    sources,
  } = model;
  const indices = listLineIndices(index, model);
  const [from, to] = [observations[indices[0]].from, observations[indices[indices.length - 1]].to];
  const rise = computeSum(indices, (sectionIndex) => observations[sectionIndex].value);
  return {
    key: sources[indices[0]].key,
    patterns: [new Map([[index, 1]])],
    prior: indices.length,
    size: 'unknown',
    explainSizes: ([error]) => ({
      kind: 'observation',
      title: msg('Levelling from {from} to {to} is out by {size}', {
        from: points[from].name,
        to: points[to].name,
        size: createLength(Math.abs(error)),
      }),
      detail: msg('It is {value}, but the other observations give about {expected}.', {
        value: createLength(rise),
        expected: createLength(rise - error),
      }),
      size: Math.abs(error),
      pointIndices: [to, from],
      calculationId: sources[index].calculationId,
      observationKeys: indices.map((sectionIndex) => sources[sectionIndex].key),
    }),
  };
}
