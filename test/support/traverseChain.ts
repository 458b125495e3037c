import { computeCalculation } from '@/calculators/core/computeCalculation';
import { createDraft, createLinkedPoint } from '@/calculators/core/draft';
import { findCalculator } from '@/calculators/registry';
import { completeJob } from '@/core/job';
import { createSnapshot } from '@/model/point';
import { getNameKey } from '@/model/pointNames';
import { DEFAULT_TOLERANCES } from '@/model/project';

import { buildCalculation, buildPoint } from './records';
import { METRIC_ENTRY_FORMAT } from './runCalculator';

const PROJECT_CONTEXT = { tolerances: DEFAULT_TOLERANCES, getCombinedFactor: () => null };

export function linkPoint(point) {
  return createLinkedPoint(createSnapshot(point), METRIC_ENTRY_FORMAT);
}

export function buildComputedCalculation(type, title, texts) {
  const definition = findCalculator(type);
  const draft = createDraft(definition.fields, METRIC_ENTRY_FORMAT, texts);
  const { result } = completeJob(computeCalculation(definition, draft, PROJECT_CONTEXT));
  return buildCalculation('site', { type, title, status: 'computed', draft, result });
}

/** An open traverse of one leg from `start`, with its end stored as the point `name`. */
export function buildLink(start, name, bearing = '90', distance = '100') {
  const texts = { start: linkPoint(start), legs: [{ bearing, distance }], closeOnStart: false };
  const calculation = buildComputedCalculation('traverse', `To ${name}`, texts);
  const { e, n, key } = calculation.result.report.points.at(-1);
  const positionOrigin = { calculationId: calculation.id, key };
  return {
    calculation,
    point: buildPoint('site', name, { e, n, source: 'computed', positionOrigin }),
  };
}

/** S0 at E 0, N 0, then S1 to S`linkCount` at 100 m steps east, each computed from the last. */
export function buildTraverseChain(linkCount) {
  const chain = { points: [buildPoint('site', 'S0', { e: 0, n: 0 })], calculations: [] };
  for (let index = 1; index <= linkCount; index++) {
    const { calculation, point } = buildLink(chain.points.at(-1), `S${index}`);
    chain.calculations.push(calculation);
    chain.points.push(point);
  }
  return chain;
}

export function buildPointList(all) {
  const byId = new Map(all.map((point) => [point.id, point]));
  const byName = new Map(all.map((point) => [getNameKey(point.name), point]));
  return {
    all,
    findById: (id) => byId.get(id),
    findByName: (name) => byName.get(getNameKey(name)),
  };
}
