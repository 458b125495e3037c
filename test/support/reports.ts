import type { Report } from '@/model/report';
import { METRIC_UNITS } from '@/quantities/units';

export const METRIC_DISPLAY_FORMAT = { ...METRIC_UNITS, decimals: 3 };

/** An empty report unless `values` says otherwise. */
export function buildReport(values: Partial<Report> = {}): Report {
  return {
    headline: [],
    values: [],
    checks: [],
    warnings: [],
    suggestions: [],
    sketches: [],
    tables: [],
    passages: [],
    points: [],
    levels: [],
    method: 'By inspection.',
    ...values,
  };
}
