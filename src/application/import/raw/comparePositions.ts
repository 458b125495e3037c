import type { Quantity } from '@/core/quantity';
import { computeMaximum } from '@/core/statistics';
import { computeDistance } from '@/domain/geometry/plane';
import type { SpatialPoint } from '@/model/geometry';
import { formatNameList } from '@/quantities/formatText';

/** Metres. Above the rounding of recorded values, and the effect of curvature on a sight of 500 m. */
const TOLERANCE = { plan: 0.01, height: 0.02 };

export interface PositionDifference {
  name: string;
  lineNumber: number;
  plan: number;
  height: number;
}

function computeHeightDifference(first: SpatialPoint, second: SpatialPoint): number {
  return first.z === null || second.z === null ? 0 : Math.abs(first.z - second.z);
}

export function isWithinRecordTolerance(first: SpatialPoint, second: SpatialPoint): boolean {
  return (
    computeDistance(first, second) <= TOLERANCE.plan &&
    computeHeightDifference(first, second) <= TOLERANCE.height
  );
}

/** Compares coordinates that a file records with those that the project would hold. */
export class PositionComparison {
  count = 0;
  readonly differences: PositionDifference[] = [];

  addPair(
    { name, lineNumber }: { name: string; lineNumber: number },
    recorded: SpatialPoint,
    computed: SpatialPoint,
  ): void {
    this.count++;
    if (!isWithinRecordTolerance(recorded, computed))
      this.differences.push({
        name,
        lineNumber,
        plan: computeDistance(recorded, computed),
        height: computeHeightDifference(recorded, computed),
      });
  }

  /** The values of a message about the differences. */
  summarizeDifferences(): {
    count: number;
    names: string;
    lineNumber: string;
    plan: Quantity;
    height: Quantity;
  } {
    const { differences } = this;
    return {
      count: differences.length,
      names: formatNameList([...new Set(differences.map(({ name }) => name))]),
      lineNumber: String(differences[0].lineNumber),
      plan: { kind: 'length', value: computeMaximum(differences, ({ plan }) => plan) },
      height: { kind: 'length', value: computeMaximum(differences, ({ height }) => height) },
    };
  }
}
