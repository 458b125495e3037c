import { normalizeBearing, RADIANS_PER_DEGREE } from '@/core/angles';
import { msg } from '@/core/message';
import type { CurveCall } from '@/domain/deed/curveCall';
import { computeBestRotation, type Deed, type LineCall, tryCall } from '@/domain/deed/deed';
import { computeArcLength, computeCentralAngle, computeChord } from '@/domain/geometry/arc';
import { computePolarPoint, ORIGIN } from '@/domain/geometry/plane';
import {
  computeBestValues,
  computeClosingDelta,
  computeLikelihood,
  computeMissingLeg,
} from '@/domain/traverse/blunder';
import { isClosureAccepted } from '@/domain/traverse/closure';
import type { Draft } from '@/model/draft';
import type { Suggestion } from '@/model/report';
import { formatTrimmed } from '@/quantities/formatNumber';
import { type EntryFormat, METRES_PER_UNIT } from '@/quantities/units';

import type { Correction } from '../blunders/entryErrors';
import { findBlunders } from '../blunders/findBlunders';
import type { BlunderCandidate, Proposal } from '../blunders/search';
import { CALL_ELEMENT_NAMES, DEED_FIELDS } from './deedFields';

const CURVE_KEYS = ['radius', 'arc', 'delta', 'chord', 'chordBearing', 'radialBearing'] as const;

type CurveKey = (typeof CURVE_KEYS)[number];

function createCandidate(
  deed: Deed,
  rowIndex: number,
  columnKey: CurveKey | 'bearing' | 'distance',
  value: number,
): BlunderCandidate {
  const { kind } = DEED_FIELDS.calls.columns[columnKey];
  const call = { ...deed.calls[rowIndex] };
  return {
    rowIndex,
    columnKey,
    label: msg('Call {rowNumber} {element}', {
      rowNumber: rowIndex + 1,
      element: CALL_ELEMENT_NAMES[columnKey],
    }),
    kind,
    value,
    computeTrialClosure: (trialValue) =>
      tryCall(deed, rowIndex, Object.assign(call, { [columnKey]: trialValue })),
  };
}

function listLineCandidates(
  deed: Deed,
  { bearing, distance }: LineCall,
  index: number,
): BlunderCandidate[] {
  const delta = computePolarPoint(ORIGIN, bearing, distance);
  const best = computeBestValues(computeClosingDelta(delta, deed.closure), bearing);
  return [
    {
      ...createCandidate(deed, index, 'bearing', bearing),
      bestValue: normalizeBearing(bearing + computeBestRotation(deed, index)),
    },
    { ...createCandidate(deed, index, 'distance', distance), bestValue: best.distance },
  ];
}

/** The arc when `key` is `arc` and holds the chord, and the chord when `chord` holds the arc. */
function listArcChordErrors(
  { radius, delta }: CurveCall,
  key: CurveKey,
  typedValue: number,
  format: EntryFormat,
): Correction[] {
  if (key !== 'arc' && key !== 'chord') return [];
  const sweep =
    delta ??
    (radius &&
      (key === 'arc'
        ? computeCentralAngle(typedValue, radius, false)
        : typedValue / radius / RADIANS_PER_DEGREE));
  if (!sweep) return [];
  const arcPerChord = computeArcLength({ radius: 1, sweep }) / computeChord(1, sweep);
  const value = key === 'arc' ? typedValue * arcPerChord : typedValue / arcPerChord;
  const cause = key === 'arc' ? msg('Chord entered as the arc') : msg('Arc entered as the chord');
  return [
    { cause, text: formatTrimmed(value / METRES_PER_UNIT[format.lengthUnit], 3), value, prior: 1 },
  ];
}

function listCurveCandidates(
  deed: Deed,
  call: CurveCall,
  index: number,
  format: EntryFormat,
): BlunderCandidate[] {
  return CURVE_KEYS.flatMap((key) => {
    const value = call[key];
    if (value === null) return [];
    const candidate = createCandidate(deed, index, key, value);
    return candidate.kind === 'bearing'
      ? { ...candidate, bestValue: normalizeBearing(value + computeBestRotation(deed, index)) }
      : { ...candidate, extraCorrections: listArcChordErrors(call, key, value, format) };
  });
}

/** Tries each curve turning the other way. */
function listTurnProposals(deed: Deed, closureDenominator: number): Proposal[] {
  return deed.calls.flatMap((call, rowIndex) => {
    if (call.type === 'line') return [];
    const type = call.type === 'left' ? 'right' : 'left';
    const trial = tryCall(deed, rowIndex, { ...call, type });
    if (!trial || !isClosureAccepted(trial, closureDenominator)) return [];
    const title = msg(
      'Call {rowNumber}: curve {type, select, left {left instead of right} other {right instead of left}}',
      {
        rowNumber: rowIndex + 1,
        type,
      },
    );
    const score = computeLikelihood(trial, deed.calls.length);
    return [
      {
        rowIndex,
        columnKey: 'type',
        text: type,
        title,
        cause: msg('Curve turned the wrong way'),
        trial,
        score,
      },
    ];
  });
}

export function findDeedBlunders(
  deed: Deed,
  draft: Draft,
  closureDenominator: number,
): Suggestion[] {
  const { calls, courses, closure } = deed;
  if (isClosureAccepted(closure, closureDenominator)) return [];
  return findBlunders({
    draft,
    tableKey: 'calls',
    rowKind: 'call',
    legs: courses,
    closure,
    closureDenominator,
    candidates: calls.flatMap((call, index) =>
      call.type === 'line'
        ? listLineCandidates(deed, call, index)
        : listCurveCandidates(deed, call, index, draft.format),
    ),
    isAccepted: (trial) => isClosureAccepted(trial, closureDenominator),
    extraProposals: listTurnProposals(deed, closureDenominator),
    missingLeg: computeMissingLeg(closure),
  });
}
