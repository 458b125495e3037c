import type { Adjustment } from '@/domain/network/adjustNetwork';
import { findConnectedPoints } from '@/domain/network/connectivity';
import type { Dimension, NetworkObservation } from '@/domain/network/network';

import type { NetworkModel } from '../network/networkModel';
import type { Finding } from './finding';

/** Whether `otherObservations` lead from the end of a line back to its start, or to control. */
function hasOtherPath(
  { from, to }: Pick<NetworkObservation, 'from' | 'to'>,
  otherObservations: readonly NetworkObservation[],
  dimension: Dimension,
  { control }: NetworkModel,
): boolean {
  const indices = findConnectedPoints([to], otherObservations);
  return (
    indices.has(from) ||
    control.some((item) => item.dimension === dimension && indices.has(item.index))
  );
}

/** Whether other observations close the open level run or field-book traverse of `finding`. */
export function isClosedByNetwork(
  { kind, calculationId, marks }: Finding,
  model: NetworkModel,
  { residuals }: Adjustment,
): boolean {
  if (kind !== 'openRun') return false;
  const {
    network: { observations },
    sources,
    markIds,
  } = model;
  const listUsed = (observationKind: NetworkObservation['kind']): NetworkObservation[] =>
    observations.filter(
      (observation, index) =>
        observation.kind === observationKind && residuals[index]?.redundancy != null,
    );
  if (calculationId) {
    const sections = observations.filter(
      (_, index) => sources[index].calculationId === calculationId,
    );
    if (sections.length === 0) return false;
    const sectionSet = new Set(sections);
    const ends = { from: sections[0].from, to: sections[sections.length - 1].to };
    return hasOtherPath(
      ends,
      listUsed('heightDifference').filter((rise) => !sectionSet.has(rise)),
      'vertical',
      model,
    );
  }
  const stationIndices = marks.map(({ id }) => markIds.indexOf(id ?? ''));
  const distances = listUsed('distance');
  return stationIndices.slice(1).every((to, legIndex) => {
    const legEnds = [stationIndices[legIndex], to];
    const otherDistances = distances.filter(
      (line) => !legEnds.includes(line.from) || !legEnds.includes(line.to),
    );
    return to >= 0 && hasOtherPath({ from: legEnds[0], to }, otherDistances, 'horizontal', model);
  });
}

/**
 * Whether the adjustment accounts for every failed sight of `finding`: it is in `excludedKeys`, or it
 * passes its test and reaches a station whose unadjusted coordinates hold accumulated error.
 */
export function isExplainedByNetwork(
  { kind, pointingIds = [] }: Finding,
  { network: { points, observations }, sources }: NetworkModel,
  { residuals, residualLimit }: Adjustment,
  excludedKeys: readonly string[],
): boolean {
  if (kind !== 'controlConflict' && kind !== 'marginalControl') return false;
  return pointingIds.every((pointingId) => {
    const sight = sources.find((source) =>
      source.sight?.pointings.some(({ id }) => id === pointingId),
    )?.sight;
    if (!sight) return false;
    const indices = Object.values(sight.indices);
    const { from, to } = observations[sight.indices.direction];
    return (
      indices.some((index) => excludedKeys.includes(sources[index].key)) ||
      ([from, to].some((end) => points[end].horizontal === 'adjusted') &&
        indices.every(
          (index) =>
            residuals[index]?.redundancy != null &&
            (residuals[index].standardized ?? 0) <= residualLimit,
        ))
    );
  });
}
