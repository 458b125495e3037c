import { joinSentences, type Label, msg, type RichText } from '@/core/message';
import { computeLikelihood, findParallelLegs, type Trial } from '@/domain/traverse/blunder';
import { computePrecision, isClosureAccepted } from '@/domain/traverse/closure';
import type { Suggestion } from '@/model/report';
import { formatEntry } from '@/quantities/formatEntry';
import { METRES_PER_UNIT } from '@/quantities/units';

import { findProposals } from './findProposals';
import type { BlunderCandidate, BlunderSearch, Proposal } from './search';

/** A misclosure within this multiple of its tolerance can be accumulated measuring error. */
const MARGINAL_MULTIPLE = 3;
/** A misclosure below this fraction of the mean leg is too short to be a missing leg. */
const MIN_MISSING_LEG_FRACTION = 0.02;

function describeClosure(trial: Trial): RichText {
  const precision = computePrecision(trial);
  const linearClosure =
    precision === null
      ? msg('perfect')
      : msg('{precision} ({misclosure})', {
          precision: { kind: 'ratio', value: precision },
          misclosure: { kind: 'length', value: trial.linearMisclosure },
        });
  if (trial.angularMisclosure === undefined) return linearClosure;
  return msg('{linearClosure}, with an angular misclosure of {angularMisclosure}', {
    linearClosure,
    angularMisclosure: { kind: 'smallAngle', value: trial.angularMisclosure },
  });
}

/** States why the closure alone may not identify the cell. */
function describeAmbiguities(
  search: BlunderSearch,
  { rowIndex, columnKey }: Proposal | BlunderCandidate,
  trial: Trial,
  proposals: readonly Proposal[],
): Label[] {
  const { legs, rowKind, closure, closureDenominator } = search;
  const sentences: Label[] = [];
  const parallelNumbers = (
    columnKey === 'distance' || columnKey === 'bearing'
      ? findParallelLegs(legs, rowIndex, closure, closureDenominator)
      : []
  )
    .filter(
      (index) =>
        columnKey === 'distance' || proposals.some((proposal) => proposal.rowIndex === index),
    )
    .map((index) => index + 1);
  if (parallelNumbers.length > 0) {
    sentences.push(
      msg(
        'This is ambiguous: {rowKind, select, call {{count, plural, one {call {numbers} is} other {calls {numbers} are}}} other {{count, plural, one {leg {numbers} is} other {legs {numbers} are}}}} parallel to it, so the error could be there instead.',
        { rowKind, count: parallelNumbers.length, numbers: parallelNumbers.join(', ') },
      ),
    );
  }
  const isLinearEvidence = trial.angularMisclosure === undefined || columnKey === 'distance';
  if (isLinearEvidence && isClosureAccepted(closure, closureDenominator / MARGINAL_MULTIPLE)) {
    sentences.push(
      msg(
        'The misclosure is small enough to be ordinary measuring error, so check the original first.',
      ),
    );
  }
  return sentences;
}

function suggestMissingLeg(search: BlunderSearch): Suggestion[] {
  const { missingLeg, closure, legs, rowKind, tableKey, draft } = search;
  if (
    !missingLeg ||
    missingLeg.distance < (closure.totalLength / legs.length) * MIN_MISSING_LEG_FRACTION
  )
    return [];
  const { bearing, distance, setup } = missingLeg;
  const increment = METRES_PER_UNIT[draft.format.lengthUnit] / 1000;
  const cells: Record<string, string> = {
    distance: formatEntry(Math.round(distance / increment) * increment, 'length', draft.format),
  };
  for (const [key, degrees] of Object.entries(setup?.angles ?? { bearing })) {
    const roundedDegrees = Math.round(degrees * 3600) / 3600;
    cells[key] = formatEntry(roundedDegrees, setup ? 'angle' : 'bearing', draft.format);
  }
  const position: RichText = setup
    ? msg('It fits as setup {rowNumber}, with an angle of {angle}.', {
        rowNumber: setup.rowIndex + 1,
        angle: { kind: 'angle', value: setup.angles.angle },
      })
    : msg('It could belong anywhere in the table.');
  return [
    {
      title: msg(
        'A {rowKind, select, call {call} other {leg}} may be missing: {bearing}, {distance}',
        {
          rowKind,
          bearing: { kind: 'bearing', value: bearing },
          distance: { kind: 'length', value: distance },
        },
      ),
      detail: joinSentences([
        position,
        msg('Adding it forces the closure, which then checks nothing.'),
      ]),
      edits: [{ type: 'insertRow', tableKey, rowIndex: setup?.rowIndex ?? legs.length, cells }],
    },
  ];
}

/** Names the value whose free change closes best, and the missing leg, in order of probability. */
function suggestOtherCauses(search: BlunderSearch): Suggestion[] {
  const [best] = [...search.candidates, ...(search.derivedCandidates ?? [])]
    .flatMap((candidate) => {
      const value = candidate.bestValue;
      if (value === undefined || (candidate.kind === 'length' && value <= 0)) return [];
      const trial = candidate.computeTrialClosure(value);
      return trial
        ? [{ candidate, value, trial, score: computeLikelihood(trial, search.legs.length) }]
        : [];
    })
    .sort((first, second) => second.score - first.score);
  const missingLegs = suggestMissingLeg(search);
  if (!best) return missingLegs;
  const { candidate, value, trial } = best;
  // With a closing angle, a missing setup is offered only when it restores both closures.
  const isMissingSetupTested = missingLegs.length > 0 && trial.angularMisclosure !== undefined;
  if (isMissingSetupTested && !search.isAccepted(trial)) return missingLegs;
  const detail = joinSentences([
    msg(
      'No single typing error explains the misclosure, but this value fits it best. With {value} the closure would be {closure}.',
      { value: { kind: candidate.kind, value }, closure: describeClosure(trial) },
    ),
    ...(search.isAccepted(trial) ? [] : [msg('That still fails, so there may be several errors.')]),
    ...describeAmbiguities(search, candidate, trial, []),
  ]);
  // An edit would force the closure with a value that nobody measured.
  const likelyValue = {
    title: msg('{label} is the most likely error', { label: candidate.label }),
    detail,
    edits: [],
  };
  return search.isAccepted(trial) ? [likelyValue, ...missingLegs] : [...missingLegs, likelyValue];
}

/** Entry errors that explain a failed closure, or else the most likely value and missing leg. */
export function findBlunders(search: BlunderSearch): Suggestion[] {
  const proposals = findProposals(search);
  if (proposals.length === 0) return suggestOtherCauses(search);
  return proposals.map((proposal) => {
    const { title, cause, trial, rowIndex, columnKey, text } = proposal;
    return {
      title,
      detail: joinSentences([
        msg('{cause}. The closure would be {closure}.', { cause, closure: describeClosure(trial) }),
        ...describeAmbiguities(search, proposal, trial, proposals),
      ]),
      edits: [{ type: 'setText', path: [search.tableKey, rowIndex, columnKey], text }],
    };
  });
}
