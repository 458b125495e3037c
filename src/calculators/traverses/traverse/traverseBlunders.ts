import { msg } from '@/core/message';
import { computeDistance, computePolarPoint, ORIGIN } from '@/domain/geometry/plane';
import {
  computeBestValues,
  computeClosingDelta,
  computeMissingLeg,
  type Trial,
} from '@/domain/traverse/blunder';
import { isClosureAccepted } from '@/domain/traverse/closure';
import type { Traverse } from '@/domain/traverse/traverse';
import type { Draft } from '@/model/draft';
import type { Suggestion } from '@/model/report';

import { findBlunders } from '../blunders/findBlunders';
import type { BlunderCandidate } from '../blunders/search';

export function findTraverseBlunders(
  { legs, closure, scaleFactor }: Traverse,
  draft: Draft,
  closureDenominator: number,
): Suggestion[] {
  if (!closure || isClosureAccepted(closure, closureDenominator)) return [];
  const candidates = legs.flatMap((leg, rowIndex): BlunderCandidate[] => {
    const closingDelta = computeClosingDelta(leg.delta, closure);
    const best = computeBestValues(closingDelta, leg.bearing);
    const tryLeg = (bearing: number, distance: number): Trial => ({
      linearMisclosure: computeDistance(
        computePolarPoint(ORIGIN, bearing, distance * scaleFactor),
        closingDelta,
      ),
      totalLength: closure.totalLength - leg.distance + distance,
    });
    return [
      {
        rowIndex,
        columnKey: 'bearing',
        label: msg('Leg {rowNumber} bearing', { rowNumber: rowIndex + 1 }),
        kind: 'bearing',
        value: leg.bearing,
        bestValue: best.bearing,
        computeTrialClosure: (bearing) => tryLeg(bearing, leg.distance),
      },
      {
        rowIndex,
        columnKey: 'distance',
        label: msg('Leg {rowNumber} distance', { rowNumber: rowIndex + 1 }),
        kind: 'length',
        value: leg.distance,
        bestValue: best.distance / scaleFactor,
        computeTrialClosure: (distance) => tryLeg(leg.bearing, distance),
      },
    ];
  });
  const { bearing, distance } = computeMissingLeg(closure);
  return findBlunders({
    draft,
    tableKey: 'legs',
    rowKind: 'leg',
    legs,
    closure,
    closureDenominator,
    candidates,
    isAccepted: (trial) => isClosureAccepted(trial, closureDenominator),
    missingLeg: { bearing, distance: distance / scaleFactor },
  });
}
