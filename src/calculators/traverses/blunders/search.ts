import type { Label, RichText } from '@/core/message';
import type { Trial } from '@/domain/traverse/blunder';
import type { LinearClosure } from '@/domain/traverse/closure';
import type { Leg } from '@/domain/traverse/traverse';
import type { Draft } from '@/model/draft';

import type { Correction, Entry } from './entryErrors';

/** A typed value that may hold the blunder. */
export interface BlunderCandidate {
  rowIndex: number;
  columnKey: string;
  /** Names the value for the user: "Leg 2 distance". */
  label: Label;
  kind: Entry['kind'];
  value: number;
  /** The closure with another value in this cell; null when that value is impossible. */
  computeTrialClosure(value: number): Trial | null;
  /** The value that gives the best closure, where it has a closed form. */
  bestValue?: number;
  /** Corrections that apply to this cell only, such as an arc typed for a chord. */
  extraCorrections?: Correction[];
}

/** A change to one cell that restores the closure. */
export interface Proposal {
  rowIndex: number;
  columnKey: string;
  /** The new text of the cell. */
  text: string;
  title: RichText;
  cause: Label;
  trial: Trial;
  /** Prior times likelihood. */
  score: number;
}

/** A row that would close the figure. */
export interface MissingLeg extends Leg {
  /** Present for a table of angles, in which the leg closes at one position only. */
  setup?: {
    rowIndex: number;
    /** In degrees, by column key. */
    angles: { angle: number; zenith?: number };
  };
}

/** A traverse or deed that fails its tolerance. */
export interface BlunderSearch {
  draft: Draft;
  tableKey: string;
  /** Lowercase noun for a row that has a length: "leg" or "call". */
  rowKind: 'leg' | 'call';
  legs: readonly Leg[];
  closure: LinearClosure;
  closureDenominator: number;
  candidates: readonly BlunderCandidate[];
  /** Values that are computed from several cells: they can be named but not corrected. */
  derivedCandidates?: readonly BlunderCandidate[];
  isAccepted(trial: Trial): boolean;
  /** Proposals for cells that are not numbers. */
  extraProposals?: readonly Proposal[];
  missingLeg: MissingLeg | null;
}
