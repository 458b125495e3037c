import type { CalculationSummary } from '@/model/calculation';

/** The id of the site calibration in the dependency index. Every observed point follows it. */
export const CALIBRATION_ID = 'calibration';

/** The derived values that no longer follow from their sources. */
export interface Staleness {
  /** Also holds the ids of other derivations, such as `CALIBRATION_ID`. */
  calculationIds: ReadonlySet<string>;
  pointIds: ReadonlySet<string>;
  datasetIds: ReadonlySet<string>;
  /** What an update starts from. It omits an edited calculation that nothing follows. */
  pendingIds: ReadonlySet<string>;
}

/** Some of a project's values, by id. */
export interface ValueIds {
  calculationIds?: readonly string[];
  pointIds?: readonly string[];
  datasetIds?: readonly string[];
}

export function hasStaleValue(staleness: Staleness, valueIds: ValueIds): boolean {
  return (['calculationIds', 'pointIds', 'datasetIds'] as const).some(
    (key) => staleness[key].size > 0 && valueIds[key]?.some((id) => staleness[key].has(id)),
  );
}

/** `calculation` with its derived staleness included in `status`. */
export function applyStaleness<Item extends CalculationSummary>(
  calculation: Item,
  { calculationIds }: Staleness,
): Item {
  return calculationIds.has(calculation.id) ? { ...calculation, status: 'stale' } : calculation;
}
