import { msg } from '@/core/message';
import { computeLikelihood, type Trial } from '@/domain/traverse/blunder';
import { parseEntry } from '@/quantities/parseEntry';

import { getRows } from '../../core/editDraft';
import { type Correction, listCorrections, trimLeadingZeros } from './entryErrors';
import type { BlunderCandidate, BlunderSearch, Proposal } from './search';

const MAX_PROPOSAL_COUNT = 3;
/** A proposal is shown only if it is at least this fraction as probable as the best one. */
const MIN_RELATIVE_SCORE = 0.02;

/** The most probable correction of one cell that restores the closure. */
function findBestProposal(search: BlunderSearch, candidate: BlunderCandidate): Proposal | null {
  const { rowIndex, columnKey, label, kind, value } = candidate;
  const { format } = search.draft;
  const typedText = (
    getRows(search.draft, search.tableKey)[rowIndex].cells[columnKey] as string
  ).trim();
  const matches: { correction: Correction; trial: Trial; score: number }[] = [];
  listCorrections({ kind, text: typedText, format }, value)
    .concat(candidate.extraCorrections ?? [])
    .forEach((correction) => {
      if (kind === 'length' && correction.value <= 0) return;
      const trial = candidate.computeTrialClosure(correction.value);
      if (!trial || !search.isAccepted(trial)) return;
      matches.push({
        correction,
        trial,
        score: correction.prior * computeLikelihood(trial, search.legs.length),
      });
    });

  for (const { correction, trial, score } of matches.sort(
    (first, second) => second.score - first.score,
  )) {
    const text = trimLeadingZeros(correction.text);
    const parseResult = parseEntry(text, kind, format);
    if (!parseResult.ok) continue;
    const title = msg('{label}: {correctedValue} instead of {typedValue}', {
      label,
      correctedValue: { kind, value: parseResult.value },
      typedValue: { kind, value },
    });
    return { rowIndex, columnKey, text, title, cause: correction.cause, trial, score };
  }
  return null;
}

/** An upper bound on the score of the candidate's corrections, whose priors are at most 1. */
function computeScoreBound(search: BlunderSearch, candidate: BlunderCandidate): number {
  const trial =
    candidate.bestValue === undefined ? null : candidate.computeTrialClosure(candidate.bestValue);
  if (!trial) return Number.MAX_VALUE;
  return search.isAccepted(trial) ? computeLikelihood(trial, search.legs.length) : 0;
}

/** The corrections that restore the closure, most probable first, with at most one for a cell. */
export function findProposals(search: BlunderSearch): Proposal[] {
  const proposals = [...(search.extraProposals ?? [])];
  const boundedCandidates = search.candidates
    .map((candidate) => ({ candidate, bound: computeScoreBound(search, candidate) }))
    .sort((first, second) => second.bound - first.bound);
  let minScore = proposals.reduce((max, { score }) => Math.max(max, score * MIN_RELATIVE_SCORE), 0);
  for (const { candidate, bound } of boundedCandidates) {
    if (bound <= minScore) break;
    const proposal = findBestProposal(search, candidate);
    if (!proposal) continue;
    proposals.push(proposal);
    minScore = Math.max(minScore, proposal.score * MIN_RELATIVE_SCORE);
  }
  return proposals
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PROPOSAL_COUNT);
}
