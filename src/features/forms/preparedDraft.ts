import type { Draft } from '@/model/draft';

/** A draft is too large for a route parameter. Only the latest is kept. */
let preparedEntry: { calculationId: string; draft: Draft } | null = null;

/** Sets the draft with which the new calculation `calculationId` opens. */
export function prepareDraft(calculationId: string, draft: Draft): void {
  preparedEntry = { calculationId, draft };
}

export function getPreparedDraft(calculationId: string): Draft | null {
  return preparedEntry?.calculationId === calculationId ? preparedEntry.draft : null;
}
