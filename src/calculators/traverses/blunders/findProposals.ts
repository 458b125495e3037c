import { computeLikelihood, type Trial } from '@/domain/traverse/blunder';
import { parseEntry } from '@/quantities/parseEntry';

import { getRows } from '../../core/editDraft';
import { type Correction, listCorrections, trimLeadingZeros } from './entryErrors';
import type { BlunderSearch, Proposal, Suspect } from './search';

const MAX_PROPOSAL_COUNT = 3;
/** A proposal is shown only if it is at least this fraction as probable as the best one. */
const MIN_RELATIVE_SCORE = 0.02;

/** The most probable correction of one cell that restores the closure. */
function findBestProposal(search: BlunderSearch, suspect: Suspect): Proposal | null {
  const { rowIndex, columnKey, label, kind, value } = suspect;
  const { format } = search.draft;
  const typedText = (
    getRows(search.draft, search.tableKey)[rowIndex].cells[columnKey] as string
  ).trim();
  const matches: { correction: Correction; trial: Trial; score: number }[] = [];
  listCorrections({ kind, text: typedText, format }, value)
    .concat(suspect.extraCorrections ?? [])
    .forEach((correction) => {
      if (kind === 'length' && correction.value <= 0) return;
      const trial = suspect.tryValue(correction.value);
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
    const reading = parseEntry(text, kind, format);
    if (!reading.ok) continue;
    const title = [`${label}: `, { kind, value: reading.value }, ' instead of ', { kind, value }];
    return { rowIndex, columnKey, text, title, cause: correction.cause, trial, score };
  }
  return null;
}

/** An upper bound on the score of the suspect's corrections, whose priors are at most 1. */
function computeScoreBound(search: BlunderSearch, suspect: Suspect): number {
  const trial = suspect.bestValue === undefined ? null : suspect.tryValue(suspect.bestValue);
  if (!trial) return Number.MAX_VALUE;
  return search.isAccepted(trial) ? computeLikelihood(trial, search.legs.length) : 0;
}

/** The corrections that restore the closure, most probable first, with at most one for a cell. */
export function findProposals(search: BlunderSearch): Proposal[] {
  const proposals = [...(search.extraProposals ?? [])];
  const boundedSuspects = search.suspects
    .map((suspect) => ({ suspect, bound: computeScoreBound(search, suspect) }))
    .sort((first, second) => second.bound - first.bound);
  let minScore = proposals.reduce((max, { score }) => Math.max(max, score * MIN_RELATIVE_SCORE), 0);
  for (const { suspect, bound } of boundedSuspects) {
    if (bound <= minScore) break;
    const proposal = findBestProposal(search, suspect);
    if (!proposal) continue;
    proposals.push(proposal);
    minScore = Math.max(minScore, proposal.score * MIN_RELATIVE_SCORE);
  }
  return proposals
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_PROPOSAL_COUNT);
}
