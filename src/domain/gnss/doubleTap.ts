import type { GnssObservation } from '@/model/observation';

import { computeLocalOffset } from './localOffset';

const DOUBLE_TAP_INTERVAL_MS = 600;

/** Metres. More than consecutive fixes of a stationary antenna differ by. */
const DOUBLE_TAP_DISTANCE = 0.5;

export interface QuickTap {
  observation: GnssObservation;
  time: number;
}

export function isDoubleTap(previous: QuickTap | null, tap: QuickTap): boolean {
  if (!previous || tap.time - previous.time > DOUBLE_TAP_INTERVAL_MS) return false;
  const { e, n } = computeLocalOffset(previous.observation, tap.observation);
  return Math.hypot(e, n) < DOUBLE_TAP_DISTANCE;
}
