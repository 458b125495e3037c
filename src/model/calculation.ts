import type { Report } from '@/reports/report';

import type { DistanceBasis, Draft } from './draft';
import type { Tolerances } from './project';

export const CALCULATION_STATUSES = ['draft', 'computed', 'stale'] as const;
export const MAX_CALCULATION_TITLE_LENGTH = 120;

export type CalculationStatus = (typeof CALCULATION_STATUSES)[number];

export interface CalculationSummary {
  id: string;
  projectId: string;
  type: string;
  title: string;
  /**
   * Relates the draft to the result. A computed calculation is also shown as stale while a point,
   * dataset or project setting that it used has changed; that state is derived and never stored.
   */
  status: CalculationStatus;
  createdAt: number;
  updatedAt: number;
}

/** The project settings that a result depends on; null where the calculator does not use them. */
export interface UsedContext {
  tolerances: Tolerances | null;
  scale: { basis: DistanceBasis; combinedFactor: number | null } | null;
}

export interface CalculationResult {
  report: Report;
  context: UsedContext;
}

export interface Calculation extends CalculationSummary {
  inputVersion: number;
  draft: Draft;
  result: CalculationResult | null;
}
