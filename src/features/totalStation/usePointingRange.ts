import { useMemo, useState } from 'react';

import type { Pointing } from '@/model/fieldBook';

interface PointingRange {
  /** In order of observation. */
  selectedPointings: readonly Pointing[];
  /** The first tap selects one pointing, the second everything between, and a third starts again. */
  selectPointing(id: string): void;
  clearSelection(): void;
}

export function usePointingRange(pointings: readonly Pointing[]): PointingRange {
  const [endIds, setEndIds] = useState<string[]>([]);
  const selectedPointings = useMemo(() => {
    const indices = endIds.map((endId) => pointings.findIndex(({ id }) => id === endId));
    return indices.length === 0 || indices.includes(-1)
      ? []
      : pointings.slice(Math.min(...indices), Math.max(...indices) + 1);
  }, [pointings, endIds]);
  return {
    selectedPointings,
    selectPointing: (id) =>
      setEndIds(endIds.length !== 1 ? [id] : endIds[0] === id ? [] : [endIds[0], id]),
    clearSelection: () => setEndIds([]),
  };
}
