import type { DistanceBasis } from '@/model/draft';

export interface DistanceScale {
  /** Whether the distances that the user types and reads are grid or ground distances. */
  basis: DistanceBasis;
  /** Grid distance ÷ ground distance at the input's position; null off the project's grid. */
  combinedFactor: number | null;
}

export const IDENTITY_SCALE: DistanceScale = { basis: 'grid', combinedFactor: null };

/** Multiplies a typed distance to give a grid distance; divides a grid distance for display. */
export function getAppliedFactor({ basis, combinedFactor }: DistanceScale): number {
  return basis === 'ground' && combinedFactor !== null ? combinedFactor : 1;
}
