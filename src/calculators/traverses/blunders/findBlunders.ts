import type { Phrase } from '@/core/message';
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

function describeTrial(trial: Trial): Phrase {
  const precision = computePrecision(trial);
  const linear: Phrase =
    precision === null
      ? ['closure would be perfect']
      : [
          'closure would be ',
          { kind: 'ratio', value: precision },
          ' (',
          { kind: 'length', value: trial.linearMisclosure },
          ')',
        ];
  if (trial.angularMisclosure === undefined) return [...linear, '.'];
  return [
    ...linear,
    ', with an angular misclosure of ',
    { kind: 'smallAngle', value: trial.angularMisclosure },
    '.',
  ];
}

/** States why the closure alone may not identify the cell. */
function describeAmbiguities(
  search: BlunderSearch,
  { rowIndex, columnKey }: Proposal | BlunderCandidate,
  trial: Trial,
  proposals: readonly Proposal[],
): string[] {
  const { legs, legNoun, closure, closureDenominator } = search;
  const sentences: string[] = [];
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
    const subject =
      parallelNumbers.length === 1
        ? `${legNoun} ${parallelNumbers[0]} is`
        : `${legNoun}s ${parallelNumbers.join(', ')} are`;
    sentences.push(
      ` This is ambiguous: ${subject} parallel to it, so the error could be there instead.`,
    );
  }
  const isLinearEvidence = trial.angularMisclosure === undefined || columnKey === 'distance';
  if (isLinearEvidence && isClosureAccepted(closure, closureDenominator / MARGINAL_MULTIPLE)) {
    sentences.push(
      ' The misclosure is small enough to be ordinary measuring error, so check the original first.',
    );
  }
  return sentences;
}

function suggestMissingLeg(search: BlunderSearch): Suggestion[] {
  const { missingLeg, closure, legs, legNoun, tableKey, draft } = search;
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
    const rounded = Math.round(degrees * 3600) / 3600;
    cells[key] = formatEntry(rounded, setup ? 'angle' : 'bearing', draft.format);
  }
  const position: Phrase = setup
    ? [
        `It fits as setup ${setup.rowIndex + 1}, with an angle of `,
        { kind: 'angle', value: setup.angles.angle },
      ]
    : ['It could belong anywhere in the table'];
  return [
    {
      title: [
        `A ${legNoun} may be missing: `,
        { kind: 'bearing', value: bearing },
        ', ',
        { kind: 'length', value: distance },
      ],
      detail: [...position, '. Adding it forces the closure, which then checks nothing.'],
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
        ? [
            {
              candidate: candidate,
              value,
              trial,
              score: computeLikelihood(trial, search.legs.length),
            },
          ]
        : [];
    })
    .sort((first, second) => second.score - first.score);
  const missingLegs = suggestMissingLeg(search);
  if (!best) return missingLegs;
  const { candidate, value, trial } = best;
  // With a closing angle, a missing setup is offered only when it restores both closures.
  const isMissingSetupTested = missingLegs.length > 0 && trial.angularMisclosure !== undefined;
  if (isMissingSetupTested && !search.isAccepted(trial)) return missingLegs;
  const detail: Phrase = [
    'No single typing error explains the misclosure, but this value fits it best. With ',
    { kind: candidate.kind, value },
    ' the ',
    ...describeTrial(trial),
    ...(search.isAccepted(trial) ? [] : [' That still fails, so there may be several errors.']),
    ...describeAmbiguities(search, candidate, trial, []),
  ];
  // An edit would force the closure with a value that nobody measured.
  const likelyValue = { title: `${candidate.label} is the most likely error`, detail, edits: [] };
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
      detail: [
        `${cause}. The `,
        ...describeTrial(trial),
        ...describeAmbiguities(search, proposal, trial, proposals),
      ],
      edits: [{ type: 'setText', path: [search.tableKey, rowIndex, columnKey], text }],
    };
  });
}
